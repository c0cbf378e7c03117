export const GRADES = [
  { code: '6e', label: 'Sixième', order: 1, hasAudio: true },
  { code: '5e', label: 'Cinquième', order: 2, hasAudio: false },
  { code: '4e', label: 'Quatrième', order: 3, hasAudio: true },
  { code: '3e', label: 'Troisième', order: 4, hasAudio: false },
  { code: '2de', label: 'Seconde', order: 5, hasAudio: false },
  { code: '1re', label: 'Première', order: 6, hasAudio: false },
  { code: 'Tle', label: 'Terminale', order: 7, hasAudio: false },
];

export const THEMES = [
  'numbers',
  'algebra',
  'functions',
  'sequences',
  'analysis',
  'geometry',
  'measures',
  'data_probability',
];

export const TOOL_IDS = [
  'gcd-lcm',
  'prime-factors',
  'fractions',
  'percentages',
  'cross-multiplication',
  'mean-median',
  'pythagoras',
  'equations',
  'quadratic',
  'units',
];

export const PRACTICE_QUIZ = { points: 10 };

export const CHAPTER_QUIZ = { points: 20, passMark: 10, seconds: 1800 };

export const gradeOfChapter = (chapterId) => GRADES.find(({ code }) => chapterId.startsWith(`${code.toLowerCase()}-`));

/** Every content id is `<chapter id>.<file>.<the author's id>`. */
export const chapterIdOf = (contentId) => contentId.split('.')[0];

export const practiceQuizId = (chapterId) => `${chapterId}.practice`;

export const chapterQuizId = (chapterId) => `${chapterId}.test`;

export const findGrade = (gradeCode) => GRADES.find(({ code }) => code === gradeCode);
