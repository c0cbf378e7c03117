export default ({ numberLine, plane, fractionDiscs, range }) => {
  const pointM = (alt, sub, M) => numberLine(alt, { from: -2, to: 1, step: 1, sub, points: { M } });

  const board = ({ a, b, c, d, sides }) =>
    plane(
      `Un carré de 1 m de côté. Dans un coin, un triangle rectangle dont les côtés de l'angle droit mesurent ${sides} de mètre.`,
      (g) => {
        g.define({ A: [0, 0], B: [a / b, 0], C: [0, c / d] });
        g.rect([0, 0], 1, 1, { labels: [null, '1 m', null, null] });
        g.polygon('ABC', { fill: 'orange' });
        g.rightAngle('BAC');
        g.dimension('AB', `$\\frac{${a}}{${b}}$ m`);
        g.dimension('AC', `$\\frac{${c}}{${d}}$ m`);
      },
    );

  return {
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
    'point-m': pointM('Une droite graduée en tiers. M est sur la première graduation à gauche de moins 1.', 3, -4 / 3),
    abscisse: ({ n, d, parts, rank }) =>
      pointM(`Une droite graduée en ${parts}. M est sur la ${rank} graduation à gauche de moins 1.`, d, -n / d),
    tarte: fractionDiscs('Un disque partagé en quatre parts égales, dont trois sont colorées.', [[3, 4]]),
    reste: ({ a, b }) => fractionDiscs(`Un disque partagé en ${b} parts égales, dont ${a} sont colorées.`, [[a, b]]),
    panneau: board({ a: 5, b: 6, c: 4, d: 5, sides: 'cinq sixièmes et quatre cinquièmes' }),
    fanion: board,
  };
};
