import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertFrom, isRead, repeats, withRepeat } from '@swathline/domain/alerts.js';
import { NEW_FENCE, watchFence } from '@swathline/domain/geofence.js';
import { frameAt } from '@swathline/domain/geometry/frame.js';

const event = { missionId: 'm', type: 'fault', severity: 'warning', text: 'RTK lost', ts: 100_000 };
const alert = alertFrom('a', event);

test('an identical alert within 30 s is a repeat, and any other is not', () => {
  assert.ok(repeats(alert, { ...event, ts: 130_000 }));
  for (const other of [
    { ts: 130_001 },
    { text: 'Other' },
    { type: 'obstacle' },
    { missionId: null },
  ]) {
    assert.ok(!repeats(alert, { ...event, ...other }));
  }
});

test('a repeat is counted, moves the 30 s on, and keeps the higher severity', () => {
  const merged = withRepeat(alert, { ...event, ts: 120_000, severity: 'critical' });
  assert.deepEqual(merged, { ...alert, count: 2, lastAt: 120_000, severity: 'critical' });
  assert.ok(repeats(merged, { ...event, ts: 150_000 }));
});

test('a new occurrence makes a read alert unread again', () => {
  for (const reads of [
    { allAt: 0, marks: { a: 5 } },
    { allAt: 5, marks: {} },
  ]) {
    assert.ok(isRead({ id: 'a', updatedAt: 5 }, reads));
    assert.ok(!isRead({ id: 'a', updatedAt: 6 }, reads));
  }
});

const { toPosition } = frameAt([5, 52]);
const field = [
  [
    [
      [0, 0],
      [100, 0],
      [100, 100],
      [0, 100],
      [0, 0],
    ].map(([x, y]) => toPosition({ x, y })),
  ],
];
const eastwards = (metres) =>
  metres.map((x, ts) => {
    const [lon, lat] = toPosition({ x, y: 50 });
    return { lon, lat, ts };
  });

test('leaving the field by over 5 m counts once per episode, and driving to it not at all', () => {
  const live = eastwards([300, 50, 104, 106, 120, 103, 110, 90, 106]);
  assert.deepEqual(watchFence(NEW_FENCE, field, { live, past: [] }).departures, [3, 8]);
});

test('a trip out of the field in a dead zone is found in the back-fill', () => {
  const past = eastwards([50, 110, 120, 50]);
  const first = watchFence(NEW_FENCE, field, { live: [], past: past.slice(0, 2) });
  const second = watchFence(first.fence, field, { live: [], past: past.slice(2) });
  assert.deepEqual([first.departures, second.departures], [[], [1]]);
});
