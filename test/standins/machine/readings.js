const TANK_L = 320;

export const rounded = (value, decimals = 0) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Wanders between -1 and 1 as `x` grows, with no pattern that the eye can find. */
export const wander = (x) => (Math.sin(x) + Math.sin(x * 0.37 + 1) + Math.sin(x * 2.3 + 2)) / 3;

export const fuelRateLph = ({ speedKmh, working }) => 3 + speedKmh * (working ? 2.2 : 0.9);

export const fuelUsedPct = (pose, seconds) => ((fuelRateLph(pose) * seconds) / 3600 / TANK_L) * 100;
