import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { attachDraftMedia } from '../../actions/storyDrafts';
import { useServices } from '../../utils/hooks/useServices';

/** `failure` is `libraryDenied`, `cameraDenied`, `failed` or null. */
export function useMediaPicker(draft) {
  const dispatch = useDispatch();
  const { mediaPicker } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  /** @param {'pickPhoto' | 'takePhoto' | 'pickVideo'} methodName */
  async function pickMedia(methodName) {
    setFailure(null);
    setIsBusy(true);
    const { status, media } = await mediaPicker[methodName]();
    const isAttached =
      status === 'picked' && (await dispatch(attachDraftMedia(draft, media)));
    setIsBusy(false);

    if (status === 'denied') {
      setFailure(methodName === 'takePhoto' ? 'cameraDenied' : 'libraryDenied');
    } else if (status !== 'cancelled' && !isAttached) {
      setFailure('failed');
    }
  }

  return { isBusy, failure, pickMedia };
}
