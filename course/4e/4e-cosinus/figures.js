export default ({ plane, panels, polar, rotate, apex, projection, tex }) => {
  /** A right triangle, named from the marked angle, then the right angle, then the third vertex. */
  const rightTriangle = (g, names, degrees, { turn = 0, labels, angle = `${degrees}°`, fill = 'teal', mark } = {}) => {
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
    if (mark !== null)
      g.angle(mark ?? right + marked + third, angle ? { label: angle, color: 'orange' } : { color: 'orange' });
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

  const rounded = (value, places = 2) => Number(value.toFixed(places));
  const ground = (g, from, to) => g.segment([from, 0], [to, 0], { color: 'grey', bold: true });

  const withHeight = ({ u, v, w, mark, turn }) =>
    plane(`Un triangle ${v + u + w} rectangle en ${v}, et sa hauteur [${v}H].`, (g) => {
      rightTriangle(g, u + v + w, 33, { turn, mark: null, angle: null });
      g.point('H', g.projection(v, u, w));
      g.angle(mark, { color: 'orange' });
      g.segment(`${v}H`);
      g.rightAngle(`${v}H${u}`);
    });

  const threeSides = ({ a, b, c, mark, turn }) => {
    const degrees = rounded((Math.acos(a / c) * 180) / Math.PI);
    return plane(`Un triangle UVW rectangle en V, avec UV = ${a} cm, VW = ${b} cm et UW = ${c} cm.`, (g) => {
      rightTriangle(g, 'UVW', degrees, {
        turn,
        mark,
        labels: [a, b, c].map((side) => `${side} cm`),
        angle: null,
        fill: 'blue',
      });
    });
  };

  const adjacentSought = ({ h, angle, turn = -angle }) =>
    plane(`Un triangle PIN rectangle en I, avec PN = ${h} cm et un angle de ${angle}° en P.`, { height: 180 }, (g) => {
      rightTriangle(g, 'PIN', angle, { turn, labels: ['?', null, `${h} cm`] });
    });

  const hypotenuseSought = ({ a, angle }) =>
    plane(`Un triangle BEC rectangle en E, avec BE = ${a} cm et un angle de ${angle}° en B.`, (g) => {
      rightTriangle(g, 'BEC', angle, { turn: 90, labels: [`${a} cm`, null, '?'], fill: 'blue' });
    });

  const plank = ({ h, gap }) => {
    const x = gap / 100;
    return plane(
      `Une planche de ${tex(h)} m contre un mur vertical. Son pied est à ${gap} cm du mur, sur un sol horizontal.`,
      { height: 240 },
      (g) => {
        const [foot, corner, top] = [
          [0, 0],
          [x, 0],
          [x, rounded(Math.sqrt(h ** 2 - x ** 2))],
        ];
        ground(g, -0.5, x);
        g.segment(corner, [x, h + 0.1], { color: 'grey', bold: true, label: 'mur', at: 'e' });
        g.segment(foot, top, { color: 'orange', bold: true, label: `${tex(h)} m`, at: 'w' });
        g.segment(foot, corner, { label: `${gap} cm`, at: 's' });
        g.rightAngle([foot, corner, top]);
        g.angle([corner, foot, top], { label: '?', radius: 16 });
      },
    );
  };

  const escalator = ({ h, angle }) => {
    const [x, y] = polar([0, 0], h, angle).map((value) => rounded(value));
    return plane(
      `Un escalator de ${h} m incliné de ${angle}°. C'est l'hypoténuse d'un triangle rectangle dont on cherche le côté vertical.`,
      { height: 170 },
      (g) => {
        const corners = [
          [0, 0],
          [x, 0],
          [x, y],
        ];
        g.polygon(corners, { fill: 'grey', labels: [null, '?', `${h} m`] });
        g.rightAngle(corners);
        g.angle([corners[1], corners[0], corners[2]], { label: `${angle}°`, color: 'orange' });
      },
    );
  };

  const river = ({ width, angle }) =>
    plane(
      `Un triangle DAB rectangle en A. D est sur une rive, A et B sur la rive opposée. DA = ${width} m et l’angle en D mesure ${angle}°.`,
      { height: 220 },
      (g) => {
        g.rect([-60, 0], 105, 80, { fill: 'blue', stroke: false });
        g.points({ D: [0, 0], A: [0, 80], B: [-rounded(80 * Math.tan((angle * Math.PI) / 180), 1), 80] });
        g.segment([-60, 80], [45, 80], { color: 'grey' });
        ground(g, -60, 45);
        g.segment('DA', { dashed: true, label: `${width} m`, at: 'e' });
        g.segment('DB', { color: 'orange', bold: true });
        g.rightAngle('DAB');
        g.angle('ADB', `${angle}°`);
      },
    );

  const fireLadder = ({ h, angle }) =>
    plane(
      `Une échelle de ${h} m, inclinée de ${angle}° sur l'horizontale, part d'un camion de 3 m de haut et s'appuie sur un mur.`,
      (g) => {
        const foot = [0, 3];
        const top = polar(foot, h, angle);
        const corner = [top[0], 3];
        ground(g, -8, Math.ceil(top[0]) + 3);
        g.rect([-7, 0], 8, 3, { fill: 'red', labels: [null, null, null, '3 m'] });
        g.segment([top[0], 0], [top[0], h + 3], { color: 'grey', bold: true });
        g.segment(foot, corner, { dashed: true });
        g.segment(foot, top, { color: 'orange', bold: true, label: `${h} m`, at: 'w' });
        g.rightAngle([foot, corner, top]);
        g.angle([corner, foot, top], { label: `${angle}°`, radius: 18 });
      },
    );

  const isosceles = ({ h, angle }) => {
    const I = polar([0, 0], h, angle);
    return plane(
      `Un triangle ISO isocèle en I, avec IS = ${h} cm et un angle de ${angle}° en S.`,
      { height: 190 },
      (g) => {
        g.points({ S: [0, 0], O: [rounded(2 * I[0]), 0], I });
        g.polygon('SOI', { fill: 'teal', labels: ['?', null, null] });
        g.segment('IS', { label: `${h} cm`, ticks: 2 });
        g.segment('IO', { ticks: 2 });
        g.angle('OSI', { label: `${angle}°`, color: 'orange' });
      },
    );
  };

  const solarPanels = ({ h, angle, gap }) => {
    const length = `${h.toFixed(2).replace('.', ',')} m`;
    return plane(
      `Deux panneaux de ${length} inclinés de ${angle}°, vus de côté et séparés par un passage de ${gap} cm.`,
      (g) => {
        const [x, y] = polar([0, 0], h, angle);
        ground(g, -0.1, rounded(2 * x + gap / 100 + 0.2, 1));
        for (const start of [0, x + gap / 100]) {
          g.segment([start, 0], [start + x, y], { color: 'blue', bold: true, label: length, at: 'nw' });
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
          `${angle}°`,
        );
        g.dimension([x, 0], [x + gap / 100, 0], { label: `${gap} cm`, offset: -12 });
      },
    );
  };

  const twoTriangles = ({ a, angle, h }) => {
    const shared = rounded(a / Math.cos((angle * Math.PI) / 180), 3);
    return plane(
      `ABC est rectangle en B et ACD est rectangle en C. AB = ${a} cm, AD = ${h} cm et l'angle BAC mesure ${angle}°.`,
      (g) => {
        const C = polar([0, 0], shared, angle);
        g.points({ A: [0, 0], B: [a, 0], C, D: apex([0, 0], C, h, rounded(Math.sqrt(h ** 2 - shared ** 2), 3)) });
        g.polygon('ABCD', { fill: 'teal', labels: [`${a} cm`, null, null, `${h} cm`] });
        g.segment('AC');
        g.rightAngle('ABC');
        g.rightAngle('ACD');
        g.angle('BAC', `${angle}°`);
        g.angle('CAD', { label: '?', color: 'orange', arcs: 2 });
      },
    );
  };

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
    'q-lire': threeSides({ a: 12, b: 5, c: 13, turn: 180 }),
    'trois-cotes': threeSides,
    'q-dix': adjacentSought({ h: 10, angle: 32 }),
    adjacents: adjacentSought,
    'q-cinq': hypotenuseSought({ a: 5, angle: 63 }),
    hypotenuses: hypotenuseSought,
    'q-planche': plank({ h: 2, gap: 50 }),
    planches: plank,
    'q-escalator': escalator({ h: 14, angle: 30 }),
    escalators: escalator,
    't-hauteur': withHeight({ u: 'F', v: 'E', w: 'G', mark: 'EFG', turn: 147 }),
    hauteurs: withHeight,
    't-fleuve': river({ width: 80, angle: 24 }),
    fleuves: river,
    't-pompiers': fireLadder({ h: 24, angle: 68 }),
    echelles: fireLadder,
    't-isocele': isosceles({ h: 8, angle: 50 }),
    isoceles: isosceles,
    't-panneau': solarPanels({ h: 1.7, angle: 35, gap: 40 }),
    panneaux: solarPanels,
    't-deux-triangles': twoTriangles({ a: 6, angle: 27, h: 9 }),
    'triangles-accoles': twoTriangles,
  };
};
