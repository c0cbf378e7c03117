title: |
  Développer et factoriser
theme: algebra
order: 4
tools: []
essentials:
  - |
    **Développer** transforme un produit en somme. **Factoriser** fait l'inverse : cherche d'abord un facteur commun.
    $$ka + kb = k(a + b)$$
  - |
    Un **signe moins** devant une parenthèse change le signe de chaque terme : $-(x - 4) = -x + 4$.
  - |
    La **double distributivité** donne quatre produits : $(a + b)(c + d) = ac + ad + bc + bd$.
  - |
    L'**identité remarquable** sert dans les deux sens.
    $$(a - b)(a + b) = a^2 - b^2$$
  - |
    Gare aux **carrés** : $(3x)^2 = 9x^2$, et $(x + 5)^2$ se développe comme $(x + 5)(x + 5)$.
  - |
    Un résultat général se **prouve** avec une lettre. Pour $n$ entier, $2n$ est pair et $2n + 1$ est impair.
