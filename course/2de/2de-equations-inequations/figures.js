export default ({ plane, numberLine }) => ({
  opposes: numberLine(
    'Sur une droite graduée, a = 2 est à gauche de b = 5, mais son opposé −2 est à droite de −5, l’opposé de b.',
    {
      from: -6,
      to: 6,
      step: 1,
      labels: [-5, -2, 0, 2, 5],
      points: [
        [2, '$a$', 'blue'],
        [5, '$b$', 'orange'],
        [-2, '$-a$', 'blue'],
        [-5, '$-b$', 'orange'],
      ],
    },
  ),
  solutions: numberLine('Les solutions sont à gauche de −3, qui est inclus.', {
    from: -7,
    to: 2,
    step: 1,
    intervals: [{ from: -Infinity, to: -3, brackets: ']]', color: 'teal' }],
  }),
  'e-segment': plane(
    'M est sur le segment AB, long de 14 centimètres. Un carré est construit sur AM, de longueur x, et un triangle équilatéral sur MB.',
    (g) => {
      g.points({ A: [0, 0], M: [5, 0], B: [14, 0] });
      g.rect([0, 0], 5, 5, { fill: 'teal' });
      g.polygon(['M', 'B', [9.5, 4.5 * Math.sqrt(3)]], { fill: 'orange', ticks: 1 });
      g.segment('AM', { label: '$x$', at: 's' });
    },
  ),
});
