- id: additions
  stars: 1
  statement: |
    Calcule.
    a. $-7 + (-6)$
    b. $-15 + 9$
    c. $12 + (-4,5)$
    d. $-2,3 + 2,3$
  hint: |
    Regarde d'abord si les deux nombres tirent dans le même sens.
  parts:
    a:
      section: meme-signe
      expected: -13
      check: -7 + (-6)
      nudge: Tu perds 7 points, puis encore 6. Quel est le bilan ?
      wrong:
        -1: Tu as soustrait les valeurs absolues, alors que les signes sont les mêmes.
    b:
      section: signes-contraires
      expected: -6
      check: -15 + 9
      nudge: Pars de $-15$ et avance de 9. Atteins-tu zéro ?
      wrong:
        -24: Tu as reculé de 9. Le signe moins ne porte que sur 15.
    c:
      expected: 7,5
      check: 12 + (-4,5)
      nudge: Lequel des deux nombres l'emporte, et de combien ?
      wrong:
        16,5: Tu as ajouté 4,5, et non $-4,5$.
        8,5: Tu as retiré 4, puis ajouté 0,5. Il se retire aussi.
    d:
      expected: 0
      check: -2,3 + 2,3
      nudge: Compare les distances à zéro et les signes de ces deux nombres.
      wrong:
        -4,6: Tu as additionné les valeurs absolues, alors que les signes sont contraires.
  solution: |
    a. Les signes sont les mêmes : $-7 + (-6) = -13$.
    b. Le négatif l'emporte de $15 - 9 = 6$ : $-15 + 9 = -6$.
    c. Le positif l'emporte : $12 + (-4,5) = 7,5$.
    d. Les nombres sont opposés : leur somme est 0.
- id: soustractions
  stars: 1
  statement: |
    Transforme en addition, puis calcule.
    a. $6 - 14$
    b. $8 - (-3)$
    c. $-5 - 7$
    d. $-1 - (-9)$
  hint: |
    Garde le premier nombre tel qu'il est, et cherche l'opposé du second.
  parts:
    a1:
      section: soustraire
      ask: L'addition
      right: $6 + (-14)$
      nudge: Soustraire un nombre, c'est ajouter son opposé.
      wrong:
        $-6 + 14$: Tu as pris l'opposé du premier nombre.
        $6 + 14$: Tu as changé l'opération, mais pas le nombre retiré.
    a2:
      ask: Le résultat
      expected: -8
      check: 6 - 14
      nudge: Pars de 6 et recule de 14.
      wrong:
        8: Tu as calculé $14 - 6$.
    b1:
      ask: L'addition
      right: $8 + 3$
      nudge: Quel est l'opposé de $-3$ ?
      wrong:
        $8 + (-3)$: Tu as ajouté $-3$, au lieu de son opposé.
        $-8 + 3$: Le 8 ne doit pas changer de signe.
    b2:
      ask: Le résultat
      expected: 11
      check: 8 - (-3)
      nudge: Si on t'enlève une dette, ton compte monte-t-il ou baisse-t-il ?
      wrong:
        5: Tu as retiré 3, et non $-3$.
    c1:
      ask: L'addition
      right: $-5 + (-7)$
      nudge: Ici, le nombre que l'on soustrait est positif.
      wrong:
        $-5 + 7$: Tu as ajouté 7, au lieu de son opposé.
        $5 + 7$: 'Ces deux signes moins ne se suivent pas : ils ne s''annulent pas.'
    c2:
      ask: Le résultat
      expected: -12
      check: -5 - 7
      nudge: Tu es déjà sous zéro, et tu descends encore.
      wrong:
        2: Tu as avancé de 7, au lieu de reculer.
    d1:
      ask: L'addition
      right: $-1 + 9$
      nudge: Seuls l'opération et le second nombre changent.
      wrong:
        $1 + 9$: Tu as aussi changé le signe du premier nombre.
        $-1 + (-9)$: Tu as gardé $-9$, au lieu de prendre son opposé.
    d2:
      ask: Le résultat
      expected: 8
      check: -1 - (-9)
      nudge: Dans ton addition, regarde quel nombre est le plus loin de zéro.
      wrong:
        -10: Tu as retiré 9, et non $-9$.
  solution: |
    a. $6 + (-14) = -8$.
    b. $8 + 3 = 11$.
    c. $-5 + (-7) = -12$.
    d. $-1 + 9 = 8$.
