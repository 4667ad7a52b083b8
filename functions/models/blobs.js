// A mission's large texts (boundary, route, report) are zipped and split under Firestore's 1 MiB
// cap. They are named by content and never change; the mission holds each one's `{ hash, parts }`.
import { gunzipSync, gzipSync } from 'node:zlib';
import { Refusal } from '@swathline/domain/refusal.js';
import { read } from './database.js';
import { shortHash } from './hash.js';

const PART_BYTES = 900_000;

const partsOf = (farm, missionId, { hash, parts }) =>
  Array.from({ length: parts }, (_, index) => farm.blobs(missionId).doc(`${hash}-${index}`));

/** Stores `text`, which may be null, in place of the blob `replaced`. */
export function writeBlob(tx, farm, missionId, text, replaced) {
  const hash = text && shortHash(text);
  if (replaced?.hash === hash) return replaced;
  if (replaced) partsOf(farm, missionId, replaced).forEach((ref) => tx.remove(ref));
  if (!text) return null;

  const zipped = gzipSync(text, { level: 1 });
  const blob = { hash, parts: Math.ceil(zipped.length / PART_BYTES) };
  partsOf(farm, missionId, blob).forEach((ref, index) =>
    tx.replace(ref, { bytes: zipped.subarray(index * PART_BYTES, (index + 1) * PART_BYTES) }),
  );
  return blob;
}

export async function readBlob(farm, missionId, blob) {
  if (!blob) return null;
  const parts = await read(...partsOf(farm, missionId, blob));
  if (parts.includes(null))
    throw new Refusal('The mission has just changed. Try again.', 'aborted');
  return gunzipSync(Buffer.concat(parts.map(({ bytes }) => bytes))).toString();
}
