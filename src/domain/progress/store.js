import { COLLECTIONS, readDocument, storageKeyOf, writeDocument } from './documents.js';
import { eraseCollections, leftToErase, setAside } from './keys.js';

const applyAll = (changes, items) => changes.reduce((current, change) => change(current), items);
const each = (names, make) => Object.fromEntries(names.map((name) => [name, make(name)]));
const emptySlot = () => ({ text: null, items: [], pending: [] });

/**
 * Progress in memory, backed by `storage` (getItem, setItem, removeItem).
 *
 * A change is a function from a collection's items to its new items. It shows at once, and stays pending until it has
 * been applied to a fresh read of the document and written. So neither a failed read nor another tab makes a write lose
 * anything. Changes must be safe to apply twice, since a write that reports failure may have landed.
 *
 * `onTrouble` hears 'unread', 'unsaved', 'unerased', 'corrupt' or 'newer'.
 */
export function createStore(storage, onTrouble) {
  const slots = each(COLLECTIONS, emptySlot);
  // Collections that a Reset has yet to remove. Until then they are neither read nor written.
  const doomed = new Set();
  const listeners = new Set();
  let state = { ...each(COLLECTIONS, () => []), unread: [] };
  let queue = Promise.resolve();

  const enqueue = (job) => (queue = queue.then(job));

  function publish(patch) {
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener());
  }

  async function read(name, slot) {
    const text = await storage.getItem(storageKeyOf(name));
    if (text !== slot.text) {
      const { items, trouble, isOld } = await readDocument(name, text);
      // Text that went bad under a running app is replaced by what the app still holds.
      const isLost = trouble === 'corrupt' && !items.length && slot.items.length > 0;
      Object.assign(slot, { text, trouble, mustWrite: isOld || isLost, items: isLost ? slot.items : items });
      // A Reset may have replaced the slot in the meantime.
      if (slot === slots[name]) publish({ [name]: applyAll(slot.pending, slot.items) });
      if (trouble) onTrouble(trouble);
    }
    if (state.unread.includes(name)) publish({ unread: state.unread.filter((other) => other !== name) });
  }

  function failRead(name) {
    publish({ unread: [...new Set([...state.unread, name])] });
    onTrouble('unread');
  }

  async function write(name) {
    if (doomed.has(name)) throw new Error(`${name} is not erased yet`);
    const slot = slots[name];
    await read(name, slot);
    if (slot.trouble === 'newer') return;
    const { length } = slot.pending;
    const items = applyAll(slot.pending, slot.items);
    if (slot.trouble === 'corrupt') await setAside(storage, name, slot.text);
    if (items !== slot.items || slot.trouble || slot.mustWrite) {
      const text = writeDocument(items);
      await storage.setItem(storageKeyOf(name), text);
      Object.assign(slot, { text, items, trouble: undefined, mustWrite: false });
    }
    slot.pending.splice(0, length);
  }

  async function finishReset() {
    for (const name of await leftToErase(storage)) doomed.add(name);
    if (doomed.size) for (const name of await eraseCollections(storage, [...doomed])) doomed.delete(name);
  }

  async function writeAll(fail) {
    await finishReset();
    for (const name of COLLECTIONS) {
      if (slots[name].pending.length || slots[name].mustWrite) await write(name).catch(fail);
    }
  }

  /** Writes all that is pending, earlier failures included. `isQuiet` is for what the pupil did not ask for. */
  function save({ isQuiet } = {}) {
    const fail = () => isQuiet || onTrouble('unsaved');
    return enqueue(() => writeAll(fail).catch(fail));
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Adds to the state what is not stored, such as whether a collection has been read yet. */
    publish,
    save,

    open: (names) =>
      enqueue(async () => {
        await finishReset().catch(() => doomed.size || onTrouble('unread'));
        if (doomed.size) onTrouble('unerased');
        const kept = names.filter((name) => !doomed.has(name));
        await Promise.all(kept.map((name) => read(name, slots[name]).catch(() => failRead(name))));
      }),

    /** `changes` maps collections to their change. They show together, and are saved at once or `after` a promise. */
    change(changes, { after, isQuiet } = {}) {
      const names = Object.keys(changes);
      for (const name of names) slots[name].pending.push(changes[name]);
      publish(each(names, (name) => changes[name](state[name])));
      return after ? after.then(() => save({ isQuiet })) : save({ isQuiet });
    },

    async erase(names) {
      Object.assign(slots, each(names, emptySlot));
      for (const name of names) doomed.add(name);
      publish({ ...each(names, () => []), unread: state.unread.filter((name) => !names.includes(name)) });
      await save({ isQuiet: true });
      if (doomed.size) onTrouble('unerased');
    },
  };
}
