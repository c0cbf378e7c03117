passage-au-rang-suivant:
  draw: { q: 3..6, c: 2..7, b: -4..4 }
  where: c != q
  prompt: |
    Une suite vérifie $u_{n+1} = <<terms([q, 'u_n'], [b * (1 - q), 'n'], b)>>$. Pour un entier $n$, on suppose que $u_n = <<c>> \times <<q>>^n <<signed(b, 'n')>>$. Quelle expression de $u_{n+1}$ en déduit-on ?
  right: $<<c>> \times <<q>>^{n+1} <<signed(b, 'n')>> <<signed(b)>>$
  wrong:
    - choice: $<<c>> \times <<q>>^{n+1} <<signed(b * (2 - q), 'n')>> <<signed(b)>>$
      mistake: |
        Tu n'as pas multiplié $<<term(b, 'n')>>$ par <<q>> : mets $u_n$ entre parenthèses.
    - choice: $<<c * q>>^{n+1} <<signed(b, 'n')>> <<signed(b)>>$
      mistake: |
        Tu as remplacé $<<c>> \times <<q>>^n$ par $<<c * q>>^n$. L'exposant ne porte que sur <<q>>.
    - choice: $<<c * q>>^{n+1} <<signed(b * (2 - q), 'n')>> <<signed(b)>>$
      mistake: |
        Tu as fait porter l'exposant sur <<c>> aussi, et oublié de multiplier $<<term(b, 'n')>>$ par <<q>>.
    - choice: $<<c>> \times <<q * q>>^n <<signed(b, 'n')>> <<signed(b)>>$
      mistake: |
        Tu as remplacé $<<q>> \times <<q>>^n$ par $<<q * q>>^n$, au lieu de $<<q>>^{n+1}$.
  explanation: |
    On a $<<q>>u_n = <<c>> \times <<q>>^{n+1} <<signed(b * q, 'n')>>$. En ajoutant $<<poly(b * (1 - q), b, 'n')>>$, on retrouve la formule au rang $n + 1$ :
    $$u_{n+1} = <<c>> \times <<q>>^{n+1} <<signed(b, 'n')>> <<signed(b)>>$$
  check:
    value: <<q>>(<<c>> \times <<q>>^n <<signed(b, 'n')>>) + <<b * (1 - q)>> \times n + <<b>>
copie-a-corriger:
  cases:
    - { juste: 1, vraie: 1, q: 0.5, b: 3, M: 6, u: 2, bilan: 'Comme $u_0 \le 6$, la propriété est aussi initialisée : 6 majore bien la suite, même si Inès devait le vérifier.' }
    - { juste: 0, vraie: 0, q: 0.5, b: 4, M: 6, u: 5, bilan: "D'ailleurs, $u_1 = 6,5$ dépasse 6." }
    - { juste: 1, vraie: 0, q: 0.4, b: 3, M: 5, u: 7, bilan: "Mais $u_0 = 7$ dépasse 5 : la propriété n'est pas initialisée." }
    - { juste: 0, vraie: 1, q: -0.5, b: 6, M: 4, u: 4, bilan: 'Pourtant, tous les termes valent 4 : la suite est bien majorée par 4.' }
  let:
    calcul: 'juste ? `Le calcul est juste, car $${tex(q * M)} + ${b} = ${M}$.` : q < 0 ? "Multiplier par un nombre négatif renverse l''ordre : le calcul est faux." : `Le calcul est faux, car $${tex(q * M)} + ${b} = ${q * M + b}$.`'
  prompt: |
    On pose $u_0 = <<u>>$ et $u_{n+1} = <<q>>u_n + <<b>>$. Inès écrit : « Soit $n \in \N$ tel que $u_n \le <<M>>$. Alors $<<q>>u_n \le <<q * M>>$, donc $u_{n+1} \le <<M>>$. La suite est donc majorée par <<M>>. » Que penser de sa copie ?
  right: "Hérédité <<juste ? 'juste' : 'fausse'>>, conclusion <<vraie ? 'vraie' : 'fausse'>>"
  wrong:
    - choice: "Hérédité <<juste ? 'juste' : 'fausse'>>, conclusion <<vraie ? 'fausse' : 'vraie'>>"
      mistake: |
        Tu as jugé la conclusion sans comparer les premiers termes à <<M>>.
    - choice: "Hérédité <<juste ? 'fausse' : 'juste'>>, conclusion <<vraie ? 'vraie' : 'fausse'>>"
      mistake: |
        Tu as <<juste ? 'rejeté' : 'accepté'>> trop vite le passage au rang suivant. <<calcul>>
    - choice: "Hérédité <<juste ? 'fausse' : 'juste'>>, conclusion <<vraie ? 'fausse' : 'vraie'>>"
      mistake: |
        Tu as <<juste ? 'rejeté' : 'accepté'>> l'hérédité à tort, et conclu sans comparer les premiers termes à <<M>>.
  explanation: |
    <<calcul>> <<bilan>>
