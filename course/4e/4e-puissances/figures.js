export default ({ plane, panels, midpoint, range }) => {
  const split = ([A, B, C]) => [
    [A, midpoint(A, B), midpoint(A, C)],
    [midpoint(A, B), B, midpoint(B, C)],
    [midpoint(A, C), midpoint(B, C), C],
  ];
  const whole = [
    [0, 0],
    [2, 0],
    [1, Math.sqrt(3)],
  ];
  const trianglesAt = (stage) => (stage === 0 ? [whole] : trianglesAt(stage - 1).flatMap(split));
  const stagePanel = (stage) =>
    plane((g) => trianglesAt(stage).forEach((corners) => g.polygon(corners, { color: 'purple', fill: 'purple' })));

  return {
    doublements: plane(
      'Un point se sépare en 2, puis 4, puis 8, puis 16 points : ce sont les puissances de 2.',
      (g) => {
        const node = (level, i) => [((i + 0.5) * 16) / 2 ** level, -2.6 * level];
        range(0, 4).forEach((level) => {
          for (let i = 0; i < 2 ** level; i += 1) {
            if (level > 0) g.segment(node(level - 1, Math.floor(i / 2)), node(level, i), { color: 'grey', thin: true });
            g.point(node(level, i), { mark: 'dot', color: 'teal' });
          }
          g.text([16.5, -2.6 * level], `$2^${level} = ${2 ** level}$`, { at: 'e' });
        });
      },
    ),
    escalier: plane(
      "De l'exposant 2 à l'exposant moins 2, les puissances de 10 valent 100 ; 10 ; 1 ; un dixième et un centième. De l'une à la suivante, on divise par 10.",
      (g) => {
        [100, 10, 1, 0.1, 0.01].forEach((value, i) => {
          g.text([2 * i, 0], `$10^{${2 - i}}$`, { box: i > 2 ? 'orange' : 'teal' });
          g.text([2 * i, -1.1], value);
          if (i < 4)
            g.vector([2 * i + 0.2, 0.7], [2 * i + 1.8, 0.7], { bend: 35, label: '$\\div 10$', at: 'n', color: 'blue' });
        });
      },
    ),
    longueurs: plane(
      'Des longueurs de mille en mille : nanomètre pour une molécule, micromètre pour une bactérie, millimètre pour un grain de sable, mètre pour un enfant, kilomètre pour un village.',
      (g) => {
        const rungs = [
          ['1 nm', 'une molécule'],
          ['1 µm', 'une bactérie'],
          ['1 mm', 'un grain de sable'],
          ['1 m', 'un jeune enfant'],
          ['1 km', 'un village'],
        ];
        g.vector([0, -0.4], [0, 4.6]);
        rungs.forEach(([length, example], i) => {
          g.point([0, i], { mark: 'dot', color: 'teal' });
          g.text([-0.1, i], `$10^{${3 * i - 9}}$ m`, { at: 'w' });
          g.text([0.1, i], `${length} : ${example}`, { at: 'e' });
        });
      },
    ),
    triangles: panels('Au départ, un triangle coloré. À l’étape 1, trois triangles. À l’étape 2, neuf triangles.', {
      Départ: stagePanel(0),
      'Étape 1': stagePanel(1),
      'Étape 2': stagePanel(2),
    }),
  };
};
