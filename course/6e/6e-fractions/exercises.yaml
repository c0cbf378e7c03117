- id: trois-dessins
  stars: 1
  statement: |
    Chaque figure représente une unité partagée en parts égales. Quelle fraction de chaque figure est coloriée ?
  figure: trois-dessins
  hint: |
    Compte d'abord toutes les parts de la figure, coloriées ou non.
  parts:
    q1:
      section: partage
      ask: Figure 1
      expected: 5/6
      form: fraction
      unchecked: read on the figure
      nudge: Le nombre total de parts s'écrit sous la barre, et le nombre de parts coloriées au-dessus.
      wrong:
        1/6: Tu as compté la part blanche. On cherche les parts coloriées.
    q2:
      ask: Figure 2
      expected: 4/9
      form: fraction
      unchecked: read on the figure
      nudge: Compte toutes les parts de la figure 2, puis seulement celles qui sont coloriées.
      wrong:
        4/5: Sous la barre, il faut toutes les parts, pas seulement les blanches.
    q3:
      ask: Figure 3
      expected: 3/10
      form: fraction
      unchecked: read on the figure
      nudge: En combien de parts égales la figure 3 est-elle partagée ? C'est le dénominateur.
      wrong:
        3/7: Sous la barre, il faut toutes les parts, pas seulement les blanches.
  solution: |
    La figure 1 a 6 parts égales, dont 5 sont coloriées : $\frac{5}{6}$.
    La figure 2 a 9 parts égales, dont 4 sont coloriées : $\frac{4}{9}$.
    La figure 3 a 10 parts égales, dont 3 sont coloriées : $\frac{3}{10}$.
- id: facteurs-caches
  stars: 1
  statement: |
    Réponds par une fraction. Donne aussi son écriture décimale, si elle en a une.
    a. Quel nombre, multiplié par 2, donne 9 ?
    b. Quel nombre, multiplié par 5, donne 4 ?
    c. Quel nombre, multiplié par 3, donne 10 ?
  hint: |
    Chaque nombre cherché est un quotient. Demande-toi quel nombre il faut partager.
  parts:
    a1:
      section: multiplication-a-trou
      ask: La fraction
      expected: 9/2
      form: fraction
      check: {solve: 2x = 9}
      nudge: Complète $2 \times \square = 9$. Quelle division donne le nombre caché ?
    a2:
      ask: Son écriture décimale
      expected: 4,5
      form: decimal
      check: {solve: 2x = 9}
      nudge: Divise le numérateur par le dénominateur.
      wrong:
        9,2: La barre de fraction n'est pas une virgule. Elle indique une division.
    b1:
      ask: La fraction
      expected: 4/5
      form: fraction
      check: {solve: 5x = 4}
      nudge: Complète $5 \times \square = 4$. Quel nombre faut-il partager, et en combien de parts ?
    b2:
      ask: Son écriture décimale
      expected: 0,8
      form: decimal
      check: {solve: 5x = 4}
      nudge: Pose la division, ou cherche une fraction égale en dixièmes.
      wrong:
        4,5: La barre de fraction n'est pas une virgule. Elle indique une division.
    c1:
      ask: La fraction
      expected: 10/3
      form: fraction
      check: {solve: 3x = 10}
      nudge: Complète $3 \times \square = 10$ par un quotient, sans le calculer.
    c2:
      section: quotient
      ask: A-t-elle une écriture décimale ?
      right: Non
      wrong:
        Oui: Pose la division. Le même reste revient toujours, donc elle ne s'arrête pas.
      nudge: Pose la division et regarde si elle s'arrête.
  solution: |
    a. C'est le quotient de 9 par 2 : $\frac{9}{2} = 9 \div 2 = 4,5$.
    b. C'est le quotient de 4 par 5 : $\frac{4}{5} = 4 \div 5 = 0,8$.
    c. C'est le quotient de 10 par 3, soit $\frac{10}{3}$. La division ne s'arrête pas, car le reste est toujours 1 : ce nombre n'est pas décimal.
