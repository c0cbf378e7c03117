const metres = (top, bottom) => `$\\frac{${top}}{${bottom}}$ m`;
const rectangle = (plane, alt, { a, b, c, d }) =>
  plane(alt, { height: 170 }, (g) =>
    g.rect([0, 0], (12 * a) / b, (12 * c) / d, { fill: 'teal', labels: [metres(a, b), metres(c, d), null, null] }),
  );

export default ({ fractionBars, plane }) => ({
  'tiers-douziemes': fractionBars('Deux tiers et huit douzièmes d’une même bande couvrent la même longueur.', [
    { parts: 3, filled: 2, label: '$\\frac{2}{3}$' },
    { parts: 12, filled: 8, label: '$\\frac{8}{12}$' },
  ]),
  'demi-plus-tiers': fractionBars(
    'Un demi couvre trois sixièmes, un tiers couvre deux sixièmes : ensemble, cinq sixièmes.',
    [
      { parts: 2, filled: 1, label: '$\\frac{1}{2}$', color: 'teal' },
      { parts: 3, filled: 1, label: '$\\frac{1}{3}$', color: 'orange' },
      {
        parts: 6,
        filled: [
          [3, 'teal'],
          [2, 'orange'],
        ],
        label: '$\\frac{5}{6}$',
      },
    ],
  ),
  trajet: fractionBars(
    'Une bande de quinze parts : six pour le matin, cinq pour l’après-midi, et quatre qui restent.',
    [
      {
        parts: 15,
        filled: [
          [6, 'teal'],
          [5, 'orange'],
        ],
        label: '$\\frac{11}{15}$',
      },
    ],
  ),
  vitrail: plane(
    'Un carré. Sa moitié gauche est colorée. À droite, le carré du bas est blanc. Celui du haut a sa moitié gauche colorée, et la moitié basse de sa moitié droite colorée.',
    { height: 170 },
    (g) => {
      g.rect([0, 0], 2, 4, { fill: 'blue' });
      g.rect([2, 0], 2, 2);
      g.rect([2, 2], 1, 2, { fill: 'blue' });
      g.rect([3, 2], 1, 1, { fill: 'blue' });
      g.rect([3, 3], 1, 1);
    },
  ),
  rectangle: rectangle(plane, 'Un rectangle de trois quarts de mètre sur deux tiers de mètre.', {
    a: 3,
    b: 4,
    c: 2,
    d: 3,
  }),
  rectangles: ({ a, b, c, d }) =>
    rectangle(plane, `Un rectangle dont les côtés mesurent, en mètres, ${a}/${b} et ${c}/${d}.`, { a, b, c, d }),
});
