import idsByGrade from './generated/ids.json';

/** All that Home knows of the course. */
export const chapterIdsOf = (gradeCode) => idsByGrade[gradeCode] ?? [];
