import { LIMITS } from '@swathline/domain/limits.js';
import { Refusal } from '@swathline/domain/refusal.js';

/** No request of the app's comes near a kit's largest post, so the one limit serves both. */
export function assertSmall({ rawBody }) {
  if (rawBody?.length > LIMITS.kitPostBytes) {
    const limit = `${LIMITS.kitPostBytes / 1000} kB`;
    throw new Refusal(`The request is over the limit of ${limit}.`, 'out-of-range');
  }
}

/** The request's data as `schema` casts it, without the fields that it does not name. */
export function validInput(schema, data) {
  if (data === null || typeof data !== 'object' || Array.isArray(data) || Buffer.isBuffer(data)) {
    throw new Refusal('The request must be a JSON object.');
  }
  return schema.validateSync(data, { stripUnknown: true });
}

export function validBody(schema, request) {
  assertSmall(request);
  return validInput(schema, request.body);
}
