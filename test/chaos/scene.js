import { makeFarm } from '../emulator/farm.js';
import { openPhone } from '../emulator/phone.js';
import { makeDevice } from '../standins/device.js';
import { checksWithout } from '../standins/machine/commandGuard.js';
import { createDice } from './dice.js';
import { openLink } from './link.js';

const CLOCK_ERROR_MS = 10 * 60_000;

async function addOperator(farm, name, clockOffsetMs, missions) {
  const [person, link] = await Promise.all([farm.addPerson('operator'), openLink()]);
  const phone = await openPhone(person, { base: link.url, device: makeDevice({ clockOffsetMs }) });
  const unfollow = missions.map(({ id }) => phone.actions.followTrail(id));
  return { name, link, phone, unfollow };
}

/** A farm of its own with one machine, three ready missions and two operators, each on a link. */
export async function setScene(seed, without) {
  const dice = createDice(seed);
  const [farm, link] = await Promise.all([makeFarm(), openLink()]);
  const machine = await farm.addMachine({ base: link.url, checks: checksWithout(...without) });
  const missions = [];
  while (missions.length < 3) missions.push(await farm.readyMission(machine));
  const operators = await Promise.all(
    ['A', 'B'].map((name) =>
      addOperator(farm, name, Math.round(dice.between(-1, 1) * CLOCK_ERROR_MS), missions),
    ),
  );

  const begunAt = Date.now();
  const scene = {
    seed,
    dice,
    farm,
    machine,
    missions,
    operators,
    kit: { name: 'kit', link },
    /** What the operators did, and what the machine did and recorded, at the true time. */
    facts: { tap: [], command: [], mission: [], point: [], event: [] },
    history: [],
    violations: new Set(),
    note: (line) => scene.history.push(`${((Date.now() - begunAt) / 1000).toFixed(2)} s  ${line}`),
    violate(rule) {
      if (!scene.violations.has(rule)) scene.note(`VIOLATION: ${rule}`);
      scene.violations.add(rule);
    },
    async close() {
      for (const operator of operators) {
        operator.unfollow.forEach((stop) => stop());
        await Promise.all([operator.phone.close(), operator.link.close()]);
      }
      await Promise.all([farm.close(), link.close()]);
    },
  };

  for (const kind of ['command', 'mission', 'point', 'event']) {
    machine.on(kind, (fact) => scene.facts[kind].push(fact));
  }
  machine.on('command', ({ kind, id, acted, reason }) =>
    scene.note(`kit ${acted ? 'obeys' : 'rejects'} ${kind} ${id.slice(0, 4)} ${reason ?? ''}`),
  );
  machine.on('mission', ({ id, state }) => scene.note(`mission ${id.slice(0, 4)} is ${state}`));
  return scene;
}
