import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useCodeSignIn } from '../../auth/useCodeSignIn';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SIGN_IN_CODE_LENGTH } from '../../domain/signInInput';
import { addEmailBreakPoint } from '../../utils/addEmailBreakPoint';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';

import { CodeStatus } from './CodeStatus';
import { styles } from './styles';

export function SignInCodeScreen({ email, onChangeAddress, onBack }) {
  const { t } = useTranslation('signInCode');
  const signIn = useCodeSignIn(email);
  const hasLargeText = useHasLargeText();

  // The iOS number pad has no key that closes it, and it covers the buttons.
  useEffect(() => {
    if (signIn.isBlocked) {
      Keyboard.dismiss();
    }
  }, [signIn.isBlocked]);

  return (
    <Screen tone="flow" header={<NavigationHeader onBack={onBack} />}>
      <View>
        <FlowMessage
          illustration={!hasLargeText && 'mail'}
          title={t('title')}
          message={t('instruction')}
        />
        <Text preset="bodyStrong" align="center" style={styles.address}>
          {addEmailBreakPoint(email)}
        </Text>
      </View>
      <CodeInput
        label={t('label')}
        length={SIGN_IN_CODE_LENGTH}
        value={signIn.code}
        hasError={Boolean(signIn.errorMessage)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={signIn.changeCode}
      />
      <CodeStatus
        isVerifying={signIn.isVerifying}
        errorMessage={signIn.errorMessage}
      />
      <View style={styles.buttons}>
        {signIn.canRetry ? (
          <Button
            label={t('common:retry')}
            onPress={signIn.retryVerification}
          />
        ) : (
          <Button
            variant="outlined"
            label={t('resend')}
            isBusy={signIn.isResending}
            isDisabled={signIn.isVerifying}
            onPress={signIn.resendEmail}
          />
        )}
        <Button
          variant="text"
          label={t('changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
    </Screen>
  );
}
