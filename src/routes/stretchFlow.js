export const stretchScreens = [];

export function StretchesRoute() {
  return null;
}

export function useCompletedStretchNavigation(navigation) {}
