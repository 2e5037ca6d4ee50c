export const teamScreens = [];

export function PrayerActivityRoute() {
  return null;
}

export function TeamHomeRoute() {
  return null;
}
