- id: se-deplacer
  kind: diagram
  title: Additionner, c'est se déplacer
  body: |
    Sur une droite graduée, **ajouter un nombre positif** fait avancer vers la droite, et **ajouter un nombre négatif** fait reculer vers la gauche.
    $$2 + (-5) = -3$$
    On part de 2, on recule de 5, et on arrive à $-3$. Les parenthèses évitent d'écrire deux signes à la suite.
  figure: reculer
  tutor: |
    C'est un jeu de l'oie qui continue avant la case départ. Le premier nombre dit où est ton pion ; le second dit de combien il bouge, et dans quel sens.
- id: meme-signe
  kind: definition
  title: Deux nombres de même signe
  keywords: [addition de relatifs, nombres négatifs]
  body: |
    Pour additionner deux nombres de **même signe**, on garde ce signe et on **additionne les valeurs absolues**.
    $$-4 + (-2,5) = -6,5$$
  mood: warning
  tutor: |
    Perdre 4 billes, puis en perdre encore 2, ne t'en fait pas gagner 6 ! Une somme de nombres négatifs reste négative.
- id: signes-contraires
  kind: method
  title: Additionner deux nombres de signes contraires
  body: |
    Calculons $-8,5 + 3$.
  steps:
    - |
      Repère le nombre qui a la plus grande valeur absolue : il donne son **signe** au résultat. Ici, c'est $-8,5$.
    - |
      **Soustrais** la plus petite valeur absolue de la plus grande : $8,5 - 3 = 5,5$.
    - |
      Conclus : $-8,5 + 3 = -5,5$. Si les deux nombres sont opposés, leur somme est nulle : $-3 + 3 = 0$.
  mood: warning
  tutor: |
    C'est un tir à la corde : le plus fort gagne, mais seulement de la différence. Le signe moins n'appartient qu'au premier nombre : ne calcule pas $8,5 + 3$.
- id: soustraire
  kind: definition
  title: Soustraire, c'est ajouter l'opposé
  keywords: [soustraction de relatifs, moins moins]
  body: |
    **Soustraire un nombre revient à ajouter son opposé.** Le premier terme ne change pas.
    $$3 - 10 = 3 + (-10) = -7$$
    $$5 - (-2) = 5 + 2 = 7$$
    On peut vérifier comme pour toute soustraction : en ajoutant $-2$ à 7, on retrouve bien 5.
    La soustraction donne aussi un **terme manquant**. Que faut-il ajouter à 3 pour obtenir $-5$ ? C'est $-5 - 3 = -5 + (-3) = -8$.
  mood: warning
  tutor: |
    Dans une montgolfière, un sac de sable tire vers le bas. **Enlève** un sac : tu montes ! Retirer un nombre négatif fait donc augmenter.
- id: alleger
  kind: method
  title: Supprimer les parenthèses inutiles
  keywords: [simplifier l'écriture, écriture simplifiée]
  body: |
    Allégeons l'écriture de :
    $$A = (-6) + (+9) - (-4) - (+1)$$
  steps:
    - |
      Remplace chaque soustraction par l'addition de l'opposé.
      $$A = (-6) + (+9) + (+4) + (-1)$$
    - |
      Il n'y a plus que des additions. Écris les nombres à la suite, chacun avec son signe.
      $$A = -6 + 9 + 4 - 1$$
    - |
      Calcule de gauche à droite : $-6 + 9 = 3$, puis $3 + 4 = 7$, et enfin $7 - 1 = 6$. Donc $A = 6$.
  tutor: |
    Maintenant, ton calcul se lit comme un relevé de points : 6 perdus, 9 gagnés, 4 gagnés, 1 perdu.
- id: enchainer
  kind: example
  title: Calculer une longue somme
  keywords: [somme algébrique]
  body: |
    Calculons $B = 7,5 - 12 + 4 - 7,5 - 3 + 6$.
  steps:
    - |
      On peut déplacer les termes, **chacun avec le signe qui le précède**. Les opposés 7,5 et $-7,5$ s'annulent.
      $$B = -12 + 4 - 3 + 6$$
    - |
      On regroupe les positifs, puis les négatifs.
      $$B = 4 + 6 - 12 - 3 = 10 - 15$$
    - |
      On termine : $B = -5$.
    - |
      **Si des parenthèses contiennent un calcul**, on l'effectue d'abord.
      $$1 - (2 - 8) = 1 - (-6) = 7$$
  mood: thinking
  tutor: |
    Chaque nombre porte son signe comme un sac à dos. S'il change de place, il l'emporte avec lui.
- id: ecart
  kind: diagram
  title: L'écart entre deux nombres
  keywords: [distance entre deux points]
  body: |
    L'**écart** entre deux nombres est **le plus grand moins le plus petit**. C'est la distance entre leurs points sur une droite graduée : il est toujours positif.
    Entre $-4$ et 3, l'écart est :
    $$3 - (-4) = 3 + 4 = 7$$
  figure: traverser-zero
  tutor: |
    Fais escale à zéro : 4 pas pour y arriver, puis 3 pas pour finir. Si les deux nombres sont du même côté, il n'y a pas d'escale, et les distances à zéro se soustraient.
- id: variation
  kind: example
  title: Calculer une variation
  body: |
    À minuit, il fait $-2$ °C. À 6 h, il fait $-9$ °C. De combien la température a-t-elle varié ?
  steps:
    - |
      Une **variation** est la valeur **finale** moins la valeur **initiale**.
    - |
      On calcule : $-9 - (-2) = -9 + 2 = -7$.
    - |
      La variation est de $-7$ °C. Elle est négative : la température a baissé de 7 °C.
    - |
      **Pour retrouver le départ**, on soustrait la variation de la valeur finale. S'il fait $-1$ °C après une hausse de 5 °C, il faisait $-1 - 5 = -6$ °C.
  tutor: |
    L'écart dit seulement « de combien ». La variation dit aussi « dans quel sens », grâce à son signe. Avant de calculer, devine ce signe : ça monte ou ça descend ?
