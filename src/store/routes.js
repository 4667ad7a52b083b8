import { within } from '../services/failure.js';
import { CACHE_WAIT_MS } from './waits.js';

const ROUTES_IN_MEMORY = 24;

const toGeometry = ({ boundaryGeoJson, pathGeoJson, guidance }) => ({
  boundary: JSON.parse(boundaryGeoJson).coordinates,
  route: pathGeoJson && JSON.parse(pathGeoJson).coordinates,
  guidance,
});

/** Routes are large, so each crosses the link once and is then read from memory or the cache. */
export function routeActions({ read, onReset, services: { cache } }) {
  const loading = new Map();
  onReset(() => loading.clear());

  async function fetchRoute({ id, geometryId }) {
    const cached = await within(CACHE_WAIT_MS, cache.loadRoute(id)).catch(() => null);
    if (cached?.geometryId === geometryId) return cached;
    const route = await read('getRoute', { missionId: id });
    cache.saveRoute(id, route);
    return route;
  }

  return {
    loadRoute(mission) {
      const key = `${mission.id}/${mission.geometryId}`;
      if (!loading.has(key)) {
        if (loading.size >= ROUTES_IN_MEMORY) loading.delete(loading.keys().next().value);
        const geometry = fetchRoute(mission).then(toGeometry);
        geometry.catch(() => loading.delete(key));
        loading.set(key, geometry);
      }
      return loading.get(key);
    },
  };
}
