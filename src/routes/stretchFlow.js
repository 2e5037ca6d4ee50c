import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import { NotificationPermissionScreen } from '../containers/NotificationPermissionScreen';
import { StretchCompletedScreen } from '../containers/StretchCompletedScreen';
import { StretchesScreen } from '../containers/StretchesScreen';
import { StretchScreen } from '../containers/StretchScreen';
import { StretchSetupScreen } from '../containers/StretchSetupScreen';
import { selectIsForeground } from '../selectors/device';
import { selectShouldExplainPermission } from '../selectors/notifications';
import {
  selectStretchSummary,
  selectUnacknowledgedStretch,
} from '../selectors/stretches';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { ROUTES } from './routeNames';
import { MODAL_OPTIONS } from './screenOptions';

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

/** Opens the thanks for a completed stretch once the tabs are visible. */
export function useCompletedStretchNavigation(navigation) {
  const teamId = useSelector(selectUnacknowledgedStretch)?.teamId;
  const isForeground = useSelector(selectIsForeground);
  const isFocused = useIsFocused();

  useEffect(() => {
    // `isFocused` is stale if an earlier effect of this render opened a walk or an invite.
    if (teamId && isForeground && isFocused && navigation.isFocused()) {
      navigation.navigate(ROUTES.stretchCompleted, { teamId });
    }
  }, [isFocused, isForeground, navigation, teamId]);
}

export function StretchesRoute({ navigation }) {
  return (
    <StretchesScreen
      onOpenStretch={useOpenStretch(navigation)}
      onJoin={() => navigation.navigate(ROUTES.join)}
    />
  );
}

function StretchSetupRoute({ navigation, route }) {
  const { teamId } = route.params;
  const shouldExplainPermission = useSelector((state) =>
    selectShouldExplainPermission(state, 'stretch'),
  );

  function handleStarted() {
    navigation.replace(ROUTES.stretch, { teamId });
    if (shouldExplainPermission) {
      navigation.navigate(ROUTES.notificationPermission, { teamId });
    }
  }

  return (
    <StretchSetupScreen
      teamId={teamId}
      onStarted={handleStarted}
      onClose={navigation.goBack}
    />
  );
}

function StretchRoute({ navigation, route }) {
  const { teamId } = route.params;
  return (
    <StretchScreen
      teamId={teamId}
      onPray={() => navigation.navigate(ROUTES.storyWalk, { teamId })}
      onBack={navigation.goBack}
    />
  );
}

function StretchCompletedRoute({ navigation, route }) {
  const { teamId } = route.params;
  return (
    <StretchCompletedScreen
      teamId={teamId}
      onStartAnother={() => navigation.replace(ROUTES.stretchSetup, { teamId })}
      onClose={navigation.goBack}
    />
  );
}

function NotificationPermissionRoute({ navigation, route }) {
  return (
    <NotificationPermissionScreen
      teamId={route.params?.teamId}
      onClose={navigation.goBack}
    />
  );
}

export const stretchScreens = [
  {
    name: ROUTES.stretchSetup,
    component: StretchSetupRoute,
    options: MODAL_OPTIONS,
  },
  { name: ROUTES.stretch, component: StretchRoute },
  {
    name: ROUTES.stretchCompleted,
    component: StretchCompletedRoute,
    options: MODAL_OPTIONS,
    layout: LightStatusBarLayout,
  },
  {
    name: ROUTES.notificationPermission,
    component: NotificationPermissionRoute,
    options: MODAL_OPTIONS,
    layout: LightStatusBarLayout,
  },
];
