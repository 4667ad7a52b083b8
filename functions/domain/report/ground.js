import {
  area,
  difference,
  EndType,
  FillRule,
  getBounds,
  getBoundsPaths,
  inflatePaths,
  intersect,
  JoinType,
  Rect64Utils,
  simplifyPaths,
} from 'clipper2-ts';
import { planeAt, regionAreaHa, UNITS_PER_M } from '../geometry/plane.js';
import {
  inDrivenOrder,
  positionOf,
  simplifyStretch,
  stretchesOf,
  workedLegsOf,
} from '../trail/piece.js';
import { ribbonsAlong } from '../trail/ribbons.js';

const TRAIL_TOLERANCE_M = 0.1;
const FINEST_DETAIL = 0.02 * UNITS_PER_M;
// Steering leaves a hairline gap or overlap beside every pass. It is counted but not drawn.
const HAIRLINE = 0.2 * UNITS_PER_M;
// Keeps a stored report far below the 1 MiB that a document holds.
const MOST_VERTICES = 20_000;

const rounded = ({ x, y }) => ({ x: Math.round(x), y: Math.round(y) });
const grow = (region, by) => inflatePaths(region, by, JoinType.Miter, EndType.Polygon);
const withoutHairlines = (region) => grow(grow(region, -HAIRLINE / 2), HAIRLINE / 2);

function compact(region, detail = FINEST_DETAIL) {
  const rings = simplifyPaths(region, detail, true).filter(
    (ring) => Math.abs(area(ring)) > (10 * detail) ** 2,
  );
  const vertices = rings.reduce((count, ring) => count + ring.length, 0);
  return vertices > MOST_VERTICES ? compact(rings, 2 * detail) : rings;
}

/** The ground that a run `covered`, `doubled` and `missed`, each `{ areaHa, polygons }`. */
export function measureGround(boundary, run, earlierRuns) {
  const plane = planeAt(boundary[0][0][0]);
  const field = plane.toRegion(boundary);
  const bounds = getBoundsPaths(field);
  const ribbonsOf = ({ points, widthM }) =>
    stretchesOf(inDrivenOrder(points))
      .flatMap((stretch) => workedLegsOf(simplifyStretch(stretch, TRAIL_TOLERANCE_M)))
      .flatMap((leg) => ribbonsAlong(plane.toPath(leg.map(positionOf)), widthM * UNITS_PER_M))
      .map((ring) => ring.map(rounded))
      .filter((ring) => Rect64Utils.intersects(getBounds(ring), bounds));

  const ribbons = ribbonsOf(run);
  const covered = intersect(ribbons, field, FillRule.Positive);
  // The field wound backwards takes one layer off, which leaves what lies under two or more.
  const oneLayerOff = field.map((ring) => [...ring].reverse());
  const doubled = intersect(ribbons.concat(oneLayerOff), field, FillRule.Positive);
  const missed = difference(
    field,
    covered.concat(earlierRuns.flatMap(ribbonsOf)),
    FillRule.Positive,
  );

  const measured = (region, drawn) => ({
    areaHa: regionAreaHa(region),
    polygons: plane.toPolygons(compact(drawn)),
  });
  return {
    covered: measured(covered, covered),
    doubled: measured(doubled, withoutHairlines(doubled)),
    missed: measured(missed, withoutHairlines(missed)),
  };
}
