import { StarterSetScreen } from '../containers/StarterSetScreen';
import { StoryEditorScreen } from '../containers/StoryEditorScreen';
import { UpdateComposerScreen } from '../containers/UpdateComposerScreen';
import { UpdatesScreen } from '../containers/UpdatesScreen';
import { VideoRecorderScreen } from '../containers/VideoRecorderScreen';

import { LightStatusBarLayout } from './LightStatusBarLayout';
import { ROUTES } from './routeNames';
import { MODAL_OPTIONS } from './screenOptions';

function StarterSetRoute({ navigation }) {
  return (
    <StarterSetScreen
      onEdit={(storyId) => navigation.navigate(ROUTES.storyEditor, { storyId })}
      onPreview={(params) => navigation.navigate(ROUTES.storyPreview, params)}
      onInvite={() => navigation.navigate(ROUTES.invite)}
      onBack={navigation.goBack}
    />
  );
}

function StoryEditorRoute({ navigation, route }) {
  return (
    <StoryEditorScreen
      storyId={route.params?.storyId}
      onPreview={(params) => navigation.navigate(ROUTES.storyPreview, params)}
      onClose={navigation.goBack}
    />
  );
}

function UpdatesRoute({ navigation }) {
  return (
    <UpdatesScreen
      onEdit={(storyId) =>
        navigation.navigate(ROUTES.updateComposer, { storyId })
      }
      onPreview={(params) => navigation.navigate(ROUTES.storyPreview, params)}
      onBack={navigation.goBack}
    />
  );
}

function UpdateComposerRoute({ navigation, route }) {
  return (
    <UpdateComposerScreen
      storyId={route.params?.storyId}
      onRecordVideo={(storyId) =>
        navigation.navigate(ROUTES.videoRecorder, { storyId })
      }
      onPreview={(params) => navigation.navigate(ROUTES.storyPreview, params)}
      onClose={navigation.goBack}
    />
  );
}

function VideoRecorderRoute({ navigation, route }) {
  return (
    <VideoRecorderScreen
      storyId={route.params.storyId}
      onClose={navigation.goBack}
    />
  );
}

export const authoringScreens = [
  { name: ROUTES.starterSet, component: StarterSetRoute },
  {
    name: ROUTES.storyEditor,
    component: StoryEditorRoute,
    options: MODAL_OPTIONS,
  },
  { name: ROUTES.updates, component: UpdatesRoute },
  {
    name: ROUTES.updateComposer,
    component: UpdateComposerRoute,
    options: MODAL_OPTIONS,
  },
  {
    name: ROUTES.videoRecorder,
    component: VideoRecorderRoute,
    options: MODAL_OPTIONS,
    layout: LightStatusBarLayout,
  },
];
