import { distanceM } from '@swathline/domain/geometry/frame.js';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { rounded } from '../readings.js';

const lengthM = (line) =>
  line.slice(1).reduce((sum, position, index) => sum + distanceM(line[index], position), 0);

/**
 * Turns the metres worked along `lines` into net hectares: their share of the ground that all the
 * lines cover inside the field, so that overlaps never add up to more than there is.
 */
export function createAreaMeter({ boundary, config }, lines) {
  const totalM = lines.reduce((sum, line) => sum + lengthM(line), 0);
  const geometry = { boundary: boundary.coordinates, route: lines, routeBy: 'planner' };
  let totalHa;

  return function areaHa(workedM, done) {
    if (workedM === 0) return 0;
    // Measuring a large field takes a moment, which the ack to Start should not wait for.
    totalHa ??= planRoute(geometry, config).totalAreaHa;
    return done ? totalHa : Math.min(totalHa, rounded((totalHa * workedM) / totalM, 4));
  };
}
