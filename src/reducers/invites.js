import { createSlice } from '@reduxjs/toolkit';

export const invitesSlice = createSlice({
  name: 'invites',
  /** @type {{ pendingInvite: { code: string, openedAt: number } | null }} */
  initialState: { pendingInvite: null },
  reducers: {
    inviteLinkOpened(state, { payload: { code, openedAt } }) {
      state.pendingInvite = { code, openedAt };
    },
    pendingInviteCleared(state) {
      state.pendingInvite = null;
    },
  },
});

export const { inviteLinkOpened, pendingInviteCleared } = invitesSlice.actions;
