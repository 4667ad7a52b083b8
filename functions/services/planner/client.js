import { LIMITS } from '@swathline/domain/limits.js';
import { Refusal } from '@swathline/domain/refusal.js';
import axios from 'axios';
import { parseMessage, SIZE_LIMIT } from './message.js';

const PAGE_TIMEOUT_MS = 10_000;
const TOTAL_TIMEOUT_MS = 40_000;
// All pages are held at once, so that a failure on the last leaves the missions as they were.
const TOTAL_BYTES = 5 * LIMITS.plannerBytes;

const unavailable = (sentence) => new Refusal(sentence, 'unavailable');

function explain(error) {
  const status = error.response?.status;
  if (axios.isCancel(error)) return 'The planner took too long to answer. Try again later.';
  if (/maxContentLength/.test(error.message)) return `The planner's reply is over ${SIZE_LIMIT}.`;
  if (status === 401 || status === 403) {
    return "The planner refused this farm's key. Have the planner connected again.";
  }
  if (status >= 300) return `The planner answered with status ${status}. Try again later.`;
  return 'The planner could not be reached. Try again later.';
}

async function fetchPage({ url, key }, params, timeoutMs) {
  try {
    const reply = await axios.get('tasks', {
      baseURL: url,
      params,
      headers: { Authorization: `Bearer ${key}` },
      responseType: 'arraybuffer',
      maxRedirects: 0,
      maxContentLength: LIMITS.plannerBytes,
      // Unlike axios's own timeout, this also ends a reply that trickles in.
      signal: AbortSignal.timeout(timeoutMs),
    });
    return reply.data;
  } catch (error) {
    // Axios's error holds the key, so it goes no further.
    throw unavailable(explain(error));
  }
}

/** Every entry that a farm's planner holds for a machine, from all pages. */
export async function fetchEntries(planner, machineId) {
  const deadline = Date.now() + TOTAL_TIMEOUT_MS;
  const pages = new Map();
  let bytes = 0;
  let cursor;
  do {
    const timeoutMs = Math.max(0, Math.min(PAGE_TIMEOUT_MS, deadline - Date.now()));
    const body = await fetchPage(planner, { v: 1, machineId, cursor }, timeoutMs);
    bytes += body.length;
    if (bytes > TOTAL_BYTES) {
      throw unavailable(
        `The planner's pages are over the limit of ${TOTAL_BYTES / 1e6} MB in all.`,
      );
    }
    const page = parseMessage(body);
    if (!page) throw unavailable("The planner's reply is not a task list that Swathline can read.");
    pages.set(cursor, page.tasks);
    cursor = page.cursor;
    if (cursor && pages.has(cursor)) throw unavailable('The planner keeps sending the same page.');
  } while (cursor);
  // A planner that ignores the query must not hand this machine another one's work.
  return [...pages.values()]
    .flat()
    .filter((entry) => (entry?.machineId ?? machineId) === machineId);
}
