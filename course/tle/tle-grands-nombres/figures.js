export default ({ barChart, numberLine, graph, range }) => {
  const choose = (n, k) => (k === 0 ? 1 : (choose(n - 1, k - 1) * n) / k);
  // A seeded generator, so that the simulated tosses are the same at every drawing.
  const frequencies = (seed) => {
    let state = seed;
    let heads = 0;
    return range(1, 500).map((n) => {
      state = (state * 48271) % 2147483647;
      if (state / 2147483647 < 0.5) heads += 1;
      return [n, heads / n];
    });
  };

  return {
    binomiale: barChart(
      'Loi binomiale de paramètres 16 et 0,5 : les barres sont symétriques autour de 8. Celles de 6 à 10 sont mises en valeur.',
      {
        labels: range(0, 16).map((k) => (k % 2 ? '' : String(k))),
        values: range(0, 16).map((k) => choose(16, k) / 2 ** 16),
        xTitle: '$k$',
        yTitle: '$P(X = k)$',
        step: 0.05,
        showValues: false,
        highlight: range(6, 10),
      },
    ),
    ecart: numberLine(
      'Sur un axe, les valeurs à une distance d’au moins delta de l’espérance mu forment deux demi-droites.',
      {
        from: -2,
        to: 2,
        step: 1,
        labels: [
          [-1, '$\\mu - \\delta$'],
          [0, '$\\mu$'],
          [1, '$\\mu + \\delta$'],
        ],
        intervals: [
          { from: -Infinity, to: -1, brackets: ']]', color: 'orange' },
          { from: 1, to: Infinity, brackets: '[[', color: 'orange' },
        ],
      },
    ),
    frequences: graph(
      'Deux simulations de 500 lancers d’une pièce : la fréquence de pile oscille, puis reste proche de 0,5.',
      { x: [0, 500, 100], y: [0, 1, 0.25], xTitle: 'Lancers', yTitle: 'Fréquence de pile' },
      (g) => {
        g.hline(0.5);
        g.path(frequencies(123456789), { color: 'blue' });
        g.path(frequencies(987654321), { color: 'orange' });
      },
    ),
    gain: barChart('Loi de X : 0 avec la probabilité 0,5 ; 2 avec la probabilité 0,3 ; 7 avec la probabilité 0,2.', {
      labels: ['0', '2', '7'],
      values: [0.5, 0.3, 0.2],
      xTitle: 'Valeur de $X$',
      yTitle: 'Probabilité',
      step: 0.1,
      max: 0.6,
      showValues: true,
    }),
  };
};
