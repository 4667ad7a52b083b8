const ARC_STEP = Math.PI / 10;

/**
 * The ground that an implement sweeps along a flat line, with flat ends and round bends, as
 * anticlockwise rings. No ring crosses itself, so a map can fill it as it is, and where two overlap
 * the ground was swept twice. That spares a polygon union, which costs a thousand times as much.
 */
export function ribbonsAlong(line, width) {
  const half = width / 2;
  const steps = [];
  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1];
    const to = line[index];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    if (length > 0)
      steps.push({ from, to, length, angle: Math.atan2(to.y - from.y, to.x - from.x) });
  }

  const leftOf = ({ x, y }, angle, reach) => ({
    x: x - Math.sin(angle) * reach,
    y: y + Math.cos(angle) * reach,
  });
  const rings = [];
  let left = [];
  let right = [];
  let turned = 0;
  let lastMitre = 0;
  const addBar = (point, angle) => {
    left.push(leftOf(point, angle, half));
    right.push(leftOf(point, angle, -half));
  };

  steps.forEach(({ from, to, length, angle }, index) => {
    if (left.length === 0) addBar(from, angle);
    const next = steps[index + 1];
    const turn = next ? ((next.angle - angle + 3 * Math.PI) % (2 * Math.PI)) - Math.PI : 0;
    const bend = Math.abs(turn);
    const inner = turn > 0 ? left : right;
    const outer = turn > 0 ? right : left;
    const inward = turn > 0 ? half : -half;
    // How much of each step the corner takes up on the inside of the bend.
    const mitre = half * Math.tan(bend / 2);
    const carriesOn =
      next && lastMitre + mitre < length && mitre < next.length && turned + bend < Math.PI;

    if (carriesOn) {
      inner.push(leftOf(to, angle + turn / 2, inward / Math.cos(turn / 2)));
      outer.push(leftOf(to, angle, -inward));
    } else {
      addBar(to, angle);
    }
    const arcs = Math.ceil(bend / ARC_STEP);
    for (let arc = 1; arc <= arcs; arc += 1) {
      outer.push(leftOf(to, angle + (turn * arc) / arcs, -inward));
    }

    turned = carriesOn ? turned + bend : 0;
    lastMitre = carriesOn ? mitre : 0;
    if (!carriesOn) {
      if (arcs > 0) outer.push(to);
      rings.push(right.concat(left.reverse()));
      left = [];
      right = [];
    }
  });
  return rings;
}
