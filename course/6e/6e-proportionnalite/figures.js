export default ({ plane, barModel, range }) => {
  const scaleBar = (g, [x, y], squares, label) =>
    g.segment([x, y], [x + squares, y], { label, ends: true, bold: true, at: 's' });

  const route = (g, corners, [start, startSide], [end, endSide]) => {
    g.path(corners, { color: 'orange', bold: true });
    g.point(corners[0], { mark: 'dot', label: start, at: startSide });
    g.point(corners.at(-1), { mark: 'dot', label: end, at: endSide });
  };

  return {
    billes: plane('Nina a 3 billes. Sami a 3 billes et encore 4. Lou a 4 paquets de 3 billes.', (g) => {
      const marbles = (x, y, count, fill) =>
        range(0, count - 1).forEach((i) => g.circle([x + i, y], 0.4, { fill, color: fill }));
      g.text([-0.8, 5], 'Nina', { at: 'w' });
      marbles(0, 5, 3, 'teal');
      g.text([-0.8, 2.5], 'Sami', { at: 'w' });
      marbles(0, 2.5, 3, 'teal');
      marbles(3.8, 2.5, 4, 'orange');
      g.text([7.5, 2.5], '4 de plus', { at: 'e', color: 'orange' });
      g.text([-0.8, 0], 'Lou', { at: 'w' });
      range(0, 3).forEach((packet) => marbles(packet * 3.8, 0, 3, 'teal'));
      g.text([6.7, -0.7], '4 fois plus', { at: 's', color: 'teal' });
    }),
    tissu: barModel('Une bande de 3 m à 13,50 € et une bande de 5 m à 22,50 €, mises bout à bout.', {
      rows: [
        {
          label: 'Tissu',
          parts: [
            [3, '3 m', 'teal'],
            [5, '5 m', 'orange'],
          ],
          total: '8 m',
        },
        {
          label: 'Prix',
          parts: [
            [3, '13,50 €', 'teal'],
            [5, '22,50 €', 'orange'],
          ],
          total: '?',
        },
      ],
    }),
    'plan-stade': plane(
      "Un plan quadrillé. Le chemin de l'école au stade suit 4 côtés de carreau vers la droite, puis 2 vers le haut. Un côté représente 50 m.",
      { grid: [0, 8, 0, 5] },
      (g) => {
        route(
          g,
          [
            [2, 2],
            [6, 2],
            [6, 4],
          ],
          ['École', 'n'],
          ['Stade', 'e'],
        );
        scaleBar(g, [1, 1], 1, '50 m');
      },
    ),
    tresor: plane(
      'Une carte quadrillée. Depuis la barque, le chemin suit 3 côtés de carreau vers la droite, 3 vers le haut, 4 vers la droite et 2 vers le bas.',
      { grid: [0, 10, 0, 6] },
      (g) => {
        route(
          g,
          [
            [1, 2],
            [4, 2],
            [4, 5],
            [8, 5],
            [8, 3],
          ],
          ['Barque', 'ne'],
          ['Trésor', 's'],
        );
        scaleBar(g, [8, 1], 1, '25 m');
      },
    ),
    phare: plane(
      'Un plan quadrillé. Du port au phare, le chemin suit 5 côtés de carreau vers la droite, puis 2 vers le bas.',
      { grid: [0, 8, 0, 5] },
      (g) => {
        route(
          g,
          [
            [1, 4],
            [6, 4],
            [6, 2],
          ],
          ['Port', 'n'],
          ['Phare', 's'],
        );
        scaleBar(g, [1, 1], 1, '200 m');
      },
    ),
    escargot: plane('Un tableau : en 4 minutes, 26 cm ; en 9 minutes, une distance à trouver.', (g) => {
      [
        ['Distance (cm)', '26', '?'],
        ['Durée (min)', '4', '9'],
      ].forEach(([name, known, asked], row) => {
        g.rect([0, row], 3.4, 1, { label: name, fill: 'teal' });
        g.rect([3.4, row], 1.6, 1, { label: known });
        g.rect([5, row], 1.6, 1, { label: asked });
      });
    }),
    parc: plane(
      'Sur un quadrillage, un rectangle de 6 carreaux sur 4. Un segment long de 2 côtés de carreau représente 60 m.',
      { grid: [0, 8, 0, 7] },
      (g) => {
        g.rect([1, 2], 6, 4, { color: 'green', bold: true });
        scaleBar(g, [1, 1], 2, '60 m');
      },
    ),
  };
};
