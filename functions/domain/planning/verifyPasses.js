import { insideBoundary } from '../geometry/boundary.js';
import { planeAt } from '../geometry/plane.js';
import { Refusal } from '../refusal.js';
import { edgesOf, indexEdges, sideOf } from './edges.js';
import { footprints } from './footprints.js';

/** An edge misses a convex shape only if its own line, or one of the shape's sides, parts them. */
function touches(shape, [a, b]) {
  if (shape.every((corner) => sideOf(a, b, corner) > 0)) return false;
  if (shape.every((corner) => sideOf(a, b, corner) < 0)) return false;
  return !edgesOf([shape]).some(([p, q]) => sideOf(p, q, a) < 0 && sideOf(p, q, b) < 0);
}

/**
 * Refuses a route on which any part of the implement would leave the field or enter a hole. A pass
 * that begins inside and never touches an edge stays inside.
 */
export function assertInsideField(boundary, route, widthM) {
  const plane = planeAt(boundary[0][0][0]);
  const edgesNear = indexEdges(edgesOf(plane.toRegion(boundary)));
  const touchesAnEdge = (shape) => edgesNear(shape).some((edge) => touches(shape, edge));
  const stray = route.findIndex(
    (line) =>
      !insideBoundary(boundary, line[0]) ||
      [...footprints(plane.toPath(line), widthM)].some(touchesAnEdge),
  );
  if (stray < 0) return;
  throw new Refusal(
    `Pass ${stray + 1} would take the implement outside the field. Try another width.`,
  );
}
