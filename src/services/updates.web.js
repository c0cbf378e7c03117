const HANDOVER_MS = 2000;

/** A build is known by the address of its listing of files: see scripts/buildWeb.js. */
export const ownListing = () => document.querySelector('meta[name=listing]').content;

/** That of the build now on the server. Rejects when the server cannot be reached. */
export const latestListing = async () => (await (await fetch('/latest.json', { cache: 'no-store' })).json()).listing;

export const isOutdated = async () => (await latestListing()) !== ownListing();

/** Waits for the service worker that is being installed, if any. */
export const installed = ({ installing }) =>
  installing &&
  new Promise((resolve, reject) =>
    installing.addEventListener('statechange', () =>
      installing.state === 'redundant' ? reject(new Error('The app could not be stored')) : resolve(),
    ),
  );

/** Reloads the page with the latest build. */
export async function applyUpdate() {
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration) {
    await registration.update();
    await installed(registration);
  }
  const { waiting } = registration ?? {};
  if (!waiting) return location.reload();
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload());
  // Chromium puts off the handover while requests go through the old worker. The new page will register again.
  setTimeout(() => registration.waiting && registration.unregister().then(() => location.reload()), HANDOVER_MS);
  return waiting.postMessage({ type: 'SKIP_WAITING' });
}
