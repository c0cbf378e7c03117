export default ({ plane, polar, intersection, along, midpoint }) => {
  const O = [0, 0];
  const meet = (P, p, Q, q) => intersection(P, polar(P, 1, p), Q, polar(Q, 1, q));
  const style = (label) => (typeof label === 'string' ? { label, color: label === '?' ? 'orange' : 'teal' } : label);
  const green = { color: 'teal', bold: true };
  const orange = { color: 'orange', bold: true, arcs: 2 };

  /** Marks angles, keyed by quadrant, where a line of direction `tilt` meets a secant of direction `slant`. */
  const markCrossing = (g, P, tilt, slant, marks = {}) => {
    const sides = {
      ne: [tilt, slant],
      nw: [slant, tilt + 180],
      sw: [tilt + 180, slant + 180],
      se: [slant + 180, tilt],
    };
    for (const [quadrant, label] of Object.entries(marks)) {
      const [from, to] = sides[quadrant];
      g.angle([polar(P, 1, from), P, polar(P, 1, to)], style(label));
    }
  };
  const LAYOUT =
    'Une sécante passe, de haut en bas, par S, A et B. Elle coupe (EF) en A et (GH) en B. E et G sont à sa gauche, F et H à sa droite.';

  /** Two lines cut by a secant, at A above and B below. */
  const secant = (alt, { slant, tilt = 0, top, bottom, named = false, middle = false }) =>
    plane(named ? `${LAYOUT} ${alt}` : alt, (g) => {
      const A = meet(O, slant, [0, 2.6], 0);
      const x = A[0] / 2;
      const row = (P, direction) => [-4, 4].map((dx) => meet(P, direction, [x + dx, 0], 90));
      const [[E, F], [G, H]] = [row(A, tilt), row(O, 0)];
      const S = polar(A, 1.9, slant);
      g.segment(E, F);
      g.segment(G, H);
      g.segment(polar(O, -1.5, slant), S, { color: 'blue' });
      if (named) {
        g.points({
          A,
          B: O,
          E: along(E, F, 0.05),
          F: along(E, F, 0.95),
          G: along(G, H, 0.05),
          H: along(G, H, 0.95),
          S: along(A, S, 0.85),
        });
      } else {
        g.text(F, '$(d)$', { at: 'e' });
        g.text(H, "$(d')$", { at: 'e' });
      }
      if (middle) g.points({ A, B: O, I: midpoint(A, O) });
      markCrossing(g, A, tilt, slant, top);
      markCrossing(g, O, 0, slant, bottom);
    });
  /** Segments from O to points named by their direction. */
  const fan = (alt, directions, angles) =>
    plane(alt, (g) => {
      g.point('O', O);
      for (const [name, degrees] of Object.entries(directions)) {
        g.segment(O, polar(O, 3.5, degrees));
        g.point(name, polar(O, 3, degrees));
      }
      for (const [name, label] of Object.entries(angles)) g.angle(name, style(label));
    });
  const zigzag = (alt, upper, lower, angles) =>
    plane(alt, (g) => {
      g.points({
        M: O,
        A: meet(O, 180 - upper, [0, 2], 0),
        C: meet(O, 180 + lower, [0, -2.2], 0),
        B: [1.5, 2],
        D: [1.5, -2.2],
      });
      for (const y of [2, -2.2]) g.segment([-4.5, y], [2.2, y]);
      g.path('AMC', { color: 'blue' });
      for (const [name, label] of Object.entries(angles)) g.angle(name, style(label));
    });
  const numbered = (first) =>
    Object.fromEntries(['ne', 'nw', 'sw', 'se'].map((quadrant, i) => [quadrant, `${first + i}`]));

  const PLACES = { ne: 'en haut à droite', nw: 'en haut à gauche', sw: 'en bas à gauche', se: 'en bas à droite' };
  const CORNERS = {
    SAF: ['top', 'ne'],
    SAE: ['top', 'nw'],
    EAB: ['top', 'sw'],
    FAB: ['top', 'se'],
    ABH: ['bottom', 'ne'],
    GBA: ['bottom', 'nw'],
  };
  const slantFor = (quadrant, degrees) => (['ne', 'sw'].includes(quadrant) ? degrees : 180 - degrees);
  const pairToName = ({ slant, top, bottom }) => {
    const marks = (quadrants) => Object.fromEntries(quadrants.map((quadrant) => [quadrant, green]));
    const told = (quadrants, level) =>
      quadrants.map((quadrant) => `l’angle ${PLACES[quadrant]} du croisement du ${level}`);
    return secant(
      `Deux droites et une sécante. Sont marqués ${[...told(top, 'haut'), ...told(bottom, 'bas')].join(' et ')}.`,
      { slant, tilt: -6, top: marks(top), bottom: marks(bottom) },
    );
  };
  const lettered = ({ slant, marked, letters }) =>
    secant(
      `Au croisement du haut, l’angle ${PLACES[marked]} est orange. À celui du bas : ${Object.values(PLACES)
        .map((place, i) => `${letters[i]} ${place}`)
        .join(', ')}.`,
      {
        slant,
        tilt: 5,
        top: { [marked]: orange },
        bottom: Object.fromEntries(Object.keys(PLACES).map((quadrant, i) => [quadrant, `$${letters[i]}$`])),
      },
    );
  const crossings = ({ a, given, sought }) =>
    secant(
      `Au croisement du haut, l’angle ${PLACES[given]} mesure ${a} degrés. On cherche, à celui du bas, l’angle ${PLACES[sought]}.`,
      { slant: slantFor(given, a), top: { [given]: `${a}°` }, bottom: { [sought]: '?' } },
    );
  const namedAngles = ({ a, given, sought }) => {
    const marks = { top: {}, bottom: {} };
    for (const [name, label] of Object.entries({ [given]: `${a}°`, [sought]: '?' })) {
      const [level, quadrant] = CORNERS[name];
      marks[level][quadrant] = label;
    }
    return secant(`L’angle ${given} mesure ${a} degrés.`, {
      slant: slantFor(CORNERS[given][1], a),
      named: true,
      ...marks,
    });
  };
  const flatAngle = ({ a, b }) =>
    fan(
      `L’angle plat AOB est partagé en trois : AOD de ${a} degrés, DOC, puis COB de ${b} degrés.`,
      { A: 180, B: 0, C: b, D: 180 - a },
      { AOD: `${a}°`, BOC: `${b}°`, COD: '?' },
    );
  const star = ({ a, b }) =>
    plane(
      `Trois droites forment six angles. En tournant : ${a} degrés, un angle sans marque, ${b} degrés, un angle sans marque, l’angle cherché, un angle sans marque.`,
      (g) => {
        for (const degrees of [0, a, 180 - b]) g.segment(polar(O, -3, degrees), polar(O, 3, degrees));
        for (const [from, to, label] of [
          [0, a, `${a}°`],
          [180 - b, 180, `${b}°`],
          [180 + a, 360 - b, '?'],
        ]) {
          g.angle([polar(O, 1, from), O, polar(O, 1, to)], style(label));
        }
      },
    );
  const threeLines = ({ a, b, c }) =>
    plane(
      `Une sécante coupe trois droites. Angle en haut à droite : ${a} degrés sur d1, ${b} degrés sur d2. Angle en haut à gauche : ${c} degrés sur d3.`,
      (g) => {
        g.segment(polar(O, -1, a), polar(O, 6, a), { color: 'blue' });
        [
          [4.4, 0, { ne: `${a}°` }],
          [2.2, a - b, { ne: `${b}°` }],
          [0, a + c - 180, { nw: `${c}°` }],
        ].forEach(([height, tilt, marks], i) => {
          const P = polar(O, height, a);
          const [left, right] = [-3, 4.5].map((x) => meet(P, tilt, [x, 0], 90));
          g.segment(left, right);
          g.text(right, `$(d_${i + 1})$`, { at: 'e' });
          markCrossing(g, P, tilt, a, marks);
        });
      },
    );
  const truss = ({ b, c, sought }) =>
    plane(`Le triangle ABC et le segment [MN]. L’angle en B mesure ${b} degrés et l’angle en C, ${c} degrés.`, (g) => {
      const C = [8, 0];
      const A = meet(O, b, C, 180 - c);
      g.points({ A, B: O, C, M: along(A, O, 0.5), N: along(A, C, 0.5) });
      g.polygon('ABC');
      g.segment('MN');
      g.angle('ABC', style(`${b}°`));
      g.angle('ACB', style(`${c}°`));
      g.angle(sought, style('?'));
    });
  const river = ({ a, b, sought }) => {
    const [known, degrees] = sought === 'AMC' ? ['DCM', b] : ['AMC', a + b];
    return zigzag(
      `M est entre les rives, à droite de A et de C. B est à droite de A, et D à droite de C. L’angle BAM mesure ${a} degrés et l’angle ${known}, ${degrees} degrés.`,
      a,
      b,
      { BAM: `${a}°`, [known]: `${degrees}°`, [sought]: '?' },
    );
  };
  const trapezium = ({ a, b }) =>
    plane(`Le quadrilatère ABCD et sa diagonale [BD]. L’angle BDC mesure ${a} degrés.`, (g) => {
      const C = [8, 0];
      const B = meet(O, a, C, b);
      g.points({ A: [0.8, B[1]], B, C, D: O });
      g.polygon('ABCD');
      g.segment('BD');
      g.angle('BDC', style(`${a}°`));
      g.angle('DBC', style('?'));
    });

  return {
    supplementaires: fan(
      'A, O et B sont alignés et l’angle BOC mesure 50 degrés.',
      { A: 180, B: 0, C: 50 },
      { BOC: '50°', COA: orange },
    ),
    opposes: fan(
      'Deux droites sécantes en O. Les angles opposés par le sommet ont la même couleur.',
      { A: 155, B: 25, C: -25, D: 205 },
      {
        AOD: { ...green, radius: 44 },
        BOC: { ...green, radius: 44 },
        AOB: { ...orange, radius: 34 },
        COD: { ...orange, radius: 34 },
      },
    ),
    alternes: secant(
      'Deux droites et une sécante. Les deux paires d’angles alternes-internes sont colorées. En vert : l’angle en bas à gauche du croisement du haut et l’angle en haut à droite de celui du bas. En orange : les deux autres angles situés entre les droites.',
      {
        slant: 58,
        tilt: 7,
        top: { sw: green, se: { ...green, color: 'orange', radius: 16 } },
        bottom: { ne: green, nw: { ...green, color: 'orange', radius: 16 } },
      },
    ),
    correspondants: secant(
      'Deux droites et une sécante. Deux paires d’angles correspondants sont colorées. En vert : l’angle en haut à droite de chaque croisement. En orange : l’angle en bas à gauche de chaque croisement.',
      {
        slant: 58,
        tilt: 7,
        top: { ne: green, sw: { ...green, color: 'orange' } },
        bottom: { ne: green, sw: { ...green, color: 'orange' } },
      },
    ),
    preuve: secant(
      'Deux parallèles coupées en A et B, et le milieu I de [AB]. Deux angles alternes-internes sont verts ; un angle correspondant est orange.',
      { slant: 50, middle: true, top: { sw: green, ne: { ...green, color: 'orange' } }, bottom: { ne: green } },
    ),
    calculer: secant('L’angle EAB mesure 58 degrés.', {
      slant: 58,
      named: true,
      top: { sw: '58°' },
      bottom: { ne: '?' },
    }),
    'deux-etapes': secant('L’angle SAF mesure 112 degrés.', {
      slant: 112,
      named: true,
      top: { ne: '112°' },
      bottom: { nw: '?' },
    }),
    demontrer: secant('Les angles SAF et ABH mesurent 47 degrés.', {
      slant: 47,
      named: true,
      top: { ne: '47°' },
      bottom: { ne: '47°' },
    }),
    presque: secant('L’angle FAB mesure 116 degrés et l’angle ABH, 65 degrés.', {
      slant: 65,
      tilt: 1,
      named: true,
      top: { se: '116°' },
      bottom: { ne: '65°' },
    }),
    ciseaux: fan(
      '(KL) et (MN) se coupent en O. L’angle KOM mesure 34 degrés.',
      { K: 197, M: 163, L: 17, N: -17 },
      { KOM: '34°' },
    ),
    numeros: secant(
      'Deux droites et une sécante. Au croisement du haut : l’angle 1 en haut à droite, 2 en haut à gauche, 3 en bas à gauche, 4 en bas à droite. À celui du bas : les angles 5, 6, 7 et 8, dans le même ordre.',
      { slant: 63, top: numbered(1), bottom: numbered(5) },
    ),
    voie: secant('L’angle FAB mesure 127 degrés.', {
      slant: 53,
      named: true,
      top: { se: '127°' },
      bottom: { nw: '?' },
    }),
    etageres: secant('L’angle SAE mesure 104 degrés et l’angle ABH, 76 degrés.', {
      slant: 76,
      named: true,
      top: { nw: '104°' },
      bottom: { ne: '76°' },
    }),
    zigzag: zigzag(
      'M est entre les parallèles, à droite de A et de C. B est à droite de A, et D à droite de C. L’angle BAM mesure 32 degrés et l’angle DCM, 41 degrés.',
      32,
      41,
      {
        BAM: '32°',
        DCM: '41°',
        AMC: '?',
      },
    ),
    bissectrice: plane('Le triangle ABC. La bissectrice de l’angle en B coupe [AC] en D, et E est sur [AB].', (g) => {
      const [A, C] = [polar(O, 6, 56), [7.5, 0]];
      const D = intersection(O, polar(O, 1, 28), A, C);
      g.points({ A, B: O, C, D, E: meet(D, 0, O, 56) });
      g.polygon('ABC');
      g.path('BDE', { color: 'blue' });
      g.angle('CBD', { ticks: 1, radius: 36 });
      g.angle('DBA', { ticks: 1, radius: 36 });
    }),
    sablier: plane(
      'Deux triangles OAB et OCD opposés en O. L’angle OAB mesure 44 degrés, AOB 97 degrés et ODC 39 degrés.',
      (g) => {
        g.points({
          O,
          A: meet(O, 136, [0, 2], 0),
          B: meet(O, 39, [0, 2], 0),
          C: meet(O, 136, [0, -2.5], 0),
          D: meet(O, 39, [0, -2.5], 0),
        });
        g.path('ABDCA');
        g.angle('OAB', style('44°'));
        g.angle('AOB', style('97°'));
        g.angle('ODC', style('39°'));
      },
    ),
    'nom-paire': secant('Deux droites et une sécante. À chaque croisement, l’angle en bas à droite est marqué.', {
      slant: 115,
      tilt: -6,
      top: { se: green },
      bottom: { se: green },
    }),
    lettres: lettered({ slant: 110, marked: 'se', letters: 'abcd' }),
    'z-direct': crossings({ a: 54, given: 'se', sought: 'nw' }),
    eventail: flatAngle({ a: 60, b: 35 }),
    'meme-cote': namedAngles({ a: 49, given: 'ABH', sought: 'FAB' }),
    regler: namedAngles({ a: 67, given: 'SAF', sought: 'GBA' }),
    etoile: star({ a: 48, b: 71 }),
    parking: crossings({ a: 124, given: 'ne', sought: 'se' }),
    'trois-lignes': threeLines({ a: 72, b: 73, c: 108 }),
    charpente: truss({ b: 57, c: 43, sought: 'MNC' }),
    riviere: river({ a: 29, b: 52, sought: 'DCM' }),
    trapeze: trapezium({ a: 35, b: 118 }),
    'paires-a-nommer': pairToName,
    'angles-lettres': lettered,
    croisements: crossings,
    eventails: flatAngle,
    'angles-nommes': namedAngles,
    etoiles: star,
    'lignes-a-comparer': threeLines,
    charpentes: truss,
    rivieres: river,
    trapezes: trapezium,
  };
};
