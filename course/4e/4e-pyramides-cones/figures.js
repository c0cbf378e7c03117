export default ({ plane, space, panels, apex, polar, regular, tex }) => {
  const rectangle = (width, depth) => [
    [0, 0],
    [width, 0],
    [width, depth],
    [0, depth],
  ];

  /** The pyramid SABCD over the centre O of a rectangle, with its height and its diagonals. */
  const uprightPyramid = (g, width, depth, height) => {
    g.pyramid(rectangle(width, depth), height, { names: 'ABCDS', fill: 'amber' });
    g.point('O', [width / 2, depth / 2, 0], { at: 's' });
    g.segment('AC', { dashed: true, thin: true });
    g.segment('BD', { dashed: true, thin: true });
    g.segment('SO', { dashed: true, color: 'red' });
    g.rightAngle('SOC');
  };

  const cuboidWithAxes = (g, width, depth, height, ticks = true) => {
    g.cuboid(width, depth, height, { names: 'ABCDEFGH' });
    g.axes(width + 1.5, depth + 2, height + 1.5, { labels: ['$x$', '$y$', '$z$'], ticks });
  };

  /** A base listed anticlockwise, with an isosceles flap outside each of its first `count` sides. */
  const pyramidNet = (g, base, edge, { count = base.length, ticks } = {}) => {
    base.slice(0, count).forEach((P, i) => {
      const Q = base[(i + 1) % base.length];
      const tip = apex(Q, P, edge, edge);
      g.polygon([P, Q, tip], { fill: 'amber' });
      if (ticks) g.path([P, tip, Q], { ticks: 2, labels: [i === 0 ? `${edge} cm` : null, null] });
    });
    g.polygon(base, { fill: 'teal' });
  };

  const coneNet = (g, radius, slant) => {
    const half = (180 * radius) / slant;
    g.sector([0, 0], slant, -half, half, { fill: 'amber' });
    g.circle([slant + radius, 0], radius, { fill: 'teal' });
  };

  /** Would-be nets, each with the words of its text alternative. */
  const NETS = {
    square: ['un carré bordé de quatre triangles assez longs', (g) => pyramidNet(g, rectangle(2, 2), 2.3)],
    flat: ['un carré bordé de quatre triangles très aplatis', (g) => pyramidNet(g, rectangle(2, 2), 1.1)],
    pentagon: ['un pentagone bordé de cinq triangles assez longs', (g) => pyramidNet(g, regular([0, 0], 1.4, 5), 2.3)],
    openPentagon: [
      'un pentagone et quatre triangles',
      (g) => pyramidNet(g, regular([0, 0], 1.4, 5), 2.3, { count: 4 }),
    ],
    openTriangle: [
      'un triangle bordé de deux triangles',
      (g) => pyramidNet(g, regular([0, 0], 1.4, 3), 3, { count: 2 }),
    ],
    openHexagon: ['un hexagone et cinq triangles', (g) => pyramidNet(g, regular([0, 0], 1.4, 6), 2.3, { count: 5 })],
    cone: ['un disque et un secteur', (g) => coneNet(g, 1, 4)],
  };

  const fourNets = ({ nets }) =>
    panels(
      nets.map((net, i) => `Figure ${i + 1} : ${NETS[net][0]}.`).join(' '),
      Object.fromEntries(nets.map((net, i) => [`Figure ${i + 1}`, plane(NETS[net][1])])),
      { columns: 2 },
    );

  const namedCone = ({ top, centre, left, right, flip }) => {
    const [tip, base] = flip ? [0, 4.5] : [4.5, 0];
    return space(
      `Un cône de sommet ${top}. Sa base a pour centre ${centre}, milieu de [${left + right}]. ${left} et ${right} sont sur le cercle de base.`,
      { height: 210 },
      (g) => {
        g.cone(3, 4.5, { center: [0, 0, 0], fill: 'teal', flip: Boolean(flip) });
        g.points({ [top]: [0, 0, tip], [centre]: [0, 0, base], [left]: [-3, 0, base], [right]: [3, 0, base] });
        g.segment(top + centre, { dashed: true });
        g.segment(left + right, { dashed: !flip });
        g.rightAngle(top + centre + right);
      },
    );
  };

  const markedCuboid = ({ a, b, c, top, under }) =>
    space(
      `Un pavé ABCDEFGH. B est sur l'axe x, D sur l'axe y et E sur l'axe z. ${top} est au-dessus de ${under}, et G au-dessus de C.`,
      (g) => cuboidWithAxes(g, a, b, c),
    );

  const edgeAndHeight = ({ a, b, edge, h }) =>
    space(
      `Une pyramide SABCD à base rectangulaire de centre O, avec AB = ${a} cm, BC = ${b} cm et SA = ${edge} cm. [SO] est perpendiculaire à la base.`,
      { height: 340 },
      (g) => {
        uprightPyramid(g, a, b, h);
        g.segment('AB', `${a} cm`);
        g.segment('BC', `${b} cm`);
        g.segment('SA', `${edge} cm`);
      },
    );

  const room = ({ a, b, c, face, caption }) =>
    space(`Un pavé ABCDEFGH. B est sur l'axe x, D sur l'axe y et E sur l'axe z. ${caption} est colorié.`, (g) => {
      cuboidWithAxes(g, a, b, c, false);
      g.polygon(face, { fill: 'teal', stroke: !face.includes('D') });
    });

  const marquee = ({ c, wall, total }) =>
    space(
      `Un pavé de ${c} m sur ${c} m et de ${tex(wall)} m de haut, surmonté d’une pyramide. La hauteur totale est de ${tex(total)} m.`,
      (g) => {
        // At the usual receding angle, three edges of the roof would be drawn on one line.
        const recede = ([x, y], z) => [x + 0.18 * y, 0.6 * y, z];
        const [centre, tip] = [0, total].map((z) => recede([c / 2, c / 2], z));
        const [floor, eaves] = [0, wall].map((z) => rectangle(c, c).map((corner) => recede(corner, z)));
        g.polygon([floor[0], floor[1], eaves[1], eaves[0]], { fill: 'blue' });
        g.polygon([floor[1], floor[2], eaves[2], eaves[1]], { fill: 'blue' });
        g.pyramid(eaves, tip, { fill: 'amber' });
        for (const corner of [floor[0], floor[2], eaves[3]]) g.segment(floor[3], corner, { dashed: true, thin: true });
        g.segment(floor[0], floor[1], { label: `${c} m`, at: 's' });
        g.segment(floor[1], floor[2], { label: `${c} m`, at: 'se' });
        g.segment(floor[0], eaves[0], { label: `${tex(wall)} m`, at: 'w' });
        g.segment(tip, centre, { dashed: true, color: 'red' });
        g.point(centre, { mark: 'dot', color: 'red' });
        g.text(recede([c / 2, c / 2], wall - 0.25 * c), `${tex(total)} m`, { color: 'red', at: 'e' });
      },
    );

  const teepee = ({ r, h, pole }) =>
    space(
      `Un cône de ${tex(2 * r)} m de diamètre. Une perche de ${tex(pole)} m va du bord de la base au sommet.`,
      { height: 220 },
      (g) => {
        g.cone(r, h, { center: [0, 0, 0], fill: 'amber' });
        g.segment([0, 0, h], [r, 0, 0], { label: `${tex(pole)} m`, color: 'orange', bold: true });
        g.segment([-r, 0, 0], [r, 0, 0], { label: `${tex(2 * r)} m`, dashed: true, at: 's' });
        g.point([0, 0, 0], { mark: 'dot' });
      },
    );

  const foldedSquare = ({ c }) =>
    plane(
      `Un carré ABCD de ${c} cm de côté. I et J sont les milieux de [AB] et [BC]. Les plis sont les côtés du triangle DIJ.`,
      { height: 220 },
      (g) => {
        g.points({ A: [0, 0], B: [12, 0], C: [12, 12], D: [0, 12], I: [6, 0], J: [12, 6] });
        g.polygon('IBJ', { fill: 'teal', stroke: false });
        g.polygon('ABCD', { labels: [null, null, null, `${c} cm`] });
        g.polygon('DIJ', { dashed: true });
        g.path('AIBJC', { ticks: 1 });
        g.rightAngle('IBJ');
      },
    );

  const sector = ({ slant, angle }) => {
    const bounds = [90 - angle / 2, 90 + angle / 2];
    return plane(`Un secteur de disque de rayon ${slant} cm et d'angle ${angle}°.`, (g) => {
      const [start, end] = bounds.map((degrees) => polar([0, 0], slant, degrees));
      g.sector([0, 0], slant, ...bounds, { fill: 'amber' });
      g.segment([0, 0], start, { label: `${slant} cm`, at: 'se' });
      g.angle([start, [0, 0], end], `${angle}°`);
    });
  };

  const paperweight = ({ a, b, h, edge }) =>
    space(
      `Une pyramide SABCD de hauteur [SO], avec AB = ${tex(a)} cm, BC = ${tex(b)} cm et SA = ${tex(edge)} cm.`,
      (g) => {
        uprightPyramid(g, a, b, h);
        g.segment('AB', `${tex(a)} cm`);
        g.segment('BC', `${tex(b)} cm`);
        g.segment('SA', `${tex(edge)} cm`);
      },
    );

  return {
    pyramide: space(
      'Une pyramide régulière SABCD à base carrée. Sa hauteur [SO] joint le sommet S au centre O de la base.',
      (g) => {
        uprightPyramid(g, 6, 6, 6);
        g.segment('SC', { label: 'arête latérale', color: 'blue', bold: true, at: 'ne' });
      },
    ),
    cone: space(
      'Un cône de sommet S. Le triangle SOA, rectangle en O, est formé par la hauteur, un rayon et une génératrice.',
      (g) => {
        g.cone(3, 5, { center: [0, 0, 0], fill: 'amber' });
        g.points({ S: [0, 0, 5], O: [0, 0, 0], A: [3, 0, 0] });
        g.segment('SO', { dashed: true, color: 'red' });
        g.segment('OA', { dashed: true });
        g.segment('SA', { label: 'génératrice', color: 'blue', bold: true, at: 'ne' });
        g.rightAngle('SOA');
      },
    ),
    'patron-pyramide': plane(
      'Un carré de 4 cm de côté, entouré de quatre triangles isocèles dont les côtés égaux mesurent 5 cm.',
      (g) => {
        pyramidNet(g, rectangle(4, 4), 5, { ticks: true });
        g.segment([0, 0], [4, 0], { label: '4 cm', at: 'n' });
      },
    ),
    'patron-cone': plane(
      "Un secteur de disque de rayon 6 cm et d'angle 120°, qui touche un disque de rayon 2 cm.",
      (g) => {
        coneNet(g, 2, 6);
        g.segment([0, 0], polar([0, 0], 6, 60), { label: '6 cm', at: 'nw' });
        g.angle([polar([0, 0], 6, -60), [0, 0], polar([0, 0], 6, 60)], '120°');
        g.segment([8, 0], [10, 0], { label: '2 cm', at: 'n' });
        g.point([8, 0], { mark: 'dot' });
      },
    ),
    'un-tiers': panels(
      'Un cylindre et un cône de même base et de même hauteur. Le volume du cône est le tiers de celui du cylindre.',
      {
        '$V = B \\times h$': space((g) => g.cylinder(2, 4, { fill: 'blue', height: '$h$' })),
        '$V = B \\times h \\div 3$': space((g) => g.cone(2, 4, { fill: 'blue', height: '$h$' })),
      },
      { sameScale: true },
    ),
    'methode-pyramide': space(
      'Une pyramide SABC de hauteur SA = 7 cm. Sa base est un triangle rectangle en B, avec AB = 6 cm et BC = 5 cm.',
      (g) => {
        g.pyramid(
          [
            [0, 0],
            [6, 0],
            [6, 5],
          ],
          [0, 0, 7],
          { names: 'ABCS', fill: 'amber' },
        );
        g.segment('AB', '6 cm');
        g.segment('BC', '5 cm');
        g.segment('SA', { label: '7 cm', color: 'red' });
        g.rightAngle('SAB');
        g.rightAngle('ABC');
      },
    ),
    cornet: space('Un cône pointe en bas, de 10 cm de diamètre et de 18 cm de hauteur.', { height: 230 }, (g) => {
      g.cone(5, 18, { center: [0, 0, 0], flip: true, fill: 'amber' });
      g.dimension([-5, 0, 18], [5, 0, 18], { label: '10 cm', offset: 24 });
      g.dimension([5, 0, 0], [5, 0, 18], { label: '18 cm', offset: -14 });
    }),
    generatrice: space('Un cône de sommet S, de rayon OA = 8 cm et de génératrice SA = 17 cm.', (g) => {
      g.cone(8, 15, { center: [0, 0, 0], fill: 'amber' });
      g.points({ S: [0, 0, 15], O: [0, 0, 0], A: [8, 0, 0] });
      g.segment('SO', { dashed: true, color: 'red', label: '?', at: 'w' });
      g.segment('OA', { dashed: true, label: '8 cm', at: 's' });
      g.segment('SA', '17 cm');
      g.rightAngle('SOA');
    }),
    repere: space(
      "Un pavé ABCDEFGH. L'axe x porte [AB], de 5 unités ; l'axe y porte [AD], de 4 unités ; l'axe z porte [AE], de 3 unités.",
      (g) => cuboidWithAxes(g, 5, 4, 3),
    ),
    trajet: space(
      "Le trajet de A au milieu M de [FG] : 5 unités selon l'axe x, 2 selon l'axe y, puis 3 selon l'axe z.",
      (g) => {
        cuboidWithAxes(g, 5, 4, 3);
        g.point('M', [5, 2, 3], { mark: 'dot', color: 'red' });
        g.vector([0, 0, 0], [5, 0, 0], { color: 'blue', bold: true });
        g.vector([5, 0, 0], [5, 2, 0], { color: 'green', bold: true });
        g.vector([5, 2, 0], [5, 2, 3], { color: 'red', bold: true });
      },
    ),
    'ex-pentagone': space(
      'Une pyramide en perspective. Le point T est relié aux points I, J, K, L et M.',
      { height: 220 },
      (g) => {
        g.pyramid(
          [
            [1, 0],
            [4.5, 0],
            [6, 3],
            [2.4, 6],
            [-1.5, 3],
          ],
          5.5,
          { names: 'IJKLMT', fill: 'teal' },
        );
      },
    ),
    'ex-pave': space(
      'Un pavé ABCDEFGH dans un repère. E, F, G et H sont au-dessus de A, B, C et D. I est le milieu de [EF].',
      (g) => {
        cuboidWithAxes(g, 4, 3, 2);
        g.point('I', [2, 0, 2], { mark: 'dot', color: 'red' });
      },
    ),
    silo: space(
      'Un cylindre de 4 m de diamètre et de 7 m de haut, sur un cône de 2,4 m de haut, pointe en bas.',
      (g) => {
        g.cone(2, 2.4, { flip: true, fill: 'amber' });
        g.cylinder(2, 7, { center: [0, 0, 2.4], fill: 'amber' });
        g.dimension([-2, 0, 9.4], [2, 0, 9.4], { label: '4 m', offset: 22 });
        g.dimension([2, 0, 2.4], [2, 0, 9.4], { label: '7 m', offset: -14 });
        g.dimension([2, 0, 0], [2, 0, 2.4], { label: '2,4 m', offset: -14 });
      },
    ),
    verriere: space('Une pyramide régulière SABCD de hauteur [SO], avec AB = 8 m et SA = 9 m.', (g) => {
      uprightPyramid(g, 8, 8, 7);
      g.segment('AB', '8 m');
      g.segment('SA', '9 m');
    }),
    verre: space(
      "Un verre conique de 8 cm de diamètre et de 12 cm de haut, rempli jusqu'à mi-hauteur.",
      { height: 230 },
      (g) => {
        g.cone(4, 12, { center: [0, 0, 0], flip: true });
        g.cone(2, 6, { center: [0, 0, 0], flip: true, fill: 'orange', color: 'orange' });
        g.dimension([-4, 0, 12], [4, 0, 12], { label: '8 cm', offset: 26 });
        g.dimension([4, 0, 0], [4, 0, 12], { label: '12 cm', offset: -14 });
      },
    ),
    coin: space(
      'Un cube ABCDEFGH dans un repère. Le triangle IJK coupe le coin de sommet F, situé au-dessus de B.',
      (g) => {
        cuboidWithAxes(g, 6, 6, 6, false);
        g.points({ I: [3, 0, 6], J: [6, 3, 6], K: [6, 0, 3] });
        g.section('IJK', { color: 'orange', fill: 'orange' });
      },
    ),
    'q-cone': namedCone({ top: 'T', centre: 'I', left: 'M', right: 'N' }),
    cones: namedCone,
    'q-patrons': panels(
      'Figure 1 : trois rectangles et deux triangles. Figure 2 : un carré et trois triangles. Figure 3 : un triangle bordé de trois triangles. Figure 4 : un disque et un secteur.',
      {
        'Figure 1': plane((g) => {
          for (const x of [0, 2, 4]) g.rect([x, 0], 2, 2.6, { fill: 'amber' });
          g.polygon(
            [
              [2, 2.6],
              [4, 2.6],
              [3, 4.33],
            ],
            { fill: 'teal' },
          );
          g.polygon(
            [
              [2, 0],
              [4, 0],
              [3, -1.73],
            ],
            { fill: 'teal' },
          );
        }),
        'Figure 2': plane((g) => pyramidNet(g, rectangle(2, 2), 2.3, { count: 3 })),
        'Figure 3': plane((g) => pyramidNet(g, regular([0, 0], 1.4, 3), 3.2)),
        'Figure 4': plane((g) => coneNet(g, 1.1, 3.3)),
      },
      { columns: 2 },
    ),
    patrons: fourNets,
    'q-pave': markedCuboid({ a: 6, b: 3, c: 4, top: 'F', under: 'B' }),
    paves: markedCuboid,
    'q-arete': edgeAndHeight({ a: 8, b: 6, edge: 13, h: 12 }),
    aretes: edgeAndHeight,
    't-salle': room({ a: 8, b: 6, c: 3, face: 'BCGF', caption: 'Le mur BCGF, à droite,' }),
    salles: room,
    't-tente': marquee({ c: 4, wall: 2, total: 3.5 }),
    tentes: marquee,
    't-tipi': teepee({ r: 2.1, h: 2.8, pole: 3.5 }),
    tipis: teepee,
    't-carre-plie': foldedSquare({ c: 12 }),
    'carres-plies': foldedSquare,
    't-secteur': sector({ slant: 18, angle: 140 }),
    secteurs: sector,
    't-presse-papiers': paperweight({ a: 9.6, b: 7.2, h: 8, edge: 10 }),
    'presse-papiers': paperweight,
  };
};
