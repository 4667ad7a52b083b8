import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundaryAreaHa } from '@swathline/domain/geometry/area.js';
import { distanceM } from '@swathline/domain/geometry/frame.js';
import { decodePolygons } from '@swathline/domain/report/polygonCodec.js';
import { replayOf } from '@swathline/domain/report/replay.js';
import { workReport } from '@swathline/domain/report/workReport.js';
import fc from 'fast-check';
import { at, drive, passes, ring, SETS_OFF_AT } from './drives.js';
import { assertNear, drawn, loggedDrive, NEEDS_FIELD_DATA } from './measures.js';

const HECTARE = [[ring(0, 0, 100, 100)]];

const reportOn = (points, changes) =>
  workReport({ points, boundary: HECTARE, widthM: 10, ...changes });
// prettier-ignore
const across = (...norths) => drive(norths.map((y) => [[0, y], [100, y]]));
const weaving = (points) =>
  points.map((point) => ({ ...point, lat: point.lat + 4e-7 * Math.sin(point.seq) }));

test('ground worked twice counts once, and shows as doubled beside what was missed', () => {
  const { summary, map } = reportOn(across(5, 13, 45));
  const expected = {
    covered: ['netAreaHa', 0.28],
    doubled: ['overlapHa', 0.02],
    missed: ['missedHa', 0.72],
  };
  for (const [kind, [figure, areaHa]] of Object.entries(expected)) {
    assertNear(summary[figure], areaHa, 0.0001);
    assertNear(boundaryAreaHa(decodePolygons(map[kind])), areaHa, 0.001);
  }
});

test('ground that an earlier run worked is not missed by the run that continues it', () => {
  const { summary } = reportOn(across(5), { earlierRuns: [{ points: across(50), widthM: 20 }] });
  assertNear(summary.netAreaHa, 0.1, 0.0001);
  assertNear(summary.missedHa, 0.7, 0.0001);
});

test('a pass that crosses itself doubles the crossing but not its corners', () => {
  // prettier-ignore
  const loop = [[10, 30], [70, 30], [70, 70], [40, 70], [40, 10]];
  assertNear(reportOn(drive([loop])).summary.overlapHa, 0.01, 0.0005);
});

test('ground outside the field or in one of its holes is not counted', () => {
  const boundary = [[ring(0, 0, 50, 100), ring(10, 2, 30, 7)], [ring(70, 0, 90, 100)]];
  const { summary } = reportOn(across(5, 5), { boundary });
  assertNear(summary.netAreaHa, 0.06, 0.0001);
  assertNear(summary.overlapHa, 0.06, 0.0001);
});

test('the hairlines that steering leaves between passes are not drawn as faults', () => {
  const { map } = reportOn(weaving(drive(passes(10, 100, 10))));
  assert.deepEqual([map.doubled, map.missed], ['', '']);
});

test('time is split into working and paused, and the work rate leaves pauses out', () => {
  const points = across(5).map((point, index) => ({
    ...point,
    paused: index === 20,
    ts: point.ts + (index > 20 ? 59_000 : 0),
  }));
  const { summary } = reportOn(points);
  assert.deepEqual([summary.workingMs, summary.pausedMs], [49_000, 60_000]);
  assertNear(summary.haPerHour, (0.1 * 3600) / 49, 0.001);
});

test('cross-track p95 takes either side of the pass, and only while working', () => {
  const points = drive(passes(1, 200, 10)).map((point) => ({
    ...point,
    crossTrackCm: point.working ? -point.seq : 900,
  }));
  assert.equal(reportOn(points).summary.crossTrackP95Cm, 95);
});

test('a mission with no points missed its whole field and has nothing to replay', () => {
  const { summary, map } = reportOn([]);
  assertNear(summary.missedHa, 1, 0.0001);
  assert.deepEqual(
    [summary.netAreaHa, summary.haPerHour, summary.crossTrackP95Cm],
    [0, null, null],
  );
  assert.equal(replayOf(map), null);
});

test('the report is the same whatever order points come in, and however often', () => {
  const points = across(5, 13);
  const arrivals = fc.shuffledSubarray([...points, ...points], { minLength: 2 * points.length });
  fc.assert(
    fc.property(arrivals, (arrived) => assert.deepEqual(reportOn(arrived), reportOn(points))),
    { seed: 7, numRuns: 20 },
  );
});

test('twelve hours on 576 ha, with a false fix overseas, make a true and small report', () => {
  const points = weaving(drive(passes(54, 2400, 36), 3));
  points[5000] = { ...points[5000], lat: -41, lon: 172 };
  const report = reportOn(points, { boundary: [[ring(0, 0, 2400, 2400)]], widthM: 36 });
  assertNear(report.summary.netAreaHa, (54 * 2400 * 36) / 10_000, 0.5);
  assert.ok(JSON.stringify(report).length < 100_000);
});

test('a replay shows where the machine was and what it had covered by then', () => {
  const replay = replayOf(reportOn(drive(passes(10, 100, 10))).map);
  const { position, headingDeg, trail } = replay.at(SETS_OFF_AT + (7 * 55 + 20) * 1000);
  assert.ok(distanceM(position, at([60, 75])) < 0.1);
  assertNear(headingDeg, 270, 0.1);
  assertNear(drawn(trail).paintedHa, 0.74, 0.002);
  assert.equal(drawn(replay.at(replay.from).trail).paintedHa, 0);
  assertNear(drawn(replay.at(replay.to).trail).paintedHa, 1, 0.002);
});

for (const name of ['cci-a', 'cci-b']) {
  test(
    `the logged job ${name} measures within 0.5 % of its reference`,
    NEEDS_FIELD_DATA,
    async () => {
      const { points, field, widthM, coveredHa } = await loggedDrive(name);
      const { summary, map } = workReport({ points, boundary: [field.coordinates], widthM });
      assertNear(summary.netAreaHa, coveredHa, 0.005 * coveredHa);
      assertNear(boundaryAreaHa(decodePolygons(map.covered)), coveredHa, 0.005 * coveredHa);
    },
  );
}

test(
  'a logged road trip covers nothing of the land that it crosses',
  NEEDS_FIELD_DATA,
  async () => {
    const { points, widthM } = await loggedDrive('krone');
    // prettier-ignore
    const valley = [[[[8.9, 46.1], [9.1, 46.1], [9.1, 46.2], [8.9, 46.2], [8.9, 46.1]]]];
    assert.equal(workReport({ points, boundary: valley, widthM }).summary.netAreaHa, 0);
  },
);
