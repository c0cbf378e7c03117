export default ({ graph, plane, panels }) => {
  const teal = { color: 'teal' };
  const dot = (at) => ({ mark: 'dot', at });
  const square = (x) => x * x;

  const plain = (n) => String(n).replace('-', '−');
  const pair = (x, y) => `(${plain(x)} ; ${plain(y)})`;
  const vShape = (alt, a, b) =>
    graph(alt, { x: [a - 3, a + 3], y: [b - 1, b + 3], height: 180 }, (g) => g.plot((x) => Math.abs(x - a) + b, teal));
  const givenDerivative = ({ k, s, t }) => {
    const slope = (x) => k * (x - s) ** 2 + t;
    const points = [-2, -1, 0, 1, 2].map((step) => [s + step, slope(s + step)]);
    const names = points.map(([x, y]) => pair(x, y));
    return graph(
      `La courbe de la dérivée est une parabole qui passe par ${names.slice(0, -1).join(', ')} et ${names.at(-1)}.`,
      { x: [-2, 5], y: [-3, 4] },
      (g) => {
        g.plot(slope, { color: 'orange', label: "$\\mathcal{C}_{f'}$" });
        for (const point of points) g.point(point, { mark: 'dot' });
      },
    );
  };
  const curveOfU = ({ a, y, b, z }) =>
    graph(
      `La courbe de u et sa tangente en A${pair(a, y)}, qui passe par B${pair(b, z)}.`,
      { x: [-1, 6], y: [-1, 5] },
      (g) => {
        const side = dot(z < y ? 'ne' : 'nw');
        g.plot((x) => y + ((z - y) / (b - a)) * (x - a) - 0.4 * (x - a) ** 2, { ...teal, label: '$\\mathcal{C}_u$' });
        g.line([a, y], [b, z], { color: 'orange' });
        g.point('A', [a, y], side);
        g.point('B', [b, z], side);
      },
    );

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
    'valeur-absolue': vShape('La courbe de la fonction valeur absolue, en forme de V.', 0, 0),
    'courbes-en-v': ({ a, b }) => vShape(`Une courbe en forme de V, dont la pointe est en ${pair(a, b)}.`, a, b),
    'courbe-racine': () =>
      graph(
        "La courbe de la racine carrée part de l'origine en longeant l'axe des ordonnées, puis monte de moins en moins vite.",
        { x: [-1, 5], y: [-1, 3], height: 180 },
        (g) => g.curve((t) => [t * t, t], { from: 0, to: Math.sqrt(5), ...teal }),
      ),
    'derivee-donnee': givenDerivative({ k: 1, s: 1, t: -2 }),
    'derivees-donnees': givenDerivative,
    'courbe-u': curveOfU({ a: 2, y: 3, b: 4, z: 2 }),
    'courbes-u': curveOfU,
  };
};
