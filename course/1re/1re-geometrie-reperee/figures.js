export default ({ graph, plane }) => {
  const axes = (alt, x, y, draw) => graph(alt, { x, y, equal: true }, draw);
  const line = { color: 'blue', label: '$d$' };
  const teal = { color: 'teal' };
  const dot = { mark: 'dot' };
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
    'lire-cercle': axes(
      'Un cercle dont le point le plus à gauche est (−5 ; 1) et le point le plus à droite (1 ; 1).',
      [-6, 3],
      [-3, 5],
      (g) => {
        g.circle([-2, 1], 3, teal);
        g.point([-2, 1], { ...dot, label: '$\\Omega$' });
      },
    ),
    'lire-droite': axes('Une droite d passe par A(1 ; 1) et B(4 ; 3).', [-2, 6], [-1, 5], (g) => {
      g.line([1, 1], [4, 3], line);
      g.point('A', [1, 1], dot);
      g.point('B', [4, 3], dot);
    }),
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
    orthocentre: axes('Le triangle de sommets A(−2 ; 1), B(4 ; 1) et C(2 ; 5).', [-3, 5], [-1, 6], (g) => {
      g.points({ A: [-2, 1], B: [4, 1], C: [2, 5] });
      g.polygon('ABC', teal);
    }),
  };
};
