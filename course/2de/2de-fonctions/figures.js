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

  const spoken = (points) =>
    points
      .map(([x, y]) => `(${x} ; ${y})`)
      .join(', ')
      .replaceAll('-', '−');
  /** One wave, moved h to the right, that crosses the level k three times. */
  const wave = ({ h, k }) => {
    const at = (x, y) => spoken([[x + h, y + k]]);
    return graph(
      `La courbe part de ${at(-3, -4)}, monte en passant par ${at(-2, 0)}, redescend par ${at(1, 0)}, puis remonte par ${at(3, 0)} jusqu’à ${at(4, 3)}.`,
      { x: [h - 4, h + 5], y: [k - 5, k + 4] },
      (g) => {
        g.plot((x) => ((x - h + 2) * (x - h - 1) * (x - h - 3)) / 6 + k, {
          from: h - 3,
          to: h + 4,
          ends: true,
          label: CF,
          color: 'blue',
        });
      },
    );
  };
  const solar = (alt, produced, used) =>
    graph(
      alt,
      { x: [7, 20], y: [0, 11], xTitle: '$t$ (h)', yTitle: 'Puissance (kW)', xTicks: [9, 11, 13, 15, 17, 19] },
      (g) => {
        g.plot(produced, { from: 8, to: 19, ends: true, label: '$P$', color: 'blue' });
        g.plot(used, { from: 8, to: 19, ends: true, label: '$C$', color: 'orange' });
      },
    );
  const net = (side) =>
    plane(
      `Un carré de ${side} cm de côté, avec un petit carré de côté x découpé à chaque coin.`,
      { height: 170 },
      (g) => {
        g.rect([0, 0], 18, 18, { fill: 'amber' });
        for (const y of [0, 14]) for (const x of [0, 14]) g.rect([x, y], 4, 4, { fill: 'white' });
        g.rect([4, 4], 10, 10, { dashed: true, thin: true });
        g.dimension([0, 0], [18, 0], `${side} cm`);
        g.segment([0, 18], [4, 18], { label: '$x$', at: 'n' });
        g.segment([0, 14], [0, 18], { label: '$x$', at: 'w' });
      },
    );
  const volume = ({ c }) => {
    const f = (x) => x * (c - 2 * x) ** 2;
    const top = Math.round(500 * (c / 18) ** 3);
    return graph(
      `La courbe du volume monte de x = 0 à x = ${c / 6}, puis descend jusqu’à x = ${c / 2}. L’axe vertical n’est pas gradué.`,
      { x: [0, c / 2 + 1], y: [0, top, top], yTicks: false, xTitle: '$x$ (cm)', yTitle: 'Volume', height: 190 },
      (g) => {
        g.plot(f, { from: 0, to: c / 2, color: 'blue' });
        g.point([c / 6, f(c / 6)], { mark: 'dot', color: 'blue' });
      },
    );
  };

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
    't-vague': wave({ h: 0, k: 2 }),
    't-solaire': solar(
      'De 8 h à 19 h, la courbe P, en arche, coupe le segment C en (9 ; 5) et (15 ; 8). À 13 h, P vaut 9 et C vaut 7.',
      (t) => 9 - (t - 13) ** 2 / 4,
      (t) => (t + 1) / 2,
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
    't-patron': net(18),
    't-volume': volume({ c: 18 }),
    't-patron-12': net(12),
    't-patron-30': net(30),
    'p-tableau-bosse': table('f', [
      [-2, -1],
      [1, 2],
      [3, 0],
    ]),
    'p-tableau-creux': table('f', [
      [-2, 2],
      [-1, 0],
      [3, 3],
    ]),
    vague: wave,
    volume,
    variations: ({ n, a, b, c, d, A, B, C, D }) =>
      table(n, [
        [a, A],
        [b, B],
        [c, C],
        [d, D],
      ]),
    parabole: ({ s, h, m }) => {
      const f = (x) => s * (x - h) ** 2 + m;
      const points = [-3, -2, -1, 0, 1, 2, 3].map((x) => [x + h, f(x + h)]);
      return graph(
        `Une courbe en ${s > 0 ? 'creux' : 'arche'} passe par ${spoken(points)}.`,
        { x: [h - 4, h + 4], y: [Math.min(m, m + 9 * s) - 1, Math.max(m, m + 9 * s) + 1], equal: false },
        (g) => g.plot(f, { from: h - 3, to: h + 3, ends: true, label: CF, color: 'blue' }),
      );
    },
    candidates: ({ r, u, v, w, a, b, c, d }) => {
      const curve = (left, turn, right) => [[-2, left], turn, [3, right]];
      const curves = Object.entries({
        [r]: curve(a, [b, c], d),
        [u]: curve(a, [c, b], d),
        [v]: curve(2 - a, [b, 2 - c], 2 - d),
        [w]: curve(d, [b, c], a),
      });
      return panels(
        `Extrémités et point de changement de sens. ${curves.map(([n, points]) => `Courbe ${n} : ${spoken(points)}.`).join(' ')}`,
        Object.fromEntries(curves.map(([n, points]) => [`Courbe ${n}`, candidate(points)])),
      );
    },
    croisement: ({ a, b, s, p }) => {
      const f = (x) => x + p + s * (x - a) * (x - b);
      return graph(
        `La courbe de f, en ${s > 0 ? 'creux' : 'arche'}, et celle de g, un segment, se coupent en ${spoken([[a, a + p]])} et ${spoken([[b, b + p]])}. f(0) = ${f(0)} et g(0) = ${p}.`,
        { x: [a - 2, b + 2], y: s > 0 ? [-1, 10] : [-5, 6], equal: false },
        (g) => {
          g.plot(f, { from: a - 1, to: b + 1, ends: true, label: CF, color: 'blue' });
          g.plot((x) => x + p, { from: a - 1, to: b + 1, ends: true, label: CG, color: 'orange' });
        },
      );
    },
    solaire: ({ a, b, u, v }) => {
      const used = (t) => u + ((v - u) * (t - a)) / (b - a);
      const gap = (t) => (t - a) * (t - b);
      // The steepest arch that stays above zero all day.
      const bend = Math.min(used(8) / gap(8), used(19) / gap(19));
      return solar(
        `De 8 h à 19 h, la courbe P, en arche, coupe le segment C en (${a} ; ${u}) et (${b} ; ${v}). À 13 h, P est au-dessus de C.`,
        (t) => used(t) - bend * gap(t),
        used,
      );
    },
  };
};
