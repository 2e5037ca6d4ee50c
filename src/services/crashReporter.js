const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/** Returns an Error that holds only the name and the stack frames of `thrownValue`. */
function redactError(thrownValue) {
  const {
    name = 'Error',
    message = '',
    stack = '',
  } = typeof thrownValue?.stack === 'string' ? thrownValue : {};
  // The stack begins with the message, whose lines can have the form of a frame.
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  return Object.assign(new Error(name), {
    name,
    stack: [name, ...frames].join('\n'),
  });
}

/** `isEnabled` is false in a build without the Firebase files. */
export function createCrashReporter(isEnabled) {
  if (!isEnabled) {
    return { recordError() {} };
  }

  // Loaded here because that build does not link the native module.
  const {
    getCrashlytics,
    recordError,
  } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // `getCrashlytics` installs a global handler that reports the message, so it gets a redacted
  // error. Its rejection tracker observes only the `promise` polyfill, which Hermes does not use.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }

  return {
    recordError: (error) => recordError(crashlytics, redactError(error)),
  };
}
