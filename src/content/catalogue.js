import { chapterIdOf } from '../config/course';
import index from './generated/index.json';

const byId = new Map(index.chapters.map((chapter) => [chapter.id, chapter]));

/** Chapters in teaching order, each with the titles of its sections and the stars of its exercises. */
export const allChapters = index.chapters;

export const chaptersOfGrade = (gradeCode) => allChapters.filter((chapter) => chapter.gradeCode === gradeCode);

/** The chapter that holds this content id, if this version has it. */
export const findChapter = (contentId) => byId.get(chapterIdOf(contentId));
