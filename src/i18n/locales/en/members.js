export const members = {
  members: {
    title: 'Members',
    filterLabel: 'Which people to show',
    filterWithCount: '{{label}} · {{memberCount, number}}',
    search: 'Search by name',
    noMatchTitle: 'Nobody by that name',
    noMatchMessage: 'Try part of the name, or look in another list.',
    clearSearch: 'Clear search',
    staleTitle: 'This list may be out of date',
    offlineMessage: "You're offline. Changes need a connection.",
    showMore: 'Show more',
    invite: 'Invite senders',
    active: {
      filter: 'Senders',
      subtitle: 'Only you can see who is on your team.',
      emptyTitle: 'No senders yet',
      emptyMessage:
        'Senders are the people who pray for you. They appear here as they join.',
    },
    pending: {
      filter: 'Waiting',
      subtitle: "They can't read your stories yet.",
      emptyTitle: 'Nobody is waiting',
      emptyMessage:
        'With "Approve new senders" on, people who enter your code wait here.',
    },
    removed: {
      filter: 'Removed',
      subtitle: 'None of your codes work for them.',
      emptyTitle: 'Nobody has been removed',
      emptyMessage:
        'People you remove or decline are listed here, so you can allow them back.',
    },
    joinedOn: 'Joined {{date}}',
    askedOn: 'Asked {{date}}, {{time}}',
    removeMember: 'Remove {{name}}',
    approveMember: 'Approve {{name}}',
    approvalError: "We couldn't approve {{name}}",
    declineMember: 'Decline {{name}}',
    allowBack: 'Allow back',
    allowMemberBack: 'Allow back {{name}}',
    approveAll: 'Approve all',
    declineAll: 'Decline all',
  },

  memberChangeSheets: {
    approve: {
      title_one: 'Approve {{name}}?',
      title_other: 'Approve {{count, number}} people?',
      message:
        "They'll be able to read all your stories. Anyone who wasn't in this list keeps waiting.",
      confirm: 'Approve',
      toast_one: '{{name}} is on your team',
      toast_other: '{{count, number}} people are on your team',
    },
    decline: {
      title_one: 'Decline {{name}}?',
      title_other: 'Decline {{count, number}} people?',
      message:
        "They won't be able to ask again with any code, unless you allow them back from the Removed list.",
      confirm: 'Decline',
      toast_one: '{{name}} was declined',
      toast_other: '{{count, number}} people were declined',
    },
    allowBack: {
      title: 'Allow {{name}} back?',
      message:
        'Your code will work for them again. They rejoin when they enter it, so make sure they have the current one.',
      confirm: 'Yes, allow back',
      toast: '{{name}} can join again',
    },
  },

  removeMemberSheet: {
    remove: {
      title: 'Remove {{name}}?',
      message:
        "They lose your stories at once and can't rejoin unless you allow them back. Their past prayers and notes stay.",
      confirm: 'Remove',
      cancel: 'Cancel',
    },
    regenerate: {
      title: '{{name}} was removed',
      message:
        "We couldn't regenerate your code, so the old one may still work.",
      confirm: 'Regenerate code',
      cancel: 'Not now',
    },
    regenerateOption: 'Also regenerate the code',
    regenerateHint:
      "So they can't use it from another account. Printed cards and shared links stop working.",
    toast: '{{name}} was removed',
    regeneratedToast: 'Your team has a new code.',
  },
};
