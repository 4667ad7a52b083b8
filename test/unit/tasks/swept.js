import { planeAt, regionAreaHa } from '@swathline/domain/geometry/plane.js';
import { sweep } from '../trail/sweep.js';
import { difference, FillRule, intersect } from 'clipper2-ts';

/** What a route covers, by polygon clipping: a method that neither planning nor its check uses. */
export function sweptHa(boundary, route, widthM) {
  const plane = planeAt(boundary[0][0][0]);
  const swath = sweep(route.map(plane.toPath), widthM);
  const field = plane.toRegion(boundary);
  return {
    inside: regionAreaHa(intersect(swath, field, FillRule.NonZero)),
    outside: regionAreaHa(difference(swath, field, FillRule.NonZero)),
  };
}
