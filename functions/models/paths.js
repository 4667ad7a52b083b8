import { database } from './database.js';
import { asLive } from './live.js';

export const members = () => database().collection('members');
export const memberDoc = (uid) => members().doc(uid);
export const profileDoc = (uid) => database().doc(`users/${uid}`);
export const readMarks = (uid) => profileDoc(uid).collection('readMarks');
export const pairingDoc = (codeHash) => database().doc(`pairings/${codeHash}`);
export const plannerDoc = (orgId) => database().doc(`planners/${orgId}`);
export const pushTokens = () => database().collection('pushTokens');

export const newId = () => members().doc().id;

/** Everything that belongs to one farm. */
export function farmAt(orgId) {
  const doc = database().doc(`farms/${orgId}`);
  const one = (collection) => (id) => doc.collection(collection).doc(id);
  const machine = one('machines');
  const mission = one('missions');

  return {
    id: orgId,
    doc,
    machines: doc.collection('machines'),
    missions: doc.collection('missions'),
    implements: doc.collection('implements'),
    alerts: doc.collection('alerts'),
    /** Name, secret and reservation: changes rarely. */
    machine,
    /** The hot document: takes the one write of each post. */
    live: (id) => asLive(one('live')(id)),
    /** What the kit has yet to hear: commands and plans. */
    mailbox: one('mailboxes'),
    mission,
    implement: one('implements'),
    alert: one('alerts'),
    commands: (machineId) => machine(machineId).collection('commands'),
    pieces: (missionId) => mission(missionId).collection('pieces'),
    blobs: (missionId) => mission(missionId).collection('blobs'),
  };
}
