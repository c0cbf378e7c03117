const fraction = (top, bottom) => `$\\frac{${top}}{${bottom}}$`;

export default ({ fractionBars, fractionDiscs, fractionGrid, numberLine, panels }) => {
  const strip = ({ n, d }) =>
    fractionBars(`Une bande avec ${n} parts coloriées et ${d - n} parts vides.`, [{ parts: d, filled: n }]);

  const pointM = ({ q, r, d }) =>
    numberLine(`Une demi-droite graduée de 0 à 3, avec ${d} parts par unité. M est ${r} parts après ${q}.`, {
      from: 0,
      to: 3,
      step: 1,
      sub: d,
      points: { M: (q * d + r) / d },
    });

  const pointP = ({ q, r, d }) =>
    numberLine(`Une graduation de ${q} à ${q + 2}, avec ${d} parts par unité. P est ${r} parts après ${q}.`, {
      from: q,
      to: q + 2,
      step: 1,
      sub: d,
      points: { P: q + r / d },
    });

  const garden = ({ rows, columns, filled }) =>
    fractionGrid(`Un rectangle de ${rows} rangées de ${columns} carrés, dont ${filled} sont coloriés.`, {
      rows,
      columns,
      filled,
    });

  return {
    'trois-huitiemes': fractionDiscs('Un disque partagé en 8 parts égales, dont 3 sont coloriées.', [
      [3, 8, fraction(3, 8)],
    ]),
    galettes: fractionDiscs(
      'Trois galettes coupées en quarts. Un quart de chacune est colorié : ensemble, ils forment la part d’un enfant.',
      [1, 2, 3].map(() => [1, 4, fraction(1, 4)]),
    ),
    quarts: numberLine('Une demi-droite graduée en quarts. A est à 7 parts de 0, et B à 9 parts de 0.', {
      from: 0,
      to: 3,
      step: 1,
      sub: 4,
      labels: [0, 1, 2, 3, [0.25, fraction(1, 4)], [1.75, fraction(7, 4)], [2.25, fraction(9, 4)]],
      points: { A: 1.75, B: 2.25 },
    }),
    'bandes-egales': fractionBars('Deux bandes identiques : 2 tiers et 8 douzièmes couvrent la même longueur.', [
      { parts: 3, filled: 2, label: fraction(2, 3) },
      { parts: 12, filled: 8, label: fraction(8, 12), color: 'blue' },
    ]),
    'tiers-cinquieme': fractionBars('Deux bandes identiques : un tiers est plus long qu’un cinquième.', [
      { parts: 3, filled: 1, label: fraction(1, 3) },
      { parts: 5, filled: 1, label: fraction(1, 5), color: 'orange' },
    ]),
    'dix-sept-cinquiemes': fractionDiscs('Dix-sept cinquièmes : 3 disques entiers et 2 parts d’un quatrième disque.', [
      [17, 5, fraction(17, 5)],
    ]),
    'trois-dessins': panels(
      'Figure 1 : un disque avec 5 parts coloriées et 1 part vide. Figure 2 : 4 cases coloriées et 5 cases vides. Figure 3 : 3 cases coloriées et 7 cases vides.',
      {
        'Figure 1': fractionDiscs([[5, 6]]),
        'Figure 2': fractionGrid({ rows: 3, columns: 3, filled: 4 }),
        'Figure 3': fractionGrid({ rows: 2, columns: 5, filled: 3 }),
      },
    ),
    'points-efg': numberLine(
      'Une demi-droite graduée, avec 5 parts par unité. E est 2 parts après 0, F une part après 1, G 3 parts après 2.',
      { from: 0, to: 3, step: 1, sub: 5, points: { E: 0.4, F: 1.2, G: 2.6 } },
    ),
    'bande-sept': strip({ n: 4, d: 7 }),
    bandes: strip,
    'point-m': pointM({ q: 1, r: 2, d: 3 }),
    'points-m': pointM,
    potager: garden({ rows: 3, columns: 5, filled: 6 }),
    potagers: garden,
    'point-p': pointP({ q: 3, r: 5, d: 6 }),
    'points-p': pointP,
  };
};
