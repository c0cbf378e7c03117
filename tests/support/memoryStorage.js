/** The stand-in for AsyncStorage. `rejects(operation, key)` says which calls fail. */
export function createMemoryStorage(disk = new Map()) {
  const call = (operation, act) => async (key, value) => {
    if (storage.rejects(operation, key)) throw new Error(`${operation} failed`);
    return act(key, value);
  };
  const storage = {
    disk,
    rejects: () => false,
    items: (name) => JSON.parse(disk.get(`maths.${name}`) ?? '{"items":[]}').items,
    getItem: call('getItem', (key) => disk.get(key) ?? null),
    setItem: call('setItem', (key, value) => void disk.set(key, value)),
    removeItem: call('removeItem', (key) => void disk.delete(key)),
  };
  return storage;
}
