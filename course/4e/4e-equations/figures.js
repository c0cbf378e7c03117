/** A level balance standing at height y. Each load is [text, colour, width?]. */
function balance(g, y, left, right) {
  const pan = (centre, loads) => {
    const total = loads.reduce((sum, [, , width = 1]) => sum + width + 0.1, -0.1);
    let x = centre - total / 2;
    for (const [label, fill, width = 1] of loads) {
      g.rect([x, y + 1], width, 1.1, { fill });
      g.text([x + width / 2, y + 1.55], label);
      x += width + 0.1;
    }
    g.segment([centre - 3.2, y + 1], [centre + 3.2, y + 1], { bold: true });
    g.segment([centre, y + 1], [centre, y + 0.6]);
  };
  pan(-3.6, left);
  pan(3.6, right);
  g.segment([-3.6, y + 0.6], [3.6, y + 0.6]);
  g.polygon(
    [
      [0, y + 0.6],
      [-0.5, y],
      [0.5, y],
    ],
    { fill: 'grey' },
  );
}

const box = ['$x$', 'teal'];
const weight = (text, width = 2) => [text, 'orange', width];

export default ({ plane, polar, intersection }) => {
  const triangleAngles = ({ x, k, d }) =>
    plane(
      `Un triangle ABC. En degrés, l'angle en A mesure x, l'angle en B mesure ${k}x et l'angle en C mesure x ${d > 0 ? 'plus' : 'moins'} ${Math.abs(d)}.`,
      (g) => {
        const [A, B] = [
          [0, 0],
          [6, 0],
        ];
        g.points({ A, B, C: intersection(A, polar(A, 1, x), B, polar(B, 1, 180 - k * x)) });
        g.polygon('ABC');
        g.angle('BAC', '$x$');
        g.angle('ABC', { label: `$${k}x$`, color: 'blue' });
        g.angle('ACB', { label: `$x ${d > 0 ? '+' : '-'} ${Math.abs(d)}$`, color: 'purple' });
      },
    );

  const garden = ({ x, d }) =>
    plane(`Un rectangle de largeur x et de longueur x plus ${d}, en mètres.`, { width: 240 }, (g) => {
      g.rect([0, 0], x + d, x, { fill: 'green', labels: [`$x + ${d}$`, null, null, '$x$'] });
    });

  const bags = ({ a, b, c, d, left, right }) =>
    plane(
      `Une balance en équilibre : à gauche, ${left.toLowerCase()} sacs et ${b} kg ; à droite, ${right} et ${d} kg.`,
      (g) =>
        balance(g, 0, [...Array(a).fill(box), weight(`${b} kg`, 1.9)], [...Array(c).fill(box), weight(`${d} kg`, 2.6)]),
    );

  return {
    'balance-etapes': plane(
      'Trois balances en équilibre. Deux boîtes et 3 kg équilibrent 11 kg ; puis deux boîtes équilibrent 8 kg ; puis une boîte équilibre 4 kg.',
      (g) => {
        balance(g, 6.4, [box, box, weight('3 kg')], [weight('11 kg', 3)]);
        balance(g, 3.2, [box, box], [weight('8 kg', 2.5)]);
        balance(g, 0, [box], [weight('4 kg')]);
      },
    ),
    'balance-pots': plane(
      'Une balance en équilibre : à gauche, trois pots, chacun de masse x, et une masse de 50 g ; à droite, une masse de 500 g.',
      (g) => balance(g, 0, [box, box, box, weight('50 g')], [weight('500 g', 3)]),
    ),
    'balance-sacs': bags({ a: 4, b: 3, c: 2, d: 15, left: 'Quatre', right: 'deux sacs' }),
    sacs: bags,
    'memes-perimetres': plane(
      'Un rectangle de longueur x et de largeur 3,5, et un triangle équilatéral de côté x.',
      (g) => {
        g.rect([0, 0], 7, 3.5, { fill: 'teal', labels: ['$x$', null, null, '3,5'], ticks: [1, 2, 1, 2] });
        g.polygon([[8.5, 0], [15.5, 0], polar([8.5, 0], 7, 60)], {
          fill: 'orange',
          ticks: 1,
          labels: ['$x$', null, null],
        });
      },
    ),
    'point-mobile': plane(
      'Le segment AB de 12 cm porte le point M. Le triangle AMC est rectangle en A, avec AC égal à 6 cm. Le rectangle MBDE a un côté BD de 5 cm.',
      (g) => {
        g.points({ A: [0, 0], M: [5, 0], B: [12, 0], C: [0, 6], D: [12, 5], E: [5, 5] });
        g.polygon('AMC', { fill: 'orange', labels: [null, null, '6 cm'] });
        g.polygon('MBDE', { fill: 'teal', labels: [null, '5 cm', null, null] });
        g.rightAngle('MAC');
        g.rightAngle('MBD');
        g.dimension('AB', { label: '12 cm', offset: -30 });
      },
    ),
    'triangle-angles': triangleAngles({ x: 40, k: 2, d: 20 }),
    angles: triangleAngles,
    potager: garden({ x: 7, d: 6 }),
    jardin: garden,
  };
};
