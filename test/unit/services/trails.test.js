import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createCore } from '../../../src/store/core.js';
import { createTrails } from '../../../src/store/trails.js';

test('points from a slow stream are not drawn again once their sealed piece is here', async () => {
  const sealed = { pieceCount: 1, pieces: [{ n: 1, outline: '' }], open: '', widthM: 6 };
  const core = createCore({ wallClock: Date.now, api: { call: async () => sealed } });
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
