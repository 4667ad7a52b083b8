/**
 * What runs inside the camera page. It is text because Hermes keeps no function's source. It posts
 * `frame` or `snapshot` for each new picture and `lost` when the feed breaks, then tries again.
 */
export const PLAYER_SCRIPT = `
const { streamUrl, snapshotUrl, snapshotEveryMs, frozenAfterMs } = JSON.parse(
  document.getElementById('feed').textContent,
);
const FIRST_PICTURE_WITHIN_MS = 8000;
const RETRY_AFTER_MS = 2000;
const [START_OF_IMAGE, END_OF_IMAGE, START_OF_SCAN] = [0xd8, 0xd9, 0xda];

const canvas = document.querySelector('canvas');
const video = document.querySelector('video');
const post = (word) =>
  window.ReactNativeWebView ? ReactNativeWebView.postMessage(word) : parent.postMessage(word, '*');
const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// A camera that sends no CORS header gives an opaque reply: it is there, but cannot be read.
function ask(url, signal) {
  const options = { signal, credentials: 'omit', cache: 'no-store' };
  return fetch(url, options).catch(() => fetch(url, { ...options, mode: 'no-cors' }));
}

function draw(picture) {
  Object.assign(canvas, { width: picture.width, height: picture.height });
  canvas.getContext('2d').drawImage(picture, 0, 0);
}

// A working sensor never gives the same bytes twice, but a hung encoder does.
let shown = [];
async function drawIfNew(jpeg) {
  if (jpeg.length === shown.length && jpeg.every((byte, at) => byte === shown[at])) return false;
  const picture = await createImageBitmap(new Blob([jpeg]));
  draw(picture);
  picture.close();
  shown = jpeg;
  return true;
}

function findMarker(bytes, marker, from) {
  let at = bytes.indexOf(0xff, from);
  while (at >= 0 && bytes[at + 1] !== marker) at = bytes.indexOf(0xff, at + 1);
  return at;
}

// Steps over the header's segments, since one may hold a thumbnail with an end mark of its own.
function splitAtJpeg(bytes) {
  const start = findMarker(bytes, START_OF_IMAGE, 0);
  if (start < 0) return null;
  let at = start + 2;
  while (at + 3 < bytes.length && bytes[at + 1] !== START_OF_SCAN) {
    at += 2 + bytes[at + 2] * 256 + bytes[at + 3];
  }
  const end = findMarker(bytes, END_OF_IMAGE, at);
  return end < 0 ? null : [bytes.subarray(start, end + 2), bytes.subarray(end + 2)];
}

async function playMjpeg(reader, beat) {
  let rest = new Uint8Array(0);
  let frames = 0;
  for (let chunk; (chunk = (await reader.read()).value); ) {
    const bytes = new Uint8Array(rest.length + chunk.length);
    bytes.set(rest);
    bytes.set(chunk, rest.length);
    rest = bytes;
    let newest;
    for (let parts; (parts = splitAtJpeg(rest)); ) [newest, rest] = parts;
    // A frozen camera may greet each new connection with the last picture that it took.
    if (newest && (await drawIfNew(newest)) && ++frames > 1) beat('frame');
  }
}

function playVideo(signal, beat) {
  return new Promise((resolve, reject) => {
    let playedTo = 0;
    video.ontimeupdate = () => {
      if (video.currentTime > playedTo) beat('frame');
      playedTo = video.currentTime;
    };
    video.onended = resolve;
    video.onerror = signal.onabort = reject;
    video.src = streamUrl;
    video.play().catch(reject);
  }).finally(() => {
    video.ontimeupdate = null;
    video.removeAttribute('src');
    video.load();
  });
}

async function drawSnapshot(signal) {
  const reply = await ask(snapshotUrl, signal);
  if (reply.ok) return drawIfNew(new Uint8Array(await reply.arrayBuffer()));
  if (reply.type !== 'opaque') throw new Error('Refused');
  const image = new Image();
  image.src = snapshotUrl + (snapshotUrl.includes('?') ? '&' : '?') + 'at=' + Date.now();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = signal.onabort = reject;
  });
  draw(image);
  return true;
}

async function playSnapshots(signal, beat) {
  for (;;) {
    const due = wait(snapshotEveryMs);
    if (await drawSnapshot(signal)) beat('snapshot');
    await due;
  }
}

async function playStream(signal, beat) {
  const probe = new AbortController();
  signal.addEventListener('abort', () => probe.abort());
  const reply = await ask(streamUrl, probe.signal);
  if (reply.ok && /^multipart/i.test(reply.headers.get('Content-Type'))) {
    return playMjpeg(reply.body.getReader(), beat);
  }
  probe.abort();
  if (reply.ok) return playVideo(signal, beat);
  // MJPEG that cannot be read could freeze unnoticed, so its snapshots are shown instead.
  if (reply.type === 'opaque') {
    return playVideo(signal, beat).catch(() => snapshotUrl && playSnapshots(signal, beat));
  }
}

(async () => {
  for (;;) {
    const attempt = new AbortController();
    const giveUpIn = (ms) => setTimeout(() => attempt.abort(), ms);
    let patience = giveUpIn(FIRST_PICTURE_WITHIN_MS);
    const beat = (kind) => {
      clearTimeout(patience);
      patience = giveUpIn(kind === 'frame' ? frozenAfterMs : FIRST_PICTURE_WITHIN_MS);
      post(kind);
    };
    await (streamUrl ? playStream : playSnapshots)(attempt.signal, beat).catch(() => {});
    attempt.abort();
    post('lost');
    await wait(RETRY_AFTER_MS);
  }
})();
`;
