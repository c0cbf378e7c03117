- id: en-l-infini
  kind: diagram
  title: Limite en l'infini et asymptote horizontale
  body: |
    Soit $f$ une fonction définie sur un intervalle $]a ; +\infty[$.
    - $f$ a pour limite $+\infty$ en $+\infty$ si tout intervalle $]A ; +\infty[$ contient toutes les valeurs $f(x)$ pour $x$ assez grand.
    - $f$ a pour limite le réel $\ell$ en $+\infty$ si tout intervalle ouvert contenant $\ell$ contient toutes les valeurs $f(x)$ pour $x$ assez grand.
    Dans ce second cas, on écrit :
    $$\lim_{x \to +\infty} f(x) = \ell$$
    La droite d'équation $y = \ell$ est alors **asymptote horizontale** à la courbe en $+\infty$.
    Par exemple, $x$ affiches coûtent 2 € pièce, plus 50 € de maquette. Le prix par affiche, $\frac{2x + 50}{x} = 2 + \frac{50}{x}$, tend vers 2 en $+\infty$.
    On définit de même une limite égale à $-\infty$, et les limites en $-\infty$.
  figure: asymptote-horizontale
  tutor: |
    Suis la courbe très loin vers la droite : elle finit par se confondre, à l'œil, avec son asymptote. Rien ne lui interdit de la traverser en chemin, comme ici.
- id: en-un-reel
  kind: diagram
  title: Limite en un réel et asymptote verticale
  keywords: [limite à gauche, limite à droite, valeur interdite]
  body: |
    $f$ a pour limite $+\infty$ en un réel $a$ si tout intervalle $]A ; +\infty[$ contient toutes les valeurs $f(x)$ pour $x$ assez proche de $a$. On définit de même une limite égale à $-\infty$, ou à un réel.
    On distingue souvent la limite **à droite** (pour $x > a$, on note $x \to a^+$) et la limite **à gauche** (pour $x < a$, on note $x \to a^-$).
    Si l'une de ces limites est infinie, la droite d'équation $x = a$ est **asymptote verticale** à la courbe. Pour $f(x) = \frac{1}{x - 2}$ :
    $$\lim_{x \to 2^-} f(x) = -\infty$$
    $$\lim_{x \to 2^+} f(x) = +\infty$$
  figure: asymptote-verticale
  mood: warning
  tutor: |
    Pour ne pas échanger les deux asymptotes, repère qui reste fini. Si c'est $x$, l'équation est $x = a$ : une verticale. Si c'est $f(x)$, l'équation est $y = \ell$ : une horizontale.
- id: reference
  kind: definition
  title: Les limites de référence
  keywords: [limites usuelles]
  body: |
    Dans ce tableau, $n$ est un entier supérieur ou égal à 1. Les limites de l'exponentielle en l'infini sont démontrées plus loin ; les autres résultats sont admis.
    | $f(x)$ | en $-\infty$ | en $+\infty$ |
    | $x^n$, $n$ pair | $+\infty$ | $+\infty$ |
    | $x^n$, $n$ impair | $-\infty$ | $+\infty$ |
    | $\frac{1}{x^n}$ | $0$ | $0$ |
    | $\sqrt{x}$ | non définie | $+\infty$ |
    | $\e^x$ | $0$ | $+\infty$ |
    **En 0.** $\frac{1}{x^n}$ tend vers $+\infty$ à droite. À gauche, il tend vers $+\infty$ si $n$ est pair, et vers $-\infty$ si $n$ est impair.
    **En un réel** $a$ **où elle est définie**, une fonction polynôme, un quotient de polynômes, la racine carrée ou l'exponentielle a pour limite $f(a)$.
  tutor: |
    Inutile de réciter ce tableau : dessine la parabole, le cube, l'hyperbole et l'exponentielle. Chaque limite se lit au bout d'une branche.
- id: operations
  kind: definition
  title: Opérations et composition
  keywords: [formes indéterminées, FI, limite d'une composée]
  body: |
    Les règles de cette section sont admises. Pour la somme, le produit et le quotient, ce sont celles des suites. Avec $\ell$ réel :
    - une limite $\ell$ ajoutée à une limite infinie donne cette limite infinie ;
    - une limite non nulle multipliée par une limite infinie donne une limite infinie, selon la règle des signes ;
    - une limite $\ell$ divisée par une limite infinie donne 0.
    Il y a quatre **formes indéterminées** : « $\infty - \infty$ », « $0 \times \infty$ », « $\frac{\infty}{\infty}$ » et « $\frac{0}{0}$ ». Ces écritures ne sont pas des calculs.
    **Enchaîner deux limites.** Si $u(x)$ tend vers $b$ quand $x$ tend vers $a$, et si $g(X)$ tend vers $c$ quand $X$ tend vers $b$, alors $g(u(x))$ tend vers $c$ quand $x$ tend vers $a$. On parle de **composition**.
    Ainsi, quand $x$ tend vers $+\infty$, $X = 1 - 3x$ tend vers $-\infty$, donc $\e^{1 - 3x}$ tend vers 0.
  mood: thinking
  tutor: |
    Travaille de l'intérieur vers l'extérieur. Demande-toi d'abord où va l'exposant, puis ce que fait l'exponentielle à cet endroit-là.
- id: terme-dominant
  kind: method
  title: Factoriser par le terme dominant
  keywords: [lever une indétermination, plus haut degré, fonction rationnelle]
  body: |
    Cherchons la limite en $-\infty$ de $f(x) = \frac{2x^3 - x}{x^2 + 5}$.
  steps:
    - |
      **Repère les termes dominants.** En l'infini, ce sont ceux de plus haut degré : $2x^3$ et $x^2$.
    - |
      **Factorise, puis simplifie.** Pour $x \ne 0$ :
      $$f(x) = \frac{x^3\left(2 - \frac{1}{x^2}\right)}{x^2\left(1 + \frac{5}{x^2}\right)} = x \times \frac{2 - \frac{1}{x^2}}{1 + \frac{5}{x^2}}$$
    - |
      **Donne la limite de chaque facteur.** En $-\infty$, $x$ tend vers $-\infty$ et la fraction tend vers 2.
    - |
      **Conclus.** « Par produit, $f(x)$ tend vers $-\infty$ quand $x$ tend vers $-\infty$. »
    - |
      **Sous une racine**, factorise aussi, sachant que $\sqrt{x^2} = -x$ pour $x < 0$. Ce quotient tend ainsi vers $-2$ en $-\infty$ :
      $$\frac{\sqrt{4x^2 + 1}}{x} = -\sqrt{4 + \frac{1}{x^2}}$$
  mood: warning
  tutor: |
    L'infini sur l'infini ne fait pas 1. Regarde $\frac{x^2}{x}$, $\frac{x}{x^2}$ et $\frac{7x}{x}$ en $+\infty$ : même forme, mais les limites sont $+\infty$, 0 et 7.
- id: denominateur-nul
  kind: method
  title: Quand le dénominateur tend vers zéro
  body: |
    Étudions les limites en 3 de $f(x) = \frac{x + 1}{6 - 2x}$.
  steps:
    - |
      **Cherche les deux limites.** Le numérateur tend vers 4 et le dénominateur vers 0.
    - |
      **Étudie le signe du dénominateur.** $6 - 2x$ est strictement positif pour $x < 3$, et strictement négatif pour $x > 3$.
    - |
      **Applique la règle des signes, de chaque côté.** Par quotient :
      $$\lim_{x \to 3^-} f(x) = +\infty$$
      $$\lim_{x \to 3^+} f(x) = -\infty$$
    - |
      **Interprète.** « La droite d'équation $x = 3$ est asymptote verticale à la courbe de $f$. »
  mood: warning
  tutor: |
    « À droite » ne veut pas dire « positif ». En 3,01, ce dénominateur vaut $-0,02$. Sans son signe, tu joues la limite à pile ou face.
- id: zero-sur-zero
  kind: example
  title: Une valeur interdite sans asymptote
  keywords: [zéro sur zéro, forme indéterminée]
  body: |
    Quelle est la limite en 2 de $f(x) = \frac{x^2 + x - 6}{x - 2}$ ?
  steps:
    - |
      Le numérateur et le dénominateur tendent vers 0 : la forme est indéterminée.
    - |
      Puisque 2 est racine du numérateur, on le factorise : $x^2 + x - 6 = (x - 2)(x + 3)$.
    - |
      Pour $x \ne 2$, on a donc $f(x) = x + 3$, qui tend vers 5 quand $x$ tend vers 2.
    - |
      La limite est finie. La courbe est une droite privée d'un point, sans asymptote verticale.
  mood: thinking
  tutor: |
    Les termes de plus haut degré ne dominent qu'en l'infini. Près d'un réel, cherche plutôt le facteur qui s'annule à la fois en haut et en bas.
- id: comparaison
  kind: definition
  title: Comparer et encadrer
  keywords: [théorème des gendarmes, théorème de comparaison, théorème d'encadrement]
  body: |
    Ces deux théorèmes, admis, sont énoncés en $+\infty$, pour des inégalités vraies dès que $x$ est assez grand. Ils valent aussi en $-\infty$ et en un réel.
    **Comparaison.** On suppose $f(x) \le g(x)$. Si $f$ tend vers $+\infty$, alors $g$ aussi. Si $g$ tend vers $-\infty$, alors $f$ aussi.
    **Gendarmes.** Si $g(x) \le f(x) \le h(x)$, et si $g$ et $h$ tendent vers un même réel $\ell$, alors $f$ tend vers $\ell$.
    **Exemple.** Pour $x > 0$, $3 + \frac{4\cos x}{x}$ est compris entre $3 - \frac{4}{x}$ et $3 + \frac{4}{x}$. Il tend donc vers 3 en $+\infty$.
    **Limites de l'exponentielle.** La fonction $x \mapsto \e^x - x$ a pour dérivée $\e^x - 1$, donc son minimum est 1, atteint en 0. Ainsi $\e^x > x$ pour tout réel $x$, et $\e^x$ tend vers $+\infty$ en $+\infty$. Comme $\e^x = \frac{1}{\e^{-x}}$, il tend vers 0 en $-\infty$.
  figure: gendarmes
  tutor: |
    La courbe peut s'agiter tant qu'elle veut : elle est prise dans un entonnoir. Tu n'as besoin de connaître que les deux bords.
- id: croissances-comparees
  kind: definition
  title: Les croissances comparées
  body: |
    **Théorème.** Pour tout entier $n \ge 1$ :
    $$\lim_{x \to +\infty} \frac{\e^x}{x^n} = +\infty$$
    $$\lim_{x \to -\infty} x^n \e^x = 0$$
    Par passage à l'inverse, $x^n \e^{-x}$ tend vers 0 en $+\infty$.
    **Démonstration de la première limite.** Soit $x > 0$. On applique $\e^t > t$ au réel $t = \frac{x}{n + 1}$, puis on élève ces nombres positifs à la puissance $n + 1$ :
    $$\e^x > \frac{x^{n+1}}{(n + 1)^{n+1}}$$
    En divisant par $x^n$, on voit que $\frac{\e^x}{x^n}$ dépasse $\frac{x}{(n + 1)^{n+1}}$, qui tend vers $+\infty$. On conclut par comparaison. La seconde limite s'en déduit en posant $X = -x$.
    **Exemple.** Pour $x > 0$, $\e^x - x^3 = x^3\left(\frac{\e^x}{x^3} - 1\right)$. Par croissances comparées, puis par produit, cette différence tend vers $+\infty$ en $+\infty$.
    En $-\infty$, on développe : $(x + 7)\e^x = x\e^x + 7\e^x$ est une somme de deux termes qui tendent vers 0.
  figure: course
  tutor: |
    Une puissance peut mener un moment, mais l'exponentielle gagne toujours la course. N'invoque ce théorème que face à une forme indéterminée : ailleurs, les opérations suffisent.
- id: asymptotes
  kind: example
  title: Trouver toutes les asymptotes
  body: |
    La fonction $f$ est définie pour $x \ne 0$ par $f(x) = \frac{2\e^x + 1}{\e^x - 1}$. Cherchons les asymptotes de sa courbe.
  steps:
    - |
      **En** $-\infty$, $\e^x$ tend vers 0, donc $f(x)$ tend vers $-1$. La droite d'équation $y = -1$ est asymptote en $-\infty$.
    - |
      **En** $+\infty$, la forme est indéterminée. On simplifie par le terme dominant $\e^x$ :
      $$f(x) = \frac{2 + \e^{-x}}{1 - \e^{-x}}$$
      La limite est 2. La droite d'équation $y = 2$ est asymptote en $+\infty$.
    - |
      **En 0**, le numérateur tend vers 3 et $\e^x - 1$ tend vers 0, avec le signe de $x$. La limite est $-\infty$ à gauche et $+\infty$ à droite. L'axe des ordonnées est asymptote verticale.
    - |
      **Position.** $f(x) - 2 = \frac{3}{\e^x - 1}$ est positif pour $x > 0$ : la courbe y est au-dessus de la droite d'équation $y = 2$.
      ![](etude-complete)
  tutor: |
    Écris l'ensemble de définition avec des intervalles : $]-\infty ; 0[$ et $]0 ; +\infty[$. Quatre crochets ouverts, quatre limites à chercher. Tu n'en oublieras aucune.
