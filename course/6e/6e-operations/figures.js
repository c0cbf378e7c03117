export default ({ barModel, operation, plane }) => {
  /** A place-value table: `before` on the upper row, `after` on the lower one, an arrow for each digit. */
  const slide = (alt, { ranks, before, after, shift }) =>
    plane(alt, (g) => {
      const width = 2;
      const centre = (column) => (column + 0.5) * width;
      ranks.forEach((rank, column) => {
        g.rect([column * width, 0], width, 3, { color: 'grey', thin: true });
        g.rect([column * width, 3], width, 0.8, { color: 'grey', thin: true, fill: 'teal' });
        g.text([centre(column), 3.4], rank, { size: 14 });
        if (after[column]) g.text([centre(column), 0.5], after[column], { size: 22 });
        if (!before[column]) return;
        g.text([centre(column), 2.5], before[column], { size: 22 });
        g.vector([centre(column) + 0.2 * shift, 2.1], [centre(column + shift) - 0.2 * shift, 0.9], { color: 'orange' });
      });
    });
  const ranks = ['dizaines', 'unités', 'dixièmes'];

  return {
    addition: operation('L’addition posée de 2,70 et 1,45, virgule sous virgule. Le résultat est 4,15.', '2,70 + 1,45'),
    soustraction: operation('La soustraction posée de 15,20 moins 6,75. Le résultat est 8,45.', '15,20 - 6,75'),
    multiplication: operation('La multiplication posée de 3,26 par 2,4. Le résultat est 7,824.', '3,26 × 2,4'),
    'glisse-gauche': slide('De 4,3 à 43 : le 4 passe des unités aux dizaines, et le 3 des dixièmes aux unités.', {
      ranks,
      before: ['', '4,', '3'],
      after: ['4', '3', ''],
      shift: -1,
    }),
    'glisse-droite': slide('De 52 à 5,2 : le 5 passe des dizaines aux unités, et le 2 des unités aux dixièmes.', {
      ranks,
      before: ['5', '2', ''],
      after: ['', '5,', '2'],
      shift: 1,
    }),
    cerises: barModel('Trois barres : 12 € pour 1,5 kg, 8 € pour 1 kg et 4 € pour 0,5 kg.', {
      rows: [
        { label: '1,5 kg', parts: [[12, '12 €', 'blue']] },
        { label: '1 kg', parts: [[8, '8 €']] },
        { label: '0,5 kg', parts: [[4, '4 €', 'orange']] },
      ],
    }),
    monnaie: barModel('Une barre de 20 € partagée en trois : les stylos, le classeur et la monnaie rendue.', {
      rows: [
        {
          total: '20 €',
          parts: [
            [5.4, 'stylos'],
            [4.25, 'classeur', 'blue'],
            [10.35, 'monnaie', 'orange'],
          ],
        },
      ],
    }),
    planches: plane('Quatre planches de 0,85 m en ligne. Chacune chevauche la suivante sur 0,12 m.', (g) => {
      [0, 1, 2, 3].forEach((index) => {
        g.rect([index * 7.3, (index % 2) * 1.4], 8.5, 1.4, { fill: index % 2 ? 'orange' : 'teal' });
      });
      g.dimension([7.3, 2.8], [15.8, 2.8], { label: '0,85 m', offset: 12 });
      g.segment([21.9, -1], [23.1, -1], { ends: true, label: '0,12 m', at: 's' });
    }),
    ruban: barModel('Un ruban de 10 m : six morceaux égaux, un morceau de 2,8 m et un reste inconnu.', {
      rows: [{ total: '10 m', parts: [...Array(6).fill(0.75), [2.8, '2,8 m', 'blue'], [2.7, '?', 'orange']] }],
    }),
  };
};
