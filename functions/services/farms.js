// What only a deployer can do, with their own credentials. No endpoint leads here.
import { emailSchema, nameSchema } from '@swathline/domain/access.js';
import { farmAt, newId, plannerDoc } from '../models/paths.js';
import { transact } from '../models/transaction.js';
import { enrol } from './accounts.js';
import { assertFound } from './guards.js';

export async function createFarm({ name, email }) {
  const farm = farmAt(newId());
  const about = { name: nameSchema.validateSync(name), plannerConnected: false };
  const manager = {
    email: emailSchema.validateSync(email),
    role: 'manager',
    machineIds: null,
    until: null,
  };
  const { id } = await enrol(farm, manager, (tx) => tx.create(farm.doc, about));
  return { orgId: farm.id, uid: id };
}

export function connectPlanner(orgId, { url, key }) {
  const farm = farmAt(orgId);
  return transact(async (tx) => {
    assertFound((await tx.read(farm.doc))[0], 'farm');
    tx.update(farm.doc, { plannerConnected: true });
    tx.replace(plannerDoc(orgId), { url, key });
  });
}
