export default ({ plane, space, panels, tex }) => {
  const O = [0, 0];
  const HOUSE = [O, [6, 0], [6, 2], [3, 3], [0, 2]];

  /** A prism lying down, with its base towards the viewer. */
  const lying = (g, base, depth, style = {}) =>
    g.prism(
      base.map(([x, z]) => [x, 0, z]),
      [0, depth, 0],
      style,
    );
  const front = (g, base) =>
    g.polygon(
      base.map(([x, z]) => [x, 0, z]),
      { fill: 'orange' },
    );
  const wedge = (alt, width, height, depth) =>
    space(alt, (g) => {
      lying(g, [O, [width, 0], [0, height]], depth, { fill: 'amber' });
      g.rightAngle([
        [width, 0, 0],
        [0, 0, 0],
        [0, 0, height],
      ]);
      g.segment([0, 0, 0], [width, 0, 0], { label: `${width} cm`, at: 's' });
      g.segment([0, 0, 0], [0, 0, height], { label: `${height} cm`, at: 'w' });
      g.segment([width, 0, 0], [width, depth, 0], { label: `${depth} cm`, at: 'se' });
    });
  /** A band of rectangles with equilateral triangles, each given as [rectangle index, 1 above or -1 below]. */
  const band = (count, triangles) => (g) => {
    for (let i = 0; i < count; i += 1) g.rect([2 * i, 0], 2, 2.6, { fill: 'teal' });
    for (const [i, side] of triangles) {
      const y = side > 0 ? 2.6 : 0;
      g.polygon(
        [
          [2 * i, y],
          [2 * i + 2, y],
          [2 * i + 1, y + side * Math.sqrt(3)],
        ],
        { fill: 'orange' },
      );
    }
  };
  const cylinderNet = (radius, length, height) => (g) => {
    g.polygon([O, [2 * Math.PI, 0], [2 * Math.PI, 2.5], [0, 2.5]], {
      fill: 'teal',
      labels: [length, height, null, null],
    });
    g.circle([1.2, -1], 1, { fill: 'orange' });
    g.circle([4.5, 3.5], 1, { fill: 'orange' });
    g.segment([4.5, 3.5], [5.5, 3.5], { label: radius, at: 'n' });
  };

  const namedPrism = ({ names, base, floor }) => {
    const [near, far] = [names.slice(0, base.length), names.slice(base.length)];
    const edges = [...near].map((name, i) => `[${name}${far[i]}]`).join(', ');
    const shape = base.length === 3 ? 'un triangle' : 'un trapèze, plus étroit en haut';
    return space(
      `Un prisme ${names} posé sur sa face ${floor}. Sa face avant, ${near}, est ${shape}. Les arêtes ${edges} partent vers l’arrière.`,
      (g) => {
        lying(g, base, 7, { names });
      },
    );
  };
  const ramp = ({ a, b, h }) =>
    wedge(
      `Un prisme couché, long de ${h} cm. Sa face avant est un triangle rectangle de ${a} cm sur ${b} cm.`,
      a,
      b,
      h,
    );
  const wrapper = ({ r }) =>
    plane(
      `Deux disques de rayon ${tex(r)} cm et un rectangle dont on cherche la longueur.`,
      cylinderNet(`${tex(r)} cm`, '?', null),
    );
  const netsToSort = ({ nets }) => {
    const told = nets.map(
      ([count, triangles], i) =>
        `Figure ${i + 1} : ${count} rectangles, ${triangles.map(([, side]) => `un triangle ${side > 0 ? 'au-dessus' : 'en dessous'}`).join(', puis ')}.`,
    );
    return panels(
      `Chaque figure est une bande de rectangles identiques, bordée de triangles équilatéraux. ${told.join(' ')}`,
      Object.fromEntries(nets.map((net, i) => [`Figure ${i + 1}`, plane(band(...net))])),
      { sameScale: true },
    );
  };
  const pool = ({ long, wide, low, deep }) =>
    space(
      `Une piscine de ${long} m sur ${wide} m, profonde de ${tex(low)} m à un bout et de ${tex(deep)} m à l’autre.`,
      (g) => {
        lying(
          g,
          [
            [0, deep - low],
            [long, 0],
            [long, deep],
            [0, deep],
          ],
          wide,
          { fill: 'blue' },
        );
        g.segment([0, wide, deep], [long, wide, deep], { label: `${long} m`, at: 'n' });
        g.segment([0, 0, deep], [0, wide, deep], { label: `${wide} m`, at: 'nw' });
        g.segment([0, 0, deep - low], [0, 0, deep], { label: `${tex(low)} m`, at: 'w' });
        g.segment([long, wide, 0], [long, wide, deep], { label: `${tex(deep)} m`, at: 'e' });
      },
    );
  const cuboidNet = ({ a, b, h }) =>
    plane(
      `Un patron. Sa bande de quatre rectangles, tour à tour étroits et larges, est haute de ${h} cm. Deux rectangles hauts de ${a} cm sont attachés au-dessus et en dessous du premier rectangle large. Les deux derniers rectangles de la bande, un étroit et un large, mesurent ensemble ${a + b} cm de long.`,
      (g) => {
        const end = 2 * (a + b);
        for (const [x, width] of [
          [0, a],
          [a, b],
          [a + b, a],
          [2 * a + b, b],
        ])
          g.rect([x, 0], width, h, { fill: 'teal' });
        for (const y of [-a, h]) g.rect([a, y], b, a, { fill: 'teal' });
        g.segment([end, 0], [end, h], { label: `${h} cm`, at: 'e' });
        g.segment([a, h], [a, h + a], { label: `${a} cm`, at: 'w' });
        g.dimension([a + b, h], [end, h], { label: `${a + b} cm`, offset: 10 });
      },
    );

  return {
    prismes: panels(
      'Un prisme à bases triangulaires, debout puis couché. Une base est orange.',
      {
        Debout: space((g) => {
          g.prism([O, [4, 0], [1.5, 3]], 4);
          g.polygon(
            [
              [0, 0, 4],
              [4, 0, 4],
              [1.5, 3, 4],
            ],
            { fill: 'orange' },
          );
        }),
        Couché: space((g) => {
          const base = [O, [4, 0], [1.5, 3]];
          front(g, base);
          lying(g, base, 4);
        }),
      },
      { sameScale: true },
    ),
    perspective: space('Le pavé droit ABCDEFGH. Les trois arêtes issues de D sont cachées.', (g) => {
      g.cuboid(5, 4, 2.6, { names: 'ABCDEFGH' });
      g.polygon('BCGF', { fill: 'teal' });
    }),
    patron: plane(
      'Trois rectangles de largeurs 3, 4 et 5 cm, hauts de 6 cm, avec un triangle rectangle de chaque côté de la bande.',
      (g) => {
        for (const [x, width] of [
          [0, 3],
          [3, 4],
          [7, 5],
        ]) {
          g.rect([x, 0], width, 6, { fill: 'teal' });
          g.text([x + width / 2, 6], `${width} cm`, { at: 's' });
        }
        g.segment([12, 0], [12, 6], { label: '6 cm', at: 'e' });
        g.polygon(
          [
            [3, 6],
            [7, 6],
            [3, 9],
          ],
          { fill: 'orange' },
        );
        g.polygon(
          [
            [3, 0],
            [7, 0],
            [3, -3],
          ],
          { fill: 'orange', ticks: [0, 2, 1] },
        );
        g.segment(O, [3, 0], { ticks: 1 });
        g.segment([7, 0], [12, 0], { ticks: 2 });
      },
    ),
    cylindre: panels('Un cylindre et son patron : deux disques et un rectangle.', {
      Cylindre: space((g) => g.cylinder(1.5, 3.75, { fill: 'teal', radius: '$r$', height: '$h$' })),
      Patron: plane(cylinderNet('$r$', '$2\\pi r$', '$h$')),
    }),
    cale: wedge('Un prisme couché, long de 5 cm. Sa face avant est un triangle rectangle de 8 cm sur 3 cm.', 8, 3, 5),
    disque: plane('Un disque de rayon r et le carré construit sur un rayon.', { height: 180 }, (g) => {
      g.circle(O, 3, { fill: 'teal' });
      g.rect(O, 3, 3, { fill: 'orange', label: '$r^2$' });
      g.segment(O, [3, 0], { label: '$r$', at: 's' });
    }),
    boite: space('Un cylindre de 8 cm de diamètre et de 11 cm de hauteur.', { height: 220 }, (g) => {
      g.cylinder(4, 11, { fill: 'blue' });
      g.dimension([-4, 0, 11], [4, 0, 11], { label: '8 cm', offset: 28 });
      g.dimension([4, 0, 0], [4, 0, 11], { label: '11 cm', offset: -14 });
    }),
    pentagonal: space('Un prisme en forme de maison, dont la façade a cinq côtés.', { height: 200 }, (g) =>
      lying(g, HOUSE, 3.6, { fill: 'teal' }),
    ),
    tente: space('Une tente longue de 4 m. Son entrée est un triangle de base 2 m et de hauteur 1,5 m.', (g) => {
      lying(g, [O, [2, 0], [1, 1.5]], 4, { fill: 'green' });
      g.segment([0, 0, 0], [2, 0, 0], { label: '2 m', at: 's' });
      g.segment([2, 0, 0], [2, 4, 0], { label: '4 m', at: 'se' });
      g.segment([1, 0, 0], [1, 0, 1.5], { label: '1,5 m', color: 'red' });
      g.rightAngle([
        [2, 0, 0],
        [1, 0, 0],
        [1, 0, 1],
      ]);
    }),
    serre: space('Une serre large de 6 m et longue de 10 m. Ses murs mesurent 2 m de haut.', (g) => {
      lying(g, HOUSE, 10, { fill: 'green' });
      g.segment([0, 0, 0], [6, 0, 0], { label: '6 m', at: 's' });
      g.segment([6, 0, 0], [6, 10, 0], { label: '10 m', at: 'se' });
      g.segment([0, 0, 0], [0, 0, 2], { label: '2 m', at: 'w' });
    }),
    couche: space(
      'Un prisme ABCDEF posé sur sa face ABED. A, B et C sont à l’avant ; D, E et F sont à l’arrière. Les arêtes [AD], [BE] et [CF] partent vers l’arrière.',
      (g) => {
        lying(g, [O, [4, 0], [1.4, 3.2]], 8, { names: 'ABCDEF' });
      },
    ),
    'quel-solide': plane(
      'Un patron formé de trois rectangles et de deux triangles.',
      { height: 190 },
      band(3, [
        [1, 1],
        [1, -1],
      ]),
    ),
    rampe: ramp({ a: 6, b: 4, h: 9 }),
    etiquette: wrapper({ r: 5 }),
    patrons: panels(
      'Chaque figure est une bande de rectangles identiques, avec deux triangles équilatéraux. Figure 1 : trois rectangles, les deux triangles au-dessus. Figure 2 : quatre rectangles, un triangle au-dessus, un en dessous. Figure 3 : deux rectangles, un triangle au-dessus, un en dessous. Figure 4 : trois rectangles, un triangle au-dessus, un en dessous.',
      {
        'Figure 1': plane(
          band(3, [
            [0, 1],
            [2, 1],
          ]),
        ),
        'Figure 2': plane(
          band(4, [
            [1, 1],
            [2, -1],
          ]),
        ),
        'Figure 3': plane(
          band(2, [
            [0, 1],
            [0, -1],
          ]),
        ),
        'Figure 4': plane(
          band(3, [
            [0, 1],
            [2, -1],
          ]),
        ),
      },
      { sameScale: true },
    ),
    piscine: pool({ long: 10, wide: 5, low: 1, deep: 3 }),
    'patron-pave': cuboidNet({ a: 2, b: 7, h: 5 }),
    'prismes-couches': namedPrism,
    'patron-rond': () =>
      plane('Un patron formé d’un rectangle et de deux disques de rayon 4 cm.', cylinderNet('4 cm', null, null)),
    rampes: ramp,
    etiquettes: wrapper,
    'patrons-a-trier': netsToSort,
    piscines: pool,
    'patrons-de-pave': cuboidNet,
  };
};
