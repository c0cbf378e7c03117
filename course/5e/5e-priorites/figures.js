export default ({ plane, panels, tex }) => {
  // The first operation takes two neighbouring numbers, and the last one takes its result and the third number.
  const tree = (firstAt, first, last, third) =>
    plane((g) => {
      const link = ([x, y], [toX, toY]) => g.segment([x, y - 0.45], [toX, toY + 0.5], { color: 'grey' });
      ['7', '3', '5'].forEach((number, rank) => g.text([1.5 * rank, 4], number));
      for (const shift of [-0.75, 0.75]) link([firstAt + shift, 4], [firstAt, 2.2]);
      g.text([firstAt, 2.2], first, { box: 'blue' });
      link([firstAt, 2.2], [1.5, 0.4]);
      link([third, 4], [1.5, 0.4]);
      g.text([1.5, 0.4], last, { box: 'orange' });
    });
  const twoRectangles = (alt, height, widths, unit, inside = []) =>
    plane(alt, { height: 190 }, (g) => {
      g.rect([0, 0], widths[0], height, { fill: 'teal', label: inside[0] });
      g.rect([widths[0], 0], widths[1], height, { fill: 'orange', label: inside[1] });
      const written = (length) => String(length).replace('.', ',') + unit;
      g.text([0, height / 2], written(height), { at: 'w' });
      g.text([widths[0] / 2, height], written(widths[0]), { at: 'n' });
      g.text([widths[0] + widths[1] / 2, height], written(widths[1]), { at: 'n' });
    });
  const plots = ({ h, a, b }) =>
    twoRectangles(
      `Deux rectangles côte à côte, qui ont en commun un côté de ${tex(h)} m. Leurs autres côtés mesurent ${tex(a)} m et ${tex(b)} m.`,
      h,
      [a, b],
      ' m',
    );
  return {
    'billes-en-sacs': plane('Deux billes seules, puis six sachets de trois billes.', (g) => {
      for (const y of [0.5, 1.5]) g.circle([0, y], 0.3, { fill: 'orange', color: 'orange' });
      g.text([0, -0.7], '2', { at: 's' });
      g.text([1.1, 1], '+');
      for (let bag = 0; bag < 6; bag += 1) {
        g.rect([1.9 + 1.3 * bag, -0.5], 1, 3, { color: 'grey' });
        for (const y of [0, 1, 2]) g.circle([2.4 + 1.3 * bag, y], 0.3, { fill: 'teal', color: 'teal' });
      }
      g.text([5.65, -0.7], '6 × 3', { at: 's' });
    }),
    'deux-arbres': panels(
      'Deux arbres de calcul. Dans la somme, on multiplie 3 par 5, puis on ajoute 7. Dans le produit, on ajoute 7 et 3, puis on multiplie par 5.',
      {
        'Une somme': tree(2.25, '×', '+', 0),
        'Un produit': tree(0.75, '+', '×', 3),
      },
    ),
    'deux-rectangles': twoRectangles(
      'Un rectangle de largeur 6, coupé en deux rectangles de longueurs 10 et 3, d’aires 60 et 18.',
      6,
      [10, 3],
      '',
      ['60', '18'],
    ),
    jardin: plane(
      'Un jardin en L. Le bas mesure 12 m, le côté gauche 8 m, le haut 7 m et le côté droit 5 m.',
      { height: 200 },
      (g) =>
        g.polygon(
          [
            [0, 0],
            [12, 0],
            [12, 5],
            [7, 5],
            [7, 8],
            [0, 8],
          ],
          { fill: 'green', labels: ['12 m', '5 m', null, null, '7 m', '8 m'] },
        ),
    ),
    parcelles: plots({ h: 13.5, a: 12.4, b: 7.6 }),
    terrains: plots,
  };
};