rang-de-depart:
  draw: { q: [ 2, 2, 3 ], a: 3..40 }
  let:
    h: range(0, 9).find((n) => (q - 1) * q ** n >= a)
    r: range(1, 12).find((n) => q ** n >= a * n + 1)
  where: r - h > 1 && a != 6 && r < 9
  prompt: |
    On note $P(n)$ la propriété $<<q>>^n \ge <<a>>n + 1$. On a démontré qu'elle est héréditaire à partir du rang <<h>>. Quel est le plus petit entier $n_0$ tel que $P(n)$ soit vraie pour tout $n \ge n_0$ ?
  right: $<<r>>$
  wrong:
    - choice: $<<h>>$
      mistake: |
        Tu as pris le début de l'hérédité pour une initialisation. Or $<<q ** h>> < <<a * h + 1>>$.
    - choice: $0$
      mistake: |
        Tu as initialisé à 0, mais l'hérédité n'est démontrée qu'à partir du rang <<h>>. D'ailleurs, $P(1)$ est fausse.
    - choice: $<<r - 1>>$
      mistake: |
        C'est le dernier rang où la propriété est fausse.
    - choice: $<<r + 1>>$
      mistake: |
        Tu as pris le premier rang obtenu par hérédité. Celui de l'initialisation compte aussi.
  explanation: |
    $P(<<r - 1>>)$ est fausse, car $<<q ** (r - 1)>> < <<a * (r - 1) + 1>>$. $P(<<r>>)$ est vraie, car $<<q ** r>> \ge <<a * r + 1>>$, et l'hérédité vaut à partir de ce rang. Par récurrence, $P(n)$ est vraie pour tout $n \ge <<r>>$.
  check:
    python: print(max(n for n in range(200) if <<q>>**n < <<a>>*n + 1) + 1)
sens-sur-la-courbe:
  cases:
    - { a: 1, b: 6, above: 1, u: 2, borne: 6, faux: 4 }
    - { a: 1, b: 5, above: 1, u: 6, borne: 5, faux: 5.5 }
  prompt: |
    La fonction $f$ représentée est croissante sur $[0 ; 7]$, avec $f(<<a>>) = <<a>>$ et $f(<<b>>) = <<b>>$. On pose $u_0 = <<u>>$ et $u_{n+1} = f(u_n)$. Que peut-on dire de la suite $(u_n)$ ?
  let:
    monte: u < borne
    sens: "monte ? 'Croissante et majorée' : 'Décroissante et minorée'"
    autre: "monte ? 'Décroissante et minorée' : 'Croissante et majorée'"
  drawing: diagonales
  right: <<sens>> par <<borne>>
  wrong:
    - choice: '<<autre>> par <<monte ? a : 7>>'
      mistake: |
        <<monte ? "Tu as lu l'escalier à l'envers" : 'Tu as donné à la suite le sens de variation de la fonction'>>. Or $f(<<u>>) <<monte ? '>' : '<'>> <<u>>$.
    - choice: <<sens>> par <<faux>>
      mistake: |
        Tu n'as regardé que le départ : l'escalier franchit <<faux>> et continue vers <<borne>>.
    - choice: Ni croissante ni décroissante
      mistake: |
        Tu as imaginé un changement de sens. Une fonction croissante conserve l'ordre de deux termes consécutifs.
  explanation: |
    En <<u>>, la courbe est <<monte ? 'au-dessus de' : 'sous'>> la droite d'équation $y = x$. Comme $f$ est croissante, avec $f(<<borne>>) = <<borne>>$, l'encadrement $<<min(u, borne)>> \le <<monte ? 'u_n \\le u_{n+1}' : 'u_{n+1} \\le u_n'>> \le <<max(u, borne)>>$, vrai au rang 0, est héréditaire.
