title: Probabilités
theme: data_probability
order: 12
tools: [fractions]
essentials:
  - |
    Une probabilité est comprise **entre 0 et 1**. Si les issues sont **équiprobables**, c'est le nombre d'issues favorables divisé par le nombre total d'issues.
  - |
    **Évènement contraire** : $P(\overline{A}) = 1 - P(A)$. Le contraire de « au moins un » est « aucun ».
  - |
    Pour deux étapes, compte les chemins d'un **arbre** ou les cases d'un **tableau**. Pile-face et face-pile sont deux issues ; deux dés à six faces en donnent 36.
  - |
    **Sans remise**, l'objet déjà tiré manque au second tirage.
  - |
    Sur un très grand nombre d'essais, la **fréquence** se stabilise autour de la probabilité. Dix essais ne prouvent rien.
