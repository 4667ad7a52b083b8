import { farmAt } from '../../functions/models/paths.js';
import { makeFarm } from '../emulator/farm.js';
import { checksWithout } from '../standins/machine/commandGuard.js';
import { createDice } from './dice.js';
import { openLink } from './link.js';
import { addOperator } from './operator.js';

/** A farm of its own with one machine, three ready missions and two operators, each on a link. */
export async function setScene(seed, without) {
  const dice = createDice(seed);
  const [farm, link] = await Promise.all([makeFarm(), openLink()]);
  const machine = await farm.addMachine({ base: link.url, checks: checksWithout(...without) });
  const missions = [];
  while (missions.length < 3) missions.push(await farm.readyMission(machine));
  // A stream brings only recent changes, so a phone without a cache has to fetch these itself.
  const yesterday = { updatedAt: Date.now() - 24 * 3_600_000 };
  await Promise.all(missions.map(({ id }) => farmAt(farm.orgId).mission(id).update(yesterday)));
  const operators = await Promise.all(
    ['A', 'B'].map((name) => addOperator(farm, name, createDice(`${seed}/${name}`))),
  );

  const kit = { name: 'kit', link };
  const begunAt = Date.now();
  const scene = {
    seed,
    dice,
    farm,
    machine,
    missions,
    operators,
    kit,
    parties: [kit, ...operators],
    /** What the operators did, and what the machine did and recorded, at the true time. */
    facts: { tap: [], command: [], mission: [], point: [], event: [] },
    agreedAfterMs: Infinity,
    history: [],
    violations: new Set(),
    note: (line) => scene.history.push(`${((Date.now() - begunAt) / 1000).toFixed(2)} s  ${line}`),
    violate(rule) {
      if (!scene.violations.has(rule)) scene.note(`VIOLATION: ${rule}`);
      scene.violations.add(rule);
    },
    async close() {
      await Promise.all(operators.map((operator) => operator.close()));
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
