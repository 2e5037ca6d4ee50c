import { activity } from './activity';

export const team = {
  ...activity,

  createTeam: {
    title: 'Start your team',
    message:
      'A private place for your stories and the people who pray for you.',
    nameHint: 'For example, "Friends of the Harbor".',
    displayNameHint: 'What your senders call you.',
    sharedDisplayNameHint: "This is your name on every team you're on.",
    displayNameRequired: 'Add a name, so people know who they are praying for.',
    visibilityTitle: 'Choose names that are safe to share',
    visibilityMessage:
      'Anyone with your invite code sees the team name and your name. A nickname is fine.',
    submit: 'Create team',
    discardMessage: "Your team hasn't been created yet.",
  },

  discardGuard: {
    title: 'Discard your changes?',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },

  teamNameField: {
    label: 'Team name',
    tooShort: 'A team name needs at least {{minLength}} characters.',
  },

  teamHome: {
    senderCount_zero: 'Your private team',
    senderCount_one: '{{count, number}} sender',
    senderCount_other: '{{count, number}} senders',
    postUpdate: 'Post update',
    starterSet: 'Starter set',
    invite: 'Invite',
    pendingCount_one: '{{count, number}} person is waiting for approval',
    pendingCount_other: '{{count, number}} people are waiting for approval',
    latestPrayers: 'Latest prayers',
    seeAll: 'See all',
    linksTitle: 'Your team',
    members: 'Members',
    updates: 'Updates',
    updateDraft: 'You have an unposted draft',
    offlineMessage:
      "Prayers will show once you're back online. You can still write stories.",
    errorTitle: "Your prayers didn't load",
    week: {
      figure: '{{prayerCount, number}}',
      unit_one: 'prayer this week',
      unit_other: 'prayers this week',
      senderCount_zero: 'in the last 7 days',
      senderCount_one: 'from {{count, number}} person',
      senderCount_other: 'from {{count, number}} people',
      dayCount_one: '{{weekday}}: {{count, number}} prayer.',
      dayCount_other: '{{weekday}}: {{count, number}} prayers.',
    },
    guide: {
      title: 'Three steps to begin',
      completeTitle: "You're all set",
      completeMessage: 'Prayers will appear here as they arrive.',
      doneStep: '{{title}}: done',
      publish: {
        title: 'Publish your first story',
        message: 'A few lines about you, and one way to pray.',
        action: 'Write a story',
      },
      invite: {
        title: 'Invite your senders',
        message:
          'Senders are the people who pray for you. They join with your code.',
        action: 'Invite senders',
      },
      update: {
        title: "Tell them what's new",
        message: 'A photo and a sentence are enough.',
        action: 'Write an update',
      },
    },
    rename: {
      title: 'Rename team',
      hint: 'Anyone with your code can see this name.',
      toast: 'Team renamed',
    },
  },
};
