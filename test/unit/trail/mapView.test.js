import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@swathline/domain/geometry/frame.js';
import { machineMarkers } from '../../../src/components/map/machineMarkers.js';
import { routeDetail, tilesUnder } from '../../../src/components/map/routeDetail.js';
import {
  fitted,
  fromScreen,
  metresPerDp,
  panned,
  toScreen,
  zoomed,
} from '../../../src/components/map/view.js';
import { scaleFor } from '../../../src/platform/browser/scale.js';
import { measuresIn } from '../../../src/utils/units.js';
import { at } from './drives.js';
import { assertNear } from './measures.js';

const MARGIN = { top: 10, right: 50, bottom: 10, left: 10 };
const VIEW = fitted([at([0, 0]), at([2400, 2400])], { width: 360, height: 400 }, MARGIN);

test('a fitted field fills the map up to its margins, at a scale true to half a percent', () => {
  assertNear(toScreen(VIEW, at([0, 0])).x, 10, 0.01);
  assertNear(toScreen(VIEW, at([2400, 2400])).x, 310, 0.01);
  assertNear(metresPerDp(VIEW), 8, 0.04);
});

test("the scale bar shows a round distance in the user's units", () => {
  assert.deepEqual(scaleFor(2, measuresIn('metric')), { dp: 50, label: '100 m' });
  assert.deepEqual(scaleFor(50, measuresIn('metric')), { dp: 40, label: '2 km' });
  assert.equal(scaleFor(2, measuresIn('imperial')).label, '500 ft');
  assert.equal(scaleFor(20, measuresIn('imperial')).label, '1 mi');
});

test('the ground stays under the finger while the map is dragged or zoomed', () => {
  const finger = { x: 80, y: 300 };
  const ground = fromScreen(VIEW, finger);
  assert.ok(distanceM(fromScreen(panned(VIEW, 30, -20), { x: 110, y: 280 }), ground) < 0.01);
  assert.ok(distanceM(fromScreen(zoomed(VIEW, 2.5, finger), finger), ground) < 0.01);
});

test('a route of 200,000 vertices is thinned from afar and shows every pass close up', () => {
  const route = Array.from({ length: 800 }, (_, pass) =>
    Array.from({ length: 250 }, (_, step) => at([step * 9.6, pass * 3 + Math.sin(step / 9)])),
  );
  assert.ok(routeDetail(route, 3, tilesUnder(VIEW)).flat().length < 2000);

  const close = zoomed(VIEW, 5);
  const drawnVertices = new Set(routeDetail(route, 3, tilesUnder(close)).flat());
  const inSight = route.filter((line) => Math.abs(toScreen(close, line[125]).y - 200) < 200);
  assert.ok(inSight.length > 20 && drawnVertices.size < 2000);
  assert.ok(inSight.every((line) => line.some((vertex) => drawnVertices.has(vertex))));
});

test('500 machines share a few markers that count every one of them', () => {
  const machines = Array.from({ length: 500 }, (_, id) => ({
    id,
    name: `Tractor ${id}`,
    position: at([(id % 25) * 96, Math.floor(id / 25) * 120]),
  }));
  const markers = machineMarkers(machines, VIEW, true);
  assert.ok(markers.length < 100);
  assert.equal(
    markers.reduce((total, { count = 1 }) => total + count, 0),
    500,
  );
});

test('a name is left off rather than drawn over another machine', () => {
  const machine = (name, y) => ({ id: name, name, position: fromScreen(VIEW, { x: 100, y }) });
  const markers = machineMarkers([machine('Above', 100), machine('Below', 140)], VIEW, true);
  assert.deepEqual(
    markers.map(({ caption }) => caption),
    [null, 'Below'],
  );
});
