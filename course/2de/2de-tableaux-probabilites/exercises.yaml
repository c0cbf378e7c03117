- id: pepiniere
  stars: 1
  statement: |
    Un pépiniériste classe 120 rosiers. Recopie et complète son tableau, puis donne la fréquence marginale des rosiers grimpants.
    | | Rouge | Blanc | Total |
    | Grimpant | 12 | | 30 |
    | Buisson | | | |
    | Total | | 58 | 120 |
  hint: |
    Commence par une ligne où une seule case est vide.
  answer: |
    Grimpants : 12 et 18 ; buissons : 50 et 40 ; fréquence des grimpants : 0,25.
  solution: |
    Il y a $30 - 12 = 18$ grimpants blancs, donc $58 - 18 = 40$ buissons blancs. Il y a $120 - 30 = 90$ buissons, dont $90 - 40 = 50$ rouges.
    | | Rouge | Blanc | Total |
    | Grimpant | 12 | 18 | 30 |
    | Buisson | 50 | 40 | 90 |
    | Total | 62 | 58 | 120 |
    La fréquence des grimpants est $\frac{30}{120} = 0,25$.
- id: jetons
  stars: 1
  statement: |
    On tire au hasard un jeton parmi douze, numérotés de 1 à 12. On note $A$ l'évènement « le numéro est un multiple de 3 » et $B$ l'évènement « le numéro est au moins 9 ».
    Écris les issues de $A \cap B$ et de $A \cup B$, puis calcule $P(A \cup B)$.
  hint: |
    Écris d'abord la liste des issues de chaque évènement.
  answer: |
    $A \cap B = \{9 ; 12\}$ ; $A \cup B = \{3 ; 6 ; 9 ; 10 ; 11 ; 12\}$ ; $P(A \cup B) = \frac{1}{2}$.
  solution: |
    On a $A = \{3 ; 6 ; 9 ; 12\}$ et $B = \{9 ; 10 ; 11 ; 12\}$.
    Les issues communes forment $A \cap B = \{9 ; 12\}$, et la réunion est $\{3 ; 6 ; 9 ; 10 ; 11 ; 12\}$.
    Les douze issues sont équiprobables, donc $P(A \cup B) = \frac{6}{12} = \frac{1}{2}$.
- id: feu-tricolore
  stars: 1
  statement: |
    Quand on arrive à un carrefour, le feu est vert avec la probabilité 0,55 et orange avec la probabilité 0,05. Sinon, il est rouge.
    Calcule la probabilité qu'il soit rouge, puis celle qu'il ne soit pas vert.
  hint: |
    Que vaut la somme des probabilités de toutes les issues ?
  answer: |
    0,4 et 0,45.
  solution: |
    La somme des trois probabilités vaut 1. Le feu est rouge avec la probabilité $1 - 0,55 - 0,05 = 0,4$.
    Il n'est pas vert avec la probabilité $1 - 0,55 = 0,45$, qui est aussi $0,4 + 0,05$.
- id: deux-auto-ecoles
  stars: 2
  statement: |
    Voici les résultats de deux auto-écoles.
    | | Reçus | Refusés |
    | Centre | 90 | 60 |
    | Gare | 35 | 15 |
    a. L'auto-école du Centre affiche : « 72 % des reçus viennent de chez nous ! » Est-ce exact ?
    b. Laquelle a le meilleur taux de réussite ?
  hint: |
    Ajoute les marges. Les deux questions n'utilisent pas les mêmes totaux.
  answer: |
    a. Oui ; b. celle de la Gare, avec 70 % contre 60 %.
  solution: |
    a. Parmi les 125 reçus, 90 viennent du Centre : $\frac{90}{125} = 0,72$. C'est exact.
    b. Le taux de réussite se calcule parmi les candidats de chaque auto-école : $\frac{90}{150} = 0,6$ au Centre, et $\frac{35}{50} = 0,7$ à la Gare. Celle de la Gare réussit mieux ; le Centre a seulement davantage de candidats.
- id: deux-defauts
  stars: 2
  statement: |
    Un bol sorti d'un atelier a un défaut de forme avec la probabilité 0,08 et un défaut de couleur avec la probabilité 0,05. Il n'a aucun défaut avec la probabilité 0,9.
    Calcule la probabilité qu'il ait les deux défauts, puis celle qu'il en ait exactement un.
  hint: |
    Quel est le contraire de « aucun défaut » ?
  answer: |
    0,03 et 0,07.
  solution: |
    Notons $F$ et $C$ les deux évènements « défaut de forme » et « défaut de couleur ». Alors $P(F \cup C) = 1 - 0,9 = 0,1$.
    $$P(F \cap C) = 0,08 + 0,05 - 0,1 = 0,03$$
    Avoir exactement un défaut, c'est en avoir au moins un sans avoir les deux : $0,1 - 0,03 = 0,07$.
