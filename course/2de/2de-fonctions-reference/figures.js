export default ({ graph, panels, signTable }) => {
  const square = (x) => x * x;
  const cube = (x) => x ** 3;
  const inverse = (x) => 1 / x;
  const REALS = ['-\\infty', 0, '+\\infty'];
  const curve = (g, f, label, color = 'blue') => g.plot(f, { label, color, ...(f === Math.sqrt && { from: 0 }) });
  const dots = (g, f, xs) => xs.forEach((x) => g.point([x, f(x)], { mark: 'dot', color: 'blue' }));
  /** Solutions shown on the x-axis, with their excluded ends. */
  const solutions = (g, intervals, excluded) => {
    for (const [from, to] of intervals) g.segment([from, 0], [to, 0], { color: 'orange', bold: true });
    for (const x of excluded) g.point([x, 0], { mark: 'open', color: 'orange' });
  };
  const drop = (g, x, y) => g.segment([x, y], [x, 0], { dashed: true, thin: true, color: 'orange' });
  const sketch = (f) => graph({ x: [-3, 3], y: [-3, 3], xTicks: [1], yTicks: [1] }, (g) => curve(g, f));

  const SHAPES = {
    carré: [square, 'un U'],
    cube: [cube, 'une courbe qui monte en traversant l’origine'],
    inverse: [inverse, 'deux branches séparées'],
    'racine carrée': [Math.sqrt, 'un arc qui part de l’origine vers la droite'],
    'valeur absolue': [Math.abs, 'un V'],
  };
  /** Numbered sketches, from each number's function name. */
  const sketches = (names) =>
    panels(
      Object.entries(names)
        .map(([n, name]) => `Courbe ${n} : ${SHAPES[name][1]}.`)
        .join(' '),
      Object.fromEntries(Object.entries(names).map(([n, name]) => [`Courbe ${n}`, sketch(SHAPES[name][0])])),
    );
  /** The three curves over [0 ; 1] or [1 ; 2], with their numbers from the highest down. */
  const threeCurves = ({ end, high, middle, low }) =>
    graph(
      `Trois courbes ${end === 1 ? 'relient l’origine au' : 'montent depuis le'} point (1 ; 1). C${high} est la plus haute, C${low} la plus basse.`,
      end === 1
        ? { x: [0, 1.1, 0.25], y: [0, 1.1, 0.25], equal: true, grid: false, xTicks: [1], yTicks: [1] }
        : { x: [0, 2.5, 0.5], y: [0, 9], equal: false, grid: false, xTicks: [1, 2], yTicks: [1] },
      (g) => {
        const curves =
          end === 1
            ? [
                [high, Math.sqrt, 'orange', [0.3, 0.64]],
                [middle, square, 'blue', [0.55, 0.41]],
                [low, cube, 'purple', [0.77, 0.3]],
              ]
            : [
                [high, cube, 'orange', [2.15, 8]],
                [middle, square, 'purple', [2.15, 4]],
                [low, Math.sqrt, 'blue', [2.15, 1.4]],
              ];
        for (const [n, f, color, place] of curves) {
          g.plot(f, { from: end - 1, to: end, color });
          g.text(place, `$C_${n}$`, { color });
        }
      },
    );
  /** The vault m − ax², which meets the ground at ±s and the height h at ±r. */
  const tunnel = ({ m, a, h, r, s }) => {
    const height = `${String(h).replace('.', ',')} m`;
    return graph(
      `Une voûte symétrique par rapport à l’axe des ordonnées, et une ligne horizontale à ${height} du sol.`,
      {
        x: [-s - 2, s + 2],
        y: [-1, Math.ceil(m) + 1],
        equal: true,
        grid: false,
        xTicks: false,
        yTicks: false,
        height: 210,
      },
      (g) => {
        g.plot((x) => m - a * x * x, { from: -s, to: s, color: 'blue' });
        g.segment([-r, h], [r, h], { dashed: true, color: 'orange' });
        g.segment([r, h], [s + 1, h], { dashed: true, thin: true, color: 'grey' });
        g.segment([s + 1, 0], [s + 1, h], { ends: true, label: height, at: 'e' });
      },
    );
  };

  return {
    parabole: graph(
      'La parabole passe par (−2 ; 4), (−1 ; 1), l’origine, (1 ; 1) et (2 ; 4).',
      { x: [-4, 4], y: [-1, 6] },
      (g) => {
        curve(g, square, '$y = x^2$');
        dots(g, square, [-2, -1, 0, 1, 2]);
      },
    ),
    'variations-carre': signTable('La fonction carré décroît jusqu’en 0, où elle vaut 0, puis croît.', {
      x: REALS,
      rows: [{ label: 'x^2', variations: ['+ ', '- 0', '+ '] }],
    }),
    'carre-neuf': graph(
      'La parabole est sous la droite d’ordonnée 9 entre les abscisses −3 et 3.',
      { x: [-5, 5], y: [-1, 12], equal: false, yTicks: [3, 6, 9] },
      (g) => {
        curve(g, square);
        g.hline(9, { color: 'purple' });
        for (const x of [-3, 3]) drop(g, x, 9);
        solutions(g, [[-3, 3]], [-3, 3]);
      },
    ),
    hyperbole: graph(
      'Les deux branches de l’hyperbole s’approchent des axes sans les toucher.',
      { x: [-4, 4], y: [-4, 4], negativesAcross: 'xy' },
      (g) => {
        curve(g, inverse, '$y = \\frac{1}{x}$');
        dots(g, inverse, [-2, -1, -0.5, 0.5, 1, 2]);
      },
    ),
    'variations-inverse': signTable(
      'La fonction inverse décroît avant 0, n’est pas définie en 0, et décroît après 0.',
      {
        x: REALS,
        rows: [{ label: '\\frac{1}{x}', variations: ['+ ', '- || + ', '- '] }],
      },
    ),
    'inverse-deux': graph(
      'L’hyperbole est sous la droite d’ordonnée 2 pour x négatif, et pour x supérieur à un demi.',
      { x: [-3, 3], y: [-3, 4], equal: false, negativesAcross: 'xy' },
      (g) => {
        curve(g, inverse);
        g.hline(2, { color: 'purple' });
        drop(g, 0.5, 2);
        solutions(
          g,
          [
            [-3, 0],
            [0.5, 3],
          ],
          [0, 0.5],
        );
      },
    ),
    absolue: graph(
      'La courbe de la valeur absolue forme un V dont la pointe est à l’origine.',
      { x: [-4, 4], y: [-1, 4] },
      (g) => {
        curve(g, Math.abs, '$y = |x|$');
        for (const x of [-2, 2]) g.guide([x, 2]);
      },
    ),
    racine: graph(
      'La courbe de la racine carrée part de l’origine et passe par (1 ; 1), (4 ; 2) et (9 ; 3).',
      { x: [-1, 10], y: [-1, 4], equal: true },
      (g) => {
        curve(g, Math.sqrt, '$y = \\sqrt{x}$');
        dots(g, Math.sqrt, [0, 1, 9]);
        g.guide([4, 2]);
      },
    ),
    cube: graph(
      'La courbe du cube monte en passant par (−2 ; −8), l’origine et (2 ; 8).',
      { x: [-3, 3], y: [-10, 10, 2], equal: false, yTicks: 4 },
      (g) => {
        curve(g, cube, '$y = x^3$');
        dots(g, cube, [-1, 1, 2]);
        g.guide([-2, -8]);
      },
    ),
    encadrer: graph(
      'Entre les abscisses −3 et 2, la parabole descend de 9 à 0, puis remonte à 4.',
      { x: [-4, 4], y: [-1, 10], equal: false, yTicks: [4, 9] },
      (g) => {
        g.plot(square, { color: 'grey', thin: true });
        g.plot(square, { from: -3, to: 2, color: 'blue', bold: true });
        g.guide([-3, 9]);
        g.guide([2, 4]);
      },
    ),
    positions: graph(
      'La parabole est sous la droite y = x entre 0 et 1, puis au-dessus après 1.',
      { x: [0, 2, 0.5], y: [0, 2, 0.5], equal: true },
      (g) => {
        curve(g, (x) => x, undefined, 'purple');
        g.text([1.76, 1.38], '$y = x$', { color: 'purple' });
        curve(g, square, '$y = x^2$');
        g.guide([1, 1]);
      },
    ),
    'e-inverse': graph(
      'L’hyperbole est sous la droite d’ordonnée −0,5 entre les abscisses −2 et 0.',
      { x: [-4, 3], y: [-3, 2], negativesAcross: 'xy' },
      (g) => {
        curve(g, inverse);
        g.hline(-0.5, { color: 'purple' });
        solutions(g, [[-2, 0]], [0]);
        dots(g, inverse, [-2]);
        g.point([-2, 0], { mark: 'dot', color: 'orange' });
      },
    ),
    'e-hyperbole-droite': graph(
      'L’hyperbole a une branche en bas à gauche et une en haut à droite ; chacune descend. La droite y = x monte et les traverse en (−1 ; −1) et (1 ; 1).',
      { x: [-3, 3], y: [-3, 3], negativesAcross: 'xy' },
      (g) => {
        curve(g, inverse);
        curve(g, (x) => x, '$y = x$', 'orange');
      },
    ),
    'e-signes': signTable(
      'Le quotient est négatif avant −1, positif entre −1 et 0, non défini en 0, négatif entre 0 et 1, positif après 1. Il s’annule en −1 et en 1.',
      {
        x: ['-\\infty', -1, 0, 1, '+\\infty'],
        rows: [
          { label: 'x - 1', signs: '- | - | - 0 +' },
          { label: 'x + 1', signs: '- 0 + | + | +' },
          { label: 'x', signs: '- | - 0 + | +' },
          { label: 'q(x)', signs: '- 0 + || - 0 +' },
        ],
      },
    ),
    'p-courbes': sketches({ 1: 'valeur absolue', 2: 'racine carrée', 3: 'cube', 4: 'carré' }),
    'p-absolue': graph('La courbe de la fonction valeur absolue.', { x: [-5, 5], y: [-1, 5] }, (g) =>
      curve(g, Math.abs),
    ),
    't-trois-courbes': threeCurves({ end: 1, high: 1, middle: 2, low: 3 }),
    't-hyperbole': graph(
      'L’hyperbole qui représente la fonction inverse.',
      { x: [-5, 5], y: [-3, 3], negativesAcross: 'xy' },
      (g) => curve(g, inverse),
    ),
    't-tunnel': tunnel({ m: 8, a: 0.5, h: 3.5, r: 3, s: 4 }),
    courbes: ({ w, r, u, v, z, A, B, C }) => sketches({ [r]: w, [u]: A, [v]: B, [z]: C }),
    'trois-courbes': threeCurves,
    tunnel,
  };
};
