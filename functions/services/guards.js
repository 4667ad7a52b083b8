import { mayUseMachine } from '@swathline/domain/access.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { sha256 } from '../models/hash.js';

export const unknownKit = () =>
  new Refusal('This secret is unknown or revoked.', 'unauthenticated');

export function assertKit(machine, { secret }) {
  if (machine?.secretHash !== sha256(secret)) throw unknownKit();
}

export function assertFound(record, what) {
  if (!record) throw new Refusal(`This ${what} no longer exists.`, 'not-found');
}

/** To a member, a mission of a machine that is not theirs does not exist. */
export function assertMission(mission, member) {
  assertFound(mission && !mission.deleted && mayUseMachine(member, mission.machineId), 'mission');
}

/** Refuses with `reason`, if there is one. */
export function refuseIf(reason) {
  if (reason) throw new Refusal(reason, 'failed-precondition');
}

/** Yup's own message for a wrong type quotes the whole value, however large. */
export const sentenceOf = ({ type, path, params, message }) =>
  type === 'typeError' ? `${path || 'The value'} must be of type ${params.type}` : message;
