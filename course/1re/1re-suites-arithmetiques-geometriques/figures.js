export default ({ plane, graph, panels, range }) => {
  const dots = (g, f) =>
    g.scatter(
      range(0, 4).map((n) => [n, f(n)]),
      { color: 'blue', mark: 'dot' },
    );
  const small = (f) => graph({ x: [0, 5], y: [0, 10, 2], height: 120 }, (g) => dots(g, f));
  const aligned = ({ u, r }) => {
    const heights = range(0, 4).map((n) => String(u + r * n).replace('.', ','));
    return graph(
      `Cinq points alignés, de hauteurs ${heights.slice(0, -1).join(Number.isInteger(r) ? ', ' : ' ; ')} et ${heights.at(-1)}, aux rangs 0 à 4.`,
      { x: [0, 5], y: [0, 10, 1], yTicks: 1, xTitle: '$n$', yTitle: '$u_n$' },
      (g) => dots(g, (n) => u + r * n),
    );
  };

  return {
    sauts: plane('Quatre termes, 5, 8, 11 et 14, reliés par trois sauts de plus 3.', (g) => {
      for (const k of range(0, 3)) {
        g.text([3 * k, 0], 5 + 3 * k, { box: 'teal' });
        g.text([3 * k, -1], `$u_${k + 1}$`);
        if (k < 3)
          g.vector([3 * k + 0.3, 0.6], [3 * k + 2.7, 0.6], { bend: 30, color: 'orange', label: '$+3$', at: 'n' });
      }
    }),
    'quatre-allures': panels(
      'Quatre suites. Les points sont alignés et montent pour r = 2, alignés et descendent pour r = −1. Ils montent de plus en plus vite pour q = 2, et descendent de moins en moins vite pour q = 0,5.',
      {
        '$r = 2$': small((n) => 1 + 2 * n),
        '$r = -1$': small((n) => 7 - n),
        '$q = 2$': small((n) => 0.5 * 2 ** n),
        '$q = 0,5$': small((n) => 8 * 0.5 ** n),
      },
    ),
    'deux-escaliers': plane(
      'Deux escaliers de cinq marches forment un rectangle de 5 carreaux sur 6.',
      { height: 190 },
      (g) => {
        for (const x of range(0, 4))
          for (const y of range(0, 5)) g.rect([x, y], 1, 1, { fill: y <= x ? 'teal' : 'orange' });
        g.dimension([0, 0], [5, 0], '$n$');
        g.dimension([5, 0], [5, 6], '$n + 1$');
      },
    ),
    moities: plane(
      'Un carré dont on a colorié la moitié, puis deux fois de suite la moitié du reste.',
      { height: 180 },
      (g) => {
        g.rect([0, 0], 4, 4);
        g.rect([0, 0], 2, 4, { fill: 'teal', label: '$a_1$' });
        g.rect([2, 0], 2, 2, { fill: 'orange', label: '$a_2$' });
        g.rect([2, 2], 1, 2, { fill: 'blue', label: '$a_3$' });
      },
    ),
    'points-alignes': aligned({ u: 9, r: -2 }),
    alignements: aligned,
  };
};
