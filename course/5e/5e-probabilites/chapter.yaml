title: Probabilités
theme: data_probability
order: 15
tools: [fractions]
essentials:
  - |
    Les résultats possibles d'une expérience aléatoire sont ses **issues**. Un **évènement** peut être réalisé par plusieurs issues.
  - |
    Une **probabilité** va de 0 (impossible) à 1 (certain). Celles de toutes les issues ont pour somme 1.
  - |
    Si les issues sont **équiprobables**, divise le nombre d'issues favorables par le nombre **total** d'issues. Compte les boules, pas les couleurs !
  - |
    La **fréquence** dit ce qui est arrivé. Sur un très grand nombre d'essais, elle est en général proche de la probabilité.
  - |
    Une pièce ou un dé n'a **pas de mémoire** : les lancers passés ne changent pas le suivant.
