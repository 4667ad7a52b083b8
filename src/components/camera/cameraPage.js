import { PLAYER_SCRIPT } from './playerScript.js';

const SNAPSHOT_EVERY_MS = 2000;

/** Room for one missed snapshot, yet a freeze still shows within five seconds. */
export const FROZEN_AFTER_MS = 4300;

const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  ...['connect-src', 'img-src', 'media-src'].map((kind) => `${kind} http: https:`),
].join('; ');

const webAddress = (address) => (/^https?:\/\//i.test(address) ? address : null);

/** The page that shows a camera on every platform, or null when it has no usable address. */
export function cameraPage(camera, lowBandwidth) {
  const streamUrl = lowBandwidth ? null : webAddress(camera.streamUrl);
  const snapshotUrl = webAddress(camera.snapshotUrl);
  if (!streamUrl && !snapshotUrl) return null;

  // With every "<" escaped, no address can close the element that holds it.
  const feed = JSON.stringify({
    streamUrl,
    snapshotUrl,
    snapshotEveryMs: SNAPSHOT_EVERY_MS,
    frozenAfterMs: FROZEN_AFTER_MS,
  }).replaceAll('<', '\\u003c');

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Camera</title>
<style>
  canvas, video { position: fixed; inset: 0; width: 100%; height: 100%; object-fit: contain; }
  video:not([src]) { display: none; }
</style>
<canvas></canvas>
<video muted playsinline></video>
<script type="application/json" id="feed">${feed}</script>
<script>${PLAYER_SCRIPT}</script>
</html>`;
}
