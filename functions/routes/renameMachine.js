import { nameSchema } from '@swathline/domain/access.js';
import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { setMachineName } from '../services/machines.js';

const input = object({ machineId: idSchema.required(), name: nameSchema });

export const renameMachine = callable({ role: 'manager', input }, setMachineName);
