import {
  areaPaths,
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  isPositive,
  PolyTree64,
} from 'clipper2-ts';
import { frameAt } from './frame.js';

/** Clipper works in whole numbers, so the plane's unit is the millimetre. */
export const UNITS_PER_M = 1000;

const toEightDecimals = (degrees) => Math.round(degrees * 1e8) / 1e8;
const childrenOf = (node) => Array.from({ length: node.count }, (_, index) => node.child(index));

/** Converts between positions around `origin` and Clipper's paths. */
export function planeAt(origin) {
  const frame = frameAt(origin);

  const toPath = (line) =>
    line.map((position) => {
      const { x, y } = frame.toXY(position);
      return { x: Math.round(x * UNITS_PER_M), y: Math.round(y * UNITS_PER_M) };
    });
  const toLine = (path) =>
    path.map(({ x, y }) =>
      frame.toPosition({ x: x / UNITS_PER_M, y: y / UNITS_PER_M }).map(toEightDecimals),
    );
  const toRing = ({ polygon }) => toLine([...polygon, polygon[0]]);
  const polygonsUnder = (node) =>
    childrenOf(node).flatMap((outer) => {
      const holes = childrenOf(outer);
      return [[toRing(outer), ...holes.map(toRing)], ...holes.flatMap(polygonsUnder)];
    });

  return {
    toPath,
    toLine,
    /** A boundary as paths that `FillRule.NonZero` fills: outer rings one way, holes the other. */
    toRegion: (boundary) =>
      boundary.flatMap((rings) =>
        rings.map((ring, index) => {
          const path = toPath(ring.slice(1));
          return isPositive(path) === (index === 0) ? path : path.reverse();
        }),
      ),
    /** A region as MultiPolygon coordinates. */
    toPolygons(region) {
      const tree = new PolyTree64();
      booleanOpWithPolyTree(ClipType.Union, region, null, tree, FillRule.NonZero);
      return polygonsUnder(tree);
    },
  };
}

export const regionAreaHa = (region) => Math.abs(areaPaths(region)) / UNITS_PER_M ** 2 / 10_000;
