import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { getButton, pressButton } from './support/controls';
import { openLink } from './support/device';
import { test } from './support/fixtures';
import { joinByScanning, NOT_ACTIVE_MESSAGE } from './support/join';

function decodeQrCode(pngBytes) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  // Many phone cameras cannot read a light code on a dark ground.
  const options = { inversionAttempts: 'dontInvert' };
  return jsQR(new Uint8ClampedArray(data), width, height, options)?.data;
}

async function openInvite(page) {
  await pressButton(page, 'Invite');
  await expect(
    page.getByRole('img', { name: 'Invite QR code' }).locator('svg'),
  ).toBeVisible();
}

async function readSharedImage(page) {
  const dataUrlHandle = await page.waitForFunction(
    () => window.services.sharing.shares[0]?.dataUrl,
  );
  const [, base64Text] = (await dataUrlHandle.jsonValue()).split(',');
  return Buffer.from(base64Text, 'base64');
}

test('acceptance 2: sharing is blocked with a prompt to publish a starter story', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam({ stories: [] });
  const page = await openApp({ account: team.goer });

  await pressButton(page, 'Invite');

  await expect(
    page.getByText('Publish a starter story before you invite'),
  ).toBeVisible();
  await expect(getButton(page, 'Open starter set')).toBeVisible();
  await expect(getButton(page, /^Share/)).toBeHidden();
});

test.describe('a team with stories', () => {
  let team;
  let senderAccount;

  test.beforeEach(async ({ backend }) => {
    team = await backend.createTeam();
    senderAccount = await backend.createAccount({ displayName: 'Joel' });
  });

  test('a sender joins from a screenshot of Invite in dark mode, and appears there live', async ({
    openApp,
  }) => {
    const goerPage = await openApp({ account: team.goer, colorScheme: 'dark' });
    const senderPage = await openApp({ account: senderAccount });
    await openInvite(goerPage);

    await joinByScanning(senderPage, decodeQrCode(await goerPage.screenshot()));

    await expect(goerPage.getByText('1 of 200 places used')).toBeVisible();
    await expect(goerPage.getByText('Newest: Joel')).toBeVisible();
  });

  test('a sender joins from the shared card', async ({ openApp }) => {
    const goerPage = await openApp({ account: team.goer });
    const senderPage = await openApp({ account: senderAccount });
    await openInvite(goerPage);
    await pressButton(goerPage, 'Share card');
    await pressButton(goerPage, 'Share or print');

    await joinByScanning(
      senderPage,
      decodeQrCode(await readSharedImage(goerPage)),
    );

    await expect(senderPage.getByText("You're on the team")).toBeVisible();
  });

  test('Regenerate replaces the QR code, and the old one is refused', async ({
    backend,
    openApp,
  }) => {
    const goerPage = await openApp({ account: team.goer });
    await openInvite(goerPage);

    await pressButton(goerPage, 'Regenerate code');
    await pressButton(goerPage, 'Regenerate');

    await expect(goerPage.getByText('Your new code is ready')).toBeVisible();
    const newInvite = await backend.sendRequest(
      `GET /teams/${team.id}/invite`,
      { account: team.goer },
    );
    await expect
      .poll(async () => decodeQrCode(await goerPage.screenshot()))
      .toBe(newInvite.url);
    const senderPage = await openApp({ account: senderAccount });
    await openLink(senderPage, team.invite.url);
    await expect(senderPage.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  });

  test('with approval on, a sender waits until the goer approves', async ({
    openApp,
  }) => {
    const goerPage = await openApp({ account: team.goer });
    const senderPage = await openApp({ account: senderAccount });
    await openInvite(goerPage);
    await goerPage.getByRole('switch', { name: 'Approve new senders' }).click();
    await expect(goerPage.getByText('Only people you approve')).toBeVisible();
    await joinByScanning(senderPage, team.invite.url);
    await expect(senderPage.getByText('Waiting for approval')).toBeVisible();

    await pressButton(goerPage, /^1 person is waiting/);
    await pressButton(goerPage, 'Approve Joel');

    await getButton(senderPage, new RegExp(team.name)).first().click();
    await expect(senderPage.getByText(team.stories[0].steps[0])).toBeVisible();
  });
});
