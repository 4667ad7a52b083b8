import { idSchema } from '@swathline/domain/ids.js';
import { boolean, object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { HEAVY } from '../middleware/options.js';
import { copyEndedMission } from '../services/missions/copy.js';

const input = object({
  missionId: idSchema.required(),
  machineId: idSchema.required(),
  remaining: boolean().default(false),
});

export const copyMission = callable({ role: 'operator', input, ...HEAVY }, copyEndedMission);
