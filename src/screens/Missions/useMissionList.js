import { isActive, isEnded, MISSION_FILTERS } from '@swathline/domain/missionStates.js';
import { useMemo } from 'react';
import { useAppState } from '../../hooks/useApp.js';

function rankOf({ state }) {
  if (isActive(state)) return 0;
  if (isEnded(state)) return 3;
  return state === 'ready' ? 1 : 2;
}

// The drafts of one import share a minute, and so fall in order of name.
const timeOf = ({ endedAt, createdAt }) => endedAt ?? Math.floor(createdAt / 60_000);

/** A machine's missions under a filter: under way, ready, drafts, then ended, each newest first. */
export function useMissionList(machineId, filter) {
  const missions = useAppState((state) => state.missions);
  return useMemo(
    () =>
      Object.values(missions)
        .filter((one) => one.machineId === machineId && MISSION_FILTERS[filter].includes(one.state))
        .sort(
          (a, b) => rankOf(a) - rankOf(b) || timeOf(b) - timeOf(a) || (a.name < b.name ? -1 : 1),
        ),
    [missions, machineId, filter],
  );
}
