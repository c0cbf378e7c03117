dividende:
  draw: { q: 11..20, b: 5..12 }
  where: q > b + 1
  prompt: |
    Un fleuriste fait <<q>> bouquets de <<b>> roses. Il lui reste le plus grand nombre possible de roses sans pouvoir faire un autre bouquet. Combien avait-il de roses ?
  right: $<<q * b + b - 1>>$
  wrong:
    - choice: $<<q * b>>$
      mistake: |
        Tu as oublié les roses qui restent.
    - choice: $<<q * b + b>>$
      mistake: |
        Tu as pris un reste de <<b>> : il pourrait alors faire un bouquet de plus.
    - choice: $<<q * b + q - 1>>$
      mistake: |
        Tu as pris un reste de <<q - 1>>. Il doit être plus petit que <<b>>, la taille d'un bouquet, et non que <<q>>.
    - choice: $<<q * b + 1>>$
      mistake: |
        Tu n'as laissé qu'une rose. Il peut en rester davantage.
    - choice: $<<b - 1>>$
      mistake: |
        C'est le reste seul. Ajoute les roses des bouquets.
  explanation: |
    Le plus grand reste possible est <<b - 1>>. Il avait $<<b>> \times <<q>> + <<b - 1>> = <<q * b + b - 1>>$ roses.
  check:
    python: print(max(n for n in range(300) if n // <<b>> == <<q>>))
chiffre-manquant:
  draw: { a: 1..9, b: 0..9, c: 1..9 }
  let:
    n: 100 * a + 10 * b + c
    s: a + b + c
    u: 9 - s % 9
    v: 'u < 6 ? u + 3 : u - 3'
  where: u < 9
  prompt: |
    Un nombre de quatre chiffres commence par <<n>>. Quel doit être son chiffre des unités pour qu'il soit divisible par 9 ?
  right: $<<u>>$
  wrong:
    - choice: $<<v>>$
      mistake: |
        Tu as utilisé le critère de 3. La somme vaudrait <<s + v>> : le nombre serait divisible par 3, mais pas par 9.
    - choice: $9$
      mistake: |
        Tu as voulu finir par un 9. Ce n'est pas le dernier chiffre qui compte, mais la somme, qui vaudrait <<s + 9>>.
    - choice: $0$
      mistake: |
        Tu as utilisé le critère de 10. La somme resterait <<s>>.
    - choice: $<<s % 9>>$
      when: s > 9
      mistake: |
        C'est ce que la somme <<s>> a en trop par rapport à <<s - s % 9>>. Cherche ce qui lui manque.
  explanation: |
    $<<a>> + <<b>> + <<c>> = <<s>>$. Il manque <<u>> pour atteindre <<s + u>>, le multiple de 9 suivant.
  check:
    test: (10 \times <<n>> + X) \bmod 9 = 0
collection:
  - draw: { k: [7, 11, 13, 17, 23, 25, 29], a: [3, 5, 7, 9], b: [4, 5, 7, 8, 10, 11, 13], c: [235, 305, 325, 355, 365, 385] }
    right: $<<15 * k>>$
    wrong:
      - choice: $<<45 * a>>$
        mistake: |
          Tu n'as pas testé 9 : la somme de ses chiffres est 9, donc il pourrait faire des paquets de 9.
      - choice: $<<30 * b>>$
        mistake: |
          Tu as oublié une condition : ce nombre est pair, il pourrait faire des paquets de 2.
      - choice: $<<c>>$
        mistake: |
          Il contient un 3, mais la somme de ses chiffres n'est pas dans la table de 3.
    explanation: |
      Le nombre <<15 * k>> se termine par 5, donc il est impair et divisible par 5. La somme de ses chiffres est divisible par 3, mais pas par 9.
    check:
      test: X \bmod 15 = 0 \land X \bmod 2 > 0 \land X \bmod 9 > 0
  - draw: { k: 7..24, a: 13..45 by 2, b: 2..4, c: 19..70 }
    where: k % 5 > 0 && a % 5 > 0 && c % 3 > 0 && c % 5 > 0
    prompt: |
      Hugo peut ranger toutes ses cartes par paquets de 2, ou par paquets de 9, mais pas par paquets de 5. Combien peut-il en avoir ?
    right: $<<18 * k>>$
    wrong:
      - choice: $<<9 * a>>$
        mistake: |
          Tu n'as pas testé 2 : ce nombre est impair.
      - choice: $<<90 * b>>$
        mistake: |
          Tu as oublié une condition : ce nombre finit par 0, il pourrait faire des paquets de 5.
      - choice: $<<6 * c>>$
        mistake: |
          Tu as confondu deux critères : la somme de ses chiffres est divisible par 3, pas par 9.
    explanation: |
      Le nombre <<18 * k>> se termine par <<18 * k % 10>> : il est pair, et n'est pas divisible par 5. La somme de ses chiffres est divisible par 9.
    check:
      test: X \bmod 2 = 0 \land X \bmod 9 = 0 \land X \bmod 5 > 0
rectangles-possibles:
  draw: { n: [16, 18, 20, 24, 28, 30, 40, 42, 48, 60, 64, 100] }
  let:
    t: divisors(n).length
    r: ceil(t / 2)
  prompt: |
    Avec <<n>> carreaux, tous utilisés, combien de rectangles pleins différents peut-on former ? Un carré compte comme un rectangle, et un rectangle tourné reste le même.
  right: $<<r>>$
  wrong:
    - choice: $<<t>>$
      mistake: |
        C'est le nombre de diviseurs de <<n>>. Deux diviseurs associés donnent un seul rectangle.
    - choice: $<<r - 1>>$
      mistake: |
        Tu as oublié un rectangle, peut-être celui d'une seule rangée.
    - choice: $<<t - 2>>$
      when: t - 2 > r
      mistake: |
        Tu as compté aussi les rectangles tournés, et oublié celui d'une seule rangée.
    - choice: $<<n / 2>>$
      mistake: |
        Tu as divisé <<n>> par 2 : c'est la longueur du rectangle à deux rangées.
  explanation: |
    Ce sont <<divisors(n).slice(0, r).map((d) => d + ' sur ' + n / d).join(', ')>>. Cela fait <<r>> rectangles.
  check:
    python: print(sum(a * b == <<n>> for a in range(1, 101) for b in range(a, 101)))
collier:
  cases:
    - { r: 2, rank: deuxième }
    - { r: 3, rank: troisième }
    - { r: 4, rank: quatrième }
    - { r: 5, rank: cinquième }
  draw: { m: 6..9, q: 8..15, a: 8..14, b: 6..12, c: [20, 25, 30, 40] }
  let:
    u: 10 * b + r
    n: m * q + r
  where: n % 10 != r && c * r < 130 && distinct(c * r % m, 0, r) && distinct(u % m, 0, r)
  prompt: |
    Un collier répète toujours le même motif de <<m>> perles, dont une seule est dorée : la <<rank>>. Laquelle de ces positions est celle d'une perle dorée ?
  right: $<<n>>$
  wrong:
    - choice: $<<m * a>>$
      mistake: |
        C'est un multiple de <<m>> : cette perle termine un motif.
    - choice: $<<u>>$
      mistake: |
        Tu as regardé le dernier chiffre au lieu du reste. Ce nombre finit par <<r>>, mais $<<u>> = <<m>> \times <<floor(u / m)>> + <<u % m>>$.
    - choice: $<<c * r>>$
      mistake: |
        C'est un multiple de <<r>>, mais les perles dorées reviennent toutes les <<m>> perles.
  explanation: |
    $<<n>> = <<m>> \times <<q>> + <<r>>$ : après <<q>> motifs complets, c'est la <<rank>> perle.
  check:
    test: X \bmod <<m>> = <<r>>
expression:
  draw: { a: 2..5, b: 2..3, c: 7..12, d: 2..6 }
  let:
    s: c - d
    u: a * b ** 3
  where: s > 2
  prompt: |
    Combien vaut $<<a>> \times <<b>>^3 + (<<c>> - <<d>>)^2$ ?
  right: $<<u + s * s>>$
  wrong:
    - choice: $<<3 * a * b + 2 * s>>$
      mistake: |
        Tu as multiplié par les exposants : $<<3 * a * b>> + <<2 * s>>$.
    - choice: $<<(a * b) ** 3 + s * s>>$
      when: a * b <= 10
      mistake: |
        Tu as élevé $<<a>> \times <<b>>$ au cube. L'exposant ne porte que sur le second facteur.
    - choice: $<<u + c * c - d * d>>$
      mistake: |
        Tu as calculé $<<c>>^2 - <<d>>^2$, au lieu d'effectuer d'abord la parenthèse.
    - choice: $<<u + s>>$
      mistake: |
        Tu as oublié d'élever la parenthèse au carré.
    - choice: $<<u + c - d * d>>$
      when: u + c > d * d
      mistake: |
        Dans la parenthèse, tu n'as élevé que <<d>> au carré.
  explanation: |
    $<<a>> \times <<b ** 3>> + <<s>>^2 = <<u>> + <<s * s>> = <<u + s * s>>$.
  check: <<a>> \times <<b>>^3 + (<<c>> - <<d>>)^2
cadre:
  cases:
    - { a: 12, b: 7 }
    - { a: 9, b: 6 }
  drawing: cadres
  right: <<a * a - b * b>> cm²
  wrong:
    - choice: <<(a - b) ** 2>> cm²
      mistake: |
        Tu as soustrait les côtés, puis élevé au carré. Ce sont les aires qu'il faut soustraire.
    - choice: <<2 * (a - b)>> cm²
      mistake: |
        Tu as pris les doubles de <<a>> et de <<b>>, au lieu de leurs carrés.
    - choice: <<a * a + b * b>> cm²
      mistake: |
        Tu as ajouté l'aire du trou, au lieu de la retirer.
    - choice: <<4 * (a - b)>> cm²
      mistake: |
        Tu as soustrait les périmètres, pas les aires.
  explanation: |
    $<<a>>^2 - <<b>>^2 = <<a * a>> - <<b * b>> = <<a * a - b * b>>$.
  check: <<a>> \times <<a>> - <<b>> \times <<b>>
completer-cube:
  draw: { n: 30..240 by 5 }
  let:
    a: 'n > 216 ? 6 : n >= 125 ? 5 : n > 64 ? 4 : 3'
    s: floor(sqrt(n))
  where: n != 125
  prompt: |
    Sacha a <<n>> petits cubes identiques. Il construit le plus grand cube plein possible. Combien de petits cubes lui reste-t-il ?
  right: $<<n - a ** 3>>$
  wrong:
    - choice: $<<n - (a - 1) ** 3>>$
      mistake: |
        Tu as construit un cube d'arête <<a - 1>>, mais il y a de quoi faire plus grand.
    - choice: $<<n - s * s>>$
      mistake: |
        Tu as construit un carré de côté <<s>>, et non un cube.
    - choice: $<<a ** 3>>$
      mistake: |
        C'est le nombre de petits cubes utilisés.
    - choice: $<<n - a * a>>$
      mistake: |
        Tu n'as retiré qu'un étage du cube d'arête <<a>>.
  explanation: |
    $<<a>>^3 = <<a ** 3>>$ convient, et $<<a + 1>>^3 = <<(a + 1) ** 3>>$ est trop grand. Il reste $<<n>> - <<a ** 3>> = <<n - a ** 3>>$ <<plural(n - a ** 3, 'petit cube')>>.
  check:
    python: print(<<n>> - max(k ** 3 for k in range(10) if k ** 3 <= <<n>>))
agrandir-carre:
  - draw: { a: [3, 4, 5, 6, 7, 8, 10] }
    let:
      n: a * a
    prompt: |
      Une mosaïque carrée compte <<n>> carreaux. On l'entoure d'une rangée de carreaux identiques, pour former un carré plus grand. Combien de carreaux ajoute-t-on ?
    right: $<<4 * a + 4>>$
    wrong:
      - choice: $<<4 * a>>$
        mistake: |
          Tu as bordé les quatre côtés, en oubliant les quatre coins.
      - choice: $<<2 * a + 1>>$
        mistake: |
          Tu as pris un côté de <<a + 1>>. Il gagne un carreau à chaque bout, et passe à <<a + 2>>.
      - choice: $<<(a + 2) ** 2>>$
        mistake: |
          C'est le nombre total de carreaux du grand carré.
      - choice: $<<4 * a + 8>>$
        mistake: |
          Tu as compté deux fois chaque coin.
    explanation: |
      Comme $<<n>> = <<a>>^2$, le côté passe de <<a>> à <<a + 2>> carreaux. On en ajoute $<<(a + 2) ** 2>> - <<n>> = <<4 * a + 4>>$.
    check: (\sqrt{<<n>>} + 2)^2 - <<n>>
  - draw: { a: 5..12 }
    let:
      n: a * a
    prompt: |
      Une mosaïque carrée compte <<n>> carreaux. On enlève tous ceux du bord, et il reste un carré plus petit. Combien de carreaux enlève-t-on ?
    right: $<<4 * a - 4>>$
    wrong:
      - choice: $<<2 * a - 1>>$
        mistake: |
          Tu as pris un côté de <<a - 1>>. Il perd un carreau à chaque bout, et passe à <<a - 2>>.
      - choice: $<<4 * a>>$
        mistake: |
          Tu as compté deux fois chaque coin.
      - choice: $<<(a - 2) ** 2>>$
        mistake: |
          C'est le nombre de carreaux qui restent.
      - choice: $<<4 * a - 8>>$
        mistake: |
          Tu as oublié d'enlever les quatre coins.
    explanation: |
      Comme $<<n>> = <<a>>^2$, le côté passe de <<a>> à <<a - 2>> carreaux. On en enlève $<<n>> - <<(a - 2) ** 2>> = <<4 * a - 4>>$.
    check: <<n>> - (\sqrt{<<n>>} - 2)^2
nombre-mystere:
  cases:
    - { lo: 10, hi: 100, odd: 1, m: 3, n: 81, u: 36, v: 49, z: 27 }
    - { lo: 10, hi: 90, odd: 0, m: 9, n: 36, u: 81, v: 64, z: 54 }
    - { lo: 20, hi: 130, odd: 0, m: 5, n: 100, u: 25, v: 64, z: 50 }
    - { lo: 10, hi: 110, odd: 1, m: 5, n: 25, u: 100, v: 49, z: 15 }
    - { lo: 5, hi: 60, odd: 1, m: 3, n: 9, u: 36, v: 25, z: 21 }
    - { lo: 90, hi: 250, odd: 1, m: 5, n: 225, u: 100, v: 121, z: 245 }
    - { lo: 60, hi: 150, odd: 1, m: 9, n: 81, u: 144, v: 121, z: 63 }
    - { lo: 5, hi: 70, odd: 0, m: 3, n: 36, u: 9, v: 64, z: 18 }
    - { lo: 70, hi: 170, odd: 0, m: 9, n: 144, u: 81, v: 100, z: 162 }
  let:
    kind: 'odd ? ''impair'' : ''pair'''
  prompt: |
    Je suis le carré d'un entier. Je suis compris entre <<lo>> et <<hi>>, je suis <<kind>>, et je suis divisible par <<m>>. Qui suis-je ?
  right: $<<n>>$
  wrong:
    - choice: $<<u>>$
      mistake: |
        C'est un carré divisible par <<m>>, mais il est <<odd ? 'pair' : 'impair'>>.
    - choice: $<<v>>$
      mistake: |
        C'est un carré <<kind>>, mais tu n'as pas testé la divisibilité par <<m>>.
    - choice: $<<z>>$
      mistake: |
        Tu as oublié le premier indice : <<z>> tombe entre les carrés <<floor(sqrt(z)) ** 2>> et <<ceil(sqrt(z)) ** 2>>.
  explanation: |
    Voici les carrés entre <<lo>> et <<hi>> : <<list(range(ceil(sqrt(lo)), floor(sqrt(hi))).map((k) => k * k))>>. Seul <<n>> est à la fois <<kind>> et divisible par <<m>>.
  check:
    python: print(*[k * k for k in range(20) if <<lo>> <= k * k <= <<hi>> and k % 2 == <<odd>> and k * k % <<m>> == 0])
