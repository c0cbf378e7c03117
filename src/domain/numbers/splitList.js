/** Cuts the lines of a list into the texts of its values. Where a sign may or may not separate, it gives both readings. */
import { parseNumber } from './parseNumber.js';

const SEPARATOR = / ?[;\t|] ?|, | ,|,$|(?:^| )et(?: |$)/;
const GROUPED = /(^|[^\d.,/^])(\d{1,3}(?: \d{3})+)(?!\d)/g;
const FOREIGN_THOUSANDS = /^-?\d{1,3}(?:(?:\.\d{3})+,|(?:,\d{3})+\.)\d+(?![\d.,])/;
// A space parts two values when one could end before it and another start after it.
const BETWEEN_VALUES = /([^-+/÷:×*^( ]) (?=[-+(€$£]?[.,]?[\d¼-¾⅐-⅞]|\(-)/g;
const USUAL_DECIMALS = /,(?:0\d*|50?|25|75|99)(?!\d)/;

const piecesOf = (line) =>
  line
    .split(SEPARATOR)
    .flatMap((piece) => piece.trim().split(' - '))
    .filter(Boolean);

/** What a run such as `1 200` or `150 160 170` says of its spaces: one value, several, or either. */
function voteOn(run, isFenced) {
  const groups = run.split(' ');
  const head = groups[0].length;
  if (groups[0] === '0') return 'several';
  if (groups.some((group) => group.startsWith('0'))) return 'one';
  if (!isFenced) return head === 3 ? 'several' : 'doubt';
  if (groups.length === 2) return head < 3 ? 'one' : 'pair';
  return ['one', 'either', 'several'][head - 1];
}

/** Whether the spaces before groups of three digits mark thousands: the list's possible answers. */
function thousandsReadings(rows) {
  const pieces = rows.flat();
  const votes = new Map();
  for (const piece of pieces.filter((each) => each.includes(' '))) {
    for (const [, , run] of piece.matchAll(GROUPED)) {
      const isAlone = !/\d \D*\d/.test(piece.replace(run, '0'));
      const vote = voteOn(run, pieces.length > 1 && isAlone);
      if (!votes.has(vote)) votes.set(vote, run);
    }
  }
  if (!votes.size) return { joins: [false] };
  const isOne = votes.has('one') || (votes.has('pair') && votes.size === 1 && pieces.length > rows.length);
  if (isOne !== votes.has('several') && (isOne || !votes.has('doubt'))) return { joins: [isOne] };
  return { joins: [true, false], item: votes.get('doubt') ?? [...votes.values()][0] };
}

function splitAtSpaces(piece, joinsThousands, isFenced) {
  if (!piece.includes(' ') || (isFenced && parseNumber(piece).error === 'mixedNumber')) return [piece];
  return (joinsThousands ? piece.replace(GROUPED, (_, before, run) => before + run.replace(/ /g, '')) : piece)
    .replace(/ sur /g, '/')
    .replace(/x (?=10)/g, 'x')
    .replace(/(\d ?(h|min)) (?=\d\d?(?![\d,.]| ?\2))/g, '$1')
    .replace(/^-?\d+[.,]\d{3}(?: \d{3})* \d{1,3}$/, (number) => (isFenced ? number.replace(/ /g, '') : number))
    .replace(BETWEEN_VALUES, '$1\n')
    .split('\n');
}

const hasComma = (text) => text.includes(',');
const commasSeparate = (text) => /,.*[,.]|\..*,|[^\d-],|,\D/.test(text) && !FOREIGN_THOUSANDS.test(text);

/** `1.400` where no other point is decimal, or `1,400` where one is. */
function mayMarkThousands(text, texts) {
  const [, mark] = text.match(/^-?[1-9]\d{0,2}([.,])\d{3}(?![\d.,])/) ?? [];
  return Boolean(mark) && (mark === ',') === texts.some((other) => /\.(?!\d{3}(?!\d))\d|^-?0\./.test(other));
}

/** Gives `{ rows, note }`, each row the texts of a line, or `{ error, item, readings }` with the rows of each reading. */
export function splitList(lines) {
  const pieces = lines.map(piecesOf).filter((row) => row.length);
  const isFenced = pieces.flat().length > 1;
  const { joins, item } = thousandsReadings(pieces);
  const readings = joins.map((join) =>
    pieces.map((row) => row.flatMap((piece) => splitAtSpaces(piece, join, isFenced))),
  );
  if (item) return { error: 'maybeThousands', item, readings };

  const [rows] = readings;
  const texts = rows.flat();
  if (lines.length === 1 && /^- .* - /.test(lines[0]) && !/[;\t]|, /.test(lines[0])) {
    const sizes = texts.map((text) => text.replace(/^- /, ''));
    const signed = splitAtSpaces(lines[0].replace(/- /g, '-'), joins[0], false);
    return { error: 'maybeMinus', readings: [[sizes], [signed]] };
  }

  const marked = texts.filter((text) => mayMarkThousands(text, texts));
  if (marked.length) {
    const joined = rows.map((row) => row.map((text) => (marked.includes(text) ? text.replace(/[.,]/, '') : text)));
    const inCommas = rows.map((row) => row.map((text) => text.replace('.', ',')));
    return { error: 'maybeGrouped', item: marked[0], readings: [joined, inCommas] };
  }

  const withComma = texts.filter(hasComma);
  const decimals = withComma.filter((text) => !commasSeparate(text));
  const cut = (isCut) =>
    rows.map((row) => row.flatMap((text) => (isCut(text) ? text.split(',').filter(Boolean) : text)));
  const doubt = () => ({ error: 'maybeDecimal', item: decimals[0], readings: [cut(commasSeparate), cut(hasComma)] });
  if (decimals.length < withComma.length)
    return decimals.length ? doubt() : { rows: cut(hasComma), note: 'commasSeparate' };

  // Among whole numbers parted by commas, `12,14` may be two of them with a space forgotten.
  const isOdd =
    decimals.length > 0 && 2 * decimals.length <= texts.length && !decimals.some((text) => USUAL_DECIMALS.test(text));
  if (isOdd && lines.some((line) => /, | ,/.test(line))) return doubt();
  return { rows, note: texts.length === 1 && /^-?\d+,\d+$/.test(texts[0]) ? 'commaIsDecimal' : undefined };
}
