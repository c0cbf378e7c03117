export default ({ plane }) => {
  const pond = ({ w }) => {
    const width = String(w).replace('.', ',');
    const side = 6 + 2 * w;
    return plane(
      `Un bassin carré de côté x, entouré d’une allée de ${width} ${w < 2 ? 'mètre' : 'mètres'} de large.`,
      (g) => {
        g.rect([0, 0], side, side);
        g.text([side / 2, side - w / 2], 'allée');
        g.rect([w, w], 6, 6, { fill: 'blue', label: 'bassin' });
        g.text([side / 2, w], '$x$', { at: 'n' });
        g.dimension([side - w, side / 2], [side, side / 2], { label: `${width} m`, offset: 0 });
      },
    );
  };
  return {
    carre: plane(
      'Un carré de côté a plus b, découpé en un carré d’aire a au carré, un carré d’aire b au carré et deux rectangles d’aire ab.',
      (g) => {
        g.rect([0, 0], 4, 4, { fill: 'teal', label: '$a^2$' });
        g.rect([4, 0], 2, 4, { fill: 'orange', label: '$ab$' });
        g.rect([0, 4], 4, 2, { fill: 'orange', label: '$ab$' });
        g.rect([4, 4], 2, 2, { fill: 'blue', label: '$b^2$' });
        [
          [[2, 0], 'a', 's'],
          [[5, 0], 'b', 's'],
          [[0, 2], 'a', 'w'],
          [[0, 5], 'b', 'w'],
        ].forEach(([where, name, at]) => g.text(where, `$${name}$`, { at }));
      },
    ),
    'e-triangle': plane(
      'Un triangle ABC rectangle en A. AB mesure 3 plus racine de 3, et AC mesure 3 moins racine de 3.',
      (g) => {
        g.points({ A: [0, 0], B: [3 + Math.sqrt(3), 0], C: [0, 3 - Math.sqrt(3)] });
        g.polygon('ABC', { fill: 'teal' });
        g.rightAngle('BAC');
        g.segment('AB', '$3 + \\sqrt{3}$');
        g.segment('AC', '$3 - \\sqrt{3}$');
      },
    ),
    't-allee': pond({ w: 2 }),
    allee: pond,
  };
};
