import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../testUtils/createFakeApi';
import {
  buildActivityItem,
  buildMember,
  MEMBERSHIP_ID,
} from '../../../../testUtils/factories';
import { openMembers, renderGoerApp } from '../../../../testUtils/goerScreens';
import { pressControl } from '../../../../testUtils/renderApp';

const queryRemoveButton = () =>
  screen.queryByRole('button', { name: 'Remove from team' });

async function openHistory(options) {
  await renderGoerApp({ activityItems: [buildActivityItem()], ...options });
  await pressControl(/^Ruth/);
}

it("lists only that sender's prayers", async () => {
  await openHistory({
    activityItems: [
      buildActivityItem({ note: 'From Ruth' }),
      buildActivityItem({
        membershipId: 'membership-2',
        senderName: 'Joel',
        note: 'From Joel',
      }),
    ],
  });

  expect(await screen.findByText('From Ruth')).toBeOnTheScreen();
  expect(screen.queryByText('From Joel')).toBeNull();
});

it('keeps the prayers of a sender who is removed', async () => {
  await openHistory();
  await pressControl('Remove from team');

  await pressControl('Remove');

  await screen.findByText('Removed from the team');
  expect(screen.getByText('Who I am')).toBeOnTheScreen();
  expect(queryRemoveButton()).toBeNull();
});

it('offers to remove a sender who has left', async () => {
  await openHistory({
    members: [buildMember({ membershipId: MEMBERSHIP_ID, status: 'left' })],
  });

  await screen.findByText('Left the team');
  expect(queryRemoveButton()).toBeOnTheScreen();
});

it('offers to remove a sender who never prayed', async () => {
  await openMembers();

  await pressControl(/^Ruth/);

  await screen.findByText('Nothing here yet');
  expect(queryRemoveButton()).toBeOnTheScreen();
});

it('says when the account has been deleted', async () => {
  await openHistory({
    arrange: ({ api }) =>
      api.setHandler('getMember', () => buildErrorResponse(404, 'not_found')),
  });

  expect(await screen.findByText('This account was deleted')).toBeOnTheScreen();
});