- id: ascenseur
  stars: 1
  statement: |
    Un livreur entre dans l'ascenseur au niveau $-3$. Il monte de 8 étages, puis descend de 6 étages. Écris un calcul qui donne son niveau d'arrivée, et effectue-le.
  hint: |
    Traduis chaque déplacement par un nombre relatif.
  parts:
    q1:
      section: se-deplacer
      ask: Le calcul
      right: $-3 + 8 - 6$
      nudge: Écris le niveau de départ, puis chaque déplacement avec son signe.
      wrong:
        $3 + 8 - 6$: Tu as oublié que le livreur part du sous-sol.
        $-3 - 8 + 6$: Tu as échangé la montée et la descente.
        $3 - 8 + 6$: 'Tous tes signes sont inversés : monter, c''est ajouter.'
    q2:
      section: enchainer
      ask: Le niveau d'arrivée
      expected: -1
      check: -3 + 8 - 6
      nudge: À quel niveau est-il après la montée ? Repars de là.
      wrong:
        11: Tu l'as fait monter de 6 étages, au lieu de descendre.
  solution: |
    $-3 + 8 - 6 = 5 - 6 = -1$.
    Le livreur arrive au niveau $-1$, le premier sous-sol.
- id: sommes-longues
  stars: 2
  statement: |
    Supprime les parenthèses inutiles, puis calcule.
    a. $(-11) - (-5) + (-4) - (+3)$
    b. $2,6 + (-9) - (-1,4) - 2,6 + 8$
  hint: |
    Une fois l'écriture allégée, cherche des termes opposés, puis regroupe par signe.
  parts:
    a1:
      section: alleger
      ask: Sans parenthèses
      right: $-11 + 5 - 4 - 3$
      nudge: Pour chaque parenthèse, demande-toi si l'on avance ou si l'on recule.
      wrong:
        $-11 - 5 - 4 - 3$: Soustraire $-5$, c'est ajouter 5.
        $-11 + 5 - 4 + 3$: 'Le nombre $+3$ est soustrait : on recule.'
        $-11 - 5 - 4 + 3$: Tu as recopié les signes des parenthèses, sans tenir compte des soustractions.
    a2:
      section: enchainer
      ask: Le résultat
      expected: -13
      check: (-11) - (-5) + (-4) - (+3)
      nudge: Additionne toutes les pertes, puis compare-les au gain.
      wrong:
        -23: Tu as retiré 5, au lieu de l'ajouter.
        -7: Tu as ajouté 3, alors qu'il est soustrait.
    b1:
      section: alleger
      ask: Sans parenthèses
      right: $2,6 - 9 + 1,4 - 2,6 + 8$
      nudge: Ajouter un négatif et soustraire un négatif n'ont pas le même effet.
      wrong:
        $2,6 - 9 - 1,4 - 2,6 + 8$: Soustraire $-1,4$ fait avancer.
        $2,6 + 9 + 1,4 - 2,6 + 8$: Ajouter $-9$ fait reculer.
        $2,6 + 9 - 1,4 - 2,6 + 8$: Tu as effacé les signes en même temps que les parenthèses.
    b2:
      section: enchainer
      ask: Le résultat
      expected: 0,4
      check: 2,6 + (-9) - (-1,4) - 2,6 + 8
      nudge: 'Barre les deux termes opposés : il n''en reste que trois.'
      wrong:
        -2,4: Tu as retiré 1,4, alors qu'on retire son opposé.
  solution: |
    a. $-11 + 5 - 4 - 3 = 5 - 18 = -13$.
    b. On obtient $2,6 - 9 + 1,4 - 2,6 + 8$. Les termes 2,6 et $-2,6$ s'annulent, et $9,4 - 9 = 0,4$.
