export default ({ plane, panels, polar, triangle }) => {
  const O = [0, 0];
  const small = { height: 190 };
  const blue = { color: 'blue' };
  const orange = { color: 'orange' };
  const pair = (g, degrees, label) => {
    const V = polar(O, 2, degrees);
    g.vector(O, [2.4, 0], { ...blue, label: '$\\vec{u}$', at: 's' });
    g.vector(O, V, { ...orange, label: '$\\vec{v}$' });
    g.define({ O, U: [2.4, 0], V });
    if (degrees === 90) g.rightAngle('UOV');
    else g.angle('UOV', label ?? {});
  };
  const projected = (x) =>
    plane((g) => {
      g.points({ A: O, B: [3, 0], C: [x, 2] }, { mark: 'dot' });
      g.point('H', [x, 0]);
      g.segment('AH', { dashed: true, color: 'grey' });
      g.vector('AB', blue);
      g.vector('AC', orange);
      g.segment('CH', { dashed: true });
      g.rightAngle('AHC');
    });
  const twoSides = (alt, ab, ac, degrees, labels = [ab, null, ac]) =>
    plane(alt, small, (g) => {
      g.points({ A: O, B: [ab, 0], C: polar(O, ac, degrees) });
      g.polygon('ABC', { fill: 'teal', labels });
      g.angle('BAC', `${degrees}°`);
    });
  const rectangle = (g, width, height, labels) => {
    g.points({ A: O, B: [width, 0], C: [width, height], D: [0, height] });
    g.polygon('ABCD', { labels });
  };
  const onGrid = ({ b, x, y }) =>
    plane(
      `Depuis A, le point B est ${b} carreaux à droite. Le point C est ${Math.abs(x)} carreaux à ${x < 0 ? 'gauche' : 'droite'} et ${y} carreaux plus haut.`,
      { grid: true, height: 200 },
      (g) => {
        g.points({ A: O, B: [b, 0], C: [x, y] }, { mark: 'dot' });
        g.vector('AB', blue);
        g.vector('AC', orange);
      },
    );
  const isosceles = ({ b, c }) =>
    plane(`Un triangle ABC isocèle en C, avec AB = ${b} et AC = BC = ${c}.`, small, (g) => {
      g.points('ABC', triangle(b, c, c));
      g.polygon('ABC', { fill: 'teal', labels: [b, c, c] });
    });
  const withMidpoint = ({ a, b }) =>
    plane(`Un rectangle ABCD avec AB = ${a} et AD = ${b}. E est le milieu de [AB].`, small, (g) => {
      rectangle(g, a, b, [null, null, a, b]);
      g.point('E', [a / 2, 0]);
      g.vector('AC', blue);
      g.vector('DE', orange);
    });
  const parallelogram = ({ a, b, t }) =>
    plane(`Un parallélogramme ABCD avec AB = ${a}, AD = ${b} et un angle de ${t} degrés en A.`, small, (g) => {
      const D = polar(O, b, t);
      g.points({ A: O, B: [a, 0], C: [a + D[0], D[1]], D });
      g.polygon('ABCD', { fill: 'teal', labels: [a, null, null, b] });
      g.angle('BAD', `${t}°`);
    });
  const squareAngle = (alt, { c, i, j }) =>
    plane(alt, small, (g) => {
      rectangle(g, c, c);
      g.points({ I: [i, 0], J: [c, j] });
      g.path('IDJ', blue);
      g.angle('IDJ');
    });
  return {
    signes: panels(
      'Angle aigu : produit positif. Angle droit : produit nul. Angle obtus : produit négatif.',
      {
        Positif: plane((g) => pair(g, 50)),
        Nul: plane((g) => pair(g, 90)),
        Négatif: plane((g) => pair(g, 125)),
      },
      { sameScale: true },
    ),
    projection: panels(
      'H est le projeté orthogonal de C sur (AB). Il est du côté de B si l’angle est aigu, de l’autre côté si l’angle est obtus.',
      { 'Même sens': projected(1.7), 'Sens contraires': projected(-1.3) },
      { sameScale: true },
    ),
    carre: plane(
      'Un carré ABCD, avec I milieu de [AB] et J milieu de [BC]. Les segments [AJ] et [DI] sont tracés.',
      small,
      (g) => {
        rectangle(g, 2, 2);
        g.points({ I: [1, 0], J: [2, 1] });
        g.segment('AJ', blue);
        g.segment('DI', orange);
      },
    ),
    'carre-angle': squareAngle('Un carré ABCD, avec I milieu de [AB] et J milieu de [BC]. L’angle IDJ est marqué.', {
      c: 2,
      i: 1,
      j: 1,
    }),
    carres: ({ c, i, j }) =>
      squareAngle(
        `Un carré ABCD de côté ${c}, avec I sur [AB] et J sur [BC]. AI = ${i} et BJ = ${j}. L’angle IDJ est marqué.`,
        { c, i, j },
      ),
    'angle-repere': plane(
      'Sur un quadrillage, le triangle ABC et son angle en A.',
      { grid: true, height: 200 },
      (g) => {
        g.points({ A: [1, 1], B: [4, 2], C: [2, 3] });
        g.polygon('ABC', { fill: 'teal' });
        g.angle('BAC', '?');
      },
    ),
    'al-kashi': plane('Un triangle ABC. Les côtés a, b et c sont opposés aux sommets A, B et C.', small, (g) => {
      g.points('ABC', triangle(6, 4, 5.5));
      g.polygon('ABC', { fill: 'teal', labels: ['$c$', '$a$', '$b$'] });
      g.angle('BAC');
    }),
    'huit-cinq': twoSides('Un triangle ABC avec AB = 8, AC = 5 et un angle de 60 degrés en A.', 8, 5, 60),
    diametre: plane(
      'Un point M du cercle de diamètre [AB], de centre I. L’angle AMB est droit.',
      { height: 210 },
      (g) => {
        g.circle(O, 2, { color: 'teal' });
        g.points({ A: [-2, 0], B: [2, 0], I: O, M: polar(O, 2, 115) });
        g.segment('AI', { ticks: 1 });
        g.segment('IB', { ticks: 1 });
        g.vector('MA', blue);
        g.vector('MB', orange);
        g.rightAngle('AMB');
      },
    ),
    rectangle: plane('Un rectangle ABCD de centre O, avec AB = 6 et AD = 4.', small, (g) => {
      rectangle(g, 6, 4, [6, null, null, 4]);
      g.segment('AC', { color: 'grey' });
      g.segment('BD', { color: 'grey' });
      g.point('O', [3, 2], { at: 'n' });
    }),
    phare: twoSides(
      'Le phare est en A et les bateaux en B et C. AB = 5 km, AC = 3 km et l’angle en A mesure 120 degrés.',
      5,
      3,
      120,
      ['5 km', null, '3 km'],
    ),
    'carre-mobile': plane(
      'Un carré ABCD. M est sur la diagonale [AC]. P et Q sont ses projetés orthogonaux sur [AB] et [BC].',
      { height: 210 },
      (g) => {
        rectangle(g, 1, 1);
        g.segment('AC', { color: 'grey' });
        g.points({ M: [0.62, 0.62], P: [0.62, 0], Q: [1, 0.62] });
        g.path('PMQ', { dashed: true });
        g.segment('DM', blue);
        g.segment('PQ', orange);
      },
    ),
    quadrillage: onGrid({ b: 4, x: -2, y: 3 }),
    quadrillages: onGrid,
    isocele: isosceles({ b: 6, c: 5 }),
    isoceles: isosceles,
    'rectangle-milieu': withMidpoint({ a: 8, b: 3 }),
    rectangles: withMidpoint,
    parallelogramme: parallelogram({ a: 6, b: 4, t: 60 }),
    parallelogrammes: parallelogram,
  };
};
