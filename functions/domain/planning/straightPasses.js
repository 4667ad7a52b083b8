import { UNITS_PER_M } from '../geometry/plane.js';
import { axesAlong, boxOf, edgesOf } from './edges.js';
import {
  eachRow,
  intersectSpans,
  listPerRow,
  mergeSpans,
  spansInside,
  subtractSpans,
  xAt,
} from './spans.js';

const SHORTEST_PASS = 2 * UNITS_PER_M;
// More than rounding a position can move it.
const ROUNDING = 0.02 * UNITS_PER_M;
// A strip narrower than this share of the implement is not worth a pass of its own.
const SLIVER = 0.1;

/** For each row, the spans in which some edge comes within `reach` to either side. */
function spansNear(edges, rows, reach) {
  const near = listPerRow(rows);
  for (const [a, b] of edges) {
    const [low, high] = [Math.min(a.y, b.y), Math.max(a.y, b.y)];
    eachRow(rows, low - reach, high + reach, (row, y) => {
      const from = low === high ? a.x : xAt(a, b, Math.max(low, y - reach));
      const to = low === high ? b.x : xAt(a, b, Math.min(high, y + reach));
      near[row].push([Math.min(from, to) - ROUNDING, Math.max(from, to) + ROUNDING]);
    });
  }
  return near.map(mergeSpans);
}

/**
 * Parallel passes that work all of `ground` as far as the whole implement stays in `field`, up one
 * row and down the next. One row lies `offset` to the left of `line`. All in the plane's units.
 */
export function* straightPasses({ field, ground, line, offset, width }) {
  const { into, back } = axesAlong(line);
  const [fieldEdges, groundEdges] = [field, ground].map((region) =>
    edgesOf(region.map((path) => path.map(into))),
  );
  const [, low, , high] = boxOf(groundEdges.flat());
  const first = offset + Math.floor((low - offset) / width) * width;
  const rows = { first, spacing: width, count: Math.ceil((high - first) / width) + 1 };

  const inField = spansInside(fieldEdges, rows);
  const blocked = spansNear(fieldEdges, rows, width / 2 + ROUNDING);
  yield;
  const onGround = spansInside(groundEdges, rows);
  const byGround = spansNear(groundEdges, rows, width * (0.5 - SLIVER));

  // A hole or a bay splits rows into blocks. Finishing one block before the next spares the machine
  // a drive round the hole on every row.
  const blocks = [];
  let open = [];
  for (let row = 0; row < rows.count; row += 1) {
    yield;
    const spans = intersectSpans(
      mergeSpans([...onGround[row], ...byGround[row]]),
      subtractSpans(inField[row], blocked[row]),
    ).filter(([from, to]) => to - from >= SHORTEST_PASS);
    open = spans.map(([from, to]) => {
      const adjoins = (last) => last.row < row && last.from < to && from < last.to;
      const block = open.find((passes) => adjoins(passes.at(-1))) ?? [];
      if (block.length === 0) blocks.push(block);
      block.push({ row, from, to });
      return block;
    });
  }
  return blocks
    .flat()
    .map(({ row, from, to }) =>
      (row % 2 ? [to, from] : [from, to]).map((x) => back({ x, y: first + row * width })),
    );
}
