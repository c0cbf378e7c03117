import { COURSE_CACHE } from '../config/offline';
import { installed, latestListing, ownListing } from './updates';

const readListing = async (url) => (await fetch(url)).json();

/** The browser's side of src/domain/offline/keeper.js. */
export const offlineStorage = {
  savesData: () => Boolean(navigator.connection?.saveData),

  /** Asks the browser not to clear the pupil's progress when it is short of room. */
  persist: () => navigator.storage?.persist(),

  /** Has the service worker store all that belongs to no grade. Browsers offer one only on HTTPS and on localhost. */
  async storeShell() {
    const registration = !__DEV__ && (await navigator.serviceWorker?.register('/sw.js'));
    if (registration && !registration.active) await installed(registration);
    return Boolean(registration);
  },

  /**
   * The files of the latest build, so that an update finds them stored, and the addresses of those that are. Files that
   * neither it nor the running build uses are removed.
   */
  async takeStock() {
    const latest = await latestListing().catch(() => undefined);
    const hasUpdate = Boolean(latest) && latest !== ownListing();
    const own = await readListing(ownListing());
    const next = hasUpdate ? await readListing(latest) : own;
    const cache = await caches.open(COURSE_CACHE);
    const stored = new Set((await cache.keys()).map(({ url }) => url.slice(location.origin.length)));
    const used = new Set([...own.files, ...next.files].map(({ url }) => url));
    const unused = latest ? [...stored].filter((url) => !used.has(url)) : [];
    await Promise.all(unused.map((url) => cache.delete(url, { ignoreVary: true })));
    return { ...next, hasUpdate, stored };
  },

  async store(url) {
    const response = await fetch(url, { priority: 'low' });
    // Many hosts answer an unknown address with the app's page.
    if (!response.ok || /html/.test(response.headers.get('content-type')))
      throw new Error(`${url} is not on the server`);
    await (await caches.open(COURSE_CACHE)).put(url, response);
  },
};
