conjecture-graphique:
  - cases:
      - { L: 4, a: -3, q: 0.65 }
    drawing: nuages
    right: Elle converge vers 4
    wrong:
      - choice: Elle tend vers $+\infty$
        mistake: |
          Tu as vu que la suite croît. Mais ses termes se tassent sous la hauteur 4.
      - choice: Elle converge vers 1
        mistake: |
          Tu as lu le premier terme. La limite se lit pour les grands rangs.
      - choice: Elle converge vers 13
        mistake: |
          Tu as lu le dernier rang sur l'axe horizontal. La limite est une hauteur.
    explanation: |
      Les points montent de moins en moins vite et s'approchent de la hauteur 4. La suite semble converger vers 4.
  - cases:
      - { L: 3, a: 2, q: -1 }
    drawing: nuages
    right: Elle n'a pas de limite
    wrong:
      - choice: Elle converge vers 3
        mistake: |
          Tu as pris le milieu des oscillations. Les termes ne s'en approchent pas.
      - choice: Elle converge vers 1 et vers 5
        mistake: |
          Tu as donné deux limites. Une suite convergente n'en a qu'une.
      - choice: Elle converge vers 1
        mistake: |
          Tu as lu le dernier point. Mais un terme sur deux remonte à 5.
    explanation: |
      Les termes valent tour à tour 5 et 1, sans que l'écart diminue. La suite semble ne pas avoir de limite.

somme-simple:
  draw: { c: -8..9, a: 2..7, s: [ 1, -1 ], m: [ 0.5, 1, 2, 3 ] }
  let:
    D: "m < 1 ? '\\\\sqrt{n}' : pow('n', m)"
    F: "tex(c) + (s > 0 ? ' + ' : ' - ') + '\\\\frac{' + a + '}{' + D + '}'"
  prompt: |
    Pour $n \ge 1$, on pose $u_n = <<F>>$. Quelle est la limite de cette suite ?
  right: $<<c>>$
  wrong:
    - choice: $<<c + s * a>>$
      mistake: |
        C'est le premier terme. Quand $n$ grandit, la fraction ne reste pas égale à <<a>>.
    - choice: "$<<s > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as fait grandir la fraction avec $<<D>>$, qui est pourtant au dénominateur.
    - choice: $0$
      mistake: |
        C'est la limite de la fraction seule. Le terme <<c>> reste.
  explanation: |
    $<<D>>$ tend vers $+\infty$, donc $\frac{<<a>>}{<<D>>}$ tend vers 0. Par somme, la limite est <<c>>.
  check: \lim_{n \to +\infty} (<<F>>)

geometrique-negative:
  - draw: { u: -9..9, q: [ 1.01, 1.1, 1.5, 2, 3 ] }
    where: abs(u) > 1
    prompt: |
      Quelle est la limite de la suite géométrique de premier terme $u_0 = <<u>>$ et de raison <<q>> ?
    right: "$<<u > 0 ? '+' : '-'>>\\infty$"
    wrong:
      - choice: $0$
        mistake: |
          Tu as fait tendre $<<q>>^n$ vers 0. Il faudrait une raison strictement comprise entre $-1$ et 1.
      - choice: $+\infty$
        when: u < 0
        mistake: |
          C'est la limite de $<<q>>^n$. Le facteur <<u>> change le signe.
      - choice: Elle n'existe pas
        when: u < 0
        mistake: |
          Tu as fait alterner les signes. C'est le premier terme qui est négatif, pas la raison.
      - choice: $<<u>>$
        mistake: |
          Tu as fait tendre $<<q>>^n$ vers 1. Dès que la raison dépasse 1, ses puissances grandissent sans fin.
      - choice: $<<round(u / (1 - q), 2)>>$
        mistake: |
          Tu as calculé $\frac{u_0}{1 - q}$. Cette formule concerne la somme des termes, quand $-1 < q < 1$.
    explanation: |
      On a $u_n = <<u>> \times <<q>>^n$. Comme $<<q>> > 1$, $<<q>>^n$ tend vers $+\infty$. En multipliant par <<u>>, on obtient la limite $<<u > 0 ? '+' : '-'>>\infty$.
    check: \lim_{x \to +\infty} (<<u>> \times <<q>>^x)
  - draw: { u: -9..9, q: [ -0.8, -0.5, 0.5, 0.75, 0.9, 0.99 ] }
    where: abs(u) > 1 && whole(u / (1 - q), 1)
    prompt: |
      Quelle est la limite de la suite géométrique de premier terme $u_0 = <<u>>$ et de raison <<q>> ?
    right: $0$
    wrong:
      - choice: "$<<u > 0 ? '+' : '-'>>\\infty$"
        mistake: |
          Tu as fait tendre $<<q>>^n$ vers $+\infty$. Il faudrait une raison strictement supérieure à 1.
      - choice: Elle n'existe pas
        when: q < 0
        mistake: |
          Tu as vu que les signes alternent. Mais les oscillations s'éteignent.
      - choice: $<<u>>$
        mistake: |
          Tu as fait tendre $<<q>>^n$ vers 1, qui est seulement sa valeur au rang 0.
      - choice: $<<round(u / (1 - q), 2)>>$
        mistake: |
          Tu as calculé $\frac{u_0}{1 - q}$ : c'est la limite de la somme des termes.
    explanation: |
      On a $u_n = <<u>> \times <<q>>^n$. Comme $-1 < <<q>> < 1$, $<<q>>^n$ tend vers 0, et $u_n$ aussi.
    check: \lim_{x \to +\infty} (<<u>> \times |<<q>>|^x)

