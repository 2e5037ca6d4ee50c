import { DeleteAccountScreen } from '../containers/DeleteAccountScreen';
import { HelpScreen } from '../containers/HelpScreen';
import { ProfileScreen } from '../containers/ProfileScreen';
import { SettingsScreen } from '../containers/SettingsScreen';

import { ROUTES } from './routeNames';

export function SettingsRoute({ navigation, route }) {
  return (
    <SettingsScreen
      onEditProfile={() => navigation.navigate(ROUTES.profile)}
      onJoin={() => navigation.navigate(ROUTES.join)}
      onCreateTeam={() => navigation.navigate(ROUTES.createTeam)}
      onOpenHelp={() => navigation.navigate(ROUTES.help)}
      onDeleteAccount={() => navigation.navigate(ROUTES.deleteAccount)}
      onBack={route.name === ROUTES.account ? navigation.goBack : undefined}
    />
  );
}

function ProfileRoute({ navigation }) {
  return <ProfileScreen onClose={navigation.goBack} />;
}

function HelpRoute({ navigation }) {
  return <HelpScreen onBack={navigation.goBack} />;
}

function DeleteAccountRoute({ navigation }) {
  return <DeleteAccountScreen onBack={navigation.goBack} />;
}

export const settingsScreens = [
  { name: ROUTES.account, component: SettingsRoute },
  { name: ROUTES.profile, component: ProfileRoute },
  { name: ROUTES.help, component: HelpRoute },
  { name: ROUTES.deleteAccount, component: DeleteAccountRoute },
];
