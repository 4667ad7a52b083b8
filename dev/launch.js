// npm run dev: the emulators, the stand-ins, the demo farm and Expo.

import { connectPlanner } from '../functions/services/farms.js';
import { freePorts } from '../test/emulator/ports.js';
import { exitWith } from '../test/emulator/setupProblem.js';
import { startCameras } from '../test/standins/camera/index.js';
import { startPlanner } from '../test/standins/planner.js';
import { startBackend } from './backend.js';
import { startControls } from './controls/server.js';
import { LOGINS, PASSWORD } from './demo/logins.js';
import { seedDemoFarm } from './demo/seed.js';
import { startExpo } from './expo.js';
import { readOptions } from './options.js';
import { DEV_PORTS as ports } from './ports.js';

let backend;
let stopping = false;

/** Whatever has not been started yet, or is not named here, ends with this process. */
async function stop() {
  if (stopping) return;
  stopping = true;
  console.log('\nStopping…');
  await backend?.stop();
  process.exit();
}

async function startFarm({ oneProcess, host, hostname, taskFolder }) {
  backend = await startBackend({ oneProcess, host, hostname, ports });
  console.log('Making the demo farm…');
  const cameraRig = await startCameras({ host, hostname, port: ports.cameras });
  const farm = await seedDemoFarm(cameraRig.cameras);
  if (taskFolder) {
    farm.planner = await startPlanner({ entries: farm.planner.entries, folder: taskFolder });
    await connectPlanner(farm.orgId, farm.planner);
  }
  return startControls({ farm, cameraRig, pushRelay: backend.pushRelay }, ports.controls);
}

async function launch() {
  const options = readOptions();
  await freePorts(ports, options.host);
  console.log('Starting the emulators and Expo. This takes a minute or two…');
  const [controls, appUrl] = await Promise.all([
    startFarm(options),
    startExpo({ port: ports.app, lan: options.lan }),
  ]);

  const phone = options.lan
    ? `exp://${options.hostname}:${ports.app} in Expo Go`
    : 'start with: npm run dev -- --lan';
  const emails = Object.values(LOGINS).map(({ email }) => email);
  console.log(`
Swathline is running. Ctrl-C stops everything.

  App              ${appUrl}
  Sign in as       ${emails.join(', ')}
  Password         ${PASSWORD}
  Faults and time  ${controls.url}
  On a phone       ${phone}
  Emulator log     ${backend.logPath}
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
await launch().catch((error) => stopping || exitWith(error));
