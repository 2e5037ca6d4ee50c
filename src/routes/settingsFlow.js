export const settingsScreens = [];

export function SettingsRoute() {
  return null;
}
