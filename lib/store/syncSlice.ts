import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_SYNC_ACTIVITY, type SyncStatus } from '@/lib/sync/syncStatus';

import { sessionEnded } from './sessionSlice';

const initialState: SyncStatus = {
  ...INITIAL_SYNC_ACTIVITY,
  pendingCount: 0,
  failures: [],
  lastSyncedAt: null,
  isDataDeletedRemotely: false,
};

/** Mirrors the sync engine's status. The queue itself is in SQLite. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (_, action: PayloadAction<SyncStatus>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { syncStatusChanged } = syncSlice.actions;
