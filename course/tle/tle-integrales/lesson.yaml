- id: aire
  kind: definition
  title: L'intégrale d'une fonction positive
  keywords: [aire sous la courbe, unité d'aire]
  body: |
    Dans un repère orthogonal, l'**unité d'aire** (u.a.) est l'aire du rectangle construit sur les unités des deux axes. Avec 2 cm en abscisse et 3 cm en ordonnée, elle vaut 6 cm².
    Soit $f$ une fonction **continue et positive** sur $[a ; b]$. L'**intégrale** de $f$ de $a$ à $b$ est l'aire, en u.a., du domaine délimité par sa courbe, l'axe des abscisses et les droites d'équations $x = a$ et $x = b$. On la note :
    $$\int_a^b f(x) \dd x$$
    La lettre $x$ est **muette** : on peut la remplacer par $t$.
    Sur la figure, $f(x) = 0,5x + 1$ et le domaine est un trapèze de bases 2 et 4, de hauteur 4.
    $$\int_2^6 f(x) \dd x = \frac{2 + 4}{2} \times 4 = 12$$
    Faute de formule d'aire, on encadre. Ce domaine contient un rectangle de base 4 et de hauteur 2, et tient dans un carré de côté 4 : son aire est entre 8 et 16.
  figure: trapeze
  tutor: |
    Le symbole est un S étiré, comme « somme ». Imagine le domaine découpé en bandes très fines, de hauteur $f(x)$ et de largeur $\dd x$ : l'intégrale additionne leurs aires.
- id: rectangles
  kind: diagram
  title: Encadrer par des rectangles
  keywords: [méthode des rectangles, sommes de Riemann, Python]
  body: |
    Pour encadrer l'intégrale d'une fonction continue, positive et **monotone**, on partage $[a ; b]$ en $n$ bandes de largeur $\frac{b - a}{n}$. Sur chacune, on trace un rectangle sous la courbe et un rectangle au-dessus.
    ![](rectangles)
    Pour $I = \int_0^2 x^2 \dd x$ et quatre bandes de largeur 0,5 :
    - en dessous, $0,5 \times (0 + 0,25 + 1 + 2,25) = 1,75$ ;
    - au-dessus, $0,5 \times (0,25 + 1 + 2,25 + 4) = 3,75$.
    Donc $1,75 \le I \le 3,75$. Avec 1 000 bandes, l'encadrement se resserre.
    ```python
    n = 1000
    h = 2 / n
    bas, haut = 0, 0
    for k in range(n):
        bas += h * (k * h)**2
        haut += h * (k * h + h)**2
    print(round(bas, 3), round(haut, 3))
    ```
    ```output
    2.663 2.671
    ```
    La figure suivante montre pourquoi : dès 20 bandes, les rectangles épousent presque la courbe.
  figure: rectangles-fins
  mood: thinking
  tutor: |
    Ici, la fonction croît : le bord gauche de chaque bande donne le petit rectangle. Si elle décroît, c'est le bord droit. Un croquis t'évite d'échanger les deux sommes.
- id: fonction-integrale
  kind: definition
  title: Une fonction définie par une intégrale
  keywords: [théorème fondamental]
  body: |
    **Théorème.** Si $f$ est continue et positive sur $[a ; b]$, la fonction $F_a$ ci-dessous est la primitive de $f$ qui s'annule en $a$.
    $$F_a(x) = \int_a^x f(t) \dd t$$
    **Démonstration, pour $f$ croissante.** Soit $h > 0$ tel que $x$ et $x + h$ soient dans $[a ; b]$. La différence $F_a(x + h) - F_a(x)$ est l'aire d'une bande de largeur $h$, comprise entre $hf(x)$ et $hf(x + h)$.
    ![](bande)
    Le taux de variation de $F_a$ entre $x$ et $x + h$ est donc compris entre $f(x)$ et $f(x + h)$. C'est encore vrai pour $h < 0$. Par continuité, $f(x + h)$ tend vers $f(x)$ quand $h$ tend vers 0. D'après le théorème des gendarmes, $F_a'(x) = f(x)$. Le cas général est admis.
    Par exemple, $G(x) = \int_0^x \e^{-t^2} \dd t$ a pour dérivée $G'(x) = \e^{-x^2} > 0$ : $G$ est strictement croissante sur $[0 ; +\infty[$.
  tutor: |
    Si $f$ est le débit d'un robinet, $F_a$ est le volume versé depuis l'instant $a$. À quelle vitesse ce volume augmente-t-il ? Au débit du moment. Nul besoin de calculer l'intégrale pour la dériver.
- id: calculer
  kind: method
  title: Calculer avec une primitive
  keywords: [calcul d'intégrale, crochet]
  body: |
    Soit $f$ continue et positive sur $[a ; b]$. Toute primitive $F$ de $f$ s'écrit $F_a + C$, donc $F(b) - F(a) = F_a(b)$ : c'est l'intégrale.
    On étend cette formule à toute fonction $f$ **continue** sur un intervalle $I$, de signe quelconque, et à tous réels $a$ et $b$ de $I$.
    $$\int_a^b f(x) \dd x = F(b) - F(a)$$
    Cette différence se note $\left[F(x)\right]_a^b$. La fonction $x \mapsto \int_a^x f(t) \dd t$ reste la primitive de $f$ qui s'annule en $a$.
    Calculons $J = \int_{-1}^2 (3x^2 - 4x) \dd x$.
  steps:
    - |
      Trouve une primitive, sans constante : $F(x) = x^3 - 2x^2$.
    - |
      Calcule à part ses deux valeurs : $F(2) = 8 - 8 = 0$ et $F(-1) = -1 - 2 = -3$.
    - |
      Soustrais, en gardant les parenthèses.
      $$J = \left[x^3 - 2x^2\right]_{-1}^2 = 0 - (-3) = 3$$
    - |
      Avec $\e^{ax}$, pense à diviser par $a$.
      $$\int_0^1 \e^{5x} \dd x = \left[\frac{\e^{5x}}{5}\right]_0^1 = \frac{\e^5 - 1}{5}$$
  mood: warning
  tutor: |
    La borne du haut d'abord : arrivée moins départ, comme sur un compteur. $F(a) - F(b)$ te donnerait l'opposé du résultat. Et ne suppose pas que $F(0)$ est nul : pense à $\e^0$ ou à $\cos 0$.
- id: forme-composee
  kind: example
  title: Intégrer une forme composée
  body: |
    Calculons $A = \int_0^2 \frac{x^2}{x^3 + 1} \dd x$, puis $B = \int_0^1 x\e^{3x^2} \dd x$.
  steps:
    - |
      Dans $A$, on pose $u(x) = x^3 + 1$, strictement positif sur $[0 ; 2]$. Comme $u'(x) = 3x^2$, on intègre $\frac{1}{3} \times \frac{u'}{u}$.
    - |
      Une primitive est $\frac{1}{3}\ln u$.
      $$A = \left[\frac{1}{3}\ln(x^3 + 1)\right]_0^2 = \frac{\ln 9}{3}$$
    - |
      Dans $B$, on pose $u(x) = 3x^2$. Comme $u'(x) = 6x$, on intègre $\frac{1}{6}u'\e^u$.
      $$B = \left[\frac{1}{6}\e^{3x^2}\right]_0^1 = \frac{\e^3 - 1}{6}$$
  tutor: |
    Cherche un morceau dont la dérivée figure juste à côté. S'il ne manque qu'un facteur constant, tu peux le compenser. S'il manque un $x$, non.
- id: signe
  kind: diagram
  title: Une intégrale peut être négative
  body: |
    Soit $f$ continue sur $[a ; b]$, avec $a < b$. On admet que, dans l'intégrale, les aires situées **au-dessus** de l'axe des abscisses comptent positivement, celles situées **en dessous** négativement.
    Pour $f(x) = x - 2$ sur $[0 ; 3]$, le triangle sous l'axe a pour aire 2, et l'autre 0,5.
    $$\int_0^3 (x - 2) \dd x = -2 + 0,5 = -1,5$$
    L'aire totale coloriée vaut, elle, $2 + 0,5 = 2,5$ u.a.
    La fonction $F : x \mapsto \int_0^x f(t) \dd t$ a pour dérivée $f$ : elle décroît jusqu'en 2, puis croît. Son minimum se lit avec le premier triangle : $F(2) = -2$.
  figure: aires-signees
  mood: warning
  tutor: |
    Une aire n'est jamais négative, mais une intégrale peut l'être. C'est un bilan, avec des recettes et des dépenses. Si l'on te demande une aire, étudie d'abord le signe de la fonction.
- id: proprietes
  kind: definition
  title: Linéarité, Chasles et inégalités
  keywords: [positivité, relation de Chasles]
  body: |
    Les fonctions $f$ et $g$ sont continues sur un intervalle contenant $a$, $b$ et $c$. Pour alléger, on écrit ici $\int_a^b f$ au lieu de $\int_a^b f(x) \dd x$.
    **Linéarité.** Pour tout réel $k$ :
    $$\int_a^b (f + g) = \int_a^b f + \int_a^b g$$
    $$\int_a^b kf = k\int_a^b f$$
    **Relation de Chasles.**
    $$\int_a^b f + \int_b^c f = \int_a^c f$$
    En particulier, $\int_a^a f = 0$, et échanger les bornes change le signe de l'intégrale.
    **Positivité et ordre, lorsque $a \le b$.** Si $f \ge 0$ sur $[a ; b]$, alors $\int_a^b f \ge 0$. Si $f \le g$ sur $[a ; b]$, alors :
    $$\int_a^b f \le \int_a^b g$$
    **Démonstration.** Soit $F$ et $G$ des primitives de $f$ et $g$. La linéarité vient de ce que $F + G$ et $kF$ sont des primitives de $f + g$ et $kf$. Dans la relation de Chasles, $F(b)$ s'élimine. Si $f \ge 0$, $F$ est croissante, donc $F(b) - F(a) \ge 0$ ; pour l'ordre, on applique cela à $g - f$.
    Ainsi, si $2 \le f(x) \le 5$ sur $[1 ; 4]$, l'intégrale de $f$ de 1 à 4 est comprise entre $2 \times 3 = 6$ et $5 \times 3 = 15$.
  mood: warning
  tutor: |
    Les sommes se découpent, pas les produits. Et l'ordre ne se lit que dans un sens : une intégrale positive ne prouve pas que la fonction est positive partout.
- id: sans-primitive
  kind: example
  title: Calculer sans connaître de primitive
  body: |
    Une fonction $f$, continue et paire sur $\R$, vérifie $\int_0^2 f = 3$ et $\int_0^5 f = 11$. Déduisons-en trois autres intégrales.
  steps:
    - |
      Par la relation de Chasles :
      $$\int_2^5 f = 11 - 3 = 8$$
    - |
      Par linéarité, sachant que la constante 1 a pour intégrale 2 sur $[0 ; 2]$ :
      $$\int_0^2 (4f + 1) = 4 \times 3 + 2 = 14$$
    - |
      Comme $f$ est paire, les domaines situés de part et d'autre de l'axe des ordonnées sont symétriques.
      $$\int_{-2}^2 f = 2 \times 3 = 6$$
  tutor: |
    Une constante ajoutée ne sort pas telle quelle de l'intégrale. Elle dessine un rectangle : multiplie-la par la longueur de l'intervalle.
- id: parties
  kind: method
  title: Intégrer par parties
  keywords: [IPP, intégration par parties]
  body: |
    **Théorème.** Si $u$ et $v$ sont dérivables sur $[a ; b]$, de dérivées continues, alors :
    $$\int_a^b uv' = \left[uv\right]_a^b - \int_a^b u'v$$
    **Démonstration.** On a $uv' = (uv)' - u'v$. On intègre de $a$ à $b$ par linéarité, $uv$ étant une primitive de $(uv)'$.
    Calculons $K = \int_0^1 x\e^{-x} \dd x$.
  steps:
    - |
      Choisis pour $u$ le facteur qui se simplifie quand on le dérive : $u(x) = x$ et $v'(x) = \e^{-x}$.
    - |
      Complète : $u'(x) = 1$ et $v(x) = -\e^{-x}$. Précise que $u'$ et $v'$ sont continues.
    - |
      Écris la formule sans rien simplifier.
      $$K = \left[-x\e^{-x}\right]_0^1 - \int_0^1 (-\e^{-x}) \dd x$$
    - |
      Termine le calcul.
      $$K = -\e^{-1} - \left[\e^{-x}\right]_0^1$$
      $$K = -\e^{-1} - (\e^{-1} - 1) = 1 - 2\e^{-1}$$
    - |
      Avec un logarithme, c'est lui que l'on dérive : pour $x\ln x$, pose $u(x) = \ln x$ et $v'(x) = x$. Alors $u'(x)v(x) = \frac{x}{2}$, et l'intégrale de 1 à 2 vaut $2\ln 2 - \int_1^2 \frac{x}{2} \dd x$, soit $2\ln 2 - \frac{3}{4}$.
  mood: warning
  tutor: |
    Il y a un signe moins dans la formule, et souvent un autre dans $v$. Écris-les tous les deux, avec des parenthèses. Puis contrôle : ici, la fonction est positive, et $1 - 2\e^{-1} \approx 0,26$ l'est aussi.
- id: entre-courbes
  kind: example
  title: L'aire entre deux courbes
  body: |
    **Propriété (admise).** Si $f$ et $g$ sont continues et si $f \ge g$ sur $[a ; b]$, l'aire du domaine compris entre leurs courbes sur cet intervalle est, en u.a. :
    $$\int_a^b (f(x) - g(x)) \dd x$$
    Calculons l'aire $\mathcal{A}$ du domaine enfermé par les courbes de $f(x) = 4 - x^2$ et de $g(x) = 2 - x$.
  figure: entre-courbes
  steps:
    - |
      On étudie la différence : $f(x) - g(x) = -x^2 + x + 2$.
    - |
      Ce trinôme s'annule en $-1$ et en 2, et il est positif entre ses racines. Sur $[-1 ; 2]$, la courbe de $f$ est au-dessus.
    - |
      On intègre la différence.
      $$\mathcal{A} = \left[-\frac{x^3}{3} + \frac{x^2}{2} + 2x\right]_{-1}^2$$
      $$\mathcal{A} = \frac{10}{3} - \left(-\frac{7}{6}\right) = \frac{9}{2}$$
    - |
      L'aire vaut 4,5 u.a. Si les courbes se croisaient entre les bornes, on découperait l'intervalle en chaque point de croisement.
  tutor: |
    Plafond moins plancher : c'est la hauteur de chaque petite bande. Peu importe que les courbes soient au-dessus ou en dessous de l'axe, seule compte celle qui domine l'autre.
- id: moyenne
  kind: definition
  title: Valeur moyenne
  body: |
    La **valeur moyenne** d'une fonction $f$ continue sur $[a ; b]$, avec $a < b$, est le réel :
    $$\mu = \frac{1}{b - a}\int_a^b f(x) \dd x$$
    Si $f$ est positive, $\mu$ est la hauteur du rectangle de base $[a ; b]$ qui a la même aire que le domaine sous la courbe.
    Par exemple, la valeur moyenne de $f(x) = 6x - x^2$ sur $[0 ; 6]$ est :
    $$\mu = \frac{1}{6}\left[3x^2 - \frac{x^3}{3}\right]_0^6 = \frac{36}{6} = 6$$
    Elle s'exprime dans la même unité que $f(x)$ et reste comprise entre le minimum et le maximum de $f$.
  figure: moyenne
  tutor: |
    Nivelle un tas de sable entre deux planches : la hauteur obtenue est la valeur moyenne. Ce n'est pas la moyenne des deux extrémités, qui donnerait ici 0.
- id: suites
  kind: example
  title: Étudier une suite d'intégrales
  body: |
    Étudions la suite définie, pour tout entier $n \ge 1$, par :
    $$I_n = \int_0^1 \frac{x^n}{1 + x} \dd x$$
  figure: suite
  steps:
    - |
      **Sens de variation.** Par linéarité :
      $$I_{n+1} - I_n = \int_0^1 \frac{x^n(x - 1)}{1 + x} \dd x$$
      Sur $[0 ; 1]$, la fonction intégrée est négative, car $x - 1 \le 0$. Donc $(I_n)$ est décroissante.
    - |
      **Encadrement de la fonction.** Sur $[0 ; 1]$, $1 + x \ge 1$, donc :
      $$0 \le \frac{x^n}{1 + x} \le x^n$$
    - |
      **Encadrement de l'intégrale.** On intègre de 0 à 1, les bornes étant dans l'ordre croissant.
      $$0 \le I_n \le \frac{1}{n + 1}$$
    - |
      **Limite.** D'après le théorème des gendarmes, $I_n$ tend vers 0.
    - |
      **Relation de récurrence.** Pour une autre suite, $J_n = \int_0^1 x^n\e^{-x} \dd x$, on intègre $J_{n+1}$ par parties avec $u(x) = x^{n+1}$ et $v(x) = -\e^{-x}$. Le crochet vaut $-\e^{-1}$, et $u'(x) = (n + 1)x^n$ fait réapparaître $J_n$.
      $$J_{n+1} = -\e^{-1} + (n + 1)J_n$$
  mood: thinking
  tutor: |
    Je n'ai calculé aucun terme. Je compare d'abord les fonctions, avec $n$ fixé, puis j'intègre l'inégalité. Et si l'on me demande un lien entre $I_{n+1}$ et $I_n$, je pense à l'intégration par parties.
- id: methodes-approchees
  kind: example
  title: Milieux, trapèzes, Monte-Carlo et Brouncker
  keywords: [Python, algorithme, valeur approchée d'une intégrale]
  body: |
    L'aire sous la courbe de la fonction inverse entre 1 et 2 vaut $\ln 2 \approx 0,6931$. Retrouvons ce nombre sans logarithme.
  steps:
    - |
      Sur chaque bande, la méthode des **milieux** prend pour hauteur l'image du milieu. Celle des **trapèzes** prend la moyenne des images des deux bords.
      ```python
      n = 10
      h = 1 / n
      m, t = 0, 0
      for k in range(n):
          x = 1 + k * h
          m += h / (x + h / 2)
          t += h * (1/x + 1/(x + h)) / 2
      print(round(m, 4), round(t, 4))
      ```
      ```output
      0.6928 0.6938
      ```
    - |
      La méthode de **Monte-Carlo** tire des points au hasard dans un carré d'aire 1 qui contient le domaine. La fréquence des points sous la courbe estime son aire ; elle varie d'un essai à l'autre.
      ```python
      from random import random
      c = 0
      for k in range(10000):
          x = 1 + random()
          y = random()
          if y <= 1 / x:
              c += 1
      print(c / 10000)
      ```
      ```output
      0.6965
      ```
    - |
      **Brouncker** remplit le domaine de rectangles d'aires $\frac{1}{1 \times 2}$, $\frac{1}{3 \times 4}$, $\frac{1}{5 \times 6}$, etc. On admet que leur somme tend vers $\ln 2$.
      ```python
      s = 0
      for k in range(1, 1001):
          s += 1 / ((2*k - 1) * 2*k)
      print(round(s, 4))
      ```
      ```output
      0.6929
      ```
  tutor: |
    Dix trapèzes font en général mieux que dix mille points au hasard. Monte-Carlo a un autre atout : peu lui importe la forme du domaine.
