- id: vocabulaire
  kind: definition
  title: Somme, différence et produit
  keywords: [termes, facteurs, parenthèses, calcul astucieux]
  body: |
    - Le résultat d'une addition est une **somme**. Dans $8 + 3 = 11$, les nombres 8 et 3 sont les **termes**.
    - Le résultat d'une soustraction est une **différence**. Dans $8 - 3 = 5$, les nombres 8 et 3 s'appellent aussi les termes.
    - Le résultat d'une multiplication est un **produit**. Dans $8 \times 3 = 24$, les nombres 8 et 3 sont les **facteurs**.
    Dans une somme ou dans un produit, on peut changer l'ordre des nombres et les regrouper. Ce n'est pas permis dans une différence.
    Un calcul **entre parenthèses** s'effectue en premier.
    $$4 \times 7 \times 25 = (4 \times 25) \times 7 = 100 \times 7 = 700$$
    « Le produit de 5 par la somme de 2 et 4 » s'écrit $5 \times (2 + 4)$. Il vaut $5 \times 6 = 30$.
  tutor: |
    Avant de calculer, je cherche les nombres qui vont bien ensemble. 4 et 25 sont de grands amis : multipliés, ils font 100. Le reste se fait de tête !
- id: additionner
  kind: method
  title: Additionner des nombres décimaux
  keywords: [poser une addition, retenue]
  body: |
    On ajoute les centièmes aux centièmes, les dixièmes aux dixièmes, les unités aux unités. Calculons $2,7 + 1,45$.
  figure: addition
  steps:
    - |
      Aligne les chiffres des unités. Les virgules se trouvent alors l'une sous l'autre.
    - |
      Complète avec des zéros si cela t'aide : $2,7 = 2,70$.
    - |
      Calcule de droite à gauche. Ici, 7 dixièmes et 4 dixièmes font 11 dixièmes : écris 1 dixième et retiens 1 unité.
    - |
      Place la virgule du résultat sous les autres : $2,7 + 1,45 = 4,15$.
  mood: warning
  tutor: |
    Tu trouves 3,52 ? Tu as ajouté 7 et 45, donc des dixièmes et des centièmes ! Pense à 2,70 € plus 1,45 € : cela dépasse 4 €.
- id: soustraire
  kind: example
  title: Soustraire des nombres décimaux
  keywords: [poser une soustraction, retenue]
  body: |
    Une bobine contient 15,2 m de fil. On en coupe 6,75 m. Quelle longueur reste-t-il ?
  steps:
    - |
      On calcule $15,2 - 6,75$. On aligne les unités et on écrit 15,20 pour avoir des centièmes sur les deux lignes.
    - |
      On ne peut pas enlever 5 centièmes à 0 centième. On ajoute 10 centièmes en haut et, pour garder le même écart, 1 dixième en bas : c'est la retenue. Alors $10 - 5 = 5$.
    - |
      On continue de la même façon. Pour les dixièmes, avec la retenue : $12 - (7 + 1) = 4$. Pour les unités : $15 - (6 + 1) = 8$.
      ![](soustraction)
    - |
      On vérifie par une addition : $8,45 + 6,75 = 15,2$. Il reste 8,45 m de fil.
  mood: warning
  tutor: |
    Une case vide en haut cache un zéro : écris-le ! Sinon, on a très envie de recopier le chiffre du bas sans faire la soustraction.
- id: fois-dix
  kind: diagram
  title: Multiplier par 10, 100 ou 1 000
  body: |
    Quand on multiplie un nombre par 10, chacun de ses chiffres prend une valeur 10 fois plus grande : il glisse d'**un rang vers la gauche**. Les dixièmes deviennent des unités, les unités deviennent des dizaines.
    Par 100, les chiffres glissent de **deux rangs**. Par 1 000, ils glissent de **trois rangs**. On écrit des zéros aux rangs restés vides, jusqu'aux unités.
    $$4,3 \times 10 = 43$$
    $$4,3 \times 100 = 430$$
    $$4,3 \times 1000 = 4300$$
  figure: glisse-gauche
  mood: warning
  tutor: |
    « J'ajoute un zéro » ne marche pas avec une virgule : 4,30, c'est toujours 4,3 ! Dix cahiers à 4,30 € coûtent 43 €.
- id: fois-un-dixieme
  kind: diagram
  title: Multiplier par 0,1, par 0,01 ou par 0,001
  body: |
    Le nombre 0,1 est un dixième. Multiplier un nombre par 0,1, c'est en prendre un dixième, donc le **diviser par 10** : chaque chiffre glisse d'**un rang vers la droite**.
    De même, multiplier par 0,01 revient à diviser par 100, et multiplier par 0,001 revient à diviser par 1 000.
    $$52 \times 0,1 = 5,2$$
    $$52 \times 0,01 = 0,52$$
    $$52 \times 0,001 = 0,052$$
  figure: glisse-droite
  tutor: |
    Suis des yeux le chiffre des unités. Avec un dixième, il va aux dixièmes. Avec un centième, il va aux centièmes. Les autres chiffres le suivent en file indienne.
