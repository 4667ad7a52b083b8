import { planeAt, UNITS_PER_M } from '@swathline/domain/geometry/plane.js';
import { WIDTH_M } from '@swathline/domain/missionConfig.js';
import { boxOf, lengthOf } from '@swathline/domain/planning/edges.js';
import { assertVertexLimit, planRoute } from '@swathline/domain/planning/planRoute.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { readLine } from './positions.js';

// Passes may overshoot a little, or begin at the gate.
const FAR_M = 50;
// Passes that end on a hole's slanting edge reach a little way into it.
const GRAZE_HA = 0.00015;

/** For trying out a task that names no width. It is never stored. */
export const TRIAL_WIDTH_M = 3;

const farFromField = () =>
  new Refusal('The route runs far from its field. Check in the planner that they belong together.');

/** Checks a planner's own route against its field, and measures it without altering it. */
export function readRoute(lines, field, widthM) {
  const route = lines.map(readLine);
  assertVertexLimit(route, 'route');

  const { toPath } = planeAt(field.boundary[0][0][0]);
  const paths = route.map(toPath);
  const stub = paths.findIndex((path) => path.every((point) => lengthOf(path[0], point) === 0));
  if (stub >= 0) {
    throw new Refusal(`Pass ${stub + 1} of the route has no length. Remove it in the planner.`);
  }
  const [west, south, east, north] = boxOf(toPath(field.boundary.flat(2)));
  const isFar = ({ x, y }) =>
    Math.max(west - x, south - y, x - east, y - north) > FAR_M * UNITS_PER_M;
  if (paths.some((path) => path.some(isFar))) throw farFromField();

  const plan = planRoute(
    { boundary: field.boundary, route, routeBy: 'planner' },
    { widthM: widthM ?? TRIAL_WIDTH_M },
  );
  if (plan.totalAreaHa === 0) throw farFromField();
  return widthM ? plan : { ...plan, totalAreaHa: field.areaHa };
}

/** Whether a route leads the machine itself, not only the implement's tip, into a hole. */
export function entersAHole(boundary, route) {
  const holes = boundary.flatMap(([, ...inner]) => inner.map((ring) => [ring]));
  if (holes.length === 0) return false;
  const geometry = { boundary: holes, route, routeBy: 'planner' };
  return planRoute(geometry, { widthM: WIDTH_M.min }).totalAreaHa > GRAZE_HA * holes.length;
}
