title: |
  Fonctions affines et tableaux de signes
theme: functions
order: 10
tools: [equations]
essentials:
  - |
    Une fonction **affine** s'écrit $f(x) = mx + p$, avec $p = f(0)$. Pour $a \ne b$ :
    $$m = \frac{f(b) - f(a)}{b - a}$$
  - |
    Elle est strictement **croissante** si $m > 0$, strictement **décroissante** si $m < 0$, constante si $m = 0$.
  - |
    Si $m \ne 0$, elle s'annule en $-\frac{p}{m}$ et a **le signe de $m$ à droite** de cette valeur.
  - |
    Pour le signe d'un **produit** ou d'un **quotient** : une ligne par facteur, puis la règle des signes dans chaque colonne.
  - |
    Une valeur qui annule le dénominateur est **interdite** : double barre et crochet ouvert.
  - |
    Pour une inéquation, **compare à 0** et factorise. Ne multiplie pas par une expression dont tu ignores le signe.
