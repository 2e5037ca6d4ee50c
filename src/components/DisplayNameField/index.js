import { useTranslation } from 'react-i18next';

import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/limits';
import { isDisplayNameValid } from '../../domain/names';
import { TextField } from '../TextField';

/** Shows `missingMessage` for a blank `value` only once the form `isSubmitted`. */
export function DisplayNameField({
  value,
  isSubmitted,
  missingMessage,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const hasError = isSubmitted && !isDisplayNameValid(value);

  return (
    <TextField
      label={t('displayName')}
      value={value}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      error={hasError ? missingMessage : undefined}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
