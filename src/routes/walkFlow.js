import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { CoversScreen } from '../containers/CoversScreen';
import { StoryListScreen } from '../containers/StoryListScreen';
import { StoryPreviewScreen } from '../containers/StoryPreviewScreen';
import { StoryWalkScreen } from '../containers/StoryWalkScreen';
import { walkRequestHandled } from '../reducers/notifications';
import {
  selectRequestedWalk,
  selectShouldExplainPermission,
} from '../selectors/notifications';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { returnToTab } from './returnToTab';
import { ROUTES } from './routeNames';
import { MODAL_OPTIONS } from './screenOptions';
import { useOpenStretch } from './stretchFlow';

const WALK_SCREEN_PROPS = {
  options: MODAL_OPTIONS,
  layout: LightStatusBarLayout,
};

export function CoversRoute({ navigation }) {
  const openStretch = useOpenStretch(navigation);
  return (
    <CoversScreen
      onOpenWalk={(teamId) => navigation.navigate(ROUTES.storyWalk, { teamId })}
      onOpenStoryList={(teamId) =>
        navigation.navigate(ROUTES.storyList, { teamId })
      }
      onOpenStretch={openStretch}
      onExplainPermission={() =>
        navigation.navigate(ROUTES.notificationPermission)
      }
      onJoin={() => navigation.navigate(ROUTES.join)}
    />
  );
}

function StoryWalkRoute({ navigation, route }) {
  const { teamId, storyId } = route.params;
  const shouldExplainPermission = useSelector((state) =>
    selectShouldExplainPermission(state, 'prayer'),
  );

  function returnToCovers() {
    // The walk closes first, because a form below it can refuse the return to the tabs.
    navigation.goBack();
    returnToTab(navigation, ROUTES.covers);
    if (shouldExplainPermission) {
      navigation.navigate(ROUTES.notificationPermission);
    }
  }

  return (
    <StoryWalkScreen
      // A notification tap changes the params of an open walk, which must then start anew.
      key={storyId ?? teamId}
      teamId={teamId}
      requestedStoryId={storyId}
      onPrayed={returnToCovers}
      onClose={navigation.goBack}
    />
  );
}

function StoryListRoute({ navigation, route }) {
  const { teamId } = route.params;
  return (
    <StoryListScreen
      teamId={teamId}
      onOpenStory={(storyId) =>
        navigation.navigate(ROUTES.storyWalk, { teamId, storyId })
      }
      onBack={navigation.goBack}
    />
  );
}

function StoryPreviewRoute({ navigation, route }) {
  return <StoryPreviewScreen {...route.params} onClose={navigation.goBack} />;
}

/** Opens the walk that a notification tap requested. */
export function useRequestedWalkNavigation(navigation) {
  const dispatch = useDispatch();
  const requestedWalk = useSelector(selectRequestedWalk);

  useEffect(() => {
    if (requestedWalk) {
      navigation.navigate(ROUTES.storyWalk, requestedWalk);
      dispatch(walkRequestHandled());
    }
  }, [dispatch, navigation, requestedWalk]);
}

export const walkScreens = [
  { name: ROUTES.storyWalk, component: StoryWalkRoute, ...WALK_SCREEN_PROPS },
  { name: ROUTES.storyList, component: StoryListRoute },
  {
    name: ROUTES.storyPreview,
    component: StoryPreviewRoute,
    ...WALK_SCREEN_PROPS,
  },
];
