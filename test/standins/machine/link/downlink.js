import { createParser } from 'eventsource-parser';

const SILENCE_MS = 8000;
const OVERLAP_MS = 4000;

/** Keeps a stream open, from one lease into the next. `tick` opens one whenever that is due. */
export function createDownlink(connection, onMessage) {
  let newest = { renewAt: 0 };

  async function open() {
    const stream = { renewAt: Infinity };
    newest = stream;
    const parser = createParser({
      onEvent({ data }) {
        const message = JSON.parse(data);
        const renewAt = performance.now() + message.leaseMs - OVERLAP_MS;
        stream.renewAt = Math.min(stream.renewAt, renewAt);
        onMessage(message);
      },
    });
    await connection.request('kitDownlink', { patienceMs: SILENCE_MS, onText: parser.feed });
    stream.renewAt = 0;
  }

  return {
    tick() {
      if (performance.now() >= newest.renewAt) open();
    },
  };
}
