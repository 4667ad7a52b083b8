import { UNITS_PER_M } from '../geometry/plane.js';
import { lengthOf } from './edges.js';

const FAN_STEP = Math.PI / 12;

const shifted = (point, by, sign) => ({ x: point.x + sign * by.x, y: point.y + sign * by.y });

/** The slice that the implement's outer tip sweeps as its left arm swings at a bend. */
function fan(pivot, from, to) {
  const turn = Math.atan2(from.x * to.y - from.y * to.x, from.x * to.x + from.y * to.y);
  const tip = turn > 0 ? { x: -from.x, y: -from.y } : to;
  const steps = Math.max(1, Math.ceil(Math.abs(turn) / FAN_STEP));
  const corners = [pivot];
  for (let step = 0; step <= steps; step += 1) {
    const cos = Math.cos((Math.abs(turn) * step) / steps);
    const sin = Math.sin((Math.abs(turn) * step) / steps);
    corners.push({
      x: pivot.x + tip.x * cos - tip.y * sin,
      y: pivot.y + tip.x * sin + tip.y * cos,
    });
  }
  return corners;
}

/**
 * The ground that an implement sweeps along a path, as overlapping convex shapes with their corners
 * anticlockwise. Unlike one merged outline, they cost the same for each vertex of a long route.
 */
export function* footprints(path, widthM) {
  let lastArm = null;
  for (let i = 1; i < path.length; i += 1) {
    const a = path[i - 1];
    const b = path[i];
    const scale = (widthM * UNITS_PER_M) / 2 / lengthOf(a, b);
    if (scale === Infinity) continue;
    const arm = { x: (a.y - b.y) * scale, y: (b.x - a.x) * scale };
    if (lastArm) yield fan(a, lastArm, arm);
    yield [shifted(a, arm, -1), shifted(b, arm, -1), shifted(b, arm, 1), shifted(a, arm, 1)];
    lastArm = arm;
  }
}
