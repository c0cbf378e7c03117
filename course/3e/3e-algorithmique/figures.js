const FLAG = 'quand le drapeau vert pressé';
const ASK = 'demander [Un nombre ?] et attendre';
const PEN_DOWN = "stylo en position d'écriture";
const PEN_UP = 'relever le stylo';
const NEXT_SCRIPT = '';

const set = (name, value) => `mettre [${name} v] à (${value})`;
const add = (value, name) => `ajouter (${value}) à [${name} v]`;
const say = (value) => `dire (${value})`;
/** An input: a capital letter or a question mark is a blank for the pupil to fill. */
const slot = (value) => (/^[A-Z?]$/.test(value) ? `[${value}]` : `(${value})`);
const forward = (steps) => `avancer de ${slot(steps)} pas`;
const left = (angle) => `tourner gauche de ${slot(angle)} degrés`;
const right = (angle) => `tourner droite de ${slot(angle)} degrés`;
const quarterTurn = (side) => (side === 'gauche' ? left(90) : right(90));
const goTo = (x, y) => `aller à x: (${x}) y: (${y})`;
const face = (direction) => `s'orienter à (${direction})`;
const repeat = (times, ...body) => [`répéter ${slot(times)} fois`, ...body, 'fin'];
const until = (condition, ...body) => [`répéter jusqu'à ce que <${condition}>`, ...body, 'fin'];
const when = (condition, yes, no) => [`si <${condition}> alors`, yes, no ? ['sinon', no] : [], 'fin'];
const squareBlock = ['définir carré (côté)', PEN_DOWN, repeat(4, forward('côté'), left(90)), PEN_UP, NEXT_SCRIPT];

