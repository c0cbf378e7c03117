export default ({ plane, graph, panels, signTable }) => {
  const CF = '$\\mathcal{C}_f$';
  const CG = '$\\mathcal{C}_g$';
  const LESSON_CURVE = [
    [-4, -2],
    [-3, 0],
    [-2, 2],
    [-1, 3],
    [0, 2],
    [1, 0],
    [2, -1],
    [3, 0],
    [4, 2],
    [5, 4],
  ];
  const lessonGraph = (alt, draw) =>
    graph(alt, { x: [-5, 6], y: [-3, 5] }, (g) =>
      draw(g, g.spline(LESSON_CURVE, { ends: true, color: 'blue', label: CF })),
    );
  /** A variation table from its turning points, each [x, image]. */
  const table = (label, points) => {
    const isHigh = (i) => points[i][1] > points[i === 0 ? 1 : i - 1][1];
    const said = points
      .map(([x, y]) => `${label}(${x}) = ${y}`)
      .join(', ')
      .replaceAll('-', '−');
    return signTable(`Tableau de variations de ${label}, monotone entre ces valeurs successives : ${said}.`, {
      x: points.map(([x]) => x),
      rows: [{ label, variations: points.map(([, y], i) => `${isHigh(i) ? '+' : '-'} ${y}`) }],
    });
  };
  const order = (f) =>
    graph({ x: [-0.5, 4], y: [-0.5, 4], grid: false, xTicks: false, yTicks: false }, (g) => {
      g.plot(f, { from: 0.4, to: 3.7, color: 'blue' });
      g.guide([1, f(1)], { xLabel: '$a$', yLabel: '$f(a)$' });
      g.guide([3, f(3)], { xLabel: '$b$', yLabel: '$f(b)$' });
    });
  const candidate = (points) =>
    graph({ x: [-3, 4], y: [-2, 4], equal: true, xTicks: [-2, 3], yTicks: [2, 4] }, (g) =>
      g.spline(points, { dots: true, color: 'blue' }),
    );

  return {
    'point-courbe': graph(
      'La courbe de f passe par A(2 ; 1). Le point B(−1,5 ; 0) en est très proche.',
      { x: [-3, 4], y: [-2, 4] },
      (g) => {
        g.plot((x) => 0.5 * x * x - 1, { from: -2, to: 3, ends: true, label: CF, color: 'blue' });
        g.guide([2, 1]);
        g.point('A', [2, 1], { mark: 'dot', at: 'e' });
        g.point('B', [-1.5, 0], { at: 'ne' });
      },
    ),
    resoudre: lessonGraph(
      'La courbe de f coupe la droite d’ordonnée 2 aux abscisses −2, 0 et 4. Elle est en dessous de −4 à −2, puis de 0 à 4.',
      (g) => {
        g.hline(2, { color: 'purple' });
        g.text([-4, 2], '$y = 2$', { color: 'purple', at: 'n' });
        for (const x of [-2, 4]) g.segment([x, 2], [x, 0], { dashed: true, thin: true, color: 'orange' });
        for (const [from, to] of [
          [-4, -2],
          [0, 4],
        ])
          g.segment([from, 0], [to, 0], { bold: true, color: 'orange' });
        for (const x of [-2, 0, 4]) g.point([x, 0], { mark: 'open', color: 'orange' });
        g.point([-4, 0], { mark: 'dot', color: 'orange' });
      },
    ),
    'deux-courbes': graph(
      'Les courbes de f et g se coupent aux abscisses 0 et 3. Entre les deux, celle de f est en dessous.',
      { x: [-2, 5], y: [-3, 8], equal: false },
      (g) => {
        g.plot((x) => x * x - 2 * x - 1, { from: -1, to: 4, ends: true, label: CF, color: 'blue' });
        g.plot((x) => x - 1, { from: -1, to: 4, ends: true, label: CG, color: 'purple' });
        g.segment([3, 2], [3, 0], { dashed: true, thin: true, color: 'orange' });
        g.segment([0, 0], [3, 0], { bold: true, color: 'orange' });
        for (const x of [0, 3]) g.point([x, 0], { mark: 'open', color: 'orange' });
      },
    ),
    sens: panels(
      'Avec a inférieur à b : f(a) est sous f(b) pour une fonction croissante, au-dessus pour une fonction décroissante.',
      {
        Croissante: order((x) => 0.8 + 0.2 * x * x),
        Décroissante: order((x) => 0.8 + 0.2 * (4 - x) ** 2),
      },
    ),
    'courbe-f': lessonGraph(
      'La courbe monte de (−4 ; −2) à (−1 ; 3), descend jusqu’à (2 ; −1), puis monte jusqu’à (5 ; 4).',
      (g) => {
        for (const point of [
          [-1, 3],
          [2, -1],
        ])
          g.point(point, { mark: 'dot', color: 'blue' });
      },
    ),
    'tableau-f': table('f', [
      [-4, -2],
      [-1, 3],
      [2, -1],
      [5, 4],
    ]),
    'tableau-g': table('g', [
      [-3, 5],
      [1, -2],
      [6, 3],
    ]),
    extremums: lessonGraph('Le point le plus haut de la courbe est (5 ; 4), le plus bas est (−4 ; −2).', (g) => {
      g.guide([5, 4]);
      g.guide([-4, -2]);
      g.text([2.4, 4.5], 'maximum', { color: 'orange' });
      g.text([-2.4, -2.5], 'minimum', { color: 'orange' });
    }),
    enclos: plane(
      'Un enclos rectangulaire contre un mur : deux côtés de longueur x et un côté de longueur 20 − 2x.',
      (g) => {
        g.rect([0, 0], 12, 4, { fill: 'green', stroke: false });
        g.segment([-1.5, 4], [13.5, 4], { bold: true, label: 'mur', at: 'n' });
        g.segment([0, 4], [0, 0], { color: 'blue', label: '$x$', at: 'w' });
        g.segment([12, 4], [12, 0], { color: 'blue', label: '$x$', at: 'e' });
        g.segment([0, 0], [12, 0], { color: 'blue', label: '$20 - 2x$', at: 's' });
      },
    ),
    'aire-enclos': graph(
      'La courbe de l’aire monte jusqu’au point (5 ; 50), puis redescend.',
      { x: [0, 11], y: [0, 60, 10], xTitle: '$x$ (m)', yTitle: 'Aire (m²)', height: 210 },
      (g) => {
        g.plot((x) => x * (20 - 2 * x), { from: 0, to: 10, color: 'blue' });
        g.guide([5, 50]);
      },
    ),
    'e-courbe': graph(
      'La courbe descend de (−3 ; 4) à (1 ; −3) en passant par (−2 ; 1), monte par (2 ; −2) et (4 ; 1) jusqu’à (5 ; 3), puis descend jusqu’à (6 ; 2).',
      { x: [-4, 7], y: [-4, 5] },
      (g) => {
        g.spline(
          [
            [-3, 4],
            [-2, 1],
            [1, -3],
            [2, -2],
            [4, 1],
            [5, 3],
            [6, 2],
          ],
          { dots: true, color: 'blue', label: CF },
        );
      },
    ),
    'e-tableau': table('f', [
      [-3, 4],
      [1, -3],
      [5, 3],
      [6, 2],
    ]),
    'e-deux-courbes': graph(
      'La courbe de g est un segment qui passe par (−1 ; 0). Celle de f part en dessous et le traverse en (−3 ; −1), (1 ; 1) et (3 ; 2).',
      { x: [-5, 5], y: [-4, 6] },
      (g) => {
        g.spline(
          [
            [-4, -3],
            [-3, -1],
            [-1, 3],
            [1, 1],
            [2, 0],
            [3, 2],
            [4, 5],
          ],
          { ends: true, color: 'blue', label: CF },
        );
        g.plot((x) => (x + 1) / 2, { from: -4, to: 4, ends: true, color: 'orange', label: CG });
      },
    ),
    'e-tableau-h': signTable(
      'Tableau de variations : h croît de h(−6) = −7 à h(3) = 6 en passant par h(−2) = −1, puis décroît jusqu’à h(8) = 2.',
      {
        x: [-6, -2, 3, 8],
        rows: [{ label: 'h', variations: ['- -7', '= -1', '+ 6', '- 2'] }],
      },
    ),
    'e-carre': plane('Le quadrilatère MNPQ a un sommet sur chaque côté du carré ABCD.', { height: 220 }, (g) => {
      g.points({ A: [0, 0], B: [8, 0], C: [8, 8], D: [0, 8], M: [2.5, 0], N: [8, 2.5], P: [5.5, 8], Q: [0, 5.5] });
      g.polygon('MNPQ', { fill: 'teal' });
      g.polygon('ABCD');
      for (const ends of ['AM', 'BN', 'CP', 'DQ']) g.segment(ends, { color: 'orange', bold: true, label: '$x$' });
    }),
    'p-arche': graph(
      'Une courbe en arche passe par (−2 ; −5), (−1 ; 0), (0 ; 3), son sommet (1 ; 4), puis (2 ; 3), (3 ; 0) et (4 ; −5).',
      { x: [-3, 5], y: [-6, 5], equal: false },
      (g) => {
        g.plot((x) => 4 - (x - 1) ** 2, { from: -2, to: 4, ends: true, label: CF, color: 'blue' });
      },
    ),
    'p-tableau': table('f', [
      [-5, 1],
      [-1, 4],
      [2, -3],
      [6, 3],
    ]),
    'p-tableau-court': table('f', [
      [-2, 3],
      [1, -1],
      [3, 1],
    ]),
    'p-candidates': panels(
      'Extrémités et point de changement de sens. Courbe 1 : (−2 ; 3), (−1 ; 1), (3 ; 2). Courbe 2 : (−2 ; −1), (1 ; 3), (3 ; 1). Courbe 3 : (−2 ; 3), (1 ; −1), (3 ; 1). Courbe 4 : (−2 ; 1), (1 ; −1), (3 ; 3).',
      {
        'Courbe 1': candidate([
          [-2, 3],
          [-1, 1],
          [3, 2],
        ]),
        'Courbe 2': candidate([
          [-2, -1],
          [1, 3],
          [3, 1],
        ]),
        'Courbe 3': candidate([
          [-2, 3],
          [1, -1],
          [3, 1],
        ]),
        'Courbe 4': candidate([
          [-2, 1],
          [1, -1],
          [3, 3],
        ]),
      },
    ),
    'p-deux-courbes': graph(
      'La courbe de f, en creux, et celle de g, un segment, se coupent en (−1 ; 0) et (2 ; 3). f(0) = −1 et g(0) = 1.',
      { x: [-3, 4], y: [-2, 9], equal: false },
      (g) => {
        g.plot((x) => x * x - 1, { from: -2, to: 3, ends: true, label: CF, color: 'blue' });
        g.plot((x) => x + 1, { from: -2, to: 3, ends: true, label: CG, color: 'orange' });
      },
    ),
    't-vague': graph(
      'La courbe part de (−3 ; −2), monte en passant par (−2 ; 2), redescend par (1 ; 2), puis remonte par (3 ; 2) jusqu’à (4 ; 5).',
      { x: [-4, 5], y: [-3, 6] },
      (g) => {
        g.plot((x) => ((x + 2) * (x - 1) * (x - 3)) / 6 + 2, { from: -3, to: 4, ends: true, label: CF, color: 'blue' });
      },
    ),
    't-solaire': graph(
      'De 8 h à 19 h, la courbe P, en arche, coupe le segment C en (9 ; 5) et (15 ; 8). À 13 h, P vaut 9 et C vaut 7.',
      { x: [7, 20], y: [0, 11], xTitle: '$t$ (h)', yTitle: 'Puissance (kW)', xTicks: [9, 11, 13, 15, 17, 19] },
      (g) => {
        g.plot((t) => 9 - (t - 13) ** 2 / 4, { from: 8, to: 19, ends: true, label: '$P$', color: 'blue' });
        g.plot((t) => (t + 1) / 2, { from: 8, to: 19, ends: true, label: '$C$', color: 'orange' });
      },
    ),
    't-tableau': table('f', [
      [-4, 8],
      [0, -3],
      [3, 5],
      [7, 1],
    ]),
    't-tableau-g': table('g', [
      [-6, 1],
      [-1, -5],
      [4, 7],
      [9, 2],
    ]),
    't-patron': plane(
      'Un carré de 18 cm de côté, avec un petit carré de côté x découpé à chaque coin.',
      { height: 170 },
      (g) => {
        g.rect([0, 0], 18, 18, { fill: 'amber' });
        for (const corner of [
          [0, 0],
          [14, 0],
          [0, 14],
          [14, 14],
        ])
          g.rect(corner, 4, 4, { fill: 'white' });
        g.rect([4, 4], 10, 10, { dashed: true, thin: true });
        g.dimension([0, 0], [18, 0], '18 cm');
        g.segment([0, 18], [4, 18], { label: '$x$', at: 'n' });
        g.segment([0, 14], [0, 18], { label: '$x$', at: 'w' });
      },
    ),
    't-volume': graph(
      'La courbe du volume monte de x = 0 à x = 3, puis descend jusqu’à x = 9. L’axe vertical n’est pas gradué.',
      { x: [0, 10], y: [0, 500, 500], yTicks: false, xTitle: '$x$ (cm)', yTitle: 'Volume', height: 190 },
      (g) => {
        g.plot((x) => x * (18 - 2 * x) ** 2, { from: 0, to: 9, color: 'blue' });
        g.point([3, 432], { mark: 'dot', color: 'blue' });
      },
    ),
  };
};
