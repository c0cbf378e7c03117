export default ({ plane, panels, polar, rotate, apex, projection }) => {
  /** A right triangle, named from the marked angle, then the right angle, then the third vertex. */
  const rightTriangle = (g, names, degrees, { turn = 0, labels, angle = `${degrees}°`, fill = 'teal' } = {}) => {
    const [marked, right, third] = names;
    const [x, y] = polar([0, 0], 10, degrees);
    g.points(
      names,
      rotate(
        [
          [0, 0],
          [x, 0],
          [x, y],
        ],
        [0, 0],
        turn,
      ),
    );
    g.polygon(names, labels ? { fill, labels } : { fill });
    g.rightAngle(names);
    g.angle(right + marked + third, angle ? { label: angle, color: 'orange' } : { color: 'orange' });
  };

  const adjacentTo = (vertex) =>
    plane((g) => {
      g.points({ A: [0, 0], B: [4, 0], C: [0, 3] });
      g.polygon('ABC', { fill: 'teal' });
      g.rightAngle('BAC');
      g.angle(vertex === 'B' ? 'ABC' : 'ACB', { color: 'orange' });
      g.segment(`A${vertex}`, { label: 'côté adjacent', color: 'orange', bold: true });
      g.segment('BC', { label: 'hypoténuse', color: 'blue', bold: true });
    });

  const ground = (g, from, to) => g.segment([from, 0], [to, 0], { color: 'grey', bold: true });

  return {
    vocabulaire: panels(
      "Le triangle ABC rectangle en A, d'hypoténuse [BC]. Le côté adjacent à l'angle en B est [AB]. Le côté adjacent à l'angle en C est [AC].",
      { 'Angle de sommet B': adjacentTo('B'), 'Angle de sommet C': adjacentTo('C') },
      { columns: 1, sameScale: true },
    ),
    'meme-angle': plane(
      'Deux triangles rectangles emboîtés OAB et OCD, avec OA = AC = 4 et OB = BD = 5.',
      { height: 220 },
      (g) => {
        g.points({ O: [0, 0], A: [4, 0], B: [4, 3], C: [8, 0], D: [8, 6] });
        g.polygon('OAB', { fill: 'teal', labels: [4, null, 5] });
        g.polygon('OCD');
        g.segment('AC', { label: '4', at: 's' });
        g.segment('BD', '5');
        g.rightAngle('OAB');
        g.rightAngle('OCD');
        g.angle('AOB', { color: 'orange' });
      },
    ),
    'methode-adjacent': plane(
      'Un triangle DEF rectangle en E, avec DF = 7 cm et un angle de 35° en D.',
      { height: 190 },
      (g) => {
        rightTriangle(g, 'DEF', 35, { labels: ['?', null, '7 cm'] });
      },
    ),
    'methode-hypotenuse': plane(
      'Un triangle RST rectangle en S, avec RS = 4 cm et un angle de 52° en R.',
      { height: 190 },
      (g) => {
        rightTriangle(g, 'RST', 52, { turn: -90, labels: ['4 cm', null, '?'] });
      },
    ),
    'methode-angle': plane(
      "Un triangle KLM rectangle en L, avec KL = 5 cm et KM = 8 cm. L'angle en K est inconnu.",
      { height: 190 },
      (g) => {
        rightTriangle(g, 'KLM', 51.3, { turn: 128.7, labels: ['5 cm', null, '8 cm'], angle: '?' });
      },
    ),
    tyrolienne: plane(
      'Un triangle DPA rectangle en P. Le câble [DA] mesure 60 m et fait un angle de 12° avec le sol en A.',
      (g) => {
        rightTriangle(g, 'APD', 12, { labels: [null, '?', '60 m'], angle: null });
        g.text(polar([0, 0], 3.9, 5.7), '12°', { color: 'orange' });
      },
    ),
    toit: plane('Un triangle SAB isocèle en S, avec SA = 5 m et AB = 9 m, et sa hauteur [SH].', (g) => {
      g.points({ A: [0, 0], B: [9, 0], S: [4.5, 2.18], H: [4.5, 0] });
      g.polygon('ABS', { fill: 'amber' });
      g.segment('SA', { label: '5 m', ticks: 2 });
      g.segment('SB', { ticks: 2 });
      g.segment('SH', { dashed: true });
      g.rightAngle('SHA');
      g.angle('BAS', { label: '?', color: 'orange' });
      g.dimension('AB', { label: '9 m', offset: -30 });
    }),
    'ex-deux-cosinus': plane('Un triangle NIL rectangle en I, avec NI = 15 cm, IL = 8 cm et NL = 17 cm.', (g) => {
      rightTriangle(g, 'NIL', 28.07, { turn: 152, labels: ['15 cm', '8 cm', '17 cm'], angle: null });
      g.angle('ILN', { color: 'blue', arcs: 2 });
    }),
    hauban: plane(
      'Un mât vertical [PS] et un câble [AS]. AP = 6 m et le câble fait un angle de 55° avec le sol.',
      { height: 210 },
      (g) => {
        rightTriangle(g, 'APS', 55, { labels: ['6 m', 'mât', 'câble'], fill: 'amber' });
      },
    ),
    balancoire: plane(
      'La corde [OS] de 2,5 m fait un angle de 40° avec la verticale [OR]. H est le point de [OR] à la hauteur de S. R est à 45 cm du sol.',
      (g) => {
        const O = [0, 2.95];
        const S = polar(O, 2.5, -50);
        g.points({ O, S, H: [0, S[1]], R: [0, 0.45] });
        ground(g, -1, 2.2);
        g.segment('OR', { dashed: true });
        g.segment('HS', { dashed: true });
        g.segment('OS', { label: '2,5 m', color: 'orange', bold: true });
        g.arc('O', 2.5, -90, -50, { thin: true });
        g.angle('ROS', '40°');
        g.rightAngle('OHS');
        g.dimension([-0.4, 0], [-0.4, 0.45], { label: '45 cm', offset: 0, at: 'w' });
      },
    ),
    equilateral: plane(
      'Un triangle équilatéral ABC et sa hauteur [AH]. Le segment [HK] est perpendiculaire à [AB] en K.',
      { height: 220 },
      (g) => {
        const A = polar([0, 0], 6, 60);
        g.points({ A, B: [0, 0], C: [6, 0], H: [3, 0], K: projection([3, 0], [0, 0], A) });
        g.polygon('ABC', { fill: 'teal', labels: [null, null, '6 cm'] });
        g.path('AHK');
        g.rightAngle('AHC');
        g.rightAngle('AKH');
      },
    ),
    'q-adjacent': plane("Un triangle GHP et sa hauteur [HK]. L'angle de sommet G est marqué.", (g) => {
      rightTriangle(g, 'GKH', 33, { angle: null });
      g.point('P', [11.5, 0]);
      g.path('KPH');
    }),
    'q-lire': plane('Un triangle UVW rectangle en V, avec UV = 12 cm, VW = 5 cm et UW = 13 cm.', (g) => {
      rightTriangle(g, 'UVW', 22.62, { turn: 180, labels: ['12 cm', '5 cm', '13 cm'], angle: null, fill: 'blue' });
    }),
    'q-dix': plane('Un triangle PIN rectangle en I, avec PN = 10 cm et un angle de 32° en P.', { height: 180 }, (g) => {
      rightTriangle(g, 'PIN', 32, { turn: -32, labels: ['?', null, '10 cm'] });
    }),
    'q-cinq': plane('Un triangle BEC rectangle en E, avec BE = 5 cm et un angle de 63° en B.', (g) => {
      rightTriangle(g, 'BEC', 63, { turn: 90, labels: ['5 cm', null, '?'], fill: 'blue' });
    }),
    'q-planche': plane(
      'Une planche de 2 m contre un mur vertical. Son pied est à 50 cm du mur, sur un sol horizontal.',
      { height: 240 },
      (g) => {
        const [foot, corner, top] = [
          [0, 0],
          [0.5, 0],
          [0.5, 1.94],
        ];
        ground(g, -0.5, 0.5);
        g.segment(corner, [0.5, 2.1], { color: 'grey', bold: true, label: 'mur', at: 'e' });
        g.segment(foot, top, { color: 'orange', bold: true, label: '2 m', at: 'w' });
        g.segment(foot, corner, { label: '50 cm', at: 's' });
        g.rightAngle([foot, corner, top]);
        g.angle([corner, foot, top], { label: '?', radius: 16 });
      },
    ),
    'q-escalator': plane(
      "Un escalator de 14 m incliné de 30°. C'est l'hypoténuse d'un triangle rectangle dont on cherche le côté vertical.",
      { height: 170 },
      (g) => {
        const corners = [
          [0, 0],
          [12.12, 0],
          [12.12, 7],
        ];
        g.polygon(corners, { fill: 'grey', labels: [null, '?', '14 m'] });
        g.rightAngle(corners);
        g.angle([corners[1], corners[0], corners[2]], { label: '30°', color: 'orange' });
      },
    ),
    't-hauteur': plane('Un triangle EFG rectangle en E, et sa hauteur [EH].', (g) => {
      rightTriangle(g, 'FEG', 33, { turn: 147, angle: null });
      g.point('H', g.projection('E', 'F', 'G'));
      g.segment('EH');
      g.rightAngle('EHF');
    }),
    't-fleuve': plane(
      'Un triangle DAB rectangle en A. D est sur une rive, A et B sur la rive opposée. DA = 80 m et l’angle en D mesure 24°.',
      { height: 220 },
      (g) => {
        g.rect([-60, 0], 105, 80, { fill: 'blue', stroke: false });
        g.points({ D: [0, 0], A: [0, 80], B: [-35.6, 80] });
        g.segment([-60, 80], [45, 80], { color: 'grey' });
        ground(g, -60, 45);
        g.segment('DA', { dashed: true, label: '80 m', at: 'e' });
        g.segment('DB', { color: 'orange', bold: true });
        g.rightAngle('DAB');
        g.angle('ADB', '24°');
      },
    ),
    't-pompiers': plane(
      "Une échelle de 24 m, inclinée de 68° sur l'horizontale, part d'un camion de 3 m de haut et s'appuie sur un mur.",
      (g) => {
        const foot = [0, 3];
        const top = polar(foot, 24, 68);
        const corner = [top[0], 3];
        ground(g, -8, 12);
        g.rect([-7, 0], 8, 3, { fill: 'red', labels: [null, null, null, '3 m'] });
        g.segment([top[0], 0], [top[0], 27], { color: 'grey', bold: true });
        g.segment(foot, corner, { dashed: true });
        g.segment(foot, top, { color: 'orange', bold: true, label: '24 m', at: 'w' });
        g.rightAngle([foot, corner, top]);
        g.angle([corner, foot, top], { label: '68°', radius: 18 });
      },
    ),
    't-isocele': plane(
      'Un triangle ISO isocèle en I, avec IS = 8 cm et un angle de 50° en S.',
      { height: 190 },
      (g) => {
        g.points({ S: [0, 0], O: [10.28, 0], I: polar([0, 0], 8, 50) });
        g.polygon('SOI', { fill: 'teal', labels: ['?', null, null] });
        g.segment('IS', { label: '8 cm', ticks: 2 });
        g.segment('IO', { ticks: 2 });
        g.angle('OSI', { label: '50°', color: 'orange' });
      },
    ),
    't-panneau': plane(
      'Deux panneaux de 1,70 m inclinés de 35°, vus de côté et séparés par un passage de 40 cm.',
      (g) => {
        const [x, y] = polar([0, 0], 1.7, 35);
        ground(g, -0.1, 3.4);
        for (const start of [0, x + 0.4]) {
          g.segment([start, 0], [start + x, y], { color: 'blue', bold: true, label: '1,70 m', at: 'nw' });
          g.segment([start + x, 0], [start + x, y], { dashed: true });
          g.rightAngle([
            [start, 0],
            [start + x, 0],
            [start + x, y],
          ]);
        }
        g.angle(
          [
            [x, 0],
            [0, 0],
            [x, y],
          ],
          '35°',
        );
        g.dimension([x, 0], [x + 0.4, 0], { label: '40 cm', offset: -12 });
      },
    ),
    't-deux-triangles': plane(
      "ABC est rectangle en B et ACD est rectangle en C. AB = 6 cm, AD = 9 cm et l'angle BAC mesure 27°.",
      (g) => {
        const C = polar([0, 0], 6.734, 27);
        g.points({ A: [0, 0], B: [6, 0], C, D: apex([0, 0], C, 9, 5.971) });
        g.polygon('ABCD', { fill: 'teal', labels: ['6 cm', null, null, '9 cm'] });
        g.segment('AC');
        g.rightAngle('ABC');
        g.rightAngle('ACD');
        g.angle('BAC', '27°');
        g.angle('CAD', { label: '?', color: 'orange', arcs: 2 });
      },
    ),
  };
};
