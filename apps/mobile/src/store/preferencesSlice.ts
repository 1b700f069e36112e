import { createSlice } from "@reduxjs/toolkit";

/** View settings that last until the app closes, and do not sync. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { arePacksSortedByWeight: false },
  reducers: {
    packSortOrderToggled(state) {
      state.arePacksSortedByWeight = !state.arePacksSortedByWeight;
    },
  },
  selectors: { selectArePacksSortedByWeight: (state) => state.arePacksSortedByWeight },
});

export const { packSortOrderToggled } = preferencesSlice.actions;
export const { selectArePacksSortedByWeight } = preferencesSlice.selectors;
