export default ({ plane, panels, polar, intersection, projection, along, triangle, distance }) => {
  const O = [0, 0];
  const red = { color: 'red' };
  const meet = (P, p, Q, q) => intersection(P, polar(P, 1, p), Q, polar(Q, 1, q));
  const draw = (g, names, vertices, style = {}) => {
    g.points(names, vertices);
    g.polygon(names, style);
  };
  const halve = (g, P, Q, ticks = 2) => {
    const M = g.midpoint(P, Q);
    g.segment(P, M, { ticks });
    g.segment(M, Q, { ticks });
    return M;
  };
  const through = (g, P, Q, style = red) => g.segment(along(P, Q, -0.15), along(P, Q, 1.15), style);
  /** The height from A to the line (BC); its foot is joined to B, in case it falls outside. */
  const height = (g, A, B, C, style = red) => {
    const H = projection(A, B, C);
    g.segment(H, B, { dashed: true, thin: true });
    g.segment(A, H, style);
    g.rightAngle([A, H, C]);
    return H;
  };
  const inscribed = (directions) =>
    plane({ height: 110 }, (g) => {
      const vertices = directions.map((degrees) => polar(O, 2, degrees));
      g.polygon(vertices, { fill: 'teal' });
      g.circle(O, 2, { color: 'blue' });
      directions.forEach((degrees, i) => {
        const middle = (degrees + directions[(i + 1) % 3]) / 2;
        g.segment(polar(O, -2.3, middle), polar(O, 2.3, middle), { ...red, thin: true });
      });
      g.point(O, { mark: 'dot', ...red });
    });
  const SCALENE = [[0.8, 3.4], O, [6, 0]];
  const withLine = (trace) =>
    plane({ height: 115 }, (g) => {
      g.polygon(SCALENE);
      trace(g, ...SCALENE);
    });
  const outerHeight = (alt, names, gap, base, h, labels) =>
    plane(alt, (g) => {
      const vertices = [[-gap, h], O, [base, 0]];
      draw(g, names, vertices, { fill: 'teal' });
      g.point('H', height(g, ...vertices, { ...red, label: `${h} cm`, at: 'w' }));
      for (const [side, label] of Object.entries(labels))
        g.segment(side, { ...label, dashed: side.includes('H'), thin: true });
    });

  const obtuse = ({ gap, b, h }) =>
    outerHeight(
      `Le triangle RST. H, S et T sont alignés dans cet ordre : HS = ${gap} cm, ST = ${b} cm. [RH] est perpendiculaire à (ST) et mesure ${h} cm.`,
      'RST',
      gap,
      b,
      h,
      { ST: { label: `${b} cm`, at: 's' }, HS: { label: `${gap} cm`, at: 's' } },
    );
  const exteriorAngle = ({ a }) =>
    plane(`ABC est isocèle en A. Le côté [BC] est prolongé après C jusqu’à D. L’angle ACD mesure ${a} degrés.`, (g) => {
      draw(g, 'ABC', [meet(O, 180 - a, [5, 0], a), O, [5, 0]], { ticks: [1, 0, 1] });
      g.segment('C', [8, 0]);
      g.point('D', [7.5, 0]);
      g.angle('ACD', `${a}°`);
    });
  const threeLines = ({ foot, altitude, middle, bisector }) =>
    plane(
      [
        `d${altitude} passe par A et est perpendiculaire à (BC).`,
        `d${middle} passe par A et le milieu de [BC].`,
        `d${bisector} est perpendiculaire à [BC] en son milieu.`,
      ]
        .sort()
        .join(' '),
      (g) => {
        const [A, B, C] = [[foot, 4], O, [6, 0]];
        const blue = { color: 'blue' };
        draw(g, 'ABC', [A, B, C]);
        const M = halve(g, B, C);
        through(g, A, height(g, A, B, C, blue), blue);
        through(g, A, M, blue);
        through(g, [3, 4], M, blue);
        g.rightAngle([[3, 1], M, C]);
        g.text([foot, -0.6], `$(d_${altitude})$`, { at: 's' });
        g.text(along(A, M, 1.15), `$(d_${middle})$`, { at: 'se' });
        g.text([3, 4.3], `$(d_${bisector})$`, { at: 'e' });
      },
    );
  const framed = ({ w, h, x, y }) =>
    plane(
      `Un rectangle large de ${w} carreaux et haut de ${h}. Le triangle vert joint le coin en bas à gauche, le point du bord droit à ${y} carreaux du bas et le point du bord haut à ${x} carreaux de la gauche.`,
      { grid: true },
      (g) => {
        g.rect(O, w, h);
        g.polygon([O, [w, y], [x, h]], { fill: 'teal' });
      },
    );
  const angleAndHeight = ({ a, b }) =>
    plane(`Le triangle ABC et sa hauteur (AH), avec H sur [BC]. L’angle en B mesure ${b} degrés.`, (g) => {
      const vertices = [meet(O, b, [7, 0], a + b), O, [7, 0]];
      draw(g, 'ABC', vertices);
      g.point('H', height(g, ...vertices));
      g.angle('ABC', { label: `${b}°`, color: 'teal' });
      g.angle('HAC', '?');
    });

  return {
    somme: plane(
      'Le triangle ABC et la parallèle à (BC) passant par A. Trois angles colorés forment en A un angle plat.',
      (g) => {
        draw(g, 'ABC', [[2.4, 3.5], O, [7, 0]]);
        g.segment([-0.5, 3.5], [7, 3.5], { color: 'blue' });
        for (const corner of ['ABC', [[0, 3.5], 'A', 'B']]) g.angle(corner, { color: 'teal', radius: 26 });
        for (const corner of ['ACB', [[7, 3.5], 'A', 'C']]) g.angle(corner, { color: 'orange', radius: 26, arcs: 2 });
        g.angle('BAC', { color: 'purple', radius: 20 });
      },
    ),
    isocele: plane('Le triangle RST isocèle en R, avec un angle de 46 degrés en R.', { height: 200 }, (g) => {
      draw(g, 'RST', [meet(O, 67, [4, 0], 113), O, [4, 0]], { ticks: [1, 0, 1] });
      g.angle('SRT', '46°');
    }),
    construire: plane('Le triangle ABC : AB = 6 cm, 35 degrés en A, 60 degrés en B et 85 degrés en C.', (g) => {
      draw(g, 'ABC', [O, [6, 0], meet(O, 35, [6, 0], 120)], { labels: ['6 cm', null, null] });
      g.angle('BAC', { label: '35°', color: 'teal' });
      g.angle('ACB', { label: '85°', color: 'teal' });
      g.angle('ABC', '60°');
    }),
    circonscrit: panels('Quatre triangles avec leurs médiatrices et leur cercle circonscrit.', {
      Rectangle: inscribed([0, 120, 180]),
      Isocèle: inscribed([90, 230, 310]),
      Équilatéral: inscribed([90, 210, 330]),
      'Avec un angle obtus': inscribed([20, 110, 160]),
    }),
    hauteurs: panels('À gauche, trois hauteurs concourantes. À droite, la hauteur issue de A tombe hors du triangle.', {
      'Trois hauteurs': plane((g) => {
        const [A, B, C] = [[1.6, 4], O, [5, 0]];
        draw(g, 'ABC', [A, B, C]);
        height(g, A, B, C);
        height(g, B, C, A);
        height(g, C, A, B);
      }),
      'Un pied à l’extérieur': plane((g) => {
        const vertices = [[-1.8, 4], O, [3.2, 0]];
        draw(g, 'ABC', vertices);
        g.point('H', height(g, ...vertices));
      }),
    }),
    aire: plane('Un triangle de base b et de hauteur h occupe la moitié d’un rectangle.', (g) => {
      g.rect(O, 7, 3.5, { dashed: true, color: 'grey' });
      g.polygon([O, [7, 0], [2.5, 3.5]], { fill: 'teal', labels: ['$b$', null, null] });
      height(g, [2.5, 3.5], O, [7, 0], { ...red, label: '$h$' });
    }),
    'calcul-aire': outerHeight(
      'Le triangle DEF : EF = 7 cm, DE = 5 cm. La hauteur DH, extérieure, mesure 4 cm.',
      'DEF',
      3,
      7,
      4,
      { EF: { label: '7 cm', at: 's' }, DE: { label: '5 cm', at: 'e' } },
    ),
    mediane: plane('La médiane (AM) partage ABC en deux triangles de même hauteur AH.', (g) => {
      draw(g, 'ABC', SCALENE);
      g.point('M', halve(g, 'B', 'C'));
      g.polygon('ABM', { fill: 'teal' });
      g.polygon('AMC', { fill: 'orange' });
      g.point('H', height(g, ...SCALENE, { ...red, dashed: true }));
    }),
    'quatre-droites': panels('Le même triangle avec une hauteur, une médiane, une médiatrice, puis une bissectrice.', {
      Hauteur: withLine((g, A, B, C) => through(g, A, height(g, A, B, C))),
      Médiane: withLine((g, A, B, C) => through(g, A, halve(g, B, C))),
      Médiatrice: withLine((g, A, B, C) => {
        through(g, [3, 3.4], halve(g, B, C));
        g.rightAngle([[3, 1], [3, 0], C]);
      }),
      Bissectrice: withLine((g, A, B, C) => {
        const foot = along(B, C, distance(A, B) / (distance(A, B) + distance(A, C)));
        through(g, A, foot);
        g.angle([B, A, foot], { ticks: 1 });
        g.angle([foot, A, C], { ticks: 1 });
      }),
    }),
    carreaux: plane(
      'Le côté [KL] est horizontal et long de 7 carreaux. M est 3 carreaux plus haut.',
      { grid: true, inCentimetres: true },
      (g) => {
        draw(g, 'KLM', [O, [7, 0], [5, 3]], { fill: 'teal' });
      },
    ),
    'trois-traces': plane(
      'Le triangle ABC avec la hauteur et la médiane issues de A, et la médiatrice de [BC].',
      (g) => {
        const [B, C, A] = triangle(8, 5, 6.5);
        draw(g, 'ABC', [A, B, C]);
        const M = g.point('M', halve(g, B, C));
        height(g, A, B, C);
        g.segment(A, M, { color: 'teal' });
        through(g, [4, 4], M, { color: 'blue' });
        g.rightAngle([[4, 1], M, C]);
      },
    ),
    orthocentre: plane('Les trois hauteurs de EFG se coupent en H, hors du triangle.', (g) => {
      const [E, F, G] = [O, [5, 0], polar(O, 4, 120)];
      draw(g, 'EFG', [E, F, G], { fill: 'teal' });
      const foot = height(g, E, F, G);
      g.point('H', intersection(F, height(g, F, E, G), G, height(g, G, E, F)));
      for (const P of [foot, F, G]) g.segment(P, 'H', red);
    }),
    'deux-calculs': plane(
      'ABC est rectangle en A, avec AB = 6 cm et AC = 8 cm. H est le pied de la hauteur issue de A.',
      (g) => {
        const vertices = [[3.6, 4.8], O, [10, 0]];
        draw(g, 'ABC', vertices, { labels: ['6 cm', null, '8 cm'] });
        g.rightAngle('BAC');
        g.point('H', height(g, ...vertices));
      },
    ),
    'demi-cercle': plane(
      'Le triangle ABC, avec O sur [AB]. [OA], [OB] et [OC] portent la même marque, et l’angle en A mesure 34 degrés.',
      (g) => {
        draw(g, 'ABC', [[-3, 0], [3, 0], polar(O, 3, 68)]);
        g.point('O', halve(g, 'A', 'B'));
        g.segment('OC', { ticks: 2 });
        g.angle('OAC', '34°');
      },
    ),
    reconnaitre: plane(
      'Une droite rouge passe par le sommet U et coupe [VW] en deux segments codés de même longueur.',
      (g) => {
        draw(g, 'UVW', [O, [7, 0], [1.5, 3.5]]);
        through(g, O, halve(g, 'V', 'W'));
      },
    ),
    'aire-obtus': obtuse({ gap: 3, b: 5, h: 6 }),
    exterieur: exteriorAngle({ a: 122 }),
    'bonne-hauteur': threeLines({ foot: -2, altitude: 1, middle: 2, bisector: 3 }),
    vitrail: plane('Le triangle ABC, découpé par les segments [AM] et [MN].', (g) => {
      draw(g, 'ABC', SCALENE);
      g.points({ M: halve(g, 'B', 'C'), N: halve(g, 'A', 'C', 1) });
      g.polygon('ABMN', { fill: 'purple' });
      g.segment('AM');
    }),
    encadre: framed({ w: 6, h: 5, x: 2, y: 2 }),
    'angle-hauteur': angleAndHeight({ a: 74, b: 65 }),
    'droite-par-sommet': () =>
      plane('Une droite rouge passe par le sommet W et coupe [UV] en formant un angle droit codé.', (g) => {
        const [U, V, W] = [O, [7, 0], [5, 3.5]];
        draw(g, 'UVW', [U, V, W]);
        through(g, W, height(g, W, U, V));
      }),
    'droite-par-milieu': () =>
      plane(
        'Une droite rouge coupe [UV] à angle droit, en deux segments codés de même longueur. Elle ne passe pas par W.',
        (g) => {
          draw(g, 'UVW', [O, [7, 0], [1.5, 3.5]]);
          const M = halve(g, 'U', 'V');
          through(g, [3.5, 3.5], M);
          g.rightAngle([[3.5, 1], M, 'V']);
        },
      ),
    'triangles-obtus': obtuse,
    'angles-exterieurs': exteriorAngle,
    'trois-droites': threeLines,
    'triangles-encadres': framed,
    'angles-et-hauteurs': angleAndHeight,
  };
};
