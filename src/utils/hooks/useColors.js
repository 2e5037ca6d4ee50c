import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '../../theme';

export const ToneContext = createContext('system');

/** Returns the palette of the nearest ToneProvider, or of the system color scheme. */
export function useColors() {
  const tone = useContext(ToneContext);
  const systemTone = useColorScheme() === 'dark' ? 'dark' : 'light';
  return palettes[tone === 'system' ? systemTone : tone];
}
