// The keys beside the documents: corrupt text that was set aside, and the note of a Reset under way.
import { COLLECTIONS, storageKeyOf } from './documents.js';

const RESET_NOTE = storageKeyOf('erasing');

const asideKey = (name, rank) => `${storageKeyOf(name)}.corrupt.${rank}`;

async function textsSetAside(storage, name) {
  const texts = [];
  for (;;) {
    const text = await storage.getItem(asideKey(name, texts.length));
    if (text === null) return texts;
    texts.push(text);
  }
}

export async function setAside(storage, name, text) {
  const texts = await textsSetAside(storage, name);
  if (!texts.includes(text)) await storage.setItem(asideKey(name, texts.length), text);
}

async function removeCollection(storage, name) {
  await storage.removeItem(storageKeyOf(name));
  const { length } = await textsSetAside(storage, name);
  for (let rank = length - 1; rank >= 0; rank -= 1) await storage.removeItem(asideKey(name, rank));
}

/** The collections that an earlier Reset did not get to remove. */
export async function leftToErase(storage) {
  const noted = (await storage.getItem(RESET_NOTE))?.split(' ') ?? [];
  return COLLECTIONS.filter((name) => noted.includes(name));
}

/** Removes collections, and returns those that are gone. The others stay noted, so that a restart does not undo it. */
export async function eraseCollections(storage, names) {
  // A device too full to take the note must still be emptied.
  await Promise.allSettled([storage.setItem(RESET_NOTE, names.join(' '))]);
  const outcomes = await Promise.allSettled(names.map((name) => removeCollection(storage, name)));
  const left = names.filter((_, index) => outcomes[index].status === 'rejected');
  await (left.length ? storage.setItem(RESET_NOTE, left.join(' ')) : storage.removeItem(RESET_NOTE));
  return names.filter((name) => !left.includes(name));
}
