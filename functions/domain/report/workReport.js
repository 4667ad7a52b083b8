import { follows, inDrivenOrder, outlineOf, PIECE_POINTS } from '../trail/piece.js';
import { measureGround } from './ground.js';
import { encodePolygons } from './polygonCodec.js';

const HOUR_MS = 3_600_000;

/** Working time includes the turns, as a contractor's work rate does. A gap counts as neither. */
function timesOf(points) {
  const times = { workingMs: 0, pausedMs: 0 };
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    if (follows(from, to))
      times[from.paused ? 'pausedMs' : 'workingMs'] += Math.max(0, to.ts - from.ts);
  }
  return times;
}

function crossTrackP95Cm(points) {
  const onPass = points.filter(({ working, paused }) => working && !paused);
  const errors = Float64Array.from(onPass, ({ crossTrackCm }) => Math.abs(crossTrackCm)).sort();
  return errors[Math.ceil(errors.length * 0.95) - 1] ?? null;
}

const outlinesOf = (points) =>
  Array.from({ length: Math.ceil(points.length / PIECE_POINTS) }, (_, n) =>
    outlineOf(points.slice(n * PIECE_POINTS, (n + 1) * PIECE_POINTS)),
  );

/**
 * What a run did, measured from its points (in any order, maybe repeated). `map` holds the three
 * kinds of ground as encoded polygons, and the outlines that replay the run. Ground that the
 * `earlierRuns` (each `{ points, widthM }`) worked was not missed.
 */
export function workReport({ points, boundary, widthM, earlierRuns = [] }) {
  const driven = inDrivenOrder(points);
  const { covered, doubled, missed } = measureGround(boundary, { points, widthM }, earlierRuns);
  const { workingMs, pausedMs } = timesOf(driven);
  return {
    summary: {
      netAreaHa: covered.areaHa,
      overlapHa: doubled.areaHa,
      missedHa: missed.areaHa,
      workingMs,
      pausedMs,
      haPerHour: workingMs > 0 ? (covered.areaHa * HOUR_MS) / workingMs : null,
      crossTrackP95Cm: crossTrackP95Cm(driven),
    },
    map: {
      widthM,
      covered: encodePolygons(covered.polygons),
      doubled: encodePolygons(doubled.polygons),
      missed: encodePolygons(missed.polygons),
      outlines: outlinesOf(driven),
    },
  };
}
