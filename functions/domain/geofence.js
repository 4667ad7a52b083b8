import { metresOutside } from './geometry/boundary.js';

const MARGIN_M = 5;

/** The watch over a mission whose machine has not yet reached its field. */
export const NEW_FENCE = { live: 'before', past: 'before', pastLeftAt: null };

function sideOf(boundary, { lon, lat }, side) {
  const metres = metresOutside(boundary, [lon, lat]);
  if (metres === 0) return 'inside';
  return side === 'inside' && metres > MARGIN_M ? 'outside' : side;
}

/**
 * Follows a mission's `live` (newest) and `past` (back-filled) points, and gives the time of each
 * departure from the field, once per episode. A back-filled departure counts when the machine is
 * seen to return, because one that is still going on has been raised from the live points.
 */
export function watchFence(fence, boundary, { live, past }) {
  const next = { ...fence };
  const departures = [];
  for (const point of past) {
    const side = sideOf(boundary, point, next.past);
    if (side === 'outside' && next.past === 'inside') next.pastLeftAt = point.ts;
    if (side === 'inside' && next.past === 'outside') departures.push(next.pastLeftAt);
    if (side === 'inside' && next.live === 'before') next.live = 'inside';
    next.past = side;
  }
  for (const point of live) {
    const side = sideOf(boundary, point, next.live);
    if (side === 'outside' && next.live === 'inside') departures.push(point.ts);
    next.live = side;
  }
  return { fence: next, departures };
}
