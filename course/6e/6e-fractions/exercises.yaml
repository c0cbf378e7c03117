- id: trois-dessins
  stars: 1
  statement: |
    Chaque figure représente une unité partagée en parts égales. Quelle fraction de chaque figure est coloriée ?
  figure: trois-dessins
  hint: |
    Compte d'abord toutes les parts de la figure, coloriées ou non.
  answer: |
    Figure 1 : $\frac{5}{6}$ ; figure 2 : $\frac{4}{9}$ ; figure 3 : $\frac{3}{10}$.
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
  answer: |
    a. $\frac{9}{2} = 4,5$ ; b. $\frac{4}{5} = 0,8$ ; c. $\frac{10}{3}$, qui n'est pas décimal.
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
  answer: |
    E : $\frac{2}{5}$ ; F : $\frac{6}{5}$ ; G : $\frac{13}{5}$.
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
  answer: |
    a. $\frac{35}{42}$ ; b. $\frac{3}{4}$ ; c. $\frac{10}{45}$.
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
  answer: |
    $\frac{8}{11} > \frac{6}{11}$ ; $\frac{4}{9} < \frac{4}{7}$ ; $\frac{12}{13} < \frac{3}{2}$ ; $\frac{2}{3} > \frac{11}{18}$.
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
  answer: |
    a. $4 + \frac{5}{6}$ ; b. $4 < \frac{29}{6} < 5$ ; c. 5 quiches.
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
  answer: |
    Jeanne, Ilyes, Lou, Kenzo.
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
  answer: |
    a. $\frac{3}{4}$ et $\frac{10}{12}$ ; b. à la table verte ; c. 15 pizzas.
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
  answer: |
    $\frac{32}{24}$
  solution: |
    On écrit les deux nombres en vingt-quatrièmes.
    $$\frac{5}{4} = \frac{5 \times 6}{4 \times 6} = \frac{30}{24}$$
    $$1 + \frac{3}{8} = \frac{11}{8} = \frac{33}{24}$$
    Il reste deux candidates : $\frac{31}{24}$ et $\frac{32}{24}$.
    Pour passer du dénominateur 24 au dénominateur 3, on divise par 8. Or 32 est dans la table de 8, mais pas 31.
    La fraction cherchée est $\frac{32}{24}$, qui est égale à $\frac{4}{3}$.
