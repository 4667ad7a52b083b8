import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, realpath, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { firebaseJson } from './config.js';
import { findProgram, requireJava, SetupProblem } from './setupProblem.js';
import { until } from './until.js';

// The first run downloads the Firestore emulator.
const START_TIMEOUT_MS = 600_000;

const HOLD = `node "${join(import.meta.dirname, 'hold.js')}"`;

async function prepareFolder({ host, ports }) {
  const folder = await realpath(await mkdtemp(join(tmpdir(), 'swathline-')));
  await mkdir(join(folder, 'configstore'));
  const files = {
    'firebase.json': JSON.stringify(firebaseJson({ folder, host, ports })),
    // Keeps the CLI from fetching its message of the day.
    'configstore/firebase-tools.json': JSON.stringify({ motd: { fetched: Date.now() } }),
  };
  for (const [name, text] of Object.entries(files)) await writeFile(join(folder, name), text);
  return folder;
}

/** Runs the emulators named in `only` with the `firebase` on PATH, in a folder of their own. */
export async function startFirebaseCli({ only, host, ports, projectId }) {
  const firebase = findProgram(
    ['firebase'],
    'The Firebase CLI is not on PATH: install it with "npm install -g firebase-tools@14".',
  );
  requireJava();

  const folder = await prepareFolder({ host, ports });
  const logPath = join(folder, 'emulators.log');
  const log = await open(logPath, 'w');
  const cli = spawn(
    firebase,
    ['emulators:exec', '--only', only.join(), '--project', projectId, HOLD],
    {
      cwd: folder,
      // A process group of its own, which hold.js ends and Ctrl-C does not reach.
      detached: true,
      stdio: ['pipe', log.fd, log.fd],
      env: {
        ...process.env,
        STACK_FOLDER: folder,
        XDG_CONFIG_HOME: folder,
        NO_UPDATE_NOTIFIER: '1',
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Each stream holds a process of the Functions emulator until its lease ends.
        STREAM_LEASE_SECONDS: '20',
        // Java's optimising compiler doubles a fresh emulator's CPU, which real timeouts cannot spare.
        JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      },
    },
  );
  const exited = once(cli, 'exit');
  await log.close();

  const isReady = () => {
    if ((cli.exitCode ?? cli.signalCode) === null) return existsSync(join(folder, 'ready'));
    throw new SetupProblem(`The Firebase emulators did not start, and ${logPath} says why.`);
  };
  await until('the Firebase emulators', isReady, START_TIMEOUT_MS);

  return {
    logPath,
    async stop() {
      cli.stdin.end();
      await exited;
    },
  };
}
