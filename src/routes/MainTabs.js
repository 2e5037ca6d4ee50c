import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { selectGoerTeam, selectSenderTeams } from '../selectors/teams';
import { spacing } from '../theme';
import { useColors } from '../utils/hooks/useColors';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { ROUTES } from './routeNames';
import { SettingsRoute } from './settingsFlow';
import { StretchesRoute } from './stretchFlow';
import { styles, TAB_BAR_HEIGHT } from './styles';
import { PrayerActivityRoute, TeamHomeRoute } from './teamFlow';
import { CoversRoute } from './walkFlow';

const Tabs = createBottomTabNavigator();

const GOER_TABS = [
  {
    name: ROUTES.teamHome,
    component: TeamHomeRoute,
    Icon: UsersRound,
    layout: LightStatusBarLayout,
  },
  { name: ROUTES.prayerActivity, component: PrayerActivityRoute, Icon: Heart },
];
const SENDER_TABS = [
  { name: ROUTES.covers, component: CoversRoute, Icon: BookOpen },
  { name: ROUTES.stretches, component: StretchesRoute, Icon: Route },
];
const SETTINGS_TAB = {
  name: ROUTES.settings,
  component: SettingsRoute,
  Icon: Settings,
};

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isGoer = Boolean(useSelector(selectGoerTeam));
  const hasSenderTeams = useSelector(selectSenderTeams).length > 0;
  const tabs = [
    ...(isGoer ? GOER_TABS : []),
    ...(hasSenderTeams || !isGoer ? SENDER_TABS : []),
    SETTINGS_TAB,
  ];

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        // Five scaled labels do not fit. iOS shows the pressed tab enlarged instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.tabLabel,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs / 2,
        },
      }}
    >
      {tabs.map(({ Icon, ...screenProps }) => (
        <Tabs.Screen
          key={screenProps.name}
          {...screenProps}
          options={{
            title: t(`tabs.${screenProps.name}`),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
