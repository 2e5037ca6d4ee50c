import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '../../components/Banner';
import { CodeInput } from '../../components/CodeInput';
import {
  findInvalidInviteCharacters,
  INVITE_CODE_LENGTH,
} from '../../domain/inviteCode';
import { findLookalikeCharacters } from '../../domain/inviteCodeEntry';

// Each is a Latin keyboard without word composition, whatever the phone's language.
const KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
});

/** `entry` is the result of `useCodeEntry`. */
export function InviteCodeField({ entry, isRefused = false, ...inputProps }) {
  const { t } = useTranslation('inviteCodeField');
  const errorCharacters = isRefused
    ? findLookalikeCharacters(entry.code)
    : findInvalidInviteCharacters(entry.code);

  return (
    <>
      <CodeInput
        label={t('label')}
        length={INVITE_CODE_LENGTH}
        value={entry.code}
        hasError={isRefused || errorCharacters.length > 0}
        errorCharacters={errorCharacters}
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        onChangeText={entry.changeText}
        onSubmitEditing={entry.submitCode}
        {...inputProps}
      />
      {entry.hint && <Banner variant="error" message={entry.hint} />}
    </>
  );
}
