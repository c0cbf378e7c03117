export default ({ numberLine, plane }) => {
  const twoPoints = (alt, A, B) => numberLine(alt, { from: -5, to: 5, step: 1, labels: [0, 1], points: { A, B } });
  const place = (n) => `${Math.abs(n)} graduations à ${n < 0 ? 'gauche' : 'droite'} de zéro`;

  const threeNumbers = ({ a, b, c, order }) =>
    numberLine(`Une droite graduée. De gauche à droite : ${order}.`, {
      from: -5,
      to: 4,
      step: 1,
      labels: [0],
      points: [
        [a, '$a$'],
        [b, '$b$'],
        [c, '$c$'],
      ],
    });

  return {
    'trois-bonds': numberLine('Trois bonds de 2 vers la gauche mènent de 0 à moins 6.', {
      from: -7,
      to: 1,
      step: 1,
      jumps: [
        [0, -2, '$-2$'],
        [-2, -4, '$-2$'],
        [-4, -6, '$-2$'],
      ],
    }),
    pyramide: plane(
      'Une pyramide de briques. En bas : moins 3, a et 2,5. Au milieu : 12 et b. Au sommet : c.',
      { width: 240 },
      (g) => {
        const rows = [[-3, '$a$', 2.5], [12, '$b$'], ['$c$']];
        rows.forEach((row, level) =>
          row.forEach((label, i) => {
            g.rect([level + 2 * i, level], 2, 1, { fill: typeof label === 'number' ? 'teal' : 'amber' });
            g.text([level + 2 * i + 1, level + 0.5], label);
          }),
        );
      },
    ),
    'points-a-b': twoPoints(
      'Une droite graduée de 1 en 1. A est quatre graduations à gauche de zéro, B trois graduations à droite.',
      -4,
      3,
    ),
    abscisses: ({ a, b }) => twoPoints(`Une droite graduée de 1 en 1. A est ${place(a)}, B est ${place(b)}.`, a, b),
    'trois-nombres': threeNumbers({ a: -4, b: -1.5, c: 3, order: 'a, b, zéro, puis c' }),
    signes: threeNumbers,
  };
};
