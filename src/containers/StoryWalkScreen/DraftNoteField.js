import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { NoteField } from '../../components/NoteField';
import { noteDraftEdited } from '../../reducers/noteDrafts';
import { selectNoteDraft } from '../../selectors/noteDrafts';

import { styles } from './styles';

/** The only subscriber to the note's text, so that typing renders nothing else. */
export function DraftNoteField({ team, storyId }) {
  const { t } = useTranslation('storyWalk');
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectNoteDraft(state, team.id));
  // Fixed at mount, because the field would move if the first keystroke removed the banner.
  const [isFromOtherStory] = useState(
    Boolean(draft?.text.trim()) && draft.storyId !== storyId,
  );

  return (
    <View style={styles.note}>
      {isFromOtherStory && <Banner message={t('noteFromOtherStory')} />}
      <NoteField
        goerName={team.goerName}
        value={draft?.text ?? ''}
        onChangeText={(text) =>
          dispatch(noteDraftEdited({ teamId: team.id, storyId, text }))
        }
      />
    </View>
  );
}
