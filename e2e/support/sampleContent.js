import path from 'node:path';

export const MEDIA_PATHS = {
  photo: path.join(__dirname, 'photo.jpg'),
  video: path.join(__dirname, '../../dev/app/browser/recording.mp4'),
};

export const STARTER_STORIES = [
  {
    title: 'How I came to be here',
    steps: [
      'I came for six weeks, to cover for a nurse on leave. That was four years ago.',
      'The first baby I delivered here now corrects my pronunciation.',
    ],
    prayerPrompt:
      'Pray that I would stay a learner, and be quick to laugh at myself.',
    scene: 'mountains',
  },
  {
    title: 'A day at the clinic',
    steps: [
      'Eleven villages share our three rooms. By seven, the bench outside is full.',
    ],
    prayerPrompt:
      'Pray that everyone on the bench leaves knowing that they matter.',
    scene: 'terraces',
  },
  {
    title: 'What I need most',
    steps: [
      'Most days I love this life, but the evenings are long and I miss being known.',
    ],
    prayerPrompt: 'Ask God for one close friend here.',
    scene: 'coast',
  },
];

export const UPDATE = {
  title: 'The bridge is open again',
  steps: [
    'After nine days, the truck crossed the river this morning with all our supplies.',
  ],
  prayerPrompt:
    'Give thanks with us, and pray for the families who had to wait.',
  scene: 'savanna',
};
