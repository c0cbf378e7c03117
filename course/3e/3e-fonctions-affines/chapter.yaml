title: |
  Fonctions linéaires et affines
theme: functions
order: 11
tools: [equations, percentages, cross-multiplication]
essentials:
  - |
    Une **fonction affine** s'écrit $f(x) = ax + b$. Elle est représentée par une droite : deux points suffisent pour la tracer.
  - |
    Si $b = 0$, elle est **linéaire**, et sa droite passe par l'origine. C'est le seul cas de proportionnalité.
  - |
    Le nombre $b = f(0)$ est l'**ordonnée à l'origine** : il se lit sur l'axe vertical.
  - |
    Le nombre $a$ est le **coefficient directeur** : entre deux points de la droite, divise la variation des ordonnées par celle des abscisses. La droite monte si $a > 0$ et descend si $a < 0$.
  - |
    Pour **comparer deux tarifs**, résous $f(x) = g(x)$ : c'est là que les droites se coupent. Ailleurs, la plus basse donne le moins cher.
