- id: principe
  kind: definition
  title: Le principe de récurrence
  keywords: [raisonnement par récurrence, initialisation, hérédité]
  body: |
    Pour démontrer qu'une propriété est vraie pour une infinité d'entiers, on ne peut pas les essayer un par un.
    **Principe.** Soit $P(n)$ une propriété qui dépend d'un entier naturel $n$, et soit $n_0$ un entier naturel. On suppose que deux conditions sont remplies.
    - **Initialisation** : $P(n_0)$ est vraie.
    - **Hérédité** : pour tout entier $n \ge n_0$, si $P(n)$ est vraie, alors $P(n + 1)$ est vraie.
    Alors $P(n)$ est vraie pour tout entier $n \ge n_0$.
    Dans l'hérédité, l'hypothèse « $P(n)$ est vraie » s'appelle l'**hypothèse de récurrence**.
    **Trouver le premier rang.** La propriété $2^n \ge 10$ est héréditaire, car doubler un nombre au moins égal à 10 donne un nombre au moins égal à 10. Fausse au rang 3 et vraie au rang 4, elle est vraie pour tout $n \ge 4$.
  figure: dominos
  tutor: |
    Pense à une file de dominos. Tu vérifies que chacun, s'il tombe, entraîne le suivant. Puis tu pousses le premier. Deux gestes suffisent, même si la file est infinie.
- id: rediger
  kind: method
  title: Démontrer une formule par récurrence
  keywords: [démonstration par récurrence, rédaction]
  body: |
    On pose $u_0 = 2$ et, pour tout $n \in \N$, $u_{n+1} = 3u_n - 2$. On calcule $u_1 = 3 \times 2 - 2 = 4$, $u_2 = 10$ et $u_3 = 28$ : chaque terme dépasse de 1 une puissance de 3. Démontrons que $u_n = 3^n + 1$ pour tout $n \in \N$.
  steps:
    - |
      **Nomme la propriété.** « Pour $n \in \N$, on note $P(n)$ la propriété $u_n = 3^n + 1$. »
    - |
      **Initialise** en calculant séparément les deux membres. « On a $u_0 = 2$ et $3^0 + 1 = 2$, donc $P(0)$ est vraie. »
    - |
      **Pose l'hypothèse et le but.** « Soit $n \in \N$. On suppose que $u_n = 3^n + 1$. Montrons que $u_{n+1} = 3^{n+1} + 1$. »
    - |
      **Prouve l'hérédité.** Pars de la définition de $u_{n+1}$, puis remplace $u_n$ grâce à l'hypothèse de récurrence.
      $$u_{n+1} = 3(3^n + 1) - 2$$
      $$u_{n+1} = 3^{n+1} + 1$$
      Donc $P(n + 1)$ est vraie.
    - |
      **Conclus.** « La propriété est vraie au rang 0 et héréditaire. Par récurrence, $u_n = 3^n + 1$ pour tout $n \in \N$. »
  mood: warning
  tutor: |
    N'écris jamais « on suppose $P(n)$ vraie pour tout $n$ » : ce serait supposer ce que tu dois démontrer. Tu fixes un entier $n$, un seul, et tu passes au suivant.
- id: initialisation
  kind: example
  title: Héréditaire, et pourtant fausse
  body: |
    Pour $n \in \N$, notons $P(n)$ la propriété « $10^n + 1$ est un multiple de 9 ». Est-elle héréditaire ? Est-elle vraie ?
  steps:
    - |
      Soit $n \in \N$. Supposons qu'il existe un entier $k$ tel que $10^n + 1 = 9k$. Alors $10^n = 9k - 1$.
    - |
      Au rang suivant :
      $$10^{n+1} + 1 = 10(9k - 1) + 1$$
      $$10^{n+1} + 1 = 9(10k - 1)$$
      C'est un multiple de 9 : la propriété est héréditaire.
    - |
      Pourtant, les nombres $10^n + 1$ sont 2, 11, 101, 1 001… La somme de leurs chiffres vaut toujours 2 : aucun n'est un multiple de 9.
    - |
      La propriété n'est vraie à aucun rang. L'hérédité seule ne prouve rien.
  mood: warning
  tutor: |
    Ici, les dominos sont parfaitement alignés, mais personne ne pousse le premier. L'initialisation ne prend qu'une ligne : ne la saute jamais.
