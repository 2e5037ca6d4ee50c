const CREDENTIALS_KEY = 'session';

// The iOS keychain survives an uninstall, and this key in ordinary storage does not.
const INSTALLATION_MARKER_KEY = 'installationMarker';

/** Resolves to `{ token, userId }`, or to null if this installation has no session. */
export async function readCredentials({ secureStorage, storage }) {
  const value = await secureStorage.getItem(CREDENTIALS_KEY);
  const storageKeys = await storage.getAllKeys();
  return value && storageKeys.includes(INSTALLATION_MARKER_KEY)
    ? JSON.parse(value)
    : null;
}

export async function writeCredentials(
  { secureStorage, storage },
  credentials,
) {
  await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

/** Removing the marker ends the session even if the keychain refuses the removal. */
export function deleteCredentials({ secureStorage, storage }) {
  return Promise.all([
    storage.removeItem(INSTALLATION_MARKER_KEY),
    secureStorage.removeItem(CREDENTIALS_KEY),
  ]);
}
