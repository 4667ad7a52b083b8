import { frameAt } from '@swathline/domain/geometry/frame.js';
import { outlineOf, PIECE_POINTS } from '@swathline/domain/trail/piece.js';

// Made-up fields and drives, laid out as [east, north] in metres.

export const ORIGIN = [5.2, 52.1];
export const SETS_OFF_AT = Date.UTC(2027, 3, 12, 6);
export const { toXY, toPosition } = frameAt(ORIGIN);

export const at = ([x, y]) => toPosition({ x, y });

// prettier-ignore
export const ring = (west, south, east, north) =>
  [[west, south], [east, south], [east, north], [west, north], [west, south]].map(at);

/** `count` passes side by side, to and fro. */
export const passes = (count, lengthM, widthM) =>
  Array.from({ length: count }, (_, index) =>
    (index % 2 ? [lengthM, 0] : [0, lengthM]).map((x) => [x, (index + 0.5) * widthM]),
  );

/** A point a second along each line in turn, with the implement up from one line to the next. */
export function drive(lines, stepM = 2) {
  const corners = lines.flatMap((line) =>
    line.map(([x, y], index) => ({ x, y, working: index < line.length - 1 })),
  );
  const poses = corners.flatMap((from, index) => {
    const to = corners[index + 1] ?? from;
    const steps = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / stepM));
    return Array.from({ length: steps }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
      working: from.working,
    }));
  });
  return poses.map(pointAt);
}

export function pointAt({ x, y, working }, index) {
  const [lon, lat] = toPosition({ x, y });
  const readings = { headingDeg: 90, speedKmh: 7.2, crossTrackCm: 0 };
  return {
    boot: 1,
    seq: index + 1,
    ts: SETS_OFF_AT + index * 1000,
    lat,
    lon,
    ...readings,
    working,
    paused: false,
  };
}

export const inPieces = (points, size = PIECE_POINTS) =>
  Array.from({ length: Math.ceil(points.length / size) }, (_, n) => ({
    n,
    outline: outlineOf(points.slice(n * size, (n + 1) * size)),
  }));
