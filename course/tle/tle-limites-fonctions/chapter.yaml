title: |
  Limites de fonctions
theme: analysis
order: 4
tools: []
essentials:
  - |
    Une limite finie $\ell$ en l'infini donne l'**asymptote horizontale** $y = \ell$. Une limite infinie en un réel $a$ donne l'**asymptote verticale** $x = a$.
  - |
    Quatre **formes indéterminées** : « $\infty - \infty$ », « $0 \times \infty$ », « $\frac{\infty}{\infty}$ » et « $\frac{0}{0}$ ». En l'infini, factorise par le **terme dominant**.
  - |
    Si seul le dénominateur tend vers 0, étudie son **signe** à gauche et à droite.
  - |
    L'**exponentielle** tend vers 0 en $-\infty$ et vers $+\infty$ en $+\infty$.
  - |
    **Croissances comparées**, pour tout entier $n \ge 1$ : $\frac{\e^x}{x^n}$ tend vers $+\infty$ en $+\infty$, et $x^n\e^x$ vers 0 en $-\infty$.
  - |
    **Comparaison** : si $f \le g$ et si $f$ tend vers $+\infty$, $g$ aussi. **Gendarmes** : encadrée par deux fonctions de même limite finie, une fonction a cette limite.
