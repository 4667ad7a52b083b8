import { use, useState } from 'react';
import { AppContext, useAppState } from '../../hooks/useApp.js';
import { useCanControl } from '../../hooks/useRole.js';
import { selectWorkingIds } from './survey.js';

/** Sends Pause to every working machine at once, silent ones too, and keeps each one's answer. */
export function usePauseAll() {
  const { store, actions } = use(AppContext);
  const canControl = useCanControl();
  const workingIds = useAppState(selectWorkingIds);
  const [results, setResults] = useState([]);

  async function pause({ id, currentMissionId }) {
    const { status, reason } = await actions.sendCommand(id, 'pause', {
      missionId: currentMissionId,
    });
    setResults((all) => all.map((row) => (row.id === id ? { ...row, status, reason } : row)));
  }

  function onPause() {
    const machines = workingIds.map((id) => store.getState().machines[id]);
    setResults(machines.map(({ id, name }) => ({ id, name, status: 'pending' })));
    // A silent machine holds one of the phone's few connections for 8 s, so those go last.
    machines.sort((a, b) => b.lastSeenAt - a.lastSeenAt).forEach(pause);
  }

  return {
    offered: canControl && (workingIds.length > 0 || results.length > 0),
    working: workingIds.length,
    results,
    onPause,
    onDismiss: () => setResults([]),
  };
}
