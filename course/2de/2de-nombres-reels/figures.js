export default ({ plane, numberLine }) => {
  const said = (n) => String(n).replace('-', '−');
  const facing = (included) => (included ? 'est tourné vers elle' : 'lui tourne le dos');
  /** The interval from a to b; c and d say whether each end is included. */
  const reading = ({ a, b, c, d }) =>
    numberLine(
      `La partie colorée va de ${said(a)} à ${said(b)}. En ${said(a)}, le crochet ${facing(c)}. En ${said(b)}, il ${facing(d)}.`,
      {
        from: a - 2,
        to: b + 2,
        step: 1,
        intervals: [{ from: a, to: b, brackets: (c ? '[' : ']') + (d ? ']' : '['), color: 'purple' }],
      },
    );
  return {
    ensembles: plane(
      'Cinq ensembles emboîtés, chacun avec un exemple qui n’est pas dans le précédent : les entiers naturels avec 7, les entiers relatifs avec −4, les décimaux avec 2,5, les rationnels avec un tiers, puis les réels avec pi.',
      (g) => {
        const sets = [
          ['N', '7', 'teal'],
          ['Z', '-4', 'blue'],
          ['D', '2,5', 'purple'],
          ['Q', '\\frac{1}{3}', 'orange'],
          ['R', '\\pi', 'red'],
        ];
        sets.forEach(([name, example, color], i) => {
          const margin = 0.25 * i;
          g.rect([-margin, -margin], 1.8 * (i + 1) + margin, 3.4 + 2 * margin, { color });
          g.text([1.8 * i + 0.9, 2.7], `$\\mathbb{${name}}$`, { color });
          g.text([1.8 * i + 0.9, 1.1], `$${example}$`);
        });
      },
    ),
    intervalle: numberLine('L’intervalle de −2 inclus à 3 exclu sur une droite graduée.', {
      from: -4,
      to: 5,
      step: 1,
      intervals: [{ from: -2, to: 3, brackets: '[[', color: 'blue' }],
    }),
    'inter-union': numberLine('L’intervalle I va de −3 inclus à 2 inclus. L’intervalle J va de 0 exclu à 5 exclu.', {
      from: -4,
      to: 6,
      step: 1,
      intervals: [
        { from: -3, to: 2, brackets: '[]', color: 'blue', label: '$I$' },
        { from: 0, to: 5, brackets: '][', color: 'orange', label: '$J$' },
      ],
    }),
    'centre-rayon': numberLine(
      'Depuis le centre 4, un saut de 3 vers la gauche mène à 1 et un saut de 3 vers la droite mène à 7.',
      {
        from: 0,
        to: 8,
        step: 1,
        jumps: [
          [4, 1, '$-3$'],
          [4, 7, '$+3$'],
        ],
        intervals: [{ from: 1, to: 7, brackets: '[]', color: 'teal' }],
      },
    ),
    'e-deux-intervalles': numberLine(
      'La partie I est à gauche de 1, avec en 1 un crochet tourné vers elle. La partie J va de −2, crochet vers l’extérieur, à 4, crochet vers l’intérieur.',
      {
        from: -7,
        to: 5,
        step: 1,
        intervals: [
          { from: -Infinity, to: 1, brackets: ']]', color: 'blue', label: '$I$' },
          { from: -2, to: 4, brackets: ']]', color: 'orange', label: '$J$' },
        ],
      },
    ),
    'p-lecture': reading({ a: -1, b: 4, c: false, d: true }),
    't-lecture': numberLine('La partie colorée va de −7 à 1. Les deux crochets sont tournés vers elle.', {
      from: -8,
      to: 2,
      step: 1,
      intervals: [{ from: -7, to: 1, brackets: '[]', color: 'teal' }],
    }),
    lecture: reading,
  };
};
