import { LinearGradient } from 'expo-linear-gradient';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { StoryImage } from '../../components/StoryImage';
import { Text } from '../../components/Text';
import { getPictureKey } from '../../domain/storyPictures';
import { findNewestStory } from '../../domain/storySelection';
import { selectOwnPublishedStories } from '../../selectors/ownStories';
import { palettes } from '../../theme';

import { useStyles } from './styles';

const DEFAULT_SCENE = 'mountains';

const buildScrimColors = (hexAlphas) =>
  hexAlphas.map((alpha) => palettes.walk.background + alpha);

// Over a white photo, white text has a contrast of 3 at alpha 85, and of 4.5 at alpha AD.
const STATUS_BAR_SCRIM = buildScrimColors(['A6', '73', '2E', '0A', '00']);
const FADE_SCRIM = buildScrimColors(['00', '0D', '2E', '5C', '85']);
const TITLE_SCRIM = buildScrimColors(['85', 'B8', 'CC', 'D9']);

/** Shows the picture that senders see on the team cover. `senderCount` is undefined until loaded. */
export function TeamHero({ name, senderCount, onRename }) {
  const { t } = useTranslation('teamHome');
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const newestStory = findNewestStory(useSelector(selectOwnPublishedStories));

  return (
    <StoryImage
      scene={newestStory?.scene ?? DEFAULT_SCENE}
      mediaKey={getPictureKey(newestStory)}
      style={styles.hero}
    >
      <LinearGradient colors={STATUS_BAR_SCRIM} style={{ paddingTop }}>
        <View style={styles.heroControls}>
          <IconButton
            variant="scrim"
            icon={Pencil}
            label={t('rename.title')}
            onPress={onRename}
          />
        </View>
      </LinearGradient>
      <LinearGradient colors={FADE_SCRIM} style={styles.heroFade} />
      <LinearGradient colors={TITLE_SCRIM}>
        <View style={styles.heroTitles}>
          <Text
            role="heading"
            preset="heading"
            color="onMedia"
            style={styles.teamName}
          >
            {name}
          </Text>
          <Text color="onMedia" style={styles.senderCount}>
            {senderCount !== undefined &&
              t('senderCount', { count: senderCount })}
          </Text>
        </View>
      </LinearGradient>
    </StoryImage>
  );
}
