- id: tableau-croise
  kind: method
  title: Compléter un tableau croisé
  keywords: [tableau à double entrée]
  body: |
    Un **tableau croisé** répartit une population selon deux caractères. Les totaux, inscrits dans les **marges**, ne concernent qu'un caractère à la fois.
    Une auberge accueille 200 clients, dont 80 cyclistes. Parmi les 150 clients qui dînent sur place, 72 sont cyclistes. Construisons le tableau.
  steps:
    - |
      Mets un caractère en lignes et l'autre en colonnes, puis place les données. Convertis d'abord les pourcentages en effectifs : « 40 % de cyclistes » donnerait $0,4 \times 200 = 80$.
      | | Dîne | Ne dîne pas | Total |
      | Cycliste | 72 | | 80 |
      | Autre | | | |
      | Total | 150 | | 200 |
    - |
      Cherche une ligne ou une colonne où il ne manque qu'une case, et complète-la par soustraction. Recommence.
      | | Dîne | Ne dîne pas | Total |
      | Cycliste | 72 | 8 | 80 |
      | Autre | 78 | 42 | 120 |
      | Total | 150 | 50 | 200 |
    - |
      Contrôle avec une somme que tu n'as pas utilisée : $72 + 8 + 78 + 42 = 200$.
  tutor: |
    C'est un mini-sudoku. Chaque individu occupe une seule des cases intérieures, puis il est recompté une fois à droite et une fois en bas.
- id: frequences
  kind: definition
  title: Fréquences marginales et conditionnelles
  body: |
    Une **fréquence marginale** est le quotient d'un total de ligne ou de colonne par l'effectif total. À l'auberge, celle des cyclistes est $\frac{80}{200} = 0,4$.
    Une **fréquence conditionnelle** se calcule dans une partie de la population : on divise une case par le total de sa ligne ou de sa colonne.
    - Parmi les cyclistes, la fréquence de ceux qui dînent est $\frac{72}{80} = 0,9$.
    - Parmi ceux qui dînent, la fréquence des cyclistes est $\frac{72}{150} = 0,48$.
  mood: warning
  tutor: |
    Même case, deux résultats : tout se joue au dénominateur. Souligne le mot « parmi » ; le groupe qui le suit donne le total par lequel diviser.
- id: evenements
  kind: diagram
  title: Intersection, réunion, contraire
  keywords: [diagramme de Venn, union, inter, incompatibles, cardinal, univers]
  body: |
    L'**univers** $\Omega$ est l'ensemble des issues d'une expérience aléatoire, et un **évènement** en est une partie. Le nombre d'issues de $A$ est son **cardinal**, noté $\mathrm{Card}(A)$.
    - L'**intersection** $A \cap B$ contient les issues qui sont dans $A$ **et** dans $B$. Si elle est vide, $A$ et $B$ sont **incompatibles**.
    - La **réunion** $A \cup B$ contient celles qui sont dans $A$ **ou** dans $B$, éventuellement dans les deux.
    - Le **contraire** $\overline{A}$ contient celles qui ne sont **pas** dans $A$.
    Avec un dé, prenons $A = \{2 ; 4 ; 6\}$ et $B = \{5 ; 6\}$. Alors $A \cap B = \{6\}$ et $\mathrm{Card}(A \cup B) = 4$. « $A$ mais pas $B$ » est $A \cap \overline{B} = \{2 ; 4\}$, et « ni $A$ ni $B$ » est $\overline{A} \cap \overline{B} = \{1 ; 3\}$.
  figure: trois-operations
  tutor: |
    Le symbole de la réunion est un bol : on y verse tout. Et le « ou » des maths n'est pas celui de « fromage ou dessert » : tu as droit aux deux.
- id: filtrer
  kind: example
  title: Filtrer des données avec ET, OU, NON
  body: |
    Voici le fichier d'un refuge. Quels animaux le filtre « chat OU NON vacciné » garde-t-il ? Et le filtre « chat ET NON vacciné » ?
    | Nom | Espèce | Vacciné |
    | Plume | chat | oui |
    | Rex | chien | non |
    | Zoé | chat | non |
    | Tao | chien | oui |
  steps:
    - |
      Le critère « chat » garde Plume et Zoé. Le critère « NON vacciné » garde Rex et Zoé.
    - |
      OU correspond à la réunion : il suffit de remplir un critère. Il reste Plume, Rex et Zoé, qui n'est comptée qu'une fois.
    - |
      ET correspond à l'intersection : il faut remplir les deux. Il ne reste que Zoé.
    - |
      Devant une parenthèse, NON garde tout ce qu'elle rejette. « Chat OU vacciné » retient Plume, Zoé et Tao, donc « NON (chat OU vacciné) » ne garde que Rex.
  mood: thinking
  tutor: |
    ET sonne comme un ajout, et pourtant il raccourcit la liste : c'est un second tamis. C'est OU qui l'allonge.
