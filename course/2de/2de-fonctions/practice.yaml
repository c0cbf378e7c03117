calculator: false
questions:
  - id: image-negatif
    section: calculer
    prompt: |
      Soit $f(x) = 2x^2 - 3x$. Quelle est l'image de $-2$ par $f$ ?
    right: $14$
    wrong:
      - choice: $-2$
        mistake: |
          Tu as compté $-4$ pour le carré de $-2$. Un carré est positif.
      - choice: $2$
        mistake: |
          Tu as compté $-6$ pour $-3 \times (-2)$. Ce produit vaut 6.
      - choice: $22$
        mistake: |
          Tu as élevé $2x$ au carré. Dans $2x^2$, le carré ne porte que sur $x$.
    explanation: |
      $f(-2) = 2 \times (-2)^2 - 3 \times (-2) = 8 + 6 = 14$.
    check:
      value: f(-2)
      let: ['f(x) = 2x^2 - 3x']
  - id: valeur-interdite
    section: vocabulaire
    prompt: |
      Quel réel n'a pas d'image par la fonction $x \mapsto \frac{x + 1}{2x - 6}$ ?
    right: $3$
    wrong:
      - choice: $-1$
        mistake: |
          Tu as annulé le numérateur au lieu du dénominateur. L'image de $-1$ existe : c'est 0.
      - choice: $0$
        mistake: |
          C'est le dénominateur qui ne doit pas être nul. Pour $x = 0$, il vaut $-6$.
      - choice: $-3$
        mistake: |
          Erreur de signe : $2x - 6 = 0$ donne $2x = 6$.
    explanation: |
      On ne peut pas diviser par zéro. Or $2x - 6 = 0$ équivaut à $x = 3$ : la fonction est définie sur $\R \setminus \{3\}$.
    check:
      solve: 2x - 6 = 0
  - id: point-sur-courbe
    section: courbe
    prompt: |
      Soit $f$ définie sur $\R$ par $f(x) = x^2 - 4x + 1$. Quel point appartient à sa courbe ?
    right: $(-1 ; 6)$
    wrong:
      - choice: $(6 ; -1)$
        mistake: |
          Tu as inversé les coordonnées : l'image est l'ordonnée du point.
      - choice: $(-1 ; 4)$
        mistake: |
          Tu as compté $-1$ pour $(-1)^2$. Ce carré vaut 1.
      - choice: $(-1 ; -2)$
        mistake: |
          Tu as retiré 4 au lieu de l'ajouter. Pour $x = -1$, le terme $-4x$ vaut $+4$.
    explanation: |
      $f(-1) = 1 + 4 + 1 = 6$. Le point d'abscisse $-1$ de la courbe a donc pour ordonnée 6.
    check:
      test: X_2 = (X_1)^2 - 4X_1 + 1
  - id: lire-equation
    section: resoudre
    prompt: |
      Voici la courbe d'une fonction $f$ définie sur $[-2 ; 4]$. Quel est l'ensemble des solutions de $f(x) = 3$ ?
    figure: p-arche
    right: $\{0 ; 2\}$
    wrong:
      - choice: $\{3\}$
        mistake: |
          Tu as lu sur l'axe vertical. Les solutions sont des abscisses.
      - choice: $\{2\}$
        mistake: |
          Il manque le point d'intersection situé sur l'axe des ordonnées.
      - choice: $[0 ; 2]$
        mistake: |
          Tu as résolu $f(x) \ge 3$. Pour l'équation, ne garde que les points d'ordonnée 3.
    explanation: |
      La droite horizontale d'ordonnée 3 coupe la courbe en deux points, d'abscisses 0 et 2.
    check:
      solve: 4 - (x - 1)^2 = 3
      in: '[-2 ; 4]'
  - id: lire-croissance
    section: variations
    prompt: |
      Sur lequel de ces intervalles la fonction $f$ représentée ici est-elle croissante ?
    figure: p-arche
    right: $[-2 ; 1]$
    wrong:
      - choice: $[-1 ; 3]$
        mistake: |
          Tu as confondu « positive » et « croissante ». Sur cet intervalle, $f$ monte, puis redescend.
      - choice: $[-5 ; 4]$
        mistake: |
          Tu as lu les ordonnées du morceau qui monte. L'intervalle se lit sur l'axe des abscisses.
      - choice: $[1 ; 4]$
        mistake: |
          Tu as suivi la courbe de droite à gauche. Lue de gauche à droite, elle descend ici.
    explanation: |
      De gauche à droite, la courbe monte depuis le point d'abscisse $-2$ jusqu'au sommet, d'abscisse 1.
    unchecked: read on the figure
  - id: maximum-tableau
    section: extremums
    prompt: |
      D'après ce tableau, quel est le maximum de $f$ sur $[-5 ; 6]$ ?
    figure: p-tableau
    right: $4$
    wrong:
      - choice: $-1$
        mistake: |
          C'est le nombre où le maximum est atteint, pas sa valeur.
      - choice: $6$
        mistake: |
          C'est la plus grande valeur de $x$. Le maximum est une image.
      - choice: $3$
        mistake: |
          Tu n'as regardé que la dernière flèche. La fonction a déjà pris une valeur plus grande que 3.
    explanation: |
      On compare les images situées en haut des flèches, 4 et 3. Le maximum est 4, atteint en $-1$.
    check: \max(1 ; 4 ; -3 ; 3)
  - id: antecedents
    section: calculer
    prompt: |
      Soit $g$ définie sur $\R$ par $g(x) = x^2 - 9$. Quel est l'ensemble des antécédents de 7 ?
    right: $\{-4 ; 4\}$
    wrong:
      - choice: $\{40\}$
        mistake: |
          Tu as calculé l'image de 7, au lieu de résoudre $g(x) = 7$.
      - choice: $\{4\}$
        mistake: |
          Deux nombres ont pour carré 16 : n'oublie pas le négatif.
      - choice: $\{-3 ; 3\}$
        mistake: |
          Ce sont les antécédents de 0.
    explanation: |
      On résout $x^2 - 9 = 7$, soit $x^2 = 16$. Les solutions sont $-4$ et 4.
    check:
      solve: x^2 - 9 = 7
  - id: associer-courbe
    section: tableau
    prompt: |
      Quelle courbe correspond à ce tableau de variations ?
      ![](p-tableau-court)
    figure: p-candidates
    right: La courbe 3
    wrong:
      - choice: La courbe 1
        mistake: |
          Tu as échangé les deux lignes : le minimum vaut $-1$ et il est atteint en 1.
      - choice: La courbe 2
        mistake: |
          Tu as lu les flèches à l'envers : cette courbe monte puis descend.
      - choice: La courbe 4
        mistake: |
          Le minimum convient, mais les images de $-2$ et de 3 sont échangées.
    explanation: |
      La courbe doit partir de $(-2 ; 3)$, descendre jusqu'à $(1 ; -1)$, puis remonter jusqu'à $(3 ; 1)$. C'est la courbe 3.
    unchecked: read on the figure
  - id: lire-comparaison
    section: deux-courbes
    prompt: |
      Les fonctions $f$ et $g$ sont définies sur $[-2 ; 3]$. Quel est l'ensemble des solutions de $f(x) < g(x)$ ?
    figure: p-deux-courbes
    right: $]-1 ; 2[$
    wrong:
      - choice: $]0 ; 3[$
        mistake: |
          Tu as relevé les ordonnées des points d'intersection, au lieu de leurs abscisses.
      - choice: $[-1 ; 2]$
        mistake: |
          Tu as gardé $-1$ et 2, où les images sont égales. L'inégalité stricte exclut ces bornes.
      - choice: $[-2 ; -1[ \cup ]2 ; 3]$
        mistake: |
          Tu as résolu $f(x) > g(x)$ : là, la courbe de $f$ est au-dessus.
    explanation: |
      Les courbes se coupent aux points d'abscisses $-1$ et 2. Entre ces deux valeurs exclues, $\mathcal{C}_f$ est strictement en dessous de $\mathcal{C}_g$.
    check:
      solve: x^2 - 1 < x + 1
      in: '[-2 ; 3]'
  - id: comparer-images
    section: comparer
    prompt: |
      D'après ce tableau, quelle inégalité est certaine ?
    figure: p-tableau
    right: $f(0) > f(1)$
    wrong:
      - choice: $f(-4) > f(-2)$
        mistake: |
          Tu as renversé l'ordre. Sur $[-5 ; -1]$, $f$ est croissante et $-4 < -2$ : les images sont dans le même ordre.
      - choice: $f(3) > 0$
        mistake: |
          Tu as pris « croissante » pour « positive ». Partie de $-3$ en 2, la fonction peut être encore négative en 3.
      - choice: $f(1) < f(5)$
        mistake: |
          Tu as rangé les images comme 1 et 5. Or le sens de variation change entre les deux : le tableau ne permet pas de conclure.
    explanation: |
      Les nombres 0 et 1 sont dans $[-1 ; 2]$, où $f$ est strictement décroissante. Comme $0 < 1$, on a $f(0) > f(1)$.
    unchecked: reasoning on a variation table, with no formula
