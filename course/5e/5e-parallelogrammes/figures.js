export default ({ plane, panels, graph, polar }) => {
  const O = [0, 0];
  const slanted = (base, [dx, dy]) => [O, [base, 0], [base + dx, dy], [dx, dy]];
  const centred = ([ax, ay], [bx, by]) => [
    [ax, ay],
    [bx, by],
    [-ax, -ay],
    [-bx, -by],
  ];
  const draw = (g, names, vertices, style = {}) => {
    g.points(names, vertices);
    g.polygon(names, style);
  };
  const diagonals = (g, vertices, ticks) =>
    vertices.forEach((P, i) => g.segment(O, P, { color: 'blue', ticks: ticks[i % 2] }));
  const height = (g, [x, y], label) => {
    g.segment([x, y], [x, 0], { label, color: 'red', dashed: true, at: 'e' });
    g.rightAngle([
      [x, y],
      [x, 0],
      [x + 1, 0],
    ]);
  };
  const measured = (alt, base, side, h) =>
    plane(alt, (g) => {
      const cm = (n) => `${String(n).replace('.', ',')} cm`;
      const top = [Math.sqrt(side ** 2 - h ** 2), h];
      g.polygon(slanted(base, top), { fill: 'teal', labels: [cm(base), cm(side), null, null] });
      height(g, top, cm(h));
    });
  const special = (vertices, ticks, perpendicular) =>
    plane((g) => {
      g.polygon(vertices, { fill: 'teal' });
      diagonals(g, vertices, ticks);
      if (perpendicular) g.rightAngle([vertices[0], O, vertices[1]]);
    });

  const angleToFind = ({ a, sought }) =>
    plane(`Le parallélogramme EFGH, avec un angle de ${a} degrés en E.`, (g) => {
      draw(g, 'EFGH', slanted(6, polar(O, 3.4, a)));
      g.angle('FEH', { label: `${a}°`, color: 'teal' });
      g.angle(sought, '?');
    });
  const perpendicularDiagonals = ({ ticks }) => {
    const areEqual = ticks[0] === ticks[1];
    const marks = areEqual
      ? '[OR], [OS], [OT] et [OU] portent le même codage'
      : '[OR] et [OT] portent un même codage, [OS] et [OU] un autre';
    return plane(`Les diagonales du quadrilatère RSTU se coupent en O, où un angle droit est codé. ${marks}.`, (g) => {
      const vertices = centred(polar(O, 3, 165), polar(O, areEqual ? 3 : 2, 75));
      draw(g, 'RSTU', vertices);
      diagonals(g, vertices, ticks);
      g.point('O', O);
      g.rightAngle('ROS');
    });
  };
  const threeVertices = ({ A, B, C }) =>
    graph(
      `Dans un repère, les points A(${A.join(' ; ')}), B(${B.join(' ; ')}) et C(${C.join(' ; ')}).`,
      { x: [0, 11], y: [0, 6], equal: true, xTicks: 1, yTicks: 1 },
      (g) => {
        g.points({ A, B, C });
        g.path('ABC', { color: 'teal' });
      },
    );
  const rectangle = ({ a, sought }) =>
    plane(`Le rectangle KLMN de centre O. L’angle OKL mesure ${a} degrés.`, (g) => {
      const vertices = centred(polar(O, 4, 180 + a), polar(O, 4, -a));
      draw(g, 'KLMN', vertices);
      diagonals(g, vertices, []);
      g.point('O', O, { at: 'n' });
      g.angle('OKL', { label: `${a}°`, color: 'teal' });
      g.angle(sought, '?');
    });
  const plate = ({ b, h, s }) =>
    plane(`Un parallélogramme de base ${10 * b} cm et de hauteur ${10 * h} cm, percé d’un trou carré.`, (g) => {
      g.polygon(slanted(b, [2.5, h]), { fill: 'blue', labels: [`${10 * b} cm`, null, null, null] });
      g.rect([b - s - 0.7, 2.3], s, s, { fill: 'white' });
      height(g, [2.5, h], `${10 * h} cm`);
    });
  const field = ({ b, e, h }) =>
    plane(`AB = ${b} m et BE = ${e} m. La hauteur du parallélogramme ABCD associée à [AB] mesure ${h} m.`, (g) => {
      draw(g, 'ABCD', slanted(b, [45, h]), { fill: 'green', labels: [`${b} m`, null, null, null] });
      g.point('E', [b + e, 0]);
      g.polygon('BEC', { fill: 'amber', labels: [`${e} m`, null, null] });
      height(g, [45, h], `${h} m`);
    });

  return {
    definition: plane('Deux paires de droites parallèles forment le parallélogramme ABCD.', (g) => {
      draw(g, 'ABCD', slanted(5, [1.5, 2.6]), { fill: 'teal' });
      for (const side of ['AB', 'DC']) g.line(side, { color: 'blue' });
      for (const side of ['AD', 'BC']) g.line(side, { color: 'orange' });
    }),
    proprietes: plane(
      'Le parallélogramme ABCD. Ses diagonales, de longueurs différentes, ont le même milieu O.',
      (g) => {
        const vertices = centred([-3.6, -1.6], [1.8, -1.6]);
        draw(g, 'ABCD', vertices, { fill: 'teal' });
        diagonals(g, vertices, [1, 2]);
        g.point('O', O);
      },
    ),
    construire: plane('Deux arcs de centres A et C se coupent en D, quatrième sommet de ABCD.', (g) => {
      g.points('ABCD', slanted(5, [1.4, 3]));
      g.segment('AB', { ticks: 2 });
      g.segment('BC', { ticks: 1 });
      g.segment('CD', { ticks: 2, color: 'teal' });
      g.segment('DA', { ticks: 1, color: 'teal' });
      g.compass('A', 'D');
      g.compass('C', 'D');
    }),
    particuliers: panels(
      'Un rectangle, un losange et un carré, avec leurs diagonales codées.',
      {
        Rectangle: special(centred([-2.2, -1.3], [2.2, -1.3]), [1, 1]),
        Losange: special(centred([2.4, 0], [0, 1.5]), [1, 2], true),
        Carré: special(centred([1.5, 1.5], [-1.5, 1.5]), [1, 1], true),
      },
      { columns: 2, sameScale: true },
    ),
    nature: plane('Les diagonales de MNPQ sont perpendiculaires en O, avec OM = OP et ON = OQ.', (g) => {
      const vertices = centred(polar(O, 3.5, 190), polar(O, 2, 100));
      draw(g, 'MNPQ', vertices);
      diagonals(g, vertices, [1, 2]);
      g.point('O', O);
      g.rightAngle('NOP');
    }),
    aire: plane(
      'Un triangle découpé à gauche du parallélogramme est déplacé à droite pour former un rectangle.',
      (g) => {
        g.polygon(
          [
            [2, 0],
            [6, 0],
            [8, 3],
            [2, 3],
          ],
          { fill: 'teal', stroke: false },
        );
        g.polygon([O, [2, 0], [2, 3]], { fill: 'orange', stroke: false });
        g.polygon(
          [
            [6, 0],
            [8, 0],
            [8, 3],
          ],
          { color: 'orange', dashed: true },
        );
        g.polygon(slanted(6, [2, 3]), { labels: ['$b$', null, null, null] });
        height(g, [2, 3], '$h$');
        g.vector([1.2, 0.7], [7.4, 0.7], { color: 'orange', thin: true });
      },
    ),
    composee: plane(
      'Un parallélogramme de base 2 m et de hauteur 80 cm, surmonté d’un triangle de hauteur 50 cm.',
      (g) => {
        g.polygon(slanted(20, [4, 8]), { fill: 'teal', labels: ['2 m', null, null, null] });
        g.polygon(
          [
            [4, 8],
            [24, 8],
            [12, 13],
          ],
          { fill: 'orange' },
        );
        height(g, [4, 8], '80 cm');
        g.segment([12, 13], [12, 8], { label: '50 cm', color: 'red', dashed: true });
        g.rightAngle([
          [12, 13],
          [12, 8],
          [4, 8],
        ]);
      },
    ),
    quatrieme: plane(
      'Sur un quadrillage, F est 5 carreaux à droite de E et 1 plus bas. G est 2 carreaux à droite de F et 3 plus haut.',
      { grid: [-1, 8, -2, 4] },
      (g) => {
        g.points({ E: O, F: [5, -1], G: [7, 2] });
        g.path('EFG');
      },
    ),
    'aire-perimetre': measured(
      'Un parallélogramme de base 7,5 cm, de hauteur 4 cm, dont l’autre côté mesure 5 cm.',
      7.5,
      5,
      4,
    ),
    accoles: plane('Les parallélogrammes ABCD et DCEF ont le côté [DC] en commun.', (g) => {
      g.points({ A: O, B: [5, 0], C: [7, 2], D: [2, 2], E: [5.8, 4], F: [0.8, 4] });
      g.polygon('ABCD', { fill: 'teal' });
      g.polygon('DCEF', { fill: 'orange' });
    }),
    pelouse: plane(
      'Un jardin de 18 m sur 11 m. Une allée oblique relie ses deux grands côtés et occupe 2,5 m sur chacun.',
      (g) => {
        g.rect(O, 18, 11, { fill: 'green' });
        g.polygon(
          [
            [5, 0],
            [7.5, 0],
            [13, 11],
            [10.5, 11],
          ],
          { fill: 'amber' },
        );
        g.dimension([0, 11], [18, 11], '18 m');
        g.segment([18, 0], [18, 11], { label: '11 m', at: 'e' });
        g.dimension([5, 0], [7.5, 0], { label: '2,5 m', offset: -12 });
      },
    ),
    'angle-voisin': angleToFind({ a: 64, sought: 'EFG' }),
    'aire-lue': measured('Un parallélogramme de base 9 cm, de hauteur 6 cm, dont l’autre côté mesure 7 cm.', 9, 7, 6),
    codage: plane(
      'Les diagonales du quadrilatère RSTU se coupent en O. [OR], [OS], [OT] et [OU] portent le même codage. Aucun angle droit n’est codé.',
      (g) => {
        const vertices = centred(polar(O, 3, 170), polar(O, 3, 50));
        draw(g, 'RSTU', vertices);
        diagonals(g, vertices, [2, 2]);
        g.point('O', O);
      },
    ),
    repere: threeVertices({ A: [1, 1], B: [5, 1], C: [6, 4] }),
    rectangle: rectangle({ a: 27, sought: 'KOL' }),
    plaque: plate({ b: 9, h: 6, s: 2 }),
    champ: field({ b: 160, e: 80, h: 125 }),
    'angles-cherches': angleToFind,
    'aires-lues': ({ b, s, h }) =>
      measured(`Un parallélogramme de base ${b} cm, de hauteur ${h} cm, dont l’autre côté mesure ${s} cm.`, b, s, h),
    codages: perpendicularDiagonals,
    reperes: threeVertices,
    rectangles: rectangle,
    plaques: plate,
    champs: field,
  };
};
