export default ({ plane, panels, polar, triangle, intersection, circumcenter, midpoint, along, rotate, distance }) => {
  const O = [0, 0];
  const orange = { color: 'orange' };
  const teal = { color: 'teal' };

  /** The vertices of a triangle standing on a horizontal base, from its two base angles. */
  const fromAngles = (base, left, right) => {
    const end = [base, 0];
    return [O, end, intersection(O, polar(O, 1, left), end, polar(end, 1, 180 - right))];
  };
  /** A triangle with a label, or null, for the angle at each vertex. */
  const marked = (g, names, vertices, labels, style = {}) => {
    g.points(names, vertices);
    g.polygon(names, style);
    labels.forEach((label, i) => {
      const corner = names[(i + 2) % 3] + names[i] + names[(i + 1) % 3];
      if (label) g.angle(corner, { label, ...(label === '?' ? orange : teal) });
    });
  };
  const bisector = (g, P, Q, centre, ticks) => {
    const middle = midpoint(P, Q);
    const margin = 0.9 / distance(middle, centre);
    g.segment(along(middle, centre, -margin), along(middle, centre, 1 + margin), { color: 'red', thin: true });
    g.segment(P, middle, { ticks });
    g.segment(middle, Q, { ticks });
    g.rightAngle([Q, middle, centre]);
  };
  const inscribed = (directions) =>
    plane((g) => {
      g.polygon(
        directions.map((degrees) => polar(O, 2, degrees)),
        { fill: 'teal' },
      );
      g.circle(O, 2, { color: 'blue' });
      g.point(O, { mark: 'dot', color: 'red' });
    });

  const twoKnownAngles = ({ a, b }) =>
    plane(`Un triangle avec un angle de ${a} degrés et un angle de ${b} degrés.`, { height: 200 }, (g) =>
      marked(g, 'UVW', fromAngles(6, a, b), [`${a}°`, `${b}°`, '?']),
    );

  const threeSides = ({ rs, rt, st }) =>
    plane(`Un triangle RST : RS mesure ${rs} cm, RT mesure ${rt} cm et ST mesure ${st} cm.`, (g) => {
      g.points('RST', triangle(rs, rt, st));
      g.polygon('RST', { labels: [`${rs} cm`, `${st} cm`, `${rt} cm`] });
    });

  const isoscelesFromApex = ({ a }) =>
    plane(
      `Un triangle EFG. [EF] et [EG] portent la même marque, et l’angle en E mesure ${a} degrés.`,
      { height: 200 },
      (g) => marked(g, 'EFG', [O, [5, 0], polar(O, 5, a)], [`${a}°`, '?'], { ticks: [2, 0, 2] }),
    );

  const centreAmong = (alt, vertices, candidates) =>
    plane(alt, { grid: true }, (g) => {
      g.points(vertices);
      g.polygon('ABC');
      Object.entries(candidates).forEach(([name, place]) =>
        g.point(name, place, { mark: 'dot', color: 'blue', at: 'ne' }),
      );
      if (distance(midpoint(vertices.A, vertices.B), O) === 0) g.rightAngle('ACB');
    });

  const tent = ({ b }) =>
    plane(
      `Un triangle ABC où [AB] et [AC] portent la même marque. Le côté [BC] est prolongé après C jusqu’à D, et l’angle ACD mesure ${180 - b} degrés.`,
      (g) => {
        marked(g, 'BCA', fromAngles(4, b, b), [null, null, '?'], { ticks: [0, 2, 2] });
        g.point('D', [6.3, 0]);
        g.segment('C', [6.8, 0]);
        g.angle('ACD', { ...teal, label: `${180 - b}°` });
      },
    );

  const bisectedTriangle = ({ a }) =>
    plane(
      `Un triangle RST rectangle en R, avec ${a} degrés en T. U est sur [RT] et les angles RSU et UST sont égaux.`,
      (g) => {
        const [R, T, S] = fromAngles(6, 90, a);
        marked(g, 'RTS', [R, T, S], [null, `${a}°`]);
        g.point('U', intersection(S, rotate(R, S, (90 - a) / 2), R, T));
        g.segment('SU');
        g.rightAngle('SRT');
        ['RSU', 'UST'].forEach((corner) => g.angle(corner, { color: 'purple', ticks: 1, radius: 44 }));
        g.angle('SUT', { ...orange, label: '?' });
      },
    );

  const truss = ({ a }) =>
    plane(
      `Un triangle ABC, avec D sur [AC]. [AD], [DB] et [BC] portent la même marque. L’angle en A mesure ${a} degrés.`,
      (g) => {
        const D = [4, 0];
        const B = polar(D, 4, 2 * a);
        g.points({ A: O, D, B, C: polar(B, 4, -2 * a) });
        g.polygon('ABC');
        g.path('ADBC', { ticks: 2 });
        g.angle('DAB', { ...teal, label: `${a}°` });
        g.angle('DBC', { ...orange, label: '?' });
      },
    );

  return {
    'trois-longueurs': plane(
      'Le triangle ABC de côtés 6 cm, 4 cm et 5 cm. Deux arcs de cercle se coupent en C.',
      (g) => {
        g.points('ABC', triangle(6, 4, 5));
        g.polygon('ABC', { labels: ['6 cm', '5 cm', '4 cm'] });
        g.compass('A', 'C');
        g.compass('B', 'C');
      },
    ),
    'triangle-impossible': plane(
      'Un segment de 8 cm. Des arcs de rayons 3 cm et 4 cm, centrés sur ses extrémités, ne se rencontrent pas.',
      (g) => {
        g.segment(O, [8, 0], { label: '8 cm', at: 's' });
        g.segment(O, polar(O, 3, 40), { ...teal, label: '3 cm' });
        g.segment([8, 0], polar([8, 0], 4, 145), { ...orange, label: '4 cm' });
        g.arc(O, 3, 0, 62, { ...teal, dashed: true });
        g.arc([8, 0], 4, 128, 180, { ...orange, dashed: true });
      },
    ),
    'avec-angles': plane(
      'Le segment [DE] de 6 cm, un angle de 40 degrés en D et un angle de 65 degrés en E. Leurs côtés se coupent en F.',
      (g) => {
        const [D, E, F] = fromAngles(6, 40, 65);
        marked(g, 'DEF', [D, E, F], ['40°', '65°'], { labels: ['6 cm', null, null] });
        [D, E].forEach((start) => g.segment(F, along(start, F, 1.18), { thin: true }));
      },
    ),
    somme: plane(
      'Les trois angles d’un triangle, de trois couleurs, sont ensuite posés côte à côte et forment un angle plat.',
      (g) => {
        const [A, B, C] = fromAngles(5, 65, 45);
        const joint = [7.6, 0];
        [
          [A, 0, 65, 0, 'teal'],
          [C, 245, 70, 65, 'purple'],
          [B, 135, 45, 135, 'orange'],
        ].forEach(([vertex, start, size, placed, color]) => {
          g.sector(vertex, 1.2, start, start + size, { fill: color, color });
          g.sector(joint, 1.2, placed, placed + size, { fill: color, color });
        });
        g.polygon([A, B, C]);
        g.segment([5.9, 0], [9.3, 0]);
        g.text([7.6, 1.3], '180°', { at: 'n' });
      },
    ),
    'troisieme-angle': plane('Un triangle KLM avec 47 degrés en K et 58 degrés en L.', { height: 200 }, (g) =>
      marked(g, 'KLM', fromAngles(6, 47, 58), ['47°', '58°', '?']),
    ),
    particuliers: panels(
      'Un triangle rectangle, un triangle isocèle avec ses deux angles égaux, un triangle équilatéral avec ses trois angles égaux.',
      {
        rectangle: plane((g) => {
          g.polygon([O, [3, 0], [0, 3.4]]);
          g.rightAngle([[3, 0], O, [0, 3.4]]);
        }),
        isocèle: plane((g) => {
          const [A, B, C] = fromAngles(2.6, 69, 69);
          g.polygon([A, B, C], { ticks: [0, 2, 2] });
          [
            [B, A, C],
            [A, B, C],
          ].forEach((corner) => g.angle(corner, { ...orange, radius: 16 }));
        }),
        équilatéral: plane((g) => {
          const [A, B, C] = fromAngles(3.6, 60, 60);
          g.polygon([A, B, C], { ticks: 1 });
          [
            [B, A, C],
            [A, B, C],
            [A, C, B],
          ].forEach((corner) => g.angle(corner, { ...teal, radius: 16 }));
        }),
      },
      { sameScale: true },
    ),
    'deux-isoceles': panels('ABC est isocèle en A, avec 50 degrés en A. RST est isocèle en R, avec 50 degrés en S.', [
      plane((g) => marked(g, 'BCA', fromAngles(4, 65, 65), [null, null, '50°'], { ticks: [0, 2, 2] })),
      plane((g) => marked(g, 'STR', fromAngles(5, 50, 50), ['50°'], { ticks: [0, 1, 1] })),
    ]),
    circonscrit: plane(
      'Les trois médiatrices du triangle ABC se coupent en O, centre du cercle qui passe par A, B et C.',
      (g) => {
        const [A, B, C] = [210, 330, 75].map((degrees) => polar(O, 3, degrees));
        g.points({ A, B, C, O });
        [
          [A, B],
          [B, C],
          [C, A],
        ].forEach(([P, Q], i) => bisector(g, P, Q, O, i + 1));
        g.circle('O', 3, { color: 'blue' });
      },
    ),
    'position-centre': panels(
      'Trois triangles et leurs cercles circonscrits. Le centre est à l’intérieur, puis au milieu du plus long côté, puis à l’extérieur.',
      {
        'angles aigus': inscribed([210, 325, 80]),
        'angle droit': inscribed([180, 0, 60]),
        'angle obtus': inscribed([160, 25, 105]),
      },
    ),
    possible: plane('Un triangle de côtés 7 cm, 3 cm et 5 cm, avec ses deux arcs de construction.', (g) => {
      const [A, B, C] = triangle(7, 3, 5);
      g.polygon([A, B, C], { labels: ['7 cm', '5 cm', '3 cm'] });
      [A, B].forEach((centre) => g.compass(centre, C));
    }),
    'angle-manquant': plane('Un triangle GHI avec 29 degrés en G et 112 degrés en H.', { height: 200 }, (g) =>
      marked(g, 'GHI', fromAngles(5, 29, 112), ['29°', '112°', '?']),
    ),
    toit: plane('Le triangle TUV isocèle en T, avec 116 degrés en T et 32 degrés en U et en V.', (g) =>
      marked(g, 'UVT', fromAngles(8.48, 32, 32), ['32°', '32°', '116°'], { ticks: [0, 2, 2] }),
    ),
    antenne: plane('Deux médiatrices du triangle ABC se coupent en O, sous le côté [AB], hors du triangle.', (g) => {
      const [A, B, C] = triangle(8, 5, 4);
      const centre = circumcenter(A, B, C);
      g.points({ A, B, C, O: centre });
      g.segment('AB');
      bisector(g, A, C, centre, 1);
      bisector(g, B, C, centre, 2);
      g.circle('O', 'A', { color: 'blue' });
    }),
    'carre-et-triangle': plane(
      'Un carré ABCD et, à l’intérieur, un triangle équilatéral ABE. Le segment [DE] est tracé.',
      (g) => {
        g.points({ A: O, B: [5, 0], C: [5, 5], D: [0, 5], E: polar(O, 5, 60) });
        g.polygon('ABE', { fill: 'teal' });
        g.polygon('ABCD');
        g.segment('DE', orange);
      },
    ),
    'demi-cercle': plane(
      'Un cercle de centre O, de diamètre [AB], et un point C du cercle. L’angle BOC mesure 70 degrés.',
      (g) => {
        g.points({ O, A: [-3, 0], B: [3, 0], C: polar(O, 3, 70) });
        g.circle('O', 3, { color: 'blue' });
        g.polygon('ABC');
        g.segment('OC');
        g.angle('BOC', { ...teal, label: '70°' });
      },
    ),
    'dernier-angle': twoKnownAngles({ a: 80, b: 35 }),
    'dernier-angle-variable': twoKnownAngles,
    'rayon-arc': threeSides({ rs: 9, rt: 7, st: 4 }),
    'rayon-arc-variable': threeSides,
    'base-isocele': isoscelesFromApex({ a: 40 }),
    'base-isocele-variable': isoscelesFromApex,
    'centre-dehors': plane(
      'Un triangle ABC avec un angle obtus en C. M est à l’intérieur et N au milieu de [AB]. P est dehors, sous N. R est dehors, près de B.',
      { grid: [-5, 5, -1, 6] },
      (g) => {
        g.points({ A: [-4, 3], B: [4, 3], C: [0, 5] });
        g.polygon('ABC');
        Object.entries({ M: [0, 4], N: [0, 3], P: O, R: [3, 1] }).forEach(([name, place]) =>
          g.point(name, place, { mark: 'dot', color: 'blue', at: name === 'M' ? 'e' : 'se' }),
        );
      },
    ),
    tente: tent({ b: 62 }),
    'tente-variable': tent,
    'bissectrice-triangle': bisectedTriangle({ a: 34 }),
    'bissectrice-triangle-variable': bisectedTriangle,
    vitrail: plane(
      'Deux triangles ABC et BCD de part et d’autre de [BC]. [AB], [AC], [BC] et [CD] portent la même marque, et l’angle BCD est droit.',
      (g) => {
        g.points({ B: O, C: [0, 4], A: polar(O, 4, 150), D: [4, 4] });
        g.polygon('ABC', { fill: 'amber', ticks: 2 });
        g.polygon('BCD', { fill: 'blue', ticks: [0, 2, 0] });
        g.rightAngle('BCD');
      },
    ),
    charpente: truss({ a: 28 }),
    'charpente-variable': truss,
    'centre-rectangle': centreAmong(
      'Un triangle ABC rectangle en C. M est à l’intérieur, N au milieu de [AB], R au milieu de [BC] et P dehors, sous N.',
      { A: [-5, 0], B: [5, 0], C: [-3, 4] },
      { M: [-2, 2], N: O, P: [0, -2], R: [1, 2] },
    ),
    'centre-dedans': centreAmong(
      'Un triangle ABC dont les trois angles sont aigus. R est à l’intérieur, M au milieu de [AB], P au milieu de [BC] et N dehors, sous M.',
      { A: [-4, -3], B: [4, -3], C: [0, 5] },
      { M: [0, -3], N: [0, -5], P: [2, 1], R: O },
    ),
    'vitrail-isocele': plane(
      'Deux triangles ABC et BCD de part et d’autre de [BC]. [AB], [AC], [BC] et [CD] portent la même marque, et l’angle BCD mesure 50 degrés.',
      (g) => {
        g.points({ B: O, C: [0, 4], A: polar(O, 4, 150), D: polar([0, 4], 4, -40) });
        g.polygon('ABC', { fill: 'amber', ticks: 2 });
        g.polygon('BCD', { fill: 'blue', ticks: [0, 2, 0] });
        g.angle('BCD', '50°');
      },
    ),
  };
};
