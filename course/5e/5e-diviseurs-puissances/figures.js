const tiles = (g, [left, bottom], columns, rows, fillOf) => {
  for (let x = 0; x < columns; x += 1) {
    for (let y = 0; y < rows; y += 1) g.rect([left + x, bottom + y], 1, 1, { fill: fillOf(x, y), thin: true });
  }
};

export default ({ plane, space }) => {
  const block = (g, corner, columns, rows, fill, caption) => {
    tiles(g, corner, columns, rows, () => fill);
    g.text([corner[0] + columns / 2, corner[1]], caption, { at: 's' });
  };
  const cube = (alt, edge) =>
    space(alt, { height: 170 }, (g) => g.cubes(Array.from({ length: edge }, () => Array(edge).fill(edge))));
  const frame = ({ a, b }) =>
    plane(
      `Un carré de ${a} cm de côté, percé d’un trou carré de ${b} cm de côté. La partie entre les deux est colorée.`,
      { height: 190 },
      (g) => {
        const margin = (a - b) / 2;
        g.rect([0, 0], a, a, { fill: 'teal', labels: [`${a} cm`, null, null, null] });
        g.rect([margin, margin], b, b, { fill: 'white' });
        g.text([a / 2, margin], `${b} cm`, { at: 'n' });
      },
    );
  return {
    rectangles: plane('Trois rectangles de 18 carreaux : 1 sur 18, 2 sur 9 et 3 sur 6.', (g) => {
      block(g, [0, 5.5], 18, 1, 'teal', '1 × 18');
      block(g, [0, 0], 9, 2, 'blue', '2 × 9');
      block(g, [12, 0], 6, 3, 'orange', '3 × 6');
    }),
    'carre-ou-double': plane(
      'Un carré de 5 rangées de 5 carreaux, à côté de 2 rangées de 5 carreaux.',
      { height: 150 },
      (g) => {
        block(g, [0, 0], 5, 5, 'teal', '$5^2 = 25$');
        block(g, [7, 0], 5, 2, 'orange', '$5 \\times 2 = 10$');
      },
    ),
    'cube-de-trois': cube('Un grand cube fait de 3 étages de 3 rangées de 3 petits cubes.', 3),
    'cube-de-quatre': cube('Un grand cube dont chaque arête compte 4 petits cubes.', 4),
    equerres: plane(
      'Un carré de 4 carreaux de côté. Un carreau rouge occupe un coin. Une équerre bleue le complète en un carré de côté 2, une équerre jaune en un carré de côté 3, puis une équerre verte en un carré de côté 4.',
      { height: 150 },
      (g) => tiles(g, [0, 0], 4, 4, (x, y) => ['red', 'blue', 'amber', 'green'][Math.max(x, y)]),
    ),
    cadre: frame({ a: 11, b: 8 }),
    cadres: frame,
  };
};
