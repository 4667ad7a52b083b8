import { frameAt } from '../geometry/frame.js';
import { unseen } from '../sequence.js';
import { decodePoints, encodePoints } from './pointCodec.js';
import { cornersOf } from './simplify.js';

// A trail is stored in pieces. A stretch is a run of points that the machine drove with no gap.

export const PIECE_POINTS = 300;

/** The drawn trail stays within 0.25 m of every point; the rest is left for rounding. */
export const DRAWING_TOLERANCE_M = 0.242;

// An outline is made once and drawn often, so it is worth a wider search for few vertices.
const OUTLINE_BREADTH = 32;

// About 200 m north to south. Points come every second, so a longer step is a false fix.
const LONGEST_STEP_DEG = 0.002;

export const positionOf = ({ lon, lat }) => [lon, lat];

export const follows = (a, b) => a.boot === b.boot && b.seq === a.seq + 1;

/** Whether the machine is known to have driven straight from `a` to `b`. */
export const leadsTo = (a, b) =>
  follows(a, b) &&
  Math.abs(b.lat - a.lat) < LONGEST_STEP_DEG &&
  Math.abs(b.lon - a.lon) < 2 * LONGEST_STEP_DEG;

/** Points in the order that they were driven, each once. */
export const inDrivenOrder = (points) => unseen([], points);

/** Splits points in driven order at every gap. */
export function stretchesOf(points) {
  const stretches = [];
  points.forEach((point, index) => {
    if (index > 0 && leadsTo(points[index - 1], point)) stretches.at(-1).push(point);
    else stretches.push([point]);
  });
  return stretches;
}

/** Splits a stretch where `differ` says so. Each leg ends on the point that begins the next. */
function legsOf(stretch, differ) {
  const legs = [];
  for (let from = 0, to = 1; to < stretch.length; to += 1) {
    if (to === stretch.length - 1 || differ(stretch[from], stretch[to])) {
      legs.push(stretch.slice(from, to + 1));
      from = to;
    }
  }
  return legs;
}

/** The parts of a stretch with the implement engaged. A step is worked when its first point is. */
export const workedLegsOf = (stretch) =>
  legsOf(stretch, (a, b) => a.working !== b.working).filter(([first]) => first.working);

/** Keeps a stretch's ends and corners, and the points where work or a pause begins or ends. */
export function simplifyStretch(stretch, toleranceM, breadth) {
  const { toXY } = frameAt(positionOf(stretch[0]));
  const kept = [stretch[0]];
  for (const leg of legsOf(stretch, (a, b) => a.working !== b.working || !a.paused !== !b.paused)) {
    const line = leg.map((point) => toXY(positionOf(point)));
    for (const index of cornersOf(line, toleranceM, breadth).slice(1)) kept.push(leg[index]);
  }
  return kept;
}

const withoutReadings = ({ headingDeg, speedKmh, crossTrackCm, ...point }) => point;

export const writeOutline = (stretches) =>
  stretches.map((stretch) => encodePoints(stretch.map(withoutReadings))).join('.');

/** The simplified stretches that an outline holds. */
export const readOutline = (outline) =>
  outline ? outline.split('.').map((text) => decodePoints(text)) : [];

/** All that is needed to draw a piece, as text. Its points are in driven order. */
export const outlineOf = (points) =>
  writeOutline(
    stretchesOf(points).map((stretch) =>
      simplifyStretch(stretch, DRAWING_TOLERANCE_M, OUTLINE_BREADTH),
    ),
  );
