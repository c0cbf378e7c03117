import { escapeUTF8 as escape } from 'entities';
import { shapes } from '../../src/domain/maths/typeset.js';
import { typesetOnce } from '../course/typesetOnce.js';
import { marksOfChunk } from '../../src/domain/maths/chunkPath.js';
import { parseMarkup } from '../../src/domain/text/markup.js';

const em = (thousandths) => `${Math.round(thousandths * 1.1) / 1000}em`;

/** Writes the markup of one page as HTML. Formulas are SVG, whose shapes the page defines once, in `definitions()`. */
export function createHtmlWriter(figures) {
  const used = new Map();

  function chunk([, width, ascent, depth, marks]) {
    const uses = marksOfChunk(marks).map(([name, x, y]) => {
      if (!used.has(name)) used.set(name, `s${used.size}`);
      return `<use href="#${used.get(name)}" x="${x}" y="${y}"/>`;
    });
    const style = `width:${em(width)};vertical-align:-${em(depth)}`;
    return `<svg viewBox="0 ${-ascent} ${width} ${ascent + depth}" style="${style}">${uses.join('')}</svg>`;
  }

  function span({ kind, value, bold }) {
    if (kind === 'code') return `<code>${escape(value)}</code>`;
    if (kind === 'text') return bold ? `<b>${escape(value)}</b>` : escape(value);
    const { chunks, spoken } = typesetOnce(value);
    return `<span role="img" aria-label="${escape(spoken)}">${chunks.map(chunk).join(' ')}</span>`;
  }

  // A formula and the punctuation or unit that follows it stay on one line.
  const line = (spans) =>
    spans
      .map(span)
      .join('')
      .replace(/(<svg(?:(?!<svg).)*?<\/svg>)<\/span>([^ <]+)/g, '<span class="glued">$1$2</span></span>');

  function figure(name) {
    const { alt, width, height, printedCm } = figures[name];
    const look = printedCm ? `class="figure true-size" style="--printed:${printedCm}cm"` : 'class="figure"';
    return `<img ${look} src="${name}.webp" alt="${escape(alt)}" width="${width}" height="${height}">`;
  }

  const BLOCKS = {
    paragraph: ({ spans }) => `<p>${line(spans)}</p>`,
    display: ({ spans }) => `<p class="display">${line(spans)}</p>`,
    item: ({ marker, spans }) => `<p class="item"><b>${marker}</b><span>${line(spans)}</span></p>`,
    figure: ({ name }) => figure(name),
    listing: ({ lines }) => `<pre>${escape(lines.join('\n'))}</pre>`,
    table: ({ rows }) =>
      `<div class="table"><table>${rows.map((cells) => `<tr>${cells.map((cell) => `<td>${line(cell)}`).join('')}`).join('')}</table></div>`,
  };

  return {
    figure,
    markup: (text) =>
      parseMarkup(text)
        .map((block) => BLOCKS[block.kind](block))
        .join('\n'),
    definitions: () =>
      `<svg class="shapes" aria-hidden="true"><defs>${[...used].map(([name, id]) => `<path id="${id}" d="${shapes[name]}"/>`).join('')}</defs></svg>`,
  };
}
