// One figure or more of every kind: drawn by the tests, and a place to look when changing the kit.
const alt = 'Un exemple.';
const f = (x) => x * x - 1;

export default (kit) => {
  const { plane, graph, space, panels, clock, triangle, polar } = kit;
  return {
    triangle: plane(alt, (g) => {
      g.points({ A: [0, 0], B: [4, 0], C: [0, 3] });
      g.polygon('ABC', { fill: 'teal' });
      g.rightAngle('BAC');
      g.segment('AB', '4 cm');
      g.dimension('AC', '3 cm');
      g.angle('ABC', '37°');
      g.point('I', g.midpoint('B', 'C'));
      g.segment('BI', { ticks: 2 });
      g.segment('IC', { ticks: 2 });
    }),
    circle: plane(alt, (g) => {
      g.points('ABC', triangle(6, 4, 5));
      g.point('O', g.circumcenter('A', 'B', 'C'));
      g.polygon('ABC', { labels: ['6 cm', '5 cm', '$x$'] });
      g.circle('O', 'A', { color: 'blue', label: '$\\mathcal{C}$' });
      g.line('O', g.midpoint('AB'), { dashed: true, color: 'red', label: '$(d)$' });
      g.angle('CAB', { ticks: 2 });
    }),
    grid: plane(alt, { grid: true }, (g) => {
      g.points({ A: [1, 1], B: [4, 2], C: [2, 4], O: [5, 3] });
      g.points("A'B'C'", g.reflect('ABC', 'O'));
      g.polygon('ABC', { fill: 'blue' });
      g.polygon("A'B'C'", { fill: 'orange' });
      g.point('M1', [6, 0]);
      g.vector('M1', [9, 1], { label: '$\\vec{u}$', color: 'purple' });
      g.text([2, 5], 'Départ', { box: 'teal' });
    }),
    protractor: plane(alt, (g) => {
      g.points({ O: [0, 0], A: [5.3, 0], B: polar([0, 0], 5.6, 55) });
      g.protractor('O', 5);
      g.ray('OA');
      g.ray('OB');
    }),
    parabola: graph(alt, { x: [-3, 4], y: [-2, 6] }, (g) => {
      g.plot(f, { label: '$\\mathcal{C}_f$' });
      g.tangent(f, 1, '$T$');
      g.point('A', [1, 0]);
      g.guide([2, 3], { yLabel: '$f(2)$' });
      g.area(f, -2.5, -1);
    }),
    poles: graph(alt, { x: [-5, 5], y: [-4, 5], xTitle: '$x$', yTitle: '$y$' }, (g) => {
      g.plot((x) => 1 / (x - 1.1), '$f$');
      g.plot(Math.log, '$\\ln$');
      g.vline(1.1);
    }),
    spline: graph(alt, { x: [0, 24, 2], y: [0, 300], xTitle: 'Heure (h)', yTitle: 'Hauteur (cm)' }, (g) => {
      g.tangent(
        g.spline(
          [
            [0, 100],
            [6, 250],
            [16, 50],
            [24, 200],
          ],
          { ends: true },
        ),
        6,
        { arrows: true },
      );
      g.scatter([
        [4, 50],
        [8, 100],
      ]);
    }),
    cobweb: graph(alt, { x: [0, 5], y: [0, 5] }, (g) => {
      g.plot((x) => x, '$y = x$');
      g.cobweb(
        g.plot((x) => Math.sqrt(3 * x + 4)),
        0.5,
        3,
        { labels: true },
      );
    }),
    cuboid: space(alt, (g) => {
      g.cuboid(5, 3, 2, { names: 'ABCDEFGH', fill: 'blue' });
      g.segment('AB', '5 cm');
      g.segment('AG', { dashed: true, color: 'red' });
      g.point('I', g.midpoint('E', 'F'));
    }),
    pyramid: space(alt, (g) =>
      g.pyramid(
        [
          [0, 0],
          [4, 0],
          [4, 4],
          [0, 4],
        ],
        4,
        { names: 'ABCDS', height: '$h$' },
      ),
    ),
    rounds: panels(alt, {
      Cylindre: space((g) => g.cylinder(2, 4, { radius: '$r$', height: '$h$', fill: 'teal' })),
      Cône: space((g) => g.cone(2, 4, { radius: '$r$', height: '$h$', fill: 'orange' })),
      Cubes: space((g) =>
        g.cubes([
          [3, 2],
          [1, 1],
        ]),
      ),
      Horloge: clock({ time: '10:10' }),
    }),
    sphere: space(alt, (g) =>
      g.point('M', g.sphere(3, { parallels: [0, 45], meridians: [0, 50], axis: true, fill: 'blue' })(45, 50), {
        color: 'red',
      }),
    ),
    axes: space(alt, { frame: 'lycee' }, (g) => {
      g.axes(4, 4, 3);
      g.cuboid(3, 2, 2, { names: 'ABCDEFGH' });
    }),
    line: kit.numberLine(alt, {
      from: 0,
      to: 2,
      sub: 4,
      labels: 'fractions',
      points: { A: 0.75 },
      jumps: [[1, 1.75, '+ 0,75']],
    }),
    intervals: kit.numberLine(alt, {
      from: -4,
      to: 5,
      intervals: [
        { from: -2, to: 3, brackets: ']]', label: '$I$' },
        { from: 1, to: Infinity, label: '$J$' },
      ],
    }),
    bars: kit.fractionBars(alt, [
      [3, 4, '$\\frac{3}{4}$'],
      { parts: 8, filled: 6, label: '$\\frac{6}{8}$', color: 'blue' },
    ]),
    discs: kit.fractionDiscs(alt, [
      [3, 4],
      [5, 4, '$\\frac{5}{4}$'],
    ]),
    hundred: kit.fractionGrid(alt, {
      rows: 4,
      columns: 10,
      filled: [
        [12, 'teal'],
        [3, 'orange'],
      ],
    }),
    model: kit.barModel(alt, {
      total: '45',
      rows: [
        { label: 'Léa', parts: [[3, '?']] },
        {
          label: 'Tom',
          parts: [
            [3, '?'],
            [1, '7', 'orange'],
          ],
          total: '26',
        },
      ],
    }),
    'bar-chart': kit.barChart(alt, {
      labels: ['Bus', 'Vélo', 'À pied'],
      series: { Filles: [5, 3, 8], Garçons: [7, 4, 2] },
      yTitle: 'Effectif',
      showValues: true,
    }),
    'line-chart': kit.lineChart(alt, {
      labels: ['J', 'F', 'M', 'A'],
      values: [-2, 6, 11, 14],
      yTitle: 'Température (°C)',
    }),
    histogram: kit.histogram(alt, {
      bounds: [0, 10, 20, 40],
      values: [4, 10, 8],
      unit: { width: 5, count: 1, label: '1 élève' },
      xTitle: 'Durée (min)',
    }),
    pie: kit.pieChart(alt, { labels: ['Bus', 'Vélo', 'Voiture', 'Autre'], values: [12, 7, 5, 1], show: 'percent' }),
    boxes: kit.boxPlot(alt, {
      from: 0,
      to: 20,
      step: 2,
      showValues: true,
      series: [{ label: '2de A', values: [3, 8, 11, 14, 19] }],
    }),
    tree: kit.tree(alt, [
      [
        '$A$',
        0.3,
        [
          ['$B$', '$\\frac{1}{3}$', '$A \\cap B$', 'red'],
          ['$\\overline{B}$', '$\\frac{2}{3}$'],
        ],
      ],
      [
        '$\\overline{A}$',
        0.7,
        [
          ['$B$', '?'],
          ['$\\overline{B}$', 0.9],
        ],
      ],
    ]),
    venn: kit.venn(alt, {
      sets: ['$A$', '$B$'],
      universe: '$\\Omega$',
      regions: { A: 5, AB: 3, B: 8, out: 4 },
      shade: ['AB', 'out'],
    }),
    signs: kit.signTable(alt, {
      x: ['-\\infty', 1, 3, '+\\infty'],
      rows: [
        { label: "f'(x)", signs: '+ 0 - || -' },
        { label: 'f', variations: ['- -\\infty', '+ 4', '- -\\infty || + +\\infty', '- 0'] },
      ],
    }),
    operations: panels(alt, [
      kit.operation('12,5 + 3,75'),
      kit.operation('52,3 - 7,85'),
      kit.operation('3,47 × 2,6'),
      kit.division('347', 12, { decimals: 1 }),
    ]),
    scratch: kit.scratch(
      alt,
      `
      quand le drapeau vert pressé
      demander [Choisis un nombre] et attendre
      mettre [x v] à ((réponse) * (3))
      ajouter (2) à [x v]
      stylo en position d'écriture
      répéter (4) fois
        avancer de (50) pas
        tourner droite de (90) degrés
      fin
      si <(x) > (10)> alors
        dire (regrouper [Résultat : ] et (x))
      sinon
        aller à x: (0) y: (-10)
      fin

      définir carré (côté)
      tourner gauche de (côté) degrés

      carré (5)`,
    ),
  };
};
