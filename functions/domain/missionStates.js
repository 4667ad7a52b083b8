export const ACTIVE_STATES = ['starting', 'running', 'paused'];
export const ENDED_STATES = ['completed', 'stopped', 'failed'];
const EDITABLE_STATES = ['draft', 'ready'];

/** The states under each filter of the Missions list. */
export const MISSION_FILTERS = {
  all: [...EDITABLE_STATES, ...ACTIVE_STATES, ...ENDED_STATES],
  ready: EDITABLE_STATES,
  running: ACTIVE_STATES,
  finished: ['completed', 'stopped'],
  failed: ['failed'],
};

export const isActive = (state) => ACTIVE_STATES.includes(state);
export const isEnded = (state) => ENDED_STATES.includes(state);
export const isEditable = (state) => EDITABLE_STATES.includes(state);
export const canContinue = (state) => state === 'stopped' || state === 'failed';

/** A Start reserves the machine before the mission leaves `ready`. */
const holdsMachine = (mission, machine) => machine?.currentMissionId === mission.id;

/** Why the mission's settings or route cannot change now, or null if they can. */
export function whyNotEditable(mission, machine) {
  if (!isEditable(mission.state)) return 'A mission cannot be changed once it has started.';
  if (holdsMachine(mission, machine)) return 'This mission is being started and cannot be changed.';
  return null;
}

/** Why the mission cannot be deleted now, or null if it can. */
export function whyNotDeletable(mission, machine) {
  return isActive(mission.state) || holdsMachine(mission, machine)
    ? 'A running mission cannot be deleted. Stop it first.'
    : null;
}

/** The machine's own report is the truth, but a draft has no plan and an end is final. */
export const takesReports = (state) => state === 'ready' || isActive(state);
