import './hostShim.js';
import { mathjax } from '@mathjax/src/mjs/mathjax.js';
import { TeX } from '@mathjax/src/mjs/input/tex.js';
import { SVG } from '@mathjax/src/mjs/output/svg.js';
import { liteAdaptor } from '@mathjax/src/mjs/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/mjs/handlers/html.js';
import '@mathjax/src/mjs/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/mjs/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/mathjax-newcm-font/mjs/svg/dynamic/latin.js';
import '@mathjax/mathjax-newcm-font/mjs/svg/dynamic/double-struck.js';
import '@mathjax/mathjax-newcm-font/mjs/svg/dynamic/calligraphic.js';
import '@mathjax/mathjax-newcm-font/mjs/svg/dynamic/script.js';
import '@mathjax/mathjax-newcm-font/mjs/svg/dynamic/math.js';
import { MACROS } from './notation.js';

const BUNDLED_RANGES = /\/(latin|double-struck|calligraphic|script|math)\.js$/;

mathjax.asyncIsSynchronous = true;
mathjax.asyncLoad = (file) => {
  if (!BUNDLED_RANGES.test(file)) throw new Error(`A character needs the font range ${file}, which is not bundled`);
};

RegisterHTMLHandler(liteAdaptor());

const tex = new TeX({
  packages: ['base', 'ams', 'configmacros'],
  macros: MACROS,
  numberPattern: /^\d+(?:(?:\{,\}|\.)\d+)?/,
  formatError: (_, error) => {
    throw new Error(error.message);
  },
});
const page = mathjax.document('', {
  InputJax: tex,
  OutputJax: new SVG({ fontCache: 'none', linebreaks: { inline: true } }),
});

let tree;
tex.postFilters.add(({ data }) => {
  tree = data.root;
}, 100);

/** Runs MathJax once, for the MathML tree and for the drawing: a row of `svg` pieces and the breaks between them. */
export function runMathJax(latex) {
  const drawing = page.convert(`\\displaystyle ${latex}`, { display: false });
  return { tree, pieces: drawing.children };
}
