import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';

export function PermissionPrompt({ onContinue, onClose }) {
  const { t } = useTranslation('scanner');

  return (
    <Screen
      tone="flow"
      isCentered
      header={<NavigationHeader onClose={onClose} />}
      footer={
        <>
          <Button label={t('undetermined.action')} onPress={onContinue} />
          <Button variant="outlined" label={t('typeCode')} onPress={onClose} />
        </>
      }
    >
      <FlowMessage
        illustration="camera"
        title={t('undetermined.title')}
        message={t('undetermined.message')}
      />
    </Screen>
  );
}
