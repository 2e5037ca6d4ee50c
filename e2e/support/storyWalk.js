import { expect } from '@playwright/test';

import { getButton, pressButton } from './controls';

export const getTeamCover = (page, team) =>
  getButton(page, new RegExp(`^${team.name}`));

/** `story` is the one that the team's cover opens. */
export async function openPrayerStep(page, team, story = team.stories[0]) {
  await getTeamCover(page, team).click();
  for (const step of story.steps) {
    await expect(page.getByText(step)).toBeVisible();
    await pressButton(page, 'Next');
  }
  await expect(page.getByText(story.prayerPrompt)).toBeVisible();
}
