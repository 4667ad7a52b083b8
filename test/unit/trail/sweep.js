import { UNITS_PER_M } from '@swathline/domain/geometry/plane.js';
import { EndType, inflatePaths, JoinType } from 'clipper2-ts';

const ARC_TOLERANCE = 0.02 * UNITS_PER_M;

/** Clipper's own idea of the ground swept along paths, to hold ours against: flat ends, round bends. */
export const sweep = (paths, widthM) =>
  inflatePaths(paths, (widthM * UNITS_PER_M) / 2, JoinType.Round, EndType.Butt, 2, ARC_TOLERANCE);
