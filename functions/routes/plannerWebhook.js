import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { http } from '../middleware/endpoint.js';
import { validInput } from '../middleware/input.js';
import { HEAVY } from '../middleware/options.js';

const query = object({ farm: idSchema.required() });

export const plannerWebhook = http({ method: 'POST', ...HEAVY }, async (request) => {
  const { importFromWebhook } = await import('../services/missions/import.js');
  return importFromWebhook(validInput(query, request.query).farm, request);
});
