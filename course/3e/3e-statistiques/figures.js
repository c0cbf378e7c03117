export default ({ histogram, barChart }) => {
  const listed = (items, separator) => `${items.slice(0, -1).join(separator)} et ${items.at(-1)}`;

  const sleep = (first, values) => {
    const labels = values.map((_, i) => String(first + i));
    const described = values.map(
      (count, i) =>
        `${count}${i ? '' : count > 1 ? ' élèves' : ' élève'} ${count > 1 ? 'dorment' : 'dort'} ${labels[i]} heures`,
    );
    return barChart(`${listed(described, ', ')}.`, {
      labels,
      values,
      xTitle: 'Sommeil (h)',
      yTitle: 'Élèves',
      step: 1,
      color: 'purple',
    });
  };

  /** A function from counts to their histogram, in classes of one width. */
  const classes =
    ({ from, width, things, unit, ...options }) =>
    (values) => {
      const bounds = [from, ...values.map((_, i) => from + (i + 1) * width)];
      const described = values.map(
        (count, i) => `${count}${i ? '' : ` ${things}`} de ${bounds[i]} à ${bounds[i + 1]} ${unit}`,
      );
      return histogram(`Histogramme : ${listed(described, ' ; ')}.`, { bounds, values, ...options });
    };
  const journeys = classes({
    from: 0,
    width: 10,
    things: 'trajets',
    unit: 'minutes',
    xTitle: 'Durée (min)',
    yTitle: 'Trajets',
    step: 2,
  });
  const eggs = classes({
    from: 50,
    width: 5,
    things: 'œufs',
    unit: 'g',
    xTitle: 'Masse (g)',
    yTitle: 'Œufs',
    showValues: true,
  });
  const choir = classes({
    from: 10,
    width: 10,
    things: 'membres',
    unit: 'ans',
    xTitle: 'Âge (ans)',
    yTitle: 'Membres',
    showValues: true,
  });

  return {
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
    sommeil: sleep(6, [1, 3, 4, 8, 5]),
    trajets: journeys([8, 16, 12, 6]),
    oeufs: eggs([10, 20, 28, 16, 6]),
    chorale: choir([4, 6, 10, 16, 24]),

    nuits: ({ debut, effectifs }) => sleep(debut, effectifs),
    durees: ({ a, b, c, d }) => journeys([a, b, c, d]),
    calibres: ({ a, b, c, d, e }) => eggs([a, b, c, d, e]),
    ages: ({ effectifs }) => choir(effectifs),
  };
};
