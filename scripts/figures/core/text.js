import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';
import { formulaOutline } from '../../../src/domain/maths/typeset.js';
import { frenchNumber } from './numbers.js';

const require = createRequire(import.meta.url);
const FILES = { regular: '600SemiBold/Nunito_600SemiBold.ttf', bold: '800ExtraBold/Nunito_800ExtraBold.ttf' };
const CAP_HEIGHT = 0.71;
// The maths font is smaller and lighter than Nunito, so formulas are enlarged and slightly thickened.
const FORMULA_SCALE = 1.1;
const FORMULA_STROKE = 16;

const fonts = {};

function font(weight) {
  if (!fonts[weight]) {
    const file = readFileSync(require.resolve(`@expo-google-fonts/nunito/${FILES[weight]}`));
    fonts[weight] = opentype.parse(new Uint8Array(file).buffer);
  }
  return fonts[weight];
}

const pathData = ({ commands }) =>
  commands
    .map(({ type, x1, y1, x, y }) => type + [x1, y1, x, y].flatMap((value) => value?.toFixed(2) ?? []).join(' '))
    .join('');

// A run is { svg(x, y, paint), width, ascent, depth }, in pixels from the left of its baseline.
function formulaRun(latex, size) {
  let outline;
  try {
    outline = formulaOutline(latex);
  } catch (error) {
    throw new Error(`cannot typeset "${latex}": ${error.message}`, { cause: error });
  }
  const k = (size * FORMULA_SCALE) / 1000;
  return {
    width: outline.width * k,
    ascent: outline.ascent * k,
    depth: outline.depth * k,
    svg: (x, y, paint) =>
      `<path transform="translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${k.toFixed(5)})" stroke="${paint}" stroke-width="${FORMULA_STROKE}" d="${outline.d}"/>`,
  };
}

const SYMBOLS = {
  π: '\\pi',
  '→': '\\to',
  '←': '\\leftarrow',
  '⩽': '\\le',
  '⩾': '\\ge',
  '∞': '\\infty',
  '∈': '\\in',
  '⊥': '\\perp',
  α: '\\alpha',
  β: '\\beta',
  θ: '\\theta',
  Ω: '\\Omega',
  Δ: '\\Delta',
};

function glyphRun(character, next, size, weight) {
  const face = font(weight);
  if (SYMBOLS[character]) return formulaRun(SYMBOLS[character], size);
  const glyph = face.charToGlyph(character);
  if (glyph.index === 0) throw new Error(`the font has no glyph for "${character}": write it as a $formula$`);
  const k = size / face.unitsPerEm;
  const { y1, y2 } = glyph.getBoundingBox();
  const kerning = next ? face.getKerningValue(glyph, face.charToGlyph(next)) : 0;
  return {
    width: (glyph.advanceWidth + kerning) * k,
    ascent: y2 * k,
    depth: -y1 * k,
    svg: (x, y) => (character === ' ' ? '' : `<path d="${pathData(glyph.getPath(x, y, size))}"/>`),
  };
}

function frenchTypography(words) {
  return words
    .replace(/[\u00a0\u202f\u2009]/g, ' ')
    .replace(/(?<=\b[A-Z]'*)'(?![a-zà-ÿ])/g, '′')
    .replaceAll("'", '’')
    .replace(/(?<=^|[\s(])-(?=[\d\s]|$)/g, '−');
}

function layoutLine(line, size, weight) {
  const parts = line.split('$');
  if (parts.length % 2 === 0) throw new Error(`a $ is not closed in "${line}"`);
  const runs = parts.flatMap((part, index) => {
    if (index % 2) return formulaRun(part, size);
    const characters = [...frenchTypography(part)];
    return characters.map((character, i) => glyphRun(character, characters[i + 1], size, weight));
  });
  // A line is centred on its capitals, so that neighbours share a baseline whatever their letters.
  const middle = (size * CAP_HEIGHT) / 2;
  const reach = Math.max(middle, ...runs.map((run) => Math.max(run.ascent - middle, run.depth + middle)));
  return { runs, middle, height: 2 * reach, width: runs.reduce((total, run) => total + run.width, 0) };
}

const layouts = new Map();

/** Sets words and $formulas$ as outlines: `{ source, width, height, svg(center, paint) }`. */
export function layoutText(text, { size = 14, bold = false } = {}) {
  if (typeof text !== 'string' && typeof text !== 'number') throw new Error(`not a text: ${JSON.stringify(text)}`);
  const source = typeof text === 'number' ? frenchNumber(text) : text.normalize('NFC');
  const key = `${size} ${bold} ${source}`;
  if (!layouts.has(key)) {
    if (/[\b\t\v\f\r]/.test(source)) throw new Error(`double the backslashes in ${JSON.stringify(source)}`);
    const lines = source.split('\n').map((line) => layoutLine(line, size, bold ? 'bold' : 'regular'));
    layouts.set(key, { source, ...stack(lines, size) });
  }
  return layouts.get(key);
}

function stack(lines, size) {
  const slot = (line) => (lines.length > 1 ? Math.max(line.height + 1, size * 1.2) : line.height);
  const height = lines.reduce((total, line) => total + slot(line), 0);
  const svg = ([centerX, centerY], paint) => {
    let top = centerY - height / 2;
    const paths = lines.flatMap((line) => {
      const baseline = top + slot(line) / 2 + line.middle;
      let right = centerX - line.width / 2;
      top += slot(line);
      return line.runs.map((run) => {
        right += run.width;
        return run.svg(right - run.width, baseline, paint);
      });
    });
    return `<g fill="${paint}">${paths.join('')}</g>`;
  };
  return { width: Math.max(...lines.map((line) => line.width)), height, svg };
}

export const textWidth = (text, style) => layoutText(text, style).width;
export const widest = (texts, style) => Math.max(0, ...texts.map((text) => textWidth(text, style)));
export const tallest = (texts, style) => Math.max(0, ...texts.map((text) => layoutText(text, style).height));

/** Breaks a text at spaces, outside formulas, so that its lines fit the width where they can. */
export function wrap(text, width, style) {
  if (typeof text !== 'string' || text.includes('\n')) return text;
  const lines = [];
  for (const word of text.match(/(?:\$[^$]*\$|\S| (?=[:;?!%€]))+/g) ?? []) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length && textWidth(longer, style) <= width) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines.join('\n');
}
