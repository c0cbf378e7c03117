export default ({ numberLine, plane, graph }) => {
  const square = (alt, rows) =>
    plane(alt, { height: 150 }, (g) =>
      rows.forEach((row, y) =>
        row.forEach((label, x) => g.rect([x, -y], 1, 1, label === null ? {} : { label, fill: 'teal' })),
      ),
    );
  const said = (n) => (n < 0 ? `moins ${-n}` : n);
  const jump = ({ a, b }) =>
    numberLine(`Une flèche part de ${said(a)} et arrive à ${said(a + b)}.`, {
      from: Math.min(a, a + b) - 1,
      to: Math.max(0, a, a + b) + 1,
      step: 1,
      jumps: [[a, a + b]],
    });
  const twoPoints = (alt, { a, b, sub }) => numberLine(alt, { from: -3, to: 2, step: 1, sub, points: { A: a, B: b } });
  const week = ({ days }) =>
    graph(
      `Températures des jours 1 à 5 : ${days.slice(0, 4).map(said).join(', ')} et ${said(days[4])} degrés.`,
      { x: [0, 6], y: [-9, 4], yTicks: 2, xTitle: 'Jour', yTitle: 'Température (°C)', equal: false },
      (g) =>
        g.scatter(
          days.map((degrees, day) => [day + 1, degrees]),
          { join: true },
        ),
    );
  return {
    reculer: numberLine('Un saut de 5 unités vers la gauche mène de 2 à moins 3.', {
      from: -4,
      to: 3,
      step: 1,
      jumps: [[2, -3, '$+\\,(-5)$']],
    }),
    'traverser-zero': numberLine('De moins 4 à 0, il y a 4 unités ; de 0 à 3, il y en a 3.', {
      from: -5,
      to: 4,
      step: 1,
      jumps: [
        [-4, 0, '4'],
        [0, 3, '3'],
      ],
    }),
    briques: plane(
      'Une pyramide de briques, lue de gauche à droite. En bas : moins 8, puis 5, puis b. Au milieu : a, puis moins 4. Au sommet : c.',
      { width: 230 },
      (g) =>
        [[-8, 5, '$b$'], ['$a$', -4], ['$c$']].forEach((row, y) =>
          row.forEach((label, x) => g.rect([2 * x + y, y], 2, 1, { label, fill: 'orange' })),
        ),
    ),
    magique: square(
      'Un carré de neuf cases. La première ligne commence par 1 et moins 6. Le centre contient moins 2, et la case en bas à droite moins 5.',
      [
        [1, -6, null],
        [null, -2, null],
        [null, null, -5],
      ],
    ),
    'magique-complet': square(
      'Première ligne : 1, moins 6, moins 1. Deuxième : moins 4, moins 2, 0. Troisième : moins 3, 2, moins 5.',
      [
        [1, -6, -1],
        [-4, -2, 0],
        [-3, 2, -5],
      ],
    ),
    saut: jump({ a: -1, b: -4 }),
    sauts: jump,
    'a-et-b': twoPoints(
      'Chaque unité est partagée en quatre. A est à trois graduations à gauche de moins 2, et B à deux graduations à droite de 1.',
      { a: -2.75, b: 1.5, sub: 4 },
    ),
    distances: ({ a, b, sub }) => {
      const place = (x) => `${Math.round(Math.abs(x) * sub)} graduations à ${x < 0 ? 'gauche' : 'droite'} de zéro`;
      return twoPoints(`Chaque unité est partagée en ${sub}. A est à ${place(a)}, et B à ${place(b)}.`, { a, b, sub });
    },
    semaine: week({ days: [1, 3, -4, -8, -2] }),
    semaines: week,
  };
};
