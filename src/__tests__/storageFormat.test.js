import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTestDevice } from '../../testUtils/createTestDevice';
import { buildProfile, buildStory, TEAM_ID } from '../../testUtils/factories';
import { selectNextStory } from '../domain/storySelection';
import { PERSIST_VERSION } from '../persistMigrations';
import { selectPendingInviteCode } from '../selectors/invites';
import { selectNoteText } from '../selectors/noteDrafts';
import {
  selectHasRequestedPermission,
  selectIsMessageShown,
} from '../selectors/notifications';
import { selectPrayerEvents } from '../selectors/prayerEvents';
import { selectProfile, selectToken } from '../selectors/session';
import { selectEmailRequest } from '../selectors/signIn';
import { selectTeamStories } from '../selectors/stories';
import { selectStoryDraft } from '../selectors/storyDrafts';
import { selectStretchSummary } from '../selectors/stretches';
import { selectTeams } from '../selectors/teams';

import { createStorageDump } from './createStorageDump';

// Each file holds what one release wrote, so it is never edited.
const FIXTURE_DIRECTORY = path.join(__dirname, 'storageFixtures');

const readFixture = (fileName) =>
  JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));

async function launchOffline(storageDump) {
  const device = await createTestDevice({
    isSignedIn: false,
    timeZone: 'Europe/London',
  });
  for (const [serviceName, items] of Object.entries(storageDump)) {
    for (const [key, value] of Object.entries(items)) {
      await device.services[serviceName].setItem(key, value);
    }
  }
  device.services.network.setOnline(false);
  await device.launchApp();
  await device.waitUntilIdle();
  return device;
}

/** Replaces each scalar with the name of its type, also inside JSON-encoded strings. */
function describeShape(value) {
  if (typeof value === 'string') {
    try {
      return describeShape(JSON.parse(value));
    } catch {
      return 'string';
    }
  }
  if (value === null) {
    return 'null';
  }
  return typeof value === 'object'
    ? Object.fromEntries(
        Object.entries(value).map(([key, item]) => [key, describeShape(item)]),
      )
    : typeof value;
}

it('writes the shape of the fixture of PERSIST_VERSION', async () => {
  const fileName = `version${PERSIST_VERSION}.json`;

  const storageDump = await createStorageDump();
  if (process.env.CREATE_STORAGE_FIXTURE) {
    writeFileSync(
      path.join(FIXTURE_DIRECTORY, fileName),
      `${JSON.stringify(storageDump, null, 2)}\n`,
      { flag: 'wx' },
    );
  }

  expect(describeShape(storageDump)).toEqual(
    describeShape(readFixture(fileName)),
  );
});

describe.each(readdirSync(FIXTURE_DIRECTORY))(
  'an offline launch on %s',
  (fileName) => {
    it.each([
      ['the credentials', selectToken, 'token-1'],
      ['the profile', selectProfile, buildProfile()],
      [
        'the teams',
        selectTeams,
        [
          { name: 'Highland Clinic', role: 'sender' },
          { name: 'Harbor School', role: 'goer' },
        ],
      ],
      [
        'the next story',
        (state) => selectNextStory(selectTeamStories(state, TEAM_ID)),
        buildStory({ id: 'story-2', title: 'The clinic', order: 1 }),
      ],
      [
        'the sent and the queued prayer',
        selectPrayerEvents,
        [{ localDate: '2027-03-01' }, { note: 'For the clinic' }],
      ],
      [
        'the stretch',
        (state) => selectStretchSummary(state, TEAM_ID),
        {
          prayedDayCount: 1,
          plannedDayCount: 3,
          nextReminderTimestamp: Date.parse('2027-03-02T20:30Z'),
        },
      ],
      [
        'the note draft',
        (state) => selectNoteText(state, TEAM_ID),
        'For the school',
      ],
      [
        'the story draft',
        (state) => selectStoryDraft(state, 'draft-1', 'update'),
        {
          title: 'The roof is on',
          media: {
            fileName: expect.stringMatching(/\.mp4$/),
            isUploadUnfinished: true,
          },
        },
      ],
      ['the pending invite', selectPendingInviteCode, 'K7MQ4XRA'],
      ['the permission request', selectHasRequestedPermission, true],
      [
        'the shown messages',
        (state) => selectIsMessageShown(state, 'message-1'),
        true,
      ],
    ])('restores %s', async (description, selector, expectedValue) => {
      const { store } = await launchOffline(readFixture(fileName));

      expect({ value: selector(store.getState()) }).toMatchObject({
        value: expectedValue,
      });
    });

    it('restores the email request when there are no credentials', async () => {
      const { store } = await launchOffline({
        ...readFixture(fileName),
        secureStorage: {},
      });

      expect(selectEmailRequest(store.getState()).email).toBe(
        'ruth@example.org',
      );
    });

    it('sends the queued writes when the connection returns', async () => {
      const device = await launchOffline(readFixture(fileName));

      device.services.network.setOnline(true);
      await device.waitUntilIdle();

      expect(device.api.getRequests().filter(({ body }) => body)).toMatchObject(
        [
          { name: 'createPrayerEvent', body: { note: 'For the clinic' } },
          { name: 'createStretch', body: { reminderTime: '20:30' } },
          { name: 'updateStretch', body: { timezone: 'Europe/London' } },
        ],
      );
    });
  },
);
