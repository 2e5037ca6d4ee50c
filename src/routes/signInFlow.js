import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { ChoosePathScreen } from '../containers/ChoosePathScreen';
import { EmailEntryScreen } from '../containers/EmailEntryScreen';
import { SignInCodeScreen } from '../containers/SignInCodeScreen';
import { SignInLinkScreen } from '../containers/SignInLinkScreen';
import { WelcomeScreen } from '../containers/WelcomeScreen';
import { emailRequestCleared } from '../reducers/signIn';
import { selectEmailRequest, selectLinkAttempt } from '../selectors/signIn';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { ROUTES } from './routeNames';

/** Returns to the number screen if the app was closed on it. */
function useRestoredEmailNavigation(navigation) {
  const store = useStore();

  useEffect(() => {
    const emailRequest = selectEmailRequest(store.getState());
    if (emailRequest) {
      navigation.navigate(ROUTES.signInCode, { email: emailRequest.email });
    }
  }, [navigation, store]);
}

function useLinkAttemptNavigation(navigation) {
  const linkAttempt = useSelector(selectLinkAttempt);

  useEffect(() => {
    if (linkAttempt) {
      navigation.navigate(ROUTES.signInLink);
    }
  }, [linkAttempt, navigation]);
}

function WelcomeRoute({ navigation }) {
  useRestoredEmailNavigation(navigation);
  useLinkAttemptNavigation(navigation);
  return (
    <WelcomeScreen
      onContinueWithEmail={() => navigation.navigate(ROUTES.emailEntry)}
    />
  );
}

function EmailEntryRoute({ navigation }) {
  return (
    <EmailEntryScreen
      onContinue={(email) => navigation.navigate(ROUTES.signInCode, { email })}
      onBack={navigation.goBack}
    />
  );
}

function SignInCodeRoute({ navigation, route }) {
  const dispatch = useDispatch();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(emailRequestCleared()),
      ),
    [dispatch, navigation],
  );

  return (
    <SignInCodeScreen
      email={route.params.email}
      onChangeAddress={() => navigation.popTo(ROUTES.emailEntry)}
      onBack={navigation.goBack}
    />
  );
}

function SignInLinkRoute({ navigation }) {
  return (
    <SignInLinkScreen
      onRequestEmail={() => navigation.popTo(ROUTES.emailEntry)}
      onBack={navigation.goBack}
    />
  );
}

export function ChoosePathRoute({ navigation }) {
  return (
    <ChoosePathScreen
      onJoin={() => navigation.navigate(ROUTES.join)}
      onCreateTeam={() => navigation.navigate(ROUTES.createTeam)}
      onOpenAccount={() => navigation.navigate(ROUTES.account)}
    />
  );
}

export const signInScreens = [
  { name: ROUTES.welcome, component: WelcomeRoute },
  { name: ROUTES.emailEntry, component: EmailEntryRoute },
  { name: ROUTES.signInCode, component: SignInCodeRoute },
  { name: ROUTES.signInLink, component: SignInLinkRoute },
].map((screenProps) => ({ ...screenProps, layout: LightStatusBarLayout }));
