export default ({ plane, barModel, barChart, space, tex }) => {
  const box = (alt, sizes, unit, fill) =>
    space(alt, { height: 170 }, (g) => {
      const [width, depth, height] = sizes;
      const written = sizes.map((size) => `${String(size).replace('.', ',')} ${unit}`);
      g.cuboid(width, depth, height, { fill });
      g.segment([0, 0, 0], [width, 0, 0], { label: written[0], at: 's' });
      g.segment([width, 0, 0], [width, depth, 0], { label: written[1], at: 'se' });
      g.segment([0, 0, 0], [0, 0, height], { label: written[2], at: 'w' });
    });
  const shares = (label, count, colour) => ({ label, parts: Array.from({ length: count }, () => [1, '', colour]) });
  const nests = ({ before, after, event }) =>
    barChart(`${before} nids avant ${event}, ${after} après.`, {
      labels: ['Avant', 'Après'],
      values: [before, after],
      yTitle: 'Nids',
      showValues: true,
      color: 'green',
    });

  const pool = ({ a, b, h }) =>
    box(`Un pavé droit de ${a} m sur ${b} m, profond de ${tex(h)} m.`, [a, b, h], 'm', 'blue');

  return {
    'retour-arriere': plane(
      'On passe de l’ancien prix à 27 euros en multipliant par 1,08, et on revient en divisant par 1,08.',
      { width: 260 },
      (g) => {
        g.text([0, 0], 'Ancien prix', { box: 'teal' });
        g.text([4, 0], '27 €', { box: 'teal' });
        g.vector([0.2, 0.5], [3.8, 0.5], { bend: 25, label: '× 1,08', at: 'n', color: 'blue' });
        g.vector([3.8, -0.5], [0.2, -0.5], { bend: 25, label: '÷ 1,08', at: 's', color: 'orange' });
      },
    ),
    'dix-parts': barModel('Trois barres faites de parts identiques : 2 pour a, 3 pour b et 5 pour c.', {
      rows: [shares('$a$', 2, 'teal'), shares('$b$', 3, 'orange'), shares('$c$', 5, 'blue')],
    }),
    pave: box('Un pavé droit de 8 cm sur 4 cm, haut de 2,5 cm.', [8, 4, 2.5], 'cm', 'amber'),
    nids: nests({ before: 128, after: 176, event: 'la protection' }),
    comptages: nests,
    bassin: pool({ a: 6, b: 4, h: 1.2 }),
    bassins: pool,
  };
};
