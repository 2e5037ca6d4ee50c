import { useState } from 'react';

import { Screen } from '../../components/Screen';
import { useDevicePermission } from '../../utils/hooks/useDevicePermission';
import { useServices } from '../../utils/hooks/useServices';

import { ManualEntry } from './ManualEntry';
import { PermissionPrompt } from './PermissionPrompt';
import { Viewfinder } from './Viewfinder';

/** Calls `onCode` with an invite code that was scanned, or typed when there is no camera. */
export function ScannerScreen({ onCode, onClose }) {
  const { links } = useServices();
  const { status, requestPermission } = useDevicePermission('camera');
  const [isUnavailable, setIsUnavailable] = useState(false);

  if (status === null) {
    return <Screen tone="walk" />;
  }
  if (status === 'undetermined') {
    return (
      <PermissionPrompt onContinue={requestPermission} onClose={onClose} />
    );
  }
  if (status === 'denied') {
    return (
      <ManualEntry
        reason="denied"
        onAction={links.openAppSettings}
        onCode={onCode}
        onClose={onClose}
      />
    );
  }
  if (isUnavailable) {
    return (
      <ManualEntry
        reason="unavailable"
        onAction={() => setIsUnavailable(false)}
        onCode={onCode}
        onClose={onClose}
      />
    );
  }
  return (
    <Viewfinder
      onCode={onCode}
      onUnavailable={() => setIsUnavailable(true)}
      onClose={onClose}
    />
  );
}
