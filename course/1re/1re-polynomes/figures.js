export default ({ graph, plane, signTable }) => {
  const curve = { color: 'teal', label: '$\\mathcal{C}_f$' };
  const variations = (alt, vertex, cells) =>
    signTable(alt, { x: ['-\\infty', vertex, '+\\infty'], rows: [{ label: 'f', variations: cells }] });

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
    'parabole-s-a': graph(
      'Une parabole tournée vers le haut, de sommet S(−1 ; −4), passe par A(0 ; −2).',
      { x: [-4, 3], y: [-5, 3] },
      (g) => {
        g.plot((x) => 2 * (x + 1) ** 2 - 4, { color: 'teal' });
        g.point('S', [-1, -4], { mark: 'dot', at: 's' });
        g.point('A', [0, -2], { mark: 'dot', at: 'e' });
      },
    ),
    'hors-cadre': graph(
      "Une parabole de sommet S(−1 ; 2) coupe l'axe des abscisses en −3 et en 1.",
      { x: [-5, 3], y: [-3, 3] },
      (g) => {
        g.plot((x) => (-(x + 3) * (x - 1)) / 2, curve);
        g.point('S', [-1, 2], { mark: 'dot', at: 'n' });
        for (const root of [-3, 1]) g.point([root, 0], { mark: 'dot' });
      },
    ),
    'tableau-donne': variations("La fonction f croît jusqu'à la valeur 5, atteinte en −2, puis décroît.", -2, [
      '-',
      '+ 5',
      '-',
    ]),
    tunnel: plane(
      'Une voûte parabolique de 8 m de large et 6 m de haut. Un rectangle centré, de largeur 4 m et de hauteur h, la touche.',
      (g) => {
        g.rect([-2, 0], 4, 4.5, { fill: 'orange' });
        g.curve((x) => [x, 6 - (3 * x * x) / 8], { from: -4, to: 4, color: 'teal', bold: true });
        g.segment([-4.5, 0], [5, 0]);
        g.dimension([-2, 1], [2, 1], { label: '4 m', offset: 0 });
        g.text([2, 2], '$h$', { at: 'e' });
        g.dimension([-4, 0], [4, 0], { label: '8 m', offset: -12 });
        g.segment([0, 6], [5, 6], { dashed: true, thin: true, color: 'grey' });
        g.dimension([5, 0], [5, 6], { label: '6 m', offset: -4 });
      },
    ),
  };
};
