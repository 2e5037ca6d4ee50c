// The image cache is keyed by URL, so the screens and the prefetch must request the same variants.
export const TEAM_COVER_VARIANT = 'card.jpg';
export const STORY_WALK_VARIANT = 'full.jpg';

/** The media key of a starter's cover image, or of an update's photo or video poster. */
export function getPictureKey(story) {
  return story?.mediaKey ?? story?.coverKey;
}

const MIN_VISIBLE_FRACTION = 0.7;

/** Both ratios are width over height. A landscape picture is never cropped. */
export function canCropToFrame(pictureRatio, frameRatio) {
  const visibleFraction =
    Math.min(pictureRatio, frameRatio) / Math.max(pictureRatio, frameRatio);
  return pictureRatio <= 1 && visibleFraction >= MIN_VISIBLE_FRACTION;
}
