/** As on a phone, the app is in the background while a system setting changes. */
export function changeSystemSetting(appState, applyChange) {
  appState.setForeground(false);
  applyChange();
  appState.setForeground(true);
}
