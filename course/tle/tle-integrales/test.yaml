calculator: true
questions:
  - id: forme-composee
    section: forme-composee
    points: 1.5
    prompt: |
      Que vaut $\int_1^3 \frac{x}{x^2 + 3} \dd x$ ?
    right: $\frac{1}{2}\ln 3$
    wrong:
      - choice: $\ln 3$
        mistake: |
          Le numérateur n'est que la moitié de $u'(x) = 2x$ : le facteur $\frac{1}{2}$ manque.
      - choice: $\frac{1}{2}\ln 8$
        mistake: |
          Tu as transformé $\ln 12 - \ln 4$ en $\ln(12 - 4)$. Il faut le logarithme du quotient.
      - choice: $-\frac{1}{2}\ln 3$
        mistake: |
          Tu as calculé $F(1) - F(3)$. La fonction est positive sur $[1 ; 3]$, donc son intégrale aussi.
    explanation: |
      Une primitive est $F(x) = \frac{1}{2}\ln(x^2 + 3)$. L'intégrale vaut $\frac{1}{2}(\ln 12 - \ln 4) = \frac{1}{2}\ln 3$.
    check: \int_1^3 \frac{x}{x^2 + 3} dx
  - id: programme
    section: rectangles
    points: 1.5
    prompt: |
      Ce programme approche $I = \int_1^3 \frac{12}{x} \dd x$ par des rectangles. Qu'affiche-t-il ?
      ```python
      n = 4
      h = 2 / n
      s = 0
      for k in range(n):
          x = 1 + k * h
          s = s + h * 12 / x
      print(round(s, 1))
      ```
    right: $15,4$
    wrong:
      - choice: $11,4$
        mistake: |
          Tu as pris les bords droits des bandes. La boucle commence à $k = 0$, donc à $x = 1$.
      - choice: $30,8$
        mistake: |
          Tu as additionné les hauteurs sans les multiplier par la largeur 0,5.
      - choice: $13,2$
        mistake: |
          C'est l'arrondi de $I = 12\ln 3$. Quatre rectangles n'en donnent qu'une approximation grossière.
    explanation: |
      $x$ prend les valeurs 1 ; 1,5 ; 2 et 2,5. La somme vaut $0,5 \times (12 + 8 + 6 + 4,8) = 15,4$. La fonction étant décroissante, c'est un majorant de $I$.
    check:
      python: ''
  - id: parties-logarithme
    section: parties
    points: 2
    prompt: |
      Que vaut $\int_1^{\e} 8x\ln x \dd x$ ?
    right: $2\e^2 + 2$
    wrong:
      - choice: $6\e^2 - 2$
        mistake: |
          Tu as ajouté la seconde intégrale. Dans une intégration par parties, elle se retranche.
      - choice: $2\e^2$
        mistake: |
          Dans la seconde intégrale, tu as oublié la borne 1, où $2x^2$ ne s'annule pas.
      - choice: $4\e^2 - 1$
        mistake: |
          Tu as intégré $u'(x) = \frac{1}{x}$ seul, sans le multiplier par $v(x) = 4x^2$.
    explanation: |
      Avec $u(x) = \ln x$ et $v(x) = 4x^2$, on obtient $\left[4x^2\ln x\right]_1^{\e} - \int_1^{\e} 4x \dd x$, soit $4\e^2 - (2\e^2 - 2) = 2\e^2 + 2$.
    check: \int_1^{\e} 8x\ln(x) dx
  - id: parties-sinus
    section: parties
    points: 2
    prompt: |
      Que vaut $\int_0^{\pi} x\sin\left(\frac{x}{2}\right) \dd x$ ?
    right: $4$
    wrong:
      - choice: $-4$
        mistake: |
          Le moins de la formule et celui de $v(x) = -2\cos\left(\frac{x}{2}\right)$ se compensent : tu en as perdu un.
      - choice: $1$
        mistake: |
          À chacune des deux primitives, il faut diviser par $\frac{1}{2}$. Tu as oublié ces deux facteurs 2.
      - choice: $0$
        mistake: |
          Tu n'as calculé que le crochet, qui est nul. Il reste la seconde intégrale.
    explanation: |
      Avec $u(x) = x$ et $v(x) = -2\cos\left(\frac{x}{2}\right)$, le crochet s'annule aux deux bornes. Il reste $\int_0^{\pi} 2\cos\left(\frac{x}{2}\right) \dd x$, soit $4\sin\left(\frac{\pi}{2}\right) - 4\sin 0 = 4$.
    check: \int_0^{\pi} x\sin(\frac{x}{2}) dx
  - id: logo
    section: entre-courbes
    points: 2.5
    prompt: |
      Un logo est formé des deux domaines compris entre la courbe d'équation $y = x^3 - 3x$ et la droite d'équation $y = x$. L'unité vaut 3 cm en abscisse et 2 cm en ordonnée.
      Quelle est son aire ?
    figure: logo
    right: 48 cm²
    wrong:
      - choice: 0 cm²
        mistake: |
          Tu as intégré d'un seul coup de $-2$ à 2. Les courbes se croisent en 0, et les deux parties se compensent.
      - choice: 24 cm²
        mistake: |
          Tu n'as compté que l'un des deux domaines.
      - choice: 8 cm²
        mistake: |
          Tu as oublié de convertir : chacune des 8 unités d'aire mesure 6 cm².
    explanation: |
      Les courbes se coupent en $-2$, 0 et 2. Sur $[0 ; 2]$, la droite est au-dessus et $\int_0^2 (4x - x^3) \dd x = 8 - 4 = 4$. Par symétrie, l'aire totale vaut 8 u.a., soit $8 \times 6 = 48$ cm².
    check: 3 \times 2 \times (\int_{-2}^0 (x^3 - 3x - x) dx + \int_0^2 (x - (x^3 - 3x)) dx)
  - id: pollution
    section: moyenne
    points: 2
    prompt: |
      Après un incident, la concentration d'un polluant dans un bassin, en mg/L au bout de $t$ jours, est $f(t) = 5 + 40\e^{-0,25t}$.
      Quelle est la concentration moyenne entre $t = 2$ et $t = 10$, arrondie au dixième ?
    right: 15,5 mg/L
    wrong:
      - choice: 12,4 mg/L
        mistake: |
          Tu as divisé l'intégrale par 10, alors que l'intervalle a pour longueur 8.
      - choice: 18,8 mg/L
        mistake: |
          C'est la moyenne de $f(2)$ et de $f(10)$, pas la valeur moyenne de la fonction.
      - choice: 5,7 mg/L
        mistake: |
          Dans la primitive, tu as multiplié 40 par $-0,25$, au lieu de le diviser.
    explanation: |
      Une primitive est $F(t) = 5t - 160\e^{-0,25t}$. L'intégrale vaut $40 + 160(\e^{-0,5} - \e^{-2,5}) \approx 123,9$. En divisant par 8, on obtient environ 15,5 mg/L.
    check:
      value: \frac{1}{10 - 2}\int_2^{10} (5 + 40\e^{-0,25t}) dt
      round: 1
  - id: maximum-integrale
    section: fonction-integrale
    points: 2
    prompt: |
      La courbe de $f$, formée de segments, est donnée sur $[0 ; 7]$. On pose $F(x) = \int_0^x f(t) \dd t$.
      Quel est le maximum de $F$ sur $[0 ; 7]$ ?
    figure: accumulation
    right: $4,5$
    wrong:
      - choice: $2$
        mistake: |
          C'est le maximum de $f$. La fonction $F$ continue de croître tant que $f$ est positive.
      - choice: $5,5$
        mistake: |
          Tu as ajouté l'aire du petit triangle entre 0 et 1. Il est sous l'axe : elle se retranche.
      - choice: $1,5$
        mistake: |
          Tu as calculé $F(7)$. Or $F$ décroît après 5, puisque $f$ devient négative.
    explanation: |
      Comme $F' = f$, $F$ décroît sur $[0 ; 1]$, croît sur $[1 ; 5]$, puis décroît. Le triangle sous l'axe entre 0 et 1 a pour aire 0,5, et le trapèze entre 1 et 5 a pour aire 5. Le maximum est $F(5) = 4,5$, qui dépasse $F(0) = 0$.
    check: \int_0^3 (t - 1) dt + \int_3^4 2 dt + \int_4^5 (10 - 2t) dt
  - id: recurrence
    section: suites
    points: 2.5
    prompt: |
      Pour tout entier $n \ge 1$, on pose $I_n = \int_0^1 x^n\e^{2x} \dd x$. Une intégration par parties donne $I_{n+1}$ en fonction de $I_n$.
      À quoi est égal $2I_{n+1}$ ?
    right: $\e^2 - (n + 1)I_n$
    wrong:
      - choice: $\e^2 + (n + 1)I_n$
        mistake: |
          Le signe moins de la formule d'intégration par parties a disparu.
      - choice: $\e^2 - nI_n$
        mistake: |
          Tu as dérivé $x^{n+1}$ en $nx^n$, au lieu de $(n + 1)x^n$.
      - choice: $\e^2 - 1 - (n + 1)I_n$
        mistake: |
          Dans le crochet, tu as retranché $\e^0 = 1$. Or le facteur $x^{n+1}$ annule ce terme en 0.
    explanation: |
      On pose $u(x) = x^{n+1}$ et $v(x) = \frac{1}{2}\e^{2x}$. Le crochet vaut $\frac{\e^2}{2}$ et l'intégrale de $u'v$ vaut $\frac{n + 1}{2}I_n$. On soustrait, puis on multiplie par 2.
    check:
      value: 2\int_0^1 x^{n+1}\e^{2x} dx
      let:
        - I_n = \int_0^1 x^n\e^{2x} dx
      in: \N \cap [1 ; 5]
  - id: limite-suite
    section: suites
    points: 2
    prompt: |
      Pour tout entier $n \ge 1$, on pose $u_n = \int_0^n 6x\e^{-x^2} \dd x$. Quelle est la limite de la suite $(u_n)$ ?
    right: $3$
    wrong:
      - choice: $0$
        mistake: |
          Tu as donné la limite de la fonction intégrée. L'aire déjà accumulée, elle, ne disparaît pas.
      - choice: $+\infty$
        mistake: |
          Tu as supposé qu'un intervalle sans fin donne une aire infinie. La suite croît, mais elle reste majorée.
      - choice: $6$
        mistake: |
          Tu as oublié le 2 de la dérivée $-2x$ : dans la primitive, il faut diviser 6 par $-2$.
    explanation: |
      Une primitive est $x \mapsto -3\e^{-x^2}$, donc $u_n = 3 - 3\e^{-n^2}$. Comme $\e^{-n^2}$ tend vers 0, la limite est 3.
    check:
      value: \int_0^{8} 6x\e^{-x^2} dx
      round: 6
  - id: integrer-encadrement
    section: proprietes
    points: 2
    prompt: |
      On admet que, pour tout $x$ de $[0 ; 1]$ :
      $$1 + x^2 \le \e^{x^2} \le 1 + 2x^2$$
      Quel encadrement de $J = \int_{-1}^1 \e^{x^2} \dd x$ peut-on en déduire ?
    right: $\frac{8}{3} \le J \le \frac{10}{3}$
    wrong:
      - choice: $\frac{4}{3} \le J \le \frac{5}{3}$
        mistake: |
          Tu as encadré l'intégrale de 0 à 1 seulement. Il manque la moitié gauche.
      - choice: $4 \le J \le 6$
        mistake: |
          Tu as pris $x^3$ pour primitive de $x^2$, sans diviser par 3.
      - choice: $\frac{2}{3} \le J \le \frac{4}{3}$
        mistake: |
          La constante 1 a disparu : son intégrale de $-1$ à 1 vaut 2.
    explanation: |
      Les trois fonctions sont paires, donc l'encadrement reste vrai sur $[-1 ; 1]$. On l'intègre : à gauche, $2 + \frac{2}{3} = \frac{8}{3}$ ; à droite, $2 + \frac{4}{3} = \frac{10}{3}$.
    check:
      test: X_1 = \int_{-1}^1 (1 + x^2) dx \land X_2 = \int_{-1}^1 (1 + 2x^2) dx
