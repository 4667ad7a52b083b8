import { idSchema } from '@swathline/domain/ids.js';
import { RECORD_KINDS } from '@swathline/domain/records.js';
import { number, object, string } from 'yup';
import { callable } from '../middleware/endpoint.js';
import { pageOfChanges } from '../services/stream/records.js';

const input = object({
  kind: string().required().oneOf(RECORD_KINDS),
  since: number().default(0),
  cursor: object({ updatedAt: number().required(), id: idSchema.required() })
    .nullable()
    .default(null),
});

export const listChanges = callable({ role: 'viewer', input }, pageOfChanges);
