import { connectionOf } from './connection.js';

const HOUR_MS = 3_600_000;

/** How long `areaHa` takes at the configured speed and width. */
export const workDurationMs = (areaHa, { speedKmh, widthM }) =>
  (areaHa / ((speedKmh * widthM) / 10)) * HOUR_MS;

/** Mission records change on transitions only, so the machine has the figure for its current one. */
export function areaDoneHa(mission, machine) {
  const live = machine?.currentMissionId === mission.id ? machine.areaDoneHa : null;
  return live ?? mission.areaDoneHa;
}

export const areaLeftHa = (mission, machine) =>
  Math.max(0, mission.totalAreaHa - areaDoneHa(mission, machine));

export function progressPct(mission, machine) {
  if (!mission.totalAreaHa) return 0;
  return Math.min(100, (areaDoneHa(mission, machine) / mission.totalAreaHa) * 100);
}

/** The estimated finish, or null unless the mission is running and its machine is heard from. */
export function etaAt(mission, machine, now) {
  if (mission.state !== 'running' || connectionOf(machine, now) === 'offline') return null;
  return now + workDurationMs(areaLeftHa(mission, machine), mission.config);
}
