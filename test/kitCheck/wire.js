import { EventSourceParserStream } from 'eventsource-parser/stream';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { serve } from '../emulator/ports.js';

const KIT_PATH = /^\/(kitPair|kitUplink|kitDownlink|kitPlan)\/?(\?|$)/;
const HEADERS = ['authorization', 'content-type'];

/** Asked of an idle kit too, so that no step waits five seconds for its next state. */
export const INTERVAL_MS = 1000;

function parsed(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/**
 * Stands between one kit and the functions. It records every exchange, and can lose requests, hold
 * replies and slip in commands that the server would never send. Each command is delivered once,
 * so a kit that mishandles repeats fails only where that is tried.
 */
export async function openWire(listenOn) {
  const streams = new Map();
  const delivered = new Set();
  const unanswered = new Set();

  const wire = {
    /** `{ name, at, body }` in order of arrival, then `lost` or `{ status, reply, answeredAt }`. */
    exchanges: [],
    /** Gives 'silently' or 'reset' for a request that is not to reach the server. */
    loses: () => null,
    /** `{ commands, heldMs }` for the next uplink reply. */
    forNextReply: null,
    serverLags: () => [...unanswered].some(({ at }) => Date.now() - at > INTERVAL_MS),
    hasDownlink: () => streams.size > 0,
    sendDown: (message) => [...streams.values()].at(-1)(message),
    cutDownlinks: () => [...streams.keys()].forEach((response) => response.destroy()),
    heal: () => Object.assign(wire, { loses: () => null, forNextReply: null }),
  };

  const undelivered = (commands) =>
    commands.filter(({ id }) => !delivered.has(id) && delivered.add(id));

  async function relayStream(answer, response) {
    let latest;
    const send = (message) =>
      response.write(`data: ${JSON.stringify({ ...latest, ...message })}\n\n`);
    response.writeHead(200, { 'Content-Type': 'text/event-stream' });
    response.on('close', () => streams.delete(response));
    const text = answer.body.pipeThrough(new TextDecoderStream());
    for await (const { data } of text.pipeThrough(new EventSourceParserStream())) {
      if (response.destroyed) return;
      latest = JSON.parse(data);
      streams.set(response, send);
      send({ commands: undelivered(latest.commands) });
    }
    response.end();
  }

  async function amend(reply) {
    const { commands = [], heldMs = 0 } = wire.forNextReply ?? {};
    wire.forNextReply = null;
    await sleep(heldMs);
    const due = [...commands, ...undelivered(reply.commands)];
    return JSON.stringify({ ...reply, commands: due, intervalMs: INTERVAL_MS });
  }

  async function carry(request, response) {
    const name = request.url.match(KIT_PATH)?.[1];
    if (!name) return response.writeHead(404).end();
    const sent = await readText(request);
    const exchange = { name, at: Date.now(), body: parsed(sent) };
    exchange.lost = wire.loses(exchange);
    wire.exchanges.push(exchange);
    if (exchange.lost) return exchange.lost === 'reset' && response.destroy();

    unanswered.add(exchange);
    const answer = await fetch(process.env.FUNCTIONS_URL + request.url, {
      method: request.method,
      headers: Object.entries(request.headers).filter(([header]) => HEADERS.includes(header)),
      body: sent || undefined,
    }).finally(() => unanswered.delete(exchange));
    if (name === 'kitDownlink' && answer.ok) return relayStream(answer, response);

    const text = await answer.text();
    const reply = parsed(text);
    const passedOn = reply.commands && !response.destroyed ? await amend(reply) : text;
    Object.assign(exchange, { status: answer.status, reply, answeredAt: Date.now() });
    response.statusCode = answer.status;
    return response.setHeader('Content-Type', answer.headers.get('Content-Type')).end(passedOn);
  }

  const { port, stop } = await serve(
    (request, response) => carry(request, response).catch(() => response.destroy()),
    listenOn,
  );
  return Object.assign(wire, { base: `http://${listenOn.host}:${port}`, close: stop });
}
