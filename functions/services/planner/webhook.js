import { createHmac, timingSafeEqual } from 'node:crypto';
import { LIMITS } from '@swathline/domain/limits.js';
import { Refusal } from '@swathline/domain/refusal.js';
import { parseMessage, SIZE_LIMIT } from './message.js';

const FRESH_MINUTES = 5;

function isSigned(signature, timestamp, body, key) {
  if (!key || !/^[\da-f]{64}$/i.test(signature) || !/^\d+$/.test(timestamp)) return false;
  const expected = createHmac('sha256', key).update(`${timestamp}.`).update(body).digest();
  return timingSafeEqual(Buffer.from(signature, 'hex'), expected);
}

/** The entries of a webhook that was signed a moment ago with the farm's planner key. */
export function readWebhook({ headers, rawBody = Buffer.alloc(0) }, key, now) {
  if (rawBody.length > LIMITS.plannerBytes) throw new Refusal(`The body is over ${SIZE_LIMIT}.`);
  const timestamp = headers['swathline-timestamp'];
  if (!isSigned(headers['swathline-signature'], timestamp, rawBody, key)) {
    throw new Refusal('The signature does not match.', 'unauthenticated');
  }
  if (Math.abs(now - Number(timestamp) * 1000) > FRESH_MINUTES * 60_000) {
    throw new Refusal(`The timestamp is over ${FRESH_MINUTES} minutes off.`, 'unauthenticated');
  }
  const message = parseMessage(rawBody);
  if (!message) throw new Refusal('The body must be JSON of the form { "v": 1, "tasks": [] }.');
  return message.tasks;
}
