import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { initializeApp } from 'firebase/app';
import { createApi } from '../../../src/services/api.js';
import { deliverCommand } from '../../../src/services/commands.js';
import { unanswered } from '../../../src/services/failure.js';

/** Sends a command into a network that throws everything back, and counts the tries of 20 s. */
async function triesOf(t, kind, { sleepsMs = 0 } = {}) {
  let now = 0;
  t.mock.method(Date, 'now', () => now);
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const failing = () => t.mock.fn(() => Promise.reject(unanswered()));
  const api = { call: failing(), postEmergencyStop: failing() };
  const outcome = deliverCommand(api, { id: 'one', kind });
  now += sleepsMs;
  for (let second = 0; second < 20; second += 1) {
    await settle();
    now += 1000;
    t.mock.timers.tick(1000);
  }
  assert.deepEqual(await outcome, { status: 'timeout', reason: 'No response from machine' });
  return [api.call.mock.callCount(), api.postEmergencyStop.mock.callCount()];
}

test('Start is sent once, whatever becomes of it', async (t) => {
  assert.deepEqual(await triesOf(t, 'start'), [1, 0]);
});

test('Pause is sent again for 8 s, and never after', async (t) => {
  assert.deepEqual(await triesOf(t, 'pause'), [8, 0]);
});

test('Emergency Stop goes by both paths every second for 8 s', async (t) => {
  assert.deepEqual(await triesOf(t, 'estop'), [8, 8]);
});

test('a phone that slept through a command sends nothing on waking', async (t) => {
  assert.deepEqual(await triesOf(t, 'estop', { sleepsMs: 60_000 }), [1, 1]);
});

test('a call whose token comes too late is never sent', async (t) => {
  const fetch = t.mock.method(globalThis, 'fetch', async () => Response.json({ result: 'done' }));
  let arrive;
  const token = new Promise((resolve) => (arrive = resolve));
  const api = createApi(initializeApp({ projectId: 'farm' }), 'http://127.0.0.1', {
    tokenReady: () => token,
  });
  await assert.rejects(api.call('late', {}, 1), { unanswered: true });
  arrive();
  assert.equal(await api.call('next', {}), 'done');
  assert.equal(fetch.mock.callCount(), 1);
});
