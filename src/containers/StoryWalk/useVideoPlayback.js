import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../../selectors/device';

/** Only a press starts playback, so that sound never starts or resumes by itself. */
export function useVideoPlayback(isVisible) {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState('loading');
  const [isPlaying, setIsPlaying] = useState(false);
  const [isMuted, setIsMuted] = useState(false);

  if (isPlaying && !(isVisible && isFocused && isForeground)) {
    setIsPlaying(false);
  }

  return {
    status,
    isPlaying,
    isMuted,
    setStatus,
    togglePlaying: () => setIsPlaying(!isPlaying),
    toggleMuted: () => setIsMuted(!isMuted),
  };
}
