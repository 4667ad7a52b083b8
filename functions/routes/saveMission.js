import { idSchema } from '@swathline/domain/ids.js';
import { mixed, object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { HEAVY } from '../middleware/options.js';
import { saveConfig } from '../services/missions/save.js';

const input = object({
  missionId: idSchema.required(),
  sourceHash: idSchema,
  config: mixed().required(),
});

export const saveMission = callable({ role: 'operator', input, ...HEAVY }, saveConfig);
