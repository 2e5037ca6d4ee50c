import path from 'node:path';

import { expect } from '@playwright/test';

import { UPDATE } from './sampleContent';

export const LONG_VIDEO_PATH = path.join(__dirname, '90-seconds.mp4');

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export async function fillUpdateText(page) {
  await getField(page, 'Title').fill(UPDATE.title);
  await getField(page, 'Caption').fill(UPDATE.steps[0]);
  await getField(page, 'How to pray').fill(UPDATE.prayerPrompt);
}

/** Picks `filePath` from the open media sheet. `mediaType` is `photo` or `video`. */
export async function chooseMediaFile(page, mediaType, filePath) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, new RegExp(`^Choose a ${mediaType}`)).click();
  await (await chooserPromise).setFiles(filePath);
  await expect(getButton(page, `Change ${mediaType}`)).toBeEnabled();
}
