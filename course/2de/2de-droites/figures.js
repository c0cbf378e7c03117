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

  const parallele = ({ axis, n }) =>
    frame(
      (axis === 'x'
        ? `La droite d passe par les points (${n} ; 0) et (${n} ; 2).`
        : `La droite d passe par les points (0 ; ${n}) et (3 ; ${n}).`
      ).replaceAll('-', '−'),
      n < 0 ? [-5, 3] : [-2, 6],
      [-2, 4],
      (g) => {
        g[axis === 'x' ? 'vline' : 'hline'](n, { dashed: false, color: 'blue', label: '$d$' });
      },
    );
  const oblique = ({ p, u, v }) =>
    frame(
      `La droite d passe par les points (0 ; ${p}) et (${u} ; ${p + v}).`.replaceAll('-', '−'),
      [-2, 6],
      [-3, 3],
      (g) => {
        line(g, v / u, p, '$d$');
        dots(g, [
          [0, p],
          [u, p + v],
        ]);
      },
    );
  const quatre = ({ lines }) =>
    frame(
      `${lines.map(([x, y], rank) => `d${rank + 1} passe par (0 ; ${y}) et (${x} ; 0)`).join(', ')}.`.replaceAll(
        '-',
        '−',
      ),
      [-5, 6],
      [-4, 5],
      (g) =>
        lines.forEach(([x, y], rank) =>
          line(g, -y / x, y, `$d_${rank + 1}$`, ['orange', 'purple', 'blue', 'teal'][rank]),
        ),
    );
  const droite = ({ a, b, c, d }) =>
    frame(`La droite passant par A(${a} ; ${b}) et B(${c} ; ${d}).`.replaceAll('-', '−'), [-4, 5], [-1, 5], (g) => {
      line(g, (d - b) / (c - a), (b * c - a * d) / (c - a));
      g.points({ A: [a, b], B: [c, d] }, { mark: 'dot', at: d < b ? 'ne' : 'nw' });
    });
  const secantes = ({ p, a, b, q, c, d }) =>
    frame(
      `La droite d passe par (0 ; ${p}) et (${a} ; ${b}). La droite d prime passe par (0 ; ${q}) et (${c} ; ${d}).`.replaceAll(
        '-',
        '−',
      ),
      [-2, 6],
      [-2, 5],
      (g) => {
        line(g, (b - p) / a, p, '$d$');
        line(g, (d - q) / c, q, "$d'$", 'orange');
        dots(g, [
          [0, p],
          [a, b],
          [0, q],
          [c, d],
        ]);
      },
    );
  const aire = ({ left, right, x, y }) =>
    graph(
      'Un triangle limité par deux droites et par l’axe des abscisses, dans un repère non gradué.',
      { x: [left - 1, right + 2], y: [-1, y + 2], equal: true, grid: false, xTicks: false, yTicks: false },
      (g) => {
        g.polygon(
          [
            [left, 0],
            [right, 0],
            [x, y],
          ],
          { fill: 'teal', stroke: false },
        );
        line(g, y / (x - left), (-left * y) / (x - left));
        line(g, -1, right, undefined, 'orange');
      },
    );
  const carre = ({ n, side }) =>
    plane(
      `Un carré ABCD, le point M de [BC] tel que BC = ${n} BM, et le point K où se coupent [AM] et [BD]. On cherche la distance de K à (${side}).`,
      { height: 210 },
      (g) => {
        const [x, y] = [(10 * n) / (n + 1), 10 / (n + 1)];
        g.points({ A: [0, 0], B: [10, 0], C: [10, 10], D: [0, 10], M: [10, 10 / n] });
        g.polygon('ABCD');
        for (const ends of ['AM', 'BD']) g.segment(ends, { color: 'blue' });
        g.point('K', [x, y], { mark: 'dot', label: false });
        g.text([x + 0.2, y + 0.9], 'K');
        g.segment('K', side === 'AB' ? [x, 0] : [0, y], { dashed: true, color: 'orange', label: '?' });
      },
    );

  return {
    parallele,
    oblique,
    quatre,
    droite,
    secantes,
    aire,
    carre,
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
    'p-verticale': parallele({ axis: 'x', n: 3 }),
    'p-reduite': oblique({ p: -1, u: 3, v: 2 }),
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
    't-deux-points': droite({ a: -2, b: 3, c: 3, d: 1 }),
    't-hors-cadre': secantes({ p: 2, a: 3, b: 3, q: -1, c: 4, d: 1 }),
    't-triangle': aire({ left: -1, right: 5, x: 1, y: 4 }),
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
