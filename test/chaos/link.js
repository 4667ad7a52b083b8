import { EventEmitter } from 'node:events';
import { Agent, request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { serve } from '../emulator/ports.js';

const agent = new Agent({ keepAlive: true });

/**
 * A loopback link in front of the functions. `link.fate({ name, direction, stream })` is asked
 * about each request (`up`) and each chunk of an answer (`down`), and may give:
 *
 * - `delayMs`: held this long, so that later requests overtake it
 * - `repeatAfterMs`: a request arrives a second time
 * - `lost: 'silently'`: nothing more gets through, and neither end is told (half-closed)
 * - `lost: 'reset'`: the connection breaks
 *
 * It emits `forwarded` for what reaches the server and `delivered` for what reaches the client.
 */
export async function openLink(target = process.env.FUNCTIONS_URL) {
  const link = Object.assign(new EventEmitter(), { fate: () => null });
  const held = new Set();

  const hold = (ms) =>
    ms &&
    new Promise((resolve) => {
      const timer = setTimeout(release, ms);
      function release() {
        held.delete(release);
        clearTimeout(timer);
        resolve();
      }
      held.add(release);
    });

  function carryAnswer(name, answer, response) {
    const stream = !answer.headers['content-length'];
    let turn = Promise.resolve(true);
    const pass = (deliver) => {
      const { delayMs, lost } = link.fate({ name, direction: 'down', stream }) ?? {};
      const due = hold(delayMs);
      turn = turn.then(async (open) => {
        await due;
        if (open && lost === 'reset') response.destroy();
        if (!open || lost || response.destroyed) return false;
        if (!response.headersSent) response.writeHead(answer.statusCode, answer.headers);
        deliver();
        return true;
      });
    };
    const afterTheRest = (finish) => () => turn.then((open) => open && finish());
    answer.on('data', (chunk) =>
      pass(() => {
        response.write(chunk);
        link.emit('delivered', { name, text: String(chunk) });
      }),
    );
    answer.on(
      'end',
      afterTheRest(() => response.end()),
    );
    answer.on(
      'error',
      afterTheRest(() => response.destroy()),
    );
    response.on('close', () => answer.complete || answer.destroy());
    if (response.destroyed && stream) answer.destroy();
  }

  async function carry(request, response) {
    const name = request.url.match(/\w+/)[0];
    const body = await buffer(request).catch(() => null);
    const { delayMs, lost, repeatAfterMs } = link.fate({ name, direction: 'up' }) ?? {};
    const forward = (onAnswer, onError) => {
      const { method, headers } = request;
      httpRequest(target + request.url, { method, headers, agent }, onAnswer)
        .on('error', onError)
        .end(body);
      link.emit('forwarded', { name });
    };

    if (lost === 'reset') response.destroy();
    if (lost || !body) return;
    await hold(delayMs);
    forward(
      (answer) => carryAnswer(name, answer, response),
      () => response.destroy(),
    );
    if (repeatAfterMs === undefined) return;
    await hold(repeatAfterMs);
    forward(
      (answer) => answer.destroy(),
      () => {},
    );
  }

  const server = await serve(carry);
  return Object.assign(link, {
    url: server.url,
    /** What was held arrives now, and all that follows gets through. What was lost stays lost. */
    heal() {
      link.fate = () => null;
      held.forEach((release) => release());
    },
    close() {
      link.heal();
      return server.stop();
    },
  });
}

/** A fate that befalls only the traffic to these functions in one direction. */
export const only = (names, direction, fate) => (passing) =>
  names.includes(passing.name) && passing.direction === direction ? fate : null;
