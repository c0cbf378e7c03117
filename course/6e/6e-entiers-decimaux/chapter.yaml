title: |
  Nombres entiers et décimaux
theme: numbers
order: 1
tools: []
essentials:
  - |
    Un grand nombre se lit par **classes** de trois chiffres : milliards, millions, milliers, unités.
  - |
    Après la virgule viennent les **dixièmes**, les **centièmes**, puis les **millièmes**. Chaque rang vaut dix fois moins que son voisin de gauche.
  - |
    Dans 352, le **chiffre** des dizaines est 5, mais le **nombre** de dizaines est 35.
  - |
    Un **nombre décimal** peut s'écrire comme une fraction décimale.
    $$5,83 = \frac{583}{100} = 5 + \frac{83}{100}$$
  - |
    Pour **comparer**, regarde les parties entières, puis les dixièmes, puis les centièmes… Le plus long n'est pas toujours le plus grand : $3,14 < 3,5$.
  - |
    L'ordre **croissant** va du plus petit au plus grand.
  - |
    Pour **arrondir**, encadre au rang demandé, puis regarde le chiffre suivant : de 0 à 4, garde le plus petit nombre ; de 5 à 9, prends le plus grand.
