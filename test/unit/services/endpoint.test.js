import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { http } from '../../../functions/middleware/endpoint.js';

test('a crash is logged, but the secrets in its request reach neither log nor caller', async (t) => {
  const headers = { authorization: `Bearer ${randomUUID()}` };
  const endpoint = http({ method: 'POST' }, () => {
    throw Object.assign(new Error('The disk is full'), { config: { headers } });
  });
  const log = t.mock.method(process.stderr, 'write', () => true);
  const json = t.mock.fn();
  await endpoint({ method: 'POST', headers }, { status: () => ({ json }) });

  const logged = log.mock.calls.map((call) => call.arguments[0]).join();
  assert.match(logged, /The disk is full/);
  assert.ok(!logged.includes(headers.authorization));
  assert.deepEqual(json.mock.calls[0].arguments, [
    { error: 'Something went wrong on the server. Try again.' },
  ]);
});
