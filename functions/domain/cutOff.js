import { connectionOf } from './connection.js';

/**
 * Why a machine may not be unpaired or given a new secret now, or null. Without its secret it could
 * no longer be stopped from the app.
 */
export const cutOffProblem = (machine, now) =>
  machine?.currentMissionId && connectionOf(machine, now) !== 'offline'
    ? `${machine.name} is working. Stop its mission first.`
    : null;
