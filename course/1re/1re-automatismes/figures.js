export default ({ graph, signTable, barChart, boxPlot, tree }) => {
  const twoLevels = (alt, first, second, [a, aThenB, aThenNotB], [notA, notAThenB, notAThenNotB]) => {
    const leaves = (yes, no) => [
      [`$${second}$`, yes],
      [`$\\overline{${second}}$`, no],
    ];
    return tree(alt, [
      [`$${first}$`, a, leaves(aThenB, aThenNotB)],
      [`$\\overline{${first}}$`, notA, leaves(notAThenB, notAThenNotB)],
    ]);
  };

  const plain = (n) => String(n).replace('-', '−').replace('.', ',');
  const line = ({ p, a, b }) =>
    graph(`Une droite passant par A(0 ; ${plain(p)}) et B(${a} ; ${plain(b)}).`, { x: [-1, 7], y: [-1, 5] }, (g) => {
      g.plot((x) => p + ((b - p) * x) / a);
      g.points({ A: [0, p], B: [a, b] });
    });
  const marks = ({ lo, q, m, r, hi }) =>
    boxPlot(`Une boîte de ${q} à ${r}, coupée en ${m}, avec des moustaches de ${lo} à ${hi}.`, {
      from: 0,
      to: 20,
      step: 2,
      series: [{ values: [lo, q, m, r, hi] }],
    });
  const twoCurves = ({ a, b }) =>
    graph(
      `La parabole de f, tournée vers le haut, coupe la droite de g en (${plain(a)} ; ${plain(a * a - 4)}) et (${plain(b)} ; ${plain(b * b - 4)}).`,
      { x: [-4, 4], y: [-6, 6], equal: false },
      (g) => {
        g.plot((x) => x * x - 4, { from: -3, to: 3, ends: true, label: '$\\mathcal{C}_f$' });
        g.plot((x) => (a + b) * x - a * b - 4, {
          from: -3,
          to: 3,
          ends: true,
          color: 'orange',
          label: '$\\mathcal{C}_g$',
        });
      },
    );
  const books = ({ a, b, c, d }) =>
    barChart(`Pour 1, 2, 3 et 4 livres, on compte ${a}, ${b}, ${c} et ${d} élèves.`, {
      labels: ['1', '2', '3', '4'],
      values: [a, b, c, d],
      xTitle: 'Livres lus',
      yTitle: 'Élèves',
      step: 2,
    });
  const partialTree = ({ a, b, c }) =>
    twoLevels(
      `Arbre incomplet. La branche de A porte ${plain(a)}. Après A, celle de B porte ${plain(b)}. Après non A, celle de non B porte ${plain(c)}. Les autres sont vides.`,
      'A',
      'B',
      [a, b, null],
      [null, null, c],
    );

  return {
    'signes-produit': signTable(
      'Tableau de signes. x + 1 est négatif avant −1, positif après. 6 − 2x est positif avant 3, négatif après. Le produit est nul en −1 et en 3, positif entre ces valeurs, négatif ailleurs.',
      {
        x: ['-\\infty', -1, 3, '+\\infty'],
        rows: [
          { label: 'x + 1', signs: '- 0 + | +' },
          { label: '6 - 2x', signs: '+ | + 0 -' },
          { label: '\\text{Produit}', signs: '- 0 + 0 -' },
        ],
      },
    ),
    'courbe-droite': graph(
      'Une parabole de sommet (1 ; 4) passe par (0 ; 3) et coupe l’axe des abscisses en −1 et en 3. Une droite la coupe en A(−1 ; 0) et B(2 ; 3).',
      { x: [-3, 5], y: [-2, 5] },
      (g) => {
        g.plot((x) => 4 - (x - 1) ** 2, { label: '$\\mathcal{C}_f$' });
        g.plot((x) => x + 1, { color: 'orange' });
        g.point('A', [-1, 0], { at: 'nw' });
        g.point('B', [2, 3], { at: 'e' });
      },
    ),
    buts: barChart('Pour 0, 1, 2, 3 et 4 buts, on compte 2, 4, 1, 2 et 1 matchs.', {
      labels: ['0', '1', '2', '3', '4'],
      values: [2, 4, 1, 2, 1],
      xTitle: 'Buts',
      yTitle: 'Matchs',
      step: 1,
    }),
    boite: boxPlot('Une boîte de 8 à 14, coupée en 10, avec des moustaches de 4 à 18.', {
      from: 0,
      to: 20,
      step: 2,
      series: [{ values: [4, 8, 10, 14, 18] }],
    }),
    'arbre-velo': twoLevels(
      'F a pour probabilité 0,4. V a pour probabilité 0,3 après F et 0,5 après son contraire.',
      'F',
      'V',
      [0.4, 0.3, 0.7],
      [0.6, 0.5, 0.5],
    ),
    bus: boxPlot(
      'Deux diagrammes en boîte. Ligne A : les cinq traits sont à 15, 20, 25, 30 et 40 minutes. Ligne B : à 10, 15, 20, 35 et 45 minutes.',
      {
        from: 5,
        to: 50,
        step: 5,
        title: 'Durée (min)',
        series: [
          { label: 'A', values: [15, 20, 25, 30, 40] },
          { label: 'B', values: [10, 15, 20, 35, 45] },
        ],
      },
    ),
    droite: line({ p: 3, a: 4, b: 1 }),
    droites: line,
    'boite-notes': marks({ lo: 2, q: 6, m: 12, r: 16, hi: 18 }),
    boites: marks,
    'deux-courbes': twoCurves({ a: -2, b: 1 }),
    courbes: twoCurves,
    livres: books({ a: 8, b: 4, c: 4, d: 4 }),
    lectures: books,
    'arbre-incomplet': partialTree({ a: 0.2, b: 0.7, c: 0.6 }),
    arbres: partialTree,
  };
};
