import { Refusal } from '@swathline/domain/refusal.js';
import { numberOf } from './text.js';

export const EXPORT_AS_WGS84 = 'Export it again as WGS84 longitude and latitude (EPSG:4326).';

const damaged = () => new Refusal('Its coordinates are missing or damaged. Export it again.');

/** One level of a geometry's nested coordinates. */
export function listOf(value) {
  if (!Array.isArray(value) || value.length === 0) throw damaged();
  return value;
}

function readPosition(position) {
  const [lon, lat] = listOf(position).map(numberOf);
  if (!Number.isFinite(lon) || !Number.isFinite(lat)) throw damaged();
  if (Math.abs(lon) > 180 || Math.abs(lat) > 90) {
    throw new Refusal(
      `Its coordinates (${lon}, ${lat}) are projected or in the wrong order. ${EXPORT_AS_WGS84}`,
    );
  }
  return [lon, lat];
}

export const samePosition = (a, b) => a[0] === b[0] && a[1] === b[1];

/** Positions in degrees, without altitudes or repeats. */
export const readLine = (positions) =>
  listOf(positions)
    .map(readPosition)
    .filter((position, i, line) => i === 0 || !samePosition(position, line[i - 1]));
