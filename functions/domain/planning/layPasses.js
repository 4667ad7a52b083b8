import { area, EndType, inflatePaths, JoinType, ramerDouglasPeuckerPaths } from 'clipper2-ts';
import { planeAt, UNITS_PER_M } from '../geometry/plane.js';
import { sideWithFewestTurns } from './direction.js';
import { straightPasses } from './straightPasses.js';

// Room for a tractor to turn in.
const HEADLAND_M = 9;
// The clearance from the boundary is more than smoothing and arcs together can take away.
const CLEARANCE = 0.05 * UNITS_PER_M;
const TOLERANCE = 0.015 * UNITS_PER_M;
const SMALLEST_ROUND = UNITS_PER_M ** 2;

const inset = (region, depth) =>
  inflatePaths(region, -depth - CLEARANCE, JoinType.Round, EndType.Polygon, 2, TOLERANCE).filter(
    (path) => Math.abs(area(path)) >= SMALLEST_ROUND,
  );

/**
 * Steps that end with a route over a field: straight passes, then any headland rounds from the
 * inside out, so that the rounds work over the marks left by turning.
 */
export function* layPasses({ boundary, guidance }, { widthM, headlandTurns }) {
  const plane = planeAt(boundary[0][0][0]);
  const field = plane.toRegion(boundary);
  const width = widthM * UNITS_PER_M;

  let ground = field;
  const rounds = [];
  if (headlandTurns) {
    const smooth = ramerDouglasPeuckerPaths(field, TOLERANCE);
    const count = Math.ceil(HEADLAND_M / widthM);
    ground = inset(smooth, count * width);
    for (let round = count - 1; round >= 0; round -= 1) {
      yield;
      rounds.push(...inset(smooth, (round + 0.5) * width).map((path) => [...path, path[0]]));
    }
  }
  if (ground.length === 0) return rounds.map(plane.toLine);

  const alignment = guidance
    ? { line: plane.toPath(guidance), offset: 0 }
    : { line: sideWithFewestTurns(ground), offset: width / 2 + (headlandTurns ? 0 : CLEARANCE) };
  const passes = yield* straightPasses({ field, ground, width, ...alignment });
  return [...passes, ...rounds].map(plane.toLine);
}
