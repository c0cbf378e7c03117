import { findGrade } from '../../config/course.js';

/** Whether a pupil of `gradeCode` has met what `firstCode` teaches. True when either is unknown. */
export const isTaughtBy = (gradeCode, firstCode) => !(findGrade(gradeCode)?.order < findGrade(firstCode)?.order);
