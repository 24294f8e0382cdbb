import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReplaceReceipt } from '../types/backup.type';
import { rootReducer, type RootState } from './root.reducer';

const initialState: ReplaceReceipt[] = [];

/** The replaces that can still be undone, oldest first. They are kept in memory only. */
const replaceReceiptSlice = createSlice({
  name: 'replaceReceipts',
  initialState,
  reducers: {
    pushReplaceReceipt(receipts, { payload }: PayloadAction<ReplaceReceipt>) {
      receipts.push(payload);
    },
    popReplaceReceipt(receipts) {
      receipts.pop();
    },
  },
});

rootReducer.inject(replaceReceiptSlice);

export const { pushReplaceReceipt, popReplaceReceipt } = replaceReceiptSlice.actions;

export function selectLastReplaceReceipt(
  state: RootState & { replaceReceipts?: ReplaceReceipt[] },
) {
  return state.replaceReceipts?.at(-1);
}
