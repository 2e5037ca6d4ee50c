import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { JoinScreen } from '../containers/JoinScreen';
import { ScannerScreen } from '../containers/ScannerScreen';
import { pendingInviteCleared } from '../reducers/invites';
import { selectPendingInvite } from '../selectors/invites';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { returnToTab } from './returnToTab';
import { ROUTES } from './routeNames';
import { MODAL_OPTIONS } from './screenOptions';

function JoinRoute({ navigation, route }) {
  const dispatch = useDispatch();

  // Only leaving Join consumes the invite, so it survives a restart or a rejected session here.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(pendingInviteCleared()),
      ),
    [dispatch, navigation],
  );

  return (
    <JoinScreen
      prefill={route.params}
      onScan={() => navigation.navigate(ROUTES.scanner)}
      onOpenCovers={() => returnToTab(navigation, ROUTES.covers)}
      onOpenOwnTeam={() => returnToTab(navigation, ROUTES.teamHome)}
      onBack={navigation.goBack}
    />
  );
}

function ScannerRoute({ navigation }) {
  return (
    <ScannerScreen
      onCode={(code) => navigation.popTo(ROUTES.join, { code })}
      onClose={navigation.goBack}
    />
  );
}

export const joinScreens = [
  { name: ROUTES.join, component: JoinRoute, layout: LightStatusBarLayout },
  {
    name: ROUTES.scanner,
    component: ScannerRoute,
    options: MODAL_OPTIONS,
    layout: LightStatusBarLayout,
  },
];

export function usePendingInviteNavigation(navigation) {
  const pendingInvite = useSelector(selectPendingInvite);

  useEffect(() => {
    if (pendingInvite) {
      const { code } = pendingInvite;
      navigation.navigate(ROUTES.join, { code }, { pop: true });
    }
  }, [navigation, pendingInvite]);
}
