import { Refusal } from '@swathline/domain/refusal.js';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { object, ValidationError } from 'yup';
import { sentenceOf } from '../services/guards.js';
import { memberBehind, signedIn } from './caller.js';
import { assertSmall, validInput } from './input.js';
import { EVERY_FUNCTION } from './options.js';

/** The details tell the app that nothing was done, which it cannot assume of any other failure. */
const refusal = (code, sentence) => new HttpsError(code, sentence, { sentence });

function toHttpsError(error) {
  if (error instanceof Refusal) return refusal(error.code, error.message);
  if (ValidationError.isError(error)) return refusal('invalid-argument', sentenceOf(error));
  // The stack alone: an error object can hold the headers of a request.
  logger.error(error.stack);
  return new HttpsError('internal', 'Something went wrong on the server. Try again.');
}

/**
 * A function that the app calls. With a `role`, `handle` gets the farm member who holds at least
 * that role; with `role: null` it gets the ID token of anyone who is signed in.
 */
export function callable({ role, input = object(), ...options }, handle) {
  return onCall({ ...EVERY_FUNCTION, ...options }, async (request, response) => {
    try {
      const token = signedIn(request.auth?.token);
      assertSmall(request.rawRequest);
      const data = validInput(input, request.data ?? {});
      const caller = role === null ? token : await memberBehind(token, role, data);
      return await handle(caller, data, response);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** A plain HTTP function. What `handle` returns is sent as JSON, unless it has answered itself. */
export function http({ method, ...options }, handle) {
  return onRequest({ ...EVERY_FUNCTION, ...options }, async (request, response) => {
    const answer = (status, body) =>
      response.headersSent ? response.end() : response.status(status).json(body);
    if (request.method !== method) return answer(405, { error: `Use ${method}.` });
    try {
      const body = await handle(request, response);
      return answer(response.statusCode, body);
    } catch (error) {
      const { code, httpErrorCode, message } = toHttpsError(error);
      return answer(code === 'out-of-range' ? 413 : httpErrorCode.status, { error: message });
    }
  });
}

export const everyMinute = (options, run) =>
  onSchedule({ ...EVERY_FUNCTION, ...options, schedule: 'every 1 minutes' }, () => run());
