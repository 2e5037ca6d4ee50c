export const activity = {
  activity: {
    deletedAccount: 'A former sender',
    removedStory: '(removed story)',
    openNoteMenu: 'Options for the note from {{name}}',
    noteMenu: {
      title: 'Note from {{name}}',
      openHistory: 'See all their prayers',
      report: 'Report this note',
    },
    nextPage: 'Earlier prayers',
    nextPageError: "Earlier prayers didn't load",
  },

  staleActivityBanner: {
    offlineTitle: "You're offline",
    offlineMessage: "New prayers will show once you're back online.",
    errorTitle: 'There may be newer prayers',
  },

  prayerActivity: {
    title: 'Prayers',
    filterLabel: 'Which story to show prayers for',
    allStories: 'All stories',
    moreStories: 'More stories',
    findStory: 'Filter by story',
    empty: {
      title: 'No prayers yet',
      filteredTitle: 'No prayers yet for this story',
      filtered: {
        message: "They'll appear here as senders come to it.",
        action: 'Show all prayers',
      },
      noStories: {
        message:
          'Begin with one story, so that people know how to pray for you.',
        action: 'Write a story',
      },
      noSenders: {
        message:
          "Invite the people who sent you, and you'll see here when they pray.",
        action: 'Invite senders',
      },
      noPrayers: {
        message:
          "When a sender prays, you'll see it here, with any note they leave.",
        action: 'Write an update',
      },
    },
  },

  storyFilter: {
    title: 'Filter by story',
    search: 'Search by title',
    noMatchTitle: 'No story by that title',
    noMatchMessage: 'Try a single word from it.',
    clearSearch: 'Clear search',
  },

  senderHistory: {
    active: { message: 'On your team since {{date}}' },
    pending: {
      badge: 'Waiting for approval',
      message: 'You can approve them in Members.',
    },
    left: {
      badge: 'Left the team',
      message: 'They can rejoin with your code, unless you remove them.',
    },
    removed: {
      badge: 'Removed from the team',
      message: 'You can allow them back in Members.',
    },
    remove: 'Remove from team',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Prayers and notes they send through Alongside appear here.',
    deletedTitle: 'This account was deleted',
    deletedMessage: 'Their prayers stay in your list, without a name or notes.',
  },
};
