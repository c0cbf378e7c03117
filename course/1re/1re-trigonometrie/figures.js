export default ({ plane, polar, panels }) => {
  const O = [0, 0];
  const on = (degrees, radius = 1) => polar(O, radius, degrees);
  const side = (degrees) => ['e', 'ne', 'n', 'nw', 'w', 'sw', 's', 'se'][(Math.round(degrees / 45) + 8) % 8];
  const frame = (g) => {
    g.vector([-1.2, 0], [1.3, 0], { color: 'grey', thin: true });
    g.vector([0, -1.2], [0, 1.3], { color: 'grey', thin: true });
    g.circle(O, 1);
    g.point('O', O, { mark: 'none' });
    g.point('I', [1, 0], { mark: 'dot' });
    g.point('J', [0, 1], { mark: 'dot' });
  };
  const mark = (g, degrees, label) =>
    g.point(on(degrees), {
      mark: 'dot',
      color: 'blue',
      label,
      ...(/frac|pi [+-]/.test(label) ? {} : { at: side(degrees) }),
    });
  const guide = { dashed: true, thin: true, color: 'grey' };
  const rectangle = (g, degrees) => g.polygon([on(degrees), on(180 - degrees), on(180 + degrees), on(-degrees)], guide);
  const wheel = (alt, parts, names) =>
    plane(alt, (g) => {
      frame(g);
      for (let k = 1; k < parts; k++) {
        const degrees = (360 * k) / parts;
        if (degrees % 90) g.segment(on(degrees, 0.3), on(degrees), guide);
        if (names[degrees]) mark(g, degrees, names[degrees]);
      }
    });
  return {
    radian: plane(
      'Sur un cercle de rayon 1, un arc de longueur 1 correspond à un angle au centre de 1 radian.',
      { height: 200 },
      (g) => {
        g.circle(O, 1, { color: 'grey' });
        g.points({ O, I: [1, 0], M: on(57.3) });
        g.segment('OI', { label: '1', at: 's' });
        g.segment('OM');
        g.arc(O, 1, 0, 57.3, { color: 'orange', bold: true });
        g.text(on(30, 1.14), 'arc de\nlongueur 1', { at: 'e', color: 'orange' });
        g.angle('IOM', '1 rad');
      },
    ),
    enroulement: plane(
      "La droite des réels, tangente au cercle en I, s'enroule sur le cercle : le réel x arrive au point M.",
      (g) => {
        frame(g);
        g.vector([1, -1.2], [1, 1.7], { color: 'blue' });
        g.segment([1, 0], [1, 1.1], { color: 'orange', bold: true });
        g.arc(O, 1, 0, 63, { color: 'orange', bold: true });
        g.point([1, 1.1], { mark: 'dot', label: '$x$', at: 'e' });
        g.point([1, -1], { mark: 'dot', label: '$-1$', at: 'e' });
        g.point('M', on(63), { mark: 'dot', at: 'sw' });
        g.vector([0.94, 1.12], on(63, 1.06), { bend: -25, thin: true });
        g.arc(O, 1.2, 115, 155, { arrow: true, color: 'teal', label: '+' });
      },
    ),
    sixiemes: wheel(
      'Le cercle est partagé en douze arcs égaux. Le point M est à cinq arcs de I dans le sens direct.',
      12,
      { 30: '$\\frac{\\pi}{6}$', 150: 'M' },
    ),
    'cos-sin': plane(
      'Le point M du cercle trigonométrique a pour abscisse cosinus x et pour ordonnée sinus x.',
      (g) => {
        frame(g);
        const M = on(142);
        g.arc(O, 1, 0, 142, { color: 'orange', bold: true });
        g.text(on(45), '$x$', { at: 'ne', color: 'orange' });
        mark(g, 142, 'M');
        g.path([[M[0], 0], M, [0, M[1]]], guide);
        g.point([M[0], 0], { mark: 'dot', color: 'teal', label: '$\\cos x$', at: 'se' });
        g.point([0, M[1]], { mark: 'dot', color: 'purple', label: '$\\sin x$', at: 'e' });
      },
    ),
    triangle: plane(
      'Dans le quart de cercle, le triangle OHM est rectangle en H et son hypoténuse OM mesure 1.',
      { height: 210 },
      (g) => {
        g.sector(O, 1, 0, 90, { color: 'grey' });
        g.points({ O, I: [1, 0], J: [0, 1], M: on(50), H: [on(50)[0], 0] });
        g.polygon('OHM', { fill: 'teal', labels: ['$\\cos x$', '$\\sin x$', '1'] });
        g.rightAngle('OHM');
        g.angle('HOM', '$x$');
      },
    ),
    preuves: panels(
      'Pour pi sur 4, le triangle OHM est rectangle isocèle. Pour pi sur 3, le triangle OIM est équilatéral et H est le milieu de [OI].',
      Object.fromEntries(
        [
          ['Angle de 45°', 45],
          ['Angle de 60°', 60],
        ].map(([caption, degrees]) => [
          caption,
          plane((g) => {
            g.sector(O, 1, 0, 90, { color: 'grey' });
            g.points({ O, I: [1, 0], M: on(degrees), H: [on(degrees)[0], 0] });
            g.polygon(degrees === 45 ? 'OHM' : 'OIM', { fill: 'teal', ticks: degrees === 45 ? [1, 1, 0] : [0, 1, 1] });
            if (degrees === 60) g.segment('HM', { dashed: true });
            g.rightAngle('OHM');
          }),
        ]),
      ),
    ),
    associes: plane(
      'Les points images de x, pi moins x, pi plus x et moins x sont les sommets d’un rectangle centré en O.',
      (g) => {
        frame(g);
        rectangle(g, 35);
        mark(g, 35, '$x$');
        mark(g, 145, '$\\pi - x$');
        mark(g, 215, '$\\pi + x$');
        mark(g, 325, '$-x$');
      },
    ),
    'quatre-tiers': plane('Les points images de pi sur 3 et de 4 pi sur 3 sont diamétralement opposés.', (g) => {
      frame(g);
      g.segment(on(60), on(240), guide);
      mark(g, 60, '$\\frac{\\pi}{3}$');
      mark(g, 240, '$\\frac{4\\pi}{3}$');
    }),
    huitiemes: wheel(
      'Le cercle est partagé en huit arcs égaux. En partant de I dans le sens direct, A est à 1 arc, J à 2 arcs, B à 3 arcs, C à 5 arcs et D à 7 arcs.',
      8,
      { 45: 'A', 135: 'B', 225: 'C', 315: 'D' },
    ),
    douziemes: wheel(
      'Le cercle est partagé en douze arcs égaux. En partant de I dans le sens direct, E est à 2 arcs, F à 4 arcs, G à 7 arcs, H à 8 arcs et K à 10 arcs.',
      12,
      { 60: 'E', 120: 'F', 210: 'G', 240: 'H', 300: 'K' },
    ),
    hexagone: plane(
      'Un hexagone régulier IABCDE inscrit dans le cercle trigonométrique, nommé dans le sens direct.',
      (g) => {
        frame(g);
        g.polygon(
          [0, 60, 120, 180, 240, 300].map((d) => on(d)),
          { color: 'teal' },
        );
        [...'ABDE'].forEach((name, k) => mark(g, [60, 120, 240, 300][k], name));
        g.point('C', on(180), { mark: 'dot', color: 'blue' });
      },
    ),
    corde: plane('Le point M est l’image de pi sur 6. K est le milieu de la corde [IM].', { height: 220 }, (g) => {
      g.sector(O, 1, 0, 90, { color: 'grey' });
      g.points({ O, I: [1, 0], J: [0, 1], M: on(30) });
      g.polygon('OIM', { fill: 'teal' });
      g.point('K', g.midpoint('I', 'M'), { label: false, mark: 'dot' });
      g.text(on(19.5, 0.89), 'K');
      g.segment('OK', { dashed: true });
    }),
    roue: plane(
      'Une roue de centre O. La nacelle N a tourné dans le sens direct depuis le point D, situé à droite de O et à la même hauteur.',
      { height: 220 },
      (g) => {
        g.circle(O, 1);
        g.points({ O, D: [1, 0], N: on(140) });
        g.path('DON');
        g.angle('DON', { arrow: true, label: '$x$' });
        g.segment([-1.3, -1.2], [1.3, -1.2], { bold: true, color: 'grey', label: 'sol', at: 's' });
      },
    ),
  };
};
