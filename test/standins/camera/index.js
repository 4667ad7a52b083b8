import express from 'express';
import { LOOPBACK, serve } from '../../emulator/ports.js';
import { LOOP_FRAMES, picture } from './scene.js';

const FRAME_MS = 125;
const VIEWS = { front: 'Front', rear: 'Rear' };

/** `frozen` repeats one picture, `ended` closes each stream, and `hanging` never answers. */
export const CAMERA_MODES = ['live', 'frozen', 'ended', 'failing', 'hanging'];

/**
 * Serves a front and a rear camera as MJPEG and JPEG. `cameras` is what a kit declares when it
 * pairs, with addresses on `hostname`. `mode` can be changed at any time. `requests` holds the
 * `{ path, headers }` of each request, and `streaming()` the ids of the streams that are open.
 */
export async function startCameras({ hostname = LOOPBACK, ...listenOn } = {}) {
  const streams = new Map();
  let frame = 0;

  function pictureFrom(id) {
    if (rig.mode === 'live') frame = Math.floor(performance.now() / FRAME_MS) % LOOP_FRAMES;
    return picture(frame, id === 'rear');
  }

  function sendFrame(id, response) {
    if (rig.mode === 'failing') response.destroy();
    else if (rig.mode === 'ended') response.end();
    else if (rig.mode !== 'hanging' && !response.writableNeedDrain && !response.writableEnded) {
      const bytes = pictureFrom(id);
      const head = `--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${bytes.length}\r\n\r\n`;
      response.write(Buffer.concat([Buffer.from(head), bytes, Buffer.from('\r\n')]));
    }
  }

  const app = express()
    .use(({ path, headers }, response, next) => {
      rig.requests.push({ path, headers });
      response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
      if (rig.mode === 'failing') response.sendStatus(503);
      else if (rig.mode !== 'hanging') next();
    })
    .get('/:id.jpg', ({ params }, response) => response.type('jpeg').end(pictureFrom(params.id)))
    .get('/:id.mjpg', ({ params }, response) => {
      response.setHeader('Content-Type', 'multipart/x-mixed-replace; boundary=frame');
      streams.set(response, params.id);
      response.on('close', () => streams.delete(response));
    });

  const server = await serve(app, listenOn);
  const timer = setInterval(() => streams.forEach(sendFrame), FRAME_MS);
  const url = `http://${hostname}:${server.port}`;
  const rig = {
    mode: 'live',
    requests: [],
    streaming: () => [...streams.values()],
    cameras: Object.entries(VIEWS).map(([id, label]) => ({
      id,
      label,
      streamUrl: `${url}/${id}.mjpg`,
      snapshotUrl: `${url}/${id}.jpg`,
    })),
    stop() {
      clearInterval(timer);
      return server.stop();
    },
  };
  return rig;
}
