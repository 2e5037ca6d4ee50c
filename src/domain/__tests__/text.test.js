import serverCases from '../../../server/tests/support/text_lengths.json';
import { countCharacters } from '../text';

it.each(serverCases)(
  'counts $length for $name, as the server does',
  ({ text, length }) => {
    expect(countCharacters(text)).toBe(length);
  },
);
