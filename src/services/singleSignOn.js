import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

const REASONS = {
  access_denied: 'Your sign-in provider did not let this account in.',
  ERR_WEB_BROWSER_BLOCKED: 'The browser blocked the sign-in window. Allow pop-ups for this site.',
};
const OTHER_REASON = 'Your sign-in provider could not be reached, or did not finish the sign-in.';

/** OpenID Connect's code flow with PKCE, in the system's browser sheet or a pop-up window. */
export function createSingleSignOn({ issuer, clientId }) {
  // Kept, so that a retry opens its window while the browser still counts it as part of the tap.
  let discovery;

  async function askProvider() {
    discovery ??= await fetchDiscoveryAsync(issuer);
    const nonce = randomUUID();
    const redirectUri = makeRedirectUri({ path: 'sign-on' });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email', 'profile'],
      // On a shared phone, the provider must not wave the next person in as the last.
      prompt: Prompt.Login,
      // Firebase is given the nonce itself, and expects its hash in the token.
      extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
    });

    const answer = await request.promptAsync(discovery);
    if (answer.type === 'error') throw answer.error;
    if (answer.type !== 'success') return null;

    const extraParams = { code_verifier: request.codeVerifier };
    const grant = { clientId, redirectUri, code: answer.params.code, extraParams };
    const { idToken } = await exchangeCodeAsync(grant, discovery);
    return { idToken, nonce };
  }

  return {
    /** Gives `{ idToken, nonce }`, or null when the person closed the provider's page. */
    authorize: () =>
      askProvider().catch((cause) => {
        throw new Error(REASONS[cause.code] ?? OTHER_REASON, { cause });
      }),
  };
}