- id: lire-abscisses
  stars: 1
  statement: |
    Écris l'abscisse des points E, F et G sous la forme d'une fraction.
  figure: points-efg
  hint: |
    En combien de parts égales l'unité est-elle partagée, entre 0 et 1 ?
  parts:
    q1:
      section: demi-droite
      ask: L'abscisse de E
      expected: 2/5
      form: fraction
      unchecked: read on the figure
      nudge: Compte les parts entre 0 et 1, puis les parts entre 0 et E.
      wrong:
        2/4: Entre 0 et 1, compte les parts, pas les petits traits.
    q2:
      ask: L'abscisse de F
      expected: 6/5
      form: fraction
      unchecked: read on the figure
      nudge: Compte les parts depuis 0, sans repartir de zéro quand tu passes 1.
      wrong:
        1/5: Tu as compté à partir de 1. Une abscisse se compte à partir de 0.
    q3:
      ask: L'abscisse de G
      expected: 13/5
      form: fraction
      unchecked: read on the figure
      nudge: Combien de parts y a-t-il dans 2 unités ? Ajoute celles qui restent jusqu'à G.
      wrong:
        3/5: Tu as compté à partir de 2. Une abscisse se compte à partir de 0.
  solution: |
    L'unité est partagée en 5 parts égales : on compte en cinquièmes, à partir de 0.
    E est à 2 parts de 0 : son abscisse est $\frac{2}{5}$.
    F est une part après 1, donc à 6 parts de 0 : son abscisse est $\frac{6}{5}$.
    G est 3 parts après 2, donc à 13 parts de 0 : son abscisse est $\frac{13}{5}$.
- id: autres-ecritures
  stars: 2
  statement: |
    a. Écris une fraction égale à $\frac{5}{6}$, de dénominateur 42.
    b. Écris une fraction égale à $\frac{24}{32}$, de dénominateur 4.
    c. Écris une fraction égale à $\frac{2}{9}$, de numérateur 10.
  hint: |
    Cherche dans les tables comment on passe d'un dénominateur à l'autre, ou d'un numérateur à l'autre.
  parts:
    a:
      section: changer-denominateur
      expected: 35/42
      form: same
      check: \frac{5}{6}
      nudge: Par combien multiplies-tu 6 pour obtenir 42 ? Fais pareil au numérateur.
      wrong:
        41/42: Tu as ajouté 36 en haut et en bas. Pour garder le même nombre, il faut multiplier.
        5/42: Tu as changé le dénominateur, mais pas le numérateur.
    b:
      expected: 3/4
      form: same
      check: \frac{24}{32}
      nudge: Par combien divises-tu 32 pour obtenir 4 ? Fais pareil au numérateur.
      wrong:
        6/4: Tu as divisé 24 par 4. Divise-le par le même nombre que 32.
    c:
      expected: 10/45
      form: same
      check: \frac{2}{9}
      nudge: Cette fois, pars du numérateur. Comment passes-tu de 2 à 10 en multipliant ?
      wrong:
        10/17: Tu as ajouté 8 en haut et en bas. Pour garder le même nombre, il faut multiplier.
  solution: |
    a. Comme $6 \times 7 = 42$, on multiplie le numérateur et le dénominateur par 7.
    $$\frac{5}{6} = \frac{5 \times 7}{6 \times 7} = \frac{35}{42}$$
    b. Comme $32 \div 8 = 4$, on les divise par 8.
    $$\frac{24}{32} = \frac{24 \div 8}{32 \div 8} = \frac{3}{4}$$
    c. Comme $2 \times 5 = 10$, on les multiplie par 5.
    $$\frac{2}{9} = \frac{2 \times 5}{9 \times 5} = \frac{10}{45}$$
