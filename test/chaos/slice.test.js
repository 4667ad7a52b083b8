import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { startStack } from '../emulator/stack.js';
import { failureReport, runWave } from './wave.js';

const SOUND = [1, 2, 3, 4, 5, 6, 7, 8].map((seed) => ({ seed, without: [] }));
const NO_EXPIRY = { seed: 12, without: ['expiry'] };
const NO_DUPLICATE = { seed: 15, without: ['duplicate'] };

let scenes;
const sceneOf = ({ seed }) => scenes.find((scene) => scene.seed === seed);

before(async () => {
  const stack = await startStack();
  scenes = await runWave(stack, [...SOUND, NO_EXPIRY, NO_DUPLICATE]).finally(stack.stop);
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
