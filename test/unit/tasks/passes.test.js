import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundaryAreaHa } from '@swathline/domain/geometry/area.js';
import { distanceM, frameAt } from '@swathline/domain/geometry/frame.js';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { assertInsideField } from '@swathline/domain/planning/verifyPasses.js';
import fc from 'fast-check';
import { readField } from '../../../functions/services/planner/field.js';
import { fromYard, YARD } from '../../emulator/plots.js';
import { assertNear } from '../trail/measures.js';
import { at, box, FIELD, POND } from './samples.js';
import { sweptHa } from './swept.js';

fc.configureGlobal({ seed: 11783, numRuns: 40 });

const lay = (boundary, widthM, headlandTurns, guidance = null) =>
  planRoute({ boundary, guidance, routeBy: 'app' }, { widthM, headlandTurns });

const between = (min, max) => fc.integer({ min, max });
const spot = fc.tuple(between(-150, 150), between(-150, 150));
const outline = fc
  .array(between(150, 320), { minLength: 6, maxLength: 30, size: 'max' })
  .map((radii) =>
    radii.map((radius, i) => {
      const angle = (2 * Math.PI * i) / radii.length;
      return fromYard([radius * Math.cos(angle), radius * Math.sin(angle)]);
    }),
  );
const pond = fc
  .tuple(spot, between(2, 50), between(2, 50))
  .map(([[x, y], ...size]) => [box(x, y, ...size)]);
const anyField = fc
  .record({
    polygons: outline.map((ring) => [[ring]]),
    areas: fc.array(pond, { maxLength: 3 }),
    marks: fc.array(
      spot.map((xy) => [fromYard(xy)]),
      { maxLength: 2 },
    ),
  })
  .map(readField);
const anyGuidance = fc.option(spot.map((xy) => [fromYard(xy), fromYard([0, 200])]));

test('on any field, at any width, the implement stays inside and the area shown is true', () => {
  fc.assert(
    fc.property(
      anyField,
      between(5, 400),
      fc.boolean(),
      anyGuidance,
      ({ boundary, areaHa }, decimetres, headlands, guidance) => {
        const widthM = decimetres / 10;
        const { route, totalAreaHa } = lay(boundary, widthM, headlands, guidance);
        assertInsideField(boundary, route, widthM);
        const { inside, outside } = sweptHa(boundary, route, widthM);
        assert.equal(outside, 0);
        assertNear(totalAreaHa, inside, areaHa * 0.003);
      },
    ),
  );
});

test('at 3 m with headlands, passes cover 97 % of any field over 5 ha', () => {
  fc.assert(
    fc.property(anyField, anyGuidance, ({ boundary }, guidance) => {
      assert.ok(lay(boundary, 3, true, guidance).totalAreaHa >= 0.97 * boundaryAreaHa(boundary));
    }),
  );
});

test('no guidance line gives markedly fewer turns than the direction that the app picks', () => {
  fc.assert(
    fc.property(
      anyField,
      anyGuidance,
      ({ boundary }, guidance) =>
        lay(boundary, 1, false).passes <= 1.02 * lay(boundary, 1, false, guidance).passes,
    ),
  );
});

test('passes run the length of a field, one width apart, up one and down the next', () => {
  const { route, passes } = lay([[box(0, 0, 31, 300)]], 6, false);
  assert.equal(passes, 5);
  assert.deepEqual(
    route.map((pass) => Math.round(distanceM(...pass))),
    Array(5).fill(300),
  );
  assert.deepEqual(
    route.slice(1).map(([start], i) => distanceM(start, route[i][1]).toFixed(2)),
    Array(4).fill('6.00'),
  );
});

test('with a guidance line, one pass lies on it and the others at whole widths from it', () => {
  const { route } = lay([[FIELD]], 10, false, at('47 0, 47 100'));
  const eastings = route.flat().map((position) => (frameAt(YARD).toXY(position).x % 10).toFixed(1));
  assert.deepEqual([...new Set(eastings)], ['7.0']);
});

test('headland rounds go round the field and its pond, after the straight passes', () => {
  const isRound = (line) => distanceM(line[0], line.at(-1)) === 0;
  const { route } = lay([[FIELD, POND]], 3, true);
  assert.equal(route.findIndex(isRound), route.length - 6);
  assert.ok(route.slice(-6).every(isRound));
  assert.ok(!lay([[FIELD, POND]], 3, false).route.some(isRound));
});

test('an implement wider than the field is refused with what to do', () => {
  for (const headlands of [true, false]) {
    assert.throws(() => lay([[box(0, 0, 5, 90)]], 6, headlands), /Choose a narrower width/);
    assert.throws(() => lay([[box(0, 0, 0.3, 0.3)]], 6, headlands), /Choose a narrower width/);
  }
});

test("a planner's route is only measured, whatever the width", () => {
  const route = [at('-20 50, 220 50')];
  const plan = planRoute(
    { boundary: [[FIELD, POND]], route, routeBy: 'planner' },
    { widthM: 10, headlandTurns: true },
  );
  assert.equal(plan.route, route);
  assert.equal(plan.totalAreaHa.toFixed(3), '0.180');
});

for (const [where, pass] of Object.entries({
  'over the boundary': '10 2.9, 190 2.9',
  'over the edge of a pond': '10 38, 190 38',
  'wholly in a pond': '55 50, 65 50',
  'wholly outside the field': '10 150, 190 150',
  'out as it swings round a bend': '100 20, 198 50, 100 80',
})) {
  test(`the check on Save catches a pass that takes the implement ${where}`, () => {
    const route = [at('10 10, 190 10'), at(pass)];
    assert.throws(() => assertInsideField([[FIELD, POND]], route, 6), /Pass 2 /);
  });
}
