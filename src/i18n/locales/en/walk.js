const covers = {
  title: 'Covers',
  joinTeam: 'Join a team',
  emptyTitle: 'Ask your goer for an invite code',
  emptyMessage:
    'Your goer is the person you pray for. Their stories will be waiting here once you join their team.',
  join: 'Join',
  offlineMessage: 'You can still read and pray.',
  refreshFailedTitle: "We couldn't check for new stories",
  byline: '{{name}} · {{goerName}}',
  newUpdate: 'New update',
  upNext: 'Up next: {{title}}',
  noteDraft: 'Your unfinished note is saved',
  allStories: 'All stories',
  allStoriesLabel: 'All stories from {{goerName}}',
  storiesLoading: 'Loading stories…',
  placeholders: {
    empty: {
      title: 'No stories yet',
      message: "When {{goerName}} shares one, you'll find it here.",
    },
    failed: {
      title: "Stories haven't loaded yet",
      message: "They'll appear here as soon as we can reach them.",
    },
  },
  waitingTitle: 'Waiting for approval',
  waitingMessage:
    "{{goerName}} welcomes each person in. The stories will open here once you're approved.",
  notifyMe: 'Notify me',
  withdraw: 'Withdraw',
  closedTitle: 'This team has closed',
  closedMessage: 'Its stories are gone from this phone. Thank you for praying.',
  dismissClosed: 'Dismiss this cover',
};

const storyWalk = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  headings: { starter: 'Know the work', update: 'Update' },
  datedUpdate: 'Update · {{date}}',
  howToPray: 'How to pray',
  previousStep: 'Previous step',
  next: 'Next',
  prayed: 'I prayed',
  report: 'Report this story',
  noteLabel: 'Note',
  notePlaceholder: 'Leave a note for {{goerName}} (optional)',
  notePrivacy: "Other supporters can't see this",
  noteFromOtherStory:
    'You began this note on another story. It will go with this prayer unless you clear it.',
  noteTooLong: {
    title: 'Your note is a little long',
    message: 'Shorten it to {{maxLength}} characters, then try again.',
  },
  saveFailed: {
    title: "Your prayer couldn't be saved",
    message: 'This phone may be out of space. Please try again.',
  },
  savedTitle: 'Your prayer is saved',
  savedMessage: '{{goerName}} will see that you prayed.',
  savedOfflineMessage: "{{goerName}} will see it once you're back online.",
  mediaFailed: {
    photo: "The photo didn't load",
    video: "The video didn't load",
  },
  play: 'Play video',
  pause: 'Pause video',
  mute: 'Mute',
  unmute: 'Unmute',
  videoLoading: 'Loading video',
  unavailableTitle: "This story isn't available",
  unavailableReasons: {
    storyRemoved: '{{goerName}} may have taken it down.',
    storyRemovedWithNote:
      '{{goerName}} may have taken it down. Your note is saved for the next story.',
    membershipEnded: "You're no longer on this team. Thank you for praying.",
    teamClosed: 'The team has closed. Thank you for praying.',
  },
  preview: 'Preview',
  closePreview: 'Close preview',
};

const storyList = {
  title: 'Stories',
  sections: { update: 'Updates', starter: 'Get to know {{goerName}}' },
  video: 'Video',
  prayed: 'You prayed',
};

export const walk = { covers, storyList, storyWalk };
