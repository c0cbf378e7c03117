export default ({ plane }) => ({
  moities: plane(
    'Six barres, chacune moitié de la précédente : 8, 4, 2, 1, un demi et un quart, pour les exposants 3, 2, 1, 0, moins 1 et moins 2.',
    { height: 220 },
    (g) =>
      [3, 2, 1, 0, -1, -2].forEach((exponent, rank) => {
        g.rect([2.2 * rank, 0], 1.6, 2 ** exponent, { fill: exponent < 0 ? 'orange' : 'teal' });
        g.text([2.2 * rank + 0.8, 0], `$2^{${exponent}}$`, { at: 's' });
        g.text(
          [2.2 * rank + 0.8, 2 ** exponent],
          exponent < 0 ? `$\\frac{1}{${2 ** -exponent}}$` : `$${2 ** exponent}$`,
          { at: 'n' },
        );
      }),
  ),
  'trois-carres': plane('Trois carrés d’aires 16, 20 et 25. Leurs côtés mesurent 4, racine de 20 et 5.', (g) =>
    [
      [0, 16, '$4$'],
      [4.6, 20, '$\\sqrt{20}$'],
      [9.7, 25, '$5$'],
    ].forEach(([left, area, side]) => {
      g.rect([left, 0], Math.sqrt(area), Math.sqrt(area), {
        fill: area === 20 ? 'orange' : 'teal',
        label: `Aire ${area}`,
      });
      g.text([left + Math.sqrt(area) / 2, 0], side, { at: 's' });
    }),
  ),
  'carre-penche': plane(
    'Un carré coloré, incliné dans un grand carré. Chacun de ses sommets partage un côté du grand carré en 2 cm et 5 cm.',
    { height: 210 },
    (g) => {
      g.rect([0, 0], 7, 7);
      g.polygon(
        [
          [2, 0],
          [7, 2],
          [5, 7],
          [0, 5],
        ],
        { fill: 'teal' },
      );
      g.text([1, 0], '2 cm', { at: 's' });
      g.text([4.5, 0], '5 cm', { at: 's' });
      g.text([7, 1], '2 cm', { at: 'e' });
      g.text([7, 4.5], '5 cm', { at: 'e' });
    },
  ),
});
