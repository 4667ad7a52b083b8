import { createHash } from 'node:crypto';
import { boundaryAreaHa } from '@swathline/domain/geometry/area.js';
import { insideBoundary } from '@swathline/domain/geometry/boundary.js';
import { distanceM } from '@swathline/domain/geometry/frame.js';
import { cutObstacles, mergeParts, selfCrossing } from '@swathline/domain/planning/outline.js';
import { assertVertexLimit } from '@swathline/domain/planning/planRoute.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { EXPORT_AS_WGS84, listOf, readLine, samePosition } from './positions.js';

const WIDEST_FIELD_KM = 30;
const SMALLEST_FIELD_HA = 0.0001;

/** Whether all of a line is near enough to a position to belong to the same field. */
export const withinReach = (origin, line) =>
  line.every((position) => distanceM(origin, position) <= WIDEST_FIELD_KM * 1000);

function readRing(positions) {
  const line = readLine(positions);
  return samePosition(line[0], line.at(-1)) ? line : [...line, line[0]];
}

const readPolygon = (rings) => listOf(rings).map(readRing);

function assertSound([outer, ...holes]) {
  for (const ring of [outer, ...holes]) {
    const what = ring === outer ? 'The boundary' : 'A hole in the boundary';
    if (ring.length < 4) {
      throw new Refusal(`${what} has fewer than three corners. Redraw it in the planner.`);
    }
    const crossing = selfCrossing(ring);
    if (crossing) {
      const [lon, lat] = crossing.map((degrees) => degrees.toFixed(5));
      throw new Refusal(`${what} crosses itself near ${lat}, ${lon}. Redraw it in the planner.`);
    }
    if (ring !== outer && !ring.some((corner) => insideBoundary([[outer]], corner))) {
      throw new Refusal('A hole lies outside the boundary. Redraw it in the planner.');
    }
  }
}

function readObstacles({ areas, marks }, origin) {
  const polygons = areas.map(readPolygon).filter(([outer]) => withinReach(origin, outer));
  const flat = polygons.map(([outer]) => outer).filter((outer) => outer.length < 4);
  return {
    areas: polygons.filter(([outer]) => outer.length >= 4),
    marks: [...marks.map(readLine).filter((line) => withinReach(origin, line)), ...flat],
  };
}

/**
 * Checks a field as a file gives it. Its obstacles (`areas` and `marks`) are cut out of `boundary`,
 * which is where a machine may drive; `areaHa` and `holes` describe the field as it was drawn.
 */
export function readField({ polygons, looseHoles = [], ...marked }) {
  const parts = listOf(polygons).map(readPolygon);
  const origin = parts[0][0][0];
  const loose = looseHoles.map(readRing);
  const rings = [...parts.flat(), ...loose];
  assertVertexLimit(rings, 'boundary');
  if (!withinReach(origin, rings.flat())) {
    throw new Refusal(
      `The field is over ${WIDEST_FIELD_KM} km across, so its coordinates look projected. ${EXPORT_AS_WGS84}`,
    );
  }
  parts.forEach(assertSound);

  const drawn = mergeParts(parts, loose);
  const areaHa = boundaryAreaHa(drawn);
  if (areaHa < SMALLEST_FIELD_HA) {
    throw new Refusal('The boundary encloses no ground. Redraw it in the planner.');
  }
  const obstacles = readObstacles(marked, origin);
  const boundary = cutObstacles(drawn, obstacles);
  if (boundary.length === 0) {
    throw new Refusal('Obstacles cover the whole field. Check them in the planner.');
  }
  return {
    id: createHash('sha256').update(JSON.stringify(drawn)).digest('hex').slice(0, 16),
    boundary,
    areaHa,
    holes: drawn.flat().length - drawn.length,
    obstacles: obstacles.areas.length + obstacles.marks.length,
  };
}
