export default ({ plane, space, panels, polar, range }) => {
  /** Outlines a shape and redraws the unit squares of its frame over the fill. */
  const onGrid = (g, corners, fill, [width, height]) => {
    g.polygon(corners, { fill, stroke: false });
    range(0, width).forEach((x) => g.segment([x, 0], [x, height], { color: 'grey', thin: true }));
    range(0, height).forEach((y) => g.segment([0, y], [width, y], { color: 'grey', thin: true }));
    g.polygon(corners, { color: fill, bold: true });
  };
  const gridPanel = (corners, fill, frame) => plane((g) => onGrid(g, corners, fill, frame));
  const box = (x, y, width, height) => [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];

  /** A flat view, top row first; `#` is a square. */
  const view = (...rows) =>
    plane((g) =>
      rows.forEach((row, y) => [...row].forEach((cell, x) => cell === '#' && g.rect([x, -y], 1, 1, { fill: 'blue' }))),
    );
  const block = (width, depth, height) => Array.from({ length: depth }, () => Array(width).fill(height));
  const stackPanel = (piles) => space((g) => g.cubes(piles));
  const stack = (alt, piles) => space(alt, { height: 190 }, (g) => g.cubes(piles));
  const squarePyramid = () => space((g) => g.pyramid(box(0, 0, 3, 3), 3.5, { fill: 'amber' }));
  const cube = () => space((g) => g.cuboid(3, 3, 3, { fill: 'teal' }));
  const halfCircle = (center, from, to) => range(0, 20).map((i) => polar(center, 1, from + ((to - from) * i) / 20));

  const house = ({ width, walls, roof }) =>
    plane(
      `Sur un quadrillage, un rectangle de ${width} carreaux sur ${walls}, surmonté d'un toit fait de ${roof * (width - roof - 1)} carreaux entiers et de ${2 * roof} demi-carreaux.`,
      { height: 210 },
      (g) =>
        onGrid(
          g,
          [
            [1, 1],
            [width + 1, 1],
            [width + 1, walls + 1],
            ...[...new Set([width + 1 - roof, 1 + roof])].map((x) => [x, walls + roof + 1]),
            [1, walls + 1],
          ],
          'orange',
          [width + 2, walls + roof + 2],
        ),
    );

  const fullBlock = ({ a, b, h }) =>
    stack(`Un pavé de ${a} cubes de long, ${b} cubes de large et ${h} cubes de haut.`, block(a, b, h));

  const columnsView = (heights) =>
    view(
      ...range(1, Math.max(...heights))
        .reverse()
        .map((level) => heights.map((height) => (height >= level ? '#' : '.'))),
    );

  const fourViews = ({ back, front, order }) => {
    const face = back.map((height, x) => Math.max(height, front[x]));
    const columns = (heights) => [`colonnes de ${heights.join(', ')} carrés`, columnsView(heights)];
    const views = {
      face: columns(face),
      derriere: columns(face.toReversed()),
      droite: columns([Math.max(...front), Math.max(...back)]),
      dessus: [
        `${back.length} carrés au-dessus de ${front.filter(Boolean).length}`,
        view(...[back, front].map((row) => row.map((height) => (height ? '#' : '.')))),
      ],
    };
    const described = order.map((name, i) => `Dessin ${i + 1} : ${views[name][0]}.`).join(' ');
    return panels(
      `Tout est décrit de gauche à droite. L'assemblage : piles de hauteurs ${back.join(', ')} à l'arrière et ${front.join(', ')} à l'avant. ${described}`,
      {
        Assemblage: stackPanel([back, front]),
        ...Object.fromEntries(order.map((name, i) => [`Dessin ${i + 1}`, views[name][1]])),
      },
      { columns: 3, sameScale: true },
    );
  };

  const cardboard = ({ a, b, c }) =>
    plane(`Un rectangle de ${a} cm sur ${b} cm, percé d'un trou carré de ${c} cm de côté.`, { height: 200 }, (g) => {
      g.rect([0, 0], a, b, { fill: 'amber', labels: [`${a} cm`, `${b} cm`, null, null] });
      g.rect([2, 2.5], c, c, { fill: 'white', labels: [`${c} cm`, null, null, null] });
    });

  const puzzlePiece = ({ a, b }) =>
    plane(
      `Un rectangle de ${a} carreaux sur ${b}, creusé à gauche d'un demi-disque et prolongé à droite par un demi-disque identique.`,
      (g) =>
        onGrid(
          g,
          [
            [1, 1],
            [a + 1, 1],
            ...halfCircle([a + 1, 3], -90, 90),
            [a + 1, b + 1],
            [1, b + 1],
            ...halfCircle([1, 3], 90, -90),
          ],
          'purple',
          [a + 3, b + 2],
        ),
    );

  const livingRoom = ({ a, b, c, d }) =>
    plane(`Un salon en L : ${a} m en bas, ${d} m à droite, ${c} m en haut et ${b} m à gauche.`, (g) => {
      g.polygon(
        [
          [0, 0],
          [a, 0],
          [a, d],
          [c, d],
          [c, b],
          [0, b],
        ],
        {
          fill: 'amber',
          labels: [`${a} m`, `${d} m`, null, null, `${c} m`, `${b} m`],
        },
      );
    });

  const pilePlan = ({ back, front }) =>
    plane(
      `Six cases. Rangée arrière : ${back.join(', ')}. Rangée avant : ${front.join(', ')}.`,
      { height: 180 },
      (g) => {
        [front, back].forEach((row, y) =>
          row.forEach((height, x) => g.rect([x, y], 1, 1, { fill: 'blue', label: String(height) })),
        );
        g.vector([1.5, -0.9], [1.5, -0.15], { label: 'de face', at: 'e' });
      },
    );

  const twoBlocks = ({ a, b, h, c }) =>
    panels(
      `Le solide 1 est un pavé de ${a} cubes de long, ${b} de large et ${h} de haut. Le solide 2 compte ${c} cubes le long de chaque arête.`,
      { 'Solide 1': stackPanel(block(a, b, h)), 'Solide 2': stackPanel(block(c, c, c)) },
      { sameScale: true },
    );

  return {
    bateau: plane('Sur un quadrillage, une figure faite de 8 carreaux entiers et de 4 demi-carreaux.', (g) =>
      onGrid(
        g,
        [
          [2, 1],
          [6, 1],
          [7, 2],
          [6, 3],
          [2, 3],
          [1, 2],
        ],
        'teal',
        [8, 4],
      ),
    ),
    decoupage: panels(
      'La figure 1 est un quadrilatère penché, avec un triangle orange à droite. La figure 2 est un rectangle de 4 carreaux sur 2, avec ce triangle à gauche.',
      {
        'Figure 1': plane((g) => {
          onGrid(
            g,
            [
              [0, 0],
              [4, 0],
              [4, 2],
              [2, 2],
            ],
            'teal',
            [6, 2],
          );
          g.polygon(
            [
              [4, 0],
              [6, 2],
              [4, 2],
            ],
            { fill: 'orange', color: 'orange', bold: true },
          );
        }),
        'Figure 2': plane((g) => {
          onGrid(
            g,
            [
              [0, 0],
              [4, 0],
              [4, 2],
              [2, 2],
            ],
            'teal',
            [6, 2],
          );
          g.polygon(
            [
              [0, 0],
              [2, 2],
              [0, 2],
            ],
            { fill: 'orange', color: 'orange', bold: true },
          );
        }),
      },
      { columns: 1, sameScale: true },
    ),
    'meme-perimetre': plane('Un carré de 3 carreaux de côté et un rectangle de 5 carreaux sur 1.', (g) => {
      g.rect([5, 2], 5, 1, { fill: 'orange', color: 'orange', bold: true });
      onGrid(g, box(1, 1, 3, 3), 'teal', [11, 5]);
    }),
    'rectangle-pave': plane('Un rectangle de 5 cm sur 3 cm, recouvert de 3 rangées de 5 carrés de 1 cm².', (g) => {
      onGrid(g, box(0, 0, 5, 3), 'teal', [5, 3]);
      g.rect([0, 2], 1, 1, { fill: 'orange', label: '1 cm²' });
      g.dimension([0, 0], [5, 0], '5 cm');
      g.dimension([5, 0], [5, 3], '3 cm');
    }),
    'metre-carre': plane('Un carré de 1 m de côté, partagé en 10 rangées de 10 carrés de 1 dm².', (g) => {
      onGrid(g, box(0, 0, 10, 10), 'teal', [10, 10]);
      g.rect([9, 0], 1, 1, { fill: 'orange', color: 'orange', bold: true });
      g.text([10.1, 0.5], '1 dm²', { at: 'e', color: 'orange' });
      g.dimension([0, 0], [10, 0], '1 m = 10 dm');
      g.dimension([0, 10], [0, 0], '1 m');
    }),
    terrasse: plane("Un rectangle de 7 m sur 2 m, surmonté à gauche d'un carré de 3 m de côté.", (g) => {
      g.rect([0, 0], 7, 2, { fill: 'teal', labels: ['7 m', '2 m', null, null] });
      g.rect([0, 2], 3, 3, { fill: 'orange', labels: [null, null, '3 m', '3 m'] });
    }),
    solides: panels(
      'Un cube, un pavé droit, un prisme droit, une pyramide, un cylindre, un cône et une boule.',
      {
        Cube: cube(),
        'Pavé droit': space((g) => g.cuboid(4.5, 3, 2, { fill: 'teal' })),
        'Prisme droit': space((g) =>
          g.prism(
            [
              [0, 0],
              [3, 0],
              [1, 3],
            ],
            3,
            { fill: 'blue' },
          ),
        ),
        Pyramide: squarePyramid(),
        Cylindre: space((g) => g.cylinder(1.5, 3.5, { fill: 'purple' })),
        Cône: space((g) => g.cone(1.5, 3.5, { fill: 'orange' })),
        Boule: space((g) => g.sphere(2, { fill: 'green' })),
      },
      { columns: 3, sameScale: true },
    ),
    vues: panels(
      "Un assemblage : à l'arrière, des piles de 2, 1 et 1 cubes ; à l'avant, un cube à gauche. Vue de face : des colonnes de 2, 1 et 1 carrés. Vue de dessus : une rangée de 3 carrés et, en bas à gauche, un carré. Vue de droite : des colonnes de 1 et 2 carrés.",
      {
        Assemblage: stackPanel([
          [2, 1, 1],
          [1, 0, 0],
        ]),
        'Vue de face': view('#..', '###'),
        'Vue de dessus': view('###', '#..'),
        'Vue de droite': view('.#', '##'),
      },
      { sameScale: true },
    ),
    'meme-volume': panels(
      'Une barre de 4 cubes, et un assemblage de 3 cubes surmontés du quatrième.',
      [stackPanel([[1, 1, 1, 1]]), stackPanel([[1, 2, 1]])],
      { sameScale: true },
    ),
    empilement: stack("Neuf piles de cubes : 3, 2 et 1 à l'arrière ; 2, 2 et 1 au milieu ; 1, 1 et 1 à l'avant.", [
      [3, 2, 1],
      [2, 2, 1],
      [1, 1, 1],
    ]),
    'trois-figures': panels(
      'Trois figures sur quadrillage : un L épais de 1 carreau, haut de 4 et long de 4 ; un carré posé sur la pointe, de 4 carreaux et 8 demi-carreaux ; une figure de 5 carreaux et 2 demi-carreaux.',
      {
        'Figure 1': gridPanel(
          [
            [0, 0],
            [4, 0],
            [4, 1],
            [1, 1],
            [1, 4],
            [0, 4],
          ],
          'teal',
          [4, 4],
        ),
        'Figure 2': gridPanel(
          [
            [2, 0],
            [4, 2],
            [2, 4],
            [0, 2],
          ],
          'orange',
          [4, 4],
        ),
        'Figure 3': gridPanel(
          [
            [0, 1],
            [4, 1],
            [2, 3],
            [0, 3],
          ],
          'purple',
          [4, 4],
        ),
      },
      { sameScale: true },
    ),
    'lettre-t': plane(
      'Une lettre T haute de 9 cm. Sa barre mesure 8 cm sur 2 cm et son pied est large de 3 cm.',
      (g) => {
        g.polygon(
          [
            [2.5, 0],
            [5.5, 0],
            [5.5, 7],
            [8, 7],
            [8, 9],
            [0, 9],
            [0, 7],
            [2.5, 7],
          ],
          {
            fill: 'purple',
            labels: ['3 cm', null, null, '2 cm', '8 cm', null, null, null],
          },
        );
        g.dimension([-0.7, 0], [-0.7, 9], { label: '9 cm', offset: 0, at: 'w' });
      },
    ),
    gradins: stack("Cinq piles de cubes : 3, 3 et 1 à l'arrière ; 2 et 2 à l'avant, à gauche.", [
      [3, 3, 1],
      [2, 2, 0],
    ]),
    'gradins-vues': panels(
      'De face : des colonnes de 3, 3 et 1 carrés. De dessus : une rangée de 3 carrés derrière une rangée de 2.',
      { 'Vue de face': view('##.', '##.', '###'), 'Vue de dessus': view('###', '##.') },
      { sameScale: true },
    ),
    'grand-cube': stack('Un grand cube qui compte 4 petits cubes le long de chaque arête.', block(4, 4, 4)),
    tente: space('Un solide qui a deux faces triangulaires et trois faces rectangulaires.', { height: 170 }, (g) =>
      g.prism(
        [
          [0, 0, 0],
          [0, 3, 0],
          [0, 1.5, 2.6],
        ],
        [5, 0, 0],
        { fill: 'green' },
      ),
    ),
    maison: house({ width: 4, walls: 2, roof: 2 }),
    'maison-variable': house,
    pave: fullBlock({ a: 4, b: 3, h: 2 }),
    'pave-variable': fullBlock,
    'carre-coupe': plane(
      'Un carré coupé selon une diagonale, puis ses deux moitiés réunies en un grand triangle.',
      (g) => {
        g.polygon(
          [
            [0, 0],
            [3, 0],
            [3, 3],
          ],
          { fill: 'teal' },
        );
        g.polygon(
          [
            [0, 0],
            [3, 3],
            [0, 3],
          ],
          { fill: 'orange' },
        );
        g.vector([3.5, 1.5], [5, 1.5]);
        g.polygon(
          [
            [5, 0],
            [8, 0],
            [8, 3],
          ],
          { fill: 'teal' },
        );
        g.polygon(
          [
            [8, 0],
            [11, 0],
            [8, 3],
          ],
          { fill: 'orange' },
        );
      },
    ),
    'choisir-vue': panels(
      "Tout est décrit de gauche à droite. L'assemblage : piles de 3, 2 et 1 cubes à l'arrière, de 1 et 1 à l'avant. Dessin 1 : 3 carrés au-dessus de 2. Dessin 2 : colonnes de 1, 2 et 3 carrés. Dessin 3 : colonnes de 3, 2 et 1. Dessin 4 : colonnes de 1 et 3.",
      {
        Assemblage: stackPanel([
          [3, 2, 1],
          [1, 1, 0],
        ]),
        'Dessin 1': view('###', '##.'),
        'Dessin 2': view('..#', '.##', '###'),
        'Dessin 3': view('#..', '##.', '###'),
        'Dessin 4': view('.#', '.#', '##'),
      },
      { columns: 3, sameScale: true },
    ),
    coin: stack("Six piles de cubes : 3, 2 et 1 à l'arrière ; 2 et 1 au milieu ; 1 à l'avant.", [
      [3, 2, 1],
      [2, 1, 0],
      [1, 0, 0],
    ]),
    carton: cardboard({ a: 10, b: 7, c: 3 }),
    'carton-variable': cardboard,
    squelettes: panels('Une pyramide à base carrée et un cube.', [squarePyramid(), cube()], { sameScale: true }),
    encoche: panels(
      'La figure 1 est un rectangle de 4 carreaux sur 3. La figure 2 est ce rectangle, creusé au milieu du haut par un carré de 2 carreaux de côté.',
      {
        'Figure 1': gridPanel(box(0, 0, 4, 3), 'teal', [4, 3]),
        'Figure 2': gridPanel(
          [
            [0, 0],
            [4, 0],
            [4, 3],
            [3, 3],
            [3, 1],
            [1, 1],
            [1, 3],
            [0, 3],
          ],
          'orange',
          [4, 3],
        ),
      },
      { sameScale: true },
    ),
    puzzle: puzzlePiece({ a: 5, b: 4 }),
    'puzzle-variable': puzzlePiece,
    salon: livingRoom({ a: 8, b: 6, c: 5, d: 3 }),
    'salon-variable': livingRoom,
    'plan-piles': pilePlan({ back: [4, 1, 3], front: [2, 2, 1] }),
    'plan-piles-variable': pilePlan,
    'deux-solides': twoBlocks({ a: 5, b: 2, h: 2, c: 3 }),
    'deux-solides-variable': twoBlocks,
    'a-completer': stack("Huit piles de cubes : 3, 3, 2 et 2 à l'arrière ; 2, 1, 1 et 1 à l'avant.", [
      [3, 3, 2, 2],
      [2, 1, 1, 1],
    ]),
    'solide-pointu': space(
      'Un solide qui a une base rectangulaire et quatre faces triangulaires de même sommet.',
      { height: 170 },
      (g) => g.pyramid(box(0, 0, 4, 3), 3.2, { fill: 'amber' }),
    ),
    'solide-arrondi': space(
      'Un solide qui a deux bases en forme de disque, reliées par une surface courbe.',
      { height: 170 },
      (g) => g.cylinder(2.4, 1.8, { fill: 'purple' }),
    ),
    'quatre-vues': fourViews,
    piles: ({ rows }) =>
      stack(
        `Des piles de cubes. Leurs hauteurs, par rangée, de l'arrière vers l'avant : ${rows.map((row) => row.filter(Boolean).join(', ')).join(' ; ')}.`,
        rows,
      ),
    'pyramide-et-prisme': panels(
      'Une pyramide à base carrée et un prisme droit à base triangulaire.',
      [
        squarePyramid(),
        space((g) =>
          g.prism(
            [
              [0, 0],
              [3, 0],
              [1, 3],
            ],
            3,
            { fill: 'blue' },
          ),
        ),
      ],
      { sameScale: true },
    ),
    'coin-enleve': panels(
      'La figure 1 est un rectangle de 5 carreaux sur 3. La figure 2 est ce rectangle, privé dans un coin d’un carré de 2 carreaux de côté.',
      {
        'Figure 1': gridPanel(box(0, 0, 5, 3), 'teal', [5, 3]),
        'Figure 2': gridPanel(
          [
            [0, 0],
            [5, 0],
            [5, 1],
            [3, 1],
            [3, 3],
            [0, 3],
          ],
          'orange',
          [5, 3],
        ),
      },
      { sameScale: true },
    ),
    'deux-rectangles': panels(
      'La figure 1 est un rectangle de 4 carreaux sur 3. La figure 2 est un rectangle de 6 carreaux sur 2.',
      {
        'Figure 1': gridPanel(box(0, 0, 4, 3), 'teal', [6, 3]),
        'Figure 2': gridPanel(box(0, 0, 6, 2), 'orange', [6, 3]),
      },
      { sameScale: true },
    ),
  };
};
