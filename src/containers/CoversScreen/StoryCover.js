import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { PressableArea } from '../../components/PressableArea';
import { StoryImage } from '../../components/StoryImage';
import { Text } from '../../components/Text';
import { getPictureKey, TEAM_COVER_VARIANT } from '../../domain/storyPictures';
import {
  findNewestStory,
  hasUnprayedUpdate,
  selectNextStory,
} from '../../domain/storySelection';
import { selectHasNoteDraft } from '../../selectors/noteDrafts';

import { CoverIdentity } from './CoverIdentity';
import { styles } from './styles';

/** Shows the newest of `stories`, and names the one that a press opens when that is another. */
export function StoryCover({ team, stories, onOpenWalk, onOpenStoryList }) {
  const { t } = useTranslation('covers');
  const { id: teamId, name, goerName } = team;
  const hasNoteDraft = useSelector((state) =>
    selectHasNoteDraft(state, teamId),
  );
  const newestStory = findNewestStory(stories);
  const nextStory = selectNextStory(stories);
  const badge = hasUnprayedUpdate(stories) && t('newUpdate');
  const details = [
    nextStory !== newestStory && t('upNext', { title: nextStory.title }),
    hasNoteDraft && t('noteDraft'),
  ].filter(Boolean);
  const accessibleName = [name, goerName, badge, newestStory.title, ...details]
    .filter(Boolean)
    .join(', ');

  return (
    <>
      <PressableArea
        aria-label={accessibleName}
        onPress={() => onOpenWalk(teamId)}
      >
        <StoryImage
          scene={newestStory.scene}
          mediaKey={getPictureKey(newestStory)}
          variant={TEAM_COVER_VARIANT}
          style={styles.picture}
        >
          {badge && <Badge variant="highlight" label={badge} />}
        </StoryImage>
        <CoverIdentity team={team} title={newestStory.title}>
          {details.map((detail) => (
            <Text key={detail} preset="captionStrong" color="link">
              {detail}
            </Text>
          ))}
        </CoverIdentity>
      </PressableArea>
      <View style={styles.pictureOverlay}>
        <PressableArea
          aria-label={t('allStoriesLabel', { goerName })}
          onPress={() => onOpenStoryList(teamId)}
          style={styles.storyListButton}
        >
          <Badge variant="scrim" icon={List} label={t('allStories')} />
        </PressableArea>
      </View>
    </>
  );
}
