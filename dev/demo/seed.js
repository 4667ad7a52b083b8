import { farmAt } from '../../functions/models/paths.js';
import { caughtUp, commandFor, makeFarm } from '../../test/emulator/farm.js';
import { makeAccount } from '../../test/emulator/people.js';
import { FLEET } from './fleet.js';
import { LOGINS } from './logins.js';

async function runEarlier(farm, machine, operator, { task, agoMs, stopped }) {
  const mission = await farm.readyMission(machine, task);
  machine.headStartMs = agoMs;
  await farm.startMission(machine, mission, operator);

  // No endpoint can backdate the Start, which the report's timeline shows.
  const commands = farmAt(farm.orgId).commands(machine.id);
  const { docs } = await commands.where('missionId', '==', mission.id).get();
  await docs[0].ref.update({ sentAt: machine.mission.startedAt });

  if (stopped) await operator.call('sendCommand', commandFor(machine, 'stop', mission));
  await caughtUp(machine);
  if (!machine.underWay) await operator.call('getReport', { missionId: mission.id });
}

/** Makes the demo farm, one request at a time so that the emulator needs few processes. */
export async function seedDemoFarm(cameras, logins = LOGINS) {
  const farm = await makeFarm({ name: 'Polder Farm', login: logins.manager });
  const operator = await farm.addPerson('operator', logins.operator);
  await farm.addPerson('viewer', logins.viewer);
  await makeAccount(logins.newcomer);

  for (const { runs = [], ready = [], toImport, ...about } of FLEET) {
    const machine = await farm.addMachine({ ...about, cameras });
    for (const run of runs) await runEarlier(farm, machine, operator, run);
    for (const task of ready) await farm.readyMission(machine, task);
    farm.planner.entries.push(...toImport.map((task) => ({ ...task, machineId: machine.id })));
  }
  return farm;
}
