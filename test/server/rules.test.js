import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const PROFILE = { v: 1, displayName: 'Night shift' };
const MARK = { v: 1, seenAt: 1, updatedAt: 2 };
const OWNED = { 'users/owner': PROFILE, 'users/owner/readMarks/alert': MARK };
const SERVER_ONLY = [
  'members/owner',
  'pairings/code',
  'planners/farm',
  'pushTokens/token',
  'farms/farm',
  'farms/farm/machines/tractor',
  'farms/farm/machines/tractor/commands/stop',
  'farms/farm/live/tractor',
  'farms/farm/mailboxes/tractor',
  'farms/farm/implements/drill',
  'farms/farm/alerts/alert',
  'farms/farm/missions/drilling',
  'farms/farm/missions/drilling/pieces/1',
  'farms/farm/missions/drilling/blobs/report',
  'users/owner/plans/paid',
];

let rules, owner, outsiders;
before(async () => {
  setLogLevel('silent');
  rules = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
  const manager = (uid) =>
    rules.authenticatedContext(uid, { role: 'manager', orgId: 'farm' }).firestore();
  owner = manager('owner');
  outsiders = [manager('other'), rules.unauthenticatedContext().firestore()];
});
after(() => rules.cleanup());

async function assertShutOut(doc, fields) {
  for (const attempt of [
    () => doc.get(),
    () => doc.parent.get(),
    () => doc.set(fields),
    () => doc.delete(),
  ]) {
    await assertFails(attempt());
  }
}

for (const [path, fields] of Object.entries(OWNED)) {
  test(`only its owner can read or write ${path}`, async () => {
    await owner.doc(path).set(fields);
    for (const outsider of outsiders) await assertShutOut(outsider.doc(path), fields);
    assert.deepEqual((await owner.doc(path).get()).data(), fields);
  });

  test(`nobody can give themselves a role, a farm or a plan through ${path}`, async () => {
    for (const extra of [{ role: 'manager' }, { orgId: 'farm' }, { plan: 'paid' }, { v: 2 }]) {
      await assertFails(owner.doc(path).set({ ...fields, ...extra }));
      await assertFails(owner.doc(path).update(extra));
    }
  });
}

test('a name that is too long, or a read mark that is no time, is refused', async () => {
  await assertFails(owner.doc('users/owner').set({ ...PROFILE, displayName: 'x'.repeat(61) }));
  await assertFails(owner.doc('users/owner/readMarks/alert').set({ ...MARK, seenAt: 'today' }));
});

for (const path of SERVER_ONLY) {
  test(`not even a manager can read or write ${path}`, async () => {
    const fields = { v: 1, uid: 'owner', role: 'manager', orgId: 'farm', plan: 'paid' };
    for (const client of [owner, ...outsiders]) await assertShutOut(client.doc(path), fields);
  });
}

test('these tests cover every collection that the server uses', async () => {
  const paths = await readFile(new URL('../../functions/models/paths.js', import.meta.url), 'utf8');
  const used = [...paths.matchAll(/(?:collection\('|one\('|doc\(`)(\w+)/g)].map(([, name]) => name);
  const tested = [...Object.keys(OWNED), ...SERVER_ONLY].map((path) => path.split('/').at(-2));
  assert.ok(used.length > 10);
  assert.deepEqual(
    used.filter((name) => !tested.includes(name)),
    [],
  );
});
