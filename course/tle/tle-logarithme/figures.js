export default ({ graph, panels, signTable }) => {
  const candidate = (f, from) =>
    graph({ x: [-3, 5], y: [-3, 4], xTicks: 2, yTicks: 2 }, (g) => g.plot(f, { from: from + 0.002 }));

  return {
    symetrie: graph(
      'Les courbes de exp et de ln sont symétriques par rapport à la droite y = x. Celle de ln passe par (1 ; 0) et (e ; 1).',
      {
        x: [-3, 5],
        y: [-3, 5],
        xTicks: [1, [Math.E, '$\\e$']],
        yTicks: [1, [Math.E, '$\\e$']],
        height: 300,
        origin: '',
      },
      (g) => {
        g.plot(Math.exp, { color: 'blue', label: '$y = \\e^x$' });
        g.plot(Math.log, { from: 0.01, color: 'teal', label: '$y = \\ln x$' });
        g.plot((x) => x, { color: 'grey', dashed: true, label: '$y = x$' });
        g.text([0, 0], 0, { at: 'nw', size: 12.5 });
        g.guide([Math.E, 1]);
        g.guide([1, Math.E]);
      },
    ),
    tangente: graph(
      'La courbe de ln reste sous sa tangente au point (1 ; 0), d’équation y = x − 1.',
      { x: [-1, 6], y: [-3, 3] },
      (g) => {
        g.plot(Math.log, { from: 0.01, label: '$y = \\ln x$' });
        g.tangent(Math.log, 1, '$y = x - 1$');
        g.point([1, 0], { mark: 'dot' });
      },
    ),
    'tableau-etude': signTable(
      'Tableau de variations : f décroît de 0, sa limite en 0, à moins e, atteint en e, puis croît vers plus l’infini.',
      {
        x: [0, '\\e', '+\\infty'],
        rows: [
          { label: "f'(x)", signs: '|| - 0 +' },
          { label: 'f', variations: ['|| + 0', '- -\\e', '+ +\\infty'] },
        ],
      },
    ),
    paraboles: graph(
      'La courbe de ln et les paraboles obtenues pour k = 0,08 et k = 0,6. La première coupe deux fois la courbe de ln ; la seconde reste au-dessus.',
      { x: [0, 6], y: [-2, 3] },
      (g) => {
        g.plot(Math.log, { from: 0.01, label: '$y = \\ln x$' });
        g.plot((x) => 0.08 * x * x, { color: 'blue', label: '$k = 0,08$' });
        g.plot((x) => 0.6 * x * x, { color: 'orange', label: '$k = 0,6$' });
      },
    ),
    'tableau-paraboles': signTable(
      'Tableau de variations : f croît de moins l’infini, sa limite en 0, à l’inverse de 2 fois e, atteint en racine de e, puis décroît vers 0.',
      {
        x: [0, '\\sqrt{\\e}', '+\\infty'],
        rows: [
          { label: "f'(x)", signs: '|| + 0 -' },
          { label: 'f', variations: ['|| - -\\infty', '+ \\frac{1}{2\\e}', '- 0'] },
        ],
      },
    ),
    'quatre-courbes': panels(
      'Quatre courbes croissantes. Elles coupent l’axe des abscisses en 0,5 pour la courbe 1, en −1 pour la 2, en 3 pour la 3 et vers 0,1 pour la 4.',
      {
        'Courbe 1': candidate((x) => Math.log(2 * x), 0),
        'Courbe 2': candidate((x) => Math.log(x + 2), -2),
        'Courbe 3': candidate((x) => Math.log(x - 2), 2),
        'Courbe 4': candidate((x) => Math.log(x) + 2, 0),
      },
    ),
    coefficients: graph(
      'La courbe de f et sa tangente au point A(1 ; 2), qui passe par B(2 ; 3).',
      { x: [0, 6], y: [-1, 4] },
      (g) => {
        const f = (x) => (2 + 3 * Math.log(x)) / x;
        g.plot(f, { from: 0.2, label: '$\\mathcal{C}_f$' });
        g.tangent(f, 1);
        g.points({ A: [1, 2], B: [2, 3] });
      },
    ),
    'courbes-decalees': ({ shifts }) => {
      const zeros = shifts.map(([h, v]) => String(Math.round(10 * (Math.exp(-v) - h)) / 10).replace('.', ','));
      return panels(
        `Quatre courbes croissantes. Elles coupent l’axe des abscisses ${zeros.map((x, i) => `vers ${x} pour la courbe ${i + 1}`).join(', ')}.`,
        Object.fromEntries(shifts.map(([h, v], i) => [`Courbe ${i + 1}`, candidate((x) => Math.log(x + h) + v, -h)])),
      );
    },
    'autres-coefficients': ({ a, b, m }) =>
      graph(
        `La courbe de f et sa tangente au point A(1 ; ${a}), qui passe par B(3 ; ${a + 2 * m}).`,
        { x: [0, 6], y: [-1, Math.max(a, a + 2 * m) + 1] },
        (g) => {
          const f = (x) => (a + b * Math.log(x)) / x;
          g.plot(f, { from: 0.15, label: '$\\mathcal{C}_f$' });
          g.tangent(f, 1);
          g.points({ A: [1, a], B: [3, a + 2 * m] });
        },
      ),
  };
};