- id: trois-lancers
  stars: 2
  statement: |
    On lance trois fois une pièce équilibrée. Tom affirme : « On peut obtenir 0, 1, 2 ou 3 fois pile, donc la probabilité d'avoir exactement deux piles est $\frac{1}{4}$. »
    Corrige son raisonnement, puis calcule la probabilité d'obtenir au moins un pile.
  hint: |
    Écris toutes les suites possibles de trois résultats, en tenant compte de l'ordre.
  answer: |
    Ses quatre issues ne sont pas équiprobables : on trouve $\frac{3}{8}$, puis $\frac{7}{8}$.
  solution: |
    Les issues équiprobables sont les huit suites PPP, PPF, PFP, PFF, FPP, FPF, FFP et FFF.
    Trois d'entre elles contiennent exactement deux piles : la probabilité est $\frac{3}{8}$.
    Le contraire de « au moins un pile » est FFF, donc la probabilité cherchée est $1 - \frac{1}{8} = \frac{7}{8}$.
- id: traversee
  stars: 3
  calculator: true
  statement: |
    Un ferry transporte 800 passagers, dont 35 % voyagent avec une voiture. Parmi ces derniers, 75 % ont réservé une cabine. En tout, 340 passagers ont une cabine.
    a. Dresse le tableau croisé des effectifs.
    b. On choisit un passager au hasard. Calcule la probabilité qu'il ait une voiture ou une cabine.
    c. Quelle est la fréquence des passagers avec cabine parmi ceux qui n'ont pas de voiture ?
  hint: |
    Transforme chaque pourcentage en effectif, en regardant bien sur quel groupe il porte.
  answer: |
    a. Avec voiture : 210 et 70 ; sans voiture : 130 et 390 ; b. 0,5125 ; c. 0,25.
  solution: |
    a. Il y a $0,35 \times 800 = 280$ passagers avec voiture, dont $0,75 \times 280 = 210$ en cabine.
    | | Cabine | Sans | Total |
    | Voiture | 210 | 70 | 280 |
    | Sans | 130 | 390 | 520 |
    | Total | 340 | 460 | 800 |
    b. $\frac{280 + 340 - 210}{800} = 0,5125$.
    c. On se limite aux 520 passagers sans voiture : $\frac{130}{520} = 0,25$.
- id: de-proportionnel
  stars: 3
  statement: |
    Un dé à six faces est truqué : la probabilité de chaque face est proportionnelle à son numéro.
    a. Détermine la loi de probabilité.
    b. Calcule la probabilité d'obtenir un nombre pair ou strictement supérieur à 4.
    c. On lance ce dé 4 200 fois. Environ combien de 6 peut-on attendre ?
  hint: |
    Appelle $p$ la probabilité du 1, et exprime les cinq autres en fonction de $p$.
  answer: |
    a. La face $k$ a la probabilité $\frac{k}{21}$ ; b. $\frac{17}{21}$ ; c. environ 1 200.
  solution: |
    a. Les probabilités sont $p$, $2p$, …, $6p$. Leur somme $21p$ vaut 1, donc la face $k$ a la probabilité $\frac{k}{21}$.
    b. Les issues favorables sont 2, 4, 5 et 6 : $\frac{2 + 4 + 5 + 6}{21} = \frac{17}{21}$.
    c. D'après la loi des grands nombres, la fréquence du 6 sera sans doute proche de $\frac{6}{21}$. On attend environ $4 200 \times \frac{6}{21} = 1 200$ fois le 6.
- id: encadrer-intersection
  stars: 3
  statement: |
    Dans un lycée, 70 % des élèves ont un vélo et 55 % ont une carte de bus. On choisit un élève au hasard, et on note $V$ et $B$ les évènements correspondants.
    a. Démontre que $V$ et $B$ ne sont pas incompatibles.
    b. Quelles sont la plus petite et la plus grande valeur possibles de $P(V \cap B)$ ?
  hint: |
    Une probabilité ne dépasse jamais 1, même celle d'une réunion.
  answer: |
    a. Sinon, on aurait $P(V \cup B) = 1,25$ ; b. 0,25 et 0,55.
  solution: |
    a. S'ils l'étaient, on aurait $P(V \cup B) = 0,7 + 0,55 = 1,25$, ce qui est impossible.
    b. On a $P(V \cap B) = 1,25 - P(V \cup B)$. Comme $P(V \cup B) \le 1$, il vient $P(V \cap B) \ge 0,25$ : c'est le cas où chacun a au moins l'un des deux.
    Par ailleurs, $V \cap B$ est inclus dans $B$, donc $P(V \cap B) \le 0,55$ : c'est le cas où tous les abonnés au bus ont un vélo.
