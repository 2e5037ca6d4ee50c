// Unsent prayers are stored outside redux-persist, so that "I prayed" can await its write and
// they can outlast a rejected session. Each has one key, which names the user who owns it.
import { compareInstants } from '../domain/calendarDates';

const buildKey = (userId, eventId = '') => `pendingEvent:${userId}:${eventId}`;

async function listKeys(storage, userId) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(buildKey(userId)));
}

export async function readPendingEvents(storage, userId) {
  const entries = await storage.multiGet(await listKeys(storage, userId));
  return entries
    .map(([, value]) => JSON.parse(value))
    .sort((first, second) => compareInstants(first.prayedAt, second.prayedAt));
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
