import { AuthRequest, Prompt } from 'expo-auth-session';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

// The provider posts to the server's callback, which redirects here.
const RETURN_URL = 'alongside://oauth';

const CANCELLATION_ERROR_CODES = ['access_denied', 'user_cancelled_authorize'];

const PROVIDERS = {
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    // The server exchanges the code for the token that it revokes on account deletion.
    responseType: 'code id_token',
    scopes: ['name', 'email'],
  },
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'id_token',
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
  },
};

// Apple sends `user` on the first authorization only.
function parseDisplayName(userJson) {
  const name = userJson ? JSON.parse(userJson).name : null;
  return (
    [name?.firstName, name?.lastName].filter(Boolean).join(' ') || undefined
  );
}

/** @returns {import('./types').Identity} */
export function createIdentity({ apiUrl, clientIds }) {
  async function requestCredential(provider) {
    const { authorizationEndpoint, ...providerOptions } = PROVIDERS[provider];
    // The ID token holds only the digest, so an app that intercepts RETURN_URL cannot sign in.
    const nonce = randomUUID();
    const nonceDigest = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      nonce,
    );
    const request = new AuthRequest({
      ...providerOptions,
      clientId: clientIds[provider],
      redirectUri: `${apiUrl}/auth/oauth/callback`,
      state: randomUUID(),
      usePKCE: false,
      extraParams: { nonce: nonceDigest, response_mode: 'form_post' },
    });

    // `request.promptAsync` would wait for `redirectUri` instead of RETURN_URL.
    const authorizationUrl = await request.makeAuthUrlAsync({
      authorizationEndpoint,
    });
    const browserResult = await openAuthSessionAsync(
      authorizationUrl,
      RETURN_URL,
    );
    if (browserResult.type !== 'success') {
      return null;
    }

    const { error, params } = request.parseReturnUrl(browserResult.url);
    if (CANCELLATION_ERROR_CODES.includes(error?.code)) {
      return null;
    }
    if (error) {
      throw error;
    }
    return {
      idToken: params.id_token,
      nonce,
      authorizationCode: params.code || undefined,
      displayName: parseDisplayName(params.user),
    };
  }

  return {
    providers: Object.keys(PROVIDERS).filter((provider) => clientIds[provider]),
    requestCredential,
  };
}
