import { idSchema } from '@swathline/domain/ids.js';
import { object } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { changeMember } from '../services/team.js';

const input = object({ id: idSchema.required() });

export const removeMember = callable({ role: 'manager', input }, (caller, { id }) =>
  changeMember(caller, id, null),
);