- id: multiplier
  kind: method
  title: Multiplier deux nombres décimaux
  keywords: [poser une multiplication, multiplication à virgule]
  body: |
    Calculons $3,26 \times 2,4$. On se ramène à un produit de nombres entiers : il est inutile d'aligner les virgules.
  figure: multiplication
  steps:
    - |
      Effectue la multiplication sans tenir compte des virgules : $326 \times 24 = 7824$.
    - |
      Compte les chiffres après la virgule dans les deux facteurs : 2 dans 3,26 et 1 dans 2,4, soit 3 en tout.
    - |
      Place la virgule pour avoir autant de chiffres après elle dans le résultat. Ici, il en faut 3, car des centièmes multipliés par des dixièmes donnent des millièmes.
      $$3,26 \times 2,4 = 7,824$$
    - |
      S'il manque des chiffres, écris des zéros à gauche : $0,2 \times 0,04 = 0,008$. Si le résultat finit par un zéro, ne l'enlève qu'après avoir placé la virgule : $1,5 \times 0,4 = 0,60 = 0,6$.
  tutor: |
    Je range les virgules dans ma poche et je calcule tranquillement. J'avais rendu un facteur 100 fois plus grand, et l'autre 10 fois. Je rends donc mon résultat 1 000 fois plus petit.
- id: produit-plus-petit
  kind: diagram
  title: Un produit peut être plus petit
  body: |
    Un kilogramme de cerises coûte 8 €. Pour trouver un prix, on multiplie toujours 8 par la masse en kilogrammes.
    - Pour 1,5 kg, on paie plus de 8 € : $8 \times 1,5 = 12$.
    - Pour 0,5 kg, on paie moins de 8 € : $8 \times 0,5 = 4$.
    Prenons un nombre autre que 0. Si on le multiplie par un nombre **supérieur à 1**, il augmente. Si on le multiplie par un nombre **inférieur à 1**, il diminue.
  figure: cerises
  mood: warning
  tutor: |
    Multiplier n'agrandit pas toujours ! « 0,5 fois », c'est une demi-fois : tu ne prends que la moitié.
- id: ordre-de-grandeur
  kind: method
  title: Contrôler avec un ordre de grandeur
  keywords: [estimation]
  body: |
    Un **ordre de grandeur** d'un résultat est un nombre proche de ce résultat, que l'on trouve de tête. Léon a écrit $\false 19,7 \times 5,2 = 1024,4$. Est-ce possible ?
  steps:
    - |
      Remplace chaque nombre par un nombre proche et simple : 19,7 est proche de 20, et 5,2 est proche de 5.
    - |
      Calcule de tête : $20 \times 5 = 100$.
    - |
      Compare et rédige : « Le produit doit être proche de 100, donc 1 024,4 est faux. »
    - |
      Reprends le calcul. Ici, la virgule était mal placée : $19,7 \times 5,2 = 102,44$.
  mood: thinking
  tutor: |
    C'est mon détecteur de grosses erreurs ! Il sonne quand une virgule s'est égarée. Mais il ne voit pas une petite retenue oubliée : relis quand même ton calcul.
- id: probleme
  kind: example
  title: Choisir les opérations d'un problème
  body: |
    On **additionne** pour réunir des quantités. On **soustrait** pour trouver un reste ou un écart. On **multiplie** quand une quantité se répète, ou pour trouver un prix à partir du prix d'un kilogramme, d'un litre ou d'un mètre.
    Inès achète 3 stylos à 1,80 € l'un et un classeur à 4,25 €. Elle paie avec un billet de 20 €. Combien lui rend-on ?
  figure: monnaie
  steps:
    - |
      Le même prix se répète 3 fois : $3 \times 1,80 = 5,40$. Les stylos coûtent 5,40 €.
    - |
      On réunit les achats : $5,40 + 4,25 = 9,65$. Inès dépense 9,65 €.
    - |
      On cherche ce qui reste du billet : $20 - 9,65 = 10,35$. On lui rend 10,35 €.
    - |
      On peut écrire les deux dernières étapes en un seul calcul. Les **parenthèses** entourent ce que l'on calcule d'abord.
      $$20 - (5,40 + 4,25) = 20 - 9,65 = 10,35$$
  mood: thinking
  tutor: |
    Les parenthèses sont comme un panier. J'y mets tous les achats, je calcule le prix du panier, et seulement après, je sors mon billet.
