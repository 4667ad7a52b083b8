import { accessFromClaims } from '@swathline/domain/access.js';
import {
  OAuthProvider,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { UNREACHABLE } from './failure.js';

// A token lasts an hour, so this leaves room for several renewals to fail.
const RENEW_EVERY_MS = 10 * 60_000;

const NO_MATCH = 'The e-mail address or password is wrong.';
const REASONS = {
  'auth/invalid-credential': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/invalid-email': 'This is not an e-mail address.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/account-exists-with-different-credential':
    'This address signs in with a password. Use "Forgot password?" to set one.',
  'auth/too-many-requests': 'There were too many tries. Wait a few minutes.',
  'auth/network-request-failed': UNREACHABLE,
};

function explain(cause) {
  throw new Error(REASONS[cause.code] ?? 'The sign-in service refused the request.', { cause });
}

export function createAuth(auth, signOnProviderId) {
  let token = null;

  return {
    /** The last ID token, for a request that must not wait for a new one. */
    tokenAtHand: () => token,

    async validToken() {
      await auth.authStateReady();
      return auth.currentUser?.getIdToken();
    },

    /** Calls `onUser` with `{ id, email }` or null, at start and with every new token. */
    watchUser(onUser) {
      const renew = () => auth.currentUser?.getIdToken(true).catch(() => {});
      const renewal = setInterval(renew, RENEW_EVERY_MS);
      const stop = onIdTokenChanged(auth, async (user) => {
        onUser(user && { id: user.uid, email: user.email });
        token = user && (await user.getIdToken().catch(() => token));
      });
      return () => {
        clearInterval(renewal);
        stop();
      };
    },

    /** The role and farm in a fresh ID token. */
    async renewAccess() {
      await auth.authStateReady();
      const { claims } = await auth.currentUser.getIdTokenResult(true).catch(explain);
      return accessFromClaims(claims);
    },

    signIn: (email, password) =>
      signInWithEmailAndPassword(auth, email.trim(), password).catch(explain),

    signInWithProvider({ idToken, nonce }) {
      const provider = new OAuthProvider(signOnProviderId);
      const credential = provider.credential({ idToken, rawNonce: nonce });
      return signInWithCredential(auth, credential).catch(explain);
    },

    // Whether an address has an account is nobody else's business.
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email.trim()).catch(
        (error) => error.code === 'auth/user-not-found' || explain(error),
      ),

    signOut: () => signOut(auth),
  };
}
