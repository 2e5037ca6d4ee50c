import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { AppSwitcherOverlay } from '../AppSwitcherOverlay';
import { getInitials } from '../Avatar/getInitials';
import { Banner } from '../Banner';
import { ErrorState } from '../ErrorState';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { SkeletonList } from '../SkeletonList';
import { StoryImage } from '../StoryImage';
import { Text } from '../Text';
import { Toast } from '../Toast';

const { announceForAccessibilityWithOptions } = AccessibilityInfo;

beforeEach(() => {
  announceForAccessibilityWithOptions.mockClear();
});

describe('getInitials', () => {
  it.each([
    ['Hannah', 'H'],
    ['  ruth  anne adams ', 'RA'],
    ['Tom & (Ann)', 'TA'],
    ['E\u0301lodie', 'E\u0301'],
    ['Мария Петрова', 'МП'],
    ['𠮷田 花子', '𠮷'],
    ['مريم يوسف', 'م'],
    ['सीता देवी', 'सी'],
    ['🙏 Ruth', 'R'],
    ['👩🏽‍⚕️🙏', '👩🏽‍⚕️'],
    ['🇰🇪🇺🇬', '🇰🇪'],
    ['...', ''],
  ])('maps %p to %p', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('StoryImage', () => {
  const queryPhoto = () =>
    screen.queryByTestId('story-photo', { hidden: true });
  const failPhoto = () =>
    fireEvent(queryPhoto(), 'error', { nativeEvent: { error: 'ENOENT' } });

  it('removes a photo that fails', () => {
    render(<StoryImage scene="coast" localUri="file:///first.jpg" />);

    failPhoto();

    expect(queryPhoto()).not.toBeOnTheScreen();
  });

  it('shows a different photo after a failure', () => {
    render(<StoryImage scene="coast" localUri="file:///first.jpg" />);
    failPhoto();

    screen.rerender(<StoryImage scene="coast" localUri="file:///second.jpg" />);

    expect(queryPhoto()).toBeOnTheScreen();
  });
});

describe('ProgressBar', () => {
  it.each([
    [4 / 7, 57],
    [1.2, 100],
    [NaN, 0],
  ])('exposes progress=%p as %p percent', (progress, expectedPercentage) => {
    render(<ProgressBar label="Upload" progress={progress} />);

    expect(
      screen.getByRole('progressbar', { name: 'Upload' }),
    ).toHaveAccessibilityValue({ now: expectedPercentage });
  });
});

describe('SkeletonList', () => {
  it('is one busy element to a screen reader', () => {
    render(<SkeletonList variant="card" />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeBusy();
  });
});

describe('AppSwitcherOverlay', () => {
  const emitAppState = (state) =>
    act(() => AppState.addEventListener.mock.lastCall[1](state));

  beforeEach(() => {
    render(<AppSwitcherOverlay />);
  });

  it('covers an inactive app', () => {
    emitAppState('inactive');

    expect(screen.getByTestId('app-switcher-overlay')).toBeOnTheScreen();
  });

  it('disappears when the app is active again', () => {
    emitAppState('inactive');

    emitAppState('active');

    expect(screen.queryByTestId('app-switcher-overlay')).not.toBeOnTheScreen();
  });
});

describe('Banner', () => {
  it('announces an error', () => {
    render(<Banner variant="error" message="No connection." />);

    expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'No connection.',
      { queue: true },
    );
  });

  it('does not announce information', () => {
    render(<Banner message="A nickname is fine." />);

    expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
  });
});

describe('Toast', () => {
  it('announces its title and message', () => {
    render(<Toast title="Saved" message="Tom will see it." />);

    expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Saved\nTom will see it.',
      { queue: true },
    );
  });
});

describe('ErrorState', () => {
  it('calls onRetry on a press of Retry', () => {
    const onRetry = jest.fn();
    render(<ErrorState message="No connection." onRetry={onRetry} />);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});

describe('Screen', () => {
  it.each([true, false])(
    'renders its footer once with isScrollable=%p',
    (isScrollable) => {
      render(<Screen isScrollable={isScrollable} footer={<Text>Post</Text>} />);

      expect(screen.getAllByText('Post')).toHaveLength(1);
    },
  );
});
