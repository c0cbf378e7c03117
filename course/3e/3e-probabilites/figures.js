const readOut = (numbers) => `${numbers.slice(0, -1).join(', ')} et ${numbers.at(-1)}`.replaceAll('-', 'moins ');

export default ({ tree, plane, panels, graph, scratch, tex }) => {
  const wheel = (labels) =>
    plane((g) =>
      labels.forEach((label, k) => {
        const angle = 360 / labels.length;
        g.sector([0, 0], 3, 90 + k * angle, 90 + (k + 1) * angle, {
          fill: label === 'G' || label > 0 ? 'teal' : 'orange',
        });
        g.text(g.polar([0, 0], 1.8, 90 + (k + 0.5) * angle), label);
      }),
    );
  const BALLS = ['$R_1$', '$R_2$', '$V$'];
  const numberWheels = ({ first, second }) =>
    panels(`Une roue marquée ${readOut(first)}, et une roue marquée ${readOut(second)}.`, [
      wheel(first),
      wheel(second),
    ]);

  const simulation = ({ games, n, s }) =>
    scratch(
      `Mettre gagnées à 0. Répéter ${tex(games)} fois : tirer au hasard un entier a, puis un entier b, entre 1 et ${n} ; si a plus b égale ${s}, ajouter 1 à gagnées.`,
      `mettre [gagnées v] à (0)\nrépéter (${games}) fois\nmettre [a v] à (nombre aléatoire entre (1) et (${n}))\nmettre [b v] à (nombre aléatoire entre (1) et (${n}))\nsi <((a) + (b)) = (${s})> alors\najouter (1) à [gagnées v]\nfin\nfin`,
    );

  return {
    'deux-lancers': tree(
      'Un arbre à quatre chemins : pile-pile, pile-face, face-pile et face-face.',
      ['P', 'F'].map((first) => [first, null, ['P', 'F'].map((second) => [second, null, first + second])]),
    ),
    sommes: plane(
      'Le tableau des 36 sommes de deux dés. Le 7 occupe une diagonale de six cases, et le 11 deux cases.',
      { height: 230 },
      (g) => {
        for (let a = 1; a <= 6; a += 1) {
          g.text([a + 0.5, 0.5], a, { color: 'blue' });
          g.text([0.5, 0.5 - a], a, { color: 'blue' });
          for (let b = 1; b <= 6; b += 1)
            g.rect([a, -b], 1, 1, { label: a + b, thin: true, fill: { 7: 'teal', 11: 'orange' }[a + b] ?? 'white' });
        }
      },
    ),
    'trois-boules': tree(
      'Un arbre à trois branches, R1, R2 et V. Chacune se divise vers les deux autres boules.',
      BALLS.map((first) => [first, null, BALLS.filter((ball) => ball !== first).map((second) => [second, null])]),
    ),
    stabilisation: graph(
      'La fréquence de pile varie beaucoup au début, puis reste proche de 0,5.',
      { x: [0, 500, 100], y: [0, 1, 0.25], xTitle: 'Lancers', yTitle: 'Fréquence de pile', equal: false, height: 220 },
      (g) => {
        let state = 20302;
        let heads = 0;
        g.hline(0.5, { color: 'orange' });
        g.path(
          Array.from({ length: 500 }, (_, index) => {
            state = (state * 16807) % 2147483647;
            heads += Number(state < 2 ** 30);
            return [index + 1, heads / (index + 1)];
          }),
          { color: 'teal' },
        );
      },
    ),
    'deux-roues': panels(
      'Une roue de trois secteurs, dont un G et deux P, et une roue de quatre secteurs, dont deux G et deux P.',
      [wheel(['G', 'P', 'P']), wheel(['G', 'P', 'G', 'P'])],
    ),
    'roues-nombres': numberWheels({ first: [-3, -1, 2], second: [1, -2, 4, 5] }),
    'roues-signes': numberWheels,
    'code-simulation': simulation({ games: 9000, n: 3, s: 4 }),
    simulations: simulation,
  };
};
