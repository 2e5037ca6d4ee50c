import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { endSession, restoreSession } from '../actions/session';
import { refreshAllData } from '../actions/sync';
import { getErrorMessage } from '../api/errors';
import { Button } from '../components/Button';
import { LoadingScreen } from '../containers/LoadingScreen';
import { selectRefreshError } from '../selectors/cache';
import { selectAreTeamsLoaded, selectIsNewAccount } from '../selectors/teams';

import { usePendingInviteNavigation } from './joinFlow';
import { LightStatusBarLayout } from './LightStatusBarLayout';
import { MainTabs } from './MainTabs';
import { ROUTES } from './routeNames';
import { ChoosePathRoute } from './signInFlow';
import { useCompletedStretchNavigation } from './stretchFlow';
import { useRequestedWalkNavigation } from './walkFlow';

function HomeRoute({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isNewAccount = useSelector(selectIsNewAccount);
  const areTeamsLoaded = useSelector(selectAreTeamsLoaded);
  const refreshError = useSelector(selectRefreshError);
  usePendingInviteNavigation(navigation);
  useRequestedWalkNavigation(navigation);
  useCompletedStretchNavigation(navigation);

  if (isNewAccount) {
    return (
      <LightStatusBarLayout>
        <ChoosePathRoute navigation={navigation} />
      </LightStatusBarLayout>
    );
  }
  if (!areTeamsLoaded) {
    return (
      <LoadingScreen
        errorMessage={getErrorMessage(refreshError)}
        onRetry={() => dispatch(refreshAllData())}
        footer={
          refreshError && (
            <Button
              variant="text"
              label={t('account')}
              onPress={() => navigation.navigate(ROUTES.account)}
            />
          )
        }
      />
    );
  }
  return <MainTabs />;
}

function SessionErrorRoute() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <LoadingScreen
      errorMessage={t('errors:sessionUnreadable')}
      onRetry={() => dispatch(restoreSession())}
      footer={
        <Button
          variant="text"
          label={t('signInAgain')}
          onPress={() => dispatch(endSession())}
        />
      }
    />
  );
}

export const homeScreens = [{ name: ROUTES.home, component: HomeRoute }];

export const sessionErrorScreens = [
  { name: ROUTES.sessionError, component: SessionErrorRoute },
];
