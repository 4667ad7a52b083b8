import { setTimeout as sleep } from 'node:timers/promises';
import { phoneDifference, serverDifference } from './agreement.js';
import { createDice } from './dice.js';
import { changeWeather, MOVES, OPENINGS } from './moves.js';
import { checkCommands, watchPhone } from './promises.js';
import { setScene } from './scene.js';

const STORM_MS = 16_000;
const AGREE_WITHIN_MS = 10_000;

const partiesOf = (scene) => [scene.kit, ...scene.operators];

async function storm(scene) {
  const endsAt = Date.now() + STORM_MS;
  partiesOf(scene).forEach((party) => changeWeather(scene, party));
  while (Date.now() < endsAt) {
    scene.dice.oneOf(MOVES)(scene);
    await sleep(scene.dice.between(200, 1400));
  }
}

/** Kills the server a few milliseconds into some command, and starts it again. */
async function killMidCommand(stack, scenes) {
  const dice = createDice(`${scenes[0].seed}/server`);
  await sleep(dice.between(1000, STORM_MS / 2));
  const command = new Promise((resolve) => {
    for (const { link } of scenes.flatMap(({ operators }) => operators)) {
      link.on('forwarded', ({ name }) => name === 'sendCommand' && resolve());
    }
  });
  await Promise.race([command, sleep(STORM_MS / 4)]);
  await sleep(dice.between(0, 60));
  scenes.forEach(({ note }) => note('the server is killed'));
  await stack.killFunctions();
  await stack.startFunctions();
  scenes.forEach(({ note }) => note('the server is back'));
}

function noteScreen({ machine, note }, { name, phone }) {
  const { link, machines, missions } = phone.state();
  const { currentMissionId, stopCount, lastSeenAt } = machines[machine.id];
  const states = Object.values(missions).map(({ state }) => state);
  const shown = { link, ageMs: Date.now() - lastSeenAt, currentMissionId, stopCount, states };
  note(`${name} shows ${JSON.stringify(shown)}`);
}

async function healAndAgree(scene) {
  const deadline = Date.now() + AGREE_WITHIN_MS;
  const owed = [...scene.facts.point];
  partiesOf(scene).forEach(({ link }) => link.heal());
  scene.note('every link heals');

  const disagreement = async () => {
    for (const operator of scene.operators) {
      const what = phoneDifference(scene, owed, operator);
      if (what) return `${operator.name} differed from the machine in ${what}`;
    }
    const what = await serverDifference(scene, owed);
    return what && `the server differed from the machine in ${what}`;
  };
  for (let found = await disagreement(); found; found = await disagreement()) {
    if (Date.now() >= deadline) {
      scene.operators.forEach((operator) => noteScreen(scene, operator));
      return scene.violate(`10 s after healing, ${found}`);
    }
    await sleep(Math.min(200, deadline - Date.now()));
  }
}

/**
 * Runs `{ seed, without }` scenarios side by side on one server, and gives their scenes. `without`
 * names checks to take out of the kit.
 */
export async function runWave(stack, scenarios) {
  const scenes = await Promise.all(scenarios.map(({ seed, without }) => setScene(seed, without)));
  const all = (step) => Promise.all(scenes.map(step));
  const unwatch = scenes.flatMap((scene) => scene.operators.map((one) => watchPhone(scene, one)));

  await all((scene) => OPENINGS[scene.seed % OPENINGS.length](scene));
  await Promise.all([all(storm), killMidCommand(stack, scenes)]);
  await all(healAndAgree);

  scenes.forEach(checkCommands);
  unwatch.forEach((stop) => stop());
  await all((scene) => scene.close());
  return scenes;
}

export const failureReport = ({ seed, violations, history }) =>
  [`Seed ${seed}: ${[...violations].join('; ')}`, ...history].join('\n  ');
