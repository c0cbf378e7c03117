export default ({ space, panels }) => {
  const sheet = (g) =>
    g.polygon(
      [
        [0, 0, 0],
        [7, 0, 0],
        [7, 7, 0],
        [0, 7, 0],
      ],
      { fill: 'teal', thin: true },
    );
  const cube = (alt, draw) =>
    space(`${alt} ABCD est la face du bas ; E, F, G et H sont au-dessus de A, B, C et D.`, (g) => {
      g.cuboid(4, 4, 4, { names: 'ABCDEFGH' });
      draw(g);
    });
  const normal = (g, foot) =>
    g.vector(foot, [foot[0], foot[1], 2.6], { color: 'blue', bold: true, label: '$\\vec{n}$', at: 'w' });
  const orange = { color: 'orange', bold: true };

  return {
    parametre: space(
      'Une droite passant par A, de vecteur directeur u, avec les points de paramètres −1, 0, 1 et 2.',
      (g) => {
        const at = (t) => [2 * t, 0, 0.8 * t];
        g.segment(at(-1.5), at(2.5));
        g.vector(at(0), at(1), { ...orange, label: '$\\vec{u}$', at: 'nw' });
        [-1, 0, 1, 2].forEach((t) => g.point(at(t), { mark: 'dot', label: `$t = ${t}$`, at: 'se' }));
        g.text(at(0), 'A', { at: 'nw' });
      },
    ),
    normal: space(
      'Un plan passant par A, un vecteur normal n et un point M du plan : le vecteur AM est orthogonal à n.',
      (g) => {
        sheet(g);
        g.points({ A: [2, 3, 0], M: [5.5, 3, 0] });
        normal(g, [2, 3, 0]);
        g.vector('AM', orange);
        g.rightAngle(['M', 'A', [2, 3, 2]]);
      },
    ),
    positions: panels(
      'À gauche, u est orthogonal à n et la droite est parallèle au plan. À droite, u est colinéaire à n et la droite est orthogonale au plan.',
      {
        Parallèle: space((g) => {
          sheet(g);
          normal(g, [1, 3, 0]);
          g.segment([2, 3, 2.4], [8, 3, 2.4], { color: 'orange' });
          g.vector([3.5, 3, 2.4], [6, 3, 2.4], { ...orange, label: '$\\vec{u}$', at: 'n' });
        }),
        Orthogonale: space((g) => {
          sheet(g);
          normal(g, [1, 3, 0]);
          g.segment([4.5, 3, 0], [4.5, 3, 4], { color: 'orange' });
          g.vector([4.5, 3, 1], [4.5, 3, 3.2], { ...orange, label: '$\\vec{u}$', at: 'e' });
          g.point([4.5, 3, 0], { mark: 'dot' });
        }),
      },
    ),
    'projete-plan': space('La droite issue de M et dirigée par le vecteur normal n coupe le plan en H.', (g) => {
      sheet(g);
      normal(g, [1.2, 3, 0]);
      g.points({ M: [4.5, 3, 3.6], H: [4.5, 3, 0] });
      g.segment('MH', orange);
      g.rightAngle(['M', 'H', [6, 3, 0]]);
    }),
    'projete-droite': space('Le point K de la droite d est tel que (MK) est perpendiculaire à d.', (g) => {
      g.segment([0, 0, 0], [7, 0, 0]);
      g.text([7, 0, 0], '$d$', { at: 'n' });
      g.points({ K: [4, 0, 0], M: [4, 0, 2.5] });
      g.vector([0.5, 0, 0], [2.3, 0, 0], { color: 'blue', bold: true, label: '$\\vec{u}$' });
      g.segment('MK', orange);
      g.rightAngle(['M', 'K', [6, 0, 0]]);
    }),
    'trois-axes': space(
      'Un triangle ABC : A est sur l’axe des abscisses, B sur l’axe des ordonnées et C sur l’axe des cotes.',
      { frame: 'lycee' },
      (g) => {
        g.axes(4, 4, 5, { ticks: false });
        g.points({ A: [2, 0, 0], B: [0, 3, 0], C: [0, 0, 4] });
        g.polygon('ABC', { fill: 'teal', color: 'teal' });
      },
    ),
    'cube-ide': cube('Un cube ABCDEFGH, le milieu I de [AB] et le triangle IDE.', (g) => {
      g.point('I', [2, 0, 0]);
      g.polygon('IDE', { fill: 'teal', stroke: false });
      g.path('IDE', { color: 'teal', dashed: true });
      g.segment('IE', { color: 'teal' });
    }),
    'cube-afh': cube('Un cube ABCDEFGH et le triangle AFH.', (g) => {
      g.polygon('AFH', { fill: 'teal', stroke: false });
      g.path('AFH', { color: 'teal' });
      g.segment('AH', { color: 'teal', dashed: true });
    }),
    'cube-bh': cube('Un cube ABCDEFGH et sa diagonale [BH].', (g) => g.segment('BH', { ...orange, dashed: true })),
    'cube-diagonale': ({ from, to }) =>
      cube(`Un cube ABCDEFGH et sa diagonale [${from}${to}].`, (g) => g.segment(from, to, { ...orange, dashed: true })),
    'cube-triangle': ({ plan, hidden }) =>
      cube(`Un cube ABCDEFGH et le triangle ${plan}.`, (g) => {
        g.polygon(plan, { fill: 'teal', stroke: false });
        [...plan].forEach((vertex, rank) => {
          const side = vertex + plan[(rank + 1) % 3];
          g.segment(side, { color: 'teal', dashed: hidden.includes(side) });
        });
      }),
  };
};
