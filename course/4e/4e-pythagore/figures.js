export default ({ plane, panels, numberLine, rotate, apex, triangle, tex }) => {
  /** A right triangle: the middle name is the right angle, turned by `turn` degrees. */
  const rightTriangle = (g, names, first, second, { turn = 0, labels, fill = 'teal' } = {}) => {
    g.points(
      names,
      rotate(
        [
          [first, 0],
          [0, 0],
          [0, second],
        ],
        [0, 0],
        turn,
      ),
    );
    g.polygon(names, labels ? { fill, labels } : { fill });
    g.rightAngle(names);
  };

  /** The square to the left of P→Q. */
  const squareOn = (P, Q) => [P, Q, rotate(P, Q, -90), rotate(Q, P, 90)];

  const threeSquares = (g, a, b, [below, left, slanted]) => {
    g.polygon(squareOn([a, 0], [0, 0]), { fill: 'blue', label: below });
    g.polygon(squareOn([0, 0], [0, b]), { fill: 'teal', label: left });
    g.polygon(squareOn([0, b], [a, 0]), { fill: 'orange', label: slanted });
    g.rightAngle([
      [a, 0],
      [0, 0],
      [0, b],
    ]);
  };

  const ground = (g, from, to) => g.segment([from, 0], [to, 0], { color: 'grey', bold: true });

  const withHeight = ({ top, left, right, end, turn }) =>
    plane(
      `Un triangle ${top + left + right}. Le point H de [${left + right}] est le pied de la hauteur issue de ${top}.`,
      (g) => {
        g.points(
          `${top + left + right}H`,
          rotate(
            [
              [2, 3],
              [0, 0],
              [6.5, 0],
              [2, 0],
            ],
            [0, 0],
            turn,
          ),
        );
        g.polygon(`${top}H${end}`, { fill: 'teal' });
        g.polygon(top + left + right);
        g.rightAngle(`${top}H${end}`);
      },
    );

  const twoLegs = ({ a, b }) =>
    plane(`Un triangle ABC rectangle en B, avec AB = ${a} cm et BC = ${b} cm.`, { height: 180 }, (g) => {
      rightTriangle(g, 'CBA', b, a, { turn: 90, labels: [`${b} cm`, `${a} cm`, '?'], fill: 'blue' });
    });

  const slide = ({ h, cm, b }) =>
    plane(
      `Un toboggan de ${tex(h)} m forme un triangle rectangle avec le sol et son échelle verticale de ${cm} cm.`,
      { height: 180 },
      (g) => {
        ground(g, -0.3, b + 0.4);
        g.polygon(
          [
            [0, 0],
            [b, 0],
            [0, cm / 100],
          ],
          { labels: ['?', `${tex(h)} m`, `${cm} cm`] },
        );
        g.segment([b, 0], [0, cm / 100], { color: 'orange', bold: true });
        g.rightAngle([
          [b, 0],
          [0, 0],
          [0, cm / 100],
        ]);
      },
    );

  const squareAreas = ({ large, small }) =>
    plane(
      `Trois carrés construits sur les côtés d'un triangle rectangle. Le plus grand a une aire de ${large} cm², le plus petit de ${small} cm².`,
      (g) => {
        threeSquares(g, Math.sqrt(large - small), Math.sqrt(small), ['?', `${small} cm²`, `${large} cm²`]);
      },
    );

  const hut = ({ side, base }) =>
    plane(
      `Un triangle SAB isocèle en S, avec SA = ${tex(side)} m et AB = ${tex(base)} m. H est le milieu de [AB].`,
      (g) => {
        g.points('ABS', triangle(base, side, side));
        g.point('H', [base / 2, 0], { at: 'nw' });
        g.polygon('ABS', { fill: 'amber' });
        g.segment('SA', { label: `${tex(side)} m`, ticks: 2 });
        g.segment('SB', { ticks: 2 });
        g.segment('SH', { dashed: true });
        g.rightAngle('SHB');
        g.dimension('AB', `${tex(base)} m`);
      },
    );

  const brokenTree = ({ a, b }) =>
    plane(`Un tronc vertical de ${tex(a)} m. La partie cassée rejoint le sol à ${tex(b)} m du pied.`, (g) => {
      ground(g, -0.8, b + 0.8);
      g.segment([0, 0], [0, a], { color: 'orange', bold: true, label: `${tex(a)} m`, at: 'w' });
      g.segment([0, a], [b, 0], { color: 'green', bold: true, label: 'partie cassée', at: 'ne' });
      g.segment([0, 0], [b, 0], { label: `${tex(b)} m`, at: 's' });
      g.rightAngle([
        [b, 0],
        [0, 0],
        [0, a],
      ]);
    });

  const twoSteps = ({ a, b, h }) =>
    plane(`ABC est rectangle en B et ACD est rectangle en C. AB = ${a} cm, BC = ${b} cm et AD = ${h} cm.`, (g) => {
      g.points({ A: [0, 0], B: [a, 0], C: [a, b], D: apex([0, 0], [a, b], h, Math.sqrt(h ** 2 - a ** 2 - b ** 2)) });
      g.polygon('ABCD', { fill: 'teal', labels: [`${a} cm`, `${b} cm`, '?', `${h} cm`] });
      g.segment('AC');
      g.rightAngle('ABC');
      g.rightAngle('ACD');
    });

  const inRectangle = ({ a, b, e }) =>
    plane(
      `Un rectangle ABCD de ${a} cm sur ${b} cm. E est sur [DC], à ${e} cm de D. Le triangle AEB est tracé.`,
      (g) => {
        g.points({ A: [0, 0], B: [a, 0], C: [a, b], D: [0, b] });
        g.point('E', [e, b], { at: 'ne' });
        g.polygon('AEB', { fill: 'blue' });
        g.polygon('ABCD', { labels: [`${a} cm`, null, null, `${b} cm`] });
        g.segment('DE', { label: `${e} cm`, at: 'n' });
        g.rightAngle('ADC');
        g.rightAngle('DCB');
      },
    );

  return {
    'droite-racines': numberLine(
      'Une droite graduée de 5 à 8. La racine carrée de 40 est entre 6, racine de 36, et 7, racine de 49.',
      {
        from: 5,
        to: 8,
        step: 1,
        points: [
          [6, '$\\sqrt{36}$', 'teal'],
          [Math.sqrt(40), '$\\sqrt{40}$', 'orange'],
          [7, '$\\sqrt{49}$', 'teal'],
        ],
      },
    ),
    vocabulaire: plane("Un triangle ABC rectangle en A. L'hypoténuse [BC] est en face de l'angle droit.", (g) => {
      g.points({ A: [1.8, 2.4], B: [0, 0], C: [5, 0] });
      g.polygon('ABC', { fill: 'teal' });
      g.rightAngle('BAC');
      g.segment('BC', { label: 'hypoténuse', color: 'orange', bold: true });
    }),
    'trois-carres': plane(
      'Un triangle ABC rectangle en A, de côtés 3, 4 et 5. Les carrés construits sur ses côtés ont pour aires 9, 16 et 25.',
      (g) => {
        g.points({ A: [0, 0], B: [4, 0], C: [0, 3] });
        threeSquares(g, 4, 3, ['$4^2 = 16$', '$3^2 = 9$', '$5^2 = 25$']);
      },
    ),
    'methode-hypotenuse': plane(
      'Un triangle RST rectangle en S, avec RS = 8 cm et ST = 6 cm.',
      { height: 190 },
      (g) => {
        rightTriangle(g, 'RST', 8, 6, { labels: ['8 cm', '6 cm', '?'] });
      },
    ),
    'methode-cote': plane('Un triangle KLM rectangle en K, avec KL = 7 cm et LM = 9 cm.', { height: 190 }, (g) => {
      rightTriangle(g, 'LKM', 7, Math.sqrt(32), { turn: 205, labels: ['7 cm', '?', '9 cm'] });
    }),
    echelle: plane('Une échelle [HP] de 4 m contre un mur [MH]. Son pied P est à 120 cm du pied M du mur.', (g) => {
      g.point('M', [0, 0], { at: 'w' });
      g.point('P', [1.2, 0], { at: 'ne' });
      g.point('H', [0, 3.82]);
      g.segment([0, 0], [0, 4.3], { color: 'grey', bold: true });
      ground(g, 0, 2.2);
      g.segment('MH', { label: '?', at: 'w' });
      g.segment('MP', { label: '120 cm', at: 's' });
      g.segment('HP', { label: '4 m', color: 'orange', bold: true, at: 'e' });
      g.rightAngle('HMP');
    }),
    etagere: plane(
      'Une étagère [AB] de 40 cm, soutenue par une barre [BC] de 80 cm. Sur le mur, AC = 70 cm.',
      { height: 220 },
      (g) => {
        g.points({ A: [0, 7], C: [0, 0], B: apex([0, 7], [0, 0], 4, 8) });
        g.segment([0, -1], [0, 8.2], { color: 'grey', bold: true });
        g.polygon('ABC', { labels: ['40 cm', '80 cm', '70 cm'] });
        g.segment('AB', { color: 'orange', bold: true });
      },
    ),
    'deux-triangles': panels('Un triangle IJK rectangle en J et un triangle UVW rectangle en U.', [
      plane((g) => rightTriangle(g, 'IJK', 4, 2.6, { turn: 110 })),
      plane((g) => rightTriangle(g, 'VUW', 3, 4, { turn: 215, fill: 'blue' })),
    ]),
    'cerf-volant': plane(
      'Un triangle PSC rectangle en S. Le fil [PC] mesure 30 m et PS = 22 m.',
      { height: 220 },
      (g) => {
        g.points({ P: [0, 0], S: [22, 0], C: [22, 20.4] });
        ground(g, -3, 27);
        g.polygon(
          [
            [22, 20.4],
            [24.8, 21.6],
            [25, 24.4],
            [22.2, 23.6],
          ],
          { fill: 'orange', color: 'orange' },
        );
        g.segment('PC', '30 m');
        g.segment('PS', { label: '22 m', at: 's' });
        g.segment('SC', { dashed: true, label: '?' });
        g.rightAngle('PSC');
      },
    ),
    hauteur: plane('Un triangle ABC et sa hauteur [AH], avec AB = 7,5 cm, BH = 4,5 cm et HC = 8 cm.', (g) => {
      g.points({ A: [4.5, 6], B: [0, 0], C: [12.5, 0], H: [4.5, 0] });
      g.polygon('ABC', { fill: 'teal' });
      g.segment('AH');
      g.segment('AB', '7,5 cm');
      g.segment('BH', { label: '4,5 cm', at: 's' });
      g.segment('HC', { label: '8 cm', at: 's' });
      g.rightAngle('AHC');
    }),
    armoire: plane(
      'Une armoire de 2,24 m sur 66 cm couchée au sol, sous un plafond de 2,30 m. Elle doit pivoter autour de son coin O.',
      (g) => {
        ground(g, -2.5, 1.2);
        g.segment([-2.5, 2.3], [1.2, 2.3], { color: 'grey', bold: true, label: 'plafond', at: 'n' });
        g.rect([-2.24, 0], 2.24, 0.66, { fill: 'amber', labels: ['2,24 m', null, null, '66 cm'] });
        g.rect([0, 0], 0.66, 2.24, { dashed: true, thin: true });
        g.point('O', [0, 0], { mark: 'dot', at: 's' });
        g.arc([0, 0], 1.7, 150, 98, { arrow: true, color: 'orange' });
        g.dimension([1, 0], [1, 2.3], { label: '2,30 m', offset: 0, at: 'e' });
      },
    ),
    quadrillage: plane(
      'Un triangle MNP sur un quadrillage. De M à N : 4 carreaux à droite et 2 vers le bas. De N à P : 2 à droite et 4 vers le haut.',
      { grid: true, inCentimetres: true },
      (g) => {
        g.points({ M: [0, 2], N: [4, 0], P: [6, 4] });
        g.polygon('MNP', { color: 'blue' });
      },
    ),
    'quelle-hypotenuse': withHeight({ top: 'D', left: 'E', right: 'F', end: 'F', turn: 0 }),
    hauteurs: withHeight,
    'douze-neuf': twoLegs({ a: 12, b: 9 }),
    'deux-cotes': twoLegs,
    toboggan: slide({ h: 3, cm: 180, b: 2.4 }),
    toboggans: slide,
    'aires-carres': squareAreas({ large: 170, small: 49 }),
    carres: squareAreas,
    cabane: hut({ side: 3.7, base: 2.4 }),
    cabanes: hut,
    arbre: brokenTree({ a: 2.8, b: 9.6 }),
    arbres: brokenTree,
    'deux-etapes': twoSteps({ a: 6, b: 3, h: 9 }),
    'triangles-accoles': twoSteps,
    'dans-rectangle': inRectangle({ a: 10, b: 4, e: 2 }),
    rectangles: inRectangle,
  };
};
