import { implementSchema } from '@swathline/domain/access.js';
import { idSchema } from '@swathline/domain/ids.js';
import { callable } from '../middleware/endpoint.js';
import { storeImplement } from '../services/implements.js';

const input = implementSchema().shape({ id: idSchema.nullable() });

export const saveImplement = callable({ role: 'manager', input }, storeImplement);
