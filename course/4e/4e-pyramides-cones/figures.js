export default ({ plane, space, panels, apex, polar, regular }) => {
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
    'q-cone': space(
      'Un cône de sommet T. Sa base a pour centre I, milieu de [MN]. M et N sont sur le cercle de base.',
      { height: 210 },
      (g) => {
        g.cone(3, 4.5, { center: [0, 0, 0], fill: 'teal' });
        g.points({ T: [0, 0, 4.5], I: [0, 0, 0], M: [-3, 0, 0], N: [3, 0, 0] });
        g.segment('TI', { dashed: true });
        g.segment('MN', { dashed: true });
        g.rightAngle('TIN');
      },
    ),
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
    'q-pave': space(
      "Un pavé ABCDEFGH. B est sur l'axe x, D sur l'axe y et E sur l'axe z. F est au-dessus de B, et G au-dessus de C.",
      (g) => cuboidWithAxes(g, 6, 3, 4),
    ),
    'q-arete': space(
      'Une pyramide SABCD à base rectangulaire de centre O, avec AB = 8 cm, BC = 6 cm et SA = 13 cm. [SO] est perpendiculaire à la base.',
      { height: 340 },
      (g) => {
        uprightPyramid(g, 8, 6, 12);
        g.segment('AB', '8 cm');
        g.segment('BC', '6 cm');
        g.segment('SA', '13 cm');
      },
    ),
    't-salle': space(
      "Un pavé ABCDEFGH. B est sur l'axe x, D sur l'axe y et E sur l'axe z. Le mur BCGF, à droite, est colorié.",
      (g) => {
        cuboidWithAxes(g, 8, 6, 3, false);
        g.polygon('BCGF', { fill: 'teal' });
      },
    ),
    't-tente': space(
      'Un pavé de 4 m sur 4 m et de 2 m de haut, surmonté d’une pyramide. La hauteur totale est de 3,5 m.',
      (g) => {
        // At the usual receding angle, three edges of the roof would be drawn on one line.
        const recede = ([x, y], z) => [x + 0.18 * y, 0.6 * y, z];
        const [centre, tip] = [0, 3.5].map((z) => recede([2, 2], z));
        const [floor, eaves] = [0, 2].map((z) => rectangle(4, 4).map((corner) => recede(corner, z)));
        g.polygon([floor[0], floor[1], eaves[1], eaves[0]], { fill: 'blue' });
        g.polygon([floor[1], floor[2], eaves[2], eaves[1]], { fill: 'blue' });
        g.pyramid(eaves, tip, { fill: 'amber' });
        for (const corner of [floor[0], floor[2], eaves[3]]) g.segment(floor[3], corner, { dashed: true, thin: true });
        g.segment(floor[0], floor[1], { label: '4 m', at: 's' });
        g.segment(floor[1], floor[2], { label: '4 m', at: 'se' });
        g.segment(floor[0], eaves[0], { label: '2 m', at: 'w' });
        g.segment(tip, centre, { dashed: true, color: 'red' });
        g.point(centre, { mark: 'dot', color: 'red' });
        g.text(recede([2, 2], 1), '3,5 m', { color: 'red', at: 'e' });
      },
    ),
    't-tipi': space(
      'Un cône de 4,2 m de diamètre. Une perche de 3,5 m va du bord de la base au sommet.',
      { height: 220 },
      (g) => {
        g.cone(2.1, 2.8, { center: [0, 0, 0], fill: 'amber' });
        g.segment([0, 0, 2.8], [2.1, 0, 0], { label: '3,5 m', color: 'orange', bold: true });
        g.segment([-2.1, 0, 0], [2.1, 0, 0], { label: '4,2 m', dashed: true, at: 's' });
        g.point([0, 0, 0], { mark: 'dot' });
      },
    ),
    't-carre-plie': plane(
      'Un carré ABCD de 12 cm de côté. I et J sont les milieux de [AB] et [BC]. Les plis sont les côtés du triangle DIJ.',
      { height: 220 },
      (g) => {
        g.points({ A: [0, 0], B: [12, 0], C: [12, 12], D: [0, 12], I: [6, 0], J: [12, 6] });
        g.polygon('IBJ', { fill: 'teal', stroke: false });
        g.polygon('ABCD', { labels: [null, null, null, '12 cm'] });
        g.polygon('DIJ', { dashed: true });
        g.path('AIBJC', { ticks: 1 });
        g.rightAngle('IBJ');
      },
    ),
    't-secteur': plane("Un secteur de disque de rayon 18 cm et d'angle 140°.", (g) => {
      const [start, end] = [20, 160].map((degrees) => polar([0, 0], 18, degrees));
      g.sector([0, 0], 18, 20, 160, { fill: 'amber' });
      g.segment([0, 0], start, { label: '18 cm', at: 'se' });
      g.angle([start, [0, 0], end], '140°');
    }),
    't-presse-papiers': space(
      'Une pyramide SABCD de hauteur [SO], avec AB = 9,6 cm, BC = 7,2 cm et SA = 10 cm.',
      (g) => {
        uprightPyramid(g, 9.6, 7.2, 8);
        g.segment('AB', '9,6 cm');
        g.segment('BC', '7,2 cm');
        g.segment('SA', '10 cm');
      },
    ),
  };
};
