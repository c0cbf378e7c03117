export default ({ graph, panels }) => {
  const colours = ['blue', 'teal', 'orange', 'purple'];
  const exponentials = (a) =>
    graph({ x: [-3, 3], y: [-4, 4], xTicks: false, yTicks: false, grid: false, origin: '' }, (g) => {
      [2, 0.7, -0.7, -2].forEach((c) => g.plot((x) => c * Math.exp(a * x), { color: c > 0 ? 'teal' : 'orange' }));
    });

  return {
    'famille-primitives': graph(
      'Trois paraboles décalées verticalement, pour C = −1, 1 et 3. Celle du milieu passe par A(2 ; 3).',
      { x: [-4, 4], y: [-2, 6], xTicks: 2, yTicks: 2 },
      (g) => {
        [-1, 1, 3].forEach((c, i) => g.plot((x) => (x * x) / 2 + c, { color: colours[i] }));
        g.point('A', [2, 3], { mark: 'dot', at: 'nw' });
      },
    ),
    allures: panels(
      'Pour a positif, les courbes s’éloignent de l’axe des abscisses quand x augmente. Pour a négatif, elles s’en rapprochent.',
      {
        '$a > 0$': exponentials(0.7),
        '$a < 0$': exponentials(-0.7),
      },
    ),
    equilibre: graph(
      'Quatre solutions se rapprochent de la droite y = 2, deux par le haut et deux par le bas.',
      { x: [0, 5], y: [-1, 5] },
      (g) => {
        [3, 1, -1, -3].forEach((c) => g.plot((x) => c * Math.exp(-x) + 2, { color: c > 0 ? 'teal' : 'blue' }));
        g.hline(2, { color: 'orange', label: '$y = 2$' });
      },
    ),
    the: graph(
      'La température descend de 90 degrés vers 20 degrés et passe par 55 degrés vers 7 minutes.',
      {
        x: [0, 40, 5],
        y: [0, 100, 10],
        xTicks: 10,
        yTicks: [20, 55, 90],
        xTitle: '$t$ (min)',
        yTitle: 'Température (°C)',
      },
      (g) => {
        g.plot((t) => 70 * Math.exp(-0.1 * t) + 20);
        g.hline(20);
        g.guide([10 * Math.LN2, 55]);
      },
    ),
    medicament: graph(
      'La masse monte jusqu’à 10 mg vers 1,4 heure, puis redescend vers 0.',
      { x: [0, 10], y: [0, 12, 2], xTitle: '$t$ (h)', yTitle: 'Masse (mg)', equal: false },
      (g) => {
        g.plot((t) => 40 * (Math.exp(-0.5 * t) - Math.exp(-t)));
        g.guide([2 * Math.LN2, 10]);
      },
    ),
    'famille-solutions': graph(
      'Trois courbes qui montent jusqu’à un sommet, puis descendent vers l’axe des abscisses.',
      { x: [-3, 4], y: [-1, 4], xTicks: 1, yTicks: 1 },
      (g) => {
        [0, 1, 2].forEach((k) => g.plot((x) => (x + k) * Math.exp(-x), { color: colours[k] }));
      },
    ),
    'signe-f': graph(
      'La courbe de f est une parabole tournée vers le haut, de sommet (1 ; −2), qui coupe l’axe des abscisses en −1 et en 3.',
      { x: [-3, 5], y: [-3, 3], xTicks: 1 },
      (g) => {
        g.plot((x) => (x - 1) ** 2 / 2 - 2, { from: -2, to: 4, ends: true, label: '$\\mathcal{C}_f$' });
      },
    ),
    'lire-equation': graph(
      'Une courbe croissante d’asymptote y = 3. Sa tangente en A(0 ; 1) passe par B(1 ; 5).',
      { x: [-2, 5], y: [-1, 6], yTicks: 1 },
      (g) => {
        const f = (x) => 3 - 2 * Math.exp(-2 * x);
        g.hline(3);
        g.plot(f, { label: '$\\mathcal{C}_f$' });
        g.tangent(f, 0);
        g.point('A', [0, 1], { at: 'se' });
        g.point('B', [1, 5]);
      },
    ),
  };
};
