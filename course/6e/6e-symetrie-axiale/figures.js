export default ({ plane, panels, polar, reflect, translate, midpoint, intersection, apex }) => {
  const O = [0, 0];
  const red = { color: 'red' };
  const dashed = { dashed: true, thin: true };
  const axis = (g, from, to, name = '$(d)$') => {
    g.segment(from, to, red);
    if (name) g.text(to, name, { ...red, at: to[1] === from[1] ? 'e' : 'n' });
  };
  const halves = (g, P, Q, ticks = 2, style = {}) => {
    const middle = g.midpoint(P, Q);
    g.segment(P, middle, { ...style, ticks });
    g.segment(middle, Q, { ...style, ticks });
  };
  const vertical = [O, [0, 1]];
  const diagonal = [O, [1, 1]];

  const withAxes = (corners, directions) =>
    plane((g) => {
      g.rect([-2, -2], 4, 4, { stroke: false });
      if (corners) g.polygon(corners, { fill: 'teal' });
      else g.circle(O, 1.4, { fill: 'teal' });
      directions.forEach((degrees) => g.segment(polar(O, 2, degrees), polar(O, -2, degrees), { ...red, ...dashed }));
    });
  const box = (x, y) => [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ];

  const sail = (alt, solved) =>
    plane(alt, { grid: [-5, 5, 0, 6] }, (g) => {
      axis(g, O, [0, 6]);
      g.points({ A: [-4, 1], B: [-1, 2], C: [-2, 5] });
      g.polygon('ABC', { fill: 'teal' });
      if (!solved) return;
      g.points("A'B'C'", g.reflect('ABC', ...vertical));
      g.polygon("A'B'C'", { fill: 'orange' });
    });
  const slanted = (alt, solved) =>
    plane(alt, { grid: [0, 8, 0, 8] }, (g) => {
      axis(g, O, [8, 8]);
      g.points({ R: [1, 3], S: [2, 6], T: [6, 6] });
      g.polygon('RST', { fill: 'teal' });
      if (!solved) return;
      g.points("R'S'", g.reflect('RS', ...diagonal));
      g.polygon("R'S'T", { fill: 'orange' });
      ["RR'", "SS'"].forEach((ends) => g.segment(ends, dashed));
    });
  const oblique = (alt, solved) =>
    plane(alt, { grid: [0, 6, 0, 6], height: 220 }, (g) => {
      axis(g, O, [6, 6]);
      g.point('P', [1, 5], { mark: 'cross' });
      if (!solved) return;
      g.point("P'", [5, 1], { mark: 'cross' });
      halves(g, 'P', "P'", 2, { color: 'teal' });
      g.rightAngle([
        [1, 5],
        [3, 3],
        [6, 6],
      ]);
    });
  const letters = (alt, solved) =>
    plane(alt, (g) => {
      [
        {
          strokes: [
            [
              [0, 3],
              [2, 3],
            ],
            [
              [1, 3],
              [1, 0],
            ],
          ],
          upright: true,
        },
        {
          strokes: [
            [O, [0, 3]],
            [
              [2, 0],
              [2, 3],
            ],
            [
              [0, 1.5],
              [2, 1.5],
            ],
          ],
          upright: true,
          level: true,
        },
        { strokes: [[O, [0, 3], [2, 0], [2, 3]]] },
        {
          strokes: [
            [[2, 0], O, [0, 3], [2, 3]],
            [
              [0, 1.5],
              [1.6, 1.5],
            ],
          ],
          level: true,
        },
      ].forEach(({ strokes, upright, level }, i) => {
        const x = 4 * i;
        strokes.forEach((stroke) => g.path(translate(stroke, [x, 0]), { bold: true }));
        if (solved && upright) g.segment([x + 1, -0.9], [x + 1, 3.9], { ...red, ...dashed });
        if (solved && level) g.segment([x - 0.9, 1.5], [x + 2.9, 1.5], { ...red, ...dashed });
      });
    });
  const busStop = (alt, solved) =>
    plane(alt, { grid: [0, 9, 0, 7] }, (g) => {
      g.points({ A: [1, 3], B: [5, 5] });
      g.segment([0, 1], [9, 1], { bold: true, color: 'grey' });
      g.text([9, 1], '$(r)$', { at: 'e' });
      if (!solved) return;
      halves(g, 'A', 'B');
      g.segment([1.5, 7], [5, 0], red);
      g.point('S', [4.5, 1], { mark: 'dot', at: 'ne' });
      g.rightAngle([
        [5, 5],
        [3, 4],
        [1.5, 7],
      ]);
    });
  const river = (alt, solved) =>
    plane(alt, (g) => {
      axis(g, [-1, 0], [7.5, 0]);
      g.points({ A: [0, 3], B: [6, 1.5], "B'": [6, -1.5] });
      g.point('M', [solved ? 4 : 1.5, 0], { mark: 'dot', at: solved ? 'sw' : 's' });
      g.path('AMB', { color: 'teal' });
      g.segment("MB'", dashed);
    });
  const candidate = (x, degrees) =>
    plane((g) => {
      const foot = [x, 0];
      if (x === 0) halves(g, [-2, 0], [2, 0]);
      else g.segment([-2, 0], [2, 0]);
      [-2, 2].forEach((end) => g.point([end, 0], { mark: 'dot' }));
      const reach = 1.3 / Math.sin((degrees * Math.PI) / 180);
      g.segment(polar(foot, -reach, degrees), polar(foot, reach, degrees), red);
      if (degrees === 90) g.rightAngle([[x + 1, 0], foot, [x, 1]]);
    });
  const pair = (grid, ends, shape) => (image) =>
    plane({ grid }, (g) => {
      axis(g, ...ends, null);
      g.polygon(shape, { fill: 'teal' });
      g.polygon(image, { fill: 'orange' });
    });
  const wedge = [
    [-3, 1],
    [-1, 1],
    [-3, 4],
  ];
  const besideWedge = pair([-4, 5, 0, 5], [O, [0, 5]], wedge);
  const spike = [
    [1, 4],
    [2, 4],
    [1, 7],
  ];
  const besideSpike = pair([0, 8, 0, 8], [O, [8, 8]], spike);

  const numbered = (figures) => Object.fromEntries(figures.map((figure, i) => [`Figure ${i + 1}`, figure]));

  const fin = [
    [1, 1],
    [5, 1],
    [2, 3],
  ];

  const level = [O, [7, 0]];

  const underFin = pair([0, 7, -4, 4], level, fin);

  const pennant = [
    [-3, 4],
    [-1, 4],
    [-1, 1],
  ];

  const besidePennant = pair([-4, 5, 0, 5], [O, [0, 5]], pennant);

  const pointOnBisector = ({ a, b }) =>
    plane(
      `I est le milieu de [EF] et (CI) est perpendiculaire à (EF). EI mesure ${a} cm et CE mesure ${b} cm.`,
      { height: 220 },
      (g) => {
        g.points({ E: [-a, 0], F: [a, 0], I: O, C: apex([-a, 0], [a, 0], b, b) });
        g.segment('EI', { ticks: 2, label: `${a} cm`, at: 's' });
        g.segment('IF', { ticks: 2 });
        axis(g, [0, -1], [0, b - 0.2], null);
        g.path('ECF', { labels: [`${b} cm`, '?'] });
        g.rightAngle('FIC');
      },
    );

  const wings = ({ a }) =>
    plane(
      `A est sur la droite (d). B et C sont de part et d’autre. L’angle entre [AB] et l’axe mesure ${a} degrés.`,
      { height: 220 },
      (g) => {
        axis(g, [0, -0.6], [0, 4]);
        g.points({ A: O, B: polar(O, 4, 90 + a), C: polar(O, 4, 90 - a) });
        g.path('BAC');
        g.angle(['B', 'A', [0, 1]], { label: `${a}°`, color: 'teal', radius: 40 });
      },
    );

  const blade = [
    [1, 5],
    [4, 5],
    [1, 6],
  ];

  const besideBlade = pair([0, 8, 0, 8], [O, [8, 8]], blade);

  const falling = [
    [8, 0],
    [0, 8],
  ];

  const thorn = [
    [1, 1],
    [3, 1],
    [1, 4],
  ];

  const besideThorn = pair([0, 8, 0, 8], falling, thorn);

  const colouredCells = ({ rows }) =>
    plane(
      `Une grille de 6 colonnes et 4 lignes, coupée en son milieu par un axe vertical. Cases coloriées, comptées depuis la gauche. ${rows.map((row, i) => `Ligne ${i + 1} : ${row.join(', ')}.`).join(' ')}`,
      { grid: [0, 6, 0, 4], height: 220 },
      (g) => {
        rows.forEach((row, i) => row.forEach((x) => g.rect([x - 1, 3 - i], 1, 1, { fill: 'purple', color: 'purple' })));
        axis(g, [3, -0.3], [3, 4.3]);
      },
    );

  const isoscelesOnBisector = ({ a, b }) =>
    plane('Un triangle GHK. La médiatrice de [GH] passe par K et coupe [GH] en I.', { height: 220 }, (g) => {
      g.points({ G: [-a, 0], H: [a, 0], I: O, K: [0, Math.sqrt(b ** 2 - a ** 2)] });
      halves(g, 'G', 'H');
      g.path('GKH');
      axis(g, [0, -1], [0, b + 0.5], null);
      g.rightAngle('HIK');
    });

  const foldedSheet = ({ a }) =>
    plane(`Un rectangle ABCD, E sur [BC]. Le triangle ABE est replié en AFE. L’angle BAE mesure ${a} degrés.`, (g) => {
      const E = intersection(O, polar(O, 1, a), [6, 0], [6, 1]);
      g.points({ A: O, B: [6, 0], C: [6, 5.4], D: [0, 5.4], E, F: polar(O, 6, 2 * a) });
      g.path('ECDA');
      g.path('ABE', { dashed: true });
      g.polygon('AEF', { fill: 'teal' });
      g.angle('BAE', { label: `${a}°`, radius: 50 });
      g.angle('FAD', { label: '?', color: 'orange' });
    });

  const paddock = ({ ab, ac, bc }) =>
    plane('Un triangle ABC. La médiatrice de [BC] coupe le côté [AC] en M. Le triangle ABM est colorié.', (g) => {
      const C = [bc, 0];
      const A = apex(O, C, ab, ac);
      const I = midpoint(O, C);
      g.points({ A, B: O, C, M: intersection(A, C, I, [bc / 2, 1]) });
      g.polygon('ABM', { fill: 'green' });
      g.segment('MC');
      halves(g, 'B', 'C');
      axis(g, [bc / 2, -7], [bc / 2, 42], null);
      g.rightAngle(['C', I, 'M']);
    });

  return {
    mediatrice: plane('La droite (d) est perpendiculaire au segment [AB] en son milieu I.', (g) => {
      g.points({ A: [-3, 0], B: [3, 0] });
      g.point('I', O, { at: 'sw' });
      halves(g, 'A', 'B');
      axis(g, [0, -1.4], [0, 2]);
      g.rightAngle([[3, 0], O, [0, 1]]);
    }),
    'egale-distance': plane('M et N sont sur la médiatrice de [AB]. MA égale MB et NA égale NB.', (g) => {
      g.points({ A: [-3, 0], B: [3, 0], M: [0, 3], N: [0, -1.7] });
      halves(g, 'A', 'B');
      axis(g, [0, -2.5], [0, 3.8], null);
      g.rightAngle([[3, 0], O, [0, 1]]);
      g.path('AMB', { ticks: 1, color: 'teal' });
      g.path('ANB', { ticks: 3, color: 'purple' });
    }),
    'mediatrice-compas': plane(
      'Des arcs de centres A et B se coupent en E et en F. La droite (EF) est la médiatrice de [AB].',
      (g) => {
        g.points({ A: [-3, 0], B: [3, 0] });
        g.define({ E: [0, 2.6], F: [0, -2.6] });
        g.text([0.6, 2.6], 'E', { size: 15 });
        g.text([0.6, -2.6], 'F', { size: 15 });
        g.segment('AB');
        axis(g, [0, -3.6], [0, 3.6], null);
        ['A', 'B'].forEach((centre) => ['E', 'F'].forEach((through) => g.compass(centre, through)));
      },
    ),
    drapeaux: plane(
      'Deux drapeaux symétriques par rapport à (d) pointent l’un vers l’autre. (d) est la médiatrice du segment qui joint leurs pieds A et A prime.',
      (g) => {
        const flag = [
          [-3.5, 2],
          [-1, 2.9],
          [-3.5, 3.8],
        ];
        axis(g, [0, -0.7], [0, 4.2]);
        g.points({ A: [-3.5, 0], "A'": [3.5, 0] });
        g.polygon(flag, { fill: 'teal' });
        g.polygon(reflect(flag, ...vertical), { fill: 'orange' });
        [-3.5, 3.5].forEach((x) => g.segment([x, 0], [x, 2]));
        halves(g, 'A', "A'", 2, dashed);
        g.rightAngle([[3, 0], O, [0, 1]]);
      },
    ),
    'construire-symetrique': plane(
      'Le segment qui joint M et M prime coupe la droite (d) à angle droit en son milieu H.',
      (g) => {
        const top = polar(O, 2.4, 65);
        axis(g, polar(O, -2.4, 65), top);
        g.points({ M: polar(O, 2.8, 155), H: O, "M'": polar(O, -2.8, 155) });
        halves(g, 'M', "M'");
        g.segment("M'", polar(O, -3.6, 155), { thin: true });
        g.compass('H', "M'");
        g.rightAngle(['M', 'H', top]);
      },
    ),
    'oblique-depart': oblique('Sur un quadrillage, un axe (d) en diagonale et un point P en haut à gauche.', false),
    'oblique-arrivee': oblique('P prime est en bas à droite, à deux diagonales de carreau de l’axe, comme P.', true),
    conservation: plane(
      'Deux triangles rectangles symétriques ont chacun un côté de 3 cm. Deux cercles symétriques ont le même rayon.',
      (g) => {
        axis(g, [0, -2.4], [0, 2.6]);
        [
          [-1, 'teal'],
          [1, 'orange'],
        ].forEach(([side, fill]) => {
          const corners = [
            [side, 0],
            [4 * side, 0],
            [4 * side, 2.2],
          ];
          g.polygon(corners, { fill, labels: ['3 cm', null, null] });
          g.rightAngle(corners);
          g.circle([2 * side, -1.6], 0.7, { fill });
          g.point([2 * side, -1.6], { mark: 'dot' });
        });
      },
    ),
    justifier: plane(
      'Les triangles EFG et RST sont symétriques par rapport à (d). FG mesure 4 cm et l’angle EFG mesure 55 degrés.',
      (g) => {
        axis(g, [0, -0.6], [0, 3.6]);
        g.points({ F: [-5, 0], G: [-1, 0], E: polar([-5, 0], 3.8, 55) });
        g.points('RST', g.reflect('EFG', ...vertical));
        g.polygon('EFG', { fill: 'teal', labels: [null, '4 cm', null] });
        g.polygon('RST', { fill: 'orange' });
        g.angle('EFG', '55°');
      },
    ),
    axes: panels(
      'Les axes de symétrie d’un rectangle, d’un losange, d’un carré, d’un triangle isocèle, d’un triangle équilatéral et quelques axes d’un cercle.',
      {
        rectangle: withAxes(box(1.6, 0.9), [0, 90]),
        losange: withAxes(
          [
            [-1.7, 0],
            [0, -1],
            [1.7, 0],
            [0, 1],
          ],
          [0, 90],
        ),
        carré: withAxes(box(1.1, 1.1), [0, 45, 90, 135]),
        isocèle: withAxes(
          [
            [-0.9, -1.4],
            [0.9, -1.4],
            [0, 1.5],
          ],
          [90],
        ),
        équilatéral: withAxes(
          [90, 210, 330].map((degrees) => polar(O, 1.6, degrees)),
          [30, 90, 150],
        ),
        cercle: withAxes(null, [10, 40, 70, 100, 130, 160]),
      },
      { columns: 3, sameScale: true },
    ),
    'tracer-mediatrice': plane('P est sur la médiatrice de [KL], à 5 cm de K et de L.', (g) => {
      g.points({ K: [-3.7, 0], L: [3.7, 0], I: O, P: apex([-3.7, 0], [3.7, 0], 5, 5) });
      halves(g, 'K', 'L');
      axis(g, [0, -1], [0, 4.3], null);
      g.path('KPL', { color: 'teal', labels: ['5 cm', '5 cm'] });
      g.rightAngle('LIP');
    }),
    voile: sail(
      'Sur un quadrillage, un triangle ABC à gauche d’un axe vertical (d). A est à 4 carreaux de l’axe. Depuis A, B est 3 carreaux à droite et 1 en haut ; C est 2 carreaux à droite et 4 en haut.',
      false,
    ),
    'voile-solution': sail('Le triangle ABC et son symétrique, à droite de l’axe.', true),
    lettres: letters(
      'Quatre majuscules. T : une barre horizontale posée, en son milieu, sur un trait vertical. H : deux traits verticaux reliés à mi-hauteur. N : deux traits verticaux, le haut du premier relié au bas du second. E : un trait vertical d’où partent vers la droite deux barres égales, en haut et en bas, et une plus courte à mi-hauteur.',
      false,
    ),
    'lettres-solution': letters(
      'Le T avec un axe vertical, le H avec deux axes, le N sans axe et le E avec un axe horizontal.',
      true,
    ),
    'axe-penche': slanted(
      'Sur un quadrillage, l’axe (d) part du coin en bas à gauche et monte en suivant les diagonales des carreaux. Depuis ce coin, R est 1 carreau à droite et 3 en haut, S 2 à droite et 6 en haut, T 6 à droite et 6 en haut. Le triangle RST est tracé.',
      false,
    ),
    'axe-penche-solution': slanted(
      'Le triangle RST et son symétrique ont le sommet T en commun. Depuis le coin en bas à gauche, R prime est 3 carreaux à droite et 1 en haut, S prime 6 à droite et 2 en haut.',
      true,
    ),
    corde: plane('Un cercle de centre O et une corde [AB].', { height: 190 }, (g) => {
      g.points({ O, A: polar(O, 3, 150), B: polar(O, 3, 40) });
      g.circle('O', 3);
      g.segment('AB', { color: 'teal' });
    }),
    'cerf-volant': plane(
      'Un cerf-volant ABCD. AB mesure 35 cm, BC mesure 65 cm et l’angle BAC mesure 50 degrés.',
      (g) => {
        const B = polar(O, 35, 50);
        g.points({ A: O, B, C: [B[0] + Math.sqrt(65 ** 2 - B[1] ** 2), 0], D: polar(O, 35, -50) });
        g.polygon('ABCD', { fill: 'amber', labels: ['35 cm', '65 cm', null, null] });
        g.segment('AC', { ...red, dashed: true });
        g.angle('BAC', '50°');
      },
    ),
    arret: busStop(
      'Sur un quadrillage, une route horizontale (r). A est à 2 carreaux au-dessus. B est 4 carreaux plus à droite, à 4 carreaux de la route.',
      false,
    ),
    'arret-solution': busStop('La médiatrice de [AB] coupe la route en S.', true),
    'deux-miroirs': plane(
      'M est à l’intérieur de l’angle AOB. E est son symétrique de l’autre côté de (OA) et F son symétrique de l’autre côté de (OB).',
      (g) => {
        g.points({ O, A: [5.2, 0], B: polar(O, 5.2, 50), M: polar(O, 4, 20), E: polar(O, 4, -20), F: polar(O, 4, 80) });
        [0, 50].forEach((degrees) => g.segment(O, polar(O, 5.8, degrees), red));
        g.segment('OM', { color: 'teal' });
        g.path('EOF', dashed);
        g.angle('AOM', { label: '20°', radius: 50 });
      },
    ),
    riviere: river(
      'A et B sont du même côté de la droite (d), et B prime de l’autre côté. Un trajet va de A à un point M de (d), puis à B.',
      false,
    ),
    'riviere-solution': river('Le point M est placé sur (d) de sorte que A, M et B prime soient alignés.', true),
    'quatre-candidates': panels(
      'Un segment coupé par une droite. Figure 1 : longueurs égales, droite penchée. Figure 2 : angle droit, morceaux inégaux. Figure 3 : angle droit, longueurs égales. Figure 4 : angle droit à une extrémité.',
      {
        'Figure 1': candidate(0, 60),
        'Figure 2': candidate(0.9, 90),
        'Figure 3': candidate(0, 90),
        'Figure 4': candidate(-2, 90),
      },
      { sameScale: true },
    ),
    'quatre-reflets': panels(
      'Un triangle est à un carreau d’un axe vertical. Le second triangle est : figure 1, dans le même sens ; figure 2, retourné à un carreau ; figure 3, retourné à deux carreaux ; figure 4, tête en bas.',
      {
        'Figure 1': besideWedge(translate(wedge, [4, 0])),
        'Figure 2': besideWedge(reflect(wedge, ...vertical)),
        'Figure 3': besideWedge(translate(reflect(wedge, ...vertical), [1, 0])),
        'Figure 4': besideWedge(reflect(wedge, [0, 2.5])),
      },
    ),
    'point-sur-mediatrice': pointOnBisector({ a: 4, b: 7 }),
    'point-sur-mediatrice-variable': pointOnBisector,
    'point-oblique': plane(
      'L’axe (d) descend vers la droite en diagonale, et passe 2 carreaux au-dessus de A. Depuis A : E est 4 carreaux à droite, F 4 carreaux en haut, G 2 à droite et 2 en haut, H 3 à droite et 3 en haut.',
      { grid: [0, 7, 0, 7] },
      (g) => {
        axis(g, [6, 0], [0, 6]);
        g.points({ A: [2, 2], E: [6, 2], F: [2, 6], G: [4, 4], H: [5, 5] });
      },
    ),
    'angle-ailes': wings({ a: 34 }),
    'angle-ailes-variable': wings,
    'reflets-obliques': panels(
      'Un triangle debout, pointe en haut, et un axe qui suit les diagonales des carreaux. De l’autre côté de l’axe, le second triangle est : figure 1, debout et retourné de gauche à droite ; figure 2, debout dans le même sens ; figure 3, pointe en bas ; figure 4, couché.',
      {
        'Figure 1': besideSpike(reflect(spike, [4.5, 0], [4.5, 1])),
        'Figure 2': besideSpike(translate(spike, [4, -3])),
        'Figure 3': besideSpike(translate(reflect(spike, [0, 4], [1, 4]), [4, 0])),
        'Figure 4': besideSpike(reflect(spike, ...diagonal)),
      },
    ),
    colorier: plane(
      'Une grille de 6 colonnes et 4 lignes, coupée en son milieu par un axe vertical. Cases coloriées, comptées depuis la gauche : sur la première ligne, la case 1 ; sur la deuxième, les cases 3 et 4 ; sur la troisième, les cases 2 et 5 ; sur la quatrième, les cases 3 et 6.',
      { grid: [0, 6, 0, 4], height: 220 },
      (g) => {
        [
          [0, 3],
          [2, 2],
          [1, 1],
          [2, 0],
          [3, 2],
          [4, 1],
          [5, 0],
        ].forEach((cell) => g.rect(cell, 1, 1, { fill: 'purple', color: 'purple' }));
        axis(g, [3, -0.3], [3, 4.3]);
      },
    ),
    'perimetre-isocele': isoscelesOnBisector({ a: 2.5, b: 6.5 }),
    'perimetre-isocele-variable': isoscelesOnBisector,
    'deux-cercles': plane('Un grand cercle de centre A et un petit cercle de centre B se coupent en M et N.', (g) => {
      const M = apex(O, [5, 0], 4, 2.5);
      g.points({ A: O, B: [5, 0], M, N: [M[0], -M[1]] });
      g.circle('A', 4, { color: 'blue' });
      g.circle('B', 2.5, { color: 'orange' });
    }),
    pliage: foldedSheet({ a: 24 }),
    'pliage-variable': foldedSheet,
    enclos: paddock({ ab: 50, ac: 80, bc: 90 }),
    'enclos-variable': paddock,
    'candidates-penchees': panels(
      'Un segment coupé par une droite. Figure 1 : angle droit, longueurs égales. Figure 2 : longueurs égales, droite un peu penchée. Figure 3 : angle droit, morceaux inégaux. Figure 4 : droite penchée, morceaux inégaux.',
      numbered([candidate(0, 90), candidate(0, 78), candidate(-0.5, 90), candidate(0.7, 120)]),
      { sameScale: true },
    ),
    'candidates-decalees': panels(
      'Un segment coupé par une droite. Figure 1 : angle droit, morceaux inégaux. Figure 2 : angle droit à une extrémité. Figure 3 : longueurs égales, droite un peu penchée. Figure 4 : angle droit, longueurs égales.',
      numbered([candidate(0.4, 90), candidate(-2, 90), candidate(0, 104), candidate(0, 90)]),
      { sameScale: true },
    ),
    'reflets-horizontaux': panels(
      'Un triangle, pointe en haut, est un carreau au-dessus d’un axe horizontal. Le second triangle est : figure 1, pointe en bas à deux carreaux ; figure 2, pointe en haut ; figure 3, pointe en bas à un carreau, juste en face ; figure 4, pointe en bas à un carreau, décalé vers la droite.',
      numbered(
        [
          translate(reflect(fin, ...level), [0, -1]),
          translate(fin, [0, -4]),
          reflect(fin, ...level),
          translate(reflect(fin, ...level), [2, 0]),
        ].map(underFin),
      ),
    ),
    'reflets-fanions': panels(
      'Un triangle, pointe en bas, est à un carreau d’un axe vertical. Le second triangle est : figure 1, retourné à un carreau, à la même hauteur ; figure 2, retourné à un carreau, plus bas ; figure 3, pointe en haut ; figure 4, dans le même sens.',
      numbered(
        [
          reflect(pennant, ...vertical),
          translate(reflect(pennant, ...vertical), [0, -1]),
          reflect(pennant, [0, 2.5]),
          translate(pennant, [4, 0]),
        ].map(besidePennant),
      ),
    ),
    'point-axe-montant': plane(
      'L’axe (d) monte vers la droite en diagonale, et passe 2 carreaux sous A. Depuis A : E est 2 carreaux à droite et 2 en bas, F 3 à droite et 3 en bas, G 4 à droite, H 4 en bas.',
      { grid: [0, 7, 0, 7] },
      (g) => {
        axis(g, [0, 1], [6, 7]);
        g.points({ A: [2, 5], E: [4, 3], F: [5, 2], G: [6, 5], H: [2, 1] });
      },
    ),
    'point-sous-axe': plane(
      'L’axe (d) monte vers la droite en diagonale, et passe 4 carreaux au-dessus de A. Depuis A : E est 8 carreaux en haut, F 3 à gauche et 3 en haut, G 8 à gauche, H 4 à gauche et 4 en haut.',
      { grid: [0, 10, 0, 10] },
      (g) => {
        axis(g, [4, 0], [10, 6]);
        g.points({ A: [9, 1], E: [9, 9], F: [6, 4], G: [1, 1], H: [5, 5] });
      },
    ),
    'reflets-couches': panels(
      'Un triangle couché, pointe à droite, et un axe qui monte en suivant les diagonales des carreaux. De l’autre côté de l’axe, le second triangle est : figure 1, couché dans le même sens ; figure 2, debout ; figure 3, couché, pointe à gauche ; figure 4, couché et retourné de haut en bas.',
      numbered(
        [
          translate(blade, [3, -3]),
          reflect(blade, ...diagonal),
          translate(reflect(blade, [4, 0], [4, 1]), [0, -3]),
          translate(reflect(blade, [0, 4], [1, 4]), [3, 0]),
        ].map(besideBlade),
      ),
    ),
    'reflets-descendants': panels(
      'Un triangle debout, pointe en haut, et un axe qui descend en suivant les diagonales des carreaux. De l’autre côté de l’axe, le second triangle est : figure 1, couché ; figure 2, debout, pointe en bas ; figure 3, debout dans le même sens ; figure 4, debout et retourné de gauche à droite.',
      numbered(
        [
          reflect(thorn, ...falling),
          translate(reflect(thorn, [0, 4], [1, 4]), [4, 0]),
          translate(thorn, [4, 3]),
          translate(reflect(thorn, [4, 0], [4, 1]), [0, 3]),
        ].map(besideThorn),
      ),
    ),
    'cases-coloriees': colouredCells,
    'cercles-egaux': plane(
      'Deux cercles de même rayon, de centres E et F, se coupent en R et S. Chaque centre est hors de l’autre cercle.',
      (g) => {
        g.points({ E: O, F: [8, 0], R: [4, 3], S: [4, -3] });
        g.circle('E', 5, { color: 'blue' });
        g.circle('F', 5, { color: 'orange' });
      },
    ),
    'cercle-par-centre': plane(
      'Un grand cercle de centre K passe par L, le centre d’un petit cercle. Ils se coupent en U et V.',
      (g) => {
        const U = apex(O, [4, 0], 4, 2.5);
        g.points({ K: O, L: [4, 0], U, V: [U[0], -U[1]] });
        g.circle('K', 4, { color: 'blue' });
        g.circle('L', 2.5, { color: 'orange' });
      },
    ),
  };
};
