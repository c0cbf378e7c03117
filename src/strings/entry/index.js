import { setProse } from '../../domain/text/frenchSpacing';
import { language } from '../index';
import { en } from './en';
import { fr } from './fr';

export const entryStrings = { en, fr }[language];

/** A refusal of typed maths, in words. */
export const refusalMessage = ({ error }) => setProse(entryStrings.errors[error]);
