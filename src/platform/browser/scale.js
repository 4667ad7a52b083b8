const LONGEST_BAR_DP = 90;

/** The scale bar for the longest round distance that fits, in the units of `format`. */
export function scaleFor(metresPerDp, { distance, longDistance }) {
  const mostM = LONGEST_BAR_DP * metresPerDp;
  const mostLong = mostM / 1000 / longDistance.fromInput('1');
  const [most, unit] =
    mostLong >= 1
      ? [mostLong, longDistance.unit]
      : [mostM / distance.fromInput('1'), distance.unit];
  const power = 10 ** Math.floor(Math.log10(most));
  const count = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { dp: (LONGEST_BAR_DP * count) / most, label: `${count} ${unit}` };
}