somme-de-fractions:
  draw: { a: 1..4, b: 1..5 }
  where: gcd(a, b) == 1 && a != b && !(a == 2 && b == 1)
  let:
    c: a + b
    den: poly(a * b, b * b, 'n')
    dernier: "`(${poly(a, b - a, 'n')})(${poly(a, b, 'n')})`"
  prompt: |
    Pour $n \ge 1$, on pose $S_n = \frac{1}{<<b>> \times <<c>>} + \frac{1}{<<c>> \times <<c + a>>} + \dots + \frac{1}{<<dernier>>}$. Quelle expression est égale à $S_n$ pour tout $n \ge 1$ ?
  right: $\frac{n}{<<den>>}$
  wrong:
    - choice: $\frac{n}{<<poly(a * b + 1, b * b - 1, 'n')>>}$
      when: b > 1
      mistake: |
        Tu n'as testé que le rang 1. Au rang 2, la somme vaut $<<frac(2, b * (c + a))>>$.
    - choice: $\frac{n}{n + <<b * c - 1>>}$
      mistake: |
        Tu as conclu après le seul rang 1 : cette formule ne donne pas $S_2 = <<frac(2, b * (c + a))>>$.
    - choice: $\frac{1}{<<dernier>>}$
      mistake: |
        C'est le dernier terme de la somme, pas la somme entière.
    - choice: $\frac{n + 1}{<<poly(a * b, b * c, 'n')>>}$
      mistake: |
        Tu as décalé le rang : cette expression est celle de $S_{n+1}$.
    - choice: $\frac{n}{<<b * c>>}$
      mistake: |
        Tu as compté $n$ termes tous égaux au premier.
  explanation: |
    La formule $S_n = \frac{n}{<<den>>}$ donne bien $S_1 = \frac{1}{<<b * c>>}$. Si elle est vraie au rang $n$, on ajoute $\frac{1}{(<<poly(a, b, 'n')>>)(<<poly(a, c, 'n')>>)}$. Au même dénominateur, le numérateur vaut $<<poly(a, c, b, 'n')>>$, soit $(<<poly(a, b, 'n')>>)(n + 1)$. Il reste $\frac{n + 1}{<<poly(a * b, b * c, 'n')>>}$ : la formule est héréditaire.
  check:
    value: \sum_{k=1}^{n} \frac{1}{(<<a>>k + <<b>> - <<a>>)(<<a>>k + <<b>>)}
    in: \N \cap [1 ; 30]
somme-de-liste:
  cases:
    - { apres: 0 }
    - { apres: 1 }
  draw: { u: 1..7, a: 2..3 }
  let:
    v: a * u
    w: a * v + 1
    z: a * w + 2
    ranges: 'apres ? [v, w, z] : [u, v, w]'
    decales: '[u, v + 1, a * (v + 1) + 2, a * (a * (v + 1) + 2) + 3].slice(apres, apres + 3)'
    calcul: '`u = ${a} * u + k`'
  prompt: |
    Que renvoie l'appel `mystere(3)` ? On rappelle que `sum(L)` est la somme des éléments de `L`.
    ```python
    def mystere(n):
        u = <<u>>
        L = []
        for k in range(n):
            <<apres ? calcul : 'L.append(u)'>>
            <<apres ? 'L.append(u)' : calcul>>
        return sum(L)
    ```
  right: $<<sum(ranges)>>$
  wrong:
    - choice: '$<<v + w + (apres ? u : z)>>$'
      mistake: |
        Tu as rangé `u` dans la liste <<apres ? 'avant' : 'après'>> sa modification. Regarde l'ordre des deux lignes.
    - choice: $<<u + v + w + z>>$
      mistake: |
        Tu as additionné quatre termes. Or <<apres ? u : z>> n'entre pas dans la liste.
    - choice: $<<sum(decales)>>$
      mistake: |
        Tu as fait commencer `k` à 1, ce qui donne $<<list(decales, ' + ')>>$. Il commence à 0.
    - choice: $<<ranges[2]>>$
      mistake: |
        C'est le dernier élément de la liste, pas la somme.
  explanation: |
    À chaque tour, `u` est rangé dans la liste <<apres ? 'après' : 'avant'>> sa modification, et `k` vaut 0, 1, puis 2. La somme vaut $<<list(ranges, ' + ')>> = <<sum(ranges)>>$.
  check:
    python: print(mystere(3))
