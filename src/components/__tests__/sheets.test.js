import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { durationsMs } from '../../theme';
import { ActionSheet } from '../ActionSheet';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Sheet } from '../Sheet';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

// The dismissal timer starts in the render that follows the exit animation.
function finishClosing() {
  act(() => jest.advanceTimersByTime(durationsMs.medium));
  act(() => jest.runOnlyPendingTimers());
}

describe('Sheet', () => {
  function SiblingSheets({ openTitle }) {
    return ['First', 'Second'].map((title) => (
      <Sheet key={title} isOpen={title === openTitle} title={title} />
    ));
  }

  it('calls onClose on a press of the backdrop', () => {
    const onClose = jest.fn();
    render(<Sheet isOpen title="Snooze" onClose={onClose} />);

    pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps its last content during the exit animation', () => {
    render(<Sheet isOpen title="Remove Ruth?" />);

    screen.rerender(<Sheet isOpen={false} title="" />);

    expect(
      screen.getByText('Remove Ruth?', { hidden: true }),
    ).toBeOnTheScreen();
  });

  it('unmounts its content once closed', () => {
    render(<Sheet isOpen title="Snooze" />);

    screen.rerender(<Sheet isOpen={false} title="Snooze" />);
    finishClosing();

    expect(
      screen.queryByText('Snooze', { hidden: true }),
    ).not.toBeOnTheScreen();
  });

  it('stays hidden while a sibling is closing', () => {
    render(<SiblingSheets openTitle="First" />);

    screen.rerender(<SiblingSheets openTitle="Second" />);

    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  });

  it('opens after a sibling has closed', () => {
    render(<SiblingSheets openTitle="First" />);

    screen.rerender(<SiblingSheets openTitle="Second" />);
    finishClosing();

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('opens over the sheet that contains it', () => {
    render(
      <Sheet isOpen title="Parent">
        <Sheet isOpen title="Child" />
      </Sheet>,
    );

    expect(screen.getByText('Child')).toBeOnTheScreen();
  });
});

describe('ActionSheet', () => {
  function PhotoSheet({ onPress }) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <ActionSheet
        isOpen={isOpen}
        title="Photo"
        actions={[{ title: 'Choose a photo', onPress }]}
        onClose={() => setIsOpen(false)}
      />
    );
  }

  it('does not run the action while it is closing', () => {
    const onPress = jest.fn();
    render(<PhotoSheet onPress={onPress} />);

    pressButton('Choose a photo');

    expect(onPress).not.toHaveBeenCalled();
  });

  it('runs the action after it has closed', () => {
    const onPress = jest.fn();
    render(<PhotoSheet onPress={onPress} />);

    pressButton('Choose a photo');
    finishClosing();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('runs no action after Cancel', () => {
    const onPress = jest.fn();
    render(<PhotoSheet onPress={onPress} />);

    pressButton('Cancel');
    finishClosing();

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ConfirmationSheet', () => {
  function renderConfirmation(props) {
    render(
      <ConfirmationSheet
        isOpen
        title="Leave the team?"
        confirmLabel="Leave"
        {...props}
      />,
    );
  }

  it('calls onConfirm on a press of the confirm button', () => {
    const onConfirm = jest.fn();
    renderConfirmation({ onConfirm });

    pressButton('Leave');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('ignores the backdrop while isBusy', () => {
    const onClose = jest.fn();
    renderConfirmation({ isBusy: true, onClose });

    pressButton('Close');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('shows error as an alert', () => {
    renderConfirmation({ error: 'No connection.' });

    expect(screen.getByRole('alert')).toHaveTextContent('No connection.');
  });
});
