import { areaLeftHa, workDurationMs } from './progress.js';

export const MIN_START_ENERGY_PCT = 10;
export const LOW_ENERGY_PCT = 15;

// A gauge sloshes, so only a rise this large counts as filling up.
const REFILL_PCT = 3;
const ENOUGH = { pct: 2, km: 1 };
// Older work fades, so that the figure follows the implement and soil of today.
const REMEMBERED_KM = 30;

const workedKm = (areaHa, widthM) => (areaHa * 10) / widthM;

/** Whether the machine is in a low-energy episode, which ends only when it has been filled. */
export function isLowOnEnergy(wasLow, energyPct) {
  if (energyPct === null) return wasLow;
  return energyPct < LOW_ENERGY_PCT + (wasLow ? REFILL_PCT : 0);
}

/** Adds the energy and area between two reports to a machine's measured `{ pct, km }`. */
export function addEnergyUse(use, { usedPct, areaHa, widthM }) {
  const km = use.km + workedKm(Math.max(0, areaHa), widthM);
  const kept = Math.min(1, REMEMBERED_KM / km);
  return { pct: (use.pct + usedPct) * kept, km: km * kept };
}

/** The energy used between two gauge readings, or null across a refill or an unknown reading. */
export function energyUsedPct(beforePct, afterPct) {
  if (beforePct === null || afterPct === null || afterPct - beforePct >= REFILL_PCT) return null;
  return beforePct - afterPct;
}

/** Consumption per worked kilometre, or null with too little data. */
export const energyPctPerKm = ({ pct, km }) =>
  pct >= ENOUGH.pct && km >= ENOUGH.km ? Number((pct / km).toPrecision(2)) : null;

/**
 * When the machine will run dry before the job ends: `{ afterMs, atProgressPct }`, with `afterMs`
 * in working time. Null if it will last, or if too little is known to say.
 */
export function energyShortfall(mission, machine) {
  if (!machine.energyPctPerKm || machine.energyPct === null) return null;
  const reachHa = ((machine.energyPct / machine.energyPctPerKm) * mission.config.widthM) / 10;
  const shortHa = areaLeftHa(mission, machine) - reachHa;
  if (shortHa <= 0) return null;
  return {
    afterMs: workDurationMs(reachHa, mission.config),
    atProgressPct: (1 - shortHa / mission.totalAreaHa) * 100,
  };
}
