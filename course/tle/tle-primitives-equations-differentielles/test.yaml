calculator: true
questions:
  - id: forme-puissance
    section: composees
    points: 1.5
    prompt: |
      Quelle expression définit une primitive sur $\R$ de $f(x) = \frac{x + 1}{(x^2 + 2x + 3)^2}$ ?
    right: $-\frac{1}{2(x^2 + 2x + 3)}$
    wrong:
      - choice: $-\frac{1}{x^2 + 2x + 3}$
        mistake: |
          Le numérateur de $f$ n'est que la moitié de $u'(x) = 2x + 2$ : il manque un facteur $\frac{1}{2}$.
      - choice: $\frac{1}{2(x^2 + 2x + 3)}$
        mistake: |
          Tu as perdu le signe moins : une primitive de $\frac{u'}{u^2}$ est $-\frac{1}{u}$.
      - choice: $\frac{1}{2}\ln(x^2 + 2x + 3)$
        mistake: |
          Tu as cru reconnaître $\frac{u'}{u}$. Ici, le dénominateur est au carré.
    explanation: |
      Avec $u(x) = x^2 + 2x + 3$, qui ne s'annule pas, $f = \frac{1}{2} \times \frac{u'}{u^2}$. Une primitive est $-\frac{1}{2u}$.
    check:
      test: X'(x) = \frac{x + 1}{(x^2 + 2x + 3)^2}
  - id: valeur-primitive
    section: composees
    points: 2
    prompt: |
      Sur $]0 ; +\infty[$, $F$ est la primitive de $f(x) = \frac{4\ln x}{x}$ telle que $F(\e) = 5$. Que vaut $F(\e^3)$ ?
    right: $21$
    wrong:
      - choice: $23$
        mistake: |
          Tu as pris 5 pour constante, alors que $2(\ln \e)^2$ vaut déjà 2.
      - choice: $37$
        mistake: |
          Une primitive de $u'u$ est $\frac{u^2}{2}$ : tu as oublié de diviser par 2.
      - choice: $13$
        mistake: |
          Tu as confondu $(\ln x)^2$ et $\ln(x^2)$, ce qui donne à tort $4\ln x + 1$.
    explanation: |
      $f = 4u'u$ avec $u = \ln$, donc $F(x) = 2(\ln x)^2 + C$. Comme $F(\e) = 2 + C = 5$, on a $C = 3$. Alors $F(\e^3) = 2 \times 9 + 3 = 21$.
    check: 5 + \int_{\e}^{\e^3} \frac{4\ln(x)}{x} dx
  - id: coefficients-primitive
    section: identifier
    points: 2
    prompt: |
      La fonction $F : x \mapsto (ax + b)\e^{2x}$ est une primitive de $f : x \mapsto (6x + 7)\e^{2x}$ sur $\R$. Que vaut le couple $(a ; b)$ ?
    right: $(3 ; 2)$
    wrong:
      - choice: $(3 ; 3,5)$
        mistake: |
          Tu as seulement divisé par 2, comme si $6x + 7$ était constant. La dérivée du produit contient aussi $a\e^{2x}$.
      - choice: $(6 ; 1)$
        mistake: |
          En dérivant $\e^{2x}$, tu as oublié le facteur 2.
      - choice: $(12 ; 20)$
        mistake: |
          Ce sont les coefficients de $f'$. C'est $F$ qu'il faut dériver.
    explanation: |
      $F'(x) = (2ax + a + 2b)\e^{2x}$. On identifie : $2a = 6$ et $a + 2b = 7$. Donc $a = 3$ et $b = 2$.
    check:
      test: X_1\e^{2x} + 2(X_1 x + X_2)\e^{2x} = (6x + 7)\e^{2x}
  - id: lire-equation
    section: affine
    points: 2
    prompt: |
      Voici la courbe d'une solution $f$ d'une équation $y' = ay + b$, son asymptote horizontale et sa tangente en $A(0 ; 1)$, qui passe par $B(1 ; 5)$.
      Que vaut le couple $(a ; b)$ ?
    figure: lire-equation
    right: $(-2 ; 6)$
    wrong:
      - choice: $(1 ; 3)$
        mistake: |
          Tu as posé $\frac{b}{a} = 3$. La limite est $-\frac{b}{a}$, et une asymptote en $+\infty$ impose ici $a < 0$.
      - choice: $(4 ; 3)$
        mistake: |
          Tu as recopié la pente et la hauteur de l'asymptote. Il faut reporter ces lectures dans l'équation.
      - choice: $(-2,5 ; 7,5)$
        mistake: |
          Tu as pris l'ordonnée de $B$ pour la pente de la tangente, qui vaut $5 - 1 = 4$.
    explanation: |
      L'asymptote $y = 3$ donne la solution constante : $3a + b = 0$. En 0, l'équation s'écrit $f'(0) = af(0) + b$, soit $4 = a + b$. Par différence, $2a = -4$ : $a = -2$ et $b = 6$.
    check:
      test: 3X_1 + X_2 = 0 \land \frac{5 - 1}{1 - 0} = X_1 + X_2
  - id: condition-ailleurs
    section: condition-initiale
    points: 1.5
    prompt: |
      La fonction $f$ est la solution de $3y' - 6y = 18$ telle que $f(\ln 2) = 5$. Que vaut $f(0)$ ?
    right: $-1$
    wrong:
      - choice: $3,5$
        mistake: |
          Tu as pris 3 pour solution constante. L'équation $0 = 2k + 6$ donne $k = -3$.
      - choice: $1$
        mistake: |
          Tu as remplacé $\e^{2\ln 2}$ par 2, alors qu'il vaut $2^2 = 4$.
      - choice: $2$
        mistake: |
          C'est la constante $C$. Pour obtenir $f(0)$, il faut lui ajouter $-3$.
    explanation: |
      L'équation s'écrit $y' = 2y + 6$, donc $f(x) = C\e^{2x} - 3$. Comme $\e^{2\ln 2} = 4$, on a $4C - 3 = 5$, soit $C = 2$. Ainsi $f(0) = 2 - 3 = -1$.
    check:
      test: (X + \frac{18}{6})\e^{\frac{6}{3}\ln(2)} - \frac{18}{6} = 5
  - id: ventilation
    section: refroidissement
    points: 2.5
    prompt: |
      On ventile une salle de classe. Le taux de dioxyde de carbone $f(t)$, en ppm (parties par million) au bout de $t$ minutes, vérifie $y' + 0,05y = 21$ et $f(0) = 1800$.
      Au bout de combien de temps atteint-il 800 ppm ? Arrondis à la minute.
    right: 26 min
    wrong:
      - choice: 12 min
        mistake: |
          Tu as pris $-420$ pour solution constante. Un taux ne peut pas tendre vers un nombre négatif.
      - choice: 31 min
        mistake: |
          Tu as pris $C = 1800$, au lieu de résoudre $C + 420 = 1800$.
      - choice: 16 min
        mistake: |
          Tu as résolu $y' = -0,05y$, en oubliant le second membre 21.
    explanation: |
      La solution constante est $\frac{21}{0,05} = 420$, donc $f(t) = 1380\e^{-0,05t} + 420$. L'équation $f(t) = 800$ donne $\e^{-0,05t} = \frac{380}{1380}$, puis $t = 20\ln\left(\frac{1380}{380}\right) \approx 25,8$.
    check:
      python: |
        t, y = 0, 1800
        while y > 800:
            t, y = t + 0.001, y + 0.001 * (21 - 0.05 * y)
        print(round(t))
  - id: particuliere-affine
    section: second-membre
    points: 2
    prompt: |
      L'équation $y' - 3y = 6x + 1$ admet une solution affine. Laquelle ?
    right: $-2x - 1$
    wrong:
      - choice: $-2x - \frac{1}{3}$
        mistake: |
          Tu as remplacé $y'$ par 0. La dérivée de $mx + p$ est $m$.
      - choice: $2x - \frac{1}{3}$
        mistake: |
          Tu as changé le signe devant $3y$ : ta fonction est solution de $y' + 3y = 6x + 1$.
      - choice: $-2x + 1$
        mistake: |
          Tu as perdu un signe en calculant $p$. De $-2 - 3p = 1$, on tire $-3p = 3$, donc $p = -1$.
    explanation: |
      Avec $y = mx + p$, le membre de gauche vaut $-3mx + m - 3p$. On identifie : $-3m = 6$ et $m - 3p = 1$. Donc $m = -2$ et $p = -1$.
    check:
      test: X'(x) - 3X(x) = 6x + 1
  - id: tangente-horizontale
    section: second-membre
    points: 2.5
    prompt: |
      La fonction $p : x \mapsto 6x\e^{-2x}$ est une solution de l'équation $y' + 2y = 6\e^{-2x}$.
      Quelle solution a une courbe dont la tangente au point d'abscisse 0 est horizontale ?
    right: $(6x + 3)\e^{-2x}$
    wrong:
      - choice: $6x\e^{-2x}$
        mistake: |
          Tu as imposé $f(0) = 0$. Une tangente horizontale se traduit par $f'(0) = 0$.
      - choice: $(6x - 6)\e^{-2x}$
        mistake: |
          Tu as dérivé $\e^{-2x}$ sans le facteur $-2$, ce qui donne à tort $6 + C = 0$.
      - choice: $6x\e^{-2x} - 3\e^{2x}$
        mistake: |
          Tu as ajouté un terme en $\e^{2x}$. L'équation sans second membre est $y' = -2y$ : ses solutions sont en $\e^{-2x}$.
    explanation: |
      Les solutions s'écrivent $f(x) = (6x + C)\e^{-2x}$. En 0, l'équation donne $f'(0) + 2f(0) = 6$. Avec $f'(0) = 0$, on obtient $f(0) = 3$, donc $C = 3$.
    check:
      test: X'(x) + 2X(x) = 6\e^{-2x} \land X'(0) = 0
  - id: levures
    section: homogene
    points: 2
    prompt: |
      La masse d'une culture de levures, en grammes au bout de $t$ heures, est solution d'une équation $y' = ay$. Elle vaut 5 g au départ et 20 g au bout de 6 heures.
      Que vaut-elle au bout de 15 heures ?
    right: 160 g
    wrong:
      - choice: 42,5 g
        mistake: |
          Tu as ajouté 2,5 g par heure. La vitesse de croissance n'est pas constante : elle est proportionnelle à la masse.
      - choice: 50 g
        mistake: |
          Tu as multiplié 20 par $\frac{15}{6}$, comme si la masse était proportionnelle au temps.
      - choice: 640 g
        mistake: |
          Tu as appliqué le facteur $\e^{15a} = 32$ à 20 g. Il porte sur la masse de départ, 5 g.
    explanation: |
      La masse est $5\e^{at}$, avec $\e^{6a} = 4$. Donc $a = \frac{\ln 4}{6} = \frac{\ln 2}{3}$. Au bout de 15 heures, elle vaut $5\e^{5\ln 2} = 5 \times 32 = 160$ g.
    check: 5\e^{15 \times \frac{\ln(20/5)}{6}}
  - id: freinage
    section: constante
    points: 2
    prompt: |
      Un bateau coupe son moteur à l'instant $t = 0$, à la vitesse de 6 m/s. Sa vitesse $v$ est ensuite solution de $5y' + 2y = 0$, avec $t$ en secondes. La distance parcourue $d$, en mètres, est la primitive de $v$ nulle en 0.
      Quelle est la limite de $d(t)$ en $+\infty$ ?
    right: $15$
    wrong:
      - choice: $2,4$
        mistake: |
          Tu as multiplié 6 par 0,4. Pour une primitive de $\e^{at}$, on divise par $a$.
      - choice: $0$
        mistake: |
          La constante manque : sans elle, la primitive ne s'annule pas en 0.
      - choice: $3$
        mistake: |
          Tu as pris $a = -2$, sans diviser l'équation par 5.
    explanation: |
      On a $y' = -0,4y$, donc $v(t) = 6\e^{-0,4t}$. Ses primitives s'écrivent $-15\e^{-0,4t} + K$, et $d(0) = 0$ impose $K = 15$. Ainsi $d(t)$ tend vers 15.
    check:
      value: \int_0^{100} 6\e^{-\frac{2}{5}t} dt
      round: 3
