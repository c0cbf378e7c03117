import { COLLECTIONS, readDocument, storageKeyOf, writeDocument } from './documents.js';

const erase = () => [];
const applyAll = (changes, items) => changes.reduce((current, change) => change(current), items);

/**
 * Progress in memory, backed by `storage` (getItem, setItem, removeItem).
 *
 * A change is a function from a collection's items to its new items. It shows at once, and stays pending until it has
 * been applied to a fresh read of the document and written. So neither a failed read nor another tab makes a write lose
 * anything. Changes must be safe to apply twice, since a write that reports failure may have landed.
 *
 * `onTrouble` hears 'unread', 'unsaved', 'corrupt' or 'newer'.
 */
export function createStore(storage, onTrouble) {
  const slots = Object.fromEntries(COLLECTIONS.map((name) => [name, { text: null, items: [], pending: [] }]));
  const listeners = new Set();
  let state = Object.fromEntries(COLLECTIONS.map((name) => [name, []]));
  let queue = Promise.resolve();

  const enqueue = (job) => (queue = queue.then(job));

  function publish(patch) {
    state = { ...state, ...patch };
    listeners.forEach((listener) => listener());
  }

  async function read(name) {
    const slot = slots[name];
    const text = await storage.getItem(storageKeyOf(name));
    if (text === slot.text) return;
    const { items, trouble } = readDocument(name, text);
    // Text that went bad under a running app is replaced by what the app still holds.
    const isLost = trouble === 'corrupt' && !items.length;
    Object.assign(slot, { text, trouble, items: isLost ? slot.items : items });
    publish({ [name]: applyAll(slot.pending, slot.items) });
    if (trouble) onTrouble(trouble);
  }

  const asideKey = (name, rank) => `${storageKeyOf(name)}.corrupt.${rank}`;

  async function textsSetAside(name) {
    const texts = [];
    for (;;) {
      const text = await storage.getItem(asideKey(name, texts.length));
      if (text === null) return texts;
      texts.push(text);
    }
  }

  async function remove(name) {
    await storage.removeItem(storageKeyOf(name));
    const { length } = await textsSetAside(name);
    for (let rank = length - 1; rank >= 0; rank -= 1) await storage.removeItem(asideKey(name, rank));
  }

  async function write(name) {
    const slot = slots[name];
    if (slot.pending[0] === erase) {
      const erasing = slot.pending;
      await remove(name);
      Object.assign(slot, { text: null, items: [], trouble: undefined });
      if (slot.pending === erasing) slot.pending.shift();
      if (!slot.pending.length) return;
    }

    await read(name);
    if (slot.pending[0] === erase || slot.trouble === 'newer') return;
    const changes = [...slot.pending];
    const items = applyAll(changes, slot.items);
    if (slot.trouble === 'corrupt') {
      const texts = await textsSetAside(name);
      if (!texts.includes(slot.text)) await storage.setItem(asideKey(name, texts.length), slot.text);
    }
    if (items !== slot.items || slot.trouble) {
      const text = writeDocument(items);
      await storage.setItem(storageKeyOf(name), text);
      Object.assign(slot, { text, items, trouble: undefined });
    }
    slot.pending = slot.pending.filter((change) => !changes.includes(change));
  }

  /** Writes all that is pending, earlier failures included. */
  const save = () =>
    enqueue(async () => {
      for (const name of COLLECTIONS) {
        if (slots[name].pending.length) await write(name).catch(() => onTrouble('unsaved'));
      }
    });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Adds to the state what is not stored, such as whether a collection has been read yet. */
    publish,
    save,

    open: (names) => enqueue(() => Promise.all(names.map((name) => read(name).catch(() => onTrouble('unread'))))),

    /** `changes` maps collections to their change. They show together, and are saved at once or `after` a promise. */
    change(changes, after) {
      const entries = Object.entries(changes);
      for (const [name, change] of entries) slots[name].pending.push(change);
      publish(Object.fromEntries(entries.map(([name, change]) => [name, change(state[name])])));
      return after ? after.then(save) : save();
    },

    erase(names) {
      for (const name of names) slots[name].pending = [erase];
      publish(Object.fromEntries(names.map((name) => [name, []])));
      return save();
    },
  };
}
