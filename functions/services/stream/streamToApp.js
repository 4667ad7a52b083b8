import { isDeepStrictEqual } from 'node:util';
import { accessFromClaims, isCurrentMember } from '@swathline/domain/access.js';
import { RECORD_KINDS, SYNC_OVERLAP_MS } from '@swathline/domain/records.js';
import { read, watch } from '../../models/database.js';
import { farmAt, memberDoc, profileDoc } from '../../models/paths.js';
import { memberView } from '../../models/views.js';
import { setClaims } from '../accounts.js';
import { holdLease, leaseMs } from '../lease.js';
import { watchFleet } from './fleet.js';
import { watchChanges } from './records.js';

// More than this is fetched in pages, so that on a slow link no backlog keeps the machines waiting.
const OPENING = { lookBackMs: 15 * 60_000, records: 50 };
// Cloud Functions cuts a streamed response at 10 MB.
const MAX_BYTES = 7_000_000;
const FRAMING_BYTES = 20;

const accessOf = (token, member) =>
  token.email_verified && isCurrentMember(member, Date.now()) ? memberView(member) : null;

/**
 * Sends the farm's opening state and then its changes. The opening closes with the fleet's ids, and
 * says whether it was `complete`: whether it held every record changed since `syncedAt`.
 */
function watchFarm(caller, syncedAt, { send, keep, fail }) {
  const opening = new Set([...RECORD_KINDS, 'fleet']);
  let complete = syncedAt > Date.now() - OPENING.lookBackMs;
  let fleet;
  const since = (complete ? syncedAt : Date.now()) - SYNC_OVERLAP_MS;
  const opened = (part) => opening.delete(part) && !opening.size && send({ fleet, complete });

  for (const kind of RECORD_KINDS) {
    const onRecords = (records) => {
      if (opening.has(kind) && records.length > OPENING.records) complete = false;
      else if (records.length) send({ kind, records });
      opened(kind);
    };
    keep(watchChanges(caller, kind, since, onRecords, fail));
  }
  const onFleet = (ids) => {
    fleet = ids;
    if (opening.size) opened('fleet');
    else send({ fleet });
  };
  keep(watchFleet(caller, { send, onFleet, fail }));
}

/**
 * The app's one stream: a `hello`, the opening state, then changes, with the server's time as its
 * heartbeat. It ends as soon as the caller's access changes, so that the app asks again.
 */
export async function streamToApp(token, { syncedAt }, { sendChunk, signal }) {
  const [record, profile] = await read(memberDoc(token.uid), profileDoc(token.uid));
  const member = accessOf(token, record);
  const farm = member && farmAt(member.orgId);
  const [about] = farm ? await read(farm.doc) : [null];
  // Access that has lapsed, or a change that was cut short, leaves claims to put right.
  if (!isDeepStrictEqual(accessFromClaims(token), accessFromClaims(member ?? {}))) {
    await setClaims(token.uid, member);
  }

  await holdLease(signal, ({ keep, end, fail }) => {
    let bytes = 0;
    const send = (message) => {
      sendChunk(message).catch(end);
      bytes += JSON.stringify(message).length + FRAMING_BYTES;
      if (bytes > MAX_BYTES) end();
    };

    send({
      hello: {
        serverTime: Date.now(),
        leaseMs: leaseMs(),
        member,
        displayName: profile?.displayName ?? null,
        farm: about && { name: about.name, plannerConnected: about.plannerConnected },
      },
    });

    const onMember = (latest) => !isDeepStrictEqual(accessOf(token, latest), member) && end();
    keep(watch(memberDoc(token.uid), onMember, fail));
    if (member) watchFarm({ farm, member }, syncedAt, { send, keep, fail });
    else send({ fleet: [], complete: true });

    return () => (member && !isCurrentMember(member, Date.now()) ? end() : send(Date.now()));
  });
}
