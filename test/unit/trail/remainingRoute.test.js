import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { remainingRoute } from '@swathline/domain/report/remainingRoute.js';
import { workReport } from '@swathline/domain/report/workReport.js';
import fc from 'fast-check';
import { at, drive, passes, ring, toXY } from './drives.js';

const toRoute = (lines) => lines.map((line) => line.map(at));
const toMetres = (route, digits = 3) =>
  route.map((line) =>
    line.map(toXY).map(({ x, y }) => [x, y].map((m) => Number(m.toFixed(digits)) + 0)),
  );
const leftOf = (lines, points, widthM = 6) =>
  toMetres(remainingRoute({ route: toRoute(lines), points, widthM }), 1);

test('an interrupted pass is split where work stopped', () => {
  const lines = passes(3, 100, 6);
  const points = drive(lines).slice(0, 53 + 16);
  // prettier-ignore
  assert.deepEqual(leftOf(lines, points), [[[70, 9], [0, 9]], lines[2]]);
});

test('all of a route is left before work begins, and none once it is done in either direction', () => {
  const lines = passes(3, 100, 6);
  assert.deepEqual(leftOf(lines, []), lines);
  assert.deepEqual(leftOf(lines, drive(lines.map((line) => line.toReversed()))), []);
});

test('ground driven with the implement up, or whose points were lost, is still to do', () => {
  const lines = passes(1, 100, 6);
  const points = drive(lines)
    .map((point) => ({ ...point, working: point.seq > 10 }))
    .filter(({ seq }) => seq <= 31 || seq > 40);
  // prettier-ignore
  assert.deepEqual(leftOf(lines, points), [[[0, 3], [20, 3]], [[60, 3], [80, 3]]]);
});

test('a headland round and the passes that it crosses do not count for each other', () => {
  const lines = passes(10, 300, 2);
  // Its last side crosses every pass at four degrees.
  // prettier-ignore
  const round = [[1, 0], [299, 0], [299, 20], [1, 0]];
  assert.deepEqual(leftOf([...lines, round], drive([round]), 2), lines);
  assert.deepEqual(leftOf([...lines, round], drive(lines), 2), [round]);
});

test('a job stopped anywhere and continued covers 99 % of one run, and overlaps no more', () => {
  // prettier-ignore
  const boundary = [[[[0, 0], [190, 12], [230, 140], [110, 110], [-15, 150], [0, 0]].map(at), ring(60, 40, 85, 60)]];
  const job = fc.record({
    widthM: fc.constantFrom(2, 3, 6),
    headlandTurns: fc.boolean(),
    backwards: fc.boolean(),
    stoppedAtPct: fc.integer({ min: 1, max: 99 }),
  });
  fc.assert(
    fc.property(job, ({ widthM, headlandTurns, backwards, stoppedAtPct }) => {
      const { route } = planRoute(
        { boundary, guidance: null, routeBy: 'app' },
        { widthM, headlandTurns },
      );
      const whole = drive(toMetres(backwards ? route.toReversed() : route));
      const first = whole.slice(0, (whole.length * stoppedAtPct) / 100);
      const rest = remainingRoute({ route, points: first, widthM });
      const second = drive(toMetres(rest)).map((point) => ({ ...point, boot: 2 }));

      const [inOne, inTwo] = [whole, [...first, ...second]].map(
        (points) => workReport({ points, boundary, widthM }).summary,
      );
      assert.ok(inTwo.netAreaHa >= 0.99 * inOne.netAreaHa);
      assert.ok(inTwo.overlapHa - inOne.overlapHa < 0.005 * inOne.netAreaHa);
    }),
    { seed: 7, numRuns: 30 },
  );
});
