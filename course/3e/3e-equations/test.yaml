calculator: false
questions:
  - id: deux-parentheses
    section: parentheses
    points: 1.5
    prompt: |
      Résous l'équation $3(2x - 1) - (x - 8) = 2x + 9$.
    right: $\frac{4}{3}$
    wrong:
      - choice: $\frac{20}{3}$
        mistake: |
          L'opposé de $x - 8$ est $-x + 8$ : tu as gardé $-8$.
      - choice: $\frac{3}{4}$
        mistake: |
          De $3x = 4$, on tire 4 divisé par 3. Ta fraction est à l'envers.
      - choice: $\frac{2}{3}$
        mistake: |
          Tu as développé $3(2x - 1)$ en $6x - 1$, sans multiplier le second terme.
    explanation: |
      Le membre de gauche vaut $6x - 3 - x + 8 = 5x + 5$. L'équation $5x + 5 = 2x + 9$ donne $3x = 4$, donc $x = \frac{4}{3}$.
    check:
      solve: 3(2x - 1) - (x - 8) = 2x + 9
  - id: racines-exactes
    section: isoler-carre
    points: 1.5
    prompt: |
      Quels sont tous les antécédents de 40 par la fonction $f : x \mapsto 3x^2 - 5$ ?
    right: $-\sqrt{15}$ et $\sqrt{15}$
    wrong:
      - choice: $\sqrt{15}$ seulement
        mistake: |
          Tu n'as gardé que la solution positive. L'équation $x^2 = 15$ en a aussi une négative.
      - choice: $-\sqrt{42}$ et $\sqrt{42}$
        mistake: |
          Dans $3x^2 = 45$, tu as soustrait 3 au lieu de diviser par 3.
      - choice: $-7,5$ et $7,5$
        mistake: |
          Tu as pris la moitié de 15, et non sa racine carrée.
    explanation: |
      On résout $3x^2 - 5 = 40$ : $3x^2 = 45$, puis $x^2 = 15$. Comme $15 > 0$, les solutions sont $-\sqrt{15}$ et $\sqrt{15}$.
    check:
      solve: 3x^2 - 5 = 40
  - id: lutin-dit-zero
    section: resoudre-produit
    points: 2
    prompt: |
      Quels nombres peut-on saisir pour que le lutin dise 0 ?
    figure: script-zero
    right: $1,5$ et $-5$
    wrong:
      - choice: $-1,5$ et $5$
        mistake: |
          Tu as gardé les signes des facteurs. Or $x + 5 = 0$ donne $x = -5$.
      - choice: $6$ et $-5$
        mistake: |
          Tu as lu $4(x - 6)$ pour la variable $a$. Elle vaut $4x - 6$ : on multiplie avant d'ajouter $-6$.
      - choice: $-30$ seulement
        mistake: |
          C'est ce que dit le lutin quand on saisit 0. Ici, 0 est le résultat.
    explanation: |
      Si l'on saisit $x$, le lutin dit $(4x - 6)(x + 5)$. Ce produit est nul lorsque $4x - 6 = 0$ ou $x + 5 = 0$, donc pour 1,5 et $-5$.
    check:
      solve: (4x - 6)(x + 5) = 0
  - id: produit-non-nul
    section: produit-nul
    points: 2
    prompt: |
      Résous l'équation $(x - 3)(x + 3) = 16$.
    right: $-5$ et $5$
    wrong:
      - choice: $13$ et $19$
        mistake: |
          Tu as écrit que l'un des facteurs vaut 16. Cette règle n'existe que pour un produit nul.
      - choice: $-3$ et $3$
        mistake: |
          Tu as annulé chaque facteur, alors que le produit doit valoir 16, et non 0.
      - choice: $-\sqrt{7}$ et $\sqrt{7}$
        mistake: |
          Tu as soustrait 9 de 16. Dans $x^2 - 9 = 16$, il faut ajouter 9 aux deux membres.
    explanation: |
      Le produit n'est pas nul, donc on développe : $x^2 - 9 = 16$. On obtient $x^2 = 25$ : les solutions sont $-5$ et 5.
    check:
      solve: (x - 3)(x + 3) = 16
  - id: facteur-commun
    section: factoriser
    points: 2.5
    prompt: |
      Factorise le membre de gauche, puis résous l'équation.
      $$(x - 2)(5x + 3) - (x - 2)(x - 9) = 0$$
    right: $2$ et $-3$
    wrong:
      - choice: $2$ et $1,5$
        mistake: |
          Tu as trouvé $4x - 6$ comme second facteur. Soustraire $x - 9$ revient à ajouter $-x + 9$.
      - choice: $-2$ et $3$
        mistake: |
          Tu as inversé les signes des solutions. Le facteur $x - 2$ s'annule pour 2, et $4x + 12$ pour $-3$.
      - choice: $2$ ; $-0,6$ et $9$
        mistake: |
          Tu as annulé chaque parenthèse, alors que le membre de gauche est encore une différence.
    explanation: |
      Le facteur commun est $(x - 2)$. L'autre facteur est $5x + 3 - (x - 9) = 4x + 12$.
      L'équation $(x - 2)(4x + 12) = 0$ donne $x = 2$ ou $x = -3$.
    check:
      solve: (x - 2)(5x + 3) - (x - 2)(x - 9) = 0
  - id: nombre-pense
    section: factoriser
    points: 2
    prompt: |
      Basile choisit un nombre, le double, ajoute 3, puis élève le résultat au carré. Il obtient 81. Quels sont tous les nombres qu'il a pu choisir ?
    right: $3$ et $-6$
    wrong:
      - choice: $3$ seulement
        mistake: |
          Tu as oublié un cas. Avant le carré, Basile pouvait avoir 9, mais aussi $-9$.
      - choice: $3$ et $-3$
        mistake: |
          Ce sont les deux valeurs de $2x + 3$ qui sont opposées, pas celles de $x$. Avec $-3$, on obtient 9.
      - choice: $6$ et $-3$
        mistake: |
          Pour défaire « ajouter 3 », tu as ajouté 3 au lieu de le soustraire.
    explanation: |
      On résout $(2x + 3)^2 - 81 = 0$. On factorise : $(2x + 3 - 9)(2x + 3 + 9) = 0$.
      Donc $2x - 6 = 0$ ou $2x + 12 = 0$. Basile a choisi 3 ou $-6$.
    check:
      solve: (2x + 3)^2 = 81
  - id: randonnee
    section: parentheses
    points: 2
    prompt: |
      Une cycliste parcourt le tiers de son itinéraire le lundi, le quart de l'itinéraire le mardi, et les 70 km restants le mercredi. Quelle est la longueur de l'itinéraire ?
    right: 168 km
    wrong:
      - choice: 120 km
        mistake: |
          Tu as pris les 70 km pour les sept douzièmes déjà parcourus, alors que c'est ce qui reste.
      - choice: 98 km
        mistake: |
          C'est la distance parcourue en deux jours seulement. Il manque les 70 km du mercredi.
      - choice: 14 km
        mistake: |
          En multipliant les deux membres par 12, tu as oublié de multiplier 70.
    explanation: |
      Soit $x$ la longueur en kilomètres : $\frac{x}{3} + \frac{x}{4} + 70 = x$.
      On multiplie par 12 : $4x + 3x + 840 = 12x$. Donc $5x = 840$ et $x = 168$. On vérifie : $56 + 42 + 70 = 168$.
    check:
      solve: \frac{x}{3} + \frac{x}{4} + 70 = x
  - id: location-car
    section: probleme
    points: 2
    prompt: |
      Un club loue un car. Si chaque participant verse 12 €, il manque 50 € pour le payer. Si chacun verse 15 €, il y a 40 € de trop. Quel est le prix de la location ?
    right: 410 €
    wrong:
      - choice: 30 €
        mistake: |
          Tu as donné le nombre de participants. Il reste à calculer le prix de la location.
      - choice: 310 €
        mistake: |
          Tu as retiré les 50 € de la somme récoltée. S'ils manquent, le car coûte 50 € de plus.
      - choice: 450 €
        mistake: |
          C'est la somme récoltée à 15 € par personne. Elle dépasse de 40 € le prix de la location.
    explanation: |
      Soit $x$ le nombre de participants. Le prix vaut $12x + 50$, et aussi $15x - 40$.
      L'équation $12x + 50 = 15x - 40$ donne $3x = 90$, donc $x = 30$. La location coûte $12 \times 30 + 50 = 410$ €.
    check:
      test: \frac{X - 50}{12} = \frac{X + 40}{15}
  - id: aires-egales
    section: probleme
    points: 2
    prompt: |
      Le point $M$ se déplace sur le segment $[AB]$. Pour quelle longueur $AM$ le rectangle $AMED$ et le triangle rectangle $MBC$ ont-ils la même aire ?
    figure: deux-aires
    right: 8 cm
    wrong:
      - choice: 6 cm
        mistake: |
          C'est la longueur $MB$ quand les aires sont égales. On demande $AM$.
      - choice: 14 cm
        mistake: |
          Tu as développé $4(14 - x)$ en $56 - x$. Avec 14 cm, le triangle serait aplati.
      - choice: 7 cm
        mistake: |
          Tu as placé $M$ au milieu. Les bases sont égales, mais pas les aires : 21 cm² contre 28 cm².
    explanation: |
      On pose $AM = x$. Le rectangle a pour aire $3x$ et le triangle $\frac{8(14 - x)}{2} = 56 - 4x$.
      L'équation $3x = 56 - 4x$ donne $7x = 56$, donc $x = 8$. Les deux aires valent alors 24 cm².
    check:
      solve: 3x = \frac{8(14 - x)}{2}
  - id: ecran
    section: isoler-carre
    points: 2.5
    prompt: |
      Un écran rectangulaire a pour longueur $4x$ et pour largeur $3x$, en centimètres. Sa diagonale mesure 60 cm. Quel est son périmètre ?
    figure: ecran
    right: 168 cm
    wrong:
      - choice: 120 cm
        mistake: |
          Tu as écrit $4x + 3x = 60$. Le théorème de Pythagore porte sur les carrés des longueurs.
      - choice: 84 cm
        mistake: |
          Tu n'as additionné que deux des quatre côtés.
      - choice: 12 cm
        mistake: |
          C'est la valeur de $x$. Il reste à calculer le périmètre.
    explanation: |
      D'après le théorème de Pythagore, $(4x)^2 + (3x)^2 = 60^2$, soit $25x^2 = 3600$ et $x^2 = 144$.
      Une longueur est positive : on écarte $-12$ et on garde $x = 12$. Le périmètre vaut $2 \times (48 + 36) = 168$ cm.
    check: 2 \times (4 + 3) \times \sqrt{\frac{60^2}{4^2 + 3^2}}
