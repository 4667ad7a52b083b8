import { read } from '../../models/database.js';
import { readGeometry } from '../../models/missions.js';
import { assertFound, assertKit } from '../guards.js';

/** All that a kit needs to run a mission, in the same bytes every time: they are what is hashed. */
export function planText({ id, config }, { boundaryGeoJson, pathGeoJson }) {
  const settings = JSON.stringify(config, Object.keys(config).sort());
  return `{"missionId":"${id}","config":${settings},"boundary":${boundaryGeoJson},"route":${pathGeoJson}}`;
}

export async function readPlan(kit, { missionId, hash }) {
  const { farm, machineId } = kit;
  const [machine, mission] = await read(farm.machine(machineId), farm.mission(missionId));
  assertKit(machine, kit);
  assertFound(
    mission?.machineId === machineId && !mission.deleted && mission.hash === hash,
    'plan',
  );
  return planText(mission, await readGeometry(farm, mission));
}
