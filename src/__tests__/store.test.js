import { launchTestDevice } from '../../testUtils/createTestDevice';
import { buildTeam, TEAM_ID } from '../../testUtils/factories';
import { noteDraftEdited } from '../reducers/noteDrafts';

const NOTE_DRAFT = { teamId: TEAM_ID, storyId: 'story-1', text: 'Praying' };

describe('with timers suspended, as Android does in the background', () => {
  let services;
  let store;

  const readStoredDrafts = () => services.storage.getItem('persist:noteDrafts');

  beforeEach(async () => {
    ({ services, store } = await launchTestDevice({ teams: [buildTeam()] }));
  });

  it('persists a change made just before leaving the foreground', async () => {
    store.dispatch(noteDraftEdited(NOTE_DRAFT));

    services.appState.setForeground(false);

    expect(await readStoredDrafts()).toContain(NOTE_DRAFT.text);
  });

  it('persists a change made in the background', async () => {
    services.appState.setForeground(false);

    store.dispatch(noteDraftEdited(NOTE_DRAFT));

    expect(await readStoredDrafts()).toContain(NOTE_DRAFT.text);
  });
});
