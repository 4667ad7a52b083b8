import { boolean, number, object, string } from 'yup';
import { insideBoundary } from './geometry/boundary.js';
import { idSchema } from './ids.js';
import { numberWithin } from './typedNumber.js';

export const SPEED_KMH = { min: 0.5, max: 12 };
export const WIDTH_M = { min: 0.5, max: 40 };

const DEFAULT_SPEED_KMH = 8;
// Widths that differ by less than this are the same width in another unit.
const SAME_WIDTH_M = 0.01;

export const widthSchema = (show = (m) => `${m} m`) => numberWithin('Width', WIDTH_M, show);

/**
 * The rules for a mission's settings, in metric. `showSpeed` and `showWidth` write a limit in the
 * reader's units. A start point outside the field is reported on `startMode`.
 */
export function missionConfigSchema({ boundary, showSpeed = (kmh) => `${kmh} km/h`, showWidth }) {
  const startCoordinate = number()
    .nullable()
    .default(null)
    .when('startMode', { is: 'nearest', then: (schema) => schema.transform(() => null) });

  return object({
    speedKmh: numberWithin('Speed', SPEED_KMH, showSpeed),
    implementId: idSchema.nullable().default(null),
    widthM: widthSchema(showWidth),
    startMode: string()
      .required()
      .oneOf(['nearest', 'chosen'])
      .test('start-point', (mode, { parent: { startLon, startLat }, createError }) => {
        if (mode !== 'chosen') return true;
        if (startLon === null || startLat === null) {
          return createError({ message: 'Tap the map to choose a start point' });
        }
        return (
          insideBoundary(boundary, [startLon, startLat]) ||
          createError({ message: 'The start point must lie inside the field boundary' })
        );
      }),
    startLat: startCoordinate,
    startLon: startCoordinate,
    headlandTurns: boolean().required(),
    obstacleAction: string().required().oneOf(['stop', 'slow']),
  });
}

/** The settings that a new draft opens with. */
export function draftConfig({ speedKmh, implementId, widthM }) {
  return {
    speedKmh: speedKmh ?? DEFAULT_SPEED_KMH,
    implementId,
    widthM,
    startMode: 'nearest',
    startLat: null,
    startLon: null,
    headlandTurns: true,
    obstacleAction: 'stop',
  };
}

/** The gap or overlap between passes when a fixed route is worked at another width, or null. */
export function widthMismatch(plannedWidthM, widthM) {
  const differenceM = Math.abs(widthM - plannedWidthM);
  if (!plannedWidthM || !(differenceM >= SAME_WIDTH_M)) return null;
  return { kind: widthM < plannedWidthM ? 'gap' : 'overlap', differenceM };
}
