import { useEffect, useState } from 'react';
import { useActions, useAppState } from '../../hooks/useApp.js';
import { selectMappedMissions } from './survey.js';

/** The fields being worked, as one boundary. One that cannot be loaded is left off the map. */
export function useWorkedFields() {
  const { loadRoute } = useActions();
  const missions = useAppState(selectMappedMissions);
  const [parts, setParts] = useState([]);

  useEffect(() => {
    let wanted = true;
    Promise.allSettled(missions.map((mission) => loadRoute(mission))).then((results) => {
      if (wanted) setParts(results.flatMap(({ value }) => value?.boundary ?? []));
    });
    return () => {
      wanted = false;
    };
  }, [loadRoute, missions]);

  return parts.length > 0 ? parts : undefined;
}
