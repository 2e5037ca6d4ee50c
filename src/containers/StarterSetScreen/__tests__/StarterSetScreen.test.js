import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../testUtils/createFakeApi';
import {
  buildGoerData,
  buildGuidedDrafts,
  buildStory,
  UPLOAD_RESPONSE,
} from '../../../../testUtils/factories';
import { openGoerScreen } from '../../../../testUtils/goerScreens';
import {
  chooseSheetAction,
  enterText,
  findTab,
  openTab,
  pressControl,
  renderApp,
} from '../../../../testUtils/renderApp';
import { cacheUpdated } from '../../../reducers/cache';

function openStarterSet(storyCount) {
  const stories = Array.from({ length: storyCount }, (_, order) =>
    buildStory({ order, title: `Story ${order + 1}` }),
  );
  return openGoerScreen('Starter set', stories);
}

async function openFirstGuidedDraft() {
  const device = await openGoerScreen('Starter set', buildGuidedDrafts());
  await pressControl('Write your first story');
  return device;
}

const listTitles = () =>
  screen.getAllByText(/^Story \d$/).map(({ props }) => props.children);

describe('the starter set', () => {
  it('shows a skeleton when the team has arrived before its stories', async () => {
    const { store } = await renderApp();
    await findTab('Settings');
    await act(async () =>
      store.dispatch(cacheUpdated({ teams: buildGoerData().teams })),
    );
    await openTab('My team');

    await pressControl('Starter set');

    await screen.findByRole('heading', { name: 'Starter set' });
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('keeps the order that a move button saved', async () => {
    const device = await openStarterSet(3);
    await pressControl('Reorder');

    await pressControl('Move down: Story 1');

    await act(device.waitUntilIdle);
    expect(listTitles()).toEqual(['Story 2', 'Story 1', 'Story 3']);
    expect(device.serverData.stories.map(({ order }) => order)).toEqual([
      1, 0, 2,
    ]);
  });

  it('returns to the saved order when a move fails', async () => {
    const { api } = await openStarterSet(3);
    api.setHandler('reorderStarterStories', () =>
      buildErrorResponse(409, 'starter_order_stale'),
    );
    await pressControl('Reorder');

    await pressControl('Move down: Story 1');

    await screen.findByText("The new order wasn't saved");
    expect(listTitles()).toEqual(['Story 1', 'Story 2', 'Story 3']);
  });

  it('offers no eighth story', async () => {
    await openStarterSet(7);

    await screen.findByText('7 of up to 7 stories');
    expect(screen.queryByRole('button', { name: 'Add a story' })).toBeNull();
  });

  it('refuses Delete at three stories', async () => {
    await openStarterSet(3);
    await pressControl('Options for Story 1');

    await chooseSheetAction(/Delete/);

    expect(screen.getByText(/Add another story first/)).toBeOnTheScreen();
  });

  it('returns a published story to draft', async () => {
    const { serverData } = await openStarterSet(3);
    await pressControl('Options for Story 1');
    await chooseSheetAction('Return to draft');

    await pressControl('Return to draft');

    await screen.findByText('Returned to draft');
    expect(serverData.stories[0]).toMatchObject({
      title: 'Story 1',
      status: 'draft',
    });
  });
});

describe('the story editor', () => {
  it('does not publish the guiding questions of an untouched draft', async () => {
    const { api } = await openFirstGuidedDraft();

    await pressControl('Publish');

    expect(screen.getByText('Write at least one step.')).toBeOnTheScreen();
    expect(api.getRequests('updateStory')).toEqual([]);
  });

  it('previews unsaved text', async () => {
    await openFirstGuidedDraft();
    await enterText('Step 2', 'I bake bread.');

    await pressControl('Preview');

    expect(await screen.findByText('I bake bread.')).toBeOnTheScreen();
  });

  it('saves an incomplete new story as a draft', async () => {
    const { serverData } = await openStarterSet(3);
    await pressControl('Add a story');
    await enterText('Title', 'Market day');

    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(serverData.stories.at(-1)).toMatchObject({
      title: 'Market day',
      status: 'draft',
    });
  });

  it('uploads a chosen photo as the cover image', async () => {
    const { serverData, services } = await openFirstGuidedDraft();
    services.uploader.setHandler(() => UPLOAD_RESPONSE);
    await pressControl('Add a photo');
    await chooseSheetAction('Choose a photo');

    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(serverData.stories[0]).toMatchObject({
      coverKey: UPLOAD_RESPONSE.body.key,
      mediaKey: null,
    });
  });

  it('asks before removing a step that has text', async () => {
    await openFirstGuidedDraft();
    await enterText('Step 2', 'I bake bread.');

    await pressControl('Remove step 2');

    expect(await screen.findByText('Remove step 2?')).toBeOnTheScreen();
  });

  it.each([
    [/Keep for later/, 'A midwife'],
    [/Discard edits/, 'Who I am'],
  ])(
    'after leaving with %s, lists the story as "%s"',
    async (answer, expectedTitle) => {
      await openFirstGuidedDraft();
      await enterText('Title', 'A midwife');
      await pressControl('Close');

      await chooseSheetAction(answer);

      expect(
        await screen.findByRole('button', {
          name: `Options for ${expectedTitle}`,
        }),
      ).toBeOnTheScreen();
    },
  );
});
