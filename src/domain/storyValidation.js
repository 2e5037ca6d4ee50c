import {
  MAX_CAPTION_LENGTH,
  MAX_PRAYER_PROMPT_LENGTH,
  MAX_STEP_LENGTH,
  MAX_STORY_TITLE_LENGTH,
  MAX_UPLOAD_BYTES,
  MAX_VIDEO_DURATION_SECONDS,
} from './limits';
import { listWrittenSteps } from './storyDraft';
import { countCharacters } from './text';

export const getStepFieldName = (stepIndex) => `steps.${stepIndex}`;

/** Returns the text fields of `draft` with their rules, in the order of the form. */
export function listTextFields(draft) {
  const hasWrittenStep = listWrittenSteps(draft).length > 0;
  return [
    {
      name: 'title',
      value: draft.title,
      maxLength: MAX_STORY_TITLE_LENGTH,
      isMissing: !draft.title.trim(),
    },
    ...draft.steps.map((step, index) => ({
      name: getStepFieldName(index),
      value: step,
      maxLength: draft.kind === 'update' ? MAX_CAPTION_LENGTH : MAX_STEP_LENGTH,
      isMissing: index === 0 && !hasWrittenStep,
    })),
    {
      name: 'prayerPrompt',
      value: draft.prayerPrompt,
      maxLength: MAX_PRAYER_PROMPT_LENGTH,
      isMissing: !draft.prayerPrompt.trim(),
    },
  ];
}

/** Returns the first field that prevents saving `draft` with `status`, or undefined. */
export function findInvalidField(draft, status) {
  return listTextFields(draft).find(
    ({ value, maxLength, isMissing }) =>
      countCharacters(value) > maxLength ||
      (isMissing && status === 'published'),
  );
}

/** @returns {'tooLong' | 'tooLarge' | null} */
export function findMediaViolation(media) {
  if (media?.durationSeconds > MAX_VIDEO_DURATION_SECONDS) {
    return 'tooLong';
  }
  return media?.byteCount > MAX_UPLOAD_BYTES ? 'tooLarge' : null;
}
