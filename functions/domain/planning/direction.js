import { ramerDouglasPeuckerPaths } from 'clipper2-ts';
import { UNITS_PER_M } from '../geometry/plane.js';
import { edgesOf, lengthOf } from './edges.js';

// A wobble in a surveyed edge adds no turn.
const WOBBLE = 0.5 * UNITS_PER_M;

const cross = (u, v) => u.x * v.y - u.y * v.x;

/**
 * The side of a region to drive along for the fewest turns. Every pass ends on the outline twice,
 * so turns grow with the outline's extent across the passes, which is least along one of its sides.
 * With the sides sorted by angle, a running sum gives that extent for each.
 */
export function sideWithFewestTurns(region) {
  const sides = edgesOf(ramerDouglasPeuckerPaths(region, WOBBLE))
    .filter(([a, b]) => lengthOf(a, b) > 0)
    .map(([a, b]) => {
      const sign = Math.sign(b.y - a.y || b.x - a.x);
      return { edge: [a, b], x: sign * (b.x - a.x), y: sign * (b.y - a.y) };
    })
    .sort((u, v) => cross(v, u) || u.edge[0].x - v.edge[0].x || u.edge[0].y - v.edge[0].y);

  const rest = sides.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }), { x: 0, y: 0 });
  let best = { extent: Infinity };
  for (const side of sides) {
    const extent = cross(side, rest) / lengthOf(...side.edge);
    if (extent < best.extent) best = { extent, edge: side.edge };
    rest.x -= 2 * side.x;
    rest.y -= 2 * side.y;
  }
  return best.edge;
}
