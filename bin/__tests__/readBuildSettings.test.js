import { readBuildSettings } from '../../plugins/readBuildSettings';

it.each([
  undefined,
  'http://alongside.test',
  'alongside.test',
  'https://alongside.test/api',
])('refuses a release build with EXPO_PUBLIC_API_URL=%s', (apiUrl) => {
  const environment = { APP_VARIANT: 'release', EXPO_PUBLIC_API_URL: apiUrl };

  expect(() => readBuildSettings(environment)).toThrow(
    'must be an https origin',
  );
});

it.each([
  ['APP_VARIANT', 'production'],
  ['APP_BUILD_NUMBER', '1.2'],
])('refuses %s=%s', (name, value) => {
  expect(() => readBuildSettings({ [name]: value })).toThrow(name);
});

it('normalizes the case, whitespace and trailing slash of the API URL', () => {
  const { apiUrl } = readBuildSettings({
    EXPO_PUBLIC_API_URL: ' HTTPS://Alongside.test/ ',
  });

  expect(apiUrl).toBe('https://alongside.test');
});

it('accepts a cleartext API URL for a development build', () => {
  const { apiUrl } = readBuildSettings({
    EXPO_PUBLIC_API_URL: 'http://laptop.test:8000',
  });

  expect(apiUrl).toBe('http://laptop.test:8000');
});
