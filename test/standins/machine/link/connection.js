/** The kit's HTTP client for one boot. */
export function createConnection(base, secret) {
  const underWay = new Set();
  let closed = false;

  return {
    /**
     * Resolves with `{ status, text }`, or with null if the request failed or was given up. A post
     * has `patienceMs` in all, and a download that long between chunks. `onText` takes the chunks
     * of a stream.
     */
    async request(path, { body, patienceMs, onText }) {
      if (closed) return null;
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), patienceMs);
      underWay.add(controller);
      try {
        const response = await fetch(`${base}/${path}`, {
          method: body ? 'POST' : 'GET',
          headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
          signal: controller.signal,
        });
        const decoder = new TextDecoder();
        let text = '';
        for await (const bytes of response.body) {
          controller.signal.throwIfAborted();
          if (!body) timer.refresh();
          const chunk = decoder.decode(bytes, { stream: true });
          if (onText) onText(chunk);
          else text += chunk;
        }
        return closed ? null : { status: response.status, text };
      } catch {
        return null;
      } finally {
        clearTimeout(timer);
        underWay.delete(controller);
      }
    },

    close() {
      closed = true;
      for (const controller of underWay) controller.abort();
    },
  };
}
