export default ({ plane, panels, triangle }) => {
  const match = (g, from, to) =>
    g.segment(g.along(from, to, 0.08), g.along(from, to, 0.92), { color: 'orange', bold: true });
  const stages = (alt, caption, count, draw, columns = 3) =>
    panels(
      alt,
      Object.fromEntries(Array.from({ length: count }, (_, k) => [caption(k + 1), plane((g) => draw(g, k + 1))])),
      { sameScale: true, columns },
    );
  const counted = (word) => (n) => `${n} ${word}${n > 1 ? 's' : ''}`;
  const rectangle = ({ a, b }) =>
    plane(`Un rectangle de longueur x plus ${a} et de largeur ${b}.`, { width: 240 }, (g) =>
      g.rect([0, 0], a + 3, b, { fill: 'teal', labels: [`$x + ${a}$`, `$${b}$`, null, null] }),
    );
  const branches = (subject, arms) =>
    stages(
      `${subject}, de ${arms + 1}, puis ${2 * arms + 1}, puis ${3 * arms + 1} carreaux : chaque branche gagne un carreau à chaque étape.`,
      (n) => `Étape ${n}`,
      3,
      (g, n) => {
        for (let x = arms > 2 ? -n : 0; x <= n; x += 1)
          for (let y = arms > 3 ? -n : 0; y <= n; y += 1)
            if (x * y === 0) g.rect([x, y], 1, 1, { fill: 'purple', thin: true });
      },
    );
  return {
    allumettes: stages(
      'Un carré demande 4 allumettes, deux carrés accolés 7, et trois carrés 10.',
      counted('carré'),
      3,
      (g, n) => {
        match(g, [0, 0], [0, 1]);
        for (let x = 0; x < n; x += 1) {
          for (const y of [0, 1]) match(g, [x, y], [x + 1, y]);
          match(g, [x + 1, 0], [x + 1, 1]);
        }
      },
    ),
    'aire-partagee': plane(
      'Un rectangle de largeur 4, coupé en deux rectangles de longueurs x et 3, d’aires 4 x et 12.',
      { height: 150 },
      (g) => {
        g.rect([0, 0], 6, 4, { fill: 'teal', label: '$4x$' });
        g.rect([6, 0], 3, 4, { fill: 'orange', label: '$12$' });
        g.text([0, 2], '$4$', { at: 'w' });
        g.text([3, 4], '$x$', { at: 'n' });
        g.text([7.5, 4], '$3$', { at: 'n' });
      },
    ),
    defaire: panels(
      'De x à 19, on ajoute 7 ; pour revenir, on retire 7. De x à 15, on multiplie par 6 ; pour revenir, on divise par 6.',
      [
        ['19', '+ 7', '− 7'],
        ['15', '× 6', '÷ 6'],
      ].map(([result, forth, back]) =>
        plane((g) => {
          g.text([0, 0], '$x$', { box: 'teal' });
          g.text([3, 0], result, { box: 'teal' });
          g.vector([0.2, 0.6], [2.8, 0.6], { bend: 30, label: forth, at: 'n', color: 'blue' });
          g.vector([2.8, -0.6], [0.2, -0.6], { bend: 30, label: back, at: 's', color: 'orange' });
        }),
      ),
    ),
    banquet: stages(
      'Une table a deux chaises de chaque côté et une à chaque bout. Deux tables alignées ont quatre chaises de chaque côté et une à chaque bout.',
      counted('table'),
      2,
      (g, n) => {
        const chair = (at) => g.circle(at, 0.25, { fill: 'orange', color: 'orange' });
        for (let k = 0; k < n; k += 1) g.rect([2 * k, 0], 2, 1, { fill: 'teal' });
        for (let x = 0.5; x < 2 * n; x += 1) for (const y of [-0.4, 1.4]) chair([x, y]);
        for (const x of [-0.4, 2 * n + 0.4]) chair([x, 0.5]);
      },
      2,
    ),
    'triangle-x': plane(
      'Un triangle. Le premier côté mesure x ; le deuxième, x plus 3 ; le troisième, 2 x moins 1.',
      { height: 170 },
      (g) => g.polygon(triangle(9, 5, 8), { fill: 'teal', labels: ['$2x - 1$', '$x + 3$', '$x$'] }),
    ),
    bassin: plane(
      'Un bassin carré de 3 dalles de côté, entouré d’une rangée de dalles, coins compris.',
      { height: 150 },
      (g) => {
        g.rect([1, 1], 3, 3, { fill: 'blue', label: 'bassin' });
        for (let x = 0; x < 5; x += 1)
          for (let y = 0; y < 5; y += 1)
            if (x % 4 === 0 || y % 4 === 0) g.rect([x, y], 1, 1, { fill: 'orange', thin: true });
      },
    ),
    triangles: stages(
      'Un triangle demande 3 allumettes, deux triangles accolés 5, et trois triangles 7.',
      counted('triangle'),
      3,
      (g, n) => {
        const corner = (k) => [k / 2, (k % 2) * 0.866];
        for (let k = 0; k <= n; k += 1) match(g, corner(k), corner(k + 1));
        for (let k = 0; k < n; k += 1) match(g, corner(k), corner(k + 2));
      },
    ),
    motifs: ({ shape, a, b }) =>
      stages(
        `Des ${shape}s côte à côte : il faut ${a + b} allumettes à la première étape, ${2 * a + b} à la deuxième et ${3 * a + b} à la troisième.`,
        counted(shape),
        3,
        (g, n) => {
          const width = shape === 'maison' ? 1 : 2;
          for (let k = 0; k <= n; k += 1) match(g, [k * width, 0], [k * width, 1]);
          for (let x = 0; x < n * width; x += 1) {
            match(g, [x, 0], [x + 1, 0]);
            if (shape === 'maison') for (const foot of [x, x + 1]) match(g, [foot, 1], [x + 0.5, 1.866]);
            else match(g, [x, 1], [x + 1, 1]);
          }
        },
        shape === 'maison' ? 3 : 2,
      ),
    'rectangle-x': rectangle({ a: 4, b: 3 }),
    'rectangles-x': rectangle,
    croix: branches('Des croix à quatre branches', 4),
    branches: ({ arms }) => branches(`Des figures à ${arms} branches`, arms),
  };
};
