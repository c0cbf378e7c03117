export default ({ plane, panels, range }) => {
  const splitRectangle = (alt, { height, x, extra, areas }) =>
    plane(alt, { width: 280 }, (g) => {
      g.rect([0, 0], x, height, { fill: 'teal', labels: ['$x$', null, null, String(height)] });
      g.rect([x, 0], extra, height, { fill: 'orange', labels: [String(extra), null, null, null] });
      if (areas) {
        g.text([x / 2, height / 2], `$${height}x$`);
        g.text([x + extra / 2, height / 2], height * extra);
      }
    });

  const programme = (g, x, steps, box) =>
    steps.forEach((step, i) => {
      g.text([x, -i], step, { box, size: 13 });
      if (i > 0) g.vector([x, 0.68 - i], [x, 0.32 - i], { color: 'grey', thin: true });
    });

  const shift = (n) => `${n < 0 ? 'Soustraire' : 'Ajouter'} ${Math.abs(n)}`;
  const longProgramme = ({ a, k, b }) => {
    const steps = [shift(a), `Multiplier par ${k}`, 'Ajouter le nombre de départ', shift(b)];
    return plane(`Choisir un nombre, ${steps.join(', ').toLowerCase()}.`, (g) =>
      programme(g, 0, ['Choisir un nombre', ...steps], 'teal'),
    );
  };

  /** Drawn for x = 5. */
  const notched = ({ a, b, c, d }) =>
    plane(
      `Un rectangle de côtés ${a}x + ${b} et x, privé dans un coin d’un rectangle de côtés ${c} et x − ${d}. Le reste est coloré.`,
      (g) => {
        const length = 5 * a + b;
        g.define({
          A: [0, 0],
          B: [length, 0],
          C: [length, d],
          D: [length - c, d],
          E: [length - c, 5],
          F: [0, 5],
          G: [length, 5],
        });
        g.polygon('ABCDEF', { fill: 'teal' });
        g.segment('AB', { label: `$${a}x + ${b}$`, at: 's' });
        g.segment('AF', { label: '$x$', at: 'w' });
        g.segment('EG', { label: String(c), at: 'n', dashed: true });
        g.segment('GC', { label: `$x - ${d}$`, at: 'e', dashed: true });
      },
    );

  return {
    'aire-distributivite': splitRectangle(
      'Un rectangle de hauteur 3, coupé en deux morceaux de longueurs x et 2. Leurs aires sont 3x et 6.',
      { height: 3, x: 5, extra: 2, areas: true },
    ),
    'rectangle-quatre': splitRectangle('Un rectangle de hauteur 4, coupé en deux morceaux de longueurs x et 5.', {
      height: 4,
      x: 7,
      extra: 5,
    }),
    'deux-programmes': plane(
      'Programme A : choisir un nombre, ajouter 3, multiplier par 4, soustraire 2. Programme B : choisir un nombre, multiplier par 2, ajouter 5, multiplier par 2.',
      (g) => {
        g.text([0, 0.65], 'Programme A');
        g.text([2.8, 0.65], 'Programme B');
        programme(g, 0, ['Choisir un nombre', 'Ajouter 3', 'Multiplier par 4', 'Soustraire 2'], 'teal');
        programme(g, 2.8, ['Choisir un nombre', 'Multiplier par 2', 'Ajouter 5', 'Multiplier par 2'], 'orange');
      },
    ),
    'programme-long': longProgramme({ a: -4, k: 4, b: 6 }),
    programme: longProgramme,
    morceaux: ({ a, b }) =>
      splitRectangle(`Un rectangle de hauteur ${a}, coupé en deux morceaux de longueurs x et ${b}.`, {
        height: a,
        x: 9,
        extra: b,
      }),
    'deux-perimetres': panels(
      'Un triangle équilatéral de côté 2x + 4 et un rectangle de côtés 2x + 5 et x + 1.',
      [
        plane((g) => {
          g.define({ A: [0, 0], B: [8, 0], C: [4, 4 * Math.sqrt(3)] });
          g.polygon('ABC', { fill: 'teal', ticks: 1, labels: ['$2x + 4$', null, null] });
        }),
        plane((g) => g.rect([0, 0], 9, 3, { fill: 'orange', labels: ['$2x + 5$', '$x + 1$', null, null] })),
      ],
      { sameScale: true },
    ),
    bordure: plane(
      "Un carré blanc de 3 carreaux de côté, entouré d'une rangée de carreaux colorés.",
      { height: 180 },
      (g) => {
        range(0, 4).forEach((x) =>
          range(0, 4).forEach((y) => {
            const onBorder = x % 4 === 0 || y % 4 === 0;
            g.rect([x, y], 1, 1, { thin: true, fill: onBorder ? 'blue' : 'white' });
          }),
        );
      },
    ),
    'rectangle-entaille': notched({ a: 2, b: 5, c: 3, d: 2 }),
    entaille: notched,
  };
};
