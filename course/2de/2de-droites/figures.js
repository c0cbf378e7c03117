export default ({ plane, graph, panels }) => {
  const frame = (alt, x, y, draw) => graph(alt, { x, y, equal: true }, draw);
  const line = (g, m, p, label, color = 'blue') => g.plot((x) => m * x + p, { label, color });
  const dots = (g, points) => points.forEach((point) => g.point(point, { mark: 'dot' }));
  const pair = (first, second) =>
    plane((g) => {
      g.rect([0, 0], 3, 3, { color: 'grey', thin: true });
      g.segment(...first, { color: 'blue', bold: true });
      g.segment(...second, { color: 'orange', dashed: first === second, bold: true });
    });
  const RISING = [
    [0, 1],
    [3, 2.6],
  ];

  return {
    directeurs: frame(
      'Une droite d passant par A, et deux vecteurs directeurs : u(2 ; 1) et v(−4 ; −2).',
      [-2, 7],
      [-1, 6],
      (g) => {
        line(g, 0.5, 1.5, '$d$');
        g.point('A', [1, 2], { mark: 'dot' });
        g.vector([1, 4], [3, 5], { label: '$\\vec{u}$', color: 'orange' });
        g.vector([6, 3], [2, 1], { label: '$\\vec{v}$', color: 'purple' });
      },
    ),
    'trois-droites': frame(
      'La droite oblique y = 2x − 1, la droite verticale x = −3 et la droite horizontale y = −2.',
      [-5, 6],
      [-3, 5],
      (g) => {
        line(g, 2, -1, '$y = 2x - 1$');
        g.vline(-3, { dashed: false, color: 'purple', label: '$x = -3$' });
        g.hline(-2, { dashed: false, color: 'teal', label: '$y = -2$' });
        g.segment([1, 1], [2, 1], { color: 'orange', label: '1', at: 's' });
        g.segment([2, 1], [2, 3], { color: 'orange', label: '$m = 2$', at: 'e' });
        dots(g, [[0, -1]]);
      },
    ),
    pente: frame('De A(1 ; 4) à B(5 ; 1), on avance de 4 et on descend de 3.', [-1, 7], [-1, 6], (g) => {
      line(g, -0.75, 4.75);
      g.points({ A: [1, 4], B: [5, 1] }, { mark: 'dot', at: 'sw' });
      g.segment([1, 4], [5, 4], { color: 'orange', dashed: true, label: '$+4$' });
      g.segment([5, 4], [5, 1], { color: 'orange', dashed: true, label: '$-3$', at: 'e' });
    }),
    tracer: frame('La droite d passe par (−2 ; 0), A(1 ; 2) et B(4 ; 4).', [-3, 6], [-1, 6], (g) => {
      line(g, 2 / 3, 4 / 3, '$d$');
      g.points({ A: [1, 2], B: [4, 4] }, { mark: 'dot', at: 'nw' });
      g.vector('AB', { color: 'orange', label: '$\\vec{u}$', bold: true, at: 'se' });
      dots(g, [[-2, 0]]);
    }),
    positions: panels('Deux droites sécantes, deux droites strictement parallèles, deux droites confondues.', {
      Sécantes: pair(RISING, [
        [0, 2.7],
        [3, 0.5],
      ]),
      Parallèles: pair(RISING, [
        [0, 0.2],
        [3, 1.8],
      ]),
      Confondues: pair(RISING, RISING),
    }),
    intersection: frame('Les droites d et d prime se coupent en K(3 ; 3).', [-1, 7], [-1, 6], (g) => {
      line(g, 2, -3, '$d$');
      line(g, -0.5, 4.5, "$d'$", 'purple');
      g.guide([3, 3]);
      g.point('K', [3, 3], { mark: 'dot' });
    }),
    'e-lire': frame(
      'd1 passe par (0 ; 2) et (3 ; 1), d2 par (−2 ; 0) et (−2 ; 3), d3 par (0 ; −2) et (3 ; −2).',
      [-4, 5],
      [-3, 4],
      (g) => {
        line(g, -1 / 3, 2, '$d_1$');
        g.vline(-2, { dashed: false, color: 'purple', label: '$d_2$' });
        g.hline(-2, { dashed: false, color: 'orange', label: '$d_3$' });
        dots(g, [
          [0, 2],
          [3, 1],
        ]);
      },
    ),
    'e-tracer': frame('La droite d passe par (0 ; 3), (2 ; 0) et P(4 ; −3).', [-2, 6], [-4, 4], (g) => {
      line(g, -1.5, 3, '$d$');
      dots(g, [
        [0, 3],
        [2, 0],
      ]);
      g.point('P', [4, -3], { mark: 'dot' });
    }),
    'e-medianes': frame('Le triangle ABC dans un repère.', [-4, 6], [-2, 7], (g) => {
      g.points({ A: [-3, -1], B: [5, 1], C: [1, 6] });
      g.polygon('ABC', { color: 'blue' });
    }),
    'e-mats': plane('Deux mâts de 6 m et 3 m, distants de 12 m, et deux câbles qui se croisent.', (g) => {
      g.segment([0, 0], [12, 0], { label: '12 m', at: 's' });
      g.segment([0, 0], [0, 6], { label: '6 m', bold: true, at: 'w' });
      g.segment([12, 0], [12, 3], { label: '3 m', bold: true, at: 'e' });
      g.segment([0, 6], [12, 0], { color: 'blue' });
      g.segment([0, 0], [12, 3], { color: 'blue' });
      g.segment([8, 0], [8, 2], { dashed: true, color: 'orange', label: '?', at: 'w' });
    }),
    'p-verticale': frame('La droite d passe par les points (3 ; 0) et (3 ; 2).', [-2, 6], [-2, 4], (g) => {
      g.vline(3, { dashed: false, color: 'blue', label: '$d$' });
    }),
    'p-reduite': frame('La droite d passe par les points (0 ; −1) et (3 ; 1).', [-2, 6], [-3, 3], (g) => {
      line(g, 2 / 3, -1, '$d$');
      dots(g, [
        [0, -1],
        [3, 1],
      ]);
    }),
    'p-quatre': frame(
      'd1 passe par (0 ; 4) et (2 ; 0), d2 par (0 ; 2) et (1 ; 4), d3 par (0 ; 2) et (4 ; 0), d4 par (0 ; −2) et (−4 ; 0).',
      [-5, 6],
      [-4, 5],
      (g) => {
        for (const [n, m, p, color, place] of [
          [1, -2, 4, 'orange', [4.3, -3.2]],
          [2, 2, 2, 'purple', [2, 4.5]],
          [3, -0.5, 2, 'blue', [-4, 3.3]],
          [4, -0.5, -2, 'teal', [1.4, -3.4]],
        ]) {
          line(g, m, p, undefined, color);
          g.text(place, `$d_${n}$`, { color });
        }
      },
    ),
    't-deux-points': frame('La droite passant par A(−2 ; 3) et B(3 ; 1).', [-4, 5], [-1, 5], (g) => {
      line(g, -0.4, 2.2);
      g.points({ A: [-2, 3], B: [3, 1] }, { mark: 'dot', at: 'ne' });
    }),
    't-hors-cadre': frame(
      'La droite d passe par (0 ; 2) et (3 ; 3). La droite d prime passe par (0 ; −1) et (4 ; 1).',
      [-2, 6],
      [-2, 5],
      (g) => {
        line(g, 1 / 3, 2, '$d$');
        line(g, 0.5, -1, "$d'$", 'orange');
        dots(g, [
          [0, 2],
          [3, 3],
          [0, -1],
          [4, 1],
        ]);
      },
    ),
    't-triangle': graph(
      'Un triangle limité par deux droites et par l’axe des abscisses, dans un repère non gradué.',
      { x: [-2, 7], y: [-1, 6], equal: true, grid: false, xTicks: false, yTicks: false },
      (g) => {
        g.polygon(
          [
            [-1, 0],
            [5, 0],
            [1, 4],
          ],
          { fill: 'teal', stroke: false },
        );
        line(g, 2, 2);
        line(g, -1, 5, undefined, 'orange');
      },
    ),
    't-carre': plane(
      'Un carré ABCD, le milieu M de [BC], et le point K où se coupent [AM] et [BD].',
      { height: 210 },
      (g) => {
        g.points({ A: [0, 0], B: [10, 0], C: [10, 10], D: [0, 10], M: [10, 5] });
        g.polygon('ABCD');
        for (const ends of ['BM', 'MC']) g.segment(ends, { ticks: 2 });
        for (const ends of ['AM', 'BD']) g.segment(ends, { color: 'blue' });
        g.point('K', [20 / 3, 10 / 3], { mark: 'dot', label: false });
        g.text([6.85, 4.2], 'K');
        g.segment('K', [20 / 3, 0], { dashed: true, color: 'orange', label: '?', at: 'w' });
      },
    ),
  };
};
