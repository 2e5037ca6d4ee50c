import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';

export function createDisplay() {
  SplashScreen.preventAutoHideAsync();

  return {
    hideSplashScreen: () => SplashScreen.hide(),
    keepAwake() {
      const tag = randomUUID();
      activateKeepAwakeAsync(tag);
      return () => {
        deactivateKeepAwake(tag);
      };
    },
  };
}
