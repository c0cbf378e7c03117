export default ({ plane, graph, apex }) => {
  const frame = (alt, x, y, draw) => graph(alt, { x, y, equal: true }, draw);
  /** Only the units are numbered, for a drawing that would run over the other numbers. */
  const unitFrame = (alt, x, y, draw) => graph(alt, { x, y, equal: true, xTicks: [1], yTicks: [1] }, draw);
  const arrow = (g, from, to, letter, color = 'blue') => g.vector(from, to, { label: `$\\vec{${letter}}$`, color });
  /** The horizontal, then vertical, legs of a move. */
  const legs = (g, from, to, across, up) => {
    const corner = [to[0], from[1]];
    g.segment(from, corner, { label: across, dashed: true, color: 'orange' });
    g.segment(corner, to, { label: up, dashed: true, color: 'orange' });
    return corner;
  };

  const fleche = ({ a, b, c, d }) =>
    frame(
      `Le vecteur u part du point (${a} ; ${b}) et arrive au point (${c} ; ${d}).`.replaceAll('-', '−'),
      [-3, 4],
      [-1, 4],
      (g) => arrow(g, [a, b], [c, d], 'u'),
    );
  const longueur = ({ a, b, c, d }) =>
    frame(`Les points C(${a} ; ${b}) et D(${c} ; ${d}).`.replaceAll('-', '−'), [-3, 5], [-2, 3], (g) => {
      g.points({ C: [a, b], D: [c, d] }, { mark: 'dot' });
      g.segment('CD', { color: 'blue' });
    });
  const fleches = ({ A, B, C, D }) =>
    frame(
      `Le vecteur u va de (${A.join(' ; ')}) à (${B.join(' ; ')}). Le vecteur v va de (${C.join(' ; ')}) à (${D.join(' ; ')}).`.replaceAll(
        '-',
        '−',
      ),
      [-5, 4],
      [-1, 4],
      (g) => {
        arrow(g, A, B, 'u');
        arrow(g, C, D, 'v', 'orange');
      },
    );
  const sommets = ({ a, b, c, d, e, f }) =>
    frame(
      `Les points E(${a} ; ${b}), F(${c} ; ${d}) et G(${e} ; ${f}).`.replaceAll('-', '−'),
      [-3, 5],
      [-3, 4],
      (g) => {
        g.points({ E: [a, b], F: [c, d], G: [e, f] }, { color: 'blue' });
      },
    );
  const bille = ({ a, b, c, d }) =>
    frame(`La bille va de A(${a} ; ${b}) vers B(${c} ; ${d}).`.replaceAll('-', '−'), [-3, 8], [-1, 6], (g) => {
      g.points({ A: [a, b], B: [c, d] }, { mark: 'dot' });
      g.vector('AB', { color: 'blue' });
    });

  return {
    fleche,
    longueur,
    fleches,
    sommets,
    bille,
    base: graph(
      'Les vecteurs de base i et j, et un vecteur u qui avance de 4 unités et descend de 3.',
      { x: [-1, 8], y: [-1, 6], equal: true, origin: 'O', xTicks: false, yTicks: false },
      (g) => {
        g.vector([0, 0], [1, 0], { label: '$\\vec{i}$', color: 'teal', bold: true, at: 's' });
        g.vector([0, 0], [0, 1], { label: '$\\vec{j}$', color: 'teal', bold: true, at: 'w' });
        arrow(g, [2, 5], [6, 2], 'u');
        legs(g, [2, 5], [6, 2], '$4\\vec{i}$', '$-3\\vec{j}$');
      },
    ),
    'vecteur-ab': frame('De A(−2 ; 1) à B(3 ; 4), on avance de 5 et on monte de 3.', [-3, 5], [-1, 5], (g) => {
      g.points({ A: [-2, 1], B: [3, 4] }, { mark: 'dot' });
      g.vector('AB', { color: 'blue' });
      legs(g, [-2, 1], [3, 4], '$+5$', '$+3$');
    }),
    'quatrieme-sommet': unitFrame(
      'Le parallélogramme ABCD, avec les vecteurs égaux AD et BC.',
      [-4, 5],
      [-3, 4],
      (g) => {
        g.points({ A: [-3, 1], B: [1, 3] }, { mark: 'dot' });
        g.point('C', [4, 0], { mark: 'dot', at: 'ne' });
        g.point('D', [0, -2], { mark: 'dot', at: 'se' });
        for (const ends of ['AB', 'DC']) g.segment(ends, { thin: true });
        for (const ends of ['AD', 'BC']) g.vector(ends, { color: 'blue' });
      },
    ),
    milieu: frame('Le segment d’extrémités A(−1 ; 4) et B(5 ; 2), et son milieu M(2 ; 3).', [-2, 6], [-1, 5], (g) => {
      g.points({ A: [-1, 4], M: [2, 3], B: [5, 2] }, { mark: 'dot' });
      for (const ends of ['AM', 'MB']) g.segment(ends, { ticks: 2, color: 'blue' });
      g.guide([2, 3]);
    }),
    distance: frame(
      'Le segment [AB] est l’hypoténuse d’un triangle rectangle dont les autres côtés mesurent 4 et 2.',
      [-1, 7],
      [-1, 5],
      (g) => {
        g.points({ A: [6, 2], B: [2, 4] }, { mark: 'dot' });
        g.vector('AB', { color: 'blue', label: '$\\sqrt{20}$' });
        g.rightAngle(['A', legs(g, [6, 2], [2, 4], '4', '2'), 'B']);
      },
    ),
    rectangle: unitFrame('Le quadrilatère EFGH et ses diagonales, dans un repère.', [-4, 6], [-4, 5], (g) => {
      g.point('E', [-3, 0], { at: 'nw' });
      g.points({ F: [-1, 4], G: [5, 1], H: [3, -3] });
      g.polygon('EFGH', { color: 'blue' });
      for (const ends of ['EG', 'FH']) g.segment(ends, { dashed: true, color: 'orange' });
    }),
    'presque-alignes': frame(
      'Les points A(−4 ; −1), B(−1 ; 1) et C(4 ; 4) semblent alignés.',
      [-5, 5],
      [-2, 5],
      (g) => {
        g.point('A', [-4, -1], { color: 'blue', at: 'sw' });
        g.points({ B: [-1, 1], C: [4, 4] }, { color: 'blue', at: 'nw' });
      },
    ),
    'e-lire': frame(
      'Le vecteur u va de (−4 ; 1) à (−1 ; 3), v de (4 ; 1) à (2 ; 4), et w de (−3 ; −1) à (−3 ; −3).',
      [-5, 5],
      [-4, 5],
      (g) => {
        arrow(g, [-4, 1], [-1, 3], 'u');
        arrow(g, [4, 1], [2, 4], 'v', 'orange');
        arrow(g, [-3, -1], [-3, -3], 'w', 'purple');
      },
    ),
    'e-triangle': frame('Le triangle RST dans un repère.', [-3, 6], [-2, 4], (g) => {
      g.points({ R: [-2, -1], S: [1, 3] });
      g.point('T', [5, 0], { at: 'ne' });
      g.polygon('RST', { color: 'blue' });
    }),
    'e-trapeze': unitFrame('Le quadrilatère KLMN dans un repère.', [-5, 6], [-3, 5], (g) => {
      g.points({ K: [-4, -2], L: [5, 1], M: [2, 4], N: [-1, 3] });
      g.polygon('KLMN', { color: 'blue' });
    }),
    'e-antenne': frame(
      'Les villages A(1 ; 2) et B(7 ; 4). La route suit l’axe des abscisses.',
      [-1, 9],
      [-1, 5],
      (g) => {
        g.points({ A: [1, 2], B: [7, 4] }, { color: 'blue' });
        g.segment([-1, 0], [8.5, 0], { color: 'orange', bold: true, label: 'route', at: 'n' });
      },
    ),
    'e-carre': plane(
      'Le carré ABCD, le triangle équilatéral ABE à l’intérieur et le triangle équilatéral BCF à l’extérieur.',
      (g) => {
        g.points({ A: [0, 0], B: [1, 0], C: [1, 1], D: [0, 1], F: apex([1, 1], [1, 0], 1, 1) });
        g.point('E', apex([0, 0], [1, 0], 1, 1), { at: 'e' });
        g.polygon('ABE', { fill: 'teal' });
        g.polygon('BCF', { fill: 'amber' });
        g.polygon('ABCD');
      },
    ),
    'p-lire': fleche({ a: 3, b: 1, c: -2, d: 3 }),
    'p-distance': longueur({ a: -2, b: 2, c: 4, d: -1 }),
    't-combiner': fleches({ A: [-4, 3], B: [-1, 2], C: [3, 2], D: [1, 1] }),
    't-sommet': sommets({ a: -2, b: 1, c: 3, d: 3, e: 1, f: -2 }),
    't-bille': bille({ a: -2, b: 5, c: 3, d: 2 }),
  };
};
