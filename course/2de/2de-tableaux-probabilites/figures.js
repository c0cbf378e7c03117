/** The running frequency of a repeatable simulation, every fifth trial. */
function simulate(probability, trials, seed) {
  let state = seed;
  let successes = 0;
  const points = [];
  for (let trial = 1; trial <= trials; trial += 1) {
    state = (state * 48271) % 2147483647;
    if (state / 2147483647 < probability) successes += 1;
    if (trial % 5 === 0) points.push([trial, successes / trial]);
  }
  return points;
}

const endingNear = (probability) => {
  for (let seed = 123456; ; seed += 7919) {
    const points = simulate(probability, 1000, seed);
    if (Math.abs(points.at(-1)[1] - probability) < 0.004 && Math.abs(points[3][1] - probability) > 0.14) return points;
  }
};

export default ({ venn, panels, graph, tex }) => {
  const sets = ['$A$', '$B$'];
  const axes = { x: [0, 1000, 200], xTitle: 'Répétitions', yTitle: 'Fréquence', equal: false };
  const issues = ({ a, i, b, o }) =>
    venn(`${a} issues sont seulement dans A, ${i} dans A et dans B, ${b} seulement dans B, et ${o} hors des deux.`, {
      sets,
      universe: '$\\Omega$',
      regions: { A: a, AB: i, B: b, out: o },
    });
  const coloriage = ({ shade, told }) =>
    venn(`Deux ovales A et B se chevauchent dans un rectangle. ${told}`, { sets, universe: '$\\Omega$', shade });
  const tirages = ({ p }) =>
    graph(
      `La fréquence varie fortement au début, puis reste proche de ${tex(p)}.`,
      { ...axes, y: [0, 1, 0.1] },
      (g) => {
        g.path(endingNear(p), { color: 'green' });
      },
    );

  return {
    issues,
    coloriage,
    tirages,
    'trois-operations': panels(
      'Trois diagrammes. L’intersection est la zone commune à A et B ; la réunion couvre A et B ; le contraire de A est tout ce qui est hors de A.',
      {
        '$A \\cap B$': venn({ sets, shade: ['AB'] }),
        '$A \\cup B$': venn({ sets, shade: ['A', 'AB', 'B'] }),
        '$\\overline{A}$': venn({ sets, shade: ['B', 'out'] }),
      },
      { columns: 1 },
    ),
    'sport-musique': venn(
      '13 élèves font seulement du sport, 5 font les deux activités et 7 font seulement de la musique.',
      {
        sets: ['$S$', '$M$'],
        universe: '$\\Omega$',
        regions: { A: 13, AB: 5, B: 7, out: '?' },
      },
    ),
    stabilisation: graph(
      'La fréquence varie fortement au début, puis reste proche de 0,3 jusqu’à 1 000 répétitions.',
      { ...axes, y: [0, 0.7, 0.1] },
      (g) => {
        g.hline(0.3, { color: 'orange' });
        g.path(endingNear(0.3), { color: 'teal' });
      },
    ),
    zones: issues({ a: 9, i: 4, b: 6, o: 11 }),
    'hors-des-deux': coloriage({
      shade: ['out'],
      told: 'Seule la partie du rectangle extérieure aux deux ovales est colorée.',
    }),
    'billes-vertes': tirages({ p: 0.6 }),
  };
};
