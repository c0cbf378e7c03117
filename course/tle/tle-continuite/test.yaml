calculator: true
questions:
  - id: raccord-indetermine
    section: raccord
    points: 2
    prompt: |
      On pose $f(x) = a\e^{x - 2} + 1$ si $x \le 2$, et $f(x) = \frac{x^2 + 2x - 8}{x - 2}$ si $x > 2$. Pour quel réel $a$ la fonction $f$ est-elle continue sur $\R$ ?
    right: $5$
    wrong:
      - choice: $-1$
        mistake: |
          Tu as pris 0 pour limite à droite. Le dénominateur s'annule aussi : il faut factoriser.
      - choice: $6$
        mistake: |
          C'est la limite à droite. Elle doit être égale à $a + 1$, pas à $a$.
      - choice: $-3$
        mistake: |
          Tu as factorisé le numérateur en $(x - 2)(x - 4)$. Développe pour vérifier : il faut $(x - 2)(x + 4)$.
    explanation: |
      Seul le raccord est en question. Pour $x > 2$, $f(x) = x + 4$, qui tend vers 6 en 2. La limite à gauche et $f(2)$ valent $a + 1$. Il faut donc $a = 5$.
    check: (\lim_{x \to 2^+} \frac{x^2 + 2x - 8}{x - 2}) - 1
  - id: continue-ou-derivable
    section: derivabilite
    points: 1.5
    prompt: |
      On pose $f(x) = x^2$ si $x \le 1$, et $f(x) = 3x - 2$ si $x > 1$. Que peut-on dire de $f$ en 1 ?
    right: Continue, mais pas dérivable
    wrong:
      - choice: Continue et dérivable
        mistake: |
          Tu as conclu dès que les morceaux se raccordaient. Pour la dérivabilité, compare aussi les pentes des deux côtés.
      - choice: Ni continue ni dérivable
        mistake: |
          Tu as pris le changement de formule pour un saut. En 1, les deux donnent pourtant 1.
      - choice: Dérivable, mais pas continue
        mistake: |
          C'est impossible : une fonction dérivable en un réel y est continue.
    explanation: |
      Les deux limites en 1 valent $f(1) = 1$ : $f$ y est continue. Le taux de variation entre 1 et $x$ vaut $x + 1$ à gauche et tend vers 2, mais il vaut 3 à droite. Donc $f$ n'est pas dérivable en 1.
  - id: puissance-du-signal
    section: rediger
    points: 1.5
    prompt: |
      La puissance d'un signal, en watts, est $P(t) = (t + 2)\e^{-t}$ après $t$ secondes, avec $t \ge 0$. Dans quel intervalle se trouve l'instant où elle vaut 1 W ?
    right: $[1,14 ; 1,15]$
    wrong:
      - choice: $[1,15 ; 1,16]$
        mistake: |
          Ton balayage va un pas trop loin : $P(1,15)$ est déjà inférieur à 1. Comme $P$ décroît, la solution est avant.
      - choice: $[1,10 ; 1,11]$
        mistake: |
          Tu as encadré $P(1)$, l'image de 1, au lieu de son antécédent.
      - choice: $[0,99 ; 1,01]$
        mistake: |
          Tu as relevé les valeurs de la puissance, et non celles du temps.
    explanation: |
      $P'(t) = -(t + 1)\e^{-t} < 0$ : $P$ est continue et strictement décroissante. Comme $P(1,14) \approx 1,004$ et $P(1,15) \approx 0,997$, l'unique solution est entre 1,14 et 1,15.
    check:
      let:
        - f(x) = (x + 2)\e^{-x}
      test: f(X_1) > 1 \land f(X_2) < 1
  - id: parametre-trois-solutions
    section: tableau
    points: 2.5
    prompt: |
      Quel est l'ensemble des réels $k$ pour lesquels l'équation $2x^3 - 3x^2 - 12x + 1 = k$ a exactement trois solutions réelles distinctes ?
    right: $]-19 ; 8[$
    wrong:
      - choice: $[-19 ; 8]$
        mistake: |
          Tu as inclus les bornes. Quand $k$ est un extremum local, deux flèches partagent une solution : il n'en reste que deux.
      - choice: $]-1 ; 2[$
        mistake: |
          Ce sont les abscisses des extremums. Le réel $k$ se compare aux images.
      - choice: $]-12 ; -3[$
        mistake: |
          Tu as calculé les images de 1 et de $-2$. Les racines de la dérivée sont $-1$ et 2.
    explanation: |
      Le premier membre $f(x)$ a pour dérivée $6(x + 1)(x - 2)$. La fonction continue $f$ croît de $-\infty$ à $f(-1) = 8$, décroît jusqu'à $f(2) = -19$, puis croît vers $+\infty$. Les trois flèches donnent trois solutions distinctes lorsque $-19 < k < 8$.
    check:
      solve: (2(-1)^3 - 3(-1)^2 - 12(-1) + 1 - k)(2 \times 2^3 - 3 \times 2^2 - 12 \times 2 + 1 - k) < 0
  - id: compter-avec-exponentielle
    section: unicite
    points: 2
    prompt: |
      Combien de solutions réelles l'équation $x^2\e^x = 0,5$ a-t-elle ?
    right: $3$
    wrong:
      - choice: $1$
        mistake: |
          Tu n'as compté que la solution positive. La fonction n'est pas monotone sur $\R$, et son maximum local dépasse 0,5.
      - choice: $2$
        mistake: |
          Une solution t'a échappé. Le maximum local dépasse un peu 0,5 : il y en a deux négatives, en plus de la positive.
      - choice: $0$
        mistake: |
          Tu as peut-être conclu faute de pouvoir isoler $x$. Le tableau de variations permet de compter les solutions sans les calculer.
    explanation: |
      La fonction continue $x \mapsto x^2\e^x$ a pour dérivée $x(x + 2)\e^x$. Elle croît de sa limite 0 à $4\e^{-2} \approx 0,54$, décroît jusqu'à 0, puis croît vers $+\infty$. Sur chacun des trois intervalles, elle prend une fois la valeur 0,5.
    check:
      python: |
        from math import exp
        v = [(i/100)**2 * exp(i/100) - 0.5 for i in range(-3000, 1000)]
        print(sum(a * b < 0 for a, b in zip(v, v[1:])))
  - id: variations-par-auxiliaire
    section: tableau
    points: 2
    prompt: |
      La fonction $g$ a ce tableau de variations, et on note $\alpha$ l'unique réel où elle s'annule. Une fonction $f$ vérifie $f'(x) = -\e^x g(x)$ sur $\R$. Quel est le plus grand intervalle sur lequel $f$ est croissante ?
    figure: tableau-auxiliaire
    right: $]-\infty ; \alpha]$
    wrong:
      - choice: $[\alpha ; +\infty[$
        mistake: |
          C'est là que $g$ est positive. Le facteur $-\e^x$ renverse le signe.
      - choice: $]-\infty ; 0]$
        mistake: |
          Tu as utilisé les variations de $g$ au lieu de son signe. Elle reste négative après 0, jusqu'à $\alpha$.
      - choice: $[0 ; +\infty[$
        mistake: |
          C'est $g$ qui est croissante sur cet intervalle, pas $f$.
    explanation: |
      Sur $]-\infty ; 0]$, $g(x) < -1$. Puis $g$ croît et s'annule en $\alpha > 0$. Elle est donc négative avant $\alpha$ et positive après. Comme $-\e^x < 0$, $f'(x) \ge 0$ exactement sur $]-\infty ; \alpha]$.
    unchecked: read on the table
  - id: programme-de-dichotomie
    section: dichotomie
    points: 2
    prompt: |
      Que renvoie l'appel `borne(0.2)` ?
      ```python
      def borne(p):
          a = 2
          b = 3
          while b - a > p:
              m = (a + b) / 2
              if m**3 - m > 9:
                  b = m
              else:
                  a = m
          return a
      ```
    right: $2,125$
    wrong:
      - choice: $2,25$
        mistake: |
          C'est la dernière valeur de `b`. La fonction renvoie la borne de gauche.
      - choice: $2$
        mistake: |
          Tu as arrêté la boucle trop tôt : après deux tours, l'amplitude 0,25 dépasse encore 0,2.
      - choice: $2,1875$
        mistake: |
          Un tour de trop : la boucle s'arrête dès que l'amplitude vaut 0,125.
    explanation: |
      Pour 2,5, $m^3 - m$ vaut 13,125 : `b` devient 2,5. Pour 2,25, il vaut environ 9,14 : `b` devient 2,25. Pour 2,125, il vaut environ 7,47 : `a` devient 2,125. L'amplitude vaut alors 0,125, et la boucle s'arrête.
    check:
      python: print(borne(0.2))
  - id: minimum-sans-exponentielle
    section: rediger
    points: 2.5
    prompt: |
      Soit $f(x) = \e^x + x^2 - 6x$ sur $\R$. Sa dérivée s'annule en un unique réel $a$, où $f$ atteint son minimum. À quoi ce minimum est-il égal ?
    right: $a^2 - 8a + 6$
    wrong:
      - choice: $a^2 - 4a - 6$
        mistake: |
          Erreur de signe : $f'(a) = 0$ donne $\e^a = 6 - 2a$, et non $2a - 6$.
      - choice: $a^2 - 7a + 6$
        mistake: |
          Tu as dérivé $x^2$ en $x$, au lieu de $2x$.
      - choice: $a^2 - 6a$
        mistake: |
          C'est $f'(a)$ qui est nul, pas $\e^a$.
    explanation: |
      On a $f'(x) = \e^x + 2x - 6$, donc $\e^a = 6 - 2a$. On remplace dans $f(a)$ :
      $$f(a) = 6 - 2a + a^2 - 6a = a^2 - 8a + 6$$
    check: (6 - 2a) + a^2 - 6a
  - id: choisir-le-point-fixe
    section: limite-de-suite
    points: 2
    prompt: |
      On pose $u_0 = 2$ et $u_{n+1} = \sqrt{8u_n - 7}$. On a démontré que $1 \le u_n \le u_{n+1} \le 10$ pour tout $n$. Quelle est la limite de la suite ?
    right: $7$
    wrong:
      - choice: $1$
        mistake: |
          C'est le point fixe le plus proche de $u_0$, mais la suite s'en éloigne en croissant.
      - choice: $10$
        mistake: |
          Tu as pris le majorant pour la limite. Ce n'est pas un point fixe : son image est $\sqrt{73}$.
      - choice: $\frac{7}{8}$
        mistake: |
          Tu as résolu $\sqrt{8x - 7} = 0$ au lieu de $\sqrt{8x - 7} = x$.
    explanation: |
      Croissante et majorée, la suite converge vers un réel $\ell$ de $[2 ; 10]$. Par continuité, $\ell = \sqrt{8\ell - 7}$, d'où $\ell^2 - 8\ell + 7 = 0$. Des deux solutions 1 et 7, seule 7 convient.
    check:
      python: |
        u = 2
        for _ in range(300): u = (8*u - 7)**0.5
        print(round(u, 9))
  - id: point-fixe-inaccessible
    section: point-fixe
    points: 2
    prompt: |
      On pose $u_0 = 0,1$ et $u_{n+1} = u_n\e^{u_n}$. On admet que les termes sont strictement positifs. Quel est le comportement de la suite ?
    right: Elle tend vers $+\infty$
    wrong:
      - choice: Elle converge vers 0
        mistake: |
          Tu as choisi le seul point fixe sans prouver la convergence. Or la suite s'en éloigne.
      - choice: Elle converge vers 1
        mistake: |
          Tu as tiré $x = 1$ de $\e^x = 1$, dont la solution est 0. Le réel 1 n'est pas un point fixe.
      - choice: Elle n'a aucune limite
        mistake: |
          Tu as confondu « ne pas converger » et « ne pas avoir de limite ». Une suite croissante en a toujours une, finie ou infinie.
    explanation: |
      Comme $u_n > 0$, on a $\e^{u_n} > 1$ : la suite est croissante. Si elle était majorée, elle convergerait vers un réel $\ell \ge 0,1$ vérifiant, par continuité, $\ell\e^{\ell} = \ell$. Or cette équation n'a que 0 pour solution. Croissante et non majorée, la suite tend vers $+\infty$.
