import { createSlice } from '@reduxjs/toolkit';

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState: {},
  reducers: {},
});

export const selectUnsentMessageCount = (): number => 0;
