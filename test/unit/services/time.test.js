import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectionOf } from '@swathline/domain/connection.js';
import fc from 'fast-check';
import { createTime } from '../../../src/store/time.js';

const MINUTE_MS = 60_000;

/** A phone whose clocks the test moves. `now` is the true time, which is also the server's. */
function aPhone(t) {
  const phone = {
    now: Date.UTC(2027, 0),
    awakeMs: 0,
    clockErrorMs: -10 * MINUTE_MS,
    time: createTime(() => phone.now + phone.clockErrorMs),
    sleep: (ms) => (phone.now += ms),
    setClock: (ms) => (phone.clockErrorMs = ms),
    wait(ms) {
      phone.now += ms;
      phone.awakeMs += ms;
    },
    /** The server sends its time, which arrives after `ms` of waiting or sleeping. */
    hear(ms, pass = phone.wait, askedAt) {
      const sentAt = phone.now;
      pass(ms);
      phone.time.hear(sentAt, askedAt);
    },
    connect: (ms, pass) => phone.hear(ms, pass, phone.time.elapsed()),
    shows: (lastSeenAt) => connectionOf({ lastSeenAt }, phone.time.now()),
  };
  t.mock.restoreAll();
  t.mock.method(performance, 'now', () => phone.awakeMs);
  return phone;
}

test('a fleet that took 14 s to reach a phone just opened does not look live', (t) => {
  const phone = aPhone(t);
  const reportedAt = phone.now;
  phone.connect(14_000);
  assert.equal(phone.shows(reportedAt), 'stale');
});

test('what waited in the network while the phone slept does not look live on waking', (t) => {
  const phone = aPhone(t);
  phone.connect(50);
  const reportedAt = phone.now;
  phone.hear(5 * MINUTE_MS, phone.sleep);
  assert.equal(phone.shows(reportedAt), 'offline');
});

test('a clock set forward leaves the phone unsure of the time, but a lagging stream does not', (t) => {
  const phone = aPhone(t);
  phone.connect(50);
  phone.hear(20_000);
  assert.ok(phone.time.doubtMs() < 100);
  phone.setClock(0);
  phone.hear(50);
  assert.ok(phone.time.doubtMs() > 9 * MINUTE_MS);
});

test('after any sleep, delay or change of clock, ages err old, deadlines early, and one quick answer sets ages right', (t) => {
  const step = fc.tuple(
    fc.constantFrom('wait', 'sleep', 'setClock', 'hear', 'connect'),
    fc.integer({ min: 100, max: 10 * MINUTE_MS }),
    fc.constantFrom('wait', 'sleep'),
  );
  const play = (steps) => {
    const phone = aPhone(t);
    phone.connect(50);
    for (const [name, ms, pass] of steps) {
      phone[name](ms, phone[pass]);
      assert.ok(phone.time.now() > phone.now - 1000);
      assert.ok(phone.time.earliest() <= phone.now);
    }
    phone.connect(50);
    assert.ok(Math.abs(phone.time.now() - phone.now) <= 50);
  };
  fc.assert(fc.property(fc.array(step), play), { seed: 20270109, numRuns: 300 });
});
