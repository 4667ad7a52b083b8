import { relative, resolve } from 'node:path';
import { LOOPBACK } from './ports.js';
import { FUNCTIONS_PATH, PROJECT_ID } from './project.js';

const FUNCTIONS_DIR = resolve(import.meta.dirname, '../../functions');

/** Every port that the Firebase CLI opens. Left out, it would take the same ones for each stack. */
export const ANY_PORTS = {
  auth: 0,
  firestore: 0,
  functions: 0,
  websocket: 0,
  hub: 0,
  logging: 0,
  eventarc: 0,
  tasks: 0,
};

/** The `firebase.json` for a stack that runs in `folder`. */
export const firebaseJson = ({ folder, host, ports }) => ({
  functions: { source: relative(folder, FUNCTIONS_DIR) },
  emulators: {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK, port: ports.hub },
    logging: { host: LOOPBACK, port: ports.logging },
    eventarc: { host: LOOPBACK, port: ports.eventarc },
    tasks: { host: LOOPBACK, port: ports.tasks },
    ui: { enabled: false },
    singleProjectMode: false,
  },
});

/** What a process needs in its environment to use the stack. */
export const stackEnv = (ports) => ({
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FUNCTIONS_URL: `http://${LOOPBACK}:${ports.functions}${FUNCTIONS_PATH}`,
  METADATA_SERVER_DETECTION: 'none',
});
