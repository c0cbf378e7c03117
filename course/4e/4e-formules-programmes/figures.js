const FLAG = 'quand le drapeau vert pressé';
const ASK = 'demander [Un nombre ?] et attendre';
const PEN_DOWN = "stylo en position d'écriture";

export default ({ plane, graph, scratch, polar }) => {
  /** A script started by the green flag; its text alternative reads the blocks out. */
  const script = (alt, ...blocks) => scratch(`Script lancé par le drapeau vert. ${alt}`, [FLAG, ...blocks].join('\n'));

  /** The corners met by a sprite that leaves the origin rightwards and turns left after each length. */
  const walk = (lengths, turn) =>
    lengths.reduce((path, length, i) => [...path, polar(path[i], length, i * turn)], [[0, 0]]);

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

    drone: graph(
      'Une courbe passe par 0 m à 0 seconde, 4 m à 2 secondes, 6 m à 4 secondes et 8 m à 7 secondes.',
      { x: [0, 8], y: [0, 10, 2], yTicks: 2, equal: false, xTitle: 'Temps (s)', yTitle: 'Hauteur (m)' },
      (g) =>
        g.spline([
          [0, 0],
          [2, 4],
          [4, 6],
          [7, 8],
          [8, 7.6],
        ]),
    ),
    points: script(
      'Mettre points à 10, mettre points à 4, ajouter 3 à points.',
      'mettre [points v] à (10)',
      'mettre [points v] à (4)',
      'ajouter (3) à [points v]',
    ),
    'boucle-simple': script(
      'Mettre n à 2. Répéter 4 fois : ajouter 5 à n. Après la boucle, dire n.',
      'mettre [n v] à (2)',
      'répéter (4) fois',
      'ajouter (5) à [n v]',
      'fin',
      'dire (n)',
    ),
    condition: script(
      'Demander un nombre, mettre n à réponse. Si n est strictement inférieur à 8, ajouter 2 à n ; sinon, mettre n à n fois 3. Enfin, dire n.',
      ASK,
      'mettre [n v] à (réponse)',
      'si <(n) < (8)> alors',
      'ajouter (2) à [n v]',
      'sinon',
      'mettre [n v] à ((n) * (3))',
      'fin',
      'dire (n)',
    ),
    'script-hexagone': script(
      "Baisser le stylo. Répéter 6 fois : avancer de 50 pas, tourner à droite d'un nombre de degrés à trouver.",
      PEN_DOWN,
      'répéter (6) fois',
      'avancer de (50) pas',
      'tourner droite de [?] degrés',
      'fin',
    ),
    touches: script(
      'Mettre score à 0. Quand la touche A est pressée : ajouter 4 à score. Quand la touche B est pressée : mettre score à score fois 2.',
      'mettre [score v] à (0)',
      '',
      'quand la touche [a v] est pressée',
      'ajouter (4) à [score v]',
      '',
      'quand la touche [b v] est pressée',
      'mettre [score v] à ((score) * (2))',
    ),
    expression: script(
      'Demander un nombre, mettre x à réponse, ajouter 7 à x, mettre x à 2 fois x, dire x.',
      ASK,
      'mettre [x v] à (réponse)',
      'ajouter (7) à [x v]',
      'mettre [x v] à ((2) * (x))',
      'dire (x)',
    ),

    maree: graph(
      "La hauteur d'eau monte jusqu'à 7 m à 5 h, puis descend jusqu'à 1 m à 11 h. Elle vaut 4 m à 2 h et à 8 h.",
      { x: [0, 12], y: [0, 8], xTicks: 2, yTicks: 2, xTitle: 'Heure (h)', yTitle: "Hauteur d'eau (m)" },
      (g) => g.plot((t) => 4 + 3 * Math.sin(((t - 2) * Math.PI) / 6), { from: 0, to: 12 }),
    ),
    ressort: graph(
      'Une droite passe par 6 cm pour 0 kg, 9 cm pour 2 kg et 12 cm pour 4 kg.',
      { x: [0, 5], y: [0, 15, 3], yTicks: 3, xTitle: 'Masse (kg)', yTitle: 'Longueur (cm)' },
      (g) => {
        g.plot((m) => 6 + 1.5 * m, { from: 0 });
        g.scatter([
          [0, 6],
          [2, 9],
          [4, 12],
        ]);
      },
    ),
    'variables-croisees': script(
      'Mettre total à 0, mettre k à 3. Répéter 3 fois : ajouter k à total, ajouter 2 à k. Après la boucle, dire total.',
      'mettre [total v] à (0)',
      'mettre [k v] à (3)',
      'répéter (3) fois',
      'ajouter (k) à [total v]',
      'ajouter (2) à [k v]',
      'fin',
      'dire (total)',
    ),
    'nombre-saisi': script(
      'Demander un nombre, mettre x à réponse fois 3, ajouter moins 10 à x, ajouter réponse à x, dire x.',
      ASK,
      'mettre [x v] à ((réponse) * (3))',
      'ajouter (-10) à [x v]',
      'ajouter (réponse) à [x v]',
      'dire (x)',
    ),
    tirelire: script(
      "Mettre somme à 20, mettre semaines à 0. Répéter jusqu'à ce que somme soit strictement supérieure à 60 : ajouter 8 à somme, ajouter 1 à semaines. Après la boucle, dire semaines.",
      'mettre [somme v] à (20)',
      'mettre [semaines v] à (0)',
      "répéter jusqu'à ce que <(somme) > (60)>",
      'ajouter (8) à [somme v]',
      'ajouter (1) à [semaines v]',
      'fin',
      'dire (semaines)',
    ),
    appuis: script(
      'Mettre n à 3. Second script, quand la touche espace est pressée : si n est strictement supérieur à 10, ajouter moins 7 à n ; sinon, mettre n à n fois 2.',
      'mettre [n v] à (3)',
      '',
      'quand la touche [espace v] est pressée',
      'si <(n) > (10)> alors',
      'ajouter (-7) à [n v]',
      'sinon',
      'mettre [n v] à ((n) * (2))',
      'fin',
    ),
    frise: plane(
      'Trois triangles équilatéraux de 40 pas de côté, alignés et séparés de 20 pas. D est le sommet de gauche du premier.',
      (g) => {
        for (const x of [0, 60, 120]) g.polygon([[x, 0], [x + 40, 0], polar([x, 0], 40, 60)], { fill: 'teal' });
        g.point('D', [0, 0]);
        g.dimension([0, 0], [40, 0], { label: '40 pas', offset: -12 });
        g.dimension([100, 0], [120, 0], { label: '20 pas', offset: -12 });
      },
    ),
    'script-frise': script(
      'Répéter 3 fois tout ce qui suit. Baisser le stylo. Répéter 3 fois : avancer de 40 pas, tourner à gauche de A degrés. Après cette petite boucle, relever le stylo et avancer de B pas.',
      'répéter (3) fois',
      PEN_DOWN,
      'répéter (3) fois',
      'avancer de (40) pas',
      'tourner gauche de [A] degrés',
      'fin',
      'relever le stylo',
      'avancer de [B] pas',
      'fin',
    ),
    'script-carres': script(
      'Baisser le stylo, mettre côté à 30. Répéter 4 fois tout ce qui suit. Répéter 4 fois : avancer de côté pas, tourner à gauche de 90 degrés. Après cette petite boucle, ajouter 15 à côté.',
      PEN_DOWN,
      'mettre [côté v] à (30)',
      'répéter (4) fois',
      'répéter (4) fois',
      'avancer de (côté) pas',
      'tourner gauche de (90) degrés',
      'fin',
      'ajouter (15) à [côté v]',
      'fin',
    ),
  };
};
