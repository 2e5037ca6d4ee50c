export function addMediaCacheListeners(startListening) {}
