import { applyDelta } from '@swathline/domain/delta.js';
import { decodePoints } from '@swathline/domain/trail/pointCodec.js';

const NOWHERE = {
  ts: null,
  lat: null,
  lon: null,
  headingDeg: 0,
  speedKmh: 0,
  crossTrackCm: 0,
  working: false,
};

function placed(view, point = NOWHERE) {
  const { ts, lat, lon, headingDeg, speedKmh, crossTrackCm, working } = point;
  return { ...view, positionAt: ts, lat, lon, headingDeg, speedKmh, crossTrackCm, working };
}

/**
 * Reads the messages of one stream, each into one of `{ serverTime }`, `{ hello }`, `{ fleet }`,
 * `{ kind, records }` and `{ machine, points }`.
 */
export function createStreamDecoder() {
  const machines = new Map();

  return (message) => {
    if (typeof message === 'number') return { serverTime: message };
    if (!Array.isArray(message)) return message;

    const [handle, text, delta] = message;
    const before = machines.get(handle) ?? {};
    const points = decodePoints(text, before.point);
    const view = applyDelta(before.view, delta);
    const point = points.at(-1) ?? before.point;
    machines.set(handle, { view, point });
    return { machine: placed(view, point), points };
  };
}
