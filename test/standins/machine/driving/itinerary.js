import { distanceToSegment } from '@swathline/domain/geometry/frame.js';
import { between, least, segmentsOf } from './vectors.js';

const toEnds = (place, pass) => Math.min(between(place, pass[0]), between(place, pass.at(-1)));

const toLine = (place, pass) =>
  segmentsOf(pass).reduce((min, [a, b]) => Math.min(min, distanceToSegment(place, a, b)), Infinity);

/**
 * Yields the straight legs `{ to, working }` that work every pass: first the one nearest `start`,
 * then always the one with the nearest end.
 */
export function* itinerary({ passes, from, start, terrain, headlandTurns }) {
  const left = new Set(passes);
  let last = null;
  while (left.size > 0) {
    const near = last?.at(-1) ?? start;
    const nearest = least(left, (pass) => (last ? toEnds : toLine)(near, pass));
    left.delete(nearest);
    const backwards = between(near, nearest.at(-1)) < between(near, nearest[0]);
    const pass = backwards ? nearest.toReversed() : nearest;

    const loop = last && headlandTurns ? terrain.loop(last.slice(-2), pass) : null;
    for (const to of loop ?? terrain.way(last ? near : from, pass[0])) yield { to, working: false };
    for (const to of pass.slice(1)) yield { to, working: true };
    last = pass;
  }
}
