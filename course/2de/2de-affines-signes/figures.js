export default ({ graph, panels, signTable }) => {
  const overReals = (values, rows) => ({
    x: ['-\\infty', ...values, '+\\infty'],
    rows: rows.map(([label, signs]) => ({ label, signs })),
  });
  const table = (alt, values, ...rows) => signTable(alt, overReals(values, rows));
  const slope = (m, p) =>
    graph({ x: [-2, 3], y: [-2, 3], width: 145, xTicks: [1], yTicks: [1] }, (g) => g.plot((x) => m * x + p));
  const said = (n) => String(n).replace('-', '−');
  const line = ({ m, p }) =>
    graph(
      `Une droite qui passe par les points de coordonnées (0 ; ${said(p)}) et (1 ; ${said(m + p)}).`,
      { x: [-2, 4], y: [Math.min(-3, p - 1), 4] },
      (g) => {
        g.plot((x) => m * x + p);
        g.scatter([
          [0, p],
          [1, m + p],
        ]);
      },
    );
  /** A quotient that is zero at z and undefined at v, with the sign of s between them. */
  const quotient = ({ z, v, s, n }) => {
    const [a, b] = [Math.min(z, v), Math.max(z, v)];
    const [inner, outer] = s > 0 ? '+-' : '-+';
    const word = { '+': 'plus', '-': 'moins' };
    const mark = (x) => (x === z ? '0' : '||');
    const told = (x) => `${x === z ? 'zéro' : 'double barre'} en ${said(x)}`;
    return table(
      `Signes de ${n}(x) : ${word[outer]}, ${told(a)}, ${word[inner]}, ${told(b)}, ${word[outer]}.`,
      [a, b],
      [`${n}(x)`, `${outer} ${mark(a)} ${inner} ${mark(b)} ${outer}`],
    );
  };
  return {
    taux: graph(
      'La droite de la fonction 2x − 1 coupe l’axe des ordonnées en −1. Quand on avance de 1, elle monte de 2.',
      { x: [-2, 4], y: [-2, 5] },
      (g) => {
        g.plot((x) => 2 * x - 1);
        g.point([0, -1], { mark: 'dot', color: 'red' });
        g.vector([1, 1], [2, 1], { label: '$+1$', color: 'orange', at: 's' });
        g.vector([2, 1], [2, 3], { label: '$+2$', color: 'orange', at: 'e' });
      },
    ),
    variations: panels('Pour m strictement positif, la droite monte. Pour m strictement négatif, elle descend.', {
      '$m > 0$': slope(1, -1),
      '$m < 0$': slope(-1, 2),
    }),
    'signe-croissante': table(
      'Tableau de signes pour m strictement positif : mx + p est négatif avant moins p sur m, nul en cette valeur, positif après.',
      ['-\\frac{p}{m}'],
      ['mx + p', '- 0 +'],
    ),
    'signe-decroissante': table(
      'Tableau de signes pour m strictement négatif : mx + p est positif avant moins p sur m, nul en cette valeur, négatif après.',
      ['-\\frac{p}{m}'],
      ['mx + p', '+ 0 -'],
    ),
    'signe-exemple': table(
      '−4x + 10 est positif avant 2,5, nul en 2,5 et négatif après.',
      [2.5],
      ['-4x + 10', '+ 0 -'],
    ),
    produit: table(
      'Tableau de signes. 2x + 4 est négatif avant −2, positif après. 3 − x est positif avant 3, négatif après. Le produit P est négatif avant −2, positif entre −2 et 3, négatif après 3. Il s’annule en −2 et en 3.',
      [-2, 3],
      ['2x + 4', '- 0 + | +'],
      ['3 - x', '+ | + 0 -'],
      ['P(x)', '- 0 + 0 -'],
    ),
    quotient: table(
      'Tableau de signes. x − 4 est négatif avant 4, positif après. x + 1 est négatif avant −1, positif après. Le quotient Q est positif avant −1, non défini en −1, négatif entre −1 et 4, nul en 4, puis positif.',
      [-1, 4],
      ['x - 4', '- | - 0 +'],
      ['x + 1', '- 0 + | +'],
      ['Q(x)', '+ || - 0 +'],
    ),
    ramener: table(
      'Le quotient est négatif avant 0, non défini en 0, positif entre 0 et 3, nul en 3, puis négatif.',
      [0, 3],
      ['6 - 2x', '+ | + 0 -'],
      ['x', '- 0 + | +'],
      ['Q(x)', '- || + 0 -'],
    ),
    'e-droite': graph(
      'Une droite qui passe par les points de coordonnées (0 ; 2) et (4 ; 0).',
      { x: [-2, 6], y: [-2, 4] },
      (g) => {
        g.plot((x) => 2 - x / 2);
        g.scatter([
          [0, 2],
          [4, 0],
        ]);
      },
    ),
    'e-produit': table(
      'Le produit est positif avant −5, négatif entre −5 et 2, positif après 2. Il s’annule en −5 et en 2.',
      [-5, 2],
      ['x + 5', '- 0 + | +'],
      ['3x - 6', '- | - 0 +'],
      ['P(x)', '+ 0 - 0 +'],
    ),
    'e-quotient': table(
      'Le quotient est négatif avant −3, non défini en −3, positif entre −3 et 4, nul en 4, puis négatif.',
      [-3, 4],
      ['8 - 2x', '+ | + 0 -'],
      ['x + 3', '- 0 + | +'],
      ['Q(x)', '- || + 0 -'],
    ),
    'p-droite': line({ m: 3, p: -2 }),
    'p-tableau': table('f(x) est positif avant 2, nul en 2, négatif après.', [2], ['f(x)', '+ 0 -']),
    'p-double-barre': quotient({ z: -4, v: 1, s: 1, n: 'Q' }),
    't-tableau': quotient({ z: 5, v: -2, s: 1, n: 'f' }),
    't-droites': graph(
      'La droite de f monte et coupe l’axe des abscisses en −1. La droite de g descend et le coupe en 3. Elles se croisent au point (1 ; 2).',
      { x: [-3, 5], y: [-2, 5] },
      (g) => {
        g.plot((x) => x + 1, { label: '$\\mathcal{C}_f$', color: 'blue' });
        g.plot((x) => 3 - x, { label: '$\\mathcal{C}_g$', color: 'orange' });
      },
    ),
    droite: line,
    'signes-quotient': quotient,
    'signes-affine': ({ m, z }) =>
      table(
        `f(x) est ${m > 0 ? 'négatif' : 'positif'} avant ${said(z)}, nul en ${said(z)}, ${m > 0 ? 'positif' : 'négatif'} après.`,
        [z],
        ['f(x)', m > 0 ? '- 0 +' : '+ 0 -'],
      ),
    'deux-droites': ({ a, b, m, n }) =>
      graph(
        `La droite de f ${m > 0 ? 'monte' : 'descend'} et coupe l’axe des abscisses en ${said(a)}. La droite de g ${n > 0 ? 'monte' : 'descend'} et le coupe en ${said(b)}.`,
        { x: [a - 3, b + 2], y: [-3, 4] },
        (g) => {
          g.plot((x) => m * (x - a), { label: '$\\mathcal{C}_f$', color: 'blue' });
          g.plot((x) => n * (x - b), { label: '$\\mathcal{C}_g$', color: 'orange' });
        },
      ),
  };
};
