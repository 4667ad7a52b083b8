import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { connectBackend } from '../services/backend.js';
import { deviceServices } from '../services/device.js';
import * as location from '../services/location.js';
import { createSingleSignOn } from '../services/singleSignOn.js';

const NO_CRASH_REPORTS = { start() {}, stop() {}, notify() {} };

/** The services that phone and browser have in common. `persistence` is where a sign-in is kept. */
export function sharedServices({ firebase, functionsUrl, signOn }, persistence) {
  const app = initializeApp(firebase);
  // Unlike getAuth, this brings no pop-up resolver, which would load a script from Google.
  const auth = initializeAuth(app, { persistence });

  return {
    firebase: { app, auth },
    ...connectBackend({ app, auth, functionsUrl, signOnProviderId: signOn?.providerId }),
    ...deviceServices(),
    location,
    singleSignOn: signOn && createSingleSignOn(signOn),
    crashReports: NO_CRASH_REPORTS,
    /** @type {import('../services/pushChannel.js').PushChannel | null} */
    push: null,
  };
}
