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

    'trois-blocs': script(FLAG, set('n', 6), add(4, 'n'), set('n', '(n) * (3)'), say('n')),
    descente: script(FLAG, goTo(-30, 20), face(180), forward(50)),
    reserve: script(FLAG, set('stock', 50), repeat(4, add(-6, 'stock')), say('stock')),
    'une-branche': script(FLAG, set('n', 9), when('(n) > (5)', add(-6, 'n'), set('n', '(n) * (10)')), say('n')),
    'pas-imbriques': script(FLAG, repeat(3, repeat(4, forward(10)), forward(5))),
    triples: script(FLAG, set('n', 1), until('(n) > (30)', set('n', '(n) * (3)')), say('n')),
    bonus: script(
      FLAG,
      set('pièces', 2),
      NEXT_SCRIPT,
      'quand ce sprite est cliqué',
      add(5, 'pièces'),
      'envoyer à tous [bonus v]',
      NEXT_SCRIPT,
      'quand je reçois [bonus v]',
      add(1, 'pièces'),
    ),
    bond: script('définir bond (d)', forward('d'), forward(10), NEXT_SCRIPT, FLAG, 'bond (40)', 'bond (25)'),
    'petite-expression': script(FLAG, ASK, set('a', 'réponse'), add(-4, 'a'), set('a', '(a) * (réponse)'), say('a')),
    polygone: script(FLAG, PEN_DOWN, repeat(9, forward(35), left('?'))),

    'deux-sommes': script(
      FLAG,
      set('a', 2),
      set('b', 3),
      repeat(3, set('a', '(a) + (b)'), set('b', '(a) + (b)')),
      say('b'),
    ),
    'boucle-variable': script(
      FLAG,
      set('n', 0),
      set('k', 1),
      repeat(3, repeat('k', add(10, 'n')), add(2, 'k')),
      say('n'),
    ),
    'pair-impair': script(
      FLAG,
      set('n', 20),
      set('k', 0),
      until(
        '(n) = (1)',
        when('((n) modulo (2)) = (0)', set('n', '(n) / (2)'), [set('n', '(n) * (3)'), add(1, 'n')]),
        add(1, 'k'),
      ),
      say('k'),
    ),
    'deux-tests': script(
      FLAG,
      set('n', 14),
      when('(n) > (10)', add(-9, 'n')),
      when('(n) < (8)', set('n', '(n) * (4)'), add(1, 'n')),
      say('n'),
    ),
    'produit-variables': script(
      FLAG,
      ASK,
      set('a', '(réponse) * (2)'),
      set('b', '(a) + (1)'),
      add(-5, 'a'),
      say('(a) * (b)'),
    ),
    'selon-signe': script(FLAG, ASK, when('(réponse) < (0)', say('(réponse) * (réponse)'), say('(réponse) + (30)'))),
    'script-eventail': script(
      squareBlock,
      FLAG,
      face(90),
      set('c', 20),
      repeat(3, 'carré (c)', left(90), add(20, 'c')),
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
    spirale: script(
      FLAG,
      goTo(10, -20),
      face(90),
      set('d', 20),
      repeat(4, forward('d'), right(90), set('d', '(d) * (2)')),
    ),
    'frise-carres': plane(
      'Cinq carrés de 40 pas de côté, alignés et régulièrement espacés. La frise mesure 260 pas de long.',
      (g) => {
        for (let i = 0; i < 5; i++)
          g.rect([55 * i, 0], 40, 40, { color: 'teal', labels: [null, null, i ? null : '40 pas', null] });
        g.dimension([0, 0], [260, 0], { label: '260 pas', offset: -14 });
      },
    ),
    'script-frise': script(squareBlock, FLAG, face(90), repeat(5, 'carré (40)', forward('?'))),
    decote: script(
      FLAG,
      set('prix', 1000),
      set('ans', 0),
      until('(prix) < (500)', set('prix', '(prix) * (0.8)'), add(1, 'ans')),
      say('ans'),
    ),
    grimpeur: script(
      FLAG,
      set('h', 0),
      NEXT_SCRIPT,
      'quand la touche [espace v] est pressée',
      add(30, 'h'),
      when('(h) > (70)', 'envoyer à tous [chute v]'),
      NEXT_SCRIPT,
      'quand je reçois [chute v]',
      add(-80, 'h'),
    ),
  };
};
