import { emailSchema, membershipSchema } from '@swathline/domain/access.js';
import { callable } from '../middleware/endpoint.js';
import { enrol } from '../services/accounts.js';

const input = membershipSchema.shape({ email: emailSchema });

export const addMember = callable({ role: 'manager', input }, ({ farm }, person) =>
  enrol(farm, person),
);
