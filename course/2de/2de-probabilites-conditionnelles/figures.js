const not = (name) => `$\\overline{${name}}$`;
const fork = (name, yes, no) => [
  [`$${name}$`, yes],
  [not(name), no],
];
const twoLevels = (first, second, [a, notA], [b, notB], [c, notC]) => [
  [`$${first}$`, a, fork(second, b, notB)],
  [not(first), notA, fork(second, c, notC)],
];
const over = (top, bottom) => `$\\frac{${top}}{${bottom}}$`;

export default ({ tree, tex }) => {
  const partiel = ({ a, b, c }) =>
    tree(
      `La branche de A porte ${tex(a)}. Après A, la branche de B porte ${tex(b)}. Après le contraire de A, la branche de B porte ${tex(c)}. Les autres sont vides.`,
      twoLevels('A', 'B', [a, null], [b, null], [c, null]),
    );
  const voyage = ({ t, c, r }) =>
    tree(
      `Arbre pondéré à trois branches, chacune suivie de R ou de son contraire. La branche de T porte ${tex(t)}, puis celle de R 0,1. La branche de C porte ${tex(c)}, puis celle de R 0,3. La branche de V est vide, puis celle de R porte ${tex(r)}. Les autres sont vides.`,
      [
        ['$T$', t, fork('R', 0.1, null)],
        ['$C$', c, fork('R', 0.3, null)],
        ['$V$', null, fork('R', r, null)],
      ],
    );

  return {
    partiel,
    voyage,
    'arbre-general': tree(
      'Un arbre à deux niveaux : A ou son contraire, puis B ou son contraire. Les secondes branches portent les probabilités conditionnelles.',
      twoLevels(
        'A',
        'B',
        ['$P(A)$', '$P(\\overline{A})$'],
        ['$P_A(B)$', '$P_A(\\overline{B})$'],
        ['$P_{\\overline{A}}(B)$', '$P_{\\overline{A}}(\\overline{B})$'],
      ),
    ),
    'pluie-bus': tree(
      'Arbre pondéré. La branche de A porte 0,3 ; ensuite, celle de B porte 0,8 et celle de son contraire 0,2. La branche du contraire de A porte 0,7 ; ensuite, celle de B porte 0,1 et celle de son contraire 0,9.',
      twoLevels('A', 'B', [0.3, 0.7], [0.8, 0.2], [0.1, 0.9]),
    ),
    chocolats: tree(
      'Arbre pondéré. Premier chocolat noir : 4 sur 10 ; ensuite, noir : 3 sur 9, au lait : 6 sur 9. Premier chocolat au lait : 6 sur 10 ; ensuite, noir : 4 sur 9, au lait : 5 sur 9.',
      twoLevels('N_1', 'N_2', [over(4, 10), over(6, 10)], [over(3, 9), over(6, 9)], [over(4, 9), over(5, 9)]),
    ),
    'trois-inconnues': tree(
      'Arbre pondéré. La branche de A porte 0,4 ; ensuite, celle de B porte 0,15 et celle de son contraire y. La branche du contraire de A porte x ; ensuite, celle de B porte z et celle de son contraire 0,7.',
      twoLevels('A', 'B', [0.4, '$x$'], [0.15, '$y$'], ['$z$', 0.7]),
    ),
    services: tree('Premier service réussi : 0,65. Manqué : 0,35, puis second réussi : 0,8 ou manqué : 0,2.', [
      ['$R_1$', 0.65],
      [not('R_1'), 0.35, fork('R_2', 0.8, 0.2)],
    ]),
    'arbre-partiel': partiel({ a: 0.2, b: 0.9, c: 0.4 }),
    transports: voyage({ t: 0.45, c: 0.2, r: 0.2 }),
  };
};
