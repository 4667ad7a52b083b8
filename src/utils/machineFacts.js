// The server marks every Emergency Stop as it passes, and most are confirmed a moment later.
const USUAL_ANSWER_MS = 2000;

/** A machine's map marker, in a list that is empty until the machine has had a fix. */
export const markerOf = ({ id, name, lat, lon, headingDeg }, live) =>
  lat === null ? [] : [{ id, name, position: [lon, lat], headingDeg, live }];

/** Why the machine paused this mission by itself, or null if it has not. */
export const selfPauseReason = (mission) =>
  mission?.state === 'paused' ? mission.pauseReason : null;

/** Anyone's Emergency Stop that the machine should have confirmed by now, or null. */
export const overdueStop = ({ unconfirmedStop }, now) =>
  unconfirmedStop && now - unconfirmedStop.sentAt >= USUAL_ANSWER_MS ? unconfirmedStop : null;

/** Whether this phone's Emergency Stop failed, and the machine has reported no latch since. */
export const isUnconfirmed = (stop, machine) =>
  ['timeout', 'rejected'].includes(stop?.status) &&
  !(machine.estopLatched && machine.lastSeenAt >= stop.sentAt);
