import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { initializeApp } from 'firebase/app';
import { createApi } from '../../../src/services/api.js';
import { deliverCommand } from '../../../src/services/commands.js';
import { unanswered } from '../../../src/services/failure.js';
import { serve } from '../../emulator/ports.js';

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

test('Emergency Stops that hang never use up the five connections, and the first has all 8 s', async (t) => {
  let now = 0;
  t.mock.method(Date, 'now', () => now);
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const hangUntil = { call: [], postEmergencyStop: [] };
  const hanging =
    (path) =>
    (...request) =>
      new Promise(() => hangUntil[path].push((now + request.at(-1)) / 1000));
  deliverCommand(
    { call: hanging('call'), postEmergencyStop: hanging('postEmergencyStop') },
    { kind: 'estop' },
  );
  for (now = 1000; now <= 8000; now += 1000) t.mock.timers.tick(1000);

  const seconds = [8, 4, 5, 6, 7, 8, 8, 8];
  assert.deepEqual(hangUntil, { call: seconds, postEmergencyStop: seconds });
});

test('a phone that slept through a command sends nothing on waking', async (t) => {
  assert.deepEqual(await triesOf(t, 'estop', { sleepsMs: 60_000 }), [1, 1]);
});

/** The app's own client, against a loopback server that answers with `handle`. */
async function apiFor(t, handle, validToken = async () => 'token') {
  const server = await serve(handle);
  t.after(server.stop);
  return createApi(initializeApp({ projectId: 'farm' }), server.url, { validToken });
}

test('a call whose token comes too late is never sent', async (t) => {
  const asked = [];
  let arrive;
  const token = new Promise((resolve) => (arrive = resolve));
  const answer = ({ url }, response) => asked.push(url) && response.end('{"result":"done"}');
  const api = await apiFor(t, answer, () => token);
  await assert.rejects(api.call('late', {}, 1), { unanswered: true });
  arrive();
  assert.equal(await api.call('next', {}), 'done');
  assert.deepEqual(asked, ['/next']);
});

test('a call that has timed out gives its connection back', async (t) => {
  const fetch = t.mock.method(globalThis, 'fetch');
  const api = await apiFor(t, () => {});
  await assert.rejects(api.call('sendCommand', {}, 1), { unanswered: true });
  assert.ok(fetch.mock.calls[0].arguments[1].signal.aborted);
});

test("only the server's own sentence is a refusal; a gateway's page is no answer", async (t) => {
  const refusal = (status) => JSON.stringify({ error: { status, details: { sentence: 'Nö.' } } });
  const bodies = [refusal('FAILED_PRECONDITION'), refusal('UNAUTHENTICATED'), '<html>', '{}', ''];
  const api = await apiFor(t, (request, response) => response.end(bodies.shift()));
  await assert.rejects(api.call('sendCommand'), { message: 'Nö.' });
  while (bodies.length) await assert.rejects(api.call('sendCommand'), { unanswered: true });
});
