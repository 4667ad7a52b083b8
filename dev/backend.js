import { startStack } from '../test/emulator/stack.js';
import { startSignOnProvider } from '../test/standins/signOnProvider.js';
import { startPushRelay } from './push/relay.js';

/** Starts all that the dev entry connects to. `ports` of the result is what `openApp` takes. */
export async function startBackend({ oneProcess, host, hostname, ports = {} } = {}) {
  const { auth = 0, firestore = 0, functions = 0 } = ports;
  const stack = await startStack({ oneProcess, host, ports: { auth, firestore, functions } });
  const signOn = await startSignOnProvider({ host, hostname, port: ports.signOn });
  const pushRelay = await startPushRelay({ host, port: ports.push });
  return {
    ...stack,
    pushRelay,
    ports: { ...stack.ports, signOn: signOn.port, push: pushRelay.port },
    async stop() {
      await Promise.all([signOn.stop(), pushRelay.stop()]);
      await stack.stop();
    },
  };
}
