import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlyticsGlobalHandler = jest.fn();

const serializeError = (error) =>
  JSON.stringify(error, Object.getOwnPropertyNames(error));

beforeEach(() => {
  jest.clearAllMocks();
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsGlobalHandler);
    return { isCrashlyticsCollectionEnabled: true };
  });
});

it('does not start Crashlytics in a build without the Firebase files', () => {
  createCrashReporter(false).recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('reports the type and the stack frames', () => {
  createCrashReporter(true).recordError(new RangeError('failure'));

  expect(recordError.mock.lastCall[1].stack).toMatch(
    /^RangeError\n\s+at .*crashReporter\.test\.js/,
  );
});

it.each([
  ['a message', new Error('Note from Ruth')],
  [
    'a message line in the form of a frame',
    new Error('Note\n    at Ruth (home:1:2)'),
  ],
  ['a cause', new Error('failure', { cause: 'Ruth' })],
  ['a thrown string', 'Ruth'],
  ['a thrown object', { name: 'Ruth', data: 'Ruth' }],
])('reports no text from %s', (description, thrownValue) => {
  createCrashReporter(true).recordError(thrownValue);

  expect(serializeError(recordError.mock.lastCall[1])).not.toContain('Ruth');
});

it('redacts an uncaught error before the handler of Crashlytics receives it', () => {
  createCrashReporter(true);

  ErrorUtils.reportFatalError(new TypeError('Note from Ruth'));

  expect(crashlyticsGlobalHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'TypeError' }),
    true,
  );
});
