export default ({ numberLine }) => ({
  'valeurs-range': numberLine('Sur une droite graduée, range(2, 6) visite 2, 3, 4 et 5. Le nombre 6 est exclu.', {
    from: 0,
    to: 7,
    step: 1,
    points: [
      [2, '', 'teal'],
      [6, 'exclu', 'red'],
    ],
    jumps: [
      [2, 3, '+ 1'],
      [3, 4, '+ 1'],
      [4, 5, '+ 1'],
    ],
  }),
});
