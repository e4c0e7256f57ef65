import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Dependencies} from './dependencies';
import {entitlementSlice} from './entitlementSlice';
import {launchSlice} from './launchSlice';
import {locationAccessSlice} from './locationAccessSlice';
import {preRunSlice} from './preRunSlice';
import {profileSlice} from './profileSlice';
import {queries} from './queries';
import {recordingSlice} from './recordingSlice';
import {runSlice} from './runSlice';

const rootReducer = combineSlices(
  entitlementSlice,
  launchSlice,
  locationAccessSlice,
  preRunSlice,
  profileSlice,
  queries,
  recordingSlice,
  runSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Dependencies,
  UnknownAction
>;

export function createStore(dependencies: Dependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // These development checks traverse the whole state at every GPS point.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
  });
}
