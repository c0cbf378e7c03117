import { useSyncExternalStore } from 'react';
import { createKeeper } from '../../domain/offline/keeper';
import { offlineStorage } from '../../services/offline';

/** Null on a phone. */
export const keeper = offlineStorage && createKeeper(offlineStorage);

export const useKeeper = (select = (state) => state) =>
  useSyncExternalStore(keeper.subscribe, () => select(keeper.getState()));
