import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insideBoundary } from '@swathline/domain/geometry/boundary.js';
import fc from 'fast-check';
import { readTasks } from '../../../functions/services/planner/readTasks.js';
import { fromYard } from '../../emulator/plots.js';
import { assertNear } from '../trail/measures.js';
import {
  at,
  box,
  carrying,
  collection,
  feature,
  FIELD,
  hectaresOf,
  lines,
  longRoute,
  onlyReason,
  onlyTask,
  polygon,
  POND,
  withRoute,
} from './samples.js';

const POND_FIELD = polygon(FIELD, POND);
const eachRing = (change) => polygon(...POND_FIELD.coordinates.map(change));

const FORMS = {
  'a bare polygon': POND_FIELD,
  'a feature': feature(POND_FIELD),
  'a collection with a gate and an empty feature': collection(
    feature({ type: 'Point', coordinates: FIELD[0] }),
    feature(null),
    feature(POND_FIELD),
  ),
  'a geometry collection': { type: 'GeometryCollection', geometries: [POND_FIELD] },
  'clockwise rings': eachRing((ring) => ring.toReversed()),
  'unclosed rings': eachRing((ring) => ring.slice(1)),
  'points with altitude': eachRing((ring) => ring.map((position) => [...position, 12])),
  'numbers in quotes': eachRing((ring) => ring.map((position) => position.map(String))),
  'repeated points': eachRing((ring) => ring.flatMap((position) => [position, position])),
  'a named WGS84 system': {
    ...POND_FIELD,
    crs: { properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } },
  },
};
for (const [form, geojson] of Object.entries(FORMS)) {
  test(`a field saved as ${form} keeps its area and its pond`, () => {
    const task = onlyTask({ geojson });
    assert.deepEqual([hectaresOf(task), task.field.holes, task.widthM], [1.96, 1, null]);
  });
}

const metres = (x, y) =>
  polygon([
    [x, y],
    [x + 40, y],
    [x + 40, y + 30],
  ]);
const REFUSED = {
  'projected coordinates': [metres(681_000, 5_819_000), /projected/],
  'local metres that pass for degrees': [metres(0, 0), /projected/],
  'another coordinate system': [
    { ...POND_FIELD, crs: { properties: { name: 'EPSG:4267' } } },
    /EPSG:4267/,
  ],
  'a boundary that crosses itself': [
    polygon(at('0 0, 100 100, 100 0, 0 100')),
    /crosses itself near 52\.49/,
  ],
  'a boundary that crosses itself at a corner': [
    polygon(at('0 0, 50 50, 90 90, 90 10, 50 50, 0 100')),
    /crosses itself/,
  ],
  'a boundary of two corners': [polygon(at('0 0, 100 0')), /fewer than three corners/],
  'a hole outside its boundary': [polygon(FIELD, box(300, 0, 9, 9)), /hole lies outside/],
  'a route a kilometre from its field': [withRoute([at('1200 0, 1300 0')]), /far from its field/],
  'a route with latitude and longitude swapped': [
    withRoute([at('0 9, 90 9').map((position) => position.toReversed())]),
    /far from its field/,
  ],
  'a pass of no length': [withRoute([at('0 9, 90 9'), at('5 5, 5 5')]), /Pass 2 .* no length/],
  'a route of a misspelt type': [
    collection(feature(POND_FIELD), feature({ type: 'linestring', coordinates: POND })),
    /unknown type “linestring”/,
  ],
  'a route with no field': [lines(at('0 9, 90 9')), /no field boundary/],
};
for (const [fault, [geojson, reason]] of Object.entries(REFUSED)) {
  test(`a task with ${fault} is skipped with that reason`, () =>
    assert.match(onlyReason({ geojson }), reason));
}

test('a boundary that only touches itself is accepted', () => {
  const geojson = polygon(at('0 0, 100 0, 100 100, 200 100, 200 200, 100 200, 100 100, 0 100'));
  assert.equal(hectaresOf(onlyTask({ geojson })), 2);
});

test('a boundary surveyed with 100,000 points imports', () => {
  const ring = Array.from({ length: 100_000 }, (_, i) => (i * Math.PI) / 50_000).map((angle) =>
    fromYard([2000 * Math.cos(angle), 2000 * Math.sin(angle)]),
  );
  assert.equal(Math.round(hectaresOf(onlyTask({ geojson: polygon(ring) }))), 1257);
});

