export default ({ graph, signTable, range }) => {
  const shape = ({ k, a }) =>
    graph(
      `Une courbe ${a > 0 ? 'monte' : 'descend'} en restant au-dessus de l'axe des abscisses et passe par (0 ; ${k}).`,
      { x: [-2, 5], y: [-1, 6] },
      (g) => g.plot((x) => k * Math.exp(a * x)),
    );
  const firstTangent = ({ k, b, z }) =>
    graph(
      `Une courbe ${z > k ? 'croissante' : 'décroissante'} et sa tangente en A(0 ; ${k}), qui passe par B(${b} ; ${z}).`,
      { x: [-1, 6], y: [-1, 6], xTitle: '$t$' },
      (g) => {
        const f = (t) => k * Math.exp(((z - k) / (b * k)) * t);
        const at = z > k ? 'se' : 'ne';
        g.plot(f, { label: '$\\mathcal{C}_f$' });
        g.tangent(f, 0);
        g.point('A', [0, k], { at });
        g.point('B', [b, z], { at });
      },
    );

  return {
    'courbe-exp': graph(
      'La courbe de l’exponentielle reste au-dessus de l’axe des abscisses, qu’elle frôle à gauche, et monte de plus en plus vite. Sa tangente en A(0 ; 1) est tracée. L’image de 1 est e.',
      { x: [-3, 3], y: [-1, 5], yTicks: [1, 2, 4, 5] },
      (g) => {
        g.plot(Math.exp, { label: '$y = \\e^x$' });
        g.tangent(Math.exp, 0);
        g.point('A', [0, 1], { at: 'se' });
        g.guide([1, Math.E], { yLabel: '$\\e$' });
      },
    ),
    famille: graph(
      'Trois courbes passant par (0 ; 1) : deux montent, pour a = 1 et a = 0,4, et une descend, pour a = −1.',
      { x: [-4, 4], y: [-1, 6], xTitle: '$t$' },
      (g) => {
        g.plot(Math.exp, { label: '$\\e^t$' });
        g.plot((t) => Math.exp(0.4 * t), { color: 'blue', label: '$\\e^{0,4t}$' });
        g.plot((t) => Math.exp(-t), { color: 'orange', label: '$\\e^{-t}$' });
      },
    ),
    'tableau-produit': signTable(
      'La dérivée est négative avant 2, nulle en 2, positive après : f décroît jusqu’à moins e au carré, atteint en 2, puis croît.',
      {
        x: ['-\\infty', 2, '+\\infty'],
        rows: [
          { label: "f'(x)", signs: '- 0 +' },
          { label: 'f', variations: ['+', '- -\\e^2', '+'] },
        ],
      },
    ),
    'suite-et-courbe': graph(
      "Les points d'une suite géométrique, posés sur une courbe exponentielle croissante.",
      { x: [0, 6], y: [0, 8], xTitle: '$t$' },
      (g) => {
        const f = (t) => Math.exp(0.4 * t);
        g.plot(f, { label: '$y = \\e^{0,4t}$' });
        g.scatter(
          range(0, 5).map((n) => [n, f(n)]),
          { color: 'orange', mark: 'dot' },
        );
      },
    ),
    dune: graph(
      'Une courbe part de A(0 ; 2), monte un peu puis descend. Sa tangente en A passe par B(1 ; 4).',
      { x: [-1, 6], y: [0, 5] },
      (g) => {
        const f = (x) => (4 * x + 2) * Math.exp(-x);
        g.plot(f, { from: 0, to: 5, label: '$\\mathcal{C}_f$' });
        g.tangent(f, 0);
        g.points({ A: [0, 2], B: [1, 4] });
      },
    ),
    decroissance: shape({ k: 3, a: -0.5 }),
    allures: shape,
    'tangente-ab': firstTangent({ k: 4, b: 2, z: 0 }),
    'tangentes-ab': firstTangent,
  };
};
