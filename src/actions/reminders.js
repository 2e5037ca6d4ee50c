export function addReminderListeners(startListening) {}