const SPOKEN = [
  [FLAG, 'Quand le drapeau vert est cliqué'],
  [/ v\]/g, ''],
  [/\(-(?=\d)/g, 'moins '],
  [/ \* /g, ' fois '],
  [/ \/ /g, ' divisé par '],
  [/ \+ /g, ' plus '],
  [/ - /g, ' moins '],
  [/ > /g, ' est strictement supérieur à '],
  [/ < /g, ' est strictement inférieur à '],
  [/ = /g, ' est égal à '],
  [/(jusqu'à ce que .*) est /, '$1 soit '],
  [/tourner /, 'tourner à '],
  [/de \[\?\] (\S+)/, "d'un nombre de $1 remplacé par un point d'interrogation"],
  [/ !/, ''],
  [/(\d)\.(\d)/g, '$1,$2'],
  [/[()[\]<>]/g, ''],
];

/** Reads the blocks out, saying where each loop and each test ends. */
function readOut(blocks) {
  const open = [];
  const spoken = blocks.map((block) => {
    if (block === NEXT_SCRIPT) return 'autre script';
    if (block === 'fin') return open.pop();
    if (block.startsWith('répéter')) open.push('fin de la boucle');
    if (block.startsWith('si ')) open.push('fin du test');
    return SPOKEN.reduce((text, [from, to]) => text.replace(from, to), block);
  });
  return `Script. ${spoken.join(' ; ')}.`;
}

export default ({ plane, graph, panels, scratch, polar }) => {
  const script = (...nested) => {
    const blocks = nested.flat(Infinity);
    return scratch(readOut(blocks), blocks.join('\n'));
  };

  /** The corners met from start by a sprite that follows each [length, heading in degrees]. */
  const walk = (start, moves) =>
    moves.reduce((path, [length, heading]) => [...path, polar(path.at(-1), length, heading)], [start]);
  const square = (side, heading) =>
    walk(
      [0, 0],
      [0, 90, 180].map((turn) => [side, heading + turn]),
    );
  const rhombus = (heading) =>
    walk(
      [0, 0],
      [0, 45, 180].map((turn) => [50, heading + turn]),
    );
  const start = (g, at = 'sw') => g.point('D', [0, 0], { mark: 'dot', color: 'orange', at });

  /** Squares that share the corner D, each given as [side, heading]. */
  const fan = (...squares) =>
    plane((g) => {
      for (const [side, heading] of squares) g.polygon(square(side, heading), { color: 'teal' });
      g.point([0, 0], { mark: 'dot', color: 'orange' });
    });

  const addThenMultiply = ({ a, b, k }) => script(FLAG, set('n', a), add(b, 'n'), set('n', `(n) * (${k})`), say('n'));

  const straightMove = ({ x, y, heading, d }) => script(FLAG, goTo(x, y), face(heading), forward(d));

  const stock = ({ first, n, step }) => script(FLAG, set('stock', first), repeat(n, add(step, 'stock')), say('stock'));

  const oneTest = ({ n, limit, b, k }) =>
    script(FLAG, set('n', n), when(`(n) > (${limit})`, add(b, 'n'), set('n', `(n) * (${k})`)), say('n'));

  const nestedSteps = ({ n, m, a, b }) => script(FLAG, repeat(n, repeat(m, forward(a)), forward(b)));

  const threshold = ({ first, k, limit }) =>
    script(FLAG, set('n', first), until(`(n) > (${limit})`, set('n', `(n) * (${k})`)), say('n'));

  const coins = ({ first, gain, bonus }) =>
    script(
      FLAG,
      set('pièces', first),
      NEXT_SCRIPT,
      'quand ce sprite est cliqué',
      add(gain, 'pièces'),
      'envoyer à tous [bonus v]',
      NEXT_SCRIPT,
      'quand je reçois [bonus v]',
      add(bonus, 'pièces'),
    );

  const jumps = ({ a, b, extra }) =>
    script('définir bond (d)', forward('d'), forward(extra), NEXT_SCRIPT, FLAG, `bond (${a})`, `bond (${b})`);

  const shortExpression = ({ b, factor }) =>
    script(FLAG, ASK, set('a', 'réponse'), add(b, 'a'), set('a', `(a) * (${factor})`), say('a'));

  const polygon = ({ n }) => script(FLAG, PEN_DOWN, repeat(n, forward(35), left('?')));

  const twoSums = ({ a, b }) =>
    script(FLAG, set('a', a), set('b', b), repeat(3, set('a', '(a) + (b)'), set('b', '(a) + (b)')), say('b'));

  const growingLoop = ({ k, step, gain }) =>
    script(FLAG, set('n', 0), set('k', k), repeat(3, repeat('k', add(gain, 'n')), add(step, 'k')), say('n'));

  const evenOrOdd = ({ n }) =>
    script(
      FLAG,
      set('n', n),
      set('k', 0),
      until(
        '(n) = (1)',
        when('((n) modulo (2)) = (0)', set('n', '(n) / (2)'), [set('n', '(n) * (3)'), add(1, 'n')]),
        add(1, 'k'),
      ),
      say('k'),
    );

  const twoTests = ({ n, high, b, low, k }) =>
    script(
      FLAG,
      set('n', n),
      when(`(n) > (${high})`, add(b, 'n')),
      when(`(n) < (${low})`, set('n', `(n) * (${k})`), add(1, 'n')),
      say('n'),
    );

  const product = ({ k, p, m }) =>
    script(FLAG, ASK, set('a', `(réponse) * (${k})`), set('b', `(a) + (${p})`), add(m, 'a'), say('(a) * (b)'));

  const bySign = ({ relation, b }) =>
    script(FLAG, ASK, when(`(réponse) ${relation} (0)`, say('(réponse) * (réponse)'), say(`(réponse) + (${b})`)));

  const spiral = ({ x, y, d, side }) =>
    script(FLAG, goTo(x, y), face(90), set('d', d), repeat(4, forward('d'), quarterTurn(side), set('d', '(d) * (2)')));

  const depreciation = ({ cost, rate, limit }) =>
    script(
      FLAG,
      set('prix', cost),
      set('ans', 0),
      until(`(prix) < (${limit})`, set('prix', `(prix) * (${(100 - rate) / 100})`), add(1, 'ans')),
      say('ans'),
    );

  const climber = ({ up, limit, fall }) =>
    script(
      FLAG,
      set('h', 0),
      NEXT_SCRIPT,
      'quand la touche [espace v] est pressée',
      add(up, 'h'),
      when(`(h) > (${limit})`, 'envoyer à tous [chute v]'),
      NEXT_SCRIPT,
      'quand je reçois [chute v]',
      add(-fall, 'h'),
    );

  const friezeScript = ({ n, side }) => script(squareBlock, FLAG, face(90), repeat(n, `carré (${side})`, forward('?')));

  const frieze = ({ n, side, length }) =>
    plane(
      `${n} carrés de ${side} pas de côté, alignés et régulièrement espacés. La frise mesure ${length} pas de long.`,
      (g) => {
        for (let i = 0; i < n; i++)
          g.rect([(i * (length - side)) / (n - 1), 0], side, side, {
            color: 'teal',
            labels: [null, null, i ? null : `${side} pas`, null],
          });
        g.dimension([0, 0], [length, 0], { label: `${length} pas`, offset: -14 });
      },
    );

  const fanScript = ({ first, side, step }) =>
    script(squareBlock, FLAG, face(90), set('c', first), repeat(3, 'carré (c)', quarterTurn(side), add(step, 'c')));

  return {
    'suivre-variables': script(
      FLAG,
      set('a', 3),
      set('b', '(a) + (4)'),
      set('a', '(a) * (b)'),
      set('b', '(a) - (b)'),
      say('b'),
    ),
    'trois-tours': script(FLAG, set('n', 1), repeat(3, set('n', '(n) * (2)'), add(1, 'n')), say('n')),
    imbriquees: script(FLAG, set('n', 0), repeat(2, repeat(3, add(5, 'n')), add(-4, 'n')), say('n')),
    moities: script(
      FLAG,
      set('n', 100),
      set('tours', 0),
      until('(n) < (25)', set('n', '(n) / (2)'), add(1, 'tours')),
      say('tours'),
    ),
    aiguillage: script(
      FLAG,
      ASK,
      set('n', 'réponse'),
      when('(n) > (10)', add(-8, 'n'), set('n', '(n) * (2)')),
      say('n'),
    ),
    message: script(
      FLAG,
      set('buts', 0),
      NEXT_SCRIPT,
      'quand la touche [espace v] est pressée',
      add(1, 'buts'),
      when('(buts) = (3)', 'envoyer à tous [victoire v]'),
      NEXT_SCRIPT,
      'quand je reçois [victoire v]',
      'dire [Gagné !]',
    ),
    orientations: plane(
      "Quatre flèches partent d'un point : 0 vers le haut, 90 vers la droite, 180 vers le bas, moins 90 vers la gauche.",
      { height: 170 },
      (g) => {
        for (const [end, label, at] of [
          [[0, 1], 0, 'n'],
          [[1, 0], 90, 'e'],
          [[0, -1], 180, 's'],
          [[-1, 0], -90, 'w'],
        ]) {
          g.vector([0, 0], end, { color: 'teal', bold: true });
          g.text(end, label, { at });
        }
      },
    ),
    trajet: graph(
      'Le lutin va de (−40 ; −30) à (30 ; −30), puis monte jusqu’à (30 ; 20).',
      { x: [-60, 50, 10], y: [-40, 50, 10], xTicks: 20, yTicks: 20 },
      (g) => {
        g.vector([-40, -30], [30, -30], { color: 'orange', bold: true });
        g.vector([30, -30], [30, 20], { color: 'orange', bold: true });
        g.point([-40, -30], { mark: 'dot', color: 'orange', label: 'départ', at: 's' });
        g.text([30, 20], 'arrivée', { at: 'n', color: 'orange' });
      },
    ),
    'bloc-carre': script(squareBlock, FLAG, face(90), 'carré (30)', forward(50), 'carré (60)'),
    'deux-carres': plane(
      'Un carré de 30 pas de côté, puis, 20 pas plus loin, un carré de 60 pas de côté.',
      { width: 240 },
      (g) => {
        g.rect([0, 0], 30, 30, { color: 'teal', labels: [null, null, '30', null] });
        g.rect([50, 0], 60, 60, { color: 'teal', labels: [null, null, '60', null] });
        g.dimension([0, 0], [50, 0], { label: '50 pas', offset: -14 });
      },
    ),
    'en-expression': script(
      FLAG,
      ASK,
      set('a', '(réponse) + (6)'),
      set('a', '(a) * (réponse)'),
      set('b', '(réponse) * (réponse)'),
      say('(a) - (b)'),
    ),
    'frise-voulue': plane(
      'Quatre triangles équilatéraux de 50 pas de côté, posés côte à côte. D est le sommet de gauche du premier.',
      (g) => {
        for (const x of [0, 50, 100, 150])
          g.polygon(
            walk(
              [x, 0],
              [
                [50, 0],
                [50, 120],
              ],
            ),
            { color: 'teal', labels: [x === 50 ? '50 pas' : null, null, null] },
          );
        start(g);
      },
    ),
    'frise-fausse': script(FLAG, PEN_DOWN, repeat(4, repeat(3, forward(50), left(60))), forward(50)),
    'frise-corrigee': script(FLAG, PEN_DOWN, repeat(4, repeat(3, forward(50), left(120)), forward(50))),

    echange: script(
      FLAG,
      set('a', 5),
      set('b', 2),
      set('a', '(a) + (b)'),
      set('b', '(a) - (b)'),
      set('a', '(a) - (b)'),
    ),
    'triple-moins-un': script(FLAG, set('n', 2), repeat(3, set('n', '(n) * (3)'), add(-1, 'n')), say('n')),
    musee: script(
      FLAG,
      'demander [Ton âge ?] et attendre',
      set('âge', 'réponse'),
      when('<(âge) < (12)> ou <(âge) > (64)>', set('prix', 4), set('prix', 7)),
      say('prix'),
    ),
    algue: script(
      FLAG,
      set('aire', 3),
      set('jours', 0),
      until('(aire) > (100)', set('aire', '(aire) * (2)'), add(1, 'jours')),
      say('jours'),
    ),
    escalier: plane(
      'Un escalier de quatre marches part de D. Chaque marche va de 30 pas vers la droite, puis de 20 pas vers le haut.',
      { width: 240 },
      (g) => {
        const moves = [1, 2, 3, 4].flatMap(() => [
          [30, 0],
          [20, 90],
        ]);
        g.path(walk([0, 0], moves), { color: 'teal', bold: true });
        g.text([15, 0], '30', { at: 's' });
        g.text([30, 10], '20', { at: 'e' });
        start(g, 'w');
      },
    ),
    'script-escalier': script(
      FLAG,
      goTo(-60, -40),
      face(90),
      PEN_DOWN,
      repeat(5, forward(30), left(90), forward(20), left(90)),
    ),
    'jeu-de-de': script(
      FLAG,
      set('score', 0),
      NEXT_SCRIPT,
      'quand ce sprite est cliqué',
      set('d', 'nombre aléatoire entre (1) et (6)'),
      when('(d) > (4)', add(3, 'score'), add(-1, 'score')),
    ),
    'carre-cache': script(
      FLAG,
      ASK,
      set('a', '(réponse) - (5)'),
      set('a', '(a) * (a)'),
      set('b', '(réponse) * (10)'),
      add('b', 'a'),
      say('a'),
    ),
    rosace: plane(
      'Une étoile formée de huit losanges identiques qui ont un sommet commun et font un tour complet. Le premier, coloré, a un côté horizontal de 50 pas.',
      { height: 230 },
      (g) => {
        for (let i = 7; i > 0; i--) g.polygon(rhombus(45 * i), { color: 'teal' });
        g.polygon(rhombus(0), { fill: 'orange' });
        g.point([0, 0], { mark: 'dot' });
      },
    ),
    'script-rosace': script(
      'définir losange',
      repeat(2, forward(50), left('A'), forward(50), left('B')),
      NEXT_SCRIPT,
      FLAG,
      face(90),
      PEN_DOWN,
      repeat(8, 'losange', left('C')),
    ),
    'carres-croissants': script(
      squareBlock,
      FLAG,
      goTo(-200, 0),
      face(90),
      set('c', 20),
      until('(c) > (100)', 'carré (c)', forward('c'), add(20, 'c')),
    ),
    'carres-corrige': plane('Cinq carrés côte à côte, de côtés 20, 40, 60, 80 et 100 pas.', (g) => {
      for (const [x, side] of [
        [0, 20],
        [20, 40],
        [60, 60],
        [120, 80],
        [200, 100],
      ])
        g.rect([x, 0], side, side, { color: 'teal', labels: [`${side}`, null, null, null] });
    }),

    'trois-blocs': addThenMultiply({ a: 6, b: 4, k: 3 }),
    'ajout-produit': addThenMultiply,
    descente: straightMove({ x: -30, y: 20, heading: 180, d: 50 }),
    deplacements: straightMove,
    reserve: stock({ first: 50, n: 4, step: -6 }),
    reserves: stock,
    'une-branche': oneTest({ n: 9, limit: 5, b: -6, k: 10 }),
    branches: oneTest,
    'pas-imbriques': nestedSteps({ n: 3, m: 4, a: 10, b: 5 }),
    'marches-imbriquees': nestedSteps,
    triples: threshold({ first: 1, k: 3, limit: 30 }),
    seuils: threshold,
    bonus: coins({ first: 2, gain: 5, bonus: 1 }),
    pieces: coins,
    bond: jumps({ a: 40, b: 25, extra: 10 }),
    bonds: jumps,
    'petite-expression': shortExpression({ b: -4, factor: 'réponse' }),
    'petites-expressions': shortExpression,
    polygone: polygon({ n: 9 }),
    polygones: polygon,

    'deux-sommes': twoSums({ a: 2, b: 3 }),
    'sommes-croisees': twoSums,
    'boucle-variable': growingLoop({ k: 1, step: 2, gain: 10 }),
    'boucles-variables': growingLoop,
    'pair-impair': evenOrOdd({ n: 20 }),
    'pairs-impairs': evenOrOdd,
    'deux-tests': twoTests({ n: 14, high: 10, b: -9, low: 8, k: 4 }),
    'tests-enchaines': twoTests,
    'produit-variables': product({ k: 2, p: 1, m: -5 }),
    'produits-variables': product,
    'selon-signe': bySign({ relation: '<', b: 30 }),
    'selon-signes': bySign,
    'script-eventail': fanScript({ first: 20, side: 'gauche', step: 20 }),
    'script-eventail-droite': fanScript({ first: 20, side: 'droite', step: 20 }),
    'script-eventail-gauche': fanScript({ first: 60, side: 'gauche', step: -20 }),
    'eventails-croises': panels(
      'Quatre dessins de trois carrés ayant un sommet commun. Dessin 1 : le petit en haut à droite, le moyen en bas à droite, le grand en bas à gauche. Dessin 2 : le grand en haut à droite, le moyen en bas à droite, le petit en bas à gauche. Dessin 3 : le grand en haut à droite, le moyen en haut à gauche, le petit en bas à gauche. Dessin 4 : le petit en haut à droite, le moyen en haut à gauche, le grand en bas à gauche.',
      {
        'Dessin 1': fan([20, 0], [40, -90], [60, 180]),
        'Dessin 2': fan([60, 0], [40, -90], [20, 180]),
        'Dessin 3': fan([60, 0], [40, 90], [20, 180]),
        'Dessin 4': fan([20, 0], [40, 90], [60, 180]),
      },
      { sameScale: true },
    ),
    eventails: panels(
      'Quatre dessins de trois carrés ayant un sommet commun. Dessin 1 : trois carrés égaux. Dessin 2 : le petit en haut à droite, le moyen en bas à droite, le grand en bas à gauche. Dessin 3 : les trois en haut à droite. Dessin 4 : le petit en haut à droite, le moyen en haut à gauche, le grand en bas à gauche.',
      {
        'Dessin 1': fan([20, 0], [20, 90], [20, 180]),
        'Dessin 2': fan([20, 0], [40, -90], [60, 180]),
        'Dessin 3': fan([20, 0], [40, 0], [60, 0]),
        'Dessin 4': fan([20, 0], [40, 90], [60, 180]),
      },
      { sameScale: true },
    ),
    spirale: spiral({ x: 10, y: -20, d: 20, side: 'droite' }),
    spirales: spiral,
    'frise-carres': frieze({ n: 5, side: 40, length: 260 }),
    'frise-de-4': frieze({ n: 4, side: 60, length: 300 }),
    'frise-de-6': frieze({ n: 6, side: 30, length: 240 }),
    'script-frise': friezeScript({ n: 5, side: 40 }),
    'scripts-frise': friezeScript,
    decote: depreciation({ cost: 1000, rate: 20, limit: 500 }),
    decotes: depreciation,
    grimpeur: climber({ up: 30, limit: 70, fall: 80 }),
    grimpeurs: climber,
  };
};