choisir-auxiliaire:
  draw: { u: 60..140 by 10, t: [ 4, 5, 6, 10, 12, 15, 20 ], b: 6..24 }
  let:
    q: 1 - t / 100
    r: (100 * b) / t
  where: whole(r / 10, 0) && r != u && t != b && r <= 300 && r >= 50
  prompt: |
    Un bassin contient <<u>> m³ d'eau. Chaque semaine, il en perd <<t>> %, puis on ajoute <<b>> m³. On note $u_n$ son volume après $n$ semaines. Pour quel réel $a$ la suite définie par $v_n = u_n - a$ est-elle géométrique ?
  right: $<<r>>$
  wrong:
    - choice: $<<r - b>>$
      mistake: |
        Tu as ajouté les <<b>> m³ avant la perte, en résolvant $a = <<q>>(a + <<b>>)$.
    - choice: $<<-r>>$
      mistake: |
        Erreur de signe : on retire $a$, qui est lui-même le volume d'équilibre.
    - choice: $<<b>>$
      mistake: |
        Tu as retiré l'apport de la semaine, au lieu du volume d'équilibre.
    - choice: $<<10 * r>>$
      mistake: |
        Tu as divisé <<b>> par <<t / 1000>>, alors que <<t>> % s'écrit <<t / 100>>.
    - choice: $<<u - r>>$
      mistake: |
        C'est $v_0$, le premier terme de la suite géométrique.
  explanation: |
    On a $u_{n+1} = <<q>>u_n + <<b>>$. En remplaçant $u_n$ par $v_n + a$ :
    $$v_{n+1} = <<q>>v_n + <<b>> - <<t / 100>>a$$
    Le terme constant disparaît pour $a = \frac{<<b>>}{<<t / 100>>} = <<r>>$.
  check:
    solve: x = (1 - \frac{<<t>>}{100})x + <<b>>
emprunt:
  draw: { d: 5000..9000 by 1000, t: [ 0.5, 1 ], m: [ 150, 180, 200, 250 ], n: [ 12, 18, 24, 30 ] }
  let:
    q: 1 + t / 100
    l: (100 * m) / t
    r: round(l - (l - d) * q ** n, 0)
  where: d - n * m > 500
  prompt: |
    Samir emprunte <<d>> €. Chaque mois, sa dette augmente de <<t>> %, puis il rembourse <<m>> €. On note $d_n$ sa dette après $n$ mois. À l'aide de la suite définie par $v_n = d_n - <<l>>$, calcule $d_<<n>>$, arrondi à l'euro.
  right: <<r>> €
  wrong:
    - choice: <<round(d * q ** n - n * m, 0)>> €
      mistake: |
        Tu as calculé $<<d>> \times <<q>>^<<n>> - <<n * m>>$, comme si tout était remboursé le dernier jour.
    - choice: <<d - n * m>> €
      mistake: |
        Tu as retiré <<n>> mensualités sans compter les intérêts.
    - choice: <<round(l - (l - d) * q ** (n - 1), 0)>> €
      mistake: |
        Tu as utilisé l'exposant <<n - 1>>, alors que la suite commence au rang 0.
    - choice: <<round(d * q ** n, 0)>> €
      mistake: |
        Tu as traité $(d_n)$ comme une suite géométrique, sans les remboursements.
  explanation: |
    On a $d_{n+1} = <<q>>d_n - <<m>>$, donc $v_{n+1} = <<q>>v_n$. Comme $v_0 = <<d - l>>$, on obtient $d_<<n>> = <<l>> - <<l - d>> \times <<q>>^<<n>>$, soit environ <<r>> €.
  check:
    python: |
      d = <<d>>
      for _ in range(<<n>>): d = d * (1 + <<t>>/100) - <<m>>
      print(round(d))
