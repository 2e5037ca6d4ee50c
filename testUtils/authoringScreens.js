import { act, screen } from '@testing-library/react-native';

import { addStoryHandlers, buildGoerData } from './authoring';
import { enterText, pressControl, renderApp } from './renderApp';

const SHEET_PHASE_DURATION_MS = 250;

/** Renders the app for a goer with `stories`, and presses the Team Home control `shortcutName`. */
export async function openGoerScreen(shortcutName, stories) {
  const device = await renderApp({
    ...buildGoerData(stories),
    arrange: addStoryHandlers,
  });
  await pressControl(shortcutName);
  return device;
}

/** Presses a row of an ActionSheet, and waits until the closed sheet has run its action. */
export async function chooseSheetAction(name) {
  await pressControl(name);
  await act(() => jest.advanceTimersByTimeAsync(SHEET_PHASE_DURATION_MS));
  await act(() => jest.advanceTimersByTimeAsync(SHEET_PHASE_DURATION_MS));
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
