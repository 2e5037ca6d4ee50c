import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { NoteField } from '../../components/NoteField';
import { selectGoerTeam } from '../../selectors/teams';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { StoryWalk } from '../StoryWalk';

/** Shows the goer's `story`, saved or not, as a sender sees it. It records nothing. */
export function StoryPreviewScreen({ story, localMedia, onClose }) {
  const { t } = useTranslation('storyWalk');
  const team = useSelector(selectGoerTeam);
  useDeferredClose(!team, onClose);

  if (!team) {
    return null;
  }
  return (
    <StoryWalk
      team={team}
      story={story}
      localMedia={localMedia}
      headerAction={<Badge variant="highlight" label={t('preview')} />}
      noteField={<NoteField goerName={team.goerName} value="" readOnly />}
      finishButtonProps={{ label: t('closePreview'), onPress: onClose }}
      onClose={onClose}
    />
  );
}
