export default ({ plane }) => {
  /** A rectangle cut in four. A column or a row is [size, label]; cells are read row by row, from the top. */
  const quartered = (alt, [[w1, left], [w2, right]], [[h1, top], [h2, bottom]], cells = []) =>
    plane(alt, { height: 210 }, (g) => {
      g.rect([0, h2], w1, h1, { fill: 'teal', label: cells[0], labels: [null, null, left, top] });
      g.rect([w1, h2], w2, h1, { fill: 'orange', label: cells[1], labels: [null, null, right, null] });
      g.rect([0, 0], w1, h2, { fill: 'orange', label: cells[2], labels: [null, null, null, bottom] });
      g.rect([w1, 0], w2, h2, { fill: 'blue', label: cells[3] });
    });

  const plot = ({ a, b }) =>
    quartered(
      `Un rectangle partagé en quatre. Un côté est formé des longueurs x et ${a}, l’autre des longueurs x et ${b}.`,
      [
        [4, '$x$'],
        [a, String(a)],
      ],
      [
        [4, '$x$'],
        [b, String(b)],
      ],
    );

  const frame = ({ a, w }) =>
    plane(
      `Une photo rectangulaire de côtés x plus ${a} et x, entourée d’un cadre de largeur ${w}.`,
      { height: 200 },
      (g) => {
        g.rect([0, 0], 8 + a + 2 * w, 8 + 2 * w, { fill: 'orange' });
        g.rect([w, w], 8 + a, 8, { fill: 'white' });
        g.text([w + 4 + a / 2, w], `$x + ${a}$`, { at: 'n' });
        g.text([w, w + 4], '$x$', { at: 'e' });
        g.dimension([8 + a + w, w + 4], [8 + a + 2 * w, w + 4], { label: String(w), offset: 0 });
        g.dimension([w + 4 + a / 2, 8 + w], [w + 4 + a / 2, 8 + 2 * w], { label: String(w), offset: 0 });
      },
    );

  const rightTriangle = ({ a, b }) =>
    plane(
      `Un triangle ABC rectangle en A. AC mesure x ${a < 0 ? 'moins' : 'plus'} ${Math.abs(a)} et BC mesure x plus ${b}.`,
      { height: 170 },
      (g) => {
        g.points({ A: [0, 0], B: [12, 0], C: [0, 5] });
        g.polygon('ABC', { fill: 'teal', labels: [null, `$x + ${b}$`, `$x ${a < 0 ? '-' : '+'} ${Math.abs(a)}$`] });
        g.rightAngle('BAC');
      },
    );

  return {
    'quatre-aires': quartered(
      'Un rectangle de côtés a plus b et c plus d, partagé en quatre rectangles d’aires ac, bc, ad et bd.',
      [
        [5, '$a$'],
        [3, '$b$'],
      ],
      [
        [3, '$c$'],
        [2, '$d$'],
      ],
      ['$ac$', '$bc$', '$ad$', '$bd$'],
    ),
    'carre-somme': quartered(
      'Un carré de côté x plus 5, partagé en un carré d’aire x au carré, deux rectangles d’aire 5x et un carré d’aire 25.',
      [
        [8, '$x$'],
        [5, '5'],
      ],
      [
        [8, '$x$'],
        [5, '5'],
      ],
      ['$x^2$', '$5x$', '$5x$', '25'],
    ),
    decoupage: plane(
      'Un carré de côté a privé d’un carré de côté b est coupé en deux morceaux. Réassemblés, ils forment un rectangle de côtés a plus b et a moins b.',
      { height: 290 },
      (g) => {
        g.rect([1, 5.4], 5, 3, { fill: 'teal', labels: ['$a$', null, null, null] });
        g.rect([1, 8.4], 3, 2, { fill: 'orange' });
        g.path(
          [
            [4, 10.4],
            [6, 10.4],
            [6, 8.4],
          ],
          { dashed: true, labels: ['$b$', '$b$'] },
        );
        g.dimension([1, 5.4], [1, 10.4], { label: '$a$', offset: 12 });
        g.vector([3.5, 4.4], [3.5, 3.3], { color: 'grey' });
        g.rect([0, 0], 5, 3, { fill: 'teal', labels: ['$a$', null, null, '$a - b$'] });
        g.rect([5, 0], 2, 3, { fill: 'orange', labels: ['$b$', null, null, null] });
      },
    ),
    'carre-troue': plane(
      'Un carré de côté 2x plus 1 dont on a retiré, dans un coin, un carré de côté 3, et un rectangle de côtés 2x plus 4 et 2x moins 2.',
      (g) => {
        g.polygon(
          [
            [0, 0],
            [7, 0],
            [7, 4],
            [4, 4],
            [4, 7],
            [0, 7],
          ],
          { fill: 'teal', labels: ['$2x + 1$', null, null, null, null, null] },
        );
        g.path(
          [
            [4, 7],
            [7, 7],
            [7, 4],
          ],
          { dashed: true, labels: ['3', '3'] },
        );
        g.rect([9, 0], 10, 4, { fill: 'orange', labels: ['$2x + 4$', '$2x - 2$', null, null] });
      },
    ),
    parcelle: plot({ a: 6, b: 1 }),
    parcelles: plot,
    cadre: frame({ a: 4, w: 2 }),
    cadres: frame,
    'triangle-litteral': rightTriangle({ a: -1, b: 7 }),
    'triangles-litteraux': rightTriangle,
  };
};
