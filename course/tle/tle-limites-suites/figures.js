export default ({ graph, panels, range }) => {
  const terms = (u, from, to) => range(from, to).map((n) => [n, u(n)]);
  const axes = { xTitle: '$n$', yTitle: '$u_n$', height: 210 };
  const powers = (q, y) =>
    graph({ x: [0, 8], y, xTicks: false, yTicks: [1], grid: false, equal: false, width: 145, height: 115 }, (g) =>
      g.scatter(
        terms((n) => q ** n, 0, 7),
        { mark: 'dot', color: 'teal' },
      ),
    );

  return {
    bande: graph(
      "Les termes d'une suite oscillent autour de 3. À partir du rang 5, ils restent tous dans la bande comprise entre 2,5 et 3,5.",
      { x: [0, 14], y: [0, 5], xTicks: [1, 5, 10], ...axes },
      (g) => {
        g.rect([0, 2.5], 14, 1, { fill: 'teal', stroke: false });
        g.hline(3, { color: 'teal' });
        g.scatter(
          terms((n) => 3 + (2.2 * (-1) ** n) / n, 1, 13),
          { mark: 'dot' },
        );
      },
    ),
    seuil: graph(
      "Les termes d'une suite montent et dépassent tous, à partir du rang 7, la droite horizontale de hauteur A égale à 40.",
      { x: [0, 10], y: [0, 90, 10], yTicks: 20, ...axes },
      (g) => {
        g.hline(40, { color: 'orange', label: '$A = 40$' });
        g.scatter(
          terms((n) => n * n, 0, 9),
          { mark: 'dot' },
        );
      },
    ),
    puissances: panels(
      "Les puissances de q dans quatre cas : elles s'envolent pour 1,3, s'approchent de 0 pour 0,6, alternent vers 0 pour moins 0,7 et alternent en s'écartant pour moins 1,2.",
      {
        '$q = 1,3$': powers(1.3, [-1, 7]),
        '$q = 0,6$': powers(0.6, [-0.2, 1.3]),
        '$q = -0,7$': powers(-0.7, [-1, 1.3]),
        '$q = -1,2$': powers(-1.2, [-4, 4]),
      },
    ),
    plafond: graph(
      "Une suite croissante, majorée par 6, dont les termes s'approchent de 4.",
      { x: [0, 12], y: [0, 7], xTicks: 2, ...axes },
      (g) => {
        g.hline(6, { color: 'orange', label: 'un majorant' });
        g.hline(4, { color: 'teal', label: 'la limite' });
        g.scatter(
          terms((n) => 4 - 3 * 0.72 ** n, 0, 11),
          { mark: 'dot' },
        );
      },
    ),
    'nuage-amorti': graph(
      "Les termes d'une suite : 5 au rang 0, puis environ moins 0,1 ; 3,5 ; 1 ; 2,7 ; 1,5 ; 2,4 ; 1,8 ; 2,2 et 1,9, avec des écarts de plus en plus petits.",
      { x: [0, 14], y: [-1, 6], xTicks: 2, ...axes },
      (g) => {
        g.scatter(
          terms((n) => 2 + 3 * (-0.7) ** n, 0, 13),
          { mark: 'dot', color: 'teal' },
        );
      },
    ),
    nuages: ({ L, a, q }) => {
      const points = terms((n) => L + a * q ** n, 0, 13);
      const heights = points.map(([, u]) => String(Math.round(u * 100) / 100).replace('.', ','));
      return graph(
        `Les termes d'une suite, du rang 0 au rang 13 : ${heights.join(' ; ')}.`,
        { x: [0, 14], y: [0, 6], xTicks: 2, ...axes },
        (g) => {
          g.scatter(points, { mark: 'dot', color: 'teal' });
        },
      );
    },
  };
};
