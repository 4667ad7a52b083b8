import { distanceToSegment } from '../geometry/frame.js';

// Douglas-Peucker is quadratic on a line that goes to and fro, so long lines go in spans.
const LONGEST_SPAN = 1000;

/**
 * Which vertices of a flat line to keep so that none of the others is over `tolerance` off it.
 * Clipper's simplifiers measure to the endless line, which would cut off a machine that reverses.
 */
export function cornersOf(line, tolerance) {
  const kept = [0];
  function keepUpTo(from, to) {
    let worst = tolerance;
    let corner = null;
    for (let index = from + 1; index < to; index += 1) {
      const off = distanceToSegment(line[index], line[from], line[to]);
      if (off > worst) {
        worst = off;
        corner = index;
      }
    }
    if (corner === null) {
      kept.push(to);
    } else {
      keepUpTo(from, corner);
      keepUpTo(corner, to);
    }
  }
  for (let from = 0; from < line.length - 1; from += LONGEST_SPAN) {
    keepUpTo(from, Math.min(from + LONGEST_SPAN, line.length - 1));
  }
  return kept;
}
