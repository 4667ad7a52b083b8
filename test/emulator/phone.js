import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectBackend } from '../../src/services/backend.js';
import { createAppStore } from '../../src/store/index.js';
import { makeDevice } from '../standins/device.js';
import { until } from './until.js';

/**
 * The app's real services and store with no screens, signed in and live. `base` is where it finds
 * the functions. Handing in the `device` of an earlier phone is opening the app on it again.
 */
export async function openPhone(login, { base = process.env.FUNCTIONS_URL, device } = {}) {
  const app = initializeApp(
    { apiKey: 'local', projectId: process.env.GCLOUD_PROJECT },
    randomUUID(),
  );
  const auth = initializeAuth(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(app), host, Number(port));

  const backend = connectBackend({ app, auth, functionsUrl: base });
  await backend.auth.signIn(login.email, login.password);
  const services = { ...(device ?? makeDevice()), ...backend };
  let stop;

  function launch() {
    const { store, actions, now, start } = createAppStore(services);
    stop = start();
    return { store, actions, now, state: store.getState };
  }

  const phone = {
    ...launch(),
    shows: (what, read, timeoutMs) => until(what, () => read(phone.state()), timeoutMs),
    /** Sends a command as a screen would, with what this phone is showing. */
    tap(machineId, kind, missionId) {
      if (kind === 'estop') return phone.actions.emergencyStop(machineId);
      const { machines, missions } = phone.state();
      const { stopCount, currentMissionId } = machines[machineId];
      const mission = missions[missionId ?? currentMissionId];
      const seen = { missionId: mission?.id, hash: mission?.hash, stopCount };
      return phone.actions.sendCommand(machineId, kind, seen);
    },
    /** Kills the app and opens it again, without waiting for it to be live. */
    relaunch() {
      stop();
      Object.assign(phone, launch());
    },
    close() {
      stop();
      return deleteApp(app);
    },
  };
  try {
    await phone.shows('the farm', ({ link, historyLoaded }) => link === 'live' && historyLoaded);
  } catch (error) {
    await phone.close();
    throw error;
  }
  return phone;
}
