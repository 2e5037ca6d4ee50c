import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createIdentity } from '../identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const API_URL = 'https://alongside.test';
const identity = createIdentity({
  apiUrl: API_URL,
  clientIds: { apple: 'apple-client', google: 'google-client' },
});

function setCallbackParams(params) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return {
      type: 'success',
      url: `alongside://oauth?${new URLSearchParams({ state, ...params })}`,
    };
  });
}

const getAuthorizationParams = () =>
  Object.fromEntries(
    new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams,
  );

beforeEach(() => {
  setCallbackParams({ id_token: 'id-token' });
});

it('lists only the providers that have a client id', () => {
  const { providers } = createIdentity({
    apiUrl: API_URL,
    clientIds: { apple: '', google: 'google-client' },
  });

  expect(providers).toEqual(['google']);
});

it.each([
  ['apple', 'code id_token'],
  ['google', 'id_token'],
])('asks %s to post "%s" to the server', async (provider, responseType) => {
  await identity.requestCredential(provider);

  expect(getAuthorizationParams()).toMatchObject({
    client_id: `${provider}-client`,
    redirect_uri: `${API_URL}/auth/oauth/callback`,
    response_mode: 'form_post',
    response_type: responseType,
  });
});

it('waits for the redirect to the app scheme', async () => {
  await identity.requestCredential('google');

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    'alongside://oauth',
  );
});

it('sends the provider the SHA-256 digest of the nonce that it returns', async () => {
  const { nonce } = await identity.requestCredential('google');

  expect(getAuthorizationParams().nonce).toBe(
    createHash('sha256').update(nonce).digest('hex'),
  );
});

it('returns the token, code and name from Apple', async () => {
  setCallbackParams({
    id_token: 'id-token',
    code: 'authorization-code',
    user: JSON.stringify({ name: { firstName: 'Ruth', lastName: 'Okafor' } }),
  });

  expect(await identity.requestCredential('apple')).toMatchObject({
    idToken: 'id-token',
    authorizationCode: 'authorization-code',
    displayName: 'Ruth Okafor',
  });
});

it('rejects a response with another state', async () => {
  setCallbackParams({ id_token: 'id-token', state: 'another-state' });

  await expect(identity.requestCredential('google')).rejects.toMatchObject({
    code: 'state_mismatch',
  });
});

it.each(['cancel', 'dismiss'])(
  'returns null for the browser result %s',
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await identity.requestCredential('google')).toBeNull();
  },
);

it.each([
  ['google', 'access_denied'],
  ['apple', 'user_cancelled_authorize'],
])('returns null when %s reports %s', async (provider, error) => {
  setCallbackParams({ error });

  expect(await identity.requestCredential(provider)).toBeNull();
});
