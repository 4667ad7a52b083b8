import { readBlob } from './blobs.js';
import { database, nextUpdate } from './database.js';

export const boundaryText = (coordinates) => JSON.stringify({ type: 'MultiPolygon', coordinates });
export const routeText = (coordinates) =>
  coordinates && JSON.stringify({ type: 'MultiLineString', coordinates });
export const coordinatesOf = (text) => text && JSON.parse(text).coordinates;

/** The boundary and route as GeoJSON text. A draft without passes has no route yet. */
export async function readGeometry(farm, mission) {
  const [boundaryGeoJson, pathGeoJson] = await Promise.all(
    [mission.boundaryBlob, mission.routeBlob].map((blob) => readBlob(farm, mission.id, blob)),
  );
  return { boundaryGeoJson, pathGeoJson };
}

export function createDraft(tx, farm, id, fields) {
  const now = Date.now();
  const draft = {
    ...fields,
    orgId: farm.id,
    state: 'draft',
    hash: null,
    savedBy: null,
    // Whether the settings are an operator's own, which no import may overwrite.
    configured: false,
    areaDoneHa: 0,
    energyUsedPct: null,
    startedAt: null,
    endedAt: null,
    pauseReason: null,
    lastError: null,
    summary: null,
    reportBlob: null,
    // Set while a report has yet to be written, or a deleted mission has yet to be erased.
    unsettled: false,
    deleted: false,
    createdAt: now,
    updatedAt: now,
  };
  tx.create(farm.mission(id), draft);
  return { ...draft, id };
}

export function changeMission(tx, farm, mission, fields) {
  const change = { ...fields, updatedAt: nextUpdate(mission) };
  tx.update(farm.mission(mission.id), change);
  return { ...mission, ...change };
}

export const markDeleted = (tx, farm, mission) =>
  changeMission(tx, farm, mission, { deleted: true, unsettled: true });

/**
 * Erases all that a deleted mission held. Its bare document stays, to tell apps that were offline
 * and to keep Import from bringing it back.
 */
export async function eraseMission(farm, { id, v, orgId, machineId, updatedAt }) {
  await Promise.all([farm.pieces(id), farm.blobs(id)].map((at) => database().recursiveDelete(at)));
  await farm.mission(id).set({ v, orgId, machineId, updatedAt, deleted: true, unsettled: false });
}
