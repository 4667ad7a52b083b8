import { isActive, isEnded, MISSION_FILTERS } from '@swathline/domain/missionStates.js';
import { useMemo } from 'react';
import { useAppState } from '../../hooks/useApp.js';

const names = new Intl.Collator(undefined, { numeric: true });

function rankOf({ state }) {
  if (isActive(state)) return 0;
  if (isEnded(state)) return 3;
  return state === 'ready' ? 1 : 2;
}

const timeOf = ({ endedAt, createdAt }) => endedAt ?? createdAt;

/** A machine's missions under a filter: under way, ready, drafts, then ended, each newest first. */
export function useMissionList(machineId, filter) {
  const missions = useAppState((state) => state.missions);
  return useMemo(
    () =>
      Object.values(missions)
        .filter((one) => one.machineId === machineId && MISSION_FILTERS[filter].includes(one.state))
        .sort(
          (a, b) => rankOf(a) - rankOf(b) || timeOf(b) - timeOf(a) || names.compare(a.name, b.name),
        ),
    [missions, machineId, filter],
  );
}
