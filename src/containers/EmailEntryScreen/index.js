import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSignInEmail } from '../../actions/signIn';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { parseEmailAddress } from '../../domain/signInInput';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';
import { useRequest } from '../../utils/hooks/useRequest';

/** `onContinue` receives the address that has a sign-in email. */
export function EmailEntryScreen({ onContinue, onBack }) {
  const { t } = useTranslation('emailEntry');
  const { isPending, error, sendRequest, clearError } = useRequest();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const email = parseEmailAddress(text);
  const errorCode = getErrorCode(error);

  function changeText(nextText) {
    setText(nextText);
    setIsMalformed(false);
    clearError();
  }

  const submitAddress = useExclusiveCallback(async () => {
    setIsMalformed(!email);
    if (email && (await sendRequest(requestSignInEmail(email)))) {
      onContinue(email);
    }
  });

  const footer = (
    <>
      <Button label={t('submit')} isBusy={isPending} onPress={submitAddress} />
      {errorCode === 'sign_in_email_rate_limited' && (
        <Button
          variant="text"
          label={t('enterExistingCode')}
          onPress={() => onContinue(email)}
        />
      )}
    </>
  );

  return (
    <Screen
      tone="flow"
      header={<NavigationHeader onBack={onBack} />}
      footer={footer}
    >
      <FlowMessage title={t('title')} message={t('message')} />
      <TextField
        label={t('label')}
        value={text}
        hint={t('hint')}
        error={
          isMalformed || errorCode === 'invalid_request'
            ? t('malformed')
            : getErrorMessage(error)
        }
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={() => submitAddress()}
      />
    </Screen>
  );
}
