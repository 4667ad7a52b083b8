import { COMMAND_TIMEOUT_MS } from '@swathline/domain/commands.js';
import { isAfter } from '@swathline/domain/sequence.js';
import { randomUUID } from 'node:crypto';
import { connectPlanner, createFarm } from '../../functions/services/farms.js';
import { Machine } from '../standins/machine/index.js';
import { startPlanner } from '../standins/planner.js';
import { endpointUrl, madeUpEmail, makeAccount, postJson, signIn } from './people.js';
import { plotTask, YARD } from './plots.js';
import { until } from './until.js';

/** Trades a pairing code as a kit does, and gives `{ id, secret }`. */
export async function pairKit(code, { model = 'Fieldhand 180', cameras = [] } = {}) {
  const { body } = await postJson(endpointUrl('kitPair'), { v: 1, code, model, cameras });
  if (body.error) throw new Error(body.error);
  return { id: body.machineId, secret: body.secret };
}

/** Resolves once the server has stored the machine's present state and all it has recorded. */
export function caughtUp(machine) {
  machine.drive();
  const { boot, seq } = machine.nextState();
  const owed = machine.outbox.held();
  machine.emit('news');
  return until(`the server to hear ${machine.name}`, () => {
    const held = new Set(machine.outbox.held());
    return isAfter(machine.storedState, { boot, seq }) && !owed.some((item) => held.has(item));
  });
}

/** Pairs a machine stand-in, and resolves once it is online. `options` also go to `Machine`. */
export async function pairMachine(code, { name = 'Tractor 1', ...options } = {}) {
  const kit = await pairKit(code, options);
  const base = process.env.FUNCTIONS_URL;
  const machine = new Machine({ base, position: YARD, secret: kit.secret, ...options });
  try {
    await caughtUp(Object.assign(machine, kit, { name }));
  } catch (error) {
    machine.stop();
    throw error;
  }
  return machine;
}

/** What a well-informed app would hand to `sendCommand` now. */
export const commandFor = (machine, kind, mission) => ({
  id: randomUUID(),
  machineId: machine.id,
  kind,
  missionId: mission?.id ?? null,
  hash: mission?.hash,
  stopCount: machine.stopCount,
  deadline: Date.now() + COMMAND_TIMEOUT_MS,
});

/**
 * A new farm on the stack that `process.env` names, with a manager and a planner of its own.
 * Beyond what a deployer does, all goes through the real endpoints. `close` stops its stand-ins.
 */
export async function makeFarm({ name = 'Test Farm', login } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('No stack is running for this test.');
  const account = await makeAccount(login ?? { email: madeUpEmail('manager') });
  const { orgId } = await createFarm({ name, email: account.email });
  const [manager, planner] = await Promise.all([signIn(account), startPlanner()]);
  await connectPlanner(orgId, planner);

  const machines = [];
  const codeFor = async ({ name = 'Tractor 1' }) =>
    (await manager.call('createPairingCode', { name })).code;

  const farm = {
    orgId,
    manager,
    planner,
    machines,
    webhookUrl: endpointUrl(`plannerWebhook?farm=${orgId}`),

    /** `terms` are `machineIds` and `until`. */
    async addPerson(role, { email = madeUpEmail(role), password, ...terms } = {}) {
      const added = await makeAccount({ email, password });
      await manager.call('addMember', { email, role, ...terms });
      return signIn(added);
    },

    /** A machine with no stand-in behind it, for a test that posts by itself. */
    addKit: async (options = {}) => pairKit(await codeFor(options), options),

    async addMachine(options = {}) {
      const machine = await pairMachine(await codeFor(options), options);
      machines.push(machine);
      return machine;
    },

    /** Imports a task, along with any others that the planner holds for this machine. */
    async draftMission(machine, task) {
      planner.entries.push(plotTask({ ...task, machineId: machine.id }));
      const { missions, skipped } = await manager.call('importTasks', { machineId: machine.id });
      if (missions.length === 0) throw new Error(`Nothing was imported. ${skipped[0]?.reason}`);
      return missions.at(-1);
    },

    /** Saves a mission, and waits until a stand-in holds its plan. */
    async saveMission(machine, { id, config }, changes) {
      const request = { missionId: id, config: { ...config, ...changes } };
      const mission = await manager.call('saveMission', request);
      if (machine instanceof Machine) {
        await until('the plan to arrive', () => machine.storedState.plans.includes(mission.hash));
      }
      return mission;
    },

    readyMission: async (machine, { config, ...task } = {}) =>
      farm.saveMission(machine, await farm.draftMission(machine, task), config),

    /** Starts a ready mission, by default a new one, and waits until the machine has set off. */
    async startMission(machine, ready, person = manager) {
      const mission = ready ?? (await farm.readyMission(machine));
      const answer = await person.call('sendCommand', commandFor(machine, 'start', mission));
      if (answer.status !== 'acked') throw new Error(`Start: ${answer.reason ?? answer.status}`);
      await until('the machine to set off', () => {
        const reported = machine.storedState.mission;
        return reported?.id === mission.id && reported.state !== 'starting';
      });
      return mission;
    },

    async close() {
      for (const machine of machines) machine.stop();
      await planner.close();
    },
  };
  return farm;
}
