const VARIANTS = ['development', 'release'];
const DEFAULT_API_URL = 'http://localhost:8000';
const DEFAULT_APP_ID = 'app.alongside.mobile';

function parseApiUrl(value, isRelease) {
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(value || DEFAULT_API_URL);
  if (!protocols.includes(url?.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `EXPO_PUBLIC_API_URL="${value}" must be an ${isRelease ? 'https' : 'http or https'} origin without a path, such as https://alongside.example.org`,
    );
  }
  return url;
}

/** Validates the environment variables that docs/phone-build.md lists. */
function readBuildSettings(environment) {
  const readVariable = (name) => environment[name]?.trim() ?? '';

  const variant = readVariable('APP_VARIANT') || 'development';
  if (!VARIANTS.includes(variant)) {
    throw new Error(
      `APP_VARIANT="${variant}" must be ${VARIANTS.join(' or ')}`,
    );
  }
  const isRelease = variant === 'release';

  const buildNumber = readVariable('APP_BUILD_NUMBER') || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(
      `APP_BUILD_NUMBER="${buildNumber}" must be a positive integer`,
    );
  }

  const apiUrl = parseApiUrl(readVariable('EXPO_PUBLIC_API_URL'), isRelease);
  return {
    isRelease,
    buildNumber,
    appId: readVariable('APP_ID') || DEFAULT_APP_ID,
    apiUrl: apiUrl.origin,
    // Both platforms verify app links over https only.
    appLinkHost: apiUrl.protocol === 'https:' ? apiUrl.hostname : undefined,
    clientIds: {
      apple: readVariable('APPLE_CLIENT_ID'),
      google: readVariable('GOOGLE_CLIENT_ID'),
    },
  };
}

module.exports = { readBuildSettings };
