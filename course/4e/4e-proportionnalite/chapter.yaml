title: |
  Proportionnalité et grandeurs composées
theme: measures
order: 7
tools: [cross-multiplication, percentages, units]
essentials:
  - |
    Dans un tableau de proportionnalité, les **produits en croix** sont égaux. Sur un graphique, les points sont **alignés avec l'origine**.
  - |
    **Pourcentage** : prendre $t\,\%$ d'une quantité, c'est la multiplier par $\frac{t}{100}$.
  - |
    L'**échelle** est la longueur sur la carte divisée par la longueur réelle, dans la même unité.
  - |
    Partager dans le **ratio** $2 : 3$, c'est faire 5 parts égales : 2 pour l'un, 3 pour l'autre.
  - |
    **Vitesse moyenne** : $v = \frac{d}{t}$, donc $d = v \times t$ et $t = \frac{d}{v}$. Un **débit** est un volume divisé par une durée.
  - |
    Pour écrire des minutes en heures, **divise par 60** : 1 h 45 min = 1,75 h. Des m/s aux km/h, **multiplie par 3,6**.
