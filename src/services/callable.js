import { unanswered } from './failure.js';

async function readText(body, onProgress) {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let text = '';
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    text += part.value;
    onProgress?.(text.length);
  }
  return text;
}

/**
 * Sends requests in Firebase's callable protocol. The SDK's `httpsCallable` shows no progress and
 * leaves a request that has timed out under way, where it holds one of a phone's few connections
 * and may still be sent when the signal returns.
 */
export function callableSender(functionsUrl, validToken) {
  async function exchange(name, data, { signal, onProgress }) {
    const token = await validToken();
    const response = await fetch(`${functionsUrl}/${name}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: data ?? null }),
      signal,
    });
    return JSON.parse(await readText(response.body, onProgress));
  }

  return async (...request) => {
    const answer = await exchange(...request).catch((error) => ({ error }));
    if (answer?.result !== undefined) return answer.result;
    // The server puts a sentence in every refusal. A token that aged on the way is the link's fault.
    const cause = answer?.error;
    const refused = cause?.details?.sentence && cause.status !== 'UNAUTHENTICATED';
    throw refused ? new Error(cause.details.sentence, { cause }) : unanswered(cause);
  };
}
