export default ({ space, panels }) => {
  const cube = (alt, draw = () => {}) =>
    space(`${alt} ABCD est la face du bas ; E, F, G et H sont au-dessus de A, B, C et D.`, (g) => {
      g.cuboid(4, 4, 4, { names: 'ABCDEFGH' });
      draw(g);
    });
  const tetrahedron = (alt, draw) =>
    space(alt, (g) => {
      g.pyramid(
        [
          [0, 0],
          [5, -2],
          [5, 5],
        ],
        [2.4, 0, 4.2],
        { names: 'BCDA' },
      );
      draw(g);
    });
  const sheet = (g, z = 0, fill = 'teal') =>
    g.polygon(
      [
        [0, 0, z],
        [5, 0, z],
        [5, 4, z],
        [0, 4, z],
      ],
      { fill },
    );
  const small = (draw) =>
    space((g) => {
      g.cuboid(4, 4, 4, { names: 'ABCDEFGH' });
      draw(g);
    });
  const blue = { color: 'blue', bold: true };
  const orange = { color: 'orange', bold: true };

  return {
    cube: cube('Un cube ABCDEFGH.'),
    chemin: cube(
      'Dans un cube, un chemin fléché va de A à B, de B à C, puis de C à G. Une flèche directe va de A à G.',
      (g) => {
        ['AB', 'BC', 'CG'].forEach((edge) => g.vector(edge, blue));
        g.vector('AG', { ...orange, dashed: true });
      },
    ),
    'milieu-centre': cube('Un cube ABCDEFGH. I est le milieu de [AE] et K le centre de la face BCGF.', (g) => {
      g.points({ I: [0, 0, 2], K: [4, 2, 2] });
      g.vector('IK', { ...orange, dashed: true });
    }),
    plan: space('Un plan passant par A, dirigé par deux vecteurs u et v. Le vecteur AM est égal à 2u + 2v.', (g) => {
      g.polygon(
        [
          [-1.8, -3, 0],
          [5.5, -3, 0],
          [5.5, 7.5, 0],
          [-1.8, 7.5, 0],
        ],
        { fill: 'teal', thin: true },
      );
      g.points({ A: [0, 0, 0], M: [4, 6, 0] });
      g.path([[2, 0, 0], [4, 0, 0], 'M', [0, 6, 0], [0, 3, 0]], { dashed: true, thin: true });
      g.vector('A', [2, 0, 0], { ...blue, label: '$\\vec{u}$', at: 's' });
      g.vector('A', [0, 3, 0], { ...blue, label: '$\\vec{v}$', at: 'nw' });
      g.vector('AM', orange);
    }),
    'deux-droites': panels(
      'Quatre cubes : les droites (AF) et (BE) sont sécantes, (AB) et (HG) parallèles, (EF) et (CG) non coplanaires, (BF) et (DC) non coplanaires bien que leurs tracés se croisent.',
      {
        Sécantes: small((g) => {
          g.segment('AF', blue);
          g.segment('BE', orange);
        }),
        Parallèles: small((g) => {
          g.segment('AB', blue);
          g.segment('HG', orange);
        }),
        'Non coplanaires': small((g) => {
          g.segment('EF', blue);
          g.segment('CG', orange);
        }),
        'Non coplanaires aussi': small((g) => {
          g.segment('BF', blue);
          g.segment('DC', { ...orange, dashed: true });
        }),
      },
    ),
    'droite-plan': panels(
      'Une droite sécante à un plan, une droite strictement parallèle à un plan, une droite incluse dans un plan, puis deux plans parallèles.',
      {
        'Droite sécante': space((g) => {
          sheet(g);
          g.segment([2.5, 2, 0], [1.7, 2, 2.4], orange);
          g.segment([2.5, 2, 0], [2.7, 2, -0.6], { ...orange, dashed: true });
          g.segment([2.7, 2, -0.6], [3, 2, -1.5], orange);
          g.point([2.5, 2, 0], { mark: 'dot' });
        }),
        'Strictement parallèle': space((g) => {
          sheet(g);
          g.segment([0.3, 2, 1.8], [4.7, 2, 1.8], orange);
        }),
        'Droite incluse': space((g) => {
          sheet(g);
          g.segment([0, 1, 0], [5, 3, 0], orange);
        }),
        'Plans parallèles': space((g) => {
          sheet(g);
          sheet(g, 2, 'blue');
        }),
      },
    ),
    'plan-beg': cube(
      'Un cube ABCDEFGH avec le triangle BEG et le segment qui joint les milieux I de [AD] et J de [DH].',
      (g) => {
        g.polygon('BEG', { fill: 'teal', color: 'teal' });
        g.points({ I: [0, 2, 0], J: [0, 4, 2] });
        g.segment('IJ', { ...orange, dashed: true });
      },
    ),
    tetraedre: tetrahedron('Un tétraèdre ABCD. I est le milieu de [AB] et J celui de [CD].', (g) => {
      g.points({ I: g.midpoint('A', 'B'), J: g.midpoint('C', 'D') });
    }),
    'tetraedre-secante': tetrahedron(
      'Un tétraèdre ABCD. M est le milieu de [AB] et N est aux trois quarts de [AC] en partant de A.',
      (g) => {
        g.points({ M: g.midpoint('A', 'B'), N: g.along('A', 'C', 0.75) });
      },
    ),
    pyramide: space('Une pyramide SABCD dont la base ABCD est un parallélogramme. I est le milieu de [SC].', (g) => {
      g.pyramid(
        [
          [0, 0],
          [5, 0],
          [5, 4],
          [0, 4],
        ],
        [2.5, 2, 4.5],
        { names: 'ABCDS' },
      );
      g.point('I', g.midpoint('S', 'C'));
    }),
    'triangle-bde': cube('Un cube ABCDEFGH, le triangle BDE et la diagonale [AG].', (g) => {
      g.polygon('BDE', { fill: 'teal', stroke: false });
      g.path('BDE', { color: 'teal', dashed: true });
      g.segment('BE', { color: 'teal' });
      g.segment('AG', { ...orange, dashed: true });
    }),
    'trois-milieux': cube('Un cube ABCDEFGH. I, J et K sont les milieux respectifs de [AB], [CG] et [EH].', (g) => {
      g.points({ I: [2, 0, 0], J: [4, 4, 2], K: [0, 2, 4] });
    }),
    milieux: ({ edgeI, edgeJ }) =>
      cube(`Un cube ABCDEFGH. I est le milieu de [${edgeI}] et J celui de [${edgeJ}].`, (g) => {
        g.points({ I: g.midpoint(...edgeI), J: g.midpoint(...edgeJ) });
      }),
  };
};
