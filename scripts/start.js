import { runExpo } from './runExpo.js';

runExpo(['start', '--web', ...process.argv.slice(2)]);
