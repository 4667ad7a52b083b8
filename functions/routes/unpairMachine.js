import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { removeMachine } from '../services/machines.js';

const input = object({ machineId: idSchema.required() });

export const unpairMachine = callable({ role: 'manager', input }, removeMachine);
