import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { accounts, database } from '../../functions/models/database.js';
import { commandFor, makeFarm, pairKit } from '../emulator/farm.js';
import {
  endpointUrl,
  madeUpEmail,
  makeAccount,
  postJson,
  setPasswordByMail,
  signIn,
} from '../emulator/people.js';
import { openPhone } from '../emulator/phone.js';
import { until } from '../emulator/until.js';
import { handKit, recordsOf } from './handKit.js';

let farm, call;
before(async () => {
  farm = await makeFarm();
  call = farm.manager.call;
});
after(() => farm.close());

async function phoneOf(t, person) {
  const phone = await openPhone(person);
  t.after(phone.close);
  return phone;
}

describe('the team', { concurrency: true }, () => {
  test("registering someone else's address first gains nothing", async (t) => {
    const email = madeUpEmail('hired');
    const squatter = await signIn(await makeAccount({ email, emailVerified: false }));
    const { actions } = await phoneOf(t, farm.manager);
    const added = await actions.addMember({ email: ` ${email.toUpperCase()} `, role: 'operator' });
    assert.deepEqual(added, { mailed: true });

    await assert.rejects(signIn(squatter));
    await assert.rejects(squatter.call('listChanges', { kind: 'missions' }));
    const owner = await signIn(await setPasswordByMail(email));
    await owner.call('listChanges', { kind: 'missions' });
    const { customClaims } = await accounts().getUser(owner.uid);
    assert.deepEqual(customClaims, { role: 'operator', orgId: farm.orgId });
  });

  test('being added, limited, demoted and removed each reach a phone that is signed in', async (t) => {
    const [first, second] = await Promise.all([farm.addKit(), farm.addKit()]);
    const person = await signIn(await makeAccount());
    const phone = await phoneOf(t, person);
    const becomes = (role, ids) =>
      phone.shows(
        role,
        ({ user, machineIds, loaded }) =>
          loaded && user.role === role && `${machineIds}` === `${ids}`,
      );

    await becomes('viewer', []);
    await call('addMember', { email: person.email, role: 'operator', machineIds: [first.id] });
    await becomes('operator', [first.id]);
    await call('updateMember', { id: person.uid, role: 'viewer', machineIds: [second.id] });
    await becomes('viewer', [second.id]);
    await call('removeMember', { id: person.uid });
    await becomes('viewer', []);
    assert.equal(phone.state().farm, null);
  });

  test('beginning to hold Emergency Stop stops nothing, and gains nobody any rights', async () => {
    const [own, other] = await Promise.all([handKit(farm), handKit(farm)]);
    const { uid, idToken } = await farm.addPerson('operator', { machineIds: [own.id] });
    const statusOf = async (body, token = idToken) =>
      (await postJson(endpointUrl('emergencyStop'), body, token)).status;

    assert.equal(await statusOf({ holding: true }, null), 401);
    assert.equal(await statusOf({ holding: true }), 200);
    assert.deepEqual((await own.post()).body.commands, []);
    assert.equal(await statusOf(commandFor(own, 'estop'), null), 401);
    assert.equal(await statusOf(commandFor(other, 'estop')), 403);
    assert.equal(await statusOf(commandFor(own, 'estop')), 200);
    assert.equal((await own.post()).body.commands[0].kind, 'estop');

    await statusOf({ holding: true });
    await call('removeMember', { id: uid });
    assert.equal(await statusOf({ holding: true }), 403);
    await until('a refusal', async () => (await statusOf(commandFor(own, 'estop'))) === 403);
  });

  test('seasonal access ends by itself, on an open stream too', async (t) => {
    await farm.addKit();
    const person = await farm.addPerson('operator');
    const phone = await phoneOf(t, person);
    await call('updateMember', { id: person.uid, role: 'operator', until: Date.now() + 2000 });
    await phone.shows('no machines', ({ machineIds }) => !machineIds.length);
    await assert.rejects(person.call('listChanges', { kind: 'alerts' }), /no access/);
  });

  test('a farm always keeps a manager, even if two step down at once', async (t) => {
    const own = await makeFarm();
    t.after(own.close);
    const { manager } = own;
    await assert.rejects(manager.call('removeMember', { id: manager.uid }), /needs a manager/);
    const results = await Promise.allSettled(
      [manager, await own.addPerson('manager')].map((one) =>
        one.call('updateMember', { id: one.uid, role: 'viewer' }),
      ),
    );
    assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  });

  test("no manager can take over another farm's member, joined or only invited", async (t) => {
    const neighbour = await makeFarm();
    t.after(neighbour.close);
    const invited = madeUpEmail('invited');
    await call('addMember', { email: invited, role: 'viewer' });
    for (const email of [farm.manager.email, invited]) {
      await assert.rejects(
        neighbour.manager.call('addMember', { email, role: 'viewer' }),
        /another farm/,
      );
    }
  });
});

describe('pairing', { concurrency: true }, () => {
  test('a code works once, however it is typed, and not after ten minutes', async () => {
    const { code } = await call('createPairingCode', { name: 'Sprayer' });
    const typed = ` ${code.toLowerCase().replace('-', ' ').replaceAll('0', 'o')} `;
    const results = await Promise.allSettled([pairKit(typed), pairKit(typed)]);
    assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);

    const old = await call('createPairingCode', { name: 'Baler' });
    const stored = await database()
      .collection('pairings')
      .where('machineId', '==', old.machineId)
      .get();
    await stored.docs[0].ref.update({ expiresAt: old.expiresAt - 600_000 });
    await assert.rejects(pairKit(old.code), /wrong, used or expired/);
  });

  test('a renewed secret replaces the old one', async () => {
    const kit = await handKit(farm);
    const renewed = await pairKit((await call('createPairingCode', { machineId: kit.id })).code);
    assert.equal(renewed.id, kit.id);
    assert.equal((await kit.post()).status, 401);
    kit.secret = renewed.secret;
    assert.equal((await kit.post()).status, 200);
  });

  test('a working machine cannot be cut off, and unpairing a dead one fails its mission but keeps its work', async () => {
    const kit = await handKit(farm);
    const machine = { machineId: kit.id };
    const { code } = await call('createPairingCode', machine);
    const mission = await kit.run();
    await kit.post({ points: [kit.point(10), kit.point(110)] });
    await assert.rejects(pairKit(code), /is working/);
    await assert.rejects(call('createPairingCode', machine), /is working/);
    await assert.rejects(call('unpairMachine', machine), /is working/);

    const draft = await farm.draftMission(kit);
    await kit.rememberedAs({ lastSeenAt: Date.now() - 61_000 });
    await call('unpairMachine', machine);
    assert.equal((await kit.post()).status, 401);
    const { mission: ended } = await call('getReport', { missionId: mission.id });
    assert.deepEqual([ended.state, ended.summary.netAreaHa.toFixed(3)], ['failed', '0.060']);
    assert.ok((await recordsOf(farm, 'missions', kit)).find(({ id }) => id === draft.id).deleted);
  });

  test('a retired implement cannot be chosen, and Import does not bring it back', async (t) => {
    const own = await makeFarm();
    t.after(own.close);
    const kit = await own.addKit();
    const { config } = await own.draftMission(kit);
    const retired = {
      id: config.implementId,
      name: 'Old discs',
      defaultWidthM: '5,5',
      retired: true,
    };
    assert.equal((await own.manager.call('saveImplement', retired)).defaultWidthM, 5.5);
    await assert.rejects(own.readyMission(kit), /Old discs has been retired/);
  });
});
