export default ({ plane, graph, panels, rotate, range, tex }) => {
  const staircase = (g, f, first, steps, end) => {
    g.plot((x) => x, { color: 'grey', label: '$y = x$', to: end });
    g.plot(f, { color: 'teal', label: '$\\mathcal{C}_f$', to: end });
    g.cobweb(f, first, steps, { labels: true });
  };
  const halfPlusTwo = (first, end, top) =>
    graph({ x: [0, end], y: [0, top], xTicks: false, yTicks: 2, height: 190 }, (g) =>
      staircase(g, (x) => 0.5 * x + 2, first, 2, end),
    );
  const readable = (points, labelX, at) => {
    const written = points.map(([x, y]) => `(${tex(x)} ; ${tex(y)})`);
    return graph(
      `La courbe d'une fonction f. Elle passe par les points de coordonnées ${written.slice(0, -1).join(', ')} et ${written.at(-1)}.`,
      { x: [0, 7], y: [0, 7] },
      (g) => {
        g.plot((x) => x, { color: 'grey' });
        g.text([labelX, labelX], '$y = x$', { color: 'grey', at });
        g.spline(points, { color: 'teal', label: '$\\mathcal{C}_f$' });
      },
    );
  };
  const crossing = ({ a, b, above }) =>
    graph(
      `La courbe d'une fonction croissante f coupe la droite d'équation y = x aux abscisses ${a} et ${b}. Entre les deux, elle est ${above ? 'au-dessus de' : 'sous'} la droite.`,
      { x: [0, 7], y: [0, 7] },
      (g) => {
        const f = (x) => x + ((above ? -1 : 1) * (x - a) * (x - b)) / 8;
        g.plot((x) => x, { color: 'grey' });
        g.text([4.3, above ? 4.1 : 4.5], '$y = x$', { color: 'grey', at: above ? 'se' : 'nw' });
        g.plot(f, { color: 'teal' });
        g.text([4.2, f(4.2) + (above ? 0.105 : -0.105)], '$\\mathcal{C}_f$', {
          color: 'teal',
          at: above ? 'nw' : 'se',
        });
        [a, b].forEach((x) => g.point([x, x], { mark: 'dot' }));
      },
    );

  return {
    dominos: plane(
      'Une file de dominos numérotés. Le domino 0 tombe sur le domino 1 ; plus loin, une flèche va du domino n au suivant.',
      (g) => {
        const domino = (x) => [
          [x, 0],
          [x + 0.4, 0],
          [x + 0.4, 2],
          [x, 2],
        ];
        g.polygon(rotate(domino(0), [0.4, 0], -30), { fill: 'orange' });
        [1.4, 2.8].forEach((x) => g.polygon(domino(x), { fill: 'grey' }));
        [5.6, 7].forEach((x) => g.polygon(domino(x), { fill: 'teal' }));
        g.segment([-0.5, 0], [8.4, 0], { thin: true });
        g.text([4.4, 1], '$\\dots$');
        [
          [0.2, '$0$'],
          [1.6, '$1$'],
          [3, '$2$'],
          [5.8, '$n$'],
          [7.2, '$n + 1$'],
        ].forEach(([x, rank]) => g.text([x, -0.45], rank));
        g.vector([5.8, 2.2], [7.2, 2.2], { bend: 35, color: 'teal' });
        g.text([6.5, 3], 'hérédité', { color: 'teal' });
        g.text([1.2, 3], 'initialisation', { color: 'orange' });
      },
    ),
    'suite-bornee': graph(
      "Les premiers termes d'une suite, tous situés entre les droites horizontales de hauteurs 1 et 5.",
      { x: [0, 9], y: [0, 6], xTitle: '$n$', yTitle: '$u_n$', height: 200 },
      (g) => {
        g.hline(5, { color: 'orange', label: '$M = 5$' });
        g.hline(1, { color: 'blue', label: '$m = 1$' });
        g.scatter(range(0, 8).map((n) => [n, 3 + 1.5 * (-0.85) ** n]));
      },
    ),
    'deux-departs': panels(
      "Deux escaliers construits avec la même fonction croissante. En partant de 1, l'escalier monte ; en partant de 9, il descend.",
      {
        'Départ à 1 : la suite croît': halfPlusTwo(1, 7, 5),
        'Départ à 9 : la suite décroît': halfPlusTwo(9, 10, 7),
      },
      { columns: 1 },
    ),
    'lecture-termes': readable(
      [
        [0, 1],
        [1, 3],
        [2, 4.2],
        [3, 5],
        [5, 6],
        [7, 6.5],
      ],
      4.5,
      'se',
    ),
    'courbe-et-diagonale': crossing({ a: 2, b: 6, above: false }),
    lectures: ({ images }) =>
      readable(
        images.map((y, x) => [x, y]),
        2.5,
        'nw',
      ),
    diagonales: crossing,
  };
};
