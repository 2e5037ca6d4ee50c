import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { callEndpoint } from '../../api/callEndpoint';
import { getErrorMessage } from '../../api/errors';
import { api } from '../../api/generated/endpoints';
import { toastShown } from '../../reducers/toast';
import {
  selectGoerTeamId,
  selectOwnStarters,
} from '../../selectors/ownStories';

/** Shows a move at once, and returns to the saved order if its request fails. */
export function useStarterOrder() {
  const { t } = useTranslation('starterSet');
  const dispatch = useDispatch();
  const teamId = useSelector(selectGoerTeamId);
  const savedStoryIds = useSelector(selectOwnStarters).map(({ id }) => id);
  const [pendingStoryIds, setPendingStoryIds] = useState(null);
  // Concurrent requests could reach the server out of order.
  const [requestLock] = useState(() => new Mutex());
  const storyIds = pendingStoryIds ?? savedStoryIds;

  async function moveStory(fromIndex, toIndex) {
    if (fromIndex === toIndex) {
      return;
    }
    const movedIds = storyIds.filter((id, index) => index !== fromIndex);
    movedIds.splice(toIndex, 0, storyIds[fromIndex]);
    setPendingStoryIds(movedIds);

    const { error } = await requestLock.runExclusive(() =>
      dispatch(
        callEndpoint(api.endpoints.reorderStarterStories, {
          teamId,
          starterOrder: { storyIds: movedIds },
        }),
      ),
    );
    setPendingStoryIds((latestIds) =>
      latestIds === movedIds ? null : latestIds,
    );
    if (error) {
      dispatch(
        toastShown({
          variant: 'error',
          title: t('reorderFailed'),
          message: getErrorMessage(error),
        }),
      );
    }
  }

  return { storyIds, moveStory };
}
