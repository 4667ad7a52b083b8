import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { keepLiveStream } from '../../../src/services/liveStream.js';

/** A live stream whose messages the test writes, on a phone whose clock has `doubtMs`. */
function begin(t, doubtMs) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const open = t.mock.fn(() => new PassThrough({ objectMode: true }));
  const clock = { doubtMs, hear() {}, elapsed() {} };
  t.after(keepLiveStream({ open, clock, onOpened() {}, onEvent() {}, onLost() {} }).stop);
  return open;
}

test('a stream that says hello and then only beats is replaced, though a newer attempt hangs', async (t) => {
  const open = begin(t, () => 0);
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
});

test('a phone that is unsure of the time renews its stream, but not at every message', async (t) => {
  let doubtMs = 1000;
  const open = begin(t, () => doubtMs);
  const opensAfter = async (...messages) => {
    messages.forEach((message) => open.mock.calls[0].result.write(message));
    await settle();
    t.mock.timers.tick(1);
    return open.mock.callCount();
  };
  const hello = { serverTime: 1, leaseMs: 300_000 };
  assert.equal(await opensAfter({ hello }, { fleet: [] }, 3000), 1);
  doubtMs = 600_000;
  assert.equal(await opensAfter({ kind: 'alerts', records: [] }), 2);
  assert.equal(await opensAfter(9000), 2);
});
