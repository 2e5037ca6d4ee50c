import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUnavailableResponse } from '../../../../testUtils/createFakeApi';
import { emitLiveUpdate } from '../../../../testUtils/deviceEvents';
import {
  buildActivityItem,
  buildStory,
  NOTE,
} from '../../../../testUtils/factories';
import { addActivityHandlers } from '../../../../testUtils/goerHandlers';
import { renderGoerApp } from '../../../../testUtils/goerScreens';
import {
  chooseSheetAction,
  enterText,
  openTab,
  pressControl,
} from '../../../../testUtils/renderApp';

async function openActivity(activityItems, options) {
  const device = await renderGoerApp({ activityItems, ...options });
  await openTab('Prayers');
  return device;
}

describe('rows', () => {
  it("are grouped by the day in the phone's zone", async () => {
    await openActivity(
      ['2027-03-01T05:10:00Z', '2027-03-01T04:50:00Z'].map((prayedAt) =>
        buildActivityItem({ prayedAt }),
      ),
      { timeZone: 'America/New_York' },
    );
    await screen.findByText('Today');

    expect(screen.getByTestId('activity-list')).toHaveTextContent(
      /Today.*12:10 AM.*Yesterday.*11:50 PM/,
    );
  });

  it('name a deleted story "(removed story)"', async () => {
    await openActivity([buildActivityItem({ storyTitle: null })]);

    expect(await screen.findByText('(removed story)')).toBeOnTheScreen();
  });

  it('of a deleted account open no history', async () => {
    await openActivity([
      buildActivityItem({ membershipId: null, senderName: null }),
    ]);

    expect(await screen.findByText('A former sender')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /former sender/ })).toBeNull();
  });

  it('stay when a refetch fails', async () => {
    const device = await openActivity([buildActivityItem({ note: NOTE })]);
    await screen.findByText(NOTE);
    device.api.setHandler('listActivity', buildUnavailableResponse);

    await emitLiveUpdate(device, 'activity');

    await screen.findByText('There may be newer prayers');
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });
});

it('reports a note by the id of its prayer', async () => {
  const item = buildActivityItem({ note: NOTE });
  const { api } = await openActivity([item]);
  api.setHandler('createReport', () => null);
  await pressControl('Options for the note from Ruth');
  await chooseSheetAction('Report this note');

  await pressControl('Send report');

  await screen.findByText('Report sent');
  expect(api.getRequests('createReport')).toMatchObject([
    { body: { prayerEventId: item.id } },
  ]);
});

describe('paging', () => {
  let device;

  const scrollToEnd = () =>
    act(async () =>
      fireEvent(screen.getByTestId('activity-list'), 'endReached'),
    );

  beforeEach(async () => {
    device = await openActivity(
      [null, null, null, NOTE].map((note) => buildActivityItem({ note })),
    );
    await screen.findByRole('button', { name: 'Earlier prayers', busy: false });
  });

  it('adds the next page at the end of the list', async () => {
    await scrollToEnd();

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  it('drops the later pages on a return to the top', async () => {
    await scrollToEnd();
    await screen.findByText(NOTE);

    fireEvent.scroll(screen.getByTestId('activity-list'), {
      nativeEvent: {
        contentOffset: { y: 0 },
        contentSize: { height: 5000 },
        layoutMeasurement: { height: 800 },
      },
    });

    await waitFor(() => expect(screen.queryByText(NOTE)).not.toBeOnTheScreen());
  });

  it('adds the next page when Retry follows its failure', async () => {
    device.api.setHandler('listActivity', buildUnavailableResponse);
    await scrollToEnd();
    await screen.findByText("Earlier prayers didn't load");
    addActivityHandlers(device);

    await pressControl('Retry');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});

describe('the filter of a team with 150 stories', () => {
  const stories = Array.from({ length: 150 }, (_, index) =>
    buildStory({ kind: 'update', title: `Week ${index}` }),
  );
  let device;

  beforeEach(async () => {
    device = await openActivity(
      [
        buildActivityItem({ storyId: stories[0].id, note: NOTE }),
        buildActivityItem({ storyId: stories[149].id, note: 'Amen' }),
      ],
      { stories },
    );
  });

  it('shows only the prayers for a story found by its title', async () => {
    await pressControl('Filter by story');
    await enterText('Search by title', '149');

    await pressControl(/^Week 149/, 'radio');

    expect(await screen.findByText('Amen')).toBeOnTheScreen();
    expect(screen.queryByText(NOTE)).toBeNull();
  });

  it('is cleared from the empty state of a story without prayers', async () => {
    await pressControl('Week 1', 'radio');

    await pressControl('Show all prayers');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  it('is cleared by "See all" on Team Home', async () => {
    await pressControl('Week 1', 'radio');
    await openTab('My team');

    await pressControl('See all');

    expect(
      await screen.findByRole('radio', { name: 'All stories' }),
    ).toBeChecked();
  });

  it('is cleared when its story is deleted', async () => {
    await pressControl('Week 1', 'radio');
    device.serverData.stories = [stories[0]];

    await emitLiveUpdate(device, 'stories');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});
