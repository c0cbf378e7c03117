export default ({ graph, scratch }) => {
  const curve = (alt, x, y, xTitle, yTitle, draw, more) =>
    graph(alt, { x, y, xTitle, yTitle, equal: false, height: 220, ...more }, draw);
  const joined = (points) => (g) => g.path(points, { color: 'teal', bold: true });
  const asks = (says, block) =>
    scratch(`Le programme demande un nombre, puis dit ${says}.`, `demander [Nombre ?] et attendre\ndire ${block}`);
  const draws = (alt, script) => scratch(alt, `stylo en position d'écriture\n${script}`);
  const flight = ({ up, high, flat }) =>
    curve(
      `Un carreau vaut 10 sur chaque axe. Le temps, en secondes, est en abscisse ; la hauteur, en mètres, est en ordonnée. La ligne part de l’origine et monte jusqu’au point situé ${up} ${up > 1 ? 'carreaux' : 'carreau'} à droite et ${high} plus haut. Elle reste horizontale sur ${flat} carreaux, puis rejoint l’axe horizontal un carreau plus loin.`,
      [0, 10 * (up + flat + 2), 10],
      [0, 10 * (high + 1), 10],
      'Temps (s)',
      'Hauteur (m)',
      joined([
        [0, 0],
        [10 * up, 10 * high],
        [10 * (up + flat), 10 * high],
        [10 * (up + flat + 1), 0],
      ]),
    );
  const sumTimes = ({ a, k }) => asks(`le bloc « réponse plus ${a} », fois ${k}`, `(((réponse) + (${a})) * (${k}))`);
  const straightWalk = ({ n, a, b }) =>
    scratch(
      `Répéter ${n} fois : avancer de ${a} pas. Après la boucle : avancer de ${b} pas.`,
      `répéter (${n}) fois\navancer de (${a}) pas\nfin\navancer de (${b}) pas`,
    );
  const polygonScript = ({ n }) =>
    draws(
      `Répéter ${n} fois : avancer de 40 pas, tourner à droite d’un angle à compléter.`,
      `répéter (${n}) fois\navancer de (40) pas\ntourner droite de () degrés\nfin`,
    );
  const tide = ({ level, top, from, to, first, last }) => {
    const peak = (from + to) / 2;
    const readings = [
      [0, first],
      [from, level],
      [peak, top],
      [to, level],
      [12, last],
    ];
    return curve(
      `La courbe monte de 0 h à ${peak} h, puis descend jusqu’à 12 h. La hauteur d’eau vaut ${readings.map(([hour, depth]) => `${depth} m à ${hour} h`).join(', ')}.`,
      [0, 12],
      [0, 8],
      'Heure',
      'Hauteur d’eau (m)',
      (g) => g.spline(readings),
    );
  };
  const ride = ({ out, back, end }) =>
    curve(
      `La distance part de 0 km, monte à ${out} km à 10 minutes, redescend à ${back} km à 20 minutes, y reste jusqu’à 25 minutes, puis monte à ${end} km à 50 minutes.`,
      [0, 55, 5],
      [0, 7],
      'Temps (min)',
      'Distance (km)',
      joined([
        [0, 0],
        [10, out],
        [20, back],
        [25, back],
        [50, end],
      ]),
      { xTicks: 10 },
    );
  const threeBlocks = ({ a, b }) =>
    asks(
      `le bloc « réponse plus ${a} », fois le bloc « réponse moins ${b} »`,
      `(((réponse) + (${a})) * ((réponse) - (${b})))`,
    );
  const outline = ({ first, n, a, b }) => {
    const turn = 180 / n;
    return draws(
      `Avancer de ${first} pas. Puis répéter ${n} fois : avancer de ${a} pas, tourner de ${turn} degrés, avancer de ${b} pas, tourner de ${turn} degrés.`,
      `avancer de (${first}) pas\nrépéter (${n}) fois\navancer de (${a}) pas\ntourner droite de (${turn}) degrés\navancer de (${b}) pas\ntourner droite de (${turn}) degrés\nfin`,
    );
  };
  const loopToSet = ({ a, b, last }) =>
    scratch(
      `Répéter un nombre de fois à compléter : avancer de ${a} pas, attendre, avancer de ${b} pas. Après la boucle : avancer de ${last} pas.`,
      `répéter () fois\navancer de (${a}) pas\nattendre (1) secondes\navancer de (${b}) pas\nfin\navancer de (${last}) pas`,
    );

  return {
    bambou: curve(
      'Quatre points alignés : 10 cm à 0 jour, 20 cm à 2 jours, 30 cm à 4 jours et 40 cm à 6 jours.',
      [0, 7],
      [0, 50, 10],
      'Jours',
      'Hauteur (cm)',
      (g) => {
        g.scatter(
          [0, 2, 4, 6].map((day) => [day, 10 + 5 * day]),
          { join: true },
        );
        g.guide([4, 30]);
      },
    ),
    the: curve(
      'La température part de 80 degrés et baisse de plus en plus lentement. Elle vaut 40 degrés à 20 minutes.',
      [0, 50, 10],
      [0, 90, 10],
      'Temps (min)',
      'Température (°C)',
      (g) => {
        g.plot((t) => 20 + 60 / 3 ** (t / 20));
        g.guide([20, 40]);
      },
      { yTicks: 20 },
    ),
    promenade: curve(
      'La distance monte à 2 km en 20 minutes, reste la même jusqu’à 30 minutes, puis revient à zéro à 40 minutes.',
      [0, 45, 5],
      [0, 3],
      'Temps (min)',
      'Distance (km)',
      joined([
        [0, 0],
        [20, 2],
        [30, 2],
        [40, 0],
      ]),
      { xTicks: 10 },
    ),
    'code-bambou': asks('10 plus le bloc « 5 fois réponse »', '((10) + ((5) * (réponse)))'),
    'code-prevoir': asks('le bloc « réponse moins 2 », fois 7', '(((réponse) - (2)) * (7))'),
    'code-carre': draws(
      'Répéter 4 fois : avancer de 50 pas, tourner à droite de 90 degrés. Après la boucle : avancer de 20 pas.',
      'répéter (4) fois\navancer de (50) pas\ntourner droite de (90) degrés\nfin\navancer de (20) pas',
    ),
    bain: curve(
      'Une ligne part de l’origine, monte régulièrement jusqu’à 120 litres à 8 minutes, reste horizontale jusqu’à 16 minutes, puis descend à zéro à 20 minutes.',
      [0, 22, 2],
      [0, 140, 20],
      'Temps (min)',
      'Volume (L)',
      joined([
        [0, 0],
        [8, 120],
        [16, 120],
        [20, 0],
      ]),
      { xTicks: 4 },
    ),
    'code-essais': asks('le bloc « réponse fois 4 », moins 3', '(((réponse) * (4)) - (3))'),
    arrosoir: curve(
      'Les points sont alignés, de 24 litres à 0 jour jusqu’à 0 litre à 8 jours.',
      [0, 9],
      [0, 27, 3],
      'Jours',
      'Volume (L)',
      (g) => {
        g.plot((day) => 24 - 3 * day, { to: 8, dashed: true });
        g.scatter([0, 2, 4, 6].map((day) => [day, 24 - 3 * day]));
      },
      { yTicks: 6 },
    ),
    'code-fahrenheit': asks('le bloc « réponse plus 32 », fois 1,8', '(((réponse) + (32)) * (1.8))'),
    'code-corrige': asks('le bloc « réponse fois 1,8 », plus 32', '(((réponse) * (1.8)) + (32))'),
    'code-escalier': draws(
      'Répéter 5 fois : avancer de 30 pas, tourner à gauche de 90 degrés, avancer de 20 pas, tourner à droite de 90 degrés.',
      'répéter (5) fois\navancer de (30) pas\ntourner gauche de (90) degrés\navancer de (20) pas\ntourner droite de (90) degrés\nfin',
    ),
    'lievre-tortue': curve(
      'La tortue avance régulièrement jusqu’à 600 m en 60 minutes. Le lièvre est à 400 m à 10 minutes, encore à 400 m à 60 minutes, et à 600 m à 65 minutes.',
      [0, 70, 5],
      [0, 700, 100],
      'Temps (min)',
      'Distance (m)',
      (g) => {
        g.path(
          [
            [0, 0],
            [60, 600],
          ],
          { color: 'teal', bold: true },
        );
        g.path(
          [
            [0, 0],
            [10, 400],
            [60, 400],
            [65, 600],
          ],
          { color: 'orange', bold: true },
        );
        g.text([20, 400], 'lièvre', { at: 'n', color: 'orange' });
        g.text([25, 250], 'tortue', { at: 'se', color: 'teal' });
      },
      { xTicks: 10 },
    ),
    aires: curve(
      'Cinq points, d’abscisses 1 à 5 et d’ordonnées 5, 8, 9, 8 et 5.',
      [0, 6],
      [0, 10],
      '$x$ (m)',
      'Aire (m²)',
      (g) => g.scatter([1, 2, 3, 4, 5].map((x) => [x, x * (6 - x)])),
      { yTicks: 2 },
    ),
    drone: flight({ up: 2, high: 4, flat: 3 }),
    'code-somme-produit': sumTimes({ a: 5, k: 3 }),
    'code-difference': asks('20 moins le bloc « 2 fois réponse »', '((20) - ((2) * (réponse)))'),
    'code-ligne': straightWalk({ n: 4, a: 10, b: 30 }),
    'code-octogone': polygonScript({ n: 8 }),
    port: curve(
      'La courbe monte de 0 h à 6 h, puis descend jusqu’à 12 h. La hauteur d’eau vaut 1 m à 0 h, 4 m à 3 h, 7 m à 6 h, 4 m à 9 h et 1 m à 12 h.',
      [0, 12],
      [0, 8],
      'Heure',
      'Hauteur d’eau (m)',
      (g) => g.plot((hour) => 4 - 3 * Math.cos((Math.PI * hour) / 6)),
    ),
    oubli: ride({ out: 2, back: 0, end: 6 }),
    'code-trois-blocs': threeBlocks({ a: 2, b: 2 }),
    'code-rectangle': outline({ first: 25, n: 2, a: 80, b: 40 }),
    'code-a-regler': loopToSet({ a: 15, b: 10, last: 50 }),
    vols: flight,
    codes: ({ says, block }) => asks(says, block),
    'codes-somme-produit': sumTimes,
    'codes-ligne': straightWalk,
    'codes-polygone': polygonScript,
    marees: tide,
    trajets: ride,
    'codes-trois-blocs': threeBlocks,
    'codes-contour': outline,
    'codes-a-regler': loopToSet,
  };
};
