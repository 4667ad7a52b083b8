import geodesic from 'geographiclib-geodesic';

function ringAreaM2(ring) {
  const polygon = geodesic.Geodesic.WGS84.Polygon(false);
  for (const [lon, lat] of ring) polygon.AddPoint(lat, lon);
  return Math.abs(polygon.Compute(false, true).area);
}

/** The ellipsoidal area of a field, less its holes. */
export function boundaryAreaHa(boundary) {
  let m2 = 0;
  for (const [outer, ...holes] of boundary) {
    m2 += holes.reduce((rest, hole) => rest - ringAreaM2(hole), ringAreaM2(outer));
  }
  return m2 / 10_000;
}
