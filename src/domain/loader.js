/** Something fetched once, on demand. `value` is there as soon as it has arrived; a failed load is tried again. */
export function createLoader(fetchValue) {
  let pending;
  const loader = {
    value: undefined,
    load() {
      pending ??= fetchValue().then(
        (value) => (loader.value = value),
        (error) => {
          pending = undefined;
          throw error;
        },
      );
      return pending;
    },
  };
  return loader;
}
