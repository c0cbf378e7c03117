export default ({ plane, barModel, range }) => {
  const scaleBar = (g, [x, y], squares, label) =>
    g.segment([x, y], [x + squares, y], { label, ends: true, bold: true, at: 's' });

  const route = (g, corners, [start, startSide], [end, endSide]) => {
    g.path(corners, { color: 'orange', bold: true });
    g.point(corners[0], { mark: 'dot', label: start, at: startSide });
    g.point(corners.at(-1), { mark: 'dot', label: end, at: endSide });
  };

  const lighthouse = ({ across, down, side }) =>
    plane(
      `Un plan quadrillé. Du port au phare, le chemin suit ${across} côtés de carreau vers la droite, puis ${down} vers le bas.`,
      { grid: [0, 8, 0, down + 3] },
      (g) => {
        route(
          g,
          [
            [1, down + 2],
            [across + 1, down + 2],
            [across + 1, 2],
          ],
          ['Port', 'n'],
          ['Phare', 's'],
        );
        scaleBar(g, [1, 1], 1, `${side} m`);
      },
    );

  const snail = ({ length, minutes, asked }) =>
    plane(`Un tableau : en ${minutes} minutes, ${length} cm ; en ${asked} minutes, une distance à trouver.`, (g) => {
      [
        ['Distance (cm)', length, '?'],
        ['Durée (min)', minutes, asked],
      ].forEach(([name, first, second], row) => {
        g.rect([0, row], 3.4, 1, { label: name, fill: 'teal' });
        g.rect([3.4, row], 1.6, 1, { label: String(first) });
        g.rect([5, row], 1.6, 1, { label: String(second) });
      });
    });

  const park = ({ long, wide, squares, metres }) =>
    plane(
      `Sur un quadrillage, un rectangle de ${long} carreaux sur ${wide}. Un segment long de ${squares} côtés de carreau représente ${metres} m.`,
      { grid: [0, long + 2, 0, wide + 3] },
      (g) => {
        g.rect([1, 2], long, wide, { color: 'green', bold: true });
        scaleBar(g, [1, 1], squares, `${metres} m`);
      },
    );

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
    phare: lighthouse({ across: 5, down: 2, side: 200 }),
    phares: lighthouse,
    escargot: snail({ length: 26, minutes: 4, asked: 9 }),
    escargots: snail,
    parc: park({ long: 6, wide: 4, squares: 2, metres: 60 }),
    parcs: park,
  };
};
