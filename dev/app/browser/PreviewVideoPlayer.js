import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { fetchBlob } from './fetchBlob';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

/** A video element cannot send `source.headers`, so this downloads the file and plays the blob. */
export function PreviewVideoPlayer({
  source,
  isPlaying,
  isMuted,
  contentFit,
  onStatusChange,
  style,
}) {
  const videoRef = useRef(null);

  const loadVideo = useEffectEvent(async (video, signal) => {
    onStatusChange('loading');
    try {
      const blob = await fetchBlob(source.uri, {
        headers: source.headers,
        signal,
      });
      video.src = URL.createObjectURL(blob);
    } catch {
      if (!signal.aborted) {
        onStatusChange('error');
      }
    }
  });

  useEffect(() => {
    const video = videoRef.current;
    const abortController = new AbortController();
    loadVideo(video, abortController.signal);
    return () => {
      abortController.abort();
      URL.revokeObjectURL(video.src);
    };
  }, [source.uri]);

  useEffect(() => {
    if (isPlaying) {
      // `play` rejects when a pause or a new source interrupts it; `autoPlay` then takes over.
      videoRef.current.play().catch(() => {});
    } else {
      videoRef.current.pause();
    }
  }, [isPlaying]);

  return (
    <View testID="video-player" style={style}>
      <video
        ref={videoRef}
        loop
        playsInline
        autoPlay={isPlaying}
        muted={isMuted}
        onLoadedData={() => onStatusChange('ready')}
        onError={() => onStatusChange('error')}
        style={{ ...VIDEO_STYLE, objectFit: contentFit }}
      />
    </View>
  );
}
