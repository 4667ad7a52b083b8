import { isCurrentMember, mayUseMachine } from '@swathline/domain/access.js';
import { list } from '../models/database.js';
import { sha256 } from '../models/hash.js';
import { farmAt, pushTokens } from '../models/paths.js';
import { teamOf, tokensOf } from '../models/queries.js';
import { transact } from '../models/transaction.js';

/**
 * Stores a device's token with the alert types that its user has switched off, or forgets it.
 * A token has one record, so it follows the device to whoever signs in next.
 */
export function storePushToken({ uid }, { token, muted, forget }) {
  const ref = pushTokens().doc(sha256(token));
  return transact(async (tx) => {
    if (!forget) tx.replace(ref, { uid, token, muted });
    else if ((await tx.read(ref))[0]?.uid === uid) tx.remove(ref);
  });
}

/** The devices that should be told of an alert. A deployment's push provider starts here. */
export async function pushTokensFor(orgId, alert) {
  const team = await list(teamOf(farmAt(orgId)));
  const devices = await Promise.all(
    team
      .filter((one) => isCurrentMember(one, Date.now()) && mayUseMachine(one, alert.machineId))
      .map(({ id }) => list(tokensOf(id))),
  );
  return devices.flat().flatMap(({ token, muted }) => (muted.includes(alert.type) ? [] : token));
}
