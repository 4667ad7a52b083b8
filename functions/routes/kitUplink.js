import { kitBehind } from '../middleware/caller.js';
import { http } from '../middleware/endpoint.js';
import { validBody } from '../middleware/input.js';
import { STOP_PATH } from '../middleware/options.js';
import { postSchema } from '../services/uplink/readPost.js';
import { receivePost } from '../services/uplink/receivePost.js';

export const kitUplink = http({ method: 'POST', ...STOP_PATH }, async (request, response) => {
  const reply = await receivePost(kitBehind(request), validBody(postSchema, request));
  if (reply.error) response.status(429);
  return reply;
});
