import { readIntegers, STEPS_PER_DEGREE, writeIntegers } from './integerText.js';

// A point is its flags, then how each value differs from the point before.
const WORKING = 1;
const PAUSED = 2;
const RENUMBERED = 4;
const NEW_READINGS = 8;

const USUAL_STEP_MS = 1000;
const NO_POINT = { boot: 0, seq: 0, ts: 0, lat: 0, lon: 0 };

const inSteps = ({ boot, seq, ts, lat, lon, headingDeg = 0, speedKmh = 0, crossTrackCm = 0 }) => ({
  boot,
  seq,
  ts: Math.round(ts),
  lat: Math.round(lat * STEPS_PER_DEGREE),
  lon: Math.round(lon * STEPS_PER_DEGREE),
  heading: Math.round(headingDeg * 10),
  speed: Math.round(speedKmh * 10),
  crossTrack: Math.round(crossTrackCm * 10),
});

/** Appending `encodePoints(more, last)` to encoded points gives the encoding of them all. */
export function encodePoints(points, previous) {
  const integers = [];
  let last = inSteps(previous ?? NO_POINT);
  for (const point of points) {
    const now = inSteps(point);
    const numbering = [now.boot - last.boot, now.seq - last.seq - 1];
    const readings = [
      now.heading - last.heading,
      now.speed - last.speed,
      now.crossTrack - last.crossTrack,
    ];
    const flags =
      (point.working ? WORKING : 0) |
      (point.paused ? PAUSED : 0) |
      (numbering.some(Boolean) ? RENUMBERED : 0) |
      (readings.some(Boolean) ? NEW_READINGS : 0);

    integers.push(flags, now.ts - last.ts - USUAL_STEP_MS, now.lat - last.lat, now.lon - last.lon);
    if (flags & RENUMBERED) integers.push(...numbering);
    if (flags & NEW_READINGS) integers.push(...readings);
    last = now;
  }
  return writeIntegers(integers);
}

/** `previous` is the point that the text was encoded after, if any. */
export function decodePoints(text, previous) {
  const { hasMore, next } = readIntegers(text);
  const points = [];
  let { boot, seq, ts, lat, lon, heading, speed, crossTrack } = inSteps(previous ?? NO_POINT);
  while (hasMore()) {
    const flags = next();
    ts += next() + USUAL_STEP_MS;
    lat += next();
    lon += next();
    seq += 1;
    if (flags & RENUMBERED) {
      boot += next();
      seq += next();
    }
    if (flags & NEW_READINGS) {
      heading += next();
      speed += next();
      crossTrack += next();
    }
    points.push({
      boot,
      seq,
      ts,
      lat: lat / STEPS_PER_DEGREE,
      lon: lon / STEPS_PER_DEGREE,
      headingDeg: heading / 10,
      speedKmh: speed / 10,
      crossTrackCm: crossTrack / 10,
      working: Boolean(flags & WORKING),
      paused: Boolean(flags & PAUSED),
    });
  }
  return points;
}
