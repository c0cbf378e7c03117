intersection:
  draw: { a: 0..2, b: 3..4, c: 5..6, d: 7..8, f: 9..12 }
  cases:
    - { op: \cap, inter: 1 }
    - { op: \cup, inter: 0 }
  prompt: |
    Soit $A = \{<<list([a, b, d])>>\}$ et $B = \{<<list([b, c, d, f])>>\}$. Quel est l'ensemble $A <<op>> B$ ?
  right: '$\{<<list(inter ? [b, d] : [a, b, c, d, f])>>\}$'
  wrong:
    - choice: '$\{<<list(inter ? [a, b, c, d, f] : [b, d])>>\}$'
      mistake: |
        C'est <<inter ? 'la réunion' : "l'intersection">> des deux ensembles.
    - choice: $\{<<list([a, c, f])>>\}$
      mistake: |
        Tu as retiré les éléments communs au lieu de les garder.
    - choice: $\{<<a>>\}$
      mistake: |
        Tu as gardé ce qui est dans $A$ sans être dans $B$.
    - choice: $\{<<list([c, f])>>\}$
      mistake: |
        Tu as gardé ce qui est dans $B$ sans être dans $A$.
  explanation: |
    <<inter ? "L'intersection contient les éléments présents dans les deux ensembles" : "La réunion contient les éléments présents dans l'un au moins des ensembles">> : c'est $\{<<list(inter ? [b, d] : [a, b, c, d, f])>>\}$.
  check:
    value: \{<<list([a, b, d])>>\} <<op>> \{<<list([b, c, d, f])>>\}
indice-deux:
  draw: { a: 1..9, b: 1..9, c: 1..9, d: 1..9, f: 1..9, i: 1..3 }
  let:
    L: '[a, b, c, d, f]'
  where: distinct(a, b, c, d, f)
  prompt: |
    Qu'affiche ce programme ?
    ```python
    L = <<L>>
    print(L[<<i>>])
    ```
  right: $<<L[i]>>$
  wrong:
    - choice: $<<L[i - 1]>>$
      mistake: |
        Tu as compté à partir de 1. Les indices commencent à 0.
    - choice: $<<i>>$
      mistake: |
        Tu as recopié le nombre entre crochets : c'est une position, pas la valeur cherchée.
    - choice: $<<L.indexOf(i)>>$
      when: L.includes(i)
      mistake: |
        Tu as donné l'indice de la valeur <<i>>.
  explanation: |
    Les indices commencent à 0 : `L[<<i>>]` est le <<['deuxième', 'troisième', 'quatrième'][i - 1]>> élément, soit <<L[i]>>.
  check:
    python: ''
nombre-couples:
  draw: { n: 3..6, m: 2..4 }
  prompt: |
    Soit $A = \{<<list(range(0, n - 1))>>\}$ et $B = \{<<list(range(7, 6 + m))>>\}$. Combien d'éléments compte $A \times B$ ?
  right: $<<n * m>>$
  wrong:
    - choice: $<<n + m>>$
      mistake: |
        Tu as compté les éléments de la réunion.
    - choice: $<<(n - 1) * m>>$
      mistake: |
        Tu as oublié 0 : l'ensemble $A$ a <<n>> éléments.
    - choice: $<<2 * n * m>>$
      mistake: |
        Tu as aussi compté les couples écrits dans l'autre ordre, qui appartiennent à $B \times A$.
    - choice: $<<min(n, m)>>$
      mistake: |
        Tu n'as utilisé chaque élément qu'une fois. Il peut servir dans plusieurs couples.
  explanation: |
    Chacun des <<n>> éléments de $A$ forme un couple avec chacun des <<m>> éléments de $B$ : $<<n>> \times <<m>> = <<n * m>>$.
  check:
    python: print(len([(a, b) for a in <<range(0, n - 1)>> for b in <<range(7, 6 + m)>>]))
nier-tous:
  cases:
    - phrase: Au moins un casier est ouvert
      bon: Tous les casiers sont fermés.
      sansNier: Tous les casiers sont ouverts.
      sansChanger: Au moins un casier est fermé.
      meme: Un seul casier est ouvert.
      regle: « au moins un » par « tous », et « ouvert » par « fermé »
    - phrase: Tous les entiers de la liste sont pairs
      bon: Au moins un de ces entiers est impair.
      sansNier: Au moins un de ces entiers est pair.
      sansChanger: Tous ces entiers sont impairs.
      meme: Chacun de ces entiers est pair.
      regle: « tous » par « au moins un », et « pair » par « impair »
    - phrase: Au moins une réponse est fausse
      bon: Chaque réponse est juste.
      sansNier: Chaque réponse est fausse.
      sansChanger: Au moins une réponse est juste.
      meme: Une seule réponse est fausse.
      regle: « au moins une » par « chaque », et « fausse » par « juste »
  prompt: |
    Quelle est la négation de « <<phrase>> » ?
  right: <<bon>>
  wrong:
    - choice: <<sansChanger>>
      mistake: |
        Tu as nié la propriété sans changer le quantificateur.
    - choice: <<sansNier>>
      mistake: |
        Tu as changé le quantificateur sans nier la propriété.
    - choice: <<meme>>
      mistake: |
        Tu as choisi une phrase qui entraîne celle de départ, au lieu de la contredire.
  explanation: |
    On remplace <<regle>>.