- id: somme
  kind: example
  title: Démontrer la valeur d'une somme
  body: |
    Pour $n \ge 1$, on pose $S_n = 1 \times 2 + 2 \times 3 + \dots + n(n + 1)$. Démontrons la propriété $P(n)$ suivante :
    $$S_n = \frac{n(n + 1)(n + 2)}{3}$$
  steps:
    - |
      **Initialisation.** Le premier rang est 1. On a $S_1 = 2$ et $\frac{1 \times 2 \times 3}{3} = 2$, donc $P(1)$ est vraie.
    - |
      **Hérédité.** Soit $n \ge 1$ tel que $P(n)$ est vraie. La somme suivante compte un terme de plus :
      $$S_{n+1} = S_n + (n + 1)(n + 2)$$
    - |
      On remplace $S_n$ grâce à l'hypothèse, puis on factorise par $(n + 1)(n + 2)$.
      $$S_{n+1} = (n + 1)(n + 2)\left(\frac{n}{3} + 1\right)$$
      $$S_{n+1} = \frac{(n + 1)(n + 2)(n + 3)}{3}$$
      C'est $P(n + 1)$.
    - |
      **Conclusion.** Par récurrence, la formule est vraie pour tout entier $n \ge 1$.
  tutor: |
    Avant de calculer, j'écris le but au brouillon en remplaçant chaque $n$ par $(n + 1)$, parenthèses comprises. Quand on connaît l'arrivée, on voit quoi factoriser.
- id: bernoulli
  kind: definition
  title: L'inégalité de Bernoulli
  body: |
    **Propriété.** Pour tout réel $a > 0$ et tout entier naturel $n$ :
    $$(1 + a)^n \ge 1 + na$$
    **Démonstration.** Au rang 0, les deux membres valent 1 : l'inégalité est vraie.
    Soit $n \in \N$ tel que $(1 + a)^n \ge 1 + na$. On multiplie par $1 + a$, qui est strictement positif :
    $$(1 + a)^{n+1} \ge (1 + na)(1 + a)$$
    Le membre de droite vaut $1 + (n + 1)a + na^2$. Comme $na^2 \ge 0$, on obtient :
    $$(1 + a)^{n+1} \ge 1 + (n + 1)a$$
    L'inégalité est héréditaire. Par récurrence, elle est vraie pour tout $n \in \N$.
  mood: thinking
  tutor: |
    Vingt hausses de 5 % font au moins 100 % de hausse, car chacune s'applique aussi aux précédentes. C'est cette inégalité, avec $a = 0,05$ et $n = 20$.
- id: bornes
  kind: definition
  title: Suites majorées, minorées, monotones
  keywords: [suite bornée, majorant, minorant]
  body: |
    Une suite $(u_n)$ définie sur $\N$ est :
    - **majorée** s'il existe un réel $M$ tel que $u_n \le M$ pour tout $n$ ;
    - **minorée** s'il existe un réel $m$ tel que $u_n \ge m$ pour tout $n$ ;
    - **bornée** si elle est à la fois majorée et minorée ;
    - **croissante** si $u_n \le u_{n+1}$ pour tout $n$, et **décroissante** si $u_{n+1} \le u_n$ pour tout $n$.
    Une suite croissante ou décroissante est dite **monotone**. Une suite croissante est minorée par son premier terme ; une suite décroissante est majorée par son premier terme.
    La suite représentée ci-dessous a ses termes entre 1 et 5, sans être monotone.
  figure: suite-bornee
  tutor: |
    Un majorant est un plafond, et un plafond ne bouge pas : il ne dépend pas de $n$. Personne n'est obligé de le toucher. Si 5 convient, 6 et 100 conviennent aussi.
