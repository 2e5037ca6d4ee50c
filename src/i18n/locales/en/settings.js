export const settings = {
  settings: {
    title: 'Settings',
    addName: 'Add your name',
    edit: 'Edit',
    editProfile: 'Edit profile',
    notifications: {
      heading: 'Notifications',
      title: 'Reminders and updates',
      on: 'On',
      off: 'Off. Tap to turn them on.',
      remindersBlocked: 'Reminders are off. Tap to turn them on.',
    },
    teams: {
      heading: 'Teams',
      own: 'Your own team',
      active: {
        subtitle: 'Praying with {{goerName}}',
        action: 'Leave',
        actionLabel: 'Leave {{name}}',
      },
      pending: {
        subtitle: 'Waiting for {{goerName}} to let you in',
        action: 'Withdraw',
        actionLabel: 'Withdraw from {{name}}',
      },
      archived: {
        title: 'A closed team',
        action: 'Dismiss',
        actionLabel: 'Dismiss the closed team',
      },
      join: 'Join a team',
      create: 'Start my own team',
    },
    account: {
      heading: 'Account',
      help: 'Privacy and help',
      signOut: 'Sign out',
      signOutOthers: 'Sign out other devices',
      delete: 'Delete account',
      othersSheet: {
        title: 'Sign out your other devices?',
        message:
          'Every other phone or tablet loses access now. Each clears its stories and drafts the next time it connects. You stay signed in here.',
        confirm: 'Sign them out',
        toast: 'Your other devices are signed out',
      },
    },
    version: 'Alongside {{version}}',
  },
  profile: {
    title: 'Your profile',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    photosDenied:
      "Alongside isn't allowed to open your photos. You can allow it in your phone's settings.",
    openSettings: 'Open Settings',
    pickFailed: "We couldn't open that photo. Please choose another.",
    nameRequired: 'Add your name. A nickname is fine.',
    visibilityTitle: 'Who sees this',
    senderVisibility:
      "The goers you pray for see your name and photo. Other senders don't.",
    goerVisibility:
      'Anyone with your invite code sees your name, so a nickname is fine. Your senders, and any goer you pray for, also see your photo.',
    saved: 'Profile saved',
    discardMessage: 'Your name and photo will stay as they were.',
  },
  deleteAccount: {
    title: 'Delete account',
    subtitle:
      "Your account closes at once, and we erase it within a day. This can't be undone.",
    erasedHeading: 'What goes',
    ownTeam: {
      title: 'Your own team',
      detail:
        "Its stories, photos, videos and the notes you've received. Your senders see only that a team has closed.",
    },
    profile: {
      title: 'Your name, photo and email',
      detail: "You're signed out on every device.",
    },
    memberships: {
      title: 'Your place on every team',
      detail: 'Your stretches and reminders end.',
    },
    notes: {
      title: "The notes you've written",
      detail: 'Goers can no longer read them.',
    },
    retainedHeading: 'What stays',
    prayers: {
      title: 'That someone prayed',
      detail: 'Goers keep the dates, without your name.',
    },
    submit: 'Delete my account',
    sheet: {
      title: 'Delete your account for good?',
      message:
        "You'll leave every team, and your notes will be erased. We can't bring them back.",
      goerMessage:
        "Your team will close for all its senders, and your stories and notes will be erased. We can't bring them back.",
      confirm: 'Delete for good',
      cancel: 'Keep my account',
    },
    deletedTitle: 'Your account is deleted',
    deletedMessage: 'Thank you for walking alongside.',
  },
};
