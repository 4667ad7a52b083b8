import { LIMITS } from '@swathline/domain/limits.js';
import { textOf } from './text.js';

export const SIZE_LIMIT = `the limit of ${LIMITS.plannerBytes / 1e6} MB`;

/** A reply's or a webhook's body as `{ tasks, cursor }`, or null if it is no version 1 task list. */
export function parseMessage(bytes) {
  try {
    const { v, tasks, cursor } = JSON.parse(textOf(bytes));
    const valid = v === 1 && Array.isArray(tasks) && typeof (cursor ?? '') === 'string';
    return valid ? { tasks, cursor } : null;
  } catch {
    return null;
  }
}
