export function addNotificationSettingsListeners(startListening) {}
