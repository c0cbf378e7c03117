export default ({
  plane,
  graph,
  panels,
  translate,
  reflect,
  rotate,
  scale,
  polar,
  triangle,
  along,
  intersection,
  range,
}) => {
  const FLAG = [
    [0, 0],
    [0.25, 0],
    [0.25, 1.5],
    [1.6, 2.2],
    [0, 3],
  ];
  const FISH = [
    [0, 0],
    [0.6, 0.45],
    [1.3, 0],
    [2.2, 0.6],
    [1.3, 1.2],
    [0.6, 0.75],
    [0, 1.2],
  ];
  const CHEVRON = [
    [0, 0],
    [2, 0],
    [2.6, 0.7],
    [2, 1.4],
    [0, 1.4],
    [0.6, 0.7],
  ];
  const TRAPEZIUM = [
    [5, 2],
    [8, 2],
    [7, 4],
    [5, 4],
  ];

  const chevrons = (g, rows, columns, labelOf) => {
    for (let row = 0; row < rows; row += 1) {
      for (let column = 0; column < columns; column += 1) {
        const corner = [2 * column, -1.4 * row];
        g.polygon(translate(CHEVRON, corner), { fill: (row + column) % 2 ? 'amber' : 'teal', thin: true });
        const label = labelOf(row, column);
        if (label) g.text(translate([1.45, 0.7], corner), label);
      }
    }
  };

  /** A flag, its image, and dashed links between matching corners. */
  const linkedFlags = (image) =>
    plane((g) => {
      g.polygon(FLAG, { fill: 'teal' });
      g.polygon(image, { fill: 'orange' });
      for (const i of [0, 3, 4]) g.segment(FLAG[i], image[i], { dashed: true, thin: true, color: 'blue' });
    });

  /** Two equal triangles, one above the other, with the same marks. */
  const equalPair = (mark) =>
    plane((g) => {
      for (const corners of [triangle(4, 2.8, 3.6), translate(triangle(4, 2.8, 3.6), [0, -3.2])]) {
        g.polygon(corners, { fill: 'teal' });
        mark(g, ...corners);
      }
    });

  const trapezium = (g) => {
    g.points('ABCD', TRAPEZIUM);
    g.polygon('ABCD', { fill: 'teal' });
    g.points({ E: [4, 6], F: [0, 4] });
  };

  return {
    glissement: plane(
      'Un poisson et son image par la translation qui transforme A en B. Des flèches parallèles et de même longueur relient leurs points.',
      (g) => {
        const slide = [3.6, 1.2];
        g.polygon(FISH, { fill: 'teal' });
        g.polygon(translate(FISH, slide), { fill: 'orange' });
        g.points({ A: [0, 2], B: translate([0, 2], slide) });
        g.vector('AB', { color: 'blue', bold: true });
        for (const i of [2, 6])
          g.vector(FISH[i], translate(FISH[i], slide), { color: 'blue', dashed: true, thin: true });
      },
    ),
    'methode-quadrillage': plane(
      "Le triangle RST et son image R'S'T', décalée comme de A vers B : 5 carreaux à droite et 2 vers le haut.",
      { grid: true },
      (g) => {
        g.points({ A: [0, 5], B: [5, 7], R: [1, 0], S: [4, 1], T: [2, 3] });
        g.points("R'S'T'", g.translate('RST', [5, 2]));
        g.polygon('RST', { fill: 'teal' });
        g.polygon("R'S'T'", { fill: 'orange' });
        g.vector('AB', { color: 'blue', bold: true });
        g.segment([0, 5], [5, 5], { dashed: true, color: 'blue', label: '5', at: 's' });
        g.segment([5, 5], [5, 7], { dashed: true, color: 'blue', label: '2', at: 'e' });
        g.vector("TT'", { color: 'blue', thin: true });
      },
    ),
    'methode-compas': plane(
      "Le parallélogramme ABM'M. Deux arcs de cercle, de centres M et B, se coupent en M'.",
      (g) => {
        g.points({ A: [0, 2.6], B: [5, 3.4], M: [1.2, 0], "M'": [6.2, 0.8] });
        g.vector('AB', { color: 'blue', bold: true });
        g.vector("MM'", { color: 'blue', bold: true });
        g.segment('AM', { dashed: true, ticks: 1 });
        g.segment("BM'", { dashed: true, ticks: 1 });
        g.compass('M', "M'", { color: 'orange' });
        g.compass('B', "M'", { color: 'orange' });
      },
    ),
    'glisser-ou-tourner': panels(
      'Par translation, le drapeau reste droit. Par demi-tour, il a la tête en bas et les segments qui relient les points à leurs images se croisent.',
      {
        Translation: linkedFlags(translate(FLAG, [3, 0.8])),
        'Demi-tour': linkedFlags(reflect(FLAG, [2.4, 1.1])),
      },
      { sameScale: true },
    ),
    'frise-et-pavage': panels(
      'Une frise de poissons répétés par une translation, puis un pavage de chevrons répétés par deux translations.',
      {
        'Une frise': plane((g) => {
          for (const i of [0, 1, 2, 3]) g.polygon(translate(FISH, [2.7 * i, 0]), { fill: i ? 'teal' : 'orange' });
          g.vector([1.3, 1.2], [4, 1.2], { color: 'blue', bold: true });
        }),
        'Un pavage': plane((g) => {
          chevrons(g, 3, 5, (row, column) => ({ '0,1': '1', '0,2': '2', '1,1': '3' })[`${row},${column}`]);
          g.vector([2, 1.4], [4, 1.4], { color: 'blue', bold: true });
          g.vector([2, 1.4], [2, 0], { color: 'red', bold: true });
        }),
      },
      { columns: 1 },
    ),
    homologues: plane(
      'Deux triangles égaux ABC et DEF, tournés différemment, avec AB = DE, BC = EF et AC = DF.',
      (g) => {
        g.points('ABC', triangle(4, 2.4, 3.4));
        g.points('DEF', translate(rotate(triangle(4, 2.4, 3.4), [0, 0], 150), [8.6, 0.8]));
        g.polygon('ABC', { fill: 'teal', ticks: [1, 2, 3] });
        g.polygon('DEF', { fill: 'orange', ticks: [1, 2, 3] });
      },
    ),
    'trois-cas': panels(
      'Trois paires de triangles égaux, où sont codés : trois côtés ; un angle entre deux côtés ; un côté entre deux angles.',
      {
        'Cas 1': equalPair((g, A, B, C) => g.polygon([A, B, C], { ticks: [1, 2, 3], color: 'orange' })),
        'Cas 2': equalPair((g, A, B, C) => {
          g.segment(A, B, { ticks: 1, color: 'orange' });
          g.segment(A, C, { ticks: 2, color: 'orange' });
          g.angle([B, A, C], { color: 'orange', radius: 16 });
        }),
        'Cas 3': equalPair((g, A, B, C) => {
          g.segment(A, B, { ticks: 1, color: 'orange' });
          g.angle([B, A, C], { color: 'orange', radius: 16 });
          g.angle([A, B, C], { color: 'orange', arcs: 2, radius: 16 });
        }),
      },
    ),
    'methode-demontrer': plane(
      'Un triangle ABC isocèle en A, avec M sur [AB] et N sur [AC] tels que AM = AN. Les segments [BN] et [CM] sont tracés.',
      { height: 210 },
      (g) => {
        const [B, C, A] = triangle(5, 6, 6);
        g.points({ A, B, C, M: along(A, B, 0.45), N: along(A, C, 0.45) });
        g.polygon('ABC');
        g.segment('AM', { ticks: 1 });
        g.segment('AN', { ticks: 1 });
        g.segment('BN', { color: 'blue', bold: true });
        g.segment('CM', { color: 'orange', bold: true });
        g.angle('BAC');
      },
    ),
    'angle-manquant': panels(
      'Le triangle IJK : IJ = 5 cm, 40° en I et 65° en J. Le triangle UVW : UV = 5 cm, 40° en U et 75° en W.',
      [
        plane((g) => {
          g.points('IJK', [[0, 0], [5, 0], polar([0, 0], 4.69, 40)]);
          g.polygon('IJK', { fill: 'teal', labels: ['5 cm', null, null] });
          g.angle('JIK', { label: '40°', radius: 14 });
          g.angle('IJK', { label: '65°', radius: 12 });
        }),
        plane((g) => {
          g.points('UVW', [[0, 0], [-5, 0], polar([0, 0], 4.69, 140)]);
          g.polygon('UVW', { fill: 'orange', labels: ['5 cm', null, null] });
          g.angle('VUW', { label: '40°', radius: 14 });
          g.angle('UWV', { label: '75°', radius: 12 });
        }),
      ],
      { sameScale: true },
    ),
    'ex-trapeze': plane(
      'Un quadrilatère ABCD et deux points E et F sur un quadrillage. Depuis A, en carreaux : B est à 3 à droite ; C à 2 à droite et 2 plus haut ; D à 2 plus haut ; E à 1 à gauche et 4 plus haut ; F à 5 à gauche et 2 plus haut.',
      { grid: [-1, 9, -1, 7] },
      trapezium,
    ),
    'ex-trapeze-image': plane(
      "L'image A'B'C'D' est 4 carreaux plus à gauche et 2 carreaux plus bas que ABCD.",
      { grid: [-1, 9, -1, 7] },
      (g) => {
        trapezium(g);
        g.points("A'B'C'D'", translate(TRAPEZIUM, [-4, -2]));
        g.polygon("A'B'C'D'", { fill: 'orange' });
        g.vector('EF', { color: 'blue' });
      },
    ),
    reseau: plane(
      'Six parallélogrammes dont les sommets forment trois rangées : A, B, C, D en haut ; E, F, G, H au milieu ; I, J, K, L en bas.',
      (g) => {
        [...'ABCDEFGHIJKL'].forEach((name, i) => {
          const row = Math.floor(i / 4);
          g.point(name, [2 * (i % 4) - 0.5 * row, -1.5 * row], { mark: 'dot', at: row === 2 ? 's' : 'nw' });
        });
        g.polygon('ADLI', { fill: 'teal' });
        for (const side of ['EH', 'BJ', 'CK']) g.segment(side);
      },
    ),
    'ex-losange': plane('Le losange ABDC, avec les arcs de compas qui se coupent en D.', (g) => {
      g.points({ A: [0, 0], B: [3.71, 1.5], C: [3.71, -1.5], D: [7.42, 0] });
      g.polygon('ABDC', { fill: 'teal', ticks: 1 });
      g.segment('BC', { thin: true });
      g.compass('B', 'D', { color: 'orange' });
      g.compass('C', 'D', { color: 'orange' });
    }),
    'cerf-volant': plane(
      'Un quadrilatère ABCD avec AB = AD et CB = CD, et sa diagonale [AC]. Les angles BAC et BCA mesurent 48° et 27°.',
      (g) => {
        const B = polar([0, 0], 3.76, 48);
        g.points({ A: [0, 0], B, C: [8, 0], D: [B[0], -B[1]] });
        g.polygon('ABCD', { fill: 'blue', ticks: [1, 2, 2, 1] });
        g.segment('AC');
        g.angle('CAB', '48°');
        g.angle('BCA', '27°');
      },
    ),
    'ex-deux-images': plane(
      'Le parallélogramme ABCD et le point E, aligné avec D et C. Les triangles ADC et BCE sont coloriés.',
      (g) => {
        g.points({ A: [1, 3], B: [5, 3], C: [4, 0], D: [0, 0], E: [8, 0] });
        g.polygon('ADC', { fill: 'teal' });
        g.polygon('BCE', { fill: 'orange' });
        g.vector('AB', { color: 'blue', bold: true });
      },
    ),
    bouee: plane(
      'P est le milieu de [AC], avec AP = 20 m. [AB] et [CD] sont perpendiculaires à [AC]. B, P et D sont alignés et CD = 26 m.',
      (g) => {
        g.rect([-8, 3], 56, 29, { fill: 'blue', stroke: false });
        g.points({ A: [0, 0], B: [0, 26], P: [20, 0], C: [40, 0], D: [40, -26] });
        g.segment('AP', { ticks: 2, label: '20 m', at: 's' });
        g.segment('PC', { ticks: 2 });
        g.segment('CD', { label: '26 m', at: 'e' });
        g.path('ABD', { dashed: true });
        g.rightAngle('BAP');
        g.rightAngle('PCD');
        g.text([34, 22], 'mer', { color: 'blue' });
      },
    ),
    carre: plane(
      'Un carré ABCD, E sur [AB] et F sur [BC] avec AE = BF. [DE] et [AF] se coupent en I.',
      { height: 220 },
      (g) => {
        g.points({
          A: [0, 0],
          B: [5, 0],
          C: [5, 5],
          D: [0, 5],
          E: [3, 0],
          F: [5, 3],
          I: intersection([0, 5], [3, 0], [0, 0], [5, 3]),
        });
        g.polygon('ABCD', { fill: 'teal' });
        g.segment('AE', { ticks: 2 });
        g.segment('BF', { ticks: 2 });
        g.segment('DE', { color: 'blue' });
        g.segment('AF', { color: 'orange' });
      },
    ),
    'q-drapeaux': plane(
      'Un drapeau orange flotte à droite de son mât. Le 1 a la tête en bas, le 2 flotte à gauche, le 3 et le 4 flottent à droite, le 4 étant plus grand.',
      (g) => {
        g.polygon(FLAG, { fill: 'orange', color: 'orange' });
        const flags = [
          translate(reflect(FLAG, [0, 0]), [4.4, 3]),
          translate(reflect(FLAG, [0, 0], [0, 1]), [7.2, 0]),
          translate(FLAG, [8.6, 0]),
          translate(scale(FLAG, [0, 0], 1.4), [11.2, 0]),
        ];
        flags.forEach((flag, i) => {
          g.polygon(flag, { fill: 'teal' });
          g.text([flag[0][0], -0.7], String(i + 1));
        });
      },
    ),
    'q-point': plane(
      'Sur un quadrillage, B est à 3 carreaux à droite de A et 1 plus bas. Depuis M : P est à 3 à gauche et 1 plus haut, R à 3 à droite et 1 plus haut, S à 3 à droite et 1 plus bas, T à 1 à droite et 3 plus bas.',
      { grid: true },
      (g) => {
        g.points({ A: [1, 6], B: [4, 5], P: [0, 4], R: [6, 4], S: [6, 2], T: [4, 0] });
        g.point('M', [3, 3], { color: 'orange' });
      },
    ),
    'pavage-numerote': plane(
      'Un pavage de trois rangées de cinq chevrons, numérotés de gauche à droite : 1 à 5 en haut, 6 à 10 au milieu, 11 à 15 en bas.',
      (g) => {
        chevrons(g, 3, 5, (row, column) => String(5 * row + column + 1));
      },
    ),
    'q-homologue': plane(
      'Le triangle ABC a un angle de 85° en A et de 40° en B. Le second triangle est RST. [AC] et [TS] sont codés d’un trait, [AB] et [TR] de deux traits, [BC] et [RS] de trois traits.',
      { height: 290 },
      (g) => {
        const corners = [polar([0, 0], 4.934, 40), [0, 0], [6, 0]];
        g.points('ABC', corners);
        g.points('TRS', translate(reflect(corners, [0, 0]), [7.4, -1.4]));
        g.polygon('ABC', { fill: 'teal', ticks: [2, 3, 1] });
        g.polygon('TRS', { fill: 'orange', ticks: [2, 3, 1] });
        g.angle('BAC', { label: '85°', radius: 14 });
        g.angle('ABC', '40°');
        g.angle('RST', '?');
      },
    ),
    't-repere': graph(
      'Un repère avec les points A(−2 ; 1), B(3 ; −1) et N(1 ; 2).',
      { x: [-5, 7], y: [-2, 5], xTicks: 2, yTicks: 2, equal: true },
      (g) => {
        g.points({ A: [-2, 1], B: [3, -1], N: [1, 2] });
      },
    ),
    't-sommet': graph(
      'Un repère avec les points R(−3 ; 0), S(−1 ; 3) et T(4 ; 2).',
      { x: [-5, 7], y: [-2, 5], xTicks: 2, yTicks: 2, equal: true },
      (g) => {
        g.points({ R: [-3, 0], S: [-1, 3], T: [4, 2] });
        g.path('RST', { color: 'blue' });
      },
    ),
    't-anneaux': plane('Quatre anneaux de 14 cm de diamètre qui se chevauchent, chacun décalé de 10 cm.', (g) => {
      for (const x of range(0, 30, 10)) g.circle([x, 0], 7, { color: 'teal', bold: true });
      g.dimension([-7, -8.5], [7, -8.5], { label: '14 cm', offset: 0, at: 's' });
      g.vector([0, 7], [10, 7], { label: '10 cm', color: 'blue', at: 'n' });
      g.text([40, 0], '…');
    }),
    't-carres': plane(
      'Le carré ABCD de 9 cm de côté et son image, décalée de 3 cm vers la droite et de 2 cm vers le haut. Les deux sont coloriés.',
      (g) => {
        g.points({ A: [0, 0], B: [9, 0], C: [9, 9], D: [0, 9] });
        g.point('E', [3, 2], { at: 'ne' });
        g.polygon(
          [
            [0, 0],
            [9, 0],
            [9, 2],
            [12, 2],
            [12, 11],
            [3, 11],
            [3, 9],
            [0, 9],
          ],
          { fill: 'teal', stroke: false },
        );
        g.polygon('ABCD', { labels: ['9 cm', null, null, null] });
        g.rect([3, 2], 9, 9, { color: 'blue' });
        g.segment([0, 2], [3, 2], { dashed: true, label: '3 cm', at: 'n' });
        g.segment([3, 0], [3, 2], { dashed: true, label: '2 cm', at: 'e' });
      },
    ),
    't-etang': plane(
      'Un étang entre A et B. Les segments [AC] et [BD] se coupent en leur milieu O, avec OA = 31 m et OD = 42 m.',
      (g) => {
        const [A, B, O] = triangle(48, 31, 42).map(([x, y]) => [x, -y]);
        g.ellipse([24, 0], 19, 6, { fill: 'blue', stroke: false });
        g.points({ A, B, O, C: reflect(A, O), D: reflect(B, O) });
        g.segment('AB', { dashed: true });
        g.segment('OA', { ticks: 1, label: '31 m', at: 'w' });
        g.segment('OC', { ticks: 1 });
        g.segment('OB', { ticks: 2 });
        g.segment('OD', { ticks: 2, label: '42 m', at: 'nw' });
        g.segment('CD');
      },
    ),
    't-equilateral': plane(
      "Un triangle équilatéral ABC, M sur [AB] et N sur [BC] avec AM = BN. L'angle ACM mesure 22°.",
      (g) => {
        const [A, B, C] = triangle(6, 6, 6);
        g.points({ A, B, C, M: along(A, B, 0.378), N: along(B, C, 0.378) });
        g.polygon('ABC', { fill: 'teal' });
        g.segment('AM', { ticks: 2 });
        g.segment('BN', { ticks: 2 });
        g.segment('CM');
        g.segment('AN');
        g.angle('ACM', '22°');
        g.angle('ANB', { label: '?', color: 'orange' });
      },
    ),
  };
};
