import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';

const STATUSES = { loading: 'loading', readyToPlay: 'ready', error: 'error' };

function enableLooping(player) {
  player.loop = true;
}

function applyPlaybackState(player, { isPlaying, isMuted }) {
  player.muted = isMuted;
  if (isPlaying) {
    player.play();
  } else {
    player.pause();
  }
}

/** @param {import('./types').VideoPlayerProps} props */
export function VideoPlayer({
  source,
  isPlaying,
  isMuted,
  contentFit,
  onStatusChange,
  style,
}) {
  const player = useVideoPlayer(
    { ...source, useCaching: false },
    enableLooping,
  );

  const reportStatus = useEffectEvent((playerStatus) => {
    if (playerStatus in STATUSES) {
      onStatusChange(STATUSES[playerStatus]);
    }
  });

  useEffect(() => {
    reportStatus(player.status);
    const subscription = player.addListener('statusChange', ({ status }) =>
      reportStatus(status),
    );
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    applyPlaybackState(player, { isPlaying, isMuted });
  }, [player, isPlaying, isMuted]);

  return (
    <VideoView
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores the opacity and clipping of its parents.
      surfaceType="textureView"
      style={style}
    />
  );
}
