import { runInNewContext } from 'node:vm';

/** A JPEG's skeleton around `scene`, with a thumbnail that has start and end marks of its own. */
export const aJpeg = (scene) =>
  Buffer.from(`ffd8 ffe10006ffd8ffd9 ffda0002 ${scene} ffd9`.replaceAll(' ', ''), 'hex');

/**
 * Runs the page that a mocked WebView was given against an MJPEG camera. The camera sends whatever
 * `camera.next()` gives every 200 ms, a few bytes at a time.
 */
export function runCameraPage({ source: { html }, onMessage }, camera) {
  const [feed, script] = [...html.matchAll(/<script.*?>(.*?)<\/script>/gs)].map((tag) => tag[1]);
  const drawn = [];

  const fetch = jest.fn(async (_url, { signal }) => {
    let unsent = [];
    async function read() {
      while (unsent.length === 0) {
        await new Promise((resolve) => setTimeout(resolve, 200));
        if (signal.aborted) throw new Error('Aborted');
        const jpeg = camera.next();
        unsent = jpeg ? [...Buffer.from('--frame\r\n\r\n'), ...jpeg] : [];
      }
      return { value: unsent.splice(0, 3) };
    }
    const headers = { get: () => 'multipart/x-mixed-replace; boundary=frame' };
    return { ok: true, headers, body: { getReader: () => ({ read }) } };
  });

  const page = {
    ReactNativeWebView: { postMessage: (data) => onMessage({ nativeEvent: { data } }) },
    document: {
      getElementById: () => ({ textContent: feed }),
      querySelector: () => ({ getContext: () => ({ drawImage: ({ jpeg }) => drawn.push(jpeg) }) }),
    },
    Blob: Array,
    createImageBitmap: async ([[bytes]]) => ({ jpeg: Buffer.from(bytes), close() {} }),
    AbortController,
    fetch,
    setTimeout,
    clearTimeout,
  };
  runInNewContext(script, { ...page, window: page });
  return { drawn, fetch };
}
