import { doc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { unanswered, within } from './failure.js';

const WRITE_TIMEOUT_MS = 15_000;

/** The only documents that the app writes itself: those that its user owns. */
export function createProfile(app) {
  const write = (path, fields) =>
    within(WRITE_TIMEOUT_MS, setDoc(doc(getFirestore(app), path), { ...fields, v: 1 })).catch(
      (cause) => Promise.reject(unanswered(cause)),
    );

  return {
    setDisplayName: (uid, displayName) => write(`users/${uid}`, { displayName }),
    setReadMark: (uid, { id, ...mark }) => write(`users/${uid}/readMarks/${id}`, mark),
  };
}
