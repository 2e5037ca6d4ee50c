import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { buildLocalVideo } from '../../../../dev/app/fakes/buildLocalMedia';
import { actUntilIdle } from '../../../../testUtils/deviceEvents';
import { buildUpdate } from '../../../../testUtils/factories';
import { pickVideo, writeUpdate } from '../../../../testUtils/goerScreens';
import { pressControl } from '../../../../testUtils/renderApp';
import {
  renderSenderApp,
  STARTERS,
  TEAM_COVER_NAME,
} from '../../../../testUtils/senderScreens';

const [STORY] = STARTERS;

let device;

async function openWalk(story) {
  device = await renderSenderApp({ stories: [story] });
  await pressControl(TEAM_COVER_NAME);
}

describe('the steps', () => {
  beforeEach(() => openWalk(STORY));

  it.each([
    [-120, STORY.prayerPrompt],
    [120, STORY.steps[0]],
    [-20, STORY.steps[1]],
  ])(
    'follow a swipe of %d points from step 2 to "%s"',
    async (translationX, expectedText) => {
      await pressControl('Next');

      await act(async () =>
        fireGestureHandler(getByGestureTestId('step-swipe'), [
          { state: State.ACTIVE },
          { state: State.END, translationX },
        ]),
      );

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('are announced to a screen reader', async () => {
    await pressControl('Next');

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(`Step 2 of 3\n${STORY.steps[1]}`, {
      queue: true,
    });
  });
});

describe('a photo', () => {
  const update = buildUpdate({ mediaKey: 'photo-1', mediaType: 'photo' });
  const getPicture = () =>
    screen.getByTestId('walk-picture', { includeHiddenElements: true });
  const failPicture = () =>
    act(async () => getPicture().props.onError({ nativeEvent: {} }));

  beforeEach(() => openWalk(update));

  it('is loaded from a prefetched URL', () => {
    const [{ uri }] = getPicture().props.source;

    expect(device.services.imageCache.cachedUrls).toContain(uri);
  });

  it('that is landscape keeps its proportions in a portrait frame', async () => {
    await act(async () => {
      fireEvent(screen.getByTestId('walk-hero'), 'layout', {
        nativeEvent: { layout: { width: 432, height: 520 } },
      });
      getPicture().props.onLoad({
        nativeEvent: { source: { width: 2000, height: 1000 } },
      });
    });

    expect(
      screen.getByTestId('walk-media', { includeHiddenElements: true }),
    ).toHaveStyle({ width: 400, height: 200 });
  });

  it('that fails leaves the caption beside an explanation', async () => {
    await failPicture();

    expect(screen.getByText("The photo didn't load")).toBeOnTheScreen();
    expect(screen.getByText(update.steps[0])).toBeOnTheScreen();
  });

  it('that failed is requested again on Retry', async () => {
    await failPicture();

    await pressControl('Retry');

    expect(getPicture()).toBeOnTheScreen();
  });
});

// The composer below a preview has a player of its own.
const getPlayer = () =>
  screen.getAllByTestId('video-player', { includeHiddenElements: true }).at(-1);

describe('a video', () => {
  beforeEach(async () => {
    await openWalk(buildUpdate({ mediaKey: 'video-1', mediaType: 'video' }));
    await pressControl('Play video');
  });

  it('plays with sound after Play', () => {
    expect(getPlayer().props).toMatchObject({
      isPlaying: true,
      isMuted: false,
    });
  });

  it('is silenced by Mute', async () => {
    await pressControl('Mute');

    expect(getPlayer()).toHaveProp('isMuted', true);
  });

  it.each(['Pause video', 'Next'])('pauses on %s', async (controlName) => {
    await pressControl(controlName);

    expect(getPlayer()).toHaveProp('isPlaying', false);
  });

  it('pauses when the app enters the background', async () => {
    await actUntilIdle(device, () =>
      device.services.appState.setForeground(false),
    );

    expect(getPlayer()).toHaveProp('isPlaying', false);
  });

  it('that failed plays again on Retry', async () => {
    await act(async () => getPlayer().props.onStatusChange('error'));

    await pressControl('Retry');

    expect(getPlayer()).toHaveProp('isPlaying', true);
  });
});

describe("a goer's preview", () => {
  it('plays a video that is only on the phone', async () => {
    device = await writeUpdate();
    await pickVideo(device, buildLocalVideo());

    await pressControl('Preview');

    expect(getPlayer().props.source.uri).toMatch(/^file:/);
  });

  it('returns to the form without recording a prayer', async () => {
    device = await writeUpdate();
    await pressControl('Preview');
    await pressControl('Next');

    await pressControl('Close preview');

    expect(await screen.findByLabelText('Caption')).toBeOnTheScreen();
    expect(device.api.getRequests('createPrayerEvent')).toEqual([]);
  });
});
