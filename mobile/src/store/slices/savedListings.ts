import { createSlice } from '@reduxjs/toolkit';

export const savedListingsSlice = createSlice({
  name: 'savedListings',
  initialState: {},
  reducers: {},
});
