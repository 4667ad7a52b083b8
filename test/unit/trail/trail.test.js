import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planeAt, regionAreaHa } from '@swathline/domain/geometry/plane.js';
import { drawTrail } from '@swathline/domain/trail/drawing.js';
import { outlineOf } from '@swathline/domain/trail/piece.js';
import { decodePoints, encodePoints } from '@swathline/domain/trail/pointCodec.js';
import fc from 'fast-check';
import { at, drive, inPieces, ORIGIN, passes, pointAt } from './drives.js';
import { assertNear, drawn, furthestOffM, loggedDrive, NEEDS_FIELD_DATA } from './measures.js';
import { sweep } from './sweep.js';

fc.configureGlobal({ seed: 7, numRuns: 200 });

const steps = (min, max, per = 1) =>
  fc.integer({ min: min * per, max: max * per }).map((count) => count / per);

const anyPoint = fc.record(
  {
    boot: steps(0, 5),
    seq: steps(0, 2 ** 31 - 1),
    ts: steps(0, 4e12),
    lat: steps(-90, 90, 1e7),
    lon: steps(-180, 180, 1e7),
    headingDeg: steps(0, 360, 10),
    speedKmh: steps(0, 100, 10),
    crossTrackCm: steps(-5000, 5000, 10),
    working: fc.boolean(),
    paused: fc.boolean(),
  },
  { noNullPrototype: true },
);

// It creeps, stands, swerves and reverses.
const anyDrive = fc
  .array(
    fc.record({
      metres: fc.oneof(
        steps(-1, 4, 100),
        steps(-1, 1, 100).map((m) => m / 10),
      ),
      turn: steps(-1, 1, 100),
      lift: steps(0, 20),
    }),
    { minLength: 2, maxLength: 150, size: 'max' },
  )
  .map((moves) => {
    const pose = { x: 0, y: 0, angle: 0, working: true };
    return moves.map(({ metres, turn, lift }, index) => {
      pose.angle += turn ** 3;
      pose.x += metres * Math.cos(pose.angle);
      pose.y += metres * Math.sin(pose.angle);
      if (lift === 10) pose.working = !pose.working;
      return pointAt(pose, index);
    });
  });

test('stored points come back as they were sent, however the posts divided them', () => {
  fc.assert(
    fc.property(fc.array(anyPoint), fc.array(anyPoint), (first, more) => {
      const added = encodePoints(more, first.at(-1));
      assert.match(added, /^[\w-]*$/);
      assert.deepEqual(decodePoints(encodePoints(first) + added), [...first, ...more]);
      assert.deepEqual(decodePoints(added, first.at(-1)), more);
    }),
  );
});

test('a trail stored a point at a time does not drift, and takes under 13 characters a point', () => {
  const points = drive(passes(10, 300, 6), 1.234);
  const text = points.map((point, index) => encodePoints([point], points[index - 1])).join('');
  assert.equal(text, encodePoints(points));
  assert.ok(text.length < 13 * points.length);
});

test('the drawn trail is never over 0.25 m from where the machine was', () => {
  fc.assert(
    fc.property(anyDrive, steps(1, 60), (points, size) => {
      assert.ok(furthestOffM(points, drawn({ pieces: inPieces(points, size) }).lines) <= 0.25);
      assert.ok(furthestOffM(points, drawn({ open: points }).lines) <= 0.25);
    }),
  );
});

test('the drawing is the same whatever order the pieces arrive in', () => {
  const byNumber = ({ sealed }) => [...sealed].sort((a, b) => a.n - b.n);
  const arrivals = anyDrive
    .map((points) => inPieces(points, 20))
    .chain((pieces) => fc.shuffledSubarray(pieces, { minLength: pieces.length }));
  fc.assert(
    fc.property(arrivals, (arrived) => {
      const draw = (pieces) => drawTrail({ pieces, open: [], widthM: 3 });
      const oneByOne = arrived.map((_, index) => draw(arrived.slice(0, index + 1))).at(-1);
      const inOrder = draw(structuredClone(arrived).sort((a, b) => a.n - b.n));
      assert.deepEqual(byNumber(oneByOne), byNumber(inOrder));
    }),
  );
});

test('the swath is as wide as the implement, and turns made with it up paint nothing', () => {
  const points = drive(passes(3, 100, 30));
  assertNear(drawn({ pieces: inPieces(points, 37), widthM: 10 }).paintedHa, 0.3, 0.0005);
});

test('the swath goes round bends as the implement does', () => {
  // prettier-ignore
  const line = [[0, 0], [60, 0], [60, 30], [100, 45], [20, 50], [30, -20]];
  const sweptHa = regionAreaHa(sweep([planeAt(ORIGIN).toPath(line.map(at))], 10));
  assertNear(drawn({ open: drive([line]), widthM: 10 }).paintedHa, sweptHa, 0.0005);
});

test('nothing is painted across missing points until they are back-filled', () => {
  const points = drive(passes(1, 200, 10));
  const pieces = [{ n: 1, outline: outlineOf([...points.slice(0, 26), ...points.slice(50)]) }];
  const late = points.slice(26, 50);
  assertNear(drawn({ pieces }).paintedHa, 0.15, 0.0005);
  assertNear(drawn({ pieces, open: late }).paintedHa, 0.2, 0.0005);
  assertNear(
    drawn({ pieces: [...pieces, { n: 2, outline: outlineOf(late) }] }).paintedHa,
    0.2,
    0.0005,
  );
});

test('nothing is painted across a restart, or out to a false fix and back', () => {
  const points = drive(passes(1, 200, 10));
  const restarted = points.map((point) => ({ ...point, boot: point.seq > 50 ? 2 : 1 }));
  assertNear(drawn({ open: restarted }).paintedHa, 0.198, 0.0005);
  assertNear(
    drawn({ open: points.with(50, { ...points[50], lat: 52.2 }) }).paintedHa,
    0.196,
    0.0005,
  );
});

test('a new point or piece leaves the drawing of earlier pieces untouched', () => {
  const points = drive(passes(10, 300, 6));
  const pieces = inPieces(points.slice(0, 900));
  const draw = (sealed, open) => drawTrail({ pieces: sealed, open, widthM: 6 }).sealed;
  const before = draw(pieces, points.slice(900, 910));
  assert.equal(draw(pieces, points.slice(900, 911)), before);
  const after = draw([...pieces, inPieces(points)[3]], []);
  before.forEach((drawing, index) => assert.equal(after[index], drawing));
});

// Skipping moves under 2 m and merging turns under 1.5° keeps 1,213 and 1,918 vertices.
for (const [name, usualVertices] of Object.entries({ 'cci-a': 1213, 'cci-b': 1918 })) {
  test(`the logged job ${name} is drawn true with few vertices`, NEEDS_FIELD_DATA, async () => {
    const { points, widthM, unclippedHa } = await loggedDrive(name);
    const { lines, paintedHa } = drawn({ pieces: inPieces(points), widthM });
    assert.ok(lines.flat().length <= 0.55 * usualVertices);
    assert.ok(furthestOffM(points, lines) <= 0.25);
    assertNear(paintedHa, unclippedHa, 0.005 * unclippedHa);
  });
}
