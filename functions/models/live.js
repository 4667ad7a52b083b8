// The hot document is read, written and sent to listeners every second, and is never queried.
// Firestore's cost lies in the number of values, so it is stored as one JSON text.

const LIVE_FORMAT = {
  toFirestore: ({ id, v, ...fields }) => ({ v, json: JSON.stringify(fields) }),
  fromFirestore: (snapshot) => ({ ...JSON.parse(snapshot.get('json')), v: snapshot.get('v') }),
};

export const asLive = (ref) => ref.withConverter(LIVE_FORMAT);

/** Stores the whole of `live`, provided that the document is still as it was read. */
export const writeLive = (tx, farm, live) =>
  tx.update(farm.live(live.id), LIVE_FORMAT.toFirestore(live));
