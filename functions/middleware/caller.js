import { hasRole, isCurrentMember, mayUseMachine } from '@swathline/domain/access.js';
import { ID_PATTERN } from '@swathline/domain/ids.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { accounts, read } from '../models/database.js';
import { farmAt, memberDoc, profileDoc } from '../models/paths.js';
import { unknownKit } from '../services/guards.js';

const denied = (message) => new Refusal(message, 'permission-denied');

export const bearerOf = (request) =>
  request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';

/** The verified ID token of a plain HTTP request, or null. */
export const idTokenOf = (request) =>
  accounts()
    .verifyIdToken(bearerOf(request))
    .catch(() => null);

export function signedIn(token) {
  if (!token) throw new Refusal('Sign in first.', 'unauthenticated');
  return token;
}

export function assertAssigned(member, { machineId }) {
  if (machineId && !mayUseMachine(member, machineId)) {
    throw denied('This machine is not assigned to you.');
  }
}

/**
 * The member behind an ID token. Its claims can be an hour old, so the member's record decides.
 * A request that names a machine is refused unless that machine is one of theirs.
 */
export async function memberBehind(token, role, request) {
  const [member, profile] = await read(memberDoc(token.uid), profileDoc(token.uid));
  if (!token.email_verified || !isCurrentMember(member, Date.now())) {
    throw denied('You have no access to this farm.');
  }
  if (!hasRole(member, role)) throw denied(`This needs ${role} rights.`);
  assertAssigned(member, request);
  return { member, farm: farmAt(member.orgId), name: profile?.displayName || member.email };
}

/** The machine that a kit claims to be. The secret is checked where its record is read anyway. */
export function kitBehind(request) {
  const secret = bearerOf(request);
  const parts = secret.split('.');
  if (parts.length !== 3 || !parts.every((part) => ID_PATTERN.test(part))) throw unknownKit();
  return { farm: farmAt(parts[0]), machineId: parts[1], secret };
}
