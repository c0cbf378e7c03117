import { plural } from '../en.js';

const inDays = (days) => (days <= 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${days}\u00a0days`);

export const en = {
  open: {
    practice10: { title: 'Quiz in progress', resume: 'Resume the quiz' },
    chapter20: { title: 'Chapter quiz in progress', resume: 'Resume the chapter quiz' },
    answered: (count, total) => `${count} of ${total} answered`,
    handedIn: 'Time ran out: your chapter quiz was submitted.',
    seeMark: 'See my mark',
  },
  run: {
    seeChoices: 'See the choices',
    replay: 'Hear the explanation again',
    handIn: {
      title: 'Submit now?',
      message: 'You have answered everything. You will not be able to change anything.',
      confirm: 'Yes, submit',
      cancel: 'Keep going',
    },
    leaveReview: 'I keep the answers that you have already given.',
  },
  attempts: {
    title: 'Latest attempts',
    more: 'Show more attempts',
    noCorrection: 'Your mark still counts, but this version of the course lacks the questions of this attempt.',
  },
  results: {
    title: 'Results',
    newBest: 'New best score',
    completed: 'Chapter completed',
    perfect: 'Not one mistake!',
    cheer: { celebrating: 'Well done!', right: 'That is good work.', wrong: 'Each mistake teaches you something.' },
    advice: {
      section: (title) => `Start by going over “${title}”.`,
      chapterQuiz: () => 'You can try the chapter quiz.',
      nextChapter: () => 'You have mastered this chapter.',
    },
    comesBack: (days) => `I will ask you again ${inDays(days)}, so that it sticks.`,
    toChapterQuiz: 'Go on to the chapter quiz',
    toChapter: (title) => `Next chapter: ${title}`,
    redo: 'Redo my mistakes',
    missed: 'To go over',
    right: 'Got right',
    review: (title) => `Go over: ${title}`,
  },
  tryIt: 'Try it',
  tryThis: (title) => `Try it: ${title}`,
  won: (count, days) => `${plural(count, 'point')} got right today! We will check again ${inDays(days)}.`,
  proposals: {
    review: {
      says: (chapter, [first, ...rest]) =>
        `In “${chapter}”, shall we review “${first}”${rest.length ? ` and ${plural(rest.length, 'other point')}` : ''}?`,
      label: (count) => `To review: ${plural(count, 'point')}`,
    },
    exercise: {
      says: (chapter, [section]) => `In “${chapter}”, redo the exercise on “${section}” without help.`,
      label: () => 'Redo the exercise',
    },
    reread: {
      says: (chapter, [section]) => `In “${chapter}”, read “${section}” again. I will ask you about it tomorrow.`,
      label: () => 'Read it again',
    },
    lesson: {
      says: (chapter, [section]) => `In “${chapter}”, you had got to “${section}”.`,
      label: () => 'Go on with the lesson',
    },
    practice: {
      says: (chapter) => `Ten questions to see where you stand in “${chapter}”?`,
      label: () => 'Take the quiz',
    },
    chapterQuiz: {
      says: (chapter) => `You have come a long way in “${chapter}”. Shall we try the chapter quiz?`,
      label: () => 'Try the chapter quiz',
    },
  },
  row: {
    toReview: (count) => `${plural(count, 'point')} to review`,
    practice: (score) => `Quiz\u00a0${score}`,
    started: 'Started',
  },
  points: {
    title: 'Points to review',
    none: 'Nothing to review. Points missed in a quiz or an exercise will show here.',
    more: 'Show more points',
    due: (days) => `To review ${inDays(days)}`,
    rightDays: (count) => (count === 1 ? 'Got right once' : 'Got right twice'),
  },
};
