export default ({ numberLine, graph, tex }) => {
  const grid = (alt, points, more = () => {}, options = {}) =>
    graph(alt, { x: [-5, 5], y: [-4, 4], ...options }, (g) => {
      g.points(points, { color: 'red' });
      more(g);
    });
  const placeOf = (x, y) =>
    `à ${Math.abs(x)} carreaux à ${x > 0 ? 'droite' : 'gauche'} de l’origine et ${Math.abs(y)} carreaux ${y > 0 ? 'au-dessus' : 'en dessous'}`;
  const pointK = (alt, sub, K) => numberLine(alt, { from: -3, to: 1, step: 1, sub, points: { K } });
  const pointN = (alt, N) =>
    numberLine(alt, { from: Math.floor(10 * N) / 10, to: Math.ceil(10 * N) / 10, step: 0.1, sub: 10, points: { N } });
  const timeline = (alt, year, step, back) =>
    numberLine(alt, { from: -5 * step, to: year + step, step, labels: [0, year], points: { F: -back * step } });
  const pointT = (place, at, step) =>
    graph(
      `En abscisse, deux carreaux font 1 ; en ordonnée, un carreau fait ${step}. T est ${place}.`,
      { x: [-2.5, 2, 0.5], y: [-3 * step, 3 * step, step], xTicks: [1], yTicks: [step], equal: false, height: 210 },
      (g) => g.point('T', at, { color: 'red' }),
    );
  return {
    'premiers-points': numberLine('Une droite graduée de moins 4 à 4. A est à moins 3 et B est à 2.', {
      from: -4,
      to: 4,
      step: 1,
      points: { A: -3, B: 2 },
    }),
    opposes: numberLine('Les points d’abscisses moins 2,5 et 2,5 sont chacun à la distance 2,5 de zéro.', {
      from: -3,
      to: 3,
      step: 1,
      sub: 2,
      labels: [-2.5, 0, 1, 2.5],
      jumps: [
        [0, -2.5, 'distance 2,5'],
        [0, 2.5, 'distance 2,5'],
      ],
    }),
    'moins-deux-quatre': numberLine(
      'De zéro, un saut de 2 vers la gauche, puis un saut de 0,4 dans le même sens, mènent à M.',
      {
        from: -3,
        to: 1,
        step: 1,
        sub: 5,
        points: { M: -2.4 },
        jumps: [
          [0, -2, '2'],
          [-2, -2.4, '0,4'],
        ],
      },
    ),
    'deux-froids': numberLine('Sur une droite graduée, moins 7 est à gauche de moins 2.', {
      from: -8,
      to: 1,
      step: 1,
      labels: [-7, -2, 0, 1],
      points: [
        [-7, 'plus petit', 'blue'],
        [-2, 'plus grand', 'orange'],
      ],
    }),
    'lire-p': grid('Le point P est à la verticale de moins 3 et à l’horizontale de 2.', { P: [-3, 2] }, (g) =>
      g.guide([-3, 2]),
    ),
    'trois-points': grid('E est en bas à droite, F sur l’axe horizontal à gauche, G sur l’axe vertical en haut.', {
      E: [2, -3],
      F: [-4, 0],
      G: [0, 2],
    }),
    rst: numberLine(
      'Une droite graduée en demi-unités. R est à 5 graduations à gauche de zéro, S à 3 graduations à gauche et T à 3 graduations à droite.',
      {
        from: -3,
        to: 2,
        step: 1,
        sub: 2,
        labels: [0, 1],
        points: { R: -2.5, S: -1.5, T: 1.5 },
      },
    ),
    etoiles: grid(
      'Dans ce repère, un carreau vaut 1. Depuis l’origine, A est à 3 carreaux à droite et 2 en haut, B à 2 à gauche et 2 en haut, C à 4 à gauche et 1 en bas, D à 3 en bas.',
      {
        A: [3, 2],
        B: [-2, 2],
        C: [-4, -1],
        D: [0, -3],
      },
    ),
    'sans-origine': numberLine(
      'Une droite sans nombres. De gauche à droite : D, puis A une graduation plus loin, B six graduations après A, et C deux graduations après B.',
      {
        from: -5,
        to: 6,
        step: 1,
        labels: false,
        points: { D: -4, A: -3, B: 3, C: 5 },
      },
    ),
    'rectangle-abcd': grid(
      'Le rectangle ABCD et ses diagonales, qui se coupent en K.',
      { A: [-4, 3], B: [2, 3], C: [2, -1], D: [-4, -1], K: [-1, 1] },
      (g) => {
        g.polygon('ABCD', { color: 'teal' });
        for (const diagonal of ['AC', 'BD']) g.segment(diagonal, { dashed: true, color: 'teal' });
      },
      { xTicks: [-5, -1, 3, 5], yTicks: [-4, -2, 1, 4] },
    ),
    'point-k': pointK('Chaque unité est partagée en cinq. K est à trois graduations à gauche de moins 1.', 5, -1.6),
    'points-k': ({ n, k, sub, v }) =>
      pointK(
        `Chaque unité est partagée en ${sub}. K est à ${k} graduation${k > 1 ? 's' : ''} à gauche de moins ${n}.`,
        sub,
        -v,
      ),
    'point-m': grid(
      'Dans ce repère, un carreau vaut 1. M est à deux carreaux à gauche de l’axe vertical et à trois carreaux au-dessus de l’axe horizontal.',
      { M: [-2, 3] },
    ),
    'points-m': ({ a, b }) => grid(`Dans ce repère, un carreau vaut 1. M est ${placeOf(a, b)}.`, { M: [a, b] }),
    'point-n': pointN(
      'L’intervalle de moins 3,3 à moins 3,2 est partagé en dix. N est à trois graduations à droite de moins 3,3.',
      -3.27,
    ),
    'points-n': ({ n, k, v }) =>
      pointN(
        `L’intervalle de moins ${tex(n + 0.1)} à moins ${tex(n)} est partagé en dix. N est à ${10 - k} graduations à droite de moins ${tex(n + 0.1)}.`,
        -v,
      ),
    'frise-f': timeline(
      'Le nombre 300 est à deux graduations à droite de zéro. F est à trois graduations à gauche de zéro.',
      300,
      150,
      3,
    ),
    frises: ({ year, n, step, k }) =>
      timeline(
        `Le nombre ${year} est à ${n} graduations à droite de zéro. F est à ${k} graduations à gauche de zéro.`,
        year,
        step,
        k,
      ),
    'point-t': pointT('à trois carreaux à gauche de l’origine et deux carreaux en dessous', [-1.5, -20], 10),
    'points-t': ({ i, j, a, b, step }) => pointT(placeOf(i, j), [a, b], step),
  };
};
