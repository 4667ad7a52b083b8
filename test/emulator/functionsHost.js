// Serves every HTTP function from one process, as a production instance does.

import express from 'express';
import * as functions from '../../functions/index.js';
import { reportReady } from './child.js';
import './mendListeners.js';
import { serve } from './ports.js';
import { FUNCTIONS_PATH } from './project.js';

// As the Functions Framework parses bodies, under Cloud Run's cap on a request.
const parsing = {
  limit: '32mb',
  verify(request, _response, bytes) {
    request.rawBody = bytes;
  },
};

const app = express()
  .enable('trust proxy')
  .disable('etag')
  .disable('x-powered-by')
  // Express prints each malformed request in any other mode.
  .set('env', 'test')
  .use(
    express.json(parsing),
    express.text(parsing),
    express.urlencoded({ ...parsing, extended: true }),
    express.raw({ ...parsing, type: '*/*' }),
  );

for (const [name, handler] of Object.entries(functions)) {
  if (!handler.__endpoint.scheduleTrigger) app.use(`${FUNCTIONS_PATH}/${name}`, handler);
}

await serve(app, { port: Number(process.env.PORT), host: process.env.HOST });
reportReady();
