export default ({ plane, panels, barModel, scratch, along, polar, range }) => {
  /** A level balance. Each pan holds a number of unknown objects, then an optional marked mass. */
  const balance = (alt, left, right, shape = 'box') =>
    plane(alt, (g) => {
      const pan = (center, [unknowns, mass]) => {
        const massWidth = mass ? Math.max(2.3, mass.length * 0.46) : 0;
        const start = center - (unknowns * 1.1 + massWidth) / 2;
        for (let i = 0; i < unknowns; i += 1) {
          const x = start + i * 1.1;
          if (shape === 'box') g.rect([x, 0], 1, 1, { fill: 'teal' });
          else g.circle([x + 0.5, 0.5], 0.5, { fill: 'green' });
          g.text([x + 0.5, 0.5], '?');
        }
        if (mass) g.rect([start + unknowns * 1.1, 0], massWidth, 1.2, { fill: 'amber', label: mass });
        g.segment([center - 3.4, 0], [center + 3.4, 0], { bold: true });
        g.segment([center, 0], [center, -0.7]);
      };
      pan(-3.8, left);
      pan(3.8, right);
      g.segment([-3.8, -0.7], [3.8, -0.7], { bold: true });
      g.polygon(
        [
          [0, -0.7],
          [-0.8, -2],
          [0.8, -2],
        ],
        { fill: 'grey' },
      );
    });

  const stages = (alt, draw, columns = 3) =>
    panels(alt, Object.fromEntries([1, 2, 3].map((n) => [`Étape ${n}`, plane((g) => draw(g, n))])), {
      columns,
      sameScale: true,
    });
  const match = (g, from, to, color) => g.segment(along(from, to, 0.1), along(from, to, 0.9), { color, bold: true });
  const tile = (g, x, y, fill) => g.rect([x, y], 1, 1, { fill });

  /** A board whose cells are counted from its lower left corner; `heading` is in degrees. */
  const board = (alt, [columns, rows], { start, heading, turns = [], cells }) =>
    plane(alt, { grid: [0, columns, 0, rows], height: 220 }, (g) => {
      const center = ([x, y]) => [x + 0.5, y + 0.5];
      Object.entries(cells).forEach(([label, cell]) => g.rect(cell, 1, 1, { fill: 'amber', label }));
      if (turns.length) {
        const corners = [start, ...turns].map(center);
        const [before, end] = corners.slice(-2);
        const tip = along(end, before, 0.5 / Math.hypot(end[0] - before[0], end[1] - before[1]));
        g.path([polar(corners[0], 0.42, heading), ...corners.slice(1, -1), tip], { color: 'orange', bold: true });
      }
      g.polygon(
        [0, 140, 220].map((angle) => polar(center(start), 0.42, heading + angle)),
        {
          fill: 'blue',
          color: 'blue',
          bold: true,
        },
      );
    });

  /** The corners reached from the origin by repeating a list of moves. */
  const walk = (moves, times) =>
    range(1, times)
      .flatMap(() => moves)
      .reduce((corners, [dx, dy]) => [...corners, [corners.at(-1)[0] + dx, corners.at(-1)[1] + dy]], [[0, 0]]);
  const trace = (g, moves, times) => {
    g.path(walk(moves, times), { color: 'blue', bold: true });
    g.point('D', [0, 0], { mark: 'dot' });
  };

  const forward = (steps) => `avancer de (${steps}) pas`;
  const RIGHT = 'tourner droite de (90) degrés';
  const LEFT = 'tourner gauche de (90) degrés';
  const repeat = (times, ...blocks) => [`répéter (${times}) fois`, ...blocks, 'fin'].join('\n');
  const script = (alt, ...blocks) =>
    scratch(alt, ['quand le drapeau vert pressé', "stylo en position d'écriture", ...blocks].join('\n'));

  const equalParts = ({ count, n, x, b }) =>
    barModel(`Une barre de ${n * x + b}, formée de ${count} parts égales inconnues et d'un morceau de ${b}.`, {
      rows: [{ parts: [...Array(n).fill([x, '?']), [b, String(b), 'orange']], total: String(n * x + b) }],
    });

  const marbleBalance = ({ n, b, t }) =>
    balance(
      `Une balance en équilibre : ${n} billes et ${b} g à gauche, ${t} g à droite.`,
      [n, `${b} g`],
      [0, `${t} g`],
      'ball',
    );

  const lineScript = ({ n, a, b }) =>
    script(
      `Programme : répéter ${n} fois, avancer de ${a} pas. Après la boucle, avancer de ${b} pas.`,
      repeat(n, forward(a)),
      forward(b),
    );

  const cubeBalance = ({ n, m, b, t }) =>
    balance(
      `Une balance en équilibre : ${n} cubes et ${b} g à gauche, ${m === 1 ? 'un cube' : `${m} cubes`} et ${t} g à droite.`,
      [n, `${b} g`],
      [m, `${t} g`],
    );

  const openLoopScript = ({ s, a, b }) =>
    script(
      `Programme : avancer de ${s} pas. Puis répéter un nombre inconnu de fois : avancer de ${a} pas, tourner à gauche de 90 degrés, avancer de ${b} pas, tourner à droite de 90 degrés.`,
      forward(s),
      repeat('?', forward(a), LEFT, forward(b), RIGHT),
    );

  return {
    'livre-magazine': barModel('Une part pour le magazine et trois parts égales pour le livre. Le total est 20 €.', {
      total: '20 €',
      rows: [
        { label: 'Magazine', parts: [[1, '?']] },
        {
          label: 'Livre',
          parts: [
            [1, '?'],
            [1, '?'],
            [1, '?'],
          ],
        },
      ],
    }),
    coquillages: barModel('Une part pour Ava. La même part et 6 de plus pour Léon. Le total est 38.', {
      total: '38',
      rows: [
        { label: 'Ava', parts: [[16, '?']] },
        {
          label: 'Léon',
          parts: [
            [16, '?'],
            [6, '6', 'orange'],
          ],
        },
      ],
    }),
    'balance-boites': balance(
      'Une balance en équilibre : 3 boîtes et 50 g à gauche, une boîte et 290 g à droite.',
      [3, '50 g'],
      [1, '290 g'],
    ),
    allumettes: stages(
      'Un carré, puis deux, puis trois carrés accolés. Les trois allumettes ajoutées à chaque étape sont en orange.',
      (g, n) => {
        match(g, [0, 0], [0, 1], 'ink');
        range(1, n).forEach((x) => {
          const color = x === n && n > 1 ? 'orange' : 'ink';
          match(g, [x - 1, 0], [x, 0], color);
          match(g, [x - 1, 1], [x, 1], color);
          match(g, [x, 0], [x, 1], color);
        });
      },
    ),
    trajet: board(
      "Le robot regarde vers le bas. Son chemin descend de 2 cases, va de 3 cases vers la droite de l'écran, puis monte d'une case jusqu'à A.",
      [6, 4],
      {
        start: [1, 3],
        heading: 270,
        turns: [
          [1, 1],
          [4, 1],
          [4, 2],
        ],
        cells: { $A$: [4, 2] },
      },
    ),
    'script-carre': script(
      'Programme : répéter 4 fois, avancer de 50 pas et tourner à droite de 90 degrés.',
      repeat(4, forward(50), RIGHT),
    ),
    escalier: plane(
      'Un escalier qui monte vers la droite depuis D : trois marches larges de 40 pas et hautes de 20 pas.',
      (g) => {
        trace(
          g,
          [
            [40, 0],
            [0, 20],
          ],
          3,
        );
        g.segment([0, 0], [40, 0], { color: 'orange', bold: true, label: '40 pas', at: 's' });
        g.segment([40, 0], [40, 20], { color: 'orange', bold: true, label: '20 pas', at: 'e' });
      },
    ),
    'script-escalier': script(
      'Programme : répéter 3 fois, avancer de 40 pas, tourner à gauche de 90 degrés, avancer de 20 pas, tourner à droite de 90 degrés.',
      repeat(3, forward(40), LEFT, forward(20), RIGHT),
    ),
    'balance-melons': balance(
      'Une balance en équilibre : 2 melons et 200 g à gauche, 1 500 g à droite.',
      [2, '200 g'],
      [0, '1 500 g'],
      'ball',
    ),
    croix: stages(
      'Des croix à quatre branches autour du carreau central. Les branches ont 1, puis 2, puis 3 carreaux.',
      (g, n) => {
        tile(g, 0, 0, 'purple');
        range(1, n).forEach((i) =>
          [
            [i, 0],
            [-i, 0],
            [0, i],
            [0, -i],
          ].forEach(([x, y]) => tile(g, x, y, 'purple')),
        );
      },
    ),
    raquette: barModel('Une part pour la housse. La même part et 29 € de plus pour la raquette. Le total est 53 €.', {
      total: '53 €',
      rows: [
        { label: 'Housse', parts: [[12, '?']] },
        {
          label: 'Raquette',
          parts: [
            [12, '?'],
            [29, '29 €', 'orange'],
          ],
        },
      ],
    }),
    guider: board(
      "Le robot regarde vers la gauche de l'écran. Son chemin va de 2 cases vers la gauche, descend de 3 cases, puis va de 2 cases vers la gauche jusqu'à A.",
      [7, 5],
      {
        start: [5, 4],
        heading: 180,
        turns: [
          [3, 4],
          [3, 1],
          [1, 1],
        ],
        cells: { $A$: [1, 1] },
      },
    ),
    'script-rectangle': script(
      'Programme : répéter 2 fois, avancer de 80 pas, tourner à gauche de 90 degrés, avancer de 30 pas, tourner à gauche de 90 degrés.',
      repeat(2, forward(80), LEFT, forward(30), LEFT),
    ),
    banquet: plane(
      'Une table avec 6 chaises, deux tables alignées avec 10 chaises, trois tables alignées avec 14 chaises. Chaque table a 2 chaises sur chacun de ses longs côtés, et il y a une chaise à chaque bout de la rangée.',
      (g) => {
        [1, 2, 3].forEach((n) => {
          const y = -2.8 * n;
          const chair = (center) => g.circle(center, 0.25, { fill: 'blue' });
          range(0, n - 1).forEach((i) => {
            g.rect([2 * i, y], 2, 1, { fill: 'amber' });
            [0.5, 1.5].forEach((dx) => [-0.4, 1.4].forEach((dy) => chair([2 * i + dx, y + dy])));
          });
          [-0.4, 2 * n + 0.4].forEach((x) => chair([x, y + 0.5]));
          g.text([-1, y + 0.5], n === 1 ? '1 table' : `${n} tables`, { at: 'w' });
        });
      },
    ),
    cousins: barModel('Une part pour Anouk, deux parts pour Basile, deux parts et 10 pour Chloé. Le total est 95.', {
      total: '95',
      rows: [
        { label: 'Anouk', parts: [[17, '?']] },
        {
          label: 'Basile',
          parts: [
            [17, '?'],
            [17, '?'],
          ],
        },
        {
          label: 'Chloé',
          parts: [
            [17, '?'],
            [17, '?'],
            [10, '10', 'orange'],
          ],
        },
      ],
    }),
    creneaux: plane('Depuis D, le tracé monte, va à droite, descend et va à droite, trois fois de suite.', (g) =>
      trace(
        g,
        [
          [0, 20],
          [20, 0],
          [0, -20],
          [20, 0],
        ],
        3,
      ),
    ),
    'script-creneaux': script(
      'Programme : répéter 3 fois quatre avancées de 20 pas, suivies dans cet ordre de quarts de tour à droite, à droite, à gauche et à gauche.',
      repeat(3, ...[RIGHT, RIGHT, LEFT, LEFT].flatMap((turn) => [forward(20), turn])),
    ),
    'trois-parts': equalParts({ count: 'trois', n: 3, x: 9, b: 6 }),
    'trois-parts-variable': equalParts,
    equerres: stages('Des équerres : un carreau de coin et deux branches de 1, puis 2, puis 3 carreaux.', (g, n) => {
      tile(g, 0, 0, 'teal');
      range(1, n).forEach((i) =>
        [
          [i, 0],
          [0, i],
        ].forEach(([x, y]) => tile(g, x, y, 'teal')),
      );
    }),
    'balance-billes': marbleBalance({ n: 4, b: 20, t: 80 }),
    'balance-billes-variable': marbleBalance,
    'script-ligne': lineScript({ n: 5, a: 20, b: 30 }),
    'script-ligne-variable': lineScript,
    'quatre-cases': board(
      "Le robot regarde vers le bas. Depuis sa case, M est à 2 cases vers la gauche de l'écran, et P est juste sous M. R est à 2 cases vers la droite de l'écran et une case plus bas. S est 3 cases sous le robot.",
      [7, 5],
      { start: [3, 4], heading: 270, cells: { M: [1, 4], P: [1, 3], R: [5, 3], S: [3, 1] } },
    ),
    dents: plane('Une ligne en zigzag de 10 segments. Les deux premiers, en orange, forment une dent.', (g) => {
      const corners = walk(
        [
          [1, 1.5],
          [1, -1.5],
        ],
        5,
      );
      g.path(corners.slice(2), { color: 'blue', bold: true });
      g.path(corners.slice(0, 3), { color: 'orange', bold: true });
    }),
    'balance-cubes': cubeBalance({ n: 4, m: 1, b: 60, t: 300 }),
    'balance-cubes-variable': cubeBalance,
    maisons: stages(
      'Une, deux, puis trois maisons accolées. Une maison seule a une allumette pour le sol, une pour chacun des deux murs et deux pour le toit. Deux maisons voisines ont un mur commun.',
      (g, n) => {
        match(g, [0, 0], [0, 1], 'orange');
        range(1, n).forEach((x) => {
          const ridge = [x - 0.5, 1 + Math.sqrt(3) / 2];
          [
            [
              [x - 1, 0],
              [x, 0],
            ],
            [
              [x, 0],
              [x, 1],
            ],
            [[x - 1, 1], ridge],
            [ridge, [x, 1]],
          ].forEach(([from, to]) => match(g, from, to, 'orange'));
        });
      },
    ),
    bassins: stages(
      'Une dalle bleue entourée de 8 grises, deux bleues entourées de 10 grises, trois bleues entourées de 12 grises.',
      (g, n) => {
        range(0, n + 1).forEach((x) =>
          range(0, 2).forEach((y) => {
            const inside = y === 1 && x > 0 && x <= n;
            tile(g, x, y, inside ? 'blue' : 'grey');
            if (inside) g.circle([x + 0.5, 1.5], 0.2, { color: 'blue', bold: true });
          }),
        );
      },
    ),
    virages: board(
      "Le robot regarde vers le bas. Son chemin descend, part vers la droite de l'écran, descend encore, puis part vers la gauche de l'écran jusqu'à A.",
      [7, 5],
      {
        start: [2, 4],
        heading: 270,
        turns: [
          [2, 2],
          [5, 2],
          [5, 0],
          [1, 0],
        ],
        cells: { $A$: [1, 0] },
      },
    ),
    'script-descente': script(
      'Programme : répéter 2 fois, avancer de 20 pas, tourner à droite de 90 degrés, avancer de 40 pas, tourner à gauche de 90 degrés.',
      repeat(2, forward(20), RIGHT, forward(40), LEFT),
    ),
    traces: panels(
      'Tracé 1 : deux marches hautes et étroites qui montent. Tracé 2 : les mêmes qui descendent. Tracé 3 : un rectangle. Tracé 4 : deux marches basses et larges qui descendent.',
      {
        'Tracé 1': plane((g) =>
          trace(
            g,
            [
              [20, 0],
              [0, 40],
            ],
            2,
          ),
        ),
        'Tracé 2': plane((g) =>
          trace(
            g,
            [
              [20, 0],
              [0, -40],
            ],
            2,
          ),
        ),
        'Tracé 3': plane((g) =>
          trace(
            g,
            [
              [20, 0],
              [0, -40],
              [-20, 0],
              [0, 40],
            ],
            1,
          ),
        ),
        'Tracé 4': plane((g) =>
          trace(
            g,
            [
              [40, 0],
              [0, -20],
            ],
            2,
          ),
        ),
      },
      { sameScale: true },
    ),
    'script-a-completer': openLoopScript({ s: 60, a: 20, b: 10 }),
    'script-a-completer-variable': openLoopScript,
    'motif-en-t': stages('Des T : un carreau central et trois branches de 1, puis 2, puis 3 carreaux.', (g, n) => {
      range(-n, n).forEach((x) => tile(g, x, 0, 'teal'));
      range(1, n).forEach((y) => tile(g, 0, -y, 'teal'));
    }),
    'motif-en-u': stages(
      'Des U : une base de 3 carreaux, surmontée de deux branches de 1, puis 2, puis 3 carreaux.',
      (g, n) => {
        tile(g, 1, 0, 'teal');
        range(0, n).forEach((y) => [0, 2].forEach((x) => tile(g, x, y, 'teal')));
      },
    ),
    'cases-vers-gauche': board(
      "Le robot regarde vers la gauche de l'écran. Depuis sa case, P est à 3 cases vers la gauche et S une case plus bas. M et R sont à 2 cases vers la gauche : M une case plus bas, R une case plus haut.",
      [7, 5],
      { start: [5, 2], heading: 180, cells: { P: [2, 2], S: [5, 1], M: [3, 1], R: [3, 3] } },
    ),
    'cases-vers-droite': board(
      "Le robot regarde vers la droite de l'écran. Depuis sa case, R est à 5 cases vers la droite et P 2 cases plus bas. M et S sont à 3 cases vers la droite : M 2 cases plus haut, S 2 cases plus bas.",
      [7, 5],
      { start: [1, 2], heading: 0, cells: { R: [6, 2], P: [1, 0], M: [4, 4], S: [4, 0] } },
    ),
    'frise-creneaux': ({ n }) =>
      plane(
        `Une frise de ${4 * n} segments. Les quatre premiers, en orange, forment le motif : monter, avancer, descendre, avancer.`,
        (g) => {
          const corners = walk(
            [
              [0, 1.5],
              [1, 0],
              [0, -1.5],
              [1, 0],
            ],
            n,
          );
          g.path(corners.slice(4), { color: 'blue', bold: true });
          g.path(corners.slice(0, 5), { color: 'orange', bold: true });
        },
      ),
    'triangles-allumettes': stages(
      'Un, deux, puis trois triangles accolés, faits d’une allumette par côté. Deux triangles voisins ont un côté commun.',
      (g, n) => {
        const corner = (i) => [i / 2, ((i % 2) * Math.sqrt(3)) / 2];
        match(g, corner(0), corner(1), 'orange');
        range(2, n + 1).forEach((i) => [1, 2].forEach((back) => match(g, corner(i - back), corner(i), 'orange')));
      },
    ),
    'tours-allumettes': stages(
      'Une, deux, puis trois tours accolées. Une tour seule est faite de deux carrés superposés, soit 7 allumettes. Deux tours voisines ont deux allumettes en commun.',
      (g, n) => {
        range(0, n).forEach((x) => [0, 1].forEach((y) => match(g, [x, y], [x, y + 1], 'orange')));
        range(1, n).forEach((x) => [0, 1, 2].forEach((y) => match(g, [x - 1, y], [x, y], 'orange')));
      },
    ),
    'virages-montee': board(
      "Le robot regarde vers la droite de l'écran. Son chemin va vers la droite, monte, part vers la gauche de l'écran, puis monte encore jusqu'à A.",
      [7, 5],
      {
        start: [1, 0],
        heading: 0,
        turns: [
          [5, 0],
          [5, 2],
          [2, 2],
          [2, 4],
        ],
        cells: { $A$: [2, 4] },
      },
    ),
    'virages-creux': board(
      "Le robot regarde vers la droite de l'écran. Son chemin va vers la droite, descend, repart vers la droite de l'écran, puis monte jusqu'à A.",
      [7, 5],
      {
        start: [0, 3],
        heading: 0,
        turns: [
          [2, 3],
          [2, 0],
          [5, 0],
          [5, 4],
        ],
        cells: { $A$: [5, 4] },
      },
    ),
    'script-marches-basses': script(
      'Programme : répéter 2 fois, avancer de 40 pas, tourner à droite de 90 degrés, avancer de 20 pas, tourner à gauche de 90 degrés.',
      repeat(2, forward(40), RIGHT, forward(20), LEFT),
    ),
    'script-tour-complet': script(
      'Programme : répéter 2 fois, avancer de 20 pas, tourner à droite de 90 degrés, avancer de 40 pas, tourner à droite de 90 degrés.',
      repeat(2, forward(20), RIGHT, forward(40), RIGHT),
    ),
  };
};
