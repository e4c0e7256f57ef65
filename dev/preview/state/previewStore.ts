import {combineSlices, configureStore, type Store} from '@reduxjs/toolkit';
import {outputSlice} from './outputSlice';
import {settingsSlice, updateSettings} from './settingsSlice';
import {trackSlice} from './trackSlice';

const SETTINGS_KEY = 'preview.settings';

const rootReducer = combineSlices(outputSlice, settingsSlice, trackSlice);

export type PreviewState = ReturnType<typeof rootReducer>;
export type PreviewStore = Store<PreviewState>;

/** The state that the panel and the stand-ins share. The app never reads it. */
export function createPreviewStore(): PreviewStore {
  const store = configureStore({
    reducer: rootReducer,
    // The state holds a dialog's callback and thousands of track points.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
  });
  store.dispatch(
    updateSettings(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}')),
  );

  let savedSettings = store.getState().settings;
  store.subscribe(() => {
    if (store.getState().settings !== savedSettings) {
      savedSettings = store.getState().settings;
      localStorage.setItem(SETTINGS_KEY, JSON.stringify(savedSettings));
    }
  });
  return store;
}
