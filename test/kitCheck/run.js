import { spawn } from 'node:child_process';
import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';
import { LOOPBACK } from '../emulator/ports.js';
import { exitWith, SetupProblem } from '../emulator/setupProblem.js';
import { startStack } from '../emulator/stack.js';
import { checkKit } from './checkKit.js';
import { Failure } from './verdict.js';

const USAGE = 'Usage: npm run check:kit -- [--run "COMMAND"] [--host IPV4_ADDRESS] [--port PORT]';
const WARNING = `WARNING: this check STARTS MISSIONS and sends commands that a faulty kit will wrongly obey.
Use a bench rig or a simulator, never a machine that can move. It ends with the emergency stop latched.`;

const interruption = new AbortController();
const interrupt = (why) => interruption.abort(new Failure(why));

function readOptions() {
  try {
    const text = { type: 'string' };
    const { values } = parseArgs({ options: { run: text, host: text, port: text } });
    const { run, host = LOOPBACK, port = '0' } = values;
    if (!isIPv4(host)) throw new Error(`${host} is not an IPv4 address.`);
    if (!/^\d+$/.test(port) || port > 65535) throw new Error(`${port} is not a port.`);
    return { run, host, port: Number(port) };
  } catch (error) {
    throw new SetupProblem(`${error.message}\n${USAGE}`);
  }
}

function startKit(command, { base, code }) {
  // In a group of its own, so that whatever the shell starts is stopped with it. Its output goes
  // to standard error, which leaves standard output to the verdicts.
  const kit = spawn(command, {
    shell: true,
    detached: true,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, BASE: base, CODE: code },
  });
  const stop = () => process.kill(-kit.pid);
  process.on('exit', stop);
  kit.on('exit', (status, signal) => {
    process.off('exit', stop);
    interrupt(`The kit's command ended with ${signal ?? `status ${status}`}.`);
  });
}

async function printVerdicts({ run, ...listenOn }) {
  function onReady(pairing) {
    const next = run ? `Starting: ${run}` : 'Pair the kit within 10 minutes.';
    console.log(`\nBASE=${pairing.base}\nCODE=${pairing.code}\n\n${next}\n`);
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => interrupt('The check was interrupted.'));
    }
    if (run) startKit(run, pairing);
  }
  const failed = [];
  const verdicts = checkKit({ ...listenOn, signal: interruption.signal, onReady });
  for await (const { duty, result, detail } of verdicts) {
    console.log(`${result.toUpperCase()}  ${duty.padEnd(10)}  ${detail}`.trimEnd());
    if (result === 'fail') failed.push(duty);
  }
  console.log(failed.length ? `\nFailed: ${failed.join(', ')}.` : '\nThe kit passed every duty.');
  return failed.length === 0;
}

async function main() {
  const options = readOptions();
  console.log(WARNING);
  const hasStack = process.env.FIRESTORE_EMULATOR_HOST && process.env.FUNCTIONS_URL;
  if (!hasStack) console.log('\nStarting a local server...');
  const stack = hasStack ? null : await startStack();
  return printVerdicts(options).finally(() => stack?.stop());
}

process.exit((await main().catch(exitWith)) ? 0 : 1);
