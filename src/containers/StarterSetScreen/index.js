import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { LinkButton } from '../../components/LinkButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { MAX_STARTER_STORY_COUNT } from '../../domain/limits';
import { selectOwnStarters } from '../../selectors/ownStories';
import { selectNewDraftId } from '../../selectors/storyDrafts';
import { OwnStoriesGate } from '../OwnStoriesGate';
import { OwnStoryMenu } from '../OwnStoryMenu';

import { StarterList } from './StarterList';

export function StarterSetScreen({ onEdit, onPreview, onInvite, onBack }) {
  const { t } = useTranslation('starterSet');
  const starters = useSelector(selectOwnStarters);
  const newDraftId = useSelector((state) => selectNewDraftId(state, 'starter'));
  const [isReordering, setIsReordering] = useState(false);
  const [menuStoryId, setMenuStoryId] = useState(null);
  const hasPublishedStory = starters.some(
    ({ status }) => status === 'published',
  );

  const reorderButton = (
    <LinkButton
      label={isReordering ? t('common:done') : t('reorder')}
      onPress={() => setIsReordering(!isReordering)}
    />
  );
  const footer = (
    <>
      {!newDraftId && starters.length < MAX_STARTER_STORY_COUNT && (
        <Button
          variant="outlined"
          icon={Plus}
          label={t('addStory')}
          onPress={onEdit}
        />
      )}
      {hasPublishedStory ? (
        <Button label={t('inviteSenders')} onPress={onInvite} />
      ) : (
        <Button
          label={t('writeFirstStory')}
          onPress={() => onEdit(starters[0]?.id)}
        />
      )}
    </>
  );

  return (
    <OwnStoriesGate title={t('title')} onBack={onBack}>
      <Screen
        isScrollable={false}
        header={<NavigationHeader onBack={onBack} action={reorderButton} />}
        footer={!isReordering && footer}
      >
        <StarterList
          heading={
            <PageHeading
              title={t('title')}
              subtitle={hasPublishedStory ? t('subtitle') : t('firstSubtitle')}
            />
          }
          newDraftId={newDraftId}
          isReordering={isReordering}
          onEdit={onEdit}
          onOpenMenu={setMenuStoryId}
        />
        <OwnStoryMenu
          storyId={menuStoryId}
          kind="starter"
          onEdit={onEdit}
          onPreview={onPreview}
          onClose={() => setMenuStoryId(null)}
        />
      </Screen>
    </OwnStoriesGate>
  );
}
