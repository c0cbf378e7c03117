import { deviceLanguage } from '../services/language';
import { en } from './en';
import { fr } from './fr';

export const language = deviceLanguage === 'en' ? 'en' : 'fr';

/** Labels and messages. Whatever teaches is French in every language. */
export const strings = { en, fr }[language];
