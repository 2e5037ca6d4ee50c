import { format } from 'node:util';

// React Navigation's stack and the draggable list still use this API.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

const unexpectedMessages = [];

function recordMessage(...args) {
  const message = format(...args);
  if (!LIBRARY_WARNING_PATTERN.test(message)) {
    unexpectedMessages.push(message);
  }
}

Object.assign(console, { error: recordMessage, warn: recordMessage });

// Throwing from the console method itself would be caught by React or by the code under test.
afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
