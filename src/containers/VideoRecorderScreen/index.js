import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { useDevicePermission } from '../../utils/hooks/useDevicePermission';
import { useServices } from '../../utils/hooks/useServices';

import { Viewfinder } from './Viewfinder';

/** @param {{ reason: 'undetermined' | 'denied' | 'unavailable' }} props */
function CameraNotice({ reason, onAction, onClose }) {
  const { t } = useTranslation('videoRecorder', { keyPrefix: reason });
  return (
    <Screen
      tone="flow"
      isCentered
      header={<NavigationHeader onClose={onClose} />}
      footer={<Button label={t('action')} onPress={onAction} />}
    >
      <FlowMessage
        illustration="camera"
        title={t('title')}
        message={t('message')}
      />
    </Screen>
  );
}

/** Records a video for the update draft `storyId`, and closes once it is attached. */
export function VideoRecorderScreen({ storyId, onClose }) {
  const { links } = useServices();
  const camera = useDevicePermission('camera');
  const microphone = useDevicePermission('microphone');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const statuses = [camera.status, microphone.status];

  async function requestPermissions() {
    await camera.requestPermission();
    await microphone.requestPermission();
  }

  if (statuses.includes(null)) {
    return <Screen tone="walk" />;
  }
  if (camera.status === 'denied') {
    return (
      <CameraNotice
        reason="denied"
        onAction={links.openAppSettings}
        onClose={onClose}
      />
    );
  }
  if (statuses.includes('undetermined')) {
    return (
      <CameraNotice
        reason="undetermined"
        onAction={requestPermissions}
        onClose={onClose}
      />
    );
  }
  if (isUnavailable) {
    return (
      <CameraNotice
        reason="unavailable"
        onAction={() => setIsUnavailable(false)}
        onClose={onClose}
      />
    );
  }
  return (
    <Viewfinder
      storyId={storyId}
      isMuted={microphone.status === 'denied'}
      onUnavailable={() => setIsUnavailable(true)}
      onClose={onClose}
    />
  );
}
