title: |
  Addition, soustraction et multiplication
theme: numbers
order: 3
tools: []
essentials:
  - |
    Une addition donne une **somme**, une soustraction une **différence**, une multiplication un **produit**. Un calcul **entre parenthèses** se fait en premier.
  - |
    Pour additionner ou soustraire, **aligne les virgules** et complète avec des zéros.
  - |
    Multiplier par **10, 100 ou 1 000** fait glisser les chiffres de 1, 2 ou 3 rangs vers la gauche. Par **0,1**, par **0,01** ou par **0,001**, ils glissent vers la droite.
  - |
    Pour **multiplier deux décimaux**, calcule sans les virgules. Mets ensuite autant de chiffres après la virgule que dans les deux facteurs réunis : $0,2 \times 0,04 = 0,008$.
  - |
    Multiplier **n'agrandit pas toujours** : $8 \times 0,5 = 4$.
  - |
    Contrôle ton résultat de tête avec un **ordre de grandeur**.
