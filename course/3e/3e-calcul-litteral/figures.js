export default ({ plane }) => {
  /** A rectangle cut in four. A column or a row is [size, label]; cells are read row by row, from the top. */
  const quartered = (alt, [[w1, left], [w2, right]], [[h1, top], [h2, bottom]], cells = []) =>
    plane(alt, { height: 210 }, (g) => {
      g.rect([0, h2], w1, h1, { fill: 'teal', label: cells[0], labels: [null, null, left, top] });
      g.rect([w1, h2], w2, h1, { fill: 'orange', label: cells[1], labels: [null, null, right, null] });
      g.rect([0, 0], w1, h2, { fill: 'orange', label: cells[2], labels: [null, null, null, bottom] });
      g.rect([w1, 0], w2, h2, { fill: 'blue', label: cells[3] });
    });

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
    parcelle: quartered(
      'Un rectangle partagé en quatre. Un côté est formé des longueurs x et 6, l’autre des longueurs x et 1.',
      [
        [4, '$x$'],
        [6, '6'],
      ],
      [
        [4, '$x$'],
        [1, '1'],
      ],
    ),
    cadre: plane(
      'Une photo rectangulaire de côtés x plus 4 et x, entourée d’un cadre de largeur 2.',
      { height: 200 },
      (g) => {
        g.rect([0, 0], 16, 12, { fill: 'orange' });
        g.rect([2, 2], 12, 8, { fill: 'white' });
        g.text([8, 2], '$x + 4$', { at: 'n' });
        g.text([2, 6], '$x$', { at: 'e' });
        g.dimension([14, 6], [16, 6], { label: '2', offset: 0 });
        g.dimension([8, 10], [8, 12], { label: '2', offset: 0 });
      },
    ),
    'triangle-litteral': plane(
      'Un triangle ABC rectangle en A. AC mesure x moins 1 et BC mesure x plus 7.',
      { height: 170 },
      (g) => {
        g.points({ A: [0, 0], B: [12, 0], C: [0, 5] });
        g.polygon('ABC', { fill: 'teal', labels: [null, '$x + 7$', '$x - 1$'] });
        g.rightAngle('BAC');
      },
    ),
  };
};
