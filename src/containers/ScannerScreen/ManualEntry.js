import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { isCodeComplete } from '../../domain/inviteCodeEntry';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { InviteCodeField } from '../InviteCodeField';
import { useCodeEntry } from '../InviteCodeField/useCodeEntry';

/** @param {{ reason: 'denied' | 'unavailable' }} props */
export function ManualEntry({ reason, onCode, onAction, onClose }) {
  const { t } = useTranslation('scanner', { keyPrefix: reason });
  const hasLargeText = useHasLargeText();
  const entry = useCodeEntry();
  useDeferredClose(isCodeComplete(entry.code), () => onCode(entry.code));

  return (
    <Screen
      tone="flow"
      isCentered
      header={<NavigationHeader onClose={onClose} />}
      footer={
        <Button variant="outlined" label={t('action')} onPress={onAction} />
      }
    >
      <FlowMessage
        illustration={!hasLargeText && 'camera'}
        title={t('title')}
        titlePreset="title"
        message={t('message')}
      />
      <InviteCodeField entry={entry} />
    </Screen>
  );
}
