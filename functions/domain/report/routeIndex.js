const CELL_M = 20;
// Enough for every pass that meets at one spot, and a bound on the work for a dense route.
const MOST_PLACES = 6;

const cellOf = (metres) => Math.floor(metres / CELL_M);
const keyOf = (column, row) => column * 2 ** 15 + row;

/**
 * Indexes the flat lines of a route. Gives `marks`, the metres along its pass of every vertex, and
 * `placesNear(point)`, the nearest places within `reachM` as `{ pass, along, off }`.
 */
export function indexRoute(lines, reachM) {
  const cells = new Map();

  function file(segment) {
    const { from, east, north, length } = segment;
    const pad = reachM + Math.min(length, CELL_M) / 2;
    for (let along = 0; along < length; along += CELL_M) {
      const middle = (along + Math.min(length, along + CELL_M)) / 2;
      const x = from.x + east * middle;
      const y = from.y + north * middle;
      for (let column = cellOf(x - pad); column <= cellOf(x + pad); column += 1) {
        for (let row = cellOf(y - pad); row <= cellOf(y + pad); row += 1) {
          const cell = cells.get(keyOf(column, row));
          if (!cell) cells.set(keyOf(column, row), [segment]);
          else if (cell.at(-1) !== segment) cell.push(segment);
        }
      }
    }
  }

  const marks = lines.map((line, pass) => {
    const metres = [0];
    for (let index = 1; index < line.length; index += 1) {
      const from = line[index - 1];
      const dx = line[index].x - from.x;
      const dy = line[index].y - from.y;
      const length = Math.hypot(dx, dy);
      const start = metres[index - 1];
      file({ pass, start, from, length, east: dx / length, north: dy / length });
      metres.push(start + length);
    }
    return metres;
  });

  function placesNear({ x, y }) {
    const places = [];
    for (const segment of cells.get(keyOf(cellOf(x), cellOf(y))) ?? []) {
      const { pass, start, from, east, north, length } = segment;
      const along = Math.min(length, Math.max(0, (x - from.x) * east + (y - from.y) * north));
      const off = Math.hypot(x - from.x - east * along, y - from.y - north * along);
      if (off <= reachM) places.push({ pass, along: start + along, off });
    }
    return places.sort((a, b) => a.off - b.off).slice(0, MOST_PLACES);
  }

  return { marks, placesNear };
}
