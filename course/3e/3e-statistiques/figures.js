export default ({ histogram, barChart }) => ({
  tailles: histogram(
    'Histogramme : 2 élèves de 140 à 150 cm ; 5 de 150 à 160 cm ; 11 de 160 à 170 cm ; 9 de 170 à 180 cm et 3 de 180 à 190 cm.',
    {
      bounds: [140, 150, 160, 170, 180, 190],
      values: [2, 5, 11, 9, 3],
      xTitle: 'Taille (cm)',
      yTitle: 'Effectif',
      showValues: true,
    },
  ),
  'buts-mediane': barChart('3 matchs à 0 but, 7 à 1 but, 6 à 2 buts et 4 à 3 buts.', {
    labels: ['0', '1', '2', '3'],
    values: [3, 7, 6, 4],
    xTitle: 'Buts',
    yTitle: 'Matchs',
    step: 1,
  }),
  'petits-pois': barChart('3 gousses de 4 pois, 5 de 5 pois, 7 de 6 pois, 10 de 7 pois et 5 de 8 pois.', {
    labels: ['4', '5', '6', '7', '8'],
    values: [3, 5, 7, 10, 5],
    xTitle: 'Petits pois',
    yTitle: 'Gousses',
    step: 1,
    color: 'green',
  }),
  masses: histogram('Quatre rectangles accolés, de 2 à 10 kg, de hauteurs 2, 5, 4 et 1.', {
    bounds: [2, 4, 6, 8, 10],
    values: [2, 5, 4, 1],
    xTitle: 'Masse (kg)',
    yTitle: 'Cartables',
    step: 1,
  }),
  sommeil: barChart(
    '1 élève dort 6 heures, 3 dorment 7 heures, 4 dorment 8 heures, 8 dorment 9 heures et 5 dorment 10 heures.',
    {
      labels: ['6', '7', '8', '9', '10'],
      values: [1, 3, 4, 8, 5],
      xTitle: 'Sommeil (h)',
      yTitle: 'Élèves',
      step: 1,
      color: 'purple',
    },
  ),
  trajets: histogram(
    'Histogramme : 8 trajets de 0 à 10 minutes ; 16 de 10 à 20 minutes ; 12 de 20 à 30 minutes et 6 de 30 à 40 minutes.',
    {
      bounds: [0, 10, 20, 30, 40],
      values: [8, 16, 12, 6],
      xTitle: 'Durée (min)',
      yTitle: 'Trajets',
      step: 2,
    },
  ),
  oeufs: histogram(
    'Histogramme : 10 œufs de 50 à 55 g ; 20 de 55 à 60 g ; 28 de 60 à 65 g ; 16 de 65 à 70 g et 6 de 70 à 75 g.',
    {
      bounds: [50, 55, 60, 65, 70, 75],
      values: [10, 20, 28, 16, 6],
      xTitle: 'Masse (g)',
      yTitle: 'Œufs',
      showValues: true,
    },
  ),
  chorale: histogram(
    'Histogramme : 4 membres de 10 à 20 ans ; 6 de 20 à 30 ans ; 10 de 30 à 40 ans ; 16 de 40 à 50 ans et 24 de 50 à 60 ans.',
    {
      bounds: [10, 20, 30, 40, 50, 60],
      values: [4, 6, 10, 16, 24],
      xTitle: 'Âge (ans)',
      yTitle: 'Membres',
      showValues: true,
    },
  ),
});
