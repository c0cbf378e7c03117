export default ({ plane, space, panels, triangle, along, rotate, polar, translate, scale, tex }) => {
  /**
   * Nested triangles. `names` is the shared vertex, the two far vertices, then the two inner points.
   * `sides` are the two sides from the shared vertex, then the far side. The far side is level before `turn`.
   */
  const nested = (g, names, [first, second, far], ratio, { turn = 0, parallel = true, fill = 'teal' } = {}) => {
    const [a, b, c, m, n] = names;
    const [B, C, A] = rotate(triangle(far, first, second), [0, 0], turn);
    g.points(names, [A, B, C, along(A, B, ratio), along(A, C, ratio)]);
    g.polygon(a + m + n, { fill, stroke: false });
    g.polygon(a + b + c);
    g.segment(m + n, parallel ? { color: 'orange', bold: true } : {});
    if (parallel) g.segment(b + c, { color: 'orange', bold: true });
  };

  /** Two uprights on level ground, seen from the first name: shared vertex, far foot, far top, near foot, near top. */
  const uprights = (g, names, length, height, ratio) => {
    const [o, foot, top, nearFoot, nearTop] = names;
    g.points(names, [
      [0, 0],
      [length, 0],
      [length, height],
      [length * ratio, 0],
      [length * ratio, height * ratio],
    ]);
    g.polygon(o + foot + top);
    g.segment(nearFoot + nearTop);
    g.rightAngle(o + foot + top);
    g.rightAngle(foot + nearFoot + nearTop);
  };

  const cm = (length) => `${tex(length)} cm`;
  const whole = (g, side, label, offset) => g.dimension(side, { label, offset, color: 'blue' });

  const parallels = ({ names, turn }) => {
    const [a, b, c, m, n] = names;
    return plane(
      `Un triangle ${a + b + c}. ${m} est sur [${a + b}], ${n} est sur [${a + c}], et (${m + n}) est parallèle à (${b + c}).`,
      { height: 190 },
      (g) => {
        nested(g, names, [7.5, 5.5, 5], 0.55, { turn, fill: 'blue' });
      },
    );
  };

  const smallSide = ({ am, ab, bc }) =>
    plane(`Un triangle ABC, M sur [AB] et N sur [AC], avec AM = ${am} cm, AB = ${ab} cm et BC = ${bc} cm.`, (g) => {
      nested(g, 'ABCMN', [ab, bc - 1, bc], am / ab);
      g.segment('AM', { label: cm(am), at: 'nw' });
      whole(g, 'BA', cm(ab), 50);
      g.segment('BC', { label: cm(bc), color: 'orange' });
      g.segment('MN', { label: '?', at: 's', color: 'orange' });
    });

  const largeSide = ({ dg, ge, gh }) => {
    const ratio = dg / (dg + ge);
    return plane(
      `Un triangle DEF, G sur [DE] et H sur [DF], avec DG = ${dg} cm, GE = ${ge} cm et GH = ${gh} cm.`,
      (g) => {
        nested(g, 'DEFGH', [dg + ge, gh / ratio - 1, gh / ratio], ratio);
        g.segment('DG', cm(dg));
        g.segment('GE', cm(ge));
        g.segment('GH', { label: cm(gh), at: 's', color: 'orange' });
        g.segment('EF', { label: '?', color: 'orange' });
      },
    );
  };

  const pointToPlace = ({ oi, oa, ob }) =>
    plane(`Un triangle OAB, I sur [OA] et J sur [OB], avec OI = ${oi} cm, OA = ${oa} cm et OB = ${ob} cm.`, (g) => {
      nested(g, 'OABIJ', [oa, ob, ob - 2], oi / oa, { parallel: false });
      g.segment('OI', { label: cm(oi), at: 'e' });
      whole(g, 'AO', cm(oa), 26);
      whole(g, 'OB', cm(ob), 28);
    });

  const endOfSide = ({ hp, pq, ij }) => {
    const side = (hp * ij) / pq;
    return plane(
      `Les triangles emboîtés HPQ et HIJ, avec HP = ${cm(hp)}, PQ = ${pq} cm et IJ = ${ij} cm.`,
      { height: 220 },
      (g) => {
        nested(g, 'HIJPQ', [side, side - 1, ij], pq / ij);
        g.segment('HP', cm(hp));
        g.segment('PI', '?');
        g.segment('PQ', { label: cm(pq), at: 's', color: 'orange' });
        g.segment('IJ', { label: cm(ij), color: 'orange' });
      },
    );
  };

  const shadow = ({ h, near, far }) => {
    const beyond = `${far.toFixed(2).replace('.', ',')} m`;
    return plane(
      `Schéma sans échelle : la lampe L, une figurine de ${h} cm à ${near} cm d'elle, puis le mur ${beyond} plus loin.`,
      (g) => {
        g.point('L', [0, 0], { mark: 'dot' });
        g.polygon(
          [
            [0, 0],
            [10, 0],
            [10, 5],
          ],
          { fill: 'amber', thin: true },
        );
        g.segment([3, 0], [3, 1.5], { color: 'orange', bold: true, label: cm(h), at: 'e' });
        g.segment([10, 0], [10, 5], { bold: true, label: 'ombre', at: 'e' });
        g.dimension([0, 0], [3, 0], { label: cm(near), offset: -14 });
        g.dimension([3, 0], [10, 0], { label: beyond, offset: -14 });
        g.text([2.5, 4.6], 'Schéma sans échelle', { color: 'grey', size: 12 });
      },
    );
  };

  const funicular = ({ run, rise, done }) =>
    plane(
      `Un triangle DHS rectangle en H, avec DH = ${run} m et HS = ${rise} m. C est sur [DS], à ${done} m de D, à la verticale du point K de [DH].`,
      (g) => {
        uprights(g, 'DHSKC', run, rise, done / Math.sqrt(run ** 2 + rise ** 2));
        g.segment('DC', { label: `${done} m`, color: 'orange', bold: true });
        g.segment('HS', `${rise} m`);
        whole(g, 'DH', `${run} m`, -28);
      },
    );

  const trapezium = ({ am, mb, area }) => {
    const ab = am + mb;
    const [x, y, ratio] = [0.6 * ab, 0.8 * ab, am / ab];
    const level = (part) => Math.round(10 * part * y) / 10;
    const base = (2 * area * (ab / am) ** 2) / y;
    return plane(
      `Les triangles emboîtés AMN et ABC, avec AM = ${am} cm et MB = ${mb} cm. Le triangle AMN a une aire de ${area} cm².`,
      (g) => {
        nested(g, 'ABCMN', [ab, Math.hypot(y, base - x), base], ratio);
        g.segment('AM', cm(am));
        g.segment('MB', cm(mb));
        g.text([x + 0.1, level(1 - 0.72 * ratio)], `${area} cm²`);
        g.text([x + 0.2, level(0.48 * (1 - ratio))], '?');
      },
    );
  };

  const unknownSide = ({ ac, ab, cd }) => {
    const side = (ac * cd) / (cd - ab);
    return plane(
      `Les triangles emboîtés OAB et OCD, avec OA = x, AC = ${ac} cm, AB = ${ab} cm et CD = ${cm(cd)}.`,
      (g) => {
        nested(g, 'OCDAB', [side, side + 0.5, cd], ab / cd, { turn: 83 });
        g.segment('OA', '$x$');
        g.segment('AC', cm(ac));
        g.segment('AB', { label: cm(ab), at: 'w', color: 'orange' });
        g.segment('CD', { label: cm(cd), color: 'orange' });
      },
    );
  };

  return {
    agrandissement: plane(
      'Un triangle de côtés 2 ; 3 et 4, et son agrandissement de rapport 1,5, de côtés 3 ; 4,5 et 6. Leurs angles sont les mêmes.',
      (g) => {
        const small = triangle(4, 2, 3);
        const large = translate(scale(small, [0, 0], 1.5), [5, 0]);
        g.polygon(small, { fill: 'teal', labels: [4, 3, 2] });
        g.polygon(large, { fill: 'blue', labels: [6, 4.5, 3] });
        for (const [A, B, C] of [small, large]) g.angle([B, A, C], { color: 'orange' });
        g.vector([2, 2.4], [5.2, 2.4], { label: '× 1,5', bend: 25, color: 'orange' });
      },
    ),
    reduction: plane(
      "Le triangle RST et sa réduction R'S'T'. Les angles en R et en R' mesurent tous deux 50°.",
      (g) => {
        const large = [[0, 0], [10, 0], polar([0, 0], 7.5, 50)];
        g.points('RST', large);
        g.points("R'S'T'", translate(scale(large, [0, 0], 0.4), [10.5, 3]));
        g.polygon('RST', { fill: 'teal', labels: ['10 cm', null, '7,5 cm'] });
        g.polygon("R'S'T'", { fill: 'blue', labels: ['4 cm', null, null] });
        g.angle('SRT', '50°');
        g.angle("S'R'T'");
      },
    ),
    emboites: plane(
      'Un triangle ABC. M est sur [AB], N est sur [AC], et (MN) est parallèle à (BC).',
      { height: 210 },
      (g) => {
        nested(g, 'ABCMN', [5, 6.5, 7], 0.58);
      },
    ),
    'methode-longueur': plane('Les triangles emboîtés EIJ et EFG, avec EI = 3 cm, EF = 5 cm et FG = 7 cm.', (g) => {
      nested(g, 'EFGIJ', [5, 6, 7], 0.6);
      g.segment('EI', { label: '3 cm', at: 'se' });
      whole(g, 'FE', '5 cm', 30);
      g.segment('FG', { label: '7 cm', color: 'orange' });
      g.segment('IJ', { label: '?', at: 's', color: 'orange' });
    }),
    morceau: plane(
      'Les triangles emboîtés OKL et OUV, avec OK = 4 cm, KU = 6 cm et OL = 3 cm.',
      { height: 220 },
      (g) => {
        nested(g, 'OUVKL', [10, 7.5, 9], 0.4);
        g.segment('OK', '4 cm');
        g.segment('KU', '6 cm');
        g.segment('OL', '3 cm');
        g.segment('LV', '?');
      },
    ),
    ombre: plane(
      'Un bâton [BC] de 1,5 m et un arbre [PS], verticaux. O, C et S sont alignés. OB = 2 m et OP = 12 m.',
      { height: 300 },
      (g) => {
        g.ellipse([12, 6.4], 1.5, 2.6, { fill: 'green', stroke: false });
        uprights(g, 'OPSBC', 12, 9, 1 / 6);
        g.segment('PS', { color: 'green', bold: true });
        g.segment('BC', { color: 'orange', bold: true, label: '1,5 m', at: 'e' });
        g.text([0.7, 0], '2 m', { at: 's' });
        whole(g, 'OP', '12 m', -30);
      },
    ),
    'methode-paralleles': plane(
      'Un triangle SAB, C sur [SA] et D sur [SB], avec SC = 4 cm, SA = 6 cm, SD = 5 cm et SB = 7,5 cm.',
      (g) => {
        nested(g, 'SABCD', [6, 7.5, 7], 2 / 3, { parallel: false });
        g.segment('SC', { label: '4 cm', at: 'e' });
        g.segment('SD', { label: '5 cm', at: 'sw' });
        whole(g, 'AS', '6 cm', 28);
        whole(g, 'SB', '7,5 cm', 28);
      },
    ),
    cubes: panels(
      'Un petit cube, puis un cube aux arêtes deux fois plus longues, formé de 8 petits cubes.',
      {
        'Arête 1': space((g) => g.cubes([[1]])),
        'Arête 2': space((g) =>
          g.cubes([
            [2, 2],
            [2, 2],
          ]),
        ),
      },
      { sameScale: true },
    ),
    'ex-quotients': plane(
      'Un triangle TUV. X est sur [VT], Y est sur [VU], et (XY) est parallèle à (TU).',
      { height: 190 },
      (g) => {
        nested(g, 'VTUXY', [7, 6, 4.5], 0.55, { turn: 100 });
      },
    ),
    'ex-longueur': plane('Les triangles emboîtés PDE et PQR, avec PD = 6 cm, PQ = 8 cm et PR = 10 cm.', (g) => {
      nested(g, 'PQRDE', [8, 10, 9], 0.75);
      g.segment('PD', { label: '6 cm', at: 'e' });
      whole(g, 'QP', '8 cm', 28);
      whole(g, 'PR', '10 cm', 28);
    }),
    escabeau: plane('Un escabeau SAB et sa chaîne [CD], avec SC = 90 cm, CA = 60 cm et CD = 48 cm.', (g) => {
      nested(g, 'SABCD', [150, 150, 80], 0.6, { fill: 'amber' });
      g.segment('SC', '90 cm');
      g.segment('CA', '60 cm');
      g.segment('CD', { label: '48 cm', at: 's', color: 'orange' });
    }),
    voile: plane(
      'Une voile SMB rectangle en M, avec SM = 6 m et MB = 2,5 m. La couture [CD] est telle que SC = 3,6 m et SD = 3,9 m.',
      (g) => {
        g.points({ S: [0, 6], M: [0, 0], B: [2.5, 0], C: [0, 2.4], D: [1.5, 2.4] });
        g.polygon('SMB', { fill: 'blue', labels: [null, '2,5 m', null] });
        g.segment('CD', { dashed: true });
        g.segment('SC', { label: '3,6 m', at: 'w' });
        g.segment('SD', '3,9 m');
        whole(g, 'MS', '6 m', 56);
        g.rightAngle('SMB');
      },
    ),
    riviere: plane("Le rocher R est sur une rive, A et C sont sur l'autre. AB = 5 m, AC = 12 m et BD = 16 m.", (g) => {
      g.rect([-5, 5], 25, 15, { fill: 'blue', stroke: false });
      g.points({ R: [0, 20], A: [0, 5], B: [0, 0], C: [12, 5], D: [16, 0] });
      g.polygon('RBD', { labels: [null, '16 m', null] });
      g.segment('AC', { label: '12 m', at: 'n' });
      g.segment('AB', { label: '5 m', at: 'w' });
      g.rightAngle('RAC');
      g.rightAngle('RBD');
      g.text([14, 16], 'rivière', { color: 'blue' });
    }),
    'q-quotient': parallels({ names: 'RSTEF', turn: -75 }),
    paralleles: parallels,
    'q-petit-cote': smallSide({ am: 4, ab: 10, bc: 15 }),
    'petits-cotes': smallSide,
    'q-grand-cote': largeSide({ dg: 2, ge: 6, gh: 3 }),
    'grands-cotes': largeSide,
    'q-placer': pointToPlace({ oi: 6, oa: 8, ob: 12 }),
    'points-a-placer': pointToPlace,
    't-bout': endOfSide({ hp: 4.2, pq: 3, ij: 5 }),
    bouts: endOfSide,
    't-ombre': shadow({ h: 18, near: 60, far: 2.4 }),
    ombres: shadow,
    't-funiculaire': funicular({ run: 360, rise: 150, done: 260 }),
    funiculaires: funicular,
    't-trapeze': trapezium({ am: 4, mb: 6, area: 8 }),
    trapezes: trapezium,
    't-inconnue': unknownSide({ ac: 3, ab: 4, cd: 5.5 }),
    inconnues: unknownSide,
  };
};
