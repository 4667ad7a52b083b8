import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Stamped on every document as `v`, so that a later format can tell what to migrate. */
export const FORMAT = 1;

const app = () => getApps()[0] ?? initializeApp();

export const database = () => getFirestore(app());
export const accounts = () => getAuth(app());

/** Apps keep the copy with the highest `updatedAt`, so it rises even if server clocks differ. */
export const nextUpdate = (record) => Math.max(Date.now(), (record?.updatedAt ?? 0) + 1);

export const recordOf = (snapshot) =>
  snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;

/** Reads documents at one instant. A missing one is null. */
export const read = async (...refs) => (await database().getAll(...refs)).map(recordOf);

export const list = async (query) => (await query.get()).docs.map(recordOf);

export const count = async (query) => (await query.count().get()).data().count;

/** Calls `onRecord` with the document now and after each change. Returns the way to stop. */
export const watch = (ref, onRecord, onError) =>
  ref.onSnapshot((snapshot) => onRecord(recordOf(snapshot)), onError);

/** Calls `onChanges` with the records added or changed and the ids of those that left. */
export const watchQuery = (query, onChanges, onError) =>
  query.onSnapshot((snapshot) => {
    const changes = snapshot.docChanges();
    onChanges(
      changes.filter(({ type }) => type !== 'removed').map(({ doc }) => recordOf(doc)),
      changes.filter(({ type }) => type === 'removed').map(({ doc }) => doc.id),
    );
  }, onError);
