// npm runs this when it packs the project or installs it from a git URL, and the package then needs its web build.
// It also runs after a plain install in a checkout, which needs none.
import { execSync } from 'node:child_process';
import { resolve } from 'node:path';

const { INIT_CWD, npm_command: command } = process.env;
const isInstallInCheckout = ['install', 'ci'].includes(command) && resolve(INIT_CWD).startsWith(process.cwd());

if (!isInstallInCheckout) execSync('npm run build:web', { stdio: ['ignore', 2, 2] });
