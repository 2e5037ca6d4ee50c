import { createNextResult } from './createNextResult';

export function createFakeIdentity() {
  const { setResult, takeResult } = createNextResult();

  return {
    providers: ['apple', 'google'],
    requestCredential: (provider) =>
      takeResult({
        idToken: `${provider}-id-token`,
        nonce: `${provider}-nonce`,
      }),

    /** Takes a credential, null for a cancelled prompt, or an Error for a failure. */
    setNextCredential: setResult,
  };
}
