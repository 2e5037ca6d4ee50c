import { upsertById } from '../src/utils/upsertById';

import { buildStory, buildTeam } from './factories';

export const UPLOAD_RESPONSE = { status: 200, body: { key: 'media-1' } };

/** The server data of a goer whose team has `stories`. */
export const buildGoerData = (stories = []) => ({
  teams: [buildTeam({ role: 'goer' })],
  stories,
});

export function buildGuidedDrafts() {
  return ['introduction', 'work', 'needs'].map((template, order) =>
    buildStory({
      template,
      order,
      status: 'draft',
      title: '',
      steps: [],
      prayerPrompt: '',
      publishedAt: null,
    }),
  );
}

/** Makes the device's fake API apply story writes to its `serverData`. */
export function addStoryHandlers({ api, serverData }) {
  function saveStory(id, fields) {
    const savedStory = serverData.stories.find((story) => story.id === id);
    const mediaType = fields.mediaKey ? 'video' : 'none';
    const story = buildStory({ mediaType, ...savedStory, ...fields, id });
    serverData.stories = upsertById(serverData.stories, story);
    return story;
  }

  api.setHandler('createStory', ({ body }) => saveStory(body.id, body));
  api.setHandler('updateStory', ({ body, params }) =>
    saveStory(params.storyId, body),
  );
  api.setHandler('deleteStory', ({ params }) => {
    serverData.stories = serverData.stories.filter(
      ({ id }) => id !== params.storyId,
    );
  });
  api.setHandler('reorderStarterStories', ({ body }) => {
    body.storyIds.forEach((id, order) => saveStory(id, { order }));
  });
}
