export default ({ plane, panels, apex, polar, range, tex }) => {
  const arcPoints = (center, radius, from, to) =>
    range(0, 30).map((i) => polar(center, radius, from + ((to - from) * i) / 30));

  const codedRectangle = (g, width, height, labels) => {
    g.define({ A: [0, 0], B: [width, 0], C: [width, height], D: [0, height] });
    g.polygon('ABCD', { fill: 'teal', labels, ticks: width === height ? 1 : [2, 1, 2, 1] });
    ['DAB', 'ABC', 'BCD', 'CDA'].forEach((corner) => g.rightAngle(corner));
  };

  const disc = (g, radiusLabel, fill) => {
    g.circle([0, 0], 4, { fill });
    g.point('O', [0, 0]);
    g.segment('O', [4, 0], radiusLabel);
  };

  const measuredRectangle = ({ a, b }) =>
    plane(`Un rectangle de ${a} m sur ${b} m.`, (g) => codedRectangle(g, a, b, [`${a} m`, `${b} m`, null, null]));

  const pond = ({ r }) =>
    plane(`Un disque de centre O. Un segment de ${r} m relie O au bord.`, { height: 170 }, (g) =>
      disc(g, `${r} m`, 'blue'),
    );

  const halfDisc = ({ d }) =>
    plane(`Un demi-disque dont le bord droit mesure ${d} cm.`, { height: 150 }, (g) => {
      g.sector([0, 0], 5, 0, 180, { fill: 'orange' });
      g.dimension([-5, 0], [5, 0], `${d} cm`);
    });

  const trapezium = ({ a, c, diagonal }) =>
    plane(
      `Un quadrilatère EFGH. [EF] mesure ${a} cm et [FG] mesure ${10 * c} mm. [FG], [GH] et [HE] portent le même codage. La diagonale [EG] mesure environ ${tex(diagonal)} cm.`,
      (g) => {
        const height = Math.sqrt(c ** 2 - ((a - c) / 2) ** 2);
        g.points({ E: [0, 0], F: [a, 0], G: [(a + c) / 2, height], H: [(a - c) / 2, height] });
        g.polygon('EFGH', { fill: 'blue', ticks: [0, 2, 2, 2], labels: [`${a} cm`, `${10 * c} mm`, null, null] });
        g.segment('EG', { label: `≈ ${tex(diagonal)} cm`, at: 'se' });
      },
    );

  const staircase = ({ a, h, top, low }) =>
    plane(
      `Un escalier de trois marches, large de ${a} cm et haut de ${h} cm. La marche du haut est large de ${top} cm, celle du bas de ${low} cm.`,
      (g) => {
        g.polygon(
          [
            [0, 0],
            [a, 0],
            [a, 1.5],
            [a - low, 1.5],
            [a - low, 4],
            [top, 4],
            [top, h],
            [0, h],
          ],
          {
            fill: 'amber',
            labels: [`${a} cm`, null, `${low} cm`, null, null, null, `${top} cm`, `${h} cm`],
          },
        );
      },
    );

  const tableRow = ({ count, n }) =>
    plane(`${count} carrés identiques collés en ligne.`, { width: 240 }, (g) => {
      range(0, n - 1).forEach((x) => g.rect([x, 0], 1, 1, { fill: 'amber' }));
    });

  const notchedPlate = ({ c, r }) =>
    plane(
      `Un carré de ${c} cm de côté, creusé en haut à droite par un quart de disque de rayon ${r} cm.`,
      { height: 220 },
      (g) => {
        g.polygon([[0, 0], [c, 0], ...arcPoints([c, c], r, 270, 180), [0, c]], { fill: 'teal' });
        g.segment([0, 0], [c, 0], { label: `${c} cm`, at: 's' });
        g.segment([c - r, c], [c, c], { dashed: true, color: 'grey' });
        g.segment([c, c - r], [c, c], { dashed: true, label: `${r} cm`, at: 'e' });
      },
    );

  return {
    unites: plane(
      'Les unités km, hm, dam, m, dm, cm, mm. Vers la droite, on multiplie le nombre par 10 à chaque case. Vers la gauche, on le divise par 10.',
      (g) => {
        ['km', 'hm', 'dam', 'm', 'dm', 'cm', 'mm'].forEach((label, i) =>
          g.rect([i, 0], 1, 0.8, { label, fill: label === 'm' ? 'amber' : 'teal' }),
        );
        g.vector([0.5, 1.15], [6.5, 1.15], { label: '× 10 à chaque case', color: 'blue', at: 'n' });
        g.vector([6.5, -0.35], [0.5, -0.35], { label: '÷ 10 à chaque case', color: 'orange', at: 's' });
      },
    ),
    'contour-deplie': plane('Un triangle de côtés 4 cm, 5 cm et 3 cm, puis ses trois côtés mis bout à bout.', (g) => {
      const corners = [
        [4, 2.5],
        [8, 2.5],
        [4, 5.5],
      ];
      let x = 0;
      [
        [4, 'blue'],
        [5, 'orange'],
        [3, 'purple'],
      ].forEach(([length, color], i) => {
        const style = { label: `${length} cm`, color, bold: true };
        g.segment(corners[i], corners[(i + 1) % 3], style);
        g.segment([x, 0], [x + length, 0], { ...style, ends: true, at: 's' });
        x += length;
      });
    }),
    'cerf-volant': plane(
      'Un quadrilatère ABCD. [AB] mesure 45 cm et [BC] mesure 0,8 m. [AD] est codé comme [AB], et [CD] comme [BC].',
      (g) => {
        const B = apex([0, 0], [100, 0], 45, 80);
        g.points({ A: [0, 0], B, C: [100, 0], D: [B[0], -B[1]] });
        g.polygon('ABCD', { fill: 'teal', ticks: [1, 2, 2, 1], labels: ['45 cm', '0,8 m', null, null] });
      },
    ),
    'carre-rectangle': panels(
      'Un carré de côté c et un rectangle de longueur L et de largeur l.',
      {
        Carré: plane((g) => codedRectangle(g, 3, 3, ['$c$', null, null, null])),
        Rectangle: plane((g) => codedRectangle(g, 5, 3, ['$L$', '$\\ell$', null, null])),
      },
      { sameScale: true },
    ),
    roue: plane('Une roue de diamètre D. Son tour, déroulé, mesure trois diamètres et un petit morceau.', (g) => {
      g.circle([0, 1], 1, { color: 'orange', bold: true });
      g.segment([-1, 1], [1, 1], { label: '$D$', color: 'blue', at: 'n' });
      g.segment([0, 0], [2 * Math.PI, 0], { label: 'un tour déroulé', color: 'orange', bold: true, at: 'n' });
      g.circle([2 * Math.PI, 1], 1, { color: 'grey', dashed: true });
      [0, 2, 4].forEach((x) =>
        g.segment([x, -0.4], [x + 2, -0.4], { label: '$D$', color: 'blue', ends: true, at: 's' }),
      );
    }),
    'disque-rayon': plane('Un disque de centre O et de rayon 4 cm.', { height: 170 }, (g) => disc(g, '4 cm', 'teal')),
    'figure-en-l': plane(
      'Une figure en L : 7 cm en bas, 2 cm à droite, 3 cm en haut, 5 cm à gauche. Les deux côtés du creux sont à trouver.',
      (g) => {
        g.polygon(
          [
            [0, 0],
            [7, 0],
            [7, 2],
            [3, 2],
            [3, 5],
            [0, 5],
          ],
          {
            fill: 'teal',
            bold: true,
            labels: ['7 cm', '2 cm', '?', '?', '3 cm', '5 cm'],
          },
        );
        g.segment([3, 0], [3, 2], { dashed: true, color: 'grey' });
      },
    ),
    fenetre: plane("Un rectangle large de 60 cm et haut de 70 cm, surmonté d'un demi-disque.", (g) => {
      g.polygon([[0, 0], [60, 0], ...arcPoints([30, 70], 30, 0, 180)], { fill: 'blue', stroke: false });
      g.path(
        [
          [0, 70],
          [0, 0],
          [60, 0],
          [60, 70],
        ],
        { bold: true, labels: [null, '60 cm', '70 cm'] },
      );
      g.arc([30, 70], 30, 0, 180, { color: 'orange', bold: true });
      g.segment([0, 70], [60, 70], { dashed: true, color: 'grey' });
    }),
    maison: plane(
      'Un polygone ABCDE. [AB] mesure 6 cm, [BC] 35 mm et [CD] 0,5 dm. [AE] est codé comme [BC], et [DE] comme [CD]. Le segment intérieur [EC] mesure 6 cm.',
      (g) => {
        g.points({ A: [0, 0], B: [6, 0], C: [6, 3.5], D: [3, 7.5], E: [0, 3.5] });
        g.polygon('ABCDE', { fill: 'amber', ticks: [0, 1, 2, 2, 1], labels: ['6 cm', '35 mm', '0,5 dm', null, null] });
        g.segment('EC', '6 cm');
      },
    ),
    piste: plane('Une piste : deux lignes droites de 60 m reliées par deux demi-cercles de 40 m de diamètre.', (g) => {
      const track = { color: 'orange', bold: true };
      g.segment([0, 0], [60, 0], { ...track, label: '60 m', at: 's' });
      g.segment([0, 40], [60, 40], track);
      g.arc([0, 20], 20, 90, 270, track);
      g.arc([60, 20], 20, -90, 90, track);
      g.segment([0, 0], [0, 40], { dashed: true, label: '40 m', at: 'e' });
      g.segment([60, 0], [60, 40], { dashed: true });
    }),
    potager: plane(
      'Un potager en U : 12 m en bas et 7 m de chaque côté. En haut, les branches sont larges de 4 m et de 3 m. Le creux est profond de 3 m.',
      (g) => {
        g.polygon(
          [
            [0, 0],
            [12, 0],
            [12, 7],
            [9, 7],
            [9, 4],
            [4, 4],
            [4, 7],
            [0, 7],
          ],
          {
            fill: 'green',
            labels: ['12 m', '7 m', '3 m', '3 m', null, null, '4 m', '7 m'],
          },
        );
      },
    ),
    'deux-chemins': plane(
      'A, C et B sont alignés, avec AC = 6 cm et CB = 4 cm. Un grand demi-cercle a pour diamètre AB, deux petits ont pour diamètres AC et CB.',
      (g) => {
        g.points({ A: [0, 0], C: [6, 0], B: [10, 0] });
        g.arc([5, 0], 5, 0, 180, { color: 'blue', bold: true });
        g.arc([3, 0], 3, 180, 360, { color: 'orange', bold: true });
        g.arc([8, 0], 2, 180, 360, { color: 'orange', bold: true });
        g.segment('AC', { dashed: true, label: '6 cm', at: 'n' });
        g.segment('CB', { dashed: true, label: '4 cm', at: 'n' });
      },
    ),
    rectangle: measuredRectangle({ a: 9, b: 4 }),
    'rectangle-variable': measuredRectangle,
    bassin: pond({ r: 3 }),
    'bassin-variable': pond,
    'carre-triangle': plane(
      'Un carré de 5 cm de côté. Un triangle équilatéral est collé sur son côté droit.',
      { height: 180 },
      (g) => {
        g.polygon([[0, 0], [5, 0], apex([5, 5], [5, 0], 5, 5), [5, 5], [0, 5]], {
          fill: 'purple',
          ticks: 1,
          labels: ['5 cm', null, null, null, null],
        });
        g.segment([5, 0], [5, 5], { ticks: 1 });
        g.rightAngle([5, 0], [0, 0], [0, 5]);
      },
    ),
    'demi-disque': halfDisc({ d: 10 }),
    'demi-disque-variable': halfDisc,
    trapeze: trapezium({ a: 8, c: 4, diagonal: 6.9 }),
    'trapeze-variable': trapezium,
    podium: staircase({ a: 10, h: 6, top: 4, low: 3 }),
    'podium-variable': staircase,
    tables: tableRow({ count: 'Trois', n: 3 }),
    'tables-variable': tableRow,
    plaque: notchedPlate({ c: 20, r: 10 }),
    'plaque-variable': notchedPlate,
    'rectangle-triangle': ({ a, b }) =>
      plane(
        `Un rectangle de ${a} cm sur ${b} cm. Un triangle équilatéral est collé sur un côté de ${b} cm.`,
        { height: 180 },
        (g) => {
          g.polygon([[0, 0], [a, 0], apex([a, b], [a, 0], b, b), [a, b], [0, b]], {
            fill: 'purple',
            ticks: [2, 1, 1, 2, 1],
            labels: [`${a} cm`, null, null, null, `${b} cm`],
          });
          g.segment([a, 0], [a, b], { ticks: 1 });
          g.rightAngle([a, 0], [0, 0], [0, b]);
        },
      ),
  };
};
