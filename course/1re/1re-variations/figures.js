export default ({ graph, plane, space, panels, signTable }) => {
  const teal = { color: 'teal' };
  const curve = { color: 'teal', label: '$\\mathcal{C}_f$' };
  const derivative = { color: 'orange', label: "$\\mathcal{C}_{f'}$" };
  const small = { x: [-2.5, 2.5], y: [-2.5, 2.5], width: 150, grid: false, xTicks: false, yTicks: false };
  const stacked = { x: [-2, 4], y: [-3, 3], equal: false, width: 260, height: 170 };
  const [left, right] = ['-\\infty', '+\\infty'];
  const study = (alt, name, x, signs, variations) =>
    signTable(alt, {
      x,
      rows: [
        { label: `${name}'(x)`, signs },
        { label: name, variations },
      ],
    });
  const mirrored = (f, a) =>
    graph(small, (g) => {
      g.plot(f, teal);
      g.segment([-a, f(-a)], [a, f(a)], { dashed: true, color: 'orange' });
      for (const x of [-a, a]) g.point([x, f(x)], { mark: 'dot', color: 'orange' });
    });
  const flatAt = (f, a) =>
    graph(small, (g) => {
      g.plot(f, teal);
      g.tangent(f, a, { arrows: true, color: 'orange' });
    });

  const plain = (n) => String(n).replace('-', '−');
  const pair = (x, y) => `(${plain(x)} ; ${plain(y)})`;
  const wave = (alt, y, points) =>
    graph(alt, { x: [-4, 5], y }, (g) => {
      g.spline(points, { ...curve, ends: true });
      for (const [a, b, slope] of points) if (slope === 0) g.point([a, b], { mark: 'dot' });
    });
  const gapTable = ({ s, t, top }) =>
    signTable(
      `La fonction d ${top ? 'croît' : 'décroît'} jusqu'à la valeur ${plain(t)}, atteinte en ${plain(s)}, puis ${top ? 'décroît' : 'croît'}.`,
      {
        x: [left, s, right],
        rows: [{ label: 'd', variations: top ? ['-', `+ ${t}`, '-'] : ['+', `- ${t}`, '+'] }],
      },
    );
  const derivativeArch = ({ k, p }) =>
    graph(
      `La courbe de la dérivée est une parabole de sommet ${pair(p + 2, -4 * k)}, qui coupe l'axe des abscisses en ${plain(p)} et en ${plain(p + 4)}.`,
      { x: [p - 2, p + 6], y: [-3, 3] },
      (g) => g.plot((x) => k * (x - p) * (x - p - 4), { ...derivative, from: p - 1, to: p + 5, ends: true }),
    );
  const pens = ({ n }) =>
    plane(
      `Un terrain rectangulaire contre un mur. Le grillage suit le côté opposé au mur et ${n === 3 ? 'trois' : 'quatre'} segments de longueur x perpendiculaires au mur.`,
      (g) => {
        const fence = { color: 'orange', bold: true };
        const gap = 8 / (n - 1);
        g.rect([0, 0], 8, 4, { fill: 'green', stroke: false });
        g.rect([-1, 4], 10, 0.8, { fill: 'grey', label: 'mur' });
        g.path(
          [
            [0, 4],
            [0, 0],
            [8, 0],
            [8, 4],
          ],
          fence,
        );
        for (let k = 1; k < n - 1; k += 1) g.segment([k * gap, 0], [k * gap, 4], fence);
        g.dimension([0, 0], [0, 4], '$x$');
      },
    );

  return {
    'paire-impaire': panels(
      "Une courbe symétrique par rapport à l'axe des ordonnées, et une courbe symétrique par rapport à l'origine.",
      {
        Paire: mirrored((x) => x ** 4 / 2 - x * x - 1, 1.8),
        Impaire: mirrored((x) => x ** 3 - 2 * x, 1.7),
      },
    ),
    'f-et-derivee': panels(
      "La fonction f croît jusqu'en 0, décroît de 0 à 2, puis croît. Sa dérivée est positive avant 0, négative entre 0 et 2, positive après 2.",
      {
        'Courbe de $f$': graph(stacked, (g) => {
          const f = (x) => (x ** 3 - 3 * x * x) / 2 + 1;
          g.plot(f, teal);
          for (const a of [0, 2]) g.tangent(f, a, { arrows: true, color: 'purple' });
        }),
        "Courbe de $f'$": graph(stacked, (g) => {
          g.plot((x) => 1.5 * x * (x - 2), { color: 'orange' });
          for (const a of [0, 2]) g.point([a, 0], { mark: 'dot', color: 'purple' });
        }),
      },
      { columns: 1 },
    ),
    'tableau-cubique': study(
      "f croît jusqu'à 25, atteint en −3, décroît jusqu'à −7, atteint en 1, puis croît.",
      'f',
      [left, -3, 1, right],
      '+ 0 - 0 +',
      ['-', '+ 25', '- -7', '+'],
    ),
    'tableau-quotient': study(
      "f croît jusqu'à −2, atteint en −1, puis décroît jusqu'à la valeur interdite 1. Ensuite, elle décroît jusqu'à 6, atteint en 3, puis croît.",
      'f',
      [left, -1, 1, 3, right],
      '+ 0 - || - 0 +',
      ['-', '+ -2', '- || +', '- 6', '+'],
    ),
    'sommet-ou-palier': panels(
      'Deux courbes ont une tangente horizontale. La première y atteint un maximum ; la seconde, celle de la fonction cube, continue de monter.',
      {
        'Un maximum': flatAt((x) => 1.5 - (x - 0.8) ** 2, 0.8),
        "Pas d'extremum": flatAt((x) => x ** 3, 0),
      },
    ),
    carton: plane(
      'Un carton carré de 12 cm de côté, avec un carré de côté x marqué à chaque coin.',
      { height: 210 },
      (g) => {
        g.rect([0, 0], 12, 12);
        g.rect([2.6, 2.6], 6.8, 6.8, { dashed: true, fill: 'teal' });
        for (const x of [0, 9.4]) for (const y of [0, 9.4]) g.rect([x, y], 2.6, 2.6, { fill: 'grey' });
        g.text([6, 2.6], '$12 - 2x$', { at: 'n' });
        g.dimension([0, 0], [12, 0], '12 cm');
        g.dimension([12, 9.4], [12, 12], '$x$');
      },
    ),
    'tableau-volume': study(
      'V croît de 0 à 128 quand x va de 0 à 2, puis décroît de 128 à 0 quand x va de 2 à 6.',
      'V',
      [0, 2, 6],
      '+ 0 - 0',
      ['- 0', '+ 128', '- 0'],
    ),
    'tableau-difference': study('d décroît de 16 à 0 quand x va de 0 à 2, puis croît.', 'd', [0, 2, right], '- 0 +', [
      '+ 16',
      '- 0',
      '+',
    ]),
    'courbe-et-tangente': graph(
      'La courbe de f touche sa tangente T en (0 ; 1), reste en dessous, puis la traverse en (2 ; 3).',
      { x: [-2, 3], y: [-2, 5], equal: false },
      (g) => {
        g.plot((x) => x ** 3 - 2 * x * x + x + 1, curve);
        g.plot((x) => x + 1, { color: 'orange', label: '$T$' });
        for (const x of [0, 2]) g.point([x, x + 1], { mark: 'dot' });
      },
    ),
    'derivee-exercice': graph(
      'La courbe de la dérivée, tracée de −4 à 4, est une parabole tournée vers le haut qui coupe l’axe des abscisses en −2 et en 3.',
      { x: [-5, 5], y: [-3, 5] },
      (g) => {
        g.plot((x) => ((x + 2) * (x - 3)) / 3, { ...derivative, from: -4, to: 4, ends: true });
      },
    ),
    'tableau-borne': study(
      'f décroît de −8 à −15 entre −3 et −2, croît jusqu’à 17 en 2, puis décroît jusqu’à −64 en 5.',
      'f',
      [-3, -2, 2, 5],
      '- 0 + 0 -',
      ['+ -8', '- -15', '+ 17', '- -64'],
    ),
    'tableau-palier': study(
      'La dérivée est négative avant 0, nulle en 0, négative entre 0 et 1, nulle en 1, puis positive. f décroît jusqu’à f(1) = 1, en passant par f(0) = 2, puis croît.',
      'f',
      [left, 0, 1, right],
      '- 0 - 0 +',
      ['+', '= 2', '- 1', '+'],
    ),
    citerne: space('Un pavé droit à base carrée de côté x, de hauteur h.', { height: 180 }, (g) => {
      g.cuboid(4, 4, 2.8, { fill: 'blue' });
      g.segment([0, 0, 0], [4, 0, 0], { label: '$x$', at: 's' });
      g.segment([4, 0, 0], [4, 4, 0], { label: '$x$', at: 'se' });
      g.segment([0, 0, 0], [0, 0, 2.8], { label: '$h$', at: 'w' });
    }),
    baie: graph(
      "Un rectangle MNPQ sous une parabole : M et Q sont sur l'axe des abscisses, N et P sur la parabole.",
      { x: [-4.5, 4.5], y: [0, 13], equal: false, grid: false, xTicks: [[2.5, '$x$']], yTicks: false, width: 260 },
      (g) => {
        g.plot((x) => 12 - x * x, curve);
        g.text([0, 12], 12, { at: 'ne' });
        g.rect([-2.5, 0], 5, 5.75, { fill: 'blue' });
        const corners = { M: [2.5, 0, 'nw'], N: [2.5, 5.75, 'ne'], P: [-2.5, 5.75, 'nw'], Q: [-2.5, 0, 'ne'] };
        for (const [name, [x, y, at]] of Object.entries(corners)) g.point(name, [x, y], { at });
      },
    ),
    'tangente-entre': graph(
      'La droite T passe entre la courbe de f, au-dessus, et celle de g, en dessous. Les trois se touchent en (1 ; 1).',
      { x: [0, 4], y: [-2, 5], equal: false },
      (g) => {
        g.plot((x) => x * x, curve);
        g.plot((x) => 3 - 2 / x, { color: 'purple', label: '$\\mathcal{C}_g$', from: 0.2 });
        g.plot((x) => 2 * x - 1, { color: 'orange', label: '$T$' });
        g.point([1, 1], { mark: 'dot' });
      },
    ),
    'courbe-f': wave(
      "La courbe part de (−3 ; 2), atteint un sommet en (−2 ; 3), coupe l'axe en 0, atteint un creux en (2 ; −1), recoupe l'axe en 3 et finit en (4 ; 2).",
      [-2, 4],
      [
        [-3, 2, 2],
        [-2, 3, 0],
        [0, 0, -1.3],
        [2, -1, 0],
        [3, 0, 1.7],
        [4, 2, 2.2],
      ],
    ),
    'courbes-f': ({ s, zero, points }) => {
      const [start, first, , second, end] = points.map(([x, y]) => pair(x, y));
      const turns = s > 0 ? ['creux', 'sommet'] : ['sommet', 'creux'];
      return wave(
        `La courbe part de ${start}, atteint un ${turns[0]} en ${first}, coupe l'axe en ${zero}, atteint un ${turns[1]} en ${second} et finit en ${end}.`,
        [-3, 4],
        points,
      );
    },
    'tableau-ecart': gapTable({ s: -1, t: 2, top: false }),
    'tableaux-ecart': gapTable,
    'derivee-controle': derivativeArch({ k: -0.5, p: -3 }),
    'derivees-controle': derivativeArch,
    enclos: pens({ n: 3 }),
    'enclos-partages': pens,
  };
};
