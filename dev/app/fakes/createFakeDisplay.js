export function createFakeDisplay() {
  const display = {
    hideSplashScreen() {
      display.isSplashScreenVisible = false;
    },
    keepAwake() {
      display.wakeLockCount += 1;
      return () => {
        display.wakeLockCount -= 1;
      };
    },

    isSplashScreenVisible: true,
    wakeLockCount: 0,
  };
  return display;
}
