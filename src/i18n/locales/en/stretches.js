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
      thisWeek: 'First reminder on {{weekday}}',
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
};
