import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { selectGoerTeam } from '../../selectors/teams';
import { DiscardGuard } from '../DiscardGuard';

import { AvatarField } from './AvatarField';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen({ onClose }) {
  const { t } = useTranslation('profile');
  const form = useProfileForm();
  const isGoer = Boolean(useSelector(selectGoerTeam));

  const footer = (
    <>
      {form.saveError && <Banner variant="error" message={form.saveError} />}
      <Button
        label={t('common:save')}
        isBusy={form.isSaving}
        onPress={form.hasChanges ? form.submitForm : onClose}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title={t('title')} onBack={onClose} />}
      isFooterAlwaysPinned
      footer={footer}
    >
      <AvatarField form={form} />
      <DisplayNameField
        value={form.name}
        isSubmitted={form.isSubmitted}
        missingMessage={t('nameRequired')}
        readOnly={form.isSaving}
        onChangeText={form.setName}
      />
      <Banner
        icon={Eye}
        title={t('visibilityTitle')}
        message={isGoer ? t('goerVisibility') : t('senderVisibility')}
      />
      <DiscardGuard
        message={t('discardMessage')}
        hasChanges={form.hasChanges}
        isSaved={form.isSaved}
        onClose={onClose}
      />
    </Screen>
  );
}
