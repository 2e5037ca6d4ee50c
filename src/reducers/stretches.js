import { createSlice } from '@reduxjs/toolkit';

export const stretchesSlice = createSlice({
  name: 'stretches',
  initialState: {},
  reducers: {},
});
