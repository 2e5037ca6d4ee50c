import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { editStoryDraft } from '../../actions/storyDrafts';
import {
  findInvalidField,
  findMediaViolation,
} from '../../domain/storyValidation';
import { selectStory } from '../../selectors/stories';
import {
  selectNewDraftId,
  selectStoryDraft,
} from '../../selectors/storyDrafts';
import { useServices } from '../../utils/hooks/useServices';

import { useMediaPicker } from './useMediaPicker';
import { useStorySubmission } from './useStorySubmission';

/** The state of both editors. Without `storyId`, it resumes the kept draft of `kind` or starts one. */
export function useStoryForm(kind, storyId) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const newDraftId = useSelector((state) => selectNewDraftId(state, kind));
  const [id] = useState(() => storyId ?? newDraftId ?? createId());
  const story = useSelector((state) => selectStory(state, id));
  const draft = useSelector((state) => selectStoryDraft(state, id, kind));
  const picker = useMediaPicker(draft);
  const submission = useStorySubmission();
  const [areMissingFieldsShown, setAreMissingFieldsShown] = useState(false);
  const [isMediaSheetOpen, setIsMediaSheetOpen] = useState(false);
  const [focusRequest, setFocusRequest] = useState(null);

  const focusField = (fieldName) => setFocusRequest({ fieldName });

  /** `overrides` replace fields of the draft for this attempt only. */
  async function submitForm({ status, successTitle, overrides }) {
    const submittedDraft = { ...draft, ...overrides };
    const invalidField = findInvalidField(submittedDraft, status);
    setAreMissingFieldsShown(status === 'published');

    if (findMediaViolation(submittedDraft.media)) {
      Keyboard.dismiss();
      setIsMediaSheetOpen(true);
    } else if (invalidField) {
      focusField(invalidField.name);
    } else {
      Keyboard.dismiss();
      await submission.submitDraft(submittedDraft, { status, successTitle });
    }
  }

  return {
    story,
    draft,
    picker,
    submission,
    areMissingFieldsShown,
    focusRequest,
    isMediaSheetOpen,
    setIsMediaSheetOpen,
    focusField,
    editDraft: (changes) => dispatch(editStoryDraft(draft, changes)),
    submitForm,
  };
}
