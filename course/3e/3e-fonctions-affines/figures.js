const COLORS = ['teal', 'orange', 'purple', 'blue'];

export default ({ plane, graph }) => {
  const axes = (x, y) => ({ x, y, xTicks: 1, yTicks: 1 });
  const affine = (a, b) => (x) => a * x + b;

  /** Draws each [a, b, label] in its own colour. */
  const lines = (g, list, style = {}) =>
    list.forEach(([a, b, label], i) => g.plot(affine(a, b), { label, color: COLORS[i], ...style }));
  const numbered = (...list) => list.map(([a, b], i) => [a, b, `$(d_${i + 1})$`]);

  /** The step from a point of a line: across by run, then up or down by rise. */
  const stair = (g, [x, y], run, rise) => {
    const signed = (n) => (n > 0 ? `$+${n}$` : `$${n}$`);
    g.vector([x, y], [x + run, y], { color: 'blue', label: signed(run), at: rise > 0 ? 's' : 'n' });
    g.vector([x + run, y], [x + run, y + rise], { color: 'orange', label: signed(rise), at: 'e' });
  };

  const listed = (points) => points.map(([x, y]) => `(${x} ; ${y})`.replaceAll('-', '−'));

  const bill = (hourly, fixed) => {
    const cost = affine(hourly, fixed);
    return graph(
      `Une droite passe par ${fixed} € pour 0 heure, ${cost(2)} € pour 2 heures et ${cost(4)} € pour 4 heures.`,
      { x: [0, 5], y: [0, 200, 20], xTicks: 1, yTicks: 40, xTitle: 'Durée (h)', yTitle: 'Prix (€)' },
      (g) => {
        g.plot(cost, { from: 0 });
        g.scatter([0, 2, 4].map((hours) => [hours, cost(hours)]));
      },
    );
  };

  return {
    lineaires: graph(
      "Deux droites passent par l'origine. Celle de f monte et passe par (2 ; 3). Celle de g descend et passe par (1 ; −2).",
      axes([-4, 4], [-4, 4]),
      (g) => {
        lines(g, [
          [1.5, 0, '$f$'],
          [-2, 0, '$g$'],
        ]);
        g.scatter([
          [2, 3],
          [1, -2],
        ]);
      },
    ),
    trace: graph('Une droite descend en passant par A (0 ; 4) et B (3 ; −2).', axes([-2, 5], [-3, 6]), (g) => {
      g.plot(affine(-2, 4));
      g.points({ A: [0, 4], B: [3, -2] });
    }),
    escalier: graph(
      "Une droite coupe l'axe des ordonnées en 1. Une marche montre qu'en avançant de 1, on monte de 2.",
      axes([-2, 5], [-1, 7]),
      (g) => {
        g.plot(affine(2, 1));
        g.point([0, 1], { mark: 'dot', color: 'purple' });
        stair(g, [1, 3], 1, 2);
      },
    ),
    'lire-pente': graph(
      'Une droite passe par (0 ; 4), M (2 ; 3) et N (6 ; 1). De M à N, on avance de 4 et on descend de 2.',
      axes([-1, 8], [-1, 6]),
      (g) => {
        g.plot(affine(-0.5, 4));
        stair(g, [2, 3], 4, -2);
        g.point('M', [2, 3], { at: 'sw' });
        g.point('N', [6, 1], { at: 'sw' });
      },
    ),
    patinoire: graph(
      "La droite A part de l'origine, la droite B part de 18 €. Elles se coupent pour 6 entrées et 30 €.",
      { x: [0, 10], y: [0, 50, 5], xTicks: 1, yTicks: 10, xTitle: 'Entrées', yTitle: 'Prix (€)' },
      (g) => {
        lines(
          g,
          [
            [5, 0, 'A'],
            [2, 18, 'B'],
          ],
          { from: 0 },
        );
        g.guide([6, 30]);
      },
    ),

    'trace-corrige': graph(
      'La droite de f passe par (0 ; 0) et (4 ; 2). Celle de g passe par (0 ; 3) et (5 ; −2). Elles se coupent en (2 ; 1).',
      axes([-2, 6], [-3, 5]),
      (g) => {
        lines(g, [
          [0.5, 0, '$f$'],
          [-1, 3, '$g$'],
        ]);
        g.scatter([
          [0, 0],
          [4, 2],
          [0, 3],
          [5, -2],
        ]);
      },
    ),
    'trois-droites': graph(
      'La droite d1 passe par (0 ; −2) et (1 ; 1), la droite d2 par (0 ; 3) et (3 ; 1), la droite d3 par (0 ; −3) et (4 ; −3).',
      axes([-4, 5], [-4, 5]),
      (g) => {
        lines(g, numbered([3, -2], [-2 / 3, 3], [0, -3]));
        g.scatter([
          [0, -2],
          [1, 1],
          [0, 3],
          [3, 1],
        ]);
      },
    ),
    escalade: graph(
      "Trois droites : d1 est horizontale à 160 €, d2 part de l'origine et d3 part de 40 €.",
      { x: [0, 28, 2], y: [0, 220, 20], xTicks: 4, yTicks: 40, xTitle: 'Séances', yTitle: 'Prix (€)' },
      (g) => lines(g, numbered([0, 160], [10, 0], [6, 40]), { from: 0 }),
    ),
    cuves: graph(
      'La droite d1 descend de 900 L à 0 minute jusqu’à 0 L à 30 minutes. La droite d2 monte de 100 L à 0 minute jusqu’à 700 L à 30 minutes.',
      { x: [0, 30, 5], y: [0, 1000, 100], xTicks: 5, yTicks: 200, xTitle: 'Temps (min)', yTitle: 'Volume (L)' },
      (g) => lines(g, numbered([-30, 900], [20, 100]), { from: 0 }),
    ),
    cloison: plane(
      'Un rectangle ABCD avec DC égal à 12 m et AD égal à 5 m. M est sur AB, à la distance x de A. Le segment MC sépare le triangle MBC du quadrilatère AMCD.',
      (g) => {
        g.points({ A: [0, 0], B: [12, 0], C: [12, 5], D: [0, 5], M: [6.8, 0] });
        g.polygon('AMCD', { fill: 'green', labels: ['$x$', null, '12 m', '5 m'] });
        g.polygon('MBC', { fill: 'orange' });
        g.rightAngle('MBC');
      },
    ),

    'droite-origine': graph(
      'Une droite monte en passant par (−2 ; 0), (0 ; 4) et (1 ; 6).',
      axes([-4, 4], [-2, 7]),
      (g) => g.plot(affine(2, 4)),
    ),
    'droite-pente': graph('Une droite monte en passant par A (0 ; 2) et B (4 ; 3).', axes([-2, 6], [-1, 5]), (g) => {
      g.plot(affine(0.25, 2));
      g.points({ A: [0, 2], B: [4, 3] });
    }),
    'droite-expression': graph(
      'Une droite descend en passant par (0 ; 2) et (1 ; −1).',
      axes([-3, 4], [-4, 5]),
      (g) => {
        g.plot(affine(-3, 2));
        g.scatter([
          [0, 2],
          [1, -1],
        ]);
      },
    ),

    'droite-fraction': graph(
      'Une droite descend en passant par A (−2 ; 4), le point (0 ; 1) et B (2 ; −2).',
      axes([-4, 4], [-4, 5]),
      (g) => {
        g.plot(affine(-1.5, 1));
        g.points({ A: [-2, 4], B: [2, -2] });
      },
    ),
    'quatre-droites': graph(
      'd1 passe par (0 ; 0,5) et (1 ; −1,5) ; d2 par (0 ; −2) et (1 ; 0) ; d3 par (0 ; −2) et (4 ; 0) ; d4 par (0 ; 2) et (2 ; 3).',
      axes([-5, 5], [-5, 5]),
      (g) => lines(g, numbered([-2, 0.5], [2, -2], [0.5, -2], [0.5, 2])),
    ),
    plombiere: bill(30, 40),

    droite: ({ a, b, xs, noms, marques }) => {
      const ys = xs.map((x) => Math.round(a * x + b));
      const points = xs.map((x, i) => [x, ys[i]]);
      const around = (values) => [Math.min(-1, ...values) - 1, Math.max(2, ...values) + 2];
      const passed = listed(points).map((point, i) => (noms ? `${noms[i]} ${point}` : point));
      if (!xs.includes(0)) passed.splice(1, 0, ...listed([[0, b]]));
      return graph(
        `Une droite ${a > 0 ? 'monte' : 'descend'} en passant par ${passed.join(', ')}.`,
        axes(around(xs), around(ys)),
        (g) => {
          g.plot(affine(a, b));
          if (noms) g.points(noms, points);
          if (marques) g.scatter(points);
        },
      );
    },
    'droites-au-choix': ({ droites }) => {
      const described = droites.map(
        (line, i) => `d${i + 1} passe par ${listed([0, 1].map((x) => [x, affine(...line)(x)])).join(' et ')}`,
      );
      return graph(`${described.join(' ; ')}.`, axes([-5, 5], [-5, 5]), (g) => lines(g, numbered(...droites)));
    },
    facture: ({ a, b }) => bill(a, b),
  };
};
