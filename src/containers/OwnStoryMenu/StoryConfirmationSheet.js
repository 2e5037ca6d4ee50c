import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { saveStory } from '../../actions/storySubmission';
import { callEndpoint } from '../../api/callEndpoint';
import { getErrorMessage } from '../../api/errors';
import { api } from '../../api/generated/endpoints';
import { Banner } from '../../components/Banner';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { storyDraftRemoved } from '../../reducers/storyDrafts';
import { toastShown } from '../../reducers/toast';
import { selectOwnPublishedCount } from '../../selectors/ownStories';
import { useRequest } from '../../utils/hooks/useRequest';

const ACTION_CREATORS_BY_OPERATION = {
  publish: (draft) => saveStory(draft, 'published'),
  unpublish: (draft) => saveStory(draft, 'draft'),
  delete: ({ id }) => callEndpoint(api.endpoints.deleteStory, { storyId: id }),
  discard: ({ id }) => storyDraftRemoved(id),
};

/** `confirmation` is `{ operation, draft, title, isPublished }`, or null to close the sheet. */
export function StoryConfirmationSheet({ confirmation, onClose }) {
  const { t } = useTranslation('ownStories');
  const dispatch = useDispatch();
  const publishedCount = useSelector(selectOwnPublishedCount);
  const request = useRequest();
  const { operation, draft, title, isPublished } = confirmation ?? {};
  const texts = operation
    ? t(`confirmations.${operation}`, { title, returnObjects: true })
    : {};

  function closeSheet() {
    request.clearError();
    onClose();
  }

  async function runOperation() {
    const action = ACTION_CREATORS_BY_OPERATION[operation](draft);
    if (await request.sendRequest(action)) {
      dispatch(toastShown({ title: texts.toast }));
      closeSheet();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={Boolean(confirmation)}
      title={texts.title}
      message={texts.message}
      confirmLabel={texts.confirmLabel}
      isDestructive={operation === 'delete' || operation === 'discard'}
      isBusy={request.isPending}
      error={getErrorMessage(request.error)}
      onConfirm={runOperation}
      onClose={closeSheet}
    >
      {isPublished && publishedCount === 1 && (
        <Banner variant="warning" message={t('lastPublishedWarning')} />
      )}
    </ConfirmationSheet>
  );
}
