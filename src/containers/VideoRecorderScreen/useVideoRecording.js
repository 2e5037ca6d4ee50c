import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { attachDraftMedia } from '../../actions/storyDrafts';
import { MAX_VIDEO_DURATION_SECONDS } from '../../domain/limits';
import { useServices } from '../../utils/hooks/useServices';

/** Records into the update draft `storyId`. `phase` is `idle`, `recording`, `saving`, `saved` or `failed`. */
export function useVideoRecording(recorderRef, storyId) {
  const dispatch = useDispatch();
  const { crashReporter, display } = useServices();
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState('idle');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRecording = phase === 'recording';

  async function recordVideo() {
    setPhase('recording');
    const video = await recorderRef.current
      .startRecording(MAX_VIDEO_DURATION_SECONDS)
      .catch((error) => {
        crashReporter.recordError(error);
        return null;
      });
    setPhase('saving');
    const isAttached =
      video &&
      (await dispatch(
        attachDraftMedia({ id: storyId, kind: 'update' }, video),
      ));
    setElapsedSeconds(0);
    setPhase(isAttached ? 'saved' : 'failed');
  }

  const stopRecording = () => recorderRef.current?.stopRecording();

  // Going back ends the recording and keeps it.
  usePreventRemove(isRecording, stopRecording);

  // So does a link or a notification that opens a screen over the recorder.
  useEffect(() => {
    if (isRecording && !isFocused) {
      recorderRef.current.stopRecording();
    }
  }, [isFocused, isRecording, recorderRef]);

  useEffect(() => {
    if (isRecording) {
      const releaseWakeLock = display.keepAwake();
      const intervalId = setInterval(
        () => setElapsedSeconds((seconds) => seconds + 1),
        1000,
      );
      return () => {
        releaseWakeLock();
        clearInterval(intervalId);
      };
    }
  }, [display, isRecording]);

  return {
    phase,
    remainingSeconds: Math.max(MAX_VIDEO_DURATION_SECONDS - elapsedSeconds, 0),
    recordVideo,
    stopRecording,
  };
}
