export function addPushListeners(startListening) {}
