import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { keepLiveStream } from '../../../src/services/liveStream.js';

test('a stream that says hello and then only beats is replaced, though a newer attempt hangs', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const open = t.mock.fn(() => new PassThrough({ objectMode: true }));
  const { stop } = keepLiveStream({ open, onTime() {}, onLost() {} });
  const first = open.mock.calls[0].result;
  t.mock.timers.tick(5000);
  assert.equal(open.mock.callCount(), 2);

  first.write({ hello: { serverTime: 1, leaseMs: 300_000 } });
  for (let second = 1; second <= 8; second += 1) {
    first.write(second * 1000);
    await settle();
    t.mock.timers.tick(1000);
  }
  assert.equal(open.mock.callCount(), 3);
  stop();
});
