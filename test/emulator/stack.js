import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startChild } from './child.js';
import { ANY_PORTS, stackEnv } from './config.js';
import { startFirebaseCli } from './firebaseCli.js';
import { freePorts, LOOPBACK } from './ports.js';

const here = (path) => join(import.meta.dirname, path);

/** With no rules the emulator would allow everything. */
async function loadRules(projectId, port) {
  const rules = await readFile(here('../../firestore.rules'), 'utf8');
  const firestore = { host: LOOPBACK, port, rules };
  await (await initializeTestEnvironment({ projectId, firestore })).cleanup();
}

// Enough for an Emergency Stop beside a pending command, and for the first look at a mission.
const WARMED = [
  'sendCommand',
  'sendCommand',
  'emergencyStop',
  'liveStream',
  'getRoute',
  'getTrail',
];

/**
 * The Functions emulator takes seconds to start a process, and needs one for each request under
 * way. These calls are refused, but leave their processes running.
 */
const warmUp = (functionsUrl) =>
  Promise.all(
    WARMED.map((name) =>
      fetch(`${functionsUrl}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      }).then((response) => response.text()),
    ),
  );

/**
 * Starts Auth, Firestore with its rules, the functions and their schedules, on free ports unless
 * `ports` names `auth`, `firestore` or `functions`. The addresses go into `process.env`, where
 * `firebase-admin`, farm.js and child processes find them.
 *
 * With `oneProcess` the functions are served as production serves them, and can be killed and
 * started again on the same port. Without, the Functions emulator serves them.
 */
export async function startStack({ oneProcess = true, host = LOOPBACK, ports: wanted } = {}) {
  const ports = await freePorts({ ...ANY_PORTS, ...wanted }, host);
  const env = stackEnv(ports);
  const projectId = env.GCLOUD_PROJECT;
  const only = oneProcess ? ['auth', 'firestore'] : ['auth', 'firestore', 'functions'];
  const cli = await startFirebaseCli({ only, host, ports, projectId });
  Object.assign(process.env, env);

  const children = {};
  const start = async (name) => {
    children[name] = await startChild(here(`${name}.js`), {
      ...env,
      HOST: host,
      PORT: ports.functions,
    });
  };
  const stack = {
    env,
    ports,
    functionsUrl: env.FUNCTIONS_URL,
    logPath: cli.logPath,
    functionsPid: () => children.functionsHost.pid,
    startFunctions: () => start('functionsHost'),
    killFunctions: () => children.functionsHost.kill(),
    async stop() {
      await Promise.all(Object.values(children).map((child) => child.kill()));
      await cli.stop();
    },
  };

  try {
    await Promise.all([
      loadRules(projectId, ports.firestore),
      oneProcess ? stack.startFunctions() : warmUp(stack.functionsUrl),
      start('scheduler'),
    ]);
  } catch (error) {
    await stack.stop();
    throw error;
  }
  return stack;
}
