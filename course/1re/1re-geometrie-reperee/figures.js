export default ({ graph, plane }) => {
  const axes = (alt, x, y, draw) => graph(alt, { x, y, equal: true }, draw);
  const line = { color: 'blue', label: '$d$' };
  const teal = { color: 'teal' };
  const dot = { mark: 'dot' };
  const plain = (n) => String(n).replace('-', '−').replace('.', ',');
  const circle = ({ a, b, r }) =>
    axes(
      `Un cercle dont le point le plus à gauche est (${plain(a - r)} ; ${plain(b)}) et le point le plus à droite (${plain(a + r)} ; ${plain(b)}).`,
      [a - r - 1, a + r + 2],
      [b - r - 1, b + r + 1],
      (g) => {
        g.circle([a, b], r, teal);
        g.point([a, b], { ...dot, label: '$\\Omega$' });
      },
    );
  const lineThrough = ({ a, b, u, v }) =>
    axes(`Une droite d passe par A(${a} ; ${b}) et B(${a + u} ; ${b + v}).`, [-2, 6], [-1, 5], (g) => {
      g.line([a, b], [a + u, b + v], line);
      g.point('A', [a, b], dot);
      g.point('B', [a + u, b + v], dot);
    });
  const triangle = ({ a, b, c, h }) =>
    axes(
      `Le triangle de sommets A(${plain(a)} ; 1), B(${b} ; 1) et C(${plain(c)} ; ${1 + h}).`,
      [a - 1, b + 1],
      [-1, h + 2],
      (g) => {
        g.points({ A: [a, 1], B: [b, 1], C: [c, 1 + h] });
        g.polygon('ABC', teal);
      },
    );
  return {
    normal: axes(
      'La droite d passe par A(2 ; 1). Le vecteur u(−2 ; 1) la dirige, et le vecteur n(1 ; 2) forme un angle droit avec elle.',
      [-2, 6],
      [-1, 4],
      (g) => {
        g.line([2, 1], [4, 0], line);
        g.point('A', [2, 1], { ...dot, at: 's' });
        g.vector([2, 1], [3, 3], { color: 'orange', label: '$\\vec{n}$' });
        g.vector([2, 1], [0, 2], { color: 'purple', bold: true, label: '$\\vec{u}$' });
        g.rightAngle([[3, 3], 'A', [0, 2]]);
      },
    ),
    hauteur: axes(
      'Le triangle de sommets A(1 ; 5), B(−1 ; 1) et C(5 ; −1), et sa hauteur issue de A.',
      [-3, 6],
      [-2, 6],
      (g) => {
        g.points({ A: [1, 5], B: [-1, 1], C: [5, -1] });
        g.define({ H: [-0.4, 0.8] });
        g.polygon('ABC', teal);
        g.line('AH', { color: 'orange', label: '$h$' });
        g.rightAngle('AHC');
      },
    ),
    projete: axes('Le point H(3 ; 2) est le projeté orthogonal de A(5 ; 1) sur la droite d.', [-1, 7], [-1, 5], (g) => {
      g.line([2, 0], [3, 2], line);
      g.points({ A: [5, 1], H: [3, 2] });
      g.segment('AH', { dashed: true, color: 'orange' });
      g.rightAngle(['A', 'H', [4, 4]]);
    }),
    cercle: plane(
      'Un cercle de centre oméga et de rayon r. Le rayon qui mène à M est l’hypoténuse d’un triangle rectangle de côtés x − a et y − b.',
      (g) => {
        g.circle([0, 0], 5, teal);
        g.point('W', [0, 0], { ...dot, label: '$\\Omega$', at: 'w' });
        g.point('M', [3, 4], dot);
        g.define({ H: [3, 0] });
        g.polygon('WHM', { fill: 'teal', labels: ['$x - a$', '$y - b$', '$r$'] });
        g.rightAngle('WHM');
      },
    ),
    diametre: axes(
      'Le cercle de diamètre [AB], avec A(−1 ; 2) et B(5 ; 4). Son centre est le point (2 ; 3).',
      [-2, 7],
      [-1, 7],
      (g) => {
        g.circle([2, 3], Math.sqrt(10), teal);
        g.segment([-1, 2], [5, 4]);
        g.points({ A: [-1, 2], B: [5, 4] });
        g.point([2, 3], { ...dot, label: '$\\Omega$' });
      },
    ),
    intersection: axes('La droite d coupe le cercle aux points E(−1 ; 0) et F(2 ; 3).', [-3, 5], [-2, 5], (g) => {
      g.circle([1, 1], Math.sqrt(5), teal);
      g.line([-1, 0], [2, 3], line);
      g.point('E', [-1, 0], { ...dot, label: false });
      g.text([-1.55, 0.35], 'E');
      g.point('F', [2, 3], { ...dot, at: 'n' });
    }),
    tangente: axes(
      'La tangente au cercle en T(3 ; 2) est perpendiculaire au rayon qui joint le centre (1 ; 1) à T.',
      [-2, 6],
      [-2, 5],
      (g) => {
        g.circle([1, 1], Math.sqrt(5), teal);
        g.line([3, 2], [4, 0], { color: 'blue' });
        g.vector([1, 1], [3, 2], { color: 'orange' });
        g.point([1, 1], { ...dot, label: '$\\Omega$' });
        g.point('T', [3, 2], dot);
        g.rightAngle([[1, 1], 'T', [4, 0]]);
      },
    ),
    'lire-cercle': circle({ a: -2, b: 1, r: 3 }),
    cercles: circle,
    'lire-droite': lineThrough({ a: 1, b: 1, u: 3, v: 2 }),
    droites: lineThrough,
    antenne: axes(
      'Une antenne est en A(2 ; 1). Une route rectiligne passe par les points (0 ; 4) et (4 ; 0).',
      [-2, 7],
      [-2, 6],
      (g) => {
        g.line([0, 4], [4, 0], { color: 'blue', label: 'route' });
        g.point('A', [2, 1], { ...dot, at: 'sw' });
      },
    ),
    villages: axes('Trois points : A(−1 ; 1), B(5 ; 1) et C(6 ; 8).', [-2, 8], [-1, 9], (g) => {
      g.points({ A: [-1, 1], B: [5, 1], C: [6, 8] });
      g.polygon('ABC', teal);
    }),
    orthocentre: triangle({ a: -2, b: 4, c: 2, h: 4 }),
    triangles: triangle,
  };
};
