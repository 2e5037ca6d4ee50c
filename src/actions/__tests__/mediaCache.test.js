import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { buildStory, buildTeam, TEAM_ID } from '../../../testUtils/factories';
import { recordPrayer } from '../prayerEvents';
import { endSession } from '../session';
import { refreshAllData } from '../sync';

const STORIES = ['first', 'second', 'newest'].map((coverKey, order) =>
  buildStory({ coverKey, order }),
);

let device;

const listCachedPaths = () =>
  device.services.imageCache.cachedUrls.map((url) => url.split('/media/')[1]);

beforeEach(async () => {
  device = await launchTestDevice({
    teams: [buildTeam({ goerAvatarKey: 'avatar' })],
    stories: STORIES,
  });
});

it("prefetches the goer's photo, the team cover and the next walk's picture", () => {
  expect(listCachedPaths()).toEqual([
    'avatar/card.jpg',
    'newest/card.jpg',
    'first/full.jpg',
  ]);
});

it("adds the following walk's picture after a prayer", async () => {
  await device.dispatch(
    recordPrayer({ id: 'event-1', teamId: TEAM_ID, storyId: STORIES[0].id }),
  );

  expect(listCachedPaths().slice(-2)).toEqual([
    'first/full.jpg',
    'second/full.jpg',
  ]);
});

it.each([
  [
    'a story is deleted',
    { stories: STORIES.slice(1) },
    ['avatar/card.jpg', 'newest/card.jpg', 'second/full.jpg'],
  ],
  ['the membership ends', { teams: [] }, []],
  ['the team closes', { teams: [buildTeam({ archived: true })] }, []],
])(
  'keeps only readable pictures after %s',
  async (description, serverData, expectedPaths) => {
    Object.assign(device.serverData, serverData);

    await device.dispatch(refreshAllData());

    expect(listCachedPaths()).toEqual(expectedPaths);
  },
);

it('removes a picture whose download finishes after the session ends', async () => {
  const { imageCache } = device.services;
  const { prefetchImage } = imageCache;
  let finishDownloads;
  const downloads = new Promise((resolve) => {
    finishDownloads = resolve;
  });
  imageCache.prefetchImage = (source) =>
    downloads.then(() => prefetchImage(source));
  await device.store.dispatch(refreshAllData());
  await device.store.dispatch(endSession());

  finishDownloads();
  await device.waitUntilIdle();

  expect(listCachedPaths()).toEqual([]);
});
