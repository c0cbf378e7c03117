export default ({ plane, graph, pieChart, numberLine, polar, range }) => {
  /** Bars over an axis where only some graduations are numbered, so that the pupil works out the step. */
  const bars = (alt, { yTitle, max, step, numbered, color }, data) => {
    const entries = Object.entries(data);
    const options = {
      x: [0, entries.length, entries.length],
      y: [0, max, step],
      xTicks: entries.map(([name], i) => [i + 0.5, name]),
      yTicks: numbered,
      yTitle,
      equal: false,
    };
    return graph(alt, options, (g) =>
      entries.forEach(([, value], i) => g.rect([i + 0.2, 0], 0.6, value, { fill: color, color })),
    );
  };

  const wheel = (alt, labels, fillOf) =>
    plane(alt, { height: 200 }, (g) => {
      const angle = 360 / labels.length;
      labels.forEach((label, i) => {
        const start = 110 - (i + 1) * angle;
        g.sector([0, 0], 3, start, start + angle, { fill: fillOf(label) });
        g.text(polar([0, 0], 2, start + angle / 2), label);
      });
      g.polygon(
        [
          [0, 2.8],
          [-0.3, 3.5],
          [0.3, 3.5],
        ],
        { fill: 'red', color: 'red' },
      );
    });

  const inWords = (items) => `${items.slice(0, -1).join(', ')} et ${items.at(-1)}`;

  const pancakes = ({ step, heights: [friday, saturday, sunday] }) =>
    bars(
      `Diagramme en barres, avec 5 intervalles entre 0 et ${5 * step}. Hauteurs en graduations : vendredi ${friday}, samedi ${saturday}, dimanche ${sunday}.`,
      { yTitle: 'Crêpes vendues', max: 10 * step, step, numbered: 5 * step, color: 'orange' },
      { Vendredi: friday * step, Samedi: saturday * step, Dimanche: sunday * step },
    );

  const bean = ({ heights }) =>
    graph(
      `Hauteur du plant tous les deux jours, du jour 0 au jour 10 : ${inWords(heights)} cm.`,
      {
        x: [0, 10, 2],
        y: [0, 18, 2],
        xTicks: 2,
        yTicks: 4,
        xTitle: 'Durée (jours)',
        yTitle: 'Hauteur (cm)',
        equal: false,
      },
      (g) =>
        g.spline(
          heights.map((height, i) => [2 * i, height]),
          { dots: true },
        ),
    );

  const sports = ({ total, shares }) =>
    pieChart(`Diagramme circulaire : football ${shares[0]} %, natation ${shares[1]} %, judo ${shares[2]} %.`, {
      labels: ['Football', 'Natation', 'Judo'],
      values: shares.map((share) => (share * total) / 100),
      show: 'percent',
    });

  const letterWheel = ({ letters }) =>
    wheel(
      `Une roue de ${letters.length} secteurs identiques, marqués ${inWords([...letters])}.`,
      [...letters],
      (label) => ({ A: 'amber', B: 'teal', C: 'blue', D: 'purple' })[label],
    );

  const waste = ({ step, paper, glass, metal }) =>
    bars(
      `Diagramme en barres, avec 4 intervalles entre 0 et ${4 * step} kg. Hauteurs en graduations : papier ${paper}, plastique 5, verre ${glass}, métal ${metal}.`,
      { yTitle: 'Masse (kg)', max: 8 * step, step, numbered: 4 * step, color: 'blue' },
      { Papier: paper * step, Plastique: 5 * step, Verre: glass * step, Métal: metal * step },
    );

  const orchard = ({ pear, plum, cherry }) =>
    pieChart(
      `Diagramme circulaire : poiriers ${pear} %, pruniers ${plum} %, cerisiers ${cherry} % et pommiers, pourcentage à trouver.`,
      {
        labels: ['Pommiers', 'Poiriers', 'Pruniers', 'Cerisiers'],
        values: [100 - pear - plum - cherry, pear, plum, cherry],
        show: ['?', `${pear} %`, `${plum} %`, `${cherry} %`],
      },
    );

  /** A tide of twelve hours that rises 2 m above its mean `level` at the hour `high`. */
  const tide = ({ high, level }) => {
    const depth = (hour) => level + 2 * Math.cos(((hour - high) * Math.PI) / 6);
    const readings = range(6, 18)
      .filter((hour) => Math.abs(depth(hour) - Math.round(depth(hour))) < 1e-9)
      .map((hour) => `${Math.round(depth(hour))} m à ${hour} h`);
    return graph(
      `La courbe va de 6 h à 18 h, avec son sommet à ${high} h. La hauteur d'eau vaut ${inWords(readings)}.`,
      {
        x: [6, 18, 1],
        y: [0, level + 3, 1],
        xTicks: 2,
        yTicks: 2,
        xTitle: 'Heure (h)',
        yTitle: "Hauteur d'eau (m)",
        equal: false,
      },
      (g) => g.plot(depth, { from: 6, to: 18 }),
    );
  };

  return {
    emprunts: bars(
      'Diagramme en barres des emprunts : 25 romans, 30 BD, 35 mangas et 10 revues. Seules les graduations 0, 20 et 40 sont numérotées.',
      { yTitle: "Nombre d'emprunts", max: 40, step: 5, numbered: 20, color: 'teal' },
      { Romans: 25, BD: 30, Mangas: 35, Revues: 10 },
    ),
    fruits: pieChart(
      'La fraise occupe la moitié du disque, la pomme un quart, le kiwi et la poire un huitième chacun.',
      {
        labels: ['Fraise', 'Pomme', 'Kiwi', 'Poire'],
        values: [20, 10, 5, 5],
        show: 'percent',
      },
    ),
    temperatures: graph(
      'La température vaut 4 °C à 6 h, 12 °C à 10 h, monte à 18 °C à 14 h, puis redescend à 10 °C à 20 h.',
      {
        x: [6, 20, 2],
        y: [0, 20, 2],
        xTicks: 2,
        yTicks: 4,
        xTitle: 'Heure (h)',
        yTitle: 'Température (°C)',
        equal: false,
      },
      (g) => {
        g.spline([
          [6, 4],
          [8, 6],
          [10, 12],
          [12, 16],
          [14, 18],
          [16, 16],
          [18, 13],
          [20, 10],
        ]);
        g.path(
          [
            [10, 0],
            [10, 12],
            [6, 12],
          ],
          { dashed: true, color: 'orange' },
        );
        g.point([10, 12], { mark: 'dot', color: 'orange' });
      },
    ),
    echelle: numberLine('Une échelle de 0 à 1 : impossible en 0, une chance sur deux en 0,5 et certain en 1.', {
      from: 0,
      to: 1,
      step: 0.5,
      sub: 5,
      points: [
        [0, 'impossible', 'red'],
        [0.5, '1 chance sur 2', 'blue'],
        [1, 'certain', 'green'],
      ],
    }),
    sac: plane('Dix boules : trois rouges, marquées R, et sept bleues, marquées B.', { width: 230 }, (g) => {
      [...'BRBBBRBBRB'].forEach((letter, i) => {
        const center = [i % 5, Math.floor(i / 5)];
        const color = letter === 'R' ? 'red' : 'blue';
        g.circle(center, 0.42, { fill: color, color });
        g.text(center, letter);
      });
    }),
    'roue-huit': wheel('Une roue de huit secteurs identiques, numérotés de 1 à 8.', range(1, 8).map(String), (label) =>
      Number(label) % 2 ? 'teal' : 'amber',
    ),
    oiseaux: bars(
      'Diagramme en barres, avec 5 intervalles entre 0 et 10. Hauteurs en graduations : moineaux 9, mésanges 7, merles 4, pies 2.',
      { yTitle: "Nombre d'oiseaux", max: 20, step: 2, numbered: 10, color: 'green' },
      { Moineaux: 18, Mésanges: 14, Merles: 8, Pies: 4 },
    ),
    randonnee: graph(
      'Altitude heure par heure, de 8 h à 16 h : 400, 600, 800, 1 200, 1 400, 1 400, 1 000, 600 et 400 m.',
      { x: [8, 16, 1], y: [0, 1600, 200], xTicks: 1, yTicks: 400, xTitle: 'Heure (h)', yTitle: 'Altitude (m)' },
      (g) =>
        g.scatter(
          [400, 600, 800, 1200, 1400, 1400, 1000, 600, 400].map((y, i) => [8 + i, y]),
          { join: true },
        ),
    ),
    budget: pieChart(
      'Diagramme circulaire : sorties 50 %, jeux 25 %, goûters 10 % et plantes, pourcentage à trouver.',
      {
        labels: ['Sorties', 'Jeux', 'Plantes', 'Goûters'],
        values: [50, 25, 15, 10],
        show: ['50 %', '25 %', '?', '10 %'],
      },
    ),
    crepes: pancakes({ step: 10, heights: [4, 7, 9] }),
    'ventes-de-crepes': pancakes,
    haricot: bean({ heights: [0, 2, 4, 8, 14, 16] }),
    haricots: bean,
    sports: sports({ total: 60, shares: [45, 30, 25] }),
    'sports-preferes': sports,
    'roue-lettres': letterWheel({ letters: 'ABACD' }),
    'roues-lettres': letterWheel,
    dechets: waste({ step: 25, paper: 7, glass: 3, metal: 1 }),
    'dechets-tries': waste,
    verger: orchard({ pear: 25, plum: 20, cherry: 10 }),
    vergers: orchard,
    maree: tide({ high: 12, level: 3 }),
    marees: tide,
  };
};
