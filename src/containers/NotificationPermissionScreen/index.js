import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { requestNotificationPermission } from '../../actions/notificationSettings';
import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { permissionPostponed } from '../../reducers/notifications';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';

import { SampleNotification } from './SampleNotification';
import { useExplanation } from './useExplanation';

/** Explains the system prompt: for the stretch of `teamId`, or without it for notifications in general. */
export function NotificationPermissionScreen({ teamId, onClose }) {
  const { t } = useTranslation('notificationPermission');
  const dispatch = useDispatch();
  const { title, message, allowLabel, sample } = useExplanation(teamId);
  const [isAnswered, setIsAnswered] = useState(false);
  useDeferredClose(isAnswered, onClose);

  // Postponing on display makes the back gesture and quitting the app count as "Not now".
  useEffect(() => {
    dispatch(permissionPostponed());
  }, [dispatch]);

  async function handleAllow() {
    await dispatch(requestNotificationPermission());
    setIsAnswered(true);
  }

  return (
    <Screen
      tone="flow"
      isCentered
      isFooterAlwaysPinned
      footer={
        <>
          <Button label={allowLabel} onPress={handleAllow} />
          <Button
            label={t('postpone')}
            variant="text"
            onPress={() => setIsAnswered(true)}
          />
        </>
      }
    >
      <FlowMessage illustration="reminder" title={title} message={message} />
      <SampleNotification {...sample} />
      <Text preset="caption" color="textMuted" align="center">
        {t('privacy')}
      </Text>
    </Screen>
  );
}
