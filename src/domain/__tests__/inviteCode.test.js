import * as fc from 'fast-check';

import {
  findInvalidInviteCharacters,
  formatInviteCode,
  INVITE_CODE_LENGTH,
  normalizeInviteInput,
  parseInviteCode,
  parseInviteLink,
} from '../inviteCode';

import { PROPERTY_OPTIONS } from './propertyOptions';

const CODE = 'K7MQ4XRA';
const LINK = `https://app.example.org/join#${CODE}`;

const codeArbitrary = fc.stringMatching(/^[A-Z2-9]{8}$/);
const keystrokesArbitrary = fc.array(
  fc.record({
    isLowerCase: fc.boolean(),
    isFullWidth: fc.boolean(),
    separator: fc.constantFrom('', ' ', '-', '–', '\n', '\u00A0', '\u200B'),
  }),
  { minLength: INVITE_CODE_LENGTH, maxLength: INVITE_CODE_LENGTH },
);

function typeCharacter(character, { isLowerCase, isFullWidth, separator }) {
  const charCode = (
    isLowerCase ? character.toLowerCase() : character
  ).charCodeAt(0);
  return String.fromCharCode(charCode + (isFullWidth ? 0xfee0 : 0)) + separator;
}

describe('parseInviteCode', () => {
  it.each([
    ['lower case', 'k7mq4xra'],
    ['the displayed form', 'K7MQ 4XRA'],
    ['surrounding whitespace', '\n K7MQ4XRA\t'],
    ['an em dash', 'K7MQ—4XRA'],
    ['a Japanese keyboard', 'ｋ７ｍｑー４ｘｒａ'],
    ['direction marks', '\u202AK7MQ\u200F 4XRA\u202C'],
    ['quotation marks and a full stop', '“K7MQ 4XRA”.'],
    ['a link', LINK],
    ['a message', `Join us!\n${LINK}\nOr type this code: K7MQ 4XRA`],
  ])('accepts %s', (description, text) => {
    expect(parseInviteCode(text)).toBe(CODE);
  });

  it.each([
    ['no text', null],
    ['empty text', ''],
    ['7 characters', 'K7MQ4XR'],
    ['9 characters', 'K7MQ4XRAA'],
    ['the digit 0', 'K7M04XRA'],
    ['the digit 1', 'K1MQ4XRA'],
    ['a letter whose upper case is two letters', 'K7MQ4Xß'],
    ['a Cyrillic look-alike', '\u041A7MQ4XRA'],
    ['a sentence with an 8-letter word', 'We pray together'],
    ['a megabyte of unfinished links', 'https://a.org/join?'.repeat(55_000)],
  ])('rejects %s', (description, text) => {
    expect(parseInviteCode(text)).toBeNull();
  });

  it('returns any code whatever its case, width and separators', () => {
    fc.assert(
      fc.property(codeArbitrary, keystrokesArbitrary, (code, keystrokes) => {
        const text = keystrokes
          .map((keystroke, index) => typeCharacter(code[index], keystroke))
          .join('');

        expect(parseInviteCode(text)).toBe(code);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds the link inside any message', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' });

    fc.assert(
      fc.property(
        codeArbitrary,
        textArbitrary,
        textArbitrary,
        (code, prefix, suffix) => {
          const message = `${prefix} https://app.example.org/join#${code} ${suffix}`;

          expect(parseInviteCode(message)).toBe(code);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a well-formed code or null when any character is replaced', () => {
    const indexArbitrary = fc.nat(INVITE_CODE_LENGTH - 1);
    const textArbitrary = fc.oneof(
      fc.string({ maxLength: 2 }),
      fc.string({ unit: 'binary' }),
    );

    fc.assert(
      fc.property(indexArbitrary, textArbitrary, (index, replacement) => {
        const text = CODE.slice(0, index) + replacement + CODE.slice(index + 1);

        expect(String(parseInviteCode(text))).toMatch(/^(null|[A-Z2-9]{8})$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseInviteLink', () => {
  it.each([
    LINK,
    'http://192.168.1.20:8000/join#K7MQ4XRA',
    'alongside://join#K7MQ4XRA',
    'alongside:///join#K7MQ4XRA',
    'app.example.org/join#K7MQ4XRA',
    'HTTPS://APP.EXAMPLE.ORG/JOIN/#k7mq-4xra',
    'https://app.example.org/join%23K7MQ4XRA',
    'https://app.example.org/join#K7MQ%204XRA',
    'https://app.example.org/join#%E2%80%8BK7MQ4XRA',
    'https://app.example.org/join?fbclid=IwAR0&utm_term=a%20b#K7MQ4XRA',
    `${LINK}?utm_source=chat`,
    `${LINK}&s=09`,
    `(${LINK}).`,
    `_${LINK}_`,
    `请加入${LINK}谢谢`,
    `100%de acuerdo ${LINK}`,
    `https://app.example.org/join#K7M… ${LINK}`,
    `https://redirect.example.com/?u=${encodeURIComponent(LINK)}&h=AT0`,
  ])('reads the code in %s', (text) => {
    expect(parseInviteLink(text)).toBe(CODE);
  });

  it.each([
    CODE,
    'https://app.example.org/join',
    'https://app.example.org/join#K7MQ then type',
    `${LINK}A`,
    `${LINK}0`,
    'https://app.example.org/sign-in#K7MQ4XRA',
    'https://app.example.org/groups/join#K7MQ4XRA',
    'otherapp://join#K7MQ4XRA',
    'WIFI:S:Church;P:K7MQ4XRA;;',
  ])('rejects %s', (text) => {
    expect(parseInviteLink(text)).toBeNull();
  });
});

describe('normalizeInviteInput', () => {
  it.each([
    ['', ''],
    ['k7m', 'K7M'],
    ['k7mq - 4', 'K7MQ4'],
    ['k0!', 'K0!'],
  ])('converts "%s" to "%s"', (text, expected) => {
    expect(normalizeInviteInput(text)).toBe(expected);
  });
});

describe('findInvalidInviteCharacters', () => {
  it.each([
    ['k7mq-4', []],
    ['K0M1 0', ['0', '1']],
    ['K7é🙏', ['é', '🙏']],
  ])('finds in "%s" the characters %j', (text, expected) => {
    expect(findInvalidInviteCharacters(text)).toEqual(expected);
  });
});

describe('formatInviteCode', () => {
  it.each([
    [CODE, 'K7MQ 4XRA'],
    ['K7MQ4', 'K7MQ 4'],
    ['K7M', 'K7M'],
  ])('formats %s as %s', (code, expected) => {
    expect(formatInviteCode(code)).toBe(expected);
  });
});
