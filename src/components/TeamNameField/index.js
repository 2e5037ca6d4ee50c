import { useTranslation } from 'react-i18next';

import {
  MAX_TEAM_NAME_LENGTH,
  MIN_TEAM_NAME_LENGTH,
} from '../../domain/limits';
import { isTeamNameValid } from '../../domain/names';
import { TextField } from '../TextField';

/** Reports a short `value` only once the form `isSubmitted`. */
export function TeamNameField({ value, isSubmitted, ...fieldProps }) {
  const { t } = useTranslation('teamNameField');
  const hasError = isSubmitted && !isTeamNameValid(value);

  return (
    <TextField
      label={t('label')}
      value={value}
      maxLength={MAX_TEAM_NAME_LENGTH}
      error={
        hasError
          ? t('tooShort', { minLength: MIN_TEAM_NAME_LENGTH })
          : undefined
      }
      autoCapitalize="words"
      autoComplete="off"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
