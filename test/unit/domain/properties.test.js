import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyDelta, deltaBetween } from '@swathline/domain/delta.js';
import { distanceM, frameAt } from '@swathline/domain/geometry/frame.js';
import { inRanges, mergeRanges, rangesOf, unseen } from '@swathline/domain/sequence.js';
import { createServerClock } from '@swathline/domain/serverClock.js';
import fc from 'fast-check';
import geodesic from 'geographiclib-geodesic';

fc.configureGlobal({ seed: 20270107, numRuns: 500 });

const between = (min, max) => fc.integer({ min, max });
const overTheWire = (value) => JSON.parse(JSON.stringify(value));

test('whatever changes on a machine, the phone ends up with the same record', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(null, true, '', 'ok', 0),
      between(-1e6, 1e6).map((n) => n / 1000),
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.array(tie('value'), { maxLength: 2 }),
      fc.dictionary(fc.constantFrom('a', 'to', '1'), tie('value')),
    ),
  }));
  fc.assert(
    fc.property(fc.array(value.map(overTheWire)), (versions) => {
      let held;
      versions.forEach((version, index) => {
        held = applyDelta(held, overTheWire(deltaBetween(versions[index - 1], version)));
        assert.deepEqual(overTheWire(held), version);
      });
    }),
  );
});

test('however posts are repeated and reordered, each point counts exactly once', () => {
  const point = fc.record({ boot: between(1, 3), seq: between(0, 30) });
  const key = ({ boot, seq }) => `${boot}/${seq}`;
  fc.assert(
    fc.property(fc.array(fc.array(point)), point, (posts, probe) => {
      let ranges = [];
      const counted = posts.flatMap((post) => {
        const fresh = unseen(ranges, post);
        ranges = mergeRanges([...ranges, ...rangesOf(fresh)]);
        return fresh.map(key);
      });
      assert.deepEqual(counted.toSorted(), [...new Set(posts.flat().map(key))].sort());
      assert.equal(inRanges(ranges, probe), counted.includes(key(probe)));
    }),
  );
});

test('however slow the link, the true server time lies between the early and the late reckoning', () => {
  const trip = fc.tuple(between(0, 20_000), between(0, 20_000), between(0, 60_000));
  fc.assert(
    fc.property(between(0, 1e9), fc.array(trip), (offset, trips) => {
      let elapsed = 0;
      const clock = createServerClock(() => elapsed);
      for (const [up, down, rest] of trips) {
        const askedAt = elapsed;
        elapsed += up + down;
        clock.hear(offset + askedAt + up, askedAt);
        elapsed += rest;
        assert.ok(clock.earliest() <= offset + elapsed && offset + elapsed <= clock.latest());
      }
    }),
  );
});

test('anywhere that is farmed, distances across a field are true to a centimetre', () => {
  const metres = between(-2000, 2000);
  fc.assert(
    fc.property(between(-179, 179), between(-70, 70), metres, metres, (lon, lat, x, y) => {
      const there = frameAt([lon, lat]).toPosition({ x, y });
      const { s12 } = geodesic.Geodesic.WGS84.Inverse(lat, lon, there[1], there[0]);
      assert.ok(Math.abs(s12 - Math.hypot(x, y)) < 0.01);
      assert.ok(Math.abs(s12 - distanceM([lon, lat], there)) < 0.01);
    }),
  );
});
