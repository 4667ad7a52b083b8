import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { download } from '../../../src/services/download.js';
import { unanswered } from '../../../src/services/failure.js';

/** A download whose attempts the test answers. `open` says of each whether it is still under way. */
function begin(t, signal) {
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const attempts = [];
  const send = (attempt) =>
    new Promise((resolve, reject) => attempts.push({ ...attempt, resolve, reject }));
  return {
    attempts,
    answer: download(send, signal),
    open: () => attempts.map((attempt) => !attempt.signal.aborted),
    wait(seconds) {
      for (let second = 0; second < seconds; second += 1) t.mock.timers.tick(1000);
    },
  };
}

test('a request that is lost is asked again after 4 s', async (t) => {
  const { attempts, answer, open, wait } = begin(t);
  wait(4);
  attempts[1].resolve('the route');
  assert.equal(await answer, 'the route');
  assert.equal(open()[0], false);
});

test('a long trail that trickles in for five minutes crosses the link once', async (t) => {
  const { attempts, answer, wait } = begin(t);
  for (let chunk = 1; chunk <= 100; chunk += 1) {
    wait(3);
    attempts[0].onProgress(chunk * 1400);
  }
  attempts[0].resolve('the trail');
  assert.deepEqual([await answer, attempts.length], ['the trail', 1]);
});

test('a download that picks up after a dead spot keeps what it had', async (t) => {
  const { attempts, answer, open, wait } = begin(t);
  attempts[0].onProgress(900_000);
  wait(4);
  attempts[1].onProgress(1400);
  assert.deepEqual(open(), [true, true]);
  attempts[0].onProgress(901_400);
  assert.deepEqual(open(), [true, false]);
  attempts[0].resolve('the route');
  assert.equal(await answer, 'the route');
});

test('in a dead zone two requests hang at most, and after 30 s none', async (t) => {
  const { answer, open, wait } = begin(t);
  wait(13);
  assert.deepEqual(open(), [true, false, false, true]);
  wait(17);
  await assert.rejects(answer, { unanswered: true });
  assert.ok(!open().includes(true));
});

test('a spare that is thrown back does not end a slow answer', async (t) => {
  const { attempts, answer, wait } = begin(t);
  wait(4);
  attempts[1].reject(unanswered());
  await settle();
  attempts[0].resolve('the report');
  assert.equal(await answer, 'the report');
});

test('a refusal ends the download, whichever request brings it', async (t) => {
  const { attempts, answer, wait } = begin(t);
  wait(4);
  attempts[1].reject(new Error('This mission no longer exists.'));
  await assert.rejects(answer, /no longer exists/);
});

test('leaving the screen frees the link', async (t) => {
  const screen = new AbortController();
  const { answer, open } = begin(t, screen.signal);
  screen.abort();
  await assert.rejects(answer);
  assert.deepEqual(open(), [false]);
});
