import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { listContentStyle, Screen } from '../../components/Screen';
import { selectOwnUpdates } from '../../selectors/ownStories';
import { selectNewDraftId } from '../../selectors/storyDrafts';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';
import { OwnStoriesGate } from '../OwnStoriesGate';
import { OwnStoryCard } from '../OwnStoryCard';
import { OwnStoryMenu } from '../OwnStoryMenu';

import { styles } from './styles';

export function UpdatesScreen({ onEdit, onPreview, onBack }) {
  const { t } = useTranslation('updates');
  const refreshControl = useRefreshControl();
  const postedIds = useSelector(selectOwnUpdates).map(({ id }) => id);
  const newDraftId = useSelector((state) => selectNewDraftId(state, 'update'));
  const [menuStoryId, setMenuStoryId] = useState(null);

  return (
    <OwnStoriesGate title={t('title')} onBack={onBack}>
      <Screen
        isScrollable={false}
        header={<NavigationHeader onBack={onBack} />}
        footer={
          <Button
            label={newDraftId ? t('continueDraft') : t('post')}
            onPress={onEdit}
          />
        }
      >
        <FlatList
          data={newDraftId ? [newDraftId, ...postedIds] : postedIds}
          keyExtractor={(storyId) => storyId}
          renderItem={({ item: storyId }) => (
            <OwnStoryCard
              storyId={storyId}
              kind="update"
              onEdit={onEdit}
              onOpenMenu={setMenuStoryId}
            />
          )}
          ListHeaderComponent={
            <PageHeading
              title={t('title')}
              subtitle={postedIds.length > 0 && t('subtitle')}
            />
          }
          ListHeaderComponentStyle={styles.heading}
          ListEmptyComponent={
            <EmptyState
              illustration="camera"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          }
          refreshControl={refreshControl}
          contentContainerStyle={listContentStyle}
        />
        <OwnStoryMenu
          storyId={menuStoryId}
          kind="update"
          onEdit={onEdit}
          onPreview={onPreview}
          onClose={() => setMenuStoryId(null)}
        />
      </Screen>
    </OwnStoriesGate>
  );
}
