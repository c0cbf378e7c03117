export default ({ boxPlot, histogram, barChart, graph }) => {
  const cumulative = (alt, x, xTitle, points, yStep, more = () => {}) =>
    graph(alt, { x, y: [0, 100, yStep], xTitle, yTitle: 'Cumul (%)', equal: false }, (g) => {
      g.scatter(points, { join: true });
      more(g);
    });
  const boite = ({ values }) =>
    boxPlot(`Un diagramme en boîte dont les cinq traits sont à ${values.slice(0, 4).join(', ')} et ${values[4]}.`, {
      from: 0,
      to: 20,
      step: 2,
      title: 'Note',
      series: [{ values }],
    });
  const distances = ({ a, b, c }) =>
    histogram(`${a} cyclistes de 0 à 20 kilomètres, ${b} de 20 à 40 et ${c} de 40 à 60.`, {
      bounds: [0, 20, 40, 60],
      values: [a, b, c],
      xTitle: 'Distance (km)',
      yTitle: 'Cyclistes',
      step: 1,
    });
  const masses = ({ a, b, c }) =>
    cumulative(
      `Le polygone part de 0, puis passe par ${a} % à 2 kilogrammes, ${b} % à 4, ${c} % à 6 et 100 % à 8.`,
      [0, 8, 1],
      'Masse (kg)',
      [0, a, b, c, 100].map((share, rank) => [2 * rank, share]),
      10,
    );
  const paires = ({ counts }) =>
    barChart(
      `Paires vendues : ${counts
        .slice(0, 5)
        .map((count, rank) => `${count} en ${37 + rank}`)
        .join(', ')} et ${counts[5]} en 42.`,
      {
        labels: ['37', '38', '39', '40', '41', '42'],
        values: counts,
        xTitle: 'Pointure',
        yTitle: 'Paires',
        showValues: true,
      },
    );
  const climats = ({ A, B }) =>
    boxPlot(
      `Deux diagrammes en boîte, lus du minimum au maximum. Ville A : les cinq traits sont à ${A.slice(0, 4).join(', ')} et ${A[4]} degrés. Ville B : à ${B.slice(0, 4).join(', ')} et ${B[4]} degrés.`,
      {
        from: 0,
        to: 32,
        step: 4,
        title: 'Température (°C)',
        showValues: true,
        series: [
          { label: 'A', values: A },
          { label: 'B', values: B },
        ],
      },
    );

  return {
    boite,
    distances,
    masses,
    paires,
    climats,
    'boite-trajets': boxPlot(
      'Diagramme en boîte : minimum 5, premier quartile 10, médiane 15, troisième quartile 25, maximum 45.',
      {
        from: 0,
        to: 50,
        step: 10,
        title: 'Temps de trajet (min)',
        showValues: true,
        series: [{ values: [5, 10, 15, 25, 45] }],
      },
    ),
    batteries: boxPlot(
      'Deux diagrammes en boîte, lus du minimum au maximum. Modèle A : les cinq traits sont à 7, 9, 10, 11 et 13 heures. Modèle B : à 5, 8, 12, 14 et 17 heures.',
      {
        from: 4,
        to: 18,
        step: 2,
        title: 'Autonomie (h)',
        showValues: true,
        series: [
          { label: 'A', values: [7, 9, 10, 11, 13] },
          { label: 'B', values: [5, 8, 12, 14, 17] },
        ],
      },
    ),
    appels: histogram('10 appels de 0 à 4 minutes, 20 de 4 à 8, 15 de 8 à 12 et 5 de 12 à 16.', {
      bounds: [0, 4, 8, 12, 16],
      values: [10, 20, 15, 5],
      xTitle: 'Durée (min)',
      yTitle: 'Appels',
      showValues: true,
    }),
    polygone: cumulative(
      'Le polygone passe par 20 % à 4 minutes et 60 % à 8 minutes. Il atteint 50 % à 7 minutes.',
      [0, 16, 2],
      'Durée (min)',
      [
        [0, 0],
        [4, 20],
        [8, 60],
        [12, 90],
        [16, 100],
      ],
      10,
      (g) => g.guide([7, 50], { xLabel: '7' }),
    ),
    escalade: boxPlot('Un diagramme en boîte dont les cinq traits sont à 10, 20, 25, 40 et 60 ans.', {
      from: 5,
      to: 65,
      step: 5,
      title: 'Âge (ans)',
      series: [{ values: [10, 20, 25, 40, 60] }],
    }),
    cageot: histogram('4 pommes de 100 à 120 grammes, 12 de 120 à 140, 16 de 140 à 160 et 8 de 160 à 180.', {
      bounds: [100, 120, 140, 160, 180],
      values: [4, 12, 16, 8],
      xTitle: 'Masse (g)',
      yTitle: 'Pommes',
      step: 4,
    }),
    guichet: cumulative(
      'Le polygone part de 0, puis passe par 25 % à 5 minutes, 50 % à 10, 75 % à 15 et 100 % à 30.',
      [0, 30, 5],
      'Attente (min)',
      [
        [0, 0],
        [5, 25],
        [10, 50],
        [15, 75],
        [30, 100],
      ],
      25,
    ),
    'boite-notes': boite({ values: [2, 6, 12, 14, 18] }),
    cyclistes: distances({ a: 2, b: 5, c: 3 }),
    colis: masses({ a: 30, b: 70, c: 90 }),
    ventes: paires({ counts: [5, 9, 12, 11, 9, 4] }),
    villes: climats({ A: [4, 10, 14, 18, 26], B: [0, 6, 14, 22, 32] }),
  };
};
