export default ({ graph }) => {
  const curve = { color: 'teal', label: '$\\mathcal{C}_f$' };
  const orange = { color: 'orange' };
  const dot = (at) => ({ mark: 'dot', at });
  const stair = (g, [xa, ya], [xb, yb], across, up) => {
    g.segment([xa, ya], [xb, ya], { dashed: true, color: 'purple', label: across, at: yb > ya ? 's' : 'n' });
    g.segment([xb, ya], [xb, yb], { dashed: true, color: 'purple', label: up, at: 'e' });
  };
  // A curve, and its tangent at A drawn through B.
  const contact = (g, f, A, B, sides, from) => {
    g.plot(f, { color: 'teal', ...(from === undefined ? {} : { from }) });
    g.line(A, B, orange);
    g.point('A', A, dot(sides[0]));
    g.point('B', B, dot(sides[1]));
  };
  const outside = (g) => {
    g.plot((x) => x * x + 1, { color: 'teal' });
    g.text([-2.5, 11], '$\\mathcal{C}$', { color: 'teal' });
    g.point('P', [1, -2], dot('e'));
  };
  const outsideFrame = { x: [-4, 5], y: [-4, 12, 2] };

  const plain = (n) => String(n).replace('-', '−');
  const pair = (x, y) => `(${plain(x)} ; ${plain(y)})`;
  const tangentText = ({ a, y, b, z }) => `sa tangente en A${pair(a, y)}, qui passe par B${pair(b, z)}`;
  const touchedParabola = (frame, { a, y, b, z, bend, sides }) =>
    graph(`Une courbe et ${tangentText({ a, y, b, z })}.`, frame, (g) =>
      contact(g, (x) => y + ((z - y) / (b - a)) * (x - a) + bend * (x - a) ** 2, [a, y], [b, z], sides),
    );
  const simpleSlope = (values) => touchedParabola({ x: [-3, 5], y: [-2, 6] }, values);
  const scaledSlope = ({ side, ...values }) =>
    touchedParabola({ x: [0, 4, 0.5], y: [0, 60, 10], xTicks: 1 }, { ...values, bend: -8, sides: [side, side] });
  const tank = ({ a, y, b, z }) => {
    const slope = (z - y) / (b - a);
    // The hyperbola through the origin that has this slope at A.
    const shift = (slope * a * a) / (y - slope * a);
    return graph(
      `Une courbe croissante et ${tangentText({ a, y, b, z })}.`,
      { x: [0, 12, 2], y: [0, 300, 50], xTitle: '$t$ (min)', yTitle: '$V$ (L)' },
      (g) => contact(g, (t) => (y * (a + shift) * t) / (a * (t + shift)), [a, y], [b, z], ['nw', 'nw'], 0),
    );
  };
  const threeSlopes = ({ k, xs, sides }) => {
    const f = (x) => (k * (x ** 3 - 12 * x)) / 8 + 1;
    const move = (x) => {
      if (Math.abs(x) === 2) return `atteint un ${k * x > 0 ? 'creux' : 'sommet'} en`;
      return `${k * (x * x - 4) > 0 ? 'monte' : 'descend'} en passant par`;
    };
    const [first, second, third] = xs.map((x, rank) => `${move(x)} ${'ABC'[rank]}, d'abscisse ${plain(x)}`);
    return graph(`Une courbe ${first}, ${second}, et ${third}.`, { x: [-5, 5], y: [-3, 4] }, (g) => {
      g.plot(f, curve);
      xs.forEach((x, rank) => g.point('ABC'[rank], [x, f(x)], dot(sides[rank])));
    });
  };

  return {
    secante: graph(
      'La courbe de la fonction carré et la sécante par A(1 ; 1) et B(3 ; 9) : on avance de 2 et on monte de 8.',
      { x: [-1, 4], y: [-1, 10], yTicks: 2, equal: false },
      (g) => {
        g.plot((x) => x * x, { color: 'teal' });
        g.line([1, 1], [3, 9], orange);
        stair(g, [1, 1], [3, 9], '+2', '+8');
        g.point('A', [1, 1], dot('nw'));
        g.point('B', [3, 9], dot('nw'));
      },
    ),
    'secantes-tangente': graph(
      'Deux sécantes issues de A pivotent vers la tangente T quand leur second point se rapproche de A sur la courbe.',
      {
        x: [-0.5, 5],
        y: [-0.5, 6],
        grid: false,
        equal: false,
        xTicks: [
          [1, '$a$'],
          [4, '$a + h$'],
        ],
        yTicks: false,
      },
      (g) => {
        const f = (x) => 1 + 0.3 * (x - 1) + 0.35 * (x - 1) ** 2;
        for (const x of [4, 2.8])
          g.plot((t) => 1 + ((f(x) - 1) * (t - 1)) / (x - 1), { from: 0.4, color: 'grey', thin: true });
        g.plot(f, { color: 'teal' });
        g.tangent(f, 1, { color: 'orange', label: '$T$' });
        for (const x of [1, 4]) g.segment([x, 0], [x, f(x)], { dashed: true, thin: true, color: 'grey' });
        g.point([2.8, f(2.8)], { mark: 'dot' });
        g.point('A', [1, 1], dot('n'));
        g.point('M', [4, f(4)], dot('nw'));
      },
    ),
    'lire-echelles': graph(
      'La tangente T en A(2 ; 20) passe par B(4 ; 50). Un carreau vaut 1 en abscisse et 10 en ordonnée.',
      { x: [0, 6], y: [0, 70, 10] },
      (g) => {
        g.plot((x) => 3.75 * x * x + 5, curve);
        g.line([2, 20], [4, 50], { color: 'orange', label: '$T$' });
        stair(g, [2, 20], [4, 50], '+2', '+30');
        g.point('A', [2, 20], dot('nw'));
        g.point('B', [4, 50], dot('e'));
      },
    ),
    tracer: graph(
      'Depuis A(1 ; 3), on avance de 3 et on descend de 2 pour atteindre B(4 ; 1). La droite (AB) est la tangente en A.',
      { x: [-2, 6], y: [-1, 5] },
      (g) => {
        contact(g, (x) => 3 - (2 * (x - 1)) / 3 - 0.3 * (x - 1) ** 2, [1, 3], [4, 1], ['n', 's']);
        stair(g, [1, 3], [4, 1], '+3', '−2');
      },
    ),
    'trois-tangentes': graph(
      'Une courbe passe par A(−3 ; 1), B(0 ; 4) et C(2 ; 2). La tangente en A passe par (−4 ; −1), celle en B est horizontale, celle en C passe par (4 ; −1).',
      { x: [-5, 5], y: [-3, 5] },
      (g) => {
        g.plot((x) => (x < 0 ? 4 - (x * x) / 3 : 4 - 0.75 * x * x + x ** 3 / 8 - (x > 2 ? (x - 2) ** 3 / 2 : 0)), {
          color: 'teal',
        });
        g.segment([-4.4, -1.8], [-1.6, 3.8], orange);
        g.segment([-1.5, 4], [1.5, 4], orange);
        g.segment([1, 3.5], [4.5, -1.75], orange);
        g.point('A', [-3, 1], dot('nw'));
        g.point('B', [0, 4], dot('ne'));
        g.point('C', [2, 2], dot('ne'));
        for (const x of [-4, 4]) g.point([x, -1], { mark: 'dot', ...orange });
      },
    ),
    'point-exterieur': graph(
      'Une parabole de sommet (0 ; 1), tournée vers le haut, et le point P(1 ; −2) situé en dessous.',
      outsideFrame,
      outside,
    ),
    'deux-tangentes': graph(
      'Deux droites issues de P touchent la parabole aux points (−1 ; 2) et (3 ; 10).',
      outsideFrame,
      (g) => {
        outside(g);
        for (const a of [-1, 3]) {
          g.line([1, -2], [a, a * a + 1], orange);
          g.point([a, a * a + 1], { mark: 'dot' });
        }
      },
    ),
    hyperbole: graph(
      "Une branche d'hyperbole et sa tangente en M, qui forme avec les axes le triangle OPQ.",
      { x: [-0.5, 5], y: [-0.5, 4], grid: false, xTicks: [[1.5, '$a$']], yTicks: false, origin: 'O' },
      (g) => {
        g.polygon(
          [
            [0, 0],
            [3, 0],
            [0, 8 / 3],
          ],
          { fill: 'orange', stroke: false },
        );
        g.plot((x) => 2 / x, { ...curve, from: 0.3 });
        g.line([3, 0], [0, 8 / 3], orange);
        g.segment([1.5, 0], [1.5, 4 / 3], { dashed: true, thin: true });
        g.point('M', [1.5, 4 / 3], dot('ne'));
        g.point('P', [3, 0], dot('sw'));
        g.point('Q', [0, 8 / 3], dot('sw'));
      },
    ),
    'pente-simple': simpleSlope({ a: 1, y: 3, b: 3, z: -1, bend: -1, sides: ['ne', 'e'] }),
    'pentes-simples': simpleSlope,
    cuve: tank({ a: 4, y: 150, b: 8, z: 250 }),
    cuves: tank,
    ranger: threeSlopes({ k: 1, xs: [-3, 0, 2], sides: ['nw', 'ne', 's'] }),
    'pentes-a-ranger': threeSlopes,
    'equation-echelles': scaledSlope({ a: 2, y: 30, b: 3, z: 10, side: 'ne' }),
    'equations-echelles': scaledSlope,
  };
};
