import { TeamHomeScreen } from '../containers/TeamHomeScreen';

import { ROUTES } from './routeNames';

export const teamScreens = [];

export function PrayerActivityRoute() {
  return null;
}

export function TeamHomeRoute({ navigation }) {
  return (
    <TeamHomeScreen
      onPostUpdate={() => navigation.navigate(ROUTES.updateComposer)}
      onOpenStarterSet={() => navigation.navigate(ROUTES.starterSet)}
      onInvite={() => navigation.navigate(ROUTES.invite)}
      onOpenMembers={() => navigation.navigate(ROUTES.members)}
      onOpenUpdates={() => navigation.navigate(ROUTES.updates)}
    />
  );
}
