import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { readManifest } from './chapter.js';
import { layoutText } from './core/text.js';
import { quantise } from './quantise.js';

const PIXEL_RATIO = 3;
const SHEET = { columns: 4, cell: 340, caption: 30, zoom: 1.4 };

sharp.concurrency(1);

async function rasterise(svg) {
  const { data, info } = await sharp(Buffer.from(svg), { density: 72 * PIXEL_RATIO })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(quantise(data), { raw: info }).webp({ lossless: true, effort: 4 }).toBuffer();
}

/** Brings a folder of images in line with the figures and returns how many were redrawn. A failing figure keeps its image. */
export async function writeImages(dir, { names, figures }) {
  const before = readManifest(dir);
  const manifest = {};
  let redrawn = 0;
  mkdirSync(dir, { recursive: true });
  for (const name of names) {
    const file = join(dir, `${name}.webp`);
    if (!figures.has(name)) {
      if (before[name]) manifest[name] = before[name];
      continue;
    }
    const { svg, alt, width, height, printedCm, hash } = figures.get(name);
    manifest[name] = { alt, width, height, printedCm, hash };
    if (before[name]?.hash === hash && existsSync(file)) continue;
    writeFileSync(file, await rasterise(svg));
    redrawn += 1;
  }
  const leftovers = readdirSync(dir).filter(
    (file) => file.endsWith('.webp') && !manifest[file.slice(0, -'.webp'.length)],
  );
  leftovers.forEach((file) => rmSync(join(dir, file)));
  writeFileSync(join(dir, 'figures.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  return redrawn;
}

/** Lays the finished images out on one page, each under its name. */
export async function writeContactSheet(file, dir, figures) {
  const { columns, cell, caption, zoom } = SHEET;
  const scaled = (value) => Math.round(value * zoom);
  const bottoms = Array(Math.min(columns, figures.size)).fill(0);
  const [captions, images] = [[], []];
  for (const [name, { width, height }] of figures) {
    const column = bottoms.indexOf(Math.min(...bottoms));
    const [middle, top] = [(column + 0.5) * cell, bottoms[column]];
    captions.push(layoutText(name.replaceAll('$', ''), { size: 13, bold: true }).svg([middle, top + 17], '#495057'));
    const input = await sharp(join(dir, `${name}.webp`))
      .resize(scaled(width))
      .png({ compressionLevel: 0 })
      .toBuffer();
    images.push({ input, left: scaled(middle - width / 2), top: scaled(top + caption) });
    bottoms[column] += caption + height + 8;
  }
  const size = `width="${scaled(bottoms.length * cell)}" height="${scaled(Math.max(...bottoms))}"`;
  const page = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect ${size} fill="#E9ECEF"/><g transform="scale(${zoom})">${captions.join('')}</g></svg>`;
  mkdirSync(dirname(file), { recursive: true });
  await sharp(Buffer.from(page)).composite(images).png({ compressionLevel: 3 }).toFile(file);
}
