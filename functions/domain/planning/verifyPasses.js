import { planeAt, UNITS_PER_M } from '../geometry/plane.js';
import { Refusal } from '../refusal.js';
import { edgesOf, indexEdges, lengthOf, sideOf } from './edges.js';
import { footprints } from './footprints.js';
import { xAt } from './spans.js';

// The box around a whole slanting pass would take in most of a detailed boundary.
const LONGEST_STRETCH = 100 * UNITS_PER_M;

const inStretches = (path) =>
  path.flatMap((a, i) => {
    const b = path[i + 1] ?? a;
    const count = Math.ceil(lengthOf(a, b) / LONGEST_STRETCH) || 1;
    return Array.from({ length: count }, (_, step) => ({
      x: a.x + ((b.x - a.x) * step) / count,
      y: a.y + ((b.y - a.y) * step) / count,
    }));
  });

/** An edge misses a convex shape only if its own line, or one of the shape's sides, parts them. */
function touches(shape, [a, b]) {
  const beyondASide = shape.some((q, i) => {
    const p = shape.at(i - 1);
    return sideOf(p, q, a) < 0 && sideOf(p, q, b) < 0;
  });
  if (beyondASide) return false;
  const sides = shape.map((corner) => sideOf(a, b, corner));
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}

/**
 * Refuses a route on which any part of the implement would leave the field or enter a hole. A pass
 * that begins inside and never touches an edge stays inside.
 */
export function assertInsideField(boundary, route, widthM) {
  const plane = planeAt(boundary[0][0][0]);
  const edgesNear = indexEdges(edgesOf(plane.toRegion(boundary)));
  const touchesAnEdge = (shape) => edgesNear(shape).some((edge) => touches(shape, edge));
  function isInside({ x, y }) {
    const eastward = edgesNear([
      { x, y },
      { x: Infinity, y },
    ]);
    return eastward.filter(([a, b]) => a.y > y !== b.y > y && xAt(a, b, y) > x).length % 2 === 1;
  }

  const stray = route
    .map(plane.toPath)
    .findIndex(
      (path) =>
        !isInside(path[0]) || [...footprints(inStretches(path), widthM)].some(touchesAnEdge),
    );
  if (stray < 0) return;
  throw new Refusal(
    `Pass ${stray + 1} would take the implement outside the field. Try another width.`,
  );
}
