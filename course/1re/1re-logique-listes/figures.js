export default ({ plane, graph, venn }) => ({
  'deux-parties': venn('A contient 2, 4 et 6. B contient 3 et 6. Les nombres 1 et 5 sont hors de A et de B.', {
    sets: ['$A$', '$B$'],
    universe: '$E$',
    regions: { A: '2 ; 4', AB: '6', B: '3', out: '1 ; 5' },
    shade: ['AB'],
  }),
  couples: graph(
    "Six points, d'abscisses 1, 2 ou 3 et d'ordonnées 1 ou 4.",
    { x: [0, 5], y: [0, 5], xTitle: '$a$', yTitle: '$b$', height: 200 },
    (g) => {
      g.scatter(
        [1, 2, 3].flatMap((a) => [
          [a, 1],
          [a, 4],
        ]),
        { color: 'blue', mark: 'dot' },
      );
    },
  ),
  inclusion: plane(
    "L'ensemble des multiples de 4 est à l'intérieur de celui des entiers pairs. 6 et 10 sont entre les deux.",
    (g) => {
      g.ellipse([0, 0], 5, 2.8, { fill: 'teal' });
      g.ellipse([-1, -0.5], 3, 1.5, { fill: 'orange' });
      g.text([0, 1.8], 'Entiers pairs');
      g.text([-1, -0.5], 'Multiples de 4\n8 ; 12');
      g.text([3.4, 0], '6 ; 10');
    },
  ),
  cases: plane('Quatre cases contenant 8, 3, 5 et 12, avec les indices 0, 1, 2 et 3.', (g) => {
    [8, 3, 5, 12].forEach((value, index) => {
      g.rect([index, 0], 1, 0.8, { fill: 'teal', label: String(value) });
      g.text([index + 0.5, -0.35], index, { color: 'orange' });
    });
    g.text([-0.8, 0.4], 'Valeur');
    g.text([-0.8, -0.35], 'Indice', { color: 'orange' });
  }),
});
