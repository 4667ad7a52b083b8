const ARC_STEP = Math.PI / 10;

const ahead = ({ x, y }, angle, by) => ({
  x: x + Math.cos(angle) * by,
  y: y + Math.sin(angle) * by,
});
const leftOf = (point, angle, by) => ahead(point, angle + Math.PI / 2, by);

const stepsOf = (line) =>
  line
    .slice(1)
    .map((to, index) => {
      const from = line[index];
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      return { from, to, length: Math.hypot(dx, dy), angle: Math.atan2(dy, dx) };
    })
    .filter(({ length }) => length > 0);

/**
 * The ground that an implement sweeps along a flat line, with flat ends and round bends, as
 * anticlockwise rings. No ring crosses itself, so a map can fill it as it is, and where two overlap
 * the ground was swept twice. That spares a polygon union on every new point.
 */
export function ribbonsAlong(line, width) {
  const half = width / 2;
  const rings = [];
  const left = [];
  const right = [];
  let turned = 0;
  let lastMitre = 0;

  function addBar(point, angle) {
    left.push(leftOf(point, angle, half));
    right.push(leftOf(point, angle, -half));
  }
  function closeRing() {
    rings.push(right.splice(0).concat(left.splice(0).reverse()));
    turned = 0;
    lastMitre = 0;
  }

  stepsOf(line).forEach(({ from, to, length, angle }, index, steps) => {
    const next = steps[index + 1];
    const turn = next ? ((next.angle - angle + 3 * Math.PI) % (2 * Math.PI)) - Math.PI : 0;
    const bend = Math.abs(turn);
    const [inner, outer, inward] = turn > 0 ? [left, right, half] : [right, left, -half];
    // How much of each step the corner takes up on the inside of the bend.
    const mitre = half * Math.tan(bend / 2);
    const fits = next && lastMitre + mitre < length && mitre < next.length;

    if (left.length === 0) addBar(from, angle);
    // Past half a turn, a ribbon could meet itself.
    if (fits && turned + bend >= Math.PI) {
      const cut = ahead(from, angle, (lastMitre + length - mitre) / 2);
      addBar(cut, angle);
      closeRing();
      addBar(cut, angle);
    }

    inner.push(
      fits ? leftOf(to, angle + turn / 2, inward / Math.cos(turn / 2)) : leftOf(to, angle, inward),
    );
    const arcs = Math.ceil(bend / ARC_STEP);
    for (let arc = 0; arc <= arcs; arc += 1) {
      outer.push(leftOf(to, angle + (turn * arc) / (arcs || 1), -inward));
    }
    turned += bend;
    lastMitre = mitre;

    if (!fits) {
      if (arcs > 0) outer.push(to);
      closeRing();
    }
  });
  return rings;
}
