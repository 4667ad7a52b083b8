import { kitBehind } from '../middleware/caller.js';
import { http } from '../middleware/endpoint.js';
import { STOP_PATH, STREAMING } from '../middleware/options.js';
import { streamToKit } from '../services/downlink.js';

export const kitDownlink = http(
  { method: 'GET', ...STOP_PATH, ...STREAMING },
  (request, response) => {
    const closed = new AbortController();
    response.on('close', () => closed.abort());
    const send = (event) => {
      if (!response.headersSent) {
        response.writeHead(200, {
          'Content-Type': 'text/event-stream',
          'Cache-Control': 'no-store',
        });
      }
      response.write(`data: ${JSON.stringify(event)}\n\n`);
    };
    return streamToKit(kitBehind(request), { send, signal: closed.signal });
  },
);
