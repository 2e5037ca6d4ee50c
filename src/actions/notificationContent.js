// A notification holds the team name and neutral words: no goer name, story text or note.
import { i18n } from '../i18n';

export function buildReminderNotification(reminder, conditions) {
  const { id, stretchId, teamId, timestamp, actions, isSilent } = reminder;
  const { teamName, timeSetting, isExactTimingEnabled } = conditions;
  return {
    id,
    kind: 'reminder',
    title: teamName,
    body: i18n.t('notifications:reminderBody'),
    actions,
    isSilent,
    data: {
      stretchId,
      teamId,
      timestamp: String(timestamp),
      timeSetting,
      // A pending trigger is created again when any of these values changes.
      fingerprint: JSON.stringify([
        timestamp,
        timeSetting,
        teamName,
        actions,
        isSilent,
        isExactTimingEnabled,
      ]),
    },
  };
}

export const isReminderNotification = ({ data }) => 'stretchId' in data;

/** Returns a scheduled or displayed reminder's `id` and data, with `timestamp` as a number. */
export function parseReminder({ id, data }) {
  return { ...data, id, timestamp: Number(data.timestamp) };
}

/** @param {import('../api/generated/types').PushMessage} message */
export function buildPushNotification({ id, kind, teamId, storyId }, teamName) {
  return {
    id,
    kind: 'update',
    title: teamName,
    body: i18n.t(`notifications:pushBodies.${kind}`),
    data: storyId ? { teamId, storyId } : { teamId },
  };
}
