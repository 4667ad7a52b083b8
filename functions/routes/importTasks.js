import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { HEAVY } from '../middleware/options.js';

const input = object({ machineId: idSchema.required() });

export const importTasks = callable({ role: 'operator', input, ...HEAVY }, async (caller, data) => {
  // Loaded late, so that the file readers do not slow the start of every other function.
  const { importFromPlanner } = await import('../services/missions/import.js');
  return importFromPlanner(caller, data);
});
