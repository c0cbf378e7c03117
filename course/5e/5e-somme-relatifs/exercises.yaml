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
  answer: |
    a. $-13$ ; b. $-6$ ; c. 7,5 ; d. 0.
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
  answer: |
    a. $-8$ ; b. 11 ; c. $-12$ ; d. 8.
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
  answer: |
    $-3 + 8 - 6 = -1$ : il arrive au niveau $-1$.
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
  answer: |
    a. $-13$ ; b. 0,4.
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
  answer: |
    Au col : 14,5 °C, contre 13 °C au lac et 13,5 °C en plaine.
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
  answer: |
    $a = -3$ ; $b = -9$ ; $c = -7$.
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
  answer: |
    a. $-27$ € ; b. 15 € ; c. $-69,5$ €.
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
  answer: |
    Ligne par ligne : 1, $-6$, $-1$ ; $-4$, $-2$, 0 ; $-3$, 2, $-5$.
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
  answer: |
    a. En $-3$ ; b. en $-50$, puis en 51.
  solution: |
    a. $(1 - 2) + (3 - 4) + (5 - 6) = -3$.
    b. Chaque paire de sauts la fait reculer de 1. Après 50 paires, elle est en $-50$.
    Le saut suivant la fait avancer de 101 : $-50 + 101 = 51$.
