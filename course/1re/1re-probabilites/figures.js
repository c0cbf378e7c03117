export default ({ tree, plane }) => {
  const not = (name) => `$\\overline{${name}}$`;
  const split = (name, yes = null, no = null) => [
    [`$${name}$`, yes],
    [not(name), no],
  ];
  const twoLevels = (alt, [first, second], [yes, no], afterYes, afterNo) =>
    tree(alt, [
      [`$${first}$`, yes, split(second, ...afterYes)],
      [not(first), no, split(second, ...afterNo)],
    ]);
  const trials = (left, path = '') =>
    [
      ['S', 0.2],
      ['E', 0.8],
    ].map(([letter, weight]) => {
      const word = path + letter;
      if (left > 1) return [`$${letter}$`, weight, trials(left - 1, word)];
      return word.replaceAll('E', '') === 'S' ? [`$${letter}$`, weight, word, 'orange'] : [`$${letter}$`, weight];
    });
  const plain = (p) => String(Number(p.toFixed(2))).replace('.', ',');
  const fullTree = ({ a, b, c }) => {
    const pair = (p) => [p, Number((1 - p).toFixed(2))];
    return twoLevels(
      `Arbre : A a pour probabilité ${plain(a)} et non A ${plain(1 - a)}. Sachant A, B a pour probabilité ${plain(b)} et non B ${plain(1 - b)}. Sachant non A, B a pour probabilité ${plain(c)} et non B ${plain(1 - c)}.`,
      'AB',
      pair(a),
      pair(b),
      pair(c),
    );
  };
  const unknownBranch = ({ a, b }) =>
    twoLevels(
      `Arbre incomplet : A a pour probabilité ${plain(a)}. Sachant A, B a pour probabilité ${plain(b)}. Sachant non A, B a pour probabilité x.`,
      'AB',
      [a, null],
      [b, null],
      ['$x$', null],
    );
  return {
    velo: twoLevels(
      'Arbre : V a pour probabilité 0,4. Sachant V, R a pour probabilité 0,1. Sachant non V, R a pour probabilité 0,3.',
      'VR',
      [0.4, 0.6],
      [0.1, 0.9],
      [0.3, 0.7],
    ),
    partition: plane(
      'L’univers est découpé en trois bandes A1, A2 et A3. L’évènement B, un ovale, a un morceau dans chaque bande.',
      { height: 180 },
      (g) => {
        g.ellipse([4.5, 1.8], 3.7, 1.2, { fill: 'orange', color: 'orange' });
        [1, 2, 3].forEach((k) => {
          g.rect([3 * k - 3, 0], 3, 4.5);
          g.text([3 * k - 1.5, 3.8], `$A_${k}$`);
        });
        g.text([4.5, 1.8], '$B$');
      },
    ),
    vergers: tree(
      'Arbre : A a pour probabilité 0,5, B a pour probabilité 0,3 et C a pour probabilité 0,2. T a pour probabilité 0,1 sachant A, 0,2 sachant B et 0,4 sachant C.',
      [
        ['$A$', 0.5, split('T', 0.1, 0.9)],
        ['$B$', 0.3, split('T', 0.2, 0.8)],
        ['$C$', 0.2, split('T', 0.4, 0.6)],
      ],
    ),
    feux: twoLevels(
      'Arbre : A a pour probabilité 0,7. Après A comme après non A, B a pour probabilité 0,4.',
      'AB',
      [0.7, 0.3],
      [0.4, 0.6],
      [0.4, 0.6],
    ),
    'trois-epreuves': tree(
      'Arbre de trois épreuves, avec 0,2 pour S et 0,8 pour E. Trois chemins ont un seul succès : SEE, ESE et EES.',
      trials(3),
    ),
    'a-completer': twoLevels(
      'Arbre incomplet : A a pour probabilité 0,2. Sachant A, B a pour probabilité 0,9. Sachant non A, non B a pour probabilité 0,6.',
      'AB',
      [0.2, null],
      [0.9, null],
      [null, 0.6],
    ),
    lecture: fullTree({ a: 0.3, b: 0.6, c: 0.2 }),
    arbres: fullTree,
    inconnue: unknownBranch({ a: 0.4, b: 0.8 }),
    inconnues: unknownBranch,
  };
};
