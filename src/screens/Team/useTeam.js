import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useActions, useAppState } from '../../hooks/useApp.js';

/** The team, fetched whenever the screen comes into view or the connection returns. */
export function useTeam() {
  const { listTeam } = useActions();
  const offline = useAppState((state) => state.link === 'offline');
  const [members, setMembers] = useState(null);
  const [error, setError] = useState(null);

  const reload = useCallback(() => {
    if (offline) return;
    setError(null);
    listTeam().then(setMembers, ({ message }) => setError(message));
  }, [listTeam, offline]);
  useFocusEffect(reload);

  return { members, error, offline, reload };
}
