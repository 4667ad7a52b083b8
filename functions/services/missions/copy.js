import { canContinue, isEnded } from '@swathline/domain/missionStates.js';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { remainingRoute } from '@swathline/domain/report/remainingRoute.js';
import { writeBlob } from '../../models/blobs.js';
import { coordinatesOf, createDraft, readGeometry, routeText } from '../../models/missions.js';
import { newId } from '../../models/paths.js';
import { transact } from '../../models/transaction.js';
import { missionView } from '../../models/views.js';
import { assertFound, refuseIf } from '../guards.js';
import { readMission, readPoints } from './fetch.js';
import { FARM_FULL, roomForMissions } from './room.js';

const CONTINUED = ' (continued)';

/** The route that a run left unworked, and what sets its mission apart from a plain copy. */
async function remainderOf(farm, mission, geometry) {
  refuseIf(!canContinue(mission.state) && 'Only a stopped or failed mission can be continued.');
  const { config, name } = mission;
  const route = remainingRoute({
    route: coordinatesOf(geometry.pathGeoJson),
    points: await readPoints(farm, mission),
    widthM: config.widthM,
  });
  refuseIf(!route.length && 'The whole route has been worked. Nothing is left to continue.');

  const boundary = coordinatesOf(geometry.boundaryGeoJson);
  const { passes, totalAreaHa } = planRoute({ boundary, route, routeBy: 'remainder' }, config);
  return {
    pathGeoJson: routeText(route),
    name: name.endsWith(CONTINUED) ? name : name + CONTINUED,
    routeBy: 'remainder',
    plannedWidthM: mission.plannedWidthM ?? config.widthM,
    config: { ...config, startMode: 'nearest', startLat: null, startLon: null },
    earlierIds: [...mission.earlierIds, mission.id],
    passes,
    totalAreaHa,
  };
}

/** A new draft on `machineId` from an ended mission: all of it, or only what is `remaining`. */
export async function copyEndedMission(caller, { missionId, machineId, remaining }) {
  const { farm } = caller;
  const original = await readMission(caller, missionId);
  refuseIf(!isEnded(original.state) && 'Only a mission that has ended can be copied.');
  refuseIf((await roomForMissions(farm)) < 1 && FARM_FULL);
  const geometry = await readGeometry(farm, original);
  const differences = remaining ? await remainderOf(farm, original, geometry) : { earlierIds: [] };
  const { id, pathGeoJson, boundaryGeoJson, ...fields } = {
    ...original,
    ...geometry,
    ...differences,
    id: newId(),
  };

  return transact(async (tx) => {
    const [machine] = await tx.read(farm.machine(machineId));
    assertFound(machine, 'machine');
    const copy = createDraft(tx, farm, id, {
      ...fields,
      source: 'local',
      machineId,
      machineName: machine.name,
      boundaryBlob: writeBlob(tx, farm, id, boundaryGeoJson),
      routeBlob: writeBlob(tx, farm, id, pathGeoJson),
    });
    return missionView(copy);
  });
}
