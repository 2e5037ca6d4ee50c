import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Chip } from '../Chip';
import { CodeInput } from '../CodeInput';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';

describe('TextField', () => {
  it('counts an emoji as one character', () => {
    render(<TextField label="Note" value="Amen 🙏" maxLength={500} />);

    expect(screen.getByText('6 / 500')).toBeOnTheScreen();
  });

  it('does not truncate text beyond maxLength', async () => {
    const onChangeText = jest.fn();
    render(
      <TextField
        label="Note"
        value="Amen"
        maxLength={4}
        onChangeText={onChangeText}
      />,
    );

    await userEvent.type(screen.getByLabelText('Note'), '!');

    expect(onChangeText).toHaveBeenCalledWith('Amen!');
  });

  it('shows no error at exactly maxLength', () => {
    render(<TextField label="Note" value="Amen" maxLength={4} />);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    ['Amen!', 'This is too long. Remove 1 character.'],
    ['Amen!!!', 'This is too long. Remove 3 characters.'],
  ])('says how many characters to remove from %p', (value, expectedMessage) => {
    render(<TextField label="Note" value={value} maxLength={4} />);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('announces its error', () => {
    render(<TextField label="Name" value="" error="Enter a name." />);

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Enter a name.', { queue: true });
  });

  it('forwards onBlur', () => {
    const onBlur = jest.fn();
    render(<TextField label="Name" value="" onBlur={onBlur} />);

    fireEvent(screen.getByLabelText('Name'), 'blur');

    expect(onBlur).toHaveBeenCalledTimes(1);
  });
});

describe('CodeInput', () => {
  it('passes pasted text to onChangeText unchanged', async () => {
    const onChangeText = jest.fn();
    render(
      <CodeInput
        label="Code"
        length={8}
        value=""
        onChangeText={onChangeText}
      />,
    );

    await userEvent.paste(screen.getByLabelText('Code'), ' k7mq - 4xra ');

    expect(onChangeText).toHaveBeenCalledWith(' k7mq - 4xra ');
  });

  it('draws the characters in cells that screen readers skip', () => {
    render(<CodeInput label="Code" length={8} value="K7" />);

    expect(screen.getByText('K', { hidden: true })).toBeOnTheScreen();
    expect(screen.queryByText('K')).not.toBeOnTheScreen();
  });
});

describe('SwitchRow', () => {
  it('toggles on a press of its title', () => {
    const onValueChange = jest.fn();
    render(
      <SwitchRow title="Approve" value={false} onValueChange={onValueChange} />,
    );

    fireEvent.press(screen.getByText('Approve'));

    expect(onValueChange).toHaveBeenCalledWith(true);
  });

  it('names the switch with the prop that the native view reads', () => {
    render(<SwitchRow title="Approve" value onValueChange={jest.fn()} />);

    expect(screen.getByRole('switch')).toHaveProp(
      'accessibilityLabel',
      'Approve',
    );
  });

  it('exposes the switch as its only control', () => {
    render(<SwitchRow title="Approve" value onValueChange={jest.fn()} />);

    expect(screen.getByRole('switch', { name: 'Approve' })).toBeChecked();
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});

describe('Chip', () => {
  it('exposes isSelected as a checked radio', () => {
    render(<Chip label="All stories" isSelected />);

    expect(screen.getByRole('radio', { name: 'All stories' })).toBeChecked();
  });
});
