/** Has the service worker store the whole app. Browsers offer one only on HTTPS and on localhost. */
export async function keepForOffline() {
  if (!__DEV__) await navigator.serviceWorker?.register('/sw.js');
}