- id: quatre-duels
  stars: 2
  statement: |
    Compare ces fractions, en expliquant ta méthode.
    a. $\frac{8}{11}$ et $\frac{6}{11}$
    b. $\frac{4}{9}$ et $\frac{4}{7}$
    c. $\frac{12}{13}$ et $\frac{3}{2}$
    d. $\frac{2}{3}$ et $\frac{11}{18}$
  hint: |
    Ont-elles le même dénominateur ? Le même numérateur ? L'une d'elles dépasse-t-elle 1 ?
  parts:
    a:
      section: comparer
      right: $\frac{8}{11} > \frac{6}{11}$
      wrong:
        $\frac{8}{11} < \frac{6}{11}$: Les parts ont la même taille. Celui qui en prend le plus a la plus grande fraction.
      check: {statement: true}
      nudge: Les dénominateurs sont égaux. Que reste-t-il à comparer ?
    b:
      right: $\frac{4}{9} < \frac{4}{7}$
      wrong:
        $\frac{4}{9} > \frac{4}{7}$: Plus on fait de parts dans une unité, plus elles sont petites.
      check: {statement: true}
      nudge: Quelle part est la plus grosse, un neuvième ou un septième ?
    c:
      right: $\frac{12}{13} < \frac{3}{2}$
      wrong:
        $\frac{12}{13} > \frac{3}{2}$: De grands nombres ne font pas une grande fraction. Compare chacune à 1.
      check: {statement: true}
      nudge: Compare chaque fraction à 1.
    d:
      right: $\frac{2}{3} > \frac{11}{18}$
      wrong:
        $\frac{2}{3} < \frac{11}{18}$: Tu compares des parts qui n'ont pas la même taille. Écris d'abord les tiers en dix-huitièmes.
      check: {statement: true}
      nudge: Écris $\frac{2}{3}$ avec le dénominateur 18.
  solution: |
    a. Le dénominateur est le même et $8 > 6$, donc $\frac{8}{11} > \frac{6}{11}$.
    b. Le numérateur est le même, et les neuvièmes sont plus petits que les septièmes. Donc $\frac{4}{9} < \frac{4}{7}$.
    c. On a $\frac{12}{13} < 1$ et $\frac{3}{2} > 1$, donc $\frac{12}{13} < \frac{3}{2}$.
    d. On écrit $\frac{2}{3} = \frac{2 \times 6}{3 \times 6} = \frac{12}{18}$. Comme $12 > 11$, on a $\frac{2}{3} > \frac{11}{18}$.
- id: quiches
  stars: 2
  statement: |
    À la kermesse, les quiches sont toutes coupées en 6 parts égales. Maëlle a vendu 29 parts, soit $\frac{29}{6}$ de quiche.
    a. Écris $\frac{29}{6}$ sous la forme d'un nombre mixte.
    b. Encadre cette fraction par deux entiers consécutifs.
    c. Combien de quiches a-t-il fallu couper, au minimum ?
  hint: |
    Combien de quiches entières peux-tu reformer avec 29 parts ?
  parts:
    a:
      section: nombre-mixte
      expected: 4 + 5/6
      form: same
      check: \frac{29}{6}
      nudge: Fais la division euclidienne de 29 par 6. Le quotient compte les quiches entières.
      wrong:
        5 + 4/6: Tu as échangé le quotient et le reste.
    b:
      ask: Les deux entiers, le plus petit d'abord
      expected: 4 ; 5
      check: {test: 'X_1 < 29/6 \land 29/6 < X_2 \land X_2 = X_1 + 1'}
      nudge: Le nombre mixte te donne l'entier juste en dessous.
    c:
      expected: 5
      unit: quiches
      check: \lfloor 29/6 \rfloor + 1
      nudge: Une quiche entamée a été coupée, elle aussi.
      wrong:
        4: Avec 4 quiches, on n'a que 24 parts.
  solution: |
    a. On effectue la division euclidienne : $29 = (6 \times 4) + 5$. Donc $\frac{29}{6} = 4 + \frac{5}{6}$.
    b. Comme $\frac{5}{6}$ est entre 0 et 1, on a $4 < \frac{29}{6} < 5$.
    c. Avec 4 quiches, on n'a que 24 parts. Il a fallu en couper au moins 5.
- id: course-solidaire
  stars: 3
  statement: |
    Quatre élèves courent pendant cinq minutes sur la même piste. Voici le nombre de tours de chacun.
    - Ilyes : $\frac{7}{2}$
    - Jeanne : $3 + \frac{2}{3}$
    - Kenzo : $\frac{17}{6}$
    - Lou : $\frac{41}{12}$
    Classe-les, de la plus longue distance à la plus courte.
  hint: |
    Cherche le nombre de tours complets de chacun, puis compare les morceaux de tour avec un même dénominateur.
  parts:
    q1:
      section: ranger
      order: [Jeanne, Ilyes, Lou, Kenzo]
      nudge: Écris chaque distance comme un nombre mixte, avec des douzièmes.
  solution: |
    On écrit des nombres mixtes, avec des douzièmes.
    Pour Ilyes : $\frac{7}{2} = 3 + \frac{1}{2} = 3 + \frac{6}{12}$.
    Pour Jeanne : $3 + \frac{2}{3} = 3 + \frac{8}{12}$.
    Pour Kenzo : $\frac{17}{6} = 2 + \frac{5}{6} = 2 + \frac{10}{12}$.
    Pour Lou : $\frac{41}{12} = 3 + \frac{5}{12}$.
    Kenzo est le seul à ne pas avoir fini 3 tours. Pour les autres, on compare les douzièmes : $8 > 6 > 5$.
    Le classement est donc : Jeanne, Ilyes, Lou, Kenzo.