intervalle-stable:
  draw: { a: 4..12, b: 1..4, m: 1..3, M: 4..12 }
  let:
    x: (a * m) / (m + b)
    y: (a * M) / (M + b)
    l: a - b
  where: m < l && l < M && whole(x, 1) && whole(y, 1)
  prompt: |
    Une suite vérifie $u_{n+1} = f(u_n)$, avec $f(x) = \frac{<<a>>x}{x + <<b>>}$. On sait seulement qu'un terme $u_n$ appartient à $[<<m>> ; <<M>>]$. Quel est le plus petit intervalle qui contient à coup sûr $u_{n+1}$ ?
  right: $[<<x>> ; <<y>>]$
  wrong:
    - choice: $[<<m>> ; <<M>>]$
      mistake: |
        Tu as gardé l'intervalle de départ. Il contient $u_{n+1}$, mais ce n'est pas le plus petit.
    - choice: $[<<(a * m) / (M + b)>> ; <<(a * M) / (m + b)>>]$
      mistake: |
        Tu as encadré séparément le numérateur et le dénominateur : c'est trop large. Utilise les variations de $f$.
    - choice: $[<<x>> ; <<l>>]$
      mistake: |
        Tu as pris pour borne la solution <<l>> de $f(x) = x$. Or $f(<<M>>)$ la dépasse.
    - choice: $[<<m>> ; <<l>>]$
      mistake: |
        Tu as gardé la borne <<m>> et pris pour l'autre la solution <<l>> de $f(x) = x$, sans calculer d'image.
    - choice: $[<<m>> ; <<y>>]$
      mistake: |
        Tu n'as pris l'image que de la borne de droite.
  explanation: |
    Sur $[<<m>> ; <<M>>]$, $f'(x) = \frac{<<a * b>>}{(x + <<b>>)^2} > 0$, donc $f$ est croissante. Ainsi $u_{n+1}$ est entre $f(<<m>>) = <<x>>$ et $f(<<M>>) = <<y>>$, et ces deux bornes peuvent être atteintes.
  check:
    test: X_1 = f(<<m>>) \land X_2 = f(<<M>>)
    let:
      - f(x) = \frac{<<a>>x}{x + <<b>>}
auxiliaire-inverse:
  draw: { a: [ 2, 4, 5, 10 ], d: 3..9 }
  let:
    q: 1 / a
    den: terms(1, [a - 1, 'u_n'])
  where: '!(a == 2 && d == 4)'
  prompt: |
    On pose $u_0 = \frac{1}{<<d>>}$ et $u_{n+1} = \frac{<<a>>u_n}{<<den>>}$. On admet que les termes sont strictement positifs et que la suite définie par $v_n = \frac{1}{u_n} - 1$ est géométrique. Quelle est l'expression de $u_n$ ?
  right: $\frac{1}{1 + <<d - 1>> \times <<q>>^n}$
  wrong:
    - choice: $\frac{1}{1 + <<d - 1>> \times <<a>>^n}$
      mistake: |
        Tu as inversé la raison : en prenant l'inverse de $u_{n+1}$, le <<a>> passe au dénominateur.
    - choice: $\frac{1}{1 + <<d>> \times <<q>>^n}$
      mistake: |
        Tu as oublié de retirer 1 dans le calcul de $v_0$.
    - choice: $\frac{1}{1 + <<d>> \times <<a>>^n}$
      mistake: |
        Tu as inversé la raison, et oublié de retirer 1 dans le calcul de $v_0$.
    - choice: $1 + <<d - 1>> \times <<q>>^n$
      mistake: |
        C'est l'expression de $\frac{1}{u_n}$ : il reste à prendre l'inverse.
  explanation: |
    $$v_{n+1} = \frac{<<den>>}{<<a>>u_n} - 1 = \frac{1 - u_n}{<<a>>u_n}$$
    Donc $v_{n+1} = <<q>>v_n$, avec $v_0 = <<d>> - 1 = <<d - 1>>$. Ainsi $\frac{1}{u_n} = 1 + <<d - 1>> \times <<q>>^n$, et $u_n$ est l'inverse de ce nombre.
  check:
    test: X(0) = \frac{1}{<<d>>} \land X(1) = \frac{<<a>>X(0)}{1 + (<<a>> - 1) \times X(0)} \land X(3) = \frac{<<a>>X(2)}{1 + (<<a>> - 1) \times X(2)}
