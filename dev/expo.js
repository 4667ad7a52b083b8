import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SetupProblem } from '../test/emulator/setupProblem.js';
import { until } from '../test/emulator/until.js';

export const DEV_PROJECT = import.meta.dirname;

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Gives a folder with a project's optimised bundles, which lasts as long as this process. */
export async function exportProject(project, flags) {
  const folder = join(project, '.cache', randomUUID());
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  const workers = ['--max-workers', availableParallelism()];
  const args = [CLI, 'export', '--output-dir', folder, ...workers, ...flags];
  await promisify(execFile)(process.execPath, args, { cwd: project, env });
  return folder;
}

/** Serves the dev entry until this process ends. Resolves once the web bundle has been built. */
export async function startExpo({ port, lan }) {
  const flags = ['--port', port, lan ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, [CLI, 'start', DEV_PROJECT, ...flags], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => expo.kill());
  expo.stdout.resume();

  const url = `http://localhost:${port}`;
  const read = async (path) => (await fetch(url + path)).text();
  const firstPage = () => {
    if (expo.exitCode !== null) throw new SetupProblem('Expo did not start, for the reason above.');
    return read('/').catch(() => null);
  };
  const page = await until('Expo', firstPage, 120_000);
  await read(page.match(/<script src="([^"]+)"/)[1]);
  expo.stdout.pipe(process.stdout);
  return url;
}
