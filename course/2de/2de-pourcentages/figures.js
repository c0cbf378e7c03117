export default ({ plane, barChart }) => {
  const boxes = (g, names) => names.forEach((name, index) => g.text([4 * index, 0], name, { box: 'teal' }));
  const comptages = ({ a, b, c }) =>
    barChart(`Nombre de nids aux trois comptages : ${a}, puis ${b}, puis ${c}.`, {
      labels: ['Premier', 'Deuxième', 'Troisième'],
      values: [a, b, c],
      xTitle: 'Comptage',
      yTitle: 'Nids',
      showValues: true,
      color: 'blue',
    });

  return {
    comptages,
    mangas: plane(
      'Un carré de 100 cases. Quatre colonnes sur dix sont les bandes dessinées ; dans ces colonnes, trois lignes sur dix, soit 12 cases, sont les mangas.',
      { height: 230 },
      (g) => {
        g.rect([0, 0], 4, 10, { fill: 'blue', color: 'blue' });
        g.rect([0, 0], 4, 3, { fill: 'orange', color: 'orange', bold: true });
        for (let k = 0; k <= 10; k += 1) {
          g.segment([k, 0], [k, 10], { color: 'grey', thin: true });
          g.segment([0, k], [10, k], { color: 'grey', thin: true });
        }
        g.text([2, 10], 'BD : 40 %', { at: 'n', color: 'blue' });
        g.text([0, 1.5], 'Mangas :\n30 % des BD', { at: 'w', color: 'orange' });
      },
    ),
    'deux-etapes': plane(
      'Un prix de 100 € est multiplié par 1,2 et devient 120 €, puis il est multiplié par 0,7 et devient 84 €. En une seule étape, il est multiplié par 0,84.',
      (g) => {
        boxes(g, ['100 €', '120 €', '84 €']);
        g.vector([0.3, 0.7], [3.7, 0.7], { bend: 30, label: '× 1,2', at: 'n', color: 'blue' });
        g.vector([4.3, 0.7], [7.7, 0.7], { bend: 30, label: '× 0,7', at: 'n', color: 'blue' });
        g.vector([0.3, -0.7], [7.7, -0.7], { bend: -25, label: '× 0,84', at: 's', color: 'orange' });
      },
    ),
    'aller-retour': plane(
      'On passe de 100 à 125 en multipliant par 1,25, et on revient à 100 en multipliant par 0,8.',
      { width: 220 },
      (g) => {
        boxes(g, ['100', '125']);
        g.vector([0.2, 0.5], [3.8, 0.5], { bend: 30, label: '× 1,25', at: 'n', color: 'blue' });
        g.vector([3.8, -0.5], [0.2, -0.5], { bend: 30, label: '× 0,8', at: 's', color: 'orange' });
      },
    ),
    cinema: barChart('Entrées en milliers : 80 l’année 1, 60 l’année 2 et 84 l’année 3.', {
      labels: ['Année 1', 'Année 2', 'Année 3'],
      values: [80, 60, 84],
      yTitle: 'Entrées (milliers)',
      showValues: true,
    }),
    nids: comptages({ a: 240, b: 210, c: 175 }),
  };
};
