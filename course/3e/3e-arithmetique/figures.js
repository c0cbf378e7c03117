export default ({ plane, panels, venn, numberLine, polar }) => {
  const factorTree = (left, right) =>
    plane((g) => {
      const node = (at, text, box) => g.text(at, String(text), { box });
      const link = ([x, y], [toX, toY]) => g.segment([x, y - 0.55], [toX, toY + 0.55], { color: 'grey' });
      node([0, 4], 60, 'blue');
      [left, right].forEach(([a, b], side) => {
        const x = side ? 1.4 : -1.4;
        link([0, 4], [x, 2]);
        node([x, 2], a * b, 'blue');
        [a, b].forEach((prime, rank) => {
          link([x, 2], [x + 1.4 * rank - 0.7, 0]);
          node([x + 1.4 * rank - 0.7, 0], prime, 'orange');
        });
      });
    });
  const gear = (g, centre, radius, teeth, phase, fill) =>
    g.polygon(
      Array.from({ length: 4 * teeth }, (_, k) =>
        polar(centre, radius + (k % 4 < 2 ? 0.13 : -0.13), phase + ((k - 0.5) * 90) / teeth),
      ),
      { fill, color: fill, label: `${teeth} dents` },
    );
  const field = (alt, width, height, unit, fill) =>
    plane(alt, { height: 160 }, (g) =>
      g.rect([0, 0], width, height, { fill, labels: [`${width} ${unit}`, `${height} ${unit}`, null, null] }),
    );

  const plot = ({ a, b }) => field(`Un rectangle de ${a} m sur ${b} m.`, a, b, 'm', 'green');

  return {
    'deux-arbres': panels(
      'Deux arbres de facteurs de 60. L’un passe par 6 et 10, l’autre par 4 et 15. Tous deux finissent sur 2, 2, 3 et 5.',
      [factorTree([2, 3], [2, 5]), factorTree([2, 2], [3, 5])],
    ),
    'facteurs-communs': venn(
      'Les facteurs 2, 3 et 3 sont communs à 126 et à 90. Le facteur 7 est seulement dans 126, le facteur 5 seulement dans 90.',
      {
        sets: ['126', '90'],
        regions: { A: 7, AB: '2\n3\n3', B: 5 },
      },
    ),
    departs: panels(
      'Le tramway part à 0, 12, 24 et 36 minutes ; le bus à 0, 18 et 36 minutes.',
      {
        Tramway: numberLine({ from: 0, to: 36, step: 6, jumps: [0, 12, 24].map((t) => [t, t + 12, '12 min']) }),
        Bus: numberLine({ from: 0, to: 36, step: 6, jumps: [0, 18].map((t) => [t, t + 18, '18 min']) }),
      },
      { columns: 1 },
    ),
    roues: plane(
      'Une roue de 24 dents engrène avec une roue de 40 dents. Chacune porte un repère rouge près du point de contact.',
      (g) => {
        gear(g, [0, 0], 2.4, 24, 0, 'teal');
        gear(g, [6.45, 0], 4, 40, 4.5, 'orange');
        for (const x of [1.9, 2.95]) g.point([x, 0], { mark: 'dot', color: 'red' });
      },
    ),
    terrasse: field('Un rectangle de 540 cm sur 315 cm.', 540, 315, 'cm', 'orange'),
    terrain: plot({ a: 96, b: 60 }),
    terrains: plot,
  };
};
