export function addSignInListeners(startListening) {}