- id: monotonie
  kind: method
  title: Démontrer un encadrement et un sens de variation
  body: |
    On pose $u_0 = 0$ et $u_{n+1} = f(u_n)$, avec $f(x) = \sqrt{2x + 3}$. Démontrons que, pour tout $n \in \N$ :
    $$0 \le u_n \le u_{n+1} \le 3$$
  steps:
    - |
      **Justifie que** $f$ **est croissante** sur l'intervalle utile. Si $0 \le a \le b$, alors $3 \le 2a + 3 \le 2b + 3$, puis $f(a) \le f(b)$ car la racine carrée est croissante. Tu peux aussi étudier le signe de $f'$.
    - |
      **Initialise.** On a $u_0 = 0$ et $u_1 = \sqrt{3}$, donc $0 \le u_0 \le u_1 \le 3$.
    - |
      **Prouve l'hérédité.** Soit $n \in \N$ tel que $0 \le u_n \le u_{n+1} \le 3$. Comme $f$ est croissante sur $[0 ; 3]$, elle conserve l'ordre :
      $$f(0) \le f(u_n) \le f(u_{n+1}) \le f(3)$$
      $$\sqrt{3} \le u_{n+1} \le u_{n+2} \le 3$$
      Puisque $0 \le \sqrt{3}$, la propriété est vraie au rang $n + 1$.
    - |
      **Conclus.** Par récurrence, l'encadrement est vrai pour tout $n \in \N$. La suite est donc croissante, minorée par 0 et majorée par 3.
    - |
      **Si la fonction est décroissante**, elle renverse l'ordre. Avec $v_{n+1} = 10 - 3v_n$, l'encadrement $0 \le v_n \le 2$ donne $10 \ge v_{n+1} \ge 4$.
  tutor: |
    Une seule récurrence, trois résultats. Tu trouves $\sqrt{3}$ à gauche alors que tu attendais 0 ? Tant mieux : être au-dessus de $\sqrt{3}$, c'est aussi être au-dessus de 0.
