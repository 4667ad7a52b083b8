import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import App from '../App.js';
import { FUNCTIONS_PATH, PROJECT_ID } from '../test/emulator/project.js';
import { DEV_PORTS } from './ports.js';
import { createLocalPushChannel } from './push/channel.js';

/** Starts the app on one platform's services, connected to the emulators and stand-ins on `host`. */
export function openApp(createServices, host, ports = DEV_PORTS) {
  const urlOf = (name) => `http://${host}:${ports[name]}`;
  const services = createServices({
    firebase: { apiKey: 'any', projectId: PROJECT_ID },
    functionsUrl: urlOf('functions') + FUNCTIONS_PATH,
    signOn: { issuer: urlOf('signOn'), clientId: 'swathline', providerId: 'oidc.local' },
    bugsnagKey: null,
  });
  connectAuthEmulator(services.firebase.auth, urlOf('auth'), { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(services.firebase.app), host, ports.firestore);

  const root = <App services={{ ...services, push: createLocalPushChannel(urlOf('push')) }} />;
  registerRootComponent(() => root);
}