rang-du-seuil:
  draw: { k: 2..5, r: [ 20, 30, 40, 60, 70, 80 ], s: [ 1, -1 ] }
  let:
    A: k * r
    G: "s > 0 ? '\\\\ge' : '\\\\le'"
  prompt: |
    La suite définie par $u_n = <<s * k>>\sqrt{n}$ tend vers $<<s > 0 ? '+' : '-'>>\infty$. Quel est le plus petit rang à partir duquel $u_n <<G>> <<s * A>>$ ?
  right: $<<r * r>>$
  wrong:
    - choice: $<<k * r * r>>$
      mistake: |
        En élevant $<<k>>\sqrt{n}$ au carré, tu as écrit $<<k>>n$ au lieu de $<<k * k>>n$.
    - choice: $<<r>>$
      mistake: |
        C'est $\sqrt{n}$ qui doit atteindre <<r>>. Il reste à élever au carré.
    - choice: $<<A * A>>$
      mistake: |
        Tu as élevé <<A>> au carré sans le diviser d'abord par <<k>>.
    - choice: $<<r * r + 1>>$
      mistake: |
        Tu as résolu l'inégalité stricte. Ici, l'égalité convient déjà.
  explanation: |
    $<<s * k>>\sqrt{n} <<G>> <<s * A>>$ équivaut à $\sqrt{n} \ge <<r>>$, donc à $n \ge <<r * r>>$.
  check:
    python: print(next(n for n in range(10**5) if <<k>> * n**0.5 >= abs(<<s * A>>)))

difference-infinie:
  draw: { a: 2..6, b: 20..90 by 10, s: [ 1, -1 ], m: [ 1, 2 ] }
  let:
    N: pow('n', m + 1)
    M: pow('n', m)
  prompt: |
    Quelle est la limite de la suite définie par $u_n = <<s > 0 ? terms([a, N], [-b, M]) : terms([b, M], [-a, N])>>$ ?
  right: "$<<s > 0 ? '+' : '-'>>\\infty$"
  wrong:
    - choice: $0$
      mistake: |
        Tu as compensé deux infinis. C'est une forme indéterminée, qu'il faut lever.
    - choice: "$<<-s > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as suivi le plus gros coefficient. Mais $<<a>><<N>>$ finit par l'emporter sur $<<b>><<M>>$.
    - choice: $<<s * a>>$
      mistake: |
        Après avoir factorisé, tu n'as gardé que la limite de la parenthèse. Il reste le facteur $<<N>>$.
  explanation: |
    Pour $n \ge 1$, $u_n = <<N>>\left(<<s * a>> <<s > 0 ? '-' : '+'>> \frac{<<b>>}{n}\right)$. Les facteurs tendent vers $+\infty$ et <<s * a>>, donc le produit tend vers $<<s > 0 ? '+' : '-'>>\infty$.
  check: \lim_{x \to +\infty} (<<s>> \times (<<a>>x^{<<m>> + 1} - <<b>>x^<<m>>))

