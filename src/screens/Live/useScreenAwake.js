import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

// A browser may refuse either call, and the mission is still there to watch.
const carryOn = () => {};

export function useScreenAwake() {
  const tag = useId();
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return undefined;
    const awake = activateKeepAwakeAsync(tag).catch(carryOn);
    return () => {
      awake.then(() => deactivateKeepAwake(tag)).catch(carryOn);
    };
  }, [focused, tag]);
}
