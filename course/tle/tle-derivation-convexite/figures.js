export default ({ plane, graph, panels, signTable }) => {
  const bare = { xTicks: false, yTicks: false, grid: false };
  const withChord = (f) =>
    graph({ x: [0, 4], y: [0, 4], ...bare }, (g) => {
      g.plot(f, { from: 0.2, to: 3.8 });
      g.points({ A: [0.7, f(0.7)], B: [3.5, f(3.5)] });
      g.segment('AB', { color: 'orange' });
    });
  const shape = (f) => graph({ x: [0, 4], y: [0, 4], height: 120, ...bare }, (g) => g.plot(f, { from: 0.4, to: 3.6 }));
  const power = (n) =>
    graph({ x: [-2, 2], y: [-2, 2], ...bare }, (g) => {
      g.plot((x) => x ** n);
      g.segment([-1.3, 0], [1.3, 0], { color: 'orange', bold: true });
      g.point([0, 0], { mark: 'dot' });
    });

  const say = (n) => String(n).replace('-', '−').replace('.', ',');
  const shapes = [
    ['descend de plus en plus vite', (x) => 3.6 - x ** 3 / 15],
    ['monte de plus en plus vite', (x) => 0.5 + x ** 3 / 15],
    ['descend de moins en moins vite', (x) => 0.5 + (4 - x) ** 3 / 15],
    ['monte de moins en moins vite', (x) => 3.6 - (4 - x) ** 3 / 15],
  ];
  const fourShapes = ({ order }) =>
    panels(
      `La courbe ${order.map((k, i) => `${i + 1} ${shapes[k][0]}`).join(', la ')}.`,
      Object.fromEntries(order.map((k, i) => [`Courbe ${i + 1}`, shape(shapes[k][1])])),
    );

  return {
    chaine: plane(
      'Le nombre x est transformé par u en u(x), puis par v en v(u(x)). La composée v rond u fait tout le trajet.',
      (g) => {
        g.text([0, 0], '$x$', { box: 'teal' });
        g.text([3, 0], '$u(x)$', { box: 'teal' });
        g.text([6.6, 0], '$v(u(x))$', { box: 'teal' });
        g.vector([0.6, 0], [2.1, 0], '$u$');
        g.vector([3.9, 0], [5.3, 0], '$v$');
        g.vector([0.2, -0.6], [6.3, -0.6], { bend: -30, color: 'orange', label: '$v \\circ u$', at: 's' });
      },
    ),
    'tableau-etude': signTable(
      'Tableau de variations sur les réels : f croît de moins l’infini à e sur 2, atteint en moins un demi, puis décroît vers 0.',
      {
        x: ['-\\infty', '-\\frac{1}{2}', '+\\infty'],
        rows: [
          { label: "f'(x)", signs: '+ 0 -' },
          { label: 'f', variations: ['- -\\infty', '+ \\frac{\\e}{2}', '- 0'] },
        ],
      },
    ),
    cordes: panels('Une courbe convexe passe sous sa corde AB ; une courbe concave passe au-dessus.', {
      Convexe: withChord((x) => 0.6 * (x - 1.8) ** 2 + 1),
      Concave: withChord((x) => 3.3 - 0.6 * (x - 2.3) ** 2),
    }),
    pentes: graph(
      'Une parabole convexe au-dessus de trois tangentes de pentes −2, 0 et 2.',
      { x: [-1, 7], y: [-1, 6] },
      (g) => {
        const f = (x) => (x - 3) ** 2 / 2 + 1;
        g.plot(f);
        for (const a of [1, 3, 5]) {
          const half = a === 3 ? 1.2 : 0.7;
          g.segment([a - half, f(a) - (a - 3) * half], [a + half, f(a) + (a - 3) * half], { color: 'orange' });
          g.point([a, f(a)], {
            mark: 'dot',
            label: `$${a - 3}$`,
            color: 'orange',
            at: { 1: 'sw', 3: 's', 5: 'se' }[a],
          });
        }
      },
    ),
    'cube-quatre': panels(
      'La courbe de x au cube traverse sa tangente à l’origine ; celle de x puissance 4 reste au-dessus.',
      {
        '$y = x^3$': power(3),
        '$y = x^4$': power(4),
      },
    ),
    'inflexion-etude': graph(
      'La courbe de f traverse sa tangente T au point A(0 ; 1).',
      { x: [-1.5, 2.5, 0.5], y: [-1, 2, 0.5], xTicks: 1, yTicks: [-1, 2] },
      (g) => {
        const f = (x) => (x + 1) * Math.exp(-2 * x);
        g.plot(f, { label: '$\\mathcal{C}_f$' });
        g.tangent(f, 0, '$T$');
        g.point('A', [0, 1], { mark: 'dot', at: 'ne' });
      },
    ),
    'deux-derivees': panels(
      'La courbe de f prime a un minimum en 1. Celle de f seconde traverse l’axe des abscisses en 1.',
      {
        "Courbe de $f'$": graph({ x: [-1, 3], y: [-4, 4], yTicks: 2, equal: false }, (g) =>
          g.plot((x) => x * x - 2 * x, { color: 'blue' }),
        ),
        "Courbe de $f''$": graph({ x: [-1, 3], y: [-4, 4], yTicks: 2, equal: false }, (g) =>
          g.plot((x) => 2 * x - 2, { color: 'purple' }),
        ),
      },
    ),
    'exp-encadree': graph(
      'Entre A et B, la courbe de l’exponentielle est au-dessus de sa tangente en A et sous la corde AB.',
      { x: [-0.5, 1.5, 0.5], y: [0, 3.5, 0.5], xTicks: [1], yTicks: [2, 3], equal: false },
      (g) => {
        g.plot(Math.exp);
        g.tangent(Math.exp, 0, '$y = x + 1$');
        g.points({ A: [0, 1], B: [1, Math.E] });
        g.segment('AB', { color: 'purple' });
      },
    ),
    'exercice-derivee': graph(
      'La courbe de f prime monte de (−2 ; 1) à (0 ; 2), descend par (1 ; 1) et (2 ; 0) jusqu’à (4 ; −2), puis monte jusqu’à (5 ; −1).',
      { x: [-3, 6], y: [-3, 3], yTicks: 1 },
      (g) => {
        g.spline(
          [
            [-2, 1],
            [0, 2],
            [1, 1],
            [2, 0],
            [4, -2],
            [5, -1],
          ],
          { dots: true, label: "$\\mathcal{C}_{f'}$" },
        );
      },
    ),
    'tableau-racine': signTable(
      'Tableau de variations sur les réels : f décroît de plus l’infini à 2, atteint en 3, puis croît vers plus l’infini.',
      {
        x: ['-\\infty', 3, '+\\infty'],
        rows: [
          { label: "f'(x)", signs: '- 0 +' },
          { label: 'f', variations: ['+ +\\infty', '- 2', '+ +\\infty'] },
        ],
      },
    ),
    toboggan: graph(
      'Le profil du toboggan part d’une hauteur de 3 m et descend presque au sol, 6 m plus loin.',
      { x: [0, 7], y: [0, 4], equal: true },
      (g) => {
        g.plot((x) => 3 * Math.exp((-x * x) / 8), { from: 0, to: 6, ends: true });
      },
    ),
    'quiz-derivee': graph(
      'La courbe de f prime est une parabole tournée vers le bas, de sommet (1 ; 2), qui coupe l’axe des abscisses en −1 et en 3.',
      { x: [-3, 5], y: [-3, 3], xTicks: 1 },
      (g) => {
        g.plot((x) => 2 - (x - 1) ** 2 / 2, { from: -2, to: 4, ends: true, label: "$\\mathcal{C}_{f'}$" });
      },
    ),
    'test-seconde': graph(
      'La courbe de f seconde part sous l’axe des abscisses, le traverse en −2, monte jusqu’à l’abscisse −1, redescend toucher l’axe en 1, puis remonte.',
      { x: [-4, 4], y: [-4, 4], xTicks: 1 },
      (g) => {
        g.spline(
          [
            [-3, -3],
            [-2, 0],
            [-1, 2],
            [1, 0],
            [3, 3],
          ],
          { ends: true, label: "$\\mathcal{C}_{f''}$" },
        );
      },
    ),
    'quatre-allures': fourShapes({ order: [0, 1, 2, 3] }),
    allures: fourShapes,
    'quiz-derivees': ({ m, s }) =>
      graph(
        `La courbe de f prime est une parabole tournée vers le ${s > 0 ? 'haut' : 'bas'}, de sommet (${say(m)} ; ${say(-2 * s)}), qui coupe l’axe des abscisses en ${say(m - 2)} et en ${m + 2}.`,
        { x: [m - 4, m + 4], y: [-3, 3], xTicks: 1 },
        (g) => {
          g.plot((x) => s * ((x - m) ** 2 / 2 - 2), {
            from: m - 3,
            to: m + 3,
            ends: true,
            label: "$\\mathcal{C}_{f'}$",
          });
        },
      ),
    'tests-seconde': ({ points }) =>
      graph(
        `La courbe de f seconde passe par ${points.map(([x, y]) => `(${say(x)} ; ${say(y)})`).join(', ')}. Elle est monotone d’un de ces points au suivant.`,
        { x: [-4, 4], y: [-4, 4], xTicks: 1 },
        (g) => {
          g.spline(points, { ends: true, label: "$\\mathcal{C}_{f''}$" });
        },
      ),
  };
};
