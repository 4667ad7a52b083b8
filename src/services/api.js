import axios from 'axios';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { unanswered, within } from './failure.js';

const CALL_TIMEOUT_MS = 20_000;
// Phones allow few requests to one host at a time, so a hung attempt must make way for the next.
const STOP_ATTEMPT_MS = 3000;

/**
 * The server puts a sentence in the details of every refusal. A call goes without a token when
 * renewing it fails, so being told to sign in is a fault of the network too.
 */
function explain(cause) {
  const refused = cause.details?.sentence && cause.code !== 'functions/unauthenticated';
  throw refused ? new Error(cause.details.sentence, { cause }) : unanswered(cause);
}

export function createApi(app, functionsUrl, { tokenAtHand, tokenReady }) {
  const functions = getFunctions(app, functionsUrl);

  return {
    async call(name, data, timeout = CALL_TIMEOUT_MS) {
      // Left to itself, Firebase would wait a minute for a token and then still send the call.
      const request = within(timeout, tokenReady())
        .then(() => httpsCallable(functions, name, { timeout })(data))
        .catch(explain);
      return (await within(timeout, request)).data;
    },

    async openLiveStream(request, signal) {
      const live = httpsCallable(functions, 'liveStream');
      const { stream, data } = await live.stream(request, { signal });
      // The stream fails with the same error, and that one is handled.
      data.catch(() => {});
      return stream;
    },

    async postEmergencyStop(stop) {
      const { data } = await axios.post(`${functionsUrl}/emergencyStop`, stop, {
        headers: { Authorization: `Bearer ${tokenAtHand()}` },
        timeout: STOP_ATTEMPT_MS,
      });
      return data;
    },
  };
}
