import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { LocalCopy } from "./localCopy";
import { localCopySlice } from "./localCopySlice";
import { preferencesSlice } from "./preferencesSlice";
import { syncStatusSlice } from "./syncStatusSlice";

export interface ThunkDependencies {
  /** Returns the device time in epoch milliseconds. */
  getTimeMs(): number;
  generateId(): string;
}

const rootReducer = combineSlices(localCopySlice, preferencesSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(localCopy: LocalCopy, dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { localCopy },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse every record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
