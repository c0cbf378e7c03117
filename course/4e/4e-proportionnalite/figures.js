export default ({ plane, graph, panels, barModel }) => {
  const sketch = (f, to = 4) =>
    graph({ x: [0, 4], y: [0, 4], xTicks: false, yTicks: false, origin: 'O' }, (g) =>
      g.plot(f, { from: 0, to, color: 'teal' }),
    );

  const shapes = {
    steep: ['une droite très inclinée qui part de O', (x) => 2 * x],
    gentle: ['une droite peu inclinée qui part de O', (x) => 0.35 * x],
    falling: ['une droite qui part au-dessus de O et descend', (x) => 3.5 - 0.75 * x],
    raised: ['une droite qui part au-dessus de O et monte', (x) => 0.8 + 0.75 * x],
    arched: ['un tracé courbe qui part de O', (x) => 1.7 * Math.sqrt(x)],
    capped: ['un segment qui part de O, suivi d’un palier', (x) => Math.min(1.5 * x, 3)],
    bent: ['une ligne brisée qui part de O', (x) => Math.max(x / 2, 1.5 * x - 2)],
  };

  const pump = ({ t, v }) =>
    graph(
      `Une droite passe par l'origine et par deux points marqués : ${v} litres pour ${t} minutes, et ${2 * v} litres pour ${2 * t} minutes.`,
      { x: [0, 10], y: [0, 80, 10], xTicks: 2, yTicks: 10, xTitle: 'Durée (min)', yTitle: 'Volume (L)' },
      (g) => {
        g.plot((x) => (v / t) * x);
        g.scatter([
          [t, v],
          [2 * t, 2 * v],
        ]);
      },
    );

  return {
    'croix-tissu': plane(
      'Un tableau : 6 m et 10 m sur la première ligne, 21 € et x sur la seconde. Une diagonale relie 21 à 10, une autre relie 6 à x.',
      (g) => {
        const rows = [
          ['Prix (€)', '21', '$x$'],
          ['Longueur (m)', '6', '10'],
        ];
        rows.forEach(([title, first, second], row) => {
          const y = row * 2;
          g.rect([0, y], 4.6, 2, { fill: 'grey', label: title });
          g.rect([4.6, y], 3, 2, { label: first });
          g.rect([7.6, y], 3, 2, { label: second });
        });
        g.segment([6.7, 1.4], [8.5, 2.6], { color: 'orange', bold: true });
        g.segment([6.7, 2.6], [8.5, 1.4], { color: 'blue', dashed: true });
      },
    ),
    'trois-traces': graph(
      "Trois tracés : A est une droite passant par l'origine, B une droite qui part de 3 sur l'axe vertical, C une courbe passant par l'origine.",
      { x: [0, 6], y: [0, 7], equal: false },
      (g) => {
        g.plot((x) => 1.25 * x, { color: 'teal', label: 'A' });
        g.plot((x) => 3 + x / 3, { color: 'orange', label: 'B' });
        g.plot((x) => (x * x) / 12, { color: 'purple', label: 'C' });
      },
    ),
    'barre-ratio': barModel('Cinq parts égales font 45 € : deux pour Anna et trois pour Idir.', {
      total: '45 €',
      rows: [
        { label: 'Anna', parts: Array(2).fill([1, '?', 'teal']) },
        { label: 'Idir', parts: Array(3).fill([1, '?', 'orange']) },
      ],
    }),
    loueurs: graph(
      'Deux droites. A donne 9 € pour 0 h et 15 € pour 2 h. B donne 0 € pour 0 h et 12 € pour 2 h.',
      { x: [0, 5], y: [0, 30, 3], yTicks: 6, xTitle: 'Durée (h)', yTitle: 'Prix (€)' },
      (g) => {
        g.plot((x) => 9 + 3 * x, { color: 'orange', label: 'A' });
        g.plot((x) => 6 * x, { color: 'blue', label: 'B' });
      },
    ),
    'quatre-graphiques': panels(
      'Graphique 1 : une droite qui part au-dessus de O. Graphique 2 : un tracé courbe qui part de O. Graphique 3 : une droite qui part de O. Graphique 4 : une ligne brisée qui part de O.',
      {
        'Graphique 1': sketch((x) => 1 + x / 2),
        'Graphique 2': sketch((x) => (x * x) / 4),
        'Graphique 3': sketch((x) => 0.75 * x),
        'Graphique 4': sketch((x) => Math.min(2 * x, 1.7 + 0.3 * x)),
      },
    ),
    graphiques: ({ kinds }) =>
      panels(
        kinds.map((kind, i) => `Graphique ${i + 1} : ${shapes[kind][0]}.`).join(' '),
        Object.fromEntries(kinds.map((kind, i) => [`Graphique ${i + 1}`, sketch(shapes[kind][1])])),
      ),
    pompe: pump({ t: 4, v: 30 }),
    debit: pump,
  };
};
