import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { convertToFileUri } from './convertToFileUri';

/** @type {import('./types').Sharing} */
export const sharing = {
  // expo-sharing accepts only files.
  async shareText(message) {
    await Share.share({ message });
  },
  async shareViewAsImage(viewRef) {
    const path = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
    });
    await shareAsync(convertToFileUri(path), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
};