- id: loi
  kind: definition
  title: Calculer une probabilité
  keywords: [loi de probabilité, équiprobabilité, dé truqué]
  body: |
    Une **loi de probabilité** attribue à chaque issue un nombre entre 0 et 1, la somme de ces nombres valant 1. La probabilité d'un évènement est **la somme des probabilités de ses issues**.
    Pour ce dé truqué à quatre faces, la probabilité d'un résultat pair est $0,2 + 0,4 = 0,6$.
    | Face | 1 | 2 | 3 | 4 |
    | Probabilité | 0,1 | 0,2 | 0,3 | 0,4 |
    Une probabilité inconnue se trouve grâce à la somme. Si une pièce donne pile quatre fois plus souvent que face, de probabilité $p$, alors $4p + p = 1$, donc $p = 0,2$.
    Dans le seul cas où les issues sont **équiprobables**, il suffit de compter :
    $$P(A) = \frac{\mathrm{Card}(A)}{\mathrm{Card}(\Omega)}$$
  mood: warning
  tutor: |
    Au loto, on gagne ou on perd, et cela ne fait pas une chance sur deux. Avant de compter, cherche ce qui rend les issues équiprobables : un dé équilibré, un tirage au hasard.
- id: denombrer
  kind: method
  title: Choisir des issues équiprobables
  keywords: [dénombrement, lancer deux dés]
  body: |
    On lance deux dés équilibrés à quatre faces. Quelle est la probabilité que la somme vaille 5 ?
  steps:
    - |
      Distingue les deux dés. Les issues sont les couples de résultats : il y en a $4 \times 4 = 16$, et elles sont équiprobables.
    - |
      Range-les dans un tableau, ou dans un arbre, et écris la somme dans chaque case.
      | + | 1 | 2 | 3 | 4 |
      | 1 | 2 | 3 | 4 | **5** |
      | 2 | 3 | 4 | **5** | 6 |
      | 3 | 4 | **5** | 6 | 7 |
      | 4 | **5** | 6 | 7 | 8 |
    - |
      Compte les cases favorables, puis conclus : la probabilité est $\frac{4}{16} = \frac{1}{4}$.
    - |
      Si tu tires **sans remise** deux jetons numérotés de 1 à 4, les doubles sont impossibles. Barre leur diagonale : il reste 12 cases, et la somme 5 a pour probabilité $\frac{4}{12} = \frac{1}{3}$.
  tutor: |
    Peins un dé en rouge et l'autre en bleu. Tu vois alors que la somme 5 arrive de quatre façons, et la somme 2 d'une seule.
- id: formules
  kind: example
  title: Probabilité d'une réunion et d'un contraire
  keywords: [A union B, évènement contraire]
  body: |
    Pour tous évènements $A$ et $B$ :
    $$P(\overline{A}) = 1 - P(A)$$
    $$P(A \cup B) = P(A) + P(B) - P(A \cap B)$$
    En effet, chaque issue est soit dans $A$, soit dans $\overline{A}$ ; et $P(A) + P(B)$ compte deux fois les issues de $A \cap B$.
    Dans un groupe de 30 élèves, 18 font du sport, 12 de la musique, et 5 font les deux. On choisit un élève au hasard. Quelle est la probabilité qu'il ne fasse ni sport ni musique ?
  figure: sport-musique
  steps:
    - |
      On note $S$ l'évènement « l'élève fait du sport » et $M$ l'évènement « il fait de la musique ».
    - |
      On calcule la probabilité qu'il ait au moins une activité.
      $$P(S \cup M) = \frac{18}{30} + \frac{12}{30} - \frac{5}{30} = \frac{25}{30}$$
    - |
      « Ni l'un ni l'autre » est le contraire de $S \cup M$. Sa probabilité est $1 - \frac{25}{30} = \frac{1}{6}$.
    - |
      La formule se lit aussi à l'envers. Si l'on connaît la réunion, on retrouve l'intersection : $P(S \cap M) = \frac{18}{30} + \frac{12}{30} - \frac{25}{30} = \frac{5}{30}$.
  mood: warning
  tutor: |
    Fais lever la main aux sportifs, puis aux musiciens : cinq élèves l'ont levée deux fois. Voilà pourquoi on retire l'intersection.
- id: grands-nombres
  kind: diagram
  title: La loi des grands nombres
  keywords: [simulation, fluctuation, échantillon]
  body: |
    Quand on répète **un grand nombre de fois** une expérience, de façon indépendante, la fréquence d'un évènement est, sauf exception, **proche de sa probabilité**. On peut ainsi estimer une probabilité inconnue. Si 2 000 tirages avec remise dans un sac de 20 jetons donnent 702 fois un rouge, la fréquence est proche de 0,35 : le sac contient sans doute $0,35 \times 20 = 7$ jetons rouges.
    Cette fonction simule `n` répétitions d'une expérience qui réussit avec la probabilité 0,3.
    ```python
    from random import random

    def frequence(n):
        succes = 0
        for i in range(n):
            if random() < 0.3:
                succes = succes + 1
        return succes / n
    ```
    La courbe suit la fréquence des succès au cours d'une telle simulation : elle fluctue beaucoup au début, puis de moins en moins.
  figure: stabilisation
  tutor: |
    Le hasard ne rattrape pas ses écarts : il les dilue. Trois succès de trop pèsent lourd sur dix essais, et presque rien sur mille.
