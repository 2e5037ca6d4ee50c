import path from 'node:path';

import { expect } from '@playwright/test';

import { getButton, getField, pickFile } from './controls';
import { UPDATE } from './sampleContent';

export const LONG_VIDEO_PATH = path.join(__dirname, '90-seconds.mp4');

export async function fillUpdateText(page) {
  await getField(page, 'Title').fill(UPDATE.title);
  await getField(page, 'Caption').fill(UPDATE.steps[0]);
  await getField(page, 'How to pray').fill(UPDATE.prayerPrompt);
}

/** Picks `filePath` from the open media sheet. `mediaType` is `photo` or `video`. */
export async function chooseMediaFile(page, mediaType, filePath) {
  await pickFile(page, new RegExp(`^Choose a ${mediaType}`), filePath);
  await expect(getButton(page, `Change ${mediaType}`)).toBeEnabled();
}
