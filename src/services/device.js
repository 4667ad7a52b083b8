import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createCache } from './cache.js';

/** Calls `onLost` when the network goes, and `onBack` when it or the app itself comes back. */
function watchNetwork({ onLost, onBack }) {
  let connected = true;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === connected) return;
    connected = isConnected;
    (connected ? onBack : onLost)();
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && onBack());
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}

export function deviceServices() {
  // The live stream is the test of reachability. NetInfo's own would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    cache: createCache(),
    storage: AsyncStorage,
    network: { watch: watchNetwork },
    newId: randomUUID,
    wallClock: Date.now,
  };
}
