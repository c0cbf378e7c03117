title: Proportionnalité et pourcentages
theme: measures
order: 11
tools: [percentages, units]
essentials:
  - |
    Deux grandeurs sont **proportionnelles** si on passe de l'une à l'autre en multipliant toujours par le même nombre, le **coefficient**.
  - |
    Dans un tableau, vérifie **toutes les colonnes**. Sur un graphique, les points doivent être **alignés avec l'origine**.
  - |
    La **vitesse moyenne** est la distance divisée par la durée. Attention : 2 h 30 min font 2,5 h.
  - |
    L'**échelle** est la longueur sur le plan divisée par la longueur réelle, **dans la même unité**.
  - |
    **Prendre 70 %**, c'est multiplier par 0,7. Une remise se retire ensuite du prix de départ.
  - |
    Une **proportion** est la partie divisée par le tout : $\frac{15}{25} = 60\%$.
