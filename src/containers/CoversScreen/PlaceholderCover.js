import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { selectRefreshError } from '../../selectors/cache';
import { selectAreStoriesLoaded } from '../../selectors/stories';

import { CoverIdentity } from './CoverIdentity';
import { PICTURE_HEIGHT, styles } from './styles';

/** For a team whose stories are loading, could not be loaded, or do not exist. */
export function PlaceholderCover({ team }) {
  const { t } = useTranslation('covers');
  const refreshError = useSelector(selectRefreshError);
  const areStoriesLoaded = useSelector((state) =>
    selectAreStoriesLoaded(state, team.id),
  );

  if (!areStoriesLoaded && !refreshError) {
    return (
      <>
        <Skeleton height={PICTURE_HEIGHT} radius={0} />
        <CoverIdentity team={team} title={t('storiesLoading')} />
      </>
    );
  }
  const key = areStoriesLoaded ? 'placeholders.empty' : 'placeholders.failed';
  return (
    <>
      <CoverIdentity team={team} title={t(`${key}.title`)} />
      <Text color="textMuted" style={styles.message}>
        {t(`${key}.message`, { goerName: team.goerName })}
      </Text>
    </>
  );
}
