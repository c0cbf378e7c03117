title: Statistiques
theme: data_probability
order: 9
tools: [mean-median, percentages]
essentials:
  - |
    Une **fréquence** est un effectif divisé par l'effectif total.
  - |
    **Moyenne** : multiplie chaque valeur par son effectif, additionne, puis divise par l'effectif total. Pour réunir deux groupes, repasse par leurs sommes.
  - |
    **Médiane** : dans la série rangée, c'est la valeur du milieu, ou la moyenne des deux du milieu. Au moins la moitié des valeurs lui sont inférieures ou égales, et au moins la moitié supérieures ou égales.
  - |
    Avec un tableau ou des barres, **cumule les effectifs** pour la trouver. Donne la valeur, pas son rang.
  - |
    L'**étendue** est la plus grande valeur moins la plus petite. Elle mesure la dispersion.
