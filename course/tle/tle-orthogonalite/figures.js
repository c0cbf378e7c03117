export default ({ space }) => {
  const cube = (alt, draw = () => {}) =>
    space(`${alt} ABCD est la face du bas ; E, F, G et H sont au-dessus de A, B, C et D.`, (g) => {
      g.cuboid(4, 4, 4, { names: 'ABCDEFGH' });
      draw(g);
    });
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
  const box = ({ a, b, c }) =>
    space(
      `Un pavé droit ABCDEFGH avec AB = ${a}, BC = ${b} et AE = ${c}. ABCD est la face du bas ; E, F, G et H sont au-dessus de A, B, C et D.`,
      (g) => {
        g.cuboid(a, b, c, { names: 'ABCDEFGH' });
        g.segment('AB', `${a}`);
        g.segment('BC', `${b}`);
        g.segment('AE', `${c}`);
      },
    );
  const blue = { color: 'blue', bold: true };
  const orange = { color: 'orange', bold: true };

  return {
    cube: cube('Un cube ABCDEFGH.'),
    aretes: cube(
      'Dans un cube ABCDEFGH, les arêtes [AB] et [CG] sont en couleur. Elles ne se rencontrent pas.',
      (g) => {
        g.segment('AB', blue);
        g.segment('CG', orange);
        g.rightAngle('ABF');
      },
    ),
    normal: space('Un vecteur n est orthogonal à deux vecteurs non colinéaires u et v d’un plan.', (g) => {
      sheet(g);
      g.point('A', [2, 2, 0]);
      g.rightAngle([[5.5, 2, 0], 'A', [2, 2, 3.5]]);
      g.vector('A', [5.5, 2, 0], { ...blue, label: '$\\vec{u}$' });
      g.vector('A', [2.6, 6, 0], { ...blue, label: '$\\vec{v}$', at: 'nw' });
      g.vector('A', [2, 2, 3.5], { ...orange, label: '$\\vec{n}$', at: 'w' });
    }),
    projete: space(
      'Le point M est au-dessus d’un plan. H est son projeté orthogonal et A un autre point du plan : MHA est rectangle en H.',
      (g) => {
        sheet(g);
        g.points({ M: [2, 3, 3.5], H: [2, 3, 0], A: [5.5, 3, 0] });
        g.segment('MH', orange);
        g.path('HAM');
        g.rightAngle('MHA');
      },
    ),
    hauteur: space(
      'Un tétraèdre SABC. Sa hauteur [SH] arrive à l’intérieur de la base ABC ; ce n’est pas une arête.',
      (g) => {
        g.pyramid(
          [
            [0, 0],
            [5, -3],
            [5, 3],
          ],
          [3, 0, 4],
          { names: 'ABCS' },
        );
        g.point('H', [3, 0, 0], { mark: 'dot' });
        g.segment('SH', { ...orange, dashed: true, label: '$h$' });
      },
    ),
    'triangle-ach': cube('Un cube ABCDEFGH avec le triangle ACH.', (g) => {
      g.polygon('ACH', { fill: 'teal', color: 'teal', dashed: true });
    }),
    'triangle-beg': cube('Un cube ABCDEFGH avec le triangle BEG.', (g) => {
      g.polygon('BEG', { fill: 'teal', color: 'teal' });
    }),
    milieux: cube('Un cube ABCDEFGH. I est le milieu de [EF] et J celui de [BC].', (g) => {
      g.point('I', [2, 0, 4], { mark: 'dot', at: 'se' });
      g.point('J', [4, 2, 0], { mark: 'dot' });
    }),
    pave: box({ a: 4, b: 2, c: 2 }),
    regulier: space('Un tétraèdre régulier ABCD.', (g) => {
      g.pyramid(
        [
          [0, 0],
          [4.33, -2.5],
          [4.33, 2.5],
        ],
        [2.89, 0, 4.08],
        { names: 'BCDA' },
      );
    }),
    paves: box,
  };
};
