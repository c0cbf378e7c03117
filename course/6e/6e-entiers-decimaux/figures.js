export default ({ fractionGrid, numberLine }) => {
  /** One step cut in ten, with only its two ends numbered. */
  const zoom = (alt, from, to, step, points) =>
    numberLine(alt, { from, to, step, sub: 10, labels: [from, to], points });

  return {
    'carre-unite': fractionGrid('Un carré de 100 cases. On a colorié 4 bandes de 10 cases, puis 7 cases.', {
      rows: 10,
      columns: 10,
      filled: [
        [40, 'teal'],
        [7, 'orange'],
      ],
    }),
    dixiemes: numberLine('Une demi-droite graduée en dixièmes, de 0 à 2. A est 3 intervalles après 1.', {
      from: 0,
      to: 2,
      step: 1,
      sub: 10,
      points: { A: 1.3 },
    }),
    centiemes: zoom('De 1,3 à 1,4, dix intervalles. A est sur 1,3 et B est 6 intervalles plus loin.', 1.3, 1.4, 0.1, {
      A: 1.3,
      B: 1.36,
    }),
    intercaler: zoom('De 2,7 à 2,8, dix intervalles. Le nombre 2,74 est 4 intervalles après 2,7.', 2.7, 2.8, 0.1, [
      [2.74, '2,74', 'orange'],
    ]),
    arrondi: numberLine('Le nombre 6,472 a dépassé le milieu 6,45 : il est plus près de 6,5 que de 6,4.', {
      from: 6.4,
      to: 6.5,
      step: 0.05,
      sub: 5,
      points: [[6.472, '6,472', 'orange']],
    }),
    'points-rst': numberLine(
      'Une graduation de 7 à 9, avec dix intervalles par unité. R est 4 intervalles après 7, S un intervalle après 8, T deux intervalles avant 9.',
      { from: 7, to: 9, step: 1, sub: 10, points: { R: 7.4, S: 8.1, T: 8.8 } },
    ),
    'point-k': numberLine('Une graduation de 4 à 6, avec dix intervalles par unité. K est 3 intervalles avant 5.', {
      from: 4,
      to: 6,
      step: 1,
      sub: 10,
      points: { K: 4.7 },
    }),
    'point-n': zoom('De 2,09 à 2,1, dix intervalles. N est 6 intervalles après 2,09.', 2.09, 2.1, 0.01, { N: 2.096 }),
  };
};
