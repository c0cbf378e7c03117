export default ({ plane, tree, range }) => {
  const binomial = (n, k) => (k === 0 ? 1 : (binomial(n - 1, k - 1) * n) / k);
  const streets = (alt, width, height, points, route) =>
    plane(alt, { height: 190 }, (g) => {
      range(0, width).forEach((x) => g.segment([x, 0], [x, height], { color: 'grey' }));
      range(0, height).forEach((y) => g.segment([0, y], [width, y], { color: 'grey' }));
      if (route) g.path(route, { color: 'teal', bold: true });
      Object.entries(points).forEach(([name, place]) => g.point(name, place, { mark: 'dot' }));
    });

  return {
    'arbre-des-couples': tree(
      'Un arbre à deux branches, a et b, qui se divisent chacune en trois branches 1, 2 et 3 : six couples en tout.',
      ['a', 'b'].map((letter) => [
        `$${letter}$`,
        null,
        [1, 2, 3].map((digit) => [`$${digit}$`, null, `$(${letter} ; ${digit})$`]),
      ]),
    ),
    cases: plane(
      'Trois cases, or, argent et bronze, avec 8 choix, puis 7 choix, puis 6 choix.',
      { height: 110 },
      (g) => {
        ['or', 'argent', 'bronze'].forEach((medal, rank) => {
          g.rect([3 * rank, 0], 2, 1.3, { fill: 'teal', label: `${8 - rank} choix` });
          g.text([3 * rank + 1, 1.75], medal);
          if (rank > 0) g.text([3 * rank - 0.5, 0.65], '$\\times$');
        });
      },
    ),
    'triangle-de-pascal': plane(
      'Les lignes 0 à 6 du triangle de Pascal. La ligne 4 est 1, 4, 6, 4, 1 et la ligne 5 est 1, 5, 10, 10, 5, 1. Le premier 4 et le 6 de la ligne 4 ont pour somme le 10 situé sous le 6.',
      (g) => {
        const cell = (n, k, fill) => g.rect([1.2 * k - 0.5, -n - 0.42], 1, 0.84, { fill, stroke: false });
        cell(4, 1, 'teal');
        cell(4, 2, 'teal');
        cell(5, 2, 'orange');
        g.text([-2.2, -3], '$n$', { color: 'teal' });
        g.text([3.6, 1.9], '$k$', { color: 'teal' });
        g.segment([-0.7, 1.5], [-0.7, -6.5], { thin: true });
        g.segment([-1.8, 0.55], [7.7, 0.55], { thin: true });
        range(0, 6).forEach((n) => {
          g.text([-1.25, -n], n, { color: 'teal' });
          g.text([1.2 * n, 1.05], n, { color: 'teal' });
          range(0, n).forEach((k) => g.text([1.2 * k, -n], binomial(n, k)));
        });
      },
    ),
    trajet: streets(
      'Un quadrillage de 5 pas de large et 3 pas de haut, avec un trajet de A, en bas à gauche, à B, en haut à droite.',
      5,
      3,
      { A: [0, 0], B: [5, 3] },
      [
        [0, 0],
        [2, 0],
        [2, 1],
        [3, 1],
        [3, 3],
        [5, 3],
      ],
    ),
    quartier: streets(
      'Un quadrillage de 6 pas de large et 4 pas de haut. A est en bas à gauche, B en haut à droite, et C à 2 pas à droite et 2 pas au-dessus de A.',
      6,
      4,
      { A: [0, 0], B: [6, 4], C: [2, 2] },
    ),
    quartiers: ({ w, h, x, y }) =>
      streets(
        `Un quadrillage de ${w} pas de large et ${h} pas de haut. A est en bas à gauche, B en haut à droite, et C à ${x} pas à droite et ${y} pas au-dessus de A.`,
        w,
        h,
        { A: [0, 0], B: [w, h], C: [x, y] },
      ),
  };
};
