import { FIELDS } from '../../../dev/demo/fields.js';
import { seedDemoFarm } from '../../../dev/demo/seed.js';
import { caughtUp } from '../../emulator/farm.js';
import { fromYard } from '../../emulator/plots.js';
import { test as base } from '../support/fixtures.js';

const ROLLING = {
  ...FIELDS.mill,
  name: 'Roll seedbed',
  implement: { id: 'Ring roller', name: 'Ring roller', widthM: 8 },
};

async function addMachineAtAnObstacle(farm, cameras) {
  const machine = await farm.addMachine({
    name: 'West Tractor',
    position: fromYard([-20, 24]),
    cameras,
  });
  machine.headStartMs = 25 * 60_000;
  await farm.startMission(machine, await farm.readyMission(machine, ROLLING));
  machine.fault('obstacle');
  await caughtUp(machine);
}

export const test = base.extend({
  /** A login that is left out is made up, so that several show farms fit on one stack. */
  logins: [{}, { option: true }],

  /** The demo farm plus a machine that needs a person, with `missions` and `machines` by state. */
  async showFarm({ cameraRig: { cameras }, logins }, provide) {
    const farm = await seedDemoFarm(cameras, logins);
    await addMachineAtAnObstacle(farm, cameras);
    const { records } = await farm.manager.call('listChanges', { kind: 'missions' });
    const byState = (pick) => Object.fromEntries(records.map((one) => [one.state, pick(one)]));
    await provide({
      manager: farm.manager,
      missions: byState((mission) => mission),
      machines: byState(({ machineId }) => farm.machines.find(({ id }) => id === machineId)),
    });
    await farm.close();
  },
});
