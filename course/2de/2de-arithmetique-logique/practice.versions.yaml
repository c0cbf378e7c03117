multiple-douze:
  cases:
    - { n: 18, a: 3, b: 6 }
    - { n: 16, a: 2, b: 8 }
    - { n: 24, a: 4, b: 6 }
    - { n: 27, a: 3, b: 9 }
    - { n: 12, a: 2, b: 6 }
  draw: { k: [ -7, -5, -4, -3, 3, 4, 6, 7, 8 ], j: [ 5, 7 ] }
  let:
    w: lcm(a, b) * j
  prompt: |
    Lequel de ces entiers est un multiple de <<n>> ?
  right: $<<k * n>>$
  wrong:
    - choice: $<<w>>$
      mistake: |
        Tu as vérifié qu'il est multiple de <<a>> et de <<b>>. Cela ne suffit pas : $<<w>> = <<n>> \times <<floor(w / n)>> + <<w % n>>$.
    - choice: $<<b>>$
      mistake: |
        C'est un diviseur de <<n>>, pas un multiple.
    - choice: $<<100 + n>>$
      mistake: |
        Tu as regardé les derniers chiffres. Or $<<100 + n>> = <<n>> \times <<floor(100 / n) + 1>> + <<100 % n>>$.
    - choice: $<<-b>>$
      mistake: |
        C'est un diviseur négatif de <<n>>, pas un multiple.
  explanation: |
    On a $<<k * n>> = <<k>> \times <<n>>$, et <<k>> est un entier.<<k < 0 ? ' Un multiple peut être négatif.' : ''>>
  check:
    test: X \bmod <<n>> = 0
toujours-impair:
  cases:
    - { r: 0, w: pair, v: impair }
    - { r: 1, w: impair, v: pair }
  draw: { a: [ 2, 4, 6, 8 ], b: 1..4, c: [ 3, 5, 7, 9 ], d: 1..4 }
  let:
    p: 2 * b + r
    q: 2 * d + 1 - r
  prompt: |
    Quel nombre est <<w>> pour tout entier $n$ ?
  right: $<<a>>n + <<p>>$
  wrong:
    - choice: $<<c>>n + <<p>>$
      mistake: |
        Tu n'as regardé que le terme <<p>>. Pour $n = 1$, on obtient <<c + p>>, qui est <<v>>.
    - choice: $<<a>>n + <<q>>$
      mistake: |
        Tu n'as pas tenu compte du terme <<q>> : ce nombre est toujours <<v>>.
    - choice: $<<c>>n + <<q>>$
      mistake: |
        Tu as conclu sur un exemple, comme $n = 1$. Pour $n = 0$, ce nombre est <<v>>.
  explanation: |
    On écrit $<<a>>n + <<p>> = 2(<<poly(a / 2, b, 'n')>>)<<r ? ' + 1' : ''>>$. Comme $<<poly(a / 2, b, 'n')>>$ est entier, ce nombre est toujours <<w>>.
fraction:
  draw: { a: 2..9, b: 3..11, k: [ 12, 18, 24, 30 ] }
  where: gcd(a, b) == 1 && k * max(a, b) < 220
  prompt: |
    Quelle est la forme irréductible de $\frac{<<k * a>>}{<<k * b>>}$ ?
  right: $\frac{<<a>>}{<<b>>}$
  wrong:
    - choice: $\frac{<<k * a / 6>>}{<<k * b / 6>>}$
      mistake: |
        Tu as divisé par 6, mais on peut encore simplifier par <<k / 6>>.
    - choice: $\frac{<<k * a / 2>>}{<<k * b / 2>>}$
      mistake: |
        Tu as simplifié par 2, mais il reste le diviseur commun <<k / 2>>.
    - choice: $\frac{<<b>>}{<<a>>}$
      mistake: |
        Tu as échangé le numérateur et le dénominateur en simplifiant.
    - choice: $<<frac(2 * a, b)>>$
      mistake: |
        Tu as barré un facteur 2 au dénominateur sans le barrer au numérateur.
  explanation: |
    On a $<<k * a>> = <<k>> \times <<a>>$ et $<<k * b>> = <<k>> \times <<b>>$. On simplifie par <<k>>. Les entiers <<a>> et <<b>> n'ont aucun facteur premier commun.
  check:
    value: \frac{<<k * a>>}{<<k * b>>}
    form: irreducible
