import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { ROOT } from './course/paths.js';

/** Runs Expo's command line without its account, its telemetry or its version look-ups. */
export function runExpo(words, { env, ...options } = {}) {
  return execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...words], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

// With live bindings, every default import is evaluated with its importer, and `inlineRequires` cannot put it off.
export const WEB_APP_ENV = { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' };

/** Exports the project in `cwd` to its dist/. Expo lists every asset that it writes, which would bury the log. */
export const exportWeb = (options) =>
  runExpo(['export', '--platform', 'web'], { stdio: ['ignore', 'ignore', 'inherit'], ...options });
