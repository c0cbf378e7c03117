export default ({ plane, panels, triangle, along, rotate, polar, translate, scale, intersection, tex }) => {
  const O = [0, 0];
  const parallel = { color: 'orange', bold: true };

  /** `names`: the shared vertex, the far vertices, then their partners. A negative ratio gives a butterfly. */
  const thales = (g, names, [first, second, far], ratio, labels = {}, style = parallel) => {
    const [a, b, c, m, n] = names;
    const [B, C, A] = triangle(far, first, second);
    g.points(names, [A, B, C, along(A, B, ratio), along(A, C, ratio)]);
    g.polygon(a + m + n, { fill: 'teal' });
    g.polygon(a + b + c);
    g.segment(m + n, style);
    g.segment(b + c, style);
    for (const [side, label] of Object.entries(labels))
      g.segment(side, side.includes(a) || side === b + m ? label : { ...style, label });
  };

  const fromAngles = (base, left, right) => [
    O,
    [base, 0],
    intersection(O, polar(O, 1, left), [base, 0], polar([base, 0], 1, 180 - right)),
  ];

  const cm = (length) => `${tex(length)} cm`;
  const metres = (length) => `${tex(length)} m`;

  const namedButterfly = ({ noms }) => {
    const [p, t, u, r, s] = noms;
    return plane(
      `[${r}${t}] et [${s}${u}] se coupent en ${p} ; (${r}${s}) et (${t}${u}) sont parallèles.`,
      { height: 190 },
      (g) => thales(g, noms, [5, 4, 6], -0.6),
    );
  };

  const wing = ({ a, b, c, d, inconnue }, far) => {
    const labels = { KA: cm(a), KB: cm(b), KC: cm(c), KD: cm(d), [inconnue]: '?' };
    const known = Object.entries(labels).flatMap(([side, label]) => (side === inconnue ? [] : `${side} = ${label}`));
    return plane(`Un papillon de sommet K, avec ${known[0]}, ${known[1]} et ${known[2]}.`, (g) =>
      thales(g, 'KCDAB', [c, d, far], -a / c, labels),
    );
  };

  const nested = ({ a, b, c }) =>
    plane(`Les triangles emboîtés FMN et FGH, avec FM = ${cm(a)}, MG = ${cm(b)} et MN = ${cm(c)}.`, (g) =>
      thales(g, 'FGHMN', [a + b, 11, (c * (a + b)) / a], a / (a + b), { FM: cm(a), GM: cm(b), MN: cm(c), GH: '?' }),
    );

  const wholeLength = ({ a, b, c }) =>
    plane(`Un papillon de sommet V, avec VJ = ${cm(a)}, VK = ${cm(b)} et VL = ${cm(c)}.`, (g) =>
      thales(g, 'VMLKJ', [(b * c) / a, c, 8], -a / c, { VJ: cm(a), VK: cm(b), VL: cm(c) }),
    );

  const pinhole = ({ h, d, e, image }) =>
    plane("L'arbre et son image renversée forment un papillon de sommet T. Le dessin n'est pas à l'échelle.", (g) => {
      g.point('T', O);
      g.segment([-7, 3], [3.5, -1.5]);
      g.segment([-7, 0], 'T', { label: metres(d), at: 's' });
      g.segment('T', [3.5, 0], { label: cm(e), at: 'n' });
      g.vector([-7, 0], [-7, 3], { color: 'green', label: h ? metres(h) : '?', at: 'w' });
      g.vector([3.5, 0], [3.5, -1.5], { color: 'green', label: image ? cm(image) : '?', at: 'e' });
      g.text([-2, -2.2], "Le dessin n'est pas à l'échelle.", { size: 12 });
    });

  const slide = ({ h, L, d }) =>
    plane(`Le triangle SHP rectangle en H, et un renfort vertical à ${metres(d)} de [SH].`, (g) => {
      g.points({ H: O, P: [L, 0], S: [0, h] });
      g.polygon('HPS', { labels: [null, null, metres(h)] });
      g.segment([d, 0], [d, (h * (L - d)) / L], { ...parallel, label: '?' });
      g.segment('H', [d, 0], { label: metres(d), at: 's' });
      g.dimension('HP', { label: metres(L), offset: -32 });
      g.rightAngle('SHP');
    });

  const mirror = ({ h, a, D }) =>
    plane(
      "Les triangles OPM et STM, rectangles en P et en T, ont des angles égaux en M. Le dessin n'est pas à l'échelle.",
      (g) => {
        g.points({ P: [-2.5, 0], O: [-2.5, 2], M: O, T: [6, 0], S: [6, 4.8] });
        g.polygon('OPM', { fill: 'teal', labels: [metres(h), metres(a), null] });
        g.polygon('STM', { fill: 'blue' });
        for (const angle of ['OMP', 'SMT']) g.angle(angle, { color: 'orange' });
        for (const angle of ['OPM', 'STM']) g.rightAngle(angle);
        g.dimension('PT', { label: metres(D), offset: -32 });
      },
    );

  const sharedAngle = ({ m, b, c }) =>
    plane('Un triangle ABC, avec M sur [AB] et N sur [AC]. Les angles AMN et ACB sont égaux.', (g) => {
      const [A, B, C] = triangle(b, c, 7);
      g.points({ A, B, C, M: along(A, B, m / b), N: along(A, C, (m * b) / c ** 2) });
      g.polygon('ABC');
      g.polygon('AMN', { fill: 'teal' });
      for (const angle of ['AMN', 'ACB']) g.angle(angle, { color: 'orange' });
    });

  return {
    configurations: panels(
      'Les triangles AMN et ABC, emboîtés puis en papillon. Dans les deux cas, (MN) et (BC) sont parallèles.',
      {
        Emboîtés: plane((g) => thales(g, 'ABCMN', [6, 7, 5], 0.55)),
        Papillon: plane((g) => thales(g, 'ABCMN', [4, 5, 5], -0.55)),
      },
    ),
    emboites: plane('Les triangles emboîtés RDE et RST, avec RD = 4 cm, DS = 3 cm et DE = 4,8 cm.', (g) =>
      thales(g, 'RSTDE', [7, 8, 8.4], 4 / 7, { RD: '4 cm', SD: '3 cm', DE: '4,8 cm', ST: '?' }),
    ),
    papillon: plane('Un papillon de sommet O, avec OE = 3 cm, OF = 4 cm, OG = 4,5 cm et GH = 6,6 cm.', (g) =>
      thales(g, 'OHGFE', [6, 4.5, 6.6], -2 / 3, { OE: '3 cm', OF: '4 cm', OG: '4,5 cm', HG: '6,6 cm' }),
    ),
    ordre: plane(
      'M est entre A et B, mais A est entre N et C. Les droites (MN) et (BC) ne sont pas parallèles.',
      (g) => {
        g.points({ A: O, B: [4.5, 3.9], C: [6, 0], M: [1.5, 1.3], N: [-2, 0] });
        g.path('BAC');
        g.segment('AN');
        g.segment('MN', { color: 'red', bold: true });
        g.segment('BC', { color: 'red', bold: true });
      },
    ),
    prouver: plane('[KM] et [LN] se coupent en I, avec IK = 2,4 cm, IM = 4 cm, IL = 3,3 cm et IN = 5,5 cm.', (g) =>
      thales(g, 'IMNKL', [4, 5.5, 5.5], -0.6, { IK: '2,4 cm', IM: '4 cm', IL: '3,3 cm', IN: '5,5 cm' }, {}),
    ),
    presque: plane(
      'Un triangle PQR, avec U sur [PQ] et V sur [PR]. (UV) et (QR) semblent parallèles.',
      { height: 190 },
      (g) => {
        const [Q, R, P] = triangle(12, 8, 11);
        g.points({ P, Q, R, U: along(P, Q, 5 / 8), V: along(P, R, 7 / 11) });
        g.polygon('PQR');
        g.segment('UV', { color: 'blue' });
      },
    ),
    semblables: plane(
      'Le triangle ABC a des angles de 70° en A et de 45° en B. Le triangle DEF a des angles de 45° en E et de 65° en F.',
      { height: 280 },
      (g) => {
        g.points('ABC', fromAngles(5, 70, 45));
        g.points('EFD', translate(fromAngles(6.5, 45, 65), [3.5, -5.5]));
        g.polygon('ABC', { fill: 'teal' });
        g.polygon('DEF', { fill: 'blue' });
        g.angle('BAC', '70°');
        g.angle('ABC', '45°');
        g.angle('DEF', '45°');
        g.angle('EFD', '65°');
      },
    ),
    rapport: plane(
      'Les triangles GHI et KLJ. Les angles en G et en K sont égaux, ainsi que les angles en H et en L.',
      (g) => {
        const small = triangle(5, 3, 4.6);
        g.points('GHI', small);
        g.points('KLJ', translate(rotate(scale(small, O, 1.6), O, 180), [12.5, 4.5]));
        g.polygon('GHI', { fill: 'teal', labels: ['5 cm', null, '3 cm'] });
        g.polygon('KLJ', { fill: 'blue', labels: ['8 cm', null, '?'] });
        for (const angle of ['HGI', 'LKJ']) g.angle(angle, { color: 'orange' });
        for (const angle of ['GHI', 'KLJ']) g.angle(angle, { color: 'purple', arcs: 2 });
      },
    ),
    'e-papillon': plane('Un papillon de sommet S, avec SA = 2 cm, SB = 3 cm, SC = 5 cm et CD = 8 cm.', (g) =>
      thales(g, 'SCDAB', [5, 7.5, 8], -0.4, { SA: '2 cm', SB: '3 cm', SC: '5 cm', CD: '8 cm' }),
    ),
    'e-tabouret': plane(
      "Un tabouret : les pieds [AC] et [BD] se croisent en O, sous l'assise [AB].",
      { height: 210 },
      (g) => thales(g, 'ODCBA', [32, 32, 40], -0.75, { BA: '30 cm' }, {}),
    ),
    'e-course': plane('Le trajet ABCDE. [AE] et [BD] se coupent en C ; les angles en A et en E sont droits.', (g) => {
      g.points({ A: O, B: [0, 2.4], C: [3.2, 0], E: [11.2, 0], D: [11.2, -6] });
      g.segment('AC', { dashed: true, label: '320 m', at: 's' });
      g.segment('CE', { dashed: true, label: '800 m', at: 'n' });
      g.path('ABCDE', { color: 'blue', bold: true });
      g.segment('AB', { color: 'blue', label: '240 m', at: 'w' });
      g.rightAngle('BAC');
      g.rightAngle('CED');
    }),
    'e-hauteur': plane('Le triangle ABC rectangle en A et sa hauteur [AH].', (g) => {
      g.points({ B: O, C: [25, 0], A: [9, 12], H: [9, 0] });
      g.polygon('BCA', { labels: [null, '20 cm', '15 cm'] });
      g.polygon('HBA', { fill: 'teal' });
      g.rightAngle('BAC');
      g.rightAngle('AHC');
    }),
    'e-puits': plane(
      "Le puits vu en coupe. L'œil O, le bord B et le coin F du fond sont alignés ; P, B et C sont au niveau du sol. Le dessin n'est pas à l'échelle.",
      (g) => {
        g.rect([0, -4], 3, 4, { fill: 'grey', stroke: false });
        g.points({ O: [-1.5, 2], P: [-1.5, 0], B: O, C: [3, 0], F: [3, -4] });
        g.path(['P', 'B', [0, -4], 'F', 'C']);
        g.segment('BC', { dashed: true, label: '1,20 m', at: 'n' });
        g.segment('OP', { label: '1,50 m', at: 'w' });
        g.segment('OF', { color: 'orange' });
        g.text([1, -4.8], "Le dessin n'est pas à l'échelle.", { size: 12 });
      },
    ),
    'q-lettres': namedButterfly({ noms: 'PTURS' }),
    'q-aile': wing({ a: 4, b: 5, c: 10, d: 12.5, inconnue: 'KD' }, 14),
    'q-entier': nested({ a: 6, b: 3, c: 8 }),
    't-total': wholeLength({ a: 3.6, b: 4.5, c: 6 }),
    't-chambre': pinhole({ h: 6, d: 15, e: 20 }),
    't-toboggan': slide({ h: 2.4, L: 4, d: 1.5 }),
    't-miroir': mirror({ h: 1.6, a: 2, D: 27 }),
    't-commun': sharedAngle({ m: 4, b: 10, c: 8 }),

    'papillon-nomme': namedButterfly,
    aile: (values) => wing(values, 12),
    'cote-entier': nested,
    'longueur-totale': wholeLength,
    chambre: pinhole,
    toboggan: slide,
    miroir: mirror,
    'angle-commun': sharedAngle,
  };
};
