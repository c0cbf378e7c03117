// Parsed by scratchblocks and drawn here: its own renderer needs a browser, and its blocks are too wide for a phone.
import { createRequire } from 'node:module';
import { Canvas, round } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { sum } from '../core/numbers.js';
import { layoutText } from '../core/text.js';
import { loadLanguages, parse } from 'scratchblocks/syntax/index.js';

loadLanguages({ fr: createRequire(import.meta.url)('scratchblocks/locales/fr.json') });

// Scratch 3's high-contrast theme, whose dark text stays readable at this size: [fill, outline].
const COLORS = {
  motion: ['#80B5FF', '#3373CC'],
  looks: ['#CCB3FF', '#774DCB'],
  sound: ['#E19DE1', '#BD42BD'],
  events: ['#FFD966', '#CC9900'],
  control: ['#FFBE4C', '#CF8B17'],
  sensing: ['#85C4E0', '#2E8EB8'],
  operators: ['#7ECE7E', '#1F6B1F'],
  variables: ['#FFA54C', '#DB6E00'],
  list: ['#FF9966', '#E64D00'],
  custom: ['#FF99AA', '#E6004D'],
  'custom-arg': ['#FF99AA', '#E6004D'],
  pen: ['#4DDDB0', '#0B8E69'],
};
const ICONS = {
  greenFlag:
    '<path d="M2 1V16M2 2C6 -1 9 5 15 2V10C9 13 6 7 2 10" fill="#4CBF56" stroke="#2E7D32" stroke-width="1.4"/>',
  turnRight: '<path d="M6 15A5.5 5.5 0 1 1 12 6M13.5 1.5L13 7.5L7.5 7" fill="none" stroke="#212529" stroke-width="2"/>',
  turnLeft: '<path d="M10 15A5.5 5.5 0 1 0 4 6M2.5 1.5L3 7.5L8.5 7" fill="none" stroke="#212529" stroke-width="2"/>',
};
const GAP = 4;
const INDENT = 13;
const FOOT = 16;

// A piece is { width, height, svg }, drawn from its top left corner.
const moved = (x, y, svg) => `<g transform="translate(${round(x)} ${round(y)})">${svg}</g>`;
const painted = (d, [fill, stroke]) =>
  `<path d="${d.replace(/\d+\.\d+/g, (n) => round(Number(n)))}" fill="${fill}" stroke="${stroke}"/>`;

function words(content) {
  const text = layoutText(content, { size: 13 });
  return { width: text.width, height: 14, svg: text.svg([text.width / 2, 7], '#212529') };
}

function inRow(pieces) {
  const height = Math.max(14, ...pieces.map((piece) => piece.height));
  const left = (i) => sum(pieces.slice(0, i).map((piece) => piece.width + GAP));
  const svg = pieces.map((piece, i) => moved(left(i), (height - piece.height) / 2, piece.svg)).join('');
  return { width: Math.max(0, left(pieces.length) - GAP), height, svg };
}

function capsule(content, colors, shape, padding) {
  const height = Math.max(20, content.height + 5);
  const width = Math.max(24, content.width + 2 * padding);
  const r = shape === 'dropdown' ? 4 : height / 2;
  const corner = (x, y) => (shape === 'boolean' ? `L${x} ${y}` : `A${r} ${r} 0 0 1 ${x} ${y}`);
  const d = `M${r} 0H${width - r}${corner(width, r)}V${height - r}${corner(width - r, height)}H${r}${corner(0, height - r)}V${r}${corner(r, 0)}Z`;
  return {
    width,
    height,
    isCapsule: true,
    svg: painted(d, colors) + moved((width - content.width) / 2, (height - content.height) / 2, content.svg),
  };
}

