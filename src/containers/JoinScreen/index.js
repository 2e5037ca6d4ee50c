import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { isCodeComplete } from '../../domain/inviteCodeEntry';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { useCodeEntry } from '../InviteCodeField/useCodeEntry';

import { CodeForm } from './CodeForm';
import { JoinForm } from './JoinForm';
import { PreviewLayout } from './PreviewLayout';
import { useInvitation } from './useInvitation';

/** `prefill` is `{ code }` from a link or a scan. Each new object replaces the entered code. */
export function JoinScreen({
  prefill,
  onScan,
  onOpenCovers,
  onOpenOwnTeam,
  onBack,
}) {
  const { t } = useTranslation('join');
  const entry = useCodeEntry(prefill?.code);
  const invitation = useInvitation(entry.code);
  const [appliedPrefill, setAppliedPrefill] = useState(prefill);
  // Held here so that the typed name survives a change of code.
  const [displayName, setDisplayName] = useState('');
  // A goer has no Covers tab until the new membership has rendered.
  useDeferredClose(invitation.redemption.isSuccess, onOpenCovers);

  useEffect(() => {
    if (isCodeComplete(entry.code)) {
      Keyboard.dismiss();
    }
  }, [entry.code]);

  if (prefill !== appliedPrefill) {
    setAppliedPrefill(prefill);
    entry.setCode(prefill?.code ?? '');
  }

  const header = <NavigationHeader title={t('title')} onBack={onBack} />;
  if (invitation.status !== 'found') {
    return (
      <CodeForm
        entry={entry}
        invitation={invitation}
        header={header}
        onScan={onScan}
      />
    );
  }

  const preview = invitation.lookup.data;
  const clearCode = () => entry.setCode('');
  if (preview.relation === 'none') {
    return (
      <JoinForm
        invitation={invitation}
        header={header}
        displayName={displayName}
        onChangeDisplayName={setDisplayName}
        onChangeCode={clearCode}
      />
    );
  }
  return (
    <PreviewLayout
      preview={preview}
      header={header}
      footer={
        <Button
          label={t(`invitePreview:${preview.relation}.action`)}
          onPress={preview.relation === 'goer' ? onOpenOwnTeam : onOpenCovers}
        />
      }
      onChangeCode={clearCode}
    />
  );
}
