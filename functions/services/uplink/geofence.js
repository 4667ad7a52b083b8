import { NEW_FENCE, watchFence } from '@swathline/domain/geofence.js';
import { isAfter } from '@swathline/domain/sequence.js';
import { LRUCache } from 'lru-cache';
import { readBlob } from '../../models/blobs.js';
import { coordinatesOf } from '../../models/missions.js';

// Blobs never change, so an instance may keep those it has read.
const boundaries = new LRUCache({
  max: 1000,
  fetchMethod: async (key, stale, { context }) => coordinatesOf(await readBlob(...context)),
});

/** Raises an alert when the mission that the machine last reported takes it out of its field. */
export async function watchGeofence(visit, newPoints) {
  const { farm, machine, live, events } = visit;
  const missionId = live.mission?.id;
  const points = newPoints.filter((point) => point.missionId === missionId);
  if (!points.length) return;
  const run =
    missionId === machine.currentMissionId ? machine.run : await visit.ownMission(missionId);
  if (!run) return;

  const boundary = await boundaries.fetch(`${farm.id}/${run.boundaryBlob.hash}`, {
    context: [farm, missionId, run.boundaryBlob],
  });
  const { fence, departures } = watchFence(
    live.fence?.missionId === missionId ? live.fence : { ...NEW_FENCE, missionId },
    boundary,
    {
      live: points.filter((point) => isAfter(point, live.heard.point)),
      past: points.filter((point) => !isAfter(point, live.heard.point)),
    },
  );
  live.fence = fence;
  const text = 'The machine has left its field';
  for (const ts of departures) {
    events.push({ type: 'geofence', severity: 'critical', text, missionId, ts });
  }
}
