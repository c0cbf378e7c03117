- id: douze-faces
  stars: 1
  statement: |
    On lance un dé dont les douze faces sont numérotées de 1 à 12. Donne les issues qui réalisent chaque évènement.
    a. « Obtenir un multiple de 4. »
    b. « Obtenir un nombre à deux chiffres. »
    c. « Obtenir 15. » Comment appelle-t-on un tel évènement ?
  hint: |
    Passe en revue les douze faces, une par une.
  answer: |
    a. 4, 8 et 12 ; b. 10, 11 et 12 ; c. aucune : il est impossible.
  solution: |
    a. Les multiples de 4 inscrits sur le dé sont 4, 8 et 12.
    b. Ce sont 10, 11 et 12.
    c. Aucune face ne porte 15 : l'évènement est impossible.
- id: ranger-chances
  stars: 1
  statement: |
    On lance un dé équilibré à six faces. Range ces évènements du moins probable au plus probable.
    - A : « obtenir un nombre pair »
    - B : « obtenir moins de 10 »
    - C : « obtenir 3 »
    - D : « ne pas obtenir 6 »
  hint: |
    Compte les faces qui réalisent chacun d'eux.
  answer: |
    C, A, D, B.
  solution: |
    Les probabilités sont $\frac{3}{6}$ pour A, $\frac{6}{6}$ pour B, $\frac{1}{6}$ pour C et $\frac{5}{6}$ pour D.
    L'ordre est C, A, D, puis B, qui est certain.
- id: bonbons
  stars: 1
  statement: |
    Un sachet contient 7 bonbons à la fraise, 9 au citron et 4 à la menthe. On en prend un au hasard.
    Donne la probabilité qu'il soit à la menthe, sous forme de fraction, puis de pourcentage.
  hint: |
    Combien y a-t-il de bonbons en tout ?
  answer: |
    $\frac{1}{5}$, soit 20 %.
  solution: |
    Il y a $7 + 9 + 4 = 20$ bonbons, dont 4 à la menthe.
    La probabilité est $\frac{4}{20} = \frac{1}{5}$, soit 20 %.
- id: kermesse
  stars: 2
  statement: |
    Cette roue équilibrée est partagée en huit secteurs égaux, qui indiquent un nombre de points.
    a. Quelles sont les issues, si l'on note le nombre de points ? Sont-elles équiprobables ?
    b. Quelle est la probabilité de marquer au moins 5 points ?
  figure: roue-points
  hint: |
    Un même nombre peut occuper plusieurs secteurs.
  answer: |
    a. 0, 2, 5 et 10, qui ne sont pas équiprobables ; b. $\frac{3}{8}$.
  solution: |
    a. Les issues sont 0, 2, 5 et 10. Le 0 occupe trois secteurs et le 10 un seul : elles ne sont pas équiprobables.
    b. Deux secteurs portent 5, et un porte 10. La probabilité est $\frac{3}{8}$.
- id: delegue
  stars: 2
  statement: |
    On tire au sort un élève de cette classe.
    | | Externe | Cantine |
    | Filles | 4 | 10 |
    | Garçons | 6 | 5 |
    Calcule la probabilité que ce soit une fille, puis celle que ce soit un garçon externe. Donne des pourcentages.
  hint: |
    Chaque élève figure dans une seule case.
  answer: |
    56 % et 24 %.
  solution: |
    La classe compte $4 + 10 + 6 + 5 = 25$ élèves.
    Il y a 14 filles : $\frac{14}{25} = \frac{56}{100}$, soit 56 %. Il y a 6 garçons externes : $\frac{6}{25} = \frac{24}{100}$, soit 24 %.
- id: gobelet
  stars: 2
  statement: |
    Trois élèves lancent le même gobelet et comptent les fois où il retombe couché.
    | Élève | Lancers | Couché |
    | Ali | 20 | 19 |
    | Bao | 80 | 62 |
    | Cléa | 100 | 79 |
    Calcule la fréquence obtenue par Ali, puis la fréquence sur l'ensemble des lancers. Laquelle renseigne le mieux sur la probabilité ?
  hint: |
    Pour réunir les résultats, additionne des effectifs, pas des fréquences.
  answer: |
    0,95 et 0,8 ; la seconde, qui porte sur plus de lancers.
  solution: |
    Pour Ali : $\frac{19}{20} = 0,95$.
    En tout, le gobelet est retombé couché 160 fois sur 200 : $\frac{160}{200} = 0,8$.
    La fréquence sur 200 lancers est la plus fiable.
- id: ajouter-boules
  stars: 3
  statement: |
    Une urne contient 4 boules rouges et 6 boules blanches.
    a. Combien de boules rouges faut-il ajouter pour avoir une chance sur deux de tirer une rouge ?
    b. En repartant de l'urne du début, combien de boules blanches faut-il ajouter pour n'avoir qu'une chance sur cinq de tirer une rouge ?
  hint: |
    Chaque boule ajoutée change aussi le total. Une chance sur cinq, c'est cinq fois plus de boules que de rouges.
  answer: |
    a. 2 ; b. 10.
  solution: |
    a. Il faut autant de rouges que de blanches, donc 2 rouges de plus : $\frac{6}{12} = \frac{1}{2}$.
    b. Avec 4 rouges, il faut $5 \times 4 = 20$ boules en tout. On ajoute 10 blanches.
- id: jeu-equitable
  stars: 3
  statement: |
    On tire au hasard un ticket parmi trente, numérotés de 1 à 30. Eva gagne si le numéro est un multiple de 3. Sam gagne si le numéro contient le chiffre 2.
    a. Qui a le plus de chances de gagner ?
    b. Quelle est la probabilité que personne ne gagne ?
  hint: |
    Écris les deux listes. Certains numéros font gagner les deux joueurs.
  answer: |
    a. Sam, avec $\frac{12}{30}$ contre $\frac{10}{30}$ ; b. $\frac{2}{5}$.
  solution: |
    a. Eva gagne avec 10 numéros. Sam gagne avec 2, 12 et les dix numéros de 20 à 29, soit 12 numéros.
    b. Les numéros 12, 21, 24 et 27 sont dans les deux listes. Il y a donc $10 + 12 - 4 = 18$ numéros gagnants, et 12 perdants : $\frac{12}{30} = \frac{2}{5}$.
- id: construire-roue
  stars: 3
  statement: |
    On veut fabriquer une roue équilibrée à trois secteurs. On doit gagner une peluche avec la probabilité $\frac{1}{12}$, un porte-clés avec la probabilité $\frac{1}{4}$, et perdre le reste du temps.
    a. Quelle est la probabilité de perdre ?
    b. Calcule l'angle de chaque secteur.
    c. Environ combien de peluches faut-il prévoir pour 600 parties ?
  hint: |
    Écris toutes les probabilités en douzièmes.
  answer: |
    a. $\frac{2}{3}$ ; b. 30°, 90° et 240° ; c. environ 50.
  solution: |
    a. $1 - \frac{1}{12} - \frac{3}{12} = \frac{8}{12} = \frac{2}{3}$.
    b. Un douzième de tour mesure 30°. Les angles sont 30°, 90° et 240°.
    c. On s'attend à environ $600 \div 12 = 50$ peluches. Le hasard peut en demander un peu plus ou un peu moins.
