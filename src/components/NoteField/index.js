import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { TextField } from '../TextField';

export function NoteField({ goerName, ...fieldProps }) {
  const { t } = useTranslation('storyWalk');

  return (
    <TextField
      label={t('noteLabel')}
      isLabelHidden
      placeholder={t('notePlaceholder', { goerName })}
      hint={t('notePrivacy')}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      autoComplete="off"
      {...fieldProps}
    />
  );
}
