import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '../../components/Banner';
import { CodeInput } from '../../components/CodeInput';
import { INVITE_CODE_LENGTH } from '../../domain/inviteCode';

// Each is a Latin keyboard without word composition, whatever the phone's language.
const KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
});

/** `entry` is the result of `useCodeEntry`. */
export function InviteCodeField({ entry, hasError = false, ...inputProps }) {
  const { t } = useTranslation('inviteCodeField');

  return (
    <>
      <CodeInput
        label={t('label')}
        length={INVITE_CODE_LENGTH}
        value={entry.code}
        hasError={hasError}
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
