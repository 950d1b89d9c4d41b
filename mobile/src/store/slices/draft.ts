import { createSlice } from '@reduxjs/toolkit';

export const draftSlice = createSlice({ name: 'draft', initialState: {}, reducers: {} });

export const selectHasDraft = (): boolean => false;
