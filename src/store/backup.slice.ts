import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReplaceReceipt } from '../types/backup.type';

const initialState: ReplaceReceipt[] = [];

/** The replaces that can still be undone, oldest first. They are kept in memory only. */
export const replaceReceiptSlice = createSlice({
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
  selectors: {
    selectLastReplaceReceipt: receipts => receipts.at(-1),
  },
});

export const { pushReplaceReceipt, popReplaceReceipt } = replaceReceiptSlice.actions;

export const { selectLastReplaceReceipt } = replaceReceiptSlice.selectors;
