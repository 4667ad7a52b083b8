// Firestore tells every listener of every change. Its emulator loses one when a listener opens or
// closes during the commit, until the document is next written. Importing this makes that write.

import { setTimeout as sleep } from 'node:timers/promises';
import {
  DocumentReference,
  FieldValue,
  GrpcStatus,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';

const SETTLE_MS = 300;

const retell = (ref) => ref.update({ retold: FieldValue.increment(1) });

/** When a listener closes, the commit is stored but answered with UNKNOWN. */
function mendCommits({ prototype }) {
  const written = new WeakMap();
  for (const method of ['create', 'set', 'update']) {
    const write = prototype[method];
    prototype[method] = function (ref, ...rest) {
      if (!written.has(this)) written.set(this, []);
      written.get(this).push(ref);
      return write.call(this, ref, ...rest);
    };
  }

  const { commit } = prototype;
  prototype.commit = function () {
    return commit.call(this).catch((error) => {
      if (error.code !== GrpcStatus.UNKNOWN) throw error;
      return Promise.all((written.get(this) ?? []).map(retell));
    });
  };
}

const docsOf = (snapshot) => (snapshot.docs ?? [snapshot]).filter(({ exists }) => exists);

async function retellUnheard(target, listener) {
  await sleep(SETTLE_MS);
  if (listener.closed) return;
  const stored = docsOf(await target.get());
  await sleep(SETTLE_MS);
  const heard = new Map(docsOf(listener.heard).map(({ id, updateTime }) => [id, updateTime]));
  const unheard = stored.filter(({ id, updateTime }) => !(heard.get(id) >= updateTime));
  if (!listener.closed) await Promise.allSettled(unheard.map(({ ref }) => retell(ref)));
}

/** When a listener opens there is no sign, so what it has heard is compared with what is stored. */
function mendOpenings({ prototype }) {
  const { onSnapshot } = prototype;
  prototype.onSnapshot = function (onNext, onError) {
    const listener = {};
    const hear = (snapshot) => {
      if (!listener.heard) retellUnheard(this, listener).catch(onError);
      listener.heard = snapshot;
      onNext(snapshot);
    };
    const close = onSnapshot.call(this, hear, onError);
    return () => {
      listener.closed = true;
      close();
    };
  };
}

mendCommits(WriteBatch);
[DocumentReference, Query].forEach(mendOpenings);
