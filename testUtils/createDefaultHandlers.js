import { applyPrayerEvents } from '../src/domain/storySelection';
import { upsertById } from '../src/utils/upsertById';

import { buildStretch } from './factories';

/** Handlers for the endpoints that the app calls by itself. They read and write `serverData`. */
export function createDefaultHandlers(serverData) {
  function saveStretch(stretch) {
    serverData.stretches = [
      ...serverData.stretches.filter(({ teamId }) => teamId !== stretch.teamId),
      stretch,
    ];
    return stretch;
  }

  return {
    getProfile: () => serverData.profile,
    listTeams: () => serverData.teams,
    listStories: () => serverData.stories,
    listStretches: () => ({
      stretches: serverData.stretches,
      prayerEvents: serverData.prayerEvents,
    }),
    createPrayerEvent({ body: { note, ...event } }) {
      serverData.prayerEvents = upsertById(serverData.prayerEvents, event);
      serverData.stories = applyPrayerEvents(serverData.stories, [event]);
    },
    createStretch: ({ body }) => saveStretch(buildStretch(body)),
    updateStretch: ({ body, params }) =>
      saveStretch({
        ...serverData.stretches.find(({ id }) => id === params.stretchId),
        ...body,
      }),
    registerPushToken: () => null,
    listPushMessages: () => serverData.pushMessages,
    acknowledgePushMessages({ body }) {
      serverData.pushMessages = serverData.pushMessages.filter(
        ({ id }) => !body.messageIds.includes(id),
      );
    },
    revokeCurrentSession: () => null,
  };
}
