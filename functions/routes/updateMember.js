import { membershipSchema } from '@swathline/domain/access.js';
import { idSchema } from '@swathline/domain/ids.js';
import { callable } from '../middleware/endpoint.js';
import { changeMember } from '../services/team.js';

const input = membershipSchema.shape({ id: idSchema.required() });

export const updateMember = callable({ role: 'manager', input }, (caller, { id, ...terms }) =>
  changeMember(caller, id, terms),
);
