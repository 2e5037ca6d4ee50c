export function addInviteListeners(startListening) {}
