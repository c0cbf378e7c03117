import { language } from '../index';
import { en } from './en';
import { fr } from './fr';

export const exerciseStrings = { en, fr }[language];
