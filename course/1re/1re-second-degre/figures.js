export default ({ graph, plane, panels, signTable }) => {
  const sketch = (a, lift) =>
    plane({ width: 96, height: 96 }, (g) => {
      g.rect([-1.8, -2.6], 3.6, 5.2, { stroke: false });
      g.vector([-1.8, 0], [1.8, 0], { thin: true });
      const reach = Math.sqrt(2.4 - lift);
      g.curve((x) => [x * 0.8, a * (x * x + lift)], { from: -reach, to: reach, color: a > 0 ? 'teal' : 'orange' });
      if (lift > 0) return;
      for (const side of [-1, 1]) g.point([0.8 * side * Math.sqrt(-lift), 0], { mark: 'dot' });
    });
  const signs = (alt, x, rows) => signTable(alt, { x: ['-\\infty', ...x, '+\\infty'], rows });
  const parabola = { color: 'teal', label: '$\\mathcal{P}$' };
  const againstAxis = ({ a, s, t }) =>
    graph(
      `Une parabole tournée vers le ${a > 0 ? 'haut' : 'bas'}, dont le sommet a pour coordonnées (${s} ; ${String(t).replace('-', '−')}).`,
      { x: [-3, 5], y: a > 0 ? [-3, 3] : [-5, 1] },
      (g) => g.plot((x) => t + a * (x - s) ** 2, { color: 'teal' }),
    );
  const underLine = ({ b, c, m, p, x = [-5, 5], y = [-4, 8], name = [m > 0 ? -3.5 : 2.8, 7] }) =>
    graph(
      'La parabole P, tournée vers le haut, est coupée en deux points par la droite d.',
      { x, y, grid: false, xTicks: false, yTicks: false },
      (g) => {
        g.plot((t) => t * t + b * t + c, { color: 'teal' });
        g.text(name, parabola.label, { color: 'teal' });
        g.plot((t) => m * t + p, { color: 'orange', label: '$d$' });
      },
    );
  const pond = ({ a, b }) =>
    plane(`Un bassin de ${a} m sur ${b} m, entouré d'une allée de largeur x.`, { height: 210 }, (g) => {
      g.rect([-1.4, -1.4], a + 2.8, b + 2.8);
      g.rect([0, 0], a, b, { fill: 'blue' });
      g.text([a / 2, 0], `${a} m`, { at: 'n' });
      g.text([0, b / 2], `${b} m`, { at: 'e' });
      g.dimension([a, b / 2], [a + 1.4, b / 2], { label: '$x$', offset: 0 });
      g.dimension([a / 2, b], [a / 2, b + 1.4], { label: '$x$', offset: 0 });
    });

  return {
    'six-cas': panels(
      "Six paraboles, tournées vers le haut si a est positif et vers le bas sinon. Elles rencontrent l'axe deux fois si delta est strictement positif, une fois s'il est nul, jamais s'il est strictement négatif.",
      {
        '$a > 0$\n$\\Delta > 0$': sketch(1, -1),
        '$a > 0$\n$\\Delta = 0$': sketch(1, 0),
        '$a > 0$\n$\\Delta < 0$': sketch(1, 0.6),
        '$a < 0$\n$\\Delta > 0$': sketch(-1, -1),
        '$a < 0$\n$\\Delta = 0$': sketch(-1, 0),
        '$a < 0$\n$\\Delta < 0$': sketch(-1, 0.6),
      },
      { columns: 3 },
    ),
    'signe-deux-racines': signs(
      'Le trinôme est positif avant moins un tiers, négatif entre moins un tiers et 2, positif après 2. Il s’annule en moins un tiers et en 2.',
      ['-\\frac{1}{3}', 2],
      [{ label: 'f(x)', signs: '+ 0 - 0 +' }],
    ),
    'parabole-droite': graph(
      "Une parabole tournée vers le bas et une droite se coupent aux points d'abscisses −2 et 3. La parabole est sous la droite avant −2 et après 3.",
      { x: [-4, 5], y: [-6, 8, 2] },
      (g) => {
        g.plot((x) => -x * x + 2 * x + 5, { color: 'teal' });
        g.plot((x) => x - 1, { color: 'orange' });
        g.point([-2, -3], { mark: 'dot' });
        g.point([3, 2], { mark: 'dot' });
      },
    ),
    'signe-difference': signs(
      'Le trinôme d est négatif avant −2, positif entre −2 et 3, négatif après 3. Il s’annule en −2 et en 3.',
      [-2, 3],
      [{ label: 'd(x)', signs: '- 0 + 0 -' }],
    ),
    plaque: plane('Une plaque de x sur x + 3, avec un carré de côté 2 marqué à chaque coin.', { height: 210 }, (g) => {
      g.rect([0, 0], 12, 9);
      g.rect([2, 2], 8, 5, { dashed: true, fill: 'teal', label: 'fond' });
      for (const corner of [
        [0, 0],
        [10, 0],
        [0, 7],
        [10, 7],
      ])
        g.rect(corner, 2, 2, { fill: 'grey' });
      g.dimension([0, 0], [12, 0], '$x + 3$');
      g.dimension([12, 0], [12, 9], '$x$');
      g.dimension([0, 9], [2, 9], '2');
    }),
    'signe-quotient': signs(
      'Le quotient est négatif avant −4, nul en −4, positif entre −4 et 2, non défini en 2, négatif entre 2 et 3, nul en 3, puis positif.',
      [-4, 2, 3],
      [
        { label: 'N(x)', signs: '+ 0 - | - 0 +' },
        { label: 'x - 2', signs: '- | - 0 + | +' },
        { label: 'Q(x)', signs: '- 0 + || - 0 +' },
      ],
    ),
    drapeau: plane(
      'Un drapeau de 8 dm sur 6 dm, traversé par une bande verticale et une bande horizontale de largeur x.',
      { height: 210 },
      (g) => {
        const [l, r, b, t] = [2.2, 3.6, 2.3, 3.7];
        g.polygon(
          [
            [l, 0],
            [r, 0],
            [r, b],
            [8, b],
            [8, t],
            [r, t],
            [r, 6],
            [l, 6],
            [l, t],
            [0, t],
            [0, b],
            [l, b],
          ],
          { fill: 'orange' },
        );
        g.rect([0, 0], 8, 6);
        g.dimension([0, 0], [8, 0], '8 dm');
        g.dimension([0, 0], [0, 6], '6 dm');
        g.dimension([l, 6], [r, 6], '$x$');
        g.dimension([8, b], [8, t], '$x$');
      },
    ),
    'droite-pivotante': graph(
      'La parabole P et la droite obtenue pour m = 1, qui passe sous la parabole.',
      { x: [-4, 5], y: [-4, 12, 2] },
      (g) => {
        g.plot((x) => x * x - x + 3, parabola);
        g.plot((x) => x - 1, { color: 'orange', label: '$d_1$' });
      },
    ),
    'sous-axe': againstAxis({ a: -0.6, s: 1, t: -1 }),
    'paraboles-et-axe': againstAxis,
    'sous-la-droite': underLine({ b: -2, c: -1, m: 2, p: -3, x: [-2, 5], y: [-4, 6], name: [-1.2, 5] }),
    'sous-les-droites': underLine,
    bassin: pond({ a: 8, b: 6 }),
    bassins: pond,
  };
};
