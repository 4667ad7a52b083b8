import { planeAt, regionAreaHa, UNITS_PER_M } from '../geometry/plane.js';
import { axesAlong, boxOf, edgesOf, lengthOf } from './edges.js';
import { footprints } from './footprints.js';
import { eachRow, intersectSpans, listPerRow, mergeSpans, spansInside, xAt } from './spans.js';

const ROWS = { least: 250, most: 20_000 };
const CUTS = { least: 10_000, most: 400_000 };
const FINEST_SPACING = 0.25 * UNITS_PER_M;
const WORK_PER_STEP = 2000;

const totalOf = (spans) => spans.reduce((sum, [from, to]) => sum + to - from, 0);

/** Rows that ran along the passes, or square to them, would fall in step with their edges. */
function slantedAxes(paths) {
  const [a, b] = paths
    .map((path) => [path[0], path.find((point) => lengthOf(path[0], point) > 0)])
    .find(([, next]) => next);
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  return axesAlong([a, { x: a.x + 5 * dx - 3 * dy, y: a.y + 3 * dx + 5 * dy }]);
}

/** Rows close enough to measure a few leftover strips, yet few enough for the longest route. */
function rowsOver(region, paths, widthM) {
  const [, low, , high] = boxOf(region.flat());
  let reach = 0;
  for (const path of paths) {
    for (let i = 1; i < path.length; i += 1) {
      reach += Math.abs(path[i].y - path[i - 1].y) + widthM * UNITS_PER_M;
    }
  }
  const wanted = Math.min((high - low) / ROWS.least, reach / CUTS.least);
  const finest = Math.max((high - low) / ROWS.most, reach / CUTS.most, FINEST_SPACING);
  const count = Math.ceil((high - low) / Math.max(wanted, finest));
  const spacing = (high - low) / count;
  return { first: low + spacing / 2, spacing, count };
}

function cutThrough(shape, y) {
  const span = [Infinity, -Infinity];
  for (let i = 0; i < shape.length; i += 1) {
    const a = shape[i];
    const b = shape[(i + 1) % shape.length];
    if (a.y > y === b.y > y) continue;
    span[0] = Math.min(span[0], xAt(a, b, y));
    span[1] = Math.max(span[1], xAt(a, b, y));
  }
  return span;
}

/**
 * Steps that end with the hectares that a route covers inside its field, counting ground covered
 * twice once. It finds the covered share along rows across the field, so that its cost follows the
 * route's vertices and not the field's size.
 */
export function* measureRoute(boundary, route, widthM) {
  const plane = planeAt(boundary[0][0][0]);
  const upright = route.map(plane.toPath);
  yield;
  const { into } = slantedAxes(upright);
  const field = plane.toRegion(boundary);
  const region = field.map((path) => path.map(into));
  const paths = upright.map((path) => path.map(into));
  const rows = rowsOver(region, paths, widthM);

  const cuts = listPerRow(rows);
  let work = 0;
  for (const path of paths) {
    for (const shape of footprints(path, widthM)) {
      const [, low, , high] = boxOf(shape);
      eachRow(rows, low, high, (row, y) => cuts[row].push(cutThrough(shape, y)));
      work += 1 + (high - low) / rows.spacing;
      if (work < WORK_PER_STEP) continue;
      work = 0;
      yield;
    }
  }

  let covered = 0;
  let whole = 0;
  for (const [row, inside] of spansInside(edgesOf(region), rows).entries()) {
    covered += totalOf(intersectSpans(mergeSpans(cuts[row]), inside));
    whole += totalOf(inside);
    yield;
  }
  return whole && (regionAreaHa(field) * covered) / whole;
}
