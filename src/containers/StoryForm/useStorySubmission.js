import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { submitStoryDraft } from '../../actions/storySubmission';
import { toastShown } from '../../reducers/toast';
import { selectIsOnline } from '../../selectors/device';

/**
 * Tracks the latest attempt to submit a draft. Its `phase` is `idle`, `offline`, `uploading`,
 * `saving`, `failed` or `saved`.
 */
export function useStorySubmission() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attempt, setAttempt] = useState({ phase: 'idle' });
  const abortControllerRef = useRef(null);

  if (attempt.phase === 'offline' && isOnline) {
    setAttempt({ phase: 'idle' });
  }

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function submitDraft(draft, { status, successTitle }) {
    if (!isOnline) {
      setAttempt({ phase: 'offline' });
      return;
    }
    abortControllerRef.current = new AbortController();
    const { data, error } = await dispatch(
      submitStoryDraft(draft, {
        status,
        signal: abortControllerRef.current.signal,
        onPhaseChange: (phase) => setAttempt({ phase, status }),
        onProgress: (progress) =>
          setAttempt((current) => ({ ...current, progress })),
      }),
    );
    if (data) {
      dispatch(toastShown({ title: successTitle }));
      setAttempt({ phase: 'saved', status });
    } else {
      setAttempt({ phase: error ? 'failed' : 'idle', error });
    }
  }

  return {
    ...attempt,
    isBusy: ['uploading', 'saving', 'saved'].includes(attempt.phase),
    submitDraft,
    stopUpload: () => abortControllerRef.current?.abort(),
  };
}
