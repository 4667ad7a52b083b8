import { createApi } from './api.js';
import { createAuth } from './auth.js';
import { createProfile } from './profile.js';

/** The services that talk to the farm's Firebase project. */
export function connectBackend({ app, auth, functionsUrl, signOnProviderId }) {
  const account = createAuth(auth, signOnProviderId);
  return {
    auth: account,
    api: createApi(app, functionsUrl, account),
    profile: createProfile(app),
  };
}
