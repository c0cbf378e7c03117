export default ({ plane, panels, reflect, translate, rotate, triangle, polar, intersection, tex }) => {
  const O = [0, 0];
  const guide = { dashed: true, thin: true, color: 'grey' };
  const FLAG = [
    [-3, 0.5],
    [-3, 3],
    [-1.4, 2.4],
    [-3, 1.8],
  ];
  const ZED = [
    [-2, 2],
    [1, 2],
    [1, -1],
    [2, -1],
    [2, -2],
    [-1, -2],
    [-1, 1],
    [-2, 1],
  ];

  const flag = (g, points, color) => {
    g.segment(points[0], points[1], { color, bold: true });
    g.polygon(points.slice(1), { color, fill: color });
  };
  const flags = (image) =>
    plane({ height: 130 }, (g) => {
      flag(g, FLAG, 'teal');
      flag(g, image, 'orange');
      g.point('O', O);
    });
  const halves = (g, from, centre, to, ticks) => {
    g.segment(from, centre, { ticks });
    g.segment(centre, to, { ticks });
  };
  const withImage = (g, names, vertices) => {
    const images = [...names].map((name) => `${name}'`).join('');
    g.point('O', O);
    g.points(names, vertices);
    g.points(images, reflect(vertices, O));
    g.polygon(names, { fill: 'teal' });
    g.polygon(images, { fill: 'orange' });
    for (const name of names) g.segment(name, `${name}'`, guide);
  };
  const shape = (vertices, centre) =>
    plane({ height: 100 }, (g) => {
      g.polygon(vertices, { fill: 'teal' });
      if (centre) g.point(O, { mark: 'dot', color: 'red' });
    });
  const quarterTurns = (points) => [0, 90, 180, 270].map((degrees) => rotate(points, O, degrees));
  const SAIL = [
    [-4, -1],
    [-1, -1],
    [-3, 2],
  ];
  const EQUILATERAL = [90, 210, 330].map((degrees) => polar(O, 2, degrees));

  const candidates = ({ x, y, key, across, under, near }) => {
    const points = { M: [x, y], [key]: [-x, -y], [across]: [-x, y], [under]: [x, -y], [near]: [-x / 2, -y / 2] };
    const told = [...'MABCD'].map((name) => {
      const [dx, dy] = points[name];
      return `${name}, ${Math.abs(dx)} à ${dx > 0 ? 'droite' : 'gauche'} et ${Math.abs(dy)} en ${dy > 0 ? 'haut' : 'bas'}`;
    });
    return plane(`Depuis O, en carreaux : ${told.join(' ; ')}.`, { grid: true }, (g) => {
      g.points({ O, ...points });
    });
  };
  const flagPairs = ({ key, mirror, slid, far, turn }) => {
    const images = {
      [key]: [reflect(FLAG, O), 'son mât et sa toile sont tous deux en sens contraire, et il est aussi loin de O'],
      [mirror]: [reflect(FLAG, O, [0, 1]), 'son mât est dans le même sens et sa toile en sens contraire'],
      [slid]: [translate(FLAG, [4.5, -3.5]), 'son mât et sa toile sont dans le même sens'],
      [far]: [
        reflect(FLAG, [1.5, -0.25]),
        'son mât et sa toile sont tous deux en sens contraire, et il est deux fois plus loin de O',
      ],
    };
    const pair = (image) =>
      plane({ height: 170 }, (g) => {
        flag(g, rotate(FLAG, O, turn), 'teal');
        flag(g, rotate(image, O, turn), 'orange');
        g.point('O', O);
      });
    const numbered = Object.entries(images);
    return panels(
      `Sur chaque figure, deux drapeaux sont de part et d’autre de O. On compare le second au premier. ${numbered.map(([n, [, told]]) => `Figure ${n} : ${told}.`).join(' ')}`,
      Object.fromEntries(numbered.map(([n, [image]]) => [`Figure ${n}`, pair(image)])),
      { sameScale: true },
    );
  };
  const ELL = [O, [2.5, 0], [2.5, 1], [1, 1], [1, 4], [0, 4]];
  const MOTIFS = {
    rectangle: ['un rectangle non carré', [O, [4, 0], [4, 2.4], [0, 2.4]]],
    parallelogram: ['un parallélogramme penché, plus long que large', [O, [4, 0], [5.4, 2.4], [1.4, 2.4]]],
    kite: [
      'un cerf-volant, avec deux petits côtés égaux en haut et deux grands côtés égaux en bas',
      [O, [1.4, 3], [0, 4], [-1.4, 3]],
    ],
    zed: ['un Z à angles droits, aux deux bouts identiques', ZED],
    ell: ['un L aux branches inégales', ELL],
  };
  const motifs = ({ kinds }) =>
    panels(
      kinds.map((kind, i) => `Motif ${i + 1} : ${MOTIFS[kind][0]}.`).join(' '),
      Object.fromEntries(kinds.map((kind, i) => [`Motif ${i + 1}`, shape(MOTIFS[kind][1])])),
    );
  const butterfly = ({ a, o }) =>
    plane(`Les triangles OAB et OCD. Dans OAB, l’angle en A mesure ${a} degrés et l’angle en O, ${o} degrés.`, (g) => {
      const A = polar(O, 4, 160);
      const B = intersection(O, polar(O, 1, 160 + o), A, rotate(O, A, -a));
      g.points({ A, B, O, C: reflect(A, O), D: reflect(B, O) });
      g.polygon('OAB', { fill: 'teal' });
      g.polygon('OCD', { fill: 'orange' });
      g.angle('OAB', `${a}°`);
      g.angle('AOB', `${o}°`);
    });
  const outline = ({ a, b, c }) =>
    plane(
      `Le triangle ABC, avec AB = ${tex(a)} cm, AC = ${tex(b)} cm et BC = ${c} cm, complété par le point D.`,
      (g) => {
        g.points('ABC', triangle(a, b, c));
        g.point('I', g.midpoint('B', 'C'));
        g.point('D', g.reflect('A', 'I'));
        g.polygon('ABDC', { labels: [`${tex(a)} cm`, null, null, `${tex(b)} cm`] });
        g.segment('BC', { dashed: true });
        g.text(g.along('C', 'B', 0.25), `BC = ${c} cm`, { at: 'ne' });
      },
    );
  const tiling = ({ cells }) =>
    plane(
      `Une grille de 4 cases sur 4, de centre O. Cases coloriées, en comptant les lignes depuis le haut : ${cells
        .map(([x, y]) => `ligne ${4 - y}, colonne ${x + 1}`)
        .sort()
        .join(' ; ')}.`,
      { grid: [0, 4, 0, 4], height: 190 },
      (g) => {
        for (const corner of cells) g.rect(corner, 1, 1, { fill: 'purple', color: 'purple' });
        g.rect(O, 4, 4);
        g.point('O', [2, 2], { mark: 'dot', at: 'sw' });
      },
    );

  return {
    'demi-tour': plane('Un drapeau vert et son image orange, tête en bas, après un demi-tour autour de O.', (g) => {
      flag(g, FLAG, 'teal');
      flag(g, reflect(FLAG, O), 'orange');
      g.segment(FLAG[0], reflect(FLAG[0], O), guide);
      g.point('O', O);
      g.arc(O, 1.2, 170.5, -9.5, { arrow: true, color: 'purple', label: '180°' });
    }),
    point: plane("O est le milieu du segment [MM'].", (g) => {
      g.points({ M: [-3, -0.8], O, "M'": [3, 0.8] });
      halves(g, 'M', 'O', "M'", 2);
    }),
    construire: plane("La demi-droite [AO) et un arc de centre O qui la coupe en A'.", (g) => {
      g.points({ A: [-3, 1], O, "A'": [3, -1] });
      halves(g, 'A', 'O', "A'", 1);
      g.segment("A'", [4.5, -1.5]);
      g.compass('O', "A'");
    }),
    triangle: plane(
      'Sur un quadrillage, le triangle ABC et son image par la symétrie de centre O.',
      { grid: true },
      (g) => {
        withImage(g, 'ABC', [
          [-4, 1],
          [-1, 2],
          [-3, 3],
        ]);
      },
    ),
    droite: plane("La droite (AB) et son image (A'B') par rapport à O sont parallèles.", (g) => {
      g.points({ A: [-3, 1], B: [1, 2], O, "A'": [3, -1], "B'": [-1, -2] });
      g.line('AB', { color: 'teal' });
      g.line("A'B'", { color: 'orange' });
      halves(g, 'A', 'O', "A'", 1);
      halves(g, 'B', 'O', "B'", 2);
    }),
    justifier: plane('Le triangle RST, rectangle en R, et son symétrique par rapport à O.', (g) => {
      withImage(g, 'RST', [
        [-5, 2.5],
        [-1, 2.5],
        [-5, -0.5],
      ]);
      g.rightAngle('SRT');
      g.segment('RS', '4 cm');
      g.segment('RT', '3 cm');
    }),
    centres: panels('Un rectangle et un motif en Z avec leur centre ; un triangle équilatéral, sans centre.', {
      'Un centre,\ndeux axes': shape(
        [
          [-2, -1.2],
          [2, -1.2],
          [2, 1.2],
          [-2, 1.2],
        ],
        true,
      ),
      'Un centre,\naucun axe': shape(ZED, true),
      'Pas de centre,\ntrois axes': shape(EQUILATERAL),
    }),
    trouver: plane(
      'Un logo ABCDEFGH en forme de Z sur un quadrillage. O est le milieu de [AE].',
      { grid: true },
      (g) => {
        g.points('ABCDEFGH', ZED);
        g.polygon('ABCDEFGH', { fill: 'purple' });
        g.segment('AE', guide);
        g.point('O', O);
      },
    ),
    voile: plane(
      'Le triangle DEF sur un quadrillage. Depuis O, D est 4 carreaux à gauche et 1 plus bas ; E, 1 carreau à gauche et 1 plus bas ; F, 3 carreaux à gauche et 2 plus haut.',
      { grid: [-5, 5, -3, 3] },
      (g) => {
        g.points('DEF', SAIL);
        g.polygon('DEF', { fill: 'teal' });
        g.point('O', O);
      },
    ),
    'voile-corrige': plane('Le triangle DEF et son image par rapport à O.', { grid: true }, (g) =>
      withImage(g, 'DEF', SAIL),
    ),
    etang: plane(
      'A et B sont de part et d’autre d’un étang. [AC] et [BD] ont le même milieu O, et CD mesure 46 m.',
      (g) => {
        g.ellipse([-0.5, 2.2], 1.6, 0.7, { fill: 'blue', color: 'blue' });
        g.points({ A: [-3, 2.2], B: [2, 2.2], O, C: [3, -2.2], D: [-2, -2.2] });
        halves(g, 'A', 'O', 'C', 1);
        halves(g, 'B', 'O', 'D', 2);
        g.segment('AB', guide);
        g.segment('CD', '46 m');
      },
    ),
    candidats: plane(
      'Depuis O : M est 4 carreaux à gauche et 2 en haut ; A, 4 à droite et 2 en haut ; B, 4 à gauche et 2 en bas ; C, 4 à droite et 2 en bas ; D, 2 à droite et 1 en bas.',
      { grid: true },
      (g) => {
        g.points({ M: [-4, 2], O, A: [4, 2], B: [-4, -2], C: [4, -2], D: [2, -1] });
      },
    ),
    paires: panels(
      'Sur chaque figure, un drapeau debout, à gauche de O et un peu plus haut, flotte vers la droite. Un second drapeau est à droite de O. Figure 1 : il est debout, à la même hauteur que le premier, et flotte vers la gauche. Figure 2 : il est debout, plus bas que O, et flotte vers la droite. Figure 3 : il est tête en bas, plus bas que O, aussi loin de O que le premier, et flotte vers la gauche. Figure 4 : comme sur la figure 3, mais deux fois plus loin de O.',
      {
        'Figure 1': flags(reflect(FLAG, O, [0, 1])),
        'Figure 2': flags(translate(FLAG, [4.5, -3.5])),
        'Figure 3': flags(reflect(FLAG, O)),
        'Figure 4': flags(reflect(FLAG, [1.5, -0.25])),
      },
      { sameScale: true },
    ),
    motifs: panels(
      'Motif 1 : un triangle équilatéral. Motif 2 : un moulinet à quatre ailes identiques, toutes tournées dans le même sens. Motif 3 : une croix à quatre branches égales. Motif 4 : un L aux branches inégales.',
      {
        'Motif 1': shape(EQUILATERAL),
        'Motif 2': plane({ height: 100 }, (g) => {
          for (const wing of quarterTurns([O, [2, 0], [2, 1.2]])) g.polygon(wing, { fill: 'teal' });
        }),
        'Motif 3': shape(
          quarterTurns([
            [3, -1],
            [3, 1],
            [1, 1],
          ]).flat(),
        ),
        'Motif 4': shape(ELL),
      },
    ),
    papillon: butterfly({ a: 75, o: 43 }),
    contour: outline({ a: 6, b: 4.5, c: 7 }),
    carrelage: tiling({
      cells: [
        [0, 3],
        [3, 0],
        [1, 3],
        [0, 1],
        [2, 2],
      ],
    }),
    'points-candidats': candidates,
    drapeaux: flagPairs,
    'series-de-motifs': motifs,
    papillons: butterfly,
    contours: outline,
    carrelages: tiling,
  };
};
