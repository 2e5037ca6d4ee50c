import {
  normalizeSignInCode,
  parseEmailAddress,
  parseSignInLink,
} from '../signInInput';

const TOKEN = '-q3Zx_9LmT0aVb7Kc1RdYe5NfUg2HiWj8Po4Sk6Xl_-';
const LINK = `https://app.example.org/sign-in#${TOKEN}`;

describe('parseSignInLink', () => {
  it.each([
    LINK,
    `alongside://sign-in#${TOKEN}`,
    `http://localhost:8000/sign-in?utm_source=mail#${TOKEN}`,
    `<${LINK}>.`,
    `https://scanner.example.com/?url=${encodeURIComponent(LINK)}&data=05`,
  ])('reads the token in %s', (url) => {
    expect(parseSignInLink(url)).toBe(TOKEN);
  });

  it.each([
    null,
    TOKEN,
    'https://app.example.org/sign-in#',
    'https://app.example.org/sign-in#!',
    'https://app.example.org/join#K7MQ4XRA',
  ])('rejects %s', (url) => {
    expect(parseSignInLink(url)).toBeNull();
  });
});

describe('normalizeSignInCode', () => {
  it.each([
    '048291',
    ' 048 291\n',
    '048–291',
    '0 4 8 2 9 1',
    '048\u200B\u00A0291',
    '０４８２９１',
    '٠٤٨٢٩١',
    '۰۴۸۲۹۱',
    'Your number is 048 291. It expires in 15 minutes.',
    'Within 15 minutes, type 048291.',
    '048 291\n15 minutes left',
    '048291 - 15 minutes left',
  ])('reads the code in %j', (text) => {
    expect(normalizeSignInCode(text)).toBe('048291');
  });

  it.each([
    ['', ''],
    ['abc', ''],
    ['048 2', '0482'],
    ['04x', '04'],
  ])('converts the partial input "%s" to "%s"', (text, expected) => {
    expect(normalizeSignInCode(text)).toBe(expected);
  });

  it('does not truncate a longer number into a code', () => {
    expect(normalizeSignInCode('0482917')).toBe('0482917');
  });

  it('does not join unrelated numbers into a code', () => {
    expect(normalizeSignInCode('15 March 2027')).toBe('15');
  });
});

describe('parseEmailAddress', () => {
  it.each([
    ' ruth@example.org\n',
    '\u200Eruth@example.org\u200B',
    'ruth＠example．org',
    'ruth@example.org.',
    'mailto:ruth@example.org',
    'MAILTO:ruth@example.org?subject=Hello',
    '"Miller, Ruth" <ruth@example.org>;',
    'Ruth <mailto:ruth@example.org>',
  ])('reads the address in %j', (text) => {
    expect(parseEmailAddress(text)).toBe('ruth@example.org');
  });

  it.each(["Ruth.O'Neil+team@mail.example.co.uk", 'josé@bücher.example'])(
    'leaves %s unchanged',
    (address) => {
      expect(parseEmailAddress(address)).toBe(address);
    },
  );

  it.each([
    '',
    'ruth',
    '@example.org',
    'ruth@example',
    'ruth@example,org',
    'ruth@example..org',
    'ruth@@example.org',
    'ruth miller@example.org',
    'Ruth <ruth@example.org>, Sam <sam@example.org>',
    'ruth@example.org\nBcc: sam@example.org',
  ])('rejects %j', (text) => {
    expect(parseEmailAddress(text)).toBeNull();
  });

  it('rejects an address over 254 characters', () => {
    expect(parseEmailAddress(`${'a'.repeat(243)}@example.org`)).toBeNull();
  });
});
