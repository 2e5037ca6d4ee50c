import { createSlice } from '@reduxjs/toolkit';

export const invitesSlice = createSlice({
  name: 'invites',
  initialState: {},
  reducers: {},
});
