title: |
  Données et probabilités
theme: data_probability
order: 14
tools: []
essentials:
  - |
    L'**effectif** d'une réponse est le nombre de fois où elle apparaît. La somme des effectifs est l'**effectif total**.
  - |
    Devant des barres ou une courbe, lis les titres des axes et cherche **ce que vaut une graduation**.
  - |
    Dans un **diagramme circulaire**, le disque entier représente le total : un demi-disque vaut 50 %, un quart de disque 25 %.
  - |
    Une **probabilité** est un nombre compris entre 0 et 1. Elle vaut 0 pour un évènement **impossible** et 1 pour un évènement **certain**.
  - |
    Si toutes les issues ont **la même chance**, divise le nombre d'issues favorables par le nombre total d'issues : 3 chances sur 10, c'est $\frac{3}{10}$.
  - |
    Sur un très grand nombre d'essais, la proportion observée est en général proche de la probabilité. Mais une pièce ou un dé n'a **pas de mémoire**.