- id: amplitudes
  stars: 2
  statement: |
    Voici les températures extrêmes d'une journée dans trois stations. Dans laquelle l'écart est-il le plus grand ?
    | Station | Minimum | Maximum |
    | Lac | $-6$ °C | 7 °C |
    | Col | $-21$ °C | $-6,5$ °C |
    | Plaine | 1,5 °C | 15 °C |
  hint: |
    Pour chaque station, pars du plus grand nombre et soustrais le plus petit.
  parts:
    q1:
      section: ecart
      ask: 'Les écarts en degrés, dans l''ordre : lac, col, plaine'
      expected: 13 ; 14,5 ; 13,5
      check: (7 - (-6) ; -6,5 - (-21) ; 15 - 1,5)
      nudge: Place les deux températures sur un thermomètre. Zéro est-il entre elles ?
      wrong:
        1 ; 14,5 ; 13,5: Au lac, tu as retiré 6 au lieu de $-6$.
        13 ; 27,5 ; 13,5: Au col, tu as ajouté les distances à zéro, mais on ne traverse pas zéro.
    q2:
      ask: La station où l'écart est le plus grand
      right: Col
      nudge: Compare tes trois écarts, et non les températures.
      wrong:
        Lac: Traverser zéro ne donne pas forcément le plus grand écart.
        Plaine: Elle a le plus grand maximum, mais son minimum compte aussi.
  solution: |
    Au lac : $7 - (-6) = 13$.
    Au col : $-6,5 - (-21) = -6,5 + 21 = 14,5$.
    En plaine : $15 - 1,5 = 13,5$.
    L'écart est le plus grand au col.
- id: pyramide
  stars: 2
  statement: |
    Dans cette pyramide, chaque brique porte la somme des deux briques qui la soutiennent. Trouve les nombres $a$, $b$ et $c$.
  figure: briques
  hint: |
    L'une des briques se trouve par une soustraction.
  parts:
    q1:
      section: signes-contraires
      ask: $a$
      expected: -3
      check: -8 + 5
      nudge: Quelles sont les deux briques sous $a$ ?
      wrong:
        -13: Tu as additionné 8 et 5, mais leurs signes sont contraires.
    q2:
      section: soustraire
      ask: $b$
      expected: -9
      check:
        solve: 5 + x = -4
      nudge: Quel nombre faut-il ajouter à 5 pour arriver à $-4$ ?
      wrong:
        1: Tu as additionné 5 et $-4$. Or $-4$ est la somme, pas un terme.
    q3:
      section: meme-signe
      ask: $c$
      expected: -7
      check: (-8 + 5) + (-4)
      nudge: Le sommet repose sur $a$ et sur sa voisine.
      wrong:
        -1: 'Les deux briques sont négatives : leurs valeurs absolues s''ajoutent.'
  solution: |
    On a $a = -8 + 5 = -3$.
    Comme $5 + b = -4$, on a $b = -4 - 5 = -9$.
    Enfin, $c = -3 + (-4) = -7$.
- id: compte
  stars: 3
  statement: |
    En une semaine, le compte de Mme Diallo enregistre trois opérations : $-84,5$ €, puis $+120$ €, puis $-62,5$ €. À la fin de la semaine, il affiche $-12$ €.
    a. Quelle est la variation du compte sur la semaine ?
    b. Combien affichait-il au début ?
    c. Quelle a été sa valeur la plus basse ?
  hint: |
    Pour remonter le temps, soustrais la variation. Refais ensuite le film, opération par opération.
  parts:
    a:
      section: variation
      expected: -27
      unit: €
      check: -84,5 + 120 - 62,5
      nudge: Additionne les trois opérations, en regroupant les deux dépenses.
      wrong:
        -39: Tu as compté aussi $-12$, qui est la valeur finale et non une opération.
    b:
      expected: 15
      unit: €
      check:
        solve: x - 84,5 + 120 - 62,5 = -12
      nudge: Pars de la valeur finale, et annule la variation de la semaine.
      wrong:
        -39: Tu as ajouté la variation, au lieu de la soustraire.
    c:
      expected: -69,5
      unit: €
      check: \min(-12 ; -12 + 62,5 ; -12 + 62,5 - 120 ; -12 + 62,5 - 120 + 84,5)
      nudge: Note ce qu'affiche le compte après chaque opération.
      wrong:
        -84,5: C'est une opération. Le compte ne partait pas de zéro.
  solution: |
    a. $-84,5 + 120 - 62,5 = 120 - 147 = -27$. Le compte a baissé de 27 €.
    b. $-12 - (-27) = 15$. Il affichait 15 €.
    c. Il passe à $15 - 84,5 = -69,5$, puis à 50,5, puis à $-12$. Sa valeur la plus basse a été $-69,5$ €.
