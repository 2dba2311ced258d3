import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE, persistReducer, persistStore } from 'redux-persist';
import type { ListableStorage } from '@/services/storage/types';
import { alertsSlice, type AlertsState } from './alertsSlice';
import { deviceSlice, type DeviceState } from './deviceSlice';
import { draftsSlice, type DraftsState } from './draftsSlice';
import { createEditRows } from './editRows';
import { editsSlice, type EditsState } from './editsSlice';
import { refusedSlice, type RefusedState } from './refusedSlice';
import { sessionSlice, type SessionState } from './sessionSlice';

export interface RootState {
  alerts: AlertsState;
  device: DeviceState;
  drafts: DraftsState;
  edits: EditsState;
  refused: RefusedState;
  session: SessionState;
}

export type AppStore = EnhancedStore<RootState>;

export interface PersistedStore {
  store: AppStore;
  restored: Promise<void>;
  /** Resolves once every change so far has been written. */
  flush(): Promise<void>;
}

export function createStore(storage: ListableStorage, onEditNotStored: () => void): PersistedStore {
  // With a timeout, slow storage would start the app with an empty queue.
  const common = { keyPrefix: 'turnlark.', timeout: 0 };
  const reducer = combineReducers({
    device: persistReducer({ ...common, key: 'device', storage }, deviceSlice.reducer),
    edits: persistReducer(
      {
        ...common,
        key: 'edits',
        storage: createEditRows(storage, 'pending'),
        writeFailHandler: onEditNotStored,
      },
      editsSlice.reducer,
    ),
    refused: persistReducer(
      { ...common, key: 'refused', storage: createEditRows(storage, 'unseen') },
      refusedSlice.reducer,
    ),
    session: sessionSlice.reducer,
    alerts: alertsSlice.reducer,
    drafts: draftsSlice.reducer,
  });
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], ignoreState: true },
      }),
  });
  const persistor = persistStore(store);
  const restored = new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
  return { store, restored, flush: persistor.flush };
}
