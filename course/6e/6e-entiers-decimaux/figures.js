export default ({ fractionGrid, numberLine, tex }) => {
  /** One step cut in ten, with only its two ends numbered. */
  const zoom = (alt, from, to, step, points) =>
    numberLine(alt, { from, to, step, sub: 10, labels: [from, to], points });

  const pointK = ({ q, t }) =>
    numberLine(
      `Une graduation de ${q} à ${q + 2}, avec dix intervalles par unité. K est ${10 - t} intervalles avant ${q + 1}.`,
      { from: q, to: q + 2, step: 1, sub: 10, points: { K: q + t / 10 } },
    );

  const pointN = ({ from, to, t }) =>
    zoom(`De ${tex(from)} à ${tex(to)}, dix intervalles. N est ${t} intervalles après ${tex(from)}.`, from, to, 0.01, {
      N: from + t / 1000,
    });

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
    'point-k': pointK({ q: 4, t: 7 }),
    'points-k': pointK,
    'point-n': pointN({ from: 2.09, to: 2.1, t: 6 }),
    'points-n': pointN,
  };
};