- id: carre-magique
  stars: 3
  statement: |
    Dans un carré magique, les lignes, les colonnes et les deux diagonales ont toutes la même somme. Complète celui-ci.
  figure: magique
  hint: |
    Une diagonale est complète : elle te donne la somme commune.
  parts:
    q1:
      section: enchainer
      ask: La somme commune
      expected: -6
      check: 1 + (-2) + (-5)
      nudge: Additionne les trois cases de la diagonale déjà remplie.
      wrong:
        -5: 'La première ligne n''est pas complète : elle ne donne pas la somme.'
    q2:
      section: soustraire
      ask: La case en haut à droite
      expected: -1
      check:
        solve: 1 - 6 + x = 1 - 2 - 5
      nudge: Que manque-t-il aux deux cases de la première ligne pour faire la somme commune ?
      wrong:
        -11: Tu as ajouté les deux cases connues à la somme commune, au lieu de les soustraire.
    q3:
      ask: Les deux cases vides de la deuxième ligne, de gauche à droite
      expected: -4 ; 0
      check:
        python: s = 1 - 2 - 5; right = s - (s - 1 + 6) + 5; print([s + 2 - right, right])
      nudge: Complète d'abord la colonne de droite, puis la ligne du milieu.
    q4:
      ask: Les deux cases vides de la dernière ligne, de gauche à droite
      expected: -3 ; 2
      check:
        python: s = 1 - 2 - 5; middle = s + 6 + 2; print([s + 5 - middle, middle])
      nudge: 'La colonne du milieu n''a qu''une case vide : commence par elle.'
  solution: |
    La diagonale donne la somme : $1 + (-2) + (-5) = -6$.
    En haut à droite, il faut $-6 - (1 - 6) = -1$. En bas au milieu, il faut $-6 - (-6 - 2) = 2$.
    On complète de même les trois dernières cases.
    ![](magique-complet)
- id: va-et-vient
  stars: 3
  statement: |
    Une puce part de zéro sur une droite graduée. Elle avance de 1, recule de 2, avance de 3, recule de 4, et ainsi de suite.
    a. Où est-elle après 6 sauts ?
    b. Où est-elle après 100 sauts ? Et après 101 sauts ?
  hint: |
    Regroupe les sauts deux par deux.
  parts:
    a:
      section: enchainer
      expected: -3
      check: 1 - 2 + 3 - 4 + 5 - 6
      nudge: Note la position de la puce après chaque saut.
      wrong:
        21: C'est la distance parcourue. Un saut sur deux la fait reculer.
        -6: C'est son dernier saut, mais il ne part pas de zéro.
    b1:
      ask: Après 100 sauts
      expected: -50
      check:
        python: print(sum(n if n % 2 else -n for n in range(1, 101)))
      nudge: De combien la déplace une paire de sauts ? Compte les paires.
      wrong:
        -100: Elle recule de 1 à chaque paire de sauts, et non à chaque saut.
    b2:
      ask: Après 101 sauts
      expected: 51
      check:
        python: print(sum(n if n % 2 else -n for n in range(1, 102)))
      nudge: Quels sont le sens et la longueur du saut suivant ?
      wrong:
        -151: Tu l'as fait reculer. Les sauts de rang impair font avancer.
        -49: Ce saut mesure 101 unités, et non une seule.
  solution: |
    a. $(1 - 2) + (3 - 4) + (5 - 6) = -3$.
    b. Chaque paire de sauts la fait reculer de 1. Après 50 paires, elle est en $-50$.
    Le saut suivant la fait avancer de 101 : $-50 + 101 = 51$.
