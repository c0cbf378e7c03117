- id: vocabulaire
  kind: definition
  title: Issues et évènements
  keywords: [expérience aléatoire, hasard, certain, impossible]
  body: |
    Une **expérience aléatoire** est une expérience dont on connaît les résultats possibles, sans pouvoir prévoir lequel se produira. Ces résultats sont les **issues**.
    On lance un dé à six faces, numérotées de 1 à 6. Il y a six issues : 1, 2, 3, 4, 5 et 6.
    Un **évènement** est une condition qui est réalisée ou non, selon l'issue obtenue.
    - « Obtenir un nombre pair » est réalisé par les issues 2, 4 et 6.
    - « Obtenir 9 » n'est réalisé par aucune issue : c'est un évènement **impossible**.
    - « Obtenir moins de 7 » est réalisé par toutes les issues : c'est un évènement **certain**.
  tutor: |
    L'issue, c'est ce que le dé affiche. L'évènement, c'est ton pari. Parie sur « pair » : trois issues différentes te font gagner !
- id: echelle
  kind: diagram
  title: Une probabilité va de 0 à 1
  body: |
    La **probabilité** d'un évènement $A$, notée $P(A)$, est un nombre **compris entre 0 et 1** qui mesure ses chances de se réaliser.
    Un évènement impossible a pour probabilité 0. Un évènement certain a pour probabilité 1.
    La probabilité d'un évènement est la somme des probabilités des issues qui le réalisent. La somme des probabilités de **toutes** les issues est égale à 1.
  figure: echelle
  mood: warning
  tutor: |
    Tu trouves 1,3 ou $\frac{7}{4}$ ? Alerte ! Rien n'a 7 chances sur 4 d'arriver. Un résultat plus grand que 1 cache une erreur, souvent une fraction à l'envers.
- id: calculer
  kind: method
  title: Calculer une probabilité
  keywords: [équiprobabilité, cas favorables]
  body: |
    Quand toutes les issues ont la même probabilité, on dit qu'il y a **équiprobabilité**. La probabilité d'un évènement est alors le nombre d'issues qui le réalisent, dites **favorables**, divisé par le nombre total d'issues.
    On fait tourner cette roue équilibrée. Quelle est la probabilité de l'évènement $A$ : « obtenir un diviseur de 6 » ?
  figure: roue-dix
  steps:
    - |
      Justifie l'équiprobabilité : la roue est équilibrée et ses secteurs sont identiques.
    - |
      Compte toutes les issues : il y en a 10.
    - |
      Fais la liste des issues favorables : 1, 2, 3 et 6. Il y en a 4.
    - |
      Écris le quotient, puis simplifie-le.
      $$P(A) = \frac{4}{10} = \frac{2}{5}$$
  tutor: |
    « Équilibré », « au hasard », « indiscernables au toucher » : ces mots sont mon feu vert. Ils annoncent que personne ne triche. Mais pour une roue, vérifie aussi que les secteurs sont identiques avant de compter.
- id: ecritures
  kind: example
  title: Fraction, nombre décimal ou pourcentage
  body: |
    Une urne contient 7 boules rouges (R), 8 bleues (B) et 5 vertes (V), indiscernables au toucher. On en tire une au hasard. Quelle est la probabilité qu'elle soit rouge ?
  figure: urne-vingt
  steps:
    - |
      Chaque boule a la même probabilité d'être tirée. Il y a $7 + 8 + 5 = 20$ boules, dont 7 rouges.
    - |
      Sous forme de **fraction**, la probabilité est $\frac{7}{20}$.
    - |
      Sous forme **décimale** : $7 \div 20 = 0,35$.
    - |
      Sous forme de **pourcentage** : $0,35 = \frac{35}{100}$, soit 35 %.
    - |
      Quand la division ne s'arrête pas, comme pour $\frac{1}{3}$, on garde la fraction : 0,33 et 33 % ne sont que des valeurs approchées.
    - |
      Dans l'autre sens, une probabilité donne un effectif. Si elle vaut aussi 0,35 dans une urne de 60 boules, il y a $0,35 \times 60 = 21$ rouges. Avec cette même probabilité et 28 rouges, l'urne contiendrait $28 \div 0,35 = 80$ boules en tout.
    - |
      Si l'on retire 2 boules rouges et 3 bleues de l'urne de départ, on recompte tout : il reste 5 rouges sur 15 boules. La probabilité devient $\frac{5}{15} = \frac{1}{3}$.
  mood: thinking
  tutor: |
    Trois couleurs, donc une chance sur trois ? Eh non : ta main attrape une boule, pas une couleur. Ce sont les boules qu'il faut compter.
