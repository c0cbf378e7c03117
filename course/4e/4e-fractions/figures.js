export default ({ numberLine, plane, fractionDiscs, range }) => ({
  sixiemes: numberLine(
    'Une droite graduée en sixièmes. De gauche à droite : moins cinq sixièmes, moins un demi, zéro, un tiers.',
    {
      from: -1,
      to: 1,
      step: 1,
      sub: 6,
      points: [
        [-5 / 6, '$-\\frac{5}{6}$'],
        [-1 / 2, '$-\\frac{1}{2}$'],
        [1 / 3, '$\\frac{1}{3}$'],
      ],
    },
  ),
  jardin: plane(
    'Un rectangle de 5 colonnes et 3 lignes. Quatre colonnes sont colorées. Dans celles-ci, deux lignes, soit 8 cases, sont marquées C.',
    { width: 270 },
    (g) => {
      range(0, 4).forEach((x) =>
        range(0, 2).forEach((y) => {
          const carrots = x < 4 && y < 2;
          g.rect([x, y], 1, 1, x < 4 ? { thin: true, fill: carrots ? 'orange' : 'green' } : { thin: true });
          if (carrots) g.text([x + 0.5, y + 0.5], 'C');
        }),
      );
      g.dimension([0, 0], [4, 0], '$\\frac{4}{5}$');
      g.dimension([0, 0], [0, 2], '$\\frac{2}{3}$');
    },
  ),
  rectangle: plane('Un rectangle de longueur neuf quarts de mètre et de largeur inconnue.', (g) => {
    g.rect([0, 0], 9 / 4, 2 / 3, { fill: 'teal', labels: ['$\\frac{9}{4}$ m', '?', null, null] });
  }),
  'point-m': numberLine('Une droite graduée en tiers. M est sur la première graduation à gauche de moins 1.', {
    from: -2,
    to: 1,
    step: 1,
    sub: 3,
    points: { M: -4 / 3 },
  }),
  tarte: fractionDiscs('Un disque partagé en quatre parts égales, dont trois sont colorées.', [[3, 4]]),
  panneau: plane(
    "Un carré de 1 m de côté. Dans un coin, un triangle rectangle dont les côtés de l'angle droit mesurent cinq sixièmes et quatre cinquièmes de mètre.",
    (g) => {
      g.define({ A: [0, 0], B: [5 / 6, 0], C: [0, 4 / 5] });
      g.rect([0, 0], 1, 1, { labels: [null, '1 m', null, null] });
      g.polygon('ABC', { fill: 'orange' });
      g.rightAngle('BAC');
      g.dimension('AB', '$\\frac{5}{6}$ m');
      g.dimension('AC', '$\\frac{4}{5}$ m');
    },
  ),
});
