import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { saveStory } from '../../actions/storySubmission';
import { callEndpoint } from '../../api/callEndpoint';
import { api } from '../../api/generated/endpoints';
import { Banner } from '../../components/Banner';
import { storyDraftRemoved } from '../../reducers/storyDrafts';
import { selectOwnPublishedCount } from '../../selectors/ownStories';
import { RequestSheet } from '../RequestSheet';

const ACTION_CREATORS_BY_OPERATION = {
  publish: (draft) => saveStory(draft, 'published'),
  unpublish: (draft) => saveStory(draft, 'draft'),
  delete: ({ id }) => callEndpoint(api.endpoints.deleteStory, { storyId: id }),
  discard: ({ id }) => storyDraftRemoved(id),
};

/** `confirmation` is `{ operation, draft, title, isPublished }`, or null to close the sheet. */
export function StoryConfirmationSheet({ confirmation, onClose }) {
  const { t } = useTranslation('ownStories');
  const publishedCount = useSelector(selectOwnPublishedCount);
  const { operation, draft, title, isPublished } = confirmation ?? {};
  const texts = operation
    ? t(`confirmations.${operation}`, { title, returnObjects: true })
    : {};

  return (
    <RequestSheet
      isOpen={Boolean(confirmation)}
      title={texts.title}
      message={texts.message}
      confirmLabel={texts.confirmLabel}
      isDestructive={operation === 'delete' || operation === 'discard'}
      createRequest={() => ACTION_CREATORS_BY_OPERATION[operation](draft)}
      toast={{ title: texts.toast }}
      onClose={onClose}
    >
      {isPublished && publishedCount === 1 && (
        <Banner variant="warning" message={t('lastPublishedWarning')} />
      )}
    </RequestSheet>
  );
}
