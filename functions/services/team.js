import { canManage } from '@swathline/domain/access.js';
import { accounts, list, read } from '../models/database.js';
import { memberDoc, profileDoc } from '../models/paths.js';
import { teamOf } from '../models/queries.js';
import { transact } from '../models/transaction.js';
import { memberView } from '../models/views.js';
import { setClaims } from './accounts.js';
import { assertFound, refuseIf } from './guards.js';

// The most that Firebase Auth looks up at once.
const ACCOUNTS_PER_LOOKUP = 100;

async function provenAmong(team) {
  const proven = new Set();
  for (let from = 0; from < team.length; from += ACCOUNTS_PER_LOOKUP) {
    const some = team.slice(from, from + ACCOUNTS_PER_LOOKUP);
    const { users } = await accounts().getUsers(some.map(({ id }) => ({ uid: id })));
    for (const user of users) if (user.emailVerified) proven.add(user.uid);
  }
  return proven;
}

export async function readTeam({ farm }) {
  const team = await list(teamOf(farm));
  const [profiles, proven] = await Promise.all([
    read(...team.map(({ id }) => profileDoc(id))),
    provenAmong(team),
  ]);
  return team
    .map((member, index) => ({
      ...memberView(member),
      displayName: profiles[index]?.displayName ?? null,
      joined: proven.has(member.id),
    }))
    .sort((a, b) => a.email.localeCompare(b.email));
}

/** Ties the commit to another manager's record, so that two cannot step down at once. */
async function keepAManager(tx, farm, leavingId) {
  const other = (await list(teamOf(farm))).find((one) => canManage(one) && one.id !== leavingId);
  const [staying] = other ? await tx.read(memberDoc(other.id)) : [];
  refuseIf(!canManage(staying) && 'A farm needs a manager. Make someone else a manager first.');
  tx.dependOn(memberDoc(other.id));
}

/** Gives a member new `terms`, or removes them if those are null. */
export async function changeMember({ farm }, id, terms) {
  await transact(async (tx) => {
    const [member] = await tx.read(memberDoc(id));
    assertFound(member?.orgId === farm.id, 'team member');
    if (canManage(member) && !canManage(terms)) await keepAManager(tx, farm, id);
    if (terms) tx.update(memberDoc(id), terms);
    else tx.remove(memberDoc(id));
  });
  await setClaims(id, terms && { ...terms, orgId: farm.id });
}
