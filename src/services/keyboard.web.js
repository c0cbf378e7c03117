/** Calls `onKey(name)` for each key of a computer's keyboard; it returns whether it used the key. */
export function watchKeys(onKey) {
  const listener = (event) => {
    if (event.ctrlKey || event.metaKey || event.altKey || !onKey(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}
