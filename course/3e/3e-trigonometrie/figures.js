export default ({ plane, panels, rotate, tex }) => {
  const O = [0, 0];
  const tan = (degrees) => Math.tan((degrees * Math.PI) / 180);
  const marked = (label) => ({ color: 'orange', ...(label && { label }) });

  /** `names`: the right angle, the marked angle, the third vertex. `labels`: adjacent, hypotenuse, opposite. */
  const right = (alt, names, degrees, labels, angle, turn = 0) =>
    plane(alt, { height: 190, width: 280 }, (g) => {
      const [a, b, c] = names;
      g.points(names, rotate([[5, 0], O, [5, 5 * tan(degrees)]], O, turn));
      g.polygon(names, { fill: 'teal', labels });
      g.rightAngle(b + a + c);
      if (angle !== false) g.angle(a + b + c, marked(angle));
    });

  const sides = (angle, labels) =>
    plane({ height: 150 }, (g) => {
      g.points({ A: [5, 0], B: O, C: [5, 3] });
      g.polygon('ABC', { fill: 'teal', labels });
      g.rightAngle('BAC');
      g.angle(angle, marked());
    });

  const rounded = (value, places) => Number(value.toFixed(places));
  const onLeg = (isAdjacent, label, hypotenuse) => (isAdjacent ? [label, hypotenuse, null] : [null, hypotenuse, label]);

  const sideWanted = ({ h, a, cote }) =>
    right(
      `MNP est rectangle en M, avec NP = ${tex(h)} cm et un angle de ${a}° en N.`,
      'MNP',
      a,
      onLeg(cote === 'MN', '?', `${tex(h)} cm`),
      `${a}°`,
      180 - a,
    );

  const hypotenuseWanted = ({ c, a, cote }) =>
    right(
      `GHI est rectangle en G, avec ${cote} = ${c} cm et un angle de ${a}° en H.`,
      'GHI',
      a,
      onLeg(cote === 'GH', `${c} cm`, '?'),
      `${a}°`,
    );

  const field = ({ c, a, cote }) =>
    right(
      `ABC est rectangle en A, avec ${cote} = ${c} m et un angle de ${a}° en B.`,
      'ABC',
      a,
      onLeg(cote === 'AB', `${c} m`, null),
      `${a}°`,
      180,
    );

  const stepladder = ({ m, e }) => {
    const [leg, gap] = [m, e].map((length) => `${tex(length)} m`);
    return plane(`Un triangle isocèle de côtés ${leg}, ${leg} et ${gap}.`, { height: 200 }, (g) => {
      const corners = [O, [e / 2, rounded(Math.sqrt(m ** 2 - (e / 2) ** 2), 2)], [e, 0]];
      g.polygon(corners, { labels: [leg, leg, gap] });
      g.angle(corners, marked('?'));
    });
  };

  const aerial = ({ d, b, c }) =>
    plane('Les triangles OAB et OAC, rectangles en A. B est sur [AC].', (g) => {
      g.points({ O, A: [d, 0], B: [d, rounded(d * tan(b), 1)], C: [d, rounded(d * tan(c), 1)] });
      g.polygon('OAC', { labels: [`${d} m`, null, null] });
      g.segment('OB');
      g.segment('BC', { color: 'red', bold: true, label: '?', at: 'e' });
      g.rightAngle('OAC');
      g.angle('AOB', marked(`${b}°`));
      g.angle('AOC', { color: 'blue', label: `${c}°`, radius: 95 });
    });

  const twoTriangles = ({ c, b, h, a }) =>
    plane(`Le triangle EFG et sa hauteur [EH], avec EF = ${c} cm, FH = ${b} cm et un angle de ${a}° en G.`, (g) => {
      g.points({ F: [-b, 0], H: O, E: [0, h], G: [rounded(h / tan(a), 2), 0] });
      g.polygon('EFG', { labels: [`${c} cm`, null, '?'] });
      g.segment('FH', { label: `${b} cm`, at: 's' });
      g.segment('EH', { dashed: true });
      g.rightAngle('EHG');
      g.angle('EGH', marked(`${a}°`));
    });

  return {
    pythagore: right(
      'Le triangle ABC rectangle en A, avec AB = 4,8 cm et AC = 2 cm.',
      'ABC',
      22.6,
      ['4,8 cm', '?', '2 cm'],
      false,
    ),
    cotes: panels(
      "Dans ABC rectangle en A, [AB] est adjacent à l'angle en B et opposé à l'angle en C. [BC] est toujours l'hypoténuse.",
      {
        "Pour l'angle en B": sides('ABC', ['adjacent', 'hypoténuse', 'opposé']),
        "Pour l'angle en C": sides('ACB', ['opposé', 'hypoténuse', 'adjacent']),
      },
      { columns: 1 },
    ),
    formules: right('Le triangle EFG rectangle en E, avec EF = 8, EG = 6 et FG = 10.', 'EFG', 36.9, [8, 10, 6]),
    numerateur: right(
      'RST est rectangle en R, avec ST = 9 cm et un angle de 35° en S.',
      'RST',
      35,
      [null, '9 cm', '?'],
      '35°',
    ),
    denominateur: right(
      'KLM est rectangle en K, avec KM = 4 cm et un angle de 28° en L.',
      'KLM',
      28,
      ['?', null, '4 cm'],
      '28°',
      180,
    ),
    angle: right('UVW est rectangle en U, avec UW = 5 cm et VW = 7 cm.', 'UVW', 45.6, [null, '7 cm', '5 cm'], '?'),
    phare: plane("Le triangle OHS, rectangle en H, au-dessus du sol. OH = 40 m et l'angle en O mesure 33°.", (g) => {
      g.points({ O, H: [40, 0], S: [40, 26] });
      g.polygon('OHS', { fill: 'teal' });
      g.segment([-3, -3], [44, -3], { color: 'green', label: '40 m', at: 's' });
      g.segment([40, -3], 'S', { bold: true, color: 'red' });
      g.segment([0, -3], 'O');
      g.rightAngle('OHS');
      g.angle('HOS', marked('33°'));
    }),
    'e-bus': right(
      'BUS est rectangle en U, avec BU = 15 cm, US = 8 cm et BS = 17 cm.',
      'UBS',
      28.1,
      ['15 cm', '17 cm', '8 cm'],
      null,
      -28.1,
    ),
    'e-pignon': plane('Le triangle SAB isocèle en S et sa hauteur [SH].', (g) => {
      g.points({ A: O, B: [9, 0], S: [4.5, 3.52], H: [4.5, 0] });
      g.polygon('ABS', { ticks: [0, 1, 1] });
      g.segment('SH', { dashed: true });
      g.rightAngle('SHB');
      g.angle('BAS', marked('38°'));
      g.dimension('AB', { label: '9 m', offset: -32 });
    }),
    'e-falaise': plane('La falaise [SP] et les positions A et B du voilier, alignées avec P.', (g) => {
      g.points({ P: O, S: [0, 60], A: [66.6, 0], B: [164.8, 0] });
      g.polygon('PBS', { labels: [null, null, '60 m'] });
      g.segment('SA');
      g.rightAngle('SPB');
      g.angle('PSA', marked('48°'));
      g.angle('ASB', { label: '22°', color: 'blue', radius: 45 });
    }),
    'e-cable': right(
      'Le triangle DHA rectangle en H. [DH] est horizontal, [HA] est vertical et le câble [DA] mesure 1 700 m.',
      'HDA',
      28.1,
      [null, '1 700 m', null],
    ),
    'q-jeu': right(
      "Le triangle JEU rectangle en E. L'angle en J est marqué.",
      'EJU',
      33,
      [null, null, null],
      null,
      147,
    ),
    'q-sinus': right('ABC est rectangle en B, avec AB = 12 cm, BC = 5 cm et AC = 13 cm.', 'BAC', 22.6, [
      '12 cm',
      '13 cm',
      '5 cm',
    ]),
    'q-adjacent': sideWanted({ h: 8, a: 40, cote: 'MN' }),
    'q-hypotenuse': hypotenuseWanted({ c: 6, a: 25, cote: 'GI' }),
    't-terrain': field({ c: 18, a: 31, cote: 'AC' }),
    't-escabeau': stepladder({ m: 2, e: 1.3 }),
    't-antenne': aerial({ d: 30, b: 35, c: 47 }),
    't-deux': twoTriangles({ c: 10, b: 6, h: 8, a: 34 }),

    'angle-marque': ({ noms, tour }) =>
      right(
        `Le triangle ${noms} rectangle en ${noms[0]}. L'angle en ${noms[1]} est marqué.`,
        noms,
        36,
        [null, null, null],
        null,
        tour,
      ),
    'trois-longueurs': ({ a, o, h }) =>
      right(
        `ABC est rectangle en B, avec AB = ${a} cm, BC = ${o} cm et AC = ${h} cm.`,
        'BAC',
        (Math.atan(o / a) * 180) / Math.PI,
        [a, h, o].map((length) => `${length} cm`),
      ),
    'cote-cherche': sideWanted,
    'hypotenuse-cherchee': hypotenuseWanted,
    terrain: field,
    escabeau: stepladder,
    antenne: aerial,
    'deux-triangles': twoTriangles,
  };
};
