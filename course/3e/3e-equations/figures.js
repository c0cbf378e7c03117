export default ({ plane, graph, scratch }) => {
  const screen = ({ a, b, diagonal }) =>
    plane(`Un rectangle de côtés ${a}x et ${b}x, dont la diagonale mesure ${diagonal} cm.`, { height: 160 }, (g) => {
      g.rect([0, 0], a, b, { fill: 'blue', labels: [`$${a}x$`, `$${b}x$`, null, null] });
      g.segment([0, 0], [a, b], `${diagonal} cm`);
      g.rightAngle([0, 0], [a, 0], [a, b]);
    });

  const productScript = ({ k, m, p }) =>
    scratch(
      `Demander un nombre, mettre a à réponse fois ${k}, ajouter ${m < 0 ? `moins ${-m}` : m} à a, mettre b à réponse ${p < 0 ? 'moins' : 'plus'} ${Math.abs(p)}, dire a fois b.`,
      `quand le drapeau vert pressé
    demander [Un nombre ?] et attendre
    mettre [a v] à ((réponse) * (${k}))
    ajouter (${m}) à [a v]
    mettre [b v] à ((réponse) ${p < 0 ? '-' : '+'} (${Math.abs(p)}))
    dire ((a) * (b))`,
    );

  const twoAreas = ({ length, low, high }) =>
    plane(
      `Sur le segment AB de ${length} cm, le point M sépare un rectangle de base AM et de hauteur ${low} cm, et un triangle rectangle en B, de base MB et de hauteur ${high} cm.`,
      (g) => {
        g.points({ A: [0, 0], M: [5.5, 0], B: [length, 0], C: [length, high], D: [0, low], E: [5.5, low] });
        g.polygon('AMED', { fill: 'teal', labels: [null, null, null, `${low} cm`] });
        g.polygon('MBC', { fill: 'orange', labels: [null, `${high} cm`, null] });
        g.rightAngle('MBC');
        g.dimension('AB', { label: `${length} cm`, offset: -30 });
      },
    );

  return {
    'trois-cas': graph(
      "La courbe de la fonction qui à x associe son carré. La droite horizontale d'ordonnée 4 la coupe en deux points, l'axe des abscisses la touche en un seul, et la droite d'ordonnée moins 2 ne la rencontre pas.",
      { x: [-4, 4], y: [-3, 7], xTicks: 1, yTicks: 2 },
      (g) => {
        g.plot((x) => x * x);
        // Each line stops short of its number on the axis, where a dash would read as a minus sign.
        for (const [y, color] of [
          [4, 'orange'],
          [-2, 'purple'],
        ]) {
          g.segment([-4, y], [-1.3, y], { dashed: true, color });
          g.segment([0, y], [4, y], { dashed: true, color });
        }
        for (const x of [-2, 2]) {
          g.vector([x, 4], [x, 0], { color: 'orange' });
          g.point([x, 4], { mark: 'dot', color: 'orange' });
        }
        g.point([0, 0], { mark: 'dot', color: 'blue' });
      },
    ),
    'carre-agrandi': plane(
      'Un carré de côté x, agrandi de 3 m vers la droite et vers le haut. La partie ajoutée a une aire de 51 m².',
      { height: 190 },
      (g) => {
        g.rect([0, 0], 10, 10, { fill: 'orange' });
        g.rect([0, 0], 7, 7, { fill: 'teal', labels: ['$x$', null, null, '$x$'] });
        g.text([8.5, 0], '3 m', { at: 's' });
        g.text([0, 8.5], '3 m', { at: 'w' });
        g.text([5, 8.5], '51 m²');
      },
    ),
    'carre-et-rectangle': plane('Un carré de côté x, et un rectangle de côtés x plus 6 et x moins 4.', (g) => {
      g.rect([0, 0], 12, 12, { fill: 'teal', ticks: 1, labels: ['$x$', null, null, null] });
      g.rect([15, 0], 18, 8, { fill: 'orange', labels: ['$x + 6$', '$x - 4$', null, null] });
    }),
    echelle: plane(
      'Une échelle BC appuyée contre un mur vertical AC. Son pied B est à 1,5 m du bas A du mur. Son sommet C est 0,3 m sous le haut D du mur.',
      { height: 240 },
      (g) => {
        g.points({ A: [0, 0], B: [1.5, 0], C: [0, 3.6], D: [0, 3.9] });
        g.segment('AD');
        g.segment('AB', { label: '1,5 m', at: 's' });
        g.segment('BC', { color: 'orange', bold: true, label: '$x$' });
        g.rightAngle('BAC');
        g.dimension('AD', { label: '$x$', offset: 34 });
      },
    ),
    ecran: screen({ a: 4, b: 3, diagonal: 60 }),
    ecrans: screen,
    'script-zero': productScript({ k: 4, m: -6, p: 5 }),
    'scripts-zero': productScript,
    'deux-aires': twoAreas({ length: 14, low: 3, high: 8 }),
    'aires-a-egaler': twoAreas,
  };
};
