/** A phone's bundle is already on the phone. */
export const offlineStorage = null;
