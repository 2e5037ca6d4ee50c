import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';

import { camera } from '../camera';
import { AndroidTimePicker } from '../TimePicker/AndroidTimePicker';
import { IosTimePicker } from '../TimePicker/IosTimePicker';
import { VideoPlayer } from '../VideoPlayer';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="spinner" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(),
  VideoView: () => null,
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe('QrScanner', () => {
  it('reports the text of a scanned code', () => {
    const onScan = jest.fn();
    render(<camera.QrScanner onScan={onScan} />);

    fireEvent(screen.root, 'barcodeScanned', {
      nativeEvent: { type: 'qr', data: 'K7MQ4XRA' },
    });

    expect(onScan).toHaveBeenCalledWith('K7MQ4XRA');
  });

  it('reports a camera that fails to start', () => {
    const onUnavailable = jest.fn();
    render(<camera.QrScanner onUnavailable={onUnavailable} />);

    fireEvent(screen.root, 'mountError', { nativeEvent: {} });

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('VideoRecorder', () => {
  const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync');

  function recordVideo(elapsedMs) {
    const recorderRef = createRef();
    render(<camera.VideoRecorder ref={recorderRef} />);
    recordAsync.mockImplementation(async () => {
      jest.advanceTimersByTime(elapsedMs);
      return { uri: 'file:///cache/clip.mov' };
    });
    return recorderRef.current.startRecording(60);
  }

  it('records 720p H.264 at a bounded bitrate and duration', async () => {
    await recordVideo(1000);

    expect(screen.root.props).toMatchObject({
      mode: 'video',
      videoQuality: '720p',
      videoBitrate: 2_500_000,
    });
    expect(recordAsync).toHaveBeenCalledWith({
      maxDuration: 60,
      codec: 'avc1',
    });
  });

  it.each([
    [12_900, 12],
    [61_500, 60],
  ])(
    'reports %d elapsed ms as %d seconds',
    async (elapsedMs, durationSeconds) => {
      expect(await recordVideo(elapsedMs)).toMatchObject({ durationSeconds });
    },
  );
});

describe('VideoPlayer', () => {
  const SOURCE = {
    uri: 'https://alongside.test/video.mp4',
    headers: { Authorization: 'Bearer token' },
  };

  function renderVideoPlayer(props) {
    const player = {
      status: 'idle',
      play: jest.fn(),
      pause: jest.fn(),
      addListener: jest.fn(() => ({ remove() {} })),
    };
    useVideoPlayer.mockReturnValue(player);
    render(<VideoPlayer source={SOURCE} {...props} />);
    return player;
  }

  it('streams with the headers and without the disk cache', () => {
    renderVideoPlayer();

    expect(useVideoPlayer.mock.lastCall[0]).toEqual({
      ...SOURCE,
      useCaching: false,
    });
  });

  it('pauses when isPlaying becomes false', () => {
    const player = renderVideoPlayer({ isPlaying: true });

    screen.rerender(<VideoPlayer source={SOURCE} isPlaying={false} />);

    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['readyToPlay', 'ready'],
    ['error', 'error'],
  ])('reports player status %s as %s', (status, expectedStatus) => {
    const onStatusChange = jest.fn();
    const player = renderVideoPlayer({ onStatusChange });

    player.addListener.mock.lastCall[1]({ status });

    expect(onStatusChange.mock.calls).toEqual([[expectedStatus]]);
  });
});

describe('time pickers', () => {
  const INITIAL_OPTIONS = {
    value: new Date('2000-01-01T08:00Z'),
    timeZoneName: 'UTC',
  };
  const SELECTED_DATE = new Date('2027-03-14T02:30Z');

  it('opens the Android dialog in UTC and in the system clock format', () => {
    render(<AndroidTimePicker isOpen value="08:00" />);

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ ...INITIAL_OPTIONS, is24Hour: true }],
    ]);
  });

  it('does not reopen the Android dialog on a render', () => {
    render(<AndroidTimePicker isOpen value="08:00" onConfirm={() => {}} />);

    screen.rerender(
      <AndroidTimePicker isOpen value="08:00" onConfirm={() => {}} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the time from the Android dialog as HH:mm', () => {
    const onConfirm = jest.fn();
    render(<AndroidTimePicker isOpen value="08:00" onConfirm={onConfirm} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
      {},
      SELECTED_DATE,
    );

    expect(onConfirm).toHaveBeenCalledWith('02:30');
  });

  it('shows the iOS spinner in UTC', async () => {
    render(<IosTimePicker isOpen title="Reminder time" value="08:00" />);

    expect((await screen.findByTestId('spinner')).props).toMatchObject(
      INITIAL_OPTIONS,
    );
  });

  it('confirms the time from the iOS spinner only on Done', async () => {
    const onConfirm = jest.fn();
    render(
      <IosTimePicker
        isOpen
        title="Reminder time"
        value="08:00"
        onConfirm={onConfirm}
      />,
    );

    fireEvent(
      await screen.findByTestId('spinner'),
      'valueChange',
      {},
      SELECTED_DATE,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['02:30']]);
  });
});
