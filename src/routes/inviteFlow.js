import { InviteCardScreen } from '../containers/InviteCardScreen';
import { InviteQrScreen } from '../containers/InviteQrScreen';
import { InviteScreen } from '../containers/InviteScreen';
import { MembersScreen } from '../containers/MembersScreen';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { ROUTES } from './routeNames';
import { MODAL_OPTIONS } from './screenOptions';

const MODAL_PROPS = {
  options: MODAL_OPTIONS,
  layout: LightStatusBarLayout,
};

function InviteRoute({ navigation }) {
  return (
    <InviteScreen
      onOpenCard={(params) => navigation.navigate(ROUTES.inviteCard, params)}
      onOpenQr={(params) => navigation.navigate(ROUTES.inviteQr, params)}
      onOpenMembers={(status) =>
        navigation.navigate(ROUTES.members, { status })
      }
      onOpenStarterSet={() => navigation.popTo(ROUTES.starterSet)}
      onBack={navigation.goBack}
    />
  );
}

function InviteCardRoute({ navigation, route }) {
  return (
    <InviteCardScreen
      includesNames={route.params.includesNames}
      onOpenStarterSet={() => navigation.popTo(ROUTES.starterSet)}
      onClose={navigation.goBack}
    />
  );
}

function InviteQrRoute({ navigation, route }) {
  return (
    <InviteQrScreen
      includesNames={route.params.includesNames}
      onOpenStarterSet={() => navigation.popTo(ROUTES.starterSet)}
      onClose={navigation.goBack}
    />
  );
}

function MembersRoute({ navigation, route }) {
  return (
    <MembersScreen
      initialStatus={route.params?.status}
      onOpenMember={(membershipId) =>
        navigation.navigate(ROUTES.senderHistory, { membershipId })
      }
      onInvite={() => navigation.popTo(ROUTES.invite)}
      onBack={navigation.goBack}
    />
  );
}

export const inviteScreens = [
  { name: ROUTES.invite, component: InviteRoute, layout: LightStatusBarLayout },
  { name: ROUTES.inviteCard, component: InviteCardRoute, ...MODAL_PROPS },
  { name: ROUTES.inviteQr, component: InviteQrRoute, ...MODAL_PROPS },
  { name: ROUTES.members, component: MembersRoute },
];
