export const stretches = {
  stretchDates: {
    end: {
      today: 'Ends today',
      tomorrow: 'Ends tomorrow',
      thisWeek: 'Ends {{weekday}}',
      later: 'Ends {{date}}',
    },
    reminder: {
      today: 'Today at {{time}}',
      tomorrow: 'Tomorrow at {{time}}',
      thisWeek: '{{weekday}} at {{time}}',
      later: '{{weekday}}, {{date}} at {{time}}',
    },
    firstReminder: {
      today: 'First reminder today',
      tomorrow: 'First reminder tomorrow',
      thisWeek: 'First reminder on {{date}}',
      later: 'First reminder on {{date}}',
    },
  },
  stretchStatus: {
    progress: '{{prayedDayCount}} of {{plannedDayCount}}',
    progressLabel:
      'Your stretch for {{teamName}}: {{prayedDayCount}} of {{plannedDayCount}}',
    start: 'Start a stretch',
    startLabel: 'Start a stretch for {{teamName}}',
    prayedToday: 'Prayed today',
  },
  stretchProgress: {
    progress_other:
      'Prayed on<figure> {{prayedDayCount}} of {{count}} </figure>planned\u00A0days',
    progress_one:
      'Prayed on<figure> {{prayedDayCount}} of {{count}} </figure>planned\u00A0day',
    greeting: 'Just beginning',
    barLabel: 'Stretch progress',
    cadences: {
      daily: 'Every day',
      every2: 'Every 2 days',
      weekly: 'Every {{weekday}}',
    },
    prayedToday: 'Prayed today',
    prayedOnUnplannedDay: 'Prayed today, an extra day',
    unplannedDay: 'Not a planned day',
  },
  stretches: {
    title: 'Stretches',
    explanation:
      'A stretch is a few days or weeks of praying for one team, with a clear end.',
    startHeading: 'Start a stretch',
    startLabel: 'Start a stretch for {{teamName}}',
    goerName: 'With {{goerName}}',
    noStretchTitle: "Whenever you're ready",
    noTeamTitle: 'A stretch begins with a team',
    noTeamMessage: "Join one with your goer's invite code.",
    join: 'Join',
    pendingTitle: 'Almost there',
    pendingMessage: 'You can start a stretch as soon as your goer lets you in.',
  },
  stretchSetup: {
    title: 'New stretch',
    heading: 'Pray with {{goerName}} for a little while',
    explanation: 'A stretch has an end, and nothing piles up.',
    lengthHeading: 'How long',
    dayUnit: 'days',
    length: '{{lengthDays}} days',
    customLength: 'Custom',
    sliderLabel: 'Length in days',
    decrement: 'One day fewer',
    increment: 'One day more',
    cadenceHeading: 'How often',
    cadences: { daily: 'Daily', every2: 'Every 2 days', weekly: 'Weekly' },
    reminderTime: 'Remind me at',
    noReminderTitle: 'These choices give no reminder',
    noReminderTimePassed:
      'Today is the only planned day, and that time has passed. For a reminder, choose a later time or more days.',
    noReminderPrayedToday:
      'Today is the only planned day, and you have already prayed. For a reminder, choose more days.',
    planHeading: 'Your plan',
    planSummary_one: '{{count}} planned day, ends {{endDate}}',
    planSummary_other: '{{count}} planned days, ends {{endDate}}',
    planLabels: {
      daily: 'Every day from today until {{endDate}}',
      every2: 'Every 2 days from today until {{endDate}}',
      weekly: 'Once a week from today until {{endDate}}',
    },
    start: 'Start stretch',
  },
  stretch: {
    title: 'Your stretch',
    prayNow: 'Pray now',
    unsynced: "Saved on this phone. We'll back it up when we can.",
    reminderHeading: 'Next reminder',
    skipHint: "Skipped if you've already prayed",
    snoozed: 'Snoozed',
    noReminderTitle: 'No more reminders',
    noReminderHint: 'You can still pray whenever you like',
    reminderTime: 'Reminder time',
    remindersOff: {
      title: 'Reminders are off',
      heading: 'Reminder',
      notRequested: {
        message:
          'Your stretch continues. Allow notifications if you would like a nudge.',
        action: 'Allow reminders',
      },
      denied: {
        message:
          "Your stretch continues. For a nudge, allow notifications in your phone's settings.",
        action: 'Open Settings',
      },
      channelBlocked: {
        message:
          "Your stretch continues. For a nudge, turn on Reminders in your phone's settings.",
        action: 'Open Settings',
      },
    },
    exactTimingTitle: 'Get reminders on time',
    exactTimingHint:
      'They can be an hour late or more until you allow "Alarms & reminders".',
    snooze: 'Snooze',
    snoozeTitle: "Snooze today's reminder",
    snoozeOptions: { oneHour: '1 hour', tomorrow: 'Tomorrow' },
    unplannedSnoozeTitle: "{{weekday}} isn't a planned day",
    unplannedSnoozeMessage:
      'A prayer that day is just as welcome, though it does not change "{{prayedDayCount}} of {{plannedDayCount}}".',
    endEarly: 'End early',
    endTitle: 'End this stretch?',
    endMessage:
      'Its reminders will stop. Your prayers stay, and you can start another stretch whenever you like.',
    endConfirm: 'End stretch',
    endCancel: 'Keep my stretch',
    endedTitle: 'Your stretch has ended',
    endedMessage: 'Its reminders have stopped.',
  },
  stretchCompleted: {
    title: 'Thank you',
    progress_one:
      'You prayed with {{goerName}} on {{prayedDayCount}} of {{count}} planned day.',
    progress_other:
      'You prayed with {{goerName}} on {{prayedDayCount}} of {{count}} planned days.',
    withoutProgress: "It's good to have you alongside {{goerName}}.",
    message:
      'Your stretch for {{teamName}} is complete, and its reminders have stopped.',
    startAnother: 'Start another stretch',
  },
  notificationPermission: {
    stretch: {
      title: 'A gentle nudge',
      message:
        'One reminder on each planned day. They stop by themselves on {{endDate}}.',
      allow: 'Allow reminders',
    },
    general: {
      title: 'Stay in touch',
      message:
        "Hear when there's news from your team. Reminders come only if you ask for them.",
      allow: 'Allow notifications',
    },
    sampleLabel: 'Example notification. {{title}}: {{body}}',
    sampleTitle: 'Your team',
    sampleTime: 'now',
    privacy: 'Notifications never show a story or a note.',
    postpone: 'Not now',
  },
};
