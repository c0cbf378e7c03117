export default ({ plane, panels, translate, along, midpoint, polar, range, tex }) => {
  const name = (letter) => `$\\vec{${letter}}$`;
  const arrow = (g, start, move, label, color = 'blue') => g.vector(start, translate(start, move), { label, color });
  const parallelogram = (g) => {
    g.points({ A: [0, 0], B: [6, 0], C: [7.5, 3.2], D: [1.5, 3.2] });
    g.polygon('ABCD', { fill: 'teal' });
  };
  const givenVectors = (g) => {
    arrow(g, [0, 4], [2, 1], name('u'));
    arrow(g, [1, 2], [1, -2], name('v'), 'orange');
    g.point('A', [4, 1], { at: 'sw' });
  };

  const fleches = ({ u, moves, starts }) => {
    const names = ['AB', 'CD', 'EF', 'GH'];
    const told = ([x, y]) =>
      `${Math.abs(x)} à ${x > 0 ? 'droite' : 'gauche'}, ${Math.abs(y)} en ${y > 0 ? 'haut' : 'bas'}.`;
    return plane(
      `Déplacements en carreaux. u : ${told(u)} ${names.map((ends, i) => `${ends} : ${told(moves[i])}`).join(' ')}`,
      { grid: true },
      (g) => {
        arrow(g, [Math.max(0, -u[0]), 5], u, name('u'), 'orange');
        g.points(
          Object.fromEntries(
            names.flatMap(([from, to], i) => [
              [from, starts[i]],
              [to, translate(starts[i], moves[i])],
            ]),
          ),
          { mark: 'none' },
        );
        for (const ends of names) g.vector(ends, { color: 'blue' });
      },
    );
  };
  const graduee = ({ a, b, c }) => {
    const told = (x) => `${Math.abs(x - a)} graduations à ${x > a ? 'droite' : 'gauche'} de A`;
    return plane(`Sur une droite graduée, C est ${told(c)} et B est ${told(b)}.`, (g) => {
      g.segment([-0.5, 0], [9.5, 0]);
      for (const x of range(0, 9)) g.segment([x, -0.15], [x, 0.15], { thin: true });
      g.points({ C: [c, 0], A: [a, 0], B: [b, 0] }, { mark: 'dot', at: 'n', color: 'blue' });
    });
  };
  const combinaison = ({ x, y, grid }) =>
    plane(
      `Déplacements en carreaux. u : 2 à droite. v : 1 à droite, 2 en haut. w : ${Math.abs(x)} à ${x > 0 ? 'droite' : 'gauche'}, ${Math.abs(y)} en ${y > 0 ? 'haut' : 'bas'}.`,
      { grid },
      (g) => {
        arrow(g, [0, 0], [2, 0], name('u'));
        arrow(g, [0, 0], [1, 2], name('v'), 'orange');
        arrow(g, [0, 0], [x, y], name('w'), 'purple');
      },
    );
  const papillon = ({ b, m }) =>
    plane('A est entre M et B, et entre N et C. Les segments [MN] et [BC] sont parallèles.', { height: 220 }, (g) => {
      const A = [0, 0];
      const B = [-4.2, -5.6];
      const C = [5.5, -5.6];
      g.points({ A, B, C, M: along(A, B, -m / b), N: along(A, C, -m / b) });
      g.segment('AB', String(b));
      g.segment('AM', String(m));
      g.segment('CN');
      for (const ends of ['BC', 'MN']) g.segment(ends, { color: 'blue' });
    });
  const riviere = ({ v, c }) =>
    plane(
      `Depuis la berge, un vecteur perpendiculaire de ${tex(v)} m/s, suivi d’un vecteur parallèle à la berge de ${tex(c)} m/s.`,
      { height: 190 },
      (g) => {
        g.rect([-1.5, 0], 4.3, 3.2, { fill: 'blue', stroke: false });
        g.segment([-1.5, 0], [2.8, 0], { label: 'berge', at: 's', bold: true });
        g.vector([0, 0], [0, v], { label: `${tex(v)} m/s`, color: 'blue', at: 'w' });
        g.vector([0, v], [c, v], { label: `${tex(c)} m/s`, color: 'orange', at: 'n' });
        g.rightAngle([
          [0, 0],
          [0, v],
          [c, v],
        ]);
      },
    );
  const remorqueurs = ({ force, angle }) =>
    plane(
      `Deux vecteurs OA et OB de même norme forment un angle de ${angle}°. I est le milieu de [AB].`,
      { height: 200 },
      (g) => {
        g.points({ O: [0, 0], A: polar([0, 0], 5, angle / 2), B: polar([0, 0], 5, -angle / 2) });
        for (const ends of ['OA', 'OB']) g.vector(ends, { color: 'blue', label: `${force} kN` });
        g.segment('AB', { dashed: true, thin: true });
        g.point('I', g.midpoint('A', 'B'));
        g.angle('AOB', `${angle}°`);
      },
    );
  const trajet = ({ p, q, place }) =>
    plane(`Un parallélogramme ABCD, M milieu de [BC], et N ${place} de [DC] en partant de D.`, (g) => {
      parallelogram(g);
      g.points({ M: g.midpoint('B', 'C'), N: g.along('D', 'C', p / q) });
      g.vector('MN', { color: 'purple' });
    });

  return {
    fleches,
    graduee,
    combinaison,
    papillon,
    riviere,
    remorqueurs,
    trajet,
    representants: plane(
      'Trois flèches AB, CD et EF font chacune 4 carreaux vers la droite et 2 vers le haut.',
      { grid: true },
      (g) => {
        g.points({ A: [0, 3], B: [4, 5], C: [1, 0], D: [5, 2], E: [6, 1], F: [10, 3] }, { mark: 'dot' });
        for (const ends of ['AB', 'CD', 'EF']) g.vector(ends, { label: name('u'), color: 'blue' });
      },
    ),
    'meme-norme': plane(
      'Quatre vecteurs de même longueur : u et v sont égaux, w est de sens contraire, t a une autre direction.',
      { grid: true },
      (g) => {
        arrow(g, [0, 3], [3, 2], name('u'));
        arrow(g, [5, 3], [3, 2], name('v'));
        arrow(g, [3, 2], [-3, -2], name('w'), 'orange');
        arrow(g, [5, 2], [3, -2], name('t'), 'purple');
      },
    ),
    'deux-parallelogrammes': plane('Les parallélogrammes ABCD et ABEF ont le côté [AB] en commun.', (g) => {
      g.points({ A: [0, 0], B: [4, 0], C: [6, 2], D: [2, 2], E: [5, -1.8], F: [1, -1.8] });
      g.polygon('ABCD', { fill: 'teal', thin: true });
      g.polygon('ABEF', { fill: 'amber', thin: true });
      for (const ends of ['AB', 'DC', 'FE']) g.vector(ends, { color: 'blue' });
    }),
    'deux-sommes': panels(
      'La somme de u et v, construite bout à bout dans un triangle, puis comme diagonale d’un parallélogramme.',
      {
        'Bout à bout': plane((g) => {
          g.points({ A: [0, 0], B: [3, 0], C: [4, 3] }, { mark: 'dot' });
          g.vector('AB', { label: name('u'), color: 'blue' });
          g.vector('BC', { label: name('v'), color: 'orange' });
          g.vector('AC', { label: '$\\vec{u} + \\vec{v}$', color: 'purple' });
        }),
        'Même origine': plane((g) => {
          g.points({ A: [0, 0], B: [3, 0], C: [4, 3], D: [1, 3] });
          g.path('BCD', { dashed: true, thin: true });
          g.vector('AB', { label: name('u'), color: 'blue' });
          g.vector('AD', { label: name('v'), color: 'orange' });
          g.vector('AC', { color: 'purple' });
        }),
      },
    ),
    multiples: plane(
      'Le vecteur u, le vecteur 3u trois fois plus long, et le vecteur −2u deux fois plus long et de sens contraire.',
      { grid: true },
      (g) => {
        arrow(g, [0, 4], [2, 1], name('u'));
        arrow(g, [1, 2], [6, 3], '$3\\vec{u}$', 'teal');
        arrow(g, [8, 2], [-4, -2], '$-2\\vec{u}$', 'orange');
      },
    ),
    thales: plane(
      'Un triangle ABC, M sur [AB] et N sur [AC]. Les vecteurs MN et BC sont colinéaires.',
      { height: 190 },
      (g) => {
        g.points({ A: [2, 4], B: [0, 0], C: [6, 0] });
        g.path('BAC');
        g.points({ M: g.along('A', 'B', 0.6), N: g.along('A', 'C', 0.6) });
        g.vector('BC', { color: 'blue' });
        g.vector('MN', { color: 'orange', label: '$k\\vec{BC}$' });
      },
    ),
    milieu: plane('I est le milieu de [AB]. Les vecteurs IA et IB sont opposés.', (g) => {
      g.points({ A: [0, 0], I: [3, 0.6], B: [6, 1.2] }, { mark: 'dot', at: 'n' });
      g.vector('IA', { color: 'orange', label: name('IA'), at: 's' });
      g.vector('IB', { color: 'blue', label: name('IB'), at: 's' });
    }),
    decomposition: plane(
      'Un triangle ABC et le point P situé au quart de [BC] en partant de B.',
      { height: 190 },
      (g) => {
        g.points({ A: [3.5, 4], B: [0, 0], C: [8, 0] });
        g.polygon('ABC', { thin: true });
        g.point('P', [2, 0], { at: 's' });
        for (const x of [4, 6]) g.point([x, 0]);
        g.vector('AB', { color: 'blue' });
        g.vector('BP', { color: 'orange' });
        g.vector('AP', { color: 'purple' });
      },
    ),
    alignement: plane(
      'Un parallélogramme ABCD, le milieu E de [AB] et le symétrique F de D par rapport à A.',
      { height: 220 },
      (g) => {
        parallelogram(g);
        g.points({ E: [3, 0], F: [-1.5, -3.2] });
        g.segment('AF', { thin: true });
        g.segment('FC', { dashed: true, color: 'orange' });
      },
    ),
    drone: plane(
      'Le vecteur AB, vers le nord, a pour norme 15. Le vecteur BC, vers l’est, a pour norme 8. Leur somme est le vecteur AC.',
      { height: 210 },
      (g) => {
        g.points({ A: [0, 0], B: [0, 15], C: [8, 15] }, { mark: 'dot' });
        g.vector('AB', { label: '15 m/s', color: 'blue', at: 'w' });
        g.vector('BC', { label: '8 m/s', color: 'orange', at: 'n' });
        g.vector('AC', { color: 'purple' });
        g.rightAngle('ABC');
        g.angle('BAC', '?');
      },
    ),
    reseau: plane(
      'Un réseau de trois rangées de quatre points. De gauche à droite : A, B, C, D en haut ; E, F, G, H au milieu ; I, J, K, L en bas.',
      (g) => {
        [...'IJKLEFGHABCD'].forEach((letter, i) => {
          const row = Math.floor(i / 4);
          g.point(letter, [2 * (i % 4) + 0.5 * row, 1.6 * row], { mark: 'dot', at: row === 0 ? 's' : 'nw' });
        });
        for (const ends of ['AD', 'EH', 'IL', 'AI', 'BJ', 'CK', 'DL']) g.segment(ends, { color: 'teal', thin: true });
      },
    ),
    'e-construire': plane(
      'Un point A. Le vecteur u fait 2 carreaux à droite et 1 en haut, le vecteur v fait 1 carreau à droite et 2 en bas.',
      { grid: [-1, 9, -1, 6] },
      givenVectors,
    ),
    'e-construire-solution': plane(
      'Depuis A, u puis v mènent à M ; 2u puis −v mènent à N.',
      { grid: [-1, 9, -1, 6] },
      (g) => {
        givenVectors(g);
        arrow(g, [4, 1], [2, 1]);
        arrow(g, [6, 2], [2, 1]);
        arrow(g, [6, 2], [1, -2], name('v'), 'orange');
        arrow(g, [8, 3], [-1, 2], '$-\\vec{v}$', 'orange');
        g.points({ M: [7, 0], N: [7, 5] }, { mark: 'dot' });
      },
    ),
    'e-milieu': plane('Les parallélogrammes RSTU et RSVT. Les vecteurs RS, UT et TV sont égaux.', (g) => {
      g.points({ R: [0, 0], S: [3, 0], T: [1, 2.2], U: [-2, 2.2], V: [4, 2.2] });
      g.polygon('RST', { fill: 'teal', thin: true });
      for (const ends of ['RU', 'SV']) g.segment(ends, { thin: true });
      for (const ends of ['RS', 'UT', 'TV']) g.vector(ends, { color: 'blue' });
    }),
    'e-varignon': plane('Un quadrilatère ABCD et les milieux I, J, K, L de ses côtés.', { height: 220 }, (g) => {
      const corners = [
        [0, 0],
        [4.2, -2],
        [9, 0],
        [2.24, 4.72],
      ];
      g.points('ABCD', corners);
      g.polygon('ABCD');
      g.points(
        'IJKL',
        corners.map((corner, i) => midpoint(corner, corners[(i + 1) % 4])),
      );
      g.polygon('IJKL', { color: 'teal', dashed: true });
    }),
    'p-egal': fleches({
      u: [3, 1],
      moves: [
        [3, -1],
        [-3, -1],
        [1, 3],
        [3, 1],
      ],
      starts: [
        [5, 6],
        [3, 3],
        [8, 0],
        [3, 0],
      ],
    }),
    'p-droite': graduee({ a: 3, b: 8, c: 1 }),
    'p-decomposer': combinaison({ x: 5, y: -2, grid: [-1, 7, -3, 3] }),
    't-hexagone': plane(
      'Un hexagone régulier ABCDEF de centre O, partagé en six triangles équilatéraux.',
      { height: 200 },
      (g) => {
        g.points(
          'ABCDEF',
          range(0, 5).map((i) => polar([0, 0], 2, 60 * i)),
        );
        g.polygon('ABCDEF', { fill: 'teal' });
        for (const ends of ['AD', 'BE', 'CF']) g.segment(ends, { thin: true });
        g.point('O', [0, 0], { mark: 'dot' });
      },
    ),
    't-papillon': papillon({ b: 7, m: 3 }),
    't-riviere': riviere({ v: 2.5, c: 1.2 }),
    't-remorqueurs': remorqueurs({ force: 50, angle: 50 }),
    't-decomposer': trajet({ p: 1, q: 3, place: 'au tiers' }),
  };
};