quotient-affine:
  draw: { L: -5..6, d: 2..4, b: -9..9, e: [ 1, 3, 5 ] }
  where: abs(L) > 1
  prompt: |
    Vers quoi tend $\frac{<<poly(L * d, b, 'n')>>}{<<d>>n + <<e>>}$ quand $n$ tend vers $+\infty$ ?
  right: $<<L>>$
  wrong:
    - choice: $<<frac(b, e)>>$
      mistake: |
        Tu as gardé les constantes. Pour $n$ grand, ce sont les termes en $n$ qui dominent.
    - choice: $<<sign(L)>>$
      mistake: |
        Tu as simplifié un infini par un autre. Cette forme est indéterminée.
    - choice: "$<<L > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        C'est la limite du numérateur, mais le dénominateur tend lui aussi vers l'infini.
    - choice: $0$
      mistake: |
        Tu n'as regardé que le dénominateur. Le numérateur a lui aussi une limite infinie.
  explanation: |
    En simplifiant par $n$, on obtient $\frac{<<L * d>> <<b > 0 ? '+' : '-'>> \frac{<<abs(b)>>}{n}}{<<d>> + \frac{<<e>>}{n}}$, qui tend vers $\frac{<<L * d>>}{<<d>>} = <<L>>$.
  check: \lim_{n \to +\infty} \frac{<<poly(L * d, b, 'n')>>}{<<d>>n + <<e>>}

croissante-majoree:
  - prompt: |
      Une suite est décroissante et minorée par 3. Que peut-on affirmer ?
    right: Elle a une limite $\ell \ge 3$
    wrong:
      - choice: Elle a une limite $\ell < 3$
        mistake: |
          Tu as confondu minorant et majorant : les termes restent supérieurs ou égaux à 3.
      - choice: Elle converge forcément vers 3
        mistake: |
          Tu as pris le minorant pour la limite : $5 + 0,5^n$ est minoré par 3 et tend vers 5.
      - choice: Elle tend forcément vers $-\infty$
        mistake: |
          Tu as oublié le minorant : les termes ne passent jamais sous 3.
    explanation: |
      Décroissante et minorée, la suite converge. Tous ses termes sont supérieurs ou égaux à 3, donc sa limite aussi.
  - prompt: |
      Une suite est décroissante et n'est pas minorée. Que peut-on affirmer ?
    right: Elle tend vers $-\infty$
    wrong:
      - choice: Elle converge vers 0
        mistake: |
          Tu as supposé que les termes restent positifs. La suite serait alors minorée.
      - choice: Elle converge vers un réel négatif
        mistake: |
          Tu as oublié qu'une suite décroissante qui converge est minorée par sa limite.
      - choice: Elle peut n'avoir aucune limite
        mistake: |
          Tu as confondu « ne pas converger » et « ne pas avoir de limite ». Une limite peut être infinie.
    explanation: |
      La suite n'est pas minorée : elle passe sous n'importe quel réel. Comme elle décroît, elle y reste. Elle tend donc vers $-\infty$.
  - prompt: |
      Tous les termes d'une suite sont compris entre $-2$ et 6. Que peut-on affirmer ?
    right: Elle peut ne pas converger
    wrong:
      - choice: Elle converge vers 2
        mistake: |
          Tu as pris le milieu des bornes. Rien n'oblige les termes à s'en approcher.
      - choice: Elle converge vers un réel $\ell \le 6$
        mistake: |
          Tu as appliqué le théorème de convergence monotone sans savoir si la suite est monotone.
      - choice: Elle peut tendre vers $+\infty$
        mistake: |
          Tu as oublié le majorant : ses termes ne dépassent jamais 6.
    explanation: |
      Être bornée ne suffit pas pour converger : $(-1)^n$ reste entre $-2$ et 6, et n'a pas de limite.

