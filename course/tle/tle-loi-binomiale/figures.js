export default ({ tree, barChart, range, tex }) => {
  const choose = (n, k) => (k === 0 ? 1 : (choose(n - 1, k - 1) * n) / k);
  const law = (n, p) => range(0, n).map((k) => choose(n, k) * p ** k * (1 - p) ** (n - k));
  const twoLevels = (alt, [a, b], [pA, pNotA], afterA, afterNotA) => {
    const leaves = ([yes, no]) => [
      [`$${b}$`, yes],
      [`$\\overline{${b}}$`, no],
    ];
    return tree(alt, [
      [`$${a}$`, pA, leaves(afterA)],
      [`$\\overline{${a}}$`, pNotA, leaves(afterNotA)],
    ]);
  };
  const split = (p) => [p, Number((1 - p).toFixed(2))];
  const trials = (left, successes = 0) =>
    left === 0
      ? `$X = ${successes}$`
      : [
          ['$S$', 0.4, trials(left - 1, successes + 1)],
          ['$\\overline{S}$', 0.6, trials(left - 1, successes)],
        ];

  return {
    velo: twoLevels(
      'Arbre : A a pour probabilité 0,3. R a pour probabilité 0,2 après A et 0,1 après non A.',
      'AR',
      [0.3, 0.7],
      [0.2, 0.8],
      [0.1, 0.9],
    ),
    schema: tree(
      'Arbre de trois épreuves, avec un succès de probabilité 0,4. Trois des huit chemins donnent X = 2.',
      trials(3),
    ),
    cumul: barChart(
      'Loi binomiale de paramètres 10 et 0,4 : les barres de 6 à 10 sont mises en valeur. La plus haute est celle de 4.',
      {
        labels: range(0, 10).map(String),
        values: law(10, 0.4),
        xTitle: '$k$',
        yTitle: '$P(X = k)$',
        step: 0.05,
        showValues: false,
        highlight: range(6, 10),
      },
    ),
    'arbre-quiz': twoLevels(
      'Arbre : A a pour probabilité 0,6. B a pour probabilité 0,5 après A et 0,2 après non A.',
      'AB',
      [0.6, 0.4],
      [0.5, 0.5],
      [0.2, 0.8],
    ),
    'arbre-inconnu': twoLevels(
      'Arbre : A a pour probabilité 0,4. B a pour probabilité 0,7 après A et x après non A.',
      'AB',
      [0.4, 0.6],
      [0.7, 0.3],
      ['$x$', '$1 - x$'],
    ),
    arbres: ({ a, b, c }) =>
      twoLevels(
        `Arbre : A a pour probabilité ${tex(a)}. B a pour probabilité ${tex(b)} après A et ${tex(c)} après non A.`,
        'AB',
        split(a),
        split(b),
        split(c),
      ),
    'arbres-inconnus': ({ a, b }) =>
      twoLevels(
        `Arbre : A a pour probabilité ${tex(a)}. B a pour probabilité ${tex(b)} après A et x après non A.`,
        'AB',
        split(a),
        split(b),
        ['$x$', '$1 - x$'],
      ),
  };
};
