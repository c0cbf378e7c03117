- id: conditionnelles
  kind: diagram
  title: Probabilités conditionnelles et arbres
  keywords: [sachant que, arbre pondéré]
  body: |
    Si $P(A) \ne 0$, la probabilité de $B$ **sachant** $A$ est :
    $$P_A(B) = \frac{P(A \cap B)}{P(A)}$$
    Dans un lycée, 40 % des élèves viennent à vélo (évènement $V$). Le retard ($R$) touche 10 % des cyclistes et 30 % des autres. On choisit un élève au hasard.
    - Les probabilités des branches issues d'un même nœud ont pour somme $1$.
    - Le second niveau porte des probabilités conditionnelles : $P_V(R) = 0,1$.
    - On multiplie le long d'un chemin : $P(V \cap R) = 0,4 \times 0,1 = 0,04$.
    Dans un tableau d'effectifs, on obtient $P_V(R)$ en divisant l'effectif de $V \cap R$ par celui de $V$.
  figure: velo
  tutor: |
    Demande-toi toujours : « parmi qui ? » Les cyclistes en retard font 10 % des cyclistes, mais seulement 4 % du lycée.
- id: totales
  kind: definition
  title: La formule des probabilités totales
  keywords: [partition, système complet d'évènements]
  body: |
    Des évènements non vides forment une **partition** de l'univers lorsqu'ils sont deux à deux incompatibles et que leur réunion est l'univers. Chaque issue appartient alors à un seul d'entre eux. Pour un dé à quatre faces, $\{1\}$ et $\{2 ; 3 ; 4\}$ forment une partition, mais pas $\{1 ; 2\}$ et $\{2 ; 3 ; 4\}$, qui ont une issue commune.
    Si $A_1$, …, $A_n$ forment une partition, les morceaux $A_1 \cap B$, …, $A_n \cap B$ sont deux à deux incompatibles et ont pour réunion $B$. D'où la **formule des probabilités totales** :
    $$P(B) = P(A_1 \cap B) + \dots + P(A_n \cap B)$$
    En particulier, si $0 < P(A) < 1$ :
    $$P(B) = P(A)P_A(B) + P(\overline{A})P_{\overline{A}}(B)$$
  figure: partition
  tutor: |
    Une partition, c'est un puzzle : ni trou ni chevauchement. Pour mesurer $B$, je mesure ce qu'il couvre sur chaque pièce, puis j'additionne.
- id: appliquer
  kind: method
  title: Calculer une probabilité totale
  body: |
    Une coopérative reçoit 50 % de ses pommes du verger A, 30 % du verger B et 20 % du verger C. Les parts de pommes tachées y sont de 10 %, 20 % et 40 %. On prend une pomme au hasard. Quelle est la probabilité qu'elle soit tachée ($T$) ?
  figure: vergers
  steps:
    - |
      Construis l'arbre et nomme la partition : « Les évènements $A$, $B$ et $C$ forment une partition de l'univers. »
    - |
      Calcule la probabilité de chaque chemin qui mène à $T$ : $0,5 \times 0,1 = 0,05$, puis $0,3 \times 0,2 = 0,06$ et $0,2 \times 0,4 = 0,08$.
    - |
      Additionne : « D'après la formule des probabilités totales, $P(T) = 0,05 + 0,06 + 0,08 = 0,19$. »
    - |
      **S'il manque une branche**, la formule devient une équation. Connaissant $P(T)$ mais pas le taux $x$ du verger C, tu écrirais $0,05 + 0,06 + 0,2x = 0,19$, d'où $x = 0,4$.
    - |
      **Sans remise**, le second niveau dépend du premier. Tu prends deux pommes parmi 3 rouges et 5 vertes. Elles sont de même couleur avec la probabilité :
      $$\frac{3}{8} \times \frac{2}{7} + \frac{5}{8} \times \frac{4}{7} = \frac{13}{28}$$
  mood: warning
  tutor: |
    N'additionne pas 10 %, 20 % et 40 % ! Chaque taux doit être pondéré par le poids de son verger. Le résultat est une moyenne : il tombe entre le plus petit taux et le plus grand.
- id: inverser
  kind: example
  title: Remonter l'arbre
  keywords: [inverser le conditionnement, Bayes, faux positif]
  body: |
    Reprenons le lycée, où $P(V) = 0,4$, $P_V(R) = 0,1$ et $P_{\overline{V}}(R) = 0,3$. Un élève arrive en retard. Quelle est la probabilité qu'il soit venu à vélo ?
  figure: velo
  steps:
    - |
      On sait que $R$ est réalisé : on cherche $P_R(V)$, qui n'est écrite sur aucune branche.
    - |
      Le chemin qui passe par $V$ et $R$ donne $P(V \cap R) = 0,04$.
    - |
      $V$ et $\overline{V}$ forment une partition, donc $P(R) = 0,04 + 0,6 \times 0,3 = 0,22$.
    - |
      On divise : $P_R(V) = \frac{0,04}{0,22} = \frac{2}{11}$.
  mood: thinking
  tutor: |
    Imagine 100 élèves. Il y a 22 retardataires, dont 4 cyclistes. Tu retrouves 4 sur 22 : le bon chemin, divisé par tous ceux qui mènent à $R$.
- id: independance
  kind: definition
  title: Évènements indépendants
  keywords: [indépendance, incompatibles]
  body: |
    Deux évènements $A$ et $B$ sont **indépendants** lorsque :
    $$P(A \cap B) = P(A) \times P(B)$$
    Si $P(A) \ne 0$, cela équivaut à $P_A(B) = P(B)$ : savoir que $A$ est réalisé ne change pas la probabilité de $B$.
    **Propriété.** Si $A$ et $B$ sont indépendants, alors $\overline{A}$ et $B$ le sont aussi.
    **Preuve.** D'après les probabilités totales, $P(\overline{A} \cap B) = P(B) - P(A)P(B)$. On factorise : $(1 - P(A))P(B)$, c'est-à-dire $P(\overline{A})P(B)$.
    Indépendants ou non, deux évènements vérifient $P(A \cup B) = P(A) + P(B) - P(A \cap B)$.
    Par exemple, s'ils sont indépendants, de probabilités $0,2$ et $0,4$, alors $P(A \cap B) = 0,2 \times 0,4 = 0,08$ et $P(A \cup B) = 0,2 + 0,4 - 0,08 = 0,52$.
  mood: warning
  tutor: |
    Indépendants ne veut pas dire incompatibles ! Sur un même lancer, « pile » et « face » sont incompatibles. Si tu sais que l'un est sorti, tu sais tout de l'autre : ils ne sont pas du tout indépendants.
- id: tester
  kind: method
  title: Tester l'indépendance
  body: |
    On choisit au hasard l'un des 200 membres d'un club. Les évènements $J$, « être junior », et $C$, « faire de la compétition », sont-ils indépendants ?
    | Effectifs | $C$ | $\overline{C}$ | Total |
    | $J$ | 24 | 56 | 80 |
    | $\overline{J}$ | 36 | 84 | 120 |
    | Total | 60 | 140 | 200 |
  steps:
    - |
      Calcule la probabilité de l'intersection à partir des données : $P(J \cap C) = \frac{24}{200} = 0,12$.
    - |
      Calcule à part le produit : $P(J) \times P(C) = 0,4 \times 0,3 = 0,12$.
    - |
      Compare et conclus : « $P(J \cap C) = P(J) \times P(C)$, donc $J$ et $C$ sont indépendants. » Deux résultats différents auraient prouvé le contraire.
    - |
      Dans un tableau, l'indépendance revient à des lignes proportionnelles. Si l'effectif 84 manquait, tu le retrouverais en résolvant $24x = 56 \times 36$.
  tutor: |
    Il y a 30 % de compétiteurs chez les juniors, et 30 % dans tout le club : l'âge ne m'apprend rien. Cela ne se devine pas. Soit l'énoncé le dit, soit tu le calcules.
- id: deux-epreuves
  kind: example
  title: Deux épreuves indépendantes
  keywords: [tirage avec remise]
  body: |
    Deux épreuves sont **indépendantes** lorsque le résultat de l'une n'influe pas sur l'autre. La probabilité d'un couple de résultats est alors le **produit** de leurs probabilités. C'est le cas de deux tirages **avec remise**.
    Sofia rencontre deux feux indépendants. Le premier est vert ($A$) avec la probabilité $0,7$, le second ($B$) avec la probabilité $0,4$. Cherchons la probabilité qu'un seul soit vert.
  figure: feux
  steps:
    - |
      Par indépendance, les branches du second niveau sont les mêmes après $A$ et après $\overline{A}$.
    - |
      Seul le premier est vert : $P(A \cap \overline{B}) = 0,7 \times 0,6 = 0,42$.
    - |
      Seul le second est vert : $P(\overline{A} \cap B) = 0,3 \times 0,4 = 0,12$.
    - |
      Ces deux cas sont incompatibles. La probabilité cherchée est $0,42 + 0,12 = 0,54$.
    - |
      Sachant qu'un seul feu est vert, c'est le premier avec la probabilité $\frac{0,42}{0,54} = \frac{7}{9}$.
  tutor: |
    L'indépendance se voit sur l'arbre : le second niveau est un copier-coller. Dans un tirage sans remise, ce n'est plus vrai, car l'urne a changé.
- id: bernoulli
  kind: diagram
  title: Répéter une épreuve de Bernoulli
  keywords: [schéma de Bernoulli, succès, échec]
  body: |
    Une **épreuve de Bernoulli** n'a que deux issues : le **succès** $S$, de probabilité $p$, et l'**échec** $E$, de probabilité $1 - p$.
    On la répète de façon **identique et indépendante**. L'arbre a 4 chemins pour deux épreuves, 8 pour trois et 16 pour quatre. Les chemins qui ont le même nombre de succès ont la même probabilité.
    Avec deux épreuves, le chemin EE a pour probabilité $(1 - p)^2$. Si l'on sait qu'elle vaut $0,49$, on retrouve $1 - p = 0,7$, donc $p = 0,3$.
    Ici, on répète trois fois une épreuve avec $p = 0,2$. Trois chemins comptent **exactement un** succès : SEE, ESE et EES. La probabilité de cet évènement est donc :
    $$3 \times 0,2 \times 0,8^2 = 0,384$$
  figure: trois-epreuves
  mood: warning
  tutor: |
    « Exactement un succès » ne dit pas à quel moment il arrive. Premier, deuxième ou troisième essai ? Si tu ne comptes qu'un chemin, tu en oublies deux.
- id: quatre-epreuves
  kind: example
  title: Quatre essais, au moins un succès
  body: |
    À chaque partie d'un jeu, Noé gagne avec la probabilité $\frac{1}{3}$. Il joue quatre parties indépendantes. Calculons la probabilité qu'il en gagne exactement deux, puis au moins une.
  steps:
    - |
      On liste les chemins à deux succès : SSEE, SESE, SEES, ESSE, ESES et EESS. Il y en a six.
    - |
      Chacun a pour probabilité $\left(\frac{1}{3}\right)^2 \times \left(\frac{2}{3}\right)^2 = \frac{4}{81}$. Noé gagne exactement deux fois avec la probabilité $\frac{24}{81} = \frac{8}{27}$.
    - |
      Le contraire de « au moins un succès » est « aucun succès ». Un seul chemin convient, EEEE, de probabilité $\left(\frac{2}{3}\right)^4 = \frac{16}{81}$.
    - |
      Noé gagne au moins une fois avec la probabilité $1 - \frac{16}{81} = \frac{65}{81}$.
    - |
      Pour « au plus une fois », on additionne deux cas : EEEE et les quatre chemins à un succès. On trouve $\frac{16}{81} + 4 \times \frac{8}{81} = \frac{16}{27}$.
  mood: thinking
  tutor: |
    Quinze chemins à additionner, ou un seul à retirer ? Dès que je lis « au moins un », je passe par le contraire.
- id: monte-carlo
  kind: example
  title: Estimer une aire par la méthode de Monte-Carlo
  keywords: [algorithme, Python, approximation de pi, aire sous la parabole]
  body: |
    On choisit un point au hasard dans le carré où $0 \le x \le 1$ et $0 \le y \le 1$. Ce carré a pour aire $1$ : on admet que la probabilité de tomber dans l'une de ses zones est l'aire de cette zone.
    Estimons l'aire située sous la parabole d'équation $y = x^2$, puis le nombre $\pi$.
  steps:
    - |
      Le point est sous la parabole si $y \le x^2$. Il est dans le quart de disque centré à l'origine et de rayon $1$, d'aire $\frac{\pi}{4}$, si $x^2 + y^2 \le 1$.
    - |
      On tire `n` points indépendants et on compte les succès. `random()` donne un nombre au hasard dans $[0 ; 1[$ ; `seed(2)` fixe les tirages, pour pouvoir les refaire.
      ```python
      from random import random, seed

      seed(2)
      n = 10000
      sous = 0
      dans = 0
      for i in range(n):
          x = random()
          y = random()
          if y <= x**2:
              sous = sous + 1
          if x**2 + y**2 <= 1:
              dans = dans + 1
      print(sous / n, 4 * dans / n)
      ```
      ```output
      0.3326 3.1356
      ```
    - |
      Sur beaucoup de tirages, une fréquence est en général proche de la probabilité. Le premier nombre estime l'aire sous la parabole, dont on admet qu'elle vaut $\frac{1}{3}$. Le second estime $\pi$.
  mood: thinking
  tutor: |
    Laisse pleuvoir sur une dalle : une tache qui reçoit le tiers des gouttes couvre à peu près le tiers de la dalle. Retire `seed(2)` et relance : autre averse, autres décimales.
