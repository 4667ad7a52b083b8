import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { createCore } from '../../../src/store/core.js';
import { createTrails } from '../../../src/store/trails.js';
import { RETRY_MS } from '../../../src/store/waits.js';
import { numberOf, numbersDrawn } from '../../chaos/agreement.js';
import { createTrailWorld } from './trailWorld.js';

test('points from a slow stream are not drawn again once their sealed piece is here', async () => {
  const sealed = { pieceCount: 1, pieces: [{ n: 1, outline: '' }], open: '', widthM: 6 };
  const core = createCore({ wallClock: Date.now, api: { read: async () => sealed } });
  core.set({ missions: { job: { machineId: 'tractor' } } });
  const trails = createTrails(core);
  trails.follow('job');
  await settle();

  for (const pieceCount of [0, 1]) {
    const machine = { id: 'tractor', openMissionId: 'job', openPoints: 1, pieceCount };
    trails.take({ machine, points: [{ boot: 1, seq: 300 + pieceCount }] });
  }
  assert.deepEqual(core.get().trails.job.open, [{ boot: 1, seq: 301 }]);
});

const STEP_WEIGHTS = {
  drive: 10,
  driveFar: 2,
  postNewest: 10,
  hearChange: 10,
  deliverMessage: 12,
  serveRequest: 6,
  deliverAnswer: 6,
  letTimePass: 4,
  reconnect: 3,
  loseRequest: 2,
  endMission: 1,
};

test('in whatever order posts, messages and fetches arrive, the phone ends with each point once', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const names = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(5));

  async function play(steps) {
    const world = createTrailWorld(() => t.mock.timers.tick(RETRY_MS));
    try {
      for (const [name, n] of steps) {
        await world.steps[name](n);
        const drawn = world.shown() ? numbersDrawn(world.shown()) : [];
        assert.equal(new Set(drawn).size, drawn.length);
      }
      await world.heal();
      assert.deepEqual(numbersDrawn(world.shown()).sort(), world.driven.map(numberOf).sort());
    } finally {
      world.close();
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), play), {
    seed: 20270109,
    numRuns: 1000,
  });
});
