export default ({ graph, panels, range }) => {
  const square = (x) => x * x;
  const curve = '$\\mathcal{C}_f$';
  // side is 0 for heights read on the left of each strip, 1 on the right.
  const strips = (g, n, side, fill) => {
    const h = 2 / n;
    range(side ? 0 : 1, n - 1).forEach((k) =>
      g.rect([k * h, 0], h, square((k + side) * h), { fill, color: fill, thin: true }),
    );
  };
  const staircase = (side, fill) =>
    graph({ x: [0, 2.5, 0.5], y: [0, 4], xTicks: 1, equal: false, grid: false }, (g) => {
      strips(g, 4, side, fill);
      g.plot(square, { to: 2 });
    });
  const broken = (alt, options, points, draw) =>
    graph(alt, options, (g) => {
      g.path(points, { color: 'teal', bold: true });
      draw?.(g);
    });

  const say = (n) => String(n).replace('-', '−').replace('.', ',');
  const balance = ({ u, v, b, z }) =>
    broken(
      `Un segment relie (0 ; ${say(u)}) à (${b} ; ${say(v)}) et coupe l’axe des abscisses en ${z}.`,
      { x: [-1, b + 1], y: [Math.min(u, v) - 1, Math.max(u, v) + 1] },
      [
        [0, u],
        [b, v],
      ],
    );
  const lens = ({ k, b }) =>
    graph(
      `Le domaine entre la droite et la parabole, de l’origine au point (${b} ; ${k * b * b}), est colorié.`,
      { x: [-1, b + 1], y: [-1, k * b * b + 1], equal: false },
      (g) => {
        const [line, parabola] = [(x) => k * b * x, (x) => k * x * x];
        g.area(line, 0, b, { under: parabola, fill: 'teal' });
        g.plot(parabola);
        g.plot(line, { color: 'orange' });
      },
    );
  const logo = ({ r, m, k }) =>
    graph(
      `La courbe et la droite se coupent en trois points, d’abscisses −${r}, 0 et ${r}, et enferment deux domaines symétriques par rapport à l’origine.`,
      { x: [-r - 1, r + 1], y: [-m * r - 1, m * r + 1], equal: false, height: 220, origin: '' },
      (g) => {
        const f = (x) => k * x ** 3 + (m - k * r * r) * x;
        g.area(f, -r, r, { under: (x) => m * x, fill: 'purple' });
        g.plot(f);
        g.plot((x) => m * x, { color: 'orange' });
      },
    );

  return {
    trapeze: graph(
      'Le trapèze sous la droite y = 0,5x + 1, entre les abscisses 2 et 6, est colorié.',
      { x: [0, 7], y: [0, 5] },
      (g) => {
        const f = (x) => x / 2 + 1;
        g.area(f, 2, 6, { fill: 'teal', label: '12 u.a.' });
        g.plot(f, { label: curve });
      },
    ),
    rectangles: panels(
      'Sous la parabole, puis au-dessus, des rectangles de largeur 0,5 couvrent l’intervalle de 0 à 2.',
      {
        'En dessous': staircase(0, 'blue'),
        'Au-dessus': staircase(1, 'orange'),
      },
    ),
    'rectangles-fins': graph(
      'Avec vingt bandes, les rectangles du dessous et du dessus sont très proches de la parabole.',
      { x: [0, 2.5, 0.5], y: [0, 4], xTicks: 1, equal: false, grid: false, height: 190 },
      (g) => {
        strips(g, 20, 1, 'orange');
        strips(g, 20, 0, 'blue');
        g.plot(square, { to: 2 });
      },
    ),
    bande: graph(
      'La bande sous la courbe entre x et x + h contient un rectangle de hauteur f(x) et tient dans un rectangle de hauteur f(x + h).',
      {
        x: [0, 6],
        y: [0, 5],
        grid: false,
        xTicks: [
          [1, '$a$'],
          [3.5, '$x$'],
          [4.7, '$x + h$'],
        ],
        yTicks: false,
      },
      (g) => {
        const f = (x) => 1.2 + (x * x) / 8;
        g.area(f, 1, 3.5, { fill: 'teal', label: '$F_a(x)$' });
        g.area(f, 3.5, 4.7, { fill: 'orange' });
        g.rect([3.5, 0], 1.2, f(3.5), { color: 'orange', thin: true });
        g.rect([3.5, 0], 1.2, f(4.7), { color: 'orange', dashed: true, thin: true });
        g.plot(f, { from: 0.5, to: 5.4, label: curve });
      },
    ),
    'aires-signees': graph(
      'La droite y = x − 2 délimite un triangle sous l’axe entre 0 et 2, et un plus petit au-dessus entre 2 et 3.',
      { x: [-1, 4], y: [-3, 2] },
      (g) => {
        const f = (x) => x - 2;
        g.area(f, 0, 2, { fill: 'orange' });
        g.area(f, 2, 3, { fill: 'teal' });
        g.plot(f);
        g.text([0.5, -0.7], '$-$', { color: 'orange' });
        g.text([2.72, 0.28], '$+$', { color: 'teal' });
      },
    ),
    'entre-courbes': graph(
      'Le domaine entre la parabole, au-dessus, et la droite, en dessous, est colorié de −1 à 2.',
      { x: [-3, 4], y: [-1, 5], xTicks: 1, yTicks: 1 },
      (g) => {
        const [top, bottom] = [(x) => 4 - x * x, (x) => 2 - x];
        g.area(top, -1, 2, { under: bottom, fill: 'teal' });
        g.plot(top, { label: curve });
        g.plot(bottom, { color: 'orange', label: '$\\mathcal{C}_g$' });
      },
    ),
    moyenne: graph(
      'Une arche de parabole de hauteur 9, entre 0 et 6, a la même aire que le rectangle de hauteur 6.',
      { x: [0, 7], y: [0, 10], yTicks: 3, equal: false },
      (g) => {
        const f = (x) => 6 * x - x * x;
        g.area(f, 0, 6, { fill: 'teal' });
        g.plot(f, { to: 6 });
        g.rect([0, 0], 6, 6, { color: 'orange' });
        g.text([5.8, 6], '$\\mu = 6$', { at: 'n', color: 'orange' });
      },
    ),
    suite: graph(
      'Les courbes des fonctions intégrées pour n = 1, 3 et 10 s’écrasent de plus en plus sur l’axe des abscisses.',
      { x: [0, 1, 0.25], y: [0, 0.5, 0.25], xTicks: 0.5, equal: false, height: 210 },
      (g) => {
        [
          [1, 'teal', [0.3, 0.31]],
          [3, 'blue', [0.55, 0.19]],
          [10, 'orange', [0.92, 0.035]],
        ].forEach(([n, color, at]) => {
          g.plot((x) => x ** n / (1 + x), { color });
          g.text(at, `$n = ${n}$`, { color });
        });
      },
    ),
    'ligne-brisee': broken(
      'Une ligne brisée relie les points (0 ; 2), (2 ; 2) et (6 ; −2). Elle coupe l’axe des abscisses en 4.',
      { x: [-1, 7], y: [-3, 3] },
      [
        [0, 2],
        [2, 2],
        [6, -2],
      ],
    ),
    pendentif: graph(
      'Le domaine enfermé entre une droite et une branche d’hyperbole est colorié.',
      { x: [0, 6], y: [0, 6] },
      (g) => {
        const [top, bottom] = [(x) => 5 - x, (x) => 4 / x];
        g.area(top, 1, 4, { under: bottom, fill: 'purple' });
        g.plot(bottom, { from: 0.5, label: curve });
        g.plot(top, { color: 'orange', label: '$\\mathcal{C}_g$' });
      },
    ),
    digue: graph(
      'Le profil de la digue part de l’origine, monte rapidement, puis descend doucement jusqu’à l’abscisse 8.',
      { x: [0, 9], y: [0, 3], equal: true },
      (g) => {
        const f = (x) => 3 * x * Math.exp(-x / 2);
        g.area(f, 0, 8, { fill: 'amber' });
        g.plot(f, { to: 8 });
      },
    ),
    encadrer: graph(
      'Entre les abscisses 1 et 5, la courbe de f monte de la hauteur 2 à la hauteur 3, puis redescend à 2.',
      { x: [0, 6], y: [0, 4] },
      (g) => {
        g.plot((x) => 3 - (x - 3) ** 2 / 4, { from: 0.3, to: 5.7, label: curve });
      },
    ),
    accumulation: broken(
      'Une ligne brisée relie les points (0 ; −1), (1 ; 0), (2 ; 1), (3 ; 2), (4 ; 2), (5 ; 0), (6 ; −2) et (7 ; −2).',
      { x: [-1, 8], y: [-3, 3], xTicks: 1 },
      [
        [0, -1],
        [3, 2],
        [4, 2],
        [6, -2],
        [7, -2],
      ],
    ),
    encadrements: ({ a, b, m, M, up }) => {
      const [edge, middle] = up ? [m, M] : [M, m];
      return graph(
        `Entre les abscisses ${a} et ${b}, la courbe de f passe de la hauteur ${edge} à la hauteur ${middle}, puis revient à ${edge}.`,
        { x: [0, b + 1], y: [0, M + 1] },
        (g) => {
          const f = (x) => middle + (edge - middle) * ((2 * x - a - b) / (b - a)) ** 2;
          g.plot(f, { from: a - 0.3, to: b + 0.3, label: curve });
        },
      );
    },
    bilan: balance({ u: 1, v: -2, b: 6, z: 2 }),
    bilans: balance,
    'droite-parabole': lens({ k: 1, b: 2 }),
    'droites-paraboles': lens,
    logo: logo({ r: 2, m: 1, k: 1 }),
    logos: logo,
    accumulations: ({ s, p }) => {
      const heights = [-2, 0, 2, 2, 0, -2, -2];
      const points = [0, 1, 2, p, p + 1, p + 2, 7].map((x, i) => [x, s * heights[i]]);
      return broken(
        `Une ligne brisée relie les points ${points.map(([x, y]) => `(${x} ; ${say(y)})`).join(', ')}.`,
        { x: [-1, 8], y: [-3, 3], xTicks: 1 },
        points,
      );
    },
  };
};
