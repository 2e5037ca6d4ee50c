import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { listTextFields } from '../../domain/storyValidation';

/** The field `name` of `form`, with its limit, its error and its guiding question. */
export function StoryTextField({ form, name, missingMessage, ...fieldProps }) {
  const { story, draft, submission, focusRequest } = form;
  const { t } = useTranslation('storyGuides');
  const inputRef = useRef(null);
  const { value, maxLength, isMissing } = listTextFields(draft).find(
    (field) => field.name === name,
  );

  useEffect(() => {
    if (focusRequest?.fieldName === name) {
      inputRef.current.focus();
    }
  }, [focusRequest, name]);

  return (
    <TextField
      ref={inputRef}
      value={value}
      maxLength={maxLength}
      placeholder={t(`${story?.template ?? draft.kind}.${name}`)}
      error={isMissing && form.areMissingFieldsShown ? missingMessage : null}
      readOnly={submission.isBusy}
      autoCapitalize="sentences"
      autoComplete="off"
      {...fieldProps}
    />
  );
}
