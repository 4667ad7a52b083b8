const FILLED = /\S/;
const WEB_ADDRESS = /^https?:\/\/\S+$/;

const REQUIRED = {
  apiKey: {
    name: 'EXPO_PUBLIC_FIREBASE_API_KEY',
    shape: FILLED,
    meaning: "The Firebase project's web API key.",
  },
  projectId: {
    name: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    shape: FILLED,
    meaning: "The Firebase project's id.",
  },
  functionsUrl: {
    name: 'EXPO_PUBLIC_FUNCTIONS_URL',
    shape: WEB_ADDRESS,
    meaning: 'Where the functions are deployed: https://REGION-PROJECT.cloudfunctions.net',
  },
};

/** Single sign-on is optional, but needs all three or none. */
const SIGN_ON = {
  issuer: {
    name: 'EXPO_PUBLIC_SIGN_ON_ISSUER',
    shape: WEB_ADDRESS,
    meaning: "The OpenID Connect provider's address, starting with https://",
  },
  clientId: {
    name: 'EXPO_PUBLIC_SIGN_ON_CLIENT_ID',
    shape: FILLED,
    meaning: 'The client id that the provider gave this app.',
  },
  providerId: {
    name: 'EXPO_PUBLIC_SIGN_ON_PROVIDER_ID',
    shape: FILLED,
    meaning: "The provider's id in Firebase Authentication, such as oidc.company",
  },
};

// Expo fills these in at build time, and only where the whole name is written out.
const builtIn = () => ({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  issuer: process.env.EXPO_PUBLIC_SIGN_ON_ISSUER,
  clientId: process.env.EXPO_PUBLIC_SIGN_ON_CLIENT_ID,
  providerId: process.env.EXPO_PUBLIC_SIGN_ON_PROVIDER_ID,
  bugsnagKey: process.env.EXPO_PUBLIC_BUGSNAG_KEY,
});

const withoutEndSlash = (address) => address.replace(/\/+$/, '');

/** Either `{ settings }`, or `{ problems }` naming each setting that is missing or malformed. */
export function readSettings(values = builtIn()) {
  const wantsSignOn = Object.keys(SIGN_ON).some((key) => values[key]);
  const problems = Object.entries({ ...REQUIRED, ...(wantsSignOn && SIGN_ON) })
    .filter(([key, { shape }]) => !shape.test(values[key] ?? ''))
    .map(([key, { name, meaning }]) => ({ name, meaning, missing: !values[key] }));
  if (problems.length > 0) return { problems };

  const { apiKey, projectId, functionsUrl, issuer, clientId, providerId, bugsnagKey } = values;
  return {
    settings: {
      firebase: { apiKey, projectId },
      functionsUrl: withoutEndSlash(functionsUrl),
      signOn: wantsSignOn ? { issuer: withoutEndSlash(issuer), clientId, providerId } : null,
      bugsnagKey: bugsnagKey || null,
    },
  };
}
