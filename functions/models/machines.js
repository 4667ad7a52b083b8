import { EMPTY_MAILBOX } from './mailboxes.js';

/** A machine with no mission. `run` describes the current one, from its reservation on. */
export const FREE = { currentMissionId: null, run: null };

/** What the server knows of a kit's numbering, which starts over when a kit is paired. */
export const NOTHING_HEARD = { state: null, point: null, points: [], events: [] };

const NEVER_SEEN = {
  heard: NOTHING_HEARD,
  rate: { second: 0, posts: 0 },
  lastSeenAt: null,
  pose: null,
  energyPct: null,
  stopCount: 0,
  estopLatched: false,
  mission: null,
  plans: [],
  systems: {},
  cameras: {},
  open: null,
  pieceCount: 0,
  fence: null,
  lowEnergy: false,
  energyUse: { pct: 0, km: 0 },
  missionEnergyPct: null,
  recentAlerts: [],
};

export const machineDocs = (farm, id) => [farm.machine(id), farm.live(id), farm.mailbox(id)];

export function createMachine(tx, farm, id, fields) {
  tx.create(farm.machine(id), { ...fields, ...FREE, orgId: farm.id, unconfirmedStop: null });
  tx.create(farm.live(id), NEVER_SEEN);
  tx.create(farm.mailbox(id), EMPTY_MAILBOX);
}

/** What each post needs to know of the current mission, so that it need not read it. */
export const holding = (mission, run) => ({
  currentMissionId: mission.id,
  run: { by: null, ...run, widthM: mission.config.widthM, boundaryBlob: mission.boundaryBlob },
});
