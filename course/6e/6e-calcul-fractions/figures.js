const fraction = (top, bottom) => `$\\frac{${top}}{${bottom}}$`;

/** A bar whose first parts are teal and the next ones orange, labelled with their sum. */
const sumBar = (first, second, parts) => ({
  parts,
  filled: [
    [first, 'teal'],
    [second, 'orange'],
  ],
  label: fraction(first + second, parts),
});
const termBar = (filled, parts, color) => ({ parts, filled, color, label: fraction(filled, parts) });

export default ({ barModel, fractionBars, fractionGrid, numberLine }) => {
  const tiling = ({ rows, columns, filled }) =>
    fractionGrid(`Un carrelage de ${rows} rangées de ${columns} carreaux, dont ${filled} sont coloriés.`, {
      rows,
      columns,
      filled,
    });

  return {
    septiemes: fractionBars('Une bande de 7 parts : 2 parts d’une couleur et 3 d’une autre font 5 septièmes.', [
      sumBar(2, 3, 7),
    ]),
    'quarts-huitiemes': fractionBars('Trois bandes : un quart, trois huitièmes, puis leur somme, cinq huitièmes.', [
      termBar(1, 4, 'teal'),
      termBar(3, 8, 'orange'),
      sumBar(2, 3, 8),
    ]),
    sixiemes: fractionBars('Trois bandes : un demi, un tiers, puis leur somme, cinq sixièmes.', [
      termBar(1, 2, 'teal'),
      termBar(1, 3, 'orange'),
      sumBar(3, 2, 6),
    ]),
    'trois-bonds': numberLine(
      'Sur une demi-droite graduée, trois bonds de deux cinquièmes mènent de 0 à six cinquièmes.',
      {
        from: 0,
        to: 2,
        step: 1,
        sub: 5,
        labels: [0, 1, 2, [1.2, fraction(6, 5)]],
        jumps: [0, 2, 4].map((start) => [start / 5, (start + 2) / 5, fraction(2, 5)]),
      },
    ),
    cantine: barModel('Une barre de 28 élèves partagée en 4 parts de 7. Trois parts sont coloriées.', {
      rows: [{ total: '28 élèves', parts: [...Array(3).fill([1, '7', 'teal']), [1, '7', 'white']] }],
    }),
    'trente-cinq': fractionGrid('Un carré de 100 cases, dont 35 sont coloriées.', {
      rows: 10,
      columns: 10,
      filled: 35,
    }),
    blouson: barModel('Une barre de 45 € : le nouveau prix, inconnu, et une réduction de 9 €.', {
      rows: [
        {
          total: '45 €',
          parts: [
            [36, 'nouveau prix'],
            [9, '9 €', 'orange'],
          ],
        },
      ],
    }),
    mosaique: fractionGrid('Une mosaïque de 5 rangées de 5 carreaux. Huit carreaux sont coloriés.', {
      rows: 5,
      columns: 5,
      filled: 8,
    }),
    carrelage: tiling({ rows: 5, columns: 8, filled: 14 }),
    carrelages: tiling,
  };
};