test('a file re-saved on Windows gives the same mission', () => {
  const text = JSON.stringify(feature(POND_FIELD, { Name: 'Pré été' }), null, 2);
  const plain = onlyTask(carrying(text));
  assert.equal(plain.name, 'Pré été');
  for (const saved of [
    `\ufeff${text.replaceAll('\n', '\r\n')}`,
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    text.normalize('NFD'),
  ]) {
    assert.deepEqual(onlyTask(carrying(saved)), plain);
  }
});

test("a planner's own route is kept point for point, and ground covered twice counts once", () => {
  const route = [at('0 10, 200 10'), at('200 13, 0 13'), at('0 10, 200 10')];
  const task = onlyTask({ geojson: withRoute(route) });
  assert.deepEqual(task.route, route);
  assert.deepEqual([task.passes, task.widthM, task.totalAreaHa.toFixed(3)], [3, 3, '0.120']);
});

test("the operator is told if a planner's route runs through the pond, but not if it stops there", () => {
  const notesFor = (pass) =>
    onlyTask({ geojson: collection(feature(POND_FIELD), feature(lines(at(pass)))) }).notes;
  assert.match(notesFor('0 50, 200 50')[0], /through a hole/);
  assert.deepEqual(notesFor('0 20, 50 50'), []);
});

test('a route may have 200,000 points and no more', () => {
  assertNear(onlyTask(longRoute(500)).totalAreaHa, 149.5, 0.2);
  assert.match(onlyReason(longRoute(501)), /limit of 200,000 points/);
});

test('a collection of fields gives one mission each, and a bad field spoils no other', () => {
  const geojson = collection(
    feature(polygon(FIELD), { name: 'Home' }),
    feature(polygon(at('0 0, 1 1')), { name: 'Sliver' }),
    feature(polygon(box(300, 0, 50, 50)), { name: 'Home' }),
    feature(lines(at('310 0, 310 50')), { role: 'guidance' }),
  );
  const { tasks, skipped } = readTasks({ id: 'farm', geojson });
  assert.deepEqual(
    tasks.map(({ guidance }) => guidance),
    [null, at('310 0, 310 50')],
  );
  assert.notEqual(tasks[0].key, tasks[1].key);
  assert.deepEqual(
    skipped.map(({ name }) => name),
    ['Sliver'],
  );
});

test('a marked pylon is no part of the ground that a machine may drive on', () => {
  const pylon = feature({ type: 'Point', coordinates: at('80 50')[0] }, { role: 'obstacle' });
  const { field } = onlyTask({ geojson: collection(feature(polygon(FIELD)), pylon) });
  assert.deepEqual(
    at('81.5 50, 84 50').map((position) => insideBoundary(field.boundary, position)),
    [false, true],
  );
});

test('the operator is told of a shape that is neither field, route nor obstacle', () => {
  const geojson = collection(
    feature(polygon(FIELD), { role: 'boundary' }),
    feature(polygon(POND), { role: 'wet' }),
  );
  assert.match(onlyTask({ geojson }).notes[0], /not treated as obstacles/);
});

test('what the planner states outranks the file, but an impossible speed is left out and noted', () => {
  const implement = { id: 'drill', name: 'Seed drill', widthM: '4,5' };
  const task = onlyTask({
    geojson: feature(POND_FIELD, { name: 'Home' }),
    name: 'Drill',
    implement,
    speedKmh: 30,
  });
  assert.deepEqual(
    [task.name, task.field.name, task.widthM, task.speedKmh],
    ['Drill', 'Home', 4.5, null],
  );
  assert.deepEqual(task.implement, { key: 'drill', name: 'Seed drill', defaultWidthM: 4.5 });
  assert.match(task.notes[0], /30 km\/h is out of range/);
});

test('whatever nonsense a planner sends is skipped with a reason of its own', (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const any = fc.jsonValue({ maxDepth: 4 });
  const type = fc.constantFrom(
    'Feature',
    'FeatureCollection',
    'GeometryCollection',
    'Polygon',
    'MultiPolygon',
    'MultiLineString',
  );
  const shape = fc.record({
    type,
    coordinates: any,
    features: any,
    geometry: any,
    geometries: any,
    properties: any,
    crs: any,
  });
  const entries = fc.oneof(
    any,
    fc.record({ id: fc.constant('job'), name: any, file: any, geojson: fc.oneof(any, shape) }),
  );
  fc.assert(
    fc.property(entries, (entry) => readTasks(entry).skipped.length === 1),
    { seed: 11783, numRuns: 1000 },
  );
  assert.equal(logged.mock.callCount(), 0);
});
