import { act, screen } from '@testing-library/react-native';

import { buildUnavailableResponse } from '../../../../testUtils/createFakeApi';
import { advanceTimers } from '../../../../testUtils/deviceEvents';
import {
  buildPrayerEvent,
  buildProfile,
  buildTeam,
  TEAM_ID,
} from '../../../../testUtils/factories';
import {
  enterText,
  findTab,
  openTab,
  pressControl,
  renderApp,
} from '../../../../testUtils/renderApp';
import { findWelcome } from '../../../../testUtils/signInScreens';
import { recordPrayer } from '../../../actions/prayerEvents';
import { createBlankDraft } from '../../../domain/storyDraft';
import { noteDraftEdited } from '../../../reducers/noteDrafts';
import { storyDraftEdited } from '../../../reducers/storyDrafts';

async function renderSettings(options) {
  const device = await renderApp(options);
  await openTab('Settings');
  return device;
}

describe('Settings', () => {
  it('turns notifications on through the system prompt', async () => {
    await renderSettings();

    await pressControl(/^Reminders and updates/);

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  it('leaves a team after confirmation', async () => {
    const team = buildTeam();
    const { api, serverData } = await renderSettings({ teams: [team] });
    api.setHandler('endMembership', () => {
      serverData.teams = [];
    });

    await pressControl('Leave Highland Clinic');
    await pressControl('Leave team');

    await screen.findByText("You've left the team");
    expect(screen.queryByText('Highland Clinic')).toBeNull();
    expect(api.getRequests('endMembership')).toMatchObject([
      { params: { membershipId: team.membershipId } },
    ]);
  });

  it('does not offer a goer a second team', async () => {
    await renderSettings({ teams: [buildTeam({ role: 'goer' })] });

    await screen.findByText('Your own team');
    expect(screen.queryByText('Start my own team')).toBeNull();
  });

  it.each([
    [/1 prayer is/, recordPrayer(buildPrayerEvent())],
    [
      /1 story draft is/,
      storyDraftEdited(createBlankDraft({ id: 'story-1', kind: 'update' })),
    ],
    [/1 unfinished note is/, noteDraftEdited({ teamId: TEAM_ID, text: 'For' })],
  ])('warns %s before signing out', async (expectedText, action) => {
    const { services, store } = await renderSettings({ teams: [buildTeam()] });
    await act(async () => {
      services.network.setOnline(false);
      await store.dispatch(action);
    });

    await pressControl('Sign out');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reveals an answer in Privacy and help', async () => {
    await renderSettings();
    await pressControl('Privacy and help');

    await pressControl('Who sees my note?');

    expect(screen.getByText(/can read what is stored/)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('warns a goer that the team closes', async () => {
    await renderSettings({ teams: [buildTeam({ role: 'goer' })] });
    await pressControl('Delete account');

    await pressControl('Delete my account');

    expect(await screen.findByText(/Your team will close/)).toBeOnTheScreen();
  });

  it('shows a failure in the confirmation sheet', async () => {
    const { api } = await renderSettings();
    api.setHandler('deleteAccount', buildUnavailableResponse);
    await pressControl('Delete account');
    await pressControl('Delete my account');

    await pressControl('Delete for good');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can't do that/);
  });
});

describe('the profile', () => {
  let device;

  beforeEach(async () => {
    device = await renderSettings({
      profile: buildProfile({ avatarKey: 'old-avatar' }),
    });
    device.api.setHandler('updateProfile', ({ body }) =>
      Object.assign(device.serverData.profile, body),
    );
    await pressControl('Edit profile');
  });

  const listUpdates = () => device.api.getRequestBodies('updateProfile');

  async function saveProfile() {
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Edit profile' });
  }

  it('saves a trimmed name without touching the avatar', async () => {
    await enterText('Your name', ' 김은혜 ');

    await saveProfile();

    expect(screen.getByText('김은혜')).toBeOnTheScreen();
    expect(listUpdates()).toEqual([{ displayName: '김은혜' }]);
  });

  it.each([
    ['a blank', ' \u200B', /Add your name/],
    ['a 41-character', 'a'.repeat(41), /Remove 1 character/],
  ])('refuses %s name', async (description, name, expectedText) => {
    await enterText('Your name', name);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(listUpdates()).toEqual([]);
  });

  it('removes the avatar', async () => {
    await pressControl('Remove photo');

    await saveProfile();

    expect(listUpdates()).toMatchObject([{ avatarKey: null }]);
  });

  it('keeps the picked photo for a second Save after a failed upload', async () => {
    const { uploader } = device.services;
    await pressControl('Change photo');
    await pressControl('Save');
    await act(async () => uploader.getLatest().emitNetworkError());
    uploader.setHandler(() => ({ status: 201, body: { key: 'new-avatar' } }));

    await saveProfile();

    expect(listUpdates()).toMatchObject([{ avatarKey: 'new-avatar' }]);
  });

  it('aborts the upload when the changes are discarded', async () => {
    await pressControl('Change photo');
    await pressControl('Save');

    await pressControl('Back');
    await pressControl('Discard changes');
    await advanceTimers(1000);

    const { signal } = device.services.uploader.getLatest().request;
    expect(signal.aborted).toBe(true);
  });

  it("links to the phone's settings when photo access is denied", async () => {
    device.services.mediaPicker.setNextResult({ status: 'denied' });
    await pressControl('Change photo');

    await pressControl('Open Settings');

    expect(device.services.links.settingsOpenCount).toBe(1);
  });
});

describe('a render error', () => {
  const renderError = new Error('appVersion is unreadable');
  let device;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    device = await renderApp();
    Object.defineProperty(device.services.config, 'appVersion', {
      get() {
        throw renderError;
      },
    });
    await openTab('Settings');
  });

  afterEach(() => jest.spyOn(console, 'error').mockRestore());

  it('is sent to the crash reporter', () => {
    expect(device.services.crashReporter.recordedErrors).toEqual([renderError]);
  });

  it('is followed by the tabs on Start again', async () => {
    await pressControl('Start again');

    expect(await findTab('Covers')).toBeOnTheScreen();
  });

  it('still lets the user sign out', async () => {
    await pressControl('Sign out');
    await pressControl('Sign me out');

    expect(await findWelcome()).toBeOnTheScreen();
  });
});
