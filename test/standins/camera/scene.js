import jpeg from 'jpeg-js';

const WIDTH = 640;
const HEIGHT = 360;
const HORIZON = 118;
const FOCAL = 430;
const MOUNTED_M = 2.6;
const ROW_M = 0.75;
const WORKED_M = 4.5;

/** The ground repeats after `LOOP_M`, so a few pictures make an endless drive. */
const LOOP_M = 2;
export const LOOP_FRAMES = 11;

const ZENITH = [86, 142, 204];
const HAZE = [212, 224, 230];
const CLOUD = [250, 250, 248];
const TREES = [58, 88, 70];
const SOIL = [134, 106, 76];
const FRESH_SOIL = [84, 62, 44];
const CROP = [92, 142, 54];

const clamp = (share) => Math.min(1, Math.max(0, share));
const mix = (a, b, share) => a + (b - a) * share;
const blend = ([r, g, b], to, share) => [
  mix(r, to[0], share),
  mix(g, to[1], share),
  mix(b, to[2], share),
];
const lit = ([r, g, b], light) => [r * light, g * light, b * light];

function speck(x, y) {
  const bits = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  return (Math.imul(bits ^ (bits >>> 13), 1274126177) >>> 8) / 2 ** 24;
}

/** Smooth noise from 0 to 1, which repeats after `period` in y. */
function noise(x, y, period = 256) {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const ease = (t) => t * t * (3 - 2 * t);
  const along = (row) =>
    mix(speck(left, row % period), speck(left + 1, row % period), ease(x - left));
  return mix(along(top), along(top + 1), ease(y - top));
}

function skyAt(column, row) {
  const above = HORIZON - row;
  const treetop =
    3 + 20 * clamp(noise(column / 60, 3) * 2.4 - 0.9) * (0.55 + noise(column / 7, 9) / 2);
  if (above < treetop) return blend(lit(TREES, 0.8 + noise(column / 3, row / 3) / 2), HAZE, 0.25);
  const [x, y] = [(column - WIDTH / 2) / (above + 45), 420 / (above + 45)];
  const cloud = noise(x, y) * 0.6 + noise(x * 3, y * 3) * 0.28 + noise(x * 9, y * 9) * 0.12;
  return blend(blend(HAZE, ZENITH, (above / HORIZON) ** 0.7), CLOUD, clamp((cloud - 0.5) * 4));
}

function groundAt(column, row, drivenM, behind) {
  const metresPerPixel = MOUNTED_M / (row - HORIZON + 1);
  const x = (column - WIDTH / 2) * metresPerPixel;
  const awayM = FOCAL * metresPerPixel;
  // Detail smaller than a pixel would shimmer, so it fades with distance.
  const grain = (perM) =>
    (noise(x * perM, (awayM + drivenM) * perM, LOOP_M * perM) - 0.5) * clamp(110 / (awayM * perM));

  const offRow = Math.abs((Math.abs(x / ROW_M) % 1) - 0.5);
  const leaves = 0.24 + grain(5) * 0.22 + grain(14) * 0.2 - offRow;
  const blurM = metresPerPixel * (1 + Math.abs(x) / MOUNTED_M);
  const cover = mix(0.58, clamp(leaves * 14 + 0.5), clamp(1.2 - blurM * 3.5));
  const earth = behind && Math.abs(x) < WORKED_M / 2 ? FRESH_SOIL : SOIL;
  const shade = 1 - 0.35 * clamp(leaves * 7 + 1) * clamp(40 / awayM);
  const soil = lit(earth, shade * (1 + grain(1) * 0.16 + grain(9) * 0.25 + grain(30) * 0.3));
  const crop = lit(CROP, 1 + grain(2) * 0.2 + grain(18) * 0.75);
  return blend(blend(soil, crop, cover), HAZE, 0.45 * clamp(awayM / 260));
}

const canvases = new Map();

function render(frame, behind) {
  const drivenM = LOOP_M * (behind ? 1 - frame / LOOP_FRAMES : frame / LOOP_FRAMES);
  // The sky stands still, so it is kept from the view's first picture.
  const firstRow = canvases.has(behind) ? HORIZON : 0;
  const data = canvases.get(behind) ?? new Uint8ClampedArray(WIDTH * HEIGHT * 4);
  canvases.set(behind, data);
  for (let row = firstRow; row < HEIGHT; row += 1) {
    for (let column = 0; column < WIDTH; column += 1) {
      const at = (row * WIDTH + column) * 4;
      [data[at], data[at + 1], data[at + 2]] =
        row < HORIZON
          ? skyAt(behind ? WIDTH * 1.2 - column : column, row)
          : groundAt(column, row, drivenM, behind);
    }
  }
  return jpeg.encode({ data, width: WIDTH, height: HEIGHT }, 72).data;
}

const drawn = new Map();

/** One JPEG of a drive along crop rows, looking ahead or behind. Each is drawn only once. */
export function picture(frame, behind) {
  const key = `${frame} ${behind}`;
  if (!drawn.has(key)) drawn.set(key, render(frame, behind));
  return drawn.get(key);
}
