import * as fc from 'fast-check';

import {
  findLookalikeCharacters,
  isCodeComplete,
  parseCodeEdit,
  parsePastedText,
} from '../inviteCodeEntry';

import { PROPERTY_OPTIONS } from './propertyOptions';

const CODE = 'K7MQ4XRA';
const LINK = `https://alongside.test/join#${CODE}`;

const partialCodeArbitrary = fc.stringMatching(/^[A-Z2-9]{0,8}$/);

describe.each([
  ['a code', 'k7mq-4xra'],
  ['a quoted code', `"${CODE}".`],
  ['a link', LINK],
  ['a link without its scheme', `alongside.test/join#${CODE}`],
  ['a message with the link', `Pray with me!\n${LINK}\nCode: K7MQ 4XRA`],
  ['a message with only the code', 'Hi Ruth, the code is K7MQ 4XRA. Love, H'],
  ['a message with a phone number', `Call 4477 3399 or type ${CODE}`],
])('%s', (description, text) => {
  it('is read from the clipboard', () => {
    expect(parsePastedText(text)).toEqual({ code: CODE });
  });

  it('replaces any characters that it is pasted after', () => {
    fc.assert(
      fc.property(partialCodeArbitrary, (currentCode) => {
        expect(parseCodeEdit(currentCode, currentCode + text)).toEqual({
          code: CODE,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('replaces a selection of its own first characters', () => {
    expect(parseCodeEdit('K7M', text)).toEqual({ code: CODE });
  });
});

it.each([
  [' \n', 'empty'],
  ['https://alongside.test/join#K7MQ', 'linkWithoutCode'],
  ['https://example.org/menu', 'linkWithoutCode'],
  ['https://example.org/orders/K7MQ4XRA', 'linkWithoutCode'],
  ['Thank you for praying with us', 'textWithoutCode'],
  ['Either K7MQ 4XRA or W3PD 9HTC', 'textWithoutCode'],
  ['Please JOIN SOON, dear friends', 'textWithoutCode'],
])('rejects pasted %j as %s', (text, rejection) => {
  expect(parsePastedText(text)).toEqual({ rejection });
});

it.each([
  ['K7', 'K7m', { code: 'K7M' }],
  ['K7MQ', 'K7MQ ', { code: 'K7MQ' }],
  ['K7MQ', 'K7MQ 4xra', { code: CODE }],
  ['K7', 'K70', { code: 'K70' }],
  ['K', '', { code: '' }],
  [CODE, `${CODE}A`, { rejection: 'tooLong' }],
])('reads the edit from %j to %j as %j', (currentCode, text, expected) => {
  expect(parseCodeEdit(currentCode, text)).toEqual(expected);
});

it('never yields more than eight characters', () => {
  fc.assert(
    fc.property(
      partialCodeArbitrary,
      fc.string({ unit: 'binary' }),
      (currentCode, text) => {
        const { code = '' } = parseCodeEdit(currentCode, currentCode + text);

        expect([...code].length).toBeLessThanOrEqual(8);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([
  [CODE, true],
  ['K7MQ4XR', false],
  ['K7M04XRA', false],
])('isCodeComplete(%j) is %s', (code, expected) => {
  expect(isCodeComplete(code)).toBe(expected);
});

it.each([
  [CODE, []],
  ['KOMO4XR5', ['O', '5']],
  ['IOS5Z2B8', [...'IOS5Z2B8']],
])('finds the distinct look-alikes of %s', (code, expected) => {
  expect(findLookalikeCharacters(code)).toEqual(expected);
});
