import { createSlice } from '@reduxjs/toolkit';

export const storyDraftsSlice = createSlice({
  name: 'storyDrafts',
  initialState: {},
  reducers: {},
});
