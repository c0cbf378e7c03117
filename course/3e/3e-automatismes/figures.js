const readers = (count, rank) =>
  `${count} ${count > 1 ? 'élèves ont' : 'élève a'} lu ${rank + 1} livre${rank ? 's' : ''}`;

export default ({ plane, graph, scratch, barChart }) => {
  const points = (alt, named) => graph(alt, { x: [-4, 4], y: [-3, 4], height: 220 }, (g) => g.points(named));

  const pointK = ({ x, y }) =>
    points(
      `K est à ${Math.abs(y)} carreaux ${y > 0 ? 'au-dessus' : 'au-dessous'} et ${Math.abs(x)} carreaux à ${x > 0 ? 'droite' : 'gauche'} de l'origine.`,
      { K: [x, y] },
    );

  const line = ({ a, b, through }) =>
    graph(
      `Une droite ${a > 0 ? 'monte' : 'descend'} en passant par les points ${through}.`,
      { x: [-1, 5], y: [-1, 6] },
      (g) => g.plot((x) => a * x + b),
    );

  const rightTriangle = ({ a, b, c }) =>
    plane(`Un triangle rectangle d'hypoténuse ${c} cm, dont un autre côté mesure ${a} cm.`, (g) => {
      const corners = [
        [b, 0],
        [0, 0],
        [0, a],
      ];
      g.polygon(corners, { fill: 'teal', labels: [null, `${a} cm`, `${c} cm`] });
      g.rightAngle(corners);
    });

  const outerAngle = ({ a }) =>
    plane(
      `[AB] et [AC] portent le même codage, l'angle BAC mesure ${a}° et C est entre B et D.`,
      { height: 210 },
      (g) => {
        g.points({ A: [2, Number((2 / Math.tan((a * Math.PI) / 360)).toFixed(3))], B: [0, 0], C: [4, 0], D: [7, 0] });
        g.polygon('ABC', { ticks: [1, 0, 1] });
        g.segment('CD');
        g.angle('BAC', `${a}°`);
        g.angle('ACD', { label: '?', color: 'blue' });
      },
    );

  const books = ({ counts }) =>
    barChart(`Diagramme en barres : ${counts.map(readers).join(', ')}.`, {
      labels: ['1', '2', '3', '4'],
      values: counts,
      step: 1,
      xTitle: 'Livres lus',
      yTitle: 'Élèves',
    });

  const loop = ({ first, k, m }) =>
    scratch(
      `Mettre a à ${first}. Répéter 3 fois : mettre a à a fois ${k}, puis mettre a à a moins ${m}. Après la boucle, dire a.`,
      `
      quand le drapeau vert pressé
      mettre [a v] à (${first})
      répéter (3) fois
        mettre [a v] à ((a) * (${k}))
        mettre [a v] à ((a) - (${m}))
      fin
      dire (a)`,
    );

  return {
    isocele: plane(
      'Un triangle ABC dont les côtés [AB] et [AC] portent le même codage. Son angle en B mesure 50°.',
      { height: 170 },
      (g) => {
        g.points({ A: [3, 3.575], B: [0, 0], C: [6, 0] });
        g.polygon('ABC', { fill: 'teal', ticks: [1, 0, 1] });
        g.angle('ABC', '50°');
      },
    ),
    courbe: graph('La courbe de f passe à la hauteur 3 aux abscisses 2 et 6.', { x: [0, 8], y: [0, 5] }, (g) => {
      g.plot((x) => 4 - (x - 4) ** 2 / 4, { color: 'blue' });
      g.guide([2, 3]);
      g.guide([6, 3]);
    }),
    script: scratch(
      'Mettre n à 1. Répéter 3 fois : mettre n à n fois 3. Après la boucle, dire n plus 5.',
      `
      quand le drapeau vert pressé
      mettre [n v] à (1)
      répéter (3) fois
        mettre [n v] à ((n) * (3))
      fin
      dire ((n) + (5))`,
    ),
    'e-repere': points(
      "A est à 3 carreaux à gauche et 2 au-dessus de l'origine. B est à 2 carreaux à droite et 1 au-dessous.",
      { A: [-3, 2], B: [2, -1] },
    ),
    'e-triangle': plane(
      'Le triangle ABC est rectangle en A et le triangle CMN est rectangle en M.',
      { height: 200 },
      (g) => {
        g.points({ C: [0, 0], A: [12, 0], B: [12, 9], M: [4, 0], N: [4, 3] });
        g.polygon('ABC');
        g.segment('MN');
        g.rightAngle('CAB');
        g.rightAngle('CMN');
      },
    ),
    'e-randonnee': graph(
      "La distance monte de 0 à 6 km en 1,5 h, reste à 6 km jusqu'à 2 h, puis atteint 10 km à 3,5 h.",
      {
        x: [0, 4, 0.5],
        y: [0, 11, 1],
        xTicks: 1,
        yTicks: 2,
        equal: false,
        xTitle: 'Durée (h)',
        yTitle: 'Distance (km)',
      },
      (g) => {
        g.scatter(
          [
            [0, 0],
            [1.5, 6],
            [2, 6],
            [3.5, 10],
          ],
          { join: true },
        );
      },
    ),
    'e-script': scratch(
      'Demander un nombre. Mettre r à la réponse moins 4. Mettre r à r fois 3. Dire r.',
      `
      quand le drapeau vert pressé
      demander [Un nombre ?] et attendre
      mettre [r v] à ((réponse) - (4))
      mettre [r v] à ((r) * (3))
      dire (r)`,
    ),
    'q-repere': pointK({ x: -2, y: 3 }),
    'q-reperes': pointK,
    'q-droite': line({ a: -2, b: 5, through: '(0 ; 5), (1 ; 3), (2 ; 1) et (2,5 ; 0)' }),
    'q-droites': line,
    't-rectangle': rightTriangle({ a: 5, b: 12, c: 13 }),
    't-rectangles': rightTriangle,
    't-angle': outerAngle({ a: 40 }),
    't-angles': outerAngle,
    't-livres': books({ counts: [3, 4, 2, 1] }),
    't-lectures': books,
    't-script': loop({ first: 2, k: 2, m: 3 }),
    't-scripts': loop,
  };
};
