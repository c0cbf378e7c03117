import { isChapterQuiz, scoreOf, startAttempt, withAnswer } from '../quiz/attempt.js';
import { randomId } from '../random.js';
import * as changes from './changes.js';
import { COLLECTIONS } from './documents.js';
import { attemptOf } from './selectors.js';
import { createStore } from './store.js';

const FOR_HOME = ['settings', 'chapters'];

const effectsOfAttempts = (finished) => ({
  bestScores: changes.raiseBestScores(finished),
  chapters: changes.completeChapters(finished),
});

/** All that a pupil can do to their progress. An action shows at once; its promise settles once a save was tried. */
export function createProgress({ storage, now, random, onTrouble, painted }) {
  const store = createStore(storage, onTrouble);
  const startedHere = new Set();
  const today = () => new Date(now()).toISOString();

  function updateOpenAttempt(id, update) {
    const attempt = attemptOf(store.getState(), id);
    if (attempt?.status !== 'in_progress') return undefined;
    const next = update(attempt);
    const attempts = changes.putAttempt(next);
    if (next.status === 'finished') return store.change({ attempts, ...effectsOfAttempts([next]) });
    // An answer shows before a long history is written again. Going to the background saves it at once.
    return store.change({ attempts }, painted?.());
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    save: store.save,

    /** Reads what Home shows, and no more: the histories may be long. */
    async openHome() {
      await store.open(FOR_HOME);
      store.publish({ isHomeOpen: true });
    },

    /** Reads the rest, and finishes whatever a killed app left half done. */
    async openAll() {
      await store.open(COLLECTIONS);
      const { attempts, runs } = store.getState();
      const leftOpen = attempts.filter(({ id, status }) => status === 'in_progress' && !startedHere.has(id));
      const saved = store.change({
        attempts: changes.abandonAttempts(leftOpen.filter((attempt) => !isChapterQuiz(attempt)).map(({ id }) => id)),
        ...effectsOfAttempts(attempts.filter(({ status }) => status === 'finished')),
        records: changes.addRunsToRecords(runs),
      });
      store.publish({ isOpen: true, interruptedIds: leftOpen.filter(isChapterQuiz).map(({ id }) => id) });
      await saved;
    },

    /** Picks up what another tab has saved, but not its attempts: it takes a quiz that runs here for a dead one. */
    refresh: () => store.open(COLLECTIONS.filter((name) => name !== 'attempts')),

    setSetting: (name, value) => store.change({ settings: changes.putSetting(name, value) }),

    markChapter: (chapterId, completed) =>
      store.change({ chapters: changes.markChapter(chapterId, completed ? today() : null) }),

    setFavourite: (targetType, targetId, isFavourite) =>
      store.change({
        favourites: isFavourite
          ? changes.addFavourite({ id: targetId, targetType, targetId, createdAt: today() })
          : changes.removeFavourite(targetId),
      }),

    /** Returns the id of the new attempt. */
    startQuiz(quiz) {
      const attempt = startAttempt(quiz, now(), random);
      startedHere.add(attempt.id);
      store.change({ attempts: changes.putAttempt(attempt) });
      return attempt.id;
    },

    answer: (id, index, choice) => updateOpenAttempt(id, (attempt) => withAnswer(attempt, index, choice)),

    finishQuiz: (id, quiz, questions) =>
      updateOpenAttempt(id, (attempt) => ({
        ...attempt,
        status: 'finished',
        finishedAt: today(),
        score: scoreOf(quiz, questions, attempt.answers),
      })),

    abandonQuiz: (id) => store.change({ attempts: changes.abandonAttempts([id]) }),

    saveRun(result) {
      const run = { id: randomId(random), ...result, playedAt: today() };
      return store.change({ runs: changes.putRun(run), records: changes.addRunsToRecords([run]) });
    },

    reset: () => store.erase(COLLECTIONS.filter((name) => name !== 'settings')),
  };
}
