import Eye from 'lucide-react-native/icons/eye';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { createTeam } from '../../actions/ownTeam';
import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { TeamNameField } from '../../components/TeamNameField';
import { isDisplayNameValid, isTeamNameValid } from '../../domain/names';
import { selectProfile } from '../../selectors/session';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';
import { useRequest } from '../../utils/hooks/useRequest';
import { DiscardGuard } from '../DiscardGuard';

export function CreateTeamScreen({ onCreated, onBack }) {
  const { t } = useTranslation('createTeam');
  const savedDisplayName = useSelector(selectProfile)?.displayName ?? '';
  const { isPending, error, sendRequest } = useRequest();
  const nameInputRef = useRef(null);
  const displayNameInputRef = useRef(null);
  const [name, setName] = useState('');
  const [displayName, setDisplayName] = useState(savedDisplayName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isCreated, setIsCreated] = useState(false);

  const submitForm = useExclusiveCallback(async () => {
    setIsSubmitted(true);
    if (!isTeamNameValid(name)) {
      nameInputRef.current.focus();
    } else if (!isDisplayNameValid(displayName)) {
      displayNameInputRef.current.focus();
    } else {
      Keyboard.dismiss();
      setIsCreated(await sendRequest(createTeam({ name, displayName })));
    }
  });

  const footer = (
    <>
      {error && <Banner variant="error" message={getErrorMessage(error)} />}
      <Button
        label={t('submit')}
        isBusy={isPending || isCreated}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      tone="flow"
      header={<NavigationHeader onBack={onBack} />}
      footer={footer}
    >
      <FlowMessage title={t('title')} message={t('message')} />
      <Banner
        icon={Eye}
        title={t('visibilityTitle')}
        message={t('visibilityMessage')}
      />
      <TeamNameField
        ref={nameInputRef}
        value={name}
        isSubmitted={isSubmitted}
        hint={t('nameHint')}
        readOnly={isPending}
        enterKeyHint="next"
        onChangeText={setName}
        onSubmitEditing={() => displayNameInputRef.current.focus()}
      />
      <DisplayNameField
        ref={displayNameInputRef}
        value={displayName}
        hint={
          savedDisplayName ? t('sharedDisplayNameHint') : t('displayNameHint')
        }
        isSubmitted={isSubmitted}
        missingMessage={t('displayNameRequired')}
        readOnly={isPending}
        autoComplete="nickname"
        onChangeText={setDisplayName}
      />
      <DiscardGuard
        message={t('discardMessage')}
        hasChanges={
          name.trim() !== '' || displayName.trim() !== savedDisplayName
        }
        isSaved={isCreated}
        onClose={isCreated ? onCreated : onBack}
      />
    </Screen>
  );
}
