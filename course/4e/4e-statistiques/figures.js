export default ({ plane, barChart, pieChart, numberLine, range }) => {
  /** A spreadsheet with its column letters and row numbers. */
  const sheet = (alt, rows, cell = 4) =>
    plane(alt, (g) => {
      const height = 1.2;
      rows[0].forEach((_, c) =>
        g.rect([1.2 + c * cell, 0], cell, height, { fill: 'grey', thin: true, label: 'ABC'[c] }),
      );
      rows.forEach((row, r) => {
        const y = -(r + 1) * height;
        g.rect([0, y], 1.2, height, { fill: 'grey', thin: true, label: String(r + 1) });
        row.forEach((text, c) => g.rect([1.2 + c * cell, y], cell, height, { thin: true, label: String(text) }));
      });
    });
  const bars = (alt, xTitle, labels, values, step = 1) =>
    barChart(alt, { labels: labels.map(String), values, xTitle, yTitle: 'Effectif', step });

  const pets = ({ a, b, c, d }) =>
    bars(
      `Diagramme en barres : ${a} élèves n'ont aucun animal, ${b} élèves en ont un, ${c} élèves en ont deux et ${d} élèves en ont trois.`,
      "Nombre d'animaux",
      [0, 1, 2, 3],
      [a, b, c, d],
    );

  const desserts = ({ angle, yoghurt }) =>
    pieChart(`Diagramme circulaire : fruit ${angle}°, yaourt ${yoghurt}°, gâteau ${360 - angle - yoghurt}°.`, {
      labels: ['Fruit', 'Yaourt', 'Gâteau'],
      values: [angle, yoghurt, 360 - angle - yoghurt],
      show: 'angle',
    });

  const goals = ({ a, b, c, d }) =>
    sheet(`Feuille de calcul. B2 contient ${a}, B3 contient ${b}, B4 contient ${c} et B5 contient ${d}.`, [
      ['Joueuse', 'Buts'],
      ['Awa', a],
      ['Lise', b],
      ['Maya', c],
      ['Zoé', d],
    ]);

  const marks = ({ notes, counts }) => {
    const said = notes.map((note, i) => `${counts[i]} ${i ? '' : 'élèves '}ont la note ${note}`);
    const axis = range(notes[0], notes.at(-1));
    return bars(
      `Diagramme en barres : ${said.slice(0, -1).join(' ; ')} et ${said.at(-1)}.`,
      'Note',
      axis,
      axis.map((note) => counts[notes.indexOf(note)] ?? 0),
    );
  };

  const activities = ({ a, b, c }) =>
    pieChart(
      `Diagramme circulaire en quatre secteurs : voile ${a}°, kayak ${b}°, plongée ${c}°, et surf, dont l'angle n'est pas donné.`,
      {
        labels: ['Voile', 'Kayak', 'Plongée', 'Surf'],
        values: [a, b, c, 360 - a - b - c],
        show: [`${a}°`, `${b}°`, `${c}°`, '?'],
      },
    );

  return {
    'ages-theatre': bars(
      'Diagramme en barres : 5 membres de 12 ans, 9 de 13 ans, 7 de 14 ans et 4 de 15 ans.',
      'Âge (ans)',
      [12, 13, 14, 15],
      [5, 9, 7, 4],
    ),
    'rang-du-milieu': plane(
      'Les nombres 2, 5, 5, 9, 11, 14 et 20. Le 9 a trois données à sa gauche et trois à sa droite.',
      (g) => {
        [2, 5, 5, 9, 11, 14, 20].forEach((value, i) =>
          g.rect([i * 1.2, 0], 1, 1, { fill: i === 3 ? 'orange' : 'teal', label: String(value) }),
        );
        g.segment([0, -0.4], [3.4, -0.4], { ends: true, label: '3 données', at: 's' });
        g.segment([4.8, -0.4], [8.2, -0.4], { ends: true, label: '3 données', at: 's' });
        g.text([4.1, 1.4], 'médiane', { color: 'orange' });
      },
    ),
    economies: numberLine(
      'Sur une droite graduée, quatre points sont groupés à 10, 15, 20 et 25. Le cinquième est isolé à 130.',
      {
        from: 0,
        to: 140,
        step: 20,
        sub: 2,
        points: [10, 15, 20, 25, 130].map((value) => [value, '', 'orange']),
      },
    ),
    transports: pieChart('Diagramme circulaire : bus 144°, à pied 90°, voiture 72°, vélo 54°.', {
      labels: ['Bus', 'À pied', 'Voiture', 'Vélo'],
      values: [96, 60, 48, 36],
      show: 'angle',
    }),
    refuge: pieChart('Diagramme circulaire : chats 180°, chiens 126°, lapins 54°.', {
      labels: ['Chats', 'Chiens', 'Lapins'],
      values: [20, 14, 6],
      show: 'angle',
    }),
    'feuille-entrees': sheet(
      'Feuille de calcul. Les cellules B2 à B5 contiennent 12, 9, 25 et 14. La cellule B6 contient le total, 60.',
      [
        ['Jour', 'Entrées'],
        ['Lundi', 12],
        ['Mardi', 9],
        ['Mercredi', 25],
        ['Jeudi', 14],
        ['Total', 60],
      ],
    ),
    'vote-sortie': pieChart('Diagramme circulaire : zoo 144°, cinéma 108°, musée 72°, patinoire 36°.', {
      labels: ['Zoo', 'Cinéma', 'Musée', 'Patinoire'],
      values: [12, 9, 6, 3],
      show: 'angle',
    }),
    'feuille-pluie': sheet('Feuille de calcul. Les cellules B2 à B5 contiennent 52, 30, 80 et 38.', [
      ['Mois', 'Pluie (mm)'],
      ['Mars', 52],
      ['Avril', 30],
      ['Mai', 80],
      ['Juin', 38],
    ]),
    peage: bars(
      'Diagramme en barres : 18 voitures avec 1 personne, 12 avec 2 personnes, 6 avec 3 personnes et 4 avec 4 personnes.',
      'Personnes à bord',
      [1, 2, 3, 4],
      [18, 12, 6, 4],
      2,
    ),
    animaux: pets({ a: 5, b: 7, c: 4, d: 2 }),
    groupes: pets,
    desserts: desserts({ angle: 90, yoghurt: 162 }),
    cantines: desserts,
    'feuille-buts': goals({ a: 12, b: 5, c: 4, d: 9 }),
    'feuilles-buts': goals,
    'notes-devoir': marks({ notes: [8, 10, 12, 15, 18], counts: [4, 7, 5, 2, 2] }),
    devoirs: marks,
    activites: activities({ a: 72, b: 90, c: 60 }),
    centres: activities,
    'feuille-billets': sheet(
      'Feuille de calcul. Colonne A, lignes 2 à 4, les tarifs : 5, 8 et 15. Colonne B, les billets : 60, 20 et 20. Colonne C, les recettes : 300, 160 et 300. Ligne 5, les totaux : 100 billets et 760 euros.',
      [
        ['Tarif (€)', 'Billets', 'Recette (€)'],
        [5, 60, 300],
        [8, 20, 160],
        [15, 20, 300],
        ['Total', 100, 760],
      ],
    ),
  };
};
