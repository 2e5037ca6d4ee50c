import { createSlice } from '@reduxjs/toolkit';

export const noteDraftsSlice = createSlice({
  name: 'noteDrafts',
  initialState: {},
  reducers: {},
});
