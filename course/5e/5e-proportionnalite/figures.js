export default ({ plane, panels, graph, barModel }) => {
  const sketch = (f) =>
    graph({ x: [0, 4], y: [0, 4], xTicks: false, yTicks: false, grid: false }, (g) => {
      g.plot(f, { from: 0, to: 3.8 });
      g.scatter([1, 2, 3].map((x) => [x, f(x)]));
    });
  const sketches = (alt, functions, columns) =>
    panels(alt, Object.fromEntries(functions.map((f, index) => [`Graphique ${index + 1}`, sketch(f)])), { columns });
  const cable = (points) => {
    const [[length, mass]] = points;
    const through = points.map(([x, y]) => `par le point d’abscisse ${x} et d’ordonnée ${y}`).join(', puis ');
    return graph(
      `La longueur, en mètres, est en abscisse ; la masse, en kilogrammes, est en ordonnée. Une droite part de l’origine et passe ${through}.`,
      { x: [0, 9], y: [0, 7], xTitle: 'Longueur (m)', yTitle: 'Masse (kg)' },
      (g) => {
        g.plot((x) => (mass / length) * x);
        g.scatter(points);
      },
    );
  };
  const field = ({ a, b }) =>
    plane(`Un rectangle de ${a} cm sur ${b} cm.`, { height: 150 }, (g) =>
      g.rect([0, 0], a, b, { fill: 'green', labels: [`${a} cm`, `${b} cm`, null, null] }),
    );
  return {
    'trois-graphiques': sketches(
      'Graphique 1 : une droite passant par l’origine. Graphique 2 : une droite qui ne passe pas par l’origine. Graphique 3 : une courbe partant de l’origine.',
      [(x) => 0.9 * x, (x) => 1.4 + 0.5 * x, (x) => (x * x) / 4],
      3,
    ),
    tablette: barModel('Une barre de 250 g en dix parts de 25 g. Sept parts sont du cacao.', {
      total: '250 g',
      rows: [{ parts: Array.from({ length: 10 }, (_, k) => [1, '25', k < 7 ? 'orange' : 'grey']) }],
    }),
    cire: graph(
      'Les quatre points sont sur une droite qui passe par l’origine.',
      { x: [0, 6], y: [0, 9], xTitle: 'Durée (h)', yTitle: 'Perte (cm)', equal: false },
      (g) => {
        g.plot((x) => 1.5 * x, { dashed: true });
        g.scatter([1, 2, 4, 5].map((x) => [x, 1.5 * x]));
      },
    ),
    'quatre-graphiques': sketches(
      'Graphique 1 : une droite qui part au-dessus de l’origine. Graphique 2 : une courbe qui part de l’origine. Graphique 3 : une droite qui part de l’origine. Graphique 4 : une ligne brisée qui part de l’origine.',
      [(x) => 1 + 0.7 * x, (x) => 1.8 * Math.sqrt(x), (x) => 0.6 * x, (x) => Math.min(1.3 * x, 2.2 + 0.2 * x)],
      2,
    ),
    graphiques: ({ good, shifted, curved, broken }) => {
      const lines = [
        [good, 'une droite qui part de l’origine', (x) => (good === 1 ? 1 : 0.4) * x],
        [shifted, 'une droite qui part au-dessus de l’origine', (x) => (good === 1 ? 3.4 - 0.7 * x : 0.8 + 0.8 * x)],
        [curved, 'une courbe qui part de l’origine', (x) => (x * x) / 4],
        [broken, 'une ligne brisée qui part de l’origine', (x) => Math.max(0.5 * x, 1.5 * x - 2)],
      ].sort(([a], [b]) => a - b);
      return sketches(
        lines.map(([rank, words]) => `Graphique ${rank} : ${words}.`).join(' '),
        lines.map(([, , f]) => f),
        2,
      );
    },
    cable: cable([
      [4, 3],
      [8, 6],
    ]),
    cables: ({ a, b }) => cable([[a, b]]),
    plan: field({ a: 8, b: 5 }),
    plans: field,
  };
};
