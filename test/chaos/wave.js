import { setTimeout as sleep } from 'node:timers/promises';
import { createDice } from './dice.js';
import { healAndAgree } from './healing.js';
import { changeWeather, MOVES, OPENINGS } from './moves.js';
import { checkCommands, watchPhone } from './promises.js';
import { setScene } from './scene.js';

const STORM_MS = 16_000;

async function storm(scene) {
  const endsAt = Date.now() + STORM_MS;
  scene.parties.forEach((party) => changeWeather(scene, party));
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

/**
 * Runs `{ seed, without }` scenarios side by side on one server, and gives their scenes. `without`
 * names checks to take out of the kit.
 */
export async function runWave(stack, scenarios) {
  const scenes = await Promise.all(scenarios.map(({ seed, without }) => setScene(seed, without)));
  const all = (step) => Promise.all(scenes.map(step));
  scenes.forEach((scene) => scene.operators.forEach((one) => watchPhone(scene, one)));

  await all((scene) => OPENINGS[scene.seed % OPENINGS.length](scene));
  await Promise.all([all(storm), killMidCommand(stack, scenes)]);
  await all(healAndAgree);

  scenes.forEach(checkCommands);
  await all((scene) => scene.close());
  return scenes;
}

export const failureReport = ({ seed, violations, history }) =>
  [`Seed ${seed}: ${[...violations].join('; ')}`, ...history].join('\n  ');
