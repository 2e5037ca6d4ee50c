import { createContext, useContext, useMemo } from 'react';

import { buildMediaSource } from '../buildMediaSource';

/** Holds `{ apiUrl, token }`, so that presentational components load media without Redux. */
export const MediaAccessContext = createContext(null);

/** Returns the authorized source of a media variant, or null when `mediaKey` is null. */
export function useMediaSource(mediaKey, variant) {
  const access = useContext(MediaAccessContext);
  return useMemo(
    () => (mediaKey ? buildMediaSource(access, mediaKey, variant) : null),
    [access, mediaKey, variant],
  );
}
