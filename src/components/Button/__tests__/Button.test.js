import { fireEvent, render, screen } from '@testing-library/react-native';
import Heart from 'lucide-react-native/icons/heart';

import { Button } from '..';

function pressButtonTwice() {
  const button = screen.getByRole('button', { name: 'I prayed' });
  fireEvent.press(button);
  fireEvent.press(button);
}

it('drops a press while the promise of the previous press is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="I prayed" icon={Heart} onPress={onPress} />);

  pressButtonTwice();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('exposes isBusy as its accessibility state', () => {
  const onPress = jest.fn();
  render(<Button label="I prayed" isBusy onPress={onPress} />);

  expect(screen.getByRole('button')).toBeBusy();
});
