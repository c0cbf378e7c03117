import { createLoader } from '../domain/loader';

export const licencesLoader = createLoader(() => import('./generated/licences'));
