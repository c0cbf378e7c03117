export default ({ clock, panels, plane, polar }) => {
  /** A time line, not to scale: `jumps[i]` links `times[i]` and `times[i + 1]`. */
  const timeLine = (alt, times, jumps, { backwards = false } = {}) =>
    plane(alt, (g) => {
      const xs = backwards ? [0, 2.5, 4.7, 8.5] : [0, 2.5, 6, 8.5];
      g.vector([-0.5, 0], [9.5, 0]);
      times.forEach((time, i) => g.point([xs[i], 0], { label: time, at: 's', mark: 'dot' }));
      jumps.forEach((label, i) => {
        const ends = [
          [xs[i], 0.2],
          [xs[i + 1], 0.2],
        ];
        if (backwards) ends.reverse();
        g.vector(...ends, { label, at: 'n', color: 'orange', bend: backwards ? -45 : 45 });
      });
    });

  const dialShare = (minutes) =>
    plane((g) => {
      g.sector([0, 0], 1, 90 - 6 * minutes, 90, { fill: 'orange', color: 'orange' });
      g.circle([0, 0], 1);
      for (let angle = 0; angle < 360; angle += 30) {
        g.segment(polar([0, 0], 0.88, angle), polar([0, 0], 1, angle), { thin: true });
      }
    });

  const dial = ({ h, m }) =>
    clock(`Une horloge : la petite aiguille est entre le ${h} et le ${h + 1}, la grande sur le ${m / 5}.`, {
      time: `${h}:${m}`,
    });

  return {
    'horloge-lecon': clock('Une horloge : la petite aiguille est entre le 4 et le 5, la grande sur le 8.', {
      time: '4:40',
      minutes: true,
    }),
    'quarts-heure': panels('Trois cadrans coloriés au quart, à la moitié et aux trois quarts.', {
      '15 min': dialShare(15),
      '30 min': dialShare(30),
      '45 min': dialShare(45),
    }),
    'bonds-train': timeLine(
      'Trois bonds : 20 minutes de 8 h 40 à 9 h, 2 heures de 9 h à 11 h, 15 minutes de 11 h à 11 h 15.',
      ['8 h 40', '9 h', '11 h', '11 h 15'],
      ['20 min', '2 h', '15 min'],
    ),
    'bonds-arriere': timeLine(
      'Trois bonds en arrière depuis 17 h 10 : 2 heures, 10 minutes puis 15 minutes, jusqu’à 14 h 45.',
      ['14 h 45', '15 h', '15 h 10', '17 h 10'],
      ['15 min', '10 min', '2 h'],
      { backwards: true },
    ),
    'deux-horloges': panels(
      'Horloge 1 : petite aiguille entre le 7 et le 8, grande sur le 4. Horloge 2 : petite aiguille juste avant le 2, grande sur le 11.',
      { 'Horloge 1': clock({ time: '7:20' }), 'Horloge 2': clock({ time: '1:55' }) },
    ),
    'horloge-matin': dial({ h: 9, m: 35 }),
    horloges: dial,
    'horloge-bus': clock('Une horloge : la petite aiguille est un peu avant le 3, la grande sur le 10.', {
      time: '2:50',
    }),
  };
};