- id: deux-tables
  stars: 3
  statement: |
    À la table bleue, 4 enfants se partagent équitablement 3 pizzas. À la table verte, 12 enfants se partagent équitablement 10 pizzas. Toutes les pizzas sont identiques.
    a. Quelle fraction de pizza reçoit un enfant de chaque table ?
    b. À quelle table un enfant mange-t-il le plus ?
    c. Combien faudrait-il de pizzas à une table de 20 enfants pour que chacun ait la même part qu'à la table bleue ?
  hint: |
    La part d'un enfant est le quotient du nombre de pizzas par le nombre d'enfants. Pense ensuite aux fractions égales.
  parts:
    a1:
      section: quotient
      ask: À la table bleue
      expected: 3/4
      form: fraction
      check: {solve: 4x = 3}
      nudge: Ce qu'on partage va au numérateur. Le nombre d'enfants va au dénominateur.
    a2:
      ask: À la table verte
      expected: 10/12
      form: fraction
      check: {solve: 12x = 10}
      nudge: Divise le nombre de pizzas par le nombre d'enfants, et garde une fraction.
    b:
      section: comparer
      right: À la table verte
      wrong:
        À la table bleue: Il y a moins d'enfants, mais aussi moins de pizzas. Compare les parts en douzièmes.
        Autant aux deux tables: Il y a trois fois plus d'enfants à la table verte. Y a-t-il trois fois plus de pizzas ?
      nudge: Écris les deux parts avec le même dénominateur.
    c:
      section: changer-denominateur
      expected: 15
      unit: pizzas
      check: {solve: x/20 = 3/4}
      nudge: Cherche une fraction égale à la part de la table bleue, de dénominateur 20.
      wrong:
        19: Tu as ajouté 16 enfants et 16 pizzas. Pour garder la même part, il faut multiplier.
  solution: |
    a. À la table bleue, chacun reçoit $3 \div 4 = \frac{3}{4}$ de pizza. À la table verte, chacun reçoit $10 \div 12 = \frac{10}{12}$ de pizza.
    b. On a $\frac{3}{4} = \frac{9}{12}$ et $\frac{9}{12} < \frac{10}{12}$. Un enfant mange plus à la table verte.
    c. On cherche une fraction égale à $\frac{3}{4}$, de dénominateur 20.
    $$\frac{3}{4} = \frac{3 \times 5}{4 \times 5} = \frac{15}{20}$$
    Il faudrait 15 pizzas.
- id: fraction-mystere
  stars: 3
  statement: |
    Je suis une fraction de dénominateur 24. Je suis plus grande que $\frac{5}{4}$ et plus petite que $1 + \frac{3}{8}$. Je suis égale à une fraction de dénominateur 3. Qui suis-je ?
  hint: |
    Écris les deux nombres qui m'encadrent en vingt-quatrièmes, puis fais la liste des candidates.
  parts:
    q1:
      section: changer-denominateur
      expected: 32/24
      form: same
      check: {test: '5/4 < X \land X < 1 + 3/8 \land 3X = \lfloor 3X \rfloor'}
      nudge: Pour passer des vingt-quatrièmes aux tiers, dans quelle table le numérateur doit-il être ?
      wrong:
        31/24: Elle est bien entre les deux nombres, mais elle ne s'écrit pas en tiers.
  solution: |
    On écrit les deux nombres en vingt-quatrièmes.
    $$\frac{5}{4} = \frac{5 \times 6}{4 \times 6} = \frac{30}{24}$$
    $$1 + \frac{3}{8} = \frac{11}{8} = \frac{33}{24}$$
    Il reste deux candidates : $\frac{31}{24}$ et $\frac{32}{24}$.
    Pour passer du dénominateur 24 au dénominateur 3, on divise par 8. Or 32 est dans la table de 8, mais pas 31.
    La fraction cherchée est $\frac{32}{24}$, qui est égale à $\frac{4}{3}$.
