import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

/**
 * The `curl` examples of a page under docs/, in order. Each is a function that runs it, as
 * written, with the given variables and resolves with what it printed.
 */
export function curlExamples(page) {
  const text = readFileSync(new URL(`../../docs/${page}`, import.meta.url), 'utf8');
  return [...text.matchAll(/^```sh\n(.*?)^```$/gms)]
    .map(([, script]) => script)
    .filter((script) => /^curl /m.test(script))
    .map((script) => async (variables) => {
      const env = { PATH: process.env.PATH, BASE: process.env.FUNCTIONS_URL, ...variables };
      return (await promisify(execFile)('sh', ['-ec', script], { env })).stdout;
    });
}
