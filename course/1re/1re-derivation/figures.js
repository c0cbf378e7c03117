export default ({ graph, plane, panels }) => {
  const teal = { color: 'teal' };
  const dot = (at) => ({ mark: 'dot', at });
  const square = (x) => x * x;

  return {
    'carre-et-derivee': panels(
      'En haut, la parabole de la fonction carré et ses tangentes en −1, 0 et 1. En bas, la droite de sa dérivée, par les points (−1 ; −2), (0 ; 0) et (1 ; 2).',
      {
        'Courbe de $f$': graph({ x: [-2, 2], y: [-1, 3], equal: false, width: 240, height: 170 }, (g) => {
          g.plot(square, teal);
          for (const a of [-1, 0, 1]) {
            g.segment([a - 0.45, a * a - 0.9 * a], [a + 0.45, a * a + 0.9 * a], { color: 'orange' });
            g.point([a, a * a], { mark: 'dot' });
          }
        }),
        "Courbe de $f'$": graph({ x: [-2, 2], y: [-3, 3], equal: false, width: 240, height: 170 }, (g) => {
          g.plot((x) => 2 * x, { color: 'orange' });
          for (const a of [-1, 0, 1]) g.point([a, 2 * a], { mark: 'dot' });
        }),
      },
      { columns: 1 },
    ),
    'rectangle-produit': plane(
      "Un rectangle de côtés u et v s'agrandit d'une bande d'aire environ u prime v h et d'une bande d'aire environ u v prime h.",
      { height: 200 },
      (g) => {
        g.rect([0, 0], 6, 3.5, { label: '$uv$' });
        g.rect([6, 0], 1, 3.5, { fill: 'teal' });
        g.rect([0, 3.5], 6, 1, { fill: 'orange', label: "$\\approx uv'h$" });
        g.rect([6, 3.5], 1, 1, { fill: 'grey' });
        g.text([7, 1.75], "$\\approx u'vh$", { at: 'e', color: 'teal' });
        g.dimension([0, 0], [6, 0], '$u$');
        g.dimension([0, 0], [0, 3.5], '$v$');
      },
    ),
    'racine-et-absolue': panels(
      "La courbe de la racine carrée quitte l'origine à la verticale. Celle de la valeur absolue y forme un V.",
      {
        'Racine carrée': graph({ x: [-1, 3], y: [-1, 3], width: 150, xTicks: [1], yTicks: [1] }, (g) => {
          g.curve((t) => [t * t, t], { from: 0, to: Math.sqrt(3), ...teal });
          g.vector([0, 0], [0, 1.7], { color: 'orange', bold: true });
        }),
        'Valeur absolue': graph({ x: [-2, 2], y: [-1, 3], width: 150, xTicks: [1], yTicks: [1] }, (g) => {
          g.plot(Math.abs, teal);
          g.point([0, 0], { mark: 'dot', color: 'orange' });
        }),
      },
    ),
    'tangentes-cubique': graph(
      'La courbe de f, ses tangentes horizontales en (−1 ; 3) et (1 ; −1), et sa tangente T en (0 ; 1).',
      { x: [-3, 3], y: [-3, 5], equal: false },
      (g) => {
        const f = (x) => x ** 3 - 3 * x + 1;
        g.plot(f, { ...teal, label: '$\\mathcal{C}_f$' });
        g.tangent(f, 0, { color: 'orange', label: '$T$' });
        for (const a of [-1, 1]) g.tangent(f, a, { arrows: true, color: 'purple' });
      },
    ),
    rampe: graph(
      'Une rampe descend en douceur de A(0 ; 2) à B(4 ; 0), à plat aux deux bouts.',
      { x: [-1, 5], y: [0, 3], equal: true },
      (g) => {
        const f = (x) => x ** 3 / 16 - (3 * x * x) / 8 + 2;
        g.area(f, 0, 4, { fill: 'teal' });
        g.plot(f, { from: 0, to: 4, ...teal });
        g.point('A', [0, 2], dot('ne'));
        g.point('B', [4, 0], dot('n'));
      },
    ),
    'parabole-hyperbole': graph(
      "La parabole de la fonction carré et l'hyperbole de la fonction inverse.",
      { x: [-4, 4], y: [-4, 6], equal: false, negativesAcross: 'xy' },
      (g) => {
        g.plot(square, { ...teal, label: '$\\mathcal{P}$' });
        g.plot((x) => 1 / x, { color: 'purple', label: '$\\mathcal{H}$' });
      },
    ),
    'valeur-absolue': graph(
      'La courbe de la fonction valeur absolue, en forme de V.',
      { x: [-3, 3], y: [-1, 3], height: 180 },
      (g) => g.plot(Math.abs, teal),
    ),
    'derivee-donnee': graph(
      'La courbe de la dérivée est une parabole qui passe par (−1 ; 2), (0 ; −1), (1 ; −2), (2 ; −1) et (3 ; 2).',
      { x: [-2, 5], y: [-3, 4] },
      (g) => {
        const slope = (x) => x * x - 2 * x - 1;
        g.plot(slope, { color: 'orange', label: "$\\mathcal{C}_{f'}$" });
        for (const x of [-1, 0, 1, 2, 3]) g.point([x, slope(x)], { mark: 'dot' });
      },
    ),
    'courbe-u': graph(
      'La courbe de u et sa tangente en A(2 ; 3), qui passe par B(4 ; 2).',
      { x: [-1, 6], y: [-1, 5] },
      (g) => {
        g.plot((x) => 3 - 0.5 * (x - 2) - 0.4 * (x - 2) ** 2, { ...teal, label: '$\\mathcal{C}_u$' });
        g.line([2, 3], [4, 2], { color: 'orange' });
        g.point('A', [2, 3], dot('ne'));
        g.point('B', [4, 2], dot('ne'));
      },
    ),
  };
};