- id: contraire
  kind: definition
  title: L'évènement contraire
  body: |
    L'**évènement contraire** d'un évènement $A$ est celui qui se réalise exactement quand $A$ ne se réalise pas. On le note $\overline{A}$, ce qui se lit « A barre ».
    **Propriété.** La somme de leurs probabilités vaut 1, donc :
    $$P(\overline{A}) = 1 - P(A)$$
    Avec un dé équilibré, l'évènement $A$ : « obtenir plus de 4 » est réalisé par 5 et 6. Son contraire est « obtenir 4 ou moins », réalisé par 1, 2, 3 et 4.
  figure: de-contraire
  mood: warning
  tutor: |
    Le contraire de « plus de 4 » n'est pas « moins de 4 » : le pauvre 4 resterait dehors ! Chaque issue doit entrer dans l'un des deux camps.
- id: passer-au-contraire
  kind: method
  title: Calculer grâce au contraire
  body: |
    Un sac contient 50 jetons numérotés de 1 à 50. On en tire un au hasard. Quelle est la probabilité que son numéro ne soit pas un multiple de 7 ?
  steps:
    - |
      Nomme l'évènement le plus facile à compter. Ici, c'est $M$ : « obtenir un multiple de 7 ». On cherche $P(\overline{M})$.
    - |
      Calcule sa probabilité. Les issues favorables sont 7, 14, 21, 28, 35, 42 et 49, donc $P(M) = \frac{7}{50}$.
    - |
      Soustrais-la de 1.
      $$P(\overline{M}) = 1 - \frac{7}{50} = \frac{43}{50}$$
    - |
      Conclus : « La probabilité de ne pas obtenir un multiple de 7 est $\frac{43}{50}$, soit 86 %. »
  tutor: |
    Pour savoir combien d'élèves sont présents, ton professeur compte souvent les absents. C'est plus rapide, et c'est la même ruse !
- id: comparer
  kind: example
  title: Choisir le meilleur sac
  body: |
    On gagne en tirant au hasard une boule marquée G. Vaut-il mieux piocher dans le sac A ou dans le sac B ?
  figure: deux-sacs
  steps:
    - |
      Le sac A contient 3 boules gagnantes sur 5. La probabilité de gagner est $\frac{3}{5} = 0,6$.
    - |
      Le sac B contient 6 boules gagnantes sur 12. La probabilité de gagner est $\frac{6}{12} = 0,5$.
    - |
      Comme $0,6 > 0,5$, il vaut mieux choisir le sac A, bien qu'il contienne moins de boules gagnantes.
  mood: warning
  tutor: |
    Plus de boules gagnantes ne veut pas dire plus de chances. Que préfères-tu : 1 ticket gagnant sur 2, ou 10 sur un million ? Compare toujours les proportions.
- id: issues-inegales
  kind: example
  title: Quand les issues n'ont pas la même probabilité
  keywords: [dé truqué]
  body: |
    Un dé à quatre faces est truqué. Le tableau donne les probabilités de trois issues. Quelle est la probabilité d'obtenir un nombre pair ?
    | Issue | 1 | 2 | 3 | 4 |
    | Probabilité | 0,1 | 0,25 | 0,2 | ? |
  steps:
    - |
      Il n'y a pas équiprobabilité : compter les issues ne suffit pas.
    - |
      La somme des probabilités vaut 1. Celle de l'issue 4 est donc $1 - (0,1 + 0,25 + 0,2) = 0,45$.
    - |
      L'évènement « obtenir un nombre pair » est réalisé par 2 et par 4. Sa probabilité est $0,25 + 0,45 = 0,7$.
    - |
      Sur un autre dé à quatre faces, le 4 est deux fois plus probable que chacune des autres issues. On compte des parts : $1 + 1 + 1 + 2 = 5$. Le 4 a pour probabilité $\frac{2}{5}$.
    - |
      Sur une roue équilibrée aux secteurs inégaux, ce sont les angles qui comptent. Un secteur de $72°$ a pour probabilité $\frac{72}{360} = 0,2$.
  tutor: |
    Les issues se partagent un seul gâteau. Les parts peuvent être inégales, mais il ne reste jamais une miette : c'est ainsi que je retrouve la part manquante.
- id: frequences
  kind: diagram
  title: Ce qu'une probabilité permet de prévoir
  keywords: [fréquence, simulation]
  body: |
    Quand on répète **un très grand nombre de fois** une expérience aléatoire, la fréquence d'un évènement tend à se stabiliser autour de sa probabilité.
    Le graphique montre une simulation de 500 lancers d'une pièce équilibrée. La fréquence de « pile » varie beaucoup au début, puis reste proche de 0,5.
    Sur 1 000 lancers, on s'attend donc à **environ** 500 « pile », mais pas forcément à 500 exactement.
    On multiplie la probabilité par le nombre d'essais. En 900 lancers d'un dé équilibré à six faces, on attend environ $\frac{1}{6} \times 900 = 150$ fois le 6.
  figure: lancers
  mood: thinking
  tutor: |
    Moi, j'ai de la mémoire. Une pièce, aucune ! Même après cinq « face » de suite, « pile » garde une chance sur deux au lancer suivant.
