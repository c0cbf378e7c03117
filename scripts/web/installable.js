import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import expoConfig from 'expo/config/index.js';
import sharp from 'sharp';
import { palette } from '../../src/styles/palette.js';
import { ROOT } from '../course/paths.js';

const app = expoConfig.getConfig(ROOT).exp;
const ICONS = [
  [app.icon, 192, 'any'],
  [app.icon, 512, 'any'],
  [app.android.adaptiveIcon.foregroundImage, 512, 'maskable'],
];

/** Writes the web manifest and its icons. Returns the tags that the page needs. */
export async function makeInstallable(dist) {
  const icons = [];
  for (const [image, side, purpose] of ICONS) {
    const src = `/icon-${purpose}-${side}.png`;
    await sharp(join(ROOT, image))
      .resize(side)
      .flatten({ background: palette.homePage })
      .png({ palette: true })
      .toFile(join(dist, src));
    icons.push({ src, sizes: `${side}x${side}`, type: 'image/png', purpose });
  }
  const manifest = {
    id: '/',
    name: app.name,
    short_name: 'Théo',
    lang: app.web.lang,
    start_url: '/',
    display: 'standalone',
    theme_color: app.web.themeColor,
    background_color: palette.homePage,
    icons,
  };
  writeFileSync(join(dist, 'manifest.webmanifest'), JSON.stringify(manifest));
  return `<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="${icons[0].src}">`;
}