et:
  cases:
    - { o: <, s: -1 }
    - { o: ">", s: 1 }
  draw: { a: [ 3, 4, 6, 7, 8, 9 ], k: 4..8, i: 1..3, j: 1..3, e: 2..13 }
  let:
    b: a * k
    n: b + s * i * a
  where: e % a != 0
  prompt: |
    Quel entier rend vraie la proposition « $n$ est multiple de <<a>> et $n <<o>> <<b>>$ » ?
  right: $<<n>>$
  wrong:
    - choice: $<<b>>$
      mistake: |
        Tu as accepté l'égalité, alors que l'inégalité est stricte.
    - choice: $<<b - s * j * a>>$
      mistake: |
        Tu n'as vérifié que la première condition. Le mot « et » exige les deux.
    - choice: $<<b + s * e>>$
      mistake: |
        Tu n'as vérifié que l'inégalité : ce nombre n'est pas un multiple de <<a>>.
  explanation: |
    On a $<<n>> = <<a>> \times <<n / a>>$ et $<<n>> <<o>> <<b>>$ : les deux conditions sont vraies.
  check:
    test: X \bmod <<a>> = 0 \land X <<o>> <<b>>
ou:
  draw: { a: 2..4, b: [ 3, 5, 7 ], n: 12..24 }
  let:
    A: floor(n / a)
    B: floor(n / b)
    C: floor(n / (a * b))
  where: gcd(a, b) == 1 && C > 0 && A + B - C < 13
  prompt: |
    Combien d'entiers de 1 à <<n>> sont multiples de <<a>> ou multiples de <<b>> ?
  right: $<<A + B - C>>$
  wrong:
    - choice: $<<A + B - 2 * C>>$
      mistake: |
        Tu as écarté tout multiple de <<a * b>>. Le « ou » accepte que les deux conditions soient vraies.
    - choice: $<<A + B>>$
      mistake: |
        Tu as compté deux fois chaque multiple de <<a * b>>.
    - choice: $<<C>>$
      mistake: |
        Tu as compté les entiers qui vérifient les deux conditions à la fois.
    - choice: $<<A>>$
      mistake: |
        Tu n'as compté que les multiples de <<a>>.
    - choice: $<<B>>$
      mistake: |
        Tu n'as compté que les multiples de <<b>>.
  explanation: |
    Il y a <<A>> multiples de <<a>> et <<B>> multiples de <<b>>, dont <<C>> en commun. Cela fait $<<A>> + <<B>> - <<C>> = <<A + B - C>>$ entiers.
  check:
    python: print(sum(n % <<a>> == 0 or n % <<b>> == 0 for n in range(1, <<n>> + 1)))
