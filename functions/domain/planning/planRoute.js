import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { layPasses } from './layPasses.js';
import { measureRoute } from './measureRoute.js';

/** Refuses lines with more points than a route may have. `what` names them to the reader. */
export function assertVertexLimit(lines, what) {
  if (lines.reduce((sum, line) => sum + line.length, 0) <= LIMITS.routeVertices) return;
  const limit = LIMITS.routeVertices.toLocaleString('en');
  throw new Refusal(`The ${what} has more than the limit of ${limit} points. Split the task.`);
}

/** `planRoute` in short steps, between which a screen can stay responsive or give up. */
export function* planInSteps(geometry, settings) {
  const route = geometry.routeBy === 'app' ? yield* layPasses(geometry, settings) : geometry.route;
  if (route.length === 0) {
    throw new Refusal('No pass of this width fits inside the field. Choose a narrower width.');
  }
  assertVertexLimit(route, 'route');
  const totalAreaHa = yield* measureRoute(geometry.boundary, route, settings.widthM);
  return { route, passes: route.length, totalAreaHa };
}

/**
 * Takes `{ boundary, route, guidance, routeBy }` and `{ widthM, headlandTurns }`, and gives
 * `{ route, passes, totalAreaHa }`. Passes are laid only when `routeBy` is 'app'; any other route
 * is kept as it is, and measured.
 */
export function planRoute(geometry, settings) {
  const steps = planInSteps(geometry, settings);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
