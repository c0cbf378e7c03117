// Exports the Android and iOS bundles, and fails if one outgrows its budget.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT } from './course/paths.js';
import { runExpo } from './runExpo.js';

const BUDGET_MB = 80;
const folder = join(ROOT, '.cache/phones');
const { site } = parseArgs({ options: { site: { type: 'string' } } }).values;

runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder], {
  env: site && { EXPO_PUBLIC_SITE_URL: site },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const megabytes = (paths) =>
  [...new Set(paths)].reduce((sum, path) => sum + statSync(join(folder, path)).size / 1e6, 0);

for (const [platform, { bundle, assets }] of Object.entries(
  JSON.parse(readFileSync(join(folder, 'metadata.json'))).fileMetadata,
)) {
  const total = megabytes([bundle, ...assets.map(({ path }) => path)]);
  console.log(`${platform}: ${total.toFixed(1)} MB, of which ${megabytes([bundle]).toFixed(1)} MB of Hermes bytecode`);
  if (total > BUDGET_MB) throw new Error(`The ${platform} bundle is over ${BUDGET_MB} MB`);
}
