// What apps may see of each record. Fields are listed, so that a new secret cannot slip out.
import { energyPctPerKm } from '@swathline/domain/energy.js';
import { SYSTEMS } from '@swathline/domain/systems.js';

const showing = (names) => {
  const fields = names.trim().split(/\s+/);
  return (record) => Object.fromEntries(fields.map((name) => [name, record[name]]));
};

const rounded = (value, decimals) => (value === null ? null : Number(value.toFixed(decimals)));

const showMission = showing(`
  id machineId machineName name source state fieldId fieldName fieldAreaHa customer product config
  routeBy plannedWidthM notes sourceHash passes totalAreaHa hash savedBy areaDoneHa startedAt
  endedAt pauseReason lastError earlierIds summary createdAt updatedAt`);
const showDeleted = showing('id machineId deleted updatedAt');
const showCamera = showing('id label streamUrl snapshotUrl');
const showStop = showing('sentAt by');

export const geometryId = ({ sourceHash, routeBlob }) => `${sourceHash}${routeBlob?.hash ?? ''}`;

export const missionView = (mission) =>
  mission.deleted
    ? showDeleted(mission)
    : { ...showMission(mission), geometryId: geometryId(mission) };

export const alertView = showing(
  'id machineId machineName missionId type severity text count createdAt lastAt updatedAt',
);
export const implementView = showing('id name defaultWidthM retired updatedAt');
export const readMarkView = showing('id seenAt updatedAt');
export const memberView = showing('id orgId email role machineIds until');

const systemView = ({ updatedAt, values, level, message }) => ({
  updatedAt,
  values: Object.fromEntries(Object.entries(values).sort()),
  level,
  message,
});

/** Streams send changes by position and leave off the tail, so what changes most comes first. */
export function machineView(machine, live) {
  const reportsCurrent = live.mission && live.mission.id === machine.currentMissionId;
  const reported = SYSTEMS.filter((name) => live.systems[name]);
  return {
    lastSeenAt: live.lastSeenAt,
    openPoints: live.open?.count ?? 0,
    areaDoneHa: reportsCurrent ? rounded(live.mission.areaDoneHa, 4) : null,
    systems: Object.fromEntries(reported.map((name) => [name, systemView(live.systems[name])])),
    // Rounded down, so that 9.96 % never passes for 10 %.
    energyPct: live.energyPct === null ? null : Math.floor(live.energyPct * 10 + 1e-9) / 10,
    energyPctPerKm: energyPctPerKm(live.energyUse),
    pieceCount: live.pieceCount,
    openMissionId: live.open?.missionId ?? null,
    stopCount: live.stopCount,
    estopLatched: live.estopLatched,
    plans: live.plans,
    currentMissionId: machine.currentMissionId,
    startedBy: machine.run?.by ?? null,
    unconfirmedStop: machine.unconfirmedStop && showStop(machine.unconfirmedStop),
    cameras: machine.cameras.map((camera) => ({
      ...showCamera(camera),
      available: live.cameras[camera.id] !== false,
    })),
    id: machine.id,
    name: machine.name,
    model: machine.model,
    pairedAt: machine.pairedAt,
  };
}
