import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { startStack } from '../emulator/stack.js';
import { failureReport, runWave } from './wave.js';

const SOUND = [1, 2, 3, 4, 5, 6, 7, 8].map((seed) => ({ seed, without: [] }));
const NO_EXPIRY = { seed: 12, without: ['expiry'] };
const NO_DUPLICATE = { seed: 15, without: ['duplicate'] };

// Small, so that a slow computer's server still keeps up with the real timeouts.
const WAVES = [
  [...SOUND.slice(0, 4), NO_EXPIRY],
  [...SOUND.slice(4), NO_DUPLICATE],
];

const scenes = [];
const sceneOf = ({ seed }) => scenes.find((scene) => scene.seed === seed);

before(async () => {
  const stack = await startStack();
  try {
    for (const wave of WAVES) scenes.push(...(await runWave(stack, wave)));
  } finally {
    await stack.stop();
  }
});

for (const scenario of SOUND) {
  test(`the four promises hold on hostile links, seed ${scenario.seed}`, () => {
    const scene = sceneOf(scenario);
    assert.equal(scene.violations.size, 0, failureReport(scene));
  });
}

test('a kit without the expiry check is caught starting late', () => {
  assert.match(failureReport(sceneOf(NO_EXPIRY)), /a start acted late/);
});

test('a kit without the duplicate check is caught acting twice', () => {
  assert.match(failureReport(sceneOf(NO_DUPLICATE)), /acted twice/);
});
