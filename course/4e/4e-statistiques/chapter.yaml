title: |
  Statistiques : moyenne et médiane
theme: data_probability
order: 11
tools: [mean-median, percentages]
essentials:
  - |
    La **fréquence** d'une valeur est son effectif divisé par l'effectif total. Elle est comprise entre 0 et 1.
  - |
    **Moyenne pondérée** : multiplie chaque valeur par son effectif, additionne, puis divise par l'**effectif total**.
  - |
    **Médiane** : **range** d'abord les données. Prends celle du milieu si l'effectif total est impair, la moyenne des deux du milieu s'il est pair.
  - |
    **Au moins la moitié** des données sont inférieures ou égales à la médiane, et au moins la moitié lui sont supérieures ou égales.
  - |
    Une **valeur extrême** déplace la moyenne, mais très peu la médiane.
  - |
    Dans un **diagramme circulaire**, l'angle d'un secteur est sa fréquence multipliée par 360°.
  - |
    Dans un **tableur**, une formule commence par `=`, et `B2:B5` désigne toutes les cellules de `B2` à `B5`.
