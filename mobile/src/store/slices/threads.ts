import { createSlice } from '@reduxjs/toolkit';

export const threadsSlice = createSlice({ name: 'threads', initialState: {}, reducers: {} });
