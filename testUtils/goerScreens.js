import { screen } from '@testing-library/react-native';

import {
  buildGoerData,
  buildInvite,
  buildMember,
  buildStory,
  MEMBERSHIP_ID,
} from './factories';
import {
  addActivityHandlers,
  addInviteHandlers,
  addMemberHandlers,
  addStoryHandlers,
} from './goerHandlers';
import {
  chooseSheetAction,
  enterText,
  pressControl,
  renderApp,
} from './renderApp';

/** Renders the app for a goer with one story and one sender. `options` are those of `renderApp`. */
export function renderGoerApp({ arrange, ...options } = {}) {
  return renderApp({
    ...buildGoerData([buildStory({ id: 'story-1' })]),
    invite: buildInvite(),
    members: [buildMember({ membershipId: MEMBERSHIP_ID })],
    activityItems: [],
    ...options,
    arrange(device) {
      addActivityHandlers(device);
      addInviteHandlers(device);
      addMemberHandlers(device);
      addStoryHandlers(device);
      arrange?.(device);
    },
  });
}

/** Renders the app for a goer with `stories`, and presses the Team Home control `shortcutName`. */
export async function openGoerScreen(shortcutName, stories = []) {
  const device = await renderGoerApp({ stories });
  await pressControl(shortcutName);
  return device;
}

export async function openInvite(options) {
  const device = await renderGoerApp({ members: [], ...options });
  await pressControl('Invite');
  return device;
}

export async function openMembers(options) {
  const device = await renderGoerApp(options);
  await pressControl('Members');
  return device;
}

export async function writeUpdate() {
  const device = await openGoerScreen('Post update');
  await enterText('Title', 'The roof is on');
  await enterText('Caption', 'It took nine days.');
  await enterText('How to pray', 'Give thanks with us.');
  return device;
}

export async function chooseMediaSource(name) {
  await pressControl('Add photo or video');
  await chooseSheetAction(name);
}

export async function pickVideo({ services }, media) {
  services.mediaPicker.setNextResult({ status: 'picked', media });
  await chooseMediaSource(/Choose a video/);
  await screen.findByRole('button', { name: 'Change video' });
}
