import { CreateTeamScreen } from '../containers/CreateTeamScreen';
import { PrayerActivityScreen } from '../containers/PrayerActivityScreen';
import { SenderHistoryScreen } from '../containers/SenderHistoryScreen';
import { StoryFilterScreen } from '../containers/StoryFilterScreen';
import { TeamHomeScreen } from '../containers/TeamHomeScreen';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { returnToTab } from './returnToTab';
import { ROUTES } from './routeNames';
import { MODAL_OPTIONS } from './screenOptions';

function CreateTeamRoute({ navigation }) {
  function openStarterSet() {
    returnToTab(navigation, ROUTES.teamHome);
    navigation.navigate(ROUTES.starterSet);
  }

  return (
    <CreateTeamScreen onCreated={openStarterSet} onBack={navigation.goBack} />
  );
}

export function TeamHomeRoute({ navigation }) {
  return (
    <TeamHomeScreen
      onPostUpdate={() => navigation.navigate(ROUTES.updateComposer)}
      onOpenStarterSet={() => navigation.navigate(ROUTES.starterSet)}
      onInvite={() => navigation.navigate(ROUTES.invite)}
      onOpenMembers={() => navigation.navigate(ROUTES.members)}
      onOpenWaitingList={() =>
        navigation.navigate(ROUTES.members, { status: 'pending' })
      }
      onOpenUpdates={() => navigation.navigate(ROUTES.updates)}
      onOpenActivity={() =>
        navigation.navigate(ROUTES.prayerActivity, { storyId: undefined })
      }
      onOpenSender={(membershipId) =>
        navigation.navigate(ROUTES.senderHistory, { membershipId })
      }
    />
  );
}

export function PrayerActivityRoute({ navigation, route }) {
  return (
    <PrayerActivityScreen
      storyId={route.params?.storyId}
      onSelectStory={(storyId) => navigation.setParams({ storyId })}
      onFindStory={() => navigation.navigate(ROUTES.storyFilter, route.params)}
      onOpenSender={(membershipId) =>
        navigation.navigate(ROUTES.senderHistory, { membershipId })
      }
      onOpenStarterSet={() => navigation.navigate(ROUTES.starterSet)}
      onInvite={() => navigation.navigate(ROUTES.invite)}
      onPostUpdate={() => navigation.navigate(ROUTES.updateComposer)}
    />
  );
}

function StoryFilterRoute({ navigation, route }) {
  function showFilteredActivity(storyId) {
    navigation.popTo(ROUTES.home, {
      screen: ROUTES.prayerActivity,
      params: { storyId },
    });
  }

  return (
    <StoryFilterScreen
      storyId={route.params?.storyId}
      onSelect={showFilteredActivity}
      onClose={navigation.goBack}
    />
  );
}

function SenderHistoryRoute({ navigation, route }) {
  return (
    <SenderHistoryScreen
      membershipId={route.params.membershipId}
      onBack={navigation.goBack}
    />
  );
}

export const teamScreens = [
  {
    name: ROUTES.createTeam,
    component: CreateTeamRoute,
    layout: LightStatusBarLayout,
  },
  {
    name: ROUTES.storyFilter,
    component: StoryFilterRoute,
    options: MODAL_OPTIONS,
  },
  { name: ROUTES.senderHistory, component: SenderHistoryRoute },
];
