title: |
  Probabilités
theme: data_probability
order: 13
tools: [fractions, percentages]
essentials:
  - |
    Les **issues** sont les résultats possibles d'une expérience aléatoire. La somme de leurs probabilités vaut **1**.
  - |
    Une probabilité est comprise **entre 0 et 1** : 0 pour un évènement impossible, 1 pour un évènement certain.
  - |
    S'il y a **équiprobabilité**, divise le nombre d'issues favorables par le nombre total d'issues. Sinon, additionne les probabilités des issues favorables.
  - |
    Pour l'**évènement contraire** : $P(\overline{A}) = 1 - P(A)$. Le contraire de « plus de 4 » est « 4 ou moins ».
  - |
    Pour choisir entre deux jeux, compare les **proportions**, pas les nombres de boules gagnantes.
  - |
    Sur un très grand nombre d'essais, la **fréquence** d'un évènement tend à se stabiliser autour de sa probabilité.
