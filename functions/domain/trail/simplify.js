/**
 * The vertices that one straight step from `from` can reach. Each vertex passed narrows the fan of
 * directions that would still pass within `tolerance` of it.
 */
function reachableFrom(line, from, tolerance) {
  const reachable = [];
  let longest = 0;
  let ahead = null;
  let low = -Infinity;
  let high = Infinity;
  for (let index = from + 1; index < line.length && low <= high; index += 1) {
    const dx = line[index].x - line[from].x;
    const dy = line[index].y - line[from].y;
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length < longest - 2 * tolerance) break;
    if (length > tolerance) {
      ahead ??= { dx, dy };
      const angle = Math.atan2(ahead.dx * dy - ahead.dy * dx, ahead.dx * dx + ahead.dy * dy);
      if (length >= longest && angle >= low && angle <= high) reachable.push(index);
      const spread = Math.asin(tolerance / length);
      low = Math.max(low, angle - spread);
      high = Math.min(high, angle + spread);
      longest = Math.max(longest, length);
    } else if (!ahead) {
      reachable.push(index);
    }
  }
  return reachable;
}

/**
 * Which vertices of a flat line to keep so that none of the others is over `tolerance` off it. Each
 * step is tried from the `breadth` furthest vertices reached: more takes longer and keeps fewer.
 * Clipper's simplifiers keep more still, and would cut off the ground where a machine reverses.
 */
export function cornersOf(line, tolerance, breadth = 1) {
  const last = line.length - 1;
  const cameFrom = new Int32Array(line.length).fill(-1, 1);
  for (let frontier = [0]; cameFrom[last] < 0;) {
    const reached = [];
    for (const from of frontier) {
      for (const index of reachableFrom(line, from, tolerance).slice(-breadth)) {
        if (cameFrom[index] >= 0) continue;
        cameFrom[index] = from;
        reached.push(index);
      }
    }
    frontier = reached.sort((a, b) => b - a).slice(0, breadth);
  }

  const kept = [last];
  while (kept.at(-1) > 0) kept.push(cameFrom[kept.at(-1)]);
  return kept.reverse();
}
