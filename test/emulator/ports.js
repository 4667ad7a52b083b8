import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SetupProblem } from './setupProblem.js';

export const LOOPBACK = '127.0.0.1';

/** Serves `handler` on `port`, or on a free one. `url` is its address from this computer. */
export async function serve(handler, { port = 0, host = LOOPBACK } = {}) {
  // Longer than any client's idle time, so that no request meets a closing connection.
  const server = createServer({ keepAliveTimeout: 620_000 }, handler).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new SetupProblem(`Port ${port} is busy: stop the program that uses it and try again.`);
  }
  const bound = server.address().port;
  return {
    port: bound,
    url: `http://${LOOPBACK}:${bound}`,
    stop: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
}

async function holdAnyPort(host) {
  try {
    // Below the ports that the system hands out, which could be taken while Java starts.
    return await serve(undefined, { port: randomInt(15_000, 32_000), host });
  } catch (error) {
    if (error instanceof SetupProblem) return holdAnyPort(host);
    throw error;
  }
}

/** Checks that each named port is free, and replaces each 0 with one that is. */
export async function freePorts(wanted, host) {
  const held = [];
  try {
    for (const [name, port] of Object.entries(wanted)) {
      held.push([name, await (port ? serve(undefined, { port, host }) : holdAnyPort(host))]);
    }
    return Object.fromEntries(held.map(([name, { port }]) => [name, port]));
  } finally {
    await Promise.all(held.map(([, server]) => server.stop()));
  }
}
