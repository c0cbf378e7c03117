import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';

const write = (date, rest) => format(date, `${new Date(date).getDate() === 1 ? 'do' : 'd'} ${rest}`, { locale: fr });

/** « 1er mars 2027 », in every language. */
export const formatDay = (date) => write(date, 'MMMM yyyy');

/** « 5 janvier 2027, 17 h 05 ». */
export const formatMoment = (date) => write(date, "MMMM yyyy, H'\u00a0h\u00a0'mm");
