import { chapterIdOf } from '../../config/course.js';
import { isFinished } from '../quiz/attempt.js';
import { randomId } from '../random.js';
import * as changes from './changes.js';
import { COLLECTIONS } from './documents.js';
import { createQuizActions } from './quizActions.js';
import { createStore } from './store.js';

const FOR_HOME = ['settings', 'chapters'];

/** All that a pupil can do to their progress. An action shows at once; its promise settles once a save was tried. */
export function createProgress({ storage, now, random, onTrouble, painted }) {
  const store = createStore(storage, onTrouble);
  const today = () => new Date(now()).toISOString();

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    save: store.save,
    ...createQuizActions({ store, now, random, painted }),

    /** Reads what Home shows, and no more: the histories may be long. */
    async openHome() {
      await store.open(FOR_HOME);
      store.publish({ isHomeOpen: true });
    },

    /** Reads the rest, and finishes whatever a killed app left half done. */
    async openAll() {
      await store.open(COLLECTIONS);
      const { attempts, runs } = store.getState();
      const saved = store.change(
        { ...changes.effectsOfAttempts(attempts.filter(isFinished)), records: changes.addRunsToRecords(runs) },
        { isQuiet: true },
      );
      store.publish({ isOpen: true });
      await saved;
    },

    /** Picks up what another tab has saved, and tries again whatever could not be read or written. */
    async refresh() {
      await store.open(COLLECTIONS);
      await store.save({ isQuiet: true });
    },

    setSetting: (name, value) => store.change({ settings: changes.put('name', { name, value }) }),

    markChapter: (chapterId, completed) =>
      store.change({ chapters: changes.markChapter(chapterId, completed ? today() : null) }),

    setFavourite: (targetType, targetId, isFavourite) =>
      store.change({
        favourites: isFavourite
          ? changes.addFavourite({ id: targetId, targetType, targetId, createdAt: today() })
          : changes.removeFavourite(targetId),
      }),

    /** `result` is `{ exerciseId, partId, sectionId, outcome }`. A part keeps its latest. */
    savePartResult: (result) =>
      store.change({
        exercises: changes.put('id', { id: `${result.exerciseId}.${result.partId}`, ...result, doneAt: today() }),
      }),

    savePlace: (sectionId) =>
      store.change(
        { places: changes.put('chapterId', { chapterId: chapterIdOf(sectionId), sectionId, readAt: today() }) },
        { isQuiet: true },
      ),

    saveRun(result) {
      const run = { id: randomId(random), ...result, playedAt: today() };
      return store.change({ runs: changes.addToHistory(run), records: changes.addRunsToRecords([run]) });
    },

    reset: () => store.erase(COLLECTIONS.filter((name) => name !== 'settings')),
  };
}
