import { createSlice } from '@reduxjs/toolkit';

/** Whether the diary was found corrupt and has not been opened again since. */
export const corruptionSlice = createSlice({
  name: 'isDiaryCorrupt',
  initialState: false,
  reducers: {
    reportCorruption: () => true,
    clearCorruption: () => false,
  },
  selectors: {
    selectIsDiaryCorrupt: isDiaryCorrupt => isDiaryCorrupt,
  },
});

export const { reportCorruption, clearCorruption } = corruptionSlice.actions;

export const { selectIsDiaryCorrupt } = corruptionSlice.selectors;
