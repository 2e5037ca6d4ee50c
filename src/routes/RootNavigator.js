import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { ToastHost } from '../containers/ToastHost';
import { selectSessionStatus } from '../selectors/session';
import { useColors } from '../utils/hooks/useColors';

import { authoringScreens } from './authoringFlow';
import { homeScreens, sessionErrorScreens } from './homeFlow';
import { inviteScreens } from './inviteFlow';
import { joinScreens } from './joinFlow';
import { settingsScreens } from './settingsFlow';
import { signInScreens } from './signInFlow';
import { stretchScreens } from './stretchFlow';
import { styles, TAB_BAR_HEIGHT } from './styles';
import { teamScreens } from './teamFlow';
import { walkScreens } from './walkFlow';

const Stack = createStackNavigator();

// A flow lists the props of its Stack.Screen elements. Its route components turn a screen's
// callbacks into navigation, so that no screen knows which one follows it.
const SCREENS_BY_SESSION_STATUS = {
  unreadable: sessionErrorScreens,
  signedOut: signInScreens,
  signedIn: [
    ...homeScreens,
    ...authoringScreens,
    ...inviteScreens,
    ...joinScreens,
    ...settingsScreens,
    ...stretchScreens,
    ...teamScreens,
    ...walkScreens,
  ],
};

// `animation: 'none'` would disable swiping back on iOS, and a screen's own `animation` overrides it.
const INSTANT_TRANSITION = { animation: 'timing', config: { duration: 0 } };
const REDUCED_MOTION_OPTIONS = {
  transitionSpec: { open: INSTANT_TRANSITION, close: INSTANT_TRANSITION },
};

function buildNavigationTheme({ background, divider, primary, surface, text }) {
  return {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      background,
      border: divider,
      card: surface,
      primary,
      text,
    },
  };
}

export function RootNavigator() {
  const colors = useColors();
  const sessionStatus = useSelector(selectSessionStatus);
  const isMotionReduced = useReducedMotion();
  const [stackIndex, setStackIndex] = useState(0);
  const isHomeVisible = sessionStatus === 'signedIn' && stackIndex === 0;

  return (
    <NavigationContainer
      theme={buildNavigationTheme(colors)}
      onStateChange={(state) => setStackIndex(state.index)}
    >
      <StatusBar style="auto" />
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
        }}
      >
        {SCREENS_BY_SESSION_STATUS[sessionStatus].map((screenProps) => (
          <Stack.Screen key={screenProps.name} {...screenProps} />
        ))}
      </Stack.Navigator>
      <ToastHost tabBarHeight={isHomeVisible ? TAB_BAR_HEIGHT : 0} />
    </NavigationContainer>
  );
}
