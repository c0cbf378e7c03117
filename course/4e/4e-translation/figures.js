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

  const across = (dx) => (dx > 0 ? 'à droite' : 'à gauche');
  const upOrDown = (dy) => `${Math.abs(dy)} plus ${dy > 0 ? 'haut' : 'bas'}`;
  const located = (name, point) => `${name}(${point.join(' ; ').replaceAll('-', '−')})`;
  const sine = (degrees) => Math.sin((degrees * Math.PI) / 180);

  /** What may become of the flag, each with the words of its text alternative. */
  const MOVED_FLAGS = {
    slid: ['a la même taille et la même orientation', FLAG],
    mirrored: ["flotte de l'autre côté de son mât", reflect(FLAG, [0.8, 0], [0.8, 1])],
    upturned: ['a fait un demi-tour', reflect(FLAG, [0.8, 1.5])],
    tilted: ['est penché', rotate(FLAG, [0.8, 1.5], 25)],
    shrunk: ['est plus petit', scale(FLAG, [0.8, 1.5], 0.6)],
  };

  const flagRow = ({ moves, turn }) =>
    plane(
      `Un drapeau orange et quatre autres. ${moves.map((move, i) => `Le ${i + 1} ${MOVED_FLAGS[move][0]}.`).join(' ')}`,
      (g) => {
        const placed = (flag, rank) => translate(rotate(flag, [0.8, 1.5], turn), [3 * rank, 0]);
        g.polygon(placed(FLAG, 0), { fill: 'orange', color: 'orange' });
        moves.forEach((move, i) => {
          g.polygon(placed(MOVED_FLAGS[move][1], i + 1), { fill: 'teal' });
          g.text([3 * i + 3.8, -0.9], String(i + 1));
        });
      },
    );

  const trapezium = (g) => {
    g.points('ABCD', TRAPEZIUM);
    g.polygon('ABCD', { fill: 'teal' });
    g.points({ E: [4, 6], F: [0, 4] });
  };

  const fourImages = ({ start, slide, images }) => {
    const ways = images.map(
      ([dx, dy], i) => `${'PRST'[i]} ${i ? '' : 'est '}à ${Math.abs(dx)} ${across(dx)} et ${upOrDown(dy)}`,
    );
    return plane(
      `Sur un quadrillage, B est à ${Math.abs(slide[0])} carreaux ${across(slide[0])} de A et ${upOrDown(slide[1])}. Depuis M : ${ways.join(', ')}.`,
      { grid: true },
      (g) => {
        g.points('ABPRST', [start, translate(start, slide), ...translate(images, [3, 3])]);
        g.point('M', [3, 3], { color: 'orange' });
      },
    );
  };

  const equalTriangles = ({ a, b, names }) => {
    const [u, v, w] = names;
    return plane(
      `Le triangle ABC a un angle de ${a}° en A et de ${b}° en B. Le second triangle est RST. [AC] et [${u + w}] sont codés d’un trait, [AB] et [${u + v}] de deux traits, [BC] et [${v + w}] de trois traits.`,
      { height: 290 },
      (g) => {
        const corners = [polar([0, 0], Number(((6 * sine(a + b)) / sine(a)).toFixed(3)), b), [0, 0], [6, 0]];
        g.points('ABC', corners);
        g.points(names, translate(reflect(corners, [0, 0]), [7.4, -1.4]));
        g.polygon('ABC', { fill: 'teal', ticks: [2, 3, 1] });
        g.polygon(names, { fill: 'orange', ticks: [2, 3, 1] });
        g.angle('BAC', { label: `${a}°`, radius: 14 });
        g.angle('ABC', `${b}°`);
        g.angle('RST', '?');
      },
    );
  };

  const threePoints = ({ ax, ay, bx, by, nx, ny }) =>
    graph(
      `Un repère avec les points ${located('A', [ax, ay])}, ${located('B', [bx, by])} et ${located('N', [nx, ny])}.`,
      { x: [-5, 7], y: [-2, 5], xTicks: 2, yTicks: 2, equal: true },
      (g) => {
        g.points({ A: [ax, ay], B: [bx, by], N: [nx, ny] });
      },
    );

  const threeVertices = ({ rx, ry, sx, sy, tx, ty }) =>
    graph(
      `Un repère avec les points ${located('R', [rx, ry])}, ${located('S', [sx, sy])} et ${located('T', [tx, ty])}.`,
      { x: [-5, 7], y: [-2, 5], xTicks: 2, yTicks: 2, equal: true },
      (g) => {
        g.points({ R: [rx, ry], S: [sx, sy], T: [tx, ty] });
        g.path('RST', { color: 'blue' });
      },
    );

  const rings = ({ d, t }) => {
    const r = d / 2;
    return plane(`Quatre anneaux de ${d} cm de diamètre qui se chevauchent, chacun décalé de ${t} cm.`, (g) => {
      for (const x of range(0, 3 * t, t)) g.circle([x, 0], r, { color: 'teal', bold: true });
      g.dimension([-r, -r - 1.5], [r, -r - 1.5], { label: `${d} cm`, offset: 0, at: 's' });
      g.vector([0, r], [t, r], { label: `${t} cm`, color: 'blue', at: 'n' });
      g.text([3 * t + r + 3, 0], '…');
    });
  };

  const twoSquares = ({ c, a, b }) =>
    plane(
      `Le carré ABCD de ${c} cm de côté et son image, décalée de ${a} cm vers la droite et de ${b} cm vers le haut. Les deux sont coloriés.`,
      (g) => {
        g.points({ A: [0, 0], B: [c, 0], C: [c, c], D: [0, c] });
        g.point('E', [a, b], { at: 'ne' });
        g.polygon(
          [
            [0, 0],
            [c, 0],
            [c, b],
            [c + a, b],
            [c + a, c + b],
            [a, c + b],
            [a, c],
            [0, c],
          ],
          { fill: 'teal', stroke: false },
        );
        g.polygon('ABCD', { labels: [`${c} cm`, null, null, null] });
        g.rect([a, b], c, c, { color: 'blue' });
        g.segment([0, b], [a, b], { dashed: true, label: `${a} cm`, at: 'n' });
        g.segment([a, 0], [a, b], { dashed: true, label: `${b} cm`, at: 'e' });
      },
    );

  const pond = ({ ab, oa, od }) =>
    plane(
      `Un étang entre A et B. Les segments [AC] et [BD] se coupent en leur milieu O, avec OA = ${oa} m et OD = ${od} m.`,
      (g) => {
        const [A, B, O] = triangle(ab, oa, od).map(([x, y]) => [x, -y]);
        g.ellipse([ab / 2, 0], ab / 2 - 5, 6, { fill: 'blue', stroke: false });
        g.points({ A, B, O, C: reflect(A, O), D: reflect(B, O) });
        g.segment('AB', { dashed: true });
        g.segment('OA', { ticks: 1, label: `${oa} m`, at: 'w' });
        g.segment('OC', { ticks: 1 });
        g.segment('OB', { ticks: 2 });
        g.segment('OD', { ticks: 2, label: `${od} m`, at: 'nw' });
        g.segment('CD');
      },
    );

  const equilateral = ({ angle, end }) => {
    const part = Number((sine(angle) / sine(120 - angle)).toFixed(3));
    return plane(
      `Un triangle équilatéral ABC, M sur [AB] et N sur [BC] avec AM = BN. L'angle ACM mesure ${angle}°.`,
      (g) => {
        const [A, B, C] = triangle(6, 6, 6);
        g.points({ A, B, C, M: along(A, B, part), N: along(B, C, part) });
        g.polygon('ABC', { fill: 'teal' });
        g.segment('AM', { ticks: 2 });
        g.segment('BN', { ticks: 2 });
        g.segment('CM');
        g.segment('AN');
        g.angle('ACM', `${angle}°`);
        g.angle(`AN${end}`, { label: '?', color: 'orange' });
      },
    );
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
    drapeaux: flagRow,
    'q-point': fourImages({
      start: [1, 6],
      slide: [3, -1],
      images: [
        [-3, 1],
        [3, 1],
        [3, -1],
        [1, -3],
      ],
    }),
    images: fourImages,
    'pavage-numerote': plane(
      'Un pavage de trois rangées de cinq chevrons, numérotés de gauche à droite : 1 à 5 en haut, 6 à 10 au milieu, 11 à 15 en bas.',
      (g) => {
        chevrons(g, 3, 5, (row, column) => String(5 * row + column + 1));
      },
    ),
    'q-homologue': equalTriangles({ a: 85, b: 40, names: 'TRS' }),
    'triangles-egaux': equalTriangles,
    't-repere': threePoints({ ax: -2, ay: 1, bx: 3, by: -1, nx: 1, ny: 2 }),
    reperes: threePoints,
    't-sommet': threeVertices({ rx: -3, ry: 0, sx: -1, sy: 3, tx: 4, ty: 2 }),
    sommets: threeVertices,
    't-anneaux': rings({ d: 14, t: 10 }),
    anneaux: rings,
    't-carres': twoSquares({ c: 9, a: 3, b: 2 }),
    carres: twoSquares,
    't-etang': pond({ ab: 48, oa: 31, od: 42 }),
    etangs: pond,
    't-equilateral': equilateral({ angle: 22, end: 'B' }),
    equilateraux: equilateral,
  };
};
