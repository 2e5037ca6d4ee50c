import { useState } from 'react';

import { getPictureKey, STORY_WALK_VARIANT } from '../../domain/storyPictures';
import { useMediaSource } from '../../utils/hooks/useMediaSource';

import { useVideoPlayback } from './useVideoPlayback';

/** `pictureSource` is the photo or the video's poster. A video on this phone has no poster. */
function useMediaSources(story, localMedia) {
  const videoKey = story.mediaType === 'video' ? story.mediaKey : null;
  const videoSource = useMediaSource(videoKey, 'video.mp4');
  const pictureSource = useMediaSource(
    getPictureKey(story),
    STORY_WALK_VARIANT,
  );

  if (!localMedia) {
    return { pictureSource, videoSource };
  }
  return localMedia.mediaType === 'video'
    ? { videoSource: { uri: localMedia.uri } }
    : { pictureSource: localMedia.uri };
}

/** The sources and loading state of a story's photo or video. */
export function useStoryMedia({ story, localMedia, isVisible }) {
  const sources = useMediaSources(story, localMedia);
  const playback = useVideoPlayback(isVisible);
  const [hasPictureFailed, setHasPictureFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(null);

  return {
    ...sources,
    playback,
    aspectRatio,
    mediaType: sources.videoSource ? 'video' : 'photo',
    hasFailed: sources.videoSource
      ? playback.status === 'error'
      : hasPictureFailed,
    handlePictureLoad: ({ source }) =>
      setAspectRatio(source.width / source.height),
    handlePictureError: () => setHasPictureFailed(true),
    retryLoading() {
      setHasPictureFailed(false);
      playback.setStatus('loading');
    },
  };
}