nier-tous:
  - prompt: |
      Quelle est la négation de « Au moins une lampe est allumée » ?
    right: Toutes les lampes sont éteintes.
    wrong:
      - choice: Au moins une lampe est éteinte.
        mistake: |
          Tu as nié « allumée » en gardant « au moins une ». Les deux phrases peuvent être vraies ensemble.
      - choice: Toutes les lampes sont allumées.
        mistake: |
          Tu as bien changé « au moins une », mais sans nier « allumée ».
      - choice: Au plus une lampe est allumée.
        mistake: |
          Tu as remplacé « au moins » par « au plus ». Avec une seule lampe allumée, les deux phrases sont vraies.
    explanation: |
      La phrase est fausse lorsqu'aucune lampe n'est allumée, c'est-à-dire lorsque toutes sont éteintes.
  - prompt: |
      Quelle est la négation de « Aucun entier de la liste n'est pair » ?
    right: Au moins un entier est pair.
    wrong:
      - choice: Tous les entiers sont pairs.
        mistake: |
          Tu en demandes trop : un seul entier pair rend déjà la phrase fausse.
      - choice: Tous les entiers sont impairs.
        mistake: |
          Tu as redit la même chose avec d'autres mots.
      - choice: Au moins un entier est impair.
        mistake: |
          Tu as nié deux fois : « aucun », puis « pair ».
    explanation: |
      La phrase dit que tous les entiers de la liste sont impairs. Un seul entier pair suffit à la contredire.
  - prompt: |
      Quelle est la négation de « Toute note $n$ de la classe vérifie $n \ge 8$ » ?
    right: Au moins une note vérifie $n < 8$.
    wrong:
      - choice: Toutes les notes vérifient $n < 8$.
        mistake: |
          Tu as nié l'inégalité en gardant « toutes ». Une seule note suffit.
      - choice: Au moins une note vérifie $n \le 8$.
        mistake: |
          Tu as gardé l'égalité. Une note égale à 8 ne contredit pas la phrase.
      - choice: Toutes les notes vérifient $n \le 8$.
        mistake: |
          Tu as seulement retourné le symbole. Il faut changer « toutes », et exclure l'égalité.
    explanation: |
      Il faut un contre-exemple : une note qui ne vérifie pas $n \ge 8$, donc qui vérifie $n < 8$.
contre-exemple:
  draw: { a: [ 2, 3, 4, 5, 6, 7 ], k: 2..3, i: 3..11, j: 2..5, w: 11..59 }
  let:
    b: a * k
  where: i % k != 0 && w % a != 0
  prompt: |
    Quel entier est un contre-exemple à « Si un entier est multiple de <<a>>, alors il est multiple de <<b>> » ?
  right: $<<a * i>>$
  wrong:
    - choice: $<<b * j>>$
      mistake: |
        Tu as choisi un exemple qui confirme la phrase : il est multiple de <<a>> et de <<b>>.
    - choice: $<<w>>$
      mistake: |
        Tu n'as pas vérifié l'hypothèse : <<w>> n'est pas multiple de <<a>>.
    - choice: $0$
      mistake: |
        Tu as oublié que zéro est multiple de tous les entiers, donc de <<b>> aussi.
  explanation: |
    Un contre-exemple vérifie l'hypothèse, mais pas la conclusion. Or $<<a * i>> = <<a>> \times <<i>>$ est multiple de <<a>> sans être multiple de <<b>>.
  check:
    test: X \bmod <<a>> = 0 \land X \bmod <<b>> \ne 0
reciproque:
  - cases:
      - { A: x = 3, B: x^2 = 9, N: x \ne 3, M: x^2 \ne 9 }
      - { A: x \le 1, B: x < 4, N: x > 1, M: x \ge 4 }
    prompt: |
      Quelle est la réciproque de « Si $<<A>>$, alors $<<B>>$ » ?
    right: Si $<<B>>$, alors $<<A>>$.
    wrong:
      - choice: Si $<<M>>$, alors $<<N>>$.
        mistake: |
          Tu as échangé et nié les propositions : c'est la contraposée.
      - choice: Si $<<N>>$, alors $<<B>>$.
        mistake: |
          Tu as nié l'hypothèse, au lieu d'échanger les propositions.
      - choice: Si $<<A>>$, alors $<<M>>$.
        mistake: |
          Tu as nié la conclusion, alors que la réciproque ne nie rien.
    explanation: |
      On échange l'hypothèse $<<A>>$ et la conclusion $<<B>>$, sans rien nier.
  - cases:
      - { A: x > 7, B: x > 3, N: x \le 7, M: x \le 3 }
      - { A: x = -2, B: x^2 = 4, N: x \ne -2, M: x^2 \ne 4 }
    prompt: |
      Quelle est la contraposée de « Si $<<A>>$, alors $<<B>>$ » ?
    right: Si $<<M>>$, alors $<<N>>$.
    wrong:
      - choice: Si $<<B>>$, alors $<<A>>$.
        mistake: |
          Tu as échangé les propositions sans les nier : c'est la réciproque.
      - choice: Si $<<N>>$, alors $<<M>>$.
        mistake: |
          Tu as nié les propositions sans les échanger.
      - choice: Si $<<A>>$, alors $<<M>>$.
        mistake: |
          Tu as seulement nié la conclusion.
    explanation: |
      On échange les deux propositions et on les nie : $<<B>>$ devient $<<M>>$, et $<<A>>$ devient $<<N>>$.
