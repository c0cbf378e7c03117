/** A phone's bundle is already on the phone. */
export async function keepForOffline() {}
