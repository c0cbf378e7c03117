import { language } from '../index';
import { en } from './en';
import { fr } from './fr';

/** The words of the results and of Théo's memory. They stay out of Home's first file. */
export const tutorStrings = { en, fr }[language];
