export default ({ division, numberLine, plane, range }) => ({
  billes: plane('23 billes : 4 sacs de 5 billes, et 3 billes qui restent.', { height: 190 }, (g) => {
    const column = (x, count, fill) => range(1, count).forEach((y) => g.circle([x, y], 0.35, { fill, color: fill }));
    [0, 1.8, 3.6, 5.4].forEach((x) => {
      g.rect([x - 0.65, 0.35], 1.3, 5.3, { color: 'grey' });
      column(x, 5, 'teal');
    });
    column(7.8, 3, 'orange');
    g.text([2.7, -0.4], '4 sacs de 5');
    g.text([7.8, -0.4], 'reste : 3');
  }),
  'division-893': division('La division posée de 893 par 24 : le quotient est 37 et le reste est 5.', '893', 24),
  'division-2459': division('La division posée de 2 459 par 12 : le quotient est 204 et le reste est 11.', '2459', 12),
  'division-7395': division('La division posée de 7 395 par 24 : le quotient est 308 et le reste est 3.', '7395', 24),
  'division-decimale': division('La division posée de 29,4 par 4 : le quotient est 7,35.', '29,4', 4, { decimals: 2 }),
  'multiples-de-six': numberLine('Sept bonds de 6 sur une demi-droite graduée, de 0 jusqu’à 42.', {
    from: 0,
    to: 42,
    step: 6,
    jumps: range(0, 36, 6).map((start) => [start, start + 6, '+ 6']),
  }),
  collier: plane(
    'Le début du collier : 3 perles rondes, 2 carrées, 2 triangulaires, puis le motif recommence.',
    (g) => {
      range(0, 10).forEach((x) => {
        const place = x % 7;
        if (place < 3) g.circle([x, 0], 0.38, { fill: 'teal' });
        else if (place < 5) g.rect([x - 0.38, -0.38], 0.76, 0.76, { fill: 'orange' });
        else
          g.polygon(
            [
              [x - 0.38, -0.38],
              [x + 0.38, -0.38],
              [x, 0.38],
            ],
            { fill: 'purple' },
          );
        g.text([x, -0.95], x + 1, { size: 13 });
      });
      g.text([11, 0], '…');
    },
  ),
});
