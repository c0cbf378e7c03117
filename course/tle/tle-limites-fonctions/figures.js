export default ({ graph, signTable, range }) => {
  // A number that a line would cross leaves its tick and is written beside it.
  const beside = (g, point, text, at) => g.text(point, text, { at, size: 12.5 });
  const ticks = (from, to, ...moved) => range(from, to).map((value) => (moved.includes(value) ? [value, ''] : value));
  const curve = { color: 'teal', label: '$\\mathcal{C}_f$' };

  const say = (n) => String(n).replace('-', '−').replace('.', ',');

  return {
    'asymptote-horizontale': graph(
      "Une courbe qui monte, traverse la droite d'équation y = 2, puis redescend en s'en approchant vers la droite.",
      { x: [0, 12], y: [-1, 4], xTicks: 2, height: 200 },
      (g) => {
        g.hline(2, { color: 'orange', label: '$y = 2$', at: 's' });
        g.plot((x) => 2 + (4 * (x - 1)) / (x * x + 1.5), curve);
      },
    ),
    'asymptote-verticale': graph(
      "Une courbe qui plonge à gauche de la droite d'équation x = 2 et s'élève sans fin à sa droite.",
      { x: [-2, 6], y: [-4, 4], xTicks: ticks(-2, 6, 2), origin: '', negativesAcross: 'x' },
      (g) => {
        beside(g, [2, 0], 2, 'se');
        beside(g, [0, 0], 0, 'nw');
        g.vline(2, { color: 'orange', label: '$x = 2$' });
        g.plot((x) => 1 / (x - 2), curve);
      },
    ),
    gendarmes: graph(
      'Une courbe ondule entre deux courbes en pointillés qui se rapprochent toutes deux de la hauteur 3.',
      { x: [0, 20, 2], y: [0, 6], xTicks: 4, height: 200 },
      (g) => {
        g.plot((x) => 3 + 4 / x, { from: 0.5, color: 'orange', dashed: true });
        g.plot((x) => 3 - 4 / x, { from: 0.5, color: 'orange', dashed: true });
        g.plot((x) => 3 + (4 * Math.cos(x)) / x, { from: 0.5, color: 'teal' });
      },
    ),
    course: graph(
      "La courbe du cube est au-dessus de celle de l'exponentielle entre 2 et 4,5 environ, puis l'exponentielle la dépasse et s'en éloigne.",
      { x: [0, 7], y: [0, 400, 50], yTicks: 100, height: 220 },
      (g) => {
        g.plot((x) => x ** 3, { color: 'blue', label: '$y = x^3$' });
        g.plot(Math.exp, { color: 'orange', label: '$y = \\e^x$' });
      },
    ),
    'etude-complete': graph(
      "La courbe de f et ses trois asymptotes : l'axe des ordonnées, la droite d'équation y = 2 vers la droite et la droite d'équation y = moins 1 vers la gauche.",
      { x: [-5, 5], y: [-5, 6], xTicks: 2, yTicks: [-4, 4] },
      (g) => {
        g.hline(2, { color: 'orange', label: '$y = 2$', at: 's' });
        g.hline(-1, { color: 'orange', label: '$y = -1$', at: 's' });
        g.plot((x) => (2 * Math.exp(x) + 1) / (Math.exp(x) - 1), curve);
      },
    ),
    'tableau-exercice': signTable(
      "Tableau de variations : de moins l'infini à la valeur interdite moins 3, f croît de 4 à plus l'infini. Après moins 3, elle croît de moins l'infini à 6, atteint en 1. De 1 à plus l'infini, elle décroît vers 0.",
      {
        x: ['-\\infty', -3, 1, '+\\infty'],
        rows: [{ label: 'f', variations: ['- 4', '+ +\\infty || - -\\infty', '+ 6', '- 0'] }],
      },
    ),
    'lecture-limites': graph(
      "Une courbe en deux branches. Celle de gauche part d'un peu au-dessus de la hauteur 3 et s'élève sans fin le long d'une droite verticale d'abscisse moins 1. Celle de droite vient du bas le long de cette droite et s'approche de la hauteur 3.",
      { x: [-7, 5], y: [-3, 8], xTicks: [-6, -4, 2, 4], yTicks: [-2, 5, 7], origin: '' },
      (g) => {
        beside(g, [-1, 0], -1, 'sw');
        beside(g, [0, 3], 3, 'ne');
        beside(g, [0, 0], 0, 'se');
        g.vline(-1, { color: 'grey' });
        g.hline(3, { color: 'grey' });
        g.plot((x) => 3 - 2 / (x + 1), curve);
      },
    ),
    'tableau-quiz': signTable(
      "Tableau de variations : de moins l'infini à la valeur interdite 2, f décroît de 5 à moins l'infini. Après 2, elle décroît de plus l'infini à moins 4, atteint en 7. De 7 à plus l'infini, elle croît vers plus l'infini.",
      {
        x: ['-\\infty', 2, 7, '+\\infty'],
        rows: [{ label: 'f', variations: ['+ 5', '- -\\infty || + +\\infty', '- -4', '+ +\\infty'] }],
      },
    ),
    'tableau-controle': signTable(
      "Tableau de variations : f croît de moins l'infini à 5, atteint en 0, puis décroît vers 2 en plus l'infini.",
      {
        x: ['-\\infty', 0, '+\\infty'],
        rows: [{ label: 'f', variations: ['- -\\infty', '+ 5', '- 2'] }],
      },
    ),
    'courbe-a-identifier': graph(
      "Une courbe en deux branches décroissantes, avec une droite verticale en pointillés d'abscisse 3 et une droite horizontale en pointillés d'ordonnée moins 2. La courbe coupe l'axe des abscisses en 4.",
      { x: [-3, 9], y: [-7, 4], xTicks: [-2, 1, 4, 6, 8], yTicks: [-6, -4, 2, 4] },
      (g) => {
        beside(g, [3, 0], 3, 'sw');
        beside(g, [0, -2], -2, 'nw');
        g.vline(3, { color: 'grey' });
        g.hline(-2, { color: 'grey' });
        g.plot((x) => (8 - 2 * x) / (x - 3), curve);
      },
    ),
    hyperboles: ({ a, b, k }) =>
      graph(
        `Une courbe en deux branches ${k > 0 ? 'décroissantes' : 'croissantes'}, avec une asymptote verticale d'abscisse ${say(a)} et une asymptote horizontale d'ordonnée ${say(b)}. Le long de la verticale, la branche de gauche ${k > 0 ? 'plonge et celle de droite vient du haut' : "s'élève et celle de droite vient du bas"}.`,
        { x: [a - 6, a + 6], y: [b - 5, b + 5], xTicks: 1, yTicks: 1 },
        (g) => {
          g.vline(a, { color: 'grey' });
          g.hline(b, { color: 'grey' });
          g.plot((x) => b + k / (x - a), curve);
        },
      ),
    'tableaux-quiz': ({ a, b, m, e, s }) => {
      const [near, far, toward, back, side, other] =
        s > 0 ? ['+', '-', 'croît', 'décroît', 'plus', 'moins'] : ['-', '+', 'décroît', 'croît', 'moins', 'plus'];
      return signTable(
        `Tableau de variations : f ${toward} de ${other} l'infini à ${e}, atteint en ${say(m)}, puis ${back} vers ${other} l'infini jusqu'à la valeur interdite ${say(a)}. Ensuite, elle ${back} de ${side} l'infini à ${say(b)}.`,
        {
          x: ['-\\infty', m, a, '+\\infty'],
          rows: [
            {
              label: 'f',
              variations: [
                `${far} ${far}\\infty`,
                `${near} ${e}`,
                `${far} ${far}\\infty || ${near} ${near}\\infty`,
                `${far} ${b}`,
              ],
            },
          ],
        },
      );
    },
    'tableaux-controle': ({ L, m }) =>
      signTable(
        `Tableau de variations : f décroît de plus l'infini à ${say(m)}, atteint en 0, puis croît vers ${L} en plus l'infini.`,
        { x: ['-\\infty', 0, '+\\infty'], rows: [{ label: 'f', variations: ['+ +\\infty', `- ${m}`, `+ ${L}`] }] },
      ),
  };
};
