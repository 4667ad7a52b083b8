import axios from 'axios';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { callableSender } from './callable.js';
import { download } from './download.js';
import { within } from './failure.js';

const CALL_TIMEOUT_MS = 20_000;

export function createApi(app, functionsUrl, { tokenAtHand, validToken }) {
  const functions = getFunctions(app, functionsUrl);
  const send = callableSender(functionsUrl, validToken);

  return {
    /** Calls a function once. Nothing is sent after the timeout, even if the token comes late. */
    call(name, data, timeout = CALL_TIMEOUT_MS) {
      const controller = new AbortController();
      return within(timeout, send(name, data, { signal: controller.signal })).catch((error) => {
        controller.abort();
        throw error;
      });
    },

    /** Calls a function that only reads, and so may be asked again. */
    read: (name, data, signal) => download((attempt) => send(name, data, attempt), signal),

    async openLiveStream(request, signal) {
      const live = httpsCallable(functions, 'liveStream');
      const { stream, data } = await live.stream(request, { signal });
      // The stream fails with the same error, and that one is handled.
      data.catch(() => {});
      return stream;
    },

    async postEmergencyStop(stop, timeout) {
      const { data } = await axios.post(`${functionsUrl}/emergencyStop`, stop, {
        headers: { Authorization: `Bearer ${tokenAtHand()}` },
        timeout,
      });
      return data;
    },
  };
}
