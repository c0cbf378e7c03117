export default ({ plane, panels, clock, polar }) => {
  const O = [0, 0];
  const at = (degrees, radius = 3) => polar(O, radius, degrees);

  /** Half-lines from one vertex, each through a named point in the given direction. */
  const fan = (g, vertex, directions, { radius = 3, side } = {}) => {
    g.point(vertex, O, side ? { at: side } : {});
    Object.entries(directions).forEach(([name, degrees]) => {
      g.point(name, at(degrees, radius));
      g.segment(O, at(degrees, radius + 0.6));
    });
  };
  const withProtractor = (alt, vertex, directions) =>
    plane(alt, (g) => {
      g.protractor(O, 5);
      g.point(vertex, O, { at: 's' });
      Object.entries(directions).forEach(([name, degrees]) => {
        g.point(name, at(degrees, 5.45));
        g.segment(O, at(degrees, 5.8), { color: 'red' });
      });
    });
  const wedge = (g, from, to, style, length = 3) => {
    g.path([at(from, length), O, at(to, length)]);
    if (to - from === 90) g.rightAngle([at(from), O, at(to)]);
    else g.angle([at(from), O, at(to)], style);
  };
  const family = (draw) =>
    plane((g) => {
      g.rect([-3, -1], 6, 4, { stroke: false });
      g.point(O, { mark: 'dot' });
      draw(g);
    });
  const turn = (degrees) => (g) => {
    if (degrees) g.sector(O, 0.9, 0, degrees, { fill: 'orange', color: 'orange' });
    g.path([at(0), O, at(degrees)]);
  };
  const teal = { color: 'teal' };
  const orange = { color: 'orange' };

  const colouredAngle = ({ corner }) =>
    plane(
      `Un quadrilatère RSTU et sa diagonale [RT]. L’angle colorié est entre cette diagonale et le côté [${corner.slice(1)}].`,
      (g) => {
        g.points({ R: O, S: [6, 0], T: [4.6, 3.4], U: [0.4, 3] });
        g.polygon('RSTU');
        g.segment('RT');
        g.angle(corner, orange);
      },
    );

  const protractorReading = ({ zero, direction }) =>
    withProtractor(
      `Un rapporteur centré en O. [OE) passe par le zéro de ${zero ? 'gauche' : 'droite'}. [OF), du côté ${direction < 90 ? 'droit' : 'gauche'}, passe par ${direction} sur une graduation et par ${180 - direction} sur l’autre.`,
      'O',
      { E: zero, F: direction },
    );

  const facingAngles = ({ a }) =>
    plane(`Deux droites sécantes. Un angle mesure ${a} degrés et l’angle cherché est en face de lui.`, (g) => {
      wedge(g, -20, a - 20, { ...orange, label: `${a}°` });
      wedge(g, 160, 160 + a, { ...teal, label: '?' });
    });

  const splitRightAngle = ({ a }) =>
    plane(`La demi-droite [OB) partage l’angle droit AOC. L’angle AOB mesure ${a} degrés.`, { height: 220 }, (g) => {
      fan(g, 'O', { A: 0, B: a, C: 90 });
      g.rightAngle('AOC');
      g.angle('AOB', { ...orange, label: `${a}°`, radius: 56 });
      g.angle('BOC', { ...teal, label: '?', radius: 44 });
    });

  const knownHalf = ({ a }) =>
    plane(
      `La demi-droite [SV) partage l’angle USW en deux angles égaux. L’angle USV mesure ${a} degrés.`,
      { height: 220 },
      (g) => {
        fan(g, 'S', { U: 180, V: 180 - a, W: 180 - 2 * a });
        g.angle('USV', { ...orange, ticks: 1, label: `${a}°`, radius: 42 });
        g.angle('VSW', { ...orange, ticks: 1, radius: 42 });
      },
    );

  const splitFlatAngle = ({ a, b }) =>
    plane(`Trois angles côte à côte de sommet O : GOH de ${a} degrés, HOJ inconnu et JOK de ${b} degrés.`, (g) => {
      fan(g, 'O', { G: 180, H: 180 - a, J: b, K: 0 }, { side: 's' });
      g.angle('GOH', { ...teal, label: `${a}°`, radius: 34 });
      g.angle('HOJ', { ...orange, label: '?', radius: 24 });
      g.angle('JOK', { color: 'purple', label: `${b}°`, radius: 34 });
    });

  const fourAngles = ({ sizes, lengths }) =>
    panels(
      sizes
        .map((size, i) => `Angle ${i + 1} : côtés ${lengths[i] < 3 ? 'courts' : 'longs'}, ouverture de ${size} degrés.`)
        .join(' '),
      Object.fromEntries(
        sizes.map((size, i) => [
          `Angle ${i + 1}`,
          plane((g) => wedge(g, 0, size, { ...orange, radius: 18 }, lengths[i])),
        ]),
      ),
      { sameScale: true },
    );

  const halvedTwice = ({ q }) =>
    plane('Quatre demi-droites d’origine O passent, dans l’ordre, par A, C, D et B.', (g) => {
      fan(g, 'O', { A: 0, C: 2 * q, D: 3 * q, B: 4 * q }, { side: 's' });
    });

  const mirror = ({ a, unknown }) =>
    plane(
      `M, I et N sont alignés. L’angle SIT ${unknown ? 'est inconnu' : `mesure ${a} degrés`}. De chaque côté, les angles MIS et TIN portent la même marque.`,
      (g) => {
        g.points({ M: at(180), N: at(0), S: at(90 + a / 2), T: at(90 - a / 2) });
        g.point('I', O, { at: 's' });
        g.segment('MN', { bold: true });
        g.path('SIT', { color: 'red' });
        g.angle('SIT', { ...teal, label: unknown ? '?' : `${a}°`, radius: 22 });
        ['MIS', 'TIN'].forEach((corner) => g.angle(corner, { ...orange, ticks: 1, radius: 40 }));
      },
    );

  const facingAndRight = ({ a }) =>
    plane(
      `Autour de O, dans l’ordre : A, C, E, B et D. L’angle AOC mesure ${a} degrés et l’angle BOE est droit.`,
      (g) => {
        fan(g, 'O', { A: 180, C: 180 - a, E: 90, B: 0, D: -a }, { side: 'sw' });
        g.angle('AOC', { ...orange, label: `${a}°` });
        g.rightAngle('BOE');
      },
    );

  const parkPaths = ({ a }) =>
    plane(
      `Autour de K, dans l’ordre : P, S, V, R et T. L’angle PKS mesure ${a} degrés. Les angles SKV et VKR sont égaux.`,
      (g) => {
        fan(g, 'K', { P: 180, S: 180 - a, V: 90 - a / 2, R: 0, T: -a }, { side: 'sw' });
        g.angle('PKS', { ...orange, label: `${a}°`, radius: 34 });
        ['SKV', 'VKR'].forEach((corner) => g.angle(corner, { ...teal, ticks: 1, radius: 26 }));
      },
    );

  return {
    nommer: plane('Un angle de sommet O, dont les côtés passent par A et par B.', { height: 190 }, (g) => {
      fan(g, 'O', { A: 0, B: 48 });
      g.angle('AOB', orange);
    }),
    'meme-ouverture': plane('Deux angles de 35 degrés, l’un aux côtés courts et l’autre aux côtés longs.', (g) => {
      [
        [O, 2.6],
        [[3.6, 0], 6],
      ].forEach(([vertex, length]) => {
        const corner = [polar(vertex, length, 0), vertex, polar(vertex, length, 35)];
        g.path(corner);
        g.angle(corner, { ...orange, label: '35°' });
      });
    }),
    familles: panels(
      'Six angles de plus en plus ouverts : nul, aigu, droit, obtus, plat et plein.',
      {
        nul: family(turn(0)),
        aigu: family(turn(45)),
        droit: family((g) => wedge(g, 0, 90)),
        obtus: family(turn(130)),
        plat: family(turn(180)),
        plein: family((g) => {
          g.circle(O, 0.9, { fill: 'orange', color: 'orange' });
          g.segment(O, at(0));
        }),
      },
      { columns: 3, sameScale: true },
    ),
    mesurer: withProtractor(
      'Un rapporteur centré en O. [OA) passe par le zéro de droite et [OB) par les nombres 60 et 120.',
      'O',
      { A: 0, B: 60 },
    ),
    tracer: withProtractor(
      'Un rapporteur centré en S. [SR) passe par le zéro de gauche et [ST) par le 110 de la même graduation.',
      'S',
      { R: 180, T: 70 },
    ),
    adjacents: panels(
      'Figure 1 : deux angles adjacents de 25 et 45 degrés. Figure 2 : deux angles adjacents de 120 et 60 degrés forment un angle plat.',
      {
        'Figure 1': plane((g) => {
          wedge(g, 0, 25, { ...teal, label: '25°', radius: 40 });
          wedge(g, 25, 70, { ...orange, label: '45°' });
        }),
        'Figure 2': plane((g) => {
          wedge(g, 0, 60, { ...teal, label: '60°' });
          wedge(g, 60, 180, { ...orange, label: '120°' });
        }),
      },
    ),
    opposes: plane(
      'Les droites (AB) et (CD) se coupent en O. Les angles AOC et BOD, face à face, portent la même marque.',
      (g) => {
        fan(g, 'O', { A: 205, C: 155, B: 25, D: -25 }, { side: 's' });
        ['AOC', 'BOD'].forEach((corner) => g.angle(corner, { ...orange, ticks: 1 }));
      },
    ),
    calculer: plane('Les droites (EF) et (GH) se coupent en K. L’angle EKG mesure 42 degrés.', (g) => {
      fan(g, 'K', { E: 180, F: 0, G: 138, H: -42 }, { side: 'sw' });
      g.angle('EKG', { ...orange, label: '42°' });
    }),
    bissectrice: plane('La demi-droite [OP) partage l’angle MON en deux angles de 38 degrés.', { height: 220 }, (g) => {
      fan(g, 'O', { M: 0, P: 38, N: 76 });
      ['MOP', 'PON'].forEach((corner) => g.angle(corner, { ...orange, ticks: 1, label: '38°', radius: 60 }));
    }),
    'presque-plat': plane(
      'Autour de O : l’angle BOC de 32 degrés, l’angle COD qui lui est égal, puis l’angle DOA de 114 degrés.',
      (g) => {
        fan(g, 'O', { B: 0, C: 32, D: 64, A: 178 }, { side: 's' });
        g.angle('BOC', { ...orange, ticks: 1, label: '32°', radius: 40 });
        g.angle('COD', { ...orange, ticks: 1, radius: 40 });
        g.angle('DOA', { ...teal, label: '114°' });
      },
    ),
    'trois-angles': plane(
      'Un quadrilatère LMNP. L’angle 1, en L, est marqué d’un carré. L’angle 2, en M, est moins ouvert que le coin d’une équerre. L’angle 3, en N, est plus ouvert que ce coin.',
      (g) => {
        g.points({ L: O, M: [6.5, 0], N: [3.5, 3], P: [0, 3.4] });
        g.polygon('LMNP');
        g.rightAngle('PLM');
        g.text([0.6, 0.6], '1');
        g.angle('LMN', { ...orange, label: '2' });
        g.angle('MNP', { ...teal, label: '3' });
      },
    ),
    'lire-deux-angles': withProtractor(
      'Un rapporteur centré en O, A à droite et B à gauche. [OC), à droite, passe par 30 et 150. [OD), un peu à gauche, passe par le 80 de la graduation qui part de gauche.',
      'O',
      { A: 0, C: 30, D: 100, B: 180 },
    ),
    'tracer-partager': plane('L’angle EFG partagé par [FH) en deux angles de 65 degrés.', (g) => {
      fan(g, 'F', { E: 0, H: 65, G: 130 });
      ['EFH', 'HFG'].forEach((corner) => g.angle(corner, { ...orange, ticks: 1, label: '65°' }));
    }),
    carrefour: plane('Les droites (RS) et (TU) se coupent en I. L’angle RIT mesure 117 degrés.', (g) => {
      fan(g, 'I', { R: 150, S: -30, T: 33, U: 213 }, { side: 's' });
      g.angle('RIT', { ...orange, label: '117°' });
    }),
    alignes: plane('Trois angles côte à côte de sommet O : KOL de 49 degrés, LOM droit et MON de 38 degrés.', (g) => {
      fan(g, 'O', { K: 178.5, L: 129.5, M: 39.5, N: 1.5 }, { side: 's' });
      g.angle('KOL', { ...teal, label: '49°' });
      g.rightAngle('LOM');
      g.angle('MON', { ...orange, label: '38°' });
    }),
    eventail: plane('Un éventail formé de huit secteurs égaux. L’un d’eux est marqué 18 degrés.', (g) => {
      for (let i = 1; i <= 8; i += 1) g.sector(O, 3, 18 * i, 18 * (i + 1), { fill: i % 2 ? 'purple' : 'amber' });
      g.text(at(27, 2.3), '18°');
    }),
    'deux-bissectrices': plane(
      'A, O et B sont alignés. [OM) partage l’angle AOC en deux angles égaux et [ON) partage l’angle COB en deux angles égaux.',
      (g) => {
        fan(g, 'O', { A: 180, M: 152, C: 124, N: 62, B: 0 }, { side: 's' });
        ['AOM', 'MOC'].forEach((corner) => g.angle(corner, { ...orange, ticks: 1, radius: 46 }));
        ['CON', 'NOB'].forEach((corner) => g.angle(corner, { ...teal, ticks: 2, radius: 30 }));
      },
    ),
    aiguilles: clock('Une horloge qui indique 3 h 30.', { time: '3:30' }),
    'trois-droites': plane(
      'Autour de O, dans l’ordre : A, B, C, D, E et F. L’angle AOB mesure 46 degrés et l’angle EOF 67 degrés.',
      (g) => {
        fan(g, 'O', { A: 0, B: 46, C: 113, D: 180, E: 226, F: 293 });
        g.angle('AOB', { ...orange, label: '46°' });
        g.angle('EOF', { ...teal, label: '67°' });
      },
    ),
    'nom-angle': colouredAngle({ corner: 'RTS' }),
    'nom-angle-variable': colouredAngle,
    'lecture-rapporteur': protractorReading({ zero: 180, direction: 40 }),
    'lecture-rapporteur-variable': protractorReading,
    'en-face': facingAngles({ a: 54 }),
    'en-face-variable': facingAngles,
    'dans-angle-droit': splitRightAngle({ a: 28 }),
    'dans-angle-droit-variable': splitRightAngle,
    'angle-entier': knownHalf({ a: 36 }),
    'angle-entier-variable': knownHalf,
    'trois-dans-plat': splitFlatAngle({ a: 40, b: 55 }),
    'trois-dans-plat-variable': splitFlatAngle,
    'plus-ouvert': panels(
      'Angle 1 : très longs côtés, très pointu. Angle 2 : marqué d’un carré. Angle 3 : côtés courts, plus ouvert qu’une équerre. Angle 4 : grand arc, moins ouvert qu’une équerre.',
      {
        'Angle 1': plane((g) => wedge(g, 0, 30, orange, 5)),
        'Angle 2': plane((g) => wedge(g, 0, 90, orange, 3)),
        'Angle 3': plane((g) => wedge(g, 10, 135, { ...orange, radius: 13 }, 1.4)),
        'Angle 4': plane((g) => wedge(g, 0, 60, { ...orange, radius: 58 }, 3.4)),
      },
      { sameScale: true },
    ),
    'paire-adjacente': plane('Cinq demi-droites d’origine O passent, dans l’ordre, par A, B, C, D et E.', (g) => {
      fan(g, 'O', { A: 0, B: 35, C: 105, D: 180, E: 215 }, { side: 'se' });
    }),
    'sans-zero': withProtractor(
      'Un rapporteur centré en O. [OM), à droite, passe par le 30 intérieur et le 150 extérieur. [ON), un peu à gauche, passe par le 70 de la graduation extérieure.',
      'O',
      { M: 30, N: 110 },
    ),
    'moitie-de-moitie': halvedTwice({ q: 32 }),
    'moitie-de-moitie-variable': halvedTwice,
    miroir: mirror({ a: 104, unknown: false }),
    'miroir-variable': mirror,
    'oppose-et-droit': facingAndRight({ a: 34 }),
    'oppose-et-droit-variable': facingAndRight,
    allee: parkPaths({ a: 48 }),
    'allee-variable': parkPaths,
    'angle-voisin': plane(
      'Deux droites sécantes. Un angle mesure 67 degrés et l’angle cherché est juste à côté de lui.',
      (g) => {
        wedge(g, -20, 47, { ...orange, label: '67°' });
        wedge(g, 47, 160, { ...teal, label: '?' });
        g.segment(O, at(227));
      },
    ),
    'quatre-angles': fourAngles,
    'deux-lectures': ({ a, b }) =>
      withProtractor(
        `Un rapporteur centré en O. [OM) passe par le ${180 - b} intérieur et le ${b} extérieur. [ON) passe par le ${a} de la graduation extérieure.`,
        'O',
        { M: 180 - b, N: 180 - a },
      ),
  };
};
