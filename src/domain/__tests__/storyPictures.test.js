import { canCropToFrame } from '../storyPictures';

it.each([
  { pictureRatio: 3 / 4, frameRatio: 3 / 4, expected: true },
  { pictureRatio: 9 / 16, frameRatio: 3 / 4, expected: true },
  { pictureRatio: 3 / 4, frameRatio: 4 / 3, expected: false },
  { pictureRatio: 16 / 9, frameRatio: 3 / 4, expected: false },
  { pictureRatio: 4 / 3, frameRatio: 4 / 3, expected: false },
])(
  'canCropToFrame($pictureRatio, $frameRatio) is $expected',
  ({ pictureRatio, frameRatio, expected }) => {
    expect(canCropToFrame(pictureRatio, frameRatio)).toBe(expected);
  },
);
