const O = [0, 0];
const BALL_COLOURS = { R: 'red', B: 'blue', V: 'green', G: 'amber', '-': 'white' };

/** An open box of balls, one letter a ball; a dash is an unmarked ball. */
function urn(g, left, columns, balls) {
  const top = Math.ceil(balls.length / columns) + 0.5;
  const right = left + columns + 0.2;
  g.path(
    [
      [left, top],
      [left, 0],
      [right, 0],
      [right, top],
    ],
    { bold: true },
  );
  [...balls].forEach((letter, i) => {
    const centre = [left + 0.6 + (i % columns), 0.6 + Math.floor(i / columns)];
    g.circle(centre, 0.44, { fill: BALL_COLOURS[letter] });
    if (letter !== '-') g.text(centre, letter);
  });
}

/** The frequency of heads after each toss, from a seeded generator so that the figure never changes. */
function tossFrequencies(count) {
  let seed = 2731;
  let heads = 0;
  return Array.from({ length: count }, (_, i) => {
    seed = (seed * 48271) % 2147483647;
    if (seed < 2147483647 / 2) heads += 1;
    return [i + 1, heads / (i + 1)];
  });
}

export default ({ plane, graph, space, polar, range }) => {
  /** A wheel of fortune. A sector is [text, angle, colour]. */
  const wheel = (alt, sectors, height = 200) =>
    plane(alt, { height }, (g) => {
      let start = 100;
      for (const [text, angle, fill] of sectors) {
        g.sector(O, 3, start - angle, start, { fill });
        g.text(polar(O, 2.05, start - angle / 2), text);
        start -= angle;
      }
      g.polygon(
        [
          [0, 3.05],
          [-0.25, 3.6],
          [0.25, 3.6],
        ],
        { fill: 'red', color: 'red' },
      );
    });
  const evenWheel = (alt, texts) =>
    wheel(
      alt,
      texts.map((text) => [String(text), 360 / texts.length, 'teal']),
    );

  const prizeWheel = ({ a, b }) =>
    wheel(
      `Une roue en trois secteurs : Stylo, de ${a}° ; Livre, de ${b}° ; et Perdu, qui occupe le reste.`,
      [
        [`Stylo\n${a}°`, a, 'teal'],
        [`Livre\n${b}°`, b, 'orange'],
        ['Perdu', 360 - a - b, 'grey'],
      ],
      240,
    );

  return {
    echelle: plane('Une échelle de 0, impossible, à 1, certain. Au milieu, 0,5 : une chance sur deux.', (g) => {
      g.rect(O, 5, 0.4, { fill: 'orange' });
      g.rect([5, 0], 5, 0.4, { fill: 'teal' });
      [
        ['0', 'impossible'],
        ['0,5', 'une chance\nsur deux'],
        ['1', 'certain'],
      ].forEach(([value, words], i) => {
        g.text([5 * i, 0.5], value, { at: 'n' });
        g.text([5 * i, -0.1], words, { at: 's' });
      });
    }),
    'roue-dix': evenWheel('Une roue de dix secteurs identiques, numérotés de 1 à 10.', range(1, 10)),
    'urne-vingt': plane('Une urne de 7 boules rouges, 8 bleues et 5 vertes.', { height: 160 }, (g) =>
      urn(g, 0, 5, 'RBVBRBRBVRVBRBVBRVRB'),
    ),
    'de-contraire': plane(
      "Les issues 1, 2, 3 et 4 forment le contraire de A. Les issues 5 et 6 forment l'évènement A.",
      (g) => {
        range(1, 6).forEach((n) =>
          g.rect([(n - 1) * 1.2, 0], 1, 1, { fill: n > 4 ? 'orange' : 'teal', label: String(n) }),
        );
        g.segment([0, -0.35], [4.6, -0.35], { ends: true, label: '$\\overline{A}$', at: 's' });
        g.segment([4.8, -0.35], [7, -0.35], { ends: true, label: '$A$', at: 's' });
      },
    ),
    'deux-sacs': plane(
      'Le sac A contient 5 boules, dont 3 marquées G. Le sac B contient 12 boules, dont 6 marquées G.',
      (g) => {
        urn(g, 0, 3, 'G-G-G');
        urn(g, 4.4, 4, 'G--G-GG-G-G-');
        g.text([1.6, -0.5], 'Sac A');
        g.text([6.5, -0.5], 'Sac B');
      },
    ),
    lancers: graph(
      'La fréquence de pile selon le nombre de lancers : elle oscille fortement au début, puis reste près de 0,5.',
      {
        x: [0, 500, 50],
        y: [0, 1, 0.25],
        xTicks: 100,
        yTicks: 0.25,
        xTitle: 'Lancers',
        yTitle: 'Fréquence de « pile »',
      },
      (g) => {
        g.hline(0.5, { color: 'orange' });
        g.path(tossFrequencies(500), { color: 'teal' });
      },
    ),
    'roue-huit': evenWheel('Une roue de huit secteurs identiques, numérotés de 1 à 8.', range(1, 8)),
    'cube-peint': space('Un grand cube formé de trois étages de neuf petits cubes.', { height: 170 }, (g) =>
      g.cubes(Array(3).fill([3, 3, 3])),
    ),
    'roue-lettres': evenWheel('Une roue de cinq secteurs identiques, marqués A, B, A, C et D.', [...'ABACD']),
    lettres: ({ count, letters }) =>
      evenWheel(`Une roue de ${count} secteurs identiques, marqués ${[...letters].join(', ')}.`, [...letters]),
    'roue-lots': prizeWheel({ a: 90, b: 45 }),
    lots: prizeWheel,
  };
};
