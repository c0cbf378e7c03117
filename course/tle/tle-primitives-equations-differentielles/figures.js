export default ({ graph, panels }) => {
  const colours = ['blue', 'teal', 'orange', 'purple'];
  const exponentials = (a) =>
    graph({ x: [-3, 3], y: [-4, 4], xTicks: false, yTicks: false, grid: false, origin: '' }, (g) => {
      [2, 0.7, -0.7, -2].forEach((c) => g.plot((x) => c * Math.exp(a * x), { color: c > 0 ? 'teal' : 'orange' }));
    });

  const say = (n) => String(n).replace('-', '−').replace('.', ',');
  const parabola = ({ m, s }) =>
    graph(
      `La courbe de f est une parabole tournée vers le ${s > 0 ? 'haut' : 'bas'}, de sommet (${say(m)} ; ${say(-2 * s)}), qui coupe l’axe des abscisses en ${say(m - 2)} et en ${m + 2}.`,
      { x: [m - 4, m + 4], y: [-3, 3], xTicks: 1 },
      (g) => {
        g.plot((x) => s * ((x - m) ** 2 / 2 - 2), { from: m - 3, to: m + 3, ends: true, label: '$\\mathcal{C}_f$' });
      },
    );
  const solution = ({ L, v, a, w }) =>
    graph(
      `Une courbe ${v < L ? 'croissante' : 'décroissante'} d’asymptote y = ${L}. Sa tangente en A(0 ; ${v}) passe par B(1 ; ${w}).`,
      { x: [-2, a > -1 ? 8 : 5], y: [-1, 6], yTicks: 1 },
      (g) => {
        const f = (x) => L + (v - L) * Math.exp(a * x);
        g.hline(L);
        g.plot(f, { label: '$\\mathcal{C}_f$' });
        g.tangent(f, 0);
        g.point('A', [0, v], { at: v < L ? 'se' : 'ne' });
        g.point('B', [1, w]);
      },
    );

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
    'signe-f': parabola({ m: 1, s: 1 }),
    'signes-f': parabola,
    'lire-equation': solution({ L: 3, v: 1, a: -2, w: 5 }),
    'lire-equations': solution,
  };
};
