import { screen } from '@testing-library/react-native';

import { buildGuidedDrafts, buildMember } from '../../../testUtils/factories';
import { openInvite } from '../../../testUtils/goerScreens';
import { pressControl } from '../../../testUtils/renderApp';
import { parseInviteCode } from '../../domain/inviteCode';

it('acceptance 2: sharing is blocked with a prompt to publish a starter story', async () => {
  await openInvite({ stories: buildGuidedDrafts() });

  expect(
    await screen.findByText(/^Publish a starter story before you invite/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
});

it('leads from the blocked Invite to the starter set', async () => {
  await openInvite({ stories: buildGuidedDrafts() });

  await pressControl('Open starter set');

  expect(
    await screen.findByRole('heading', { name: 'Starter set' }),
  ).toBeOnTheScreen();
});

it('shares a message that Join reads as the code', async () => {
  const { services } = await openInvite();

  await pressControl('Share invite');

  expect(parseInviteCode(services.sharing.shares[0].message)).toBe('K7MQ4XRA');
});

it('shares the previewed card as an image', async () => {
  const { services } = await openInvite();
  await pressControl('Share card');

  await pressControl('Share or print');

  expect(services.sharing.shares).toEqual([{ type: 'image' }]);
});

it.each([
  [/^Members/, 'active', 'Remove Ruth'],
  [/Review the waiting list/, 'pending', 'Approve Ruth'],
])(
  'leads from %s to the %s members',
  async (rowName, status, expectedAction) => {
    await openInvite({ members: [buildMember({ status })] });

    await pressControl(rowName);

    expect(
      await screen.findByRole('button', { name: expectedAction }),
    ).toBeOnTheScreen();
  },
);
