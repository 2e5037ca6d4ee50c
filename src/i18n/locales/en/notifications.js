// A notification can be read on a locked phone, so its words say nothing about prayer or the goer.
export const notifications = {
  reminderBody: 'A quiet moment, whenever you are ready.',
  pushBodies: {
    update: "There's something new to read.",
    approval: "You're in. Come take a look.",
  },
  labels: {
    reminder: 'Reminders',
    update: 'Updates',
    oneHour: 'Snooze 1 hour',
    tomorrow: 'Tomorrow',
  },
  stretchAlreadyActiveTitle: 'You already have a stretch for this team',
  stretchAlreadyActiveMessage:
    "It was started on another device, so we've kept that one.",
  stretchRefusedTitle: "Your stretch couldn't be saved",
  walkUnavailableTitle: "That story couldn't be opened",
  walkUnavailableMessage: "It's no longer available.",
};
