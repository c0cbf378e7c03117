import { affordable, bytesOf, wantedFiles } from './plan.js';

// A visit stays under 20 MB, with room for headers and for what the pupil opens meanwhile.
const BYTES_A_VISIT = 18e6;
const AT_ONCE = 4;

/**
 * Stores the course for offline use, and tells how far it is: `{ phase, storedBytes, missingBytes, missingGrades,
 * hasUpdate }`. The phase is `storing`, `ready`, `partial` (the rest waits to be asked for), `interrupted`, `full`, or
 * `unavailable`. `device` is src/services/offline.web.js.
 */
export function createKeeper(device) {
  const listeners = new Set();
  let state = { phase: 'storing', storedBytes: 0, missingBytes: 0, missingGrades: [], hasUpdate: false };
  let [wish, running, allowance] = [];

  function publish(change) {
    state = { ...state, ...change };
    listeners.forEach((listener) => listener());
  }

  async function fulfil(current) {
    if (!(await device.storeShell())) return publish({ phase: 'unavailable' });
    const { files, shellBytes, hasUpdate, stored } = await device.takeStock();
    allowance ??= BYTES_A_VISIT - shellBytes;
    const wanted = wantedFiles(files, current);
    const missing = () => wanted.filter(({ url }) => !stored.has(url));
    function report(phase) {
      const left = missing();
      const missingGrades = [...new Set(left.flatMap(({ kind, gradeCode }) => (kind === 'voice' ? [] : gradeCode)))];
      publish({
        phase,
        hasUpdate,
        missingGrades,
        missingBytes: bytesOf(left),
        storedBytes: bytesOf(wanted) - bytesOf(left),
      });
    }
    async function store({ url, kind, bytes }) {
      await device.store(url);
      stored.add(url);
      if (kind !== 'voice') allowance -= bytes;
    }

    const queue = affordable(missing(), current, allowance);
    while (queue.length && wish === current) {
      report('storing');
      await Promise.all(queue.splice(0, AT_ONCE).map(store));
    }
    return report(queue.length ? 'storing' : missing().length ? 'partial' : 'ready');
  }

  async function run() {
    for (let current; current !== wish;) {
      current = wish;
      await fulfil(current).catch(({ name }) =>
        publish({ phase: name === 'QuotaExceededError' ? 'full' : 'interrupted' }),
      );
    }
    running = undefined;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Starts, or goes on from where it stopped, with these changes to the Wish. */
    keep(change) {
      wish = { ...wish, ...change };
      return (running ??= run());
    },
  };
}
