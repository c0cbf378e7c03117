title: |
  Fonction exponentielle
theme: analysis
order: 13
tools: []
essentials:
  - |
    La **fonction exponentielle** est l'unique fonction $f$ dérivable sur $\R$ telle que $f' = f$ et $f(0) = 1$. On a $\e^0 = 1$ et $\e \approx 2,718$.
  - |
    Elle change les **sommes en produits** : pour tous réels $a$ et $b$, $\e^{a+b} = \e^a \times \e^b$, et non $\e^a + \e^b$.
  - |
    Comme pour les **puissances** : $\e^{-a} = \frac{1}{\e^a}$, $\e^{a-b} = \frac{\e^a}{\e^b}$ et, pour $n$ entier, $(\e^a)^n = \e^{na}$.
  - |
    $\e^x$ est **strictement positif**, même si $x$ est négatif. Pour étudier un signe, mets l'exponentielle en facteur.
  - |
    La fonction est **strictement croissante** : $\e^a = \e^b$ équivaut à $a = b$, et $\e^a < \e^b$ à $a < b$.
  - |
    La **dérivée** de $t \mapsto \e^{at}$ est $t \mapsto a\e^{at}$ : croissance si $a > 0$, décroissance si $a < 0$.
  - |
    La suite $(\e^{na})$ est **géométrique** de raison $\e^a$.
