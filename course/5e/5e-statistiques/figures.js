export default ({ barChart, pieChart, lineChart, graph, panels }) => {
  const bars = (g, heights, base) =>
    heights.forEach((height, k) => g.rect([k + 0.7, base], 0.6, height - base, { fill: 'teal', color: 'teal' }));
  const baskets = ({ counts }) =>
    barChart(
      `${counts[0]} élèves ont réussi 0 panier, ${counts[1]} en ont réussi 1, ${counts[2]} en ont réussi 2, ${counts[3]} en ont réussi 3 et ${counts[4]} en ont réussi 4.`,
      {
        labels: ['0', '1', '2', '3', '4'],
        values: counts,
        xTitle: 'Paniers réussis',
        yTitle: 'Élèves',
        step: 2,
        color: 'orange',
      },
    );
  const sports = ({ angles }) =>
    pieChart(
      `Un diagramme circulaire. Football : ${angles[0]} degrés. Danse : ${angles[1]}. Natation : ${angles[2]}. Tennis : ${angles[3]}.`,
      { labels: ['Football', 'Danse', 'Natation', 'Tennis'], values: angles, show: 'angle' },
    );
  const visitors = ({ counts }) =>
    barChart(
      `Un diagramme en barres du nombre de visiteurs. Mercredi : ${counts[0]}. Jeudi : ${counts[1]}. Vendredi : ${counts[2]}. Samedi : ${counts[3]}. Dimanche : ${counts[4]}.`,
      {
        labels: ['Mer.', 'Jeu.', 'Ven.', 'Sam.', 'Dim.'],
        values: counts,
        yTitle: 'Visiteurs',
        showValues: true,
        color: 'purple',
      },
    );
  const park = ({ a, b, c }) =>
    pieChart(
      `Un diagramme circulaire. Bouleaux : ${a} degrés. Pins : ${b}. Hêtres : ${c}. Les chênes occupent le reste.`,
      {
        labels: ['Bouleaux', 'Pins', 'Hêtres', 'Chênes'],
        values: [a, b, c, 360 - a - b - c],
        show: [`${a}°`, `${b}°`, `${c}°`, '?'],
      },
    );
  const subscribers = ({ counts, start, step }) =>
    lineChart(
      `Abonnés de janvier à avril : ${counts.slice(0, 3).join(', ')} et ${counts[3]}. L’axe commence à ${start}.`,
      {
        labels: ['Janv.', 'Févr.', 'Mars', 'Avril'],
        values: counts,
        min: start,
        max: counts[3] + step,
        step,
        yTitle: 'Abonnés',
      },
    );

  return {
    livres: barChart('3 élèves ont lu 0 livre, 8 en ont lu 1, 5 en ont lu 2 et 4 en ont lu 3.', {
      labels: ['0', '1', '2', '3'],
      values: [3, 8, 5, 4],
      xTitle: 'Livres lus',
      yTitle: 'Effectif',
      step: 2,
    }),
    desserts: pieChart('Un diagramme circulaire. Fruits : 180 degrés. Yaourts : 90. Gâteaux : 60. Glaces : 30.', {
      labels: ['Fruits', 'Yaourts', 'Gâteaux', 'Glaces'],
      values: [12, 6, 4, 2],
      show: 'angle',
    }),
    piles: graph(
      'Deux barres sur un axe qui commence à 48 heures. La première monte à 50, la seconde à 54.',
      {
        x: [0, 3],
        y: [48, 55],
        xTicks: [
          [1, 'Autre pile'],
          [2, 'Notre pile'],
        ],
        yTicks: [48, 50, 52, 54],
        yTitle: 'Durée (h)',
        grid: false,
        origin: '',
        equal: false,
        height: 200,
      },
      (g) => bars(g, [50, 54], 48),
    ),
    niveler: graph(
      'Quatre barres de hauteurs 2, 7, 3 et 8, et une ligne à la hauteur 5.',
      { x: [0, 5], y: [0, 9], xTicks: false, yTitle: 'Coquillages', equal: false, height: 210 },
      (g) => {
        bars(g, [2, 7, 3, 8], 0);
        g.hline(5, { color: 'orange', label: 'moyenne' });
      },
    ),
    animaux: barChart('7 élèves ont 0 animal, 10 en ont 1, 5 en ont 2 et 3 en ont 3.', {
      labels: ['0', '1', '2', '3'],
      values: [7, 10, 5, 3],
      xTitle: 'Animaux',
      yTitle: 'Élèves',
      step: 1,
    }),
    dechets: pieChart('Un diagramme circulaire. Restes : 144 degrés. Papier : 120. Verre : 72. Plastique : 24.', {
      labels: ['Restes', 'Papier', 'Verre', 'Plastique'],
      values: [18, 15, 9, 3],
      show: 'angle',
    }),
    crue: lineChart('Hauteurs du lundi au vendredi : 110, 110, 120, 150 et 140 cm. L’axe va de 100 à 160.', {
      labels: ['Lun.', 'Mar.', 'Mer.', 'Jeu.', 'Ven.'],
      values: [110, 110, 120, 150, 140],
      min: 100,
      max: 160,
      step: 10,
      yTitle: 'Hauteur (cm)',
    }),
    clubs: panels(
      'Au judo, le secteur des filles mesure 90 degrés. À l’escrime, il mesure 240 degrés.',
      {
        Judo: pieChart({ labels: ['Filles', 'Garçons'], values: [90, 270], show: 'angle' }),
        Escrime: pieChart({ labels: ['Filles', 'Garçons'], values: [240, 120], show: 'angle' }),
      },
      { columns: 1 },
    ),
    paniers: baskets({ counts: [2, 4, 8, 6, 4] }),
    sports: sports({ angles: [150, 90, 60, 60] }),
    visiteurs: visitors({ counts: [80, 0, 120, 260, 140] }),
    arbres: park({ a: 45, b: 80, c: 100 }),
    abonnes: subscribers({ counts: [500, 525, 550, 600], start: 450, step: 25 }),
    'series-de-paniers': baskets,
    'sports-preferes': sports,
    frequentations: visitors,
    parcs: park,
    abonnements: subscribers,
  };
};
