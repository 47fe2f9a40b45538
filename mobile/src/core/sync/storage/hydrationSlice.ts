import {createSlice} from '@reduxjs/toolkit';

/** True once the signed-in user's stored data is in memory, so that screens can render from it. */
export const hydrationSlice = createSlice({
  name: 'isHydrated',
  initialState: false,
  reducers: {markHydrated: (): boolean => true},
  selectors: {selectIsHydrated: state => state},
});

export const {markHydrated} = hydrationSlice.actions;
export const {selectIsHydrated} = hydrationSlice.selectors;
