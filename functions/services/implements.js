import { nextUpdate } from '../models/database.js';
import { newId } from '../models/paths.js';
import { transact } from '../models/transaction.js';
import { assertFound } from './guards.js';

/** Adds an implement, or changes the one with this `id`. Retiring keeps it for past missions. */
export function storeImplement({ farm }, { id, ...fields }) {
  const ref = farm.implement(id ?? newId());
  return transact(async (tx) => {
    const [before] = await tx.read(ref);
    if (id) assertFound(before, 'implement');
    const implement = { ...fields, updatedAt: nextUpdate(before) };
    tx.replace(ref, implement);
    return { ...implement, id: ref.id };
  });
}
