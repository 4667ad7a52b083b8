// A span is [from, to] along a row. Rows are evenly spaced lines, `{ first, spacing, count }`, that
// run along x. Unless said otherwise, a list of spans is in order and free of overlaps.

/** Puts spans in order and joins those that touch. */
export function mergeSpans(spans) {
  const merged = [];
  for (const [from, to] of spans.sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else merged.push([from, to]);
  }
  return merged;
}

export function intersectSpans(some, others) {
  const shared = [];
  for (let i = 0, j = 0; i < some.length && j < others.length;) {
    const from = Math.max(some[i][0], others[j][0]);
    const to = Math.min(some[i][1], others[j][1]);
    if (from < to) shared.push([from, to]);
    if (some[i][1] < others[j][1]) i += 1;
    else j += 1;
  }
  return shared;
}

export function subtractSpans(spans, cuts) {
  const between = [...cuts, [Infinity]].map(([to], i) => [cuts[i - 1]?.[1] ?? -Infinity, to]);
  return intersectSpans(spans, between);
}

/** Calls `visit(index, y)` for each row from `low` up to, but not at, `high`. */
export function eachRow({ first, spacing, count }, low, high, visit) {
  const end = Math.min(count, Math.ceil((high - first) / spacing));
  for (let row = Math.max(0, Math.ceil((low - first) / spacing)); row < end; row += 1) {
    visit(row, first + row * spacing);
  }
}

export const listPerRow = ({ count }) => Array.from({ length: count }, () => []);

/** Where the line through `a` and `b` reaches `y`. */
export const xAt = (a, b, y) => a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y);

/** For each row, the spans that lie inside the region with these edges. */
export function spansInside(edges, rows) {
  const crossings = listPerRow(rows);
  for (const [a, b] of edges) {
    eachRow(rows, Math.min(a.y, b.y), Math.max(a.y, b.y), (row, y) =>
      crossings[row].push(xAt(a, b, y)),
    );
  }
  return crossings.map((xs) =>
    xs.sort((a, b) => a - b).flatMap((x, i) => (i % 2 ? [[xs[i - 1], x]] : [])),
  );
}
