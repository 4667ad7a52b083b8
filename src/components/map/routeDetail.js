import { cornersOf } from '@swathline/domain/trail/simplify.js';
import { fromWorld, metresPerDp, toWorld, worldSize } from './view.js';

const TILE_DP = 512;
const TOLERANCE_DP = 0.4;
// Passes closer than this blur into one tint, which hides their direction.
const LEAST_GAP_DP = 4;
// Each line is a native view on a phone.
const LINES = { least: 50, most: 400 };
const MOST_VERTICES = 20_000;

/** The whole tiles under a view. They change far less often than the view does. */
export function tilesUnder({ center, zoom, width, height }) {
  const level = Math.ceil(zoom);
  const { x, y } = toWorld(center);
  const tile = (middle, dp) => ((middle + dp / worldSize(zoom)) * worldSize(level)) / TILE_DP;
  return {
    level,
    left: Math.floor(tile(x, -width / 2)),
    right: Math.ceil(tile(x, width / 2)),
    top: Math.floor(tile(y, -height / 2)),
    bottom: Math.ceil(tile(y, height / 2)),
  };
}

function partsWithin(line, [west, south], [east, north]) {
  const parts = [];
  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1];
    const to = line[index];
    if (Math.max(from[0], to[0]) < west || Math.min(from[0], to[0]) > east) continue;
    if (Math.max(from[1], to[1]) < south || Math.min(from[1], to[1]) > north) continue;
    if (parts.at(-1)?.at(-1) === from) parts.at(-1).push(to);
    else parts.push([from, to]);
  }
  return parts;
}

function simplified(lines, tolerance) {
  const fewer = lines.map((line) => cornersOf(line.map(toWorld), tolerance).map((at) => line[at]));
  const vertices = fewer.reduce((count, line) => count + line.length, 0);
  return vertices > MOST_VERTICES ? simplified(fewer, 2 * tolerance) : fewer;
}

/** As much of a route as can be seen on these tiles. */
export function routeDetail(route, widthM, { level, left, right, top, bottom }) {
  const dp = 1 / worldSize(level);
  const southWest = fromWorld({ x: left * TILE_DP * dp, y: bottom * TILE_DP * dp });
  const northEast = fromWorld({ x: right * TILE_DP * dp, y: top * TILE_DP * dp });
  const parts = route.flatMap((line) => partsWithin(line, southWest, northEast));
  const gapDp = widthM / metresPerDp({ center: southWest, zoom: level });
  const legible = Math.max(LINES.least, (parts.length * gapDp) / LEAST_GAP_DP);
  const every = Math.ceil(parts.length / Math.min(LINES.most, legible));
  return simplified(
    parts.filter((_, index) => index % every === 0),
    TOLERANCE_DP * dp,
  );
}
