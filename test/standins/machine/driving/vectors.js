// Places are `{ x, y }` in a flat frame, in metres.

import { rounded } from '../readings.js';

export const between = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

export const headingDeg = (a, b) =>
  (rounded((Math.atan2(b.x - a.x, b.y - a.y) * 1800) / Math.PI + 3600) % 3600) / 10;

export const mix = (a, b, share) => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** The place `metres` past `b` on the line from `a`. */
export const beyond = (a, b, metres) => mix(a, b, 1 + metres / (between(a, b) || 1));

const isLeft = (a, b, c) => (b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x);

export const crosses = (a, b, c, d) =>
  isLeft(a, b, c) !== isLeft(a, b, d) && isLeft(c, d, a) !== isLeft(c, d, b);

export const segmentsOf = (line) => line.slice(1).map((place, index) => [line[index], place]);

/** The item that `measure` finds smallest. */
export function least(items, measure) {
  let best = { size: Infinity };
  for (const item of items) {
    const size = measure(item);
    if (size < best.size) best = { item, size };
  }
  return best.item;
}
