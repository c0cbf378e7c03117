/** Returns `recall(key, make)`, which remembers what was made for the `most` keys last asked for. */
export function createRecent(most, onForget = () => {}) {
  const known = new Map();
  return (key, make) => {
    const value = known.get(key) ?? make();
    known.delete(key);
    known.set(key, value);
    if (known.size > most) {
      const [[oldestKey, oldest]] = known;
      known.delete(oldestKey);
      onForget(oldest);
    }
    return value;
  };
}
