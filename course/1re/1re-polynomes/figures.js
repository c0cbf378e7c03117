export default ({ graph, plane, signTable }) => {
  const curve = { color: 'teal', label: '$\\mathcal{C}_f$' };
  const variations = (alt, vertex, cells) =>
    signTable(alt, { x: ['-\\infty', vertex, '+\\infty'], rows: [{ label: 'f', variations: cells }] });

  const plain = (n) => String(n).replace('-', '−');
  const pair = (x, y) => `(${plain(x)} ; ${plain(y)})`;
  const vertexAndPoint = ({ a, s, t, frame }) => {
    const f = (x) => a * (x - s) ** 2 + t;
    return graph(
      `Une parabole tournée vers le ${a > 0 ? 'haut' : 'bas'}, de sommet S${pair(s, t)}, passe par A${pair(0, f(0))}.`,
      { x: frame.slice(0, 2), y: frame.slice(2) },
      (g) => {
        g.plot(f, { color: 'teal' });
        g.point('S', [s, t], { mark: 'dot', at: a > 0 ? 's' : 'n' });
        g.point('A', [0, f(0)], { mark: 'dot', at: 'e' });
      },
    );
  };
  const vertexAndRoots = ({ a, p, q }) => {
    const f = (x) => a * (x - p) * (x - q);
    const s = (p + q) / 2;
    return graph(
      `Une parabole de sommet S${pair(s, f(s))} coupe l'axe des abscisses en ${plain(p)} et en ${plain(q)}.`,
      { x: [s - 4, s + 4], y: [-3, 3] },
      (g) => {
        g.plot(f, curve);
        g.point('S', [s, f(s)], { mark: 'dot', at: a > 0 ? 's' : 'n' });
        for (const root of [p, q]) g.point([root, 0], { mark: 'dot' });
      },
    );
  };
  const givenTable = ({ a, s, t }) =>
    variations(
      `La fonction f ${a > 0 ? 'décroît' : 'croît'} jusqu'à la valeur ${plain(t)}, atteinte en ${plain(s)}, puis ${a > 0 ? 'croît' : 'décroît'}.`,
      s,
      a > 0 ? ['+', `- ${t}`, '+'] : ['-', `+ ${t}`, '-'],
    );
  const tunnel = ({ r, H, w }) =>
    plane(
      `Une voûte parabolique de ${2 * r} m de large et ${H} m de haut. Un rectangle centré, de largeur ${2 * w} m et de hauteur h, la touche.`,
      (g) => {
        const vault = (x) => H - (H * x * x) / (r * r);
        g.rect([-w, 0], 2 * w, vault(w), { fill: 'orange' });
        g.curve((x) => [x, vault(x)], { from: -r, to: r, color: 'teal', bold: true });
        g.segment([-r - 0.5, 0], [r + 1, 0]);
        g.dimension([-w, 1], [w, 1], { label: `${2 * w} m`, offset: 0 });
        g.text([w, Math.min(2, vault(w) / 2)], '$h$', { at: 'e' });
        g.dimension([-r, 0], [r, 0], { label: `${2 * r} m`, offset: -12 });
        g.segment([0, H], [r + 1, H], { dashed: true, thin: true, color: 'grey' });
        g.dimension([r + 1, 0], [r + 1, H], { label: `${H} m`, offset: -4 });
      },
    );

  return {
    racines: graph(
      "Une parabole tournée vers le haut coupe l'axe des abscisses en −1 et en 3.",
      { x: [-3, 5], y: [-10, 6, 2] },
      (g) => {
        g.plot((x) => 2 * (x + 1) * (x - 3), curve);
        g.point([-1, 0], { mark: 'dot', color: 'orange', label: '$x_1$', at: 'ne' });
        g.point([3, 0], { mark: 'dot', color: 'orange', label: '$x_2$', at: 'nw' });
      },
    ),
    'signe-produit': signTable(
      'Tableau de signes. Le facteur −2 est toujours négatif ; x + 3 devient positif après −3, et x − 4 après 4. f est négative avant −3, positive entre −3 et 4, négative après 4. Elle s’annule en −3 et en 4.',
      {
        x: ['-\\infty', -3, 4, '+\\infty'],
        rows: [
          { label: '-2', signs: '- | - | -' },
          { label: 'x + 3', signs: '- 0 + | +' },
          { label: 'x - 4', signs: '- | - 0 +' },
          { label: 'f(x)', signs: '- 0 + 0 -' },
        ],
      },
    ),
    famille: graph(
      "Quatre paraboles coupent l'axe des abscisses en 1 et en 5. Une seule passe par le point A(2 ; 3).",
      { x: [0, 6], y: [-5, 5], equal: false },
      (g) => {
        for (const a of [1, 0.5, -0.4]) g.plot((x) => a * (x - 1) * (x - 5), { color: 'grey', thin: true });
        g.plot((x) => -(x - 1) * (x - 5), { color: 'teal' });
        g.point('A', [2, 3], { mark: 'dot', at: 'nw' });
      },
    ),
    'sommet-axe': graph(
      'Une parabole de sommet S(−2 ; −1), symétrique par rapport à la droite verticale x = −2.',
      { x: [-6, 2], y: [-2, 6] },
      (g) => {
        g.plot((x) => (x + 2) ** 2 - 1, { color: 'teal' });
        g.vline(-2, { color: 'orange', label: '$x = -2$' });
        g.segment([-4, 3], [-2, 3], { ticks: 2, thin: true });
        g.segment([-2, 3], [0, 3], { ticks: 2, thin: true });
        g.point('S', [-2, -1], { mark: 'dot', at: 'se' });
      },
    ),
    'variations-positif': variations(
      "La fonction décroît jusqu'à son minimum bêta, atteint en alpha, puis croît.",
      '\\alpha',
      ['+', '- \\beta', '+'],
    ),
    'variations-negatif': variations(
      "La fonction croît jusqu'à son maximum bêta, atteint en alpha, puis décroît.",
      '\\alpha',
      ['-', '+ \\beta', '-'],
    ),
    'lire-parabole': graph(
      'Une parabole tournée vers le bas, de sommet S(2 ; 3), passe par A(0 ; 1).',
      { x: [-2, 6], y: [-2, 4] },
      (g) => {
        g.plot((x) => 3 - (x - 2) ** 2 / 2, curve);
        g.point('S', [2, 3], { mark: 'dot', at: 'n' });
        g.point('A', [0, 1], { mark: 'dot', at: 'e' });
      },
    ),
    'trois-points': graph(
      'Une parabole passe par A(−2 ; 0), B(4 ; 0) et C(0 ; −4).',
      { x: [-4, 6], y: [-6, 3] },
      (g) => {
        g.plot((x) => ((x + 2) * (x - 4)) / 2, curve);
        g.point('A', [-2, 0], { mark: 'dot', at: 'ne' });
        g.point('B', [4, 0], { mark: 'dot', at: 'nw' });
        g.point('C', [0, -4], { mark: 'dot', at: 'ne' });
      },
    ),
    'carre-tournant': plane(
      'Un carré ABCD et le quadrilatère MNPQ, dont chaque sommet est sur un côté du carré.',
      { height: 220 },
      (g) => {
        g.points({ A: [0, 0], B: [8, 0], C: [8, 8], D: [0, 8], M: [2.5, 0], N: [8, 2.5], P: [5.5, 8], Q: [0, 5.5] });
        g.polygon('MNPQ', { fill: 'teal' });
        g.polygon('ABCD');
        for (const side of ['AM', 'BN', 'CP', 'DQ']) g.segment(side, { color: 'orange', bold: true, label: '$x$' });
      },
    ),
    fontaine: plane("Un jet d'eau part de O et retombe en B, à 10 m. À 2 m de O, il est à 3,2 m du sol.", (g) => {
      g.segment([-0.5, 0], [10.5, 0]);
      g.curve((x) => [x, -0.2 * x * (x - 10)], { from: 0, to: 10, color: 'blue' });
      g.point('O', [0, 0], { at: 'nw' });
      g.point('B', [10, 0], { at: 'ne' });
      g.segment([2, 0], [2, 3.2], { dashed: true, label: '3,2 m', at: 'e' });
      g.dimension([0, 0], [2, 0], { label: '2 m', offset: -10 });
      g.dimension([0, 0], [10, 0], { label: '10 m', offset: -40 });
    }),
    'parabole-s-a': vertexAndPoint({ a: 2, s: -1, t: -4, frame: [-4, 3, -5, 3] }),
    'paraboles-s-a': vertexAndPoint,
    'hors-cadre': vertexAndRoots({ a: -0.5, p: -3, q: 1 }),
    'hors-cadres': vertexAndRoots,
    'tableau-donne': givenTable({ a: -2, s: -2, t: 5 }),
    'tableaux-donnes': givenTable,
    tunnel: tunnel({ r: 4, H: 6, w: 2 }),
    tunnels: tunnel,
  };
};
