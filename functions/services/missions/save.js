import { missionConfigSchema } from '@swathline/domain/missionConfig.js';
import { whyNotEditable } from '@swathline/domain/missionStates.js';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { assertInsideField } from '@swathline/domain/planning/verifyPasses.js';
import { writeBlob } from '../../models/blobs.js';
import { shortHash } from '../../models/hash.js';
import { offerPlan } from '../../models/mailboxes.js';
import { changeMission, coordinatesOf, readGeometry, routeText } from '../../models/missions.js';
import { transact } from '../../models/transaction.js';
import { missionView } from '../../models/views.js';
import { assertFound, assertMission, refuseIf } from '../guards.js';
import { planText } from './plan.js';

async function assertUsableImplement(tx, farm, id) {
  const [implement] = await tx.read(farm.implement(id));
  assertFound(implement, 'implement');
  refuseIf(implement.retired && `${implement.name} has been retired. Choose another implement.`);
}

/** Checks and stores a mission's settings, lays its passes if it has no route, and tells the kit. */
export function saveConfig({ farm, member, name }, request) {
  return transact(async (tx) => {
    const [mission] = await tx.read(farm.mission(request.missionId));
    assertMission(mission, member);
    const { id, machineId, routeBy } = mission;
    const [[machine, mailbox], geometry] = await Promise.all([
      tx.read(farm.machine(machineId), farm.mailbox(machineId)),
      readGeometry(farm, mission),
    ]);
    assertFound(machine, 'machine');
    refuseIf(whyNotEditable(mission, machine));
    const replanned = request.sourceHash && request.sourceHash !== mission.sourceHash;
    refuseIf(replanned && 'The planner has just changed this route. Check it, then save again.');

    const boundary = coordinatesOf(geometry.boundaryGeoJson);
    const schema = missionConfigSchema({ boundary });
    const config = schema.validateSync(request.config, { stripUnknown: true });
    if (config.implementId) await assertUsableImplement(tx, farm, config.implementId);

    const guidance = JSON.parse(mission.guidance);
    const planned = { boundary, route: coordinatesOf(geometry.pathGeoJson), guidance, routeBy };
    const { route, passes, totalAreaHa } = planRoute(planned, config);
    if (routeBy === 'app') {
      assertInsideField(boundary, route, config.widthM);
      geometry.pathGeoJson = routeText(route);
    }

    const hash = shortHash(planText({ id, config }, geometry));
    offerPlan(tx, farm, mailbox, id, hash);
    const routeBlob = writeBlob(tx, farm, id, geometry.pathGeoJson, mission.routeBlob);
    const plan = { config, routeBlob, passes, totalAreaHa, hash };
    const saved = { ...plan, state: 'ready', configured: true, savedBy: name };
    return missionView(changeMission(tx, farm, mission, saved));
  });
}
