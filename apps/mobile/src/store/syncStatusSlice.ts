import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { pagePulled, recordsDiscarded, recordsEdited } from "./localCopySlice";

interface SyncStatus {
  /** Whether the network was lost or a sync failed since the last successful sync. */
  isOffline: boolean;
  hasStorageFailed: boolean;
  /** Each increment schedules a sync that also sends the rejected records again. */
  pushRequestCount: number;
}

const initialState: SyncStatus = { isOffline: false, hasStorageFailed: false, pushRequestCount: 0 };

export const syncStatusSlice = createSlice({
  name: "syncStatus",
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
    storageWriteFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageFailed = action.payload.hasFailed;
    },
    pushRequested(state) {
      state.pushRequestCount++;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(pagePulled, (state, action) => {
        // Another device's deletion can bring a rejected pack or kit within the free tier's limit.
        if (action.payload.page.records.some((record) => record.deleted)) state.pushRequestCount++;
      })
      .addMatcher(isAnyOf(recordsEdited, recordsDiscarded), (state) => {
        state.pushRequestCount++;
      });
  },
});

export const { connectivityChanged, storageWriteFinished, pushRequested } = syncStatusSlice.actions;
