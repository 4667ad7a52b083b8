import { planeAt, UNITS_PER_M } from '@swathline/domain/geometry/plane.js';
import { EndType, inflatePaths, JoinType } from 'clipper2-ts';
import { between, beyond, crosses, least, mix, segmentsOf } from './vectors.js';

// How far past each edge the machine may go, and how far from it a detour passes. The server's
// geofence allows 5 m, and a planner's pass may end on the very edge of a hole.
const EDGE_M = { limit: 4, detour: 1.5 };
const HOLE_M = { limit: -0.1, detour: 1.5 };
const MITER_LIMIT = 1.2;

const LOOP_SHARES = [0.12, 0.3, 0.5, 0.7, 0.88];
const WIDEST_LOOP_M = 50;

const isClear = (walls, a, b) => !walls.some(([c, d]) => crosses(a, b, c, d));

/** The places after `from` on the shortest way to `to` that crosses no wall (A*), or null. */
function shortestWay(from, to, { corners, walls }) {
  const open = new Set([to, ...corners].map((place) => ({ place, metres: Infinity })));
  let at = { place: from, metres: 0, way: [] };
  while (at && !isClear(walls, at.place, to)) {
    for (const next of open) {
      const metres = at.metres + between(at.place, next.place);
      if (metres < next.metres && isClear(walls, at.place, next.place)) {
        Object.assign(next, { metres, way: [...at.way, next.place] });
      }
    }
    at = least(open, ({ place, metres }) => metres + between(place, to));
    open.delete(at);
  }
  return at ? [...at.way, to] : null;
}

/** Finds ways across a field that stay near it and out of its holes, in the frame at `origin`. */
export function createTerrain(boundary, origin) {
  const plane = planeAt(origin);

  function widened(rings, metres) {
    const region = plane.toRegion(rings.map((ring) => [ring]));
    return inflatePaths(region, metres * UNITS_PER_M, JoinType.Miter, EndType.Polygon, MITER_LIMIT)
      .map((path) => [...path, path[0]])
      .map((path) => path.map(({ x, y }) => ({ x: x / UNITS_PER_M, y: y / UNITS_PER_M })));
  }
  const barrier = (rings, { limit, detour }) => ({
    walls: widened(rings, limit).flatMap(segmentsOf),
    corners: widened(rings, detour).flat(),
  });

  const outlines = boundary.map(([outer]) => outer);
  const edges = barrier(outlines, EDGE_M);
  const holes = barrier(
    boundary.flatMap((rings) => rings.slice(1)),
    HOLE_M,
  );
  const field = {
    walls: [...edges.walls, ...holes.walls],
    corners: [...edges.corners, ...holes.corners],
  };

  /** From the yard or from another part of the field, it crosses the edge as seldom as it can. */
  function wayIn(from, to) {
    const direct = shortestWay(from, to, holes) ?? [to];
    const crossings = segmentsOf([from, ...direct]).flatMap(([a, b]) =>
      edges.walls.filter(([c, d]) => crosses(a, b, c, d)),
    );
    if (crossings.length <= 2) return direct;
    const gate = least(edges.corners, (corner) => between(from, corner));
    const inside = shortestWay(gate, to, field);
    return inside ? [gate, ...inside] : direct;
  }

  return {
    way: (from, to) => shortestWay(from, to, field) ?? wayIn(from, to),

    /** A curve from the end of one pass into the next, as round as there is room for, or null. */
    loop([beforeEnd, end], [start, afterStart]) {
      const gapM = between(end, start);
      if (gapM > WIDEST_LOOP_M) return null;
      for (const reachM of [Math.max(4, gapM * 0.7), 4, 2]) {
        const out = beyond(beforeEnd, end, reachM);
        const back = beyond(afterStart, start, reachM);
        const curve = LOOP_SHARES.map((t) => {
          const middle = mix(out, back, t);
          return mix(mix(mix(end, out, t), middle, t), mix(middle, mix(back, start, t), t), t);
        });
        const fits = segmentsOf([end, ...curve, start]).every(([a, b]) =>
          isClear(field.walls, a, b),
        );
        if (fits) return [...curve, start];
      }
      return null;
    },

    /** A place near `from` that lies `metres` outside the field. */
    outside(from, metres) {
      const places = widened(outlines, metres)
        .flatMap(segmentsOf)
        .flatMap(([a, b]) => LOOP_SHARES.map((share) => mix(a, b, share)));
      return least(places, (place) => between(from, place));
    },
  };
}
