// Unsent prayers are stored outside redux-persist, which overwrites its state after a failed read
// and hides a failed write. Each has one key, which names the user who owns it.

const buildKey = (userId, eventId = '') => `pendingEvent:${userId}:${eventId}`;

async function listKeys(storage, userId) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(buildKey(userId)));
}

export async function readPendingEvents(storage, userId) {
  const entries = await storage.multiGet(await listKeys(storage, userId));
  return entries
    .map(([, value]) => JSON.parse(value))
    .sort(
      (first, second) =>
        Date.parse(first.prayedAt) - Date.parse(second.prayedAt),
    );
}

export function writePendingEvent(storage, userId, event) {
  return storage.setItem(buildKey(userId, event.id), JSON.stringify(event));
}

export function deletePendingEvent(storage, userId, eventId) {
  return storage.removeItem(buildKey(userId, eventId));
}

export async function deleteAllPendingEvents(storage, userId) {
  await storage.multiRemove(await listKeys(storage, userId));
}
