import { MAX_INVITE_USES } from './limits';
import { convertArabicIndicDigits, normalizeTypedText } from './typedText';

const NEAR_LIMIT_RATIO = 0.9;
const STEPPER_VALUES = [
  1, 5, 10, 25, 50, 100, 150, 200, 250, 300, 400, 500, 750, 1000, 1500,
];
// A separator counts only before three digits, so "1.000" is 1000 and "2.5" is refused.
const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([\s,.'’٬،]\d{3})+)$/;

/** Returns the whole number from 1 to MAX_INVITE_USES in `text`, or null. */
export function parseInviteLimit(text) {
  const numberText = convertArabicIndicDigits(normalizeTypedText(text));
  if (!WHOLE_NUMBER_PATTERN.test(numberText)) {
    return null;
  }
  const limit = Number(numberText.replace(/\D/g, ''));
  return limit >= 1 && limit <= MAX_INVITE_USES ? limit : null;
}

export function incrementInviteLimit(limit) {
  return STEPPER_VALUES.find((value) => value > limit) ?? MAX_INVITE_USES;
}

export function decrementInviteLimit(limit) {
  return STEPPER_VALUES.findLast((value) => value < limit) ?? 1;
}

export function isNearInviteLimit({ uses, maxUses }) {
  return uses / maxUses >= NEAR_LIMIT_RATIO;
}

/** `uses` exceeds `maxUses` after the goer has lowered the limit. */
export function computeRaisedInviteLimit({ uses, maxUses }) {
  return Math.min(2 * Math.max(uses, maxUses), MAX_INVITE_USES);
}
