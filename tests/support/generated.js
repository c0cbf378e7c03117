import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { GENERATED } from '../../scripts/course/paths.js';

/** A JSON file of the built course: 'index', or a chapter id. */
export const generated = (name) => JSON.parse(readFileSync(join(GENERATED, `${name}.json`), 'utf8'));
