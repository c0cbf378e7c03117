export default ({ plane, space, panels, polar, range, scale }) => {
  const O = [0, 0, 0];
  const cut = { fill: 'orange', color: 'orange' };

  const slicedSphere = (alt, radius, height, [far, slant], farAt) =>
    space(alt, { height: 230 }, (g) => {
      const small = Math.sqrt(radius ** 2 - height ** 2);
      g.sphere(radius, { parallels: [] });
      g.disc([0, 0, height], small, cut);
      g.points({ O, H: [0, 0, height], M: [small, 0, height] });
      g.segment('OH', { dashed: true });
      g.text([0, 0, farAt], far, { at: 'w' });
      g.segment('OM', { dashed: true, label: slant, at: 'se' });
      g.segment('HM', { dashed: true });
      g.rightAngle('OHM');
    });

  const domed = (alt, radius, height, [radiusLabel, heightLabel]) =>
    space(alt, { height: 230 }, (g) => {
      g.cylinder(radius, height, { fill: 'teal' });
      g.sphere(radius, { center: [0, 0, height], half: true, fill: 'blue' });
      g.dimension(O, [radius, 0, 0], { label: radiusLabel, offset: -34 });
      g.dimension([radius, 0, 0], [radius, 0, height], { label: heightLabel, offset: -16 });
    });

  const slicedPyramid = (alt, side, height, ratio) =>
    space(alt, { height: 230 }, (g) => {
      const base = [O, [side, 0, 0], [side, side, 0], [0, side, 0]];
      const top = [side / 2, side / 2, height];
      g.section(scale(base, top, ratio), cut);
      g.pyramid(base, top);
      g.segment(base[0], base[1], `${side} cm`);
    });

  const map = (alt, points) =>
    plane(alt, (g) => {
      const degrees = (n, plus, minus) => (n ? `${Math.abs(n) * 30}° ${n > 0 ? plus : minus}` : '0°');
      for (const n of range(-2, 2)) {
        const style = n ? { color: 'grey', thin: true } : { color: 'blue' };
        g.segment([-3.3, n], [3.3, n], style);
        g.segment([n * 1.3, -2.6], [n * 1.3, 2.6], style);
        g.text([-3.3, n], degrees(n, 'N', 'S'), { at: 'w', size: 12 });
        g.text([n * 1.3, -2.6], degrees(n, 'E', 'O'), { at: 's', size: 12 });
      }
      for (const [name, [latitude, longitude]] of Object.entries(points))
        g.point(name, [(longitude / 30) * 1.3, latitude / 30], { mark: 'dot', color: 'red' });
    });

  const tube = (count, word) =>
    plane(`Le tube vu en coupe, avec ses ${word} balles empilées.`, { height: 200 }, (g) => {
      for (const rank of range(1, count)) g.circle([0, 2 * rank - 1], 1, { fill: 'amber' });
      g.rect([-1, 0], 2, 2 * count);
    });

  const chord = (radius, gap) =>
    plane(
      `La base de centre O, coupée selon la corde [AB] de milieu H. OA = ${radius} cm et OH = ${gap} cm.`,
      { height: 220 },
      (g) => {
        const half = Math.sqrt(radius ** 2 - gap ** 2);
        g.points({ O: [0, 0], H: [0, gap], A: [-half, gap], B: [half, gap] });
        g.circle('O', radius);
        g.segment('AB', { color: 'orange', bold: true });
        g.segment('OH', { label: `${gap} cm`, at: 'e' });
        g.segment('OA', { label: `${radius} cm`, at: 'sw' });
        g.rightAngle('OHA');
      },
    );

  return {
    sphere: space('Une sphère de centre O, un grand cercle et un rayon [OM].', { height: 190 }, (g) => {
      g.sphere(3, { fill: 'teal' });
      g.points({ O, M: [3, 0, 0] });
      g.segment('OM', { dashed: true, label: '$r$' });
    }),
    globe: space(
      "Le globe. Depuis le méridien de Greenwich, on suit l'équateur sur 50° vers l'est, puis un méridien sur 40° vers le nord, jusqu'à M.",
      (g) => {
        const on = g.sphere(4, { meridians: [0, 50] });
        g.path(
          range(0, 50).map((longitude) => on(0, longitude)),
          { color: 'blue', bold: true },
        );
        g.path(
          range(0, 40).map((latitude) => on(latitude, 50)),
          { color: 'orange', bold: true },
        );
        g.point('M', on(40, 50), { mark: 'dot' });
        g.text(on(-2, 25), '50° E', { at: 's', color: 'blue' });
        g.text(on(12, 48), '40° N', { at: 'w', color: 'orange' });
        g.segment(on(-30, 0), [-3, 0, -3.9], { thin: true, color: 'grey' });
        g.text([-3, 0, -3.9], 'Greenwich', { at: 's', size: 12 });
        g.text([4, 0, 0], 'Équateur', { at: 'e', size: 12 });
      },
    ),
    reservoir: domed("Un cylindre de rayon 30 cm et de hauteur 80 cm, surmonté d'une demi-boule.", 3, 8, [
      '30 cm',
      '80 cm',
    ]),
    sections: panels(
      'Quatre sections : trois rectangles, et un disque pour le cylindre coupé parallèlement aux bases.',
      {
        'Parallèle à une face': space((g) => {
          g.section(
            [
              [2, 0, 0],
              [2, 3, 0],
              [2, 3, 3],
              [2, 0, 3],
            ],
            cut,
          );
          g.cuboid(5, 3, 3);
        }),
        'Parallèle à une arête': space((g) => {
          g.section(
            [
              [1, 0, 0],
              [3.5, 3, 0],
              [3.5, 3, 3],
              [1, 0, 3],
            ],
            cut,
          );
          g.cuboid(5, 3, 3);
        }),
        'Parallèle aux bases': space({ height: 130 }, (g) => {
          g.disc([0, 0, 2], 2, cut);
          g.cylinder(2, 4);
        }),
        "Parallèle à l'axe": space({ height: 130 }, (g) => {
          const [near, far] = [245, 40].map((degrees) => polar([0, 0], 2, degrees));
          g.section(
            [
              [...near, 0],
              [...far, 0],
              [...far, 4],
              [...near, 4],
            ],
            cut,
          );
          g.cylinder(2, 4);
        }),
      },
    ),
    'section-sphere': slicedSphere(
      'Une sphère de centre O et une section de centre H. Le triangle OHM est rectangle en H.',
      5,
      3,
      ['3 cm', '5 cm'],
      1,
    ),
    cubes: panels(
      'Un cube, et son agrandissement de rapport 2, formé de 8 cubes.',
      {
        '1 cube': space((g) => g.cubes([[1]])),
        '8 cubes': space((g) =>
          g.cubes([
            [2, 2],
            [2, 2],
          ]),
        ),
      },
      { sameScale: true },
    ),
    'section-cone': space(
      'Un cône de sommet S et de base de centre O, coupé par un plan parallèle à la base en I.',
      (g) => {
        g.disc([0, 0, 5], 4, cut);
        g.cone(6, 15, { radius: '6 cm' });
        g.points({ S: [0, 0, 15], I: [0, 0, 5], O });
        g.segment('SO', { dashed: true });
      },
    ),
    carte: map(
      'Un planisphère quadrillé tous les 30°. A est 2 lignes au-dessus de l’équateur et 1 à droite de Greenwich ; B, 1 au-dessous et 2 à gauche ; C, sur l’équateur et 2 à droite.',
      { A: [60, 30], B: [-30, -60], C: [0, 60] },
    ),
    pave: space('Le pavé ABCDEFGH et la section ACGE.', (g) => {
      g.polygon([O, [8, 6, 0], [8, 6, 5], [0, 0, 5]], { ...cut, stroke: false });
      g.segment(O, [8, 6, 0], { color: 'orange', dashed: true });
      g.segment([0, 0, 5], [8, 6, 5], { color: 'orange' });
      g.cuboid(8, 6, 5, { names: 'ABCDEFGH' });
      g.segment('AB', '8 cm');
      g.segment('BC', { label: '6 cm', at: 'se' });
      g.segment('AE', '5 cm');
    }),
    toupie: space(
      "Un cône pointe en bas, de hauteur 7 cm, surmonté d'une demi-boule de rayon 3 cm.",
      { height: 220 },
      (g) => {
        g.cone(3, 7, { flip: true, fill: 'amber' });
        g.sphere(3, { center: [0, 0, 7], half: true, fill: 'amber' });
        g.dimension([3, 0, 0], [3, 0, 7], { label: '7 cm', offset: -16 });
      },
    ),
    parallele: plane(
      "La Terre en coupe. [OM] fait un angle de 60° avec l'équateur ; H est sur l'axe des pôles.",
      (g) => {
        g.points({ O: [0, 0], H: [0, 3.464], M: [2, 3.464] });
        g.circle('O', 4);
        g.segment([0, -4.5], [0, 4.6], { dashed: true, thin: true });
        g.segment([-4, 0], [4, 0], { color: 'blue' });
        g.text([-2, 0], 'Équateur', { at: 's', size: 12 });
        g.polygon('OHM', { fill: 'teal' });
        g.rightAngle('OHM');
        g.angle([[4, 0], 'O', 'M'], '60°');
      },
    ),
    'q-carte': map(
      "Un planisphère quadrillé tous les 30°. P est 1 ligne au-dessus de l'équateur et 2 lignes à gauche de Greenwich.",
      { P: [30, -60] },
    ),
    'q-section': slicedSphere(
      'Une sphère de rayon OM = 13 cm et une section de centre H, avec OH = 5 cm.',
      13,
      5,
      ['5 cm', '13 cm'],
      3.4,
    ),
    'q-pyramide': slicedPyramid('Une pyramide à base carrée de côté 8 cm, coupée près du sommet.', 8, 12, 0.25),
    'q-observatoire': domed("Un cylindre de rayon 5 m et de hauteur 4 m, surmonté d'une demi-boule.", 5, 4, [
      '5 m',
      '4 m',
    ]),
    't-tube': tube(3, 'trois'),
    't-rondin': chord(10, 6),
    't-tronc': slicedPyramid('Une pyramide à base carrée de côté 15 cm, coupée parallèlement à sa base.', 15, 20, 0.4),

    planisphere: ({ lat, ns, lon, eo }) => {
      const lines = (degrees) => (degrees > 30 ? `${degrees / 30} lignes` : '1 ligne');
      return map(
        `Un planisphère quadrillé tous les 30°. P est ${lines(lat)} ${ns === 'N' ? 'au-dessus' : 'au-dessous'} de l'équateur et ${lines(lon)} à ${eo === 'E' ? 'droite' : 'gauche'} de Greenwich.`,
        { P: [ns === 'N' ? lat : -lat, eo === 'E' ? lon : -lon] },
      );
    },
    'sphere-coupee': ({ R, h }) =>
      slicedSphere(
        `Une sphère de rayon OM = ${R} cm et une section de centre H, avec OH = ${h} cm.`,
        R,
        h,
        [`${h} cm`, `${R} cm`],
        h < R / 2 ? 0.7 * h : h / 3,
      ),
    'pyramide-coupee': ({ c, h, k }) =>
      slicedPyramid(`Une pyramide à base carrée de côté ${c} cm, coupée parallèlement à sa base.`, c, h, k),
    observatoire: ({ r, h }) =>
      domed(`Un cylindre de rayon ${r} m et de hauteur ${h} m, surmonté d'une demi-boule.`, r, h, [`${r} m`, `${h} m`]),
    tube: ({ n, mot }) => tube(n, mot.toLowerCase()),
    rondin: ({ R, d }) => chord(R, d),
  };
};
