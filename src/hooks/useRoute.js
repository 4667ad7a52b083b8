import { useEffect, useReducer, useState } from 'react';
import { useActions, useAppState } from './useApp.js';

/**
 * A mission's `{ boundary, route, guidance }`. While a changed route loads, the one before it stays
 * as `stale`, and a load that failed is tried again when the phone is back online.
 */
export function useMissionRoute(mission) {
  const { id, geometryId } = mission ?? {};
  const { loadRoute } = useActions();
  const online = useAppState((state) => state.link === 'live');
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!id) return undefined;
    let wanted = true;
    loadRoute({ id, geometryId }).then(
      (geometry) => wanted && setLoaded({ id, geometryId, geometry }),
      (error) => wanted && setLoaded({ id, attempt, error }),
    );
    return () => {
      wanted = false;
    };
  }, [loadRoute, id, geometryId, online, attempt]);

  const own = loaded?.id === id ? loaded : null;
  return {
    geometry: own?.geometry ?? null,
    error: own?.attempt === attempt ? own.error : null,
    stale: own?.geometryId !== geometryId,
    retry,
  };
}
