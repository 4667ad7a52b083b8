// A cloud planner that speaks docs/planner-protocol.md and nothing else.
import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { LIMITS } from '@swathline/domain/limits.js';
import express from 'express';
import { entriesInFolder } from './plannerFiles.js';

const FAULTS = {
  down: (response) => response.destroy(),
  failing: (response) => response.sendStatus(503),
  slow(response) {
    const trickle = setInterval(() => response.write(' '), 500);
    response.on('close', () => clearInterval(trickle));
  },
  wrong: (response) => response.send('<h1>Down for maintenance</h1>'),
  looping: (response) => response.json({ v: 1, tasks: [], cursor: '1' }),
  redirecting: (response) => response.redirect('/elsewhere'),
  oversized: (response) => response.json({ v: 1, tasks: [], pad: ' '.repeat(LIMITS.plannerBytes) }),
};

/**
 * Serves `entries`, then the files under `folder`. An entry with no `machineId` is offered to every
 * machine. `entries`, `pageSize` and `fault` (a key of FAULTS, which strikes the last page) can be
 * changed on the result at any time; `requests` lists the addresses asked for.
 */
export async function startPlanner({
  entries = [],
  folder,
  key = randomBytes(24).toString('hex'),
  port = 0,
} = {}) {
  const app = express();
  app.use((request, response, next) => {
    planner.requests.push(request.url);
    if (request.get('Authorization') === `Bearer ${planner.key}`) next();
    else response.sendStatus(401);
  });
  app.get('/tasks', ({ query }, response) => {
    const tasks = [...planner.entries, ...(folder ? entriesInFolder(folder) : [])]
      .map((entry) => ({ machineId: query.machineId, ...entry }))
      .filter(({ machineId }) => machineId === query.machineId);
    const from = Number(query.cursor ?? 0);
    const to = from + planner.pageSize;
    const cursor = to < tasks.length ? String(to) : null;
    if (planner.fault && !cursor) FAULTS[planner.fault](response);
    else response.json({ v: 1, tasks: tasks.slice(from, to), cursor });
  });
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  const planner = {
    url: `http://127.0.0.1:${server.address().port}`,
    key,
    entries,
    // A file can fill most of a reply by itself.
    pageSize: folder ? 5 : 100,
    fault: null,
    requests: [],

    /** Posts entries to a farm's webhook address, and gives `{ status, body }`. */
    async sendWebhook(url, tasks, { signWith = planner.key, sentAt = Date.now() } = {}) {
      const body = JSON.stringify({ v: 1, tasks });
      const timestamp = String(Math.floor(sentAt / 1000));
      const signature = createHmac('sha256', signWith).update(`${timestamp}.${body}`).digest('hex');
      const headers = {
        'Content-Type': 'application/json',
        'Swathline-Timestamp': timestamp,
        'Swathline-Signature': signature,
      };
      const reply = await fetch(url, { method: 'POST', headers, body });
      return { status: reply.status, body: await reply.json() };
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return planner;
}
