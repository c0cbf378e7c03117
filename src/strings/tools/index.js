import { language } from '../index';
import { en } from './en';
import { fr } from './fr';

export const toolStrings = { en, fr }[language];
