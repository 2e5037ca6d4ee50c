export const account = {
  reportSheet: {
    story: {
      title: 'Report this story?',
      message:
        "The people who run Alongside will be asked to look at it. Your goer won't be told. To stop seeing their stories, you can leave the team.",
    },
    note: {
      title: 'Report this note?',
      message:
        "The people who run Alongside will be asked to look at it. The sender won't be told. To stop their notes, you can remove them from your team.",
    },
    confirm: 'Send report',
    sentTitle: 'Report sent',
    sentMessage: 'Thank you for telling us.',
  },
  leaveTeamSheet: {
    active: {
      title: 'Leave {{name}}?',
      message:
        "Its stories leave this phone, and any stretch ends. {{goerName}} keeps the prayers and notes you've sent. To come back, you'll need an invite code.",
      confirm: 'Leave team',
      toast: "You've left the team",
    },
    pending: {
      title: 'Stop waiting to join {{name}}?',
      message:
        "{{goerName}} will no longer see your request. To ask again, you'll need an invite code.",
      confirm: 'Withdraw request',
      toast: 'Request withdrawn',
    },
    archived: {
      title: 'Dismiss this closed team?',
      message:
        'Its stories are already gone. This takes it off your list. Thank you for praying.',
      confirm: 'Dismiss team',
      toast: 'Closed team dismissed',
    },
  },
};
