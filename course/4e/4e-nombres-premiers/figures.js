export default ({ plane, range }) => {
  const isPrime = (n) => n > 1 && [2, 3, 5, 7].every((p) => n === p || n % p !== 0);

  const factorTree = (alt, top, middle, leaves) =>
    plane(alt, { width: 240 }, (g) => {
      const branch = ([x1, y1], [x2, y2]) => g.segment([x1, y1 - 0.45], [x2, y2 + 0.45], { color: 'grey' });
      g.text([0, 4], top);
      middle.forEach((label, i) => {
        const node = [4 * i - 2, 2];
        g.text(node, label);
        branch([0, 4], node);
        [0, 1].forEach((j) => {
          const leaf = [node[0] + 2 * j - 1, 0];
          g.circle(leaf, 0.45, { color: 'teal', fill: 'teal' });
          g.text(leaf, leaves[2 * i + j]);
          branch(node, leaf);
        });
      });
    });

  const terrace = ({ L, W }) =>
    plane(`Un rectangle de ${L} cm sur ${W} cm.`, { width: 260 }, (g) => {
      g.rect([0, 0], L / 10, W / 10, { fill: 'amber', labels: [`${L} cm`, `${W} cm`, null, null] });
    });

  return {
    jetons: plane('Six jetons forment un rectangle de 2 sur 3. Sept jetons forment une seule rangée.', (g) => {
      range(0, 2).forEach((x) => [0, 1].forEach((y) => g.circle([x, y], 0.4, { color: 'orange', fill: 'orange' })));
      range(4, 10).forEach((x) => g.circle([x, 0], 0.4, { color: 'teal', fill: 'teal' }));
      g.text([1, -1.1], '$6 = 2 \\times 3$');
      g.text([7, -1.1], '$7 = 1 \\times 7$');
    }),
    crible: plane(
      'Les entiers de 1 à 100, par lignes de dix. Les 25 nombres premiers sont entourés.',
      { height: 320 },
      (g) => {
        range(1, 100).forEach((n) => {
          const cell = [(n - 1) % 10, -Math.floor((n - 1) / 10)];
          if (isPrime(n)) g.circle(cell, 0.45, { color: 'teal', fill: 'teal' });
          g.text(cell, n, { size: 13, color: isPrime(n) ? 'ink' : 'grey' });
        });
      },
    ),
    'arbre-36': factorTree(
      '36 se sépare en 4 et 9. Puis 4 se sépare en 2 et 2, et 9 en 3 et 3.',
      36,
      [4, 9],
      [2, 2, 3, 3],
    ),
    'arbre-150': factorTree(
      '150 se sépare en 10 et a. Puis 10 se sépare en 2 et b, et a en 3 et c.',
      150,
      [10, '$a$'],
      [2, '$b$', 3, '$c$'],
    ),
    'arbre-mystere': factorTree(
      'Un nombre inconnu se sépare en deux facteurs. Le premier se sépare en 2 et 7, le second en 3 et 3.',
      '?',
      ['…', '…'],
      [2, 7, 3, 3],
    ),
    arbre: ({ a, b, c }) =>
      factorTree(
        `Un nombre inconnu se sépare en deux facteurs. Le premier se sépare en ${a} et ${b}, le second en ${c} et ${c}.`,
        '?',
        ['…', '…'],
        [a, b, c, c],
      ),
    terrasse: terrace({ L: 330, W: 240 }),
    dalles: terrace,
  };
};
