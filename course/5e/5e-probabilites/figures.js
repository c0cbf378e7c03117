export default ({ plane, numberLine, barChart }) => {
  const LETTERS = { red: 'R', green: 'V', blue: 'B' };
  const bag = (alt, colours) =>
    plane(alt, { height: 150 }, (g) => {
      g.path(
        [
          [-0.8, 2],
          [-0.8, -0.7],
          [4.8, -0.7],
          [4.8, 2],
        ],
        { color: 'grey', bold: true },
      );
      colours.forEach((color, k) => {
        const centre = [(k % 5) + (k > 4 ? 0.5 : 0), k > 4 ? 0.9 : 0];
        g.circle(centre, 0.45, { fill: color, color });
        g.text(centre, LETTERS[color]);
      });
      g.text([2, -0.7], 'R : rouge, V : verte, B : bleue', { at: 's' });
    });
  const wheel = (alt, sectors, more = () => {}) =>
    plane(alt, { height: 200 }, (g) => {
      let from = 0;
      sectors.forEach(([angle, label], k) => {
        g.sector([0, 0], 3, from, from + angle, { fill: ['teal', 'orange', 'blue', 'purple'][k % 4] });
        g.text(g.polar([0, 0], 2, from + angle / 2), String(label));
        from += angle;
      });
      g.polygon(
        [
          [3.05, 0.25],
          [3.6, 0.05],
          [3.6, 0.5],
        ],
        { fill: 'red', color: 'red' },
      );
      more(g);
    });
  const prizes = ({ a, b, c }) =>
    wheel(`Une roue : perdu, ${a} degrés ; stylo, ${b} degrés ; jeu, ${c} degrés ; livre, le reste.`, [
      [a, `Perdu\n${a}°`],
      [b, `Stylo\n${b}°`],
      [c, `Jeu\n${c}°`],
      [360 - a - b - c, 'Livre'],
    ]);
  const throws = ({ a, b, c, d }) =>
    barChart(
      `Le 1 est sorti ${a} fois, le 2 est sorti ${b} fois, le 3 est sorti ${c} fois et le 4 est sorti ${d} fois.`,
      { labels: ['1', '2', '3', '4'], values: [a, b, c, d], xTitle: 'Face', yTitle: 'Effectif', showValues: true },
    );
  return {
    'echelle-chances': numberLine(
      'Une échelle de 0 à 1 : impossible en 0, une chance sur deux au milieu, certain en 1.',
      {
        from: 0,
        to: 1,
        step: 0.5,
        points: [
          [0, 'impossible', 'red'],
          [0.5, 'une chance\nsur deux', 'orange'],
          [1, 'certain', 'green'],
        ],
      },
    ),
    sac: bag('Un sac contenant cinq boules rouges, deux vertes et une bleue.', [
      'red',
      'green',
      'red',
      'red',
      'blue',
      'red',
      'green',
      'red',
    ]),
    'roue-abc': wheel(
      'Une roue de six parts égales : trois pour A, deux pour B et une pour C.',
      [
        [180, 'A'],
        [120, ''],
        [60, 'C'],
      ],
      (g) => {
        for (const angle of [60, 120, 240])
          g.segment([0, 0], g.polar([0, 0], 3, angle), { dashed: true, color: 'grey' });
        g.text(g.polar([0, 0], 2, 215), 'B');
      },
    ),
    'roue-points': wheel(
      'Une roue de huit secteurs égaux, marqués 0, 5, 2, 0, 10, 2, 0 et 5.',
      [0, 5, 2, 0, 10, 2, 0, 5].map((points) => [45, points]),
    ),
    'autre-sac': bag('Un sac contenant quatre boules bleues, trois rouges et deux vertes.', [
      'blue',
      'red',
      'blue',
      'green',
      'red',
      'blue',
      'green',
      'red',
      'blue',
    ]),
    'roue-quarts': wheel(
      'Une roue : A occupe un demi-disque, B et C sont deux secteurs d’angle droit.',
      [
        [180, 'A'],
        [90, 'B'],
        [90, 'C'],
      ],
      (g) =>
        g.rightAngle([
          [-1, 0],
          [0, 0],
          [0, -1],
        ]),
    ),
    sacs: ({ red, green, blue }) =>
      bag(
        `Un sac de boules. Rouges : ${red} ; vertes : ${green} ; bleues : ${blue}.`,
        [0, 1, 2, 3].flatMap((turn) =>
          Object.entries({ red, green, blue }).flatMap(([colour, count]) => (turn < count ? [colour] : [])),
        ),
      ),
    roues: ({ a, b, c, d }) =>
      wheel(
        `Une roue : A, ${a} degrés ; B, ${b} degrés ; C, ${c} degrés ; D, ${d} degrés.`,
        [a, b, c, d].map((angle, k) => [angle, `${'ABCD'[k]}\n${angle}°`]),
      ),
    'roue-lots': prizes({ a: 150, b: 105, c: 45 }),
    'roues-lots': prizes,
    lancers: throws({ a: 13, b: 12, c: 9, d: 16 }),
    series: throws,
  };
};
