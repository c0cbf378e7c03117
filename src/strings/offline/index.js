import { language } from '../index';
import { en } from './en';
import { fr } from './fr';

export const offlineStrings = { en, fr }[language];