function input(node, colors) {
  if (node.isColor) return capsule(words(''), [node.value, colors[1]], 'round', 6);
  if (node.isBoolean) return capsule(words(''), [colors[1], colors[1]], 'boolean', 16);
  const value = words(String(node.value ?? ''));
  if (!node.hasArrow) return capsule(value, ['#fff', colors[1]], 'round', 6);
  return capsule(
    inRow([value, { width: 7, height: 4, svg: '<path d="M0 0H7L3.5 4Z" fill="#212529"/>' }]),
    colors,
    'dropdown',
    6,
  );
}

function colorsOf(block) {
  const colors = COLORS[block.info.category];
  if (!colors)
    throw new Error(
      `scratch: unknown block "${block
        .stringify()
        .split('\n')[0]
        .replace(/ ?::.*/, '')}"`,
    );
  return colors;
}

function inline(node, colors) {
  if (node.isLabel) return words(node.value);
  if (node.isIcon) return ICONS[node.name] ? { width: 16, height: 16, svg: ICONS[node.name] } : [];
  if (node.isInput) return input(node, colors);
  const own = node.isOutline ? colors : colorsOf(node);
  const pieces = node.children.flatMap((child) => inline(child, own));
  const content = inRow(pieces);
  if (node.isBoolean) return capsule(content, own, 'boolean', content.height / 2 + 1);
  return capsule(
    content,
    own,
    node.isOutline ? 'dropdown' : 'round',
    pieces[0]?.isCapsule && pieces.at(-1).isCapsule ? 4 : 7,
  );
}

const notchRight = (x) => `H${x + 9}l4 4h10l4 -4`;
const notchLeft = (x) => `H${x + 27}l-4 4h-10l-4 -4`;

/** A command or a hat, with a mouth around each script that it holds. */
function stackBlock(block) {
  const colors = colorsOf(block);
  const [lines, mouths] = [[[]], []];
  for (const child of block.children) {
    if (child.isScript) {
      mouths.push(script(child));
      lines.push([]);
    } else lines.at(-1).push(...[inline(child, colors)].flat());
  }
  const rows = lines.map(inRow);
  const width = Math.max(mouths.length ? 96 : 56, ...rows.map((row) => row.width + 14));
  let y = block.isHat ? 12 : 0;
  let d = block.isHat ? `M0 ${y}c16 -15 46 -15 62 0` : `M0 0${notchRight(0)}`;
  let [inner, reach] = ['', width];
  rows.forEach((row, i) => {
    const height = lines[i].length ? Math.max(29, row.height + 9) : FOOT;
    inner += moved(7, y + (height - row.height) / 2 + 1, row.svg);
    y += height;
    d += `H${width - 3}q3 0 3 3V${y - 3}q0 3 -3 3`;
    if (!mouths[i]) return;
    inner += moved(INDENT, y, mouths[i].svg);
    reach = Math.max(reach, INDENT + mouths[i].width);
    y += Math.max(16, mouths[i].height);
    d += `${notchLeft(INDENT)}H${INDENT}V${y}${notchRight(INDENT)}`;
  });
  return { width: reach, height: y, svg: painted(`${d}${block.isFinal ? '' : notchLeft(0)}H0Z`, colors) + inner };
}

function inColumn(pieces, gap) {
  const top = (i) => sum(pieces.slice(0, i).map((piece) => piece.height + gap));
  const svg = pieces.map((piece, i) => moved(0, top(i), piece.svg)).join('');
  return { width: Math.max(0, ...pieces.map((piece) => piece.width)), height: top(pieces.length) - gap, svg };
}

function script({ blocks }) {
  return inColumn(
    blocks.map((block) => (block.isReporter || block.isBoolean ? inline(block) : stackBlock(block))),
    0,
  );
}

export const scratch = kind(
  (room, source) => {
    const code = source
      .replaceAll('’', "'")
      .split('\n')
      .map((line) => line.trim())
      .join('\n')
      .trim();
    const { width, height, svg } = inColumn(parse(code, { languages: ['fr', 'en'] }).scripts.map(script), 16);
    const canvas = new Canvas();
    canvas.raw(svg, [0, 0, width, height + 4]);
    return canvas.finish();
  },
  { ownText: 1 },
);
