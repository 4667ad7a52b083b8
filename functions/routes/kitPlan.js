import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { kitBehind } from '../middleware/caller.js';
import { http } from '../middleware/endpoint.js';
import { validInput } from '../middleware/input.js';
import { HEAVY } from '../middleware/options.js';
import { readPlan } from '../services/missions/plan.js';

const query = object({ missionId: idSchema.required(), hash: idSchema.required() });

export const kitPlan = http({ method: 'GET', ...HEAVY }, async (request, response) => {
  const plan = await readPlan(kitBehind(request), validInput(query, request.query));
  response.type('json').send(plan);
});
