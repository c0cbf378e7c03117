title: Pourcentages, ratios et grandeurs composées
theme: measures
order: 8
tools: [percentages, cross-multiplication, units]
essentials:
  - |
    **Augmenter** de $t$ %, c'est multiplier par $1 + \frac{t}{100}$ ; **diminuer**, par $1 - \frac{t}{100}$. Pour une hausse de 5 %, c'est 1,05, et non 1,5.
  - |
    Ce **coefficient multiplicateur** est la valeur d'arrivée divisée par celle de départ. Pour revenir au départ, divise par le coefficient.
  - |
    Partager dans le **ratio** 2 : 3, c'est faire 5 parts égales. Cherche d'abord ce que vaut une part.
  - |
    La **vitesse moyenne** est $v = \frac{d}{t}$. Le **débit** est le volume divisé par la durée ; la **masse volumique**, la masse divisée par le volume.
  - |
    **Accorde les unités** avant de calculer. Des km/h aux m/s, divise par 3,6.
