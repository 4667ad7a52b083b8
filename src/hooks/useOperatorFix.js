import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { AppContext, useAppState } from './useApp.js';

/**
 * Where the operator stands, as `{ position, accuracyM, ageMs }`; null without permission or a fix.
 * It is kept out of the store, so that nothing can cache or send it.
 */
export function useOperatorFix() {
  const { services, now } = useContext(AppContext);
  const [fix, setFix] = useState(null);
  const ageMs = useAppState((state) => fix && Math.max(0, state.now - fix.takenAt));

  useFocusEffect(
    useCallback(
      () => services.location.watch((next) => setFix({ ...next, takenAt: now() - next.ageMs })),
      [services, now],
    ),
  );

  return fix && { position: fix.position, accuracyM: fix.accuracyM, ageMs };
}
