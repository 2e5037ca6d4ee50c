import Clipboard from 'lucide-react-native/icons/clipboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FlowMessage } from '../../components/FlowMessage';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { InviteCodeField } from '../InviteCodeField';

import { LookupStatus } from './LookupStatus';
import { useStyles } from './styles';

export function CodeForm({ entry, invitation, header, onScan }) {
  const { t } = useTranslation('join');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef(null);
  const isIncomplete = invitation.status === 'incomplete';
  const isRefused = invitation.status === 'notActive';

  function clearCode() {
    entry.setCode('');
    inputRef.current.focus();
  }

  return (
    <Screen
      tone="flow"
      header={header}
      footer={
        isRefused && <Button label={t('changeCode')} onPress={clearCode} />
      }
    >
      <Text color="textMuted" align="center">
        {t('instruction')}
      </Text>
      <InviteCodeField
        ref={inputRef}
        entry={entry}
        hasError={isRefused}
        // At large text the keyboard would cover the Scan and Paste buttons.
        autoFocus={isIncomplete && !hasLargeText}
      />
      {!isIncomplete && (
        <LookupStatus code={entry.code} invitation={invitation} />
      )}
      {invitation.status !== 'checking' && (
        <ButtonRow>
          <Button
            variant="outlined"
            icon={ScanLine}
            label={t('scan')}
            onPress={onScan}
          />
          <Button
            variant="outlined"
            icon={Clipboard}
            label={t('paste')}
            onPress={entry.pasteText}
          />
        </ButtonRow>
      )}
      {isIncomplete && (
        <View style={styles.help}>
          <FlowMessage
            illustration="invite"
            title={t('helpTitle')}
            titlePreset="title"
            message={t('helpMessage')}
          />
        </View>
      )}
    </Screen>
  );
}