- id: escalier
  kind: diagram
  title: Même fonction, deux sens de variation
  keywords: [escalier, toile d'araignée, construire les termes]
  body: |
    Pour construire les termes de $u_{n+1} = f(u_n)$, on place $u_0$ sur l'axe des abscisses. On rejoint verticalement la courbe de $f$ : l'ordonnée est $u_1$. On rejoint horizontalement la droite d'équation $y = x$ : l'abscisse est alors $u_1$. Puis on recommence.
    Prenons $f(x) = 0,5x + 2$, qui est croissante sur $\R$.
    - Avec $u_0 = 1$, on obtient $u_1 = 2,5$ et $u_2 = 3,25$.
    - Avec $u_0 = 9$, on obtient $u_1 = 6,5$ et $u_2 = 5,25$.
    Quand $f$ est croissante sur un intervalle qui contient tous les termes, la suite est monotone, et c'est l'ordre de $u_0$ et $u_1$ qui fixe son sens de variation. En effet, $f$ conserve cet ordre d'un rang au suivant : c'est une récurrence.
  figure: deux-departs
  mood: warning
  tutor: |
    « $f$ est croissante, donc la suite aussi » : c'est faux pour $u_{n+1} = f(u_n)$. Une fonction croissante ne fait que conserver l'ordre. Si le premier pas descend, tous les autres descendent.
- id: auxiliaire
  kind: method
  title: Modéliser, puis utiliser une suite auxiliaire
  keywords: [suite arithmético-géométrique]
  body: |
    Un verger compte 500 arbres en 2026. Chaque année, on en arrache 10 %, puis on en plante 80. On modélise par $u_n$ le nombre d'arbres de l'année $2026 + n$. Exprimons $u_n$ en fonction de $n$, à l'aide de $v_n = u_n - 800$.
  steps:
    - |
      **Traduis l'évolution.** Perdre 10 %, c'est multiplier par 0,9. Donc $u_0 = 500$ et $u_{n+1} = 0,9u_n + 80$.
    - |
      **Exprime** $v_{n+1}$ **en fonction de** $v_n$. Pour tout $n \in \N$ :
      $$v_{n+1} = 0,9u_n + 80 - 800$$
      $$v_{n+1} = 0,9(u_n - 800) = 0,9v_n$$
    - |
      **Donne la nature de** $(v_n)$. Elle est géométrique de raison 0,9 et de premier terme $v_0 = 500 - 800 = -300$. Donc $v_n = -300 \times 0,9^n$.
    - |
      **Reviens à** $(u_n)$. Comme $u_n = v_n + 800$ :
      $$u_n = 800 - 300 \times 0,9^n$$
    - |
      **Contrôle** au rang 1 : la formule donne $800 - 270 = 530$, et la relation $0,9 \times 500 + 80 = 530$.
  mood: thinking
  tutor: |
    D'où sort 800 ? C'est l'équilibre, la solution de $x = 0,9x + 80$ : avec 800 arbres, on en plante autant qu'on en arrache. La suite $(v_n)$ mesure l'écart à cet équilibre.
- id: auxiliaire-quotient
  kind: example
  title: Une suite auxiliaire avec un quotient
  body: |
    On pose $u_0 = 1$ et $u_{n+1} = \frac{u_n}{3 + 2u_n}$. On admet que les termes sont strictement positifs. Exprimons $u_n$ à l'aide de $v_n = \frac{1}{u_n} + 1$.
  steps:
    - |
      On remplace $u_{n+1}$ par son expression.
      $$v_{n+1} = \frac{3 + 2u_n}{u_n} + 1 = \frac{3}{u_n} + 3$$
    - |
      Donc $v_{n+1} = 3v_n$. Comme $v_0 = 2$, on a $v_n = 2 \times 3^n$.
    - |
      On isole $u_n$ dans $\frac{1}{u_n} = v_n - 1$.
      $$u_n = \frac{1}{2 \times 3^n - 1}$$
  tutor: |
    Calcule $v_0$ et $v_1$ au brouillon : leur quotient t'annonce la raison. Tu sais alors quel facteur faire apparaître.
- id: python
  kind: example
  title: Un terme ou une liste de termes en Python
  keywords: [algorithme]
  body: |
    On pose $u_0 = 1$ et $u_{n+1} = 2u_n + n$. Programmons le calcul de $u_n$, puis celui de la liste des termes de $u_0$ à $u_n$.
  steps:
    - |
      La variable `u` contient d'abord $u_0$. Dans `range(n)`, `k` va de 0 à $n - 1$, et chaque tour remplace $u_k$ par $u_{k+1}$.
      ```python
      def terme(n):
          u = 1
          for k in range(n):
              u = 2 * u + k
          return u

      print(terme(4))
      ```
      ```output
      27
      ```
    - |
      Pour garder tous les termes, on crée une liste qui contient $u_0$, puis on ajoute chaque nouveau terme avec `append`.
      ```python
      def termes(n):
          u = 1
          L = [u]
          for k in range(n):
              u = 2 * u + k
              L.append(u)
          return L

      print(termes(4))
      ```
      ```output
      [1, 2, 5, 12, 27]
      ```
    - |
      La liste contient $n + 1$ termes, et `L[k]` vaut $u_k$. Elle permet de conjecturer que la suite est croissante, pas de le démontrer.
  mood: warning
  tutor: |
    Dans la boucle, le rang qui avance s'appelle `k`, alors que `n` ne bouge pas. Écrire `2 * u + n` ajouterait le même nombre à chaque tour. Teste toujours ton programme sur $u_1$ et $u_2$.
