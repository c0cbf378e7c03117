const FLAG = 'quand le drapeau vert pressé';
const ASK = 'demander [Un nombre ?] et attendre';
const PEN_DOWN = "stylo en position d'écriture";
const spoken = (number) => (number < 0 ? `moins ${-number}` : number);

export default ({ plane, graph, scratch, polar }) => {
  /** A script started by the green flag; its text alternative reads the blocks out. */
  const script = (alt, ...blocks) => scratch(`Script lancé par le drapeau vert. ${alt}`, [FLAG, ...blocks].join('\n'));

  /** The corners met by a sprite that leaves the origin rightwards and turns left after each length. */
  const walk = (lengths, turn) =>
    lengths.reduce((path, length, i) => [...path, polar(path[i], length, i * turn)], [[0, 0]]);

  const drone = ({ stops, step }) => {
    const [first, second, third] = stops.map(([time, height]) => `${height} m à ${time} secondes`);
    return graph(
      `Une courbe passe par 0 m à 0 seconde, ${first}, ${second} et ${third}.`,
      { x: [0, 8], y: [0, 5 * step, step], yTicks: step, equal: false, xTitle: 'Temps (s)', yTitle: 'Hauteur (m)' },
      (g) => g.spline([[0, 0], ...stops, [8, 3.8 * step]]),
    );
  };

  const setAndAdd = ({ blocks }) => {
    const block =
      (name, slot = String) =>
      ([verb, value]) =>
        verb === 'mettre' ? `mettre ${name} à ${slot(value)}` : `ajouter ${slot(value)} à ${name}`;
    return script(
      `M${blocks.map(block('points')).join(', ').slice(1)}.`,
      ...blocks.map(block('[points v]', (value) => `(${value})`)),
    );
  };

  const loop = ({ start, turns, step }) =>
    script(
      `Mettre n à ${start}. Répéter ${turns} fois : ajouter ${spoken(step)} à n. Après la boucle, dire n.`,
      `mettre [n v] à (${start})`,
      `répéter (${turns}) fois`,
      `ajouter (${step}) à [n v]`,
      'fin',
      'dire (n)',
    );

  const branch = ({ side, limit, add, times }) =>
    script(
      `Demander un nombre, mettre n à réponse. Si n est strictement ${side} à ${limit}, ajouter ${add} à n ; sinon, mettre n à n fois ${times}. Enfin, dire n.`,
      ASK,
      'mettre [n v] à (réponse)',
      `si <(n) ${side === 'inférieur' ? '<' : '>'} (${limit})> alors`,
      `ajouter (${add}) à [n v]`,
      'sinon',
      `mettre [n v] à ((n) * (${times}))`,
      'fin',
      'dire (n)',
    );

  const polygonScript = ({ sides }) =>
    script(
      `Baisser le stylo. Répéter ${sides} fois : avancer de 50 pas, tourner à droite d'un nombre de degrés à trouver.`,
      PEN_DOWN,
      `répéter (${sides}) fois`,
      'avancer de (50) pas',
      'tourner droite de [?] degrés',
      'fin',
    );

  const twoKeys = ({ add, times }) =>
    script(
      `Mettre score à 0. Quand la touche A est pressée : ajouter ${add} à score. Quand la touche B est pressée : mettre score à score fois ${times}.`,
      'mettre [score v] à (0)',
      '',
      'quand la touche [a v] est pressée',
      `ajouter (${add}) à [score v]`,
      '',
      'quand la touche [b v] est pressée',
      `mettre [score v] à ((score) * (${times}))`,
    );

  const twoOperations = ({ add, times, first }) => {
    const inOrder = (sum, product) => (first === 'somme' ? [sum, product] : [product, sum]);
    return script(
      `Demander un nombre, mettre x à réponse, ${inOrder(`ajouter ${spoken(add)} à x`, `mettre x à ${times} fois x`).join(', ')}, dire x.`,
      ASK,
      'mettre [x v] à (réponse)',
      ...inOrder(`ajouter (${add}) à [x v]`, `mettre [x v] à ((${times}) * (x))`),
      'dire (x)',
    );
  };

  const tide = ({ peak, swing, level, half }) =>
    graph(
      `La hauteur d'eau monte jusqu'à ${4 + swing} m à ${peak} h, puis descend jusqu'à ${4 - swing} m à ${peak + 6} h. Elle vaut ${level} m à ${peak - half} h et à ${peak + half} h.`,
      { x: [0, 12], y: [0, 8], xTicks: 2, yTicks: 2, xTitle: 'Heure (h)', yTitle: "Hauteur d'eau (m)" },
      (g) => g.plot((t) => 4 + swing * Math.sin(((t - (peak - 3)) * Math.PI) / 6), { from: 0, to: 12 }),
    );

  const spring = ({ rest, step }) =>
    graph(
      `Une droite passe par ${rest} cm pour 0 kg, ${rest + step} cm pour 2 kg et ${rest + 2 * step} cm pour 4 kg.`,
      { x: [0, 5], y: [0, rest + 3 * step, step], yTicks: step, xTitle: 'Masse (kg)', yTitle: 'Longueur (cm)' },
      (g) => {
        g.plot((m) => rest + (step / 2) * m, { from: 0 });
        g.scatter([
          [0, rest],
          [2, rest + step],
          [4, rest + 2 * step],
        ]);
      },
    );

  const runningTotal = ({ k, step }) =>
    script(
      `Mettre total à 0, mettre k à ${k}. Répéter 3 fois : ajouter k à total, ajouter ${spoken(step)} à k. Après la boucle, dire total.`,
      'mettre [total v] à (0)',
      `mettre [k v] à (${k})`,
      'répéter (3) fois',
      'ajouter (k) à [total v]',
      `ajouter (${step}) à [k v]`,
      'fin',
      'dire (total)',
    );

  const unknownInput = ({ a, b }) =>
    script(
      `Demander un nombre, mettre x à réponse fois ${a}, ajouter moins ${b} à x, ajouter réponse à x, dire x.`,
      ASK,
      `mettre [x v] à ((réponse) * (${a}))`,
      `ajouter (-${b}) à [x v]`,
      'ajouter (réponse) à [x v]',
      'dire (x)',
    );

  const piggyBank = ({ start, step, goal }) =>
    script(
      `Mettre somme à ${start}, mettre semaines à 0. Répéter jusqu'à ce que somme soit strictement supérieure à ${goal} : ajouter ${step} à somme, ajouter 1 à semaines. Après la boucle, dire semaines.`,
      `mettre [somme v] à (${start})`,
      'mettre [semaines v] à (0)',
      `répéter jusqu'à ce que <(somme) > (${goal})>`,
      `ajouter (${step}) à [somme v]`,
      'ajouter (1) à [semaines v]',
      'fin',
      'dire (semaines)',
    );

  const spaceBar = ({ start, limit, drop }) =>
    script(
      `Mettre n à ${start}. Second script, quand la touche espace est pressée : si n est strictement supérieur à ${limit}, ajouter moins ${drop} à n ; sinon, mettre n à n fois 2.`,
      `mettre [n v] à (${start})`,
      '',
      'quand la touche [espace v] est pressée',
      `si <(n) > (${limit})> alors`,
      `ajouter (-${drop}) à [n v]`,
      'sinon',
      'mettre [n v] à ((n) * (2))',
      'fin',
    );

  const frieze = ({ sides, side, gap }) => {
    const period = side + gap;
    const top = (x) =>
      sides === 3
        ? [polar([x, 0], side, 60)]
        : [
            [x + side, side],
            [x, side],
          ];
    return plane(
      `Trois ${{ 3: 'triangles équilatéraux', 4: 'carrés' }[sides]} de ${side} pas de côté, alignés et séparés de ${gap} pas. D est le sommet ${sides === 3 ? 'de gauche' : 'en bas à gauche'} du premier.`,
      (g) => {
        for (const x of [0, period, 2 * period]) g.polygon([[x, 0], [x + side, 0], ...top(x)], { fill: 'teal' });
        g.point('D', [0, 0]);
        g.dimension([0, 0], [side, 0], { label: `${side} pas`, offset: -12 });
        g.dimension([period + side, 0], [2 * period, 0], { label: `${gap} pas`, offset: -12 });
      },
    );
  };

  const friezeScript = ({ sides, side }) =>
    script(
      `Répéter 3 fois tout ce qui suit. Baisser le stylo. Répéter ${sides} fois : avancer de ${side} pas, tourner à gauche de A degrés. Après cette petite boucle, relever le stylo et avancer de B pas.`,
      'répéter (3) fois',
      PEN_DOWN,
      `répéter (${sides}) fois`,
      `avancer de (${side}) pas`,
      'tourner gauche de [A] degrés',
      'fin',
      'relever le stylo',
      'avancer de [B] pas',
      'fin',
    );

  const growingSquares = ({ start, turns, step }) =>
    script(
      `Baisser le stylo, mettre côté à ${start}. Répéter ${turns} fois tout ce qui suit. Répéter 4 fois : avancer de côté pas, tourner à gauche de 90 degrés. Après cette petite boucle, ajouter ${step} à côté.`,
      PEN_DOWN,
      `mettre [côté v] à (${start})`,
      `répéter (${turns}) fois`,
      'répéter (4) fois',
      'avancer de (côté) pas',
      'tourner gauche de (90) degrés',
      'fin',
      `ajouter (${step}) à [côté v]`,
      'fin',
    );

  return {
    arrosoir: graph(
      "Cinq points alignés, de 4 litres à 0 minute jusqu'à 12 litres à 4 minutes.",
      { x: [0, 5], y: [0, 14, 2], xTitle: 'Durée (min)', yTitle: 'Volume (L)' },
      (g) =>
        g.scatter(
          [0, 1, 2, 3, 4].map((t) => [t, 4 + 2 * t]),
          { join: true },
        ),
    ),
    'aire-carre': graph(
      "La courbe de l'aire d'un carré. Des pointillés relient 2 cm à 4 cm², et 12 cm² à environ 3,5 cm.",
      { x: [0, 4.5, 0.5], y: [0, 18, 2], xTicks: 1, yTicks: 4, xTitle: 'Côté (cm)', yTitle: 'Aire (cm²)' },
      (g) => {
        g.plot((c) => c * c, { from: 0 });
        g.guide([2, 4]);
        g.guide([Math.sqrt(12), 12]);
      },
    ),
    'mettre-ajouter': script(
      'Mettre score à 5, ajouter 3 à score, mettre score à 2, dire score.',
      'mettre [score v] à (5)',
      'ajouter (3) à [score v]',
      'mettre [score v] à (2)',
      'dire (score)',
    ),
    'programme-calcul': script(
      'Demander un nombre, mettre x à réponse, ajouter moins 2 à x, mettre x à x fois 5, dire x.',
      ASK,
      'mettre [x v] à (réponse)',
      'ajouter (-2) à [x v]',
      'mettre [x v] à ((x) * (5))',
      'dire (x)',
    ),
    'deux-boucles': script(
      "Mettre n à 1. Répéter 3 fois : mettre n à n fois 2. Ensuite, répéter jusqu'à ce que n soit strictement supérieur à 20 : ajouter 6 à n. Enfin, dire n.",
      'mettre [n v] à (1)',
      'répéter (3) fois',
      'mettre [n v] à ((n) * (2))',
      'fin',
      "répéter jusqu'à ce que <(n) > (20)>",
      'ajouter (6) à [n v]',
      'fin',
      'dire (n)',
    ),
    vies: script(
      'Mettre vies à 3. Second script, quand la touche espace est pressée : ajouter moins 1 à vies ; si vies est strictement supérieur à 0, dire Encore, sinon dire Perdu.',
      'mettre [vies v] à (3)',
      '',
      'quand la touche [espace v] est pressée',
      'ajouter (-1) à [vies v]',
      'si <(vies) > (0)> alors',
      'dire [Encore !]',
      'sinon',
      'dire [Perdu !]',
      'fin',
    ),
    virage: plane(
      "Un triangle équilatéral dont la base est prolongée en pointillés. L'angle intérieur mesure 60° ; le virage, entre le prolongement et le côté suivant, mesure 120°.",
      { height: 200 },
      (g) => {
        const [A, B, C] = walk([4, 4], 120);
        g.polygon([A, B, C], { ticks: 1 });
        g.vector(A, [1.3, 0], { color: 'teal', bold: true });
        g.segment(B, [6.5, 0], { dashed: true });
        g.angle(A, B, C, { label: '60°', color: 'blue' });
        g.angle([6.5, 0], B, C, { label: '120°', color: 'orange', arrow: true, radius: 32 });
      },
    ),
    pentagone: plane(
      'Un pentagone régulier de 70 pas de côté. Le point D est le sommet en bas à gauche.',
      { height: 180 },
      (g) => {
        g.polygon(walk([70, 70, 70, 70], 72), { fill: 'teal', ticks: 1, labels: [null, '70 pas', null, null, null] });
        g.point('D', [0, 0]);
        g.vector([0, 0], [24, 0], { color: 'orange', bold: true });
      },
    ),
    'script-pentagone': script(
      'Baisser le stylo. Répéter 5 fois : avancer de 70 pas, tourner à gauche de 72 degrés.',
      PEN_DOWN,
      'répéter (5) fois',
      'avancer de (70) pas',
      'tourner gauche de (72) degrés',
      'fin',
    ),

    'deux-variables': script(
      'Mettre a à 4, mettre b à a fois 3, ajouter 6 à a, mettre b à b moins a.',
      'mettre [a v] à (4)',
      'mettre [b v] à ((a) * (3))',
      'ajouter (6) à [a v]',
      'mettre [b v] à ((b) - (a))',
    ),
    the: graph(
      'Une courbe descend en passant par 100 degrés à 0 minute, 60 à 10 minutes, 40 à 20 minutes et 30 à 30 minutes.',
      { x: [0, 40, 5], y: [0, 110, 10], xTicks: 10, yTicks: 20, xTitle: 'Temps (min)', yTitle: 'Température (°C)' },
      (g) => g.plot((t) => 20 + 80 * 2 ** (-t / 10), { from: 0 }),
    ),
    'aire-douze': graph(
      'Les cinq points du tableau sont sur une courbe qui descend de moins en moins vite.',
      { x: [0, 7], y: [0, 14, 2], equal: false, xTitle: '$x$', yTitle: '$y$' },
      (g) => {
        g.plot((x) => 12 / x, { from: 1, to: 6 });
        g.scatter([1, 2, 3, 4, 6].map((x) => [x, 12 / x]));
      },
    ),
    'tarif-groupe': script(
      'Demander le nombre de personnes. Si réponse est strictement supérieur à 10, dire réponse fois 5, plus 8. Sinon, dire réponse fois 7.',
      'demander [Combien ?] et attendre',
      'si <(réponse) > (10)> alors',
      'dire (((réponse) * (5)) + (8))',
      'sinon',
      'dire ((réponse) * (7))',
      'fin',
    ),
    losange: plane(
      "Un losange de 80 pas de côté. L'angle en D, en bas à gauche, mesure 50° ; l'angle en bas à droite mesure 130°.",
      (g) => {
        const [D, E, F] = walk([80, 80], 50);
        const G = polar(D, 80, 50);
        g.polygon([D, E, F, G], { ticks: 1, labels: ['80 pas', null, null, null] });
        g.point('D', D);
        g.angle(E, D, G, '50°');
        g.angle(D, E, F, { label: '130°', color: 'blue' });
      },
    ),
    'script-losange': script(
      'Baisser le stylo. Répéter A fois : avancer de 80 pas, tourner à gauche de B degrés, avancer de 80 pas, tourner à gauche de C degrés.',
      PEN_DOWN,
      'répéter [A] fois',
      'avancer de (80) pas',
      'tourner gauche de [B] degrés',
      'avancer de (80) pas',
      'tourner gauche de [C] degrés',
      'fin',
    ),
    'retrouver-depart': script(
      'Demander un nombre, mettre x à réponse plus 3, mettre x à x fois 4, mettre x à x moins réponse, dire x.',
      ASK,
      'mettre [x v] à ((réponse) + (3))',
      'mettre [x v] à ((x) * (4))',
      'mettre [x v] à ((x) - (réponse))',
      'dire (x)',
    ),
    bougies: graph(
      'Deux segments descendent : A de 24 cm à 0 en 6 heures, B de 15 cm à 0 en 10 heures. Ils se coupent entre 3 et 4 heures.',
      { x: [0, 11], y: [0, 27, 3], xTicks: 2, yTicks: 6, xTitle: 'Durée (h)', yTitle: 'Hauteur (cm)' },
      (g) => {
        g.plot((t) => 24 - 4 * t, { from: 0, to: 6, color: 'orange' });
        g.plot((t) => 15 - 1.5 * t, { from: 0, to: 10, color: 'blue' });
        g.text([1.6, 20], 'A', { color: 'orange' });
        g.text([7.6, 5.6], 'B', { color: 'blue' });
        g.guide([3.6, 9.6]);
      },
    ),
    spirale: plane(
      'Une spirale à angles droits part de D. Ses segments mesurent 2, 3, 4, 5, 6, 7 et 8 carreaux.',
      { grid: [-5, 5, -3, 6] },
      (g) => {
        g.path(walk([2, 3, 4, 5, 6, 7, 8], 90), { color: 'teal', bold: true });
        g.point('D', [0, 0], { mark: 'dot' });
      },
    ),
    'script-spirale': script(
      'Baisser le stylo, mettre longueur à A. Répéter B fois : avancer de longueur pas, tourner à gauche de 90 degrés, ajouter C à longueur.',
      PEN_DOWN,
      'mettre [longueur v] à [A]',
      'répéter [B] fois',
      'avancer de (longueur) pas',
      'tourner gauche de (90) degrés',
      'ajouter [C] à [longueur v]',
      'fin',
    ),

    drone: drone({
      stops: [
        [2, 4],
        [4, 6],
        [7, 8],
      ],
      step: 2,
    }),
    drones: drone,
    points: setAndAdd({
      blocks: [
        ['mettre', 10],
        ['mettre', 4],
        ['ajouter', 3],
      ],
    }),
    affectations: setAndAdd,
    'boucle-simple': loop({ start: 2, turns: 4, step: 5 }),
    boucles: loop,
    condition: branch({ side: 'inférieur', limit: 8, add: 2, times: 3 }),
    conditions: branch,
    'script-hexagone': polygonScript({ sides: 6 }),
    polygones: polygonScript,
    touches: twoKeys({ add: 4, times: 2 }),
    'deux-touches': twoKeys,
    expression: twoOperations({ add: 7, times: 2, first: 'somme' }),
    expressions: twoOperations,

    maree: tide({ peak: 5, swing: 3, level: 4, half: 3 }),
    marees: tide,
    ressort: spring({ rest: 6, step: 3 }),
    ressorts: spring,
    'variables-croisees': runningTotal({ k: 3, step: 2 }),
    totaux: runningTotal,
    'nombre-saisi': unknownInput({ a: 3, b: 10 }),
    saisies: unknownInput,
    tirelire: piggyBank({ start: 20, step: 8, goal: 60 }),
    tirelires: piggyBank,
    appuis: spaceBar({ start: 3, limit: 10, drop: 7 }),
    'barres-espace': spaceBar,
    frise: frieze({ sides: 3, side: 40, gap: 20 }),
    'frise-carres': frieze({ sides: 4, side: 50, gap: 25 }),
    'frise-espacee': frieze({ sides: 3, side: 45, gap: 35 }),
    'script-frise': friezeScript({ sides: 3, side: 40 }),
    'scripts-frise': friezeScript,
    'script-carres': growingSquares({ start: 30, turns: 4, step: 15 }),
    'scripts-carres': growingSquares,
  };
};