gendarmes:
  draw: { L: -6..9, a: 2..5, q: [ 0.2, 0.4, 0.7, 0.9 ] }
  prompt: |
    Pour tout $n \ge 1$, une suite vérifie $\frac{<<poly(L, -a, 'n')>>}{n} \le u_n \le <<L>> + <<q>>^n$. Quelle est sa limite ?
  right: $<<L>>$
  wrong:
    - choice: $<<L + 1>>$
      mistake: |
        Tu as fait tendre $<<q>>^n$ vers 1, au lieu de 0.
    - choice: $<<L + q>>$
      mistake: |
        C'est la borne de droite au rang 1. Il faut chercher la limite des bornes.
    - choice: $<<L - a>>$
      mistake: |
        Tu as barré $n$ dans une somme. La borne de gauche vaut $<<L>> - \frac{<<a>>}{n}$.
    - choice: $+\infty$
      mistake: |
        Tu as fait tendre $<<q>>^n$ vers $+\infty$, alors que $0 < <<q>> < 1$.
    - choice: On ne peut pas savoir
      mistake: |
        Tu as cherché l'expression de $u_n$. Il suffit que ses deux bornes aient la même limite.
  explanation: |
    La borne de gauche vaut $<<L>> - \frac{<<a>>}{n}$. Comme $\frac{<<a>>}{n}$ et $<<q>>^n$ tendent vers 0, les deux bornes tendent vers <<L>>. D'après le théorème des gendarmes, la suite converge vers <<L>>.
  check: \lim_{n \to +\infty} \frac{<<poly(L, -a, 'n')>>}{n}

condition-de-boucle:
  cases:
    - u: 3
      q: 2
      S: 48
      G: \ge
      goal: '>='
      key: <
      edge: <=
      both: '>'
      N: 4
    - u: 2
      q: 3
      S: 54
      G: '>'
      goal: '>'
      key: <=
      edge: <
      both: '>='
      N: 4
    - u: 96
      q: 0.5
      S: 6
      G: <
      goal: <
      key: '>='
      edge: '>'
      both: <=
      N: 5
  prompt: |
    Cette fonction doit renvoyer le premier rang $n$ tel que $u_n <<G>> <<S>>$. Quelle condition faut-il écrire ?
    ```python
    def seuil():
        n = 0
        u = <<u>>
        while ...:
            u = <<q>> * u
            n = n + 1
        return n
    ```
  right: '`u <<key>> <<S>>`'
  wrong:
    - choice: '`u <<goal>> <<S>>`'
      mistake: |
        C'est le but. Cette condition est fausse au départ, donc la fonction renverrait 0.
    - choice: '`u <<edge>> <<S>>`'
      mistake: |
        Tu as oublié le cas où le terme vaut exactement <<S>> : la boucle ferait un tour <<goal.length > 1 ? 'de trop' : 'de moins'>>.
    - choice: '`u <<both>> <<S>>`'
      mistake: |
        Tu as changé le cas d'égalité sans retourner l'inégalité : la boucle ne démarrerait pas.
  explanation: |
    La boucle continue tant que le but n'est pas atteint. Le contraire de $u_n <<G>> <<S>>$ s'écrit `u <<key>> <<S>>`. La fonction renvoie alors <<N>>, avec $u_<<N>> = <<u * q ** N>>$.

somme-des-tiers:
  draw: { p: [ -2, -1, 1, 2, 3, 4 ], d: 3..7 }
  let:
    Q: frac(p, d)
  where: abs(p) < d && gcd(abs(p), d) == 1 && !(p == 1 && d == 3)
  prompt: |
    On pose $S_n = <<terms(1, Q)>> + \dots + \left(<<Q>>\right)^n$. Quelle est la limite de $(S_n)$ ?
  right: $<<frac(d, d - p)>>$
  wrong:
    - choice: $<<frac(d - p, d)>>$
      mistake: |
        C'est $1 - q$, où $q$ est la raison. Il faut diviser par ce nombre.
    - choice: $<<frac(p, d - p)>>$
      mistake: |
        Tu as oublié le premier terme de la somme, qui vaut 1.
    - choice: $<<frac(d, d + p)>>$
      mistake: |
        Tu as divisé par $1 + q$, au lieu de $1 - q$, où $q$ est la raison.
    - choice: $0$
      mistake: |
        C'est la limite du dernier terme, pas celle de la somme.
  explanation: |
    Avec $q = <<Q>>$, on a $S_n = \frac{1 - q^{n+1}}{1 - q}$. Le numérateur tend vers 1, et le dénominateur vaut $<<frac(d - p, d)>>$. La limite est $<<frac(d, d - p)>>$.
  check:
    python: print(round(sum((<<p>> / <<d>>) ** k for k in range(400)), 13))
