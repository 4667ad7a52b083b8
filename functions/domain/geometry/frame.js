// Positions are [lon, lat], as in GeoJSON. A boundary is MultiPolygon coordinates (closed rings,
// the outer one first) and a route is MultiLineString coordinates.

const RADIANS = Math.PI / 180;
const EQUATOR_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669437999014;

/**
 * A flat frame around `origin`: x east and y north, in metres on the WGS84 ellipsoid. It keeps the
 * second-order terms, so lengths hold to a few millimetres per kilometre across any field.
 */
export function frameAt([lon0, lat0]) {
  const sin = Math.sin(lat0 * RADIANS);
  const w = 1 - ECCENTRICITY_SQUARED * sin * sin;
  const perLat = (RADIANS * EQUATOR_RADIUS_M * (1 - ECCENTRICITY_SQUARED)) / w ** 1.5;
  const perLon = (RADIANS * EQUATOR_RADIUS_M * Math.cos(lat0 * RADIANS)) / Math.sqrt(w);
  // How fast the meridians close in, per metre north.
  const taper = (RADIANS * sin) / perLon;

  return {
    toXY([lon, lat]) {
      const east = (lon - lon0) * perLon;
      const north = (lat - lat0) * perLat;
      return { x: east * (1 - taper * north), y: north + (taper * east * east) / 2 };
    },
    toPosition({ x, y }) {
      const east = x / (1 - taper * (y - (taper * x * x) / 2));
      return [lon0 + east / perLon, lat0 + (y - (taper * east * east) / 2) / perLat];
    },
  };
}

/** Metres between two positions that lie within a day's drive of each other. */
export function distanceM(from, to) {
  const { x, y } = frameAt(from).toXY(to);
  return Math.hypot(x, y);
}

/** The distance from a point of a flat frame to the segment from `a` to `b`. */
export function distanceToSegment(point, a, b) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(point.x - a.x - share * dx, point.y - a.y - share * dy);
}