somme-impairs:
  draw: { a: [ -7, -5, -3, -1, 1, 3, 5, 7, 9 ], b: [ -5, -3, -1, 3, 5, 7, 9 ] }
  let:
    s: a + b
    h: s / 2
  where: s != 0
  prompt: |
    Soit $k$ et $p$ deux entiers. À quoi est égale la somme des nombres impairs $2k <<signed(a)>>$ et $2p <<signed(b)>>$ ?
  right: $2(k + p <<signed(h)>>)$
  wrong:
    - choice: $2(k + p <<signed(s)>>)$
      mistake: |
        En mettant 2 en facteur, tu as oublié de diviser <<s>> par 2.
    - choice: $2(k + p) <<signed(a)>>$
      mistake: |
        Tu n'as compté qu'un seul des deux termes constants.
    - choice: $4kp <<signed(s)>>$
      mistake: |
        Tu as multiplié $2k$ par $2p$ au lieu de les additionner.
    - choice: $4(k + p) <<signed(s)>>$
      mistake: |
        Tu as additionné les coefficients de $2k$ et de $2p$, qui n'ont pas la même lettre.
  explanation: |
    La somme vaut $2k + 2p <<signed(s)>> = 2(k + p <<signed(h)>>)$. C'est le double d'un entier : elle est paire.
  check: (2k <<signed(a)>>) + (2p <<signed(b)>>)
debut-absurde:
  - prompt: |
      On veut démontrer par l'absurde que $\sqrt{3}$ est irrationnel. Que suppose-t-on au départ ?
    right: Qu'il est rationnel.
    wrong:
      - choice: Qu'il est irrationnel.
        mistake: |
          Tu as supposé la conclusion visée, au lieu de sa négation.
      - choice: Qu'il est décimal.
        mistake: |
          Tu prouverais seulement qu'il n'est pas décimal, comme $\frac{1}{3}$.
      - choice: Qu'il n'est pas décimal.
        mistake: |
          Tu as supposé une conséquence de la conclusion : elle ne mène à aucune contradiction.
    explanation: |
      On suppose la négation de la conclusion : $\sqrt{3} = \frac{p}{q}$, avec $p$ et $q$ entiers. On cherche ensuite une contradiction.
  - prompt: |
      Le carré d'un entier $n$ est pair. On veut démontrer par l'absurde que $n$ est pair. Que suppose-t-on en plus de l'énoncé ?
    right: Que $n$ est impair.
    wrong:
      - choice: Que $n$ est pair.
        mistake: |
          Tu as supposé ce qu'il faut démontrer.
      - choice: Que $n^2$ est impair.
        mistake: |
          Tu as nié la donnée. C'est la conclusion qu'il faut nier.
      - choice: Que $n^2$ est nul.
        mistake: |
          Tu as choisi un cas particulier, au lieu de nier la conclusion.
    explanation: |
      On garde la donnée et on nie la conclusion. Si $n$ était impair, son carré le serait aussi : c'est la contradiction.
  - prompt: |
      On veut démontrer par l'absurde qu'un réel donné est strictement positif. Que suppose-t-on au départ ?
    right: Qu'il est négatif ou nul.
    wrong:
      - choice: Qu'il est strictement négatif.
        mistake: |
          Tu as oublié le cas où ce réel est nul.
      - choice: Qu'il est strictement positif.
        mistake: |
          Tu as supposé ce qu'il faut démontrer.
      - choice: Qu'il est positif ou nul.
        mistake: |
          Tu as seulement retiré « strictement », ce qui ne nie pas la conclusion.
    explanation: |
      La négation de $x > 0$ est $x \le 0$. On la suppose vraie, puis on cherche une contradiction.
