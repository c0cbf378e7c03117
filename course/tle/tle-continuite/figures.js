export default ({ graph, panels, signTable, numberLine }) => {
  const teal = { color: 'teal' };
  const small = (draw) => graph({ x: [0, 4], y: [0, 4], xTicks: [2], yTicks: false, width: 145, height: 135 }, draw);
  const variations = (alt, x, cells, label = 'f') => signTable(alt, { x, rows: [{ label, variations: cells }] });

  const say = (n) => String(n).replace('-', '−').replace('.', ',');
  const through = (points) => points.map(([x, y]) => `(${say(x)} ; ${say(y)})`).join(', ');

  return {
    saut: panels("À gauche, une courbe d'un seul tenant. À droite, une courbe qui fait un saut à l'abscisse 2.", {
      'Continue en 2': small((g) => {
        g.plot((x) => 1 + (x * x) / 6, teal);
        g.point([2, 5 / 3], { mark: 'dot', ...teal });
      }),
      'Discontinue en 2': small((g) => {
        g.plot((x) => 0.5 + (x * x) / 6, { to: 2, ...teal });
        g.plot((x) => 2 + (x * x) / 9, { from: 2, ...teal });
        g.point([2, 7 / 6], { mark: 'open', ...teal });
        g.point([2, 22 / 9], { mark: 'dot', ...teal });
      }),
    }),
    'valeur-absolue': graph(
      "La courbe de la valeur absolue : deux demi-droites qui forment une pointe à l'origine.",
      { x: [-3, 3], y: [-1, 3], height: 180 },
      (g) => {
        g.plot(Math.abs, { label: '$y = |x|$', ...teal });
      },
    ),
    'valeurs-intermediaires': graph(
      'Une courbe continue va de la hauteur f(a) à la hauteur f(b) et coupe trois fois la droite horizontale de hauteur k.',
      { x: [0, 8], y: [0, 6], xTicks: false, yTicks: [[3, '$k$']], grid: false, height: 210 },
      (g) => {
        g.hline(3, { color: 'orange' });
        g.spline(
          [
            [1, 1],
            [1.8, 3],
            [2.8, 4.1],
            [4, 3],
            [5, 2.1],
            [6.1, 3],
            [7, 5],
          ],
          { ends: true, ...teal },
        );
        g.guide([1, 1], { xLabel: '$a$', yLabel: '$f(a)$' });
        g.guide([7, 5], { xLabel: '$b$', yLabel: '$f(b)$' });
        [1.8, 4, 6.1].forEach((x) => g.point([x, 3], { mark: 'dot', color: 'orange' }));
      },
    ),
    'tableau-cours': variations(
      "Tableau de variations : f croît de 1, sa limite en moins l'infini, à 4, atteint en 0, puis décroît vers moins l'infini.",
      ['-\\infty', 0, '+\\infty'],
      ['- 1', '+ 4', '- -\\infty'],
    ),
    dichotomie: numberLine(
      'Les intervalles successifs de la dichotomie : de 1 à 1,5, puis de 1,25 à 1,5, puis de 1,25 à 1,375.',
      {
        from: 1,
        to: 2,
        step: 0.25,
        sub: 2,
        intervals: [
          { from: 1, to: 1.5, brackets: '[]', color: 'blue' },
          { from: 1.25, to: 1.5, brackets: '[]', color: 'teal' },
          { from: 1.25, to: 1.375, brackets: '[]', color: 'orange' },
        ],
      },
    ),
    'point-fixe': graph(
      "Un escalier part de 0 et monte vers le point d'abscisse 4 où la courbe de f coupe la droite d'équation y = x.",
      { x: [0, 5], y: [0, 5] },
      (g) => {
        const f = (x) => Math.sqrt(3 * x + 4);
        g.plot((x) => x, { color: 'grey', label: '$y = x$' });
        g.plot(f, { label: '$\\mathcal{C}_f$', ...teal });
        g.cobweb(f, 0, 5);
        g.point([4, 4], { mark: 'dot' });
      },
    ),
    'tableau-exercice': variations(
      'Tableau de variations : f vaut 7 en moins 4, décroît jusqu’à moins 2 en 1, puis croît jusqu’à 3 en 6.',
      [-4, 1, 6],
      ['+ 7', '- -2', '+ 3'],
    ),
    'saut-et-pointe': graph(
      "Une courbe faite de segments. Elle monte de (−1 ; 1) à une pointe en (1 ; 3), descend jusqu'à un point creux en (3 ; 1), reprend en un point plein en (3 ; 3), puis descend en coupant l'axe des abscisses en 5.",
      { x: [-1, 6], y: [-2, 4] },
      (g) => {
        g.path(
          [
            [-1, 1],
            [1, 3],
            [3, 1],
          ],
          { bold: true, ...teal },
        );
        g.segment([3, 3], [6, -1.5], { bold: true, ...teal });
        g.point([3, 1], { mark: 'open', ...teal });
        g.point([3, 3], { mark: 'dot', ...teal });
      },
    ),
    'tableau-quiz': variations(
      'Tableau de variations : f vaut moins 3 en moins 5, croît jusqu’à 6 en moins 1, décroît jusqu’à 1 en 2, puis croît jusqu’à 3 en 8.',
      [-5, -1, 2, 8],
      ['- -3', '+ 6', '- 1', '+ 3'],
    ),
    'tableau-auxiliaire': variations(
      "Tableau de variations : g décroît de moins 1, sa limite en moins l'infini, à moins 3, atteint en 0, puis croît vers plus l'infini.",
      ['-\\infty', 0, '+\\infty'],
      ['+ -1', '- -3', '+ +\\infty'],
      'g',
    ),

    'sauts-et-pointes': ({ one, two }) =>
      graph(
        `Une courbe faite de segments. Un morceau relie ${through(one)}, et finit par un point creux. L'autre commence par un point plein et relie ${through(two)}.`,
        { x: [-1, 6], y: [-2, 4] },
        (g) => {
          [one, two].forEach((points) => g.path(points, { bold: true, ...teal }));
          g.point(one.at(-1), { mark: 'open', ...teal });
          g.point(two[0], { mark: 'dot', ...teal });
        },
      ),
    'tableaux-quiz': ({ v }) =>
      variations(
        `Tableau de variations : en −5, −1, 2 et 8, f vaut successivement ${v.map(say).join(', ')}. Une flèche relie chaque valeur à la suivante.`,
        [-5, -1, 2, 8],
        v.map((y, i) => `${y > v[i ? i - 1 : 1] ? '+' : '-'} ${y}`),
      ),
    'tableaux-auxiliaires': ({ limit, peak, at }) =>
      variations(
        `Tableau de variations : g va de ${say(limit)}, sa limite en moins l'infini, à ${say(peak)}, atteint en ${say(at)}, puis ${peak > limit ? 'décroît vers moins' : 'croît vers plus'} l'infini.`,
        ['-\\infty', at, '+\\infty'],
        peak > limit ? [`- ${limit}`, `+ ${peak}`, '- -\\infty'] : [`+ ${limit}`, `- ${peak}`, '+ +\\infty'],
        'g',
      ),
  };
};
