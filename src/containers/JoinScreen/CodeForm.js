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

import { LookupFailure } from './LookupFailure';
import { NotActiveNotice } from './NotActiveNotice';
import { PreviewSkeleton } from './PreviewSkeleton';
import { useStyles } from './styles';

/** Every state of Join that has no preview. The code stays visible and editable in each. */
export function CodeForm({ entry, invitation, header, onScan }) {
  const { t } = useTranslation('join');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef(null);
  const { status, lookup, lookUpCode } = invitation;
  const isIncomplete = status === 'incomplete';
  const isRefused = status === 'notActive';
  const canRetry = status === 'rateLimited' || status === 'failed';

  function clearCode() {
    entry.setCode('');
    inputRef.current.focus();
  }

  const footer = canRetry ? (
    <Button label={t('common:retry')} onPress={lookUpCode} />
  ) : (
    isRefused && <Button label={t('clearCode')} onPress={clearCode} />
  );

  return (
    <Screen tone="flow" header={header} footer={footer} isFooterAlwaysPinned>
      <Text color="textMuted" align="center">
        {t(isIncomplete ? 'instruction' : 'enteredCode')}
      </Text>
      <InviteCodeField
        ref={inputRef}
        entry={entry}
        isRefused={isRefused}
        // At large text the keyboard would cover the Scan and Paste buttons.
        autoFocus={isIncomplete && !hasLargeText}
      />
      {status === 'checking' && <PreviewSkeleton />}
      {(canRetry || status === 'offline') && (
        <LookupFailure status={status} error={lookup.error} />
      )}
      {isRefused && <NotActiveNotice code={entry.code} onRetry={lookUpCode} />}
      {(isIncomplete || isRefused) && (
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
        <View style={styles.centeredMessage}>
          <FlowMessage
            illustration={!hasLargeText && 'invite'}
            title={t('helpTitle')}
            titlePreset="title"
            message={t('helpMessage')}
          />
        </View>
      )}
    </Screen>
  );
}
