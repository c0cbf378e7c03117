export default ({ plane, graph, panels, signTable, polar }) => {
  // A number that a line would cross leaves its tick and is written beside it.
  const beside = (g, point, text, at) => g.text(point, text, { at, size: 12.5 });
  const { PI, sin, cos } = Math;
  const O = [0, 0];
  const turns = [
    [-2 * PI, '$-2\\pi$'],
    [-PI, '$-\\pi$'],
    [PI, '$\\pi$'],
    [2 * PI, '$2\\pi$'],
  ];
  const halves = [
    [-PI, '$-\\pi$'],
    [PI, '$\\pi$'],
  ];
  const wave = (alt, f, label, options, draw) =>
    graph(
      alt,
      {
        x: [-2 * PI, 2 * PI, PI / 2],
        y: [-2, 2],
        xTicks: turns,
        yTicks: [-1, 1],
        equal: false,
        height: 170,
        ...options,
      },
      (g) => {
        g.plot(f, { label });
        draw(g);
      },
    );
  const unitCircle = (g) => {
    g.segment([-1.15, 0], [1.15, 0], { color: 'grey', thin: true });
    g.segment([0, -1.15], [0, 1.15], { color: 'grey', thin: true });
    g.circle(O, 1);
  };
  // Each end is [degrees, label, side]; the dashed chord joins the two solutions.
  const solutions = (g, ends) => {
    unitCircle(g);
    g.segment(polar(O, 1, ends[0][0]), polar(O, 1, ends[1][0]), { dashed: true, color: 'orange' });
    ends.forEach(([degrees, label, at]) => {
      g.point(polar(O, 1, degrees), { mark: 'dot', color: 'orange' });
      g.text(polar(O, 1.1, degrees), label, { color: 'orange', at });
    });
  };

  const say = (n) => String(n).replace('-', '−').replace('.', ',');
  const pane = ({ r }) =>
    plane(
      `Un rectangle MNPQ avec P et Q sur le diamètre, M et N sur le demi-cercle de centre O. Q est sous M, OM mesure ${say(r)} m et l’angle QOM est noté x.`,
      (g) => {
        const M = polar(O, r, 35);
        g.sector(O, r, 0, 180);
        g.points({ M, N: [-M[0], M[1]], P: [-M[0], 0], Q: [M[0], 0], O });
        g.polygon('MNPQ', { fill: 'blue' });
        g.segment('OM', `${say(r)} m`);
        g.angle('QOM', '$x$');
      },
    );

  return {
    cercle: plane(
      'Sur le cercle trigonométrique, le point M associé à x a pour abscisse cos x et pour ordonnée sin x.',
      { height: 230 },
      (g) => {
        unitCircle(g);
        const M = g.point('M', polar(O, 1, 50), { mark: 'dot' });
        g.point('O', O, { mark: 'none', at: 'sw' });
        g.segment('OM');
        g.angle([[1, 0], O, M], '$x$');
        g.path([[M[0], 0], M, [0, M[1]]], { dashed: true, color: 'teal' });
        g.text([M[0], 0], '$\\cos x$', { at: 's', color: 'teal' });
        g.text([0, M[1]], '$\\sin x$', { at: 'w', color: 'teal' });
      },
    ),
    'courbe-cosinus': wave(
      'La courbe du cosinus oscille entre −1 et 1, avec des sommets en −2 pi, 0 et 2 pi.',
      cos,
      '$y = \\cos x$',
      { yTicks: [-1] },
      (g) => beside(g, [0, 1], 1, 'nw'),
    ),
    'courbe-sinus': wave(
      'La courbe du sinus oscille entre −1 et 1 et coupe l’axe des abscisses en chaque multiple de pi.',
      sin,
      '$y = \\sin x$',
      { xTicks: [turns[0], turns[3]], origin: '' },
      (g) => {
        beside(g, O, 0, 'se');
        beside(g, [-PI, 0], '$-\\pi$', 'sw');
        beside(g, [PI, 0], '$\\pi$', 'sw');
      },
    ),
    'deux-cosinus': graph(
      'cos(2x) oscille entre −1 et 1 avec la période pi ; 2 cos x oscille entre −2 et 2 avec la période 2 pi.',
      {
        x: [-PI, PI, PI / 4],
        y: [-2.5, 2.5, 0.5],
        xTicks: halves,
        yTicks: [-2, -1],
        equal: false,
      },
      (g) => {
        [1, 2].forEach((y) => beside(g, [0, y], y, 'nw'));
        g.plot((x) => cos(2 * x));
        g.plot((x) => 2 * cos(x), { color: 'orange', dashed: true });
        g.text([2.35, 1.3], '$\\cos(2x)$', { color: 'teal' });
        g.text([1.3, 2], '$2\\cos x$', { color: 'orange' });
      },
    ),
    variations: signTable(
      'De 0 à pi, le cosinus décroît de 1 à −1. Le sinus croît de 0 à 1, atteint en pi sur 2, puis décroît jusqu’à 0.',
      {
        x: [0, '\\frac{\\pi}{2}', '\\pi'],
        rows: [
          { label: '\\cos', variations: ['+ 1', '= 0', '- -1'] },
          { label: '\\sin', variations: ['- 0', '+ 1', '- 0'] },
        ],
      },
    ),
    'deux-equations': panels(
      'Une droite verticale coupe le cercle en pi sur 3 et moins pi sur 3. Une droite horizontale le coupe en pi sur 6 et 5 pi sur 6.',
      {
        '$\\cos x = 0,5$': plane((g) =>
          solutions(g, [
            [60, '$\\frac{\\pi}{3}$', 'ne'],
            [-60, '$-\\frac{\\pi}{3}$', 'se'],
          ]),
        ),
        '$\\sin x = 0,5$': plane((g) =>
          solutions(g, [
            [30, '$\\frac{\\pi}{6}$', 'ne'],
            [150, '$\\frac{5\\pi}{6}$', 'nw'],
          ]),
        ),
      },
      { sameScale: true },
    ),
    'arc-inequation': plane(
      'Le grand arc situé à gauche des points associés à pi sur 4 et moins pi sur 4 est colorié.',
      { height: 210 },
      (g) => {
        solutions(g, [
          [45, '$\\frac{\\pi}{4}$', 'ne'],
          [-45, '$-\\frac{\\pi}{4}$', 'se'],
        ]);
        g.arc(O, 1, 45, 315, { color: 'orange', bold: true });
        g.text([1.15, 0], '$0$', { at: 'e' });
        g.text([-1.15, 0], '$-\\pi$ et $\\pi$', { at: 'w' });
      },
    ),
    'tableau-etude': signTable(
      'Tableau de variations : f vaut 2 en 0, décroît jusqu’à moins un quart, atteint en 2 pi sur 3, puis croît jusqu’à 0 en pi.',
      {
        x: [0, '\\frac{2\\pi}{3}', '\\pi'],
        rows: [
          { label: "f'(x)", signs: '0 - 0 + 0' },
          { label: 'f', variations: ['+ 2', '- -\\frac{1}{4}', '+ 0'] },
        ],
      },
    ),
    gouttiere: plane(
      'Un trapèze dont le fond et les deux bords mesurent 1 dm. Chaque bord fait un angle x avec l’horizontale.',
      (g) => {
        const [A, B] = [O, [1, 0]];
        const [C, D] = [polar(B, 1, 48), polar(A, 1, 132)];
        g.polygon([A, B, C, D], { fill: 'blue', stroke: false });
        g.segment([-0.7, 0], [1.7, 0], { dashed: true, color: 'grey' });
        g.segment(A, B, { bold: true, label: '1 dm', at: 's' });
        g.segment(B, C, { bold: true, label: '1 dm', at: 'nw' });
        g.segment(A, D, { bold: true, label: '1 dm', at: 'ne' });
        g.angle([[1.7, 0], B, C], '$x$');
        g.angle([D, A, [-0.7, 0]], '$x$');
      },
    ),
    'arc-sinus': plane('Le petit arc du bas, de 7 pi sur 6 à 11 pi sur 6, est colorié.', { height: 190 }, (g) => {
      solutions(g, [
        [210, '$\\frac{7\\pi}{6}$', 'sw'],
        [330, '$\\frac{11\\pi}{6}$', 'se'],
      ]);
      g.arc(O, 1, 210, 330, { color: 'orange', bold: true });
    }),
    canoe: plane(
      'Le triangle AHM est rectangle en H, avec AH = 3 km. M est sur le segment HB, long de 8 km. L’angle HAM est noté x.',
      (g) => {
        g.points({ A: [0, 3], H: O, M: [3.2, 0], B: [8, 0] });
        g.segment('AH', { dashed: true, label: '3 km' });
        g.segment('HB');
        g.path('AMB', { color: 'teal', bold: true });
        g.rightAngle('AHM');
        g.angle('HAM', '$x$');
        g.dimension('HB', { label: '8 km', offset: -32 });
      },
    ),
    reconnaitre: graph(
      'Une sinusoïde entre −1 et 1 qui passe par l’origine en montant, puis s’annule en pi sur 2 et en pi.',
      { x: [-PI, PI, PI / 4], y: [-2, 2], xTicks: halves, equal: false, height: 200 },
      (g) => {
        g.plot((x) => sin(2 * x));
        beside(g, [PI / 2, 0], '$\\frac{\\pi}{2}$', 'ne');
      },
    ),
    signal: graph(
      'Une sinusoïde qui vaut 3 en 0, descend à −1 en pi sur 3, remonte à 3 en 2 pi sur 3 et redescend à −1 en pi.',
      {
        x: [0, (4 * PI) / 3, PI / 6],
        y: [-2, 4],
        xTicks: [
          [PI / 3, '$\\frac{\\pi}{3}$'],
          [(2 * PI) / 3, '$\\frac{2\\pi}{3}$'],
          [PI, '$\\pi$'],
        ],
        equal: false,
      },
      (g) => g.plot((x) => 2 * cos(3 * x) + 1),
    ),
    vitre: pane({ r: 3 }),
    vitres: pane,
    cosinusoides: ({ a, k }) =>
      graph(
        `Une sinusoïde qui a un sommet de hauteur ${a} en 0, puis descend jusqu’à −${a}, atteint en ${k > 1 ? `pi sur ${k}` : 'pi'}.`,
        { x: [-PI, PI, PI / 4], y: [-3, 3], xTicks: halves, equal: false, height: 200 },
        (g) => g.plot((x) => a * cos(k * x)),
      ),
    signaux: ({ a, b, c }) =>
      graph(
        `Une sinusoïde qui vaut ${a + c} en 0, descend à ${say(c - a)} en pi sur ${b}, puis remonte à ${a + c} et recommence.`,
        {
          x: [0, (5 * PI) / 4, PI / 4],
          y: [Math.min(c - a - 1, 0), c + a + 1],
          xTicks: [
            [PI / 2, '$\\frac{\\pi}{2}$'],
            [PI, '$\\pi$'],
          ],
          yTicks: 1,
          equal: false,
        },
        (g) => g.plot((x) => a * cos(b * x) + c),
      ),
  };
};
