import { createLoader } from '../domain/loader';

/** Everything past Home is one file on the web: what two lazy files share would be loaded at start. */
export const innerLoader = createLoader(() => import('./inner'));