complementaire:
  draw: { a: -7..1, b: 2..9 }
  cases:
    - { g: ']', h: ']', bas: \le, haut: '>' }
    - { g: '[', h: ']', bas: <, haut: '>' }
    - { g: ']', h: '[', bas: \le, haut: \ge }
  let:
    u: "g == '[' ? ']' : '['"
    v: "h == '[' ? ']' : '['"
  prompt: |
    Quel est le complémentaire de $<<g>><<a>> ; <<b>><<h>>$ dans $\R$ ?
  right: $]-\infty ; <<a>><<g>> \cup <<h>><<b>> ; +\infty[$
  wrong:
    - choice: $]-\infty ; <<a>><<u>> \cup <<v>><<b>> ; +\infty[$
      mistake: |
        Tu as traité les deux bornes comme dans l'intervalle de départ. Dans le complémentaire, une borne incluse devient exclue, et inversement.
    - choice: $]-\infty ; <<a>><<u>> \cup <<h>><<b>> ; +\infty[$
      mistake: |
        Tu as <<g == '[' ? 'inclus' : 'exclu'>> <<a>>, qui est déjà <<g == '[' ? 'inclus dans' : 'exclu de'>> l'intervalle de départ.
    - choice: $]-\infty ; <<a>><<g>> \cup <<v>><<b>> ; +\infty[$
      mistake: |
        Tu as <<h == ']' ? 'inclus' : 'exclu'>> <<b>>, qui est déjà <<h == ']' ? 'inclus dans' : 'exclu de'>> l'intervalle de départ.
  explanation: |
    Un réel $x$ est hors de cet intervalle lorsque $x <<bas>> <<a>>$ ou $x <<haut>> <<b>>$.
  check:
    value: \R \setminus <<g>><<a>> ; <<b>><<h>>
contraposee-gel:
  cases:
    - { P: le feu est rouge, Q: le tram attend, nonP: le feu n'est pas rouge, nonQ: le tram n'attend pas }
    - { P: le code n'est pas bon, Q: l'alarme sonne, nonP: le code est bon, nonQ: l'alarme ne sonne pas }
    - P: le vent ne souffle pas
      Q: le moulin ne tourne pas
      nonP: le vent souffle
      nonQ: le moulin tourne
    - P: la mer est haute
      Q: la route n'est pas ouverte
      nonP: la mer n'est pas haute
      nonQ: la route est ouverte
  prompt: |
    Quelle est la contraposée de « Si <<P>>, alors <<Q>> » ?
  right: Si <<nonQ>>, alors <<nonP>>.
  wrong:
    - choice: Si <<Q>>, alors <<P>>.
      mistake: |
        C'est la réciproque : tu as échangé sans nier.
    - choice: Si <<nonP>>, alors <<nonQ>>.
      mistake: |
        Tu as nié les deux parties sans les échanger.
    - choice: Si <<P>>, alors <<nonQ>>.
      mistake: |
        Tu as seulement nié la conclusion. Il faut nier les deux parties et les échanger.
  explanation: |
    On part de la négation de la conclusion, « <<nonQ>> », pour arriver à celle de l'hypothèse, « <<nonP>> ».
comprehension:
  draw: { a: 2..5, b: -3..4, m: 1..3, n: 5..8 }
  prompt: |
    Qu'affiche ce programme ?
    ```python
    L = [<<a>>*k <<b < 0 ? '-' : '+'>> <<abs(b)>> for k in range(<<m>>, <<n>>)]
    print(L[-1])
    ```
  right: $<<a * (n - 1) + b>>$
  wrong:
    - choice: $<<a * n + b>>$
      mistake: |
        Tu as fait aller `k` jusqu'à <<n>>, mais `range` exclut cette borne.
    - choice: $<<a * m + b>>$
      mistake: |
        C'est le premier élément. L'indice `-1` désigne le dernier.
    - choice: $<<n - 1>>$
      mistake: |
        C'est la dernière valeur de `k`, avant le calcul.
    - choice: $<<a * (n - 2) + b>>$
      mistake: |
        C'est l'avant-dernier élément. L'indice `-1` désigne le dernier.
    - choice: $<<n - m>>$
      mistake: |
        C'est la longueur de la liste, pas son dernier élément.
  explanation: |
    La variable `k` va de <<m>> à <<n - 1>>. Le dernier élément est $<<a>> \times <<n - 1>> <<signed(b)>> = <<a * (n - 1) + b>>$.
  check:
    python: ''
condition-suffisante:
  - cases:
      - { a: 3, s: -1, op: <, large: \le }
      - { a: -2, s: 1, op: '>', large: \ge }
    prompt: |
      Pour un réel $x$, laquelle de ces conditions est **suffisante** pour que $x <<op>> <<a>>$ ?
    right: $x <<op>> <<a + 3 * s>>$
    wrong:
      - choice: $x <<op>> <<a - 2 * s>>$
        mistake: |
          Tu as choisi une condition nécessaire. Elle ne suffit pas : essaie $x = <<a - s>>$.
      - choice: $x <<large>> <<a>>$
        mistake: |
          Tu as oublié le réel <<a>>, qui la vérifie sans vérifier $x <<op>> <<a>>$.
      - choice: $x \ne <<a>>$
        mistake: |
          Tu as seulement écarté la borne : le réel <<a - s>> est un contre-exemple.
    explanation: |
      Si $x <<op>> <<a + 3 * s>>$, alors $x <<op>> <<a>>$ : cette condition suffit.
  - cases:
      - { a: 7, s: 1, op: '>', inverse: < }
      - { a: 4, s: -1, op: <, inverse: '>' }
    prompt: |
      Pour un réel $x$, laquelle de ces conditions est **nécessaire** pour que $x <<op>> <<a>>$ ?
    right: $x <<op>> <<a - 2 * s>>$
    wrong:
      - choice: $x <<op>> <<a + 2 * s>>$
        mistake: |
          Tu as choisi une condition suffisante. Elle n'est pas nécessaire : essaie $x = <<a + s>>$.
      - choice: $x = <<a + s>>$
        mistake: |
          Tu as choisi un exemple : il suffit, mais d'autres réels conviennent.
      - choice: $x <<inverse>> <<a - 2 * s>>$
        mistake: |
          Tu as renversé l'inégalité : cette condition empêche d'avoir $x <<op>> <<a>>$.
    explanation: |
      Si $x <<op>> <<a>>$, alors on a forcément $x <<op>> <<a - 2 * s>>$ : cette condition est nécessaire.
contre-exemple:
  draw: { a: [ 3, 4, 6, 9 ], b: [ 4, 5, 6, 8 ], i: 2..9, j: 1..5, m: [ 7, 11, 13, 17, 19, 23, 29, 31, 37, 41 ] }
  where: (a * i) % b != 0 && (b * j) % a != 0
  prompt: |
    Quelle valeur de $n$ réfute la phrase « Pour tout entier naturel $n$, si $n$ est multiple de <<a>>, alors $n$ est multiple de <<b>> » ?
  right: $<<a * i>>$
  wrong:
    - choice: $<<b * j>>$
      mistake: |
        Tu as réfuté la réciproque : ce nombre est multiple de <<b>>, mais pas de <<a>>.
    - choice: $<<lcm(a, b)>>$
      mistake: |
        Tu as choisi un exemple : ce nombre vérifie l'hypothèse et la conclusion.
    - choice: $<<m>>$
      mistake: |
        Tu n'as regardé que la conclusion. Ce nombre ne vérifie pas l'hypothèse.
  explanation: |
    Un contre-exemple vérifie l'hypothèse et pas la conclusion. Le nombre $<<a * i>> = <<a>> \times <<i>>$ est multiple de <<a>>, mais pas de <<b>>.
  check:
    test: X \bmod <<a>> = 0 \land X \bmod <<b>> > 0
somme-filtree:
  draw: { t: 4..6, a: 1..3, b: 7..9, c: 7..12, d: 1..3 }
  cases:
    - { op: '>', s: 1 }
    - { op: <, s: 0 }
  let:
    u: 's ? b : a'
    v: 's ? c : d'
  where: a != d && b != c
  prompt: |
    Qu'affiche ce programme ?
    ```python
    s = 0
    for x in <<[b, a, t, d, c]>>:
        if x <<op>> <<t>>:
            s = s + x
    print(s)
    ```
  right: $<<u + v>>$
  wrong:
    - choice: $<<u + v + t>>$
      mistake: |
        Tu as retenu <<t>>, alors que l'inégalité est stricte.
    - choice: $2$
      mistake: |
        Tu as compté les valeurs retenues, au lieu de les ajouter.
    - choice: $<<a + b + c + d + t>>$
      mistake: |
        Tu as tout additionné sans tenir compte du test.
    - choice: $<<a + b + c + d - u - v>>$
      mistake: |
        Tu as lu l'inégalité dans le mauvais sens.
  explanation: |
    Seuls <<u>> et <<v>> passent le test : la somme vaut $<<u>> + <<v>> = <<u + v>>$.
  check:
    python: ''
