import svgpath from 'svgpath';

/**
 * Outlines by name, in relative commands, so that a drawing is assembled by joining strings (see `chunkPath`).
 * It grows with each new glyph; the course compiler stores it once for all chapters.
 */
export const shapes = {};

const IDENTITY = { scaleX: 1, scaleY: 1, x: 0, y: 0 };

const translated = (at, x, y) => ({ ...at, x: at.x + at.scaleX * x, y: at.y + at.scaleY * y });

function transformed(start, transform = '') {
  let at = start;
  for (const [, name, list] of transform.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first, second] = list.split(/[ ,]+/).map(Number);
    if (name === 'translate') at = translated(at, first, second ?? 0);
    else if (name === 'scale') at = { ...at, scaleX: at.scaleX * first, scaleY: at.scaleY * (second ?? first) };
    else throw new Error(`Cannot draw the transform ${name}`);
  }
  return at;
}

function mark(name, at, buildPath) {
  shapes[name] ??= buildPath().round(0).rel().toString().replace(/^M/, 'm');
  return { name, x: Math.round(at.x), y: Math.round(at.y) };
}

// The sizes of a bracket share one code point, so the name also carries a checksum of the outline.
const glyphName = ({ d, 'data-c': code }) =>
  `${code}.${[...d].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 46649, 0).toString(36)}`;

function glyphMark(glyph, at) {
  const { d } = glyph;
  const size = Math.round(at.scaleX * 100);
  return mark(glyphName(glyph) + (size === 100 ? '' : `@${size}`), at, () =>
    svgpath(d).scale(at.scaleX, at.scaleY).abs(),
  );
}

// Wound as the font's glyphs are, or the overlap with a radical or an arrow head would be left blank.
function ruleMark({ x, y, width, height }, at) {
  const across = Math.round(width * at.scaleX);
  const up = Math.round(height * at.scaleY);
  return mark(`${across}x${-up}`, translated(at, Number(x), Number(y)), () => svgpath(`M0 0h${across}v${up}H0Z`));
}

// A stretched bar is a glyph seen through a window. Its edges are straight, so clamping its points clips it.
function stretchedMark({ attributes: window, children: [{ attributes: glyph }] }, at) {
  const [left, bottom, width, height] = window.viewBox.split(' ').map(Number);
  const clamp = (value, from, length) => Math.min(Math.max(value - from, 0), length);
  const name = `${glyphName(glyph)}:${[width * at.scaleX, height * at.scaleX].map(Math.round).join('x')}`;
  return mark(name, translated(at, Number(window.x), Number(window.y)), () =>
    svgpath(glyph.d)
      .transform(glyph.transform ?? '')
      .abs()
      .iterate(([command, ...values]) => {
        const isVertical = (index) => command === 'V' || index % 2 === 1;
        return [[command, ...values.map((v, i) => (isVertical(i) ? clamp(v, bottom, height) : clamp(v, left, width)))]];
      })
      .scale(at.scaleX, at.scaleY),
  );
}

function marksOf(node, outer) {
  const at = transformed(outer, node.attributes.transform);
  switch (node.kind) {
    case 'g':
      return node.children.flatMap((child) => marksOf(child, at));
    case 'path':
      return node.attributes.d ? [glyphMark(node.attributes, at)] : [];
    case 'rect':
      return [ruleMark(node.attributes, at)];
    case 'svg':
      return [stretchedMark(node, at)];
    case 'text':
      throw new Error(`The maths font has no "${node.children[0].value}"`);
    default:
      throw new Error(`Cannot draw a <${node.kind}>`);
  }
}

/** Flattens one of MathJax's `svg` pieces to placed shapes, in thousandths of an em from the baseline, y down. */
export function outlinePiece(svg) {
  const [, top, width, height] = svg.attributes.viewBox.split(' ').map(Number);
  const marks = svg.children.flatMap((child) => marksOf(child, IDENTITY));
  return { width, ascent: -top, depth: height + top, marks };
}
