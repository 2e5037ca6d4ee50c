import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { id: 0, content: null },
  reducers: {
    /** The payload is `{ title, message?, variant? }`, already translated. */
    toastShown: (state, { payload: content }) => ({
      id: state.id + 1,
      content,
    }),
    toastDismissed(state) {
      state.content = null;
    },
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
