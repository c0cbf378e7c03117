export default ({ plane, graph, panels, scratch, tex }) => {
  const curve = (name, color = 'teal') => ({ label: `$\\mathcal{C}_${name}$`, color });
  const axes = (x, y) => ({ x, y, xTicks: 1, yTicks: 1 });
  const wave = [
    [-3, -2],
    [-2, 1],
    [-1, 3],
    [0, 2],
    [1, 1],
    [2, -1],
    [3, 1],
    [4, 4],
  ];

  const listed = (points) => points.map(([x, y]) => `(${tex(x)} ; ${tex(y)})`.replaceAll('-', '−')).join(', ');

  const greenhouse = (alt, points) =>
    graph(
      alt,
      {
        x: [0, 24, 2],
        y: [0, 32, 4],
        xTicks: 4,
        yTicks: 4,
        equal: false,
        xTitle: 'Heure (h)',
        yTitle: 'Température (°C)',
      },
      (g) => g.spline(points),
    );

  const fourCurves = (alt, functions) =>
    panels(
      alt,
      Object.fromEntries(
        functions.map((f, i) => [
          `Courbe ${i + 1}`,
          graph(
            { x: [-3, 3], y: [Math.min(-3, ...functions.map((each) => each(0) - 1)), 5], xTicks: 2, yTicks: 2 },
            (g) => g.plot(f),
          ),
        ]),
      ),
    );

  const terrace = (length, width, unknown) =>
    plane(
      `Un rectangle ABCD avec AB égal à ${length} m et AD égal à ${width} m. M est sur le côté AB, à la distance x de ${unknown.replace('M', '')}. Le quadrilatère MBCD est coloré.`,
      (g) => {
        g.points({ A: [0, 0], B: [length, 0], C: [length, width], D: [0, width], M: [3.5, 0] });
        g.polygon('MBCD', { fill: 'teal' });
        g.polygon('ABCD', { labels: [null, null, `${length} m`, `${width} m`] });
        g.rightAngle('MAD');
        g.text(g.midpoint(...unknown), '$x$', { at: 's' });
      },
    );

  return {
    machine: plane('Le nombre 3, un antécédent, entre dans la fonction f. Il en sort 10, son image.', (g) => {
      g.rect([3.4, -0.9], 3.2, 1.8, { fill: 'teal', label: '$x \\mapsto x^2 + 1$' });
      g.text([5, 1.4], 'fonction $f$');
      g.vector([1.6, 0], [3.3, 0]);
      g.vector([6.7, 0], [8.4, 0]);
      g.text([0.9, 0], '3', { box: 'blue' });
      g.text([9.2, 0], '10', { box: 'orange' });
      g.text([0.9, -1.2], 'antécédent', { color: 'blue' });
      g.text([9.2, -1.2], 'image', { color: 'orange' });
    }),
    'points-courbe': graph(
      'Les cinq points du tableau, reliés par une courbe qui descend puis remonte.',
      axes([-2, 4], [-2, 4]),
      (g) => {
        const k = (x) => x * x - 2 * x;
        g.plot(k, { from: -1, to: 3, ...curve('k') });
        g.scatter([-1, 0, 1, 2, 3].map((x) => [x, k(x)]));
      },
    ),
    'lire-image': graph(
      "Des pointillés partent de moins 1 sur l'axe des abscisses, montent à la courbe, puis rejoignent 3 sur l'axe des ordonnées.",
      axes([-4, 5], [-3, 5]),
      (g) => {
        g.spline(wave, { ends: true, ...curve('u') });
        g.guide([-1, 3]);
        g.point([-1, 3], { mark: 'dot', color: 'orange' });
      },
    ),
    'lire-antecedents': graph(
      "La droite horizontale d'ordonnée 1 coupe la courbe en trois points, d'abscisses moins 2, 1 et 3.",
      axes([-4, 5], [-3, 5]),
      (g) => {
        g.spline(wave, { ends: true, ...curve('u') });
        // The line stops short of the 1 on the axis, where a dash would read as a minus sign.
        g.segment([-4, 1], [-1, 1], { dashed: true, color: 'orange' });
        g.segment([0, 1], [5, 1], { dashed: true, color: 'orange' });
        for (const x of [-2, 1, 3]) {
          g.vector([x, 1], [x, 0], { color: 'orange' });
          g.point([x, 1], { mark: 'dot', color: 'orange' });
        }
      },
    ),
    enclos: plane(
      'Un enclos rectangulaire adossé à un mur. Les deux côtés qui touchent le mur mesurent x.',
      { width: 240 },
      (g) => {
        g.rect([-1, 2], 10, 0.9, { fill: 'grey', label: 'mur' });
        g.rect([0, 0], 8, 2, { fill: 'green', labels: [null, '$x$', null, '$x$'] });
      },
    ),
    'aire-enclos': graph(
      "La courbe de l'aire monte jusqu'à 18 m² pour x égal à 3, puis redescend.",
      { x: [0, 7], y: [0, 21, 3], xTicks: 1, yTicks: 3, xTitle: '$x$ (m)', yTitle: 'Aire (m²)' },
      (g) => {
        g.plot((x) => x * (12 - 2 * x), { from: 0, to: 6 });
        g.guide([3, 18]);
      },
    ),

    'courbe-exercice': graph(
      'Une courbe descend puis remonte. Elle passe par les points (−3 ; 4), (−2 ; 2), (−1 ; 0), (0 ; −1), (1 ; −2), (2 ; 0), (3 ; 2) et (4 ; 3).',
      axes([-4, 5], [-4, 5]),
      (g) =>
        g.spline(
          [
            [-3, 4],
            [-2, 2],
            [-1, 0],
            [0, -1],
            [1, -2],
            [2, 0],
            [3, 2],
            [4, 3],
          ],
          { ends: true, ...curve('h') },
        ),
    ),
    'grande-roue': graph(
      'La hauteur part de 5 m, passe par 25 m à 2 min, atteint 45 m à 4 min, repasse par 25 m à 6 min et revient à 5 m à 8 min.',
      { x: [0, 9], y: [0, 50, 5], xTicks: 1, yTicks: 10, xTitle: 'Temps (min)', yTitle: 'Hauteur (m)' },
      (g) => g.plot((t) => 25 - 20 * Math.cos((Math.PI * t) / 4), { from: 0, to: 8 }),
    ),
    patron: plane(
      'Un carré de 12 cm de côté dont on retire, à chaque coin, un carré de côté x.',
      { height: 200 },
      (g) => {
        g.polygon(
          [
            [2, 0],
            [10, 0],
            [10, 2],
            [12, 2],
            [12, 10],
            [10, 10],
            [10, 12],
            [2, 12],
            [2, 10],
            [0, 10],
            [0, 2],
            [2, 2],
          ],
          { fill: 'orange' },
        );
        g.rect([2, 2], 8, 8, { dashed: true });
        g.rect([0, 0], 12, 12, { thin: true, color: 'grey' });
        g.text([1, 12], '$x$', { at: 'n' });
        g.text([0, 11], '$x$', { at: 'w' });
        g.dimension([0, 0], [12, 0], { label: '12 cm', offset: -12 });
      },
    ),
    'volume-boite': graph(
      'Le volume part de 0, vaut 100 pour x égal à 1, culmine près de 130 pour x égal à 2, repasse par 100 vers 3,2 et revient à 0 pour x égal à 6.',
      { x: [0, 6.5, 0.5], y: [0, 140, 20], xTicks: 1, yTicks: 20, xTitle: '$x$ (cm)', yTitle: 'Volume (cm³)' },
      (g) => g.plot((x) => x * (12 - 2 * x) ** 2, { from: 0, to: 6 }),
    ),
    'script-fonction': scratch(
      'Demander un nombre, mettre a à réponse plus 2, mettre b à réponse moins 4, dire a fois b.',
      `quand le drapeau vert pressé
      demander [Un nombre ?] et attendre
      mettre [a v] à ((réponse) + (2))
      mettre [b v] à ((réponse) - (4))
      dire ((a) * (b))`,
    ),

    'courbe-image': graph(
      'Une courbe monte en passant par (−3 ; −2), (−1 ; 0), (0 ; 1), (1 ; 2), (2 ; 4) et (4 ; 5).',
      axes([-4, 5], [-3, 6]),
      (g) =>
        g.spline(
          [
            [-3, -2],
            [-1, 0],
            [0, 1],
            [1, 2],
            [2, 4],
            [4, 5],
          ],
          { ends: true, ...curve('f') },
        ),
    ),
    'courbe-cloche': graph(
      'Une courbe monte puis descend. Elle passe par (−2 ; −1), (−1 ; 2), (1 ; 4), (2 ; 3), (3 ; 2) et (4 ; −2).',
      axes([-3, 5], [-3, 5]),
      (g) =>
        g.spline(
          [
            [-2, -1],
            [-1, 2],
            [1, 4],
            [2, 3],
            [3, 2],
            [4, -2],
          ],
          { ends: true, ...curve('g') },
        ),
    ),

    'courbe-vague': graph(
      'Une courbe monte, descend, puis remonte. Elle passe par (−4 ; −3), (−3 ; −1), (−2 ; 2), (−1 ; 3), (0 ; 1), (1 ; −1), (2 ; −2), (4 ; −1) et (5 ; 2).',
      axes([-5, 6], [-4, 4]),
      (g) =>
        g.spline(
          [
            [-4, -3],
            [-3, -1],
            [-2, 2],
            [-1, 3],
            [0, 1],
            [1, -1],
            [2, -2],
            [4, -1],
            [5, 2],
          ],
          { ends: true, ...curve('f') },
        ),
    ),
    serre: greenhouse(
      'La température part de 12 degrés à 0 h, descend à 8 degrés à 4 h, passe par 20 degrés à 10 h, culmine à 28 degrés à 14 h, repasse par 20 degrés à 18 h et finit à 12 degrés à 24 h.',
      [
        [0, 12],
        [4, 8],
        [10, 20],
        [14, 28],
        [18, 20],
        [24, 12],
      ],
    ),
    'quatre-courbes': fourCurves(
      'Quatre courbes. La 1 passe par (0 ; −2) et (2 ; 2) ; la 2 par (0 ; 2) et (2 ; 0) ; la 3 par (0 ; 2) et (2 ; −2) ; la 4 par (0 ; 2) et (1 ; 3).',
      [(x) => x * x - 2, (x) => 2 - x, (x) => 2 - x * x, (x) => 2 + x * x],
    ),
    terrasse: terrace(10, 6, 'AM'),

    courbe: ({ nom, allure, points }) => {
      const [x, y] = [0, 1]
        .map((axis) => points.map((point) => point[axis]))
        .map((all) => [Math.min(...all) - 1, Math.max(...all) + 1]);
      return graph(`Une courbe ${allure}. Elle passe par ${listed(points)}.`, axes(x, y), (g) =>
        g.spline(points, { ends: true, ...curve(nom) }),
      );
    },
    temperatures: ({ points }) =>
      greenhouse(
        `La température descend, monte, puis redescend : ${points.map(([hour, degrees]) => `${degrees} degrés à ${hour} h`).join(', ')}.`,
        points,
      ),
    'courbes-au-choix': ({ courbes }) => {
      const functions = courbes.map((terms) => (x) => terms[0] * x * x + terms[1] * x + terms[2]);
      const described = functions.map((f, i) => `La ${i + 1} passe par ${listed([-1, 0, 1].map((x) => [x, f(x)]))}.`);
      return fourCurves(`Quatre courbes. ${described.join(' ')}`, functions);
    },
    'terrasse-cotee': ({ L, h, inconnue }) => terrace(L, h, inconnue),
  };
};
