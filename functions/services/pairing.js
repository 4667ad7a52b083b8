import { randomBytes, randomInt } from 'node:crypto';
import { LIMITS } from '@swathline/domain/limits.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { count, read } from '../models/database.js';
import { sha256 } from '../models/hash.js';
import { writeLive } from '../models/live.js';
import { createMachine, NOTHING_HEARD } from '../models/machines.js';
import { farmAt, newId, pairingDoc } from '../models/paths.js';
import { transact } from '../models/transaction.js';
import { refuseIf } from './guards.js';
import { assertMayCutOff } from './machines.js';

// Crockford's base 32. Ten characters hold 50 bits: a million guesses a second for a code's whole
// life would find it once in two million tries.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 5;
const CODE_LIFE_MS = 10 * 60_000;

const codeGroup = () =>
  Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

function pairingFor(code) {
  const plain = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return pairingDoc(sha256(plain.replaceAll('O', '0').replace(/[IL]/g, '1')));
}

/** Checked when a code is made and again when it is used, since a job can start in between. */
async function assertMayPair(readDocs, farm, { machineId, renews }) {
  if (renews) {
    assertMayCutOff(...(await readDocs(farm.machine(machineId), farm.live(machineId))));
    return;
  }
  const full = (await count(farm.machines)) >= LIMITS.machinesPerFarm;
  refuseIf(full && `A farm can have at most ${LIMITS.machinesPerFarm} machines.`);
}

/** A code for a new machine called `name`, or for a new secret of the machine `machineId`. */
export async function makePairingCode({ farm }, { name = null, machineId }) {
  const pairing = { orgId: farm.id, name, machineId: machineId ?? newId(), renews: !!machineId };
  await assertMayPair(read, farm, pairing);
  const code = `${codeGroup()}-${codeGroup()}`;
  const expiresAt = Date.now() + CODE_LIFE_MS;
  await transact((tx) =>
    tx.create(pairingFor(code), { ...pairing, expiresAt, eraseAt: new Date(expiresAt) }),
  );
  return { code, expiresAt, machineId: pairing.machineId };
}

export function pairKit({ code, model, cameras }) {
  return transact(async (tx) => {
    const now = Date.now();
    const [pairing] = await tx.read(pairingFor(code));
    if (!(now < pairing?.expiresAt)) {
      throw new Refusal('This code is wrong, used or expired.', 'unauthenticated');
    }
    const { orgId, machineId, name } = pairing;
    const farm = farmAt(orgId);
    await assertMayPair(tx.read, farm, pairing);

    const secret = `${orgId}.${machineId}.${randomBytes(32).toString('hex')}`;
    const kit = { model, cameras, secretHash: sha256(secret), pairedAt: now };
    tx.remove(pairingFor(code));
    if (pairing.renews) {
      tx.update(farm.machine(machineId), kit);
      const [live] = await tx.read(farm.live(machineId));
      writeLive(tx, farm, { ...live, heard: NOTHING_HEARD });
    } else {
      createMachine(tx, farm, machineId, { ...kit, name });
    }
    return { machineId, secret, serverTime: now };
  });
}
