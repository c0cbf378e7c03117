export default ({ plane, graph, panels, reflect, rotate, translate, scale, polar, range, midpoint }) => {
  const O = [0, 0];
  const FLAG = [
    [1, 1],
    [1, 4],
    [3, 3],
    [1, 2],
  ];
  const mirrored = reflect(FLAG, O, [0, 1]);
  const guide = { dashed: true, thin: true, color: 'grey' };
  const flag = (g, points, color) => g.polygon(points, { fill: color, color });
  const pair = (g, image) => {
    flag(g, FLAG, 'orange');
    flag(g, image, 'blue');
  };

  const homothety = (alt, names, points, ratio) =>
    plane(alt, (g) => {
      const images = [...names].map((name) => `${name}'`);
      g.point('O', O);
      g.points(names, points);
      g.points(images.join(''), scale(points, O, ratio));
      images.forEach((image, i) => g.segment(ratio < 0 ? names[i] : 'O', image, guide));
      const draw = (list, color) => (points.length > 2 ? flag(g, list, color) : g.segment(list, { color, bold: true }));
      draw(names, 'orange');
      draw(images.join(''), 'blue');
    });

  const rosette = (count) =>
    plane(`Une rosace de centre O, à ${count} pétales numérotés dans le sens horaire.`, { height: 230 }, (g) => {
      for (const i of range(0, count - 1)) {
        const angle = 90 - (360 * i) / count;
        const half = 140 / count;
        g.polygon([polar(O, 0.9, angle), polar(O, 3, angle - half), polar(O, 4, angle), polar(O, 3, angle + half)], {
          fill: 'teal',
        });
        g.text(polar(O, 2.8, angle), i + 1);
      }
      g.point('O', O, { mark: 'dot' });
    });

  const quarterTurn = (alt, solved) =>
    plane(alt, { grid: [-3, 5, -1, 5], height: 210 }, (g) => {
      g.point('O', O, { at: 'sw' });
      g.point('A', [1, 0], { at: 's' });
      g.points({ B: [4, 0], C: [4, 2] });
      flag(g, 'ABC', 'orange');
      if (!solved) return;
      g.point("A'", [0, 1], { at: 'w' });
      g.points("B'C'", g.rotate('BC', 'O', 90));
      flag(g, "A'B'C'", 'blue');
    });

  const graduated = ({ a, b }) => {
    const place = (x) => `${Math.abs(x)} graduations à ${x > 0 ? 'droite' : 'gauche'} de O`;
    const [from, to] = [Math.min(a, b, 0) - 1, Math.max(a, b, 0) + 1];
    return plane(`Sur une droite, A est à ${place(a)}, et B à ${place(b)}.`, (g) => {
      g.segment([from - 0.5, 0], [to + 0.5, 0]);
      for (const x of range(from, to)) g.segment([x, -0.15], [x, 0.15], { thin: true });
      for (const [name, x] of Object.entries({ B: b, O: 0, A: a })) g.point(name, [x, 0], { mark: 'dot', at: 'n' });
    });
  };

  const written = (x, y) => `(${x} ; ${y})`.replaceAll('-', '−');
  const plotted = ({ x, y }) =>
    graph(`Le point A${written(x, y)} dans un repère d'origine O.`, { x: [-4, 4], y: [-4, 4], origin: 'O' }, (g) =>
      g.point('A', [x, y]),
    );
  const withCentre = ({ a, b, c, d }) =>
    graph(
      `Les points C${written(c, d)} et A${written(a, b)} dans un repère.`,
      { x: [-6, 6], y: [-4, 4], xTicks: 2, yTicks: 2, equal: true },
      (g) => g.points({ C: [c, d], A: [a, b] }),
    );

  return {
    rappels: panels(
      'Un drapeau et son image par une symétrie axiale, par une symétrie centrale et par une translation.',
      {
        'Symétrie axiale': plane((g) => {
          pair(g, mirrored);
          g.segment(O, [0, 5], { dashed: true });
        }),
        'Symétrie centrale': plane((g) => {
          pair(g, reflect(FLAG, [0, 2.5]));
          g.point('O', [0, 2.5]);
        }),
        Translation: plane((g) => {
          pair(g, translate(FLAG, [4, 1]));
          g.vector([1, 1], [5, 2]);
        }),
      },
      { columns: 2 },
    ),
    rotation: plane(
      'M tourne de 60° autour de O : vers la gauche dans le sens antihoraire, vers la droite dans le sens horaire.',
      (g) => {
        g.points({ O, M: [0, 4] });
        g.segment('OM', { ticks: 1 });
        for (const [end, color, label] of [
          [150, 'blue', 'antihoraire'],
          [30, 'orange', 'horaire'],
        ]) {
          g.segment('O', polar(O, 4, end), { ticks: 1, color });
          g.arc('O', 4, 90, end, { arrow: true, color, label });
          g.angle(['M', 'O', polar(O, 4, end)], { label: '60°', color });
        }
      },
    ),
    'construire-rotation': plane(
      "Le segment [AB] et son image [A'B'] par la rotation de centre O et d'angle 80°, dans le sens antihoraire.",
      (g) => {
        g.points({ O, A: [3, 0], B: [5, 1.5] });
        g.points("A'B'", g.rotate('AB', 'O', 80));
        g.path("AOA'", { ticks: 1 });
        g.arc('O', 3, 0, 80, { ...guide, arrow: true });
        g.arc('O', 5.22, 16.7, 96.7, { ...guide, arrow: true });
        g.angle("AOA'", '80°');
        g.segment('AB', { color: 'orange', bold: true });
        g.segment("A'B'", { color: 'blue', bold: true });
      },
    ),
    homothetie: homothety(
      "Le triangle ABC et son image A'B'C', deux fois plus loin de O et deux fois plus grande.",
      'ABC',
      [
        [2.5, -0.6],
        [4, 0.5],
        [2.5, 1.8],
      ],
      2,
    ),
    negatif: homothety(
      "Le triangle ABC et son image par l'homothétie de rapport −2 : elle est de l'autre côté de O, agrandie et tête en bas.",
      'ABC',
      [
        [1.5, -0.7],
        [3, 0.2],
        [1.5, 1.4],
      ],
      -2,
    ),
    'construire-homothetie': homothety(
      "Le segment [EF] et son image [E'F'], deux fois plus courte, de l'autre côté de O.",
      'EF',
      [polar(O, 6, -15), polar(O, 5, 30)],
      -0.5,
    ),
    aires: plane('Un carré et son agrandissement de rapport 3, qui contient 9 petits carrés.', { height: 160 }, (g) => {
      g.rect([0, 1], 1, 1, { fill: 'orange' });
      g.vector([1.4, 1.5], [3.6, 1.5], '$k = 3$');
      for (const x of range(4, 6)) for (const y of range(0, 2)) g.rect([x, y], 1, 1, { fill: 'blue' });
    }),
    frise: plane('Une frise de cinq drapeaux, répétés par translation.', (g) => {
      for (const i of range(0, 4)) flag(g, translate(FLAG, [3 * i, 0]), i ? 'blue' : 'orange');
      g.vector([1, 0.5], [4, 0.5]);
    }),
    rosace: rosette(5),
    'e-drapeaux': plane(
      'Le drapeau orange pointe à droite. Le 1 pointe à gauche, le 2 à droite, le 3 à gauche et tête en bas.',
      { grid: true },
      (g) => {
        flag(g, FLAG, 'orange');
        [
          [mirrored, [-1.6, 3]],
          [translate(FLAG, [0, -4]), [1.6, -1]],
          [reflect(FLAG, [0, 0.5]), [-1.6, -2]],
        ].forEach(([points, place], i) => {
          flag(g, points, 'blue');
          g.text(place, i + 1);
        });
      },
    ),
    'e-quart': quarterTurn(
      'Sur un quadrillage, A est à 1 carreau à droite de O, B à 4 carreaux à droite de O, et C à 2 carreaux au-dessus de B.',
      false,
    ),
    'e-quart-solution': quarterTurn(
      "Le triangle ABC et son image A'B'C' après un quart de tour antihoraire autour de O.",
      true,
    ),
    hexagone: plane(
      'Un hexagone régulier ABCDEF de centre O, nommé dans le sens antihoraire.',
      { height: 200 },
      (g) => {
        g.points(
          'ABCDEF',
          range(0, 5).map((i) => polar(O, 3, 60 * i)),
        );
        g.point('O', O);
        g.polygon('ABCDEF', { fill: 'teal' });
        for (const diagonal of ['AD', 'BE', 'CF']) g.segment(diagonal, { thin: true });
      },
    ),
    carrelage: plane(
      'Le carré ABCD de centre O, nommé dans le sens horaire, est partagé en 8 triangles de sommet O, numérotés dans ce sens à partir de A : 1 et 2 bordent [AB].',
      { height: 230 },
      (g) => {
        const rim = [
          [-2, 2],
          [0, 2],
          [2, 2],
          [2, 0],
          [2, -2],
          [0, -2],
          [-2, -2],
          [-2, 0],
        ];
        g.points(
          'ABCD',
          rim.filter((_, i) => i % 2 === 0),
        );
        rim.forEach((point, i) => {
          const next = rim[(i + 1) % 8];
          g.polygon([O, point, next], { fill: i % 2 ? 'amber' : 'teal' });
          g.text(scale(midpoint(point, next), O, 0.7), i + 1);
        });
        g.text(O, 'O', { box: 'white' });
      },
    ),
    'q-geste': plane(
      'Un drapeau orange pointe à droite. Un drapeau bleu de même taille pointe à gauche, tête en bas.',
      { grid: true, height: 180 },
      (g) => pair(g, reflect(FLAG, [4, 2])),
    ),
    'q-rapport': graduated({ a: 2, b: -6 }),
    'q-repere': plotted({ x: 3, y: 1 }),
    't-vitrail': rosette(10),
    't-repere': withCentre({ a: 3, b: 2, c: 1, d: 1 }),

    drapeaux: ({ geste }) => {
      const [described, image] = {
        pliage: ['pointe aussi à droite, tête en bas, juste en dessous', reflect(FLAG, O, [1, 0])],
        quart: ['a son mât couché, le sommet à droite, et pointe vers le bas', rotate(FLAG, [4, 0], -90)],
      }[geste];
      return plane(
        `Un drapeau orange pointe à droite. Un drapeau bleu de même taille ${described}.`,
        { grid: true, height: 180 },
        (g) => pair(g, image),
      );
    },
    graduations: graduated,
    'point-repere': plotted,
    'centre-repere': withCentre,
  };
};
