export default ({ plane, graph, panels, range }) => {
  const terms = (f, last) => range(0, last).map((n) => [n, f(n)]);
  const cloud = (alt, points, y, options = {}) =>
    graph(alt, { x: [0, points.length], y, xTitle: '$n$', yTitle: '$u_n$', ...options }, (g) =>
      g.scatter(points, { color: 'blue', mark: 'dot' }),
    );
  const pile = (n) =>
    plane((g) => {
      for (const row of range(1, n)) {
        for (const k of range(1, row))
          g.circle([k - row / 2, -0.9 * row], 0.45, { fill: row === n ? 'orange' : 'teal' });
      }
    });
  const strip = (n) =>
    plane((g) => {
      const match = { color: 'orange', bold: true };
      for (const k of range(0, n)) g.segment([k, 0.1], [k, 0.9], match);
      for (const k of range(1, n)) for (const y of [0, 1]) g.segment([k - 0.9, y], [k - 0.1, y], match);
    });
  const cross = (n) =>
    plane((g) => {
      for (const k of range(-n, n)) {
        g.rect([k, 0], 1, 1, { fill: 'teal' });
        if (k !== 0) g.rect([0, k], 1, 1, { fill: 'teal' });
      }
    });
  const small = (f) =>
    graph({ x: [0, 10, 2], y: [0, 8, 2], height: 120 }, (g) => g.scatter(terms(f, 8), { color: 'blue', mark: 'dot' }));
  const reading = ({ u }) =>
    cloud(
      `Six points, d’abscisses 0 à 5 et d’ordonnées ${u.slice(0, -1).join(', ')} et ${u.at(-1)}, dans cet ordre.`,
      terms((n) => u[n], 5),
      [0, 7],
    );
  const branched = (arms, n) =>
    plane((g) => {
      for (const k of range(arms === 3 ? -n : 0, n)) g.rect([k, 0], 1, 1, { fill: 'teal' });
      for (const k of range(1, n)) g.rect([0, k], 1, 1, { fill: 'teal' });
    });
  const curveThrough = (points) => {
    const names = points.map(([x, y]) => `(${x} ; ${y})`);
    return graph(
      `Une courbe passant par ${names.slice(0, -1).join(', ')} et ${names.at(-1)}.`,
      { x: [0, 7], y: [0, 7] },
      (g) => {
        g.spline(points, { dots: true, label: '$\\mathcal{C}_f$' });
      },
    );
  };

  return {
    triangles: panels(
      'Trois triangles de 3, 6 et 10 jetons. La rangée du bas est orange.',
      { '$n = 2$': pile(2), '$n = 3$': pile(3), '$n = 4$': pile(4) },
      { sameScale: true },
    ),
    nuage: cloud(
      'Six points non reliés, d’abscisses 0 à 5 et d’ordonnées 5, 2, 1, 2, 5 et 10.',
      terms((n) => n * n - 4 * n + 5, 5),
      [0, 11],
    ),
    escalier: graph(
      'Un escalier monte entre la courbe de f et la droite y = x, vers leur point commun (8 ; 8). Ses marches, de plus en plus petites, placent u0, u1, u2 et u3 de gauche à droite sur l’axe des abscisses.',
      { x: [0, 9], y: [0, 9], xTicks: false },
      (g) => {
        const f = (x) => 0.5 * x + 4;
        g.plot(f, { label: '$\\mathcal{C}_f$' });
        g.plot((x) => x, { color: 'grey', label: '$y = x$' });
        g.cobweb(f, 1, 3, { labels: true });
      },
    ),
    limites: panels(
      'La suite a se rapproche de 2, la suite b monte de plus en plus, la suite c alterne entre 5 et 1.',
      {
        '$(a_n)$': small((n) => 2 + 4 / (n + 1)),
        '$(b_n)$': small((n) => (n * n) / 10),
        '$(c_n)$': small((n) => 3 + 2 * (-1) ** n),
      },
      { columns: 2 },
    ),
    oscillation: cloud(
      'Neuf points, d’abscisses 0 à 8. Leurs ordonnées sont 7 ; 1 ; 4 ; 2,5 ; puis environ 3,25 ; 2,88 ; 3,06 ; 2,97 et 3,02.',
      terms((n) => 3 + 4 * (-0.5) ** n, 8),
      [0, 8],
    ),
    frise: panels(
      'Des frises d’un, de deux et de trois carrés alignés. Chaque côté est une allumette, et deux carrés voisins ont un côté commun.',
      { '$n = 1$': strip(1), '$n = 2$': strip(2), '$n = 3$': strip(3) },
      { sameScale: true },
    ),
    lecture: reading({ u: [1, 3, 5, 6, 2, 4] }),
    lectures: reading,
    branches: ({ arms }) =>
      panels(
        `Trois motifs formés d’un carreau d’où partent ${arms} branches. Chaque branche compte un carreau dans le motif 1, deux dans le motif 2 et trois dans le motif 3.`,
        Object.fromEntries(range(1, 3).map((n) => [`Motif ${n}`, branched(arms, n)])),
        { sameScale: true },
      ),
    croix: panels(
      'Trois croix formées d’un carreau central et de quatre branches. Chaque branche compte un carreau dans le motif 1, deux dans le motif 2 et trois dans le motif 3.',
      { 'Motif 1': cross(1), 'Motif 2': cross(2), 'Motif 3': cross(3) },
      { sameScale: true },
    ),
    'courbe-f': curveThrough([
      [0, 1],
      [1, 4],
      [3, 6],
      [4, 5],
      [5, 2],
      [6, 0],
    ]),
    'courbes-f': ({ f }) => curveThrough(f.map((y, x) => [x, y])),
  };
};
