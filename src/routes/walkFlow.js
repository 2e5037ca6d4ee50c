export const walkScreens = [];

export function CoversRoute() {
  return null;
}

export function useRequestedWalkNavigation(navigation) {}
