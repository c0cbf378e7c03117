export default ({ barChart, panels, plane, polar, graph, tree }) => {
  const law = (labels, values, more) => ({ labels: labels.map(String), values, thin: true, ...more });
  const titles = { xTitle: 'Valeur', yTitle: 'Probabilité', step: 0.1 };
  const wheel = (alt, prizes) =>
    plane(alt, { height: 180 }, (g) => {
      const angle = 360 / prizes.length;
      const colours = ['blue', 'amber', 'teal'];
      const amounts = [...new Set(prizes)];
      prizes.forEach((prize, k) => {
        g.sector([0, 0], 1, k * angle, (k + 1) * angle, { fill: colours[amounts.indexOf(prize)] });
        g.text(polar([0, 0], 0.68, (k + 0.5) * angle), `${prize} €`);
      });
    });
  // Seeded, so that the picture is the same at each build.
  let seed = 2027;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const sampleMean = (size) =>
    Array.from({ length: size }, () => (random() < 0.2 ? 5 : 0)).reduce((a, b) => a + b) / size;
  const means = (g, size) => {
    g.hline(1, { color: 'orange' });
    g.scatter(
      Array.from({ length: 20 }, (_, k) => [k + 1, sampleMean(size)]),
      { mark: 'dot' },
    );
  };
  const samples = (size) =>
    graph({ x: [0, 21, 5], y: [0, 2.2, 0.5], yTitle: 'Moyenne', height: 150, equal: false }, (g) => means(g, size));
  const draw = (first, second) => [
    ['$R$', '$\\frac{1}{3}$', first],
    ['$B$', '$\\frac{2}{3}$', second],
  ];
  const sticks = ({ a, b, c, d }) =>
    barChart(
      `Diagramme en bâtons. Les valeurs 1, 2, 3 et 4 ont pour probabilités 0,${a} ; 0,${b} ; 0,${c} et 0,${d}.`,
      law(
        [1, 2, 3, 4],
        [a, b, c, d].map((tenths) => tenths / 10),
        titles,
      ),
    );
  const fairWheel = ({ a, b }) =>
    wheel(`Une roue à huit secteurs égaux : cinq à 0 €, deux à ${a} € et un à ${b} €.`, [0, a, 0, 0, b, 0, a, 0]);
  return {
    roue: wheel(
      'Une roue à dix secteurs égaux : cinq à 0 €, quatre à 2 € et un à 7 €.',
      [0, 2, 0, 2, 0, 7, 0, 2, 0, 2],
    ),
    tirages: tree(
      'Arbre de deux tirages. À chacun, R a pour probabilité un tiers et B deux tiers. Le chemin RR donne X = 6, les chemins RB et BR donnent X = 2, le chemin BB donne X = −2.',
      draw(draw('$X = 6$', '$X = 2$'), draw('$X = 2$', '$X = -2$')),
    ),
    buts: barChart(
      'Diagramme en bâtons. Les valeurs 0, 1, 2, 3 et 4 ont pour probabilités 0,2 ; 0,35 ; 0,25 ; 0,15 et 0,05. Les trois premiers bâtons sont mis en évidence.',
      law([0, 1, 2, 3, 4], [0.2, 0.35, 0.25, 0.15, 0.05], { ...titles, showValues: true, highlight: [0, 1, 2] }),
    ),
    echantillons: panels(
      'Moyennes de vingt échantillons simulés. Avec la taille 25, elles sont dispersées autour de 1. Avec la taille 400, elles sont serrées près de 1.',
      { '20 échantillons de taille 25': samples(25), '20 échantillons de taille 400': samples(400) },
      { columns: 1 },
    ),
    batons: sticks({ a: 1, b: 2, c: 4, d: 3 }),
    lois: sticks,
    kermesse: fairWheel({ a: 4, b: 12 }),
    roues: fairWheel,
  };
};
