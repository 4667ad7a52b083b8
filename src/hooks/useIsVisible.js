import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const inForeground = () => AppState.currentState !== 'background';

/** Whether this screen is the one on top, in an app that is not in the background. */
export function useIsVisible() {
  const focused = useIsFocused();
  return useSyncExternalStore(onAppStateChange, inForeground) && focused;
}
