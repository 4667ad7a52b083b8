import { distanceToSegment, frameAt } from './frame.js';

function ringHolds(ring, [lon, lat]) {
  let inside = false;
  for (let i = 1; i < ring.length; i += 1) {
    const [ax, ay] = ring[i - 1];
    const [bx, by] = ring[i];
    if (ay > lat !== by > lat && lon < ax + ((lat - ay) * (bx - ax)) / (by - ay)) inside = !inside;
  }
  return inside;
}

/** Whether a position lies in any part of the field, and in none of that part's holes. */
export function insideBoundary(boundary, position) {
  return boundary.some(
    ([outer, ...holes]) =>
      ringHolds(outer, position) && !holes.some((hole) => ringHolds(hole, position)),
  );
}

/** How far a position lies outside the field, in metres; 0 inside it. */
export function metresOutside(boundary, position) {
  if (insideBoundary(boundary, position)) return 0;
  const { toXY } = frameAt(position);
  const here = { x: 0, y: 0 };
  let nearest = Infinity;
  for (const ring of boundary.flat()) {
    const corners = ring.map(toXY);
    for (let i = 1; i < corners.length; i += 1) {
      nearest = Math.min(nearest, distanceToSegment(here, corners[i - 1], corners[i]));
    }
  }
  return nearest;
}
