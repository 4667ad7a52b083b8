import { Refusal } from '@swathline/domain/refusal.js';
import { accounts, read } from '../models/database.js';
import { memberDoc } from '../models/paths.js';
import { transact } from '../models/transaction.js';

const nullIfGone = (error) => {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
};

/** Puts a member's role and farm in their next ID token, or takes them out. */
export const setClaims = (uid, member) =>
  accounts()
    .setCustomUserClaims(uid, member ? { role: member.role, orgId: member.orgId } : {})
    .catch(nullIfGone);

function refuseMember(member, farm) {
  if (!member) return;
  const team = member.orgId === farm.id ? 'your team' : 'the team of another farm';
  throw new Refusal(`${member.email} is already on ${team}.`, 'already-exists');
}

/**
 * The account that only the owner of this address can sign in to. Anyone can register any address,
 * so an unproven account is replaced by one with no password, which its owner sets by e-mail.
 */
async function accountOwnedBy(email, farm) {
  const existing = await accounts().getUserByEmail(email).catch(nullIfGone);
  if (existing?.emailVerified) return existing;
  if (existing) {
    refuseMember((await read(memberDoc(existing.uid)))[0], farm);
    await accounts().deleteUser(existing.uid);
  }
  return accounts().createUser({ email });
}

/** Makes the owner of an address a member. `alsoWrite` joins the same transaction. */
export async function enrol(farm, { email, role, machineIds, until }, alsoWrite) {
  const { uid, emailVerified } = await accountOwnedBy(email, farm);
  const member = { orgId: farm.id, email, role, machineIds, until };
  await transact(async (tx) => {
    refuseMember((await tx.read(memberDoc(uid)))[0], farm);
    tx.create(memberDoc(uid), member);
    alsoWrite?.(tx);
  });
  await setClaims(uid, member);
  return { id: uid, joined: emailVerified };
}
