import { nameSchema } from '@swathline/domain/access.js';
import { idSchema } from '@swathline/domain/ids.js';
import { array, object, string } from 'yup';
import { http } from '../middleware/endpoint.js';
import { validBody } from '../middleware/input.js';
import { pairKit } from '../services/pairing.js';
import { versionSchema } from '../services/uplink/readPost.js';

const label = nameSchema.required('${path} is required');
const address = string()
  .required()
  .max(2000)
  .test(
    'web',
    '${path} must be an http or https address',
    (url) => /^https?:\/\//i.test(url) && URL.canParse(url),
  );

const input = object({
  v: versionSchema,
  code: string().required().max(40),
  model: label,
  cameras: array(
    object({ id: idSchema.required(), label, streamUrl: address, snapshotUrl: address }),
  )
    .max(8)
    .default([]),
});

export const kitPair = http({ method: 'POST' }, (request) => pairKit(validBody(input, request)));
