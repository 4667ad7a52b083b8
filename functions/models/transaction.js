import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@swathline/domain/refusal.js';
import { GrpcStatus } from 'firebase-admin/firestore';
import { database, FORMAT, recordOf } from './database.js';

const ATTEMPTS = 8;
const LOST_A_RACE = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function begin() {
  const seen = new Map();
  const updates = new Map();
  const writes = [];

  const unchanged = (ref) => {
    const lastUpdateTime = seen.get(ref.path)?.updateTime;
    return lastUpdateTime ? [{ lastUpdateTime }] : [];
  };
  const merge = (ref, fields, guarded) => {
    const earlier = updates.get(ref.path);
    updates.set(ref.path, {
      ref,
      fields: { ...earlier?.fields, ...fields },
      guarded: guarded || earlier?.guarded,
    });
  };

  return {
    async read(...refs) {
      const unread = refs.filter((ref) => !seen.has(ref.path));
      const snapshots = unread.length ? await database().getAll(...unread) : [];
      for (const snapshot of snapshots) seen.set(snapshot.ref.path, snapshot);
      return refs.map((ref) => recordOf(seen.get(ref.path)));
    },
    create: (ref, fields) => writes.push((batch) => batch.create(ref, { ...fields, v: FORMAT })),
    replace: (ref, fields) => writes.push((batch) => batch.set(ref, { ...fields, v: FORMAT })),
    remove(ref) {
      updates.delete(ref.path);
      writes.push((batch) => batch.delete(ref, ...unchanged(ref)));
    },
    /** Changes fields, provided that the document is still as it was read. */
    update: (ref, fields) => merge(ref, fields, true),
    /** Changes fields whatever else has happened to the document. */
    amend: (ref, fields) => merge(ref, fields, false),
    /** Makes the commit depend on a document that was only read. */
    dependOn: (ref) => merge(ref, { v: FORMAT }, true),
    async commit() {
      if (!writes.length && !updates.size) return;
      const batch = database().batch();
      for (const write of writes) write(batch);
      for (const { ref, fields, guarded } of updates.values()) {
        batch.update(ref, fields, ...(guarded ? unchanged(ref) : []));
      }
      await batch.commit();
    },
  };
}

/**
 * Runs `work(tx, attempt)` and commits its writes together, starting over if a document that it
 * read and wrote has changed meanwhile. Firestore's own transactions lock what they read, so a stop
 * could wait behind one, or behind the locks of a server that died. These hold no lock.
 */
export async function transact(work) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const tx = begin();
    const result = await work(tx, attempt);
    try {
      await tx.commit();
      return result;
    } catch (error) {
      if (!LOST_A_RACE.includes(error.code)) throw error;
      if (attempt) await sleep(Math.random() * 5 * 2 ** attempt);
    }
  }
  throw new Refusal('Too much is changing at once. Try again.', 'aborted');
}
