import { expect } from '@playwright/test';

import { getButton, getField, openTab, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { signInByEmail } from './support/signIn';
import { openPrayerStep } from './support/storyWalk';

const TEAM = { name: 'Harbor School' };
const STORY = {
  title: 'Why I teach',
  steps: ['Forty children share our one classroom.'],
  prayerPrompt: 'Pray for a second teacher.',
};
const NOTE = 'Praying for you and all forty of them.';

async function createTeam(page) {
  await pressButton(page, "I'm on the field");
  await getField(page, 'Team name').fill(TEAM.name);
  await getField(page, 'Your name').fill('Hannah');
  await pressButton(page, 'Create team');
}

async function publishFirstStory(page) {
  await pressButton(page, 'Write your first story');
  await getField(page, 'Title').fill(STORY.title);
  await getField(page, 'Step 1').fill(STORY.steps[0]);
  await getField(page, 'How to pray').fill(STORY.prayerPrompt);
  await pressButton(page, 'Publish');
}

async function readInviteCode(page) {
  await pressButton(page, 'Invite senders');
  return page.getByRole('group', { name: /^Invite code/ }).innerText();
}

async function returnToPrayerActivity(page) {
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Invite senders')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Prayers');
  await expect(page.getByText('No prayers yet')).toBeVisible();
}

async function joinTeam(page, inviteCode) {
  await pressButton(page, 'I have an invite');
  await getField(page, 'Invite code').pressSequentially(inviteCode);
  await getField(page, 'Your name').fill('Ruth Calloway');
  await pressButton(page, 'Join');
}

async function prayWithNote(page) {
  await openPrayerStep(page, TEAM, STORY);
  await getField(page, 'Note').fill(NOTE);
  await pressButton(page, 'I prayed');
}

test("a new goer invites a new sender and sees the sender's note arrive", async ({
  backend,
  openApp,
}) => {
  const goerPage = await openApp();
  await signInByEmail(goerPage, backend);
  await createTeam(goerPage);
  await publishFirstStory(goerPage);
  const inviteCode = await readInviteCode(goerPage);
  await returnToPrayerActivity(goerPage);

  const senderPage = await openApp();
  await signInByEmail(senderPage, backend);
  await joinTeam(senderPage, inviteCode);
  await prayWithNote(senderPage);

  await expect(goerPage.getByTestId('activity-list')).toContainText(
    new RegExp(`Ruth Calloway.*${STORY.title}${NOTE}`),
  );
});
