import { HOUR_MS } from '../domain/calendarDates';

import { selectNow } from './device';

// Long enough for a slow sign-in, and short enough not to reach the next user of a shared device.
const PENDING_INVITE_LIFETIME_MS = 2 * HOUR_MS;

/** The invite link that was opened last, until the user leaves Join or the link expires. */
export const selectPendingInvite = (state) => state.invites.pendingInvite;

export const selectPendingInviteCode = (state) =>
  selectPendingInvite(state)?.code ?? null;

export function selectIsPendingInviteExpired(state) {
  const pendingInvite = selectPendingInvite(state);
  return (
    pendingInvite !== null &&
    selectNow(state) - pendingInvite.openedAt >= PENDING_INVITE_LIFETIME_MS
  );
}
