import {
  area,
  areaPaths,
  difference,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  stripDuplicates,
  union,
} from 'clipper2-ts';
import { planeAt, UNITS_PER_M } from '../geometry/plane.js';
import { edgesOf, indexEdges, sideOf } from './edges.js';

/** Kept free around an obstacle that is drawn as a point or a line, and so has no known size. */
export const OBSTACLE_CLEARANCE_M = 2;

// A loop of a hand's size comes from rounding, not from the survey.
const SMALLEST_LOOP = (0.1 * UNITS_PER_M) ** 2;

const straddles = ([a, b], [c, d]) => sideOf(a, b, c) * sideOf(a, b, d) <= 0;
const meet = (edge, other) =>
  !edge.some((end) => other.includes(end)) && straddles(edge, other) && straddles(other, edge);

/** A corner next to where a closed ring crosses itself, or null. Touching itself is no crossing. */
export function selfCrossing(ring) {
  const plane = planeAt(ring[0]);
  const path = stripDuplicates(plane.toPath(ring), true);
  if (path.length < 4) return null;
  const edges = edgesOf([path]);
  const edgesNear = indexEdges(edges);
  const contact = edges.find((edge) => edgesNear(edge).some((other) => meet(edge, other)));
  if (!contact) return null;
  // Past a crossing, a ring winds round some ground backwards or twice.
  const miscounted = areaPaths(union([path], FillRule.NonZero)) - Math.abs(area(path));
  return Math.abs(miscounted) > SMALLEST_LOOP ? plane.toLine(contact)[0] : null;
}

/** Polygons as one boundary in which nothing overlaps. `looseHoles` are cut from every part. */
export function mergeParts(parts, looseHoles) {
  if (parts.flat().length + looseHoles.length === 1) return parts;
  const plane = planeAt(parts[0][0][0]);
  const filled = (rings) => plane.toRegion(rings.map((ring) => [ring]));
  return plane.toPolygons(
    parts.flatMap(([outer, ...holes]) =>
      difference(filled([outer]), filled([...holes, ...looseHoles]), FillRule.NonZero),
    ),
  );
}

/** A boundary less its obstacles: `areas` are polygons, and `marks` lines or single points. */
export function cutObstacles(boundary, { areas, marks }) {
  if (areas.length + marks.length === 0) return boundary;
  const plane = planeAt(boundary[0][0][0]);
  const clearance = OBSTACLE_CLEARANCE_M * UNITS_PER_M;
  const cuts = [
    ...plane.toRegion(areas),
    ...inflatePaths(marks.map(plane.toPath), clearance, JoinType.Square, EndType.Square),
  ];
  return plane.toPolygons(difference(plane.toRegion(boundary), cuts, FillRule.NonZero));
}
