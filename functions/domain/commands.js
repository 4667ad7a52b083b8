import { blockingChecks, machineChecks } from './checklist.js';

export const COMMAND_KINDS = ['start', 'pause', 'resume', 'stop', 'estop'];
export const COMMAND_TIMEOUT_MS = 8000;
export const NO_RESPONSE = 'No response from machine';

export const movesMachine = (kind) => kind === 'start' || kind === 'resume';

/** The commands that a kit should hear now. Stops go first, so that they cancel any motion. */
export const dueCommands = (commands, now) =>
  commands
    .filter(({ expiresAt }) => now < expiresAt)
    .sort((a, b) => movesMachine(a.kind) - movesMachine(b.kind) || a.sentAt - b.sentAt);

function wrongState({ kind }, machine, mission) {
  if (kind === 'resume') return mission.state === 'paused' ? null : 'The mission is not paused.';
  if (machine.currentMissionId === mission.id) {
    return `${machine.startedBy ?? 'Someone'} has already started this mission.`;
  }
  return mission.state === 'ready' ? null : 'Only a ready mission can be started.';
}

/**
 * Why a Start or Resume must not go to the machine, or null if it may. `waiting` holds the
 * commands that the machine has not answered yet.
 */
export function whyNotMove(command, { machine, mission, waiting, now }) {
  if (now >= command.expiresAt) return 'The command took too long to arrive. Nothing was started.';
  const stopWaiting = dueCommands(waiting, now).some(({ kind }) => !movesMachine(kind));
  if (stopWaiting || command.stopCount !== machine.stopCount) {
    return 'The machine was told to stop in the meantime. Check it, then try again.';
  }
  if (command.hash !== mission.hash) {
    return `${mission.savedBy ?? 'The planner'} has changed this mission. Review its settings first.`;
  }
  const [blocker] = blockingChecks(machineChecks({ machine, mission, now }));
  return (
    wrongState(command, machine, mission) ??
    (blocker ? `${blocker.label}: ${blocker.detail}.` : null)
  );
}
