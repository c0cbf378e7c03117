title: Additionner et soustraire des relatifs
theme: numbers
order: 8
tools: []
essentials:
  - |
    Somme de deux nombres de **même signe** : garde ce signe et additionne les valeurs absolues.
    $$-4 + (-2,5) = -6,5$$
  - |
    Avec des **signes contraires** : prends le signe du nombre le plus loin de zéro, et fais la différence des valeurs absolues.
    $$-8,5 + 3 = -5,5$$
  - |
    **Soustraire, c'est ajouter l'opposé.**
    $$5 - (-2) = 5 + 2 = 7$$
  - |
    Dans une longue somme, chaque terme se déplace **avec son signe**. Deux opposés s'annulent.
  - |
    Un **écart** est le plus grand moins le plus petit. Une **variation** est la valeur finale moins la valeur initiale : elle peut être négative.
