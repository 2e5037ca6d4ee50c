import { useStore } from 'react-redux';

import { selectStretchSummary } from '../selectors/stretches';

import { ROUTES } from './routeNames';

/** Returns a function that opens a team's active stretch, or the set-up if it has none. */
export function useOpenStretch(navigation) {
  const store = useStore();

  return (teamId) => {
    const summary = selectStretchSummary(store.getState(), teamId);
    const routeName =
      summary?.state === 'active' ? ROUTES.stretch : ROUTES.stretchSetup;
    navigation.navigate(routeName, { teamId });
  };
}

export const stretchScreens = [];

export function StretchesRoute() {
  return null;
}

export function useCompletedStretchNavigation(navigation) {}
