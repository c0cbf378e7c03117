export default ({ plane, panels, venn }) => {
  const tokens = (count) =>
    plane({ width: 140 }, (g) => {
      for (let i = 0; i < count; i += 1) {
        const color = count % 2 === 1 && i === count - 1 ? 'orange' : 'teal';
        g.circle([Math.floor(i / 2), i % 2], 0.38, { color, fill: color });
      }
    });
  const cards = ({ faces }) =>
    plane(`Quatre cartes qui montrent ${[...faces.slice(0, 3)].join(', ')} et ${faces[3]}.`, (g) => {
      [...faces].forEach((face, i) => {
        g.rect([2.5 * i, 0], 2, 3, { color: 'blue', fill: 'blue' });
        g.text([2.5 * i + 1, 1.5], face, { size: 26 });
      });
    });
  return {
    jetons: panels(
      'Huit jetons forment quatre paires. Neuf jetons forment quatre paires et un jeton seul.',
      {
        '$8 = 2 \\times 4$': tokens(8),
        '$9 = 2 \\times 4 + 1$': tokens(9),
      },
      { sameScale: true },
    ),
    ou: venn(
      'Les ensembles A des multiples de 2 et B des multiples de 3 sont entièrement colorés. 4 est dans A seulement, 9 dans B seulement, 6 dans les deux, 7 dans aucun.',
      {
        sets: ['$A$', '$B$'],
        regions: { A: 4, AB: 6, B: 9, out: 7 },
        shade: ['A', 'AB', 'B'],
      },
    ),
    implication: venn(
      'L’ensemble A des multiples de 10 est inclus dans l’ensemble B des multiples de 5. 30 est dans A, 15 est dans B sans être dans A, 12 est en dehors de B.',
      {
        sets: ['$A$', '$B$'],
        layout: 'nested',
        regions: { A: 30, B: 15, out: 12 },
      },
    ),
    't-cartes': cards({ faces: 'EK47' }),
    cartes: cards,
  };
};
