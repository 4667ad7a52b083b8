import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useActions, useAppState } from './useApp.js';

/** The trails of these missions that have loaded, each kept up to date. */
export function useTrails(missionIds = []) {
  const { followTrail } = useActions();
  const key = missionIds.join();

  useEffect(() => {
    const stops = key ? key.split(',').map((id) => followTrail(id)) : [];
    return () => stops.forEach((stop) => stop());
  }, [followTrail, key]);

  return useAppState(useShallow((state) => missionIds.flatMap((id) => state.trails[id] ?? [])));
}

export const useTrail = (missionId) => useTrails(missionId ? [missionId] : [])[0] ?? null;
