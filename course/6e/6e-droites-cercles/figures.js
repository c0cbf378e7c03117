export default ({ plane, polar, apex, range }) => {
  const O = [0, 0];
  const onCircle = (radius, angles) =>
    Object.fromEntries(Object.entries(angles).map(([name, angle]) => [name, polar(O, radius, angle)]));
  const inRow = (g, places) => Object.entries(places).forEach(([name, x]) => g.point(name, [x, 0], { at: 'n' }));
  const arcPoints = (centre, radius, from, to) =>
    range(0, 60).map((i) => polar(centre, radius, from + ((to - from) * i) / 60));
  const direction = ([x0, y0], [x, y]) => (Math.atan2(y - y0, x - x0) * 180) / Math.PI;
  const aligned = (alt, places) =>
    plane(alt, (g) => {
      g.segment([-1, 0], [9, 0]);
      inRow(g, places);
    });

  const strokeThrough = ({ alt, from, to }) =>
    plane(alt, (g) => {
      g.point('M', [3, 0.6], { mark: 'cross', at: 'n' });
      g.point('N', [7, 1.4], { mark: 'cross', at: 'n' });
      g.segment([from, from / 5], [to, to / 5], { color: 'teal' });
    });

  const circleSegments = ({ angles, segments }) =>
    plane(
      `G, H, K et L sont sur un cercle de centre O et P est à l’intérieur. H, O et L sont alignés. Sont tracés ${segments.map((ends) => `[${ends}]`).join(', ')}.`,
      { height: 220 },
      (g) => {
        g.points({ O, ...onCircle(3, Object.fromEntries([...'GHKL'].map((name, i) => [name, angles[i]]))) });
        g.point('P', [-0.6, -1.9], { mark: 'cross' });
        g.circle('O', 3);
        segments.forEach((ends) => g.segment(ends, { color: 'teal' }));
      },
    );

  const fourLines = ({ a, b, c, d, turn }) =>
    plane(
      `Les droites (d${a}), (d${b}) et (d${c}) coupent (d${d}). Un angle droit est codé entre (d${a}) et (d${d}), et un autre entre (d${c}) et (d${d}).`,
      (g) => {
        const tilt = (point) => g.rotate(point, O, turn);
        [
          [[1, -1], [1, 3], `$(d_${a})$`, 'n'],
          [[3.7, -1], [2.9, 3], `$(d_${b})$`, 'n'],
          [[6, -1], [6, 3], `$(d_${c})$`, 'n'],
          [O, [7.3, 0], `$(d_${d})$`, 'e'],
        ].forEach(([from, to, name, at]) => {
          g.segment(tilt(from), tilt(to));
          g.text(tilt(to), name, { at });
        });
        [1, 6].forEach((x) => g.rightAngle([tilt([x, 1]), tilt([x, 0]), tilt([x + 1, 0])]));
      },
    );

  const touchingCircles = ({ a, b }) =>
    plane(
      'Un grand cercle de centre A et un petit cercle de centre B, côte à côte, se touchent en un point du segment [AB].',
      (g) => {
        g.points({ A: O, B: [a + b, 0] });
        g.circle('A', a, { color: 'blue' });
        g.circle('B', b, { color: 'orange' });
        g.segment('AB', { dashed: true });
      },
    );

  const pucks = ({ count, n, r }) =>
    plane(`${count} disques identiques alignés dans un rectangle. Le rayon de l’un mesure ${r} cm.`, (g) => {
      g.rect(O, 2 * n * r, 2 * r);
      range(r, (2 * n - 1) * r, 2 * r).forEach((x) => {
        g.circle([x, r], r, { fill: 'teal', color: 'teal' });
        g.point([x, r], { mark: 'dot' });
      });
      g.segment([r, r], [2 * r, r], `${r} cm`);
      g.dimension([0, 0], [2 * n * r, 0], { label: '?', offset: -14 });
    });

  const overlappingCircles = ({ d, a, b }) =>
    plane(
      'A, M, N et B sont alignés dans cet ordre. Le cercle de centre A passe par N et le cercle de centre B passe par M.',
      (g) => {
        g.points({ A: O, B: [d, 0] });
        g.point('M', [d - b, 0], { at: 'nw', mark: 'dot' });
        g.point('N', [a, 0], { at: 'ne', mark: 'dot' });
        g.segment('AB');
        g.arc('A', a, -40, 40, { color: 'blue' });
        g.circle('B', b, { color: 'orange' });
      },
    );

  return {
    'trois-traces': plane(
      'La droite (AB) dépasse des deux côtés, la demi-droite [AB) dépasse après B, le segment [AB] ne dépasse pas.',
      (g) => {
        [
          [3.6, 0, 7, '$(AB)$', 'teal'],
          [1.8, 2, 7, '$[AB)$', 'orange'],
          [0, 2, 5, '$[AB]$', 'purple'],
        ].forEach(([y, from, to, name, color]) => {
          g.segment([from, y], [to, y], { color });
          g.point([2, y], { label: 'A', at: 'n', mark: 'cross' });
          g.point([5, y], { label: 'B', at: 'n', mark: 'cross' });
          g.text([8.2, y], name, { color });
        });
      },
    ),
    detour: plane('Le segment [AB] contient le point M. Un chemin en pointillés fait un détour par C.', (g) => {
      g.points({ A: O, B: [6, 0], M: [2.2, 0], C: [4, 2] });
      g.segment('AB', { color: 'teal', bold: true });
      g.path('ACB', { dashed: true, color: 'orange' });
    }),
    milieu: plane('I est le milieu de [AB]. K est à la même distance de A et de B, mais au-dessus du segment.', (g) => {
      g.points({ A: O, B: [7, 0], I: [3.5, 0], K: [3.5, 3] });
      g.segment('AI', { ticks: 2, color: 'teal' });
      g.segment('IB', { ticks: 2, color: 'teal' });
      g.path('AKB', { ticks: 1, dashed: true, color: 'orange' });
    }),
    echelle: plane('Les droites (d1) et (d2) sont perpendiculaires à la droite (d).', (g) => {
      g.define({ P: [2, 0], Q: [5, 0], U: [2, 2.5], V: [5, 2.5], W: [7, 0] });
      g.segment(O, 'W');
      g.text('W', '$(d)$', { at: 'e' });
      g.segment([2, -1], 'U', { color: 'teal' });
      g.segment([5, -1], 'V', { color: 'teal' });
      g.text('U', '$(d_1)$', { at: 'n', color: 'teal' });
      g.text('V', '$(d_2)$', { at: 'n', color: 'teal' });
      g.rightAngle('UPW');
      g.rightAngle('VQW');
    }),
    equerre: plane(
      'Une équerre posée sur (d) passe par A. La droite (d1) longe l’équerre et (d2) lui est perpendiculaire en A.',
      (g) => {
        g.polygon(
          [
            [3, 0],
            [5.2, 0],
            [3, 3.8],
          ],
          { fill: 'amber', color: 'amber', thin: true },
        );
        g.segment(O, [7, 0]);
        g.text([7, 0], '$(d)$', { at: 'e' });
        g.segment([3, -0.8], [3, 4.6], { color: 'teal' });
        g.text([3, 4.6], '$(d_1)$', { at: 'n', color: 'teal' });
        g.segment([0, 2.4], [7, 2.4], { color: 'purple' });
        g.text([7, 2.4], '$(d_2)$', { at: 'e', color: 'purple' });
        g.point('A', [3, 2.4], { at: 'nw', mark: 'dot' });
        g.define({ H: [3, 0], L: [0, 2.4], R: [7, 0] });
        g.rightAngle('AHR');
        g.rightAngle('HAL');
      },
    ),
    codage: plane(
      'Un quadrilatère ABCD avec un angle droit en A. [BC] et [CD] sont marqués d’un petit trait. E est sur [AB] ; [AE] et [EB] sont marqués de deux petits traits.',
      (g) => {
        g.points({ A: O, B: [6, 0], D: [0, 2.5], C: apex([0, 2.5], [6, 0], 4.5, 4.5) });
        g.point('E', [3, 0], { mark: 'dot' });
        g.polygon('AEBCD', { ticks: [2, 2, 1, 1, 0] });
        g.rightAngle('BAD');
      },
    ),
    'vocabulaire-cercle': plane(
      'Un cercle de centre O, avec le rayon [OM], le diamètre [AB] et la corde [EF].',
      (g) => {
        g.points({ O, ...onCircle(3, { A: 180, B: 0, M: 65, E: 205, F: 320 }) });
        g.circle('O', 3);
        g.segment('AB', { color: 'teal' });
        g.text([-1.5, 0], 'diamètre', { at: 'n', color: 'teal' });
        g.segment('OM', { color: 'orange', label: 'rayon' });
        g.segment('EF', { color: 'purple', label: 'corde' });
      },
    ),
    disque: plane(
      'Un disque de centre O et de rayon 3 cm. P est à l’intérieur, R sur le bord et S à l’extérieur.',
      (g) => {
        g.circle(O, 3, { fill: 'teal', color: 'teal' });
        g.points({ O, P: polar(O, 2, 215), R: polar(O, 3, 100), S: polar(O, 4.5, -10) });
        g.segment('OR', { dashed: true, label: '3 cm' });
      },
    ),
    'calcul-longueur': plane(
      'R, S, M et T sont alignés dans cet ordre. [RS] mesure 3 cm et [RT] mesure 11 cm. [SM] et [MT] portent la même marque.',
      (g) => {
        inRow(g, { R: 0, S: 3, M: 7, T: 11 });
        g.segment('RS', { label: '3 cm', at: 'n' });
        g.segment('SM', { ticks: 2 });
        g.segment('MT', { ticks: 2 });
        g.dimension('RT', { label: '11 cm', offset: -22 });
      },
    ),
    arroseurs: plane(
      'Deux cercles de centres A et B se coupent en E et F. La partie commune aux deux disques est coloriée.',
      (g) => {
        const [B, E] = [
          [5, 0],
          [3.2, 2.4],
        ];
        const [a, b] = [direction(O, E), direction(B, E)];
        g.polygon([...arcPoints(O, 4, -a, a), ...arcPoints(B, 3, b, 360 - b)], { fill: 'teal', stroke: false });
        g.points({ A: O, B, E, F: [3.2, -2.4] });
        g.circle('A', 4, { color: 'blue' });
        g.circle('B', 3, { color: 'orange' });
        g.segment('AE', { dashed: true, label: '4 m' });
        g.segment('BE', { dashed: true, label: '3 m' });
      },
    ),
    'quatre-alignes': aligned('Sur une droite, de gauche à droite : E, F, G et H.', { E: 0.5, F: 2.5, G: 5.5, H: 7.5 }),
    roue: plane('Un cercle de centre O et les segments [RS], [OT] et [SU].', { height: 210 }, (g) => {
      g.points({ O, ...onCircle(3, { R: 160, S: 340, T: 70, U: 245 }) });
      g.circle('O', 3);
      ['RS', 'OT', 'SU'].forEach((ends) => g.segment(ends, { color: 'teal' }));
    }),
    'placer-milieu': plane('Le segment [CD] et son milieu I, à 4,2 cm de C.', (g) => {
      inRow(g, { C: 0, I: 4.2, D: 8.4 });
      g.segment('CI', { ticks: 2, label: '4,2 cm', at: 's' });
      g.segment('ID', { ticks: 2 });
    }),
    rues: plane(
      'La rue des Lilas et la rue du Port font chacune un angle droit avec l’avenue Centrale. Le chemin Vert les coupe toutes les deux ; un angle droit est codé avec la rue des Lilas.',
      (g) => {
        g.define({ P: [1, 0], Q: [4, 0], U: [1, 2], V: [4, 2], W: [5, 0] });
        g.segment(O, 'W');
        g.text('W', 'av. Centrale', { at: 'e' });
        g.segment([0, 2], [5, 2], { color: 'green' });
        g.text([5, 2], 'chemin Vert', { at: 'e', color: 'green' });
        [
          [1, 'Lilas'],
          [4, 'Port'],
        ].forEach(([x, name]) => {
          g.segment([x, -0.8], [x, 3], { color: 'purple' });
          g.text([x, 3], name, { at: 'n', color: 'purple' });
        });
        ['UPW', 'VQW', 'PUV'].forEach((corner) => g.rightAngle(corner));
      },
    ),
    'deux-positions': plane(
      'Deux cercles de rayon 5 cm, de centres A et B, se coupent de part et d’autre de [AB].',
      (g) => {
        g.points({ A: O, B: [6, 0] });
        g.segment('AB');
        g.circle('A', 5, { color: 'blue' });
        g.circle('B', 5, { color: 'orange' });
        g.point([3, 4], { mark: 'dot' });
        g.text([3, 5.1], '$P_1$');
        g.point([3, -4], { mark: 'dot' });
        g.text([3, -5.1], '$P_2$');
      },
    ),
    'deux-milieux': plane(
      'A, I, C, J et B sont alignés dans cet ordre. [AI] et [IC] sont marqués de deux petits traits, [CJ] et [JB] de trois.',
      (g) => {
        inRow(g, { A: 0, I: 2.5, C: 5, J: 9.5, B: 14 });
        ['AI', 'IC'].forEach((ends) => g.segment(ends, { ticks: 2 }));
        ['CJ', 'JB'].forEach((ends) => g.segment(ends, { ticks: 3 }));
      },
    ),
    campement: plane('Le disque de centre P est colorié, sauf la partie qui est dans le disque de centre R.', (g) => {
      const R = [6, 0];
      const crossing = apex(O, R, 4, 3);
      const [a, b] = [direction(O, crossing), direction(R, crossing)];
      g.polygon([...arcPoints(O, 4, a, 360 - a), ...arcPoints(R, 3, 360 - b, b)], { fill: 'green', stroke: false });
      g.points({ P: O, R });
      g.circle('P', 4, { color: 'blue' });
      g.circle('R', 3, { color: 'orange' });
      g.segment('PR', { dashed: true });
    }),
    'cercles-jumeaux': plane(
      'Deux cercles de centres A et B se coupent en C et D. E, A, B et F sont alignés dans cet ordre.',
      (g) => {
        g.points({ A: O, B: [4, 0], E: [-4, 0], F: [8, 0], C: polar(O, 4, 60), D: polar(O, 4, -60) });
        g.circle('A', 4);
        g.circle('B', 4);
        g.segment('EF');
        g.polygon('ACBD', { color: 'orange', dashed: true });
      },
    ),
    'nommer-trace': strokeThrough({
      alt: 'Un trait droit s’arrête au point N, à droite. Vers la gauche, il passe par M et continue.',
      from: 0,
      to: 7,
    }),
    'nommer-trace-variable': strokeThrough,
    'trouver-corde': plane(
      'G, H, K et L sont sur un cercle de centre O et P est à l’intérieur. G, O et K sont alignés. Sont tracés [GK], [OH], [KL] et [GP].',
      { height: 220 },
      (g) => {
        g.points({ O, ...onCircle(3, { G: 195, K: 15, H: 120, L: 295 }) });
        g.point('P', [-0.6, -1.9], { mark: 'cross' });
        g.circle('O', 3);
        ['GK', 'OH', 'KL', 'GP'].forEach((ends) => g.segment(ends, { color: 'teal' }));
      },
    ),
    'quatre-droites': fourLines({ a: 1, b: 2, c: 3, d: 4, turn: 12 }),
    'quatre-droites-variable': fourLines,
    'milieu-code': plane(
      'Un quadrilatère ABCD avec un angle droit en D. [AB] et [BC] sont marqués d’un petit trait. R est sur [CD] ; [CR] et [RD] sont marqués de deux petits traits. S est sur [AD], sans marque.',
      (g) => {
        g.points({ D: O, C: [6, 0], A: [0, 3.6], B: apex([0, 3.6], [6, 0], 4.2, 4.2) });
        g.point('R', [3, 0], { mark: 'dot' });
        g.point('S', [0, 2], { mark: 'dot' });
        g.polygon('ABCRD', { ticks: [1, 1, 2, 2, 0] });
        g.rightAngle('ADC');
      },
    ),
    'cercles-colles': touchingCircles({ a: 5, b: 3 }),
    'cercles-colles-variable': touchingCircles,
    appartenance: aligned('Sur une droite, de gauche à droite : U, V, W et Z.', { U: 0, V: 3, W: 5, Z: 8 }),
    'milieu-du-milieu': plane(
      'A, I, J et B sont alignés dans cet ordre. I est le milieu de [AB]. [IJ] et [JB] portent la même marque.',
      (g) => {
        inRow(g, { A: 0, I: 14, J: 21, B: 28 });
        g.segment('AI');
        ['IJ', 'JB'].forEach((ends) => g.segment(ends, { ticks: 2 }));
      },
    ),
    refuge: plane(
      'Deux cercles de centres A et B se coupent. E est à l’intérieur du seul cercle de centre A, F à l’intérieur des deux, G à l’intérieur du seul cercle de centre B, et H à l’extérieur des deux.',
      (g) => {
        g.points({ A: O, B: [5.8, 0], E: [-1.5, 2.5], F: [3.8, -0.3], G: [7, 1.3], H: [6, 4.4] });
        g.circle('A', 5, { color: 'blue' });
        g.circle('B', 3, { color: 'orange' });
      },
    ),
    palets: pucks({ count: 'Trois', n: 3, r: 4 }),
    'palets-variable': pucks,
    chevauchement: overlappingCircles({ d: 12, a: 9, b: 5 }),
    'chevauchement-variable': overlappingCircles,
    'segments-du-cercle': circleSegments,
    'milieu-triangle': plane(
      'Un triangle ABC. [AB] et [AC] sont marqués d’un petit trait. S est sur [BC] ; [BS] et [SC] sont marqués de deux petits traits. R est sur [AS], sans marque.',
      (g) => {
        g.points({ B: O, C: [7, 0], A: [3.5, 4.4], S: [3.5, 0] });
        g.point('R', [3.5, 2], { mark: 'dot' });
        g.polygon('ABSC', { ticks: [1, 2, 2, 1] });
        g.segment('AS');
      },
    ),
    'milieu-ligne': plane(
      'Trois segments [AC], [CE] et [EF] forment un zigzag. B est sur [AC], sans marque. D est sur [CE]. [CD], [DE] et [EF] sont marqués de deux petits traits. L’angle en C est codé droit.',
      (g) => {
        g.points({ A: [0, 4], C: O, E: [6, 0], F: polar([6, 0], 3, -50) });
        g.point('B', [0, 2.2], { mark: 'dot' });
        g.point('D', [3, 0], { mark: 'dot' });
        g.segment('AC');
        g.path('CDEF', { ticks: 2 });
        g.rightAngle('ACE');
      },
    ),
  };
};
