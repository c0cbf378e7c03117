/** Calls `onSave` whenever another tab has stored something. Returns the function that stops watching. */
export function watchOtherTabs(onSave) {
  addEventListener('storage', onSave);
  return () => removeEventListener('storage', onSave);
}
