const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: a long `email` then wraps before the @ instead of inside a word. */
export function addEmailBreakPoint(email) {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
