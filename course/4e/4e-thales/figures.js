export default ({ plane, space, panels, triangle, along, rotate, polar, translate, scale }) => {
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

  const whole = (g, side, label, offset) => g.dimension(side, { label, offset, color: 'blue' });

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
    'q-quotient': plane(
      'Un triangle RST. E est sur [RS], F est sur [RT], et (EF) est parallèle à (ST).',
      { height: 190 },
      (g) => {
        nested(g, 'RSTEF', [7.5, 5.5, 5], 0.55, { turn: -75, fill: 'blue' });
      },
    ),
    'q-petit-cote': plane(
      'Un triangle ABC, M sur [AB] et N sur [AC], avec AM = 4 cm, AB = 10 cm et BC = 15 cm.',
      (g) => {
        nested(g, 'ABCMN', [10, 14, 15], 0.4);
        g.segment('AM', { label: '4 cm', at: 'nw' });
        whole(g, 'BA', '10 cm', 50);
        g.segment('BC', { label: '15 cm', color: 'orange' });
        g.segment('MN', { label: '?', at: 's', color: 'orange' });
      },
    ),
    'q-grand-cote': plane('Un triangle DEF, G sur [DE] et H sur [DF], avec DG = 2 cm, GE = 6 cm et GH = 3 cm.', (g) => {
      nested(g, 'DEFGH', [8, 11, 12], 0.25);
      g.segment('DG', '2 cm');
      g.segment('GE', '6 cm');
      g.segment('GH', { label: '3 cm', at: 's', color: 'orange' });
      g.segment('EF', { label: '?', color: 'orange' });
    }),
    'q-placer': plane('Un triangle OAB, I sur [OA] et J sur [OB], avec OI = 6 cm, OA = 8 cm et OB = 12 cm.', (g) => {
      nested(g, 'OABIJ', [8, 12, 10], 0.75, { parallel: false });
      g.segment('OI', { label: '6 cm', at: 'e' });
      whole(g, 'AO', '8 cm', 26);
      whole(g, 'OB', '12 cm', 28);
    }),
    't-bout': plane(
      'Les triangles emboîtés HPQ et HIJ, avec HP = 4,2 cm, PQ = 3 cm et IJ = 5 cm.',
      { height: 220 },
      (g) => {
        nested(g, 'HIJPQ', [7, 6, 5], 0.6);
        g.segment('HP', '4,2 cm');
        g.segment('PI', '?');
        g.segment('PQ', { label: '3 cm', at: 's', color: 'orange' });
        g.segment('IJ', { label: '5 cm', color: 'orange' });
      },
    ),
    't-ombre': plane(
      "Schéma sans échelle : la lampe L, une figurine de 18 cm à 60 cm d'elle, puis le mur 2,40 m plus loin.",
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
        g.segment([3, 0], [3, 1.5], { color: 'orange', bold: true, label: '18 cm', at: 'e' });
        g.segment([10, 0], [10, 5], { bold: true, label: 'ombre', at: 'e' });
        g.dimension([0, 0], [3, 0], { label: '60 cm', offset: -14 });
        g.dimension([3, 0], [10, 0], { label: '2,40 m', offset: -14 });
        g.text([2.5, 4.6], 'Schéma sans échelle', { color: 'grey', size: 12 });
      },
    ),
    't-funiculaire': plane(
      'Un triangle DHS rectangle en H, avec DH = 360 m et HS = 150 m. C est sur [DS], à 260 m de D, à la verticale du point K de [DH].',
      (g) => {
        uprights(g, 'DHSKC', 360, 150, 2 / 3);
        g.segment('DC', { label: '260 m', color: 'orange', bold: true });
        g.segment('HS', '150 m');
        whole(g, 'DH', '360 m', -28);
      },
    ),
    't-trapeze': plane(
      'Les triangles emboîtés AMN et ABC, avec AM = 4 cm et MB = 6 cm. Le triangle AMN a une aire de 8 cm².',
      (g) => {
        nested(g, 'ABCMN', [10, Math.hypot(8, 6.5), 12.5], 0.4);
        g.segment('AM', '4 cm');
        g.segment('MB', '6 cm');
        g.text([6.1, 5.7], '8 cm²');
        g.text([6.2, 2.3], '?');
      },
    ),
    't-inconnue': plane('Les triangles emboîtés OAB et OCD, avec OA = x, AC = 3 cm, AB = 4 cm et CD = 5,5 cm.', (g) => {
      nested(g, 'OCDAB', [11, 11.5, 5.5], 8 / 11, { turn: 83 });
      g.segment('OA', '$x$');
      g.segment('AC', '3 cm');
      g.segment('AB', { label: '4 cm', at: 'w', color: 'orange' });
      g.segment('CD', { label: '5,5 cm', color: 'orange' });
    }),
  };
};
