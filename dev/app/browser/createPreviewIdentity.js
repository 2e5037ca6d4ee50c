import { createFakeId } from '../fakes/createFakeId';

/** The dev server signs the ID token in place of Apple or Google. */
export function createPreviewIdentity(apiUrl) {
  async function requestCredential(provider) {
    const nonce = createFakeId();
    const response = await fetch(`${apiUrl}/dev/id-tokens`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, nonce }),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/id-tokens returned status=${response.status}`);
    }
    const { idToken } = await response.json();
    return { idToken, nonce };
  }

  return { providers: ['apple', 'google'], requestCredential };
}
