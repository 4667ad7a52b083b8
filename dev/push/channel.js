import { createParser } from 'eventsource-parser';
import { randomUUID } from 'expo-crypto';

const RETRY_MS = 3000;

/** @returns {import('../../src/services/pushChannel.js').PushChannel} One fed by relay.js. */
export function createLocalPushChannel(relayUrl) {
  const token = randomUUID();
  const listeners = new Set();
  let listening = false;

  function onEvent({ data }) {
    const alert = JSON.parse(data);
    console.info(`Push: ${alert.text}`);
    listeners.forEach((listener) => listener(alert));
  }

  async function readPushes() {
    const reader = (await fetch(`${relayUrl}/pushes/${token}`)).body.getReader();
    const parser = createParser({ onEvent });
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function listen() {
    const again = () => setTimeout(listen, RETRY_MS);
    readPushes().then(again, again);
  }

  return {
    async register() {
      if (!listening) listen();
      listening = true;
      return token;
    },
    onAlert(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    permission: async () => (await fetch(`${relayUrl}/permission`)).json(),
  };
}
