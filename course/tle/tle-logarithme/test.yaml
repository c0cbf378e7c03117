calculator: true
questions:
  - id: identite
    section: simplifier
    points: 1.5
    prompt: |
      Pour tout réel $x$, à quoi est égal $\ln(\e^{2x} + \e^x) - x$ ?
    right: $\ln(\e^x + 1)$
    wrong:
      - choice: $2x$
        mistake: |
          Tu as coupé le logarithme d'une somme en deux logarithmes, ce qui est impossible.
      - choice: $\ln(\e^2 + 1)$
        mistake: |
          Tu as décomposé $\e^{2x}$ en $\e^x \times \e^2$, au lieu de $\e^x \times \e^x$.
      - choice: $x\ln(\e^x + 1) - x$
        mistake: |
          Après la factorisation, tu as multiplié les logarithmes. Le logarithme d'un produit est une somme.
    explanation: |
      On factorise : $\e^{2x} + \e^x = \e^x(\e^x + 1)$. Son logarithme vaut $x + \ln(\e^x + 1)$, auquel on retranche $x$.
    check: \ln(\e^{2x} + \e^x) - x
  - id: changement-inconnue
    section: equations
    points: 2
    prompt: |
      Quel est l'ensemble des solutions de l'équation $(\ln x)^2 + \ln(x^2) = 3$ ?
    right: $\{\e^{-3} ; \e\}$
    wrong:
      - choice: $\{\e\}$
        mistake: |
          Tu as rejeté $\ln x = -3$. C'est $x$ qui doit être positif, pas son logarithme.
      - choice: $\{-3 ; 1\}$
        mistake: |
          Ce sont les valeurs de $\ln x$. Il reste à revenir à $x$.
      - choice: $\{\e^{0,75}\}$
        mistake: |
          Tu as remplacé $(\ln x)^2$ par $2\ln x$. Cette règle ne vaut que pour $\ln(x^2)$.
    explanation: |
      Pour $x > 0$, posons $t = \ln x$. L'équation devient $t^2 + 2t - 3 = 0$, de racines $-3$ et 1. Donc $x = \e^{-3}$ ou $x = \e$.
    check:
      solve: (\ln(x))^2 + \ln(x^2) = 3
  - id: inequation-trinome
    section: inequations
    points: 2.5
    prompt: |
      Quel est l'ensemble des solutions de l'inéquation $2\ln(x - 1) \le \ln(x + 5)$ ?
    right: $]1 ; 4]$
    wrong:
      - choice: $[-1 ; 4]$
        mistake: |
          Le trinôme est bien étudié, mais tu as oublié le domaine : $\ln(x - 1)$ n'existe que pour $x > 1$.
      - choice: $]1 ; 7]$
        mistake: |
          Tu as fait de $2\ln(x - 1)$ le logarithme de $2(x - 1)$. C'est celui de $(x - 1)^2$.
      - choice: $[4 ; +\infty[$
        mistake: |
          Tu as pris l'extérieur des racines. Le trinôme $x^2 - 3x - 4$ est négatif entre elles.
    explanation: |
      Il faut $x > 1$. L'inéquation équivaut alors à $(x - 1)^2 \le x + 5$, soit $x^2 - 3x - 4 \le 0$, vraie entre $-1$ et 4. Il reste $]1 ; 4]$.
    check:
      solve: 2\ln(x - 1) \le \ln(x + 5)
  - id: reserve-oiseaux
    section: seuil
    points: 2
    prompt: |
      Dans une réserve, le nombre de couples de sternes au bout de $n$ années est modélisé par $u_n = 900 - 640 \times 0,88^n$.
      Quel est le plus petit entier $n$ tel que $u_n > 860$ ?
    right: $22$
    wrong:
      - choice: $21$
        mistake: |
          Tu as arrondi 21,7 par défaut, mais $u_{21}$ vaut environ 856 : le seuil n'est pas franchi.
      - choice: $2$
        mistake: |
          Tu as pris $0,12$ pour raison. Le nombre élevé à la puissance $n$ est $0,88$.
      - choice: $3$
        mistake: |
          Tu as remplacé le quotient des logarithmes par $-\ln\left(\frac{0,0625}{0,88}\right)$, qui vaut environ 2,6.
    explanation: |
      $u_n > 860$ équivaut à $0,88^n < \frac{40}{640}$, soit $n\ln 0,88 < \ln 0,0625$. Comme $\ln 0,88 < 0$, on obtient $n > \frac{\ln 0,0625}{\ln 0,88}$, soit environ 21,7. Le premier entier est 22.
    check:
      python: print(next(n for n in range(200) if 900 - 640 * 0.88 ** n > 860))
  - id: deriver-quotient
    section: derivee
    points: 1.5
    prompt: |
      Soit $f(x) = \ln\left(\frac{2x}{x + 3}\right)$ sur $]0 ; +\infty[$. Que vaut $f'(x)$ ?
    right: $\frac{3}{x(x + 3)}$
    wrong:
      - choice: $\frac{x + 3}{2x}$
        mistake: |
          C'est $\frac{1}{u(x)}$ : il faut multiplier par $u'(x)$.
      - choice: $\frac{6}{(x + 3)^2}$
        mistake: |
          C'est $u'(x)$ seul : il faut diviser par $u(x)$.
      - choice: $\frac{x + 6}{x(x + 3)}$
        mistake: |
          Tu as dérivé $\ln(2x)$ en $\frac{2}{x}$. Sa dérivée est $\frac{2}{2x} = \frac{1}{x}$.
    explanation: |
      Pour $x > 0$, $f(x) = \ln 2 + \ln x - \ln(x + 3)$. Donc $f'(x) = \frac{1}{x} - \frac{1}{x + 3} = \frac{3}{x(x + 3)}$.
    check: \frac{d}{dx}(\ln(\frac{2x}{x + 3}))
  - id: limite-zero
    section: limites
    points: 1.5
    prompt: |
      Soit $f(x) = 4 - x\ln(3x)$ sur $]0 ; +\infty[$. Quelle est la limite de $f$ en 0 ?
    right: $4$
    wrong:
      - choice: $+\infty$
        mistake: |
          Tu n'as suivi que le logarithme. Le facteur $x$ l'emporte et ramène le produit vers 0.
      - choice: $4 - \ln 3$
        mistake: |
          En développant, tu n'as pas multiplié $\ln 3$ par $x$. Ce terme tend lui aussi vers 0.
      - choice: $0$
        mistake: |
          C'est la limite de $x\ln(3x)$ seul. N'oublie pas le terme constant.
    explanation: |
      $f(x) = 4 - x\ln 3 - x\ln x$. Quand $x$ tend vers 0, $x\ln 3$ tend vers 0, et $x\ln x$ aussi par croissance comparée. La limite est 4.
    check: \lim_{x \to 0^+} (4 - x\ln(3x))
  - id: benefice
    section: etude
    points: 2.5
    prompt: |
      Le bénéfice d'un atelier, en milliers d'euros, pour $x$ centaines de lampes vendues, est $B(x) = 10\ln(2x + 1) - 4x$, avec $x \in [0 ; 6]$.
      Quel est le bénéfice maximal, arrondi à l'euro ?
    right: 8 094 €
    wrong:
      - choice: 6 163 €
        mistake: |
          Tu as dérivé $\ln(2x + 1)$ sans le facteur 2, ce qui place le maximum en 0,75.
      - choice: 2 000 €
        mistake: |
          Tu as converti en euros la valeur de $x$ où le maximum est atteint. Le bénéfice est $B(2)$.
      - choice: 1 649 €
        mistake: |
          Tu as calculé $B(6)$. Le bénéfice diminue après $x = 2$ : il n'est pas maximal au bout de l'intervalle.
    explanation: |
      $B'(x) = \frac{20}{2x + 1} - 4 = \frac{16 - 8x}{2x + 1}$ est positif avant 2, négatif après. Le maximum est $B(2) = 10\ln 5 - 8 \approx 8,094$, soit environ 8 094 €.
    check:
      python: |
        from math import log
        print(round(1000 * max(10 * log(2 * k / 100 + 1) - 4 * k / 100 for k in range(601))))
  - id: coefficients
    section: derivee
    points: 2
    prompt: |
      La courbe ci-dessous représente $f(x) = \frac{a + b\ln x}{x}$ sur $]0 ; +\infty[$. Sa tangente au point $A(1 ; 2)$ passe par $B(2 ; 3)$.
      Que vaut le couple $(a ; b)$ ?
    figure: coefficients
    right: $(2 ; 3)$
    wrong:
      - choice: $(2 ; 1)$
        mistake: |
          Tu as divisé les dérivées entre elles, ce qui donne à tort $f'(1) = b$.
      - choice: $(2 ; 5)$
        mistake: |
          Tu as pris l'ordonnée de $B$ pour pente. La pente de $(AB)$ est $\frac{3 - 2}{2 - 1} = 1$.
      - choice: $(2 ; -1)$
        mistake: |
          Le numérateur de la dérivée d'un quotient est $u'v - uv'$ : tu as mis un signe plus.
    explanation: |
      $f(1) = a$, donc $a = 2$. Ensuite, $f'(x) = \frac{b - a - b\ln x}{x^2}$, donc $f'(1) = b - a$. La pente de $(AB)$ vaut 1, d'où $b = 3$.
    check:
      test: X_1 + X_2\ln(1) = 2 \land \left|\frac{\frac{X_1 + X_2\ln(1,0001)}{1,0001} - 2}{0,0001} - \frac{3 - 2}{2 - 1}\right| < 0,01
  - id: convexite
    section: etude
    points: 2.5
    prompt: |
      Soit $f(x) = x^2\ln x - 2x^2$ sur $]0 ; +\infty[$. Quelle est l'abscisse du point d'inflexion de sa courbe ?
    right: $\e^{0,5}$
    wrong:
      - choice: $\e^{1,5}$
        mistake: |
          Tu as annulé $f'$ au lieu de $f''$ : tu obtiens l'abscisse du minimum.
      - choice: $\e^2$
        mistake: |
          Tu as résolu $f(x) = 0$. Pour une inflexion, cherche où $f''$ change de signe.
      - choice: $0,5$
        mistake: |
          Tu as trouvé $\ln x = 0,5$. Il reste à appliquer l'exponentielle.
    explanation: |
      $f'(x) = 2x\ln x - 3x$, puis $f''(x) = 2\ln x - 1$. La dérivée seconde s'annule en changeant de signe quand $\ln x = 0,5$, soit $x = \e^{0,5}$.
    check:
      solve: \frac{d}{dx}(\frac{d}{dx}(x^2\ln(x) - 2x^2)) = 0
      in: '[0,01 ; 100]'
  - id: datation
    section: equations
    points: 2
    prompt: |
      La proportion de carbone 14 restant dans un os au bout de $t$ années est $\e^{-kt}$, où $k$ est une constante. Elle vaut 50 % au bout de 5 730 ans.
      Un os n'en contient plus que 30 %. Quel est son âge, arrondi à la centaine d'années ?
    right: 10 000 ans
    wrong:
      - choice: 8 000 ans
        mistake: |
          Tu as supposé la perte proportionnelle au temps : 70 % perdus au lieu de 50 %. La décroissance est exponentielle.
      - choice: 2 900 ans
        mistake: |
          Tu as résolu $\e^{-kt} = 0,7$. La formule donne la proportion restante, soit 0,3.
      - choice: 6 900 ans
        mistake: |
          Tu as pris $k = \frac{1}{5730}$, en oubliant le facteur $\ln 2$.
    explanation: |
      $\e^{-5730k} = 0,5$ donne $k = \frac{\ln 2}{5730}$. Puis $\e^{-kt} = 0,3$ donne $t = -\frac{5730\ln 0,3}{\ln 2} \approx 9953$, soit 10 000 ans à la centaine près.
    check:
      value: \frac{5730\ln(0,3)}{\ln(0,5)}
      round: -2
