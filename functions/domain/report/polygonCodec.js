import { readIntegers, STEPS_PER_DEGREE, writeIntegers } from '../trail/integerText.js';

/** MultiPolygon coordinates as text: about six characters a vertex. */
export function encodePolygons(polygons) {
  const integers = [];
  let last = [0, 0];
  for (const rings of polygons) {
    integers.push(rings.length);
    for (const ring of rings) {
      integers.push(ring.length);
      for (const position of ring) {
        const now = position.map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
        integers.push(now[0] - last[0], now[1] - last[1]);
        last = now;
      }
    }
  }
  return writeIntegers(integers);
}

export function decodePolygons(text) {
  const { hasMore, next } = readIntegers(text);
  const counted = (read) => Array.from({ length: next() }, read);
  const polygons = [];
  let lon = 0;
  let lat = 0;
  function readPosition() {
    lon += next();
    lat += next();
    return [lon / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE];
  }
  while (hasMore()) polygons.push(counted(() => counted(readPosition)));
  return polygons;
}
