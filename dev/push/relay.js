import express from 'express';
import { database, recordOf } from '../../functions/models/database.js';
import { alertView } from '../../functions/models/views.js';
import { pushTokensFor } from '../../functions/services/push.js';
import { serve } from '../../test/emulator/ports.js';

// The Firestore emulator sends a query's whole result again on each change.
const WATCHED_ALERTS = 20;

/**
 * Plays a deployment's push provider: it watches every farm's alerts, and delivers each to the
 * devices that the server names. `permission` is what the devices' systems would answer.
 */
export async function startPushRelay(listenOn) {
  const devices = new Map();

  async function deliver({ type, doc }) {
    if (type === 'removed') return;
    const alert = alertView(recordOf(doc));
    for (const token of await pushTokensFor(doc.ref.parent.parent.id, alert)) {
      devices.get(token)?.write(`data: ${JSON.stringify(alert)}\n\n`);
    }
  }

  const app = express()
    .use((_request, response, next) => {
      response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
      next();
    })
    .get('/permission', (_request, response) => response.json(relay.permission))
    .get('/pushes/:token', ({ params: { token } }, response) => {
      response.type('text/event-stream').flushHeaders();
      devices.set(token, response);
      response.on('close', () => devices.get(token) === response && devices.delete(token));
    });
  const server = await serve(app, listenOn);

  const stopWatching = database()
    .collectionGroup('alerts')
    .orderBy('updatedAt', 'desc')
    .limit(WATCHED_ALERTS)
    .onSnapshot(
      (snapshot) => Promise.all(snapshot.docChanges().map(deliver)).catch(console.error),
      console.error,
    );

  const relay = {
    port: server.port,
    permission: 'granted',
    stop() {
      stopWatching();
      return server.stop();
    },
  };
  return relay;
}
